import { designOf } from '@/core/design/design';
import { numbersInUse } from '@/core/design/plant/assumptions';
import { installedEquipment } from '@/core/design/plant/equipment';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { NEW_ENVELOPE } from '@/core/project/newRoom';
import { updateById } from '@/core/lists';

import { withRooms } from '../rooms/support';
import { cured, figure, findingOf, piece, plantOf, RADIATORS, warningsOf } from './support';

const keysWith = (project, status) =>
  installedEquipment(designOf(project).equipment)
    .filter((item) => item.status === status)
    .map(({ key }) => key);
const assigned = (project, key, value, index = 0) => piece(project, key).capacities[index].set(value)(project);

describe('assigned capacity', () => {
  it('acceptance 4: a boiler override of 1 × 35 kW on a 70 kW load is a warning', () => {
    const project = plantOf({ loadOverrideKw: 70, boilerCountOverride: 1, boilerKwOverride: 35 });
    expect(piece(project, 'boiler:1').status).toBe('warning');
    expect(piece(project, 'boiler:1').findings).toMatchObject([{ code: 'boilersShort' }]);
  });

  it('of boilers and tanks is the project’s own override', () => {
    const project = plantOf({ tankEnabled: true });
    expect(assigned(project, 'boiler:1', 24).boilerKwOverride).toBe(24);
    expect(assigned(project, 'tank:1', 500).tankLitreOverride).toBe(500);
  });

  it.each([
    ['pump:ufh', 0],
    ['pump:ufh', 1],
    ['pump:tank', 0],
    ['mixer:ufh', 0],
    ['separator', 0],
    ['expansion:main', 0],
    ['expansion:potable', 0],
    ['gas', 0],
  ])('of %s warns just below the need, passes at it, and resets', (key, index) => {
    const project = plantOf({ tankEnabled: true });
    const { need } = piece(project, key).capacities[index];
    const short = assigned(project, key, need * 0.99, index);
    expect(piece(short, key).status).toBe('warning');
    expect(findingOf(short, 'capacityShort').params.short.value).toBeCloseTo(need * 0.01, 9);
    expect(piece(assigned(project, key, need, index), key).status).toBe('ok');
    expect(cured(short, 'capacityShort')).toEqual(project);
  });

  it('of a mixing valve moves the pump’s head', () => {
    const project = plantOf();
    const headOf = (of) => piece(of, 'pump:ufh').capacities[1].need;
    const halved = assigned(project, 'mixer:ufh', figure(project, 'mixer:ufh', 'kvs') / 2);
    expect(headOf(halved) - headOf(project)).toBeCloseTo((3 * figure(project, 'mixer:ufh', 'drop')) / 9.81, 9);
  });

  it('far above the suggestion is noted, and stays ok', () => {
    const project = assigned(plantOf(), 'pump:ufh', 50);
    expect(piece(project, 'pump:ufh')).toMatchObject({ status: 'ok', findings: [{ code: 'capacityLarge' }] });
  });

  it('follows a typed load everywhere', () => {
    const flowAt = (loadOverrideKw) => piece(plantOf({ ...RADIATORS, loadOverrideKw }), 'pump:radiators').need.value;
    expect([flowAt(100), flowAt(150)]).toEqual([expect.closeTo(4.3, 9), expect.closeTo(6.45, 9)]);
  });
});

