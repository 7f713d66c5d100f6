import { boxAround, ORIGIN } from '@/documents/diagram/geometry';
import { letters } from '@/documents/diagram/lettering';
import type { Ink, Primitive } from '@/documents/diagram/primitives';
import { arcPoints, circle, HEAVY, line, OUTLINE, polygon, rounded } from '@/documents/diagram/shapes';

import { deadEnd, inLine, optionalPort, port, withPorts, type Shape } from './shape';

const bowTie = (fill: Ink = 'paper'): Primitive[] => [
  polygon([-10, -7, 0, 0, -10, 7], fill),
  polygon([10, -7, 10, 7, 0, 0], fill),
];

const casing = (halfLength: number, halfWidth: number): Primitive =>
  rounded(boxAround(ORIGIN, halfLength, halfWidth), 2, { fill: 'paper', stroke: OUTLINE });

/** The letters are the international ones, and the legend explains them. */
const instrument = (code: string): Shape =>
  deadEnd(10, 10, [circle(0, 0, 10), letters(code, ORIGIN, code.length > 1 ? 9 : 11)]);

const oneWay = (x: number): Primitive[] => [polygon([x - 4, -4, x + 4, 0, x - 4, 4]), line([x + 4, -4, x + 4, 4])];

/** Valves, instruments and other small parts. */
export const FITTINGS = {
  /** A dot where three or four pipes meet, and a plain corner where two do. */
  tee: {
    box: boxAround(ORIGIN, 0),
    ports: {
      left: optionalPort(0, 0, 'left'),
      right: optionalPort(0, 0, 'right'),
      up: optionalPort(0, 0, 'up'),
      down: optionalPort(0, 0, 'down'),
    },
    primitives: [],
  },
  valve: inLine(10, -7, 7, bowTie()),
  shutValve: inLine(10, -7, 7, bowTie('ink')),
  lockedValve: inLine(10, -15, 7, [...bowTie(), polygon([-4, -15, 4, -15, 4, -9, -4, -9], 'ink'), line([0, 0, 0, -9])]),
  balancingValve: inLine(10, -13, 11, [
    ...bowTie(),
    line([-6, 11, 5, -9]),
    polygon([7, -12.5, 6.3, -7, 2.7, -9], 'ink'),
  ]),
  solenoidValve: inLine(10, -21, 7, [
    ...bowTie(),
    polygon([-6, -21, 6, -21, 6, -10, -6, -10]),
    line([0, 0, 0, -10]),
    line([-6, -10, 6, -21]),
  ]),
  checkValve: inLine(8, -7, 7, [polygon([-8, -7, 8, 0, -8, 7]), line([8, -7, 8, 7], HEAVY)]),
  reducer: inLine(12, -9, 9, [polygon([-12, -4, -4, 0, -12, 4]), polygon([12, -9, 12, 9, -4, 0])]),
  strainer: inLine(10, -10, 10, [
    polygon([-10, 0, 0, -10, 10, 0, 0, 10]),
    line([0, -9, 0, 9], { ...OUTLINE, dash: [2, 2] }),
  ]),
  dirtSeparator: inLine(10, -12, 26, [
    polygon([-10, -12, 10, -12, 10, 10, 0, 20, -10, 10]),
    line([0, -10, 0, 14], { ...OUTLINE, dash: [2, 2] }),
    line([0, 20, 0, 26]),
    line([-4, 26, 4, 26]),
  ]),
  backflowPreventer: inLine(15, -9, 9, [casing(15, 9), ...oneWay(-6), ...oneWay(6)]),
  waterMeter: inLine(13, -10, 10, [casing(13, 10), letters('m³', ORIGIN, 10)]),
  heatMeter: inLine(10, -13, 13, [casing(10, 13), letters('kWh', ORIGIN, 9)]),
  softener: inLine(11, -17, 17, [
    rounded(boxAround(ORIGIN, 11, 17), 7, { fill: 'paper', stroke: OUTLINE }),
    line([-11, -8, 11, -8, -11, 8, 11, 8, -11, -8]),
  ]),
  neutraliser: inLine(11, -15, 15, [casing(11, 15), letters('pH', ORIGIN, 11)]),
  thermometer: instrument('T'),
  gauge: instrument('P'),
  sensor: withPorts(instrument('TS'), { wire: port(10, 0, 'right') }),
  outdoorSensor: instrument('TA'),
  limitThermostat: withPorts(instrument('LT'), { wire: port(0, 10, 'down') }),
  airVent: deadEnd(10, 5, [
    polygon([-10, -5, 1, -5, 1, 5, -10, 5]),
    line([1, 0, 10, 0]),
    line([6, -3.5, 10, 0, 6, 3.5]),
  ]),
  drain: deadEnd(8, 8, [line([-8, 0, -4, 0]), line([-6, -8, 2, 0, -6, 8]), line([2, 0, 8, 0])]),
  cap: deadEnd(2, 8, [line([-2, -8, -2, 8], HEAVY), line([2, -8, 2, 8], HEAVY)]),
  cowl: deadEnd(8, 14, [polygon([-2, -14, 8, 0, -2, 14]), line([-8, -4, -2, -4]), line([-8, 4, -2, 4])]),
  /** Where water or gas enters the drawing. */
  entry: {
    box: boxAround(ORIGIN, 12, 8),
    ports: { out: port(12, 0, 'right') },
    primitives: [polygon([-12, -8, 4, -8, 12, 0, 4, 8, -12, 8], 'body')],
  },
  taps: {
    box: { left: -16, top: -10, right: 16, bottom: 20 },
    ports: { in: port(-16, 0, 'left') },
    primitives: [
      polygon([-16, -3, 7, -3, 13, 3, 13, 8, 7, 8, 7, 5, 5, 3, -16, 3]),
      line([-5, -3, -5, -9]),
      line([-11, -9, 1, -9], HEAVY),
      { kind: 'polygon', points: [{ x: 10, y: 11 }, ...arcPoints({ x: 10, y: 17 }, 3, -30, 210)], fill: 'hot' },
    ],
  },
  controller: {
    box: boxAround(ORIGIN, 24, 16),
    ports: { boilers: port(-24, 0, 'left'), sensor: port(0, 16, 'down'), outdoor: port(0, -16, 'up') },
    primitives: [
      rounded(boxAround(ORIGIN, 24, 16), 3, { fill: 'body', stroke: OUTLINE }),
      polygon([-17, -9, 7, -9, 7, 9, -17, 9]),
      line([-13, 5, -7, 1, -2, -1, 3, -5]),
      circle(15, -4, 2.5),
      circle(15, 5, 2.5),
    ],
  },
} satisfies Record<string, Shape>;
