import type { Colour } from '@/documents/colours';
import type { Tone } from '@/documents/report/table';

export type Face = 'regular' | 'bold' | 'slab';

export interface TextStyle {
  face: Face;
  /** In points, as is every length on the page. */
  size: number;
  colour: Colour;
}

const style = (face: Face, size: number, colour: Colour = 'ink'): TextStyle => ({ face, size, colour });

export const TYPE = {
  title: style('slab', 22, 'enamel'),
  chapter: style('slab', 15, 'enamel'),
  heading: style('slab', 10.5),
  figure: style('bold', 9.5),
  body: style('regular', 9),
  cell: style('regular', 8.5),
  label: style('regular', 7.5, 'muted'),
  columnTitle: style('bold', 7.5, 'enamel'),
  margin: style('regular', 6.5, 'muted'),
};

const TONES: Record<Tone, Partial<TextStyle>> = {
  plain: {},
  muted: { colour: 'muted' },
  strong: { face: 'bold' },
  typed: { face: 'bold', colour: 'accent' },
  ok: { colour: 'ok' },
  warning: { face: 'bold', colour: 'warning' },
  missing: { face: 'bold', colour: 'missing' },
};

export function toned(base: TextStyle, tone: Tone | undefined): TextStyle {
  return tone ? { ...base, ...TONES[tone] } : base;
}

export function lineHeight({ size }: TextStyle): number {
  return size * 1.32;
}

/** A4, with room on the left to punch it. */
export const PAGE = { width: 595.28, height: 841.89, left: 56, right: 553, top: 66, bottom: 782 };
export const TEXT_WIDTH = PAGE.right - PAGE.left;
