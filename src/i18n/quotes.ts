import { minorOf, money, type Money } from '@/core/purchasing/money';
import type { Quote } from '@/core/purchasing/quote';
import { q } from '@/core/units';

import type { Locale } from './locale';
import { discountChainText, moneyText } from './money';
import { dotted, oneLine } from './strings';
import { quoteText } from './text/quotes';

/** "Discount 40+5 % · VAT 20 % on top"; empty for a plain quote. */
export function priceTermsText(terms: Pick<Quote, 'discountsPct' | 'vatPct' | 'vatIncluded'>, locale: Locale): string {
  const { discountsPct, vatPct, vatIncluded } = terms;
  return dotted(
    discountsPct.length > 0 && locale.t(quoteText.discountOf, { chain: discountChainText(discountsPct, locale) }),
    vatPct !== null && locale.t(vatIncluded ? quoteText.withVat : quoteText.plusVat, { pct: q(vatPct, 'pct') }),
  );
}

export function deliveryTermsText(
  { validUntil, leadDays }: Pick<Quote, 'validUntil' | 'leadDays'>,
  locale: Locale,
): string {
  return dotted(
    leadDays !== null && locale.t(quoteText.leadOf, { count: leadDays }),
    validUntil && locale.t(quoteText.validUntilDate, { date: locale.date(validUntil) }),
  );
}

export function shippingText(shipping: Money, locale: Locale): string {
  if (minorOf(shipping) === 0n) return locale.t(quoteText.freeShipping);
  return locale.t(quoteText.shippingOf, { amount: moneyText(shipping, locale) });
}

const SHOWN_NOTE_LENGTH = 80;

/** The start of a note, which often holds what the price does not: payment terms, or who to call. */
export function noteText({ notes }: Quote): string {
  const flat = [...oneLine(notes)];
  return flat.length > SHOWN_NOTE_LENGTH ? `${flat.slice(0, SHOWN_NOTE_LENGTH).join('')}…` : flat.join('');
}

export function unitPriceText({ unitPrice, currency }: Quote, locale: Locale): string {
  return moneyText(money(unitPrice, currency), locale);
}
