import fc from 'fast-check';

import {
  addManifold,
  assignCircuit,
  changeManifold,
  nextCircuitNumber,
  putCircuit,
  removeCircuit,
  removeManifold,
} from '@/core/design/emitters/manifoldEdits';
import { floorDuty, floorSteps, lossSteps, roomRadiatorSteps } from '@/core/design/emitters/working';
import { writeProjectFile } from '@/core/files/projectFile';
import { updateById } from '@/core/lists';
import { evenBlock, reshape } from '@/core/project/building';
import { addRoom, assignLayout, editLayout, nextRoomId, removeRoom, withRoom } from '@/core/project/layoutEdits';
import { newRoom } from '@/core/project/newRoom';
import { COVERINGS, EMITTER_RULES, HEATINGS, layoutRepeatsAnId, ROOM_KINDS, SPACINGS_CM } from '@/core/project/rooms';
import { calculateEstimatedRooms, FLAT_TYPES, giveTypicalRooms } from '@/core/project/typicalRooms';
import { cureText, findingText } from '@/i18n/findings';
import { createLocale } from '@/i18n/locale';

import { expectNear } from '../../support/numbers';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { expectStepsToHold } from '../../support/steps';
import { house, solve, sum, withSettings } from './support';

const tenths = (min, max) =>
  fc.integer({ min: Math.ceil(min * 10), max: Math.floor(max * 10) }).map((value) => value / 10);
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const oneField = (fields) => fc.oneof(...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })));
const pick = (items, at) => items[at % items.length];

const roomChange = oneField({
  areaM2: tenths(0.1, 60),
  heatLossW: orNull(fc.integer({ min: 0, max: 6000 })),
  tempC: orNull(tenths(5, 30)),
  heating: fc.constantFrom(null, ...HEATINGS),
  covering: fc.constantFrom(...COVERINGS),
  spacingCm: fc.constantFrom(null, ...SPACINGS_CM),
  unheatedM2: tenths(0, 12),
  supplyLenM: orNull(tenths(0, 45)),
  storey: fc.nat(5),
  radiatorCount: orNull(fc.integer({ min: 1, max: 4 })),
  radiatorLengthMm: orNull(fc.integer({ min: 200, max: 3000 })),
});
const settingChange = oneField(
  Object.fromEntries(
    Object.entries(EMITTER_RULES).map(([name, { min, max, belowMax }]) => [
      name,
      fc.constantFrom(null, min, belowMax ? max - 1 : max),
    ]),
  ),
);
const projectChange = oneField({
  ufhEnabled: fc.boolean(),
  radiatorsEnabled: fc.boolean(),
  insulation: fc.constantFrom('none', 'old', 'current'),
  loadOverrideKw: orNull(tenths(1, 80)),
  indoorTempC: orNull(tenths(10, 30)),
});

/** What a user can do. Each takes the project, the flat and room that were drawn, and the other drawn values. */
const ACTIONS = {
  typical: ({ project, at }) => giveTypicalRooms(pick(FLAT_TYPES, at))(project),
  setting: ({ project, setting }) => withSettings(project, setting),
  project: ({ project, change }) => ({ ...project, ...change }),
  resize: ({ project, unit, size }) => ({
    ...project,
    apartments: updateById(project.apartments, unit.id, { areaM2: size }),
  }),
  floors: ({ project, unit, at }) => {
    const shape = unit.kind === 'house' ? { kind: 'house', storeys: 1 + (at % 3) } : evenBlock(1 + (at % 4), 2);
    return { ...project, apartments: reshape(project.apartments, shape, { flat: 100, shop: 100, house: 100 }) };
  },
  copy: ({ project, unit, at }) => assignLayout(unit.layoutId, [pick(project.apartments, at).id])(project),
  cure: ({ project, at }) =>
    pick(
      solve(project).emitters.findings.flatMap(({ cures }) => cures),
      at,
    )?.apply(project),
  addRoom: ({ edit, flat, at, size }) =>
    edit(addRoom(newRoom(nextRoomId(flat.load.layout), pick(ROOM_KINDS, at), size / 4))),
  changeRoom: ({ edit, room, changes }) => room && edit(withRoom(room.load.room.id, Object.assign({}, ...changes))),
  removeRoom: ({ edit, room }) => room && edit(removeRoom(room.load.room.id)),
  calculate: ({ edit }) => edit(calculateEstimatedRooms),
  putCircuit: ({ edit, room, at, size }) =>
    room?.floor &&
    edit(
      putCircuit(room, { number: at % 2 ? 1 : nextCircuitNumber(room), lengthM: size, supplyLenM: 4, flowLh: null }),
    ),
  removeCircuit: ({ edit, room }) => room?.floor && edit(removeCircuit(room, 1)),
  addManifold: ({ edit, flat }) => edit(addManifold(flat)),
  removeManifold: ({ edit, flat }) => edit(removeManifold(flat, 'm1')),
  ports: ({ edit, flat, at }) => edit(changeManifold(flat, 'm1', { ports: 2 + (at % 11) })),
  assign: ({ edit, flat, room, at }) =>
    room?.loops[0] && edit(assignCircuit(flat, room.loops[0].id, pick(['m1', 'm2', null], at))),
};

const move = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'changeRoom', 'changeRoom', 'changeRoom', 'cure'),
  scope: fc.constantFrom('thisFlat', 'likeFlats'),
  flatAt: fc.nat(100),
  at: fc.nat(100),
  size: tenths(10, 140),
  changes: fc.array(roomChange, { minLength: 1, maxLength: 3 }),
  setting: settingChange,
  change: projectChange,
});

