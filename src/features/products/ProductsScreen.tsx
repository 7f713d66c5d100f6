import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';

import { findProduct } from '@/core/purchasing/book';
import { blankProduct, type Product } from '@/core/purchasing/product';
import { ProductList } from '@/features/purchasing/ProductList';
import { ProductSheet } from '@/features/purchasing/ProductSheet';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useApp, useLocale } from '@/features/shared/contexts';
import { commonText, tabText } from '@/i18n/text/common';
import { productText } from '@/i18n/text/products';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, useIsTablet } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { SearchField } from '@/ui/TextField';

import { ProductDetail } from './ProductDetail';

const Products = observer(function Products() {
  const { t } = useLocale();
  const { newId } = useApp().services;
  const { book } = usePriceBook();
  const tablet = useIsTablet();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [made, setMade] = useState<Product | null>(null);
  const selected = tablet ? findProduct(book, selectedId) : null;
  const create = (): void => setMade(blankProduct(newId(), 'boiler'));
  const open = useCallback(({ id }: Product) => (tablet ? setSelectedId(id) : router.push(`/product/${id}`)), [tablet]);
  const show = ({ id }: Product): void => {
    setQuery('');
    setSelectedId(id);
  };

  const list = (
    <Screen
      title={t(tabText.products)}
      scroll={false}
      pinned={<SearchField label={t(productText.searchProducts)} value={query} onChangeText={setQuery} />}
      footer={<Button kind="primary" fill icon={Plus} label={t(productText.newProduct)} onPress={create} />}
    >
      <ProductList book={book} query={searched} selectedId={selected?.id} onOpen={open} />
    </Screen>
  );
  const detail = selected ? (
    <ProductDetail key={selected.id} product={selected} />
  ) : (
    <Column flex={1} justifyContent="center">
      <EmptyState icon={Package} title={t(productText.choose)} />
    </Column>
  );
  return (
    <>
      {book.products.length > 0 ? (
        <SplitView list={list} detail={detail} />
      ) : (
        <Screen title={t(tabText.products)}>
          <EmptyState icon={Package} title={t(productText.emptyTitle)} message={t(productText.empty)}>
            <Button kind="primary" icon={Plus} label={t(commonText.create)} onPress={create} />
          </EmptyState>
        </Screen>
      )}
      {made && <ProductSheet product={made} onSaved={show} onClose={() => setMade(null)} />}
    </>
  );
});

export function ProductsScreen(): ReactElement {
  return (
    <BookGate>
      <Products />
    </BookGate>
  );
}
