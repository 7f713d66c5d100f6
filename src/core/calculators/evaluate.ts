import { ruleBreach } from '@/core/numberRule';
import { BASIS_RULES, DEFAULT_BASIS, MAX_LISTED_SIZES, type Basis } from '@/core/project/basis';
import type { CalcMode, GivenInputs, InputValue } from '@/core/project/calculations';
import { atLeast } from '@/core/tolerance';
import { q } from '@/core/units';
import type { Step } from '@/core/working';

import { isChoice, isNumber, isSizes, type Calculator, type InputSpec, type Known } from './declaration';
import type { RefusalCode } from './notices';
import { Worksheet, type Notice } from './worksheet';

export interface ResolvedInput {
  name: string;
  spec: InputSpec;
  /** In force: the given value, or else the fallback. */
  value: InputValue | undefined;
  /** Given, and not merely the assumed choice picked again. */
  typed: boolean;
  /** Bears only on Pro mode's results. */
  detail: boolean;
  fallback: { kind: 'assumed' | 'calculated'; value: InputValue } | null;
}

type Written = Pick<Worksheet, 'outputs' | 'steps' | 'flags' | 'missing' | 'table' | 'picture' | 'quickPart'>;

export interface Calculation extends Written {
  status: 'ok' | 'missing' | 'invalid';
  /** Those that apply, in the order of the declaration. */
  inputs: ResolvedInput[];
  /** Given, but without effect beside the others. */
  unused: string[];
  refusal: Notice<RefusalCode> | null;
}

/** No quantity here is this small without being 0, and dividing by a smaller one could overflow. */
const SMALLEST_MAGNITUDE = 1e-9;

function isAllowed(value: InputValue, spec: InputSpec): boolean {
  if (isChoice(spec)) return typeof value === 'string' && spec.options.includes(value);
  if (isSizes(spec)) {
    if (!Array.isArray(value) || value.length === 0 || value.length > MAX_LISTED_SIZES) return false;
    return value.every((size, index) => !ruleBreach(size, BASIS_RULES[spec.list]) && size > (value[index - 1] ?? 0));
  }
  return typeof value === 'number' && !ruleBreach(value, spec) && !(value && Math.abs(value) < SMALLEST_MAGNITUDE);
}

function assumptionFor(spec: InputSpec, known: Known, basis = DEFAULT_BASIS): InputValue | undefined {
  if (isSizes(spec)) return basis[spec.list];
  return typeof spec.assumed === 'function' ? spec.assumed(known) : spec.assumed;
}

function flagUnusual(inputs: readonly ResolvedInput[], sheet: Worksheet): void {
  for (const { name, spec, value, typed } of inputs) {
    if (!typed || !isNumber(spec) || !spec.usual || typeof value !== 'number') continue;
    const [min, max] = spec.usual;
    if (atLeast(value, min) && atLeast(max, value)) continue;
    const params = { value: q(value, spec.unit), min: q(min, spec.unit), max: q(max, spec.unit) };
    sheet.warn('unusual', params, { at: name });
  }
}

/** The same calculation with no results, as it shows while a field holds something that cannot be read. */
export function refused(
  calculation: Pick<Calculation, 'inputs' | 'unused'>,
  refusal: Notice<RefusalCode>,
): Calculation {
  const nothing = { outputs: {}, steps: [], flags: [], missing: [], table: null, picture: null, quickPart: null };
  // A calculated value in an empty field is a result too. Under a typed one it stays, as the way back.
  const inputs = calculation.inputs.map((input) =>
    input.fallback?.kind === 'calculated' && !input.typed ? { ...input, value: undefined, fallback: null } : input,
  );
  return { status: 'invalid', inputs, unused: calculation.unused, refusal, ...nothing };
}

