import type { BoilerDesign } from '@/core/design/boilers';
import type { TankDesign } from '@/core/design/tank';
import { buildingTotals, floorCount, type Apartment } from '@/core/project/building';
import { q, type Quantity, type Unit } from '@/core/units';

import type { Locale } from './locale';
import { dotted } from './strings';
import { buildingText } from './text/building';
import { statusText } from './text/common';

export function unitName({ kind, label, number }: Apartment, { t }: Locale): string {
  if (label.trim()) return label;
  if (kind === 'house') return t(buildingText.house);
  return t(kind === 'shop' ? buildingText.shopNumber : buildingText.flatNumber, { number: String(number) });
}

export function floorName(floor: number, { t }: Locale): string {
  return floor === 0 ? t(buildingText.groundFloor) : t(buildingText.floorNumber, { number: floor });
}

/** "8 floors · 24 flats · 2,400 m²" */
export function buildingSummary(apartments: readonly Apartment[], { t, quantity }: Locale): string {
  const { dwellings, shops, areaM2 } = buildingTotals(apartments);
  const house = apartments[0]?.kind === 'house';
  return dotted(
    house && t(buildingText.house),
    t(buildingText.floors, { count: floorCount(apartments) }),
    !house && dwellings > 0 && t(buildingText.flats, { count: dwellings }),
    shops > 0 && t(buildingText.shops, { count: shops }),
    quantity({ value: areaM2, unit: 'm2' }),
  );
}

export function timesText(count: number, text: string, locale: Locale): string {
  return `${locale.number(count)}\u00a0×\u00a0${text}`;
}

/** "2 × 45 kW" */
export function countTimes(count: number, size: Quantity, locale: Locale): string {
  return timesText(count, locale.quantity(size), locale);
}

/** "35 / 45 / 60 kW" */
export function sizeListText(sizes: readonly number[], unit: Unit, { parts }: Locale): string {
  return `${sizes.map((size) => parts(q(size, unit)).number).join(' / ')} ${parts(q(1, unit)).unit}`;
}

/** "70/50 °C" */
export function regimeText(supplyC: number, returnC: number, { number, quantity }: Locale): string {
  return `${number(supplyC, 1)}/${quantity(q(returnC, 'C'))}`;
}

export function boilersText({ count, unitKw }: BoilerDesign, locale: Locale): string {
  return countTimes(count.value, q(unitKw.value, 'kW'), locale);
}

export function tanksText({ size }: TankDesign, locale: Locale): string {
  return size ? countTimes(size.count.value, q(size.litres.value, 'L'), locale) : locale.t(statusText.missing);
}
