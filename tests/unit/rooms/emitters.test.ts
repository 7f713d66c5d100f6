import {
  addManifold,
  assignCircuit,
  changeManifold,
  putCircuit,
  removeCircuit,
  removeManifold,
} from '@/core/design/emitters/manifoldEdits';
import { emitterQuantities } from '@/core/design/emitters/quantities';
import { floorDuty } from '@/core/design/emitters/working';
import { updateById } from '@/core/lists';
import { reshape } from '@/core/project/building';
import { addRoom, editLayout, removeRoom, withRoom } from '@/core/project/layoutEdits';
import { newRoom } from '@/core/project/newRoom';
import { calculateEstimatedRooms, giveTypicalRooms } from '@/core/project/typicalRooms';

import { expectNear } from '../../support/numbers';
import { block } from '../../support/projects';
import {
  codesOf,
  cured,
  editAll,
  findingOf,
  house,
  RADIATORS_ONLY,
  solve,
  sum,
  withRooms,
  withSettings,
} from './support';

const oneRoom = (room, changes = {}) =>
  withRooms(block({ floors: 1, flats: 1, areaM2: room.areaM2, ...changes }), room);
const cureCodes = (project, code) => findingOf(project, code).cures.map((cure) => cure.code);

describe('three jobs', () => {
  test('Ankara is complete and has no findings, before and after it gets rooms', () => {
    const plain = block({ floors: 8, flats: 3 });
    for (const project of [plain, giveTypicalRooms('3+1')(plain)]) {
      const { ufh, radiators, findings, flats } = solve(project).emitters;
      expect([findings, radiators, new Set(flats).size]).toEqual([[], null, 1]);
      // Parquet at 15 cm has a KH of 3.368, so 74.67 W/m² takes 22.17 K: a supply of 45.9 °C.
      expect(ufh).toMatchObject({ supplyC: 46, returnC: 39, manifolds: 24 });
      expectNear(ufh.flowM3h, (179.2 * 0.86) / 7);
    }
    // 100 m² at 15 cm is 667 m, in loops that have 90 m for it.
    expect(emitterQuantities(solve(plain).emitters.flats)).toEqual({
      manifolds: [{ ports: 8, count: 24 }],
      radiators: [],
      heatedM2: 2400,
    });
    expectNear(solve(plain).emitters.ufh.volumeL, 24 * (2000 / 3 + 80) * 0.1131, 0.001);
  });

  test('Erzurum, uninsulated over shops, is heated by radiators', () => {
    const floors = [{ flats: 0, shops: 2 }, ...Array(5).fill({ flats: 2, shops: 0 })];
    const apartments = reshape([], { kind: 'block', floors }, { flat: 100, shop: 100, house: 100 });
    const project = giveTypicalRooms('3+1')(
      block({ provinceCode: '25', insulation: 'none', apartments, ...RADIATORS_ONLY }),
    );
    const { emitters, flat: shop } = solve(project);
    expect([emitters.findings, emitters.ufh]).toEqual([[], null]);
    expectNear(emitters.radiators.flowM3h, (1200 * 0.135 * (41 / 30) * 0.86) / 20);
    // 18,450 W at 1,650 / 1.374 W/m is 15.4 m.
    expect(shop.radiators.map(({ lengthMm }) => lengthMm)).toEqual(Array(8).fill(2000));
  });

  test('the İzmir villa has manifolds on each storey and radiators in its bathrooms', () => {
    const villa = house(240, 2, { provinceCode: '35', outdoorOverrideC: 0, radiatorsEnabled: true });
    const { emitters, flat, loads } = solve(editAll(giveTypicalRooms('4+1')(villa), calculateEstimatedRooms));
    expect(emitters.findings).toMatchObject([{ code: 'wallsAssumed', severity: 'note' }]);
    for (const { load, loops, radiators } of flat.rooms) {
      expect([radiators.length > 0, loops.length === 0]).toEqual(Array(2).fill(load.room.kind === 'bathroom'));
    }
    expect(flat.manifolds.map(({ storey, loops }) => [storey, ...new Set(loops.map((loop) => loop.storey))])).toEqual([
      [0, 0],
      [1, 1],
    ]);
    expectNear(emitters.ufh.heatKw + emitters.radiators.heatKw, loads.loadKw.value);
  });
});

