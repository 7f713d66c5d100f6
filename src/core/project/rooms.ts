import { array, boolean, object, type ObjectSchema } from 'yup';

import { MAX_PORTS, MIN_PORTS } from '@/core/formulas/loops';
import { hasRepeats, repeatsAnId } from '@/core/lists';
import { wholeNumber, type AssumedRule, type NumberRule } from '@/core/numberRule';
import { mapValues } from '@/core/records';
import { choiceSchema, idSchema, numberSchema, optionalNumberSchema, textSchema } from '@/core/schemas';

import { BUILDING_RULES } from './building';

export const ROOM_KINDS = ['living', 'bedroom', 'kitchen', 'bathroom', 'hall', 'other'] as const;
export const COVERINGS = ['tile', 'parquet', 'carpet'] as const;
export const SPACINGS_CM = [10, 15, 20, 25] as const;
/** `both` is the floor, and a radiator for what the floor cannot give. */
export const HEATINGS = ['floor', 'radiator', 'both'] as const;
export const ABOVE = ['heated', 'attic', 'outside'] as const;
export const BELOW = ['heated', 'ground', 'unheated', 'outside'] as const;
export const FLOOR_PIPES = ['16x2', '17x2', '20x2'] as const;
export const RADIATOR_RATINGS = ['75/65', '90/70'] as const;

export type RoomKind = (typeof ROOM_KINDS)[number];
export type Covering = (typeof COVERINGS)[number];
export type SpacingCm = (typeof SPACINGS_CM)[number];
export type Heating = (typeof HEATINGS)[number];
export type Above = (typeof ABOVE)[number];
export type Below = (typeof BELOW)[number];

/** What a room's loss is calculated from. A null length or area takes the typical one for its kind and size. */
export interface Envelope {
  /** Along the floor, windows included. */
  outerWallM: number | null;
  /** Windows and outer doors. */
  windowM2: number | null;
  /** Against a stairwell or another unheated space. */
  coldWallM: number | null;
  /** Null follows the flat's place in the building, as does `below`. */
  above: Above | null;
  below: Below | null;
  airChangesPerH: number | null;
}

/** A loop that the user has edited. */
export interface Circuit {
  /** Within its room; kept when others are deleted. */
  number: number;
  /** Its supply and return pipes included. */
  lengthM: number;
  supplyLenM: number;
  /** Null carries its share of the room's heat. */
  flowLh: number | null;
}

/** Null takes the suggestion or the project's assumption. */
export interface Room {
  id: string;
  kind: RoomKind;
  /** Empty goes by its kind. */
  name: string;
  /** In a house; 0 is the lowest. */
  storey: number;
  areaM2: number;
  /** Wins over the envelope; with neither, the loss is estimated from the area. */
  heatLossW: number | null;
  envelope: Envelope | null;
  tempC: number | null;
  heating: Heating | null;
  covering: Covering;
  spacingCm: SpacingCm | null;
  /** Under fixed furniture, where no pipe is laid. */
  unheatedM2: number | null;
  /** One way, from the manifold. */
  supplyLenM: number | null;
  /** Null while they split themselves. */
  circuits: Circuit[] | null;
  radiatorCount: number | null;
  /** Of each. */
  radiatorLengthMm: number | null;
}

export interface Manifold {
  id: string;
  /** Empty goes by its number. */
  name: string;
  storey: number;
  /** Null has as many as its circuits. */
  ports: number | null;
  /** As `circuitId` makes them. Ids of circuits that are gone are ignored. */
  circuitIds: string[];
}

/** Rooms that flats share. */
export interface Layout {
  id: string;
  rooms: Room[];
  /** Null while they group themselves. */
  manifolds: Manifold[] | null;
}

export const MAX_ROOMS = 200;
/** Loops, or radiators, in one room. */
export const MAX_ROOM_TERMINALS = 2000;

/** Rooms that stand for the area outside all others have ids that begin so. */
export const REST_ID_PREFIX = 'rest';

export function circuitId(roomId: string, number: number): string {
  return `${roomId}-${number}`;
}

const storeyRule = wholeNumber(0, BUILDING_RULES.storeys.max - 1);
const supplyLenRule = { unit: 'm', min: 0, max: 50, belowMax: true } as const;

