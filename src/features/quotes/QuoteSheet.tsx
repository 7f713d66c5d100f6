import Package from 'lucide-react-native/icons/package';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { findProduct } from '@/core/purchasing/book';
import { quoteTotal } from '@/core/purchasing/compare';
import { goodsAmount, shippingAmount, withoutVat } from '@/core/purchasing/cost';
import { plus } from '@/core/purchasing/money';
import { QUOTE_RULES, quoteSchema, type Quote } from '@/core/purchasing/quote';
import { AmountInput, CurrencyField } from '@/features/purchasing/AmountInput';
import { DateField } from '@/features/purchasing/DateField';
import { problemsOf, typedAmount } from '@/features/purchasing/form';
import { ProductPicker } from '@/features/purchasing/ProductPicker';
import { useToday } from '@/features/purchasing/today';
import { usePriceBook } from '@/features/purchasing/useBook';
import { useUndoableChange } from '@/features/purchasing/useUndoableChange';
import { useApp, useLocale } from '@/features/shared/contexts';
import { FormSheet } from '@/features/shared/FormSheet';
import { NumberInput } from '@/features/shared/NumberInput';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import { amountFieldText, moneyText } from '@/i18n/money';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { productMake, productRating } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { productText } from '@/i18n/text/products';
import { quoteText } from '@/i18n/text/quotes';
import { ListRow, ValueRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

import { draftOfTerms, plainTerms, readTerms, TERMS_LABELS } from './termsDraft';
import { OptionalTerms, ShippingField, SupplierField } from './TermsFields';

const LABELS = {
  productId: productText.product,
  unitPrice: quoteText.unitPrice,
  ...TERMS_LABELS,
  stockQty: quoteText.stockQty,
  stockDate: quoteText.stockDate,
  notes: commonText.notes,
};

export interface QuoteSheetProps {
  /** The quote to edit; without it, a new one. */
  quote?: Quote;
  /** What a new quote is for, where that is known. */
  productId?: string;
  onSaved?: (quote: Quote) => void;
  onClose: () => void;
}

export const QuoteSheet = observer(function QuoteSheet({ quote, productId, onSaved, onClose }: QuoteSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const app = useApp();
  const priceBook = usePriceBook();
  const write = useUndoableChange();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const form = useForm(() => ({
    ...draftOfTerms(quote ?? plainTerms(app.settings.currency), locale),
    id: quote?.id ?? app.services.newId(),
    createdAt: quote?.createdAt ?? app.services.now(),
    productId: quote?.productId ?? productId ?? '',
    unitPrice: quote ? amountFieldText(quote.unitPrice, locale) : '',
    stockQty: fieldText(quote?.stockQty ?? null, QUOTE_RULES.stockQty.unit, locale),
    stockDate: quote?.stockDate ?? null,
    notes: quote?.notes ?? '',
  }));
  const { draft, change, tried } = form;
  const read: Quote = {
    ...readTerms(draft, locale),
    id: draft.id,
    createdAt: draft.createdAt,
    productId: draft.productId,
    unitPrice: typedAmount(draft.unitPrice, QUOTE_RULES.unitPrice) ?? NaN,
    stockQty: typedNumber(draft.stockQty, QUOTE_RULES.stockQty, locale),
    stockDate: draft.stockDate,
    notes: draft.notes,
  };
  const problems = problemsOf(quoteSchema, read, locale);
  const terms = { draft, problems, tried, onChange: change };
  const product = findProduct(priceBook.book, draft.productId);
  const canTotal = !(problems.unitPrice || problems.shipping || problems.discountsPct || problems.vatPct);
  const net = () => plus(withoutVat(goodsAmount(read, 1), read), withoutVat(shippingAmount(read), read));
  // A new count is today's, unless the user has just chosen its date.
  const countedOn = draft.stockDate !== null && draft.stockDate !== quote?.stockDate ? draft.stockDate : today;
  const stock = read.stockQty !== null && !problems.stockQty && t(quoteText.stockOf, { count: read.stockQty });

  return (
    <FormSheet
      title={t(quote ? quoteText.editQuote : quoteText.newQuote)}
      form={form}
      faultyFields={faultyLabels(LABELS, problems, locale)}
      onSave={async () => {
        await priceBook.change({ quotes: [read] });
        onSaved?.(read);
      }}
      onDelete={quote && (() => write({ deletedQuoteIds: [quote.id] }, t(quoteText.deleted)))}
      onClose={onClose}
    >
      <Section>
        <ListRow
          icon={Package}
          title={product?.name ?? t(productText.choose)}
          subtitle={product ? dotted(productRating(product, locale), productMake(product)) : undefined}
          colour={product ? undefined : tried ? 'danger' : 'accent'}
          onPress={productId ? undefined : () => setPicking(true)}
        />
        <SupplierField {...terms} />
        <AmountInput
          label={t(quoteText.unitPrice)}
          rule={QUOTE_RULES.unitPrice}
          currency={draft.currency}
          required
          insist={tried}
          text={draft.unitPrice}
          onText={(unitPrice) => change({ unitPrice })}
        />
        <ShippingField {...terms} />
        <CurrencyField value={draft.currency} onChange={(currency) => change({ currency })} />
      </Section>
      <Section>
        <OptionalTerms {...terms} />
        <Disclosure title={t(quoteText.stockAndNotes)} subtitle={stock || t(quoteText.stockUnknown)}>
          <NumberInput
            label={t(quoteText.stockQty)}
            rule={QUOTE_RULES.stockQty}
            text={draft.stockQty}
            onText={(stockQty) => change({ stockQty, stockDate: stockQty ? countedOn : null })}
          />
          <DateField
            key={draft.stockQty}
            label={t(quoteText.stockDate)}
            daysAhead={[0]}
            value={draft.stockDate}
            error={problems.stockDate}
            onChange={(stockDate) => change({ stockDate })}
          />
          <TextField
            label={t(commonText.notes)}
            multiline
            value={draft.notes}
            error={problems.notes}
            onChangeText={(notes) => change({ notes })}
          />
        </Disclosure>
        {canTotal && (
          <ValueRow
            label={t(quoteText.totalForOne)}
            note={read.vatPct === null ? undefined : t(quoteText.netOfVat, { amount: moneyText(net(), locale) })}
            value={moneyText(quoteTotal(read, 1), locale)}
          />
        )}
      </Section>
      {picking && (
        <ProductPicker
          selectedId={draft.productId}
          onPick={({ id }) => change({ productId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </FormSheet>
  );
});
