import type { Box, Side } from '@/documents/diagram/geometry';
import type { Point, Primitive } from '@/documents/diagram/primitives';

/** Where a pipe meets a symbol, and the way in which it leaves. */
export interface Port {
  at: Point;
  side: Side;
  /** It may stay without a pipe. */
  optional?: true;
}

/** A symbol about its own origin. One that sits in a pipe is drawn for a flow to the right. */
export interface Shape {
  box: Box;
  ports: Record<string, Port>;
  /** Bodies first, then what is drawn on them. */
  primitives: readonly Primitive[];
}

export function port(x: number, y: number, side: Side): Port {
  return { at: { x, y }, side };
}

export function optionalPort(x: number, y: number, side: Side): Port {
  return { ...port(x, y, side), optional: true };
}

/** In a pipe, from `in` to `out`. */
export function inLine(halfLength: number, top: number, bottom: number, primitives: readonly Primitive[]): Shape {
  return {
    box: { left: -halfLength, right: halfLength, top, bottom },
    ports: { in: port(-halfLength, 0, 'left'), out: port(halfLength, 0, 'right') },
    primitives,
  };
}

/** At the end of a pipe, which comes from the left. */
export function deadEnd(halfLength: number, halfWidth: number, primitives: readonly Primitive[]): Shape {
  return { ...inLine(halfLength, -halfWidth, halfWidth, primitives), ports: { in: port(-halfLength, 0, 'left') } };
}

export function withPorts(shape: Shape, ports: Shape['ports']): Shape {
  return { ...shape, ports: { ...shape.ports, ...ports } };
}
