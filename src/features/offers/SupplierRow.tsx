import { memo } from 'react';

import type { Comparison, SupplierOffer } from '@/core/purchasing/offers';
import { differenceBar } from '@/features/purchasing/differenceBar';
import { openOffer } from '@/features/purchasing/offerRoute';
import { useToday } from '@/features/purchasing/today';
import { useLocale } from '@/features/shared/contexts';
import { moneyText } from '@/i18n/money';
import { shippingText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { offersText } from '@/i18n/text/offers';
import { DetailRow } from '@/ui/DetailRow';
import { Badge } from '@/ui/Notice';

import { lineNames, riskBadges } from './lineNotes';

export interface SupplierRowProps {
  offer: SupplierOffer;
  comparison: Comparison;
  projectId: string;
}

export const SupplierRow = memo(function SupplierRow({ offer, comparison, projectId }: SupplierRowProps) {
  const { offers, bestSingle, currency } = comparison;
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { supplier, order, withoutRate, lacking, quotes } = offer;
  const orders = order ? [order, ...withoutRate] : withoutRate;
  const purchases = orders.flatMap((one) => one.purchases);
  // Only totals for the same lines can be held against each other.
  const rivals = offers.filter(
    (other) => bestSingle && other.order?.purchases.length === bestSingle.order!.purchases.length,
  );
  const ranked = rivals.length > 1 && rivals.includes(offer);
  // Lines that nobody prices are named once, below the list.
  const gaps = lacking.filter(({ key }) => offers.some((other) => other.quotes.has(key)));
  const foreign = new Set(order?.purchases.map(({ quote }) => quote.currency).filter((code) => code !== currency));
  const badges = [
    offer === bestSingle && offers.length > 1 && <Badge key="best" tone="ok" label={t(offersText.bestSingle)} />,
    lacking.length > 0 && <Badge key="lacks" tone="missing" label={t(offersText.lacks, { count: lacking.length })} />,
    withoutRate.length > 0 && <Badge key="rate" tone="missing" label={t(offersText.noRate)} />,
    ...riskBadges(purchases, today, locale),
  ].filter(Boolean);
  return (
    <DetailRow
      testID="supplier-offer"
      title={supplier}
      value={orders.map(({ total }) => moneyText(total, locale)).join(' + ')}
      bar={
        ranked ? differenceBar(order!.total, rivals[0]!.order!.total, rivals.at(-1)!.order!.total, locale) : undefined
      }
      caption={dotted(
        t(lacking.length === 0 ? offersText.complete : offersText.lines, { count: quotes.size }),
        shippingText(orders[0]!.shipping, locale),
        foreign.size > 0 && t(offersText.quotedIn, { currencies: [...foreign].join(', ') }),
        gaps.length > 0 && t(offersText.lacksNamed, { names: lineNames(gaps, locale) }),
      )}
      badges={badges.length > 0 && badges}
      onPress={() => openOffer(projectId, supplier)}
    />
  );
});
