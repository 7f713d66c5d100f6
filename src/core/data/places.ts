import { compareTurkish, foldText, searchFor } from '@/core/search';

import districts from './districts.json';
import provinces from './provinces.json';

export const ZONES = [1, 2, 3, 4] as const;
/** The four-zone map of TS 825:2008. */
export type Zone = (typeof ZONES)[number];

/** A province's centre, or a district whose climate differs from it. Origins: docs/methods/load.md. */
export interface Place {
  provinceCode: string;
  provinceName: string;
  district: string | null;
  zone: Zone;
  /** Null for a district in a colder zone with no published temperature: the province's would undersize the plant. */
  designOutdoorC: number | null;
  provinceOutdoorC: number;
}

export const PLACES: readonly Place[] = [...provinces]
  .sort((a, b) => compareTurkish(a.name, b.name))
  .flatMap((province) => {
    const centre: Place = {
      provinceCode: province.code,
      provinceName: province.name,
      district: null,
      zone: province.zone as Zone,
      designOutdoorC: province.designOutdoorC,
      provinceOutdoorC: province.designOutdoorC,
    };
    const listed = districts
      .filter(({ provinceCode }) => provinceCode === province.code)
      .sort((a, b) => compareTurkish(a.name, b.name))
      .map((district): Place => {
        const colder = (district.zone ?? 0) > province.zone || (district.zone2024 ?? 0) > province.zone2024;
        return {
          ...centre,
          district: district.name,
          zone: (district.zone ?? province.zone) as Zone,
          designOutdoorC: district.designOutdoorC ?? (colder ? null : province.designOutdoorC),
        };
      });
    return [centre, ...listed];
  });

export interface PlaceRef {
  provinceCode: string;
  district: string | null;
}

export function findPlace({ provinceCode, district }: PlaceRef): Place | undefined {
  return PLACES.find((place) => place.provinceCode === provinceCode && place.district === district);
}

/** For references that were checked on their way in. */
export function placeOf(ref: PlaceRef): Place {
  const place = findPlace(ref);
  if (!place) throw new RangeError(`Unknown place: ${ref.provinceCode} ${ref.district ?? ''}`);
  return place;
}

export function placeName({ provinceName, district }: Place): string {
  return district ? `${district}, ${provinceName}` : provinceName;
}

/** By name or plate code. Exact matches come first, then names that start with the query, provinces before districts. */
export function searchPlaces(query: string): Place[] {
  const wanted = foldText(query).trim();
  if (/^\d{1,2}$/.test(wanted)) return PLACES.filter(({ provinceCode }) => provinceCode === wanted.padStart(2, '0'));
  if (!wanted) return [...PLACES];
  const matches = searchFor(wanted);
  const rank = ({ district, provinceName }: Place): number => {
    const name = foldText(district ?? provinceName);
    return (name === wanted ? 0 : name.startsWith(wanted) ? 2 : 4) + (district ? 1 : 0);
  };
  return PLACES.filter((place) => matches(foldText(placeName(place)))).sort((a, b) => rank(a) - rank(b));
}
