import { calc, codesOf, expectOutputs, expectRefusal } from '../../support/calculators';

describe('pump', () => {
  test('acceptance 7: 100 kW give 4.3 m³/h at 20 K, with no length', () => {
    const { status, outputs, missing } = calc('pump', { loadKw: 100 });
    expect({ status, outputs, missing }).toEqual({ status: 'ok', outputs: { flowM3h: 4.3 }, missing: ['lengthM'] });
  });

  test('30 m take 1.193 m for pipework and 3.231 m with components', () => {
    expectOutputs(calc('pump', { loadKw: 100, lengthM: 30 }), { pipeHeadM: 1.193, headM: 3.231 });
  });

  test('a published block: 240,000 kcal/h over 70 m need 12 m³/h and 2.8 mSS (arifakova.blogspot.com)', () => {
    expectOutputs(calc('pump', { loadKw: 240_000 / 860, lengthM: 70 }), { flowM3h: 12, pipeHeadM: 2.8 }, 0.01);
  });

  test('underfloor assumes 7 K and 30 kPa, and further components add to it', () => {
    const floor = { loadKw: 70, lengthM: 30, circuit: 'underfloor' };
    expectOutputs(calc('pump', floor), { flowM3h: 8.6, headM: 1.1927 + 3.0581 });
    expectOutputs(calc('pump', { ...floor, mixerKpa: 9.81, meterKpa: 19.62 }), { headM: 1.1927 + 3.0581 + 3 });
  });

  test('a loop of 370 L/h at 20 kPa needs 2.04 m: nothing is summed and no height is added', () => {
    expectOutputs(
      calc('pump', { flowM3h: 0.37, lengthM: 0.001, componentsKpa: 20 }),
      { flowM3h: 0.37, headM: 2.04 },
      2e-3,
    );
  });

  test('glycol raises the flow, with or without its kind being named', () => {
    const { flowM3h } = calc('pump', { loadKw: 100, fluid: 'ethylene', glycolPct: 30 }).outputs;
    expect(flowM3h / 4.3).toBeGreaterThan(1.03);
    expect(flowM3h / 4.3).toBeLessThan(1.08);
    expect(calc('pump', { loadKw: 100, glycolPct: 30 }).outputs.flowM3h).toBe(flowM3h);
    expect(calc('pump', { loadKw: 100, fluid: 'water', glycolPct: 30 })).toMatchObject({
      outputs: { flowM3h: 4.3 },
      unused: ['glycolPct'],
    });
  });

  test('a typed bore brings real friction: 279.4 Pa/m in 12 mm at 40 °C (fluids 1.3.1)', () => {
    const inputs = { flowM3h: 0.18324, lengthM: 50, innerDiameterMm: 12, roughnessMm: 0.007, tempC: 40 };
    expectOutputs(calc('pump', inputs), { gradientPaM: 279.44, pipeHeadM: (50 * 2 * 279.44 * 1.3) / 9810 }, 0.01);
  });

  test('the user’s pump runs where its curve meets the system’s', () => {
    // Through the duty point (4 m³/h, 3 m) by construction: 4 × (1 − (4 / 8)²) = 3.
    const duty = { flowM3h: 4, lengthM: 1e-6, componentsKpa: 29.43, maxFlowM3h: 8 };
    expectOutputs(calc('pump', { ...duty, shutoffHeadM: 4 }), { operatingFlowM3h: 4, operatingHeadM: 3 });
    expect(codesOf(calc('pump', { ...duty, shutoffHeadM: 3.5 }))).toEqual(['pumpTooWeak']);
  });

  test('an unusual ΔT is calculated and flagged; 0 is refused', () => {
    const wide = calc('pump', { loadKw: 100, deltaTK: 50 });
    expectOutputs(wide, { flowM3h: 1.72 });
    expect(wide.flags).toMatchObject([{ code: 'unusual', at: 'deltaTK' }]);
    expectRefusal(calc('pump', { loadKw: 100, deltaTK: 0 }), 'notAllowed');
  });
});

