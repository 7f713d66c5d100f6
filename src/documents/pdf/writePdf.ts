import { sumOf } from '@/core/lists';
import type { Scene } from '@/documents/diagram/primitives';
import type { Paper } from '@/documents/report/blocks';
import type { Progress } from '@/documents/progress';
import type { Locale } from '@/i18n/locale';
import { commonText } from '@/i18n/text/common';
import { paperText } from '@/i18n/text/papers';

import { keptWithNext, spaced, type Band } from './band';
import { blockBands } from './blockBands';
import { Canvas } from './canvas';
import { drawScene, scaleInto, type Frame } from './drawScene';
import { drawMargins, openingBands, PORTRAIT, type Sheet } from './stationery';
import { PAGE, TEXT_WIDTH, toned, TYPE } from './style';

interface Page {
  sheet: Sheet;
  marks: (() => void)[];
}

interface Chapter {
  title: string;
  /** Known once the pages are filled. */
  page: number;
}

/** A chapter does not start with less than this left of the page. */
const CHAPTER_ROOM = 150;
/** Nothing is kept together at the cost of a larger gap at the foot of a page. */
const MAX_LEFT_BLANK = 300;

/** Fills pages with bands, top to bottom. */
class Pages {
  readonly all: Page[] = [];
  private y = Infinity;

  constructor(private readonly continuation: (heading: string) => Band) {}

  open(sheet: Sheet): Page {
    this.all.push({ sheet, marks: [] });
    this.close();
    return this.all.at(-1)!;
  }

  close(): void {
    this.y = Infinity;
  }

  private put(band: Band): void {
    const top = this.y;
    this.all.at(-1)!.marks.push(() => band.draw(top));
    this.y += band.height;
  }

  add(bands: readonly Band[], placed: (band: Band) => void): void {
    // From the end backwards: what each band needs together with those that it is kept with.
    const needs = bands.map(({ height }) => height);
    for (let index = bands.length - 2; index >= 0; index--) {
      if (bands[index]!.keepWithNext) needs[index]! += (bands[index + 1]!.gap ?? 0) + needs[index + 1]!;
    }
    bands.forEach((band, index) => {
      const kept = bands[index - 1]?.keepWithNext ? 0 : Math.min(needs[index]!, MAX_LEFT_BLANK);
      this.y += band.gap ?? 0;
      if (this.y + Math.max(band.height, kept, band.room ?? 0) > PAGE.bottom) {
        this.open(this.all.length === 0 ? { ...PORTRAIT, headY: null } : PORTRAIT);
        this.y = PAGE.top;
        if (band.under) this.put(this.continuation(band.under));
        for (const head of band.heads ?? []) this.put(head);
      }
      this.put(band);
      placed(band);
    });
  }
}

function chapterBand(canvas: Canvas, number: number, title: string): Band {
  const draw = (top: number): void => {
    canvas.text(String(number), PAGE.left, top + 15, { ...TYPE.chapter, colour: 'accent' });
    canvas.text(title, PAGE.left + 24, top + 15, TYPE.chapter);
    canvas.rule(PAGE.left, PAGE.right, top + 22, 'brass', 0.9);
  };
  return { height: 25, gap: 26, room: CHAPTER_ROOM, keepWithNext: true, draw };
}

function continuationBand(canvas: Canvas, heading: string, { t }: Locale): Band {
  const style = toned(TYPE.cell, 'muted');
  const text = t(paperText.continued, { heading: canvas.clip(heading, style, TEXT_WIDTH * 0.8) });
  return { height: 15, draw: (top) => canvas.text(text, PAGE.left, top + 8, style) };
}

const CONTENTS = { line: 15, gutter: 24 };

function contentsBand(canvas: Canvas, chapters: readonly Chapter[], count: number): Band {
  const rows = Math.ceil(count / 2);
  const width = (TEXT_WIDTH - CONTENTS.gutter) / 2;
  const draw = (top: number): void =>
    chapters.forEach(({ title, page }, index) => {
      const x = PAGE.left + (index < rows ? 0 : width + CONTENTS.gutter);
      const y = top + (index % rows) * CONTENTS.line;
      canvas.text(String(index + 1), x, y + 10.5, toned(TYPE.cell, 'typed'));
      canvas.text(title, x + 16, y + 10.5, TYPE.cell);
      canvas.text(String(page), x + width, y + 10.5, toned(TYPE.cell, 'muted'), 'end');
      canvas.rule(x, x + width, y + CONTENTS.line, 'line', 0.4);
      canvas.pdf.link(x, y, width, CONTENTS.line, { pageNumber: page });
    });
  return { height: rows * CONTENTS.line, draw };
}

