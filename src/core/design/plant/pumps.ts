import { PIPE_SERIES } from '@/core/data/pipes';
import { heatingFluid } from '@/core/design/heatingFluid';
import { fluidProperties } from '@/core/formulas/fluid';
import { smallestPipe } from '@/core/formulas/pipeSizing';
import { pumpHeadM, pumpHeadSteps, USUAL_GRADIENT_PA_M } from '@/core/formulas/pump';
import { sumOf } from '@/core/lists';
import { plantValue } from '@/core/project/plant';
import type { Project } from '@/core/project/project';
import { mapValues } from '@/core/records';
import { q, type Quantity, type Unit } from '@/core/units';
import { step, sumFormula, type Step } from '@/core/working';

import type { EquipmentStepCode } from './codes';
import type { Equipment, EquipmentKind } from './equipment';
import { assign, checkCapacity, installed, roundUp, type Sizing } from './sizing';

export interface PumpDuty {
  flowM3h: number;
  headM: number;
}

/** A pump at its duty, which the user may replace by the flow and head of the one that they have chosen. */
export function pump(project: Project, kind: EquipmentKind, duty: PumpDuty, sizing: Sizing): Equipment {
  const flow = assign(project, kind, 'flow', { need: duty.flowM3h, suggested: roundUp(duty.flowM3h) });
  const head = assign(project, kind, 'head', { need: duty.headM, suggested: roundUp(duty.headM) });
  return installed(kind, {
    ...sizing,
    figures: { flow: q(flow.value, 'm3h'), head: q(head.value, 'mWC'), ...sizing.figures },
    need: q(duty.flowM3h * (sizing.count ?? 1), 'm3h'),
    capacities: [flow, head],
    findings: [...(sizing.findings ?? []), ...checkCapacity(kind, flow), ...checkCapacity(kind, head)],
  });
}

/** Amounts that are added up, each under the symbol that the working gives it. */
export type Addends = Record<string, number>;

export const addedUp = (addends: Addends): number => sumOf(Object.values(addends), (value) => value);

export function sumStep(code: EquipmentStepCode, addends: Addends, unit: Unit): Step<EquipmentStepCode> {
  const terms = mapValues(addends, (value) => q(value, unit));

  const total = q(addedUp(addends), unit);
  return Object.keys(terms).length > 1 ? step(code, sumFormula(terms), terms, total) : step(code, null, {}, total);
}

/** The drops that every heating pump meets in the plant room, in kPa. A separator's is too small to count. */
export function commonDrops({ plant, exchangerEnabled }: Project): Addends {
  const valves = { Δpf: plantValue(plant, 'fittingsDropKpa') };
  return exchangerEnabled ? { ...valves, Δpx: plantValue(plant, 'exchangerDropKpa') } : valves;
}

/** The head of a pump whose pipes are not in the network, from their length and the drops of its components. */
export function estimatedHead(
  lengthM: number,
  dropsKpa: Addends,
  dropsCode: EquipmentStepCode,
): { headM: number; steps: () => Step<EquipmentStepCode>[] } {
  const componentsKpa = addedUp(dropsKpa);
  return {
    headM: pumpHeadM({ lengthM }, componentsKpa),
    steps: () => [sumStep(dropsCode, dropsKpa, 'kPa'), ...pumpHeadSteps({ lengthM }, componentsKpa)],
  };
}

const PLANT_PIPE_LIMITS = { maxVelocityMs: 1.5, maxGradientPaM: USUAL_GRADIENT_PA_M };

/** The steel pipe for a flow inside the plant room; null beyond the largest. */
export function plantPipeDn(project: Project, flowM3h: number, tempC: number): number | null {
  const fluid = fluidProperties(heatingFluid(project), tempC);
  return smallestPipe(PIPE_SERIES.steel, flowM3h, fluid, PLANT_PIPE_LIMITS)?.dn ?? null;
}

export const dnFigure = (dn: number | null): { dn?: Quantity } => (dn === null ? {} : { dn: q(dn) });