describe('pipe', () => {
  // From fluids 1.3.1 with CoolProp's water.
  test.each([
    [10, 0.18324, 0.450055, 338.47],
    [10, 0.7344, 1.803756, 3827.97],
    [40, 0.18324, 0.450055, 279.44],
  ])('12 mm at %d °C and %d m³/h', (tempC, flowM3h, velocityMs, gradientPaM) => {
    expectOutputs(
      calc('pipe', { flowM3h, innerDiameterMm: 12, roughnessMm: 0.007, tempC }),
      { velocityMs, gradientPaM },
      0.005,
    );
  });

  test.each(['steel', 'ppr', 'multilayer', 'copper'])(
    'the marked %s size is the smallest within both limits',
    (series) => {
      const { outputs, table } = calc('pipe', { loadKw: 60, series });
      const at = table.rows.findIndex(({ marked }) => marked);
      expect(table.rows[at].name).toBe(outputs.size);
      expect(table.rows[at].cells[2]).toBeLessThanOrEqual(150);
      expect(table.rows[at - 1].cells[2]).toBeGreaterThan(150);
    },
  );

  test('a flow beyond the series is flagged and no size is marked', () => {
    const calculation = calc('pipe', { flowM3h: 100, series: 'multilayer' });
    expect(codesOf(calculation)).toEqual(['beyondSeries']);
    expect(calculation.table.rows.some(({ marked }) => marked)).toBe(false);
  });

  test.each([
    [{ fluid: 'propylene', glycolPct: 10, tempC: -5 }, 'frozen'],
    [{ tempC: 0 }, 'frozen'],
    [{ tempC: 130 }, 'temperatureOutOfRange'],
    [{ fluid: 'ethylene', glycolPct: 70 }, 'concentrationOutOfRange'],
    [{ innerDiameterMm: 10, roughnessMm: 5 }, 'roughnessFillsPipe'],
  ])('refuses %j', (inputs, code) => expectRefusal(calc('pipe', { flowM3h: 1, ...inputs }), code));
});

describe('valve', () => {
  // From fluids 1.3.1, size_control_valve_l.
  test.each([
    [0.1, 10, 70, 0.31285, 0.4],
    [4.3, 15, 70, 10.9838, 16],
    [12, 30, 90, 21.5362, 25],
  ])('%d m³/h at %d kPa and %d °C', (flowM3h, pressureDropKpa, tempC, kv, kvs) => {
    expectOutputs(calc('valve', { flowM3h, pressureDropKpa, tempC }), { kv, kvs, cv: kv * 1.156 }, 0.002);
  });

  test('a valve that drops 1 bar beside 3 bar has an authority of a quarter, and a smaller one is offered', () => {
    const calculation = calc('valve', { flowM3h: 10, pressureDropKpa: 100, circuitKpa: 300, tempC: 4, kvs: 10.001 });
    expectOutputs(calculation, { valveKpa: 100, authority: 0.25 });
    expect(calculation.flags).toMatchObject([{ code: 'lowAuthority', cure: { input: 'kvs', value: 6.3 } }]);
  });
});

describe('mixing', () => {
  test('one part at 70 °C and three at 30 °C make 40 °C', () => {
    const calculation = calc('mixing', { loadKw: 46.5116, supplyC: 40, returnC: 30, headerC: 70 });
    expectOutputs(calculation, { flowM3h: 4, hotFlowM3h: 1, bypassFlowM3h: 3, hotSharePct: 25, kvs: 16 });
  });

  test('a published blend: 80 gallons at 150 °F make 110 at 120 °F with water at 40 °F (forum.heatinghelp.com)', () => {
    const [headerC, supplyC, returnC] = [150, 120, 40].map((fahrenheit) => (fahrenheit - 32) / 1.8);
    expectOutputs(calc('mixing', { flowM3h: 110, headerC, supplyC, returnC }), { hotFlowM3h: 80, bypassFlowM3h: 30 });
  });

  test('mixing cannot warm the water', () => {
    expectRefusal(calc('mixing', { loadKw: 10, supplyC: 40, returnC: 30, headerC: 39 }), 'headerBelowSupply');
    expectRefusal(calc('mixing', { loadKw: 10, supplyC: 40, returnC: 40, headerC: 70 }), 'noTemperatureDrop');
  });
});
