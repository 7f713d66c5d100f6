import { envelopePreset, type EnvelopePreset } from '@/core/data/envelopePresets';
import { typicalWalls } from '@/core/data/typicalWalls';
import {
  dwellingShareM3h,
  heightFactor,
  infiltrationM3h,
  leakM3h,
  outerLossW,
  roomAirM3h,
  shelteredLossW,
  ventilationLossW,
} from '@/core/formulas/roomLoss';
import { sumOf } from '@/core/lists';
import { floorCount } from '@/core/project/building';
import { emitterValue } from '@/core/project/emitterSettings';
import type { Project } from '@/core/project/project';
import type { Above, Below, Covering, Envelope, Room, RoomKind } from '@/core/project/rooms';

import type { Climate } from './climate';

/** All that rooms' losses rest on, as plain values. */
export interface LossBasis extends EnvelopePreset {
  effectiveWm2: number;
  indoorC: number;
  outdoorC: number;
  roomHeightM: number;
  coldWallUWm2K: number;
  bridgeWm2K: number;
  atticFactor: number;
  unheatedFactor: number;
  groundFactor: number;
  permeabilityM3hM2: number;
  /** Where the user has a blower-door result. All rooms take the wind at the top of the building. */
  blowerDoor: { n50PerH: number; shielding: number; forHeight: number } | null;
  warmUpWm2: number;
  restCovering: Covering;
}

export function lossBasisOf({ emitters, insulation, apartments }: Project, climate: Climate): LossBasis {
  const preset = envelopePreset(insulation, climate.place.zone);
  const roomHeightM = emitterValue(emitters, 'roomHeightM');
  const { n50PerH } = emitters;
  return {
    effectiveWm2: climate.effectiveWm2,
    indoorC: climate.indoorC,
    outdoorC: climate.outdoorC,
    wallUWm2K: emitters.wallUWm2K ?? preset.wallUWm2K,
    roofUWm2K: emitters.roofUWm2K ?? preset.roofUWm2K,
    floorUWm2K: emitters.floorUWm2K ?? preset.floorUWm2K,
    windowUWm2K: emitters.windowUWm2K ?? preset.windowUWm2K,
    airChangesPerH: emitters.airChangesPerH ?? preset.airChangesPerH,
    roomHeightM,
    coldWallUWm2K: emitterValue(emitters, 'coldWallUWm2K'),
    bridgeWm2K: emitterValue(emitters, 'bridgeWm2K'),
    atticFactor: emitterValue(emitters, 'atticFactor'),
    unheatedFactor: emitterValue(emitters, 'unheatedFactor'),
    groundFactor: emitterValue(emitters, 'groundFactor'),
    permeabilityM3hM2: emitterValue(emitters, 'permeabilityM3hM2'),
    blowerDoor:
      n50PerH === null
        ? null
        : {
            n50PerH,
            shielding: emitterValue(emitters, 'shielding'),
            forHeight: heightFactor(floorCount(apartments) * roomHeightM),
          },
    warmUpWm2: emitterValue(emitters, 'warmUpWm2'),
    restCovering: emitters.restCovering,
  };
}

export type LossSource = 'typed' | 'calculated' | 'estimated';

export function lossSourceOf({ heatLossW, envelope }: Room): LossSource {
  if (heatLossW !== null) return 'typed';
  return envelope ? 'calculated' : 'estimated';
}

/** Turkish practice at 20 °C indoors: living room 22, kitchen and hall 18, bathroom 24. */
const WARMER_THAN_INDOOR_K: Record<RoomKind, number> = {
  living: 2,
  bedroom: 0,
  kitchen: -2,
  bathroom: 4,
  hall: -2,
  other: 0,
};

/** A loss that is estimated or typed is for the project's indoor temperature, so only a bathroom departs from it then. */
export function assumedRoomC(room: Room, indoorC: number): number {
  const own = room.kind === 'bathroom' || lossSourceOf(room) === 'calculated';
  return indoorC + (own ? WARMER_THAN_INDOOR_K[room.kind] : 0);
}

/** What lies around a room, unless the user says otherwise. */
export interface Surroundings {
  inHouse: boolean;
  above: Above;
  below: Below;
}

