import type { Draft } from '@/core/design/draft';
import type { Emitters } from '@/core/design/emitters/types';
import type { Network } from '@/core/design/network/types';
import { cure, note, statusOf, warning, warningsFirst, type FieldRef } from '@/core/design/results';
import { ruleBreach, type NumberRule } from '@/core/numberRule';
import { MAX_CAPACITY, setCapacity, type PlantNumber } from '@/core/project/plant';
import type { Project, ProjectEdit } from '@/core/project/project';
import { ceilTolerant, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import type { PlantFinding } from './codes';
import { EQUIPMENT_TYPES, MAX_NUMBERED_UNITS, type Capacity, type Equipment, type EquipmentKind } from './equipment';

/** What the plant room is sized from. Only totals are read, so its cost does not grow with the building. */
export interface PlantInputs {
  project: Project;
  draft: Draft;
  emitters: Emitters;
  network: Network;
}

export const plantField = (field: PlantNumber): FieldRef => ({ screen: 'plant', field });

/** Initials of the Turkish names, as on Turkish drawings. Boilers and tanks add their number. */
// prettier-ignore
const TAGS: Record<EquipmentKind, string> = {
  boiler: 'K', tank: 'B', gas: 'G1', separator: 'DK1', heatExchanger: 'E1', 'manifold:ufh': 'YK', radiators: 'R',
  'pump:boiler': 'P1', 'pump:ufh': 'P2', 'pump:radiators': 'P3', 'pump:tank': 'P4', 'pump:recirculation': 'P5',
  'expansion:main': 'GT1', 'expansion:boiler': 'GT2', 'expansion:primary': 'GT3', 'expansion:potable': 'GT4',
  'safetyValve:boiler': 'EV1', 'safetyValve:secondary': 'EV2', 'safetyValve:tank': 'EV3',
  'mixer:ufh': 'V1', 'mixer:radiators': 'V2',
};

export type Sizing = Partial<
  Pick<Equipment, 'count' | 'figures' | 'need' | 'capacities' | 'editAt' | 'findings' | 'missing' | 'steps'>
>;

const noSteps = (): [] => [];

function entry(kind: EquipmentKind, number: number, sizing: Sizing, switchOn: ProjectEdit | null): Equipment {
  const numbered = kind === 'boiler' || kind === 'tank';
  const { findings = [], missing = [] } = sizing;
  return {
    key: numbered ? `${kind}:${number}` : kind,
    kind,
    type: EQUIPMENT_TYPES[kind],
    tag: numbered ? `${TAGS[kind]}${number}` : TAGS[kind],
    count: sizing.count ?? (switchOn ? 0 : 1),
    number,
    status: statusOf(!switchOn, missing, findings),
    figures: sizing.figures ?? {},
    need: sizing.need ?? null,
    capacities: sizing.capacities ?? [],
    editAt: sizing.editAt ?? null,
    findings: findings.length > 1 ? warningsFirst(findings) : findings,
    missing,
    steps: sizing.steps ?? noSteps,
    switchOn,
  };
}

export function installed(kind: EquipmentKind, sizing: Sizing): Equipment {
  return entry(kind, 1, sizing, null);
}

/** Each boiler or tank, as far as they are numbered; one even while their count is unknown. */
export function installedUnits(kind: 'boiler' | 'tank', sizing: Sizing & { count: number }): Equipment[] {
  const length = Math.min(Math.max(1, sizing.count), MAX_NUMBERED_UNITS);
  return Array.from({ length }, (_, index) => entry(kind, index + 1, sizing, null));
}

export function disabled(kind: EquipmentKind, switchOn: ProjectEdit, number = 1): Equipment {
  return entry(kind, number, {}, switchOn);
}

const CAPACITY_RULES = {
  flow: { unit: 'm3h', min: 0.001, max: MAX_CAPACITY },
  head: { unit: 'mWC', min: 0.1, max: 1000 },
  power: { unit: 'kW', min: 0.1, max: MAX_CAPACITY },
  volume: { unit: 'L', min: 1, max: 100_000 },
  setting: { unit: 'bar', min: 1, max: 40 },
  kvs: { unit: 'kv', min: 0.1, max: 100_000 },
  gasMeter: { unit: 'gasM3h', min: 0.1, max: MAX_CAPACITY },
} satisfies Partial<Record<Capacity['code'], NumberRule>>;

/** A capacity that is kept in the plant's settings. A stored value that its rule would refuse is ignored. */
export function assign(
  project: Project,
  kind: EquipmentKind,
  code: keyof typeof CAPACITY_RULES,
  { need, suggested }: { need: number; suggested: number },
): Capacity {
  const key = `${kind}/${code}`;
  const rule = CAPACITY_RULES[code];
  const typed = project.plant.capacities[key];
  const override = typed === undefined || ruleBreach(typed, rule) ? null : typed;
  const set = (value: number | null) => setCapacity(key, value);
  return { code, need, calculated: suggested, override, value: override ?? suggested, rule, set };
}

const LARGE_RATIO = 2;

/** Warns of a typed capacity below its need, and notes one far above the suggestion. */
export function checkCapacity(
  kind: EquipmentKind,
  { need, override, calculated, rule, set }: Capacity,
): PlantFinding[] {
  if (override === null || need === null) return [];
  const tag = TAGS[kind];
  const assigned = q(override, rule.unit);
  const reset = [cure('resetCapacity', { value: q(calculated, rule.unit) }, set(null))];
  if (exceeds(need, override)) {
    const params = { tag, assigned, need: q(need, rule.unit), short: q(need - override, rule.unit) };
    return [warning('capacityShort', params, reset)];
  }
  if (!exceeds(override, calculated * LARGE_RATIO)) return [];
  return [note('capacityLarge', { tag, assigned, need: q(need, rule.unit) }, reset)];
}

/** Up to two significant digits, as a duty is written on an order: 22.016 is 23, and 2.58 is 2.6. */
export function roundUp(value: number): number {
  if (value <= 0) return 0;
  const exponent = Math.floor(Math.log10(value)) - 1;
  const scale = 10 ** Math.abs(exponent);
  return exponent < 0 ? ceilTolerant(value * scale) / scale : ceilTolerant(value / scale) * scale;
}
