import { calc, codesOf, expectOutputs, expectRefusal } from '../../support/calculators';

describe('expansion', () => {
  const system = { systemVolumeL: 1000, maxTempC: 80, safetyValveBar: 3, staticHeightM: 10 };

  test('1,000 L at 80 °C, 3 bar and 10 m need 90.8 L', () => {
    expectOutputs(
      calc('expansion', system),
      { expansionL: 28.7, reserveL: 5, nominalL: 90.8, prechargeBar: 1.2 },
      2e-3,
    );
  });

  test('the next standard size is named, and a larger one chosen where it could hardly be filled', () => {
    expectOutputs(calc('expansion', system), { nextSizeL: 100, vesselL: 150 });
    expect(codesOf(calc('expansion', system))).toEqual(['sizeRaised']);
  });

  test.each([
    [3, 23, 4],
    [2.2, 15, 4],
    [3, 30, 5],
  ])('acceptance 9: %d bar at %d m is invalid, and %d bar is offered', (safetyValveBar, staticHeightM, works) => {
    const calculation = calc('expansion', { ...system, safetyValveBar, staticHeightM });
    expectRefusal(calculation, 'pressureInvalid');
    expect(calculation.refusal.cure).toEqual({ input: 'safetyValveBar', value: works });
  });

  test('equal pressures are invalid even where rounding parts them, and no valve is offered for a tower', () => {
    expectRefusal(
      calc('expansion', { ...system, staticHeightM: 41, marginBar: 0.3, safetyValveBar: 4.9 }),
      'pressureInvalid',
    );
    expectRefusal(calc('expansion', { ...system, staticHeightM: 200 }), 'pressureBeyondValves');
  });

  // Reflex's table, from 10 °C; CoolProp 6.7.0 for the glycol.
  test.each([
    [{ maxTempC: 60 }, 0.0166],
    [{ maxTempC: 90 }, 0.0358],
    [{ maxTempC: 110 }, 0.0515],
    [{ maxTempC: 80, fluid: 'propylene', glycolPct: 50 }, 0.05062],
  ])('%j expands by %d', (inputs, expansionRatio) => {
    expectOutputs(calc('expansion', { ...system, ...inputs }), { expansionRatio }, 0.012);
  });

  test('a German textbook’s 268 L system, with its fill pressures for a 35 L vessel', () => {
    const inputs = { systemVolumeL: 268, expansionRatio: 0.0257, staticHeightM: 7, marginBar: 0.3, vesselL: 35 };
    expectOutputs(calc('expansion', inputs), { nominalL: 23.1, fillMinBar: 1.19, fillMaxBar: 1.6 }, 0.005);
  });

  test('above 5 bar the end pressure is the setting less 10 %', () => {
    const tower = { systemVolumeL: 12_000, expansionRatio: 0.0356, staticHeightM: 45, safetyValveBar: 8 };
    expectOutputs(calc('expansion', tower), { endBar: 7.2, nominalL: 1598 });
  });

  test('a height of 0 is a height: both sizes are given, and the one at 1 bar is chosen for', () => {
    const calculation = calc('expansion', { systemVolumeL: 1000, expansionRatio: 0.025, staticHeightM: 0 });
    expectOutputs(calculation, { nominalL: (30 * 3.5) / 2.3, nominalAt1BarL: 70, setPrechargeBar: 1 });
    expect(calculation.outputs.vesselL).toBeGreaterThan(70);
    expect(calc('expansion', { systemVolumeL: 1000 })).toMatchObject({ status: 'missing', missing: ['staticHeightM'] });
  });

  test('the volume is estimated from kW and emitters until it is typed', () => {
    const plant = { loadKw: 120, emitter: 'underfloor', bufferL: 100, staticHeightM: 10 };
    expectOutputs(calc('expansion', plant), { systemVolumeL: 2500, valveSize: 'DN25' });
    expectOutputs(calc('expansion', { ...plant, systemVolumeL: 900 }), { systemVolumeL: 900 });
  });

  test('a narrow window and a small vessel are warned of', () => {
    expect(codesOf(calc('expansion', { ...system, staticHeightM: 19 }))).toContain('narrowWindow');
    expect(codesOf(calc('expansion', { ...system, vesselL: 80 }))).toEqual(['vesselTooSmall']);
    expectRefusal(calc('expansion', { ...system, maxTempC: 5 }), 'noExpansion');
  });
});

