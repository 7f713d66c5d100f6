import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readBackup } from '@/core/files/backup';
import { RefusedFile } from '@/core/files/problems';
import { finish } from '@/core/files/steps';
import { setting } from '@/core/project/project';
import { goBackTo, keptCopies, makeBackup, restoreBackup } from '@/state/backups';
import { backupIsDue, noteBackup, putOffBackup } from '@/state/backupStatus';
import { PriceBook } from '@/state/priceBook';

import { product, quote } from '../../support/book';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { fillDisk, filledApp, freshApp, onDisk, onScreen, userData } from '../../support/store';
import { anyJob, anyText } from './anyJob';
import { damaged, mutated, withValue } from './mutations';

const backupOf = async (app) => finish(readBackup((await makeBackup(app)).bytes));

function problemOf(bytes) {
  try {
    finish(readBackup(bytes));
    return null;
  } catch (error) {
    if (error instanceof RefusedFile) return { ...error.problem, entry: error.entry };
    throw error;
  }
}

test('a backup restores to an equal store, over whatever was there', async () => {
  const contents = fc.record({
    projects: fc.array(fc.tuple(anyJob, fc.boolean()), { maxLength: 3 }),
    products: fc.array(fc.tuple(anyText, fc.array(fc.integer({ min: 1, max: 1e10 }), { maxLength: 3 }), fc.boolean())),
    language: fc.constantFrom(null, 'tr', 'en'),
  });
  const holds = fc.asyncProperty(contents, async ({ projects, products, language }) => {
    const source = await freshApp();
    for (const [index, [project, binned]] of projects.entries()) {
      await source.app.projects.add({ ...project, id: `p${index}` });
      if (binned) await source.app.projects.moveToBin(`p${index}`);
    }
    for (const [notes, prices, binned] of products) {
      const made = product({ notes });
      const quotes = prices.map((unitPrice) => quote({ productId: made.id, unitPrice }));
      await source.app.part(PriceBook).change({ products: [made], quotes });
      if (binned) await source.app.part(PriceBook).change({ deletedProductIds: [made.id] });
    }
    if (language) source.app.changeSettings({ language });
    await source.app.services.saves.flush();

    const target = await filledApp();
    await restoreBackup(target.app, await backupOf(source.app));
    expect(userData(target.driver)).toEqual(userData(source.driver));
    expect(await onScreen(target.app)).toEqual(await onScreen(source.app));
  });
  await fc.assert(holds, { numRuns: 15 });
});

test('the firm, the rates and the bin travel, and what belongs to the device stays', async () => {
  const source = await filledApp();
  const { driver, app } = await freshApp();
  const draft = { key: 'wizard', initial: null };
  app.preferences.set(draft, { name: 'Yarım' });
  await restoreBackup(app, await backupOf(source.app));
  const { preferences, ...tables } = userData(driver);
  expect({ ...tables, preferences: preferences.filter(({ id }) => id !== draft.key) }).toEqual(userData(source.driver));
  expect(app.latest.preferences.get(draft)).toEqual({ name: 'Yarım' });
});

test('a restore keeps a copy, going back is itself kept, and the last three stay', async () => {
  const { driver, app } = await filledApp();
  const original = userData(driver);
  const indexes = () =>
    driver.database.exec(`select name, tbl_name from sqlite_master where sql like 'create index%' order by name`);
  const indexesBefore = indexes();
  const empty = await backupOf((await freshApp()).app);
  await restoreBackup(app, empty);
  await restoreBackup(app.latest, empty);
  await restoreBackup(app.latest, empty);
  expect(app.latest.projects.list).toEqual([]);
  expect((await keptCopies(app)).map(({ projects }) => projects)).toEqual([0, 0, 2]);

  await goBackTo(app.latest, (await keptCopies(app)).at(-1));
  expect(userData(driver)).toEqual(original);
  expect(indexes()).toEqual(indexesBefore);
  expect(app.latest.projects.list).toHaveLength(2);
  expect((await keptCopies(app)).map(({ number }) => number)).toEqual([4, 3, 2]);
  expect(Object.keys(onDisk(driver)).filter((table) => table.startsWith('copy1_'))).toEqual([]);
});

