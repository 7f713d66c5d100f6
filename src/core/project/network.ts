import { object, type ObjectSchema } from 'yup';

import { PIPE_SERIES_IDS, type PipeSeriesId } from '@/core/data/pipes';
import { wholeNumber, type AssumedRule, type NumberRule } from '@/core/numberRule';
import { mapValues } from '@/core/records';
import { choiceSchema, idSchema, optionalNumberSchema, recordSchema } from '@/core/schemas';

import { MAX_UNITS_PER_FLOOR } from './building';
import type { ProjectEdit } from './project';

export const PLANT_ROOMS = ['basement', 'roof'] as const;
export const SERIES_SETTINGS = ['riserSeries', 'branchSeries', 'leadSeries'] as const;
export type SeriesSetting = (typeof SERIES_SETTINGS)[number];

/** Lengths are one way: each is laid twice, as supply and return. */
export const NETWORK_RULES = {
  floorHeightM: { unit: 'm', min: 2, max: 10, assumed: 2.8 },
  mains: { ...wholeNumber(1, MAX_UNITS_PER_FLOOR), assumed: 1 },
  mainLengthM: { unit: 'm', min: 0.5, max: 1000, assumed: 10 },
  riserSpacingM: { unit: 'm', min: 0.5, max: 200, assumed: 12 },
  branchLengthM: { unit: 'm', min: 0.5, max: 100, assumed: 5 },
  feedLengthM: { unit: 'm', min: 0.5, max: 100, assumed: 3 },
  riserVelocityMs: { unit: 'ms', min: 0.2, max: 4, assumed: 1.5 },
  riserGradientPaM: { unit: 'PaM', min: 20, max: 2000, assumed: 150 },
  flatVelocityMs: { unit: 'ms', min: 0.2, max: 4, assumed: 0.8 },
  flatGradientPaM: { unit: 'PaM', min: 20, max: 2000, assumed: 350 },
  fittingsPct: { unit: 'pct', min: 0, max: 500, assumed: 100 },
  heatMeterKpa: { unit: 'kPa', min: 0, max: 100, assumed: 10 },
  flatValveKpa: { unit: 'kPa', min: 0.5, max: 100, assumed: 3 },
  loopValveKv: { unit: 'kv', min: 0.2, max: 10, assumed: 1.2 },
  radiatorValveKpa: { unit: 'kPa', min: 0.5, max: 50, assumed: 10 },
} satisfies Record<string, AssumedRule>;

export type NetworkAssumption = keyof typeof NETWORK_RULES;

export const RISERS_RULE: NumberRule = wholeNumber(1, MAX_UNITS_PER_FLOOR);

/** The few facts that the pipe network is generated from. A null number takes its rule's assumption. */
export interface NetworkSettings extends Record<NetworkAssumption, number | null> {
  plantRoom: (typeof PLANT_ROOMS)[number];
  /** Null follows the number of flats on a floor. */
  risers: number | null;
  /** Of mains and risers. */
  riserSeries: PipeSeriesId;
  /** From the riser to a flat's manifolds. */
  branchSeries: PipeSeriesId;
  /** From a manifold to a radiator. */
  leadSeries: PipeSeriesId;
  /** Pipe size ids that the user chose, by the key of their segment. */
  sizes: Record<string, string>;
}

export const NEW_NETWORK_SETTINGS: NetworkSettings = {
  ...mapValues(NETWORK_RULES, () => null),
  plantRoom: 'basement',
  risers: null,
  riserSeries: 'steel',
  branchSeries: 'ppr',
  leadSeries: 'multilayer',
  sizes: {},
};

export const networkSettingsSchema: ObjectSchema<NetworkSettings> = object({
  ...mapValues(NETWORK_RULES, optionalNumberSchema),
  plantRoom: choiceSchema(PLANT_ROOMS),
  risers: optionalNumberSchema(RISERS_RULE),
  riserSeries: choiceSchema(PIPE_SERIES_IDS),
  branchSeries: choiceSchema(PIPE_SERIES_IDS),
  leadSeries: choiceSchema(PIPE_SERIES_IDS),
  sizes: recordSchema(idSchema()),
});

export function networkValue(settings: NetworkSettings, name: NetworkAssumption): number {
  return settings[name] ?? NETWORK_RULES[name].assumed;
}

export function editNetwork(changes: Partial<NetworkSettings>): ProjectEdit {
  return (project) => ({ ...project, network: { ...project.network, ...changes } });
}

/** Gives these segments a size, or with null leaves them to the calculation again. */
export function setPipeSizes(segmentKeys: readonly string[], sizeId: string | null): ProjectEdit {
  return (project) => {
    const sizes = { ...project.network.sizes };
    for (const key of segmentKeys) {
      if (sizeId === null) delete sizes[key];
      else sizes[key] = sizeId;
    }
    return editNetwork({ sizes })(project);
  };
}
