import { expect, test } from './support/fixtures';

test('a block has sized pipes after the wizard; a typed size warns, is kept, and is cured', async ({ app, page }) => {
  await app.createProject({ floors: 3, flats: 2 });
  await app.section('network');
  // 44.8 kW × 0.86 / 7 K
  await expect(app.plate()).toContainText(/Flat 5.*5\.5.m³\/h.*DN50/);
  await expect(app.button(/^Riser 1, Floor 2, DN32, 1\.83.m³\/h, Critical/)).toBeVisible();

  await app.tap(/^Riser 1, Floor 1/);
  await app.tap('Show all sizes');
  await app.radio('DN25').click();
  await expect(app.byId('segment-plate')).toContainText(/DN25.*1\.74.m\/s/);
  await app.tap('Close');
  await app.saved();
  await page.reload();
  await expect(app.text(/over the limits: DN25 carries 3\.67.m³\/h/)).toBeVisible();
  await app.tap('Use the calculated sizes');
  await expect(app.button(/^Riser 1, Floor 1, DN50/)).toBeVisible();

  await app.radio('Assumptions').click();
  await app.radio('On the roof').click();
  await expect(app.plate()).toContainText('Flat 1');

  await app.radio('Balancing').click();
  await app.tap('Flat 1');
  // 0.917 m³/h across the least drop of 3 kPa, then an eighth of that flow in each loop.
  await expect(app.byId('flat-valve')).toContainText('Kv 5.28');
  await expect(app.text(/1\.91.L\/min/)).toBeVisible();
});
