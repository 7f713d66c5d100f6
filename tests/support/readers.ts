import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { groupsOf } from '@/core/lists';

const textOf = (items) => items.map(({ text }) => text).join(' ');

/** Through pdf.js. A line is all the text at one height; with `art`, pages count their paths and images. */
export function readPdf(bytes, { art = false } = {}) {
  const args = [join(__dirname, 'readPdf.mjs'), ...(art ? ['--art'] : [])];
  const pdf = JSON.parse(execFileSync(process.execPath, args, { input: bytes, encoding: 'utf8', maxBuffer: 256e6 }));
  for (const page of pdf.pages) {
    page.lines = [...groupsOf(page.items, ({ y }) => y.toFixed(1)).values()].map(textOf);
    page.text = textOf(page.items);
  }
  return { ...pdf, lines: pdf.pages.flatMap(({ lines }) => lines), text: pdf.pages.map(({ text }) => text).join(' ') };
}

/** Through read-excel-file: each sheet's rows, by its name. */
export async function readXlsx(bytes) {
  const { default: readSheet, readSheetNames } = require('read-excel-file/node');
  const sheets = {};
  for (const sheet of await readSheetNames(Buffer.from(bytes))) {
    sheets[sheet] = await readSheet(Buffer.from(bytes), { sheet, trim: false });
  }
  return sheets;
}

/** The rows between a sheet's head and its total, as objects by column title. */
export function recordsOf(rows) {
  const head = rows.findIndex((row) => row[0] !== null && row[1] !== null);
  const records = rows
    .slice(head + 1)
    .map((row) => Object.fromEntries(rows[head].map((title, index) => [title, row[index]])));
  const end = rows
    .slice(head + 1)
    .findIndex(([first, second]) => /^(Total|Toplam)$/.test(first) || first + second === 0);
  return { records: end < 0 ? records : records.slice(0, end), total: records[end] };
}
