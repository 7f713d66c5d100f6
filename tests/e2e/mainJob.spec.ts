import { queryDatabase } from './support/database';
import { expect, PHONE, TABLET, test } from './support/fixtures';

for (const [name, device] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(name, () => {
    test.use(device);

    test('acceptance 1: a fresh install shows the empty state with Create', async ({ app, page }) => {
      await expect(app.text('No projects yet')).toBeVisible();
      await page.reload();
      await expect(app.button('Create')).toBeVisible();
      await expect(page.getByRole('tab')).toHaveText(['Projects', 'Calculators', 'Products', 'My Quotes', 'Settings']);
    });

    test('acceptance 2: the wizard creates six flats and shows the load with its assumptions', async ({
      app,
      page,
    }) => {
      await app.fillWizard({ place: '06', floors: 3, flats: 2, area: 100, insulation: 'current' });
      await expect(app.plate()).toContainText('44.8 kW');
      await expect(app.byId('assumptions')).toContainText(
        /−12.°C.*20.°C.*70.W\/m².*74\.7.W\/m².*135.*two to three times/,
      );
      await app.finishWizard();
      await page.reload();
      await expect(app.plate()).toContainText(/44\.8 kW.*1.×.60.kW/);
      await expect(app.text(/3 floors · 6 flats/)).toBeVisible();
      await expect(app.text(/7\.47.kW each/)).toBeVisible();
      await expect(app.byId('assumptions')).toContainText(/−12.°C.*20.°C.*70.W\/m²/);
      await expect(app.text('Results are preliminary')).toBeVisible();
    });

    test('acceptance 3: 70 kW from a list of 35/45/60 is 2 × 45', async ({ app, page }) => {
      await app.createProject();
      await app.section('draft');
      await app.type('Heat load', 70);
      await app.saved();
      await page.reload();
      await expect(app.text('35 / 45 / 60 kW')).toBeVisible();
      await expect(app.plate()).toContainText(/2 × 45 kW.*28\.6/);
    });
  });
}

test('overrides warn, cure, reset and undo; a refused entry changes nothing', async ({ app, page }) => {
  await app.createProject();
  await app.section('draft');
  await app.type('Size of each boiler', 35);
  await app.type('Number of boilers', 1);
  await expect(app.byId('boilers')).toContainText(/9\.8.kW short/);
  await app.tap('Use the suggested boilers');
  await expect(app.field('Number of boilers')).toHaveValue('');
  await app.tap('Undo');
  await expect(app.plate()).toContainText('1 × 35 kW');
  await app.tap('Reset to calculated: 60');
  await expect(app.plate()).toContainText('1 × 60 kW');

  await app.field('Heat load').pressSequentially('1.000', { delay: 30 });
  await expect(app.text('Did you mean 1000 or 1?')).toBeVisible();
  await expect(app.plate()).toContainText(/44\.8.kW/);
  await app.tap('1000 kW');
  await expect(app.plate()).toContainText(/1,000.kW/);
  await app.type('Heat load', '12abc');
  await expect(page.getByRole('alert')).toContainText('This is not a number');
  await expect(app.field('Heat load')).toHaveValue('12abc');

  await app.toggle('Hot-water tank').click();
  await app.type('Coil power of each tank', 30);
  await expect(app.byId('tanks')).toContainText(/58\.14.kWh.*116\.3.min/);
});

test('the wizard names each fault, asks a cold district’s temperature and survives a reload', async ({ app, page }) => {
  await app.tap('Create');
  await app.tap('Next');
  await expect(page.getByRole('alert')).toHaveText(['This field is required.', 'Choose a province.']);
  await app.type('Project name', 'Yayla');
  await app.choosePlace('korkuteli');
  await app.type('Design outdoor temperature', '-10');
  await app.tap('Done');
  await app.tap('Next');
  await app.type('Number of floors', 101);
  await app.tap('Next');
  await expect(page.getByRole('alert')).toHaveText('Too large. Enter a whole number from 1 to 100.');
  await app.type('Number of floors', 3);
  await app.toggle('Shops or uneven floors').click();
  await app.type('Ground floor: flats', 0);
  await expect(app.text('A floor holds 1 to 50 units')).toBeVisible();
  await app.type('Ground floor: shops', 1);
  await app.tap('Next');
  await app.type('Net area of a shop', 200);
  await app.radio('Per flat').click();
  await app.type('Flat 2', '150,5');
  // 650.5 m² × 70 W/m² at 30 K
  await expect(app.plate()).toContainText(/45\.5[34] kW/);
  const kept = `select data from preferences where id = 'wizard'`;
  await expect(async () => expect(String(await queryDatabase(page, kept))).toContain('150,5')).toPass();
  await page.reload();
  await expect(app.field('Flat 2')).toHaveValue('150,5');
});

