import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { observer } from 'mobx-react-lite';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { findProduct } from '@/core/purchasing/book';
import { searchQuotes } from '@/core/purchasing/listing';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';
import { NoMatches } from '@/features/products/ProductList';
import { BookGate, useCategoryWords, usePriceBook } from '@/features/purchasing/useBook';
import { useLocale } from '@/features/shared/contexts';
import { dotted, productMake, productRating } from '@/i18n/parts';
import { commonText, tabText } from '@/i18n/text/common';
import { compareText, quoteText } from '@/i18n/text/quotes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Column, Row, useIsTablet } from '@/ui/layout';
import { List } from '@/ui/List';
import { rowStyles } from '@/ui/rows';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';
import { usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Compare } from './Compare';
import { QuoteRow } from './QuoteRow';
import { QuoteSheet } from './QuoteSheet';

interface ProductHeadingProps {
  product: Product;
  selected: boolean;
  onCompare: (product: Product) => void;
}

const ProductHeading = memo(function ProductHeading({ product, selected, onCompare }: ProductHeadingProps) {
  const locale = useLocale();
  const palette = usePalette();
  const details = dotted(productRating(product, locale), productMake(product));
  return (
    <Touchable
      aria-label={locale.t(compareText.compareProduct, { name: dotted(product.name, details) })}
      onPress={() => onCompare(product)}
      style={[rowStyles.row, { backgroundColor: selected ? palette.accentSoft : palette.well }]}
    >
      <Column flex={1}>
        <Text kind="figure" numberOfLines={3}>
          {product.name}
        </Text>
        {!!details && <Text kind="caption">{details}</Text>}
      </Column>
      <Row gap="$xs">
        <Icon glyph={Scale} colour="accent" size={18} />
        <Text kind="label" colour="accent">
          {locale.t(compareText.compare)}
        </Text>
      </Row>
    </Touchable>
  );
});

const Quotes = observer(function Quotes() {
  const { t } = useLocale();
  const { book } = usePriceBook();
  const words = useCategoryWords();
  const tablet = useIsTablet();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [editing, setEditing] = useState<Quote | 'new' | null>(null);
  const selected = tablet ? findProduct(book, selectedId) : null;
  const rows = useMemo(
    () => searchQuotes(book, searched, words).flatMap(({ product, quotes }) => [product, ...quotes]),
    [book, searched, words],
  );
  const compare = useCallback(
    ({ id }: Product) => (tablet ? setSelectedId(id) : router.push(`/compare/${id}`)),
    [tablet],
  );
  const create = (): void => setEditing('new');
  const show = ({ productId }: Quote): void => {
    if (editing === 'new') setQuery('');
    setSelectedId(productId);
  };

  const list = (
    <Screen
      title={t(tabText.quotes)}
      scroll={false}
      pinned={<SearchField label={t(quoteText.searchQuotes)} value={query} onChangeText={setQuery} />}
      footer={<Button kind="primary" fill icon={Plus} label={t(quoteText.newQuote)} onPress={create} />}
    >
      <List
        items={rows}
        empty={<NoMatches />}
        keyOf={(row) => ('supplier' in row ? row.id : `:${row.id}`)}
        row={(row) =>
          'supplier' in row ? (
            <QuoteRow quote={row} onOpen={setEditing} />
          ) : (
            <ProductHeading product={row} selected={row === selected} onCompare={compare} />
          )
        }
      />
    </Screen>
  );
  const detail = selected ? (
    <Compare key={selected.id} product={selected} />
  ) : (
    <Column flex={1} justifyContent="center">
      <EmptyState icon={Scale} title={t(compareText.chooseTitle)} />
    </Column>
  );
  return (
    <>
      {book.quotes.length > 0 ? (
        <SplitView list={list} detail={detail} />
      ) : (
        <Screen title={t(tabText.quotes)}>
          <EmptyState icon={ReceiptText} title={t(quoteText.emptyTitle)} message={t(quoteText.empty)}>
            <Button kind="primary" icon={Plus} label={t(commonText.create)} onPress={create} />
          </EmptyState>
        </Screen>
      )}
      {editing && (
        <QuoteSheet quote={editing === 'new' ? undefined : editing} onSaved={show} onClose={() => setEditing(null)} />
      )}
    </>
  );
});

export function QuotesScreen(): ReactElement {
  return (
    <BookGate>
      <Quotes />
    </BookGate>
  );
}
