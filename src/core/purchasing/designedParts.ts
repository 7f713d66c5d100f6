import type { Design } from '@/core/design/design';
import { emitterQuantities } from '@/core/design/emitters/quantities';
import type { ValveKind, ValveTotal } from '@/core/design/network/types';
import { findEquipment, installedEquipment, tagRange, type Equipment } from '@/core/design/plant/equipment';
import { ORDINARY_RATING_BAR } from '@/core/design/plant/valves';
import { groupsOf, sumOf } from '@/core/lists';
import type { Project } from '@/core/project/project';
import { PURCHASING_RULES } from '@/core/project/purchasing';
import { ceilTolerant, exceeds } from '@/core/tolerance';
import { q, type Quantity } from '@/core/units';

import { PART_CATEGORIES, type PartNeed, type Spec, type SpecLabel } from './partLine';

type DesignedKind = keyof typeof PART_CATEGORIES;

/** `size` tells lines of one kind apart, and is part of the key. */
function need(kind: DesignedKind, size: string | number | null, calculated: number, rest: Partial<PartNeed>): PartNeed {
  const key = size === null ? kind : `${kind}:${size}`;
  const category = PART_CATEGORIES[kind];
  return {
    key,
    kind,
    category,
    tag: '',
    params: {},
    specs: [],
    unit: 'piece',
    calculated,
    equipmentKey: null,
    ...rest,
  };
}

const labelled = (label: SpecLabel, figure: Quantity | undefined): Spec | undefined => figure && { label, figure };

function specsOf({ type, figures }: Equipment, installed: readonly Equipment[]): (Spec | undefined)[] {
  const ratedFor = (valveKey: string) => labelled('standsAtLeast', findEquipment(installed, valveKey)?.figures.setting);
  const dn = figures.dn && `DN${figures.dn.value}`;
  const regime = (from?: Quantity, to?: Quantity): string | undefined =>
    from && to && `${Math.round(from.value)}/${Math.round(to.value)}\u00a0°C`;
  switch (type) {
    case 'boiler':
      return [figures.power, ratedFor('safetyValve:boiler')];
    case 'tank':
      return [figures.volume, labelled('coil', figures.coil), ratedFor('safetyValve:tank')];
    case 'pump':
      return [figures.flow, figures.head];
    case 'expansion':
      return [figures.volume, labelled('precharge', figures.precharge), labelled('standsAtLeast', figures.setting)];
    case 'separator':
      return [figures.flow, dn];
    case 'heatExchanger':
      return [
        figures.power,
        regime(figures.primaryIn, figures.primaryOut),
        regime(figures.secondaryIn, figures.secondaryOut),
      ];
    case 'safetyValve':
      return [figures.setting, dn, labelled('relieves', figures.heat)];
    default:
      return [labelled('kvs', figures.kvs)];
  }
}

const isBought = (item: Equipment): item is Equipment & { kind: DesignedKind } => item.kind in PART_CATEGORIES;

/**
 * What parts on the building's water must stand, where ordinary ones may not: the valve's setting in the plant room,
 * and the class for the lowest floor beyond it.
 */
function unusualRating(installed: readonly Equipment[], figure: 'setting' | 'rating'): Spec[] {
  const valve = findEquipment(installed, 'safetyValve:secondary') ?? findEquipment(installed, 'safetyValve:boiler');
  const bar = valve?.figures[figure];
  return bar && exceeds(bar.value, ORDINARY_RATING_BAR) ? [{ label: 'standsAtLeast', figure: bar }] : [];
}

/** Boilers, tanks and vessels always state a rating of their own. */
function takesBuildingRating({ type, kind }: Equipment, installed: readonly Equipment[]): boolean {
  if (kind === 'pump:boiler') return !findEquipment(installed, 'heatExchanger');
  return kind !== 'pump:recirculation' && ['pump', 'mixer', 'separator', 'heatExchanger'].includes(type);
}

/** Equipment that could not be sized keeps its line, without a size, so that it is not forgotten in the price. */
function plantRoomParts(installed: readonly Equipment[]): PartNeed[] {
  return installed.filter(isBought).map((item) =>
    need(item.kind, null, Math.max(1, item.count), {
      tag: tagRange(item),
      specs: [
        ...specsOf(item, installed).filter((spec) => spec !== undefined),
        ...(takesBuildingRating(item, installed) ? unusualRating(installed, 'setting') : []),
      ],
      equipmentKey: item.key,
    }),
  );
}

