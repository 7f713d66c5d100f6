/** A person's daily use in L, by the dwelling's bathroom, as quoted from TS 1258. */
export const DAILY_USE_L = { noBathroom: 60, withShower: 80, withBath: 100 };

/** The least tank in L, as quoted from article 36 of the zoning regulation (Planlı Alanlar İmar Yönetmeliği). */
export const LEAST_TANK_L = { dwellings: 3000, otherBuilding: 5000, highRise: 15_000, veryTall: 30_000 };
export type BuildingClass = keyof typeof LEAST_TANK_L;

export const DWELLINGS_IN_LEAST_TANK = 10;
export const EACH_FURTHER_DWELLING_L = 500;

/** Dwellings need 3 m³ up to ten and 0.5 m³ for each further one. A tall block needs at least its class's figure too. */
export function leastTankL(building: BuildingClass, dwellings: number): number {
  const further = Math.max(0, dwellings - DWELLINGS_IN_LEAST_TANK);
  return Math.max(LEAST_TANK_L[building], LEAST_TANK_L.dwellings + further * EACH_FURTHER_DWELLING_L);
}
