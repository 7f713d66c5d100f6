import fc from 'fast-check';

import { setting } from '@/core/project/project';
import { bringBack, deleteForGood, listBin } from '@/state/bin';
import { PriceBook } from '@/state/priceBook';

import { startApp } from '../../support/app';
import { fillDisk, filledApp, freshApp, onDisk, onScreen } from '../../support/store';

const named = async (app, id) => (await listBin(app)).find((item) => item.id === id);

test('the bin lists what was deleted, the last first, and gives each back as it was', async () => {
  const { app } = await filledApp();
  const before = await onScreen(app);
  await app.projects.moveToBin('p1');
  await app.part(PriceBook).change({ deletedProductIds: ['boiler'] });
  expect((await listBin(app)).map(({ id }) => id)).toEqual(['boiler', 'p1', 'q2', 'untied', 'p3']);

  for (const id of ['p1', 'boiler']) await bringBack(app, await named(app, id));
  expect(await onScreen(app)).toEqual(before);
});

test('a quote brings its deleted product back with it', async () => {
  const { app } = await filledApp();
  await app.part(PriceBook).change({ deletedProductIds: ['boiler'] });
  await bringBack(app, await named(app, 'q2'));
  const { products, quotes } = await onScreen(app);
  expect([products.map(({ id }) => id), quotes.map(({ id }) => id)]).toEqual([['boiler', 'filter'], ['q2']]);
  expect(await named(app, 'q1')).toMatchObject({ kind: 'quote' });
});

test('an unsaved edit does not bring back part of a project that is gone for good', async () => {
  const { driver, app } = await filledApp();
  const item = await named(app, 'p3');
  const freeDisk = fillDisk(driver);
  await app.projects.edit('p3', setting({ name: 'Geç kalan' }));
  await app.services.saves.flush();
  driver.beforeStatement = (sql) => {
    if (sql.startsWith('update')) throw new Error('database or disk is full');
  };
  await deleteForGood(app, [item]);
  freeDisk();
  expect(await app.services.saves.flush()).toBe(true);
  expect(JSON.stringify(onDisk(driver))).not.toContain('"p3');
});

test('a project that is gone for good takes its unfinished offers with it, saved or not', async () => {
  const { driver, app } = await filledApp();
  const offersIn = (id) => ({ key: `unfinishedOffers:${id}`, initial: [] });
  for (const id of ['p1', 'p3']) app.preferences.set(offersIn(id), [{ supplier: 'Ege Isı' }]);
  const item = await named(app, 'p3');
  const freeDisk = fillDisk(driver);
  app.preferences.set(offersIn('p3'), [{ supplier: 'Geç kalan' }]);
  await app.services.saves.flush();
  driver.beforeStatement = (sql) => {
    if (/^(insert|update)/.test(sql)) throw new Error('database or disk is full');
  };
  await deleteForGood(app, [item]);
  freeDisk();
  expect(await app.services.saves.flush()).toBe(true);
  for (const { preferences } of [app, await startApp(driver)]) {
    expect(preferences.get(offersIn('p3'))).toEqual([]);
    expect(preferences.get(offersIn('p1'))).toEqual([{ supplier: 'Ege Isı' }]);
  }
});

test('no run of deleting, bringing back and emptying leaves an orphan', async () => {
  const start = (await filledApp()).driver.database.export();
  const pick = (items, at) => (items.length > 0 ? [items[at % items.length]] : []);
  const ids = (items) => items.map(({ id }) => id);
  const actions = {
    project: (app, at) => Promise.all(ids(pick(app.projects.list, at)).map((id) => app.projects.moveToBin(id))),
    product: (app, at, book) => book.change({ deletedProductIds: ids(pick(book.book.products, at)) }),
    quote: (app, at, book) => book.change({ deletedQuoteIds: ids(pick(book.book.quotes, at)) }),
    back: async (app, at) => Promise.all(pick(await listBin(app), at).map((item) => bringBack(app, item))),
    forGood: async (app, at) => deleteForGood(app, pick(await listBin(app), at)),
    empty: async (app) => deleteForGood(app, await listBin(app)),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(9)), { maxLength: 12, size: 'max' });
  const holds = fc.asyncProperty(steps, async (drawn) => {
    const { driver, app } = await freshApp(start.slice());
    await app.part(PriceBook).load();
    for (const [name, at] of drawn) {
      await actions[name](app, at, app.part(PriceBook));
      const { projects, project_pages: pages, products, quotes } = onDisk(driver);
      expect(new Set(pages.map((page) => page.project_id))).toEqual(new Set(ids(projects)));
      for (const quote of quotes) {
        const owner = products.find(({ id }) => id === quote.product_id);
        expect(owner).toBeDefined();
        if (quote.deleted_at === null) expect(owner.deleted_at).toBeNull();
      }
    }
    expect(await onScreen(await startApp(driver))).toEqual(await onScreen(app));
    await actions.empty(app);
    expect(JSON.stringify(onDisk(driver))).not.toContain('"deleted_at":"');
  });
  await fc.assert(holds, { numRuns: 40 });
});
