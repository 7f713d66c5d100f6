import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { designOf } from '@/core/design/design';
import { FIRM, firmSchema } from '@/core/firm';
import { REPORT_SECTIONS, type DocumentKind, type ReportSection } from '@/core/documentKinds';
import { MAX_NAME_LENGTH } from '@/core/schemas';
import type { Currency } from '@/core/settings';
import type { UnitPreferences } from '@/core/units';
import type { Job } from '@/documents/job';
import { writeDocument, type Borrowed } from '@/documents/writeDocument';
import { createLocale } from '@/i18n/locale';
import type { Language } from '@/i18n/phrase';

import { InputError } from './input';
import { loadProjectFile } from './projectFile';

const KINDS = {
  pdf: 'report',
  fitter: 'fitter',
  offer: 'offer',
  xlsx: 'workbook',
  request: 'request',
  requestText: 'requestText',
  svg: 'svg',
  dxf: 'dxf',
  inp: 'inp',
} satisfies Record<string, DocumentKind>;

type OutputOption = keyof typeof KINDS;

export interface ExportOptions extends UnitPreferences, Partial<Record<OutputOption, string>> {
  lang: Language;
  currency: Currency;
  without?: string;
  firm?: string;
  engineer?: string;
}

const BORROWED: Borrowed = {
  diagram: () => import('@/documents/diagram/scene'),
  calculators: () => import('@/i18n/calculation'),
};

function sectionsIn(list: string | undefined): ReportSection[] {
  const names = list?.split(',').map((name) => name.trim()) ?? [];
  const unknown = names.find((name) => !REPORT_SECTIONS.includes(name as ReportSection));
  if (unknown !== undefined) throw new InputError(`--without "${unknown}": choose from ${REPORT_SECTIONS.join(', ')}.`);
  return REPORT_SECTIONS.filter((section) => names.includes(section));
}

function outputsIn(path: string, options: ExportOptions): { kind: DocumentKind; out: string }[] {
  const outputs = (Object.keys(KINDS) as OutputOption[]).flatMap((option) => {
    const out = options[option];
    return out === undefined ? [] : [{ kind: KINDS[option], out }];
  });
  if (outputs.length === 0) throw new InputError('name a file to write, such as --pdf report.pdf. See --help.');
  const paths = [path, ...outputs.map(({ out }) => out)];
  const twice = paths.find((named, index) => paths.findIndex((other) => resolve(other) === resolve(named)) < index);
  if (twice !== undefined) throw new InputError(`${twice} is named twice, and would be overwritten.`);
  return outputs;
}

function jobOf(path: string, options: ExportOptions): Job {
  const { lang, power, pressure, flow, currency, engineer = '' } = options;
  const leftOut = sectionsIn(options.without);
  const firm = { ...FIRM.initial, name: options.firm ?? '', engineer };
  if (!firmSchema.isValidSync(firm))
    throw new InputError(`--firm and --engineer take up to ${MAX_NAME_LENGTH} characters.`);
  const { project, book } = loadProjectFile(path);
  const locale = createLocale(lang, { power, pressure, flow });
  return {
    project,
    design: designOf(project),
    locale,
    firm,
    book,
    currency,
    issuedAt: new Date().toISOString(),
    leftOut,
  };
}

/** Makes every document before it writes the first, so that a refusal leaves no files behind. */
export async function exportFiles(path: string, options: ExportOptions): Promise<void> {
  const outputs = outputsIn(path, options);
  const job = jobOf(path, options);
  const files = new Map<string, Uint8Array | string>();
  for (const { kind, out } of outputs) {
    const content = await writeDocument(kind, job, BORROWED);
    if (content === null) throw new InputError('--inp: the project has no loops or radiators.');
    files.set(out, content);
  }
  for (const [out, content] of files) {
    try {
      writeFileSync(out, content);
    } catch (error) {
      throw new InputError(`cannot write ${out}: ${(error as Error).message}`);
    }
  }
}
