import AxeBuilder from '@axe-core/playwright';

import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import { diagramText } from '@/i18n/text/diagram';
import { draftText } from '@/i18n/text/draft';
import { equipmentText } from '@/i18n/text/plantSettings';

import { hasLoaded } from './support/browser';
import { expect, TABLET, test } from './support/fixtures';
import { countRenders, middleOf, spread, stroke, touch } from './support/touch';

const node = (app, id) => app.byId(`node-${id}`);
const zoom = (app) => app.field(diagramText.zoom);

async function openDiagram(app) {
  await app.section('diagram');
  await expect(node(app, 'boiler:1')).toBeVisible();
}

/** Where the vessel is from the boiler, in the drawing's units: a boiler's target is 114 of them wide. */
async function vesselPlace(app) {
  const [boiler, vessel] = [await node(app, 'boiler:1').boundingBox(), await node(app, 'expansion:main').boundingBox()];
  return [vessel.x - boiler.x, vessel.y - boiler.y].map((points) => Math.round((points * 114) / boiler.width));
}

test('acceptance 4: 1 × 35 kW on a 70 kW load marks the boiler with a warning, which the summary leads to', async ({
  app,
}) => {
  await app.createProject();
  await app.section('draft');
  await app.type('Heat load', 70);
  await app.type(draftText.boilerCount, 1);
  await app.type(draftText.boilerSize, 35);
  await openDiagram(app);
  await expect(node(app, 'boiler:1')).toHaveAccessibleName(/^K1 Boiler, 35\skW, .*, Warning$/);

  await app
    .byId('diagram-summary')
    .getByRole('button', { name: /^K1 Boiler/ })
    .tap();
  await expect(app.byId('equipment-detail').getByTestId('finding-boilersShort')).toContainText(/35\skW short/);
  await expect(app.byId('diagram').getByText('Controller')).toBeVisible();
  await app.type('Capacity', 80);
  await app.tap(commonText.close);
  await expect(node(app, 'boiler:1')).toHaveAccessibleName(/^K1 Boiler, 80\skW, .*, OK$/);
});

test('acceptance 5: the tank lists its missing occupants, the link lands on that field, and Back returns to the sheet', async ({
  app,
  page,
}) => {
  await app.createProject();
  await app.section('building');
  await app.tap('Flat 2');
  await app.type(buildingText.occupants, '');
  await app.tap(commonText.close);
  await openDiagram(app);
  await expect(node(app, 'tank:1@off')).toHaveAccessibleName(/Disabled$/);
  await node(app, 'tank:1@off').tap();
  await app.tap(equipmentText.switchOn);
  await app.tap(commonText.close);

  await expect(node(app, 'tank:1')).toHaveAccessibleName(/Missing data$/);
  await node(app, 'tank:1').tap();
  await expect(app.byId('missing-occupantsMissing')).toContainText(/occupants/i);
  await app.tap(commonText.fillIn);
  await expect(app.field(buildingText.occupants)).toBeFocused();
  await expect(app.text(editorText.occupantsMissing)).toBeVisible();
  await page.keyboard.type('3');
  await app.tap(commonText.close);
  await app.back();
  await expect(app.byId('equipment-plate')).toContainText('1,000');
  await expect(app.byId('missing-occupantsMissing')).toHaveCount(0);
});

test('acceptance 6: a dragged node is at its new place after reopening, and Undo and Reset layout take it back', async ({
  app,
  page,
}) => {
  await app.createProject();
  await openDiagram(app);
  const home = await vesselPlace(app);
  const drag = async () =>
    touch(page, [stroke(await middleOf(node(app, 'expansion:main')), 70, 20)], () =>
      expect(app.byId('diagram-drag')).toBeAttached(),
    );
  await app.tap(diagramText.editLayout);
  await drag();
  await expect.poll(() => vesselPlace(app)).not.toEqual(home);
  await app.tap(commonText.undo);
  await expect.poll(() => vesselPlace(app)).toEqual(home);
  await expect(app.button(commonText.undo)).toBeDisabled();

  const from = await middleOf(node(app, 'expansion:main'));
  await drag();
  await expect
    .poll(async () => Math.abs((await middleOf(node(app, 'expansion:main'))).x - from.x - 70))
    .toBeLessThan(3);
  const moved = await vesselPlace(app);
  expect(moved.map((place, axis) => (place - home[axis]) % 10)).toEqual([0, 0]);
  await app.saved();

  await page.goto('/');
  await app.tap('Işık Sitesi');
  await app.saved();
  await openDiagram(app);
  expect(await vesselPlace(app)).toEqual(moved);
  await app.tap(diagramText.editLayout);
  await node(app, 'expansion:main').tap();
  await app.tap(diagramText.up);
  await expect.poll(() => vesselPlace(app)).toEqual([moved[0], moved[1] - 10]);
  await app.tap(diagramText.resetLayout);
  await expect.poll(() => vesselPlace(app)).toEqual(home);
});

