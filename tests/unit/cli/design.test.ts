import { plumbcalc } from '../../support/cli';

const fileOf = (options) =>
  plumbcalc(['new', '--province', '06', '--insulation', 'current', '--area', '100', ...options.split(' ')]).stdout;
const design = (file, ...flags) => plumbcalc(['design', '-', ...flags], file);
const BLOCK = fileOf('--floors 8 --flats 3 --tank');

it('reports the whole plant as JSON', () => {
  const json = JSON.parse(design(BLOCK, '--json').stdout);
  expect(json).toMatchObject({
    loadKw: expect.closeTo(179.2, 9),
    boilers: { count: 4, unitKw: 60, oneOutKw: 180 },
    tank: { count: 2, litres: 2000 },
    vessels: [{ key: 'expansion:main', prechargeBar: expect.closeTo(2.72, 9), safetyValveBar: 5 }],
  });
  expect(json.vessels[0].nominalL).toBeGreaterThan((json.vessels[0].systemVolumeL * 0.0337 * 5.5) / 1.78);
  expect(json.nodes.filter(({ type }) => type === 'boiler')).toMatchObject(
    [1, 2, 3, 4].map((number) => ({ key: `boiler:${number}`, status: 'ok' })),
  );
  expect(json.nodes).toContainEqual(expect.objectContaining({ key: 'heatExchanger', status: 'disabled' }));
  expect(json.pumps.map(({ key }) => key)).toEqual(['pump:boiler', 'pump:ufh', 'pump:tank', 'pump:recirculation']);
  const terminalsLh = json.terminals.reduce((sum, { flowLh }) => sum + flowLh, 0);
  expect(json.pumps[1]).toMatchObject({ flowM3h: expect.closeTo(terminalsLh / 1000, 6), headM: expect.any(Number) });
  expect(new Set(json.terminals.map(({ id }) => id)).size).toBe(json.terminals.length);
  expect(json.parts).toContainEqual(expect.objectContaining({ tag: expect.stringMatching(/^K1/), quantity: 4 }));
});

it('reports two vessels with an exchanger, and no size for one that cannot work', () => {
  const { vessels, tank, findings } = JSON.parse(design(fileOf('--floors 60 --flats 1 --exchanger'), '--json').stdout);
  expect(tank).toBeNull();
  expect(vessels).toMatchObject([
    { key: 'expansion:main', nominalL: null, safetyValveBar: null },
    { key: 'expansion:primary', prechargeBar: 1, safetyValveBar: 3 },
  ]);
  expect(findings[0]).toMatchObject({ code: 'noValveHighEnough', cures: ['Move the plant to the roof'] });
});

it('prints a schedule for people, and the working on request', () => {
  const { stdout, status } = design(BLOCK, '--working');
  expect(status).toBe(0);
  expect(stdout).toMatch(/K1–K4 +Boiler +4 × 60 kW · 80\/60 °C +OK/);
  expect(stdout).toMatch(/GT1 +water [\d,]+ L · pre-charge 2.72 bar · cold fill 3.02 bar · valve 5 bar/);
  expect(stdout).toContain('Check the current regulation');
  expect(stdout).toContain('Water flow: 60 × 0.86 / 20 = 2.58 m³/h');
});
