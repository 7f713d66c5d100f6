import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';

import { quotesFor, type Book } from '@/core/purchasing/book';
import { searchProducts } from '@/core/purchasing/listing';
import type { Product } from '@/core/purchasing/product';
import type { Category } from '@/core/purchasing/terms';
import { useLocale } from '@/features/shared/contexts';
import { productMake, productRating } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { productText } from '@/i18n/text/products';
import { EmptyState } from '@/ui/EmptyState';
import { GroupHeading, withHeadings } from '@/ui/GroupHeading';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';

import { useCategoryWords } from './useCategoryWords';

interface ProductRowProps {
  product: Product;
  quoteCount: number;
  selected?: boolean;
  onOpen: (product: Product) => void;
}

export const ProductRow = memo(function ProductRow({ product, quoteCount, selected, onOpen }: ProductRowProps) {
  const locale = useLocale();
  const quotes =
    quoteCount > 0 ? locale.t(productText.quoteCount, { count: quoteCount }) : locale.t(productText.noQuotes);
  return (
    <ListRow
      testID="product"
      title={product.name}
      subtitle={dotted(productRating(product, locale), productMake(product), quotes)}
      selected={selected}
      onPress={() => onOpen(product)}
    />
  );
});

export function NoMatches(): ReactElement {
  return <EmptyState icon={SearchX} title={useLocale().t(commonText.noMatches)} />;
}

export interface ProductListProps {
  book: Book;
  query: string;
  selectedId?: string | null;
  /** A category to show before the others. */
  first?: Category;
  onOpen: (product: Product) => void;
}

export const ProductList = memo(function ProductList({ book, query, selectedId, first, onOpen }: ProductListProps) {
  const words = useCategoryWords();
  const rows = useMemo(() => {
    const found = searchProducts(book, query, words);
    const leading = found.filter(({ category }) => category === first);
    return withHeadings(
      [...leading, ...found.filter(({ category }) => category !== first)],
      ({ category }) => category,
    );
  }, [book, query, words, first]);
  return (
    <List
      items={rows}
      empty={query ? <NoMatches /> : undefined}
      keyOf={(row) => (typeof row === 'string' ? `:${row}` : row.id)}
      row={(row) =>
        typeof row === 'string' ? (
          <GroupHeading title={words[row]} />
        ) : (
          <ProductRow
            product={row}
            quoteCount={quotesFor(book, row.id).length}
            selected={row.id === selectedId}
            onOpen={onOpen}
          />
        )
      }
    />
  );
});
