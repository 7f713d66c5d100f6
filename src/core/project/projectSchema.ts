import { array, boolean, object, type ObjectSchema } from 'yup';

import { findPlace } from '@/core/data/places';
import { repeatsAnId } from '@/core/lists';
import {
  choiceSchema,
  idSchema,
  MAX_NOTES_LENGTH,
  nameSchema,
  optionalNumberSchema,
  textSchema,
  timestampSchema,
} from '@/core/schemas';

import { INSULATION_LEVELS } from './basis';
import { basisSchema } from './basisSchema';
import { apartmentSchema, MAX_FLOORS, MAX_UNITS_PER_FLOOR, type Apartment } from './building';
import { calcRecordSchema } from './calculations';
import { diagramLayoutSchema } from './diagram';
import { networkSettingsSchema } from './network';
import { plantSettingsSchema } from './plant';
import { HOT_WATER_MODES, MAX_REVISION_LENGTH, PROJECT_RULES, type Project } from './project';
import { projectPurchasingSchema } from './purchasing';
import { emitterSettingsSchema, layoutRepeatsAnId, layoutSchema } from './rooms';

const toggle = boolean().required();
const optional = (field: keyof typeof PROJECT_RULES) => optionalNumberSchema(PROJECT_RULES[field]);

/** Types and ranges. Validate with `strict`, then ask `inconsistencyOf`. */
export const projectSchema: ObjectSchema<Project> = object({
  id: idSchema(),
  name: nameSchema(),
  client: textSchema(),
  address: textSchema(MAX_NOTES_LENGTH),
  notes: textSchema(MAX_NOTES_LENGTH),
  revision: textSchema(MAX_REVISION_LENGTH),
  createdAt: timestampSchema(),
  updatedAt: timestampSchema(),
  disclaimerSeen: toggle,
  provinceCode: textSchema(),
  district: textSchema().nullable(),
  outdoorOverrideC: optional('outdoorOverrideC'),
  indoorTempC: optional('indoorTempC'),
  insulation: choiceSchema(INSULATION_LEVELS),
  basis: basisSchema.required(),
  apartments: array(apartmentSchema.required())
    .required()
    .min(1)
    .max(MAX_FLOORS * MAX_UNITS_PER_FLOOR),
  layouts: array(layoutSchema.required()).required(),
  cascadeEnabled: toggle,
  ufhEnabled: toggle,
  radiatorsEnabled: toggle,
  tankEnabled: toggle,
  exchangerEnabled: toggle,
  loadOverrideKw: optional('loadOverrideKw'),
  boilerCountOverride: optional('boilerCountOverride'),
  boilerKwOverride: optional('boilerKwOverride'),
  tankNeedOverrideL: optional('tankNeedOverrideL'),
  tankCountOverride: optional('tankCountOverride'),
  tankLitreOverride: optional('tankLitreOverride'),
  reheatOverrideKw: optional('reheatOverrideKw'),
  litresPerPerson: optional('litresPerPerson'),
  reheatMin: optional('reheatMin'),
  coilKw: optional('coilKw'),
  hotWaterMode: choiceSchema(HOT_WATER_MODES),
  emitters: emitterSettingsSchema.required(),
  network: networkSettingsSchema.required(),
  plant: plantSettingsSchema.required(),
  diagram: diagramLayoutSchema.required(),
  purchasing: projectPurchasingSchema.required(),
  calculations: array(calcRecordSchema.required()).required(),
});

export type Inconsistency =
  'unknownPlace' | 'outdoorMissing' | 'indoorNotAboveOutdoor' | 'repeatedId' | 'unknownLayout' | 'impossibleBuilding';

function isPossibleBuilding(apartments: readonly Apartment[]): boolean {
  return apartments.every((unit, index) =>
    unit.kind === 'house'
      ? apartments.length === 1 && unit.floor === 0
      : unit.storeys === 1 &&
        unit.floor >= (apartments[index - 1]?.floor ?? 0) &&
        unit.floor !== apartments[index - MAX_UNITS_PER_FLOOR]?.floor,
  );
}

/** What is wrong between the fields of a project that has passed its schema. */
export function inconsistencyOf(project: Project): Inconsistency | null {
  const place = findPlace(project);
  if (!place) return 'unknownPlace';
  const outdoorC = project.outdoorOverrideC ?? place.designOutdoorC;
  if (outdoorC === null) return 'outdoorMissing';
  if ((project.indoorTempC ?? PROJECT_RULES.indoorTempC.assumed) <= outdoorC) return 'indoorNotAboveOutdoor';
  if ([project.apartments, project.layouts, project.calculations].some(repeatsAnId)) return 'repeatedId';
  if (project.layouts.some(layoutRepeatsAnId)) return 'repeatedId';
  const layoutIds = new Set(project.layouts.map(({ id }) => id));
  if (project.apartments.some(({ layoutId }) => layoutId !== null && !layoutIds.has(layoutId))) return 'unknownLayout';
  return isPossibleBuilding(project.apartments) ? null : 'impossibleBuilding';
}
