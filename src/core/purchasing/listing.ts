import { groupsOf } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';
import { compareTurkish, foldText, searchFor } from '@/core/search';

import { quotesFor, type Book } from './book';
import type { Product } from './product';
import { supplierKey, type Quote } from './quote';
import { CATEGORIES, type Category } from './terms';

/** The names of the categories in the user's language, which a search finds too. */
export type CategoryWords = Record<Category, string>;

const foldedProduct = memoByIdentity(({ name, brandText, modelText, nominalValue, notes }: Product) =>
  foldText(`${name} ${brandText} ${modelText} ${nominalValue ?? ''} ${notes}`),
);

const foldedWords = memoByIdentity(
  (words: CategoryWords) => new Map(CATEGORIES.map((category) => [category, foldText(words[category])])),
);

const foldedQuote = memoByIdentity(({ supplier, notes }: Quote) => foldText(`${supplier} ${notes}`));

function inOrder(a: Product, b: Product): number {
  return (
    CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
    compareTurkish(a.name, b.name) ||
    (a.nominalValue ?? 0) - (b.nominalValue ?? 0)
  );
}

// Sorted and folded once for each version of the book, so that a keystroke only filters.
const productIndex = memoByIdentity((products: Book['products']) =>
  [...products].sort(inOrder).map((product) => ({ product, text: foldedProduct(product) })),
);

const quoteIndex = memoByIdentity((book: Book) =>
  productIndex(book.products).map((entry) => ({
    ...entry,
    quotes: [...quotesFor(book, entry.product.id)]
      .sort(newestFirst)
      .map((quote) => ({ quote, text: foldedQuote(quote) })),
  })),
);

function newestFirst(a: Quote, b: Quote): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

/** By category, then in Turkish order. */
export function searchProducts({ products }: Book, query: string, words: CategoryWords): Product[] {
  const matches = searchFor(query);
  const categories = foldedWords(words);
  return productIndex(products)
    .filter(({ product, text }) => matches(`${text} ${categories.get(product.category)}`))
    .map(({ product }) => product);
}

export interface QuoteGroup {
  product: Product;
  /** Newest first; never empty. */
  quotes: Quote[];
}

/** Each word may be in the product or in the quote: "kazan yildiz" finds one supplier's boilers. */
export function searchQuotes(book: Book, query: string, words: CategoryWords): QuoteGroup[] {
  const wanted = foldText(query).split(/\s+/);
  const categories = foldedWords(words);
  const groups: QuoteGroup[] = [];
  for (const { product, text, quotes } of quoteIndex(book)) {
    const category = categories.get(product.category)!;
    const left = wanted.filter((word) => !text.includes(word) && !category.includes(word));
    const found = left.reduce((kept, word) => kept.filter((entry) => entry.text.includes(word)), quotes);
    if (found.length > 0) groups.push({ product, quotes: found.map((entry) => entry.quote) });
  }
  return groups;
}

const suppliersOf = memoByIdentity((quotes: Book['quotes']) => {
  const spellings = [...groupsOf([...quotes].sort(newestFirst), ({ supplier }) => supplier).keys()];
  return [...groupsOf(spellings, supplierKey)].map(([key, [name]]) => ({ key, name: name! }));
});

/** Earlier suppliers that the typed text may be the start of, the most recent first. */
export function supplierSuggestions({ quotes }: Book, typed: string): string[] {
  const matches = searchFor(typed);
  return suppliersOf(quotes)
    .filter(({ key, name }) => matches(key) && name !== typed)
    .map(({ name }) => name);
}
