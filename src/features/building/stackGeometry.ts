import { floorCount, type Apartment } from '@/core/project/building';

export interface StackCell {
  /** The first of the units that it stands for. */
  unit: Apartment;
  loadW: number;
  /** From 0, the lowest load, to `steps` − 1. */
  heatStep: number;
  /** Shares of the building's width. */
  left: number;
  width: number;
}

export interface Stack {
  floors: number;
  widestFloor: number;
  lowestW: number;
  highestW: number;
  cells: StackCell[];
}

/** Loads closer than this share look alike, so that rounding never paints a difference. */
const ALIKE = 0.005;

/**
 * The building in elevation, each unit as wide as its area. Above `mergeAbove` units, neighbours of one colour
 * become one cell, since they could not be told apart anyway.
 */
export function stackOf(
  apartments: readonly Apartment[],
  flatsW: readonly number[],
  steps: number,
  mergeAbove: number,
): Stack {
  let lowestW = Infinity;
  let highestW = 0;
  const floorsM2: number[] = [];
  const floorsUnits: number[] = [];
  apartments.forEach(({ floor, areaM2 }, index) => {
    lowestW = Math.min(lowestW, flatsW[index]!);
    highestW = Math.max(highestW, flatsW[index]!);
    floorsM2[floor] = (floorsM2[floor] ?? 0) + areaM2;
    floorsUnits[floor] = (floorsUnits[floor] ?? 0) + 1;
  });
  if (highestW - lowestW <= highestW * ALIKE) lowestW = highestW;
  const widestM2 = floorsM2.reduce((widest, areaM2) => Math.max(widest, areaM2), 0);

  const cells: StackCell[] = [];
  let left = 0;
  apartments.forEach((unit, index) => {
    const loadW = flatsW[index]!;
    const share = lowestW === highestW ? 0.5 : (loadW - lowestW) / (highestW - lowestW);
    const heatStep = Math.min(steps - 1, Math.floor(share * steps));
    const width = unit.areaM2 / widestM2;
    const last = cells[cells.length - 1];
    const sameFloor = last?.unit.floor === unit.floor;
    if (!sameFloor) left = (1 - floorsM2[unit.floor]! / widestM2) / 2;
    if (sameFloor && last.heatStep === heatStep && apartments.length > mergeAbove) last.width += width;
    else cells.push({ unit, loadW, heatStep, left, width });
    left += width;
  });
  const widestFloor = floorsUnits.reduce((widest, units) => Math.max(widest, units), 0);
  return { floors: floorCount(apartments), widestFloor, lowestW, highestW, cells };
}
