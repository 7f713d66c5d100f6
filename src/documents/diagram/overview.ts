import type { EquipmentKey } from '@/core/design/plant/equipment';

import { nodeBox, segmentBoxes, symbolBoxes, type Arrangement } from './arrangement';
import type { Caption, Selection, Words } from './drawing';
import { boxAround, centreOf, grown, overlap, plus, STEPS, unionOf, type Box, type Side } from './geometry';
import { letters, shrunkTo, textBox } from './lettering';
import { badge, BADGE_RADIUS, badgePoint } from './marks';
import type { Point, Primitive, Text } from './primitives';
import { rounded } from './shapes';

interface Marked extends Caption {
  key: EquipmentKey;
  box: Box;
  off: boolean;
}

const hasBody = ({ key, off }: Marked): boolean => !off && /^(boiler|tank):/.test(key);
/** With boilers and tanks, these tell one plant from another at a glance. */
const isLandmark = ({ key, off }: Marked): boolean => !off && /^(manifold|radiators|separator|heatExchanger)/.test(key);

/** Of the overview's size: a figure that had to be smaller than this could not be read. */
const SMALLEST_SHARE = 0.62;
const SIDES: readonly Side[] = ['down', 'left', 'right', 'up'];
/** Distances from a symbol at which a label is tried. The further ones clear a vent or a drain. */
const GAPS = [8, 36, 64];

function stacked(lines: readonly string[], middle: Point, size: number, bold: boolean): Text[] {
  return lines.map((line, index) => {
    const at = plus(middle, { x: 0, y: size * 0.98 }, index - (lines.length - 1) / 2);
    return letters(line, at, index === 0 ? size : size * 0.85, {
      bold: bold && index === 0,
      ink: bold ? 'ink' : 'muted',
    });
  });
}

const boxOfLines = (lines: readonly Text[]): Box => unionOf(lines.map(textBox));

/** On a boiler or tank, over its flames or coil. */
function onBody({ tag, figures, box }: Marked, size: number): Primitive[] {
  const inside = grown(box, -3);
  const lines = stacked([tag, ...figures.slice(0, 1)], centreOf(box), size, true)
    .map((line) => shrunkTo(inside.right - inside.left, line))
    .filter((line) => line.bold || line.size >= size * SMALLEST_SHARE);
  const { top, bottom } = boxOfLines(lines);
  const cover = { ...inside, top: Math.max(top, inside.top), bottom: Math.min(bottom + 20, inside.bottom) };
  return [rounded(cover, 4, { fill: 'body' }), ...lines];
}

function beside(box: Box, lines: readonly string[], size: number, bold: boolean, side: Side, gap: number): Text[] {
  const own = boxOfLines(stacked(lines, centreOf(box), size, bold));
  const step = STEPS[side];
  const span = step.x === 0 ? box.bottom - box.top + own.bottom - own.top : box.right - box.left + own.right - own.left;
  return stacked(lines, plus(centreOf(box), step, span / 2 + gap), size, bold);
}

/** A badge that would cover another is left out: neighbours mostly share their problem. */
function largeBadges(nodes: readonly Marked[], scale: number): { room: Box; drawn: Primitive[] }[] {
  const badges: ReturnType<typeof largeBadges> = [];
  for (const { status, box } of nodes) {
    if (status === 'ok' || status === 'disabled') continue;
    const at = plus(badgePoint(box), { x: 3, y: -3 }, scale);
    const room = boxAround(at, BADGE_RADIUS * scale);
    if (!badges.some((other) => overlap(room, other.room))) badges.push({ room, drawn: badge(status, at, scale) });
  }
  return badges;
}

export interface OverviewOptions {
  size: number;
  /** No label leaves it. */
  within: Box;
  shows: Selection['node'];
}

/**
 * Stands in for the labels while the drawing is too small to read them: the main equipment with its first figure, other
 * tags where they find room, and a large badge on whatever needs attention.
 */
export function drawOverview(arrangement: Arrangement, words: Words, options: OverviewOptions): Primitive[] {
  const { size, within, shows } = options;
  const nodes = arrangement.plan.nodes
    .filter(shows)
    .map((node): Marked => ({ ...words.captionOf(node.key), ...node, box: nodeBox(node, arrangement) }));
  const badges = largeBadges(nodes, size / 15);
  const taken = [...symbolBoxes(arrangement.plan, arrangement.moved), ...nodes.map(({ box }) => box)];
  const written: Primitive[] = nodes.filter(hasBody).flatMap((node) => onBody(node, size));
  const write = (lines: Text[]): boolean => {
    const box = boxOfLines(lines);
    const outside = box.left < within.left || box.right > within.right || box.top < within.top;
    if (outside || taken.some((other) => overlap(box, other))) return false;
    taken.push(box);
    written.push(rounded(box, size / 6, { fill: 'paper' }), ...lines);
    return true;
  };

  for (const { tag, figures, box } of nodes.filter(isLandmark)) {
    [[tag, ...figures.slice(0, 1)], [tag]].some((lines) =>
      (['up', 'down'] as const).some((side) => GAPS.some((gap) => write(beside(box, lines, size, true, side, gap)))),
    );
  }
  // A landmark's label may cover a pipe; the others may not.
  taken.push(...arrangement.routes.flatMap(segmentBoxes), ...badges.map(({ room }) => room));
  const tagged = new Set<string>();
  for (const node of nodes) {
    if (hasBody(node) || isLandmark(node) || tagged.has(node.tag)) continue;
    const fits = (side: Side): boolean => write(beside(node.box, [node.tag], size * 0.85, false, side, GAPS[0]!));
    if (SIDES.some(fits)) tagged.add(node.tag);
  }
  return [...written, ...badges.flatMap(({ drawn }) => drawn)];
}
