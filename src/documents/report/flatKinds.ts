import type { FlatEmitters } from '@/core/design/emitters/types';
import { groupsOf } from '@/core/lists';
import type { Apartment } from '@/core/project/building';
import type { Job } from '@/documents/job';
import type { Locale } from '@/i18n/locale';
import { unitName } from '@/i18n/names';
import { paperText } from '@/i18n/text/papers';

/** Flats that are alike in everything that the papers say about their inside. */
export interface FlatKind {
  /** From 1, the same on every paper. */
  number: number;
  /** The first of them, as an index into the apartments. */
  first: number;
  count: number;
  areaM2: number;
  emitters: FlatEmitters;
  /** "Flats 1–6, 9" */
  units: string;
}

function numberRanges(numbers: readonly number[]): string {
  const ranges: string[] = [];
  for (let start = 0, end = 0; start < numbers.length; start = ++end) {
    while (numbers[end + 1] === numbers[end]! + 1) end++;
    ranges.push(end > start ? `${numbers[start]}–${numbers[end]}` : String(numbers[start]));
  }
  return ranges.join(', ');
}

/** Of units of one kind. Those with a name of their own go by it. */
function unitList(units: readonly Apartment[], locale: Locale): string {
  const numbered = units.filter(({ label }) => !label.trim());
  if (numbered.length < 2) return units.map((unit) => unitName(unit, locale)).join(', ');
  const numbers = numberRanges(numbered.map(({ number }) => number));
  const named = units.filter(({ label }) => label.trim()).map(({ label }) => label);
  const listed = locale.t(numbered[0]!.kind === 'shop' ? paperText.shopNumbers : paperText.flatNumbers, { numbers });
  return [listed, ...named].join(', ');
}

/** The design shares its results between like flats, so identity tells them. A typed pipe size sets a flat apart. */
export function flatKinds({ project, design: { emitters, network }, locale }: Job): FlatKind[] {
  const ids = new Map<unknown, number>();
  const idOf = (result: unknown): number => ids.get(result) ?? ids.set(result, ids.size).size - 1;
  const groups = groupsOf(
    project.apartments.map((_, index) => index),
    (index) =>
      `${idOf(emitters.flats[index])} ${idOf(network.ufh?.solution.flats[index])} ${idOf(network.radiators?.solution.flats[index])}`,
  );
  return [...groups.values()].map((indices, index) => {
    const first = indices[0]!;
    const units = indices.map((at) => project.apartments[at]!);
    return {
      number: index + 1,
      first,
      count: units.length,
      areaM2: units[0]!.areaM2,
      emitters: emitters.flats[first]!,
      units: unitList(units, locale),
    };
  });
}

const MAX_TITLE_LENGTH = 60;

/** Its flats where they are quickly named, and else its number. */
export function kindTitle({ units, count, number }: FlatKind, { t }: Locale): string {
  return count === 1 || units.length <= MAX_TITLE_LENGTH ? units : t(paperText.type, { number: String(number) });
}
