import fc from 'fast-check';

import { PIPE_SERIES_IDS } from '@/core/data/pipes';
import { reshape } from '@/core/project/building';
import { editLayout, replaceRooms } from '@/core/project/layoutEdits';
import { editNetwork, PLANT_ROOMS } from '@/core/project/network';
import { FLUIDS } from '@/core/project/plant';
import { likeliestType, typicalRooms } from '@/core/project/typicalRooms';

import { block } from '../../support/projects';

export const HEATING = {
  underfloor: { ufhEnabled: true, radiatorsEnabled: false },
  radiator: { ufhEnabled: false, radiatorsEnabled: true },
  mixed: { ufhEnabled: true, radiatorsEnabled: true },
};

/** Gives a unit, and those like it, the usual rooms. With both systems on, its bathrooms then have radiators. */
export function withRooms(project, unit = project.apartments[0]) {
  return editLayout(unit.id, 'likeFlats', replaceRooms(typicalRooms(likeliestType(unit.areaM2), unit)))(project);
}

const whole = (min, max) => fc.integer({ min, max });
const sometimes = (value) => fc.option(value, { freq: 2 });

const shapes = fc.oneof(
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('house'), storeys: whole(1, 3) }) },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('block'),
      floors: fc.array(fc.record({ flats: whole(1, 6), shops: whole(0, 1) }), { minLength: 1, maxLength: 9 }),
    }),
  },
);

const settings = fc.record({
  plantRoom: fc.constantFrom(...PLANT_ROOMS),
  risers: sometimes(whole(1, 8)),
  mains: sometimes(whole(1, 3)),
  floorHeightM: sometimes(whole(3, 5)),
  mainLengthM: sometimes(whole(1, 120)),
  branchLengthM: sometimes(whole(1, 30)),
  riserSeries: fc.constantFrom(...PIPE_SERIES_IDS),
  branchSeries: fc.constantFrom(...PIPE_SERIES_IDS),
  riserGradientPaM: sometimes(whole(50, 400)),
  heatMeterKpa: sometimes(whole(0, 25)),
  fittingsPct: sometimes(whole(0, 200)),
});

/** Houses and uneven blocks in any climate, with flats that differ, some of them with rooms. */
export function buildings(heating) {
  return fc
    .record({
      shape: shapes,
      areasM2: fc.array(whole(25, 320), { minLength: 1, maxLength: 7 }),
      provinceCode: fc.constantFrom('06', '07', '25', '34', '35'),
      insulation: fc.constantFrom('none', 'old', 'current'),
      fluid: fc.constantFrom('water', ...FLUIDS),
      glycolPct: whole(10, 50),
      exchangerEnabled: fc.boolean(),
      hasRooms: fc.boolean(),
      network: settings,
    })
    .map(({ shape, areasM2, fluid, glycolPct, hasRooms, network, ...facts }) => {
      const apartments = reshape([], shape, { flat: 1, shop: 1, house: 1 }).map((unit, index) => ({
        ...unit,
        areaM2: areasM2[index % areasM2.length],
      }));
      const bare = block({ ...facts, ...HEATING[heating], apartments });
      const project = editNetwork(network)({ ...bare, plant: { ...bare.plant, fluid, glycolPct } });
      return hasRooms || heating === 'mixed' ? withRooms(project, apartments.at(-1)) : project;
    });
}

export const anyBuilding = fc.oneof(...Object.keys(HEATING).map(buildings));

export function circuitsOf({ network }) {
  return [network.ufh, network.radiators].filter(Boolean);
}
