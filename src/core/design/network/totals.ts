import { PIPE_SIZES, type PipeSize } from '@/core/data/pipes';
import { portsFor } from '@/core/formulas/loops';
import { addTo, ascending } from '@/core/lists';

import { flatPipesOf, typedSizesIn, type Solution } from './circuit';
import { terminalLinkId } from './detail';
import type { FlatSummary } from './flatPipes';
import type { Run } from './runs';
import { RUN_PLACES } from './typedSizes';
import { VALVE_KINDS, type NetworkTotals, type TerminalFlow, type ValveKind } from './types';

export function totalsOf(solutions: readonly Solution[]): NetworkTotals {
  const metres = new Map<PipeSize, number>();
  const manifolds = new Map<number, number>();
  const valves = new Map(VALVE_KINDS.map((kind) => [kind, new Map<number, number>()]));
  const addValves = (kind: ValveKind, { size }: Run, count: number): void => addTo(valves.get(kind)!, size.dn, count);
  const addRun = (run: Run | null, times = 1): void => {
    if (run) addTo(metres, run.size, 2 * run.lengthM * times);
  };

  for (const solution of solutions) {
    const { key, trunk, flats, flatValveKv } = solution;
    for (const run of trunk.mains) addRun(run);
    for (const run of trunk.risers) {
      addRun(run);
      if (run?.sizer.kind === 'riserFoot') addValves('riserShutOff', run, 2);
    }

    const alike = new Map<FlatSummary, { flat: number; times: number }>();
    flats.forEach((summary, flat) => {
      const known = summary && alike.get(summary);
      if (known) known.times++;
      else if (summary) alike.set(summary, { flat, times: 1 });
    });
    alike.forEach(({ flat, times }) => {
      const { branch, manifolds: groups } = flatPipesOf(solution, flat)!;
      const typed = key === 'radiators' ? typedSizesIn(solution, flat) : undefined;
      addRun(branch, times);
      addValves('flatShutOff', branch, 2 * times);
      addValves('strainer', branch, times);
      if (flatValveKv) {
        addValves('flatBalancing', branch, times);
        addValves('heatMeter', branch, times);
      }
      for (const { feed, terminals } of groups) {
        addRun(feed, times);
        if (feed) addValves('flatShutOff', feed, 2 * times);
        if (key !== 'radiators') continue;
        addTo(manifolds, portsFor(terminals.length), times);
        for (const { id, flowLh, supplyLenM } of terminals) {
          const size = typed?.get(RUN_PLACES.lead(id)) ?? solution.rules.lead.suggest(flowLh / 1000);
          addTo(metres, size, 2 * supplyLenM * times);
        }
      }
    });
  }

  return {
    pipes: PIPE_SIZES.filter((size) => metres.has(size)).map((size) => ({ size, lengthM: metres.get(size)! })),
    valves: [...valves].flatMap(([kind, byDn]) => ascending(byDn).map(([dn, count]) => ({ kind, dn, count }))),
    radiatorManifolds: ascending(manifolds).map(([ports, count]) => ({ ports, count })),
  };
}

export function terminalsOf(solution: Solution): TerminalFlow[] {
  return solution.flats.flatMap((_, flat) =>
    (flatPipesOf(solution, flat)?.manifolds ?? [])
      .flatMap(({ terminals }) => terminals)
      .map(({ flowLh }, index) => ({ id: terminalLinkId(solution.key, flat, index), flowLh })),
  );
}
