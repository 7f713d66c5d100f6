import type { PipeSeriesId } from '@/core/data/pipes';
import type { FlatEmitters, Loop, ManifoldGroup, Terminal } from '@/core/design/emitters/types';
import type { FluidProperties } from '@/core/formulas/fluid';
import { manifoldGroups, MAX_PORTS } from '@/core/formulas/loops';
import { kvFor, valveDropKpa } from '@/core/formulas/valve';
import { groupsOf } from '@/core/lists';

import { isOverLimits, pairVolumeL, Sizer, type Run } from './runs';
import { RUN_PLACES, type SizesByPlace } from './typedSizes';
import type { CircuitKey } from './types';

/** All that a flat's pipes depend on, apart from the flat itself. */
export interface FlatFacts {
  circuit: CircuitKey;
  fluid: FluidProperties;
  branchSeries: PipeSeriesId;
  leadSeries: PipeSeriesId;
  maxVelocityMs: number;
  maxGradientPaM: number;
  fittingsPct: number;
  branchLengthM: number;
  feedLengthM: number;
  floorHeightM: number;
  /** 0 in a house. */
  heatMeterKpa: number;
  loopValveKv: number;
  radiatorValveKpa: number;
}

export interface FlatRules extends FlatFacts {
  branch: Sizer;
  feed: Sizer;
  lead: Sizer;
}

export function flatRulesOf(facts: FlatFacts): FlatRules {
  const { fluid, fittingsPct, branchSeries, leadSeries } = facts;
  return {
    ...facts,
    branch: new Sizer('branch', branchSeries, facts, fluid, fittingsPct),
    feed: new Sizer('feed', branchSeries, facts, fluid, fittingsPct),
    lead: new Sizer('lead', leadSeries, facts, fluid, fittingsPct),
  };
}

export interface ManifoldPipes {
  id: string;
  /** The underfloor manifold as the rooms have it; null for radiators, whose id is their number. */
  group: ManifoldGroup | null;
  storey: number;
  /** Never empty. */
  terminals: readonly Terminal[];
  /** Null where the branch ends at this manifold. */
  feed: Run | null;
}

/** All that the rest of the circuit needs to know of a flat. */
export interface FlatSummary {
  flowM3h: number;
  /** From the riser and back, without the flat's balancing valve. */
  dropKpa: number;
  volumeL: number;
  /** The smallest setting among its loops' or radiators' valves. */
  finestKv: number;
  anyOverLimits: boolean;
}

/** One flat on one circuit, balanced within itself. */
export interface FlatPipes {
  summary: FlatSummary;
  branch: Run;
  manifolds: ManifoldPipes[];
  /** The setting of each loop's or radiator's valve, in the order of the manifolds' terminals. */
  valveKv: Float64Array;
  /** The terminal whose valve is the least throttled. */
  criticalTerminal: number;
}

function loopManifolds({ manifolds }: FlatEmitters): ManifoldPipes[] {
  const used = manifolds.length === 1 ? manifolds : manifolds.filter(({ loops }) => loops.length > 0);
  return used.map((group) => ({ id: group.id, group, storey: group.storey, terminals: group.loops, feed: null }));
}

/** Each radiator has its own pair of pipes from a manifold on its storey, the usual way in Turkish flats. */
function radiatorManifolds({ radiators, load }: FlatEmitters): ManifoldPipes[] {
  if (load.storeys === 1 && radiators.length <= MAX_PORTS) {
    return [{ id: '1', group: null, storey: 0, terminals: radiators, feed: null }];
  }
  const manifolds: ManifoldPipes[] = [];
  for (const [storey, onStorey] of groupsOf(radiators, (radiator) => radiator.storey)) {
    let first = 0;
    for (const count of manifoldGroups(onStorey.length)) {
      const terminals = onStorey.slice(first, (first += count));
      manifolds.push({ id: String(manifolds.length + 1), group: null, storey, terminals, feed: null });
    }
  }
  return manifolds;
}

