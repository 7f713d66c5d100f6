import { designOf } from '@/core/design/design';
import { changedBook, EMPTY_BOOK } from '@/core/purchasing/book';
import { partsOf } from '@/core/purchasing/parts';
import { quoteSchema } from '@/core/purchasing/quote';
import { offerChange, offerRows, readOffer, storedOffer } from '@/features/offers/offerDraft';
import { createLocale } from '@/i18n/locale';

import { line, product, quote } from '../../support/book';
import { block } from '../../support/projects';

const locale = createLocale('tr');
const CLOCK = { now: '2027-02-01T09:00:00.000Z', today: '2027-02-01' };
const design = designOf(block());
let ids = 0;

/** Opens a supplier's offer, types what `typing` gives, and saves. */
function saveOffer(lines, book, supplier, typing) {
  const rows = offerRows(lines, design, book, locale, () => `new${++ids}`);
  const stored = storedOffer(rows, book, supplier, 'TRY', locale);
  const draft = { ...stored.draft, ...typing(stored.draft, rows) };
  const { change, ties } = offerChange(readOffer(draft, rows, stored, CLOCK, locale), rows, stored, book);
  return { book: changedBook(book, change), ties };
}

test('only priced lines get a product, and another project’s like line reuses it', () => {
  const lines = partsOf(block(), design);
  const typing =
    (supplier) =>
    (_, [boiler]) => ({ supplier, shipping: '1.500', prices: { [boiler.product.id]: '85.000' } });
  const first = saveOffer(lines, EMPTY_BOOK, '', typing('Yıldız'));
  expect(first.book.products).toMatchObject([{ name: 'Kazan', category: 'boiler', nominalValue: 60 }]);
  expect(first.book.quotes).toMatchObject([{ supplier: 'Yıldız', unitPrice: 8_500_000, shipping: 150_000 }]);
  expect(quoteSchema.isValidSync(first.book.quotes[0], { strict: true })).toBe(true);

  const second = saveOffer(lines, first.book, '', typing('Anadolu'));
  expect([second.book.products.length, second.book.quotes.length]).toEqual([1, 2]);
  expect(second.ties).toEqual([{ lineKey: 'boiler', product: first.book.products[0] }]);
});

describe('an offer made of quotes with unlike terms', () => {
  const lines = [line('a'), line('b'), line('c')];
  const old = quote({ productId: 'a', unitPrice: 1 });
  const inEuros = quote({ productId: 'b', currency: 'EUR', shipping: 700, discountsPct: [50], notes: 'Vadeli' });
  const plain = quote({ productId: 'a', shipping: 5000, stockQty: 3, stockDate: '2027-01-01' });
  const book = { products: lines.map(({ key }) => product({ id: key })), quotes: [old, inEuros, plain] };
  const saved = (typing) => saveOffer(lines, book, 'yildiz tesisat', typing).book.quotes;

  test('is saved untouched as it was', () => {
    expect(saved(() => ({}))).toEqual(book.quotes);
  });

  test('takes a changed term on every line, and never one currency’s shipping for another’s', () => {
    expect(saved(() => ({ vat: 'onTop', shipping: '80' }))).toEqual([
      old,
      { ...inEuros, vatPct: 20, shipping: 0 },
      { ...plain, vatPct: 20, shipping: 8000 },
    ]);
  });

  test('dates a new price and a new stock count today', () => {
    const [, , changed] = saved(({ prices }) => ({ prices: { ...prices, a: '900' }, stocks: { a: '0' } }));
    expect(changed).toEqual({ ...plain, unitPrice: 90_000, createdAt: CLOCK.now, stockQty: 0, stockDate: CLOCK.today });
  });

  test('lets no older quote come back after a price is cleared or the supplier renamed', () => {
    expect(saved(({ prices }) => ({ prices: { ...prices, a: '' } }))).toEqual([inEuros]);
    expect(saved(() => ({ supplier: 'Yeni' })).map(({ supplier }) => supplier)).toEqual(['Yeni', 'Yeni', 'Yeni']);
  });
});