function play(project, drawn) {
  const unit = pick(project.apartments, drawn.flatAt);
  const flat = pick(solve(project).emitters.flats, drawn.flatAt);
  const room = pick(
    flat.rooms.filter(({ load }) => !load.isRest),
    drawn.at,
  );
  const edit = (layoutEdit) => editLayout(unit.id, drawn.scope, layoutEdit)(project);
  return ACTIONS[drawn.action]({ ...drawn, project, unit, flat, room, edit }) ?? project;
}

const STARTS = [
  block(),
  giveTypicalRooms('3+1')(block({ radiatorsEnabled: true })),
  giveTypicalRooms('2+1')(house(200, 2)),
];
const editedProject = fc
  .tuple(fc.constantFrom(...STARTS), fc.array(move, { minLength: 4, maxLength: 25, size: 'max' }))
  .map(([start, moves]) => moves.reduce(play, start));
const forEditedProjects = (check, numRuns = 80) => fc.assert(fc.property(editedProject, check), { numRuns });

/** Whether the room was told why a part of its heat has no terminal. */
const isExcused = ({ heating, issues }) =>
  heating === null ||
  issues.some(({ code }) => ['floorShort', 'radiatorWaterInvalid', 'roomTooManyTerminals'].includes(code));

test('no automatic loop is over 100 m, and an edited one that is has a warning', () => {
  forEditedProjects((project) => {
    for (const { load, loops, issues } of solve(project).emitters.flats.flatMap(({ rooms }) => rooms)) {
      const tooLong = loops.filter(({ lengthM }) => lengthM > 100).length;
      expect(issues.filter(({ code }) => code === 'loopTooLong')).toHaveLength(tooLong);
      if (load.room.circuits === null) expect(tooLong).toBe(0);
    }
  });
});

test('terminals add up to their room, rooms to their flat and flats to the project', () => {
  forEditedProjects((project) => {
    const { loads, emitters } = solve(project);
    const rooms = emitters.flats.flatMap((flat) => flat.rooms);
    const deltaTK = project.emitters.floorDeltaTK ?? 7;
    for (const room of rooms.filter((one) => !isExcused(one))) {
      const floorW = room.needW - sum(room.radiators, ({ heatW }) => heatW);
      expect(sum(room.loops, ({ flowLh }) => flowLh)).toBeCloseTo((floorW * 0.86) / deltaTK, 5);
    }
    loads.flats.forEach((flat, index) =>
      expectNear(
        sum(flat.rooms, ({ lossW }) => lossW),
        loads.flatsW[index],
        1e-7,
      ),
    );
    if (loads.loadKw.calculated > 0.001) expectNear(sum(rooms, ({ needW }) => needW) / 1000, loads.loadKw.value, 1e-7);
    expectNear(sum(rooms, ({ loops }) => sum(loops, ({ flowLh }) => flowLh)) / 1000, emitters.ufh?.flowM3h ?? 0);
  });
});

test('every loop is on exactly one manifold, and every figure is a real number', () => {
  forEditedProjects((project) => {
    for (const flat of new Set(solve(project).emitters.flats)) {
      const loops = flat.rooms.flatMap((room) => room.loops);
      const idsOf = (terminals) => terminals.map(({ id }) => id).sort();
      expect(idsOf(flat.manifolds.flatMap((manifold) => manifold.loops))).toEqual([...new Set(idsOf(loops))]);
      const figures = [...loops, ...flat.radiators].flatMap((one) => [
        one.flowLh,
        one.heatW,
        one.dropKpa ?? one.outputW,
      ]);
      expect(figures.filter((figure) => !(figure > 0 && figure < Infinity))).toEqual([]);
    }
  });
});

test('a room without a warning really gets its heat at the building’s supply temperature', () => {
  forEditedProjects((project) => {
    const { emitters } = solve(project);
    for (const room of [...new Set(emitters.flats)].flatMap(({ rooms }) => rooms)) {
      if (isExcused(room) || room.shortW > 0) continue;
      const duty = floorDuty(room, emitters);
      const floorW = duty ? Math.min(duty.outputWm2, duty.limitWm2) * room.floor.heatedM2 : 0;
      expect(floorW + sum(room.radiators, ({ outputW }) => outputW)).toBeGreaterThanOrEqual(room.needW * (1 - 1e-6));
    }
  });
});

test('cached results equal those of a fresh start, and the project survives its file', () => {
  const plain = ({ loads, emitters }) => JSON.parse(JSON.stringify([loads, emitters]));
  forEditedProjects((project) => {
    const reread = readProject(writeProjectFile(project));
    expect(reread.layouts.some(layoutRepeatsAnId)).toBe(false);
    jest.isolateModules(() =>
      expect(plain(solve(project))).toEqual(plain(jest.requireActual('./support').solve(reread))),
    );
  }, 40);
});

test('the working holds, and findings read well in both languages', () => {
  const locales = [createLocale('en'), createLocale('tr')];
  forEditedProjects((project) => {
    const { emitters, loads, flat } = solve(project);
    for (const room of flat.rooms.slice(0, 3)) {
      expectStepsToHold([
        ...lossSteps(room, loads.basis),
        ...floorSteps(room, emitters),
        ...roomRadiatorSteps(room, emitters, project.emitters),
      ]);
    }
    const texts = locales.flatMap((locale) =>
      emitters.findings.flatMap((finding) => [
        findingText(finding, locale),
        ...finding.cures.map((cure) => cureText(cure, locale)),
      ]),
    );
    expect(texts.filter((text) => /NaN|∞|undefined|[{}]| {2}/.test(text))).toEqual([]);
  }, 40);
});
