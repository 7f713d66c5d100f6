import { COLOURS, type Colour } from '@/documents/colours';

const rgb = (colour: Colour): string => `rgb="FF${COLOURS[colour].slice(1)}"`;
const font = (size: number, colour: Colour, bold = false): string =>
  `<font>${bold ? '<b/>' : ''}<sz val="${size}"/><color ${rgb(colour)}/><name val="Calibri"/></font>`;
const fill = (colour: Colour): string =>
  `<fill><patternFill patternType="solid"><fgColor ${rgb(colour)}/></patternFill></fill>`;
const edge = (side: string, colour: Colour): string => `<${side} style="thin"><color ${rgb(colour)}/></${side}>`;

const FONTS = [
  font(11, 'ink'),
  font(11, 'ink', true),
  font(11, 'paper', true),
  font(15, 'enamel', true),
  font(10, 'muted'),
];
/** Excel reserves the first two. */
const FILLS = [
  '<fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill>',
  fill('enamel'),
  fill('warningSoft'),
];
const BORDERS = ['<border/>', `<border>${edge('bottom', 'line')}</border>`, `<border>${edge('top', 'ink')}</border>`];

/** Indices into the lists above. */
const LOOKS = {
  plain: { font: 0, fill: 0, border: 0, align: '' },
  title: { font: 3, fill: 0, border: 0, align: '' },
  remark: { font: 4, fill: 0, border: 0, align: '' },
  head: { font: 2, fill: 2, border: 0, align: 'horizontal="left" indent="1" vertical="center" wrapText="1"' },
  headRight: { font: 2, fill: 2, border: 0, align: 'horizontal="right" vertical="center" wrapText="1"' },
  text: { font: 0, fill: 0, border: 1, align: 'horizontal="left" indent="1" vertical="top" wrapText="1"' },
  number: { font: 0, fill: 0, border: 1, align: 'vertical="top"' },
  writeIn: { font: 0, fill: 3, border: 1, align: 'vertical="top"' },
  total: { font: 1, fill: 0, border: 2, align: '' },
};

export type Look = keyof typeof LOOKS;

/** The first id that is not one of Excel's own formats. */
const OWN_FORMATS_FROM = 164;
const FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000'];
const LOOK_NAMES = Object.keys(LOOKS) as Look[];

/** Null decimals are Excel's "General". */
export function styleId(look: Look, decimals: number | null = null): number {
  return LOOK_NAMES.indexOf(look) * (FORMATS.length + 1) + (decimals === null ? 0 : decimals + 1);
}

export function stylesXml(): string {
  const list = (tag: string, items: readonly string[]): string =>
    `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
  const formatIds = [0, ...FORMATS.map((_, index) => OWN_FORMATS_FROM + index)];
  const cellFormats = Object.values(LOOKS).flatMap(({ font: fontId, fill: fillId, border, align }) =>
    formatIds.map(
      (id) =>
        `<xf numFmtId="${id}" fontId="${fontId}" fillId="${fillId}" borderId="${border}" xfId="0" applyNumberFormat="1"` +
        ` applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"><alignment ${align}/></xf>`,
    ),
  );
  return [
    list(
      'numFmts',
      FORMATS.map((code, index) => `<numFmt numFmtId="${OWN_FORMATS_FROM + index}" formatCode="${code}"/>`),
    ),
    list('fonts', FONTS),
    list('fills', FILLS),
    list('borders', BORDERS),
    list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    list('cellXfs', cellFormats),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  ].join('');
}