describe('missing and disabled', () => {
  const whole = plantOf({ tankEnabled: true });
  const project = { ...whole, apartments: updateById(whole.apartments, 'u3', { occupants: null }) };

  it('acceptance 5: without occupants the tank lists the missing field and links to it', () => {
    expect(piece(project, 'tank:1')).toMatchObject({
      status: 'missing',
      capacities: [],
      missing: [{ code: 'occupantsMissing', at: { screen: 'building', field: 'occupants', apartmentId: 'u3' } }],
    });
  });

  it('marks what depends on that tank as missing too, and tells of it once', () => {
    expect(keysWith(project, 'missing')).toEqual([
      ...['boiler:1', 'separator', 'expansion:main'],
      ...['tank:1', 'pump:tank', 'pump:recirculation', 'expansion:potable', 'safetyValve:tank'],
    ]);
    expect(designOf(project).missing).toHaveLength(1);
  });

  it('sizes the rest from a tank whose count and volume are typed', () => {
    expect(keysWith({ ...project, tankCountOverride: 1, tankLitreOverride: 1000 }, 'missing')).toEqual(['tank:1']);
  });

  it('sizes no vessel for a building without any circuit', () => {
    const bare = plantOf({ ufhEnabled: false });
    expect(keysWith(bare, 'missing')).toEqual(['separator', 'expansion:main']);
    expect(piece(bare, 'expansion:main').figures).toEqual({});
  });

  it('asks for rooms where radiators are on and no room has one', () => {
    expect(piece(plantOf({ radiatorsEnabled: true }), 'radiators').missing).toMatchObject([
      { at: { screen: 'rooms' } },
    ]);
  });

  it('switches every disabled piece on with its own edit', () => {
    const off = { cascadeEnabled: false, ufhEnabled: false, loadOverrideKw: 100, plant: { recirculation: false } };
    for (const start of [plantOf(off), plantOf({ ...RADIATORS, exchangerEnabled: true })]) {
      const disabled = designOf(start).equipment.filter(({ status }) => status === 'disabled');
      expect(disabled.length).toBeGreaterThan(5);
      for (const { key, switchOn } of disabled) {
        expect([key, piece(switchOn(start), key).status]).not.toEqual([key, 'disabled']);
      }
    }
  });

  it('numbers only sixteen of many thousand boilers', () => {
    const project = plantOf({ loadOverrideKw: 50_000, basis: { ...DEFAULT_BASIS, boilerSizesKw: [1] } });
    expect(designOf(project).equipment.filter(({ type }) => type === 'boiler')).toHaveLength(16);
    expect(piece(project, 'boiler:40000')).toMatchObject({ count: 55_000, status: 'warning' });
  });
});

describe('a load far under the usual', () => {
  const notesOf = (project) => piece(project, 'boiler:1').findings.map(({ code }) => code);

  test('is noted on the boilers where a typed load has been outgrown by the building', () => {
    const grown = plantOf({ floors: 8, flats: 3, loadOverrideKw: 45 });
    expect(findingOf(grown, 'typedLoadLow').params).toMatchObject({ share: { value: 25 } });
    expect(designOf(cured(grown, 'typedLoadLow')).boilers.totalKw).toBe(240);
    expect(notesOf(plantOf({ loadOverrideKw: 44.8 * 0.7 }))).toEqual([]);
  });

  test('is noted where the rooms’ own losses halve it, unless the load is typed', () => {
    const halved = withRooms(plantOf(), { areaM2: 100, heatLossW: 3733 });
    expect(notesOf(halved)).toEqual(['roomLossesLow']);
    expect(findingOf(halved, 'roomLossesLow').params).toMatchObject({ share: { value: 50 } });
    expect(notesOf({ ...halved, loadOverrideKw: 30 })).toEqual([]);
  });

  test('is a warning that leads to the rooms for as long as their walls are only typical', () => {
    const withWalls = (walls) => withRooms(plantOf(), { areaM2: 100, envelope: { ...NEW_ENVELOPE, ...walls } });
    expect(findingOf(withWalls({}), 'roomLossesLow')).toMatchObject({ severity: 'warning', at: { screen: 'rooms' } });
    expect(findingOf(withWalls({ outerWallM: 10, windowM2: 15 }), 'roomLossesLow').severity).toBe('note');
  });
});

