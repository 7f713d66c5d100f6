import type { Colour } from '@/documents/colours';
import type { Bar, Block, Fact, NoticeTone } from '@/documents/report/blocks';
import type { Locale } from '@/i18n/locale';
import type { WorkedStep } from '@/i18n/working';

import { keptTogether, keptWithNext, rowBands, spaced, wrapped, type Band, type Line, type Stack } from './band';
import type { Canvas } from './canvas';
import { PAGE, TEXT_WIDTH, toned, TYPE, type TextStyle } from './style';
import { tableBands } from './tableBands';

type BlockOf<Kind> = Extract<Block, { kind: Kind }>;

/** The blocks that need to know nothing of pages. */
export type FlowingBlock = Exclude<Block, { kind: 'chapter' | 'drawing' | 'contents' | 'endOfSummary' }>;

const GUTTER = 12;

function headingBands(canvas: Canvas, { title, aside = '', tone = 'muted' }: BlockOf<'heading'>): Band[] {
  const asideStyle = toned(TYPE.body, tone);
  const asideWidth = Math.min(canvas.width(aside, asideStyle), TEXT_WIDTH * 0.6);
  const titleLines = wrapped(canvas, title, TYPE.heading, TEXT_WIDTH - asideWidth - GUTTER);
  const stacks: Stack[] = [
    { x: PAGE.left, lines: titleLines },
    { x: PAGE.right, anchor: 'end', lines: wrapped(canvas, aside, asideStyle, asideWidth), drop: 1.5 },
  ];
  return spaced(16, keptWithNext(rowBands(canvas, stacks)));
}

function bulletBands(canvas: Canvas, item: string): Band[] {
  const stacks = [
    { x: PAGE.left + 2, lines: [{ text: '•', style: toned(TYPE.cell, 'muted') }] },
    { x: PAGE.left + GUTTER, lines: wrapped(canvas, item, TYPE.cell, TEXT_WIDTH - GUTTER) },
  ];
  return spaced(4, rowBands(canvas, stacks));
}

const NOTICE_COLOURS: Record<NoticeTone, [strong: Colour, soft: Colour]> = {
  ok: ['ok', 'okSoft'],
  note: ['muted', 'body'],
  warning: ['warning', 'warningSoft'],
  missing: ['missing', 'missingSoft'],
};

function noticeBands(canvas: Canvas, { tone, title, text }: BlockOf<'notice'>): Band[] {
  const [strong, soft] = NOTICE_COLOURS[tone];
  const width = TEXT_WIDTH - 20;
  const lines = [
    ...wrapped(canvas, title, { ...TYPE.cell, face: 'bold', colour: strong }, width),
    ...wrapped(canvas, text, TYPE.cell, width),
  ];
  const behind = (top: number, height: number): void => {
    canvas.box(PAGE.left, top, TEXT_WIDTH, height, { fill: soft });
    canvas.box(PAGE.left, top, 2, height, { fill: strong });
  };
  return spaced(9, rowBands(canvas, [{ x: PAGE.left + 11, lines }], { padding: 5, behind }));
}

const PLATE = { inset: 4, side: 24, padding: 19, figureSize: 21 };

function plateBands(canvas: Canvas, facts: readonly Fact[]): Band[] {
  const column = (TEXT_WIDTH - 2 * PLATE.side + 2 * GUTTER) / facts.length;
  const width = column - 2 * GUTTER;
  const figure: TextStyle = { face: 'slab', size: PLATE.figureSize, colour: 'paper' };
  const widest = Math.max(width, ...facts.map(({ value }) => canvas.width(value, figure)));
  const fitted = { ...figure, size: (figure.size * width) / widest };
  const stacks = facts.map(({ label, value, note }, index) => ({
    x: PAGE.left + PLATE.side + index * column,
    lines: [
      ...wrapped(canvas, label, { face: 'bold', size: 8.5, colour: 'brass' }, width),
      { text: value, style: fitted },
      ...wrapped(canvas, note, { face: 'regular', size: 8, colour: 'onEnamelMuted' }, width),
    ],
  }));
  const behind = (top: number, height: number): void => {
    const { inset } = PLATE;
    canvas.box(PAGE.left, top, TEXT_WIDTH, height, { fill: 'enamel' }, 6);
    const keyline = { stroke: { ink: 'brass', width: 0.6 } } as const;
    canvas.box(PAGE.left + inset, top + inset, TEXT_WIDTH - 2 * inset, height - 2 * inset, keyline, 3.5);
    for (const x of [PAGE.left + 11, PAGE.right - 11]) {
      for (const y of [top + 11, top + height - 11]) canvas.circle({ x, y }, 1.6, { fill: 'brass' });
    }
  };
  return spaced(14, rowBands(canvas, stacks, { padding: PLATE.padding, behind }));
}

