/** What jsPDF has read from a font file. */
export interface FontMetrics {
  characterToGlyph: (code: number) => number;
  /** In thousandths of the font's size. */
  widthOfGlyph: (glyph: number) => number;
}

const REPLACEMENT = '\ufffd';
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Mn}]/u;

/** Measures text in one font, and keeps from it the signs that it lacks. */
export class Typeface {
  private readonly advances: number[] = [];
  private readonly widths = new Map<string, number>();

  constructor(private readonly metrics: FontMetrics) {}

  /** In ems; −1 for a sign that the font lacks. */
  private advance(code: number): number {
    const glyph = this.metrics.characterToGlyph(code);
    return (this.advances[code] = glyph ? Math.trunc(this.metrics.widthOfGlyph(glyph)) / 1000 : -1);
  }

  /** In ems; NaN where the font lacks a sign. */
  private plainWidth(text: string): number {
    let width = this.widths.get(text);
    if (width !== undefined) return width;
    width = 0;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      const advance = this.advances[code] ?? this.advance(code);
      width += advance < 0 ? NaN : advance;
    }
    this.widths.set(text, width);
    return width;
  }

  holds(text: string): boolean {
    return !Number.isNaN(this.plainWidth(text));
  }

  /** jsPDF ends a line at the first sign that its font lacks, so each becomes its base letter or a mark. */
  printable(text: string): string {
    if (this.holds(text)) return text;
    return Array.from(text.normalize(), (sign) => {
      if (this.holds(sign)) return sign;
      if (/\s/.test(sign)) return ' ';
      if (INVISIBLE.test(sign)) return '';
      const base = sign.normalize('NFKD').replace(/\p{Mn}/gu, '');
      return this.holds(base) ? base : REPLACEMENT;
    }).join('');
  }

  /** In ems. */
  width(text: string): number {
    const width = this.plainWidth(text);
    return Number.isNaN(width) ? this.plainWidth(this.printable(text)) : width;
  }

  /** Breaks at line ends and spaces, and inside a word only where it is longer than a line. */
  wrap(text: string, maxEms: number): string[] {
    if (this.plainWidth(text) <= maxEms) return [text];
    const lines: string[] = [];
    const space = this.width(' ');
    for (const paragraph of text.trim().split(/\r\n|[\n\r\u2028\u2029]/)) {
      let line = '';
      let used = 0;
      const add = (piece: string, gap: string): void => {
        const width = this.width(piece);
        if (line && used + (gap ? space : 0) + width > maxEms) {
          lines.push(line);
          line = '';
        }
        used = line ? used + (gap ? space : 0) + width : width;
        line = line ? line + gap + piece : piece;
      };
      for (const word of paragraph.split(/[ \t]+/)) {
        const pieces = this.width(word) > maxEms ? Array.from(word) : [word];
        pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
      }
      lines.push(line);
    }
    return lines;
  }
}
