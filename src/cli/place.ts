import { placeName, searchPlaces, type Place } from '@/core/data/places';
import { foldText } from '@/core/search';

import { InputError } from './input';

const MAX_SUGGESTIONS = 6;

function theOne(option: string, query: string, matches: Place[]): Place {
  const exact = matches.filter((place) => foldText(place.district ?? place.provinceName) === foldText(query).trim());
  const [only, other] = exact.length > 0 ? exact : matches;
  if (!only) throw new InputError(`${option} "${query}": no such place is listed.`);
  if (!other) return only;
  const names = matches.slice(0, MAX_SUGGESTIONS).map(placeName).join('; ');
  throw new InputError(`${option} "${query}" fits several places: ${names}.`);
}

/** The app's own search, which has to leave exactly one place. */
export function placeArgument(province: string, district: string | undefined): Place {
  const provinces = searchPlaces(province).filter((place) => place.district === null);
  const centre = theOne('--province', province, provinces);
  if (district === undefined) return centre;
  const districts = searchPlaces(district).filter(
    (place) => place.district && place.provinceCode === centre.provinceCode,
  );
  return theOne('--district', district, districts);
}
