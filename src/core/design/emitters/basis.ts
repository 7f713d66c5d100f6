import { ROUGHNESS_MM } from '@/core/data/pipes';
import { heatingFluid } from '@/core/design/heatingFluid';
import type { Loads } from '@/core/design/loads';
import { floorCharacteristic, type FloorBuildUp, type FloorCharacteristic } from '@/core/formulas/floorOutput';
import { fluidProperties, glycolFlowFactor, type FluidProperties } from '@/core/formulas/fluid';
import { ratedFrom9070 } from '@/core/formulas/radiator';
import { memoByIdentity } from '@/core/memo';
import { emitterValue } from '@/core/project/emitterSettings';
import type { Project } from '@/core/project/project';
import { SPACINGS_CM, type Covering, type EmitterSettings, type SpacingCm } from '@/core/project/rooms';

export interface FloorPipe {
  outerMm: number;
  wallMm: number;
  boreMm: number;
  roughnessMm: number;
}

function floorPipeOf(size: EmitterSettings['floorPipe']): FloorPipe {
  const [outerMm, wallMm] = size.split('x').map(Number) as [number, number];
  return { outerMm, wallMm, boreMm: outerMm - 2 * wallMm, roughnessMm: ROUGHNESS_MM.plastic };
}

/**
 * While the supply temperature is calculated, loops take their friction here. Otherwise an edit to the hardest room
 * would change every flat in the building; 10 K either way moves a loop's drop by about 5 %.
 */
const USUAL_FLOOR_WATER_C = 40;

export interface FloorBasis {
  /** The typed supply temperature, or else the highest that the calculated one may reach. */
  highestSupplyC: number;
  deltaTK: number;
  frictionC: number;
  fluid: FluidProperties;
  glycolFactor: number;
  pipe: FloorPipe;
  screedMm: number;
  screedWmK: number;
  coveringsM2KW: Record<Covering, number>;
  widestSpacingCm: SpacingCm;
  maxLoopDropKpa: number;
}

export interface RadiatorBasis {
  supplyC: number;
  returnC: number;
  glycolFactor: number;
  /** At 50 K. */
  ratedWm: number;
  exponent: number;
  maxLengthMm: number;
  litresPerM: number;
  areaPerRadiatorM2: number;
}

/** All that a flat's emitters rest on beside its load, as plain values. A system that is switched off is null. */
export interface EmitterBasis {
  /** A typed project load over the calculated one. */
  loadScale: number;
  supplyLenM: number;
  bathroomRadiators: boolean;
  floor: FloorBasis | null;
  radiators: RadiatorBasis | null;
}

function floorBasisOf(project: Project): FloorBasis {
  const { emitters } = project;
  const deltaTK = emitterValue(emitters, 'floorDeltaTK');
  const frictionC = emitters.floorSupplyC === null ? USUAL_FLOOR_WATER_C : emitters.floorSupplyC - deltaTK / 2;
  return {
    highestSupplyC: emitters.floorSupplyC ?? emitterValue(emitters, 'floorMaxSupplyC'),
    deltaTK,
    frictionC,
    fluid: fluidProperties(heatingFluid(project), frictionC),
    glycolFactor: glycolFlowFactor(heatingFluid(project), frictionC),
    pipe: floorPipeOf(emitters.floorPipe),
    screedMm: emitterValue(emitters, 'screedMm'),
    screedWmK: emitterValue(emitters, 'screedWmK'),
    coveringsM2KW: {
      tile: emitterValue(emitters, 'tileM2KW'),
      parquet: emitterValue(emitters, 'parquetM2KW'),
      carpet: emitterValue(emitters, 'carpetM2KW'),
    },
    widestSpacingCm: emitters.widestSpacingCm,
    maxLoopDropKpa: emitterValue(emitters, 'maxLoopDropKpa'),
  };
}

/** The typed W/m where it is stated for 90/70/20; the assumed figure is always for 75/65/20. */
export function ratedFor9070Wm({ radiatorRating, radiatorRatedWm }: EmitterSettings): number | null {
  return radiatorRating === '90/70' ? radiatorRatedWm : null;
}

function radiatorBasisOf(project: Project): RadiatorBasis {
  const { emitters } = project;
  const supplyC = emitterValue(emitters, 'radiatorSupplyC');
  const returnC = emitterValue(emitters, 'radiatorReturnC');
  const exponent = emitterValue(emitters, 'radiatorExponent');
  const printedWm = ratedFor9070Wm(emitters);
  return {
    supplyC,
    returnC,
    glycolFactor: glycolFlowFactor(heatingFluid(project), (supplyC + returnC) / 2),
    ratedWm: printedWm === null ? emitterValue(emitters, 'radiatorRatedWm') : ratedFrom9070(printedWm, exponent),
    exponent,
    maxLengthMm: emitterValue(emitters, 'radiatorMaxLengthMm'),
    litresPerM: emitterValue(emitters, 'radiatorLitresPerM'),
    areaPerRadiatorM2: emitterValue(emitters, 'areaPerRadiatorM2'),
  };
}

/** So many different flats are solved again within an edit's time. */
const MOST_FLATS_SCALED_EXACTLY = 200;
const SCALE_STEP = 1.001;
const distinctCount = memoByIdentity((flats: Loads['flats']) => new Set(flats).size);

/**
 * Any room's edit moves the exact scale, and with it every flat. Where many flats differ it therefore goes up to the
 * next step of 0.1 %, which one room seldom crosses.
 */
function loadScaleOf({ loadKw, flats }: Loads): number {
  const exact = loadKw.value / loadKw.calculated;
  if (exact === 1 || distinctCount(flats) <= MOST_FLATS_SCALED_EXACTLY) return exact;
  return SCALE_STEP ** Math.ceil(Math.log(exact) / Math.log(SCALE_STEP));
}

export function emitterBasisOf(project: Project, loads: Loads): EmitterBasis {
  return {
    loadScale: loadScaleOf(loads),
    supplyLenM: emitterValue(project.emitters, 'supplyLenM'),
    bathroomRadiators: project.emitters.bathroomRadiators,
    floor: project.ufhEnabled ? floorBasisOf(project) : null,
    radiators: project.radiatorsEnabled ? radiatorBasisOf(project) : null,
  };
}

export function buildUpOf(basis: FloorBasis, covering: Covering, spacingCm: SpacingCm): FloorBuildUp {
  const { pipe, screedMm, screedWmK } = basis;
  const coveringM2KW = basis.coveringsM2KW[covering];
  return { spacingCm, coveringM2KW, pipeOuterMm: pipe.outerMm, pipeWallMm: pipe.wallMm, screedMm, screedWmK };
}

type BySpacing = Record<SpacingCm, FloorCharacteristic>;

/** A project has only twelve kinds of floor, however many rooms it has. */
export const floorsOf = memoByIdentity((basis: FloorBasis): Record<Covering, BySpacing> => {
  const under = (covering: Covering) =>
    Object.fromEntries(SPACINGS_CM.map((cm) => [cm, floorCharacteristic(buildUpOf(basis, covering, cm))])) as BySpacing;
  return { tile: under('tile'), parquet: under('parquet'), carpet: under('carpet') };
});
