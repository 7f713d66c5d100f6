import { PIPE_SERIES, type PipeSeriesId } from '@/core/data/pipes';
import { velocityMs } from '@/core/formulas/friction';
import { highestBy } from '@/core/lists';
import {
  editNetwork,
  NETWORK_RULES,
  networkValue,
  SERIES_SETTINGS,
  setPipeSizes,
  type NetworkSettings,
  type SeriesSetting,
} from '@/core/project/network';
import { atLeast, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import { cure, note, warning, type Cure, type FieldRef } from '../results';
import type { Solution } from './circuit';
import { flatBalance, flatSegments, mainSegment, riserSegment, type Segment } from './detail';
import type { FlatSummary } from './flatPipes';
import { groupOf, mainCountOf, mostUnitsOnAFloor, placeFlats, type Placement } from './placement';
import { isOverLimits, type Run } from './runs';
import { typedSizesOf } from './typedSizes';
import type { CircuitKey, NetworkCureCode, NetworkFinding } from './types';

/** Assumptions, each named in docs/methods/network.md. */
const HIGH_DROP_KPA = 200;
const HARD_THROTTLE_KPA = 50;
const FINEST_PRESET_KV = 0.03;
const PPR_MAX_C = 80;

const at = (field: keyof NetworkSettings | CircuitKey): FieldRef => ({ screen: 'network', field });

function steelCure(settings: NetworkSettings, names: SeriesSetting[]): Cure<NetworkCureCode>[] {
  const changes: Partial<Record<SeriesSetting, PipeSeriesId>> = {};
  for (const name of names) if (settings[name] !== 'steel') changes[name] = 'steel';
  return Object.keys(changes).length > 0 ? [cure('useSteel', {}, editNetwork(changes))] : [];
}

function steelCarries({ sizer, flowM3h }: Run): boolean {
  return atLeast(sizer.capacityM3h(PIPE_SERIES.steel[PIPE_SERIES.steel.length - 1]!), flowM3h);
}

const highestFlow = (runs: readonly Run[]): Run => highestBy(runs, ({ flowM3h }) => flowM3h);

function beyondParams({ sizer, flowM3h, size }: Run): NetworkFinding['params'] {
  return { flow: q(flowM3h, 'm3h'), size: size.label, capacity: q(sizer.capacityM3h(size), 'm3h') };
}

function riserFlowsM3h({ flats }: Solution, { floors, risers, teeOfFlat }: Placement): number[] {
  const flows = new Array<number>(risers).fill(0);
  flats.forEach((flat, index) => (flows[Math.floor(teeOfFlat[index]! / floors)]! += flat?.flowM3h ?? 0));
  return flows;
}

/** The fewest risers and mains, no fewer than now, with which every one of them stays within a capacity. */
function splitThatFits(solution: Solution, capacityM3h: number): { risers: number; mains: number } | null {
  const { apartments, placement, settings, trunk } = solution;
  const fits = (flows: number[]): boolean => atLeast(capacityM3h, Math.max(...flows));
  const fewest = Math.max(placement.risers, Math.floor(solution.flowM3h / capacityM3h));
  for (let risers = fewest; risers <= mostUnitsOnAFloor(apartments); risers++) {
    const riserFlows =
      risers === placement.risers ? trunk.riserFlowsM3h : riserFlowsM3h(solution, placeFlats(apartments, risers));
    if (!fits(riserFlows)) continue;
    for (let mains = mainCountOf(settings, risers); mains <= risers; mains++) {
      const mainFlows = new Array<number>(mains).fill(0);
      riserFlows.forEach((flow, riser) => (mainFlows[groupOf(riser, risers, mains)]! += flow));
      if (fits(mainFlows)) return { risers, mains };
    }
  }
  return null;
}

function checkTrunkSeries(solution: Solution): NetworkFinding[] {
  const { trunk, settings, placement } = solution;
  const beyond = [...trunk.mains, ...trunk.risers].filter(
    (run): run is Run => !!run && !run.typed && isOverLimits(run),
  );
  if (beyond.length === 0) return [];
  const worst = highestFlow(beyond);
  const split = splitThatFits(solution, worst.sizer.capacityM3h(worst.size));
  const cures = steelCarries(worst) ? steelCure(settings, ['riserSeries']) : [];
  if (split?.risers === placement.risers) cures.push(cure('setMains', split, editNetwork({ mains: split.mains })));
  else if (split) cures.push(cure('setRisersAndMains', split, editNetwork(split)));
  return [warning('trunkBeyondSeries', beyondParams(worst), cures, at('riserVelocityMs'))];
}

const overLimitsBySummary = new WeakMap<FlatSummary, Segment[]>();

/** Like flats share their summary, so each distinct one is looked at once. One with typed sizes shares it with none. */
function flatSegmentsOverLimits(solution: Solution): Segment[] {
  const distinct = new Set<Segment[]>();
  solution.flats.forEach((summary, flat) => {
    if (!summary?.anyOverLimits) return;
    if (!overLimitsBySummary.has(summary)) {
      overLimitsBySummary.set(summary, flatSegments(flatBalance(solution, flat)!).filter(isOverLimits));
    }
    distinct.add(overLimitsBySummary.get(summary)!);
  });
  return [...distinct].flat();
}

function checkFlatSeries({ settings }: Solution, overLimits: Segment[]): NetworkFinding[] {
  const beyond = overLimits.filter(({ typed }) => !typed);
  if (beyond.length === 0) return [];
  const names = beyond.map(({ place }): SeriesSetting => (place.kind === 'lead' ? 'leadSeries' : 'branchSeries'));
  const cures = beyond.every(steelCarries) ? steelCure(settings, names) : [];
  return [warning('flatPipeBeyondSeries', beyondParams(highestFlow(beyond)), cures, at('flatVelocityMs'))];
}

function typedTrunkSegments(solution: Solution): Segment[] {
  const { floors, risers } = solution.placement;
  const typed = typedSizesOf(solution.settings.sizes)[solution.key].riser;
  const segments: (Segment | null)[] = [];
  for (let riser = 0; riser < risers; riser++) {
    if (!typed.has(String(riser))) continue;
    segments.push(mainSegment(solution, riser));
    for (let floor = 0; floor < floors; floor++) segments.push(riserSegment(solution, riser, floor));
  }
  return segments.filter((segment): segment is Segment => !!segment?.typed);
}

function checkTypedSizes(circuit: CircuitKey, overLimits: Segment[]): NetworkFinding[] {
  const small = overLimits.filter(({ typed }) => typed);
  if (small.length === 0) return [];
  const speedMs = ({ flowM3h, size }: Run): number => velocityMs(flowM3h, size.boreMm);
  const worst = highestBy(small, speedMs);
  const params = {
    ...beyondParams(worst),
    count: small.length,
    velocity: q(speedMs(worst), 'ms'),
  };
  const keys = small.map(({ key }) => key);
  return [warning('typedPipesTooSmall', params, [cure('resetSizes', {}, setPipeSizes(keys, null))], at(circuit))];
}

function checkSizes(solution: Solution): NetworkFinding[] {
  if (!solution.anyOverLimits) return [];
  const inFlats = flatSegmentsOverLimits(solution);
  return [
    ...checkTrunkSeries(solution),
    ...checkFlatSeries(solution, inFlats),
    ...checkTypedSizes(solution.key, [...typedTrunkSegments(solution).filter(isOverLimits), ...inFlats]),
  ];
}

/** Larger mains and risers help only where they cause most of the drop. */
function widerTrunkCure({ trunk, placement, criticalFlat, dropKpa, settings }: Solution): Cure<NetworkCureCode>[] {
  const gradientPaM = networkValue(settings, 'riserGradientPaM') / 2;
  const mostlyTrunk = trunk.teeKpa[placement.teeOfFlat[criticalFlat]!]! > dropKpa / 2;
  if (!mostlyTrunk || trunk.anyOverLimits || gradientPaM < NETWORK_RULES.riserGradientPaM.min) return [];
  return [cure('lowerGradient', { gradient: q(gradientPaM, 'PaM') }, editNetwork({ riserGradientPaM: gradientPaM }))];
}

function checkValvesAndDrop(solution: Solution): NetworkFinding[] {
  const { key, dropKpa, hardestValveKpa, finestKv } = solution;
  const findings: NetworkFinding[] = [];
  if (exceeds(dropKpa, HIGH_DROP_KPA)) {
    const params = { drop: q(dropKpa, 'kPa'), limit: q(HIGH_DROP_KPA, 'kPa') };
    findings.push(warning('highDrop', params, widerTrunkCure(solution), at('riserGradientPaM')));
  }
  if (exceeds(hardestValveKpa, HARD_THROTTLE_KPA)) {
    findings.push(note('valvesThrottleHard', { drop: q(hardestValveKpa, 'kPa'), limit: q(HARD_THROTTLE_KPA, 'kPa') }));
  }
  if (key === 'radiators' && exceeds(FINEST_PRESET_KV, finestKv)) {
    findings.push(note('presetsTooFine', { kv: finestKv, limit: FINEST_PRESET_KV }));
  }
  return findings;
}

function checkPlastic({ settings }: Solution, supplyC: number): NetworkFinding[] {
  const plastic = SERIES_SETTINGS.filter((name) => settings[name] === 'ppr');
  if (plastic.length === 0 || !exceeds(supplyC, PPR_MAX_C)) return [];
  const params = { supply: q(supplyC, 'C'), limit: q(PPR_MAX_C, 'C') };
  return [warning('pprTooHot', params, steelCure(settings, plastic), at(plastic[0]!))];
}

export function checkCircuit(solution: Solution, supplyC: number): NetworkFinding[] {
  return [...checkSizes(solution), ...checkPlastic(solution, supplyC), ...checkValvesAndDrop(solution)];
}
