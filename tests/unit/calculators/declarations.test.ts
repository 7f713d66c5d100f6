import fc from 'fast-check';

import { isChoice, isNumber } from '@/core/calculators/declaration';
import { evaluate, exampleInputs, outputsIn, quickAssumptions, withInput } from '@/core/calculators/evaluate';
import { CALCULATOR_FAMILIES, CALCULATORS } from '@/core/calculators/registry';
import { CALCULATOR_IDS } from '@/core/project/calculations';
import { calculationAsText, describeCalculation } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';

import { calc, expectRefusal, inputsArbitrary } from '../../support/calculators';
import { expectStepsToHold } from '../../support/steps';

const RUNS = Number(process.env.CALCULATOR_RUNS ?? 150);
const LOCALES = [createLocale('en'), createLocale('tr', { power: 'kcalH', pressure: 'bar', flow: 'Lmin' })];

function numbersIn(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(numbersIn) : [];
}

test('the list holds every calculator once', () => {
  expect(Object.values(CALCULATOR_FAMILIES).flat().sort()).toEqual([...CALCULATOR_IDS].sort());
});

describe.each(CALCULATOR_IDS)('%s', (id) => {
  const calculator = CALCULATORS[id];

  test('opens with an answer and no warning, and with nothing entered says what it needs or assumes it', () => {
    const example = calc(id, exampleInputs(calculator));
    expect(example.status).toBe('ok');
    expect(example.flags.filter(({ severity }) => severity === 'warning')).toEqual([]);
    expect(quickAssumptions(example).filter(({ typed }) => typed)).toEqual([]);
    const blank = calc(id, {});
    expect(blank.status === 'ok' || (blank.status === 'missing' && blank.missing.length > 0)).toBe(true);
  });

  test('an input replaces only an example', () => {
    const replaced = Object.values(calculator.inputs).flatMap(({ replaces }) => replaces ?? []);
    expect(Object.keys(exampleInputs(calculator))).toEqual(expect.arrayContaining(replaced));
  });

  test('no input gives NaN, Infinity, a throw or a gap in its text', () => {
    const holds = (inputs, locale) => {
      const { status, outputs, steps, flags, table, picture, refusal, missing } = calc(id, inputs);
      expect(
        numbersIn({ outputs, steps, flags, table, picture, refusal }).filter((value) => !Number.isFinite(value)),
      ).toEqual([]);
      expect(status !== 'missing' || missing.length > 0).toBe(true);
      const report = describeCalculation({ calcType: id, mode: 'pro', name: '', inputs }, locale);
      expect(calculationAsText(report, locale, true)).not.toMatch(/NaN|undefined|∞|[{}]| {2}| [,.]/);
    };
    fc.assert(fc.property(inputsArbitrary(id, { extreme: true }), fc.constantFrom(...LOCALES), holds), {
      numRuns: RUNS,
    });
  });

  test('a value of the wrong kind or beyond its limits is refused by name', () => {
    const example = exampleInputs(calculator);
    for (const { name, spec } of calc(id, example).inputs) {
      const beyond = isNumber(spec) ? [spec.min - spec.max, spec.max * 2, 1e-300] : [];
      for (const value of [NaN, Infinity, 'nonsense', [], ...beyond]) {
        const calculation = calc(id, { ...example, [name]: value });
        expectRefusal(calculation, 'notAllowed');
        expect(calculation.refusal.at).toBe(name);
      }
    }
  });

  test('every printed step works out to its result', () => {
    const holds = (inputs) => expectStepsToHold(calc(id, inputs).steps, 2e-3);
    fc.assert(fc.property(inputsArbitrary(id), holds), { numRuns: RUNS / 3 });
  });

  test('whatever moves a Quick result is a Quick field or stands in its assumptions', () => {
    const holds = (inputs) => {
      const before = calc(id, inputs);
      const listed = quickAssumptions(before);
      for (const input of before.inputs) {
        const { name, spec, value } = input;
        if (before.status !== 'ok' || spec.quick || listed.includes(input)) continue;
        expect(input.typed).toBe(false);
        // Left out as having no bearing. An absent or zero input takes no part, and is listed once it is typed.
        if (input.fallback?.kind !== 'assumed' || value === 0) continue;
        const other = isChoice(spec)
          ? spec.options.find((option) => option !== value)
          : spec.whole
            ? value + 1
            : value * 1.01;
        const after = calc(id, { ...inputs, [name]: other });
        if (after.status === 'ok')
          expect([name, outputsIn('quick', after)]).toEqual([name, outputsIn('quick', before)]);
      }
    };
    fc.assert(fc.property(inputsArbitrary(id), holds), { numRuns: RUNS / 5 });
  });

  test('a cure ends what it answers', () => {
    const holds = (inputs) => {
      const { flags, refusal } = calc(id, inputs);
      for (const { code, cure } of refusal ? [refusal] : flags) {
        if (!cure?.value) continue;
        const cured = evaluate(calculator, withInput(calculator, inputs, cure.input, cure.value));
        expect(cured.refusal).toBeNull();
        expect(cured.flags.map((flag) => flag.code)).not.toContain(code);
      }
    };
    fc.assert(fc.property(inputsArbitrary(id), holds), { numRuns: RUNS / 3 });
  });
});
