import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { findProduct, quotesFor } from '@/core/purchasing/book';
import type { PartLine } from '@/core/purchasing/partLine';
import type { Product } from '@/core/purchasing/product';
import { capacitiesOf, fitOf, isAssigned, tie } from '@/core/purchasing/ties';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { ProductRow } from '@/features/purchasing/ProductList';
import { ProductPicker } from '@/features/purchasing/ProductPicker';
import { ProductSheet } from '@/features/purchasing/ProductSheet';
import { usePriceBook } from '@/features/purchasing/useBook';
import { QuoteSheet } from '@/features/quotes/QuoteSheet';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { productRating } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { partsText } from '@/i18n/text/parts';
import { productText } from '@/i18n/text/products';
import { compareText, quoteText } from '@/i18n/text/quotes';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { productLike } from './productLike';

/** What the design's own findings cannot know: that it has parted from the product, or could not use it. */
function FitNotice({ line, product }: { line: PartLine; product: Product }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { design, edit } = useProject();
  const capacities = capacitiesOf(line, design);
  const inDesign = dotted(...capacities.map(({ value, rule }) => locale.quantity(q(value, rule.unit))));
  if (!isAssigned(line, product, design)) {
    return (
      <Notice
        tone="warning"
        message={t(partsText.differsNote, { product: productRating(product, locale), design: inDesign })}
        actions={[{ label: t(partsText.useProduct), onPress: () => edit(tie({ lineKey: line.key, product })) }]}
      />
    );
  }
  if (fitOf(line, product, design) !== 'unchecked') return null;
  return <Notice tone="note" message={t(partsText.uncheckedNote, { design: inDesign })} />;
}

export const LineProduct = observer(function LineProduct({ line, onLeave }: { line: PartLine; onLeave: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const { newId } = useApp().services;
  const { design, edit } = useProject();
  const priceBook = usePriceBook();
  const task = useTask();
  const [open, setOpen] = useState<'picker' | 'product' | 'quote' | null>(null);
  const product = findProduct(priceBook.book, line.productId);
  const quoteCount = quotesFor(priceBook.book, line.productId).length;
  const close = (): void => setOpen(null);
  const tieTo = (next: Product | null): void => edit(tie({ lineKey: line.key, product: next, previous: product }));
  const make = (): void =>
    task.run(async () => {
      const made = productLike(line, design, priceBook.book, locale, newId());
      await priceBook.change({ products: [made] });
      tieTo(made);
    });
  const compare = (): void => {
    onLeave();
    router.push({ pathname: '/compare/[id]', params: { id: line.productId, quantity: line.quantity } });
  };

  return (
    <>
      {task.failed && <WriteFailure />}
      {product && <FitNotice line={line} product={product} />}
      {!product && line.productId !== null && <Notice tone="warning" message={t(partsText.productGoneNote)} />}
      <Section title={t(productText.product)} footnote={product ? undefined : t(partsText.tieHint)}>
        {product && <ProductRow product={product} quoteCount={quoteCount} onOpen={() => setOpen('product')} />}
        {product && <ListRow icon={Plus} title={t(quoteText.addQuote)} onPress={() => setOpen('quote')} />}
        {quoteCount > 0 && <ListRow icon={Scale} title={t(compareText.compare)} onPress={compare} />}
        {(!product || !isAssigned(line, product, design)) && (
          <ListRow icon={PackagePlus} title={t(partsText.makeProduct)} end={false} onPress={make} />
        )}
        <ListRow
          icon={PackageSearch}
          title={t(product ? partsText.chooseOther : partsText.chooseProduct)}
          onPress={() => setOpen('picker')}
        />
        {line.productId !== null && (
          <ListRow icon={Link2Off} title={t(partsText.untie)} end={false} onPress={() => tieTo(null)} />
        )}
      </Section>
      {open === 'picker' && (
        <ProductPicker category={line.category} selectedId={line.productId} onPick={tieTo} onClose={close} />
      )}
      {open === 'product' && product && <ProductSheet product={product} onClose={close} />}
      {open === 'quote' && product && <QuoteSheet productId={product.id} onClose={close} />}
    </>
  );
});
