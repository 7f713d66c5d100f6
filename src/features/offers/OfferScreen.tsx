import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { partsOf } from '@/core/purchasing/parts';
import { quoteSchema, supplierKey } from '@/core/purchasing/quote';
import { tieForPrice } from '@/core/purchasing/ties';
import { useProject } from '@/features/project/ProjectContext';
import { sectionPath } from '@/features/project/sections';
import { CurrencyField } from '@/features/purchasing/AmountInput';
import { problemsOf } from '@/features/purchasing/form';
import { calendarDateOf } from '@/features/purchasing/today';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useUndoableChange } from '@/features/purchasing/useUndoableChange';
import { TERMS_LABELS, termsSchema } from '@/features/quotes/termsDraft';
import { OptionalTerms, ShippingField, SupplierField } from '@/features/quotes/TermsFields';
import { useApp, useLocale } from '@/features/shared/contexts';
import { SaveProblem } from '@/features/shared/FormSheet';
import { LeaveGuard } from '@/features/shared/LeaveGuard';
import { goBack } from '@/features/shared/navigation';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import { useTask } from '@/features/shared/useTask';
import { priceTermsText } from '@/i18n/quotes';
import { commonText } from '@/i18n/text/common';
import { offerText } from '@/i18n/text/offers';
import { quoteText } from '@/i18n/text/quotes';
import { Button, IconButton } from '@/ui/Button';
import { ToggleRow } from '@/ui/choices';
import { List } from '@/ui/List';
import { Question } from '@/ui/Question';
import { Screen } from '@/ui/Screen';
import { Section, SectionTitle } from '@/ui/Section';
import { Text } from '@/ui/Text';

import {
  offerChange,
  offerRows,
  readOffer,
  storedOffer,
  type OfferDraft,
  type OfferRow,
  type StoredOffer,
} from './offerDraft';
import { OfferTotal } from './OfferTotal';
import { PriceRow, rowLabel, type PriceRowProps } from './PriceRow';
import { unfinishedOffersIn, useKeptOffer } from './unfinishedOffer';

const isReadable = ({ unitPrice, stockQty }: { unitPrice: number | null; stockQty: number | null }): boolean =>
  !Number.isNaN(unitPrice) && !Number.isNaN(stockQty);

interface OfferFormProps {
  rows: readonly OfferRow[];
  stored: StoredOffer;
  /** What had been typed when the app was closed. */
  resumed?: OfferDraft;
  /** What a supplier has quoted for these rows already. */
  offerOf: (supplier: string) => StoredOffer;
  onSwitch: (stored: StoredOffer) => void;
}

