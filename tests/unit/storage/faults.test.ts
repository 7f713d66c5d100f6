import { readBackup } from '@/core/files/backup';
import { finish } from '@/core/files/steps';
import { setting } from '@/core/project/project';
import { goBackTo, keptCopies, makeBackup, restoreBackup } from '@/state/backups';
import { bringBack, deleteForGood, listBin } from '@/state/bin';
import { PriceBook } from '@/state/priceBook';
import { importProject } from '@/state/projectFiles';

import { product, quote } from '../../support/book';
import { fullJob } from '../../support/fullJob';
import { block } from '../../support/projects';
import { filledApp, freshApp, onDisk, onScreen } from '../../support/store';

/** Fails the first statement, then the second and so on, until the work gets through. Gives how many there were. */
async function failingEachStatement(driver, attempt, afterFailure) {
  for (let failing = 1; ; failing++) {
    let count = 0;
    driver.beforeStatement = () => {
      if (++count === failing) throw new Error('disk I/O error');
    };
    const succeeded = await attempt();
    driver.beforeStatement = () => {};
    if (count < failing) {
      expect(succeeded).toBe(true);
      return count;
    }
    expect(succeeded).toBe(false);
    await afterFailure();
  }
}

async function otherBackup() {
  const { app } = await freshApp();
  await app.projects.add(block({ id: 'other', name: 'Başka', floors: 30, flats: 10 }));
  await app.part(PriceBook).change({ products: [product({ id: 'boiler', name: 'Başka kazan' })] });
  app.changeSettings({ language: 'tr' });
  return finish(readBackup((await makeBackup(app)).bytes));
}

/** Each prepares, and gives the work whose statements are failed. */
const WORK = {
  'a new project': (app) => () => app.projects.add(block({ id: 'new', floors: 50, flats: 10 })),
  'an import': (app) => () =>
    importProject(app, {
      project: fullJob(),
      book: { products: [product({ id: 'theirs' })], quotes: [quote({ productId: 'theirs' })] },
    }),
  'deleting a project': (app) => () => app.projects.moveToBin('p1'),
  'deleting a product with its quotes': (app) => () => app.part(PriceBook).change({ deletedProductIds: ['boiler'] }),
  'bringing a product back': async (app) => {
    const item = (await listBin(app)).find(({ kind }) => kind === 'product');
    return () => bringBack(app, item);
  },
  'emptying the bin': async (app) => {
    const items = await listBin(app);
    return () => deleteForGood(app, items);
  },
  'a restore': async (app) => {
    const backup = await otherBackup();
    return () => restoreBackup(app, backup);
  },
  'going back to a kept copy, which also drops the oldest': async (app) => {
    const backup = await otherBackup();
    for (let restores = 0; restores < 3; restores++) await restoreBackup(app.latest, backup);
    const oldest = (await keptCopies(app)).at(-1);
    return () => goBackTo(app.latest, oldest);
  },
};

test.each(Object.keys(WORK))(
  'whichever statement fails during %s, disk and screen keep the old state',
  async (name) => {
    const { driver, app } = await filledApp();
    const work = await WORK[name](app);
    const before = { disk: onDisk(driver), screen: await onScreen(app) };
    const statements = await failingEachStatement(
      driver,
      () =>
        work().then(
          () => true,
          () => false,
        ),
      async () => expect({ disk: onDisk(driver), screen: await onScreen(app) }).toEqual(before),
    );
    expect(statements).toBeGreaterThanOrEqual(4);
    expect(onDisk(driver)).not.toEqual(before.disk);
    const restarted = await freshApp(driver.database.export());
    expect(await onScreen(restarted.app)).toEqual(await onScreen(app));
  },
);

test('whichever statement of a save fails, the disk keeps the old project and the screen says so', async () => {
  const { driver, app } = await freshApp();
  const { saves } = app.services;
  await app.projects.add(block({ floors: 50, flats: 10 }));
  const open = await app.projects.hold('p1').opening;
  const before = onDisk(driver);
  // Changes the head and one page, and drops two.
  open.edit(setting({ name: 'Küçüldü', apartments: open.project.apartments.slice(0, 150) }));

  const statements = await failingEachStatement(
    driver,
    () => saves.flush(),
    () => {
      expect(onDisk(driver)).toEqual(before);
      expect([saves.status, open.project.name]).toEqual(['failed', 'Küçüldü']);
    },
  );
  expect(statements).toBeGreaterThan(6);
  expect(saves.status).toBe('saved');
  expect(await (await freshApp(driver.database.export())).app.projects.read('p1')).toEqual(open.project);
});
