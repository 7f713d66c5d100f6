import { undoOf } from '@/core/purchasing/book';
import { searchProducts, searchQuotes, supplierSuggestions } from '@/core/purchasing/listing';
import { CATEGORIES } from '@/core/purchasing/terms';
import { tie } from '@/core/purchasing/ties';
import { PriceBook } from '@/state/priceBook';
import { loadBookBin } from '@/storage/priceBook';

import { startApp } from '../../support/app';
import { product, quote } from '../../support/book';
import { block } from '../../support/projects';
import { memoryDriver } from '../../support/sqlite';

const boiler = product({ name: "Yoğuşmalı kazan'); --", nominalValue: 60 });
const pump = product({ name: 'Çift pompa', category: 'pump', brandText: 'IŞIK' });
const quotes = [
  quote({ productId: boiler.id, supplier: 'Yıldız Tesisat' }),
  quote({ productId: boiler.id, supplier: 'İzmir Isı' }),
  quote({ productId: pump.id, supplier: 'YILDIZ tesisat' }),
];
const BOOK = { products: [boiler, pump], quotes };
const sorted = (book) => [book.products, book.quotes].map((list) => [...list].sort((a, b) => a.id.localeCompare(b.id)));

async function start() {
  const driver = await memoryDriver();
  const app = await startApp(driver);
  const priceBook = app.part(PriceBook);
  await priceBook.change(BOOK);
  const afterRestart = async () => (await startApp(driver)).part(PriceBook).load();
  return { driver, app, priceBook, afterRestart };
}

test('a deleted product takes its quotes to the bin, and Undo brings back just those', async () => {
  const { app, priceBook, afterRestart } = await start();
  await priceBook.change({ deletedQuoteIds: [quotes[0].id] });
  const before = priceBook.book;
  const deletion = { deletedProductIds: [boiler.id] };
  await priceBook.change(deletion);
  expect(priceBook.book).toEqual({ products: [pump], quotes: [quotes[2]] });
  expect(await afterRestart()).toEqual(priceBook.book);
  expect(await loadBookBin(app.services.storage)).toMatchObject({
    products: [{ product: boiler, quotes: [quotes[1]] }],
    quotes: [{ quote: quotes[0] }],
  });

  await priceBook.change(undoOf(before, deletion));
  expect(sorted(await afterRestart())).toEqual(sorted(before));
});

test('a write that fails halfway changes nothing, on screen or on disk', async () => {
  const { driver, priceBook, afterRestart } = await start();
  const change = { products: [{ ...boiler, name: 'Yeni' }], quotes: [quote({ productId: boiler.id })] };
  driver.beforeStatement = (sql) => {
    if (/insert into .quotes/i.test(sql)) throw new Error('disk full');
  };
  await expect(priceBook.change(change)).rejects.toThrow('disk full');
  driver.beforeStatement = () => {};
  expect(priceBook.book).toEqual(BOOK);
  expect(sorted(await afterRestart())).toEqual(sorted(BOOK));
});

test('a failed read is not taken for an empty book, and can be tried again', async () => {
  const { driver } = await start();
  const priceBook = (await startApp(driver)).part(PriceBook);
  driver.beforeStatement = () => {
    throw new Error('busy');
  };
  await expect(priceBook.load()).rejects.toThrow('busy');
  expect(priceBook.status).toBe('failed');
  driver.beforeStatement = () => {};
  expect(sorted(await priceBook.load())).toEqual(sorted(BOOK));
});

test('a product’s new capacity reaches the projects that use it, and deleting it leaves their line', async () => {
  const { app, priceBook } = await start();
  await app.projects.add(block({ id: 'uses' }));
  await app.projects.add(block({ id: 'mentions', notes: boiler.id }));
  await app.projects.edit('uses', tie({ lineKey: 'boiler', product: boiler }));
  expect((await priceBook.projectsUsing(boiler.id)).map(({ id }) => id)).toEqual(['uses']);

  await priceBook.saveProduct({ ...boiler, nominalValue: 30_100, unit: 'kcalH' });
  await priceBook.change({ deletedProductIds: [boiler.id] });
  const project = await app.projects.read('uses');
  expect(project.boilerKwOverride).toBeCloseTo(35, 9);
  expect(project.purchasing.edits.boiler.productId).toBe(boiler.id);
  expect((await app.projects.read('mentions')).boilerKwOverride).toBeNull();
  await app.services.saves.flush();
});

describe('search', () => {
  const words = { ...Object.fromEntries(CATEGORIES.map((category) => [category, category])), pump: 'Sirkülasyon' };

  test('ignores case and Turkish marks, and keeps Turkish order within each category', () => {
    const more = ['Zemin', 'Dik', 'Cam'].map((name) => product({ name, category: 'pump' }));
    const names = (query) =>
      searchProducts({ products: [...more, pump, boiler], quotes }, query, words).map(({ name }) => name);
    expect(names('sirkulasyon')).toEqual(['Cam', 'Çift pompa', 'Dik', 'Zemin']);
    expect([names('isik cift'), names('YOGUSMALI 60'), names('yok')]).toEqual([[pump.name], [boiler.name], []]);
  });

  test('finds quotes by words of the product and of the supplier together', () => {
    expect(searchQuotes(BOOK, 'kazan yildiz', words)).toEqual([{ product: boiler, quotes: [quotes[0]] }]);
    expect(searchQuotes(BOOK, '', words).map((group) => group.quotes)).toEqual([[quotes[1], quotes[0]], [quotes[2]]]);
  });

  test('completes each earlier supplier once, the latest first', () => {
    expect(supplierSuggestions(BOOK, '')).toEqual(['YILDIZ tesisat', 'İzmir Isı']);
    expect(supplierSuggestions(BOOK, 'izm')).toEqual(['İzmir Isı']);
    expect(supplierSuggestions(BOOK, 'İzmir Isı')).toEqual([]);
  });
});
