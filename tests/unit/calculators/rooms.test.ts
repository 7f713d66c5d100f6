import { calc, codesOf, expectOutputs, expectRefusal } from '../../support/calculators';

describe('underfloor', () => {
  test.each([
    [30, 5, 4, 85],
    [30, 12.5, 4, 100],
    [30, 13, 5, 86],
    [30, 15, 5, 90],
    [9, 5, 1, 100],
    [18.5, 5, 3, 71.667],
    [10, 0, 1, 100],
  ])('%d m² at 10 cm, %d m from the manifold, are %d × %d m', (areaM2, supplyLenM, circuits, circuitLengthM) => {
    const expected = { circuits, circuitLengthM, pipeM: circuits * circuitLengthM };
    expectOutputs(calc('ufh', { areaM2, spacingCm: 10, supplyLenM }), expected);
  });

  test('the flow is shared among the circuits, and left out without a load', () => {
    const room = { areaM2: 30, spacingCm: 10 };
    expectOutputs(calc('ufh', { ...room, loadW: 2100 }), { flowLh: 258, circuitFlowLh: 64.5 });
    expect(calc('ufh', room).outputs).not.toHaveProperty('circuitFlowLh');
  });

  test('13 circuits go on manifolds of 7 and 6', () => {
    expectOutputs(calc('ufh', { areaM2: 117, spacingCm: 10 }), { circuits: 13, manifolds: 2, ports: '7 + 6' });
  });

  test('a circuit’s drop is its length at the friction that fluids 1.3.1 gives', () => {
    const inputs = { areaM2: 9, spacingCm: 10, loadW: (183.24 * 5) / 0.86, deltaTK: 5, supplyC: 42.5 };
    const calculation = calc('ufh', inputs);
    expectOutputs(calculation, { dropKpa: 27.944 }, 0.005);
    expect(codesOf(calculation)).toContain('loopDropHigh');
  });

  test('a floor that cannot give its load says by how much', () => {
    const beyond = calc('ufh', { areaM2: 20, spacingCm: 10, coveringM2KW: 0, loadW: 3000 });
    const { short } = beyond.flags.find(({ code }) => code === 'floorBeyondLimit').params;
    expect(Math.abs(short.value - (3000 - 20 * 97.69))).toBeLessThan(20);
    expect(codesOf(calc('ufh', { areaM2: 20, loadW: 1600, supplyC: 35 }))).toContain('floorShort');
  });

  test('Pro mode’s assumed water never withholds the Quick results', () => {
    const calculation = calc('ufh', { areaM2: 30, spacingCm: 10, loadW: 3000, deltaTK: 30 });
    expectOutputs(calculation, { circuitFlowLh: 21.5 });
    expect(codesOf(calculation)).toContain('floorNotChecked');
  });

  test('50 m to the manifold leave no circuit', () => {
    expectRefusal(calc('ufh', { areaM2: 30, supplyLenM: 50 }), 'supplyFillsLoop');
  });
});

describe('floor output', () => {
  // Vogel & Noot FLOORTEC 2012, with the water 20 K above the room.
  test.each([
    [10, 0, 130],
    [20, 0, 97],
    [25, 0.05, 66],
    [20, 0.15, 52],
  ])('%d cm under %d m²K/W give %d W/m²', (spacingCm, coveringM2KW, outputWm2) => {
    expectOutputs(calc('floorOutput', { spacingCm, coveringM2KW, supplyC: 40, returnC: 40 }), { outputWm2 }, 0.02);
  });

  test('a bathroom at 24 °C is allowed 33 °C', () => {
    const bathroom = { spacingCm: 10, covering: 'tile', supplyC: 40, returnC: 35, roomC: 24 };
    expectOutputs(calc('floorOutput', bathroom), { outputWm2: 77.27, surfaceC: 31.12, limitWm2: 98.04 }, 0.01);
  });

  test('too warm a floor is flagged, a wide spacing calculated, and cold water refused', () => {
    expect(codesOf(calc('floorOutput', { spacingCm: 10, covering: 'tile', supplyC: 50 }))).toEqual(['floorTooWarm']);
    const at = (spacingCm) => calc('floorOutput', { spacingCm });
    expectOutputs(at(75), { outputWm2: at(37.5).outputs.outputWm2 / 2 });
    expect(codesOf(at(75))).toContain('unusual');
    expectRefusal(calc('floorOutput', { supplyC: 30, returnC: 20 }), 'returnNotAboveRoom');
    expectRefusal(calc('floorOutput', { pipeWallMm: 8 }), 'wallFillsPipe');
  });
});

