import type { Quantity } from './units';

/**
 * One line of "how was this calculated?". The formula names its terms in braces, `{Q} × 0.86 / {ΔT}`, and is plain
 * arithmetic that a reader can repeat: + − × / ^ ² π, and √, ln, log10, exp, ceil, floor, min, max with brackets and
 * semicolons. It is null for a value that was looked up or chosen.
 */
export interface Step<Code extends string = string> {
  code: Code;
  formula: string | null;
  terms: Record<string, Quantity>;
  result: Quantity;
}

export function step<Code extends string>(
  code: Code,
  formula: string | null,
  terms: Record<string, Quantity>,
  result: Quantity,
): Step<Code> {
  return { code, formula, terms, result };
}

/** The formula that adds up all its terms. */
export function sumFormula(terms: Step['terms']): string {
  return Object.keys(terms)
    .map((name) => `{${name}}`)
    .join(' + ');
}
