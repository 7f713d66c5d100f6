import { object, type ObjectSchema } from 'yup';

/** The few facts that the pipe network is generated from. */
export type NetworkSettings = Record<never, never>;

export const NEW_NETWORK_SETTINGS: NetworkSettings = {};

export const networkSettingsSchema: ObjectSchema<NetworkSettings> = object({});
