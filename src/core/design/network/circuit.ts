import type { FlatEmitters } from '@/core/design/emitters/types';
import { fluidProperties, type Fluid, type FluidProperties } from '@/core/formulas/fluid';
import { kvFor } from '@/core/formulas/valve';
import { memoByIdentity, memoLast } from '@/core/memo';
import type { Apartment } from '@/core/project/building';
import { networkValue, type NetworkSettings } from '@/core/project/network';

import {
  flatRulesOf,
  solveFlat,
  terminalCount,
  type FlatFacts,
  type FlatPipes,
  type FlatRules,
  type FlatSummary,
} from './flatPipes';
import { isHouse, placementOf, riserCountOf, type Placement } from './placement';
import { solveTrunk, type Trunk } from './trunk';
import { typedSizesOf, type SizesByPlace } from './typedSizes';
import type { CircuitKey } from './types';

/** One circuit, sized and balanced, as numbers. `detail.ts` turns any part of it into something to show. */
export interface Solution {
  key: CircuitKey;
  apartments: readonly Apartment[];
  emitters: readonly FlatEmitters[];
  settings: NetworkSettings;
  rules: FlatRules;
  placement: Placement;
  trunk: Trunk;
  /** In the order of the apartments; null for one that is not on this circuit. */
  flats: (FlatSummary | null)[];
  /** The setting of each flat's balancing valve; null for a house, which needs none. */
  flatValveKv: Float64Array | null;
  flowM3h: number;
  dropKpa: number;
  volumeL: number;
  flatCount: number;
  criticalFlat: number;
  /** The most that any flat's valve has to take. */
  hardestValveKpa: number;
  /** The smallest setting of any loop's or radiator's valve. */
  finestKv: number;
  anyOverLimits: boolean;
}

const pipesBySummary = new WeakMap<FlatSummary, FlatPipes>();

/** A flat's own pipes and settings; null for one that is not on this circuit. Like flats share the result. */
export function flatPipesOf(solution: Solution, flat: number): FlatPipes | null {
  const summary = solution.flats[flat];
  if (!summary) return null;
  let pipes = pipesBySummary.get(summary);
  if (!pipes) {
    const emitters = solution.emitters[flat]!;
    const valveKv = new Float64Array(terminalCount(emitters, solution.key));
    pipes = solveFlat(emitters, solution.rules, valveKv, typedSizesIn(solution, flat));
    pipesBySummary.set(summary, pipes);
  }
  return pipes;
}

export function typedSizesIn({ key, settings, apartments }: Solution, flat: number): SizesByPlace | undefined {
  return typedSizesOf(settings.sizes)[key].flat.get(apartments[flat]!.id);
}

/** Keeps solved flats for as long as the rules stay the same, so that an edit costs only the flats that it changes. */
function flatSolver(facts: FlatFacts) {
  const rules = flatRulesOf(facts);
  let valveKv = new Float64Array(0);
  // Only the summary is kept: holding every pipe of every flat costs more than solving the few that are looked at again.
  const summarise = (flat: FlatEmitters, typed?: SizesByPlace): FlatSummary | null => {
    const count = terminalCount(flat, facts.circuit);
    if (count > valveKv.length) valveKv = new Float64Array(2 * count);
    return count === 0 ? null : solveFlat(flat, rules, valveKv, typed).summary;
  };
  const plain = memoByIdentity(summarise);
  const withSizes = memoByIdentity((typed: SizesByPlace) => memoLast((flat: FlatEmitters) => summarise(flat, typed)));
  return { facts, rules, plain, withSizes };
}

function flatFactsOf(
  circuit: CircuitKey,
  settings: NetworkSettings,
  fluid: FluidProperties,
  house: boolean,
): FlatFacts {
  return {
    circuit,
    fluid,
    branchSeries: settings.branchSeries,
    leadSeries: settings.leadSeries,
    maxVelocityMs: networkValue(settings, 'flatVelocityMs'),
    maxGradientPaM: networkValue(settings, 'flatGradientPaM'),
    fittingsPct: networkValue(settings, 'fittingsPct'),
    branchLengthM: networkValue(settings, 'branchLengthM'),
    feedLengthM: networkValue(settings, 'feedLengthM'),
    floorHeightM: networkValue(settings, 'floorHeightM'),
    heatMeterKpa: house ? 0 : networkValue(settings, 'heatMeterKpa'),
    loopValveKv: networkValue(settings, 'loopValveKv'),
    radiatorValveKpa: networkValue(settings, 'radiatorValveKpa'),
  };
}

