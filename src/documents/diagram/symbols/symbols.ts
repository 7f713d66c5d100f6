import {
  boxOf,
  cornersOf,
  mapped,
  ORIGIN,
  plus,
  scaled,
  sideTowards,
  STEPS,
  type Side,
} from '@/documents/diagram/geometry';
import type { Point } from '@/documents/diagram/primitives';

import { EQUIPMENT } from './equipment';
import { FITTINGS } from './fittings';
import type { Shape } from './shape';

export type SymbolName = keyof typeof FITTINGS | keyof typeof EQUIPMENT;

export const SYMBOLS: Record<SymbolName, Shape> = { ...FITTINGS, ...EQUIPMENT };

/** Facing left is a mirror image, so that handles stay on top. */
const TURNS: Record<Side, (point: Point) => Point> = {
  right: (point) => point,
  left: ({ x, y }) => ({ x: -x, y }),
  down: ({ x, y }) => ({ x: -y, y: x }),
  up: ({ x, y }) => ({ x: y, y: -x }),
};

export function placedShape(name: SymbolName, at: Point, facing: Side = 'right', scale = 1): Shape {
  const { box, ports, primitives } = SYMBOLS[name];
  const turn = TURNS[facing];
  const put = (point: Point): Point => plus(at, turn(point));
  const move = (point: Point): Point => put(plus(ORIGIN, point, scale));
  const placedPorts = Object.entries(ports).map(([portName, port]) => [
    portName,
    { ...port, at: move(port.at), side: sideTowards(ORIGIN, turn(STEPS[port.side])) },
  ]);
  return {
    box: boxOf(cornersOf(box).map(move)),
    ports: Object.fromEntries(placedPorts),
    primitives: (scale === 1 ? primitives : scaled(primitives, scale)).map((primitive) => mapped(primitive, put)),
  };
}
