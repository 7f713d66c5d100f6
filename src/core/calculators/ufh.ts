import { floorOutput, floorOutputSteps, supplyForOutputC } from '@/core/formulas/floorOutput';
import { litreFlowStep } from '@/core/formulas/flow';
import { fluidProblem, fluidProperties } from '@/core/formulas/fluid';
import { frictionSteps, litresPerMetre, pipeDropStep, velocityMs } from '@/core/formulas/friction';
import { ROUGHNESS_MM } from '@/core/data/pipes';
import {
  loopSteps,
  manifoldCountStep,
  manifoldGroups,
  MAX_LOOP_M,
  MAX_PORTS,
  MIN_PORTS,
  portsFor,
  splitLoops,
} from '@/core/formulas/loops';
import { groupsOf } from '@/core/lists';
import { positive, wholeNumber } from '@/core/numberRule';
import { BUILDING_RULES } from '@/core/project/building';
import { EMITTER_RULES } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import { DELTA_TK, flowFactorOf, FLUID_INPUTS, fluidOf, LOAD_W, roundedUp, WARM_C } from './commonInputs';
import { calculator, sharing, type SheetOf, type Values } from './declaration';
import { acceptsFloor, BUILD_UP_INPUTS, COVERING_INPUTS, ROOM_C, SPACING_CM } from './floorInputs';

/** One maker's least velocity, at which a loop still carries its air out. */
const SLOWEST_LOOP_MS = 0.15;
/** Beyond this the manifolds are only counted, since listing them would hold up the keyboard. */
const MAX_NAMED_CIRCUITS = 5000;

const inputs = {
  ...sharing(
    { quick: true },
    {
      areaM2: { ...positive('m2', BUILDING_RULES.areaM2.max), example: 30 },
      spacingCm: SPACING_CM,
      supplyLenM: { unit: 'm', min: 0, max: 500, assumed: EMITTER_RULES.supplyLenM.assumed },
      loadW: { ...LOAD_W, example: 1800 },
    },
  ),
  deltaTK: { ...DELTA_TK, assumed: EMITTER_RULES.floorDeltaTK.assumed, usual: [3, 10] as const },
  ...sharing(
    { group: 'loops' },
    {
      maxLoopM: { unit: 'm', min: 10, max: 1000, assumed: MAX_LOOP_M, usual: [40, 120] },
      maxPorts: { ...wholeNumber(MIN_PORTS, MAX_PORTS), assumed: MAX_PORTS },
      maxDropKpa: { ...positive('kPa', 1000), assumed: EMITTER_RULES.maxLoopDropKpa.assumed, detail: true },
    },
  ),
  ...sharing(
    { group: 'floor', detail: true },
    {
      // It sets the temperature at which glycol is looked up, and with that the flow.
      supplyC: { ...WARM_C, assumed: 45, usual: [25, 55], detail: (known) => known.fluid === 'water' },
      roomC: ROOM_C,
      ...COVERING_INPUTS,
      ...BUILD_UP_INPUTS,
    },
  ),
  ...FLUID_INPUTS,
};

const outputs = {
  circuits: 'none',
  circuitLengthM: 'm',
  pipeM: 'm',
  manifolds: 'none',
  ports: 'name',
  flowLh: 'Lh',
  circuitFlowLh: 'Lh',
  contentL: 'L',
  velocityMs: 'ms',
  dropKpa: 'kPa',
  needWm2: 'Wm2',
  outputWm2: 'Wm2',
  limitWm2: 'Wm2',
} as const;

type UfhValues = Values<typeof inputs>;
type UfhSheet = SheetOf<typeof inputs, typeof outputs>;

const meanC = ({ supplyC, deltaTK }: UfhValues): number => supplyC - deltaTK / 2;

/** "7 + 6", or for many manifolds "3 × 12 + 2 × 11". */
function portsName(groups: number[]): string {
  if (groups.length <= 3) return groups.map(portsFor).join(' + ');
  return [...groupsOf(groups, portsFor)].map(([ports, alike]) => `${alike.length} × ${ports}`).join(' + ');
}

function checkLoop(values: UfhValues, boreMm: number, lengthM: number, flowLh: number, sheet: UfhSheet): void {
  const fluid = fluidOf(values);
  if (fluidProblem(fluid, meanC(values))) return;
  const properties = fluidProperties(fluid, meanC(values));
  const pipe = { boreMm, roughnessMm: Math.min(ROUGHNESS_MM.plastic, boreMm / 4) };
  sheet.borrow(frictionSteps(flowLh / 1000, pipe, properties), { pipeVelocity: 'velocityMs' });
  const drop = sheet.take('dropKpa', pipeDropStep(flowLh / 1000, pipe, properties, lengthM, 0));
  if (exceeds(drop.value, values.maxDropKpa)) sheet.warn('loopDropHigh', { drop, limit: q(values.maxDropKpa, 'kPa') });
  const speedMs = velocityMs(flowLh / 1000, boreMm);
  if (speedMs < SLOWEST_LOOP_MS)
    sheet.note('loopSlow', { velocity: q(speedMs, 'ms'), limit: q(SLOWEST_LOOP_MS, 'ms') });
}

