import type { Calculator } from '@/core/calculators/declaration';
import type { Phrase } from '@/i18n/phrase';

type OptionsOf<Inputs> = {
  [Name in keyof Inputs]: Inputs[Name] extends { options: readonly (infer Option)[] } ? Option : never;
}[keyof Inputs];

type NamesOf<Declared> =
  Declared extends Calculator<infer Inputs, infer Outputs>
    ? (keyof Inputs | keyof Outputs | OptionsOf<Inputs>) & string
    : never;

export interface CalculatorText<Name extends string = string> {
  title: Phrase;
  summary: Phrase;
  /** Other words that people search for, in both languages. */
  keywords: string;
  /** Where the method comes from, and where it stops. */
  method: Phrase;
  limits: Phrase;
  /** Under the answer. Its placeholders are inputs or outputs, and it is left out where one has no value. */
  note?: Phrase<string>;
  /** Of every input, option and output. */
  labels: Record<Name, Phrase>;
  hints?: Partial<Record<Name, Phrase>>;
}

/** Does not compile until everything that the calculator declares has a label. */
export type TextOf<Declared> = CalculatorText<NamesOf<Declared>>;