describe('underfloor', () => {
  test('acceptance 8: 30 m² at 10 cm is four circuits of 85 m', () => {
    const { loops } = solve(withRooms(block(), { areaM2: 30, spacingCm: 10 })).room;
    expect(loops.map(({ lengthM }) => lengthM)).toEqual([85, 85, 85, 85]);
    expectNear(loops[0].flowLh, (560 * 0.86) / 7);
  });

  test('a loop’s drop is that of a smooth pipe', () => {
    const [loop] = solve(block()).room.loops;
    // Blasius, with water at 40 °C: 992 kg/m³ and 0.658 mm²/s.
    const speedMs = loop.flowLh / 3.6e6 / (Math.PI * 0.006 ** 2);
    const factor = 0.3164 / ((speedMs * 0.012) / 0.658e-6) ** 0.25;
    expectNear(loop.dropKpa, ((factor * loop.lengthM) / 0.012) * 0.496 * speedMs ** 2, 0.03);
  });

  test('fixed furniture takes pipe away and works the rest of the floor harder', () => {
    const { room, emitters } = solve(oneRoom({ areaM2: 10, unheatedM2: 2, covering: 'tile' }));
    expectNear(room.loops[0].lengthM, 8 / 0.15 + 10);
    expectNear(floorDuty(room, emitters).surfaceC, 20 + (93.333 / 8.92) ** (1 / 1.1), 1e-5);
  });

  test('the suggested spacing closes up when the room needs it', () => {
    const spacingFor = (heatLossW) =>
      solve(withSettings(oneRoom({ areaM2: 10, heatLossW }), { widestSpacingCm: 25 })).room.floor.spacingCm;
    // At 50/43 °C parquet gives 72, 80, 89 and 98 W/m².
    expect([700, 780, 870, 950, 2000].map(spacingFor)).toEqual([25, 20, 15, 10, 10]);
  });

  test('the calculated supply is the lowest that serves every room', () => {
    const project = withRooms(block(), { areaM2: 30, spacingCm: 15 }, { areaM2: 70, covering: 'tile' });
    expect(codesOf(withSettings(project, { floorSupplyC: 46 }))).toEqual([]);
    expect(codesOf(withSettings(project, { floorSupplyC: 45 }))).toEqual(['floorShort']);
  });

  test('a typed project load scales every flow, and so does glycol', () => {
    expectNear(solve(block({ loadOverrideKw: 30 })).emitters.ufh.flowM3h, (30 * 0.86) / 7);
    const glycol = block({ plant: { ...block().plant, fluid: 'ethylene', glycolPct: 30 } });
    // CoolProp at 40 °C: 1,029 kg/m³ and 3,776 J/kgK against water's 992 and 4,179.
    expectNear(solve(glycol).emitters.ufh.flowM3h / solve(block()).emitters.ufh.flowM3h, 1.067, 0.005);
  });
});

describe('a floor that falls short', () => {
  test('says by how much, and keeps the flow for the whole load', () => {
    const project = oneRoom({ areaM2: 10, covering: 'tile', heatLossW: 1500 });
    expectNear(findingOf(project, 'floorShort').params.total.value, 1500 - 980.4, 0.005);
    expect(cureCodes(project, 'floorShort')).toEqual(['radiatorsInstead', 'radiatorsForRest']);
    expectNear(solve(project).emitters.ufh.flowM3h, (1.5 * 0.86) / 7);
  });

  test('every cure that is offered ends it', () => {
    const project = oneRoom({ areaM2: 10, covering: 'carpet', spacingCm: 25, heatLossW: 700 });
    const offered = cureCodes(project, 'floorShort');
    expect(offered).toEqual(['closerSpacing', 'raiseFloorSupply', 'useTile', 'radiatorsForRest']);
    for (const code of offered) expect(codesOf(cured(project, 'floorShort', code))).toEqual([]);
  });

  test('radiators for the rest take only the rest, and bathrooms keep their floor', () => {
    const project = giveTypicalRooms('3+1')(block({ insulation: 'none' }));
    const { value: shortKw, unit } = findingOf(project, 'floorShort').params.total;
    expect(unit).toBe('kW');
    const { emitters, flat } = solve(cured(project, 'floorShort', 'radiatorsForRest'));
    expectNear(emitters.radiators.heatKw, shortKw);
    expect(flat.rooms.every(({ loops }) => loops.length > 0)).toBe(true);
  });

  test('by over a quarter of the building’s load is offered radiators instead', () => {
    const bare = block({ provinceCode: '25', insulation: 'none' });
    expect(cureCodes(bare, 'floorShort')).toEqual(['radiatorsInstead', 'radiatorsForRest']);
    const { emitters } = solve(cured(bare, 'floorShort', 'radiatorsInstead'));
    expect(emitters).toMatchObject({ ufh: null, findings: [] });
    expectNear(emitters.radiators.heatKw, (600 * 135 * 41) / 30_000);
  });

  test('the estimated area can be cured too', () => {
    const project = withSettings(block(), { restCovering: 'carpet', floorMaxSupplyC: 42 });
    for (const code of ['raiseFloorSupply', 'useTile']) expect(codesOf(cured(project, 'floorShort', code))).toEqual([]);
  });
});

