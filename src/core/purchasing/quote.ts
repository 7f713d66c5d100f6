import { array, boolean, object, type ObjectSchema } from 'yup';

import { wholeNumber, type NumberRule } from '@/core/numberRule';
import {
  choiceSchema,
  idSchema,
  MAX_NOTES_LENGTH,
  nameSchema,
  numberSchema,
  optionalNumberSchema,
  textSchema,
  timestampSchema,
} from '@/core/schemas';
import { foldText } from '@/core/search';
import { CURRENCIES, type Currency } from '@/core/settings';

import {
  amountSchema,
  calendarDateSchema,
  CHARGE_RULE,
  MAX_QUANTITY,
  PRICE_RULE,
  VAT_RULE,
  type CalendarDate,
} from './terms';

/** One supplier's price for one product. Amounts are minor units. */
export interface Quote {
  id: string;
  productId: string;
  supplier: string;
  /** Before discounts. */
  unitPrice: number;
  currency: Currency;
  /** For the whole order. It takes no discount, and the same VAT as the price. */
  shipping: number;
  /** Taken one after the other: 40 and 5 make 43 %. */
  discountsPct: number[];
  /** Null where the quote says nothing of VAT; its price is then the final one. */
  vatPct: number | null;
  vatIncluded: boolean;
  stockQty: number | null;
  stockDate: CalendarDate | null;
  /** The last day on which it holds. */
  validUntil: CalendarDate | null;
  leadDays: number | null;
  notes: string;
  /** An ISO timestamp. */
  createdAt: string;
}

export const MAX_DISCOUNT_STEPS = 4;

export const QUOTE_RULES = {
  unitPrice: PRICE_RULE,
  shipping: CHARGE_RULE,
  discountPct: { unit: 'pct', min: 0, max: 100, belowMax: true },
  vatPct: VAT_RULE,
  stockQty: wholeNumber(0, MAX_QUANTITY),
  leadDays: wholeNumber(0, 730),
} satisfies Record<string, NumberRule>;

/** The rules of the forms and of a backup file alike. */
export const quoteSchema: ObjectSchema<Quote> = object({
  id: idSchema(),
  productId: idSchema(),
  supplier: nameSchema(),
  unitPrice: amountSchema(QUOTE_RULES.unitPrice),
  currency: choiceSchema(CURRENCIES),
  shipping: amountSchema(QUOTE_RULES.shipping),
  discountsPct: array(numberSchema(QUOTE_RULES.discountPct)).required().max(MAX_DISCOUNT_STEPS),
  vatPct: optionalNumberSchema(QUOTE_RULES.vatPct),
  vatIncluded: boolean().required(),
  stockQty: optionalNumberSchema(QUOTE_RULES.stockQty),
  stockDate: calendarDateSchema().nullable(),
  validUntil: calendarDateSchema().nullable(),
  leadDays: optionalNumberSchema(QUOTE_RULES.leadDays),
  notes: textSchema(MAX_NOTES_LENGTH),
  createdAt: timestampSchema(),
});

/** Names that differ only in case, Turkish marks or spacing are one supplier. */
export function supplierKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

export function isExpired({ validUntil }: Quote, today: CalendarDate): boolean {
  return validUntil !== null && validUntil < today;
}

export type Stock = 'enough' | 'short' | 'unknown';

export function stockOf({ stockQty }: Quote, needed: number): Stock {
  if (stockQty === null) return 'unknown';
  return stockQty >= needed ? 'enough' : 'short';
}
