import fc from 'fast-check';

import {
  expansionRatio,
  fluidProblem,
  fluidProperties,
  freezingPointC,
  glycolFlowFactor,
  vapourGaugeBar,
  WATER,
} from '@/core/formulas/fluid';

import { between, expectNear } from '../../support/numbers';

// Expected values are from CoolProp 8.0.0 at 3 bar absolute, mostly between the rows of the shipped tables.
test.each([
  ['water', 0, 1, 1000.002, 4215.2, 0.0017306],
  ['water', 0, 4.5, 1000.071, 4205.4, 0.0015421],
  ['water', 0, 36.5, 993.596, 4178.7, 0.00069811],
  ['water', 0, 72.3, 976.525, 4191.0, 0.00039121],
  ['water', 0, 110, 951.024, 4228.0, 0.00025465],
  ['ethylene', 12, -3, 1016.853, 4002.1, 0.0027725],
  ['ethylene', 27, 42.5, 1023.782, 3831.5, 0.0011333],
  ['ethylene', 50, 100, 1011.52, 3646.3, 0.00068999],
  ['propylene', 22, -7, 1023.549, 3895.9, 0.0066256],
  ['propylene', 33, 61, 1002.093, 3929.4, 0.0010517],
  ['propylene', 50, -10, 1056.021, 3414.4, 0.038104],
])('%s, %d %% glycol, at %d °C', (kind, glycolPct, tempC, density, cp, viscosity) => {
  const got = fluidProperties({ kind, glycolPct }, tempC);
  expectNear(got.densityKgM3, density, 2e-4);
  expectNear(got.cpJKgK, cp, 1e-3);
  expectNear(got.viscosityPaS, viscosity, kind === 'water' ? 1e-3 : 0.015);
});

test.each([
  ['ethylene', 17.5, -6.638],
  ['ethylene', 50, -35.994],
  ['propylene', 10, -2.867],
  ['propylene', 36.5, -17.51],
])('%s glycol of %d %% freezes at %d °C', (kind, glycolPct, freezingC) => {
  expectNear(freezingPointC({ kind, glycolPct }), freezingC, 2e-3);
});

test.each([
  ['water', 0, 10, 80, 0.028726],
  ['water', 0, 4, 30, 0.0043537],
  ['ethylene', 35, -10, 85, 0.049343],
  ['propylene', 25, 10, 55, 0.021473],
])('%s, %d %% glycol, grows from %d to %d °C', (kind, glycolPct, fillC, maxC, ratio) => {
  expectNear(expansionRatio({ kind, glycolPct }, fillC, maxC), ratio, 1e-3);
});

test('glycol needs more flow for the same heat', () => {
  expect(glycolFlowFactor(WATER, 50)).toBe(1);
  expectNear(glycolFlowFactor({ kind: 'propylene', glycolPct: 40 }, 50), 1.07215, 1e-4);
});

test('vapour pressure counts above 100 °C only', () => {
  expect(vapourGaugeBar(100)).toBe(0);
  expectNear(vapourGaugeBar(105.5), 0.21686, 2e-3);
});

test.each([
  ['water', 0, 0, 'frozen'],
  ['water', 0, 0.5, 'temperatureOutOfRange'],
  ['water', 0, 110.1, 'temperatureOutOfRange'],
  ['water', 0, NaN, 'temperatureOutOfRange'],
  ['ethylene', 10, -5, 'frozen'],
  ['ethylene', 40, -11, 'temperatureOutOfRange'],
  ['propylene', 30, 101, 'temperatureOutOfRange'],
  ['propylene', 9, 20, 'concentrationOutOfRange'],
  ['propylene', 51, 20, 'concentrationOutOfRange'],
])('%s, %d %% glycol, at %d °C gives no number', (kind, glycolPct, tempC, problem) => {
  expect(fluidProblem({ kind, glycolPct }, tempC)).toBe(problem);
  expect(() => fluidProperties({ kind, glycolPct }, tempC)).toThrow(RangeError);
});

test('a warmer mix is thinner and lighter', () => {
  fc.assert(
    fc.property(fc.constantFrom('ethylene', 'propylene'), between(10, 50), between(5, 98), (kind, glycolPct, tempC) => {
      const [cool, warm] = [tempC, tempC + 1].map((at) => fluidProperties({ kind, glycolPct }, at));
      expect(warm.viscosityPaS).toBeLessThan(cool.viscosityPaS);
      expect(warm.densityKgM3).toBeLessThan(cool.densityKgM3);
    }),
  );
});
