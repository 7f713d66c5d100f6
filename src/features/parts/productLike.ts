import type { Design } from '@/core/design/design';
import { memoByIdentity } from '@/core/memo';
import type { Book } from '@/core/purchasing/book';
import type { PartLine } from '@/core/purchasing/partLine';
import type { Product } from '@/core/purchasing/product';
import { productLikeness, productOfLine } from '@/core/purchasing/ties';
import type { Locale } from '@/i18n/locale';
import { productWords } from '@/i18n/parts';

const byLikeness = memoByIdentity(
  (products: Book['products']) => new Map(products.map((product) => [productLikeness(product), product])),
);

/** The user's product that is just what the line asks for, or else such a product, not yet stored. */
export function productLike(line: PartLine, design: Design, book: Book, locale: Locale, id: string): Product {
  const made = productOfLine(line, design, { id, ...productWords(line, locale) });
  return byLikeness(book.products).get(productLikeness(made)) ?? made;
}
