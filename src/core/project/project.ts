import { positive, wholeNumber, type AssumedRule, type NumberRule } from '@/core/numberRule';

import { BASIS_RULES, type Basis, type Insulation } from './basis';
import type { Apartment } from './building';
import type { CalcRecord } from './calculations';
import { NEW_DIAGRAM_LAYOUT, type DiagramLayout } from './diagram';
import { NEW_NETWORK_SETTINGS, type NetworkSettings } from './network';
import { NEW_PLANT_SETTINGS, type PlantSettings } from './plant';
import { NEW_PROJECT_PURCHASING, type ProjectPurchasing } from './purchasing';
import { NEW_EMITTER_SETTINGS, type EmitterSettings, type Layout } from './rooms';

export const MAX_REVISION_LENGTH = 20;
export const HOT_WATER_MODES = ['priority', 'parallel'] as const;

/**
 * Everything that the user has said about one job, as plain data that is never changed in place.
 * A null override takes the calculated value, and a null assumption takes its rule's.
 */
export interface Project {
  id: string;
  name: string;
  client: string;
  address: string;
  notes: string;
  /** Printed on the documents. */
  revision: string;
  /** ISO timestamps. */
  createdAt: string;
  updatedAt: string;
  disclaimerSeen: boolean;

  provinceCode: string;
  district: string | null;
  /** Never null where the place has no temperature of its own. */
  outdoorOverrideC: number | null;
  indoorTempC: number | null;
  insulation: Insulation;
  basis: Basis;
  /** Lowest floor first; never empty. */
  apartments: Apartment[];
  layouts: Layout[];

  cascadeEnabled: boolean;
  ufhEnabled: boolean;
  radiatorsEnabled: boolean;
  tankEnabled: boolean;
  exchangerEnabled: boolean;

  loadOverrideKw: number | null;
  boilerCountOverride: number | null;
  boilerKwOverride: number | null;
  tankNeedOverrideL: number | null;
  tankCountOverride: number | null;
  tankLitreOverride: number | null;
  reheatOverrideKw: number | null;
  litresPerPerson: number | null;
  reheatMin: number | null;
  /** Of each tank. */
  coilKw: number | null;
  hotWaterMode: (typeof HOT_WATER_MODES)[number];

  emitters: EmitterSettings;
  network: NetworkSettings;
  plant: PlantSettings;
  diagram: DiagramLayout;
  purchasing: ProjectPurchasing;
  calculations: CalcRecord[];
}

export type ProjectEdit = (project: Project) => Project;

export function setting(changes: Partial<Project>): ProjectEdit {
  return (project) => ({ ...project, ...changes });
}

export const PROJECT_RULES = {
  outdoorOverrideC: { unit: 'C', min: -50, max: 25 },
  indoorTempC: { unit: 'C', min: 10, max: 30, assumed: 20 },
  loadOverrideKw: { unit: 'kW', min: 0.1, max: 1_000_000 },
  boilerCountOverride: wholeNumber(1, 100_000),
  boilerKwOverride: BASIS_RULES.boilerSizesKw,
  tankNeedOverrideL: positive('L', 10_000_000),
  tankCountOverride: wholeNumber(1, 100_000),
  tankLitreOverride: BASIS_RULES.tankSizesL,
  reheatOverrideKw: { unit: 'kW', min: 0.1, max: 1_000_000 },
  litresPerPerson: { unit: 'L', min: 5, max: 500, assumed: 50 },
  reheatMin: { unit: 'min', min: 10, max: 1440, assumed: 120 },
  coilKw: { unit: 'kW', min: 0.1, max: 10_000 },
} satisfies Partial<Record<keyof Project, NumberRule | AssumedRule>>;

export function outdoorRule(indoorC: number = PROJECT_RULES.indoorTempC.assumed): NumberRule {
  const rule = PROJECT_RULES.outdoorOverrideC;
  return indoorC > rule.max ? rule : { ...rule, max: indoorC, belowMax: true };
}

/** The parts of a plant that are switched on or off, each by its `…Enabled` field. */
export const SYSTEM_PARTS = ['cascade', 'ufh', 'radiators', 'tank', 'exchanger'] as const;

export const NEW_SYSTEM = {
  cascadeEnabled: true,
  ufhEnabled: true,
  radiatorsEnabled: false,
  tankEnabled: false,
  exchangerEnabled: false,
};

/** What the wizard asks for. */
export type BuildingFacts = Pick<
  Project,
  'name' | 'provinceCode' | 'district' | 'outdoorOverrideC' | 'insulation' | 'apartments'
>;

export function newProject(facts: BuildingFacts, start: { id: string; now: string; basis: Basis }): Project {
  return {
    id: start.id,
    client: '',
    address: '',
    notes: '',
    revision: '',
    createdAt: start.now,
    updatedAt: start.now,
    disclaimerSeen: false,
    indoorTempC: null,
    basis: start.basis,
    layouts: [],
    ...NEW_SYSTEM,
    loadOverrideKw: null,
    boilerCountOverride: null,
    boilerKwOverride: null,
    tankNeedOverrideL: null,
    tankCountOverride: null,
    tankLitreOverride: null,
    reheatOverrideKw: null,
    litresPerPerson: null,
    reheatMin: null,
    coilKw: null,
    hotWaterMode: 'priority',
    emitters: NEW_EMITTER_SETTINGS,
    network: NEW_NETWORK_SETTINGS,
    plant: NEW_PLANT_SETTINGS,
    diagram: NEW_DIAGRAM_LAYOUT,
    purchasing: NEW_PROJECT_PURCHASING,
    calculations: [],
    ...facts,
  };
}

/** Ids inside a project are its own, so a copy needs only one new id and shares nothing that can change. */
export function copyProject(project: Project, copy: { id: string; now: string; name: string }): Project {
  return { ...project, id: copy.id, name: copy.name, createdAt: copy.now, updatedAt: copy.now };
}
