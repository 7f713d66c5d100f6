import { strToU8 } from 'fflate';

import type { Progress } from '@/documents/progress';
import { escapedForXml } from '@/documents/xml';
import type { Locale } from '@/i18n/locale';
import { withPlainSpaces } from '@/i18n/strings';

import type { Sheet } from './sheet';
import { sheetXml } from './sheetXml';
import { stylesXml } from './styles';
import { zipParts } from './zipParts';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** Of the whole time; the rest is packing. */
const WRITING_SHARE = 0.15;

function part(root: string, namespace: string, content: string): Uint8Array {
  const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
  return strToU8(`${declaration}\n<${root} xmlns="${namespace}">${content}</${root}>`);
}

function relations(targets: readonly { type: string; path: string }[]): Uint8Array {
  const lines = targets.map(
    ({ type, path }, index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return part('Relationships', `${SCHEMAS}/package/2006/relationships`, lines.join(''));
}

/** Excel refuses a file with a cell of over 32,767 letters, which only a list of hundreds of named flats reaches. */
const MAX_CELL_LENGTH = 32_000;

/** Excel reads `_x0041_` as a letter's code unless its first sign is itself written that way. */
function sharedText(text: string): string {
  const fitting = text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
  const literal = withPlainSpaces(fitting).replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
  return `<si><t xml:space="preserve">${escapedForXml(literal)}</t></si>`;
}

/** Text is only ever written as a shared string, so nothing that a user typed can become a formula. */
export async function writeXlsx(sheets: readonly Sheet[], locale: Locale, progress?: Progress): Promise<Uint8Array> {
  const texts = new Map<string, number>();
  const textIndex = (text: string): number => texts.get(text) ?? texts.set(text, texts.size).size - 1;
  const parts: { type: string; path: string; bytes: Uint8Array }[] = [];
  for (const [index, sheet] of sheets.entries()) {
    const bytes = part('worksheet', SPREADSHEET, sheetXml(sheet, textIndex, locale));
    parts.push({ type: 'worksheet', path: `worksheets/sheet${index + 1}.xml`, bytes });
    await progress?.(((index + 1) / sheets.length) * WRITING_SHARE);
  }
  const sharedTexts = [...texts.keys()].map(sharedText).join('');
  parts.push(
    { type: 'styles', path: 'styles.xml', bytes: part('styleSheet', SPREADSHEET, stylesXml()) },
    { type: 'sharedStrings', path: 'sharedStrings.xml', bytes: part('sst', SPREADSHEET, sharedTexts) },
  );

  const names = sheets.map(
    ({ name }, index) => `<sheet name="${escapedForXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const contentTypes = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const defaults =
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    '<Default Extension="xml" ContentType="application/xml"/>';
  const workbook = `<bookViews><workbookView/></bookViews><sheets xmlns:r="${RELATIONS}">${names.join('')}</sheets>`;
  return zipParts(
    {
      '[Content_Types].xml': part('Types', `${SCHEMAS}/package/2006/content-types`, defaults + contentTypes.join('')),
      '_rels/.rels': relations([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
      'xl/workbook.xml': part('workbook', SPREADSHEET, workbook),
      'xl/_rels/workbook.xml.rels': relations(parts),
      ...Object.fromEntries(parts.map(({ path, bytes }) => [`xl/${path}`, bytes])),
    },
    (share) => progress?.(WRITING_SHARE + share * (1 - WRITING_SHARE)),
  );
}
