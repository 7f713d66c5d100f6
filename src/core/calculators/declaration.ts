import type { NumberRule } from '@/core/numberRule';
import type { SizeList } from '@/core/project/basis';
import type { InputValue } from '@/core/project/calculations';
import { mapValues } from '@/core/records';
import type { Unit } from '@/core/units';

import type { Worksheet } from './worksheet';

/** Everything that was given, and the assumptions of the inputs declared earlier. */
export type Known = Readonly<Record<string, InputValue | undefined>>;

// prettier-ignore
export type InputGroup =
  | 'main' | 'pipework' | 'components' | 'fluid' | 'pumpCurve' | 'fixtures' | 'methods' | 'pressures' | 'pumpSet'
  | 'volume' | 'loops' | 'floor' | 'rating' | 'temperatures' | 'heating' | 'units' | 'surface' | 'limits' | 'layers'
  | 'season' | 'valve';

interface InputBase {
  /** Its section in Pro mode; `main` if absent. */
  group?: InputGroup;
  /** Quick mode asks for it. The others are Quick mode's assumptions. */
  quick?: boolean;
  /** Bears only on results that Pro mode adds, so Quick mode does not list it as an assumption. */
  detail?: boolean | ((known: Known) => boolean);
  /** False while other inputs leave it without effect. */
  applies?: (known: Known) => boolean;
}

/** `min` and `max` are what is possible at all. */
export interface NumberSpec extends InputBase, NumberRule {
  /** Stands in while nothing is given. */
  assumed?: number | ((known: Known) => number | undefined);
  /** What the form first opens with. Unlike an assumption, it never stands in. */
  example?: number;
  /** The input whose example goes when this one is typed, since the two are ways to say the same. */
  replaces?: string;
  /** A value outside is calculated and flagged. */
  usual?: readonly [number, number];
}

export interface ChoiceSpec<Option extends string = string> extends InputBase {
  options: readonly Option[];
  assumed: Option | ((known: Known) => Option);
  example?: Option;
}

/** One of the capacity lists, ascending. */
export interface SizesSpec extends InputBase {
  list: SizeList;
}

export type InputSpec = NumberSpec | ChoiceSpec | SizesSpec;
export type InputSpecs = Record<string, InputSpec>;

export const isChoice = (spec: InputSpec): spec is ChoiceSpec => 'options' in spec;
export const isSizes = (spec: InputSpec): spec is SizesSpec => 'list' in spec;
export const isNumber = (spec: InputSpec): spec is NumberSpec => 'unit' in spec;

type ValueOf<Spec> = Spec extends { options: readonly (infer Option)[] }
  ? Option
  : Spec extends SizesSpec
    ? number[]
    : Spec extends { assumed: number | ((known: Known) => number) }
      ? number
      : number | undefined;

/** The inputs as a calculation reads them: checked, with assumptions put in. */
export type Values<Inputs> = { readonly [Name in keyof Inputs]: ValueOf<Inputs[Name]> };

/** Each output's unit. A `name` is a size as the trade writes it, such as DN32. */
export type OutputUnits = Record<string, Unit | 'name'>;

/** A calculator, declared once. The form, the assumptions panel, reports and the command line all read this. */
export interface Calculator<Inputs extends InputSpecs = InputSpecs, Outputs extends OutputUnits = OutputUnits> {
  inputs: Inputs;
  outputs: Outputs;
  /** The first of these that was worked out leads the screen. Without any, the status is `missing`. */
  answer: readonly (keyof Outputs & string)[];
  /** A count that goes before the answer, as in "2 × 45 kW". */
  times?: keyof Outputs & string;
  /** Shown beside the answer. */
  figures: readonly (keyof Outputs & string)[];
  /** Significant digits, where the usual four would be too few. */
  digits?: number;
  calculate(values: Values<Inputs>, sheet: Worksheet<keyof Inputs & string, keyof Outputs & string>): void;
}

/** For the parts of a calculation that stand in functions of their own. */
export type SheetOf<Inputs, Outputs> = Worksheet<keyof Inputs & string, keyof Outputs & string>;

export function calculator<const Inputs extends InputSpecs, const Outputs extends OutputUnits>(
  declaration: Calculator<Inputs, Outputs>,
): Calculator<Inputs, Outputs> {
  return declaration;
}

/** Gives several inputs the same section, or whatever else they share. */
export function sharing<const Inputs extends InputSpecs>(shared: InputBase, inputs: Inputs): Inputs {
  return mapValues<string, InputSpec, InputSpec>(inputs, (spec) => ({ ...shared, ...spec })) as Inputs;
}
