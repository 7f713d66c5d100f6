import type { EquipmentKey } from '@/core/design/plant/equipment';
import type { Status } from '@/core/design/results';
import { groupsOf } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';

import { shiftOf, type Arrangement } from './arrangement';
import { boxAround, boxOf, plus, shifted, unionOf, type Box } from './geometry';
import { STACK_SHARES, type DiagramNode, type Label, type NoteName, type Pipe, type Plan } from './graph';
import { PIPE_STROKES } from './inks';
import { LINE_HEIGHT, shrunkTo, text, textBox } from './lettering';
import { badge, badgePoint, greyed, halo } from './marks';
import { pipePen } from './pipework';
import { LAYERS, type Layer, type LayerName, type Primitive, type Text } from './primitives';
import { rounded } from './shapes';

export interface Caption {
  status: Status;
  tag: string;
  /** Null where the symbol says it. */
  name: string | null;
  figures: readonly string[];
  /** All of it in one line, with its name and status, for a screen reader. */
  spoken: string;
}

/** What the design says, in the reader's language and units. */
export interface Words {
  captionOf: (key: EquipmentKey) => Caption;
  noteOf: (name: NoteName) => string | null;
}

/** Which of the plan to draw. */
export interface Selection {
  /** Null stands for all that belongs to no node. */
  node: (node: DiagramNode | null) => boolean;
  pipe: (pipe: Pipe) => boolean;
  marked: (status: Status) => boolean;
}

export const EVERYTHING: Selection = { node: () => true, pipe: () => true, marked: () => true };

const JUNCTION_RADIUS = 3.6;

function labelLines(label: Label, words: Words): Text[] {
  const { subject, at, anchor } = label;
  if ('note' in subject) {
    const note = words.noteOf(subject.note);
    return note === null ? [] : [text(note, at, { anchor, size: 12, ink: 'muted' })];
  }
  const { status, tag, name, figures } = words.captionOf(subject.key);
  const ink = status === 'disabled' ? 'muted' : 'ink';
  const rest = subject.tagOnly ? [] : [...(name ? [name] : []), ...figures];
  return [text(tag, at, { anchor, bold: true, size: 14, ink }), ...rest.map((line) => text(line, at, { anchor, ink }))];
}

export function lettered(label: Label, words: Words): Text[] {
  const lines = labelLines(label, words);
  const above = (lines.length - 1) * STACK_SHARES[label.stack];
  return lines.map((line, index) =>
    shrunkTo(label.width, { ...line, at: plus(line.at, { x: 0, y: LINE_HEIGHT }, index - above) }),
  );
}

/** A dot says that pipes are joined, in the colour of the one that runs through. At a mere corner it only fills the bend. */
const junctionsOf = memoByIdentity(({ pipes }: Plan) => {
  const ends = pipes.flatMap((pipe) => [pipe.from, pipe.to].map(({ part }) => ({ part, medium: pipe.medium })));
  return [...groupsOf(ends, ({ part }) => part)].flatMap(([part, meeting]) => {
    if (part.symbol !== 'tee') return [];
    const [medium] = [...groupsOf(meeting, (end) => end.medium)].find(([, group]) => group.length > 1)!;
    return [{ part, medium, radius: meeting.length > 2 ? JUNCTION_RADIUS : PIPE_STROKES[medium].width / 2 }];
  });
});

function layered(entries: readonly (readonly [LayerName, readonly Primitive[]])[]): Layer[] {
  const byName = groupsOf(entries, ([name]) => name);
  return LAYERS.map((name) => ({ name, primitives: (byName.get(name) ?? []).flatMap(([, some]) => some) })).filter(
    ({ primitives }) => primitives.length > 0,
  );
}

/** The plant, without the sheet round it. */
export function drawPlant({ plan, moved, routes }: Arrangement, words: Words, selection = EVERYTHING): Layer[] {
  const entries: [LayerName, readonly Primitive[]][] = [];
  const add = (layer: LayerName, node: DiagramNode | null, draw: () => readonly Primitive[]): void => {
    if (!selection.node(node)) return;
    const shift = shiftOf(node, moved);
    entries.push([layer, shift.x === 0 && shift.y === 0 ? draw() : shifted(draw(), shift)]);
  };

  const routed = plan.pipes.flatMap((pipe, index) => (selection.pipe(pipe) ? { pipe, route: routes[index]! } : []));
  const pen = pipePen(routed);
  for (const one of routed) entries.push([one.pipe.medium, pen(one)]);
  for (const { part, medium, radius } of junctionsOf(plan)) {
    add('symbols', part.node, () => [{ kind: 'circle', centre: part.at, radius, fill: medium }]);
  }
  for (const { node, primitives } of plan.parts)
    add('symbols', node, () => (node?.off ? primitives.map(greyed) : primitives));
  for (const { node, box } of plan.zones) {
    add('halos', node, () => [rounded(box, 8, { stroke: { ink: 'faint', width: 1, dash: [9, 3, 2, 3] } })]);
  }
  for (const label of plan.labels) add('labels', label.node, () => lettered(label, words));
  for (const node of plan.nodes) {
    const { status } = words.captionOf(node.key);
    if (!selection.marked(status)) continue;
    add('halos', node, () => halo(status, node.box));
    add('status', node, () => badge(status, badgePoint(node.box)));
  }
  return layered(entries);
}

function primitiveBox(primitive: Primitive): Box {
  if (primitive.kind === 'text') return textBox(primitive);
  return primitive.kind === 'circle' ? boxAround(primitive.centre, primitive.radius) : boxOf(primitive.points);
}

export function extentOf(layers: readonly Layer[]): Box {
  return unionOf(layers.flatMap(({ primitives }) => primitives.map(primitiveBox)));
}
