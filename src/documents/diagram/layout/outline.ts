import type { EquipmentKey } from '@/core/design/plant/equipment';
import type { Part } from '@/documents/diagram/graph';

/** All that the layout needs to know of a plant. */
export interface PlantOutline {
  boilers: number;
  /** Of no account while the tank is off. */
  tanks: number;
  /** A block has a metered station in each flat; a house has none. */
  metered: boolean;
  installed: readonly EquipmentKey[];
  switchedOff: readonly EquipmentKey[];
}

/** Beyond these, one is drawn for all, with their count. */
export const MAX_DRAWN = { boilers: 4, tanks: 2 };

export function drawnCount(outline: PlantOutline, units: keyof typeof MAX_DRAWN): number {
  return outline[units] > MAX_DRAWN[units] ? 1 : outline[units];
}

/** The levels of the two headers. */
export const FLOW_Y = 420;
export const RETURN_Y = 490;

/** The tees with which something joins the headers. */
export interface Takeoff {
  flow: Part;
  return: Part;
}