test('in full screen, pinch stops at 0.5× and 3×, and neither it nor a pan renders anything', async ({ app, page }) => {
  await countRenders(page);
  await page.reload();
  await app.createProject();
  await openDiagram(app);
  await app.tap(diagramText.fullScreen);
  await expect(page).toHaveURL(/diagram-full/);
  const label = app.byId('diagram').getByText('Controller');
  await expect(node(app, 'separator')).toBeVisible();
  await expect(label).toBeHidden();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  const commits = await page.evaluate(() => globalThis.commits);
  expect(commits).toBeGreaterThan(0);

  const middle = await middleOf(node(app, 'separator'));
  for (let pinch = 0; pinch < 2; pinch++) await touch(page, spread(middle, 40, 240));
  await expect(zoom(app)).toHaveValue('3×');
  await expect(label).toBeVisible();
  // Once it has settled the picture is drawn at this scale, not stretched to it.
  await expect(app.byId('diagram-drawing')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  const before = await middleOf(node(app, 'separator'));
  await touch(page, [stroke(before, -60, 120)], async () => {
    const now = await middleOf(node(app, 'separator'));
    expect([now.x < before.x - 40, now.y > before.y + 90]).toEqual([true, true]);
  });
  for (let pinch = 0; pinch < 2; pinch++) await touch(page, spread(middle, 240, 40));
  await expect(zoom(app)).toHaveValue('0.5×');
  expect(await page.evaluate(() => globalThis.commits)).toBe(commits);

  await app.tap(diagramText.fit);
  await page.setViewportSize({ width: 740, height: 360 });
  for (const target of await app.byId(/^node-/).all()) await expect(target).toBeInViewport({ ratio: 0.99 });
  const { x, y } = await middleOf(node(app, 'gas'));
  await page.touchscreen.tap(x + 24, y - 12);
  await expect(page.getByRole('heading', { name: /^G1/ })).toBeVisible();
  await app.tap(commonText.close);
  await app.tap(diagramText.leaveFullScreen);
  await expect(page).toHaveURL(/diagram$/);
});

test.describe('on a tablet', () => {
  test.use({ ...TABLET, colorScheme: 'dark' });

  test('the code comes with the screen, wheel and mouse move the view, and the keyboard opens a node in the panel', async ({
    app,
    page,
  }) => {
    const hasCode = (marker) => hasLoaded(page, marker);
    const MARKERS = ['Normally shut valve', 'PinchGestureHandler', 'useAnimatedReaction'];
    await app.createProject();
    expect(await Promise.all(MARKERS.map(hasCode))).toEqual([false, false, false]);
    await openDiagram(app);
    expect(await Promise.all(MARKERS.map(hasCode))).toEqual([true, true, true]);

    const start = await middleOf(node(app, 'separator'));
    await page.mouse.move(start.x, start.y);
    await page.mouse.wheel(0, -2000);
    await expect(zoom(app)).toHaveValue('3×');
    await page.mouse.down();
    await page.mouse.move(start.x + 120, start.y, { steps: 6 });
    await expect.poll(async () => (await middleOf(node(app, 'separator'))).x).toBeGreaterThan(start.x + 80);
    await page.mouse.up();
    await app.tap(diagramText.zoomOut);
    await expect(zoom(app)).toHaveValue('2×');
    await expect(app.byId('node-panel')).toHaveCount(0);

    await node(app, 'manifold:ufh').press('Enter');
    await expect(app.byId('node-panel')).toContainText('Why it is needed');
    await expect(node(app, 'manifold:ufh')).toBeInViewport();
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
});
