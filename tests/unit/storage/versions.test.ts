import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@/core/files/backup';
import { checkProjectFile } from '@/core/files/projectFile';
import { finish } from '@/core/files/steps';
import { FORMAT_VERSION, migrate, MIGRATIONS } from '@/core/project/version';
import { makeBackup, restoreBackup } from '@/state/backups';
import { listBin } from '@/state/bin';
import { importProject } from '@/state/projectFiles';
import { listCopies } from '@/storage/copies';
import { NewerDatabaseError, openStorage } from '@/storage/open';
import { DATA_TABLES } from '@/storage/schema';

import { startApp } from '../../support/app';
import { memoryDriver } from '../../support/sqlite';
import { filledApp, freshApp, onDisk, onScreen } from '../../support/store';

const frozen = (version, name) => new Uint8Array(readFileSync(join(__dirname, `../../frozen/v${version}/${name}`)));
const versionOf = ({ database }) => database.exec('pragma user_version')[0].values[0][0];
const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

/** Something from every part of the frozen project. */
function expectTheJob(project) {
  expect(project).toMatchObject({
    name: 'Işık Sitesi',
    provinceCode: '06',
    boilerCountOverride: 2,
    network: { floorHeightM: 3, sizes: { 'ufh/riser/0/main': 'steel-50' } },
    plant: { fluid: 'propylene', capacities: { 'pump:ufh/head': 8 } },
    emitters: { screedMm: 50 },
    diagram: { moved: { 'boiler:1': { dx: 40, dy: -20 } } },
    purchasing: { edits: { boiler: { productId: 'boiler' } }, pricing: { marginPct: 17.5 } },
    calculations: [{ calcType: 'pump', inputs: { loadKw: 100 } }],
  });
  const layout = project.layouts.find(({ id }) => id === project.apartments[0].layoutId);
  expect(layout.rooms[0]).toMatchObject({
    name: 'Şömineli salon',
    heatLossW: 1800,
    circuits: { 0: { lengthM: 82.5 } },
  });
  expect(layout.rooms[1].envelope).not.toBeNull();
  expect(layout.manifolds.length).toBeGreaterThan(1);
}

async function expectTheStore(app) {
  const { list, projects, products, quotes, settings } = await onScreen(app);
  expectTheJob(projects[0]);
  expect(list.map(({ name }) => name)).toEqual(['Işık Sitesi', 'Çınar Apartmanı']);
  expect([products.length, quotes[0].unitPrice, settings.units.power]).toEqual([2, 4_875_000, 'kcalH']);
  expect((await listBin(app)).map(({ id }) => id)).toEqual(['q2', 'untied', 'p3']);
  // Every record passes today's schema.
  expect((await makeBackup(app)).flaw).toBeNull();
}

describe.each(VERSIONS)('what version %i wrote', (version) => {
  test('its project file imports', async () => {
    const { app } = await freshApp();
    const id = await importProject(app, finish(checkProjectFile(frozen(version, 'project.json'))));
    expectTheJob(await app.projects.read(id));
  });

  test('its backup restores', async () => {
    const { app } = await freshApp();
    await restoreBackup(app, finish(readBackup(frozen(version, 'backup.zip'))));
    await expectTheStore(app.latest);
  });

  test('its database opens, and every migration from it is exercised', async () => {
    const stored = onDisk(await memoryDriver(frozen(version, 'plumbcalc.db')), DATA_TABLES);
    const { driver, app } = await freshApp(frozen(version, 'plumbcalc.db'));
    await expectTheStore(app);
    expect(versionOf(driver)).toBe(FORMAT_VERSION);
    expect(JSON.stringify(onDisk(driver, DATA_TABLES)) !== JSON.stringify(stored)).toBe(version <= MIGRATIONS.length);
  });
});

describe('a chain of two made-up migrations', () => {
  const chain = [
    {
      project: (project) => ({ ...project, name: `${project.name} 2`, apartments: project.apartments.slice(0, 1) }),
      product: (product) => ({ ...product, barcode: '' }),
      preferences: ({ firm, ...others }) => ({ ...others, company: firm }),
    },
    {
      project: (project) => ({ ...project, name: `${project.name} 3` }),
      quote: (quote) => ({ ...quote, paid: false }),
    },
  ];
  const open = (driver) => openStorage(driver, () => '2028-01-01T00:00:00.000Z', chain);

  test('runs in order, from the record’s own version', () => {
    const nameFrom = (version) => migrate('project', { name: 'A', apartments: [] }, version, chain).name;
    expect([1, 2, 3].map(nameFrom)).toEqual(['A 2 3', 'A 3', 'A']);
  });

  test('rewrites every record once, those in the bin too, after keeping a copy', async () => {
    const { driver } = await filledApp();
    const before = onDisk(driver, DATA_TABLES);
    await open(driver);
    const storage = await open(driver);

    const after = onDisk(driver);
    expect(after.projects.map(({ data }) => data.name)).toEqual([
      'Işık Sitesi 2 3',
      'Çınar Apartmanı 2 3',
      'Eski iş 2 3',
    ]);
    expect(after.projects[2]).toMatchObject({ deleted_at: before.projects[2].deleted_at });
    expect(after.projects[2].data.loadKw).toBeCloseTo(44.8 / 6, 9);
    expect(after.products).toEqual(before.products.map((row) => ({ ...row, data: { ...row.data, barcode: '' } })));
    expect(after.quotes).toEqual(before.quotes.map((row) => ({ ...row, data: { ...row.data, paid: false } })));
    expect(after.preferences.map(({ id }) => id)).toEqual(['company', 'exchangeRates', 'settings']);
    for (const table of DATA_TABLES) expect(after[`copy1_${table}`]).toEqual(before[table]);
    expect(await listCopies(storage)).toMatchObject([{ before: 'migration', version: 1, projects: 2 }]);
    expect(versionOf(driver)).toBe(3);
  });

  test('changes nothing, whichever statement fails', async () => {
    const { driver } = await filledApp();
    const before = onDisk(driver);
    let failing = 0;
    for (let opened = false; !opened;) {
      expect([onDisk(driver), versionOf(driver)]).toEqual([before, 1]);
      let left = ++failing;
      driver.beforeStatement = () => {
        if (--left === 0) throw new Error('disk I/O error');
      };
      opened = await open(driver).then(Boolean, () => false);
    }
    expect(failing).toBeGreaterThan(30);
  });
});

describe('a database that cannot be read is left byte for byte', () => {
  async function expectUntouched(bytes, error) {
    const driver = await memoryDriver(bytes.slice());
    await expect(startApp(driver)).rejects.toThrow(error);
    expect(Buffer.compare(driver.database.export(), bytes)).toBe(0);
  }
  async function after(sql) {
    const { driver } = await filledApp();
    await driver.exec(sql);
    return driver.database.export();
  }

  test('a newer one', async () =>
    expectUntouched(await after(`pragma user_version = ${FORMAT_VERSION + 1}`), NewerDatabaseError));
  test('one that lost its version', async () =>
    expectUntouched(await after('pragma user_version = 0'), /already exists/));
});
