import { calc, codesOf, expectOutputs, expectRefusal } from '../../support/calculators';

describe('tank', () => {
  test('18 occupants need 900 L; the 1,000 L tank takes 58.14 kWh and 116.3 min at 30 kW', () => {
    const expected = { needL: 900, tanks: 1, tankL: 1000, energyKwh: 58.14, reheatMin: 116.3 };
    expectOutputs(calc('tank', { occupants: 18, coilKw: 30 }), expected);
  });

  test('41 occupants need two tanks of 1,500 L', () => {
    expectOutputs(calc('tank', { occupants: 41 }), { tanks: 2, tankL: 1500, volumeL: 3000 });
  });

  test('a typed volume is taken as it is, and warned of where it falls short', () => {
    expectOutputs(calc('tank', { volumeL: 1000, reheatTimeMin: 60 }), { energyKwh: 58.14, coilNeedKw: 58.14 });
    expect(calc('tank', { volumeL: 120 }).outputs).not.toHaveProperty('reheatMin');
    expect(codesOf(calc('tank', { occupants: 18, volumeL: 800 }))).toEqual(['tankShort']);
  });

  test('200 L at 40 °C are 120 L in the store and 6.98 kWh', () => {
    expectOutputs(calc('tank', { mixedNeedL: 200 }), { needL: 120, needEnergyKwh: 6.977 });
    expectOutputs(calc('tank', { volumeL: 120 }), { mixedYieldL: 200 });
  });

  test('a cooler store must be larger, and holds the same heat', () => {
    expectOutputs(calc('tank', { occupants: 4, storeC: 50 }), { ratedNeedL: 200, needL: 250, needEnergyKwh: 11.628 });
  });

  test('Alarko’s 20 flats draw 2,416 L/h', () => {
    const flat = { baths: 1, showers: 0, washers: 1, dishwashers: 1 };
    const expected = { drawLh: 6040, simultaneity: 0.4, demandLh: 2416, needL: 3020, demandKw: 140.46 };
    expectOutputs(calc('tank', { flats: 20, ...flat }), expected);
    expectOutputs(calc('tank', { flats: 6 }), { simultaneity: 0.5367 });
  });

  test('a project sheet’s 18 showers need 675 L, and a heater of 80,000 kcal/h recirculates 800 L/h', () => {
    expectOutputs(calc('tank', { method: 'byFixtures', drawLh: 4500, simultaneity: 0.25, storageFactor: 0.6 }), {
      needL: 675,
    });
    expectOutputs(calc('tank', { volumeL: 1600, reheatTimeMin: 60 }), {
      coilNeedKw: 80_000 / 860,
      recirculationM3h: 0.8,
    });
  });

  test('impossible temperatures are refused', () => {
    expectRefusal(calc('tank', { volumeL: 100, storeC: 10 }), 'storeNotAboveCold');
    expectRefusal(calc('tank', { mixedNeedL: 100, useC: 70 }), 'useNotBetween');
  });
});

