import fc from 'fast-check';

import { lossSteps } from '@/core/design/emitters/working';
import { loadSteps } from '@/core/design/loads';
import { writeProjectFile } from '@/core/files/projectFile';
import { assignLayout, editLayout, withRoom } from '@/core/project/layoutEdits';
import { layoutRepeatsAnId } from '@/core/project/rooms';
import { calculateEstimatedRooms, FLAT_TYPES, giveTypicalRooms, likeliestType } from '@/core/project/typicalRooms';

import { plumbcalc } from '../../support/cli';
import { expectNear } from '../../support/numbers';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { expectStepsToHold } from '../../support/steps';
import { codesOf, editAll, findingOf, house, solve, sum, withRooms, withSettings } from './support';

const walls = (outerWallM, windowM2, more = {}) => ({
  outerWallM,
  windowM2,
  coldWallM: 0,
  above: null,
  below: null,
  airChangesPerH: null,
  ...more,
});

describe('a flat’s load', () => {
  test('with nothing typed it is area × factor × ΔT / 30, to the last digit, whatever the rooms', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 1, max: 10_000, noNaN: true }),
        fc.constantFrom(...FLAT_TYPES),
        fc.integer({ min: 1, max: 6 }),
        (areaM2, type, storeys) => {
          const plain = house(areaM2, storeys);
          const furnished = giveTypicalRooms(type)(plain);
          expect(solve(furnished).loads.flatsW).toEqual([areaM2 * ((70 * 32) / 30)]);
          expect(solve(furnished).flat.load.rooms.some(({ isRest }) => isRest)).toBe(false);
          expect(readProject(writeProjectFile(furnished))).toEqual(furnished);
        },
      ),
      { numRuns: 60 },
    );
  });

  test('a typed room flows into the flat and the project', () => {
    const project = withRooms(block(), { areaM2: 30 }, { areaM2: 70 });
    expect(solve(project).flat.rooms.map(({ needW }) => Math.round(needW))).toEqual([2240, 5227]);
    const typed = editAll(project, withRoom('r1', { heatLossW: 3000 }));
    const { loads, climate } = solve(typed);
    expect(Math.round(loads.flatsW[0])).toBe(8227);
    expect(loads.loadKw.value).toBeCloseTo(49.36, 2);
    expectStepsToHold(loadSteps(climate, loads));
  });

  test('a typed 0 is a loss of 0, and that room gets no terminal', () => {
    const { loads, room } = solve(withRooms(block(), { areaM2: 25, heatLossW: 0 }));
    expect(loads.flatsW[0]).toBeCloseTo(5600, 6);
    expect(room.loops).toEqual([]);
  });

  test('rooms larger than their flat are counted and flagged', () => {
    const project = withRooms(block(), { areaM2: 60 }, { areaM2: 45 });
    expect(solve(project).loads.flatsW[0]).toBeCloseTo(7840, 6);
    expect(findingOf(project, 'roomsExceedFlat')).toMatchObject({
      params: { count: 6, worst: { value: 5 } },
      at: { screen: 'rooms', apartmentId: 'u1' },
    });
    expect(codesOf(withRooms(block({ areaM2: 1.2 }), { areaM2: 0.1 }, { areaM2: 1.1 }))).toEqual([]);
  });

  test('the uncovered area of a house goes to the storeys that have room', () => {
    const rests = (...rooms) =>
      solve(withRooms(house(240, 2), ...rooms))
        .flat.load.rooms.filter(({ isRest }) => isRest)
        .map(({ storey, room }) => [storey, room.areaM2]);
    expect(rests({ areaM2: 40 })).toEqual([
      [0, 80],
      [1, 120],
    ]);
    expect(rests({ areaM2: 150 })).toEqual([[1, 90]]);
  });
});

