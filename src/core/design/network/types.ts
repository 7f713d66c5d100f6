import type { PipeSize } from '@/core/data/pipes';
import type { Finding } from '@/core/design/results';
import type { FluidProperties } from '@/core/formulas/fluid';

import type { Solution } from './circuit';

export const CIRCUIT_KEYS = ['ufh', 'radiators'] as const;
export type CircuitKey = (typeof CIRCUIT_KEYS)[number];

export type NetworkFindingCode =
  | 'trunkBeyondSeries'
  | 'flatPipeBeyondSeries'
  | 'typedPipesTooSmall'
  | 'highDrop'
  | 'valvesThrottleHard'
  | 'presetsTooFine'
  | 'pprTooHot';

export type NetworkCureCode = 'setMains' | 'setRisersAndMains' | 'useSteel' | 'resetSizes' | 'lowerGradient';

export type NetworkFinding = Finding<NetworkFindingCode, NetworkCureCode>;

/** Everything past the plant room's wall, for one circuit: mains, risers, flats' valves, loops or radiators. */
export interface CircuitNetwork {
  key: CircuitKey;
  flowM3h: number;
  /** Along the critical path, out and back. The plant room's own parts are not in it. */
  dropKpa: number;
  /** In mains, risers, branches and radiator leads; not in loops or radiators. */
  volumeL: number;
  /** Carries the whole flow: the size of the circuit's pipe in the plant room. */
  mainSize: PipeSize;
  /** The water temperature at which friction is taken. */
  meanC: number;
  /** At that temperature. */
  fluid: FluidProperties;
  /** Flats that it serves. Each has a shut-off pair and a strainer, and unless it is a house a heat meter and a balancing valve. */
  flatCount: number;
  riserCount: number;
  /** The critical path ends in this apartment, by its index in the project. */
  criticalFlat: number;
  findings: NetworkFinding[];
  /** Every size and setting, for the functions of `detail.ts` and `criticalPath.ts`. */
  solution: Solution;
}

export interface PipeTotal {
  size: PipeSize;
  /** Supply and return together. */
  lengthM: number;
}

/** Thermostatic valves go with the radiators. */
export const VALVE_KINDS = ['riserShutOff', 'flatBalancing', 'flatShutOff', 'strainer', 'heatMeter'] as const;
export type ValveKind = (typeof VALVE_KINDS)[number];

export interface ValveTotal {
  kind: ValveKind;
  dn: number;
  count: number;
}

export interface ManifoldTotal {
  ports: number;
  count: number;
}

/** For the parts list, over both circuits. Underfloor loops and their manifolds are the emitters'. */
export interface NetworkTotals {
  /** By series, then by size. */
  pipes: PipeTotal[];
  valves: ValveTotal[];
  radiatorManifolds: ManifoldTotal[];
}

/** A loop or a radiator. Its id is its link in the EPANET file. */
export interface TerminalFlow {
  id: string;
  flowLh: number;
}

export interface Network {
  /** Null for a circuit without a loop or radiator. */
  ufh: CircuitNetwork | null;
  radiators: CircuitNetwork | null;
  /** Water standing above the plant room's vessel. */
  staticHeightM: number;
  /** How far the lowest pipes lie below the plant room: 0 unless it is on the roof. */
  depthBelowPlantM: number;
  onRoof: boolean;
  /** One way, from the plant room to the manifold of the farthest flat. */
  farthestFlatM: number;
  /** Of both circuits. */
  findings: NetworkFinding[];
  totals: () => NetworkTotals;
  terminals: () => TerminalFlow[];
}