describe('booster', () => {
  test('100 load units at 18 m with 10 m of losses need 9 m³/h at 43 m, which is 4.218 bar', () => {
    const calculation = calc('booster', { loadUnits: 100, staticHeightM: 18, lossesM: 10 });
    expectOutputs(calculation, { flowM3h: 9, headM: 43, pressureBar: 4.218, cutInBar: 4.218, cutOutBar: 5.718 });
  });

  test('a height and losses of 0 are values', () => {
    expectOutputs(calc('booster', { loadUnits: 100, staticHeightM: 0, lossesM: 0 }), { headM: 15 });
    expect(calc('booster', { loadUnits: 100 }).outputs).not.toHaveProperty('headM');
  });

  test('20 usual flats give 12.4 m³/h by load units and 4.8 by persons, side by side', () => {
    const calculation = calc('booster', { flats: 20 });
    expectOutputs(calculation, {
      loadUnits: 190,
      flowM3h: 12.406,
      personsFlowM3h: 4.8,
      summedFlowLs: 20,
      dinFlowM3h: 6.03,
    });
    expect(calculation.picture.bars.map(({ chosen }) => chosen)).toEqual([true, false, false]);
  });

  test('a published block of 60 flats needs 10.8 m³/h at 58.2 mSS by persons', () => {
    const inputs = {
      method: 'byPersons',
      flats: 60,
      personsPerFlat: 5,
      dailyUseL: 120,
      staticHeightM: 14,
      lossesM: 29.2,
    };
    expectOutputs(calc('booster', inputs), { flowM3h: 10.8, headM: 58.2 });
  });

  test.each([
    ['residential', 5, 1.0693982],
    ['hotel', 100, 6.2540759],
    ['hospital', 20, 2.6222989],
    ['office', 500, 5.8677277],
    ['nursingHome', 1, 0.48],
    ['residential', 0.07, 0.07],
  ])('DIN 1988-300 for a %s with %d L/s', (buildingUse, summedFlowLs, peakLs) => {
    expectOutputs(calc('booster', { method: 'byDin', buildingUse, summedFlowLs }), { flowM3h: peakLs * 3.6 });
  });

  test('duty pumps share the flow, and the tank is sized on one of them', () => {
    const inputs = { loadUnits: 400, staticHeightM: 10, lossesM: 5.581, dutyPumps: 2, gapBar: 2, startsPerH: 30 };
    // 0.33 × 9 × (5 + 1) / (2 × 30) m³.
    expectOutputs(calc('booster', inputs), { pumps: 3, pumpFlowM3h: 9, cutOutBar: 5, pressureTankL: 297 });
  });

  test('a tall building is told to zone, and strong mains that they need no set', () => {
    const [zoning] = calc('booster', { loadUnits: 100, staticHeightM: 60 }).flags;
    expect(zoning.code).toBe('needsZoning');
    expect(zoning.params.height.value).toBeCloseTo(85 - 3.5 / 0.0981, 6);
    expect(codesOf(calc('booster', { loadUnits: 10, staticHeightM: 3, inletM: 40 }))).toEqual(['mainsSuffice']);
  });
});

describe('cold-water tank', () => {
  test('a vendor’s 80 persons at 200 L need 16 m³, and the regulation 8 m³ for their 20 flats', () => {
    expectOutputs(calc('coldWater', { flats: 20, persons: 80, dailyUseL: 200 }), { volumeM3: 16, leastL: 8000 });
  });

  test('the regulation decides for a small block and for a high-rise', () => {
    const small = calc('coldWater', { flats: 4, bathroom: 'withShower' });
    expectOutputs(small, { useL: 1280, volumeL: 3000 });
    expect(codesOf(small)).toEqual(['regulationDecides']);
    expectOutputs(calc('coldWater', { flats: 20, building: 'highRise', extraL: 10_000 }), { volumeM3: 25 });
  });
});

describe('converter', () => {
  // From the units’ definitions.
  test.each([
    [
      { value: 100, from: 'kW' },
      { kcalH: 86_000, btuH: 341_214.2, W: 100_000 },
    ],
    [{ value: 1, from: 'kcalH', constants: 'exact' }, { W: 1.163 }],
    [
      { value: 30, from: 'kPa' },
      { bar: 0.3, mWC: 3.058104, psi: 4.351132 },
    ],
    [
      { value: 1, from: 'mWC', constants: 'exact' },
      { kPa: 9.80665, mmWC: 1000 },
    ],
    [{ value: 1, from: 'gpm' }, { Ls: 0.0630902 }],
    [
      { value: -40, from: 'C' },
      { F: -40, K: 233.15 },
    ],
    [{ value: 32, from: 'F' }, { C: 0 }],
    [
      { value: 1, from: 'kWh' },
      { MJ: 3.6, btu: 3412.142, kcal: 860 },
    ],
  ])('%j is %j', (inputs, expected) => expectOutputs(calc('converter', inputs), expected, 1e-6));

  test('nothing is colder than absolute zero', () => {
    expectRefusal(calc('converter', { value: -300, from: 'C' }), 'belowAbsoluteZero');
  });
});
