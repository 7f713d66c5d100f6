import type { Paper } from '@/documents/report/blocks';
import type { Locale } from '@/i18n/locale';
import { dotted, oneLine } from '@/i18n/strings';
import { paperText } from '@/i18n/text/papers';

import { drawStack, heightOf, rowBands, spaced, wrapped, type Band, type Stack } from './band';
import type { Canvas } from './canvas';
import { PAGE, TEXT_WIDTH, TYPE, type TextStyle } from './style';

const LOGO = { width: 150, height: 46 };
const FIRM_NAME: TextStyle = { face: 'slab', size: 12, colour: 'enamel' };
/** The first page has no running head, so its letterhead starts higher. */
const LETTERHEAD_RISE = 22;
const LONG_TITLE_LENGTH = 70;

function letterhead(canvas: Canvas, { firm }: Paper): Band[] {
  const { logo } = firm;
  const scale = logo ? Math.min(LOGO.width / logo.width, LOGO.height / logo.height) : 0;
  const width = TEXT_WIDTH - (logo ? logo.width * scale + 24 : 0);
  const runOn = (text: string): string => text.replace(/\s*\n\s*/g, ', ').trim();
  const lines = [
    ...wrapped(canvas, runOn(firm.name), FIRM_NAME, width),
    ...wrapped(canvas, runOn(firm.address), TYPE.label, width),
    ...wrapped(canvas, runOn(dotted(firm.phone, firm.email)), TYPE.label, width),
  ];
  const stack: Stack = logo ? { x: PAGE.right, anchor: 'end', lines } : { x: PAGE.left, lines };
  const height = Math.max(heightOf(lines), logo ? logo.height * scale : 0);
  const draw = (bandTop: number): void => {
    const top = bandTop - LETTERHEAD_RISE;
    if (logo) {
      const [logoWidth, logoHeight] = [logo.width * scale, logo.height * scale];
      const source = `data:image/png;base64,${logo.base64}`;
      // Packing it again would add a fifth to a report's time, to save 280 KB at most.
      canvas.pdf.addImage(
        source,
        'PNG',
        PAGE.left,
        top + (height - logoHeight) / 2,
        logoWidth,
        logoHeight,
        'logo',
        'NONE',
      );
    }
    drawStack(canvas, stack, top + (height - heightOf(lines)) / 2);
    canvas.rule(PAGE.left, PAGE.right, top + height + 9, 'enamel', 1.4);
    canvas.rule(PAGE.left, PAGE.right, top + height + 11.4, 'brass', 0.7);
  };
  return [{ height: height + 12 - LETTERHEAD_RISE, draw }];
}

/** The firm, what the paper is, and the project that it is for. */
export function openingBands(canvas: Canvas, paper: Paper): Band[] {
  const name = oneLine(paper.project);
  const nameStyle = name.length > LONG_TITLE_LENGTH ? TYPE.chapter : TYPE.title;
  const kind: Stack[] = [
    { x: PAGE.left, lines: [{ text: paper.title, style: { face: 'bold', size: 11, colour: 'accent' } }] },
    { x: PAGE.right, anchor: 'end', drop: 2, lines: [{ text: paper.issue, style: TYPE.body }] },
  ];
  return [
    ...letterhead(canvas, paper),
    ...spaced(18, rowBands(canvas, kind)),
    ...rowBands(canvas, [{ x: PAGE.left, lines: wrapped(canvas, name, nameStyle, TEXT_WIDTH) }]),
  ];
}

export interface Sheet {
  width: number;
  height: number;
  left: number;
  right: number;
  /** The baseline of the running head; null where the page has none. */
  headY: number | null;
  footY: number;
}

export const PORTRAIT: Sheet = { ...PAGE, headY: 42, footY: PAGE.bottom + 12 };

/** The running head, the disclaimer and the page's number. */
export function drawMargins(
  canvas: Canvas,
  paper: Paper,
  { left, right, headY, footY }: Sheet,
  place: { page: number; pages: number },
  { t }: Locale,
): void {
  const style = TYPE.margin;
  if (headY !== null) {
    const about = dotted(paper.title, paper.issue);
    const room = right - left - canvas.width(about, style) - 24;
    canvas.text(canvas.clip(dotted(paper.project, paper.firm.name), style, room), left, headY, style);
    canvas.text(about, right, headY, style, 'end');
    canvas.rule(left, right, headY + 5);
  }
  canvas.rule(left, right, footY);
  const number = wrapped(canvas, t(paperText.page, place), { ...style, face: 'bold', colour: 'ink' }, Infinity);
  drawStack(canvas, { x: left, lines: wrapped(canvas, paper.disclaimer, style, right - left - 62) }, footY + 3);
  drawStack(canvas, { x: right, anchor: 'end', lines: number }, footY + 3);
}