describe('radiators', () => {
  const radiatorsOf = (project) => solve(project).room.radiators.map(({ lengthMm }) => lengthMm);
  const project = withSettings(oneRoom({ areaM2: 20, heatLossW: 1000 }, RADIATORS_ONLY), { radiatorRatedWm: 1000 });

  test('follow the typed W/m, its rating and the water', () => {
    expect(radiatorsOf(project)).toEqual([1400]);
    expect(radiatorsOf(withSettings(project, { radiatorRating: '90/70' }))).toEqual([1800]);
    expect(
      radiatorsOf(withSettings(project, { radiatorSupplyC: 55, radiatorReturnC: 45, radiatorMaxLengthMm: 1500 })),
    ).toEqual([1000, 1000]);
  });

  test('with count or length typed the other follows, and with both they are checked', () => {
    const typed = (changes) => editAll(project, withRoom('r1', changes));
    expect(radiatorsOf(typed({ radiatorCount: 2 }))).toEqual([700, 700]);
    expect(radiatorsOf(typed({ radiatorLengthMm: 600 }))).toEqual([600, 600, 600]);
    const small = typed({ radiatorCount: 1, radiatorLengthMm: 1000 });
    expectNear(findingOf(small, 'radiatorsShort').params.total.value, 1000 - 1000 / 1.374, 0.002);
    expect(radiatorsOf(cured(small, 'radiatorsShort', 'resetRadiators'))).toEqual([1400]);
  });

  test('a typed towel rail shares a room whose floor is enough', () => {
    const { room } = solve(
      oneRoom({ kind: 'bathroom', areaM2: 6, heating: 'both', radiatorLengthMm: 400 }, { radiatorsEnabled: true }),
    );
    expect([room.loops.length, room.radiators.length]).toEqual([1, 1]);
    expectNear(room.loops[0].heatW + room.radiators[0].heatW, 448);
  });

  test.each([
    [50, 50],
    [50, 70],
    [40, 20],
  ])('%d/%d °C gives a warning and no radiator', (radiatorSupplyC, radiatorReturnC) => {
    const impossible = withSettings(project, { radiatorSupplyC, radiatorReturnC });
    expect([codesOf(impossible), radiatorsOf(impossible)]).toEqual([['radiatorWaterInvalid'], []]);
    expect(radiatorsOf(cured(impossible, 'radiatorWaterInvalid', 'resetRadiatorWater'))).toEqual([1400]);
  });
});

describe('switches', () => {
  test('with neither on it says so, and either cure works', () => {
    const off = block({ ufhEnabled: false });
    expect(solve(off).emitters).toMatchObject({ ufh: null, radiators: null, findings: [{ code: 'noEmitters' }] });
    for (const code of ['enableFloor', 'enableRadiators']) expect(codesOf(cured(off, 'noEmitters', code))).toEqual([]);
  });

  test('a system that no room uses is noted', () => {
    expect(codesOf(block({ radiatorsEnabled: true }))).toEqual(['radiatorsUnused']);
    expect(codesOf(oneRoom({ areaM2: 20, heating: 'radiator' }, { radiatorsEnabled: true }))).toEqual(['floorUnused']);
  });
});

