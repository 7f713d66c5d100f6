import type { FlatLoad } from '@/core/design/loads';
import { manifoldGroups, portsFor } from '@/core/formulas/loops';
import { groupsOf, sumOf } from '@/core/lists';

import { flatIssue } from './issues';
import type { FlatIssue, Loop, ManifoldGroup } from './types';

/** Each storey's loops in their rooms' order, split evenly. */
export function evenGroups(loops: readonly Loop[]): Loop[][] {
  const byStorey = [...groupsOf(loops, ({ storey }) => storey)].sort(([a], [b]) => a - b);
  return byStorey.flatMap(([, ofStorey]) => {
    let next = 0;
    return manifoldGroups(ofStorey.length).map((size) => ofStorey.slice(next, (next += size)));
  });
}

function evenManifolds(loops: readonly Loop[], before: number, provisional: boolean): ManifoldGroup[] {
  return evenGroups(loops).map((group, index) => ({
    // No stored id has a full stop, so a stand-in cannot clash with one.
    id: `${provisional ? 'x.' : 'm'}${index + 1}`,
    number: before + index + 1,
    name: '',
    storey: group[0]!.storey,
    ports: portsFor(group.length),
    loops: group,
    flowLh: sumOf(group, ({ flowLh }) => flowLh),
    provisional,
  }));
}

export function groupManifolds(load: FlatLoad, loops: Loop[]): { manifolds: ManifoldGroup[]; issues: FlatIssue[] } {
  const stored = load.layout.manifolds;
  if (stored === null || loops.length === 0) return { manifolds: evenManifolds(loops, 0, false), issues: [] };

  const holderOf = new Map(stored.flatMap(({ id, circuitIds }) => circuitIds.map((circuit) => [circuit, id] as const)));
  const held = groupsOf(loops, ({ id }) => holderOf.get(id));
  const issues: FlatIssue[] = [];
  const manifolds = stored.map(({ id, name, storey, ports: typedPorts }, index): ManifoldGroup => {
    const own = held.get(id) ?? [];
    const ports = typedPorts ?? portsFor(own.length);
    if (own.length > ports) {
      issues.push({ ...flatIssue('manifoldOverfull', own.length - ports, ['regroupManifolds']), manifoldId: id });
    }
    const flowLh = sumOf(own, (loop) => loop.flowLh);
    const onStorey = Math.min(storey, load.storeys - 1);
    return { id, number: index + 1, name, storey: onStorey, ports, loops: own, flowLh, provisional: false };
  });
  const unassigned = held.get(undefined) ?? [];
  if (unassigned.length > 0) issues.push(flatIssue('circuitsUnassigned', unassigned.length, ['assignCircuits']));
  return { manifolds: [...manifolds, ...evenManifolds(unassigned, stored.length, true)], issues };
}
