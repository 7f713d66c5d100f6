import { observer } from 'mobx-react-lite';

import { findProduct, quotesFor } from '@/core/purchasing/book';
import type { PartLine } from '@/core/purchasing/partLine';
import { tieForPrice } from '@/core/purchasing/ties';
import { useProject } from '@/features/project/ProjectContext';
import { usePriceBook } from '@/features/purchasing/useBook';
import { useLocale } from '@/features/shared/contexts';
import { partsText } from '@/i18n/text/parts';
import { Notice } from '@/ui/Notice';

import { productLike } from './productLike';

/** Offers the prices that the user already has for like products, from other projects. */
export const KnownProducts = observer(function KnownProducts({ lines }: { lines: readonly PartLine[] }) {
  const locale = useLocale();
  const { design, edit } = useProject();
  const { book } = usePriceBook();
  const ties = lines
    .filter(({ productId }) => !findProduct(book, productId))
    .map((line) => ({ lineKey: line.key, product: productLike(line, design, book, locale, '') }))
    .filter(({ product }) => quotesFor(book, product.id).length > 0);
  if (ties.length === 0) return null;
  return (
    <Notice
      tone="note"
      message={locale.t(partsText.knownProducts, { count: ties.length })}
      actions={[{ label: locale.t(partsText.tieKnown), onPress: () => edit(tieForPrice(...ties)) }]}
    />
  );
});
