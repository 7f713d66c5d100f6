import { expect, test } from './support/fixtures';

const open = (app, key) => app.byId(`equipment-${key}`).click();

test('the plant sizes itself, and a typed pump is checked, kept and reset', async ({ app, page }) => {
  await app.createProject({ floors: 8, flats: 3 });
  await app.section('draft');
  await expect(app.byId('equipment-pump:boiler')).toContainText(/4\s×\s2\.6\sm³\/h/);
  await expect(app.byId('equipment-safetyValve:boiler')).toContainText(/5\sbar/);

  await open(app, 'pump:ufh');
  await expect(app.byId('equipment-plate')).toContainText(/22\.02\sm³\/h/);
  await app.tap('How was this calculated?');
  await expect(app.text('Drop in the plant room')).toBeVisible();
  await app.type('Flow', '20');
  await expect(app.byId('finding-capacityShort')).toContainText(/2\.02\sm³\/h short/);
  await app.saved();

  await page.reload();
  await expect(app.byId('equipment-pump:ufh')).toContainText('Warning');
  await open(app, 'pump:ufh');
  await app.tap('Use the suggested');
  await app.tap('Close');
  await expect(app.byId('equipment-pump:ufh')).toContainText('OK');

  await open(app, 'pump:ufh');
  await app.tap('Use one of my products');
  await expect(page).toHaveURL(/\/parts/);
  await expect(page.getByRole('dialog')).toContainText('Underfloor pump');
});

test('a tower too tall for its boilers is cured by the exchanger, and cool water by its own cure', async ({ app }) => {
  await app.createProject({ floors: 15, flats: 2 });
  await app.section('draft');
  await expect(app.byId('equipment-boiler:1')).toContainText('Warning');
  await app.tap('Add a plate exchanger');
  await expect(app.byId('equipment-boiler:1')).toContainText('OK');
  await expect(app.byId('equipment-expansion:primary')).toContainText('OK');

  await app.tap('Plant room assumptions');
  await app.type('Boiler supply', '50');
  await expect(app.byId('finding-tooCoolForFloor').last()).toContainText(/only 40\s°C/);
  await app.byId('finding-tooCoolForFloor').last().getByRole('button').first().click();
  await expect(app.plate()).toContainText('80/60');
});
