import type { jsPDF } from 'jspdf';

import { COLOURS, type Colour } from '@/documents/colours';
import { ANCHOR_SHARES, type Anchor, type Point } from '@/documents/diagram/primitives';
import { oneLine, withPlainSpaces } from '@/i18n/strings';

import fonts from './fonts.json';
import { loadJsPdf } from './jsPdf';
import type { Face, TextStyle } from './style';
import { Typeface, type FontMetrics } from './typeface';

export interface Pen {
  ink: Colour;
  width: number;
  dash?: readonly number[];
}

export interface Paint {
  stroke?: Pen;
  fill?: Colour;
}

const FONT_NAMES: Record<Face, string> = { regular: 'Roboto', bold: 'Roboto-SemiBold', slab: 'RobotoSlab-SemiBold' };
/** Text that was measured to fit must not wrap on a rounding error. */
const SLACK = 0.01;

/** Draws on a PDF's pages, in points from the top left. */
export class Canvas {
  readonly pdf: jsPDF;
  private readonly faces = {} as Record<Face, Typeface>;
  private face: Face | null = null;
  private colour: Colour | null = null;
  /** What the page is set to draw with. Setting it only when it changes makes a page smaller. */
  private pen = '';

  constructor(compress = false) {
    const JsPdf = loadJsPdf();
    this.pdf = new JsPdf({ unit: 'pt', compress, putOnlyUsedFonts: true, floatPrecision: 3 });
    for (const [face, name] of Object.entries(FONT_NAMES) as [Face, string][]) {
      this.pdf.addFileToVFS(name, fonts[face]);
      this.pdf.addFont(name, name, 'normal', undefined, 'Identity-H');
      this.faces[face] = new Typeface(this.pdf.setFont(name).getFont().metadata as FontMetrics);
    }
  }

  /** The slab face lacks a few signs, such as ₺, that the bold one has. */
  private faceFor(text: string, { face }: TextStyle): Face {
    return face === 'slab' && !this.faces.slab.holds(text) ? 'bold' : face;
  }

  width(text: string, style: TextStyle): number {
    return this.faces[this.faceFor(text, style)].width(text) * style.size;
  }

  wrap(text: string, style: TextStyle, width: number): string[] {
    // A line of a text that the slab face cannot set whole may still be set in it, and it is the wider.
    return this.faces[style.face].wrap(text, (width + SLACK) / style.size);
  }

  /** On one line, for a name that is given in full elsewhere. */
  clip(text: string, style: TextStyle, width: number): string {
    const flat = oneLine(text);
    return this.width(flat, style) <= width ? flat : `${this.wrap(flat, style, width - style.size)[0]}…`;
  }

  text(text: string, x: number, baseline: number, style: TextStyle, anchor: Anchor = 'start'): void {
    if (!text) return;
    const face = this.faceFor(text, style);
    if (face !== this.face) this.pdf.setFont(FONT_NAMES[(this.face = face)]);
    if (style.colour !== this.colour) this.pdf.setTextColor(COLOURS[(this.colour = style.colour)]);
    const left = anchor === 'start' ? x : x - this.width(text, style) * ANCHOR_SHARES[anchor];
    const printed = withPlainSpaces(this.faces[face].printable(text));
    this.pdf.setFontSize(style.size).text(printed, left, baseline);
  }

  private use({ stroke, fill }: Paint): 'S' | 'F' | 'FD' {
    if (fill) this.pdf.setFillColor(COLOURS[fill]);
    if (!stroke) return 'F';
    const pen = `${this.pdf.getNumberOfPages()} ${stroke.ink} ${stroke.width} ${stroke.dash}`;
    if (pen !== this.pen) {
      this.pen = pen;
      this.pdf.setDrawColor(COLOURS[stroke.ink]).setLineWidth(stroke.width);
      this.pdf.setLineDashPattern([...(stroke.dash ?? [])], 0);
    }
    return fill ? 'FD' : 'S';
  }

  rule(left: number, right: number, y: number, ink: Colour = 'line', width = 0.5): void {
    this.box(left, y - width / 2, right - left, width, { fill: ink });
  }

  box(x: number, y: number, width: number, height: number, paint: Paint, radius = 0): void {
    const mode = this.use(paint);
    if (radius > 0) this.pdf.roundedRect(x, y, width, height, radius, radius, mode);
    else this.pdf.rect(x, y, width, height, mode);
  }

  circle({ x, y }: Point, radius: number, paint: Paint): void {
    this.pdf.circle(x, y, radius, this.use(paint));
  }

  path(points: readonly Point[], closed: boolean, paint: Paint): void {
    const [first, ...others] = points;
    if (!first) return;
    const steps = others.map(({ x, y }, index) => [x - points[index]!.x, y - points[index]!.y]);
    this.pdf.lines(steps, first.x, first.y, [1, 1], this.use(paint), closed);
  }
}
