import { oneLine } from '@/i18n/strings';

import type { Box } from './geometry';
import { ANCHOR_SHARES, HALF_CAPITAL, type Point, type Text } from './primitives';

/** Advances in ems, rounded up so that they hold for Roboto, Arial and San Francisco. */
const ADVANCES: readonly (readonly [string, number])[] = [
  ["iıjlIİ.,:;'|! \u00a0", 0.28],
  ['ftr/()·-²³', 0.36],
  ['°', 0.41],
  ['cçksşvxyzJ', 0.52],
  ['abdegğhnoöpquü0123456789L–', 0.57],
  ['FTZ×+−', 0.62],
  ['ABEKPSŞVXY', 0.68],
  ['CÇDHNRUÜw', 0.73],
  ['GĞOÖQ', 0.78],
  ['mM%', 0.9],
];
const ADVANCE_OF = new Map(ADVANCES.flatMap(([letters, em]) => [...letters].map((letter) => [letter, em] as const)));
const WIDEST_EM = 1;
const BOLD_WIDENING = 1.08;

export const LINE_HEIGHT = 16;

function textWidth({ text, size, bold }: Pick<Text, 'text' | 'size' | 'bold'>): number {
  let ems = 0;
  for (const letter of text) ems += ADVANCE_OF.get(letter) ?? WIDEST_EM;
  return ems * size * (bold ? BOLD_WIDENING : 1);
}

export function textBox(text: Text): Box {
  const width = textWidth(text);
  const left = text.at.x - width * ANCHOR_SHARES[text.anchor];
  return { left, right: left + width, top: text.at.y - text.size * 0.8, bottom: text.at.y + text.size * 0.2 };
}

export type TextStyle = Partial<Pick<Text, 'size' | 'anchor' | 'bold' | 'ink'>>;

export function text(words: string, at: Point, style: TextStyle = {}): Text {
  return { kind: 'text', text: words, at, size: 13, anchor: 'start', bold: false, ink: 'ink', ...style };
}

/** Centred on a point both ways, as the letters in an instrument are. */
export function letters(words: string, { x, y }: Point, size: number, style: TextStyle = {}): Text {
  return text(words, { x, y: y + size * HALF_CAPITAL }, { size, anchor: 'middle', bold: true, ...style });
}

/** Smaller where it must be. A figure is never cut. */
export function shrunkTo(width: number, line: Text): Text {
  const natural = textWidth(line);
  return natural <= width ? line : { ...line, size: (line.size * width) / natural };
}

/** For users' words, which have any length: on one line, a little smaller, and then cut. */
export function clippedTo(width: number, line: Text): Text {
  const flat = { ...line, text: oneLine(line.text) };
  const smallest = { ...flat, size: flat.size * 0.75 };
  if (textWidth(smallest) <= width) return shrunkTo(width, flat);
  let kept = '';
  for (const letter of flat.text) {
    if (textWidth({ ...smallest, text: `${kept}${letter}…` }) > width) break;
    kept += letter;
  }
  return { ...smallest, text: `${kept}…` };
}
