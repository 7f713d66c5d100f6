import type { Status } from '@/core/design/results';

import { grown, scaled, shifted, type Box } from './geometry';
import type { Point, Primitive, Stroke } from './primitives';
import { arcPoints, line, pointsOf, rounded } from './shapes';

const SIGN: Stroke = { ink: 'paper', width: 1.7 };
const RIM: Stroke = { ink: 'paper', width: 1 };

const disc = (radius: number, fill: 'ok' | 'missing' | 'muted'): Primitive => ({
  kind: 'circle',
  centre: { x: 0, y: 0 },
  radius,
  fill,
  stroke: RIM,
});

/** Each status has its own shape and sign, so that colour never speaks alone. */
const BADGES: Record<Status, readonly Primitive[]> = {
  ok: [disc(6.5, 'ok'), line([-3, 0, -0.8, 2.4, 3.2, -2.4], SIGN)],
  warning: [
    { kind: 'polygon', points: pointsOf([0, -10, 10, 7.5, -10, 7.5]), fill: 'warning', stroke: RIM },
    line([0, -4, 0, 1.8], SIGN),
    line([0, 3.3, 0, 5.2], SIGN),
  ],
  missing: [
    disc(9, 'missing'),
    {
      kind: 'line',
      points: [...arcPoints({ x: 0, y: -2.2 }, 2.9, 180, 410), ...pointsOf([0, 1, 0, 2.4])],
      stroke: SIGN,
    },
    line([0, 3.8, 0, 5.6], SIGN),
  ],
  disabled: [disc(6.5, 'muted'), line([-3.2, 0, 3.2, 0], SIGN)],
};

export const BADGE_RADIUS = 9;

export function badge(status: Status, at: Point, scale = 1): Primitive[] {
  return shifted(scaled(BADGES[status], scale), at);
}

/** On the top right corner, where no symbol has a port. */
export function badgePoint({ right, top }: Box): Point {
  return { x: right, y: top - 1 };
}

/** Behind what needs attention or is off. What is in order needs none. */
export function halo(status: Status, box: Box): Primitive[] {
  if (status === 'ok') return [];
  if (status === 'disabled') return [rounded(grown(box, 10), 8, { stroke: { ink: 'faint', width: 1, dash: [4, 3] } })];
  return [rounded(grown(box, 6), 8, { fill: `${status}Soft`, stroke: { ink: status, width: 1.4 } })];
}

export function greyed(primitive: Primitive): Primitive {
  if (primitive.kind === 'text') return { ...primitive, ink: 'faint' };
  const stroke = primitive.stroke && { ...primitive.stroke, ink: 'faint' as const };
  if (primitive.kind === 'line') return { ...primitive, stroke: stroke! };
  const hollow = primitive.fill === 'body' || primitive.fill === 'paper';
  return { ...primitive, stroke, fill: hollow ? 'paper' : 'faint' };
}
