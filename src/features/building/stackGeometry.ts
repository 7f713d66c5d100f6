import { floorCount, type Apartment } from '@/core/project/building';

export interface StackCell {
  /** The first of the units that it stands for, and their mean load. */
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
 * The building in elevation, each unit as wide as its area. Above `mergeAbove` units, each floor is one
 * cell, since its units could not be told apart anyway.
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
  const floorsW: number[] = [];
  const floorsUnits: number[] = [];
  apartments.forEach(({ floor, areaM2 }, index) => {
    lowestW = Math.min(lowestW, flatsW[index]!);
    highestW = Math.max(highestW, flatsW[index]!);
    floorsM2[floor] = (floorsM2[floor] ?? 0) + areaM2;
    floorsW[floor] = (floorsW[floor] ?? 0) + flatsW[index]!;
    floorsUnits[floor] = (floorsUnits[floor] ?? 0) + 1;
  });
  if (highestW - lowestW <= highestW * ALIKE) lowestW = highestW;
  const widestM2 = floorsM2.reduce((widest, areaM2) => Math.max(widest, areaM2), 0);

  const cellOf = (unit: Apartment, loadW: number, left: number, areaM2: number): StackCell => {
    const share = lowestW === highestW ? 0.5 : (loadW - lowestW) / (highestW - lowestW);
    return {
      unit,
      loadW,
      heatStep: Math.max(0, Math.min(steps - 1, Math.floor(share * steps))),
      left,
      width: areaM2 / widestM2,
    };
  };
  const merged = apartments.length > mergeAbove;
  const cells: StackCell[] = [];
  apartments.forEach((unit, index) => {
    const { floor } = unit;
    const last = cells.at(-1);
    const sameFloor = last?.unit.floor === floor;
    const left = sameFloor ? last.left + last.width : (1 - floorsM2[floor]! / widestM2) / 2;
    if (!merged) cells.push(cellOf(unit, flatsW[index]!, left, unit.areaM2));
    else if (!sameFloor) cells.push(cellOf(unit, floorsW[floor]! / floorsUnits[floor]!, left, floorsM2[floor]!));
  });
  const widestFloor = floorsUnits.reduce((widest, units) => Math.max(widest, units), 0);
  return { floors: floorCount(apartments), widestFloor, lowestW, highestW, cells };
}
