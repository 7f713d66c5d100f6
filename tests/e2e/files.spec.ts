import { readFile } from 'node:fs/promises';

import { writeProjectFile } from '@/core/files/projectFile';
import { backupText, fileText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';

import { BOOK, fullJob } from '../support/fullJob';
import { block } from '../support/projects';
import { databaseBytes } from './support/database';
import { chooseFile, downloadOf, importProject } from './support/files';
import { expect, TABLET, test } from './support/fixtures';

const JOB_FILE = writeProjectFile(fullJob(), BOOK);

async function openDataSettings(app) {
  await app.tab('settings');
  await app.tap(dataText.title);
}

test('acceptance 12: a corrupt file shows an error, and the data is unchanged', async ({ app, page }) => {
  await app.createProject();
  await page.goto('/');
  await expect(app.byId('project-row')).toHaveCount(1);
  const before = await databaseBytes(page);
  const cases = [
    [JOB_FILE.slice(0, 3000), 'The file is cut off or is not JSON.'],
    [JOB_FILE.replace('"version":1', '"version":99'), 'from a newer version'],
    [JOB_FILE.replace('"unitPrice":91234', '"unitPrice":"912,34"'), 'quotes[1].unitPrice'],
    ['{"type":"FeatureCollection"}', 'not made by this app'],
    ['PK\u0003\u0004 and no more', 'The backup is cut off'],
  ];
  for (const [index, [content, cause]] of cases.entries()) {
    await chooseFile(app, content, { button: index === 0 ? dataText.importProject : fileText.chooseAnother });
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await expect(app.text('Your data is unchanged.')).toBeVisible();
  await page.reload();
  await expect(app.byId('project-row')).toHaveText([/Işık Sitesi.*44\.8/]);
  expect((await databaseBytes(page)).equals(before)).toBe(true);
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('a refusal is in Turkish, and a file that Windows saved under another name imports', async ({ app, page }) => {
    await chooseFile(app, JOB_FILE.slice(0, 99));
    await expect(page.getByRole('alert')).toContainText('Dosya yarım kalmış');
    const resaved = `\uFEFF${JSON.stringify(JSON.parse(writeProjectFile(block())), null, 2).replaceAll('\n', '\r\n')}`;
    await chooseFile(app, resaved, { name: 'DOC-20270106-WA0003.bin', button: fileText.chooseAnother });
    await expect(app.plate()).toContainText(/Işık Sitesi.*44,8 kW.*Ankara/);
    await app.tapExactly(fileText.import);
    await expect(app.text(/3 kat · 6 daire/)).toBeVisible();
  });
});

test('a project is exported without prices unless they are ticked, and comes back as a copy', async ({ app, page }) => {
  await importProject(app, fullJob(), BOOK);
  await app.back();
  const exported = async (withPrices) => {
    await app.tap('Actions: Işık Sitesi');
    await app.tap(dataText.exportProject);
    if (withPrices) await app.checkbox(fileText.withPrices).click();
    const file = await downloadOf(app, () => app.tapExactly(fileText.export));
    await page.reload();
    return file;
  };
  const plain = await exported(false);
  expect(plain.name).toBe('Işık Sitesi.json');
  expect(JSON.parse(plain.bytes)).toMatchObject({
    quotes: [],
    project: { purchasing: { pricing: { marginPct: null } } },
  });
  const priced = JSON.parse((await exported(true)).bytes);
  expect(priced).toMatchObject({ quotes: { length: 2 }, project: { purchasing: { pricing: { marginPct: 17.5 } } } });

  await chooseFile(app, plain.bytes);
  await app.tapExactly(fileText.import);
  await page.waitForURL(/\/project\//);
  await app.back();
  await expect(app.byId('project-row')).toHaveText([/Işık Sitesi \(2\)/, /Işık Sitesi/]);
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('a backup is made, restored over later work, and the restore is taken back', async ({ app, page }) => {
    await importProject(app, fullJob({ name: 'Yedekteki' }), BOOK);
    await page.goto('/');
    await openDataSettings(app);
    await expect(app.plate()).toContainText('None yet');
    const backup = await downloadOf(app, () => app.tap(dataText.backUp));
    expect(backup.name).toMatch(/^Plumbing Calculation backup .* 20\d\d\.zip$/);
    await expect(app.plate()).toContainText('No project has changed since.');

    // The list's preview holds the project open, and the product list is in memory: neither may outlive the restore.
    await app.tab('projects');
    await app.type('Client', 'Sonradan');
    await app.tab('products');
    await expect(app.text('Yoğuşmalı kazan')).toBeVisible();
    await openDataSettings(app);
    await expect(app.plate()).toContainText('1 project has changes');
    await chooseFile(app, backup.bytes, { button: backupText.restoreFrom });
    await expect(app.plate()).toContainText(/Projects\s*1\s*Products\s*3\s*Quotes\s*3/);
    await app.tapExactly(backupText.restore);
    await expect(app.text(backupText.restored)).toBeVisible();
    await expect(app.field('Client')).toHaveValue('Yılmaz İnşaat');
    await app.tab('products');
    await expect(app.text('Yoğuşmalı kazan')).toBeVisible();

    await openDataSettings(app);
    await app.tap(backupText.restoreCopy);
    await app.tap(backupText.goBack);
    await expect(app.field('Client')).toHaveValue('Sonradan');
    await page.reload();
    await expect(app.field('Client')).toHaveValue('Sonradan');
  });
});

test('a backup restores on a fresh install, and the bin gives back and empties', async ({ app, page }) => {
  await page.goto('/settings/data');
  await chooseFile(app, await readFile('tests/frozen/v1/backup.zip'), { button: backupText.restoreFrom });
  await app.tapExactly(backupText.restore);
  await expect(app.byId('project-row')).toHaveCount(2);
  await expect(app.byId('project-row').first()).toContainText('kcal/h');

  await openDataSettings(app);
  await app.tap('Bin');
  await expect(app.byId('bin-row')).toHaveText([/Çağ Isı.*Quote for/, /Sirkülasyon pompası.*with 1 quote/, /Eski iş/]);
  await app.tap('Bring back: Eski iş');
  await expect(app.byId('bin-row')).toHaveCount(2);
  await app.tap('Empty the bin');
  await app.tap('Delete for good');
  await expect(app.text('The bin is empty')).toBeVisible();
  await page.goto('/');
  await expect(app.byId('project-row')).toHaveCount(3);
});

test('the list reminds of a backup after a week, until that is put off', async ({ app, page }) => {
  await importProject(app, block());
  await app.back();
  await expect(app.byId('project-row')).toBeVisible();
  await expect(page.getByText('in no backup')).toHaveCount(0);
  await page.clock.setFixedTime(Date.now() + 8 * 24 * 3600 * 1000);
  await page.reload();
  await expect(app.text('1 project has changes that are in no backup.')).toBeVisible();
  await app.tap(dataText.later);
  await expect(page.getByText('in no backup')).toHaveCount(0);
});
