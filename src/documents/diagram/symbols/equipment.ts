import { boxAround, ORIGIN, plus, STEPS } from '@/documents/diagram/geometry';
import { letters } from '@/documents/diagram/lettering';
import type { Primitive, Stroke } from '@/documents/diagram/primitives';
import {
  arcPoints,
  arrowhead,
  circle,
  HAIRLINE,
  HEAVY,
  line,
  OUTLINE,
  pointsOf,
  polygon,
  rounded,
} from '@/documents/diagram/shapes';

import { deadEnd, inLine, optionalPort, port, withPorts, type Shape } from './shape';

const HOT: Stroke = { ink: 'flow', width: 1.5 };
const COOL: Stroke = { ink: 'return', width: 1.5 };

const body = (halfWidth: number, halfHeight: number, radius: number): Primitive =>
  rounded(boxAround(ORIGIN, halfWidth, halfHeight), radius, { fill: 'body', stroke: HEAVY });

function vessel(halfLength: number, halfWidth: number): Shape {
  const radius = halfWidth * Math.SQRT2;
  return deadEnd(halfLength, halfWidth, [
    rounded(boxAround(ORIGIN, halfLength, halfWidth), halfWidth * 0.7, { fill: 'body', stroke: OUTLINE }),
    { kind: 'line', points: arcPoints({ x: -halfWidth * 1.15, y: 0 }, radius, -45, 45), stroke: OUTLINE },
  ]);
}

// prettier-ignore
const FLAME = pointsOf([1, -10, 2, -6, 5, -2, 6, 2.5, 5, 6, 2, 8.5, -2, 8.5, -5, 6, -6, 2.5, -5.3, -1.5, -3.8, -4, -2.4, -0.5, -2, -5.5]);

const flame = (x: number): Primitive => ({
  kind: 'polygon',
  points: FLAME.map((point) => plus(point, { x, y: 33 })),
  fill: 'hot',
});

/** Primary on the left and secondary on the right, flow above return. */
const fourCorners = (halfWidth: number): Shape['ports'] => ({
  priIn: port(-halfWidth, -35, 'left'),
  priOut: port(-halfWidth, 35, 'left'),
  secIn: port(halfWidth, 35, 'right'),
  secOut: port(halfWidth, -35, 'right'),
});

const EMITTER_PORTS = { flow: port(-35, 35, 'down'), return: port(35, 35, 'down') };

/** One floor loop, out of a flowmeter on the flow bar and into a valve on the return bar. */
function floorLoop(x: number, y: number, meander: readonly number[] = []): Primitive[] {
  const mirrored = meander.map((value, index) => (index % 2 === 0 ? -value : value));
  return [
    polygon([-x - 3, 12, -x + 3, 12, -x + 3, 25, -x - 3, 25]),
    polygon([x - 4, 13, x + 4, 13, x, 19]),
    polygon([x, 19, x + 4, 25, x - 4, 25]),
    line([-x, 12, -x, y, ...(meander.length > 0 ? mirrored : [0, y])], HOT),
    line([x, 13, x, y, ...(meander.length > 0 ? meander : [0, y])], COOL),
  ];
}

const tank: Shape = {
  box: boxAround(ORIGIN, 45, 80),
  ports: {
    coilIn: port(-45, 5, 'left'),
    coilOut: port(-45, 55, 'left'),
    cold: port(45, 55, 'right'),
    hot: port(0, -80, 'up'),
    recirc: optionalPort(45, -40, 'right'),
  },
  primitives: [
    body(45, 80, 24),
    line([-45, 5, 24, 5, -24, 17.5, 24, 30], { ...HOT, width: 2 }),
    line([24, 30, -24, 42.5, 24, 55, -45, 55], { ...COOL, width: 2 }),
  ],
};

