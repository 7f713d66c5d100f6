import { object, type ObjectSchema } from 'yup';

import type { AssumedRule } from '@/core/numberRule';
import { choiceSchema, optionalNumberSchema } from '@/core/schemas';

export const FLUIDS = ['water', 'ethylene', 'propylene'] as const;

/** Facts about the plant room and its water. Null takes the rule's assumption. */
export interface PlantSettings {
  boilerSupplyC: number | null;
  boilerReturnC: number | null;
  fluid: (typeof FLUIDS)[number];
  /** By mass; unused with plain water. */
  glycolPct: number | null;
}

export const PLANT_RULES = {
  boilerSupplyC: { unit: 'C', min: 30, max: 95, assumed: 80 },
  boilerReturnC: { unit: 'C', min: 20, max: 90, assumed: 60 },
  glycolPct: { unit: 'pct', min: 10, max: 50, assumed: 30 },
} satisfies Record<string, AssumedRule>;

export const NEW_PLANT_SETTINGS: PlantSettings = {
  boilerSupplyC: null,
  boilerReturnC: null,
  fluid: 'water',
  glycolPct: null,
};

export const plantSettingsSchema: ObjectSchema<PlantSettings> = object({
  boilerSupplyC: optionalNumberSchema(PLANT_RULES.boilerSupplyC),
  boilerReturnC: optionalNumberSchema(PLANT_RULES.boilerReturnC),
  fluid: choiceSchema(FLUIDS),
  glycolPct: optionalNumberSchema(PLANT_RULES.glycolPct),
});
