import type { DesignFinding, DesignMissing } from '@/core/design/design';
import type { FieldRef, Overridable, Status } from '@/core/design/results';
import type { NumberRule } from '@/core/numberRule';
import type { ProjectEdit } from '@/core/project/project';
import type { Quantity } from '@/core/units';
import type { Step } from '@/core/working';

import type { EquipmentStepCode } from './codes';

/** Every kind of equipment with its type, in the order of the list. */
export const EQUIPMENT_TYPES = {
  boiler: 'boiler',
  'pump:boiler': 'pump',
  'expansion:boiler': 'expansion',
  'safetyValve:boiler': 'safetyValve',
  gas: 'gas',
  separator: 'separator',
  heatExchanger: 'heatExchanger',
  'expansion:primary': 'expansion',
  'expansion:main': 'expansion',
  'safetyValve:secondary': 'safetyValve',
  'pump:ufh': 'pump',
  'mixer:ufh': 'mixer',
  'manifold:ufh': 'manifold',
  'pump:radiators': 'pump',
  'mixer:radiators': 'mixer',
  radiators: 'radiators',
  tank: 'tank',
  'pump:tank': 'pump',
  'pump:recirculation': 'pump',
  'expansion:potable': 'expansion',
  'safetyValve:tank': 'safetyValve',
} as const;

export type EquipmentKind = keyof typeof EQUIPMENT_TYPES;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[EquipmentKind];

/** Boilers and tanks have a key each; every other kind is its own key. */
export type EquipmentKey = Exclude<EquipmentKind, 'boiler' | 'tank'> | `${'boiler' | 'tank'}:${number}`;

/** Boilers and tanks beyond this many get no entry of their own; `count` still tells how many there are. */
export const MAX_NUMBERED_UNITS = 16;

// prettier-ignore
export type FigureCode =
  | 'power' | 'totalPower' | 'heat' | 'oneOutPower' | 'oneOutShare' | 'reserve' | 'coil' | 'reheatPower'
  | 'supply' | 'return' | 'header' | 'primaryIn' | 'primaryOut' | 'secondaryIn' | 'secondaryOut' | 'lmtd' | 'area'
  | 'flow' | 'head' | 'primaryFlow' | 'pumpedFlow' | 'secondaryFlow' | 'hotFlow' | 'bypassFlow' | 'gasFlow' | 'gasMeter' | 'kvs' | 'drop'
  | 'volume' | 'totalVolume' | 'systemVolume' | 'precharge' | 'fill' | 'highestFill' | 'endPressure' | 'setting' | 'rating' | 'coldWater'
  | 'dn' | 'bodyBore' | 'manifolds' | 'loops' | 'radiators' | 'length' | 'output';

/** What a label or a data sheet states. A figure that cannot be given is left out. */
export type Figures = Partial<Record<FigureCode, Quantity>>;

/** One thing that a single unit must be able to do. It is the suggestion until the user types another. */
export interface Capacity extends Overridable {
  code: FigureCode;
  /** In the rule's unit, as are the other numbers. Null where it is not known. */
  need: number | null;
  rule: NumberRule;
  /** Null goes back to the suggestion. */
  set: (value: number | null) => ProjectEdit;
}

export interface Equipment {
  key: EquipmentKey;
  kind: EquipmentKind;
  type: EquipmentType;
  /** As on the diagram and in the parts list: K1, P3. It never changes with the switches. */
  tag: string;
  /** How many like units the plant holds: 4 on each of four boilers, and on their pump. 0 while disabled or unsized. */
  count: number;
  /** Which of the boilers or tanks this is, from 1. Always 1 for other kinds. */
  number: number;
  status: Status;
  figures: Figures;
  /** Of all its units together. */
  need: Quantity | null;
  /** The first is what a product's nominal value fills; a pump has flow, then head. Empty where nothing is sized. */
  capacities: Capacity[];
  /** Where its size is changed, if that is on another screen. */
  editAt: FieldRef | null;
  findings: DesignFinding[];
  missing: DesignMissing[];
  steps: () => Step<EquipmentStepCode>[];
  /** Null unless it is disabled. */
  switchOn: ProjectEdit | null;
}

/** Any boiler or tank number finds its kind, also beyond the numbered ones. */
export function findEquipment(equipment: readonly Equipment[], key: string): Equipment | null {
  const kind = key.replace(/:\d+$/, '');
  return equipment.find((item) => item.key === key) ?? equipment.find((item) => item.kind === kind) ?? null;
}

/** One entry for each kind that the plant holds: what a schedule or a parts list shows. */
export function installedEquipment(equipment: readonly Equipment[]): Equipment[] {
  return equipment.filter(({ number, status }) => number === 1 && status !== 'disabled');
}

/** The vessel of each body of heating water, the building's first. */
export function systemVessels(equipment: readonly Equipment[]): Equipment[] {
  const installed = installedEquipment(equipment);
  return ['expansion:main', 'expansion:primary'].flatMap((key) => installed.filter((item) => item.key === key));
}

/** "K1–K4" for all the boilers or tanks; the tag itself for everything else. */
export function tagRange({ kind, tag, count }: Equipment): string {
  const letters = tag.replace(/\d+$/, '');
  return (kind === 'boiler' || kind === 'tank') && count > 1 ? `${letters}1–${letters}${count}` : tag;
}