function factBands(canvas: Canvas, { facts, across, onPanel }: BlockOf<'facts'>): Band[] {
  const column = (TEXT_WIDTH + GUTTER) / across;
  const inset = onPanel ? 8 : 0;
  const width = column - GUTTER - 2 * inset;
  const behind = (top: number, height: number): void =>
    canvas.box(PAGE.left, top, TEXT_WIDTH, height, { fill: 'accentSoft' }, 3);
  const linesOf = ({ label, value, note, tone }: Fact): Line[] => [
    ...wrapped(canvas, label, TYPE.label, width),
    ...wrapped(canvas, value, toned(TYPE.figure, tone), width),
    ...wrapped(canvas, note, TYPE.label, width),
  ];
  const rows = Array.from({ length: Math.ceil(facts.length / across) }, (_, row) => {
    const inRow = facts.slice(row * across, (row + 1) * across);
    const stacks = inRow.map((fact, index) => ({ x: PAGE.left + inset + index * column, lines: linesOf(fact) }));
    return spaced(7, rowBands(canvas, stacks, onPanel ? { padding: 5, behind } : {}));
  });
  return onPanel ? keptWithNext(rows.flat()) : keptTogether(rows.flat());
}

function barBands(canvas: Canvas, bars: readonly Bar[]): Band[] {
  const labelWidth = Math.max(...bars.map(({ label }) => canvas.width(label, TYPE.figure))) + GUTTER;
  const textWidth = Math.max(...bars.map(({ text }) => canvas.width(text, TYPE.figure))) + GUTTER;
  const scale = (TEXT_WIDTH - labelWidth - textWidth) / (Math.max(...bars.map(({ value }) => value)) || 1);
  const bands = bars.map(({ label, value, text, marked }): Band => {
    const style = toned(TYPE.cell, marked ? 'strong' : undefined);
    const draw = (top: number): void => {
      canvas.text(label, PAGE.left, top + 11, style);
      canvas.box(PAGE.left + labelWidth, top + 3, value * scale, 9, { fill: marked ? 'enamel' : 'faint' });
      canvas.text(text, PAGE.left + labelWidth + value * scale + 6, top + 11, style);
    };
    return { height: 15, draw };
  });
  return spaced(10, keptTogether(bands, bands.length));
}

const WORKING = { title: 150, result: 84 };

/** What it is, the formula with its terms and then its numbers, and the result. */
function stepBands(canvas: Canvas, { title, formula, numbers, terms, result }: WorkedStep): Band[] {
  const plain = { ...TYPE.cell, size: 8 };
  const titleWidth = formula ? WORKING.title : TEXT_WIDTH - WORKING.result;
  const width = TEXT_WIDTH - WORKING.title - WORKING.result - GUTTER;
  const sum = [
    ...wrapped(canvas, formula && formula !== numbers ? `${formula} = ${numbers}` : numbers, plain, width),
    ...wrapped(canvas, terms, { ...TYPE.label, size: 7 }, width),
  ];
  const stacks: Stack[] = [
    { x: PAGE.left, lines: wrapped(canvas, title, toned(plain, 'muted'), (terms ? WORKING.title : titleWidth) - 8) },
    { x: PAGE.left + WORKING.title, lines: sum },
    { x: PAGE.right, anchor: 'end', lines: wrapped(canvas, result, toned(plain, 'strong'), WORKING.result) },
  ];
  const behind = (top: number): void => canvas.rule(PAGE.left, PAGE.right, top, 'line', 0.4);
  return rowBands(canvas, stacks, { padding: 2.6, behind });
}

const SIGNING_SPACE = 34;

function signatureBands(canvas: Canvas, facts: readonly Fact[]): Band[] {
  const column = (TEXT_WIDTH + 2 * GUTTER) / facts.length;
  const width = column - 2 * GUTTER;
  const lines = facts.map(({ label, value }) => [
    ...wrapped(canvas, label, TYPE.label, width),
    ...wrapped(canvas, value, TYPE.cell, width),
  ]);
  const stacks = lines.map((own, index) => ({ x: PAGE.left + index * column, lines: own }));
  const draw = (top: number): void =>
    stacks.forEach(({ x }) => canvas.rule(x, x + width, top + SIGNING_SPACE, 'faint'));
  return [{ height: SIGNING_SPACE + 3, gap: 6, keepWithNext: true, draw }, ...rowBands(canvas, stacks)];
}

export function blockBands(canvas: Canvas, block: FlowingBlock, locale: Locale): Band[] {
  switch (block.kind) {
    case 'heading':
      return headingBands(canvas, block);
    case 'paragraph': {
      const style = block.tone === 'muted' ? { ...TYPE.label, size: 8 } : toned(TYPE.body, block.tone);
      const bands = rowBands(canvas, [{ x: PAGE.left, lines: wrapped(canvas, block.text, style, TEXT_WIDTH) }]);
      return spaced(
        block.leadsIn && block.tone === 'muted' ? 2 : 7,
        block.leadsIn && bands.length === 1 ? keptWithNext(bands) : bands,
      );
    }
    case 'bullets':
      return block.items.flatMap((item) => bulletBands(canvas, item));
    case 'notice':
      return noticeBands(canvas, block);
    case 'plate':
      return plateBands(canvas, block.facts);
    case 'facts':
      return factBands(canvas, block);
    case 'bars':
      return barBands(canvas, block.bars);
    case 'working':
      return spaced(7, keptTogether(block.steps.flatMap((step) => stepBands(canvas, step))));
    case 'table':
      return tableBands(canvas, block, locale);
    case 'signatures':
      return signatureBands(canvas, block.facts);
  }
}
