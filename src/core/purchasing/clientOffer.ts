import { PURCHASING_RULES, type Pricing } from '@/core/project/purchasing';
import type { Currency } from '@/core/settings';

import { goodsAmount, shippingAmount, withoutVat } from './cost';
import {
  currencyOf,
  inverse,
  minus,
  money,
  plus,
  raisedBy,
  ratioOf,
  scaled,
  times,
  totalOf,
  type Money,
} from './money';
import type { Plan } from './offers';
import type { PartLine } from './partLine';
import type { Quote } from './quote';
import { exchanged, rateBetween } from './rates';
import type { ExchangeRate } from './terms';

export interface SoldLine {
  line: PartLine;
  /** Without VAT. `amount` is this × the line's quantity, so that the client can check it. */
  unitPrice: Money;
  amount: Money;
}

/** All that the client may see: selling prices, and no supplier, cost or margin. */
export interface ClientOffer {
  currency: Currency;
  /** In the order of the parts list. */
  lines: SoldLine[];
  /** Not in the total, which must say so. */
  unpriced: PartLine[];
  shipping: Money;
  /** Zero where there is none. Null where it was typed in a currency that has no rate: it is then not in the total. */
  labour: Money | null;
  /** Lines, shipping and labour, without VAT. */
  subtotal: Money;
  vatPct: number;
  vat: Money;
  total: Money;
  /** Those that the prices rest on. */
  rates: ExchangeRate[];
}

/** For the contractor only. Without VAT; the four add up to the offer's subtotal. */
export interface Costing {
  /** With shipping. */
  materials: Money;
  labour: Money;
  margin: Money;
  /** From rounding each unit price to a minor unit. */
  rounding: Money;
}

export function priceForClient(
  lines: readonly PartLine[],
  plan: Plan,
  pricing: Pricing,
): { offer: ClientOffer; costing: Costing } {
  const currency = currencyOf(plan.total);
  const zero = money(0, currency);
  const markup = raisedBy(pricing.marginPct ?? PURCHASING_RULES.marginPct.assumed);
  const vatPct = pricing.vatPct ?? PURCHASING_RULES.vatPct.assumed;
  const net = (amount: Money, quote: Quote): Money => exchanged(withoutVat(amount, quote), currency, pricing.rates)!;

  const purchases = plan.orders.flatMap((order) => order.purchases);
  const costs = new Map(purchases.map(({ line, quote }) => [line, net(goodsAmount(quote, line.quantity), quote)]));
  const shippingCosts = plan.orders.map(({ shippingQuote: quote }) => net(shippingAmount(quote), quote));
  const typedLabour = pricing.labour ? money(pricing.labour.amount, pricing.labour.currency) : zero;
  const labourCost = exchanged(typedLabour, currency, pricing.rates);

  const sold = lines.flatMap((line): SoldLine[] => {
    const cost = costs.get(line);
    if (!cost) return [];
    const quantity = ratioOf(line.quantity);
    const unitPrice = scaled(cost, times(markup, inverse(quantity)));
    return [{ line, unitPrice, amount: scaled(unitPrice, quantity) }];
  });
  const shipping = scaled(totalOf(shippingCosts, currency), markup);
  const labour = labourCost && scaled(labourCost, markup);
  const subtotal = totalOf([...sold.map(({ amount }) => amount), shipping, labour ?? zero], currency);
  const total = scaled(subtotal, raisedBy(vatPct));

  const materials = totalOf([...costs.values(), ...shippingCosts], currency);
  const cost = plus(materials, labourCost ?? zero);
  const markedUp = scaled(cost, markup);
  const quotes = [...purchases.map(({ quote }) => quote), ...plan.orders.map(({ shippingQuote }) => shippingQuote)];
  const used = new Set([...quotes.map((quote) => quote.currency), currencyOf(typedLabour)]);
  const rates = [...used].flatMap((other) => rateBetween(pricing.rates, other, currency) ?? []);
  const vat = minus(total, subtotal);
  return {
    offer: { currency, lines: sold, unpriced: plan.unpriced, shipping, labour, subtotal, vatPct, vat, total, rates },
    costing: {
      materials,
      labour: labourCost ?? zero,
      margin: minus(markedUp, cost),
      rounding: minus(subtotal, markedUp),
    },
  };
}
