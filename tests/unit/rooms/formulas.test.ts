import fc from 'fast-check';

import {
  coveringFactor,
  floorCharacteristic,
  floorOutput,
  floorOutputSteps,
  meanSurfaceC,
  supplyForOutputC,
  surfaceStep,
} from '@/core/formulas/floorOutput';
import { loopSteps, manifoldCountStep, manifoldGroups, splitLoops } from '@/core/formulas/loops';
import {
  radiatorFactor,
  radiatorOutputWm,
  radiatorSteps,
  ratedFrom9070,
  ratedFrom9070Step,
  splitRadiators,
} from '@/core/formulas/radiator';
import { heightFactor, infiltrationM3h, roomAirM3h, ventilationLossW } from '@/core/formulas/roomLoss';

import { between, expectNear } from '../../support/numbers';
import { expectStepsToHold } from '../../support/steps';
import { sum } from './support';

describe('loops', () => {
  test.each([
    [30, 5, 4, 85],
    [30, 12.5, 4, 100],
    [30, 13, 5, 86],
    [30, 15, 5, 90],
    [9, 5, 1, 100],
    [18.5, 5, 3, 71.67],
  ])('%d m² at 10 cm with a %d m supply is %d × %d m', (areaM2, supplyM, count, lengthM) => {
    expect(splitLoops(areaM2, 10, supplyM).count).toBe(count);
    expect(splitLoops(areaM2, 10, supplyM).lengthM).toBeCloseTo(lengthM, 2);
  });

  test('none is over 100 m, all the pipe is laid, and one fewer would not do', () => {
    fc.assert(
      fc.property(
        between(0.1, 10_000),
        fc.constantFrom(10, 15, 20, 25),
        between(0, 49.9),
        (areaM2, spacingCm, supplyM) => {
          const { count, lengthM } = splitLoops(areaM2, spacingCm, supplyM);
          const laidM = areaM2 / (spacingCm / 100);
          expect(lengthM).toBeLessThanOrEqual(100);
          expectNear(count * (lengthM - 2 * supplyM), laidM, 1e-6);
          if (count > 1) expect(laidM / (count - 1) + 2 * supplyM).toBeGreaterThan(100);
        },
      ),
    );
  });

  test('supply pipes that fill the loop are refused', () => {
    expect(() => splitLoops(30, 10, 50)).toThrow(RangeError);
  });

  test('manifolds split evenly above 12 ports', () => {
    expect([0, 12, 13, 25].map((loops) => manifoldGroups(loops))).toEqual([[], [12], [7, 6], [9, 8, 8]]);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3000 }), (loops) => {
        const groups = manifoldGroups(loops);
        expect(sum(groups, (size) => size)).toBe(loops);
        expect(groups[0]).toBeLessThanOrEqual(12);
        expect(groups[0] - groups.at(-1)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('floor output', () => {
  const USUAL = { pipeOuterMm: 16, pipeWallMm: 2, screedMm: 45, screedWmK: 1.2 };

  // Vogel & Noot FLOORTEC, 2012: W/m² with the water 20 K above the room.
  test.each([
    [10, 0, 130],
    [20, 0, 97],
    [25, 0, 84],
    [15, 0.05, 84],
    [30, 0.05, 59],
    [15, 0.1, 68],
    [20, 0.1, 61],
    [10, 0.15, 62],
    [25, 0.15, 48],
  ])('%d cm under %d m²K/W is within 2 %% of a maker’s %d W/m²', (spacingCm, coveringM2KW, expectedWm2) => {
    expectNear(floorCharacteristic({ ...USUAL, spacingCm, coveringM2KW }).khWm2K * 20, expectedWm2, 0.02);
  });

  // The same tables read with cubic splines, as the standard asks: output, mean surface, limit.
  test.each([
    ['bare screed', { spacingCm: 10, coveringM2KW: 0 }, [40, 33, 20, 29], [104.44, 29.36, 97.69]],
    ['wide spacing', { spacingCm: 25, coveringM2KW: 0.1 }, [40, 33, 20, 29], [44.61, 24.32, 91.56]],
    ['a bathroom', { spacingCm: 10, coveringM2KW: 0.015 }, [40, 35, 24, 33], [77.27, 31.12, 98.04]],
    [
      'between all rows',
      { spacingCm: 12.5, coveringM2KW: 0.065, pipeOuterMm: 17 },
      [45, 35, 20, 29],
      [81.22, 27.45, 98.17],
    ],
    [
      'thin screed',
      { spacingCm: 15, coveringM2KW: 0.04, pipeOuterMm: 14, screedMm: 30, screedWmK: 1.6 },
      [38, 33, 22, 29],
      [65.24, 28.1, 56.65],
    ],
    ['thick screed', { spacingCm: 15, coveringM2KW: 0.05, screedMm: 120 }, [45, 38, 20, 29], [65.77, 26.15, 100]],
    [
      'copper',
      { spacingCm: 15, coveringM2KW: 0.05, pipeOuterMm: 15, pipeWallMm: 1, pipeWmK: 390 },
      [35, 30, 20, 29],
      [56.38, 25.35, 96.18],
    ],
    ['the widest row', { spacingCm: 37.5, coveringM2KW: 0.1 }, [50, 40, 20, 29], [52.9, 25.04, 78.02]],
  ])('%s', (_, floor, [supplyC, returnC, roomC, maxSurfaceC], [outputWm2, surfaceC, limitWm2]) => {
    const conditions = { supplyC, returnC, roomC, maxSurfaceC };
    const result = floorOutput({ ...USUAL, ...floor }, conditions);
    expectNear(result.outputWm2, outputWm2, 0.005);
    expectNear(result.surfaceC, surfaceC, 0.005);
    expectNear(result.limitWm2, limitWm2, 0.015);
    expectStepsToHold(floorOutputSteps({ ...USUAL, ...floor }, conditions));
  });

  test('the covering factor and the surface law give their published figures', () => {
    expect(coveringFactor(0.05, 2)).toBeCloseTo(0.833, 3);
    expect(coveringFactor(0.1, 1.2)).toBeCloseTo(0.598, 3);
    expect(meanSurfaceC(100, 20)).toBeCloseTo(29, 2);
  });

  test('past 37.5 cm the output thins out', () => {
    const floor = { ...USUAL, spacingCm: 50, coveringM2KW: 0.1 };
    const conditions = { supplyC: 50, returnC: 40, roomC: 20 };
    expectNear(floorOutput(floor, conditions).outputWm2, 52.9 * 0.75, 0.005);
    expectStepsToHold(floorOutputSteps(floor, conditions));
  });

  test.each([
    [40, 20],
    [40, 18],
    [35, 40],
  ])('%d/%d °C in a room at 20 gives no number', (supplyC, returnC) => {
    expect(floorOutput({ ...USUAL, spacingCm: 15, coveringM2KW: 0 }, { supplyC, returnC, roomC: 20 })).toBeNull();
  });

  test('the supply found for an output gives that output', () => {
    fc.assert(
      fc.property(
        between(5, 37.5),
        between(0, 0.15),
        between(20, 150),
        between(2, 15),
        (spacingCm, coveringM2KW, wantedWm2, deltaTK) => {
          const floor = { ...USUAL, spacingCm, coveringM2KW };
          const supplyC = supplyForOutputC(floorCharacteristic(floor), wantedWm2, 20, deltaTK);
          expectNear(floorOutput(floor, { supplyC, returnC: supplyC - deltaTK, roomC: 20 }).outputWm2, wantedWm2, 1e-6);
        },
      ),
    );
  });
});

describe('radiators', () => {
  test.each([
    [75, 65, 1],
    [70, 50, 1.374],
    [55, 45, 1.943],
  ])('1,000 W at 1,000 W/m and %d/%d takes %d m', (supplyC, returnC, lengthM) => {
    const temperatures = { supplyC, returnC, roomC: 20 };
    expect(1000 / radiatorOutputWm(1000, temperatures)).toBeCloseTo(lengthM, 3);
    expectStepsToHold(radiatorSteps(1000, 1000, temperatures));
  });

  // Buderus Logatrend C-Profil, 2025.
  test.each([
    [1679, 1.3353, 70, 55, 1351],
    [1679, 1.3353, 55, 45, 849],
    [1002, 1.3107, 55, 45, 513],
  ])(
    'a panel of %d W/m with exponent %d gives at %d/%d its maker’s %d',
    (ratedWm, exponent, supplyC, returnC, expectedWm) => {
      expectNear(radiatorOutputWm(ratedWm, { supplyC, returnC, roomC: 20 }, exponent), expectedWm, 0.002);
    },
  );

  test('a 90/70/20 figure is 1.267 times the one for 75/65/20', () => {
    expect(radiatorFactor(60)).toBeCloseTo(1.267, 3);
    expectNear(ratedFrom9070(2093), 1652, 0.001);
  });

  test('water no warmer than the room gives no number', () => {
    expect(radiatorOutputWm(1000, { supplyC: 40, returnC: 20, roomC: 20 })).toBeNull();
  });

  test('lengths go up to 100 mm and are split when too long', () => {
    expect([0.1, 1.1, 1.101, 2, 2.01, 4.3].map((lengthM) => Object.values(splitRadiators(lengthM, 2000)))).toEqual([
      [1, 400],
      [1, 1100],
      [1, 1200],
      [1, 2000],
      [2, 1100],
      [3, 1500],
    ]);
  });
});

test('a textbook kitchen by the 2003 edition of EN 12831', () => {
  const infiltration = infiltrationM3h(27.1, 4, 0.01, heightFactor(3));
  expectNear(infiltration, 2.17, 0.005);
  expectNear(ventilationLossW(roomAirM3h(infiltration / 2, 0.5 * 27.1), 32), 147, 0.005);
  expect([10, 10.1, 25, 300].map(heightFactor)).toEqual([1, 1.2, 1.5, 2.8]);
});

test('the printed lines give their results', () => {
  expectStepsToHold([...loopSteps(30, 10, 13), manifoldCountStep(13), surfaceStep(74.7, 20), ratedFrom9070Step(2093)]);
  expect(loopSteps(30, 10, 13).map(({ result }) => result.value)).toEqual([300, 5, 86]);
});
