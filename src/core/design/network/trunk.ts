import type { FluidProperties } from '@/core/formulas/fluid';
import { networkValue, type NetworkSettings } from '@/core/project/network';

import { groupOf, mainCountOf, type Placement } from './placement';
import { isOverLimits, pairVolumeL, Sizer, type Run, type RunKind } from './runs';
import { RUN_PLACES, type TypedSizes } from './typedSizes';

/** The mains and risers of one circuit. */
export interface Trunk {
  /** By riser: the stretch of main that leads to it. Null where no water passes. */
  mains: (Run | null)[];
  /** By tee: the stretch of riser that leads to it. Null where no water passes. */
  risers: (Run | null)[];
  /** By tee: the drop from the plant room to it and back. */
  teeKpa: Float64Array;
  /** At each riser's foot. */
  riserFlowsM3h: number[];
  volumeL: number;
  anyOverLimits: boolean;
  /** Sizes a main for any flow. */
  mainSizer: Sizer;
}

/** The floor that a riser reaches after so many others: upwards from a basement, downwards from a roof. */
export function floorAlongRiser(passed: number, floors: number, { plantRoom }: NetworkSettings): number {
  return plantRoom === 'roof' ? floors - 1 - passed : passed;
}

/** Whether this riser is the first on its main, which then comes straight from the plant room. */
function startsMain(riser: number, risers: number, mains: number): boolean {
  return riser === 0 || groupOf(riser, risers, mains) !== groupOf(riser - 1, risers, mains);
}

/** Adds the flows up from the far ends, then sizes each run and adds the drops up from the plant room. */
export function solveTrunk(
  { floors, risers: riserCount }: Placement,
  teeFlowM3h: Float64Array,
  settings: NetworkSettings,
  fluid: FluidProperties,
  typed: TypedSizes['riser'],
): Trunk {
  const limits = {
    maxVelocityMs: networkValue(settings, 'riserVelocityMs'),
    maxGradientPaM: networkValue(settings, 'riserGradientPaM'),
  };
  const sizerOf = (kind: RunKind): Sizer =>
    new Sizer(kind, settings.riserSeries, limits, fluid, networkValue(settings, 'fittingsPct'));
  const [mainStart, main, riserFoot, riserOn] = [
    sizerOf('mainStart'),
    sizerOf('main'),
    sizerOf('riserFoot'),
    sizerOf('riser'),
  ] as const;
  const floorHeightM = networkValue(settings, 'floorHeightM');
  const mainCount = mainCountOf(settings, riserCount);
  const trunk: Trunk = {
    mains: new Array<Run | null>(riserCount).fill(null),
    risers: new Array<Run | null>(riserCount * floors).fill(null),
    teeKpa: new Float64Array(riserCount * floors),
    riserFlowsM3h: new Array<number>(riserCount).fill(0),
    volumeL: 0,
    anyOverLimits: false,
    mainSizer: mainStart,
  };
  const counted = (run: Run): Run => {
    trunk.volumeL += pairVolumeL(run.lengthM, run.size);
    trunk.anyOverLimits ||= isOverLimits(run);
    return run;
  };

  let mainM3h = 0;
  for (let riser = riserCount - 1; riser >= 0; riser--) {
    const typedHere = typed.get(String(riser));
    let riserM3h = 0;
    for (let passed = floors - 1; passed >= 0; passed--) {
      const floor = floorAlongRiser(passed, floors, settings);
      const tee = riser * floors + floor;
      riserM3h += teeFlowM3h[tee]!;
      if (riserM3h === 0) continue;
      const sizer = passed === 0 ? riserFoot : riserOn;
      trunk.risers[tee] = counted(sizer.run(riserM3h, floorHeightM, typedHere?.get(RUN_PLACES.floor(floor))));
    }
    trunk.riserFlowsM3h[riser] = riserM3h;
    mainM3h += riserM3h;
    const first = startsMain(riser, riserCount, mainCount);
    if (mainM3h > 0) {
      const lengthM = networkValue(settings, first ? 'mainLengthM' : 'riserSpacingM');
      trunk.mains[riser] = counted((first ? mainStart : main).run(mainM3h, lengthM, typedHere?.get(RUN_PLACES.main)));
    }
    if (first) mainM3h = 0;
  }

  let mainKpa = 0;
  for (let riser = 0; riser < riserCount; riser++) {
    if (startsMain(riser, riserCount, mainCount)) mainKpa = 0;
    mainKpa += trunk.mains[riser]?.dropKpa ?? 0;
    let reachedKpa = mainKpa;
    for (let passed = 0; passed < floors; passed++) {
      const tee = riser * floors + floorAlongRiser(passed, floors, settings);
      reachedKpa += trunk.risers[tee]?.dropKpa ?? 0;
      trunk.teeKpa[tee] = reachedKpa;
    }
  }
  return trunk;
}
