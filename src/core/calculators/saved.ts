import type { Design } from '@/core/design/design';
import type { Basis } from '@/core/project/basis';
import type { CalcMode, CalcRecord, CalculatorId, GivenInputs, InputValue } from '@/core/project/calculations';
import type { Project } from '@/core/project/project';

import { isChoice, type InputGroup } from './declaration';
import { evaluate, numericOutputs, type Calculation } from './evaluate';
import { projectSource, projectSources, type ProjectSource } from './projectSources';
import { CALCULATORS } from './registry';

/** Close enough for a figure that was read off the screen and typed again. */
const SAME_FIGURE = 1e-3;

function isSame(a: InputValue | undefined, b: InputValue | undefined, tolerance = 0): boolean {
  if (typeof a !== 'number' || typeof b !== 'number') return String(a) === String(b);
  return Math.abs(a - b) <= tolerance * Math.abs(b);
}

function valuesInForce({ inputs }: Calculation): Record<string, InputValue | undefined> {
  return Object.fromEntries(inputs.map(({ name, value }) => [name, value]));
}

/** What no project knows, and what would be tedious to enter again. */
const KEPT_GROUPS: readonly (InputGroup | undefined)[] = ['layers', 'fixtures', 'pumpCurve', 'pumpSet'];

/** The form after "Fill from project". A figure that equals its assumption stays an assumption. */
export function filledInputs(id: CalculatorId, source: GivenInputs, before: GivenInputs, basis: Basis): GivenInputs {
  const calculator = CALCULATORS[id];
  const kept = Object.entries(before).filter(([name]) => KEPT_GROUPS.includes(calculator.inputs[name]?.group));
  const filled = { ...Object.fromEntries(kept), ...source };
  const { inputs, unused } = evaluate(calculator, filled, basis);
  for (const { name, spec, value, fallback } of inputs) {
    if (name in source && !isChoice(spec) && fallback?.kind === 'assumed' && isSame(value, fallback.value))
      delete filled[name];
  }
  for (const name of unused) if (name in source && !isChoice(calculator.inputs[name]!)) delete filled[name];
  return filled;
}

/** The part of the project that agrees best with these inputs. */
function likeliestSource(sources: ProjectSource[], calculation: Calculation): ProjectSource | undefined {
  const values = valuesInForce(calculation);
  let best: { source: ProjectSource; score: number } | undefined;
  for (const source of sources) {
    let score = 0;
    for (const [name, value] of Object.entries(source.inputs()))
      score += isSame(values[name], value, SAME_FIGURE) ? 1 : -1;
    if (!best || score > best.score) best = { source, score };
  }
  return best?.source;
}

export interface Saving {
  calcType: CalculatorId;
  mode: CalcMode;
  name: string;
  createdAt: string;
  inputs: GivenInputs;
  /** Where the inputs were filled from this project: which part, and what it said then. */
  source?: CalcRecord['source'];
}

/** Inputs typed by hand are tied to the part of the project that they resemble, so that they too can fall out of date. */
export function recordOf(saving: Saving, project: Project, design: Design): Omit<CalcRecord, 'id'> {
  const calculation = evaluate(CALCULATORS[saving.calcType], saving.inputs);
  const inputs = Object.fromEntries(
    calculation.inputs.flatMap(({ name }) => (name in saving.inputs ? [[name, saving.inputs[name]!]] : [])),
  );
  const likeliest = saving.source
    ? null
    : likeliestSource(projectSources(saving.calcType, project, design), calculation);
  const source = saving.source ?? (likeliest ? { key: likeliest.key, inputs: likeliest.inputs() } : null);
  return { ...saving, inputs, results: numericOutputs(calculation), source };
}

export interface Change {
  name: string;
  from: InputValue | undefined;
  to: InputValue | undefined;
  /** The calculation used the project's figure, and not one of the user's own. */
  followed: boolean;
}

export type Staleness =
  | { reason: 'projectChanged'; changes: Change[]; updated: CalcRecord }
  | { reason: 'sourceGone' | 'resultsDiffer'; updated: CalcRecord };

/** What has changed between two states of a source, and the inputs that follow it. */
function followSource(
  record: CalcRecord,
  then: GivenInputs,
  now: GivenInputs,
): { changes: Change[]; inputs: GivenInputs } {
  const calculator = CALCULATORS[record.calcType];
  const values = valuesInForce(evaluate(calculator, record.inputs));
  const inputs = { ...record.inputs };
  const changes: Change[] = [];
  for (const name of Object.keys(calculator.inputs)) {
    const [from, to] = [then[name], now[name]];
    if (isSame(from, to)) continue;
    const unsaid = !(name in record.inputs) && (from === undefined || !(name in values));
    const followed = unsaid || isSame(values[name], from, SAME_FIGURE);
    if (followed && to !== undefined) inputs[name] = to;
    else if (followed) delete inputs[name];
    changes.push({ name, from, to, followed });
  }
  // An input that applies neither before nor after, such as plain water's temperature, changes nothing.
  const after = valuesInForce(evaluate(calculator, inputs));
  for (const [name, value] of Object.entries(now)) if (name in after && !(name in values)) inputs[name] = value;
  return { changes: changes.filter(({ name }) => name in values || name in after), inputs };
}

/** Why a saved calculation is out of date, with the record that is not; null while it is current. */
export function stalenessOf(record: CalcRecord, project: Project, design: Design): Staleness | null {
  const resultsFor = (inputs: GivenInputs) => numericOutputs(evaluate(CALCULATORS[record.calcType], inputs));
  const results = resultsFor(record.inputs);
  if (record.source) {
    const { key } = record.source;
    const now = projectSource(record.calcType, key, project, design)?.inputs();
    if (!now) return { reason: 'sourceGone', updated: { ...record, results, source: null } };
    const { changes, inputs } = followSource(record, record.source.inputs, now);
    const updated = { ...record, inputs, results: resultsFor(inputs), source: { key, inputs: now } };
    if (changes.length > 0) return { reason: 'projectChanged', changes, updated };
  }
  const differs = Object.entries(record.results).some(([name, value]) => !isSame(results[name], value, 1e-6));
  return differs ? { reason: 'resultsDiffer', updated: { ...record, results } } : null;
}
