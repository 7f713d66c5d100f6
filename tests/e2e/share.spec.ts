import { shareText } from '@/i18n/text/share';

import { block } from '../support/projects';
import { readPdf, readXlsx, recordsOf } from '../support/readers';
import { LOGO, priced } from '../support/threeJobs';
import { hasLoaded } from './support/browser';
import { chooseLogo, importProject } from './support/files';
import { expect, test } from './support/fixtures';
import { download } from './support/jobSteps';

test('the report carries the firm, logo, revision and sections that were chosen, and its code loads only then', async ({
  app,
  page,
}) => {
  const pdfCodeLoaded = () => hasLoaded(page, 'Identity-H');
  await app.createProject();
  await app.section('share');

  await app.tap('Firm and logo');
  await app.type('Firm’s name', 'Öz Isı & Ortakları');
  await chooseLogo(app, Buffer.from('no picture'));
  await expect(app.text('This picture could not be read')).toBeVisible();
  await chooseLogo(app, Buffer.from(LOGO.base64, 'base64'));
  await expect(app.button('Remove the logo')).toBeVisible();
  await app.back();

  await app.type('Revision', 'C');
  await app.radio('Türkçe').click();
  await app.tap('Sections');
  await app.checkbox('Formulas and working').click();
  await app.checkbox('Parts list').click();
  await app.saved();
  await page.reload();
  await expect(app.text('2 left out')).toBeVisible();
  expect(await pdfCodeLoaded()).toBe(false);

  const { name, bytes } = await download(app, 'report');
  expect(await pdfCodeLoaded()).toBe(true);
  expect(name).toBe('Işık Sitesi - Hesap raporu - Rev C.pdf');
  const { pages, outline } = readPdf(bytes, { art: true });
  expect(pages[0].text).toMatch(/Öz Isı & Ortakları.*Rev\. C.*44,8 kW/);
  expect(pages[0].images).toBe(1);
  expect(outline).toContain('Prensip şeması');
  expect(outline).not.toContain('Malzeme listesi');
});

test('every other document downloads, with the user’s own prices in the offer', async ({ app, page, context }) => {
  const { project, book } = priced(block({ disclaimerSeen: true }));
  await importProject(app, project, book);
  await app.section('share');
  const files = {};
  for (const kind of ['offer', 'fitter', 'request', 'workbook', 'dxf', 'svg', 'inp']) {
    files[kind] = await download(app, kind);
    await expect(page.getByRole('progressbar')).toBeHidden();
  }
  expect(Object.values(files).map(({ name }) => name.replace('Işık Sitesi - ', ''))).toEqual([
    'Offer.pdf',
    'Fitter’s sheet.pdf',
    'Price request.xlsx',
    'Workbook.xlsx',
    'Principle diagram.dxf',
    'Principle diagram.svg',
    'Pipe network.inp',
  ]);
  expect(readPdf(files.offer.bytes).lines).toContainEqual(expect.stringMatching(/^1 Boiler 1 pcs 1,542.50 1,542.50$/));
  expect(recordsOf((await readXlsx(files.workbook.bytes)).Loads).total['Total load (kW)']).toBeCloseTo(44.8, 9);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap(shareText.copy);
  await expect(app.text(shareText.copied)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('1. Boiler · 60 kW');
});