function checkFloor(values: UfhValues, areaM2: number, sheet: UfhSheet): void {
  const { loadW, supplyC, deltaTK, roomC, maxSurfaceC } = values;
  const conditions = { supplyC, returnC: supplyC - deltaTK, roomC, maxSurfaceC };
  const temperatures = { supply: q(supplyC, 'C'), back: q(conditions.returnC, 'C') };
  const output = floorOutput(values, conditions);
  if (!output) return sheet.warn('floorNotChecked', temperatures);
  sheet.borrow(floorOutputSteps(values, conditions), { floorOutput: 'outputWm2', floorLimit: 'limitWm2' });
  const limit = q(output.limitWm2, 'Wm2');
  const tooWarm = () => sheet.warn('floorTooWarm', { limit, surface: q(maxSurfaceC, 'C') });
  if (loadW === undefined) return exceeds(output.outputWm2, limit.value) ? tooWarm() : undefined;

  const need = sheet.work('needWm2', '{Q} / {A}', { Q: q(loadW, 'W'), A: q(areaM2, 'm2') }, loadW / areaM2);
  const bars = [
    { name: 'needWm2', quantity: need },
    { name: 'outputWm2', quantity: q(output.outputWm2, 'Wm2'), chosen: true },
    { name: 'limitWm2', quantity: limit },
  ];
  sheet.picture = { kind: 'bars', bars };
  if (exceeds(need.value, limit.value)) {
    sheet.warn('floorBeyondLimit', { need, limit, short: q(loadW - limit.value * areaM2, 'W') });
  } else if (exceeds(need.value, output.outputWm2)) {
    const warmerC = roundedUp(supplyForOutputC(output, need.value, roomC, deltaTK), 2);
    const cure = warmerC <= inputs.supplyC.usual[1] ? ({ input: 'supplyC', value: warmerC } as const) : undefined;
    sheet.warn('floorShort', { ...temperatures, short: q(loadW - output.outputWm2 * areaM2, 'W') }, { cure });
  } else if (exceeds(output.outputWm2, limit.value)) tooWarm();
}

export const ufh = calculator({
  inputs,
  outputs,
  answer: ['circuits'],
  figures: ['circuitLengthM', 'circuitFlowLh', 'pipeM'],
  calculate(values, sheet) {
    const { areaM2, spacingCm, supplyLenM, maxLoopM, maxPorts, loadW } = values;
    if (!exceeds(maxLoopM, 2 * supplyLenM)) {
      return sheet.refuse('supplyFillsLoop', { half: q(maxLoopM / 2, 'm') }, { at: 'supplyLenM' });
    }
    const factor = flowFactorOf(sheet, values, meanC(values), 'supplyC');
    if (factor === null || !acceptsFloor(sheet, values)) return;
    sheet.ask({ areaM2, loadW });
    if (areaM2 === undefined) return;

    const { count, lengthM } = splitLoops(areaM2, spacingCm, supplyLenM, maxLoopM);
    sheet.borrow(loopSteps(areaM2, spacingCm, supplyLenM, maxLoopM), {
      loopCount: 'circuits',
      loopLength: 'circuitLengthM',
    });
    const L = sheet.work('pipeM', '{n} × {L1}', { n: q(count), L1: q(lengthM, 'm') }, count * lengthM);
    sheet.take('manifolds', manifoldCountStep(count, maxPorts));
    if (count <= MAX_NAMED_CIRCUITS) sheet.state('ports', portsName(manifoldGroups(count, maxPorts)));
    const V = loadW === undefined ? null : sheet.take('flowLh', litreFlowStep(loadW, values.deltaTK, factor));
    const each = V && sheet.work('circuitFlowLh', '{V} / {n}', { V, n: q(count) }, V.value / count);

    sheet.beginDetail();
    const boreMm = values.pipeOuterMm - 2 * values.pipeWallMm;
    sheet.work('contentL', 'π × {D}² / 4000 × {L}', { D: q(boreMm, 'mm'), L }, litresPerMetre(boreMm) * L.value);
    if (each) checkLoop(values, boreMm, lengthM, each.value, sheet);
    checkFloor(values, areaM2, sheet);
  },
});
