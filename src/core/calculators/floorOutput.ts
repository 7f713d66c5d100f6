import {
  floorOutput as outputOf,
  floorOutputSteps,
  supplyForOutputC,
  surfaceStep,
  type FloorBuildUp,
  type FloorConditions,
} from '@/core/formulas/floorOutput';
import { positive } from '@/core/numberRule';
import { EMITTER_RULES, SPACINGS_CM } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import { acceptsEmitter, WARM_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import { acceptsFloor, BUILD_UP_INPUTS, COVERING_INPUTS, ROOM_C, SPACING_CM } from './floorInputs';
import type { ResultTable } from './pictures';

function spacingTable(floor: FloorBuildUp & FloorConditions): ResultTable {
  const spacingsCm = [...new Set([...SPACINGS_CM, 30, floor.spacingCm])].sort((a, b) => a - b);
  return {
    first: 'spacingCm',
    columns: [
      { name: 'outputWm2', unit: 'Wm2' },
      { name: 'limitWm2', unit: 'Wm2' },
      { name: 'surfaceC', unit: 'C' },
    ],
    rows: spacingsCm.flatMap((spacingCm) => {
      const output = outputOf({ ...floor, spacingCm }, floor)!;
      const cells = [output.outputWm2, output.limitWm2, output.surfaceC];
      return output.khWm2K > 0 ? [{ name: q(spacingCm, 'cm'), cells, marked: spacingCm === floor.spacingCm }] : [];
    }),
  };
}

export const floorOutput = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        spacingCm: SPACING_CM,
        covering: COVERING_INPUTS.covering,
        supplyC: { ...WARM_C, assumed: 40, usual: [25, 55] },
        returnC: { ...WARM_C, assumed: (known): number => Number(known.supplyC) - EMITTER_RULES.floorDeltaTK.assumed },
      },
    ),
    roomC: ROOM_C,
    areaM2: { ...positive('m2', 100_000), detail: true },
    ...sharing({ group: 'floor' }, { coveringM2KW: COVERING_INPUTS.coveringM2KW, ...BUILD_UP_INPUTS }),
  },
  outputs: { khWm2K: 'Wm2K', excessK: 'K', outputWm2: 'Wm2', limitWm2: 'Wm2', surfaceC: 'C', outputW: 'W' },
  answer: ['outputWm2'],
  figures: ['surfaceC', 'limitWm2'],
  calculate(values, sheet) {
    const { supplyC, returnC, roomC, areaM2 } = values;
    if (!acceptsEmitter(sheet, values) || !acceptsFloor(sheet, values)) return;
    const output = outputOf(values, values)!;
    sheet.borrow([...floorOutputSteps(values, values), surfaceStep(output.outputWm2, roomC)], {
      floorCoefficient: 'khWm2K',
      logExcess: 'excessK',
      floorOutput: 'outputWm2',
      floorLimit: 'limitWm2',
      floorSurface: 'surfaceC',
    });
    if (exceeds(output.outputWm2, output.limitWm2)) {
      const params = { limit: q(output.limitWm2, 'Wm2'), surface: q(values.maxSurfaceC, 'C') };
      const coolerC = Math.floor(supplyForOutputC(output, output.limitWm2, roomC, supplyC - returnC));
      // A typed return would stay where it is, and the cure would miss.
      const curable = coolerC > roomC + supplyC - returnC && sheet.isAssumed('returnC');
      sheet.warn('floorTooWarm', params, curable ? { cure: { input: 'supplyC', value: coolerC } } : {});
    }

    sheet.beginDetail();
    sheet.table = spacingTable(values);
    if (areaM2 === undefined) return;
    sheet.work(
      'outputW',
      '{q} × {A}',
      { q: q(output.outputWm2, 'Wm2'), A: q(areaM2, 'm2') },
      output.outputWm2 * areaM2,
    );
  },
});
