import { plumbcalc } from '../../support/cli';

const batch = (lines) => {
  const { status, stdout, stderr } = plumbcalc(
    ['calc', '--batch'],
    lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\r\n'),
  );
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
};

test('calc prints for people, in either language, and JSON on request', () => {
  expect(plumbcalc(['calc', 'pump', 'loadKw=100']).stdout).toMatch(/^Circulation pump: 4.3 m³\/h\n[^]*ΔT\): 20 K/);
  expect(plumbcalc(['calc', 'pump', 'loadKw=100', '--lang', 'tr', '--steps']).stdout).toContain(
    '100 × 0,86 / 20 = 4,3 m³/h',
  );
  const { status, stdout } = plumbcalc(['calc', 'pump', 'loadKw=1.000,0', 'deltaTK=12,5', '--json']);
  expect([status, JSON.parse(stdout)]).toEqual([0, { status: 'ok', outputs: { flowM3h: 68.8 }, missing: ['lengthM'] }]);
});

test.each([
  [['oven'], /Unknown calculator "oven". Choose from: pump, /],
  [['pump', 'load=100'], /pump has no input "load". Its inputs are: loadKw, /],
  [['pump', 'loadKw'], /not of the form name=value/],
  [['pump', 'loadKw=1', 'loadKw=2'], /loadKw is given twice/],
  [['pump', 'loadKw=1.000'], /Did you mean 1000 or 1\?/],
  [['pump'], /Missing input: loadKw/],
])('calc %j exits with one clear line', (args, message) => {
  const { status, stdout, stderr } = plumbcalc(['calc', ...args]);
  expect({ status, stdout, lines: stderr.trimEnd().split('\n').length }).toEqual({ status: 1, stdout: '', lines: 1 });
  expect(stderr).toMatch(message);
});

test('an invalid result has its JSON, no outputs and a failing exit', () => {
  const { status, stdout, stderr } = plumbcalc([
    'calc',
    'expansion',
    'systemVolumeL=1000',
    'staticHeightM=23',
    '--json',
  ]);
  expect([status, JSON.parse(stdout).status, JSON.parse(stdout).outputs]).toEqual([1, 'invalid', {}]);
  expect(stderr).toMatch(/Pressure inputs invalid.*A 4 bar valve would work/);
});

test('the fixed names give the fixed outputs, from numbers and from text alike', () => {
  // prettier-ignore
  const requests = [
    ['pump', { loadKw: 100, deltaTK: 20, lengthM: 30 }, 'flowM3h pipeHeadM headM'],
    ['booster', { loadUnits: 100, staticHeightM: 18, lossesM: 10 }, 'flowM3h headM pressureBar'],
    ['expansion', { systemVolumeL: 1000, maxTempC: 80, staticHeightM: 10, safetyValveBar: 3, fillTempC: 10, fluid: 'ethylene', glycolPct: 30 }, 'expansionRatio nominalL'],
    ['ufh', { areaM2: 30, spacingCm: 10, supplyLenM: 5, loadW: 2100, deltaTK: 7 }, 'circuits circuitLengthM circuitFlowLh'],
    ['radiator', { needW: 1000, ratedWm: 1000, supplyC: 70, returnC: 50, roomC: 20 }, 'lengthM'],
    ['tank', { occupants: 18, coilKw: 30 }, 'needL energyKwh reheatMin'],
    ['tank', { volumeL: 1000, coilKw: 30 }, 'energyKwh reheatMin'],
    ['fancoil', { loadKw: 10, waterDeltaTK: 5, airDeltaTK: 10 }, 'waterFlowM3h airFlowM3h'],
    ['plateHx', { loadKw: 100, hotInC: 80, hotOutC: 60, coldInC: 50, coldOutC: 70 }, 'lmtdK hotFlowM3h coldFlowM3h'],
    ['cascade', { loadKw: 70 }, 'count unitKw'],
    ['pipe', { flowM3h: 2, innerDiameterMm: 27.3, roughnessMm: 0.045, tempC: -5, fluid: 'propylene', glycolPct: 40 }, 'velocityMs gradientPaM'],
    ['valve', { flowM3h: 4.3, pressureDropKpa: 15, tempC: 70 }, 'kv'],
    ['floorOutput', { spacingCm: 15, coveringM2KW: 0.05, supplyC: 40, returnC: 33, roomC: 20, pipeOuterMm: 17, pipeWallMm: 2, screedMm: 45, screedWmK: 1.2 }, 'outputWm2 surfaceC limitWm2'],
  ];
  const asTyped = (inputs) =>
    Object.fromEntries(Object.entries(inputs).map(([name, value]) => [name, String(value).replace('.', ',')]));
  const results = batch(requests.map(([id, inputs]) => ({ id, inputs })));
  expect(batch(requests.map(([id, inputs]) => ({ id, inputs: asTyped(inputs) })))).toEqual(results);
  requests.forEach(([, , outputs], index) => {
    const numbers = Object.fromEntries(outputs.split(' ').map((name) => [name, expect.any(Number)]));
    expect(results[index]).toMatchObject({ status: 'ok', outputs: numbers });
    expect(results[index].notices ?? []).not.toContainEqual(expect.objectContaining({ code: 'unused' }));
  });
});

test('bad lines get an answer each and stop nothing', () => {
  const pump = (inputs) => ({ id: 'pump', inputs });
  const badValues = ['1e3', '0x10', 'Infinity', '12abc', '1.25,0', -1, 0, true, [100], {}];
  const bad = [
    '{',
    'null',
    '[]',
    '7',
    { id: 'constructor' },
    pump([]),
    pump({ toString: 1 }),
    '{"id":"pump","inputs":{"loadKw":1e999}}',
  ];
  const results = batch([
    ...bad,
    ...badValues.map((loadKw) => pump({ loadKw })),
    '',
    pump({ loadKw: null }),
    pump({ loadKw: 1.125 }),
  ]);
  for (const result of results.slice(0, -2)) {
    expect(result).toEqual({ status: 'invalid', outputs: {}, code: 'badInput', error: expect.any(String) });
  }
  expect(results).toHaveLength(bad.length + badValues.length + 2);
  expect(results.slice(-2)).toMatchObject([{ status: 'missing' }, { status: 'ok' }]);
});

test('a batch of many chunks keeps its order, and takes a list of sizes', () => {
  const loads = Array.from({ length: 5000 }, (_, index) => index + 1);
  const results = batch(
    loads.map((loadKw) => ({ id: 'cascade', inputs: { loadKw, marginPct: 0, sizesKw: loadKw % 2 ? '1' : [1] } })),
  );
  expect(results.map(({ outputs }) => outputs.count)).toEqual(loads);
});