const landscape = (width: number, height: number): Sheet => {
  return { width, height, left: 28, right: width - 28, headY: null, footY: height - 32 };
};
const A4 = landscape(PAGE.height, PAGE.width);
const A3 = landscape(2 * PAGE.width, PAGE.height);
/** Below this, the drawing's small lettering falls under 5 points. */
const MIN_LEGIBLE_SCALE = 0.42;

const frameOf = ({ left, right, footY }: Sheet): Frame => ({ left, top: 24, width: right - left, height: footY - 30 });

function sheetFor(scene: Scene): Sheet {
  return scaleInto(scene, frameOf(A4)) >= MIN_LEGIBLE_SCALE ? A4 : A3;
}

function layOut(canvas: Canvas, paper: Paper, locale: Locale): { pages: Page[]; chapters: Chapter[] } {
  const pages = new Pages((title) => continuationBand(canvas, title, locale));
  let under: string | undefined;
  const chapters: Chapter[] = [];
  const chapterCount = paper.blocks.filter(({ kind }) => kind === 'chapter' || kind === 'drawing').length;
  const openedBy = new Map<Band, Chapter>();
  let run = openingBands(canvas, paper);
  const flush = (): void => {
    pages.add(run, (band) => {
      const chapter = openedBy.get(band);
      if (chapter) chapter.page = pages.all.length;
    });
    run = [];
  };

  for (const block of paper.blocks) {
    if (block.kind === 'heading' || block.kind === 'chapter' || block.kind === 'signatures') under = undefined;
    if (block.kind === 'endOfSummary') {
      flush();
      if (pages.all.length === 1) pages.close();
    } else if (block.kind === 'drawing') {
      flush();
      const { sheet, marks } = pages.open(sheetFor(block.scene));
      marks.push(() => drawScene(canvas, block.scene, frameOf(sheet)));
      chapters.push({ title: block.title, page: pages.all.length });
    } else if (block.kind === 'chapter') {
      const chapter = { title: block.title, page: 0 };
      const band = chapterBand(canvas, chapters.push(chapter), block.title);
      openedBy.set(band, chapter);
      run.push(band);
    } else if (block.kind === 'contents') {
      if (chapterCount === 0) continue;
      const title = keptWithNext(blockBands(canvas, { kind: 'heading', title: block.title }, locale));
      run.push(...title, ...spaced(2, [contentsBand(canvas, chapters, chapterCount)]));
    } else for (const band of blockBands(canvas, block, locale)) run.push(Object.assign(band, { under }));
    if (block.kind === 'heading' || block.kind === 'chapter') under = block.title;
  }
  flush();
  return { pages: pages.all, chapters };
}

/** Packing doubles the time on a phone. An ordinary paper is about half a megabyte without it, so only long ones get it. */
const MAX_UNPACKED_ROWS = 600;

export async function writePdf(paper: Paper, locale: Locale, progress?: Progress): Promise<Uint8Array> {
  const rows = sumOf(paper.blocks, (block) => (block.kind === 'table' ? block.rows.length : 0));
  const canvas = new Canvas(rows > MAX_UNPACKED_ROWS);
  const { pdf } = canvas;
  const { pages, chapters } = layOut(canvas, paper, locale);
  for (const [index, { sheet, marks }] of pages.entries()) {
    if (index > 0) pdf.addPage([sheet.width, sheet.height], sheet.width > sheet.height ? 'landscape' : 'portrait');
    for (const mark of marks) mark();
    drawMargins(canvas, paper, sheet, { page: index + 1, pages: pages.length }, locale);
    await progress?.((index + 1) / (pages.length + 1));
  }
  for (const { title, page } of chapters) pdf.outline.add(null, title, { pageNumber: page });
  pdf.setProperties({
    title: `${paper.project} – ${paper.title}`,
    author: paper.firm.name,
    creator: locale.t(commonText.appName),
  });
  pdf.setLanguage(locale.language);
  pdf.setCreationDate(new Date(paper.issuedAt));
  return new Uint8Array(pdf.output('arraybuffer'));
}