export const LOSS_PARTS = ['walls', 'windows', 'coldWalls', 'roof', 'floor', 'air', 'warmUp'] as const;
export type LossPart = (typeof LOSS_PARTS)[number];

/** One way out for the heat, other than the air. A null factor has the outside air behind it. */
export interface Surface {
  part: LossPart;
  areaM2: number;
  uWm2K: number;
  factor: number | null;
}

export function surfacesOf(room: Room, envelope: Envelope, around: Surroundings, basis: LossBasis): Surface[] {
  const { roomHeightM } = basis;
  const typical = typicalWalls(room, around.inHouse);
  const windowM2 = envelope.windowM2 ?? typical.windowM2;
  const surfaces: Surface[] = [
    {
      part: 'walls',
      areaM2: Math.max((envelope.outerWallM ?? typical.outerWallM) * roomHeightM - windowM2, 0),
      uWm2K: basis.wallUWm2K,
      factor: null,
    },
    { part: 'windows', areaM2: windowM2, uWm2K: basis.windowUWm2K, factor: null },
    {
      part: 'coldWalls',
      areaM2: (envelope.coldWallM ?? typical.coldWallM) * roomHeightM,
      uWm2K: basis.coldWallUWm2K,
      factor: basis.unheatedFactor,
    },
  ];
  const above = envelope.above ?? around.above;
  const below = envelope.below ?? around.below;
  if (above !== 'heated') {
    const factor = above === 'attic' ? basis.atticFactor : null;
    surfaces.push({ part: 'roof', areaM2: room.areaM2, uWm2K: basis.roofUWm2K, factor });
  }
  if (below !== 'heated') {
    const factor = { ground: basis.groundFactor, unheated: basis.unheatedFactor, outside: null }[below];
    surfaces.push({ part: 'floor', areaM2: room.areaM2, uWm2K: basis.floorUWm2K, factor });
  }
  return surfaces;
}

export function outerAreaM2(surfaces: readonly Surface[]): number {
  return sumOf(surfaces, ({ areaM2, factor }) => (factor === null ? areaM2 : 0));
}

export interface CalculatedLoss {
  surfaces: Surface[];
  deltaTK: number;
  airChangesPerH: number;
  /** Infinite unless every room of the flat is calculated. */
  dwellingLeakM3h: number;
  airM3h: number;
  /** Its part in what the whole flat's air takes at one time. Shown, but not used: the load is the sum of the rooms. */
  dwellingAirW: number;
  partsW: Record<LossPart, number>;
  lossW: number;
}

export function calculateLoss(
  room: Room,
  tempC: number,
  surfaces: Surface[],
  dwellingLeakM3h: number,
  basis: LossBasis,
): CalculatedLoss {
  const deltaTK = Math.max(tempC - basis.outdoorC, 0);
  const airChangesPerH = room.envelope?.airChangesPerH ?? basis.airChangesPerH;
  const volumeM3 = room.areaM2 * basis.roomHeightM;
  const freshAirM3h = airChangesPerH * volumeM3;
  const outerM2 = outerAreaM2(surfaces);
  const door = outerM2 > 0 ? basis.blowerDoor : null;
  const ownLeakM3h = door
    ? infiltrationM3h(volumeM3, door.n50PerH, door.shielding, door.forHeight) / 2
    : leakM3h(outerM2, basis.permeabilityM3hM2);
  const airM3h = roomAirM3h(ownLeakM3h, freshAirM3h, door ? Infinity : dwellingLeakM3h);
  const dwellingAirW = ventilationLossW(dwellingShareM3h(ownLeakM3h, freshAirM3h), deltaTK);
  const air = ventilationLossW(airM3h, deltaTK);
  const partsW = { walls: 0, windows: 0, coldWalls: 0, roof: 0, floor: 0, air, warmUp: room.areaM2 * basis.warmUpWm2 };
  for (const { part, areaM2, uWm2K, factor } of surfaces) {
    partsW[part] =
      factor === null
        ? outerLossW(areaM2, uWm2K, basis.bridgeWm2K, deltaTK)
        : shelteredLossW(areaM2, uWm2K, factor, deltaTK);
  }
  const lossW = sumOf(LOSS_PARTS, (part) => partsW[part]);
  return { surfaces, deltaTK, airChangesPerH, dwellingLeakM3h, airM3h, dwellingAirW, partsW, lossW };
}
