import { inverse, money, raisedBy, ratioOf, scaled, times, type Money } from './money';
import type { Quote } from './quote';

export type VatTerms = Pick<Quote, 'vatPct' | 'vatIncluded'>;
export type PriceTerms = Pick<Quote, 'unitPrice' | 'currency' | 'discountsPct'>;

/** Price × quantity less the discounts, rounded once, as an invoice's line is. With VAT if the price has it. */
export function goodsAmount({ unitPrice, currency, discountsPct }: PriceTerms, quantity: number): Money {
  const ratio = discountsPct.reduce((sofar, pct) => times(sofar, raisedBy(-pct)), ratioOf(quantity));
  return scaled(money(unitPrice, currency), ratio);
}

export function shippingAmount({ shipping, currency }: Pick<Quote, 'shipping' | 'currency'>): Money {
  return money(shipping, currency);
}

/** What is paid for a quoted amount: the basis on which all quotes are compared. */
export function withVat(amount: Money, { vatPct, vatIncluded }: VatTerms): Money {
  return vatPct === null || vatIncluded ? amount : scaled(amount, raisedBy(vatPct));
}

/** What a quoted amount costs a firm that deducts VAT: the basis of the client's price. */
export function withoutVat(amount: Money, { vatPct, vatIncluded }: VatTerms): Money {
  return vatPct !== null && vatIncluded ? scaled(amount, inverse(raisedBy(vatPct))) : amount;
}

/** The one discount that a chain comes to. For display only. */
export function chainedDiscountPct(discountsPct: readonly number[]): number {
  return 100 * (1 - discountsPct.reduce((left, pct) => left * (1 - pct / 100), 1));
}

/** True where some quotes state their VAT and others do not, so that the ranking may be off by the VAT. */
export function mixesVatBases(quotes: readonly Quote[]): boolean {
  return quotes.some(({ vatPct }) => vatPct === null) && quotes.some(({ vatPct }) => vatPct !== null && vatPct > 0);
}
