import { minorOf, minus, shareOf, type Money } from '@/core/purchasing/money';
import type { Locale } from '@/i18n/locale';
import { moneyText } from '@/i18n/money';
import { compareText } from '@/i18n/text/quotes';
import type { DetailRowProps } from '@/ui/DetailRow';

/** The difference from the cheapest, on a scale that the dearest fills. */
export function differenceBar(total: Money, cheapest: Money, dearest: Money, locale: Locale): DetailRowProps['bar'] {
  const difference = minus(total, cheapest);
  if (minorOf(difference) === 0n) return { share: 0, text: locale.t(compareText.cheapest), colour: 'ok' };
  const text = locale.t(compareText.dearerBy, { amount: moneyText(difference, locale) });
  return { share: Math.max(0.01, shareOf(difference, minus(dearest, cheapest))), text, colour: 'accent' };
}
