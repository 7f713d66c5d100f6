import { DEFAULT_BASIS } from './basis';
import { reshape } from './building';
import { editLayout, replaceRooms } from './layoutEdits';
import { newProject, type Project } from './project';
import { giveTypicalRooms, typicalRooms } from './typicalRooms';

const BURSA = '16';
const FLOORS = [{ flats: 0, shops: 2 }, ...Array.from({ length: 5 }, () => ({ flats: 2, shops: 0 }))];
const LARGE_M2 = 120;
const SMALL_M2 = 85;

/**
 * Five floors of one 3+1 and one 2+1 flat over two shops, with underfloor heating and a tank. It has the app's own
 * lists, so that it looks the same whatever is in Settings.
 */
export function sampleProject(words: Pick<Project, 'name' | 'notes'>, start: { id: string; now: string }): Project {
  const units = reshape([], { kind: 'block', floors: FLOORS }, { flat: LARGE_M2, shop: LARGE_M2, house: LARGE_M2 });
  const apartments = units.map((unit) => (unit.number % 2 === 0 ? { ...unit, areaM2: SMALL_M2 } : unit));
  const place = { provinceCode: BURSA, district: null, outdoorOverrideC: null };
  const bare = newProject(
    { ...place, name: words.name, insulation: 'current', apartments },
    { ...start, basis: DEFAULT_BASIS },
  );
  const smallFlat = apartments.at(-1)!;
  const furnishSmall = editLayout(smallFlat.id, 'likeFlats', replaceRooms(typicalRooms('2+1', smallFlat)));
  return giveTypicalRooms('3+1')(furnishSmall({ ...bare, notes: words.notes, tankEnabled: true }));
}
