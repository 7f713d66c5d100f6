import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { chainedDiscountPct } from '@/core/purchasing/cost';
import { supplierSuggestions } from '@/core/purchasing/listing';
import { MAX_DISCOUNT_STEPS, QUOTE_RULES } from '@/core/purchasing/quote';
import { STANDARD_VAT_PCT } from '@/core/purchasing/terms';
import { AmountInput } from '@/features/purchasing/AmountInput';
import { DateField } from '@/features/purchasing/DateField';
import type { Problems } from '@/features/purchasing/form';
import { usePriceBook } from '@/features/purchasing/useBook';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import { deliveryTermsText, priceTermsText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { quoteText } from '@/i18n/text/quotes';
import { Chip, SegmentedField } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Disclosure } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { SPACE } from '@/ui/theme';

import { readTerms, TERMS_LABELS, type Terms, type TermsDraft } from './termsDraft';

export interface TermsProps {
  draft: TermsDraft;
  problems: Problems<Terms>;
  /** The user has tried to save. */
  tried: boolean;
  onChange: (changes: Partial<TermsDraft>) => void;
}

const MAX_SUGGESTIONS = 6;
/** Trade quotes last from a few days to a month. */
const USUAL_VALIDITY_DAYS = [7, 15, 30];

export const SupplierField = observer(function SupplierField(
  props: TermsProps & { hint?: string; onPick?: (supplier: string) => void },
) {
  const { draft, problems, tried, hint, onChange, onPick = (supplier) => onChange({ supplier }) } = props;
  const { t } = useLocale();
  const suggestions = supplierSuggestions(usePriceBook().book, draft.supplier).slice(0, MAX_SUGGESTIONS);
  return (
    <Column>
      <TextField
        label={t(quoteText.supplier)}
        value={draft.supplier}
        onChangeText={(supplier) => onChange({ supplier })}
        error={tried ? problems.supplier : null}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => onPick(name)} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
});

export function ShippingField({ draft, tried, onChange }: TermsProps): ReactElement {
  const { t } = useLocale();
  return (
    <AmountInput
      label={t(quoteText.shipping)}
      hint={t(quoteText.perOrder)}
      rule={QUOTE_RULES.shipping}
      currency={draft.currency}
      text={draft.shipping}
      insist={tried}
      onText={(shipping) => onChange({ shipping })}
    />
  );
}

/** Folded away, with whatever is set in its subtitle. */
export function OptionalTerms({ draft, problems, tried, onChange }: TermsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const terms = readTerms(draft, locale);
  const faulty = (['discountsPct', 'vatPct', 'validUntil', 'leadDays'] as const).filter((field) => field in problems);
  const summary =
    faulty.length > 0
      ? t(commonText.check, { fields: faulty.map((field) => t(TERMS_LABELS[field])).join(', ') })
      : dotted(priceTermsText(terms, locale), deliveryTermsText(terms, locale)) || t(quoteText.noTerms);
  const chainUnfinished = !tried && draft.discounts.trim().endsWith('+');
  return (
    <Disclosure title={t(quoteText.terms)} subtitle={summary}>
      <TextField
        label={t(quoteText.discount)}
        value={draft.discounts}
        onChangeText={(discounts) => onChange({ discounts })}
        // The number pads have no plus.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' })}
        error={
          problems.discountsPct && !chainUnfinished ? t(quoteText.badDiscount, { steps: MAX_DISCOUNT_STEPS }) : null
        }
        hint={
          terms.discountsPct.length > 1 && !problems.discountsPct
            ? t(quoteText.discountComesTo, { pct: locale.number(chainedDiscountPct(terms.discountsPct), 3) })
            : t(quoteText.discountHint)
        }
      />
      <SegmentedField<TermsDraft['vat']>
        label={t(quoteText.vat)}
        hint={draft.vat === 'unstated' ? undefined : t(quoteText.vatHint)}
        options={[
          { value: 'unstated', label: t(quoteText.vatUnstated) },
          { value: 'onTop', label: t(quoteText.vatOnTop) },
          { value: 'included', label: t(quoteText.vatIncluded) },
        ]}
        value={draft.vat}
        onChange={(vat) => onChange({ vat })}
      />
      {draft.vat !== 'unstated' && (
        <NumberInput
          label={t(quoteText.vatRate)}
          rule={QUOTE_RULES.vatPct}
          fallback={{ kind: 'assumed', value: STANDARD_VAT_PCT }}
          text={draft.vatPct}
          onText={(vatPct) => onChange({ vatPct })}
        />
      )}
      <DateField
        label={t(quoteText.validUntil)}
        daysAhead={USUAL_VALIDITY_DAYS}
        value={draft.validUntil}
        error={problems.validUntil}
        onChange={(validUntil) => onChange({ validUntil })}
      />
      <NumberInput
        label={t(quoteText.leadTime)}
        rule={QUOTE_RULES.leadDays}
        text={draft.leadDays}
        onText={(leadDays) => onChange({ leadDays })}
      />
    </Disclosure>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m } });