describe('a loss from walls and windows', () => {
  // python-hvac's figures for a flat at −12 °C, less the heat that it passes to neighbouring rooms and flats.
  const reference = withRooms(
    withSettings(block({ flats: 1, areaM2: 59 }), {
      wallUWm2K: 0.45,
      roofUWm2K: 0.3,
      bridgeWm2K: 0.05,
      permeabilityM3hM2: 3,
      unheatedFactor: 0.4,
    }),
    { kind: 'living', areaM2: 30, tempC: 20, envelope: walls(11, 6) },
    { areaM2: 14, envelope: walls(3.5, 2.2) },
    { kind: 'bathroom', areaM2: 6, envelope: walls(2, 0.5, { coldWallM: 2 }) },
  );
  const toNeighboursW = [14 * 1.5 * 5, 7 * 2 * -4, 7 * 2 * 4];

  test.each([
    ['a middle', 1, [1313.96, 409.088, 404.876]],
    ['the top', 2, [1573.16, 530.048, 463.196]],
  ])('%s floor agrees with python-hvac', (_, floor, expectedW) => {
    const { rooms } = solve(reference).loads.flats[floor];
    expectedW.forEach((lossW, index) => expectNear(rooms[index].lossW + toNeighboursW[index], lossW, 1e-6));
  });

  test('a leaky room takes twice its leak, but no more than the whole flat’s', () => {
    const project = withSettings(block({ flats: 1, areaM2: 44 }), { permeabilityM3hM2: 16 });
    const airOf = (...others) =>
      solve(withRooms(project, { areaM2: 30, envelope: walls(20, 6) }, ...others)).loads.flats[1].rooms[0].calculation
        .airM3h;
    expectNear(airOf(), 2 * 0.05 * 16 * 56);
    expectNear(airOf({ areaM2: 14, envelope: walls(3.5, 2) }), 0.05 * 16 * (56 + 9.8));
  });

  test('walls that were not typed are typical for the room, and noted as such', () => {
    const typical = withRooms(block(), { areaM2: 16, envelope: walls(null, null) });
    const { surfaces } = solve(typical).room.load.calculation;
    expect(surfaces.slice(0, 2).map(({ areaM2 }) => areaM2)).toEqual([4 * 2.8 - 2.4, 2.4]);
    expect(codesOf(typical)).toEqual(['wallsAssumed']);
    expect(codesOf(withRooms(block(), { areaM2: 16, envelope: walls(4, 2.4) }))).toEqual([]);
  });

  test('a blower-door result replaces the permeability', () => {
    const project = withRooms(withSettings(block({ floors: 8 }), { n50PerH: 10 }), {
      areaM2: 10,
      envelope: walls(4, 2),
    });
    const { room, loads } = solve(project);
    expectNear(room.load.calculation.airM3h, 2 * 28 * 10 * 0.03 * 1.5);
    expectStepsToHold(lossSteps(room, loads.basis));
  });

  test('ground and top flats of one layout get their floor and roof, and the others share one result', () => {
    const project = withRooms(block({ floors: 5, flats: 1 }), { areaM2: 20, envelope: walls(5, 3) });
    const { flats, flatsW } = solve(project).loads;
    expectNear(flatsW[0] - flatsW[1], 20 * 0.3 * 0.5 * 32);
    expectNear(flatsW[4] - flatsW[1], 20 * 0.25 * 0.9 * 32);
    expect(new Set(flats).size).toBe(3);
  });

  test('a house stands on the ground, with the roof over its top storey only', () => {
    const rooms = [0, 1].map((storey) => ({ areaM2: 20, storey, envelope: walls(5, 3) }));
    const [lower, upper] = solve(withRooms(house(240, 2), ...rooms)).flat.load.rooms.map(
      (load) => load.calculation?.partsW,
    );
    expect([lower.roof, upper.floor]).toEqual([0, 0]);
    expectNear(lower.floor, 20 * 0.3 * 0.3 * 32);
    expectNear(upper.roof, 20 * 0.25 * 0.9 * 32);
  });

  test('U-values follow insulation and zone, and temperatures the kind of room', () => {
    const project = editAll(giveTypicalRooms('2+1')(block()), calculateEstimatedRooms);
    expect(solve(project).flat.load.rooms.map(({ tempC }) => tempC)).toEqual([22, 18, 20, 20, 24, 18]);
    const wallU = (changes) => solve({ ...project, ...changes }).loads.basis.wallUWm2K;
    expect([{}, { insulation: 'old' }, { insulation: 'none' }, { provinceCode: '25' }].map(wallU)).toEqual([
      0.35, 0.5, 1.31, 0.25,
    ]);
  });
});

