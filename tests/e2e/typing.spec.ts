import { expect, test } from './support/fixtures';

/** Types into a field and does more in the very same task, before the rest of the screen can have followed. */
const typeThen = (field, text, more) =>
  field.evaluate(
    async (input, [typed, then]) => {
      input.focus();
      input.select();
      for (const key of typed) {
        document.execCommand('insertText', false, key);
        await Promise.resolve();
      }
      return new Function(`return ${then}`)()(input);
    },
    [text, String(more)],
  );

const shownPlate = () =>
  [...document.querySelectorAll('[data-testid=plate]')].findLast((plate) => plate.checkVisibility()).innerText;

test('a key and its answer are painted together, and the rest follows', async ({ app }) => {
  await app.createProject();
  await app.section('draft');
  expect(await typeThen(app.field('Size of each boiler'), '115', shownPlate)).toMatch(/1 × 115\skW/);
  await expect(app.byId('equipment-boiler:1')).toContainText(/115\skW/);
  await expect(app.field('Size of each boiler')).toHaveValue('115');
});

test('an undo straight after a key empties the field, and leaving it keeps every key', async ({ app, page }) => {
  await app.createProject();
  await app.section('draft');
  await app.type('Heat load', '70');
  await expect(app.button('Undo')).toBeEnabled();
  await typeThen(app.field('Size of each boiler'), '115', () =>
    [...document.querySelectorAll('[aria-label=Undo]')].at(-1).click(),
  );
  await expect(app.field('Size of each boiler')).toHaveValue('');
  await expect(app.field('Heat load')).toHaveValue('70');

  const rowOnLeaving = await typeThen(app.field('Size of each boiler'), '125', async (input) => {
    input.blur();
    await Promise.resolve();
    return document.querySelector('[data-testid="equipment-boiler:1"]').innerText;
  });
  expect(rowOnLeaving).toMatch(/125\skW/);

  await app.section('overview');
  await app.field('Client').pressSequentially('Anadolu Mekanik Tesisat');
  await app.saved();
  await page.reload();
  await expect(app.field('Client')).toHaveValue('Anadolu Mekanik Tesisat');
});

test('a number on its way up is flagged only once it stands, and a cleared entry gives back what was there', async ({
  app,
  page,
}) => {
  await app.createProject();
  await app.type('Project name', 'Yeni');
  await app.field('Project name').blur();
  await app.type('Project name', '');
  await app.field('Project name').blur();
  await expect(app.field('Project name')).toHaveValue('Yeni');

  await app.section('building');
  expect(await typeThen(app.field('Indoor temperature'), '2', (input) => input.ariaInvalid)).not.toBe('true');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.keyboard.type('1');
  await expect(page.getByRole('alert')).toBeHidden();

  await app.tap('Flat 1');
  await app.type('Occupants', '7');
  await app.tap('Done');
  await app.field('Occupants of every flat').pressSequentially('3');
  await expect(app.button('Flat 1')).toContainText('3 people');
  await page.keyboard.press('Backspace');
  await expect(app.button('Flat 1')).toContainText('7 people');
});
