import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import DxfParser from 'dxf-parser';

import { writeProjectFile } from '@/core/files/projectFile';

import { plumbcalc } from '../../support/cli';
import { block } from '../../support/projects';
import { readPdf, readXlsx, recordsOf } from '../../support/readers';
import { priced } from '../../support/threeJobs';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'plumbcalc-'))));
afterEach(() => rmSync(folder, { recursive: true }));
const at = (name) => join(folder, name);

test('export writes every format of one project', async () => {
  const { project, book } = priced(block());
  const formats = ['pdf', 'fitter', 'offer', 'xlsx', 'request', 'request-text', 'svg', 'dxf', 'inp'];
  const outputs = formats.flatMap((format) => [`--${format}`, at(format)]);
  const run = plumbcalc(
    ['export', '-', '--lang', 'tr', '--firm', 'Öz Isı', '--without', 'parts', ...outputs],
    writeProjectFile(project, book),
  );
  expect(run).toMatchObject({ status: 0, stdout: '', stderr: '' });

  const report = readPdf(readFileSync(at('pdf')));
  expect(report.pages[0].text).toMatch(/Öz Isı.*Işık Sitesi.*44,8 kW.*1 × 60 kW/);
  expect(report.outline).not.toContain('Malzeme listesi');
  expect(readPdf(readFileSync(at('fitter'))).text).toContain('Kolektör 1');
  expect(readPdf(readFileSync(at('offer'))).text).toContain('1.542,50');
  expect(recordsOf((await readXlsx(readFileSync(at('xlsx')))).Yükler).total['Toplam yük (kW)']).toBeCloseTo(44.8, 9);
  expect(Object.keys(await readXlsx(readFileSync(at('request'))))).toEqual(['Fiyat talebi']);
  const text = (format) => readFileSync(at(format), 'utf8');
  expect(text('request-text')).toContain('1. Kazan · 60 kW');
  expect(new DOMParser().parseFromString(text('svg'), 'image/svg+xml').documentElement.textContent).toContain(
    'Işık Sitesi',
  );
  expect(new DxfParser().parseSync(text('dxf')).entities.map((entity) => entity.text)).toContain('60 kW');
  expect(text('inp')).toContain('[PIPES]');
});

test.each([
  [() => [], /name a file to write/],
  [() => ['--lang', 'de', '--svg', at('a')], /tr, en/],
  [() => ['--without', 'prices', '--pdf', at('a')], /--without "prices"/],
  [() => ['--svg', at('a'), '--dxf', at('a')], /named twice/],
  [() => ['--svg', at('a'), '--inp', at('b')], /no loops or radiators/],
  [() => ['--svg', at('gone/a')], /cannot write/],
])('export refuses in one line and leaves no file: %#', (argsOf, message) => {
  const { status, stderr } = plumbcalc(['export', '-', ...argsOf()], writeProjectFile(block({ ufhEnabled: false })));
  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(message)]);
  expect(readdirSync(folder)).toEqual([]);
});