export const ROOM_RULES = {
  areaM2: { unit: 'm2', min: 0.1, max: BUILDING_RULES.areaM2.max },
  heatLossW: { unit: 'W', min: 0, max: 5_000_000 },
  tempC: { unit: 'C', min: 5, max: 30 },
  unheatedM2: { unit: 'm2', min: 0, max: BUILDING_RULES.areaM2.max },
  supplyLenM: supplyLenRule,
  radiatorCount: wholeNumber(1, 200),
  radiatorLengthMm: { unit: 'mm', min: 200, max: 3000, whole: true },
} satisfies Partial<Record<keyof Room, NumberRule>>;

export const ENVELOPE_RULES = {
  outerWallM: { unit: 'm', min: 0, max: 1000 },
  windowM2: { unit: 'm2', min: 0, max: 3000 },
  coldWallM: { unit: 'm', min: 0, max: 1000 },
  airChangesPerH: { unit: 'perH', min: 0, max: 10 },
} satisfies Partial<Record<keyof Envelope, NumberRule>>;

export const CIRCUIT_RULES = {
  lengthM: { unit: 'm', min: 0.1, max: 300 },
  supplyLenM: supplyLenRule,
  flowLh: { unit: 'Lh', min: 1, max: 2000 },
} satisfies Partial<Record<keyof Circuit, NumberRule>>;

export const PORTS_RULE = wholeNumber(MIN_PORTS, MAX_PORTS);

const uRule = { unit: 'Wm2K', min: 0.05, max: 7 } as const;
const factorRule = (assumed: number) => ({ unit: 'none', min: 0, max: 1, assumed }) as const;
const coveringRule = (assumed: number) => ({ unit: 'm2KW', min: 0, max: 0.15, assumed }) as const;

/** Without `assumed`, a figure follows from the project: its zone and insulation, or its rooms. */
export const EMITTER_RULES = {
  roomHeightM: { unit: 'm', min: 2, max: 4, assumed: 2.8 },
  wallUWm2K: uRule,
  windowUWm2K: uRule,
  roofUWm2K: uRule,
  floorUWm2K: uRule,
  coldWallUWm2K: { ...uRule, assumed: 1.5 },
  bridgeWm2K: { unit: 'Wm2K', min: 0, max: 0.5, assumed: 0.1 },
  atticFactor: factorRule(0.9),
  unheatedFactor: factorRule(0.5),
  groundFactor: factorRule(0.3),
  airChangesPerH: ENVELOPE_RULES.airChangesPerH,
  permeabilityM3hM2: { unit: 'none', min: 0, max: 30, assumed: 6 },
  /** A blower-door result, which replaces the permeability. */
  n50PerH: { unit: 'perH', min: 0.1, max: 20 },
  shielding: { unit: 'none', min: 0, max: 0.1, assumed: 0.03 },
  warmUpWm2: { unit: 'Wm2', min: 0, max: 100, assumed: 0 },

  floorSupplyC: { unit: 'C', min: 25, max: 55 },
  floorMaxSupplyC: { unit: 'C', min: 25, max: 55, assumed: 50 },
  floorDeltaTK: { unit: 'K', min: 2, max: 15, assumed: 7 },
  supplyLenM: { ...supplyLenRule, assumed: 5 },
  screedMm: { unit: 'mm', min: 25, max: 120, assumed: 45 },
  screedWmK: { unit: 'WmK', min: 0.8, max: 2.5, assumed: 1.2 },
  tileM2KW: coveringRule(0.015),
  parquetM2KW: coveringRule(0.1),
  carpetM2KW: coveringRule(0.15),
  maxLoopDropKpa: { unit: 'kPa', min: 5, max: 100, assumed: 20 },

  radiatorSupplyC: { unit: 'C', min: 30, max: 95, assumed: 70 },
  radiatorReturnC: { unit: 'C', min: 20, max: 90, assumed: 50 },
  radiatorRatedWm: { unit: 'Wm', min: 100, max: 10_000, assumed: 1650 },
  radiatorExponent: { unit: 'none', min: 1, max: 1.6, assumed: 1.3 },
  radiatorMaxLengthMm: { unit: 'mm', min: 600, max: 3000, whole: true, assumed: 2000 },
  radiatorLitresPerM: { unit: 'L', min: 0.5, max: 50, assumed: 6.5 },
  areaPerRadiatorM2: { unit: 'm2', min: 5, max: 200, assumed: 20 },
} satisfies Record<string, NumberRule | AssumedRule>;

export type EmitterNumber = keyof typeof EMITTER_RULES;