describe('plate exchanger', () => {
  const between = ([hotInC, hotOutC, coldInC, coldOutC], more = {}) =>
    calc('plateHx', { loadKw: 100, hotInC, hotOutC, coldInC, coldOutC, ...more });

  // The unequal ones are from ht 1.2.0.
  test.each([
    [[80, 60, 50, 70], 10],
    [[60, 40, 29.3, 49.3], 10.7],
    [[80, 60, 50, 70.0000001], 10],
    [[80, 60, 10, 60], 32.7407],
    [[75, 40, 38, 45], 10.339542],
    [[14, 9, 7, 12.5], 1.7380297],
  ])('%j has a mean difference of %d K', (temperatures, lmtdK) =>
    expectOutputs(between(temperatures), { lmtdK }, 1e-5),
  );

  test.each([
    [[60, 40, 45, 70], 'hotEndCrosses'],
    [[80, 60, 65, 75], 'coldEndCrosses'],
    [[70, 35, 35, 50], 'coldEndCrosses'],
    [[60, 80, 10, 45], 'hotSideWarms'],
    [[80, 60, 45, 10], 'coldSideCools'],
  ])('%j is impossible', (temperatures, code) => expectRefusal(between(temperatures), code));

  test('flows, and the area clean (ht 1.2.0) and fouled', () => {
    const ends = [80, 60, 10, 60];
    expectOutputs(between(ends, { foulingM2KW: 0 }), { hotFlowM3h: 4.3, coldFlowM3h: 1.72, areaM2: 0.76358 });
    expectOutputs(between(ends, { foulingM2KW: 0.00025 }), { fouledWm2K: 2000, areaM2: 2 * 0.76358 });
  });

  test('steam has a mean difference but no water flow', () => {
    const calculation = between([100, 100, 20, 80]);
    expectOutputs(calculation, { lmtdK: 43.280851 });
    expect(calculation.outputs).not.toHaveProperty('hotFlowM3h');
    expect(codesOf(calculation)).toEqual(['noWaterFlow']);
  });

  test('halfway along the area the sides differ by the geometric mean of the ends', () => {
    const { hotC, coldC } = between([80, 60, 10, 60]).picture;
    expect([hotC[0], hotC.at(-1), coldC.at(-1), coldC[0]]).toEqual([80, 60, 10, 60]);
    expect(hotC[10] - coldC[10]).toBeCloseTo(Math.sqrt(20 * 50), 9);
  });
});

describe('cascade', () => {
  test.each([
    [{ loadKw: 44.8 }, 1, 60],
    [{ loadKw: 54.5 }, 1, 60],
    [{ loadKw: 55 }, 2, 35],
    [{ loadKw: 70 }, 2, 45],
    [{ loadKw: 115 }, 3, 45],
    [{ loadKw: 179.2 }, 4, 60],
    [{ loadKw: 50, sizesKw: [35, 55, 60] }, 1, 55],
    [{ loadKw: 100, sizesKw: [35, 55, 60] }, 2, 55],
    [{ loadKw: 70, count: 3 }, 3, 35],
    [{ loadKw: 70, unitKw: 24 }, 4, 24],
    [{ loadKw: 70, reheatKw: 58.1 }, 2, 45],
    [{ loadKw: 70, reheatKw: 58.1, hotWater: 'parallel' }, 3, 60],
    // beysmekanik.com.tr: 500,000 kcal/h from units of 100,000, with no margin.
    [{ loadKw: 581.5, unitKw: 116.3, marginPct: 0 }, 5, 116.3],
  ])('%j is %d × %d kW', (inputs, count, unitKw) => expectOutputs(calc('cascade', inputs), { count, unitKw }, 0));

  test('the smaller count is offered where it covers the load, and a shortfall is warned of', () => {
    expect(calc('cascade', { loadKw: 115 }).flags).toMatchObject([{ code: 'fewerBoilersCover', cure: { value: 2 } }]);
    expect(codesOf(calc('cascade', { loadKw: 70, count: 1, unitKw: 35 }))).toEqual(['boilersShort']);
  });

  test('the smaller count is announced at the size that it then gets', () => {
    const given = { loadKw: 110, sizesKw: [35, 55, 60] };
    const [{ params, cure }] = calc('cascade', given).flags;
    expect(params).toMatchObject({ count: 2, size: { value: 60 }, reserve: { value: expect.closeTo(9.09, 2) } });
    expectOutputs(calc('cascade', { ...given, count: cure.value }), { count: 2, unitKw: 60 }, 0);
  });
});

describe('separator', () => {
  test('60 kW at 20 K need a body of 68 mm, so not the DN50 of the example on tesisat.org', () => {
    expectOutputs(calc('separator', { loadKw: 60 }), {
      flowM3h: 2.58,
      bodyMm: 67.546,
      bodySize: 'DN65',
      nozzleSize: 'DN32',
    });
  });

  test('the larger flow sizes it, and the blend cools the supply', () => {
    // 80/60 on the boiler side and twice the flow beyond: equal parts of 80 and 60 °C make 70 °C.
    expectOutputs(calc('separator', { loadKw: 100, secondaryDeltaTK: 10 }), { flowM3h: 8.6, supplyDropK: 10 });
    expect(calc('separator', { primaryFlowM3h: 4 })).toMatchObject({
      status: 'missing',
      missing: ['secondaryFlowM3h'],
    });
  });
});

test('gas: the trade’s 0.116 m³/h for each kW, billed at 10.64 kWh/m³', () => {
  const calculation = calc('gas', { outputKw: 50, count: 2, fullLoadH: 1000 });
  expectOutputs(calculation, { gasM3h: 11.6, inputKw: 111.1, seasonM3: 11_600, billedKwh: 123_400 }, 2e-3);
});
