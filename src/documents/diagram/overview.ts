import type { EquipmentKey } from '@/core/design/plant/equipment';

import { nodeBox, type Arrangement } from './arrangement';
import type { Selection, Words } from './drawing';
import { boxAround, centreOf, grown, overlap, plus, unionOf, type Box } from './geometry';
import { letters, textBox } from './lettering';
import { badge, BADGE_RADIUS, badgePoint } from './marks';
import type { Point, Primitive, Text } from './primitives';
import { rounded } from './shapes';

/** What tells one plant from another at a glance, and the side on which each has room. */
const LANDMARKS: readonly { matches: RegExp; side: 'on' | 'above' | 'below' }[] = [
  { matches: /^(boiler|tank):/, side: 'on' },
  { matches: /^(manifold:ufh|radiators)$/, side: 'above' },
  { matches: /^(separator|heatExchanger)$/, side: 'below' },
];

const sideOf = (key: EquipmentKey) => LANDMARKS.find(({ matches }) => matches.test(key))?.side;

function stacked(lines: readonly string[], middle: Point, size: number, off: boolean): Text[] {
  return lines.map((line, index) => {
    const at = plus(middle, { x: 0, y: size * 1.05 }, index - (lines.length - 1) / 2);
    return letters(line, at, index === 0 ? size : size * 0.9, { bold: index === 0, ink: off ? 'muted' : 'ink' });
  });
}

/**
 * Stands in for the labels while the drawing is too small to read them: the main equipment with its first figure, other
 * tags where they find room, and a large badge on whatever needs attention.
 */
export function drawOverview(
  arrangement: Arrangement,
  words: Words,
  size: number,
  shows: Selection['node'],
): Primitive[] {
  const nodes = arrangement.plan.nodes.filter(shows).map((node) => ({
    ...words.captionOf(node.key),
    box: nodeBox(node, arrangement),
    side: node.off ? 'below' : sideOf(node.key),
    off: node.off,
  }));
  const drawn: Primitive[] = [];
  const taken: Box[] = [];
  const write = (lines: Text[], keepClearOf: readonly Box[]): boolean => {
    const box = grown(unionOf(lines.map(textBox)), size / 16);
    if ([...taken, ...keepClearOf].some((other) => overlap(box, other))) return false;
    taken.push(box);
    drawn.push(rounded(box, size / 6, { fill: 'paper' }), ...lines);
    return true;
  };

  for (const { tag, figures, box, side, off } of nodes) {
    if (!side) continue;
    const place = (lines: readonly string[]): Text[] => {
      const reach = (box.bottom - box.top) / 2 + lines.length * size * 0.55 + 14;
      return stacked(lines, plus(centreOf(box), { x: 0, y: reach }, { on: 0, above: -1, below: 1 }[side]), size, off);
    };
    if (off || !write(place([tag, ...figures.slice(0, 1)]), [])) write(place([tag]), []);
  }
  const symbols = nodes.map(({ box }) => box);
  const tagged = new Set<string>();
  for (const { tag, box, side } of nodes) {
    if (side || tagged.has(tag)) continue;
    const [line] = stacked([tag], centreOf(box), size * 0.85, false) as [Text];
    const { left, right } = textBox(line);
    const across = (box.right - box.left + right - left) / 2 + 10;
    const down = (box.bottom - box.top + size) / 2 + 6;
    const steps = [
      { x: across, y: 0 },
      { x: -across, y: 0 },
      { x: 0, y: down },
      { x: 0, y: -down },
    ];
    if (steps.some((step) => write([{ ...line, bold: false, at: plus(line.at, step) }], symbols))) tagged.add(tag);
  }
  const badgeScale = size / 13;
  const badges: Box[] = [];
  for (const { status, box } of nodes) {
    const room = boxAround(badgePoint(box), BADGE_RADIUS * badgeScale * 0.7);
    if (status === 'ok' || status === 'disabled' || badges.some((other) => overlap(room, other))) continue;
    badges.push(room);
    drawn.push(...badge(status, badgePoint(box), badgeScale));
  }
  return drawn;
}
