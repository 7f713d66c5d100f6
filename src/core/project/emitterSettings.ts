import type { AssumedRule } from '@/core/numberRule';

import type { ProjectEdit } from './project';
import { EMITTER_RULES, type EmitterNumber, type EmitterSettings } from './rooms';

type AssumedNumber = {
  [Field in EmitterNumber]: (typeof EMITTER_RULES)[Field] extends AssumedRule ? Field : never;
}[EmitterNumber];

/** The typed figure, or else the rule's assumption. */
export function emitterValue(settings: EmitterSettings, field: AssumedNumber): number {
  return settings[field] ?? EMITTER_RULES[field].assumed;
}

export function emitterSetting(changes: Partial<EmitterSettings>): ProjectEdit {
  return (project) => ({ ...project, emitters: { ...project.emitters, ...changes } });
}

export const resetRadiatorWater = emitterSetting({ radiatorSupplyC: null, radiatorReturnC: null });

/** For a radiator in one room: the bathrooms keep the floor that they have. */
export const allowRadiators: ProjectEdit = (project) =>
  project.radiatorsEnabled
    ? project
    : { ...emitterSetting({ bathroomRadiators: false })(project), radiatorsEnabled: true };
