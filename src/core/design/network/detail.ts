import type { Loop, Terminal } from '@/core/design/emitters/types';
import { valveDropKpa } from '@/core/formulas/valve';

import { flatPipesOf, typedSizesIn, type Solution } from './circuit';
import type { ManifoldPipes } from './flatPipes';
import type { Run } from './runs';
import { floorAlongRiser } from './trunk';
import { flatRunKey, RUN_PLACES, riserRunKey } from './typedSizes';
import type { CircuitKey } from './types';

/** A run with its place in the building. Risers count from 0, and `flat` is an index into the apartments. */
export interface Segment extends Run {
  /** Its key in the project's typed sizes. */
  key: string;
  place:
    | { kind: 'main'; riser: number }
    | { kind: 'riser'; riser: number; floor: number }
    | { kind: 'branch'; flat: number }
    | { kind: 'feed'; flat: number; manifold: ManifoldPipes }
    | { kind: 'lead'; flat: number; terminal: Terminal };
}

export interface ValveSetting {
  kv: number;
  dropKpa: number;
}

export interface TerminalBalance {
  /** Its link in the EPANET file. */
  linkId: string;
  terminal: Terminal;
  /** Null for a loop, which is its own pipe. */
  lead: Segment | null;
  /** Of the loop, or of the lead with its radiator. */
  pipeKpa: number;
  valve: ValveSetting;
  /** The worst in its flat. */
  critical: boolean;
}

export interface ManifoldBalance {
  manifold: ManifoldPipes;
  feed: Segment | null;
  terminals: TerminalBalance[];
}

export interface FlatBalance {
  flat: number;
  riser: number;
  floor: number;
  branch: Segment;
  heatMeterKpa: number;
  /** Null in a house. */
  valve: ValveSetting | null;
  manifolds: ManifoldBalance[];
}

export function mainSegment({ key, trunk }: Solution, riser: number): Segment | null {
  const run = trunk.mains[riser];
  return run ? { ...run, key: riserRunKey(key, riser, RUN_PLACES.main), place: { kind: 'main', riser } } : null;
}

export function riserSegment({ key, trunk, placement }: Solution, riser: number, floor: number): Segment | null {
  const run = trunk.risers[riser * placement.floors + floor];
  if (!run) return null;
  return { ...run, key: riserRunKey(key, riser, RUN_PLACES.floor(floor)), place: { kind: 'riser', riser, floor } };
}

/** In the direction of the supply. */
export function riserSegments(solution: Solution, riser: number): Segment[] {
  const { floors } = solution.placement;
  return Array.from({ length: floors }, (_, passed) =>
    riserSegment(solution, riser, floorAlongRiser(passed, floors, solution.settings)),
  ).filter((segment) => segment !== null);
}

/** Each main's stretches, each followed by its riser's. */
export function trunkSegments(solution: Solution): Segment[] {
  return solution.trunk.mains.flatMap((_, riser) => {
    const main = mainSegment(solution, riser);
    return main ? [main, ...riserSegments(solution, riser)] : [];
  });
}

export function teeOf({ placement }: Solution, flat: number): { riser: number; floor: number } {
  const tee = placement.teeOfFlat[flat]!;
  return { riser: Math.floor(tee / placement.floors), floor: tee % placement.floors };
}

/** `L12-3` is the third loop of the twelfth unit. Short, because EPANET takes 31 characters at most. */
export function terminalLinkId(circuit: CircuitKey, flat: number, terminal: number): string {
  return `${circuit === 'ufh' ? 'L' : 'R'}${flat + 1}-${terminal + 1}`;
}

function settingOf(solution: Solution, flowM3h: number, kv: number): ValveSetting {
  return { kv, dropKpa: valveDropKpa(flowM3h, kv, solution.rules.fluid.densityKgM3) };
}

/** Null for a house, and for a flat that is not on this circuit. */
export function flatValve(solution: Solution, flat: number): ValveSetting | null {
  const summary = solution.flats[flat];
  return summary && solution.flatValveKv ? settingOf(solution, summary.flowM3h, solution.flatValveKv[flat]!) : null;
}

/** Null for a flat that is not on this circuit. */
export function flatBalance(solution: Solution, flat: number): FlatBalance | null {
  const pipes = flatPipesOf(solution, flat);
  if (!pipes) return null;
  const { key, rules } = solution;
  const apartmentId = solution.apartments[flat]!.id;
  const typed = typedSizesIn(solution, flat);
  const segmentOf = (run: Run, name: string, place: Segment['place']): Segment => ({
    ...run,
    key: flatRunKey(key, apartmentId, name),
    place,
  });
  const leadOf = (terminal: Terminal): Segment => {
    const name = RUN_PLACES.lead(terminal.id);
    const run = rules.lead.run(terminal.flowLh / 1000, terminal.supplyLenM, typed?.get(name));
    return segmentOf(run, name, { kind: 'lead', flat, terminal });
  };

  let passed = 0;
  const balanceOf = (terminal: Terminal): TerminalBalance => {
    const index = passed++;
    const lead = key === 'radiators' ? leadOf(terminal) : null;
    return {
      linkId: terminalLinkId(key, flat, index),
      terminal,
      lead,
      pipeKpa: (lead ?? (terminal as Loop)).dropKpa,
      valve: settingOf(solution, terminal.flowLh / 1000, pipes.valveKv[index]!),
      critical: index === pipes.criticalTerminal,
    };
  };
  return {
    flat,
    ...teeOf(solution, flat),
    branch: segmentOf(pipes.branch, RUN_PLACES.branch, { kind: 'branch', flat }),
    heatMeterKpa: rules.heatMeterKpa,
    valve: flatValve(solution, flat),
    manifolds: pipes.manifolds.map((manifold) => ({
      manifold,
      feed: manifold.feed && segmentOf(manifold.feed, RUN_PLACES.feed(manifold.id), { kind: 'feed', flat, manifold }),
      terminals: manifold.terminals.map(balanceOf),
    })),
  };
}

export function flatSegments({ branch, manifolds }: FlatBalance): Segment[] {
  const inner = manifolds.flatMap(({ feed, terminals }) => [feed, ...terminals.map(({ lead }) => lead)]);
  return [branch, ...inner.filter((segment) => segment !== null)];
}

/** The segment with this key as it is now; null once it is gone. */
export function segmentAgain(solution: Solution, { key, place }: Segment): Segment | null {
  if (place.kind === 'main') return mainSegment(solution, place.riser);
  if (place.kind === 'riser') return riserSegment(solution, place.riser, place.floor);
  const balance = flatBalance(solution, place.flat);
  return (balance && flatSegments(balance).find((segment) => segment.key === key)) ?? null;
}
