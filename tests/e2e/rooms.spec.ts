import { expect, TABLET, test } from './support/fixtures';

const roomRow = (app, name) => app.byId('room-row').filter({ hasText: name });

/** Ankara, with 3+1 rooms in every flat, and the layout open for all of them. */
async function openFurnished(app, facts = {}) {
  await app.createProject(facts);
  await app.section('rooms');
  await app.tap('Add 3+1 rooms');
  await app.byId('flats-row').click();
}

test('acceptance 8: a room of 30 m² at 10 cm is saved as 4 circuits, none over 100 m', async ({ app, page }) => {
  await app.createProject();
  await app.section('rooms');
  await app.tap('6 flats');
  await app.tap('Add a room');
  await app.tap('Save');
  await expect(app.text('This field is required.')).toBeVisible();
  await app.type('Area', 30);
  await app.radio('10').click();
  await app.tap('Save');
  await expect(roomRow(app, 'Living room')).toContainText(/4 circuits of 85.m/);
  await expect(roomRow(app, 'Rest of the area')).toContainText(/70.m²/);

  await app.tap('Living room');
  await app.saved();
  await page.reload();
  await expect(app.byId('circuit-row')).toHaveText(Array(4).fill(/85.m · 69.L\/h/));
});

test('two taps give all 24 flats of the Ankara job their rooms, and the load stays', async ({ app }) => {
  await app.createProject({ floors: 8, flats: 3 });
  await app.tap('Rooms & circuits');
  await app.tap('Add 3+1 rooms');
  await expect(app.byId('flats-row')).toHaveText([/24 flats.*7 rooms · 10 circuits/s]);
  await expect(app.plate()).toContainText(/179\.2 kW.*240 circuits.*46\/39/);
  await expect(app.byId(/^finding-/)).toHaveCount(0);
});

test('editing one flat asks which flats are meant, and its rooms can be copied to a floor', async ({ app }) => {
  await app.createProject();
  await app.section('rooms');
  await app.tap('Add 3+1 rooms');
  await app.radio('Flat by flat').click();
  await app.tap('Flat 2');
  await app.tap('Living room');
  await expect(app.text('This flat or all like it?')).toBeVisible();
  await app.tap('This one only');
  await app.radio('Type it').click();
  await app.type('Heat loss', 2500);
  await app.back();
  await expect(app.plate()).toContainText('7.88 kW');

  await app.tap('Copy to other flats');
  await app.checkbox('Floor 2').click();
  await app.tap('Copy to 2 flats');
  await app.tap('Replace');
  await app.back();
  await app.radio('By layout').click();
  await expect(app.byId('flats-row')).toHaveText([/3 flats.*7\.47/s, /3 flats.*7\.88/s]);
  await expect(app.plate()).toContainText('46.03 kW');
});

test('a floor that falls short is cured in one tap, and a deleted room comes back', async ({ app }) => {
  await openFurnished(app);
  await app.tap('Bedroom 1');
  await app.radio('25').click();
  // At 50/43 °C that floor gives 72.3 W/m² of the 74.7 that the 17 m² need.
  await expect(app.byId('finding-floorShort')).toContainText(/(39|40).W short/);
  await app.tap('Lay the pipes closer');
  await expect(app.byId('finding-floorShort')).toHaveCount(0);

  await app.radio('From walls').click();
  await app.type('Windows and outer doors', 20);
  await app.type('Outer wall length', 16);
  await expect(app.text('Where the heat goes')).toBeVisible();
  await app.tap('Add radiators for the rest');
  await expect(app.plate()).toContainText(/1 × 400.mm/);

  await app.type('Area', 20);
  await expect(app.text(/the rooms are 3.m² more/)).toBeVisible();
  await app.tap('Delete the room');
  await expect(app.text('Deleted: Bedroom 1')).toBeVisible();
  await app.page.getByRole('status').getByRole('button').click();
  await expect(roomRow(app, 'Bedroom 1')).toContainText(/20.m²/);
});

