import type { EmitterCircuit, Emitters } from '@/core/design/emitters/types';
import { heatingFluid } from '@/core/design/heatingFluid';
import { CIRCUIT_KEYS, type CircuitKey } from '@/core/design/network/types';
import { overridable, type Overridable } from '@/core/design/results';
import { flowForLoad, USUAL_DELTA_TK } from '@/core/formulas/flow';
import { glycolFlowFactor } from '@/core/formulas/fluid';
import { mixerFlows } from '@/core/formulas/mixing';
import { STORE_C } from '@/core/formulas/storedHeat';
import { sumOf } from '@/core/lists';
import { PLANT_RULES, plantValue } from '@/core/project/plant';
import type { Project } from '@/core/project/project';
import { atLeast, ceilTolerant, exceeds } from '@/core/tolerance';

import type { PlantInputs } from './sizing';

const USUAL_SUPPLY_C = 80;
/** A coil needs water this warm to bring the tank to its temperature at all, and this warm to do it in good time. */
export const LEAST_COIL_C = STORE_C + 5;
const WANTED_COIL_C = STORE_C + 10;

export type BranchKey = CircuitKey | 'tank';

/** What one circuit takes from the building's header. */
export interface Branch {
  key: BranchKey;
  heatKw: number;
  flowM3h: number;
  returnC: number;
}

/** Branches that run at the same time. */
export interface HeaderLoad {
  branches: Branch[];
  heatKw: number;
  flowM3h: number;
  /** Of their returns, mixed. */
  returnC: number;
}

/** The temperatures in the plant room at design load, and the flows that follow from them. */
export interface Water {
  boilerSupplyC: Overridable;
  boilerReturnC: Overridable;
  /** What the circuits are fed with: the boilers' supply, less the exchanger's approach. */
  headerC: number;
  /** Circuits that need warmer water than the header has. */
  tooCoolFor: BranchKey[];
  /** Null unless the tank is sized and the header can heat it. */
  tankBranch: Branch | null;
  /** Heating and hot water, apart with priority and together without. Empty while a circuit is too cool. */
  loads: HeaderLoad[];
  /** Null without a load. */
  warmestReturnC: number | null;
}

/** The fluid's flow factor between two temperatures. */
export function flowFactor(project: Project, supplyC: number, returnC: number): number {
  return glycolFlowFactor(heatingFluid(project), (supplyC + returnC) / 2);
}

/** While the tank is on, the header stays hot all year, and the radiators can follow the weather only by mixing. */
export function radiatorsAlwaysMixed(project: Project): boolean {
  return project.tankEnabled || project.plant.radiatorMixer;
}

export function hottestCircuitC({ ufh, radiators }: Emitters): number {
  return Math.max(ufh?.supplyC ?? 0, radiators?.supplyC ?? 0);
}

/** Radiators on their own run straight from the header, at their own temperature. */
function suggestedSupplyC(project: Project, emitters: Emitters, approachK: number): number {
  const neededC = Math.max(hottestCircuitC(emitters), project.tankEnabled ? WANTED_COIL_C : 0) + approachK;
  const direct = emitters.radiators !== null && !radiatorsAlwaysMixed(project);
  return Math.min(direct ? neededC : Math.max(neededC, USUAL_SUPPLY_C), PLANT_RULES.boilerSupplyC.max);
}

/** 20 K down, but never so far that the boilers pass less water than the building takes, or the exchanger crosses. */
function suggestedReturnC(supplyC: number, leastC: number): number {
  const wholeC = ceilTolerant(leastC);
  return Math.max(supplyC - USUAL_DELTA_TK, PLANT_RULES.boilerReturnC.min, wholeC < supplyC ? wholeC : leastC);
}

function circuitBranch(key: CircuitKey, circuit: EmitterCircuit, headerC: number): Branch | null {
  const { flowM3h, supplyC, returnC, heatKw } = circuit;
  const flows = mixerFlows({ flowM3h, supplyC, returnC, headerC });
  return flows && { key, heatKw, flowM3h: flows.hotM3h, returnC };
}

function tankBranchOf(project: Project, heatKw: number, headerC: number): Branch {
  const deltaTK = plantValue(project.plant, 'coilDeltaTK');
  const returnC = headerC - deltaTK;
  return { key: 'tank', heatKw, flowM3h: flowForLoad(heatKw, deltaTK, flowFactor(project, headerC, returnC)), returnC };
}

function headerLoad(branches: Branch[]): HeaderLoad {
  const flowM3h = sumOf(branches, (branch) => branch.flowM3h);
  const returnC = sumOf(branches, (branch) => branch.flowM3h * branch.returnC) / flowM3h;
  return { branches, heatKw: sumOf(branches, (branch) => branch.heatKw), flowM3h, returnC };
}

export function designWater({ project, draft, emitters }: PlantInputs): Water {
  const approachK = project.exchangerEnabled ? plantValue(project.plant, 'approachK') : 0;
  const boilerSupplyC = overridable(suggestedSupplyC(project, emitters, approachK), project.plant.boilerSupplyC);
  const headerC = boilerSupplyC.value - approachK;

  const tooCoolFor: BranchKey[] = [];
  const heating: Branch[] = [];
  for (const key of CIRCUIT_KEYS) {
    const circuit = emitters[key];
    const branch = circuit && circuitBranch(key, circuit, headerC);
    if (branch) heating.push(branch);
    else if (circuit) tooCoolFor.push(key);
  }
  const heatsTank = atLeast(headerC, LEAST_COIL_C);
  if (project.tankEnabled && !heatsTank) tooCoolFor.push('tank');
  const reheatKw = draft.tank?.size?.reheatKw.value;
  const tankBranch = reheatKw !== undefined && heatsTank ? tankBranchOf(project, reheatKw, headerC) : null;

  const hotWater = tankBranch ? [tankBranch] : [];
  const together = project.hotWaterMode === 'parallel' ? [[...heating, ...hotWater]] : [heating, hotWater];
  const loads = tooCoolFor.length > 0 ? [] : together.filter((branches) => branches.length > 0).map(headerLoad);
  const warmestReturnC = loads.length > 0 ? Math.max(...loads.map(({ returnC }) => returnC)) : null;
  const returnC = suggestedReturnC(boilerSupplyC.value, (warmestReturnC ?? 0) + approachK);
  const boilerReturnC = overridable(returnC, project.plant.boilerReturnC);
  return { boilerSupplyC, boilerReturnC, headerC, tooCoolFor, tankBranch, loads, warmestReturnC };
}

/** What vessels are sized for: the limit, or the boilers' supply where that is higher. */
export function hottestWaterC({ plant }: Project, { boilerSupplyC }: Water): number {
  return Math.max(plantValue(plant, 'maxWaterC'), boilerSupplyC.value);
}

/** Null where the return is not below the supply. */
export function boilerDeltaTK({ boilerSupplyC, boilerReturnC }: Water): number | null {
  return exceeds(boilerSupplyC.value, boilerReturnC.value) ? boilerSupplyC.value - boilerReturnC.value : null;
}
