import type { Room, RoomKind } from '@/core/project/rooms';
import { tenths } from '@/core/tolerance';

/** Outer sides of a square room, and glazing as a share of its floor. Assumptions, not surveys. */
const EXPOSURE: Record<RoomKind, { sides: number; glazing: number }> = {
  living: { sides: 2, glazing: 0.2 },
  bedroom: { sides: 1, glazing: 0.15 },
  kitchen: { sides: 1, glazing: 0.15 },
  bathroom: { sides: 1, glazing: 0.05 },
  hall: { sides: 0, glazing: 0 },
  other: { sides: 1, glazing: 0.15 },
};

export interface Walls {
  outerWallM: number;
  windowM2: number;
  coldWallM: number;
}

/** A house has no neighbours, so its rooms have more outer wall. A flat's hall has the stairwell on one side. */
export function typicalWalls({ kind, areaM2, envelope }: Room, inHouse: boolean): Walls {
  const { sides, glazing } = EXPOSURE[kind];
  const sideM = Math.sqrt(areaM2);
  return {
    outerWallM: tenths((inHouse && kind !== 'living' ? sides + 0.5 : sides) * sideM),
    windowM2: envelope?.outerWallM === 0 ? 0 : tenths(glazing * areaM2),
    coldWallM: kind === 'hall' && !inHouse ? tenths(sideM) : 0,
  };
}