describe('edited circuits and manifolds', () => {
  const start = oneRoom({ areaM2: 30, spacingCm: 10 });
  const edit = (project, editOf) => editAll(project, editOf(solve(project)));
  const circuit =
    (changes) =>
    ({ room }) =>
      putCircuit(room, { number: 1, lengthM: 85, supplyLenM: 5, flowLh: null, ...changes });
  const lengths = (project) => solve(project).room.loops.map(({ lengthM }) => lengthM);
  const held = (project) =>
    solve(project).flat.manifolds.map(({ loops, provisional }) => (provisional ? -loops.length : loops.length));

  test('heat is shared by the pipe in the floor, and a later change to the room does not re-split them', () => {
    const edited = edit(start, circuit({ lengthM: 95 }));
    expectNear(solve(edited).room.loops[0].heatW, (2240 * 85) / 310);
    const smaller = editAll(edited, withRoom('r1', { areaM2: 20 }));
    expect([lengths(smaller), codesOf(smaller)]).toEqual([[95, 85, 85, 85], ['circuitsOutOfStep']]);
    expect(lengths(cured(smaller, 'circuitsOutOfStep', 'resplitCircuits'))).toHaveLength(3);
  });

  test('too long a loop, too low a flow and too little pipe are warnings', () => {
    expect(codesOf(edit(start, circuit({ lengthM: 100 })))).toEqual([]);
    expect(codesOf(edit(start, circuit({ lengthM: 101 })))).toEqual(['loopTooLong']);
    const throttled = edit(start, circuit({ flowLh: 30 }));
    expect(codesOf(cured(throttled, 'loopFlowLow', 'resetFlows'))).toEqual([]);
    const halved = [1, 2].reduce((project, number) => edit(project, ({ room }) => removeCircuit(room, number)), start);
    expect(codesOf(cured(halved, 'floorShort', 'resplitCircuits'))).toEqual([]);
  });

  test('13 circuits are 7 + 6', () => {
    expect(held(oneRoom({ areaM2: 110, spacingCm: 10 }))).toEqual([7, 6]);
  });

  test('deleting a manifold unassigns its circuits, which still count', () => {
    const without = edit(start, ({ flat }) => removeManifold(flat, 'm1'));
    expect([held(without), codesOf(without)]).toEqual([[-4], ['circuitsUnassigned']]);
    expect(solve(without).emitters.ufh.flowM3h).toBe(solve(start).emitters.ufh.flowM3h);
    expect(held(cured(without, 'circuitsUnassigned', 'assignCircuits'))).toEqual([4]);
  });

  test('a circuit can be moved, and a manifold with too few ports is flagged', () => {
    const two = edit(
      edit(start, ({ flat }) => addManifold(flat)),
      ({ flat }) => assignCircuit(flat, 'r1-2', 'm2'),
    );
    expect(solve(two).flat.manifolds.map(({ ports, loops }) => [ports, loops.length])).toEqual([
      [3, 3],
      [2, 1],
    ]);
    const overfull = edit(two, ({ flat }) => changeManifold(flat, 'm1', { ports: 2 }));
    expect(held(cured(overfull, 'manifoldOverfull', 'regroupManifolds'))).toEqual([4]);
  });

  test('a new room does not inherit the ports of a deleted one', () => {
    const named = edit(start, ({ flat }) => changeManifold(flat, 'm1', { name: 'Antre' }));
    expect(held(editAll(editAll(named, removeRoom('r1')), addRoom(newRoom('r1', 'living', 30))))).toEqual([0, -3]);
  });
});

describe('large projects', () => {
  const huge = block({ floors: 100, flats: 50, areaM2: 10_000 });

  test('5,000 flats of 10,000 m² are solved once', () => {
    const { flats, ufh } = solve(huge).emitters;
    expect([new Set(flats).size, ufh.terminals]).toEqual([1, 5000 * 741]);
  });

  test('5,000 such flats that all differ are refused, and keep their load', () => {
    const project = {
      ...huge,
      apartments: huge.apartments.map((unit, index) => ({ ...unit, areaM2: 10_000 - index / 10 })),
    };
    const { emitters, loads } = solve(project);
    expect(emitters).toMatchObject({ ufh: null, findings: [{ code: 'tooManyTerminals' }] });
    expectNear(sum(emitters.flats, ({ load }) => load.loadW) / 1000, loads.loadKw.value);
  });

  test('supply pipes that leave no room for the floor do not make half a million loops', () => {
    expect(codesOf(withSettings(huge, { supplyLenM: 49.9 }))).toEqual(['roomTooManyTerminals']);
  });

  test('a typed load on many different flats is met to 0.1 %, never from below, and most edits solve one flat', () => {
    const plain = block({ floors: 20, flats: 50, loadOverrideKw: 9000 });
    let project = {
      ...plain,
      apartments: plain.apartments.map((unit, index) => ({ ...unit, areaM2: 80 + index / 25 })),
    };
    const lastFlats = new Set();
    for (const areaM2 of [80, 81, 82, 83, 84, 85]) {
      project = { ...project, apartments: updateById(project.apartments, 'u1', { areaM2 }) };
      const { ufh, flats } = solve(project).emitters;
      expect(ufh.heatKw).toBeGreaterThanOrEqual(9000);
      expect(ufh.heatKw).toBeLessThanOrEqual(9009);
      lastFlats.add(flats.at(-1));
    }
    expect(lastFlats.size).toBeLessThanOrEqual(2);
  });

  test('an edit leaves the other flats’ results as they were, even when it moves the supply temperature', () => {
    const project = giveTypicalRooms('3+1')(block());
    const before = solve(project).emitters;
    const after = solve(editLayout('u3', 'thisFlat', withRoom('r1', { heatLossW: 2400 }))(project)).emitters;
    expect(after.ufh.supplyC).toBeGreaterThan(before.ufh.supplyC);
    expect(after.flats.map((flat, index) => flat === before.flats[index])).toEqual([
      true,
      true,
      false,
      true,
      true,
      true,
    ]);
  });
});
