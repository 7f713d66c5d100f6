import { designOf } from '@/core/design/design';
import { installedEquipment, tagRange } from '@/core/design/plant/equipment';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { reshape } from '@/core/project/building';
import { editLayout, replaceRooms } from '@/core/project/layoutEdits';
import { newRoom } from '@/core/project/newRoom';
import { equipmentSummary } from '@/i18n/equipment';
import { createLocale } from '@/i18n/locale';

import { figure, piece, plantOf, RADIATORS, warningsOf } from './support';

const keysOf = (project) => installedEquipment(designOf(project).equipment).map(({ key }) => key);
const dutyOf = (project, key) => piece(project, key).capacities.map(({ need }) => need);
const expectAllOk = (project) => {
  expect(warningsOf(project)).toEqual([]);
  expect(installedEquipment(designOf(project).equipment).filter(({ status }) => status !== 'ok')).toEqual([]);
};
const expectBetween = (value, least, most) => {
  expect(value).toBeGreaterThanOrEqual(least);
  expect(value).toBeLessThanOrEqual(most);
};
const BOILER_ROOM = ['boiler:1', 'pump:boiler', 'expansion:boiler', 'safetyValve:boiler', 'gas'];

describe('a new block in Ankara: 24 flats, underfloor and a tank', () => {
  const project = plantOf({ floors: 8, flats: 3, tankEnabled: true });

  it('has one body of water, a mixed floor circuit and the tank’s parts, all ok', () => {
    expect(keysOf(project)).toEqual([
      ...BOILER_ROOM,
      ...['separator', 'expansion:main', 'pump:ufh', 'mixer:ufh', 'manifold:ufh'],
      ...['tank:1', 'pump:tank', 'pump:recirculation', 'expansion:potable', 'safetyValve:tank'],
    ]);
    expectAllOk(project);
  });

  it('gives each pump its duty', () => {
    // 60 kW at 20 K; 10 m at 150 Pa/m, with 20 kPa for the boiler and 10 for its valves.
    expect(dutyOf(project, 'pump:boiler')).toEqual([expect.closeTo(2.58, 9), expect.closeTo(33.9 / 9.81, 9)]);
    expect(piece(project, 'pump:boiler').count).toBe(4);
    const [flowM3h, headM] = dutyOf(project, 'pump:ufh');
    expect(flowM3h).toBeCloseTo(22.016, 6);
    expect(headM * 9.81).toBeCloseTo(
      designOf(project).network.ufh.dropKpa + 10 + figure(project, 'mixer:ufh', 'drop'),
      9,
    );
    expectBetween(headM, 4, 9);
    // 4,000 L from 10 to 60 °C in two hours is 116.3 kW: 5 m³/h at 20 K, and 5 % of it at 5 K is 1 m³/h.
    expect(dutyOf(project, 'pump:tank')[0]).toBeCloseTo(5, 2);
    expect(dutyOf(project, 'pump:recirculation')[0]).toBeCloseTo(1, 2);
  });

  it('holds what the trade expects of floor heating, under a 5 bar valve', () => {
    expectBetween(figure(project, 'expansion:main', 'systemVolume') / 179.2, 12, 22);
    // Eight floors and the basement, at 2.8 m.
    expect(figure(project, 'expansion:main', 'precharge')).toBeCloseTo(2.72, 9);
    expect(figure(project, 'safetyValve:boiler', 'setting')).toBe(5);
    expectBetween(figure(project, 'expansion:main', 'volume'), 300, 500);
  });

  it('sizes the separator, the gas and the spare capacity on four boilers', () => {
    expect(piece(project, 'separator').need.value).toBeCloseTo(10.32, 9);
    expect(figure(project, 'separator', 'dn')).toBe(65);
    expect(piece(project, 'gas').need.value).toBeCloseTo((240 * 860) / (8250 * 0.9), 9);
    expect(figure(project, 'gas', 'gasMeter')).toBe(40);
    expect(figure(project, 'boiler:4', 'oneOutPower')).toBe(180);
  });

  it('reads as an installer writes it', () => {
    const summary = (key) => equipmentSummary(piece(project, key), createLocale('tr')).replaceAll('\u00a0', ' ');
    expect(tagRange(piece(project, 'boiler:1'))).toBe('K1–K4');
    expect(summary('boiler:1')).toBe('4 × 60 kW · 80/60 °C');
    expect(summary('pump:boiler')).toBe('4 × 2,6 m³/h · 3,5 mSS');
    expect(summary('safetyValve:boiler')).toBe('4 × 5 bar · DN20');
  });

  it('is reminded of the rules for a large, tall new building', () => {
    expect(designOf(project).plant.regulations).toEqual([
      ...['centralHeating', 'nearlyZeroEnergy', 'costAllocation', 'highRise'],
      ...['oneDoor', 'fireEnclosure', 'gasBoilerRoom'],
    ]);
  });
});

