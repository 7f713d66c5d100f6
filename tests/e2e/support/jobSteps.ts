import { expect } from '@playwright/test';

import { documentText, shareText } from '@/i18n/text/share';

import { readPdf, readXlsx, recordsOf } from '../../support/readers';
import { downloadOf } from './files';

/** Matches figures written the English way, in the page's language and with any kind of space. */
export function figures(app, ...texts) {
  const swapMarks = (text) => text.replace(/(?<=\d)[.,](?=\d)/g, (mark) => (mark === '.' ? ',' : '.'));
  const local = texts.map((text) => (app.language === 'tr' ? swapMarks(text) : text));
  const escaped = local.map((text) => text.replace(/[.+()]/g, '\\$&').replace(/ /g, '\\s'));
  return new RegExp(escaped.map((text) => `(?<![\\d.,])${text}`).join('.*'), 's');
}

/** From the Share screen. */
export function download(app, kind) {
  return downloadOf(app, () => app.tap(kind === 'report' ? shareText.downloadReport : documentText[kind].title));
}

/** The client's report and the fitter's sheet as their text, and the price request as its rows. */
export async function takePapers(app) {
  await app.section('share');
  const report = readPdf((await download(app, 'report')).bytes);
  const fitter = readPdf((await download(app, 'fitter')).bytes);
  const [rows] = Object.values(await readXlsx((await download(app, 'request')).bytes));
  const request = recordsOf(rows).records.map((record) => Object.values(record).join('|'));
  for (const text of [report.text, fitter.text, ...request]) expect(text).not.toMatch(/NaN|undefined|null|\{\w+\}/);
  return { report, fitter, request };
}

/** Counts, in the page, every press of a finger and every field whose text was changed. */
export async function countEffort(page) {
  await page.evaluate(() => {
    globalThis.effort = { taps: 0, fields: new Set() };
    addEventListener('pointerdown', () => globalThis.effort.taps++, true);
    addEventListener('input', ({ target }) => globalThis.effort.fields.add(target), true);
  });
  return () => page.evaluate(() => ({ taps: globalThis.effort.taps, fields: globalThis.effort.fields.size }));
}
