import type { FlatLoad, RoomLoad } from '@/core/design/loads';
import type { Finding, Overridable } from '@/core/design/results';
import type { Heating, SpacingCm } from '@/core/project/rooms';

import type { EmitterBasis, FloorPipe } from './basis';

/** A loop or a radiator. Its flow is above 0. */
export interface Terminal {
  /** Unique within its flat: `r2-1` is a loop, `r2-r1` a radiator. */
  id: string;
  roomId: string;
  /** Within its room, from 1. */
  number: number;
  /** Within its flat; above 0 in a house only. */
  storey: number;
  /** One way, from the manifold. */
  supplyLenM: number;
  heatW: number;
  flowLh: number;
}

export interface Loop extends Terminal {
  /** Its supply and return pipes included. */
  lengthM: number;
  /** Friction of the pipe alone, at the circuit's `frictionC`: no valve, flowmeter or manifold. */
  dropKpa: number;
}

export interface Radiator extends Terminal {
  lengthMm: number;
  outputW: number;
  volumeL: number;
}

export interface ManifoldGroup {
  /** Unique within its flat. */
  id: string;
  /** Within its flat, from 1. */
  number: number;
  /** The user's; empty for none. */
  name: string;
  storey: number;
  /** 2 to 12; fewer than its loops when overfull. */
  ports: number;
  /** May be empty where the user made the manifold. */
  loops: Loop[];
  flowLh: number;
  /** It only stands in for loops that the user has left unassigned, so that pipes and pumps still count them. */
  provisional: boolean;
}

/** A room's floor, whether or not it has loops. */
export interface FloorDesign {
  spacingCm: SpacingCm;
  /** The widest that serves the room, or else the closest. */
  suggestedSpacingCm: SpacingCm;
  /** With pipe under it. */
  heatedM2: number;
  /** The most that it can give at the highest supply temperature allowed, within the surface limit. */
  capacityW: number;

  /** The lowest supply at which it gives its share, or all that the surface limit allows; null without loops. */
  neededSupplyC: number | null;
}

export interface RoomEmitters {
  load: RoomLoad;
  /** The room's loss, scaled to a typed project load. */
  needW: number;
  /** As it stands with the project's switches; null while both are off. */
  heating: Heating | null;
  floor: FloorDesign | null;
  loops: Loop[];
  radiators: Radiator[];
  /** What floor and radiators together cannot give. */
  shortW: number;
  issues: FlatIssue[];
}

export type FlatIssueCode =
  | 'roomsExceedFlat'
  | 'wallsAssumed'
  | 'floorShort'
  | 'radiatorsShort'
  | 'radiatorWaterInvalid'
  | 'roomTooManyTerminals'
  | 'loopTooLong'
  | 'loopFlowLow'
  | 'loopDropHigh'
  | 'circuitsOutOfStep'
  | 'manifoldOverfull'
  | 'circuitsUnassigned';

/** Something wrong in one flat. Findings sum these up over the building. */
export interface FlatIssue {
  code: FlatIssueCode;
  /** By how much, in the unit that its code has. */
  amount: number;
  roomId: string | null;
  manifoldId: string | null;
  /** Each of these would end it. */
  remedies: RemedyCode[];
}

export interface TerminalTotals {
  /** Loops, or radiators. */
  count: number;
  heatW: number;
  /** The most that they can give. */
  capacityW: number;
  flowLh: number;
  /** Water in the loops, or in the radiators without their pipes. */
  volumeL: number;
  /** Of floor pipe, or of radiators. */
  lengthM: number;
}

/** One object for all like flats, and the same object after an edit that leaves them alone. */
export interface FlatEmitters {
  load: FlatLoad;
  /** The user's rooms, then the estimated rest. */
  rooms: RoomEmitters[];
  /** Every loop of the flat is on exactly one. */
  manifolds: ManifoldGroup[];
  radiators: Radiator[];
  floorTotals: TerminalTotals;
  radiatorTotals: TerminalTotals;
  /** The highest of its rooms'; null without loops. */
  neededSupplyC: number | null;
  issues: FlatIssue[];
}

/** All the terminals of one kind in the building. */
export interface EmitterCircuit {
  supplyC: number;
  returnC: number;
  /** The rooms' share of the load, which its flow carries. */
  heatKw: number;
  /** The most that its terminals can give; for a floor, at the highest supply temperature allowed. */
  capacityKw: number;
  /** The sum of its terminals' flows. */
  flowM3h: number;
  volumeL: number;
  terminals: number;
  /** Flats that have any. */
  flats: number;
  /** Of floor pipe, or of radiators. */
  lengthM: number;
}

export interface UfhCircuit extends EmitterCircuit {
  /** Calculated is the lowest whole degree that serves every room, within the highest allowed. */
  supply: Overridable;
  /** Unrounded and uncapped. */
  neededSupplyC: number;
  manifolds: number;
  pipe: FloorPipe;
  /** The water temperature at which the loops' friction is taken. */
  frictionC: number;
}

export type EmitterFindingCode = FlatIssueCode | 'noEmitters' | 'tooManyTerminals' | 'radiatorsUnused' | 'floorUnused';

/** The cures that answer an issue of a flat. */
export type RemedyCode =
  | 'closerSpacing'
  | 'useTile'
  | 'raiseFloorSupply'
  | 'radiatorsForRest'
  | 'resetRadiators'
  | 'resetRadiatorWater'
  | 'resplitCircuits'
  | 'resetFlows'
  | 'assignCircuits'
  | 'regroupManifolds';

export type EmitterCureCode =
  RemedyCode | 'enableFloor' | 'enableRadiators' | 'disableFloor' | 'disableRadiators' | 'radiatorsInstead';

export interface EmitterFinding extends Finding<EmitterFindingCode, EmitterCureCode> {
  /** Whose status it changes: `manifold:ufh`, `radiators`, or neither in particular. */
  concerns: 'ufh' | 'radiators' | 'rooms';
}

export interface Emitters {
  /** In the order of the project's apartments. */
  flats: readonly FlatEmitters[];
  basis: EmitterBasis;
  /** Null without a single terminal, as is `radiators`. */
  ufh: UfhCircuit | null;
  radiators: EmitterCircuit | null;
  /** At most one for each code, warnings first. */
  findings: EmitterFinding[];
}
