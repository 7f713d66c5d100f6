import { useState, type ReactElement } from 'react';

import { rateBetween, withRate } from '@/core/purchasing/rates';
import { RATE_RULE, type ExchangeRate } from '@/core/purchasing/terms';
import type { Currency } from '@/core/settings';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { compareText } from '@/i18n/text/quotes';
import type { EditOptions } from '@/state/openProject';

import { useToday } from './today';

export interface RateFieldProps {
  foreign: Currency;
  home: Currency;
  rates: readonly ExchangeRate[];
  onChange: (rates: ExchangeRate[], options: EditOptions) => void;
}

/** The rate between two currencies, dated the day on which it is typed. */
export function RateField({ foreign, home, rates, onChange }: RateFieldProps): ReactElement {
  const { t, date } = useLocale();
  const today = useToday();
  const typed = rateBetween(rates, foreign, home);
  // People know the price of a euro in lira, never the reverse.
  const { from, to } = typed ?? (foreign === 'TRY' ? { from: home, to: foreign } : { from: foreign, to: home });
  const [first] = useState(typed);
  const change = (rate: number | null, options: EditOptions): void => {
    // A refused entry brings the old rate back, which is no newer for that.
    const dated = options.abandon && rate === first?.rate ? first.date : today;
    onChange(withRate(rates, [from, to], rate === null ? null : { from, to, rate, date: dated }), options);
  };
  return (
    <NumberField
      label={t(compareText.rate, { from, to })}
      hint={typed ? t(compareText.rateTypedOn, { date: date(typed.date) }) : t(compareText.rateHint)}
      rule={RATE_RULE}
      value={typed?.rate ?? null}
      onChange={change}
    />
  );
}