test('with a full disk, a backup holds the unsaved edit and a restore does not start', async () => {
  const { driver, app } = await filledApp();
  fillDisk(driver);
  await app.projects.edit('p2', setting({ client: 'Kaydedilmedi' }));
  const backup = await backupOf(app);
  expect(backup.projects.find(({ id }) => id === 'p2').client).toBe('Kaydedilmedi');
  await expect(restoreBackup(app, backup)).rejects.toThrow('An edit could not be saved');
});

test('a backup that would not restore says so when it is made', async () => {
  const { app } = await filledApp();
  expect((await makeBackup(app)).flaw).toBeNull();
  await app.projects.edit('p2', setting({ coilKw: -1 }));
  expect((await makeBackup(app)).flaw).toMatchObject({ problem: { path: 'project.coilKw' }, entry: 'projects/2.json' });
});

describe('a bad backup', () => {
  let bytes, entries, index;
  beforeAll(async () => {
    ({ bytes } = await makeBackup((await filledApp()).app));
    entries = unzipSync(bytes);
    index = JSON.parse(strFromU8(entries['backup.json']));
  });
  const withIndex = (text) => zipSync({ ...entries, 'backup.json': strToU8(text) }, { level: 0 });
  const changed = (path, value) => withIndex(JSON.stringify(withValue(index, path.split('.'), value)));

  test('still gives up each project as an ordinary project file', () => {
    expect(readProject(strFromU8(entries['projects/2.json'])).name).toBe('Çınar Apartmanı');
  });

  test('is refused with its cause', () => {
    const { 'projects/2.json': _, ...oneShort } = entries;
    const claimingGigabyte = Buffer.from(zipSync({ ...entries, filler: new Uint8Array(1) }, { level: 0 }));
    claimingGigabyte.writeUInt32LE(2 ** 30, claimingGigabyte.lastIndexOf('PK\x01\x02') + 24);
    const cases = [
      [bytes.slice(0, -30), { code: 'damagedBackup' }],
      [zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), { code: 'foreignFile' }],
      [changed('version', 2), { code: 'newerVersion' }],
      [claimingGigabyte, { code: 'tooLarge' }],
      [zipSync(oneShort), { code: 'damagedBackup', entry: 'projects/2.json' }],
      [zipSync({ ...entries, 'projects/2.json': entries['projects/1.json'] }), { code: 'repeatedId' }],
      [changed('preferences.settings.basis.boilerSizesKw', []), { path: 'preferences.settings.basis.boilerSizesKw' }],
      [changed('bin.quotes', {}), { code: 'unknownProduct' }],
    ];
    for (const [content, problem] of cases) expect(problemOf(content)).toMatchObject(problem);
  });

  test('is refused, or restores to a store that backs up again', async () => {
    const holds = fc.asyncProperty(fc.oneof(damaged(bytes), mutated(index).map(withIndex)), async (content) => {
      if (problemOf(content)) return;
      const { app } = await freshApp();
      await restoreBackup(app, finish(readBackup(content)));
      expect((await makeBackup(app.latest)).flaw).toBeNull();
    });
    await fc.assert(holds, { numRuns: 200 });
  });
});

test('the reminder comes after five changed projects or a week, and can be put off for a week', async () => {
  const { app } = await freshApp();
  const day = (number) => `2027-01-${String(number).padStart(2, '0')}T08:00:00.000Z`;
  const dueOn = (number) => {
    app.services.now = () => day(number);
    return backupIsDue(app);
  };
  expect(dueOn(30)).toBe(false);
  await app.projects.add(block({ updatedAt: day(1) }));
  expect([dueOn(7), dueOn(8)]).toEqual([false, true]);
  putOffBackup(app);
  expect([dueOn(14), dueOn(15)]).toEqual([false, true]);
  noteBackup(app, day(15));
  expect(dueOn(30)).toBe(false);
  for (const id of ['a', 'b', 'c', 'd']) await app.projects.add(block({ id, updatedAt: day(16) }));
  expect(dueOn(16)).toBe(false);
  await app.projects.add(block({ id: 'e', updatedAt: day(16) }));
  expect(dueOn(16)).toBe(true);
});
