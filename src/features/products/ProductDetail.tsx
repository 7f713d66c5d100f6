import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactElement } from 'react';

import type { Project } from '@/core/project/project';
import { findProduct, quotesFor } from '@/core/purchasing/book';
import { capacityOf, type Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';
import { q } from '@/core/units';
import { openSection } from '@/features/project/sections';
import { ProductSheet } from '@/features/purchasing/ProductSheet';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useCategoryWords } from '@/features/purchasing/useCategoryWords';
import { QuoteRow } from '@/features/quotes/QuoteRow';
import { QuoteSheet } from '@/features/quotes/QuoteSheet';
import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { NotFound } from '@/features/shared/NotFound';
import { useTask } from '@/features/shared/useTask';
import { productMake } from '@/i18n/parts';
import { commonText } from '@/i18n/text/common';
import { bookText, productText } from '@/i18n/text/products';
import { compareText, quoteText } from '@/i18n/text/quotes';
import { Button, IconButton } from '@/ui/Button';
import { Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { ListRow } from '@/ui/rows';
import { Screen } from '@/ui/Screen';
import { Section, SectionTitle } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { DeleteProduct } from './DeleteProduct';

function ProductPlate({ product }: { product: Product }): ReactElement {
  const { t, number, symbol, quantity } = useLocale();
  const capacity = capacityOf(product);
  return (
    <Plate
      label={t(productText.nominal)}
      number={capacity && number(capacity.value, 3)}
      unit={capacity ? symbol(capacity.unit) : undefined}
      note={productMake(product) || (capacity ? undefined : t(productText.noCapacity))}
      figures={product.headM === null ? [] : [{ label: t(productText.head), value: quantity(q(product.headM, 'mWC')) }]}
    />
  );
}

export const ProductDetail = observer(function ProductDetail(props: { product: Product; onBack?: () => void }) {
  const { product, onBack } = props;
  const { t } = useLocale();
  const words = useCategoryWords();
  const priceBook = usePriceBook();
  const quotes = quotesFor(priceBook.book, product.id);
  const [open, setOpen] = useState<'edit' | 'delete' | 'newQuote' | Quote | null>(null);
  const [usedIn, setUsedIn] = useState<Project[]>([]);
  const lookUp = useTask();
  const findUses = useCallback(() => priceBook.projectsUsing(product.id).then(setUsedIn), [priceBook, product.id]);
  // Only a convenience here. Deleting looks again, and does not go on without the answer.
  useFocusEffect(useCallback(() => void findUses().catch(() => undefined), [findUses]));
  const askToDelete = (): void => lookUp.run(() => findUses().then(() => setOpen('delete')));
  const close = (): void => setOpen(null);

  const header = (
    <>
      {lookUp.failed && <Notice tone="error" message={t(bookText.loadFailed)} />}
      {!!product.notes && (
        <Section title={t(commonText.notes)}>
          <Inset>
            <Text selectable>{product.notes}</Text>
          </Inset>
        </Section>
      )}
      <SectionTitle title={t(quotes.length > 0 ? quoteText.quotes : productText.noQuotes)} />
    </>
  );
  const uses = usedIn.length > 0 && (
    <Section title={t(productText.usedIn)}>
      {usedIn.map(({ id, name }) => (
        <ListRow key={id} icon={Building2} title={name} onPress={() => openSection(id, 'parts')} />
      ))}
    </Section>
  );
  return (
    <Screen
      title={product.name}
      subtitle={words[product.category]}
      onBack={onBack}
      scroll={false}
      pinned={<ProductPlate product={product} />}
      actions={
        <>
          <IconButton label={t(productText.editProduct)} icon={Pencil} onPress={() => setOpen('edit')} />
          <IconButton label={t(productText.deleteProduct)} icon={Trash2} colour="danger" onPress={askToDelete} />
        </>
      }
      footer={
        <>
          <Button
            fill
            kind={quotes.length > 0 ? 'secondary' : 'primary'}
            icon={Plus}
            label={t(quoteText.addQuote)}
            onPress={() => setOpen('newQuote')}
          />
          {quotes.length > 0 && (
            <Button
              fill
              kind="primary"
              icon={Scale}
              label={t(compareText.compare)}
              onPress={() => router.push(`/compare/${product.id}`)}
            />
          )}
        </>
      }
    >
      <List
        items={quotes}
        keyOf={({ id }) => id}
        row={(quote) => <QuoteRow quote={quote} onOpen={setOpen} />}
        header={header}
        footer={uses}
      />
      {open === 'edit' && <ProductSheet product={product} onClose={close} />}
      {open === 'newQuote' && <QuoteSheet productId={product.id} onClose={close} />}
      {open && typeof open === 'object' && <QuoteSheet quote={open} onClose={close} />}
      {open === 'delete' && (
        <DeleteProduct
          product={product}
          quoteCount={quotes.length}
          usedIn={usedIn}
          onDeleted={onBack}
          onCancel={close}
        />
      )}
    </Screen>
  );
});

const RoutedProduct = observer(function RoutedProduct() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = findProduct(usePriceBook().book, id);
  // A deleted product stays in view while its screen slides away.
  const [first] = useState(found);
  const product = found ?? first;
  return product ? <ProductDetail product={product} onBack={() => goBack('/products')} /> : <NotFound />;
});

export function ProductScreen(): ReactElement {
  return (
    <BookGate>
      <RoutedProduct />
    </BookGate>
  );
}