function sameFacts(a: FlatFacts, b: FlatFacts): boolean {
  return (Object.keys(a) as (keyof FlatFacts)[]).every((name) => a[name] === b[name]);
}

type SolveCircuit = (
  apartments: readonly Apartment[],
  emitters: readonly FlatEmitters[],
  settings: NetworkSettings,
  fluid: Fluid,
  meanC: number,
) => Solution;

/** Each circuit has its own solver, because each remembers its last flats. At least one flat is on the circuit. */
export function circuitSolver(key: CircuitKey): SolveCircuit {
  const propertiesOf = memoLast(fluidProperties);
  let solver: ReturnType<typeof flatSolver> | undefined;

  return (apartments, emitters, settings, fluidKind, meanC) => {
    const fluid = propertiesOf(fluidKind, meanC);
    const house = isHouse(apartments);
    const facts = flatFactsOf(key, settings, fluid, house);
    if (!solver || !sameFacts(solver.facts, facts)) solver = flatSolver(facts);
    const { rules, plain, withSizes } = solver;
    const typed = typedSizesOf(settings.sizes)[key];
    const anyTyped = typed.flat.size > 0;
    const placement = placementOf(apartments, riserCountOf(apartments, settings).value);
    const { teeOfFlat } = placement;
    const count = apartments.length;

    const flats = new Array<FlatSummary | null>(count).fill(null);
    const teeFlowM3h = new Float64Array(placement.risers * placement.floors);
    let flowM3h = 0;
    let volumeL = 0;
    let flatCount = 0;
    let finestKv = Infinity;
    let anyOverLimits = false;
    for (let index = 0; index < count; index++) {
      const typedHere = anyTyped && typed.flat.get(apartments[index]!.id);
      const flat = (typedHere ? withSizes(typedHere) : plain)(emitters[index]!);
      if (!flat) continue;
      flats[index] = flat;
      teeFlowM3h[teeOfFlat[index]!]! += flat.flowM3h;
      flowM3h += flat.flowM3h;
      volumeL += flat.volumeL;
      anyOverLimits ||= flat.anyOverLimits;
      if (flat.finestKv < finestKv) finestKv = flat.finestKv;
      flatCount++;
    }

    const trunk = solveTrunk(placement, teeFlowM3h, settings, fluid, typed.riser);
    const { teeKpa } = trunk;
    let worstKpa = 0;
    let easiestKpa = Infinity;
    let criticalFlat = 0;
    for (let index = 0; index < count; index++) {
      const flat = flats[index];
      if (!flat) continue;
      const pathKpa = teeKpa[teeOfFlat[index]!]! + flat.dropKpa;
      if (pathKpa < easiestKpa) easiestKpa = pathKpa;
      if (pathKpa > worstKpa) {
        worstKpa = pathKpa;
        criticalFlat = index;
      }
    }

    const dropKpa = worstKpa + (house ? 0 : networkValue(settings, 'flatValveKpa'));
    const flatValveKv = house ? null : new Float64Array(count);
    for (let index = 0; flatValveKv && index < count; index++) {
      const flat = flats[index];
      if (!flat) continue;
      const valveKpa = dropKpa - teeKpa[teeOfFlat[index]!]! - flat.dropKpa;
      flatValveKv[index] = kvFor(flat.flowM3h, valveKpa, fluid.densityKgM3);
    }

    return {
      key,
      apartments,
      emitters,
      settings,
      rules,
      placement,
      trunk,
      flats,
      flatValveKv,
      flowM3h,
      dropKpa,
      volumeL: volumeL + trunk.volumeL,
      flatCount,
      criticalFlat,
      hardestValveKpa: dropKpa - easiestKpa,
      finestKv,
      anyOverLimits: anyOverLimits || trunk.anyOverLimits,
    };
  };
}
