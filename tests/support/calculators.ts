import fc from 'fast-check';

import { isChoice, isSizes } from '@/core/calculators/declaration';
import { evaluate, exampleInputs } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';

export const calc = (id, inputs) => evaluate(CALCULATORS[id], inputs);

export const codesOf = ({ flags }) => flags.map(({ code }) => code);

/** Each expected figure within a share of itself. Text must match exactly. */
export function expectOutputs(calculation, expected, relativeTolerance = 5e-4) {
  expect(calculation.status).toBe('ok');
  const near = ([name, value]) => {
    const got = calculation.outputs[name];
    return [name, Math.abs(got - value) <= relativeTolerance * Math.abs(value) ? value : got];
  };
  expect(Object.fromEntries(Object.entries(expected).map(near))).toEqual(expected);
}

export function expectRefusal(calculation, code) {
  expect(calculation).toMatchObject({ status: 'invalid', refusal: { code }, steps: [], picture: null, table: null });
  expect(calculation.outputs).toEqual({});
  expect(calculation.inputs.filter(({ typed, fallback }) => !typed && fallback?.kind === 'calculated')).toEqual([]);
}

function valueArbitrary(spec, extreme) {
  if (isChoice(spec)) return fc.constantFrom(...spec.options);
  if (isSizes(spec)) {
    return fc
      .uniqueArray(fc.integer({ min: 10, max: 3000 }), { minLength: 1, maxLength: 5 })
      .map((sizes) => sizes.sort((a, b) => a - b));
  }
  const typical = spec.example ?? (typeof spec.assumed === 'number' ? spec.assumed : Math.min(spec.max / 2, 30));
  const [low, high] = spec.usual ?? [Math.max(spec.min, typical / 2), Math.min(spec.max, typical * 1.5 || 10)];
  const everyday = fc.integer({ min: 0, max: 1000 }).map((share) => low + ((high - low) * share) / 1000);
  const anything = fc.oneof(
    everyday,
    fc.constantFrom(spec.min, spec.max, spec.min + 1e-9, spec.min + 1e-5, 1, 20, 60),
    fc.double({ min: spec.min, max: spec.max, noNaN: true }),
    fc.integer({ min: 0, max: 1e6 }).map((share) => spec.min + ((spec.max - spec.min) * share) / 1e6),
  );
  return (extreme ? anything : everyday).map((value) => (spec.whole ? Math.round(value) : value));
}

/** The example with a few inputs changed or cleared: to everyday values, or to anything up to their limits. */
export function inputsArbitrary(id, { extreme = false } = {}) {
  const calculator = CALCULATORS[id];
  const changes = Object.entries(calculator.inputs).map(([name, spec]) =>
    fc.tuple(fc.constant(name), fc.option(valueArbitrary(spec, extreme), { freq: 12 })),
  );
  return fc.array(fc.oneof(...changes), { maxLength: 10 }).map((changed) => {
    const entries = Object.entries({ ...exampleInputs(calculator), ...Object.fromEntries(changed) });
    return Object.fromEntries(entries.filter(([, value]) => value !== null));
  });
}
