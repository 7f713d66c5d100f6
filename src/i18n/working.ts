import { shownUnit } from '@/core/units';
import type { Step } from '@/core/working';

import { decimalsFor, type Locale } from './locale';
import type { Phrase } from './phrase';

/** A step in words and figures. Formula, numbers and terms are empty for a value that was looked up or chosen. */
export interface WorkedStep {
  title: string;
  formula: string;
  numbers: string;
  /** "Q = 100 kW · ΔT = 20 K" */
  terms: string;
  result: string;
}

/** Enough for a reader who repeats the line to get its result. */
const TERM_DIGITS = 6;

function printFormula(formula: string, locale: Locale, termText: (name: string) => string): string {
  return formula.replace(/\{([^}]+)\}|\d+\.\d+/g, (match, name?: string) =>
    name ? termText(name) : match.replace('.', locale.decimalMark),
  );
}

/** The formula with its numbers put in, in the formula's own units. */
export function numbersOf({ formula, terms }: Step, locale: Locale): string {
  return printFormula(formula ?? '', locale, (name) => {
    const value = terms[name]?.value;
    if (value === undefined) throw new RangeError(`The formula ${formula} has no term ${name}`);
    const digits = locale.number(value, decimalsFor(value, TERM_DIGITS));
    return value < 0 ? `(${digits})` : digits;
  });
}

export function describeSteps<Code extends string>(
  steps: readonly Step<Code>[],
  titles: Record<Code, Phrase>,
  locale: Locale,
): WorkedStep[] {
  return steps.map((step) => {
    const { result } = step;
    const converted = shownUnit(result.unit, locale.units) !== result.unit;
    return {
      title: locale.t(titles[step.code] as Phrase),
      formula: printFormula(step.formula ?? '', locale, (name) => name),
      numbers: numbersOf(step, locale),
      terms: Object.entries(step.terms)
        .map(([name, term]) => `${name}\u00a0=\u00a0${locale.unconverted(term)}`)
        .join(' · '),
      result: locale.unconverted(result) + (converted ? ` = ${locale.quantity(result)}` : ''),
    };
  });
}

/** A step on one line of plain text. */
export function stepLine({ title, numbers, result }: WorkedStep): string {
  return `${title}: ${numbers && `${numbers} = `}${result}`;
}
