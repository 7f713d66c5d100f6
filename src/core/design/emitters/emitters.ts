import { interner } from '@/core/design/interner';
import type { FlatLoad, Loads } from '@/core/design/loads';
import { overridable } from '@/core/design/results';
import { memoByIdentity, memoLast } from '@/core/memo';
import type { Apartment } from '@/core/project/building';
import type { Project } from '@/core/project/project';
import { EMITTER_RULES } from '@/core/project/rooms';
import { ceilTolerant } from '@/core/tolerance';

import { emitterBasisOf, type EmitterBasis, type FloorBasis } from './basis';
import { buildingFindings, tooManyTerminals } from './findings';
import { designFlat, noTerminals } from './flat';
import type { EmitterCircuit, Emitters, FlatEmitters, TerminalTotals, UfhCircuit } from './types';

/** Loops and radiators that differ from one another; those of like flats count once. More would exhaust a phone's memory. */
const MAX_DISTINCT_TERMINALS = 300_000;

const internBasis = interner<EmitterBasis>(3);

interface Solved {
  flat: FlatEmitters;
  /** The last pass that met it, which tells a repeat from a new flat without a second table. */
  pass: number;
}

const cacheFor = memoByIdentity((_basis: EmitterBasis) => ({
  solved: new WeakMap<FlatLoad, Solved>(),
  pass: 0,
  lastFlats: [] as readonly FlatEmitters[],
}));

/** Null past the limit. The same array as last time when no flat has changed. */
function solveFlats(loads: readonly FlatLoad[], basis: EmitterBasis): readonly FlatEmitters[] | null {
  const cache = cacheFor(basis);
  const { solved, lastFlats } = cache;
  const pass = ++cache.pass;
  const flats: FlatEmitters[] = [];
  let distinctTerminals = 0;
  let changed = lastFlats.length !== loads.length;
  for (let index = 0; index < loads.length; index++) {
    const load = loads[index]!;
    let entry = solved.get(load);
    if (!entry) solved.set(load, (entry = { flat: designFlat(load, basis), pass: 0 }));
    const { flat } = entry;
    if (entry.pass !== pass) distinctTerminals += flat.floorTotals.count + flat.radiatorTotals.count;
    if (distinctTerminals > MAX_DISTINCT_TERMINALS) return null;
    entry.pass = pass;
    changed ||= flat !== lastFlats[index];
    flats.push(flat);
  }
  if (changed) cache.lastFlats = flats;
  return cache.lastFlats;
}

function circuitOf(
  flats: readonly FlatEmitters[],
  kind: 'floorTotals' | 'radiatorTotals',
  supplyC: number,
  returnC: number,
): EmitterCircuit | null {
  let { count, heatW, capacityW, flowLh, volumeL, lengthM }: TerminalTotals = noTerminals();
  let served = 0;
  for (let index = 0; index < flats.length; index++) {
    const totals = flats[index]![kind];
    if (totals.count === 0) continue;
    served++;
    count += totals.count;
    heatW += totals.heatW;
    capacityW += totals.capacityW;
    flowLh += totals.flowLh;
    volumeL += totals.volumeL;
    lengthM += totals.lengthM;
  }
  if (count === 0) return null;
  const [heatKw, capacityKw, flowM3h] = [heatW / 1000, capacityW / 1000, flowLh / 1000];
  return { supplyC, returnC, heatKw, capacityKw, flowM3h, volumeL, terminals: count, flats: served, lengthM };
}

function ufhCircuitOf(
  flats: readonly FlatEmitters[],
  basis: FloorBasis,
  typedSupplyC: number | null,
): UfhCircuit | null {
  let neededSupplyC = 0;
  let manifolds = 0;
  for (let index = 0; index < flats.length; index++) {
    const flat = flats[index]!;
    manifolds += flat.manifolds.length;
    if (flat.neededSupplyC !== null && flat.neededSupplyC > neededSupplyC) neededSupplyC = flat.neededSupplyC;
  }
  const { min, max } = EMITTER_RULES.floorSupplyC;
  const highestC = typedSupplyC === null ? basis.highestSupplyC : max;
  const supply = overridable(Math.min(Math.max(ceilTolerant(neededSupplyC), min), highestC), typedSupplyC);
  const circuit = circuitOf(flats, 'floorTotals', supply.value, supply.value - basis.deltaTK);
  return circuit && { ...circuit, supply, neededSupplyC, manifolds, pipe: basis.pipe, frictionC: basis.frictionC };
}

function solveEmitters(
  apartments: readonly Apartment[],
  loads: readonly FlatLoad[],
  basis: EmitterBasis,
  typedSupplyC: number | null,
): Emitters {
  const flats = solveFlats(loads, basis);
  if (!flats) {
    const bare = { ...basis, floor: null, radiators: null };
    const findings = [tooManyTerminals(MAX_DISTINCT_TERMINALS)];
    return { flats: solveFlats(loads, bare)!, basis: bare, ufh: null, radiators: null, findings };
  }
  const ufh = basis.floor && ufhCircuitOf(flats, basis.floor, typedSupplyC);
  const radiators =
    basis.radiators && circuitOf(flats, 'radiatorTotals', basis.radiators.supplyC, basis.radiators.returnC);
  return { flats, basis, ufh, radiators, findings: buildingFindings(apartments, { flats, basis, ufh, radiators }) };
}

const lastEmitters = memoLast(solveEmitters);

export function designEmitters(project: Project, loads: Loads): Emitters {
  const basis = internBasis(emitterBasisOf(project, loads));
  return lastEmitters(project.apartments, loads.flats, basis, project.emitters.floorSupplyC);
}