test('revisiting the wizard keeps later edits and asks before it removes them', async ({ app }) => {
  await app.createProject();
  await app.section('building');
  await app.tap('Flat 1');
  await app.type('Net area', 150);
  await app.tap('Done');
  await expect(app.plate()).toContainText('48.53 kW');
  await app.tap('Flat 6');
  await app.type('Occupants', 5);
  await app.tap('Done');

  await app.tap('Change floors and flats');
  await app.type('Number of floors', 2);
  await app.back();
  await expect(app.text('Leave without saving?')).toBeVisible();
  await app.tap('Cancel');
  for (let step = 2; step < 5; step++) await app.tap('Next');
  await app.tap('Finish');
  await expect(app.text('no place for: Flat 6.')).toBeVisible();
  await app.tap('Remove them');
  await expect(app.text(/2 floors · 4 flats · 450.m²/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.text(/3 floors · 6 flats · 650.m²/)).toBeVisible();
});

test('the list searches without Turkish marks, duplicates, and deletes after asking', async ({ app, page }) => {
  await app.createProject({ name: 'Işık Sitesi', place: 'igdir' });
  await app.back();
  await app.tap('Actions: Işık Sitesi');
  await app.tap('Duplicate');
  await expect(app.byId('project-row')).toHaveCount(2);
  await app.type('Search projects', 'ISIK copy igdir');
  await expect(app.byId('project-row')).toHaveText([/Işık Sitesi \(copy\)Iğdır · .*\d.kW/]);
  await app.tap('Actions: Işık Sitesi (copy)');
  await app.tap('Delete');
  await expect(app.text('Delete this project?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('Nothing matches')).toBeVisible();
  await page.reload();
  await expect(app.byId('project-row')).toHaveCount(1);
});

test('a project keeps its lists until the user updates it; units and language change only the view', async ({
  app,
  page,
}) => {
  const project = await app.createProject();
  await app.section('whatIf');
  await expect(page.getByRole('row', { name: /Heat load/ })).toHaveText(/86\.4.kW51\.2.kW44\.8.kW/);
  await page.goto('/settings/basis');
  for (const size of [35, 45, 60]) await app.tap(`Remove ${size}`);
  await expect(page.getByRole('alert')).toContainText('The list cannot be empty');
  await app.type('New boiler size', 50);
  await app.field('New boiler size').press('Enter');
  await app.back();
  await app.tap('Language and units');
  await app.radio('kcal/h').click();
  await app.back();
  await app.tab('projects');
  await app.tap('Işık Sitesi');
  await expect(app.plate()).toContainText(/38,528 kcal\/h.*1.×.51,600/);
  await expect(app.button('Use those from Settings')).toBeVisible();

  await app.back();
  await app.tab('settings');
  await app.tap('Capacity lists and factors');
  await app.tap('Update existing projects');
  await expect(app.button('Update existing projects')).toBeHidden();
  await app.back();
  await app.tap('Language and units');
  await app.radio('kW').click();
  await app.radio('Türkçe').click();
  await app.tap('Geri');
  await page.getByRole('tab', { name: 'Projeler' }).click();
  await app.tap('Işık Sitesi');
  await app.saved();
  await page.goto(project);
  await expect(app.plate()).toContainText(/Isı yükü44,8 kW.*1.×.50.kW/);
});

test('a tap selects a number, and the first digit typed over it is never lost', async ({ app, page }) => {
  await app.fillWizard();
  await page.getByRole('tab', { name: 'Area' }).click();
  const area = app.field('Net area of a flat');
  await area.click();
  await page.keyboard.type('85');
  await expect(area).toHaveValue('85');

  await area.blur();
  await area.evaluate((input) => {
    input.focus();
    document.execCommand('insertText', false, '1');
  });
  await page.keyboard.type('50', { delay: 50 });
  await expect(area).toHaveValue('150');
});

test('the language follows the browser’s while the app is open', async ({ app, page }) => {
  await expect(app.button('Create')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'language', { value: 'tr-TR' });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(page.getByRole('tab').first()).toHaveText('Projeler');
});
