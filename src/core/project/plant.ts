import { boolean, object, type ObjectSchema } from 'yup';

import { GAS_EFFICIENCY_PCT } from '@/core/formulas/gas';
import { COMPONENTS_KPA, RECIRCULATION } from '@/core/formulas/pump';
import { mapValues } from '@/core/records';
import { positive, type AssumedRule, type NumberRule } from '@/core/numberRule';
import { choiceSchema, numberSchema, optionalNumberSchema, recordSchema } from '@/core/schemas';

import type { ProjectEdit } from './project';

export const FLUIDS = ['water', 'ethylene', 'propylene'] as const;

const dropRule = (assumed: number) => ({ unit: 'kPa', min: 0, max: 200, assumed }) as const;

/** Without `assumed`, a figure follows from the circuits or the building's height. */
export const PLANT_RULES = {
  boilerSupplyC: { unit: 'C', min: 30, max: 95 },
  boilerReturnC: { unit: 'C', min: 20, max: 94 },
  approachK: { unit: 'K', min: 2, max: 20, assumed: 10 },
  coilDeltaTK: { unit: 'K', min: 5, max: 30, assumed: 20 },
  maxWaterC: { unit: 'C', min: 30, max: 100, assumed: 80 },
  glycolPct: { unit: 'pct', min: 10, max: 50, assumed: 30 },

  boilerRatingBar: { unit: 'bar', min: 3, max: 16, assumed: 6 },
  partsRatingBar: { unit: 'bar', min: 3, max: 40, assumed: 16 },
  coldWaterBar: { unit: 'bar', min: 1, max: 16 },

  plantRunM: { unit: 'm', min: 1, max: 200, assumed: 10 },
  fittingsDropKpa: dropRule(10),
  boilerDropKpa: dropRule(COMPONENTS_KPA),
  exchangerDropKpa: dropRule(15),
  coilDropKpa: dropRule(COMPONENTS_KPA),
  mixerDropKpa: { ...dropRule(10), min: 1 },
  recirculationDropKpa: dropRule(COMPONENTS_KPA),

  boilerWaterLkW: { unit: 'LkW', min: 0.05, max: 20, assumed: 0.6 },
  headerWaterLkW: { unit: 'LkW', min: 0, max: 20, assumed: 0.4 },
  coilWaterPct: { unit: 'pct', min: 0, max: 20, assumed: 2.5 },
  extraWaterL: { unit: 'L', min: 0, max: 1_000_000, assumed: 0 },

  exchangerUWm2K: { unit: 'Wm2K', min: 200, max: 10_000, assumed: 4000 },
  recirculationPct: { unit: 'pct', min: 0.5, max: 50, assumed: RECIRCULATION.sharePct },
  recirculationDeltaTK: { unit: 'K', min: 1, max: 15, assumed: RECIRCULATION.deltaTK },
  gasEfficiencyPct: { unit: 'pct', min: 50, max: 110, assumed: GAS_EFFICIENCY_PCT },
} satisfies Record<string, NumberRule | AssumedRule>;

export type PlantNumber = keyof typeof PLANT_RULES;
export type PlantAssumption = Exclude<PlantNumber, 'boilerSupplyC' | 'boilerReturnC' | 'coldWaterBar'>;

/** Facts about the plant room and its water. A null number takes its assumption or its calculated value. */
export interface PlantSettings extends Record<PlantNumber, number | null> {
  /** On both sides of an exchanger. `glycolPct` is by mass, and unused with plain water. */
  fluid: (typeof FLUIDS)[number];
  /** Gives the radiators a mixing valve even where they need none. */
  radiatorMixer: boolean;
  recirculation: boolean;
  /** Typed capacities, by kind and figure: `pump:ufh/head`. Those of boilers and tanks are the project's own. */
  capacities: Record<string, number>;
}

export const NEW_PLANT_SETTINGS: PlantSettings = {
  ...mapValues(PLANT_RULES, () => null),
  fluid: 'water',
  radiatorMixer: false,
  recirculation: true,
  capacities: {},
};

export const MAX_CAPACITY = 10_000_000;

export const plantSettingsSchema: ObjectSchema<PlantSettings> = object({
  ...mapValues(PLANT_RULES, optionalNumberSchema),
  fluid: choiceSchema(FLUIDS),
  radiatorMixer: boolean().required(),
  recirculation: boolean().required(),
  capacities: recordSchema(numberSchema(positive('none', MAX_CAPACITY))),
});

export function plantValue(settings: PlantSettings, field: PlantAssumption): number {
  return settings[field] ?? PLANT_RULES[field].assumed;
}

export function editPlant(changes: Partial<PlantSettings>): ProjectEdit {
  return (project) => ({ ...project, plant: { ...project.plant, ...changes } });
}

/** Null goes back to the suggestion. */
export function setCapacity(key: string, value: number | null): ProjectEdit {
  return (project) => {
    const { [key]: _previous, ...others } = project.plant.capacities;
    return editPlant({ capacities: value === null ? others : { ...others, [key]: value } })(project);
  };
}
