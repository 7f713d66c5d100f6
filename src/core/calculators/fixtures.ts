import { sumOf } from '@/core/lists';
import { wholeNumber, type NumberRule } from '@/core/numberRule';
import { q, type Unit } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { InputSpec, Known } from './declaration';

export function fixtureCount(assumed: number): NumberRule & { assumed: number } {
  return { ...wholeNumber(0, 100_000), assumed };
}

export const isFixtureCount = (spec: InputSpec): boolean => spec.group === 'fixtures' && 'whole' in spec;

/** Fixtures are counted for one flat. Given without a number of flats, they are the whole building's. */
export function flatsInput(fixtures: object): NumberRule & { assumed: (known: Known) => number | undefined } {
  const names = Object.keys(fixtures);
  return { ...wholeNumber(1, 100_000), assumed: (known) => (names.some((name) => name in known) ? 1 : undefined) };
}

/** Flats × the sum of one flat's fixtures, each at its figure. Undefined without flats. */
export function fixtureSumStep<Name extends string, Fixture>(
  counts: Record<NoInfer<Name>, number> & { flats: number | undefined },
  fixtures: Record<Name, Fixture>,
  figureOf: (fixture: Fixture) => number,
  unit: Unit,
): Step | undefined {
  if (counts.flats === undefined) return undefined;
  const present = (Object.keys(fixtures) as Name[]).filter((name) => counts[name] > 0);
  const oneFlat = present.map((name) => `${counts[name]} × ${figureOf(fixtures[name])}`).join(' + ') || '0';
  const total = counts.flats * sumOf(present, (name) => counts[name] * figureOf(fixtures[name]));
  return step('fixtures', `{N} × (${oneFlat})`, { N: q(counts.flats) }, q(total, unit));
}
