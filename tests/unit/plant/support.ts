import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { findEquipment } from '@/core/design/plant/equipment';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { editLayout, replaceRooms } from '@/core/project/layoutEdits';
import { editNetwork } from '@/core/project/network';
import { newRoom } from '@/core/project/newRoom';
import { editPlant, PLANT_RULES } from '@/core/project/plant';
import { emitterSetting } from '@/core/project/emitterSettings';
import { EMITTER_RULES } from '@/core/project/rooms';
import { PROJECT_RULES } from '@/core/project/project';

import { block } from '../../support/projects';

export const piece = (project, key) => findEquipment(designOf(project).equipment, key);
export const figure = (project, key, code) => piece(project, key).figures[code]?.value;
export const warningsOf = (project) =>
  designOf(project)
    .findings.filter(({ severity }) => severity === 'warning')
    .map(({ code }) => code);
export const findingOf = (project, code) => designOf(project).findings.find((finding) => finding.code === code);
export const cured = (project, code) => findingOf(project, code).cures[0].apply(project);

export const RADIATORS = { ufhEnabled: false, radiatorsEnabled: true };

/** A block with some of the plant's, the emitters' and the network's settings typed. */
export function plantOf({ plant = {}, emitters = {}, network = {}, ...facts } = {}) {
  return editNetwork(network)(emitterSetting(emitters)(editPlant(plant)(block(facts))));
}

const within = ({ min, max, aboveMin, whole }) => {
  const least = aboveMin ? min + 0.1 : min;
  const steps = fc.integer({ min: 0, max: 1000 }).map((share) => least + ((max - least) * share) / 1000);
  return fc.oneof(fc.constantFrom(least, max), whole ? steps.map(Math.round) : steps);
};
const sometimes = (arbitrary, oneIn = 4) => fc.oneof({ arbitrary: fc.constant(null), weight: oneIn - 1 }, arbitrary);
const typed = (rules, fields, oneIn) =>
  fc.record(Object.fromEntries(fields.map((field) => [field, sometimes(within(rules[field]), oneIn)])));

const switches = {
  cascadeEnabled: fc.boolean(),
  tankEnabled: fc.boolean(),
  exchangerEnabled: fc.boolean(),
  hotWaterMode: fc.constantFrom('priority', 'parallel'),
  insulation: fc.constantFrom('none', 'old', 'current'),
  provinceCode: fc.constantFrom('06', '07', '25', '34'),
};

/** Buildings as the wizard makes them, with any switches and nothing typed. */
export const ordinaryProjects = fc
  .record({
    ...switches,
    floors: fc.integer({ min: 1, max: 12 }),
    flats: fc.integer({ min: 1, max: 4 }),
    areaM2: fc.integer({ min: 40, max: 200 }),
    plant: fc.record({ fluid: fc.constantFrom('water', 'water', 'ethylene', 'propylene') }),
    radiators: fc.boolean(),
  })
  .map(({ radiators, ...facts }) => plantOf({ ...facts, ...(radiators && RADIATORS) }));

const CAPACITY_KEYS = [
  ...['boiler', 'ufh', 'radiators', 'tank'].flatMap((pump) => [`pump:${pump}/flow`, `pump:${pump}/head`]),
  ...['main', 'primary', 'boiler', 'potable'].map((vessel) => `expansion:${vessel}/volume`),
  ...['boiler', 'secondary', 'tank'].map((valve) => `safetyValve:${valve}/setting`),
  ...['mixer:ufh/kvs', 'mixer:radiators/kvs', 'separator/flow', 'heatExchanger/power', 'gas/gasMeter', 'gone/flow'],
];

/** Anything that the schema lets through, each figure now and then at an end of its range. */
export const anyProjects = fc
  .record({
    facts: fc.record({
      ...switches,
      ufhEnabled: fc.boolean(),
      radiatorsEnabled: fc.boolean(),
      floors: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 100 })),
      flats: fc.integer({ min: 1, max: 3 }),
      areaM2: fc.constantFrom(1, 35, 100, 100, 900),
    }),
    overrides: typed(PROJECT_RULES, Object.keys(PROJECT_RULES).slice(2), 10),
    plant: typed(PLANT_RULES, Object.keys(PLANT_RULES), 4),
    water: typed(EMITTER_RULES, ['floorSupplyC', 'floorDeltaTK', 'radiatorSupplyC', 'radiatorReturnC'], 3),
    fluid: fc.constantFrom('water', 'ethylene', 'propylene'),
    capacities: fc.dictionary(
      fc.constantFrom(...CAPACITY_KEYS),
      fc.constantFrom(1e-200, 0.1, 1, 2.5, 3, 8, 16, 40, 500, 1e7),
      { maxKeys: 4 },
    ),
    plantRoom: fc.constantFrom('basement', 'basement', 'roof'),
    tinyBoilers: fc.constantFrom(false, false, false, true),
    noOccupants: fc.constantFrom(false, false, false, true),
    rooms: fc.constantFrom('none', 'none', 'withBathroom', 'withBathroom', 'lossless'),
  })
  .map(({ facts, overrides, plant, water, fluid, capacities, plantRoom, tinyBoilers, noOccupants, rooms }) => {
    const project = plantOf({
      ...facts,
      ...overrides,
      plant: { ...plant, fluid, capacities },
      emitters: water,
      network: { plantRoom },
      basis: tinyBoilers ? { ...DEFAULT_BASIS, boilerSizesKw: [1] } : DEFAULT_BASIS,
    });
    const [first, ...others] = project.apartments;
    if (noOccupants) project.apartments = [{ ...first, occupants: null }, ...others];
    if (rooms === 'none') return project;
    const room =
      rooms === 'lossless'
        ? { ...newRoom('r1', 'living', facts.areaM2), heatLossW: 0 }
        : newRoom('r1', 'bathroom', facts.areaM2 / 4);
    return editLayout(first.id, 'likeFlats', replaceRooms([room]))(project);
  });
