import {
  addedInsulationCm,
  layerM2KW,
  MATERIALS_WMK,
  SURFACES_M2KW,
  type BuildingElement,
  type Material,
} from '@/core/formulas/uValue';
import { sumOf } from '@/core/lists';
import { positive } from '@/core/numberRule';
import { exceeds } from '@/core/tolerance';
import { q, type Quantity } from '@/core/units';
import { sumFormula } from '@/core/working';

import { DELTA_TK } from './commonInputs';
import { calculator, sharing, type ChoiceSpec, type Known, type NumberSpec } from './declaration';

export const LAYERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Layer = (typeof LAYERS)[number];

/** A plastered brick wall with external insulation, from the inside out. */
const EXAMPLE_WALL: [Material, number][] = [
  ['limePlaster', 2],
  ['hollowBrick', 19],
  ['insulation', 8],
];

const CONDUCTIVITY = { ...positive('WmK', 500), usual: [0.015, 3.5] } as const;
const RESISTANCE = { unit: 'm2KW', min: 0, max: 10, usual: [0, 0.25] } as const;

type LayerInputs = Record<`layer${Layer}Cm`, NumberSpec> &
  Record<`layer${Layer}`, ChoiceSpec<Material>> &
  Record<`layer${Layer}WmK`, NumberSpec & { assumed: (known: Known) => number }>;

/** A layer exists once it has a thickness, and the form always offers one more. */
function layerInputs(layer: Layer): Partial<LayerInputs> {
  const has = (known: Known, number: number): boolean => known[`layer${number}Cm`] !== undefined;
  const present = (known: Known): boolean => has(known, layer);
  const offered = (known: Known): boolean =>
    layer === 1 || LAYERS.some((other) => other >= layer - 1 && has(known, other));
  const [material, thicknessCm] = EXAMPLE_WALL[layer - 1] ?? [];
  return sharing(
    { group: 'layers' },
    {
      [`layer${layer}Cm`]: { ...positive('cm', 500), quick: true, example: thicknessCm, applies: offered },
      [`layer${layer}`]: {
        options: Object.keys(MATERIALS_WMK),
        // The best conductor, so that a layer whose material was never chosen cannot flatter the wall.
        assumed: 'concrete',
        example: material,
        quick: true,
        applies: (known: Known) => present(known) && known[`layer${layer}WmK`] === undefined,
      },
      [`layer${layer}WmK`]: {
        ...CONDUCTIVITY,
        assumed: (known: Known) => MATERIALS_WMK[known[`layer${layer}`] as Material],
        applies: present,
      },
    },
  );
}

const surfaces = (known: Known) => SURFACES_M2KW[known.element as BuildingElement];

export const uValue = calculator({
  inputs: {
    element: { options: Object.keys(SURFACES_M2KW) as BuildingElement[], assumed: 'outerWall', quick: true },
    ...(Object.assign({}, ...LAYERS.map(layerInputs)) as LayerInputs),
    ...sharing(
      { group: 'surface' },
      {
        insideM2KW: { ...RESISTANCE, assumed: (known): number => surfaces(known)[0] },
        outsideM2KW: { ...RESISTANCE, assumed: (known): number => surfaces(known)[1] },
      },
    ),
    ...sharing(
      { group: 'limits', detail: true },
      {
        targetWm2K: positive('Wm2K', 10),
        insulationWmK: { ...CONDUCTIVITY, assumed: MATERIALS_WMK.insulation },
        areaM2: positive('m2', 1e6),
        deltaTK: { ...DELTA_TK, assumed: 30 },
      },
    ),
  },
  outputs: {
    ...(Object.fromEntries(LAYERS.map((layer) => [`layer${layer}M2KW`, 'm2KW'])) as Record<
      `layer${Layer}M2KW`,
      'm2KW'
    >),
    totalM2KW: 'm2KW',
    uWm2K: 'Wm2K',
    thicknessCm: 'cm',
    addedCm: 'cm',
    lossW: 'W',
  },
  answer: ['uWm2K'],
  figures: ['totalM2KW', 'thicknessCm', 'addedCm'],
  calculate(values, sheet) {
    const { targetWm2K, insulationWmK, areaM2, deltaTK } = values;
    const layers = LAYERS.filter((layer) => values[`layer${layer}Cm`] !== undefined);
    if (layers.length === 0) return sheet.ask({ layer1Cm: undefined });

    const terms: Record<string, Quantity> = { Ri: q(values.insideM2KW, 'm2KW') };
    const bars = layers.map((layer) => {
      const d = q(values[`layer${layer}Cm`]!, 'cm');
      const λ = q(values[`layer${layer}WmK`], 'WmK');
      const name = `layer${layer}M2KW` as const;
      terms[`R${layer}`] = sheet.work(name, '{d} / 100 / {λ}', { d, λ }, layerM2KW(d.value, λ.value));
      return { name, quantity: terms[`R${layer}`]!, chosen: true };
    });
    terms.Re = q(values.outsideM2KW, 'm2KW');

    const R = sheet.work(
      'totalM2KW',
      sumFormula(terms),
      terms,
      sumOf(Object.values(terms), ({ value }) => value),
    );
    const U = sheet.work('uWm2K', '1 / {R}', { R }, 1 / R.value);
    sheet.state(
      'thicknessCm',
      sumOf(layers, (layer) => values[`layer${layer}Cm`]!),
    );

    sheet.beginDetail();
    sheet.picture = { kind: 'bars', bars };
    if (targetWm2K !== undefined && exceeds(U.value, targetWm2K)) {
      const Ut = q(targetWm2K, 'Wm2K');
      const addedCm = addedInsulationCm(R.value, targetWm2K, insulationWmK);
      const added = sheet.work(
        'addedCm',
        '(1 / {Ut} − {R}) × {λ} × 100',
        { Ut, R, λ: q(insulationWmK, 'WmK') },
        addedCm,
      );
      sheet.warn('aboveTarget', { target: Ut, added });
    }
    if (areaM2 === undefined) return;
    sheet.work('lossW', '{U} × {A} × {ΔT}', { U, A: q(areaM2, 'm2'), ΔT: q(deltaTK, 'K') }, U.value * areaM2 * deltaTK);
  },
});