describe('radiator', () => {
  const room = { needW: 1000, ratedWm: 1000 };

  test.each([
    [75, 65, 1],
    [70, 50, 1.374],
    [55, 45, 1.943],
  ])('at %d/%d it is %d m, as the table says too', (supplyC, returnC, lengthM) => {
    const calculation = calc('radiator', { ...room, supplyC, returnC });
    expectOutputs(calculation, { lengthM });
    expect(calculation.table.rows.find(({ marked }) => marked).cells[1]).toBeCloseTo(lengthM, 3);
  });

  test('a Buderus type 22 panel gives 849 W/m at 55/45', () => {
    const inputs = { needW: 1000, ratedWm: 1679, exponent: 1.3353, supplyC: 55, returnC: 45 };
    expectOutputs(calc('radiator', inputs), { outputWm: 849, radiators: 1, eachMm: 1200 }, 0.002);
  });

  test('tables that take the logarithmic mean throughout are met too: Kermi at 70/55, Hurlcon at 90/60', () => {
    const kermi = { needW: 1000, ratedWm: 1666, exponent: 1.293, supplyC: 70, returnC: 55, mean: 'logMean' };
    expectOutputs(calc('radiator', kermi), { outputWm: 1338 }, 0.002);
    const hurlcon = { ...room, rating: '90/70', supplyC: 90, returnC: 60, mean: 'logMean' };
    expectOutputs(calc('radiator', hurlcon), { lengthM: 1.14 }, 0.01);
  });

  test('a 90/70 rating is 1.267 times the 75/65 one', () => {
    expectOutputs(calc('radiator', { ...room, rating: '90/70' }), { lengthM: 1.267 });
    expectOutputs(calc('radiator', { ...room, rating: '90/70', supplyC: 90, returnC: 70 }), { lengthM: 1 });
  });

  test('the rating is never assumed, and impossible water is refused', () => {
    expect(calc('radiator', { needW: 1000 })).toMatchObject({ status: 'missing', missing: ['ratedWm'] });
    expectRefusal(calc('radiator', { ...room, supplyC: 55, returnC: 20 }), 'returnNotAboveRoom');
    expectRefusal(calc('radiator', { ...room, supplyC: 55, returnC: 65 }), 'returnAboveSupply');
  });
});

describe('fan-coil', () => {
  test('10 kW at 5 K of water and 10 K of air', () => {
    const calculation = calc('fancoil', { loadKw: 10, waterDeltaTK: 5, airDeltaTK: 10 });
    expectOutputs(calculation, { waterFlowM3h: 1.72, airFlowM3h: 2985.07 });
  });

  test('it agrees with the American rules: 2.4 gpm a ton at 10 °F, and BTU/h = 1.08 × cfm × °F', () => {
    const ton = calc('fancoil', { loadKw: 3.51685, duty: 'cooling', waterDeltaTK: 10 / 1.8, airDeltaTK: 20 / 1.8 });
    expectOutputs(ton, { waterFlowM3h: 2.4 * 0.227125, airFlowM3h: (12_000 / 1.08 / 20) * 1.69901 }, 0.003);
  });

  test('in cooling the air carries the sensible share only, and units are counted up', () => {
    const calculation = calc('fancoil', { loadKw: 10, duty: 'cooling', sensiblePct: 75, unitKw: 3 });
    expectOutputs(calculation, { airFlowM3h: 2238.8, units: 4, unitWaterLh: 430 });
    expectOutputs(calc('fancoil', { loadKw: 0.1 * 3, unitKw: 0.1 }), { units: 3 });
  });
});

describe('U-value', () => {
  const layered = (element, layers, more = {}) =>
    calc('uValue', {
      element,
      ...Object.fromEntries(
        layers.flatMap(([cm, wmK], index) => [
          [`layer${index + 1}Cm`, cm],
          [`layer${index + 1}WmK`, wmK],
        ]),
      ),
      ...more,
    });

  // A published TS 825 example for Afyon, and a brick maker's calculator.
  // prettier-ignore
  test.each([
    ['outerWall', [[3, 1.4], [8.5, 0.5], [3, 0.04], [8.5, 0.5], [2, 0.87]], 0.77],
    ['innerWall', [[2, 0.87], [19, 0.5], [2, 0.87]], 1.45],
    ['overBasement', [[3, 0.2], [3, 1.4], [12, 2.1], [4, 0.04], [2, 0.14], [2, 0.87]], 0.58],
    ['outerWall', [[2.5, 0.14], [24, 0.25], [2, 0.9]], 0.751],
  ])('%s of %j is %d W/m²K', (element, layers, uWm2K) => expectOutputs(layered(element, layers), { uWm2K }, 0.007));

  test('the insulation that it asks for reaches the target', () => {
    const { addedCm } = layered('outerWall', [[19, 0.5]], { targetWm2K: 0.35 }).outputs;
    const insulated = [
      [19, 0.5],
      [addedCm, 0.04],
    ];
    expectOutputs(layered('outerWall', insulated, { areaM2: 10 }), { uWm2K: 0.35, lossW: 105 });
  });

  test('a layer counts wherever it stands', () => {
    expectOutputs(calc('uValue', { layer8Cm: 4, layer8: 'insulation' }), { totalM2KW: 1.17 });
  });
});