/** Runs a calculator. It has no modes: whatever is given takes effect, and the rest takes its assumption. */
export function evaluate(calculator: Calculator, given: GivenInputs, basis = DEFAULT_BASIS): Calculation {
  const sheet = new Worksheet(calculator.outputs, given);
  const known: Record<string, InputValue | undefined> = { ...given };
  const inputs: ResolvedInput[] = [];
  const unused: string[] = [];

  for (const [name, spec] of Object.entries(calculator.inputs)) {
    const value = given[name];
    const assumed = assumptionFor(spec, known, basis);
    if (spec.applies?.(known) === false) {
      if (value !== undefined) unused.push(name);
      // A choice that a typed figure has replaced still says what that figure would be reset to.
      known[name] = isChoice(spec) && value !== undefined && isAllowed(value, spec) ? value : assumed;
      continue;
    }
    const allowed = value === undefined || isAllowed(value, spec);
    if (!allowed) sheet.refuse('notAllowed', {}, { at: name });
    known[name] = allowed ? (value ?? assumed) : assumed;
    const typed = value !== undefined && !(isChoice(spec) && value === assumptionFor(spec, {}) && value === assumed);
    const fallback = assumed === undefined ? null : { kind: 'assumed' as const, value: assumed };
    inputs.push({ name, spec, value: value ?? assumed, typed, detail: false, fallback });
  }
  for (const input of inputs) {
    const { detail = false } = input.spec;
    input.detail = typeof detail === 'function' ? detail(known) : detail;
  }

  if (!sheet.refusal) calculator.calculate(known as Parameters<Calculator['calculate']>[0], sheet);

  for (const input of inputs) {
    const value = sheet.calculated[input.name];
    if (value === undefined) continue;
    input.fallback = { kind: 'calculated', value };
    input.value ??= value;
  }
  if (sheet.refusal) return refused({ inputs, unused }, sheet.refusal);

  flagUnusual(inputs, sheet);
  const { outputs, steps, flags, missing, table, picture, quickPart } = sheet;
  const status = calculator.answer.some((name) => name in outputs) ? 'ok' : 'missing';
  return { status, inputs, unused, refusal: null, outputs, steps, flags, missing, table, picture, quickPart };
}

export function outputsIn(mode: CalcMode, { outputs, quickPart }: Calculation): [string, number | string][] {
  return Object.entries(outputs).slice(0, mode === 'quick' ? quickPart?.outputs : undefined);
}

export function stepsIn(mode: CalcMode, { steps, quickPart }: Calculation): Step[] {
  return steps.slice(0, mode === 'quick' ? quickPart?.steps : undefined);
}

export function showsTable(mode: CalcMode, { quickPart }: Calculation): boolean {
  return mode === 'pro' || (quickPart?.table ?? true);
}

/** What Quick mode does not ask for and yet rests on, with everything that was typed in Pro mode. */
export function quickAssumptions({ inputs }: Calculation): ResolvedInput[] {
  return inputs.filter(({ spec, typed, detail, fallback }) => {
    const worthListing = fallback?.kind === 'assumed' && fallback.value !== 0 && !detail;
    return !spec.quick && (typed || worthListing);
  });
}

export function numericOutputs({ outputs }: Calculation): Record<string, number> {
  const numbers: Record<string, number> = {};
  for (const [name, value] of Object.entries(outputs)) if (typeof value === 'number') numbers[name] = value;
  return numbers;
}

/** Null goes back to the assumption. A choice is set to it outright, since hidden figures could imply another. */
export function withInput(
  calculator: Calculator,
  given: GivenInputs,
  name: string,
  value: InputValue | null,
): GivenInputs {
  const spec = calculator.inputs[name]!;
  const { [name]: _replaced, ...others } = given;
  const next = value ?? (isChoice(spec) ? assumptionFor(spec, {}) : undefined);
  return next === undefined ? others : { ...others, [name]: next };
}

/** Writes the capacity lists in force into the inputs, so that the result never depends on Settings again. */
export function withLists({ inputs }: Calculator, given: GivenInputs, basis: Basis): GivenInputs {
  const lists: GivenInputs = {};
  for (const [name, spec] of Object.entries(inputs)) {
    if (isSizes(spec) && String(basis[spec.list]) !== String(DEFAULT_BASIS[spec.list])) lists[name] = basis[spec.list];
  }
  return { ...lists, ...given };
}

/** What a calculator first opens with. */
export function exampleInputs({ inputs }: Calculator): GivenInputs {
  const examples: GivenInputs = {};
  for (const [name, spec] of Object.entries(inputs)) {
    if (!isSizes(spec) && spec.example !== undefined) examples[name] = spec.example;
  }
  return examples;
}
