import type { ReactElement } from 'react';

import type { NumberRule } from '@/core/numberRule';
import { money } from '@/core/purchasing/money';
import { CURRENCIES, type Currency } from '@/core/settings';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput, type NumberInputProps } from '@/features/shared/NumberInput';
import { amountProblem, CURRENCY_SYMBOLS, moneyText, readAmount } from '@/i18n/money';
import { dotted } from '@/i18n/strings';
import { quoteText } from '@/i18n/text/quotes';
import { SegmentedField } from '@/ui/choices';

export interface AmountInputProps extends Omit<NumberInputProps, 'custom' | 'fallback'> {
  /** In minor units. */
  rule: NumberRule;
  currency: Currency;
  /** The quantity that it is the unit price of, as it is read. */
  times?: string;
}

/** A field for money. It repeats the amount as it was read, so that a misplaced mark is seen at once. */
export function AmountInput({ rule, currency, times, hint, required, ...input }: AmountInputProps): ReactElement {
  const locale = useLocale();
  const entry = readAmount(input.text, rule);
  const shown = entry.kind !== 'empty' || (required && input.insist);
  const read = entry.kind === 'value' && moneyText(money(entry.minorUnits, currency), locale);
  return (
    <NumberInput
      {...input}
      rule={{ ...rule, whole: false }}
      hint={dotted([times, read].filter(Boolean).join(' × '), hint)}
      custom={{
        symbol: CURRENCY_SYMBOLS[currency],
        problem: entry.kind !== 'value' && shown ? amountProblem(entry, rule, locale) : null,
      }}
    />
  );
}

const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

export function CurrencyField(props: { value: Currency; onChange: (currency: Currency) => void }): ReactElement {
  return <SegmentedField label={useLocale().t(quoteText.currency)} options={CURRENCY_OPTIONS} {...props} />;
}
