import { memo } from 'react';

import type { ProjectEdit } from '@/core/project/project';
import { editPricing } from '@/core/purchasing/edits';
import type { PricedJob } from '@/core/purchasing/job';
import { minorOf, minus } from '@/core/purchasing/money';
import type { Order } from '@/core/purchasing/offers';
import { useToday } from '@/features/purchasing/today';
import { useLocale } from '@/features/shared/contexts';
import { totalLabel } from '@/i18n/jobTotals';
import type { Locale } from '@/i18n/locale';
import { moneyText } from '@/i18n/money';
import { deliveryTermsText, shippingText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { offersText } from '@/i18n/text/offers';
import { DetailRow } from '@/ui/DetailRow';
import { Notice } from '@/ui/Notice';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';

import { riskBadges } from './lineNotes';

export interface BuyingPlanProps extends Pick<PricedJob, 'comparison' | 'favoured' | 'plan'> {
  edit: (change: ProjectEdit) => void;
  onOpen: (orderKey: string) => void;
}

/** How the plan stands against the other way of buying. */
function verdict({ comparison: { split, bestSingle }, favoured, plan }: BuyingPlanProps, locale: Locale): string {
  const { t } = locale;
  if (favoured) {
    const extra = minus(plan.total, split.total);
    return minorOf(extra) > 0n
      ? t(offersText.costsMore, { amount: moneyText(extra, locale) })
      : t(offersText.noSplitGain);
  }
  if (!bestSingle?.order) return t(offersText.noSingle);
  const saving = minus(bestSingle.order.total, split.total);
  if (minorOf(saving) <= 0n) return t(offersText.noSplitGain);
  return t(offersText.saves, { amount: moneyText(saving, locale), supplier: bestSingle.supplier });
}

/** The slowest line sets the day. */
function leadDaysOf({ purchases }: Order): number | null {
  const known = purchases.flatMap(({ quote }) => quote.leadDays ?? []);
  return known.length > 0 ? Math.max(...known) : null;
}

export const BuyingPlan = memo(function BuyingPlan(props: BuyingPlanProps) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { comparison, favoured, plan, edit, onOpen } = props;
  const ways = [
    { value: '', label: t(offersText.split), description: t(offersText.splitHint) },
    ...comparison.offers
      .filter(({ order }) => order)
      .map(({ supplier, order }) => ({
        value: supplier,
        label: supplier,
        description:
          order!.purchases.length + plan.unpriced.length < comparison.lines.length
            ? t(offersText.restFromOthers)
            : undefined,
      })),
  ];
  const hasChoice = ways.length > 2;
  return (
    <>
      {!plan.exact && <Notice tone="warning" message={t(offersText.notProven)} />}
      <Section title={t(offersText.howToBuy)} testID="plan">
        {hasChoice && (
          <SelectRow
            label={t(offersText.buyFrom)}
            options={ways}
            value={favoured?.supplier ?? ''}
            onChange={(supplier) => edit(editPricing({ supplier: supplier || null }, comparison.currency))}
          />
        )}
        {plan.orders.map((order) => {
          const badges = riskBadges(order.purchases, today, locale);
          return (
            <DetailRow
              key={order.key}
              testID="order"
              title={order.supplier}
              value={moneyText(order.total, locale)}
              caption={dotted(
                t(offersText.lines, { count: order.purchases.length }),
                shippingText(order.shipping, locale),
                deliveryTermsText({ leadDays: leadDaysOf(order), validUntil: null }, locale),
              )}
              badges={badges.length > 0 && badges}
              onPress={() => onOpen(order.key)}
            />
          );
        })}
        <ValueRow
          testID="plan-total"
          label={totalLabel(offersText.youPay, plan, locale)}
          note={hasChoice ? verdict(props, locale) : undefined}
          value={moneyText(plan.total, locale)}
        />
      </Section>
    </>
  );
});
