import type { MessageParams } from '@/core/design/results';
import type { ExchangerStepCode } from '@/core/formulas/exchanger';
import type { VesselStepCode } from '@/core/formulas/expansionVessel';
import type { FloorStepCode } from '@/core/formulas/floorOutput';
import type { FrictionStepCode } from '@/core/formulas/friction';
import type { LoopStepCode } from '@/core/formulas/loops';
import type { MixingStepCode } from '@/core/formulas/mixing';
import type { PumpStepCode } from '@/core/formulas/pump';
import type { RadiatorStepCode } from '@/core/formulas/radiator';
import type { SeparatorStepCode } from '@/core/formulas/separator';
import type { GivenInputs, InputValue } from '@/core/project/calculations';
import { q, type Quantity, type Unit } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { OutputUnits } from './declaration';
import type { FlagCode, RefusalCode } from './notices';
import type { Picture, ResultTable } from './pictures';

// prettier-ignore
export type BorrowedStepCode =
  | ExchangerStepCode | FloorStepCode | FrictionStepCode | LoopStepCode | MixingStepCode | PumpStepCode
  | RadiatorStepCode | SeparatorStepCode | VesselStepCode;

/** A value for one input that answers a notice; null clears the input. */
export interface InputCure<Input extends string = string> {
  input: Input;
  value: InputValue | null;
}

export interface Notice<Code extends string, Input extends string = string> {
  code: Code;
  params: MessageParams;
  /** The input that it is about. */
  at?: Input;
  cure?: InputCure<Input>;
}

export interface Flag extends Notice<FlagCode> {
  severity: 'warning' | 'note';
}

type Details<Input extends string> = Pick<Notice<string, Input>, 'at' | 'cure'>;

/** What a calculation writes on. A step is titled by the output that it gives, unless it is borrowed. */
export class Worksheet<Input extends string = string, Output extends string = string> {
  readonly outputs: Record<string, number | string> = {};
  readonly steps: Step[] = [];
  readonly flags: Flag[] = [];
  /** Inputs that would give more results. */
  readonly missing: string[] = [];
  /** What stands in for an input that may be typed or worked out. */
  readonly calculated: Record<string, number> = {};
  refusal: Notice<RefusalCode> | null = null;
  table: ResultTable | null = null;
  picture: Picture | null = null;
  /** What Quick mode shows; null for all. */
  quickPart: { outputs: number; steps: number; table: boolean } | null = null;

  constructor(
    private readonly units: OutputUnits,
    private readonly given: GivenInputs,
  ) {}

  isAssumed(input: Input): boolean {
    return this.given[input] === undefined;
  }

  /** An output that needs no working. */
  state<Value extends number | string>(output: Output, value: Value): Value {
    this.outputs[output] = value;
    return value;
  }

  /** An output with its line of working. The formula is null for a value that was looked up or chosen. */
  work(output: Output, formula: string | null, terms: Record<string, Quantity>, value: number): Quantity {
    return this.take(output, step(output, formula, terms, q(value, this.units[output] as Unit)));
  }

  /** An output from a step that a formula has built. */
  take(output: Output, worked: Step): Quantity {
    this.outputs[output] = worked.result.value;
    this.steps.push({ ...worked, code: output });
    return worked.result;
  }

  /** Steps that keep their own titles. `outputs` names those whose results are outputs too. */
  borrow<Code extends BorrowedStepCode>(
    steps: Step<Code>[],
    outputs: Partial<Record<NoInfer<Code>, Output>> = {},
  ): void {
    for (const worked of steps) {
      const output = outputs[worked.code];
      if (output) this.outputs[output] = worked.result.value;
      this.steps.push(worked);
    }
  }

  /** An output that the user may type instead. Undefined where it is neither typed nor can be worked out. */
  typedOr(name: Input & Output, typed: number | undefined, worked: Step): Quantity;
  typedOr(name: Input & Output, typed: number | undefined, worked: Step | undefined): Quantity | undefined;
  typedOr(name: Input & Output, typed: number | undefined, worked: Step | undefined): Quantity | undefined {
    if (worked) this.calculated[name] = worked.result.value;
    if (typed === undefined) return worked && this.take(name, worked);
    return q(this.state(name, typed), this.units[name] as Unit);
  }

  /** Names those of these inputs that are absent. */
  ask(inputs: Partial<Record<Input, unknown>>): void {
    for (const [name, value] of Object.entries(inputs)) if (value === undefined) this.missing.push(name);
  }

  /** From here on, outputs and steps belong to Pro mode. Flags show in both modes. */
  beginDetail(): void {
    this.quickPart = {
      outputs: Object.keys(this.outputs).length,
      steps: this.steps.length,
      table: this.table !== null,
    };
  }

  warn(code: FlagCode, params: MessageParams = {}, details?: Details<Input>): void {
    this.flags.push({ code, severity: 'warning', params, ...details });
  }

  note(code: FlagCode, params: MessageParams = {}, details?: Details<Input>): void {
    this.flags.push({ code, severity: 'note', params, ...details });
  }

  /** The inputs are impossible together. Nothing that was written is shown. */
  refuse(code: RefusalCode, params: MessageParams = {}, details?: Details<Input>): void {
    this.refusal ??= { code, params, ...details };
  }
}
