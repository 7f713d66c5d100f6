import fc from 'fast-check';

import { zetaOf } from '@/core/data/fittings';
import { PIPE_SERIES, PIPE_SIZES, pipeSizeById } from '@/core/data/pipes';
import { fluidProperties, WATER } from '@/core/formulas/fluid';
import {
  darcyFactor,
  dynamicPressurePa,
  frictionSteps,
  gradientPaM,
  pipeDropStep,
  velocityMs,
} from '@/core/formulas/friction';
import { pipeCapacityM3h, smallestPipe } from '@/core/formulas/pipeSizing';
import { authorityStep, kvFor, kvStep, valveDropKpa, valveDropStep, zetaOfKv } from '@/core/formulas/valve';

import { between, expectNear } from '../../support/numbers';
import { expectStepsToHold } from '../../support/steps';

const fluids = fc
  .tuple(fc.constantFrom('water', 'propylene'), between(5, 95))
  .map(([kind, tempC]) => fluidProperties({ kind, glycolPct: 50 }, tempC));

// Expected values are from the fluids library 1.3.1, with properties from CoolProp 8.0.0.
describe('friction', () => {
  test.each([
    [4000, 0, 0.039907014],
    [4000, 0.01, 0.049082269],
    [1e5, 0.001, 0.022174536],
    [1e8, 0, 0.005940466],
    [1e7, 0.05, 0.071552982],
  ])('Colebrook at Re %d and roughness %d', (reynolds, roughness, factor) => {
    expectNear(darcyFactor(reynolds, roughness), factor, 1e-7);
  });

  test.each([
    [0.04, 12, 0.007, 'water', 0, 35, 15.7002],
    [0.15, 12, 0.007, 'water', 0, 40, 197.164],
    [1, 21.2, 0.007, 'water', 0, 60, 338.51],
    [4.3, 41.9, 0.045, 'water', 0, 70, 198.724],
    [22, 80.9, 0.15, 'water', 0, 10, 220.696],
    [900, 441.16, 0.045, 'water', 0, 40, 40.2149],
    [2, 25, 0.0015, 'ethylene', 30, 45, 647.321],
    [0.2, 12, 0.007, 'propylene', 45, 5, 1233.31],
  ])('%d m³/h in %d mm', (flowM3h, boreMm, roughnessMm, kind, glycolPct, tempC, expectedPaM) => {
    const fluid = fluidProperties({ kind, glycolPct }, tempC);
    expectNear(gradientPaM(flowM3h, { boreMm, roughnessMm }, fluid), expectedPaM, 2e-4);
  });

  test('the blend meets both laws without a jump, and stays above the laminar one', () => {
    fc.assert(
      fc.property(between(0, 0.02), between(2001, 3999), (roughness, reynolds) => {
        expectNear(darcyFactor(2000.001, roughness), 0.032, 1e-5);
        expectNear(darcyFactor(3999.999, roughness), darcyFactor(4000, roughness), 1e-5);
        expect(darcyFactor(reynolds, roughness)).toBeGreaterThan(64 / reynolds);
      }),
    );
  });

  test('more flow never loses less, and none loses nothing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...PIPE_SIZES), fluids, between(0.01, 3), (size, fluid, speedMs) => {
        const flowM3h = speedMs / velocityMs(1, size.boreMm);
        expect(gradientPaM(flowM3h * 1.01, size, fluid)).toBeGreaterThan(gradientPaM(flowM3h, size, fluid));
        expect(gradientPaM(0, size, fluid)).toBe(0);
      }),
    );
  });

  test('a unit ζ at 1 m/s loses the 492 Pa of the trade tables', () => {
    expectNear(dynamicPressurePa(1, 983.2), 492, 1e-3);
    expect([15, 25, 40, 50].map((dn) => zetaOf({ elbow: 2, strainer: 1 }, dn))).toEqual([11.5, 8, 4, 3.2]);
  });

  test.each([0.03, 0.07, 0.4])('the printed working holds at %d m³/h', (flowM3h) => {
    const given = [flowM3h, pipeSizeById('multilayer-16'), fluidProperties(WATER, 40)];
    expectStepsToHold([...frictionSteps(...given), pipeDropStep(...given, 80, 6)]);
  });
});

describe('sizing', () => {
  test('each series grows', () => {
    for (const series of Object.values(PIPE_SERIES)) {
      const bores = series.map(({ boreMm }) => boreMm);
      expect(bores).toEqual([...new Set(bores)].sort((a, b) => a - b));
    }
    expect(['steel-50', 'steel-100', 'ppr-32'].map((id) => pipeSizeById(id).boreMm)).toEqual([53.1, 105.3, 21.2]);
  });

  test('a pipe at its capacity is exactly at one limit and within the other, laminar or not', () => {
    const limits = fc.record({ maxVelocityMs: between(0.2, 4), maxGradientPaM: between(20, 2000) });
    fc.assert(
      fc.property(fc.constantFrom(...PIPE_SIZES), fluids, limits, (size, fluid, limit) => {
        const flowM3h = pipeCapacityM3h(size, fluid, limit);
        const speedShare = velocityMs(flowM3h, size.boreMm) / limit.maxVelocityMs;
        expectNear(Math.max(speedShare, gradientPaM(flowM3h, size, fluid) / limit.maxGradientPaM), 1, 1e-7);
      }),
      { numRuns: 500 },
    );
  });

  test('4.3 m³/h loses 199 Pa/m in DN40, so 150 Pa/m takes DN50; nothing carries 5,000 m³/h', () => {
    const sized = (flowM3h, maxGradientPaM) =>
      smallestPipe(PIPE_SERIES.steel, flowM3h, fluidProperties(WATER, 70), { maxVelocityMs: 1.5, maxGradientPaM });
    expect([sized(4.3, 200).label, sized(4.3, 150).label, sized(5000, 150)]).toEqual(['DN40', 'DN50', null]);
  });
});

describe('valves', () => {
  test('Kv and its loss coefficient', () => {
    expectNear(kvFor(3, 12, 977.85), 8.5676, 1e-3);
    expectNear(zetaOfKv(6.3, 27.3), 22.392, 1e-3);
    expect(valveDropKpa(1, 1, 1000)).toBe(100);
  });

  test('Kv, drop and ζ describe the same valve', () => {
    fc.assert(
      fc.property(between(0.01, 100), between(0.5, 200), between(10, 200), (flowM3h, dropKpa, boreMm) => {
        const kv = kvFor(flowM3h, dropKpa, 985);
        expectNear(valveDropKpa(flowM3h, kv, 985), dropKpa, 1e-12);
        expectNear(zetaOfKv(kv, boreMm) * dynamicPressurePa(velocityMs(flowM3h, boreMm), 985), dropKpa * 1000, 1e-12);
      }),
    );
  });

  test('the printed working holds', () => {
    expectStepsToHold([kvStep(3, 12, 977.85), valveDropStep(3, 6.3, 992), authorityStep(9, 21)]);
  });
});
