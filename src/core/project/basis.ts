import defaultBasis from '@/core/data/defaultBasis.json';
import type { Zone } from '@/core/data/places';
import type { NumberRule } from '@/core/numberRule';
import { sameNumber } from '@/core/tolerance';

export const INSULATION_LEVELS = ['none', 'old', 'current'] as const;
export type Insulation = (typeof INSULATION_LEVELS)[number];

type ByZone = [number, number, number, number];

/** The lists and factors that sizing rests on. Each project holds its own copy, so its results never drift. */
export interface Basis {
  /** Ascending and never empty, as is `tankSizesL`. */
  boilerSizesKw: number[];
  tankSizesL: number[];
  /** W/m² at 30 K. */
  factorsWm2: Record<Insulation, ByZone>;
}

export type SizeList = 'boilerSizesKw' | 'tankSizesL';

export const DEFAULT_BASIS = defaultBasis as Basis;
export const LARGE_BOILER_SIZES_KW = [80, 100, 115, 125, 150];
export const MAX_LISTED_SIZES = 50;

export const BASIS_RULES = {
  boilerSizesKw: { unit: 'kW', min: 1, max: 100_000 },
  tankSizesL: { unit: 'L', min: 10, max: 100_000 },
  factorWm2: { unit: 'Wm2', min: 5, max: 500 },
} satisfies Record<string, NumberRule>;

export function factorWm2(basis: Basis, insulation: Insulation, zone: Zone): number {
  return basis.factorsWm2[insulation][zone - 1]!;
}

export function withFactor(basis: Basis, insulation: Insulation, zone: Zone, valueWm2: number): Basis {
  const row = basis.factorsWm2[insulation].map((factor, index) => (index === zone - 1 ? valueWm2 : factor));
  return { ...basis, factorsWm2: { ...basis.factorsWm2, [insulation]: row } };
}

export function isListed(sizes: readonly number[], size: number): boolean {
  return sizes.some((listed) => sameNumber(listed, size));
}

export function withSizes(basis: Basis, list: SizeList, sizes: readonly number[]): Basis {
  const added = sizes.filter((size) => !isListed(basis[list], size)).slice(0, MAX_LISTED_SIZES - basis[list].length);
  return { ...basis, [list]: [...basis[list], ...added].sort((a, b) => a - b) };
}

/** The last size stays: a list is never empty. */
export function withoutSize(basis: Basis, list: SizeList, size: number): Basis {
  return basis[list].length > 1 ? { ...basis, [list]: basis[list].filter((listed) => listed !== size) } : basis;
}

/** Equal for equal lists and factors. */
export function basisKey({ boilerSizesKw, tankSizesL, factorsWm2 }: Basis): string {
  return [boilerSizesKw, tankSizesL, ...INSULATION_LEVELS.map((level) => factorsWm2[level])].join('|');
}
