import { networkValue } from '@/core/project/network';
import { buildingTotals, floorCount } from '@/core/project/building';
import { atLeast, exceeds } from '@/core/tolerance';

import type { PlantInputs } from './sizing';

/** The legal 2,000 m² counts walls and stairs, and the app knows only the flats' net area. */
const LARGE_BUILDING_NET_M2 = 1600;
/** Adana, Antalya, Hatay, Mersin, Muğla. */
const HOTTEST_PROVINCES = ['01', '07', '31', '33', '48'];
const HIGH_RISE_M = 21.5;

// prettier-ignore
export type Regulation =
  | 'centralHeating' | 'hottestZone' | 'nearlyZeroEnergy' | 'ownersAgree' | 'costAllocation' | 'highRise'
  | 'oneDoor' | 'twoExits' | 'fireEnclosure' | 'gasBoilerRoom' | 'pressureLimiter' | 'lowWaterProtection';

/** Thresholds that this project is near or past. They are reminders to check, and change no status. */
export function regulationsFor({ project, draft, network }: PlantInputs): Regulation[] {
  const { apartments } = project;
  const { totalKw, unitKw } = draft.boilers;
  const large = atLeast(buildingTotals(apartments).areaM2, LARGE_BUILDING_NET_M2);
  // A building insulated to the current standard is taken to be a new one.
  const isNew = project.insulation === 'current';
  const applies: Record<Regulation, boolean> = {
    centralHeating: large && isNew,
    hottestZone: large && isNew && HOTTEST_PROVINCES.includes(project.provinceCode),
    nearlyZeroEnergy: large && isNew,
    ownersAgree: large && !isNew && apartments.length > 1,
    costAllocation: apartments.length > 1,
    highRise: exceeds(floorCount(apartments) * networkValue(project.network, 'floorHeightM'), HIGH_RISE_M),
    oneDoor: atLeast(totalKw, 50) && !exceeds(totalKw, 350),
    twoExits: exceeds(totalKw, 350),
    fireEnclosure: atLeast(totalKw, 50),
    gasBoilerRoom: atLeast(totalKw, 70),
    pressureLimiter: exceeds(unitKw.value, 300),
    lowWaterProtection: network.onRoof,
  };
  return (Object.keys(applies) as Regulation[]).filter((regulation) => applies[regulation]);
}
