import type { ReactElement } from 'react';

import type { Order } from '@/core/purchasing/offers';
import { isExpired } from '@/core/purchasing/quote';
import { useToday } from '@/features/purchasing/today';
import { ExpiredBadge, StockBadge } from '@/features/quotes/QuoteRow';
import { useLocale } from '@/features/shared/contexts';
import { moneyText } from '@/i18n/money';
import { partText } from '@/i18n/parts';
import { priceTermsText, unitPriceText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { offersText } from '@/i18n/text/offers';
import { quoteText } from '@/i18n/text/quotes';
import { DetailRow } from '@/ui/DetailRow';
import { List } from '@/ui/List';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

/** What to order from one supplier. Mount it outside any other `List`, or its own would not scroll. */
export function OrderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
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
