import type { ReactElement } from 'react';

import { money } from '@/core/purchasing/money';
import { supplierOffers } from '@/core/purchasing/offers';
import type { Quote } from '@/core/purchasing/quote';
import { useProject } from '@/features/project/ProjectContext';
import { MoneyPlate } from '@/features/purchasing/MoneyPlate';
import type { Terms } from '@/features/quotes/termsDraft';
import { useLocale } from '@/features/shared/contexts';
import { moneyText } from '@/i18n/money';
import { dotted } from '@/i18n/strings';
import { offerText } from '@/i18n/text/offers';

import type { OfferRow } from './offerDraft';

/** Goods and shipping with their VAT, by the very sum that compares the offers. */
export function OfferTotal(props: { rows: readonly OfferRow[]; quotes: Quote[]; terms: Terms }): ReactElement {
  const { rows, quotes, terms } = props;
  const locale = useLocale();
  const { rates } = useProject().project.purchasing.pricing;
  const lines = rows.map(({ line, product }) => ({ ...line, productId: product.id }));
  const [offer] = supplierOffers(lines, { products: [], quotes }, terms.currency, rates);
  const note = dotted(
    ...(offer?.withoutRate ?? []).map(({ total }) => `+ ${moneyText(total, locale)}`),
    locale.t(offerText.progress, { count: offer?.quotes.size ?? 0, total: rows.length }),
  );
  const amount = offer?.order?.total ?? money(0, terms.currency);
  return <MoneyPlate label={locale.t(offerText.offerTotal)} amount={amount} note={note} />;
}