/** The symbols that stand for a piece of the design's equipment. */
export const EQUIPMENT = {
  boiler: {
    box: boxAround(ORIGIN, 50),
    ports: {
      flow: port(-20, 50, 'down'),
      return: port(20, 50, 'down'),
      condensate: port(-40, 50, 'down'),
      gas: port(-30, -50, 'up'),
      flue: port(20, -50, 'up'),
      busOut: optionalPort(-50, 0, 'left'),
      busIn: port(50, 0, 'right'),
    },
    primitives: [
      body(50, 50, 5),
      line([-50, 18, 50, 18], HAIRLINE),
      ...[-16, 0, 16].map(flame),
      line([-24, 44, 24, 44]),
    ],
  },
  pump: withPorts(
    inLine(14, -14, 14, [circle(0, 0, 14, 'paper', HEAVY), polygon([13, 0, -6.5, 11.3, -6.5, -11.3], 'ink')]),
    {
      wire: optionalPort(0, 14, 'down'),
    },
  ),
  smallVessel: vessel(16, 11),
  vessel: vessel(30, 21),
  /** Upright, with its outlet over an open funnel on the right. */
  safetyValve: {
    box: { left: -7, top: -18, right: 25, bottom: 11 },
    ports: { in: port(0, 11, 'down') },
    primitives: [
      polygon([0, 0, 7, 11, -7, 11]),
      polygon([0, 0, 11, -7, 11, 7]),
      line([0, 0, 0, -6, -4, -8, 4, -11, -4, -14, 4, -17]),
      line([11, 0, 19, 0, 19, 5]),
      line([14, 5, 19, 11, 24, 5]),
    ],
  },
  /** Upright: hot water enters from below and the bypass from the right. */
  mixer: {
    box: { left: -31, top: -12, right: 12, bottom: 12 },
    ports: { A: port(0, 12, 'down'), B: port(12, 0, 'right'), AB: port(0, -12, 'up') },
    primitives: [
      polygon([0, 0, 7, 12, -7, 12]),
      polygon([0, 0, -7, -12, 7, -12]),
      polygon([0, 0, 12, -7, 12, 7]),
      circle(-22, 0, 8.5),
      line([0, 0, -13.5, 0]),
      letters('M', { x: -22, y: 0 }, 10),
    ],
  },
  separator: {
    box: boxAround(ORIGIN, 26, 72),
    ports: { ...fourCorners(26), vent: port(0, -72, 'up'), drain: port(0, 72, 'down') },
    primitives: [
      body(26, 72, 22),
      line([0, -24, 0, 24], { ...HAIRLINE, dash: [4, 3] }),
      line([-16, -35, 10, -35], HOT),
      arrowhead({ x: 12, y: -35 }, STEPS.right, 'flow', 4),
      line([16, 35, -10, 35], COOL),
      arrowhead({ x: -12, y: 35 }, STEPS.left, 'return', 4),
    ],
  },
  exchanger: {
    box: boxAround(ORIGIN, 28, 62),
    ports: fourCorners(28),
    primitives: [
      body(28, 62, 2),
      line([-27, 61, 27, -61], HEAVY),
      line([-15, -44, -15, -14], HOT),
      arrowhead({ x: -15, y: -11 }, STEPS.down, 'flow', 4),
      line([15, 44, 15, 14], COOL),
      arrowhead({ x: 15, y: 11 }, STEPS.up, 'return', 4),
    ],
  },
  manifold: {
    box: boxAround(ORIGIN, 62, 35),
    ports: EMITTER_PORTS,
    primitives: [
      rounded({ left: -62, top: 25, right: -8, bottom: 35 }, 3, { fill: 'body', stroke: HEAVY }),
      rounded({ left: 8, top: 25, right: 62, bottom: 35 }, 3, { fill: 'body', stroke: HEAVY }),
      ...floorLoop(19, 3),
      ...floorLoop(35, -6),
      ...floorLoop(51, -34, [40, -34, 40, -15, 28, -15, 28, -34, 17, -34, 17, -15, 6, -15, 6, -34, 0, -34]),
    ],
  },
  radiator: {
    box: { left: -54, top: -27, right: 54, bottom: 35 },
    ports: EMITTER_PORTS,
    primitives: [
      rounded({ left: -54, top: -27, right: 54, bottom: 35 }, 4, { fill: 'body', stroke: HEAVY }),
      ...[-42, -30, -18, -6, 6, 18, 30, 42].map((x) => line([x, -18, x, 26])),
    ],
  },
  tank,
  /** The second of a pair takes the recirculation on the side that faces the first. */
  pairedTank: withPorts(tank, { recirc: optionalPort(-45, -40, 'left') }),
  gasMeter: inLine(17, -14, 14, [body(17, 14, 3), line([-17, -6, 17, -6]), letters('m³', { x: 0, y: 4 }, 11)]),
} satisfies Record<string, Shape>;