describe('rooms that get no loop or radiator', () => {
  const bathroom = { kind: 'bathroom', areaM2: 20 };

  test.each([
    ['water too cool for a bathroom', { ...RADIATORS, emitters: { radiatorReturnC: 23 } }, bathroom, 'radiators'],
    ['a floor that is all under furniture', {}, { ...bathroom, unheatedM2: 20 }, 'ufh'],
  ])('%s puts in doubt all that is sized on the other rooms alone', (_, facts, room, circuit) => {
    const project = withRooms(plantOf({ ...facts, exchangerEnabled: true }), room);
    expect(piece(project, 'heatExchanger').need.value).toBeCloseTo(44.8 * 0.8, 6);
    expect(keysWith(project, 'warning')).toEqual(
      expect.arrayContaining(['heatExchanger', 'expansion:main', `pump:${circuit}`]),
    );
  });

  test('a floor that only falls short keeps its flow, and so leaves them ok', () => {
    expect(keysWith(withRooms(plantOf(), { areaM2: 10, heatLossW: 1500 }), 'warning')).toEqual(['manifold:ufh']);
  });
});

describe('impossible temperatures', () => {
  it.each([
    ['tooCoolForFloor', { plant: { boilerSupplyC: 35 } }, 'manifold:ufh'],
    ['tooCoolForRadiators', { ...RADIATORS, plant: { boilerSupplyC: 65 } }, 'radiators'],
    ['tooCoolForRadiators', { ...RADIATORS, exchangerEnabled: true, plant: { boilerSupplyC: 75 } }, 'pump:radiators'],
    ['tooCoolForRadiators', { ...RADIATORS, exchangerEnabled: true, emitters: { radiatorSupplyC: 90 } }, 'radiators'],
    ['tooCoolForRadiators', { ...RADIATORS, exchangerEnabled: true, emitters: { radiatorSupplyC: 95 } }, 'radiators'],
    ['tooCoolForTank', { tankEnabled: true, plant: { boilerSupplyC: 60 } }, 'tank:1'],
    ['boilerReturnTooWarm', { plant: { boilerSupplyC: 70, boilerReturnC: 70 } }, 'pump:boiler'],
    ['exchangerCrosses', { ...RADIATORS, exchangerEnabled: true, plant: { boilerReturnC: 50 } }, 'heatExchanger'],
    ['primaryFlowShort', { ...RADIATORS, plant: { boilerReturnC: 30 } }, 'separator'],
  ])('%s warns, sizes no header, and is cured in one tap: %j', (code, facts, key) => {
    const project = plantOf(facts);
    expect(warningsOf(project)).toContain(code);
    expect(keysWith(project, 'warning')).toEqual(expect.arrayContaining(['boiler:1', key]));
    expect(piece(project, project.exchangerEnabled ? 'heatExchanger' : 'separator').figures).toEqual({});
    expect(warningsOf(cured(project, code)).filter((left) => left !== 'pprTooHot')).toEqual([]);
  });

  it('raises the boilers’ water by itself for 75/65 radiators behind an exchanger', () => {
    const emitters = { radiatorSupplyC: 75, radiatorReturnC: 65 };
    const project = plantOf({ ...RADIATORS, exchangerEnabled: true, emitters });
    expect(['supply', 'return'].map((code) => figure(project, 'boiler:1', code))).toEqual([85, 75]);
    expect(piece(project, 'heatExchanger').status).toBe('ok');
  });

  it('warns of glycol that freezes at the design temperature, and offers the thinnest mix that does not', () => {
    // Propylene glycol freezes at about −13 °C at 30 %, −20.6 °C at 40 % and −25.8 °C at 45 %; Erzurum is −21 °C.
    const project = plantOf({ provinceCode: '25', plant: { fluid: 'propylene' } });
    expect(piece(project, 'expansion:main').status).toBe('warning');
    expect(cured(project, 'glycolFreezes').plant.glycolPct).toBe(45);
    expect(findingOf({ ...project, provinceCode: '07' }, 'glycolFreezes')).toBeUndefined();
  });

  it('needs more flow and more vessel with glycol', () => {
    const [water, glycol] = [plantOf(), plantOf({ plant: { fluid: 'ethylene', glycolPct: 40 } })];
    for (const key of ['pump:boiler', 'pump:ufh', 'expansion:main']) {
      expect(piece(glycol, key).need.value / piece(water, key).need.value).toBeGreaterThan(1.05);
    }
  });
});

