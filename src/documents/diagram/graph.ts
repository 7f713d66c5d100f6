import type { EquipmentKey } from '@/core/design/plant/equipment';

import { sideTowards, STEPS, type Box, type Side } from './geometry';
import type { Anchor, Medium, Point } from './primitives';
import type { Port, Shape } from './symbols/shape';
import { placedShape, type SymbolName } from './symbols/symbols';

/** A piece of equipment that can be tapped and moved. */
export interface DiagramNode {
  /**
   * What its move is stored under: its key, with `@2` on the second copy of something that each boiler or tank has, or
   * with `@off` while it is greyed, since it then stands elsewhere.
   */
  id: string;
  key: EquipmentKey;
  box: Box;
  /** The node that takes it along, as a boiler does its pump. */
  carrier: DiagramNode | null;
  /** Greyed, and without pipes. */
  off: boolean;
}

interface Carried {
  /** What it moves with; null stays put. */
  node: DiagramNode | null;
}

export interface Part extends Shape, Carried {
  symbol: SymbolName;
  at: Point;
}

export interface End {
  part: Part;
  port: string;
}

/** In the direction of flow, or from the main pipe outwards on a branch that leads nowhere. */
export interface Pipe {
  medium: Medium;
  from: End;
  to: End;
  deadEnd: boolean;
}

// prettier-ignore
export type NoteName =
  | 'flue' | 'condensate' | 'controller' | 'mains' | 'fill' | 'taps' | 'spare'
  | 'primaryHeader' | 'secondaryHeader' | 'boilerCount' | 'tankCount' | 'size:tank'
  | `${'primary' | 'secondary'}${'In' | 'Out'}`
  | `${'flats' | 'size' | 'bypass'}:${CircuitName}`;

export type CircuitName = 'ufh' | 'radiators';

/** Room kept for words, so that the layout holds for any figures in any language. */
export interface Slot {
  /** The baseline of the first line, or of the last where the lines stack upwards; the middle for `around`. */
  at: Point;
  anchor: Anchor;
  width: number;
  stack: 'down' | 'up' | 'around';
}

/** How many of a label's further lines stand above its place. */
export const STACK_SHARES = { down: 0, around: 0.5, up: 1 };

export interface Label extends Slot, Carried {
  subject: { key: EquipmentKey; tagOnly: boolean } | { note: NoteName };
}

/** A dashed outline round what is drawn once and stands for many. */
export interface TypicalZone extends Carried {
  box: Box;
}

/** The plant as a graph, with everything on its default place. */
export interface Plan {
  nodes: DiagramNode[];
  parts: Part[];
  pipes: Pipe[];
  labels: Label[];
  zones: TypicalZone[];
}

export const port = (part: Part, name: string): End => ({ part, port: name });

export const portOf = ({ part, port: name }: End): Port => part.ports[name]!;

/** A bare part is passed through from `in` to `out`. A tee takes the sides that face its neighbours. */
type Stop = Part | End;

function endOf(stop: Stop, role: 'in' | 'out'): End | null {
  if ('port' in stop) return stop;
  return stop.symbol === 'tee' ? null : port(stop, role);
}

function teeEnd(tee: Part, other: Stop, otherEnd: End | null): End {
  if (!otherEnd) return port(tee, sideTowards(tee.at, (other as Part).at));
  const { at, side } = portOf(otherEnd);
  // Out of line, the pipe leaves the tee across the other port's axis and needs one bend.
  const corner = STEPS[side].x === 0 ? { x: at.x, y: tee.at.y } : { x: tee.at.x, y: at.y };
  return port(tee, sideTowards(tee.at, at.x === tee.at.x || at.y === tee.at.y ? at : corner));
}

const GREYED_SCALE = 0.7;

/** Adds to a plan. Everything that one builder places moves with the same node. */
export class PlanBuilder {
  constructor(
    readonly plan: Plan = { nodes: [], parts: [], pipes: [], labels: [], zones: [] },
    private readonly node: DiagramNode | null = null,
  ) {}

  /** A builder for what moves with this part's node. */
  with(part: Part): PlanBuilder {
    return new PlanBuilder(this.plan, part.node);
  }

  place(symbol: SymbolName, x: number, y: number, facing?: Side, scale?: number): Part {
    const part = { ...placedShape(symbol, { x, y }, facing, scale), symbol, at: { x, y }, node: this.node };
    this.plan.parts.push(part);
    return part;
  }

  tee(x: number, y: number): Part {
    return this.place('tee', x, y);
  }

  equipment(key: EquipmentKey, symbol: SymbolName, x: number, y: number, facing?: Side): Part {
    return this.asNode(key, this.place(symbol, x, y, facing), false);
  }

  switchedOff(key: EquipmentKey, symbol: SymbolName, x: number, y: number): void {
    const part = this.asNode(key, this.place(symbol, x, y, 'right', GREYED_SCALE), true);
    this.caption(part, slot(x, part.box.bottom + 28, 'middle', 136));
  }

  caption(part: Part, where: Slot, tagOnly = false): void {
    this.plan.labels.push({ ...where, node: part.node, subject: { key: part.node!.key, tagOnly } });
  }

  note(note: NoteName, where: Slot): void {
    this.plan.labels.push({ ...where, node: this.node, subject: { note } });
  }

  typical(box: Box): void {
    this.plan.zones.push({ box, node: this.node });
  }

  join(medium: Medium, ...stops: Stop[]): void {
    this.connect(medium, stops, false);
  }

  branch(medium: Medium, ...stops: Stop[]): void {
    this.connect(medium, stops, true);
  }

  private asNode(key: EquipmentKey, part: Part, off: boolean): Part {
    const copies = this.plan.nodes.filter((node) => node.key === key).length;
    const id = off ? `${key}@off` : copies === 0 ? key : `${key}@${copies + 1}`;
    part.node = { id, key, box: part.box, carrier: this.node, off };
    this.plan.nodes.push(part.node);
    return part;
  }

  private connect(medium: Medium, stops: readonly Stop[], deadEnd: boolean): void {
    stops.slice(1).forEach((next, index) => {
      const stop = stops[index]!;
      const [from, to] = [endOf(stop, 'out'), endOf(next, 'in')];
      this.plan.pipes.push({
        medium,
        deadEnd,
        from: from ?? teeEnd(stop as Part, next, to),
        to: to ?? teeEnd(next as Part, stop, from),
      });
    });
  }
}

export function slot(x: number, y: number, anchor: Anchor, width: number, stack: Slot['stack'] = 'down'): Slot {
  return { at: { x, y }, anchor, width, stack };
}
