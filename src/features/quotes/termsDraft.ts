import { QUOTE_RULES, quoteSchema, type Quote } from '@/core/purchasing/quote';
import { STANDARD_VAT_PCT, type CalendarDate } from '@/core/purchasing/terms';
import type { Currency } from '@/core/settings';
import { typedAmount } from '@/features/purchasing/form';
import type { Locale } from '@/i18n/locale';
import { amountFieldText, discountChainText, readDiscountChain } from '@/i18n/money';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { quoteText } from '@/i18n/text/quotes';

/** What a single quote and a supplier's whole offer both state. */
// prettier-ignore
const TERMS = [
  'supplier', 'currency', 'shipping', 'discountsPct', 'vatPct', 'vatIncluded', 'validUntil', 'leadDays',
] as const;
export type Terms = Pick<Quote, (typeof TERMS)[number]>;

export const termsSchema = quoteSchema.pick(TERMS);

export const TERMS_LABELS = {
  supplier: quoteText.supplier,
  shipping: quoteText.shipping,
  discountsPct: quoteText.discount,
  vatPct: quoteText.vatRate,
  validUntil: quoteText.validUntil,
  leadDays: quoteText.leadTime,
};

/** The terms as they are being typed. */
export interface TermsDraft {
  supplier: string;
  currency: Currency;
  shipping: string;
  discounts: string;
  vat: 'unstated' | 'onTop' | 'included';
  /** Empty takes the standard rate. */
  vatPct: string;
  validUntil: CalendarDate | null;
  leadDays: string;
}

export function plainTerms(currency: Currency): Terms {
  return {
    supplier: '',
    currency,
    shipping: 0,
    discountsPct: [],
    vatPct: null,
    vatIncluded: false,
    validUntil: null,
    leadDays: null,
  };
}

export function draftOfTerms(terms: Terms, locale: Locale): TermsDraft {
  const { supplier, currency, shipping, discountsPct, vatPct, vatIncluded, validUntil, leadDays } = terms;
  return {
    supplier,
    currency,
    shipping: shipping === 0 ? '' : amountFieldText(shipping, locale),
    discounts: discountChainText(discountsPct, locale),
    vat: vatPct === null ? 'unstated' : vatIncluded ? 'included' : 'onTop',
    vatPct: vatPct === STANDARD_VAT_PCT ? '' : fieldText(vatPct, QUOTE_RULES.vatPct.unit, locale),
    validUntil,
    leadDays: fieldText(leadDays, QUOTE_RULES.leadDays.unit, locale),
  };
}

export function readTerms(draft: TermsDraft, locale: Locale): Terms {
  return {
    supplier: draft.supplier.trim(),
    currency: draft.currency,
    shipping: typedAmount(draft.shipping, QUOTE_RULES.shipping) ?? 0,
    discountsPct: readDiscountChain(draft.discounts) ?? [NaN],
    vatPct:
      draft.vat === 'unstated' ? null : (typedNumber(draft.vatPct, QUOTE_RULES.vatPct, locale) ?? STANDARD_VAT_PCT),
    vatIncluded: draft.vat === 'included',
    validUntil: draft.validUntil,
    leadDays: typedNumber(draft.leadDays, QUOTE_RULES.leadDays, locale),
  };
}