/** Project-wide facts about room losses, underfloor heating and radiators. */
export interface EmitterSettings extends Record<EmitterNumber, number | null> {
  floorPipe: (typeof FLOOR_PIPES)[number];
  /** Suggestions go no wider. */
  widestSpacingCm: SpacingCm;
  /** Of a dwelling's area outside its rooms; a shop's is tiled. */
  restCovering: Covering;
  /** What a typed `radiatorRatedWm` is stated for. */
  radiatorRating: (typeof RADIATOR_RATINGS)[number];
  /** With both systems on, bathrooms get a radiator instead of the floor. */
  bathroomRadiators: boolean;
}

export const NEW_EMITTER_SETTINGS: EmitterSettings = {
  ...mapValues(EMITTER_RULES, () => null),
  floorPipe: '16x2',
  widestSpacingCm: 15,
  restCovering: 'parquet',
  radiatorRating: '75/65',
  bathroomRadiators: true,
};

export const emitterSettingsSchema: ObjectSchema<EmitterSettings> = object({
  ...mapValues(EMITTER_RULES, optionalNumberSchema),
  floorPipe: choiceSchema(FLOOR_PIPES),
  widestSpacingCm: choiceSchema(SPACINGS_CM),
  restCovering: choiceSchema(COVERINGS),
  radiatorRating: choiceSchema(RADIATOR_RATINGS),
  bathroomRadiators: boolean().required(),
});

const envelopeSchema: ObjectSchema<Envelope> = object({
  outerWallM: optionalNumberSchema(ENVELOPE_RULES.outerWallM),
  windowM2: optionalNumberSchema(ENVELOPE_RULES.windowM2),
  coldWallM: optionalNumberSchema(ENVELOPE_RULES.coldWallM),
  above: choiceSchema(ABOVE).nullable(),
  below: choiceSchema(BELOW).nullable(),
  airChangesPerH: optionalNumberSchema(ENVELOPE_RULES.airChangesPerH),
});

const circuitSchema: ObjectSchema<Circuit> = object({
  number: numberSchema(wholeNumber(1, 1_000_000)),
  lengthM: numberSchema(CIRCUIT_RULES.lengthM),
  supplyLenM: numberSchema(CIRCUIT_RULES.supplyLenM),
  flowLh: optionalNumberSchema(CIRCUIT_RULES.flowLh),
});

const roomSchema: ObjectSchema<Room> = object({
  id: idSchema(),
  kind: choiceSchema(ROOM_KINDS),
  name: textSchema(),
  storey: numberSchema(storeyRule),
  areaM2: numberSchema(ROOM_RULES.areaM2),
  heatLossW: optionalNumberSchema(ROOM_RULES.heatLossW),
  envelope: envelopeSchema.nullable().defined(),
  tempC: optionalNumberSchema(ROOM_RULES.tempC),
  heating: choiceSchema(HEATINGS).nullable(),
  covering: choiceSchema(COVERINGS),
  spacingCm: choiceSchema(SPACINGS_CM).nullable(),
  unheatedM2: optionalNumberSchema(ROOM_RULES.unheatedM2),
  supplyLenM: optionalNumberSchema(ROOM_RULES.supplyLenM),
  circuits: array(circuitSchema.required()).max(MAX_ROOM_TERMINALS).nullable().defined(),
  radiatorCount: optionalNumberSchema(ROOM_RULES.radiatorCount),
  radiatorLengthMm: optionalNumberSchema(ROOM_RULES.radiatorLengthMm),
});

const manifoldSchema: ObjectSchema<Manifold> = object({
  id: idSchema(),
  name: textSchema(),
  storey: numberSchema(storeyRule),
  ports: optionalNumberSchema(PORTS_RULE),
  circuitIds: array(textSchema()).required(),
});

export const layoutSchema: ObjectSchema<Layout> = object({
  id: idSchema(),
  rooms: array(roomSchema.required()).required().max(MAX_ROOMS),
  manifolds: array(manifoldSchema.required()).nullable().defined(),
});

/** Whether, in a layout that has passed its schema, two things share an id or a circuit is on two manifolds. */
export function layoutRepeatsAnId({ rooms, manifolds }: Layout): boolean {
  return (
    repeatsAnId(rooms) ||
    rooms.some(
      ({ id, circuits }) => id.startsWith(REST_ID_PREFIX) || hasRepeats(circuits?.map(({ number }) => number) ?? []),
    ) ||
    (manifolds !== null && (repeatsAnId(manifolds) || hasRepeats(manifolds.flatMap(({ circuitIds }) => circuitIds))))
  );
}