describe('pressure', () => {
  it('stays within 6 bar boilers up to twelve floors', () => {
    const project = plantOf({ floors: 12 });
    expect(figure(project, 'safetyValve:boiler', 'setting')).toBe(6);
    expect(warningsOf(project)).toEqual([]);
  });

  it('offers the exchanger above that, which leaves the boilers under a 3 bar valve', () => {
    const project = plantOf({ floors: 13 });
    expect(keysWith(project, 'warning')).toEqual(['boiler:1', 'safetyValve:boiler']);
    expect(piece(project, 'boiler:1').findings[0].code).toBe('boilersOverRated');
    const after = cured(project, 'boilersOverRated');
    expect(warningsOf(after)).toEqual([]);
    expect(['safetyValve:boiler', 'safetyValve:secondary'].map((key) => figure(after, key, 'setting'))).toEqual([3, 8]);
    expect(findingOf(after, 'partsNeedRating').params.rating.value).toBe(10);
  });

  it('brings typed temperatures and a typed valve along with that exchanger', () => {
    const plant = { boilerSupplyC: 70, boilerReturnC: 50, capacities: { 'safetyValve:boiler/setting': 8 } };
    const project = plantOf({ ...RADIATORS, floors: 13, tankEnabled: true, plant });
    expect(warningsOf(project)).toEqual(['boilersOverRated']);
    expect(warningsOf(cured(project, 'boilersOverRated'))).toEqual([]);
  });

  it('sizes no vessel where no valve is high enough, and leads to a plant that works', () => {
    const project = plantOf({ floors: 60, flats: 1, exchangerEnabled: true });
    expect(keysWith(project, 'warning')).toEqual(['expansion:main', 'safetyValve:secondary']);
    expect(piece(project, 'expansion:main')).toMatchObject({ need: null, capacities: [] });
    const onRoof = cured(project, 'noValveHighEnough');
    // 3 bar, and 168 m of water above the ground floor.
    expect(findingOf(onRoof, 'partsOverRated').params.pressure.value).toBeCloseTo(19.8, 9);
    expect(warningsOf(cured(onRoof, 'partsOverRated'))).toEqual([]);
    expect(designOf(onRoof).plant.regulations).toContain('lowWaterProtection');
  });

  it('gives no vessel under a typed valve whose end pressure is not above the pre-charge', () => {
    const project = assigned(plantOf({ floors: 8 }), 'safetyValve:boiler', 3);
    expect(warningsOf(project)).toEqual(['pressureInvalid']);
    expect(piece(project, 'expansion:main')).toMatchObject({ status: 'warning', need: null });
    expect(warningsOf(assigned(project, 'safetyValve:boiler', 4))).toEqual(['valveTooLow']);
  });

  it('keeps the tank’s valve above the cold water, and warns where none is', () => {
    const at = (coldWaterBar) => plantOf({ tankEnabled: true, plant: { coldWaterBar } });
    expect([4, 4.1, 6, 8, 8.1].map((bar) => figure(at(bar), 'safetyValve:tank', 'setting'))).toEqual([6, 8, 8, 10, 16]);
    expect(keysWith(at(13), 'warning')).toEqual(['expansion:potable', 'safetyValve:tank']);
    // 1,000 L grows by 16.8 L, and the gas gives way from 4.8/5 to 4.8/6.4 of the vessel.
    expect(piece(at(4), 'expansion:potable').need.value).toBeCloseTo(16.8 / 0.21, 0);
  });
});

it('lists only the numbers that play a part, and tells typed from assumed', () => {
  const project = plantOf({ plant: { boilerDropKpa: 35 } });
  const numbers = numbersInUse(project, designOf(project).plant);
  expect(numbers).toContainEqual({ field: 'boilerDropKpa', value: 35, typed: true });
  expect(numbers).toContainEqual({ field: 'boilerSupplyC', value: 80, typed: false });
  expect(numbers.filter(({ field }) => /coil|exchanger|glycol/.test(field))).toEqual([]);
});
