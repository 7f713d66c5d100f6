import { isNumber } from '@/core/calculators/declaration';
import { evaluate, exampleInputs } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import { CALCULATOR_IDS } from '@/core/project/calculations';
import { CalculatorWords } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';

import { expect, TABLET, test } from './support/fixtures';

async function open(app, title) {
  await app.tab('calculators');
  await app.tap(title);
}

test('acceptance 7: 100 kW show 4.3 m³/h at 20 K in Quick mode, and both modes keep what was typed', async ({
  app,
}) => {
  await open(app, 'Circulation pump');
  await expect(app.radio('Quick mode')).toBeChecked();
  await app.type('Heat load', '100');
  await expect(app.plate()).toContainText(/4\.3\sm³\/h.*at ΔT 20\sK/);
  await expect(app.byId('input-loadKw')).not.toContainText('Example');
  await expect(app.byId('input-lengthM')).toContainText('Example');
  await expect(app.byId('assumptions')).toContainText(/150\sPa\/m/);
  await app.tap('How was this calculated?');
  await expect(app.byId('worked-step').first()).toContainText(/100 × 0\.86 \/ 20 = 4\.3/);

  await app.radio('Pro mode').click();
  await expect(app.field('Heat load')).toHaveValue('100');
  await app.type('Design friction rate (R)', '300');
  await expect(app.byId('picture-systemCurve')).toContainText(/4\.3\sm³\/h at 4\.42\smSS/);
  await app.radio('Quick mode').click();
  await expect(app.byId('changed-assumptions')).toBeVisible();
  await expect(app.byId('assumptions')).toContainText(/\(R\)Changed300\sPa\/m/);

  await app.back();
  await app.tap('Circulation pump');
  await expect(app.plate()).toContainText(/4\.3\sm³\/h.*4\.42\smSS/);
  await app.tap('Reset the assumptions');
  await expect(app.plate()).toContainText(/3\.23\smSS/);

  // Text that cannot be read clears the results, also from behind the other mode.
  await app.radio('Pro mode').click();
  await app.type('Factor for fittings', '1x');
  await app.radio('Quick mode').click();
  await expect(app.plate()).not.toContainText(/\d/);
  await expect(app.button('Save to project')).toBeDisabled();
  await app.tap('Reset: Factor for fittings');
  await expect(app.plate()).toContainText(/4\.3\sm³\/h/);
});

test('acceptance 9: pe ≤ p0 shows the error and no result, and offers the valve that works', async ({ app }) => {
  await open(app, 'Expansion tank');
  await expect(app.plate()).toContainText(/90\.8\sL/);
  await app.type('Static height', '23');
  await expect(app.text(/^Pressure inputs invalid/)).toBeVisible();
  await expect(app.plate()).not.toContainText(/\d/);
  await expect(app.byId('results')).toHaveCount(0);
  await app.tap(/use 4\sbar/);
  await expect(app.plate()).toContainText(/151\.\d\sL/);
  await app.type('Static height', '0');
  await expect(app.byId('flag-lowPrecharge')).toBeVisible();
});

test('a calculation is saved to a project, falls out of date, is recalculated, reopened and deleted', async ({
  app,
  page,
}) => {
  const project = await app.createProject();
  await app.back();
  await open(app, 'Circulation pump');
  await app.tap('Fill from project');
  await app.tap('Işık Sitesi');
  await app.tap('Whole building');
  await expect(app.field('Heat load')).toHaveValue('44.8');
  await app.tap('Save to project');
  await app.type('Name of this calculation', 'Main pump');
  await app.tap('Işık Sitesi');
  await expect(app.text('Saved to Işık Sitesi')).toBeVisible();

  await page.goto(`${project}/draft`);
  await app.type('Heat load', '150');
  await app.saved();
  await page.goto(`${project}/calculations`);
  const row = app.byId('calculation-row');
  await expect(row).toContainText(/Main pump.*1\.93\sm³\/h.*Out of date.*was 44\.8\skW, now 150\skW/);
  await app.tap('Recalculate');
  await expect(row).toContainText(/6\.45\sm³\/h/);
  await expect(app.byId('out-of-date')).toHaveCount(0);

  await app.tap('Main pump');
  await app.type('Temperature difference (ΔT)', '10');
  await app.back();
  await app.tap('Cancel');
  await app.tap('Save to project');
  await expect(row).toContainText(/12\.9\sm³\/h/);

  await app.tap('New calculation');
  await app.tap('Boiler cascade');
  await expect(app.plate()).toContainText(/3\s×\s60/);
  await app.tap('Save to project');
  await expect(row).toHaveCount(2);
  await app.tap('Delete: Main pump');
  await app.saved();
  await page.reload();
  await expect(row).toHaveText(/^Boiler cascade/);
});

test.describe('on a tablet', () => {
  test.use({ ...TABLET, permissions: ['clipboard-read', 'clipboard-write'] });

  test('every calculator follows a typed value in both modes, beside the list', async ({ app }) => {
    await app.tab('calculators');
    for (const id of CALCULATOR_IDS) {
      const calculator = CALCULATORS[id];
      const words = new CalculatorWords(id, createLocale('en'));
      const inputs = exampleInputs(calculator);
      await app.tap(words.title);
      for (const mode of ['quick', 'pro']) {
        if (mode === 'pro') await app.radio('Pro mode').click();
        const before = evaluate(calculator, inputs);
        // The first field of this mode that moves a result, among those whose unit is shown unconverted.
        const changes = before.inputs
          .filter(
            ({ spec, value }) =>
              isNumber(spec) &&
              spec.unit !== 'kPa' &&
              value &&
              (spec.quick || id === 'converter') === (mode === 'quick' || id === 'converter'),
          )
          .map(({ name, value }) => ({ name, value: Math.ceil(value * 1.1) }))
          .map((change) => ({ ...change, after: evaluate(calculator, { ...inputs, [change.name]: change.value }) }));
        const { name, value, after } = changes.find(
          ({ after }) => after.status === 'ok' && JSON.stringify(after.outputs) !== JSON.stringify(before.outputs),
        );
        inputs[name] = value;
        await app.type(words.label(name), value);
        const lines = words.results(after, mode).map((line) => line.label + line.value);
        await expect(app.byId('results'), `${id}, ${mode}`).toHaveText(`Results${lines.join('')}`);
      }
    }
    await expect(app.byId('calculator-row')).toHaveCount(CALCULATOR_IDS.length);
  });

  test('search knows both languages, a change of units keeps the value, and the result is copied as text', async ({
    app,
    page,
  }) => {
    await app.tab('calculators');
    for (const [query, title] of [
      ['ESANJOR', 'Plate heat exchanger'],
      ['petek', 'Panel radiator'],
      ['hidrofor', 'Booster set'],
    ]) {
      await app.type('Search calculators', query);
      await expect(app.byId('calculator-row')).toHaveText(new RegExp(`^${title}`));
    }
    await app.type('Heat load', '100');
    await app.tab('settings');
    await app.radio('kcal/h').click();
    await app.tab('calculators');
    await expect(app.field('Heat load')).toHaveValue('86000');
    await expect(app.plate()).toContainText(/4\.3\sm³\/h/);

    await app.tap('Share');
    await app.tap('Copy');
    await expect(app.text('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      /^Circulation pump: 4\.3 m³\/h[^]*Heat load: 86,000 kcal\/h/,
    );
  });
});