export function terminalCount(flat: FlatEmitters, circuit: CircuitKey): number {
  return (circuit === 'ufh' ? flat.floorTotals : flat.radiatorTotals).count;
}

/** For a flat with terminals on this circuit. Their settings are written to `valveKv`, which many flats can reuse. */
export function solveFlat(
  flat: FlatEmitters,
  rules: FlatRules,
  valveKv: Float64Array,
  typed?: SizesByPlace,
): FlatPipes {
  const hasLoops = rules.circuit === 'ufh';
  const manifolds = hasLoops ? loopManifolds(flat) : radiatorManifolds(flat);
  const { densityKgM3 } = rules.fluid;
  let count = 0;
  let flowM3h = 0;
  let volumeL = 0;
  let worstKpa = 0;
  let criticalTerminal = 0;
  let anyOverLimits = false;

  // Counted loops, because `for … of` is slower without a JIT, as on a phone.
  for (let at = 0; at < manifolds.length; at++) {
    const manifold = manifolds[at]!;
    const { terminals, storey } = manifold;
    let manifoldM3h = 0;
    for (let port = 0; port < terminals.length; port++) manifoldM3h += terminals[port]!.flowLh / 1000;
    flowM3h += manifoldM3h;

    let feedKpa = 0;
    if (manifolds.length > 1 || storey > 0) {
      const lengthM = rules.feedLengthM + storey * rules.floorHeightM;
      const feed = rules.feed.run(manifoldM3h, lengthM, typed?.get(RUN_PLACES.feed(manifold.id)));
      manifold.feed = feed;
      feedKpa = feed.dropKpa;
      volumeL += pairVolumeL(lengthM, feed.size);
      anyOverLimits ||= isOverLimits(feed);
    }

    for (let port = 0; port < terminals.length; port++) {
      const terminal = terminals[port]!;
      const terminalM3h = terminal.flowLh / 1000;
      let pathKpa = feedKpa;
      let openValveKpa = rules.radiatorValveKpa;
      if (hasLoops) {
        pathKpa += (terminal as Loop).dropKpa;
        openValveKpa = valveDropKpa(terminalM3h, rules.loopValveKv, densityKgM3);
      } else {
        const typedSize = typed?.get(RUN_PLACES.lead(terminal.id));
        const size = typedSize ?? rules.lead.suggest(terminalM3h);
        pathKpa += rules.lead.dropKpa(terminalM3h, terminal.supplyLenM, size);
        volumeL += pairVolumeL(terminal.supplyLenM, size);
        anyOverLimits ||= rules.lead.isOverLimits(terminalM3h, size, typedSize !== undefined);
      }
      if (pathKpa + openValveKpa > worstKpa) {
        worstKpa = pathKpa + openValveKpa;
        criticalTerminal = count;
      }
      // Until the worst path is known, this holds the path's drop without its valve.
      valveKv[count++] = pathKpa;
    }
  }

  let index = 0;
  let finestKv = Infinity;
  for (let at = 0; at < manifolds.length; at++) {
    const { terminals } = manifolds[at]!;
    for (let port = 0; port < terminals.length; port++) {
      const kv = kvFor(terminals[port]!.flowLh / 1000, worstKpa - valveKv[index]!, densityKgM3);
      valveKv[index++] = kv;
      if (kv < finestKv) finestKv = kv;
    }
  }

  const branch = rules.branch.run(flowM3h, rules.branchLengthM, typed?.get(RUN_PLACES.branch));
  const summary = {
    flowM3h,
    dropKpa: branch.dropKpa + rules.heatMeterKpa + worstKpa,
    volumeL: volumeL + pairVolumeL(branch.lengthM, branch.size),
    finestKv,
    anyOverLimits: anyOverLimits || isOverLimits(branch),
  };
  return { summary, branch, manifolds, valveKv, criticalTerminal };
}
