import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { wizardText } from '@/i18n/text/wizard';

import { readPdf } from '../support/readers';
import { addTypicalRooms, ankaraBlock, erzurumRetrofit, izmirVilla } from './jobs';
import { expect, PHONE, TABLET, test } from './support/fixtures';
import { countEffort, download } from './support/jobSteps';

const SET_UPS = {
  'in Turkish on a phone': { ...PHONE, locale: 'tr-TR' },
  'in English on a tablet': { ...TABLET, locale: 'en-GB' },
};

for (const [name, setUp] of Object.entries(SET_UPS)) {
  test.describe(name, () => {
    test.use(setUp);
    test('a new block in Ankara, with three offers', ({ app }) => ankaraBlock(app));
    test('a retrofit in Erzurum, and what insulating would change', ({ app }) => erzurumRetrofit(app));
    test('a villa in İzmir, from its walls and windows', ({ app }) => izmirVilla(app));
  });
}

test('from first launch to the Ankara job’s PDF takes at most 20 taps and 6 typed fields', async ({ app, page }) => {
  const effort = await countEffort(page);
  /** By keys alone, so a field that does not have the cursor costs a tap. */
  const type = async (name, text) => {
    const field = app.field(name);
    if (!(await field.evaluate((input) => input === document.activeElement))) await field.tap();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type(text);
  };
  const followOverview = async () => {
    await app.section('overview');
    await app.byId('steps').getByRole('button', { name: 'Up next' }).click();
  };

  await app.tap('Create');
  await type(buildingText.projectName, 'Çiğdem Konutları');
  await app.tap(buildingText.place);
  await type(editorText.searchPlace, 'ank');
  await app.tap('Ankara');
  await app.tap('Next');
  await type(wizardText.floors, '8');
  await type(wizardText.flatsPerFloor, '3');
  for (let step = 2; step < 5; step++) await app.tap('Next');
  await app.finishWizard();
  await followOverview();
  await app.toggle('Hot-water tank').click();
  await followOverview();
  await addTypicalRooms(app, '3+1');
  await followOverview();
  const { pages, text } = readPdf((await download(app, 'report')).bytes);

  expect(pages[0].text).toMatch(/179\.2.kW.*4.×.60.kW.*2.×.2,000.L/);
  expect(text).toContain('Bedroom 3');
  const { taps, fields } = await effort();
  test.info().annotations.push({ type: 'effort', description: `${taps} taps, ${fields} typed fields` });
  // Each step above presses at least once, so a counter that had gone deaf would show.
  expect(taps).toBeGreaterThan(15);
  expect(taps).toBeLessThanOrEqual(20);
  expect(fields).toBeGreaterThan(3);
  expect(fields).toBeLessThanOrEqual(6);
});

test('the sample opens from the empty list, complete and with no warning, and is kept like any project', async ({
  app,
  page,
}) => {
  await app.tap('Open a sample project');
  // Bursa: 6 × (120 + 85) m² × 70 W/m² × 26 K ÷ 30 K, and 30 people × 50 L.
  await expect(app.plate()).toContainText(/74\.62.kW.*2.×.45.kW.*1.×.1,500.L/);
  await expect(app.text('No warnings, and nothing is missing.')).toBeVisible();
  await app.section('rooms');
  await expect(app.byId('flats-row')).toHaveText([/Shop 1/, /Shop 2/, /5 flats.*7 rooms/s, /5 flats.*6 rooms/s]);
  await page.goto('/');
  await expect(app.byId('project-row')).toHaveText([/^Sample: Lale CourtBursa/]);
});

test('a warning and the next step both show on a phone’s overview without scrolling', async ({ app }) => {
  await app.createProject({ floors: 15, flats: 2 });
  await expect(app.byId('warnings').getByRole('button', { name: 'Add a plate exchanger' })).toBeInViewport();
  await expect(app.text('Up next')).toBeInViewport();
});
