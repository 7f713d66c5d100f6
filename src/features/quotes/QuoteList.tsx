import Scale from 'lucide-react-native/icons/scale';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { Book } from '@/core/purchasing/book';
import { searchQuotes } from '@/core/purchasing/listing';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';
import { NoMatches } from '@/features/purchasing/ProductList';
import { useCategoryWords } from '@/features/purchasing/useCategoryWords';
import { useLocale } from '@/features/shared/contexts';
import { productMake, productRating } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { compareText } from '@/i18n/text/quotes';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { rowStyles } from '@/ui/rows';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { QuoteRow } from './QuoteRow';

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
      style={[
        rowStyles.row,
        { flexWrap: 'wrap', rowGap: 0 },
        { backgroundColor: selected ? palette.accentSoft : palette.well },
      ]}
    >
      <View style={rowStyles.label}>
        <Text kind="figure">{product.name}</Text>
        {!!details && <Text kind="caption">{details}</Text>}
      </View>
      <Row gap="$xs">
        <Icon glyph={Scale} colour="accent" size={18} />
        <Text kind="label" colour="accent">
          {locale.t(compareText.compare)}
        </Text>
      </Row>
    </Touchable>
  );
});

export interface QuoteListProps {
  book: Book;
  query: string;
  selected: Product | null;
  onCompare: (product: Product) => void;
  onOpen: (quote: Quote) => void;
}

/** Memoised, so that a keystroke paints its letter first and the list follows. */
export const QuoteList = memo(function QuoteList({ book, query, selected, onCompare, onOpen }: QuoteListProps) {
  const words = useCategoryWords();
  const rows = useMemo(
    () => searchQuotes(book, query, words).flatMap(({ product, quotes }) => [product, ...quotes]),
    [book, query, words],
  );
  return (
    <List
      items={rows}
      empty={<NoMatches />}
      keyOf={(row) => ('supplier' in row ? row.id : `:${row.id}`)}
      row={(row) =>
        'supplier' in row ? (
          <QuoteRow quote={row} onOpen={onOpen} />
        ) : (
          <ProductHeading product={row} selected={row === selected} onCompare={onCompare} />
        )
      }
    />
  );
});
