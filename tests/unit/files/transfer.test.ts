import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { checkProjectFile } from '@/core/files/projectFile';
import { finish } from '@/core/files/steps';
import { editLine } from '@/core/purchasing/edits';
import { partsOf } from '@/core/purchasing/parts';
import { PriceBook } from '@/state/priceBook';
import { exportProject, importProject } from '@/state/projectFiles';

import { BOOK, fullJob } from '../../support/fullJob';
import { filledApp, freshApp, onScreen } from '../../support/store';
import { anyJob } from './anyJob';

const take = async (app, bytes) => app.projects.read(await importProject(app, finish(checkProjectFile(bytes))));
const apartFromIdentity = ({ id, createdAt, updatedAt, ...rest }) => rest;
const ids = (records) => records.map(({ id }) => id);

async function exported(project, withPrices) {
  const { app } = await freshApp();
  await app.part(PriceBook).change(BOOK);
  return exportProject(app, project, withPrices);
}

test('export then import equals the original, apart from its id and dates', async () => {
  const holds = fc.asyncProperty(anyJob, async (project) => {
    const { app } = await freshApp();
    const copy = await take(app, await exported(project, true));
    expect(apartFromIdentity(copy)).toEqual(apartFromIdentity(project));
    expect(copy.id).not.toBe(project.id);
  });
  await fc.assert(holds, { numRuns: 30 });
});

test('importing twice beside the original overwrites nothing, and gives the same results each time', async () => {
  const { app } = await filledApp();
  const before = await onScreen(app);
  const original = await app.projects.read('p1');
  const second = await take(app, await exportProject(app, original, true));
  const third = await take(app, await exportProject(app, { ...second, name: original.name }, true));

  expect([second.name, third.name]).toEqual(['Işık Sitesi (2)', 'Işık Sitesi (3)']);
  for (const copy of [second, third]) {
    expect(apartFromIdentity({ ...copy, name: original.name })).toEqual(apartFromIdentity(original));
    expect(partsOf(copy, designOf(copy))).toEqual(partsOf(original, designOf(original)));
  }
  const after = await onScreen(app);
  expect(after).toMatchObject({ products: before.products, quotes: before.quotes });
  expect(after.projects).toEqual(expect.arrayContaining(before.projects));
});

test('a file holds no price, supplier, margin, labour or rate unless that is asked for', async () => {
  const secrets = ['4875000', '48.750', 'Yıldız Tesisat', 'Çağ Isı', '"marginPct":17.5', '6543200', '51.25'];
  const found = async (withPrices) => {
    const text = new TextDecoder().decode(await exported(fullJob(), withPrices));
    expect(text).not.toContain('untied');
    return secrets.filter((secret) => text.includes(secret));
  };
  expect(await found(false)).toEqual([]);
  expect(await found(true)).toEqual(secrets);
});

test('tied products come along, and their quotes only with the prices', async () => {
  const { app } = await freshApp();
  await take(app, await exported(fullJob(), false));
  expect(await onScreen(app)).toMatchObject({ products: [{ id: 'boiler' }, { id: 'filter' }], quotes: [] });
  await take(app, await exported(fullJob(), true));
  expect(ids((await onScreen(app)).quotes)).toEqual(['q1', 'q2']);
});

test('the user’s own product is never overwritten, and comes out of the bin as it was', async () => {
  const { app } = await filledApp();
  const own = { ...BOOK.products[0], name: 'Benim adım' };
  await app.part(PriceBook).change({ products: [own] });
  await app.part(PriceBook).change({ deletedProductIds: ['boiler'] });
  await take(app, await exported(fullJob(), true));
  const { products, quotes } = await onScreen(app);
  expect(products[0]).toEqual(own);
  // q2 was deleted by itself, and stays so.
  expect(ids(quotes)).toEqual(['q1']);
});

test('a tie to a product that is nowhere is undone, and the line keeps its other edits', async () => {
  const { app } = await freshApp();
  const project = editLine('tank', { productId: 'lost', quantity: 2 })(fullJob());
  const { edits } = (await take(app, await exported(project, false))).purchasing;
  expect(edits.tank).toEqual({ productId: null, quantity: 2, struck: false });
  expect(edits.boiler.productId).toBe('boiler');
});

test('a numbered name stays within the longest allowed', async () => {
  const { app } = await freshApp();
  const bytes = await exported(fullJob({ name: 'a'.repeat(200) }), false);
  await take(app, bytes);
  expect((await take(app, bytes)).name).toBe(`${'a'.repeat(196)} (2)`);
});
