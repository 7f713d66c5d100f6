import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';

import { ruleBreach } from '@/core/numberRule';
import { findProduct, quotesFor } from '@/core/purchasing/book';
import { commonCurrency, rankQuotes, type RankedQuote, type Ranking } from '@/core/purchasing/compare';
import { mixesVatBases, shippingAmount } from '@/core/purchasing/cost';
import type { Product } from '@/core/purchasing/product';
import { isExpired, stockOf, type Quote } from '@/core/purchasing/quote';
import { rateBetween } from '@/core/purchasing/rates';
import { QUANTITY_RULE, type ExchangeRate } from '@/core/purchasing/terms';
import { differenceBar } from '@/features/purchasing/differenceBar';
import { MoneyPlate } from '@/features/purchasing/MoneyPlate';
import { RateField } from '@/features/purchasing/RateField';
import { useToday } from '@/features/purchasing/today';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useApp, useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { NotFound } from '@/features/shared/NotFound';
import { NumberField } from '@/features/shared/NumberField';
import { moneyText, rateText } from '@/i18n/money';
import { productRating } from '@/i18n/parts';
import { deliveryTermsText, noteText, priceTermsText, shippingText, unitPriceText } from '@/i18n/quotes';
import { dotted } from '@/i18n/strings';
import { compareText, quoteText } from '@/i18n/text/quotes';
import { EXCHANGE_RATES } from '@/state/priceBook';
import { Button } from '@/ui/Button';
import { DetailRow } from '@/ui/DetailRow';
import { GroupHeading } from '@/ui/GroupHeading';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';

import { ExpiredBadge, StockBadge } from './QuoteRow';
import { QuoteSheet } from './QuoteSheet';

function Winner(props: { rankings: Ranking[]; quantity: number; rates: ExchangeRate[] }): ReactElement {
  const { rankings, quantity, rates } = props;
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const label = t(compareText.lowestTotal);
  const [ranking] = rankings;
  if (!ranking || rankings.length > 1) {
    return <Plate label={label} number={null} note={t(ranking ? compareText.noWinner : compareText.noQuotes)} />;
  }
  const { quote, comparable } = ranking.quotes[0]!;
  const note = dotted(
    quote.supplier,
    isExpired(quote, today) && t(quoteText.expiredOn, { date: locale.date(quote.validUntil!) }),
    stockOf(quote, quantity) === 'short' && t(quoteText.stockShort, { count: quote.stockQty! }),
    ...rates.map((rate) => rateText(rate, locale)),
  );
  return <MoneyPlate label={label} amount={comparable} note={note} />;
}

interface RankedRowProps {
  ranked: RankedQuote;
  ranking: Ranking;
  quantity: number;
  /** Other quotes state their VAT. */
  vatMatters: boolean;
  onOpen: (quote: Quote) => void;
}

function RankedRow({
  ranked,
  ranking: { quotes, currency },
  quantity,
  vatMatters,
  onOpen,
}: RankedRowProps): ReactElement {
  const locale = useLocale();
  const { quote, rank, total, comparable } = ranked;
  const expired = isExpired(quote, useToday());
  const bar = differenceBar(comparable, quotes[0]!.comparable, quotes.at(-1)!.comparable, locale);
  return (
    <DetailRow
      testID="ranked-quote"
      mark={String(rank)}
      title={quote.supplier}
      value={moneyText(comparable, locale)}
      bar={quotes.length > 1 ? bar : undefined}
      caption={dotted(
        `${locale.number(quantity, 6)} × ${unitPriceText(quote, locale)}`,
        priceTermsText(quote, locale),
        vatMatters && quote.vatPct === null && locale.t(compareText.vatNotStated),
        shippingText(shippingAmount(quote), locale),
        quote.currency !== currency && locale.t(compareText.ownTotal, { amount: moneyText(total, locale) }),
        deliveryTermsText(expired ? { ...quote, validUntil: null } : quote, locale),
        noteText(quote),
      )}
      badges={
        <>
          <StockBadge quote={quote} stock={stockOf(quote, quantity)} />
          <ExpiredBadge quote={quote} />
        </>
      }
      onPress={() => onOpen(quote)}
    />
  );
}

export interface CompareProps {
  product: Product;
  initialQuantity?: number;
  onBack?: () => void;
}

export const Compare = observer(function Compare({ product, initialQuantity = 1, onBack }: CompareProps) {
  const locale = useLocale();
  const { t } = locale;
  const { preferences, settings } = useApp();
  const quotes = quotesFor(usePriceBook().book, product.id);
  const rates = preferences.get(EXCHANGE_RATES);
  const [quantity, setQuantity] = useState(initialQuantity);
  const [editing, setEditing] = useState<Quote | 'new' | null>(null);
  const home = commonCurrency(quotes, settings.currency);
  const foreign = [...new Set(quotes.map(({ currency }) => currency))].filter((currency) => currency !== home);
  const rankings = useMemo(() => rankQuotes(quotes, quantity, home, rates), [quotes, quantity, home, rates]);
  const rows = rankings.flatMap((ranking) => [
    { ranking, ranked: null },
    ...ranking.quotes.map((ranked) => ({ ranking, ranked })),
  ]);
  const mixedVat = mixesVatBases(quotes);
  const ratesInUse = foreign.flatMap((currency) => rateBetween(rates, currency, home) ?? []);

  const inputs = (
    <Section>
      <NumberField
        label={t(compareText.needed)}
        rule={QUANTITY_RULE}
        required
        value={quantity}
        onChange={(value) => value !== null && setQuantity(value)}
      />
      {foreign.map((currency) => (
        <RateField
          key={currency}
          foreign={currency}
          home={home}
          rates={rates}
          onChange={(typed) => preferences.set(EXCHANGE_RATES, typed)}
        />
      ))}
    </Section>
  );
  return (
    <Screen
      title={t(compareText.compare)}
      subtitle={dotted(product.name, productRating(product, locale))}
      onBack={onBack}
      scroll={false}
      pinned={<Winner rankings={rankings} quantity={quantity} rates={ratesInUse} />}
      footer={<Button fill icon={Plus} label={t(quoteText.addQuote)} onPress={() => setEditing('new')} />}
    >
      <List
        items={rows}
        header={inputs}
        footer={mixedVat && <Notice tone="note" message={t(compareText.mixedVat)} />}
        keyOf={({ ranking, ranked }) => ranked?.quote.id ?? `:${ranking.currency}`}
        row={({ ranking, ranked }) =>
          ranked ? (
            <RankedRow
              ranked={ranked}
              ranking={ranking}
              quantity={quantity}
              vatMatters={mixedVat}
              onOpen={setEditing}
            />
          ) : (
            <GroupHeading title={t(compareText.rankingIn, { currency: ranking.currency })} />
          )
        }
      />
      {editing && (
        <QuoteSheet
          quote={editing === 'new' ? undefined : editing}
          productId={product.id}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
});

const RoutedCompare = observer(function RoutedCompare() {
  const { id, quantity } = useLocalSearchParams<{ id: string; quantity?: string }>();
  const product = findProduct(usePriceBook().book, id);
  if (!product) return <NotFound />;
  // A parts list may hold more than can be typed.
  const needed = ruleBreach(Number(quantity), { ...QUANTITY_RULE, max: 1e9 }) ? 1 : Number(quantity);
  return <Compare product={product} initialQuantity={needed} onBack={() => goBack('/quotes')} />;
});

export function CompareScreen(): ReactElement {
  return (
    <BookGate>
      <RoutedCompare />
    </BookGate>
  );
}
