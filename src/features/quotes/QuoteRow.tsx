import { memo, type ReactElement } from 'react';

import { shippingAmount } from '@/core/purchasing/cost';
import { isExpired, type Quote, type Stock } from '@/core/purchasing/quote';
import { useToday } from '@/features/purchasing/today';
import { useLocale } from '@/features/shared/contexts';
import { noteText, priceTermsText, shippingText, unitPriceText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { quoteText } from '@/i18n/text/quotes';
import { DetailRow } from '@/ui/DetailRow';
import { Badge } from '@/ui/Notice';

export function ExpiredBadge({ quote }: { quote: Quote }): ReactElement | null {
  const { t, date } = useLocale();
  if (!isExpired(quote, useToday())) return null;
  return <Badge tone="warning" label={t(quoteText.expiredOn, { date: date(quote.validUntil!) })} />;
}

export function StockBadge({ quote, stock }: { quote: Quote; stock: Stock }): ReactElement {
  const { t, date } = useLocale();
  if (stock === 'unknown') return <Badge tone="disabled" label={t(quoteText.stockUnknown)} />;
  const enough = stock === 'enough';
  const count = t(enough ? quoteText.stockEnough : quoteText.stockShort, { count: quote.stockQty! });
  return <Badge tone={enough ? 'ok' : 'warning'} label={dotted(count, quote.stockDate && date(quote.stockDate))} />;
}

export const QuoteRow = memo(function QuoteRow({ quote, onOpen }: { quote: Quote; onOpen: (quote: Quote) => void }) {
  const locale = useLocale();
  const stock = quote.stockQty !== null && locale.t(quoteText.stockOf, { count: quote.stockQty });
  return (
    <DetailRow
      testID="quote"
      title={quote.supplier}
      value={unitPriceText(quote, locale)}
      caption={dotted(
        priceTermsText(quote, locale),
        shippingText(shippingAmount(quote), locale),
        stock,
        locale.date(quote.createdAt),
        noteText(quote),
      )}
      badges={isExpired(quote, useToday()) && <ExpiredBadge quote={quote} />}
      onPress={() => onOpen(quote)}
    />
  );
});