describe('a retrofit in Erzurum: ten bare flats over shops, radiators and an exchanger', () => {
  const floors = [{ flats: 0, shops: 2 }, ...Array(5).fill({ flats: 2, shops: 0 })];
  const project = plantOf({
    ...RADIATORS,
    provinceCode: '25',
    insulation: 'none',
    exchangerEnabled: true,
    apartments: reshape([], { kind: 'block', floors }, { flat: 100, shop: 100, house: 100 }),
  });

  it('has two bodies of water, each with a vessel and a valve, and no mixing valve', () => {
    expect(keysOf(project)).toEqual([
      ...BOILER_ROOM,
      ...[
        'heatExchanger',
        'expansion:primary',
        'expansion:main',
        'safetyValve:secondary',
        'pump:radiators',
        'radiators',
      ],
    ]);
    expectAllOk(project);
    expect(['safetyValve:boiler', 'safetyValve:secondary'].map((key) => figure(project, key, 'setting'))).toEqual([
      3, 4,
    ]);
    expect(figure(project, 'expansion:primary', 'precharge')).toBe(1);
  });

  it('runs the exchanger at 80/60 against 70/50, for 221.4 kW', () => {
    const of = (code) => figure(project, 'heatExchanger', code);
    expect(['primaryIn', 'primaryOut', 'secondaryOut', 'secondaryIn', 'lmtd'].map(of)).toEqual(
      [80, 60, 70, 50, 10].map((value) => expect.closeTo(value, 9)),
    );
    expect(piece(project, 'heatExchanger').need.value).toBeCloseTo(221.4, 6);
    expect(of('power')).toBe(250);
    expect(dutyOf(project, 'pump:radiators')[0]).toBeCloseTo(9.52, 2);
    expectBetween(figure(project, 'expansion:main', 'systemVolume') / 221.4, 6, 11);
  });

  it('puts the exchanger’s drop on the pumps of both sides', () => {
    const joined = { ...project, exchangerEnabled: false };
    for (const key of ['pump:boiler', 'pump:radiators']) {
      expect(dutyOf(project, key)[1] - dutyOf(joined, key)[1]).toBeCloseTo(15 / 9.81, 9);
    }
  });

  it('counts the boilers’ water once, whichever side it is on', () => {
    const volumeL = (of, key) => figure(of, key, 'systemVolume');
    const apartL = volumeL(project, 'expansion:main') + volumeL(project, 'expansion:primary');
    expect(apartL).toBeCloseTo(volumeL({ ...project, exchangerEnabled: false }, 'expansion:main'), 6);
  });
});

describe('a villa in İzmir: underfloor, bathroom radiators and one small boiler', () => {
  const house = plantOf({
    provinceCode: '35',
    radiatorsEnabled: true,
    basis: { ...DEFAULT_BASIS, boilerSizesKw: [14, 24] },
    apartments: reshape([], { kind: 'house', storeys: 2 }, { flat: 240, shop: 240, house: 240 }),
  });
  const bathrooms = [newRoom('r1', 'bathroom', 6), newRoom('r2', 'bathroom', 8, 1)];
  const project = editLayout(house.apartments[0].id, 'thisFlat', replaceRooms(bathrooms))(house);

  it('runs the boiler at the radiators’ temperature, and mixes only the floor', () => {
    expectAllOk(project);
    expect(['power', 'supply', 'return'].map((code) => figure(project, 'boiler:1', code))).toEqual([14, 70, 50]);
    expect(['mixer:ufh', 'mixer:radiators'].map((key) => piece(project, key).status)).toEqual(['ok', 'disabled']);
  });

  it('gets a domestic vessel under a 3 bar valve, and no reminders meant for blocks', () => {
    expect(figure(project, 'safetyValve:boiler', 'setting')).toBe(3);
    expectBetween(figure(project, 'expansion:main', 'volume'), 24, 50);
    expect(designOf(project).plant.regulations).toEqual([]);
  });

  it('mixes the radiators too once a tank keeps the header hot', () => {
    const withTank = { ...project, tankEnabled: true };
    expect(figure(withTank, 'mixer:radiators', 'header')).toBe(80);
    expect(figure(withTank, 'safetyValve:tank', 'setting')).toBe(6);
    expectAllOk(withTank);
  });
});
