import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';

import { blankProduct, type Product } from '@/core/purchasing/product';
import type { Category } from '@/core/purchasing/terms';
import { useApp, useLocale } from '@/features/shared/contexts';
import { productText } from '@/i18n/text/products';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { SearchField } from '@/ui/TextField';

import { ProductList } from './ProductList';
import { ProductSheet } from './ProductSheet';
import { usePriceBook } from './useBook';

export interface ProductPickerProps {
  category?: Category;
  selectedId: string | null;
  onPick: (product: Product) => void;
  onClose: () => void;
}

/** Picks one of the user's products, or one that is made on the spot. */
export const ProductPicker = observer(function ProductPicker(props: ProductPickerProps) {
  const { category, selectedId, onPick, onClose } = props;
  const { t } = useLocale();
  const { newId } = useApp().services;
  const { book } = usePriceBook();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const [made, setMade] = useState<Product | null>(null);
  const pick = (product: Product): void => {
    onPick(product);
    onClose();
  };
  return (
    <Sheet
      title={t(productText.choose)}
      onClose={onClose}
      scroll={false}
      pinned={<SearchField label={t(productText.searchProducts)} value={query} onChangeText={setQuery} />}
      footer={
        <Button
          fill
          icon={Plus}
          label={t(productText.newProduct)}
          onPress={() => setMade({ ...blankProduct(newId(), category ?? 'boiler'), name: query.trim() })}
        />
      }
    >
      <ProductList book={book} query={searched} first={category} selectedId={selectedId} onOpen={pick} />
      {made && <ProductSheet product={made} onSaved={pick} onClose={() => setMade(null)} />}
    </Sheet>
  );
});