const VALVE_LINES = {
  riserShutOff: 'shutOff',
  flatShutOff: 'shutOff',
  flatBalancing: 'balancing',
  strainer: 'strainer',
  heatMeter: 'heatMeter',
} as const satisfies Record<ValveKind, DesignedKind>;

const VALVE_ORDER: DesignedKind[] = ['shutOff', 'checkValve', 'balancing', 'strainer', 'heatMeter'];

/** Those of the network, and for each pump a shut-off valve on either side and a check valve, in its pipe's size. */
function valveParts(ofNetwork: readonly ValveTotal[], installed: readonly Equipment[]): PartNeed[] {
  const valves = [
    ...ofNetwork.map(({ kind, dn, count }) => ({ kind: VALVE_LINES[kind], dn, count })),
    ...installed.flatMap(({ type, figures: { dn }, count }) =>
      type === 'pump' && dn
        ? [
            { kind: 'shutOff' as const, dn: dn.value, count: 2 * count },
            { kind: 'checkValve' as const, dn: dn.value, count },
          ]
        : [],
    ),
  ].sort((a, b) => VALVE_ORDER.indexOf(a.kind) - VALVE_ORDER.indexOf(b.kind) || a.dn - b.dn);
  return [...groupsOf(valves, ({ kind, dn }) => `${kind}:${dn}`).values()].map((alike) => {
    const { kind, dn } = alike[0]!;
    const total = sumOf(alike, ({ count }) => count);
    return need(kind, dn, total, { specs: [`DN${dn}`] });
  });
}

function emitterParts({ emitters, network, equipment }: Design): PartNeed[] {
  const { manifolds, radiators } = emitterQuantities(emitters.flats);
  const tagOf = (key: string): string => findEquipment(equipment, key)?.tag ?? '';
  const rating = emitters.basis.radiators && labelled('ratedOutput', q(emitters.basis.radiators.ratedWm, 'Wm'));
  return [
    need('radiatorValves', null, emitters.radiators?.terminals ?? 0, { unit: 'set' }),
    ...manifolds.map(({ ports, count }) =>
      need('floorManifold', ports, count, { tag: tagOf('manifold:ufh'), params: { ports }, unit: 'set' }),
    ),
    ...network
      .totals()
      .radiatorManifolds.map(({ ports, count }) =>
        need('radiatorManifold', ports, count, { params: { ports }, unit: 'set' }),
      ),
    ...radiators.map(({ lengthMm, count }) =>
      need('radiator', lengthMm, count, {
        tag: tagOf('radiators'),
        specs: [`${lengthMm}\u00a0mm`, ...(rating ? [rating] : [])],
      }),
    ),
  ];
}

/** With the waste allowance, up to a whole metre. */
function pipeParts({ purchasing }: Project, { emitters: { ufh }, network }: Design): PartNeed[] {
  const wastePct = purchasing.wastePct ?? PURCHASING_RULES.wastePct.assumed;
  const bought = (lengthM: number): number => ceilTolerant(lengthM * (1 + wastePct / 100));
  const floorPipe = (lengthM: number, { outerMm, wallMm }: { outerMm: number; wallMm: number }): PartNeed =>
    need('floorPipe', `${outerMm}x${wallMm}`, bought(lengthM), { specs: [`Ø${outerMm}×${wallMm}`], unit: 'm' });
  return [
    ...(ufh ? [floorPipe(ufh.lengthM, ufh.pipe)] : []),
    ...network
      .totals()
      .pipes.map(({ size: { id, label, series }, lengthM }) =>
        need('pipe', id, bought(lengthM), { series, specs: [label], unit: 'm' }),
      ),
  ];
}

/** The lines that follow from the design. */
export function designedParts(project: Project, design: Design): PartNeed[] {
  const installed = installedEquipment(design.equipment);
  const rating = unusualRating(installed, 'rating');
  const others = project.purchasing.plantRoomOnly
    ? valveParts([], installed)
    : [
        ...valveParts(design.network.totals().valves, installed),
        ...emitterParts(design),
        ...pipeParts(project, design),
      ];
  return [
    ...plantRoomParts(installed),
    ...others.map((part) => ({ ...part, specs: [...part.specs, ...rating] })),
  ].filter(({ calculated }) => calculated > 0);
}
