import { object, type ObjectSchema } from 'yup';

import { idSchema } from '@/core/schemas';

/** Rooms that flats share. */
export interface Layout {
  id: string;
}

export const layoutSchema: ObjectSchema<Layout> = object({ id: idSchema() });

/** Project-wide facts about underfloor heating and radiators. */
export type EmitterSettings = Record<never, never>;

export const NEW_EMITTER_SETTINGS: EmitterSettings = {};

export const emitterSettingsSchema: ObjectSchema<EmitterSettings> = object({});
