import { CALCULATOR_IDS } from '@/core/project/calculations';
import { diagramText } from '@/i18n/text/diagram';
import { backupText, fileText } from '@/i18n/text/files';
import { dataText } from '@/i18n/text/shell';

import { readPdf } from '../support/readers';
import { LOGO } from '../support/threeJobs';
import { serve } from './support/browser';
import { chooseFile, chooseLogo, downloadOf } from './support/files';
import { expect, TABLET, test } from './support/fixtures';
import { download } from './support/jobSteps';
import { visitOnce } from './support/offline';
import { enterOffer } from './support/purchasingSteps';

test.use({ ...TABLET, serviceWorkers: 'allow' });

async function design(app) {
  const project = await app.createProject();
  await app.section('draft');
  await app.type('Heat load', 70);
  await expect(app.plate()).toContainText('2 × 45 kW');
  await app.section('building');
  await app.type('Occupants of every flat', 4);
  await app.section('rooms');
  await app.tap('Add 3+1 rooms');
  await app.byId('flats-row').click();
  await expect(app.byId('room-row').first()).toBeVisible();
  await app.section('network');
  await expect(app.plate()).toContainText(/DN\d+/);
  await app.section('whatIf');
  await expect(app.page.getByRole('row', { name: /Heat load/ })).toBeVisible();
  await app.section('basis');
  await expect(app.field('New boiler size')).toBeVisible();
  await app.section('diagram');
  await app.byId('node-boiler:1').tap();
  await expect(app.byId('equipment-plate')).toContainText('kW');
  await app.page.goto(new URL(`${project}/diagram`, app.page.url()).href);
  await app.tap(diagramText.fullScreen);
  await expect(app.byId('node-separator')).toBeVisible();
  await app.page.goBack();
}

async function price(app) {
  await app.section('parts');
  await expect(app.byId('part-boiler')).toBeVisible();
  await app.section('offers');
  await enterOffer(app, { supplier: 'Anadolu Isı', prices: { boiler: '99.000' } });
  await app.section('calculations');
  await app.tap('New calculation');
  await app.tap('Boiler cascade');
  await app.tap('Save to project');
  await expect(app.button(/^Boiler cascade/)).toBeVisible();
}

async function makeDocuments(app) {
  await app.section('share');
  await app.tap('Firm and logo');
  await chooseLogo(app, Buffer.from(LOGO.base64, 'base64'));
  await expect(app.button('Remove the logo')).toBeVisible();
  await app.back();
  const report = readPdf((await download(app, 'report')).bytes, { art: true });
  expect(report.pages[0]).toMatchObject({ images: 1, text: expect.stringContaining('Işık Sitesi') });
  const beginnings = {
    offer: /^%PDF/,
    fitter: /^%PDF/,
    request: /^PK/,
    workbook: /^PK/,
    dxf: /SECTION/,
    svg: /<svg/,
    inp: /\[TITLE/,
  };
  for (const [kind, beginning] of Object.entries(beginnings)) {
    await expect(app.page.getByRole('progressbar')).toBeHidden();
    const { bytes } = await download(app, kind);
    expect(bytes.toString('latin1', 0, 300)).toMatch(beginning);
  }
}

async function calculateAndCompare(app) {
  await app.tab('calculators');
  for (let index = CALCULATOR_IDS.length - 1; index >= 0; index--) {
    await app.byId('calculator-row').nth(index).click();
    await expect(app.plate()).toContainText(/\d/);
  }
  await app.type('Heat load', 100);
  await expect(app.plate()).toContainText(/4\.3\sm³\/h/);
  await app.tab('products');
  await expect(app.text(/^Boiler/)).toBeVisible();
  await app.tab('quotes');
  await app.tap(/^Compare: Boiler/);
  await expect(app.byId('ranked-quote')).toHaveText([/Anadolu Isı99,000\.00/]);
}

async function moveFiles(app) {
  await app.tap('Actions: Işık Sitesi');
  await app.tap(dataText.exportProject);
  const file = await downloadOf(app, () => app.tapExactly(fileText.export));
  await app.page.reload();
  await app.tab('settings');
  await app.tap(dataText.title);
  const backup = await downloadOf(app, () => app.tapExactly(dataText.backUp));
  await chooseFile(app, file.bytes);
  await app.tapExactly(fileText.import);
  await expect(app.text('Işık Sitesi (2)')).toBeVisible();
  await app.page.goto(new URL('/bin', app.page.url()).href);
  await expect(app.text('The bin is empty')).toBeVisible();
  await app.back();
  await app.tab('projects');
  await chooseFile(app, backup.bytes);
  await app.tapExactly(backupText.restore);
  await expect(app.byId('project-row')).toHaveText([/^Işık SitesiAnkara.*70.kW/]);
}

test('acceptance 11: with the server stopped every flow works, and no other origin is ever asked', async ({
  page,
  context,
}) => {
  test.setTimeout(300_000);
  const server = await serve();
  const [asked, faults] = [[], []];
  context.on('request', (request) => asked.push(request.url()));
  page.on('websocket', (socket) => asked.push(socket.url()));
  page.on('pageerror', (error) => faults.push(error.message));
  const app = await visitOnce(page, server.url);

  await server.stop();
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  page.on(
    'requestfailed',
    (request) => request.failure().errorText !== 'net::ERR_ABORTED' && faults.push(request.url()),
  );
  await page.reload();
  await expect(app.text('No projects yet')).toBeVisible();
  await expect.poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded']);

  for (const flow of [design, price, makeDocuments]) await test.step(flow.name, () => flow(app));
  await app.saved();
  for (const flow of [calculateAndCompare, moveFiles]) {
    await page.goto(server.url);
    await test.step(flow.name, () => flow(app));
  }

  expect(faults).toEqual([]);
  expect(asked.some((url) => url.endsWith('.wasm'))).toBe(true);
  expect(asked.filter((url) => !url.startsWith('data:') && new URL(url).origin !== server.url)).toEqual([]);
});