const OfferForm = observer(function OfferForm({ rows, stored, resumed, offerOf, onSwitch }: OfferFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const { services } = useApp();
  const { project, edit } = useProject();
  const priceBook = usePriceBook();
  const write = useUndoableChange();
  const task = useTask();
  const { draft, change, dirty, tried, setTried } = useForm(() => stored.draft, resumed);
  const [withStock, setWithStock] = useState(() => Object.values(draft.stocks).some(Boolean));
  const [stage, setStage] = useState<'editing' | 'deleting' | 'done'>('editing');
  const inputs = useRef<(TextInput | null)[]>([]);
  const offersPath = sectionPath(project.id, 'offers');
  const unsaved = dirty && stage !== 'done';
  useKeptOffer(stored.terms.supplier, unsaved ? draft : null, rows);
  // After the render in which the guard has stood down.
  useEffect(() => {
    if (stage === 'done') router.dismissTo(offersPath);
  }, [stage, offersPath]);

  const now = services.now();
  const reading = readOffer(draft, rows, stored, { now, today: calendarDateOf(now) }, locale);
  const { terms, quotes, priced } = reading;
  const problems = problemsOf(termsSchema, terms, locale);
  const faultyFields = [
    ...faultyLabels(TERMS_LABELS, problems, locale),
    ...rows.filter(({ product }) => !isReadable(quotes.get(product.id)!)).map((row) => rowLabel(row, locale)),
    ...(priced.length === 0 ? [t(offerText.prices)] : []),
  ];
  const canTotal = !(problems.shipping || problems.discountsPct || problems.vatPct);
  const isNew = stored.quotes.size === 0;
  const storedIds = [...stored.quotes.values()].flat().map(({ id }) => id);
  const fields = { draft, problems, tried, onChange: change };

  const save = (): void => {
    if (faultyFields.length > 0) return setTried(true);
    task.run(async () => {
      for (const quote of priced) quoteSchema.validateSync(quote, { strict: true });
      const saved = offerChange(reading, rows, stored, priceBook.book);
      if (isNew) await priceBook.change(saved.change);
      else await write(saved.change, t(offerText.saved));
      edit(tieForPrice(...saved.ties));
      setStage('done');
    });
  };
  const remove = (): void => {
    setStage('editing');
    task.run(() => write({ deletedQuoteIds: storedIds }, t(offerText.deleted)).then(() => setStage('done')));
  };
  const pickSupplier = (supplier: string): void => {
    const earlier = offerOf(supplier);
    if (isNew && priced.length === 0 && earlier.quotes.size > 0) onSwitch(earlier);
    else change({ supplier });
  };
  const onText = useCallback<PriceRowProps['onText']>(
    (field, productId, text) => change((before) => ({ [field]: { ...before[field], [productId]: text } })),
    [change],
  );
  const onInput = useCallback<PriceRowProps['onInput']>((index, input) => void (inputs.current[index] = input), []);
  const onNext = useCallback((index: number) => {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else inputs.current[index]?.blur();
  }, []);
  const offerTerms = priceTermsText(terms, locale);

  const header = (
    <>
      <Section>
        <SupplierField
          {...fields}
          hint={isNew && offerOf(terms.supplier).quotes.size > 0 ? t(offerText.replaces) : undefined}
          onPick={pickSupplier}
        />
        <CurrencyField value={draft.currency} onChange={(currency) => change({ currency })} />
        <ShippingField {...fields} />
        <OptionalTerms {...fields} />
        <ToggleRow label={t(offerText.enterStock)} value={withStock} onChange={setWithStock} />
      </Section>
      <SectionTitle title={t(offerText.unitPrices)} />
    </>
  );
  return (
    <Screen
      title={t(isNew ? offerText.newOffer : offerText.editOffer)}
      subtitle={project.name}
      onBack={() => goBack(offersPath)}
      scroll={false}
      actions={
        !isNew && (
          <IconButton
            label={t(offerText.deleteOffer)}
            icon={Trash2}
            colour="danger"
            onPress={() => setStage('deleting')}
          />
        )
      }
      pinned={
        <OfferTotal
          rows={rows}
          terms={terms}
          quotes={canTotal ? priced.filter(({ unitPrice }) => unitPrice > 0) : []}
        />
      }
      footer={
        <>
          <SaveProblem fields={tried ? faultyFields : []} failed={task.failed} />
          <Button kind="primary" fill label={t(commonText.save)} busy={task.busy} onPress={save} />
        </>
      }
    >
      <List
        items={rows}
        keyOf={({ line }) => line.key}
        header={header}
        footer={<Text kind="caption">{t(offerText.footnote)}</Text>}
        row={(row, index) => {
          const quote = quotes.get(row.product.id)!;
          const lineTerms = priceTermsText(quote, locale);
          return (
            <PriceRow
              {...{ row, index, tried, onText, onInput, onNext }}
              price={draft.prices[row.product.id] ?? ''}
              stock={withStock || Number.isNaN(quote.stockQty) ? (draft.stocks[row.product.id] ?? '') : null}
              currency={quote.currency}
              ownTerms={lineTerms === offerTerms ? '' : lineTerms || t(quoteText.plainPrice)}
            />
          );
        }}
      />
      <LeaveGuard unsaved={unsaved} />
      {stage === 'deleting' && (
        <Question
          title={t(offerText.deleteTitle, { supplier: stored.terms.supplier })}
          message={t(offerText.deleteMessage, { count: storedIds.length })}
          answers={[{ label: t(commonText.delete), kind: 'danger', onPress: remove }]}
          onCancel={() => setStage('editing')}
        />
      )}
    </Screen>
  );
});

const Offer = observer(function Offer() {
  const locale = useLocale();
  const { supplier = '' } = useLocalSearchParams<{ supplier?: string }>();
  const { services, settings, preferences } = useApp();
  const { project, design } = useProject();
  const { book } = usePriceBook();
  const [unfinished] = useState(() => preferences.get(unfinishedOffersIn(project.id)));
  const [rows] = useState(() =>
    offerRows(
      partsOf(project, design),
      design,
      book,
      locale,
      services.newId,
      unfinished.flatMap(({ products }) => products),
    ),
  );
  const currency = project.purchasing.pricing.currency ?? settings.currency;
  const offerOf = (name: string): StoredOffer => storedOffer(rows, book, name, currency, locale);
  const [stored, setStored] = useState(() => offerOf(supplier));
  const kept = unfinished.find((offer) => supplierKey(offer.supplier) === supplierKey(stored.terms.supplier));
  const resumed = kept && { ...kept.draft, prices: { ...stored.draft.prices, ...kept.draft.prices } };
  return <OfferForm key={stored.terms.supplier} {...{ rows, stored, resumed, offerOf }} onSwitch={setStored} />;
});

export function OfferScreen(): ReactElement {
  return (
    <BookGate>
      <Offer />
    </BookGate>
  );
}
