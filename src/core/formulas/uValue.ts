/** Surface resistances in m²K/W, inside and outside, as quoted from TS 825. */
export const SURFACES_M2KW = {
  outerWall: [0.13, 0.04],
  innerWall: [0.13, 0.13],
  flatRoof: [0.13, 0.04],
  underAttic: [0.13, 0.08],
  overBasement: [0.17, 0.17],
} as const;
export type BuildingElement = keyof typeof SURFACES_M2KW;

/** Conductivities in W/mK from Turkish worked examples of TS 825. They are assumptions: a product's own figure decides. */
export const MATERIALS_WMK = {
  limePlaster: 0.87,
  cementRender: 1.4,
  hollowBrick: 0.5,
  insulatingBrick: 0.25,
  concrete: 2.1,
  insulation: 0.04,
  timber: 0.2,
};
export type Material = keyof typeof MATERIALS_WMK;

export function layerM2KW(thicknessCm: number, conductivityWmK: number): number {
  return thicknessCm / 100 / conductivityWmK;
}

/** Insulation to add so that an element of this total resistance reaches a U-value; 0 where it already does. */
export function addedInsulationCm(totalM2KW: number, targetWm2K: number, conductivityWmK: number): number {
  return Math.max(1 / targetWm2K - totalM2KW, 0) * conductivityWmK * 100;
}
