import { useState, type ReactElement } from 'react';

import { editPricing } from '@/core/purchasing/edits';
import type { PricedJob } from '@/core/purchasing/job';
import { minorOf, minus } from '@/core/purchasing/money';
import type { Order } from '@/core/purchasing/offers';
import { isExpired } from '@/core/purchasing/quote';
import { useProject } from '@/features/project/ProjectContext';
import { DetailRow } from '@/features/purchasing/DetailRow';
import { useToday } from '@/features/purchasing/useBook';
import { ExpiredBadge, StockBadge } from '@/features/quotes/QuoteRow';
import { useLocale } from '@/features/shared/contexts';
import type { Locale } from '@/i18n/locale';
import { moneyText } from '@/i18n/money';
import { dotted, partText } from '@/i18n/parts';
import { deliveryTermsText, priceTermsText, unitPriceText } from '@/i18n/quotes';
import { commonText } from '@/i18n/text/common';
import { offersText } from '@/i18n/text/offers';
import { quoteText } from '@/i18n/text/quotes';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

import { riskBadges } from './SupplierRow';

function OrderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { shipping, currency } = order.shippingQuote;
  const oneCharge = order.purchases.every(({ quote }) => quote.shipping === shipping && quote.currency === currency);
  return (
    <Sheet title={order.supplier} subtitle={moneyText(order.total, locale)} scroll={false} onClose={onClose}>
      <List
        items={order.purchases}
        keyOf={({ line }) => line.key}
        row={({ line, quote, cost, stock }) => {
          const text = partText(line, locale);
          return (
            <DetailRow
              mark={line.tag}
              title={text.sizedName}
              value={moneyText(cost, locale)}
              caption={dotted(
                text.figures,
                `${text.quantity} × ${unitPriceText(quote, locale)}`,
                priceTermsText(quote, locale),
              )}
              badges={
                (stock !== 'unknown' || isExpired(quote, today)) && (
                  <>
                    {stock !== 'unknown' && <StockBadge quote={quote} stock={stock} />}
                    <ExpiredBadge quote={quote} />
                  </>
                )
              }
            />
          );
        }}
        footer={
          <Section>
            <ValueRow
              label={t(quoteText.shipping)}
              note={t(oneCharge ? quoteText.perOrder : offersText.highestShipping)}
              value={moneyText(order.shipping, locale)}
            />
            <ValueRow label={t(commonText.total)} value={moneyText(order.total, locale)} />
          </Section>
        }
      />
    </Sheet>
  );
}

/** How the plan stands against the other way of buying. */
function verdict({ comparison: { split, bestSingle }, favoured, plan }: PricedJob, locale: Locale): string {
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

export function BuyingPlan({ job }: { job: PricedJob }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { edit } = useProject();
  const today = useToday();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const { comparison, favoured, plan } = job;
  const opened = plan.orders.find(({ key }) => key === openKey);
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
                t(quoteText.shippingOf, { amount: moneyText(order.shipping, locale) }),
                deliveryTermsText({ leadDays: leadDaysOf(order), validUntil: null }, locale),
              )}
              badges={badges.length > 0 && badges}
              onPress={() => setOpenKey(order.key)}
            />
          );
        })}
        <ValueRow
          testID="plan-total"
          label={t(offersText.youPay)}
          note={hasChoice ? verdict(job, locale) : undefined}
          value={moneyText(plan.total, locale)}
        />
      </Section>
      {opened && <OrderSheet order={opened} onClose={() => setOpenKey(null)} />}
    </>
  );
}