describe('layouts', () => {
  const shared = giveTypicalRooms('3+1')(block());

  test('like flats share one, and editing one flat alone gives it a copy', () => {
    expect(shared.layouts).toHaveLength(1);
    const forked = editLayout('u2', 'thisFlat', withRoom('r1', { heatLossW: 1 }))(shared);
    expect(forked.apartments.map(({ layoutId }) => layoutId)).toEqual(['l1', 'l2', 'l1', 'l1', 'l1', 'l1']);
    expect(forked.layouts[0]).toBe(shared.layouts[0]);
    expect(editLayout('u2', 'thisFlat', withRoom('r1', { heatLossW: 2 }))(forked).layouts).toHaveLength(2);
  });

  test('copying over a flat drops the layout that it leaves unused', () => {
    const forked = editLayout('u2', 'thisFlat', withRoom('r1', { heatLossW: 1 }))(shared);
    expect(assignLayout('l1', ['u2'])(forked).layouts).toEqual(shared.layouts);
  });

  test('typical rooms fit each size of flat, and leave shops and furnished flats alone', () => {
    const changes = [{ kind: 'shop' }, { areaM2: 55 }, {}, {}, {}, { layoutId: 'l1' }];
    const apartments = block().apartments.map((unit, index) => ({ ...unit, ...changes[index] }));
    const { loads } = solve(giveTypicalRooms('1+1')({ ...shared, apartments }));
    expect(loads.flats.map(({ layout }) => layout.rooms.length)).toEqual([0, 5, 5, 5, 5, 7]);
    expectNear(
      sum(loads.flats[1].layout.rooms, ({ areaM2 }) => areaM2),
      55,
    );
    expect([45, 85, 100, 240].map(likeliestType)).toEqual(FLAT_TYPES);
  });

  test('a file may not repeat a room, or put a circuit on two manifolds', () => {
    const [layout] = shared.layouts;
    const manifold = (id) => ({ id, name: '', storey: 0, ports: null, circuitIds: ['r1-1'] });
    expect(layoutRepeatsAnId({ ...layout, manifolds: [manifold('m1')] })).toBe(false);
    expect(layoutRepeatsAnId({ ...layout, manifolds: [manifold('m1'), manifold('m2')] })).toBe(true);
    expect(layoutRepeatsAnId({ ...layout, rooms: [layout.rooms[0], layout.rooms[0]] })).toBe(true);
    expect(layoutRepeatsAnId({ ...layout, rooms: [{ ...layout.rooms[0], id: 'rest1' }] })).toBe(true);
  });
});

describe('plumbcalc new', () => {
  const ANKARA = 'new --province 06 --floors 8 --flats 3 --area 100 --insulation current'.split(' ');
  const made = (...more) => solve(readProject(plumbcalc([...ANKARA, ...more]).stdout));

  test('--rooms keeps the load', () => {
    const { loads, flat } = made('--rooms', '3+1');
    expect(loads.loadKw).toEqual(made().loads.loadKw);
    expect(flat.rooms).toHaveLength(7);
  });

  test('--emitter chooses what heats the rooms', () => {
    expect(made('--emitter', 'radiator').emitters).toMatchObject({ ufh: null, radiators: { terminals: 120 } });
    expect(made('--emitter', 'both', '--rooms', '3+1').emitters).toMatchObject({
      ufh: { flats: 24 },
      radiators: { terminals: 24 },
    });
  });

  test('an unknown flat type is refused in one line', () => {
    const { status, stderr, stdout } = plumbcalc([...ANKARA, '--rooms', '9+2']);
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr.trim()).toMatch(/^[^\n]*1\+1, 2\+1, 3\+1, 4\+1[^\n]*$/);
  });
});