test('a deletion’s Undo works after the project was left, and is withdrawn by the next edit', async ({ app, page }) => {
  // The toast stays until the test is done with it.
  await page.addInitScript(() => {
    const later = setTimeout;
    globalThis.setTimeout = (work, ms, ...args) => later(work, ms > 5000 ? 600_000 : ms, ...args);
  });
  await page.reload();
  const deleteKitchenAndReopen = async () => {
    await app.tap('Kitchen');
    await app.tap('Delete the room');
    await expect(roomRow(app, 'Living room')).toBeVisible();
    await app.section('overview');
    await app.back();
    await app.tap('Işık Sitesi');
    await app.section('rooms');
  };
  await openFurnished(app);
  await deleteKitchenAndReopen();
  await page.getByRole('status').getByRole('button').click();
  await expect(app.byId('flats-row')).toContainText('7 rooms');

  await app.byId('flats-row').click();
  await deleteKitchenAndReopen();
  await app.section('draft');
  await expect(page.getByRole('status')).toContainText('Deleted: Kitchen');
  await app.type('Heat load', 70);
  await expect(page.getByRole('status')).toHaveCount(0);
});

test('top-floor flats of one layout get their roof, and typical walls are said to be assumed', async ({ app }) => {
  await openFurnished(app);
  await app.tap('Calculate from walls and windows');
  await expect(app.byId('finding-wallsAssumed').last()).toBeVisible();
  await expect(app.text('Floor slab')).toBeVisible();
  await app.tap('Results shown for');
  await app.radio('Floor 2').click();
  await expect(app.plate()).toContainText('Floor 2');
  // 100 m² × 0.25 W/m²K × 0.9 at the rooms' mean of 20.28 °C.
  await expect(app.text(/^726.W/)).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('circuits and manifolds are edited, and nothing edited is re-split without asking', async ({ app }) => {
    await openFurnished(app);
    await app.radio('Manifolds').click();
    // 28 m² × 74.67 W/m² in three loops, at 7 K, is 85.6 L/h each.
    await expect(app.byId('manifold-port').first()).toContainText(/Living room.*72\.2.m.*1\.43.L\/min/);
    await app.tap('Add a manifold');
    await app.byId('manifold-port').first().click();
    await app.type('Circuit length', 8);
    await expect(app.text(/back alone takes 10.m/)).toBeVisible();
    await app.type('Circuit length', 80);
    await app.tap('Manifold');
    await app.radio('Manifold 2').click();
    await app.tap('Save');
    await expect(app.byId('manifold')).toHaveText([/9 ports/, /2 ports · 1 circuit.*80.m.*Free port/]);

    await app.tap('Edit Manifold 1');
    await app.type('Ports', 8);
    await app.tap('Done');
    await expect(app.byId('finding-manifoldOverfull')).toBeVisible();
    await app.tap('Edit Manifold 1');
    await app.tap('Delete the manifold');
    await expect(app.byId('finding-circuitsUnassigned')).toContainText('9');
    await app.tap('Put them on manifolds');
    await expect(app.byId('manifold')).toHaveText([/10 ports/]);

    await app.radio('Rooms').click();
    await app.tap('Living room');
    await app.type('Area', 20);
    await expect(app.byId('circuit-row')).toHaveCount(3);
    await app.tap('Split automatically');
    await expect(app.text('Split the circuits again?')).toBeVisible();
    await app.tap('Split automatically');
    await expect(app.byId('circuit-row')).toHaveCount(2);
  });
});

test('5,000 flats are listed a few at a time', async ({ app }) => {
  await app.createProject({ floors: 100, flats: 50 });
  await app.section('rooms');
  await app.radio('Flat by flat').click();
  await expect(app.button('Flat 2')).toBeVisible();
  expect(await app.byId('flats-row').count()).toBeLessThan(60);
});
