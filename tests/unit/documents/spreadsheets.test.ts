import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { designOf } from '@/core/design/design';
import { sumOf, updateById } from '@/core/lists';
import { partsOf } from '@/core/purchasing/parts';
import { numberStyle, styledNumber } from '@/documents/report/table';
import { createLocale } from '@/i18n/locale';

import { unlikeFlats } from '../../support/fullJob';
import { documentOf } from '../../support/papers';
import { block } from '../../support/projects';
import { readXlsx, recordsOf } from '../../support/readers';
import { ankaraBlock, erzurumRetrofit, izmirVilla, OFFICE, priced } from '../../support/threeJobs';

/** Every formula of a workbook, with the value stored beside it and the value that it works out to. */
function formulasIn(bytes) {
  const sheets = Object.entries(unzipSync(bytes)).filter(([path]) => path.includes('worksheets/'));
  return sheets.flatMap(([, xml]) => {
    const cells = Array.from(new DOMParser().parseFromString(strFromU8(xml), 'text/xml').getElementsByTagName('c'));
    const child = (cell, tag) => cell.getElementsByTagName(tag)[0]?.textContent;
    const values = new Map(cells.map((cell) => [cell.getAttribute('r'), Number(child(cell, 'v') ?? 0)]));
    const workedOut = (formula) => {
      const [, column, from, to] = formula.match(/^SUM\(([A-Z])(\d+):\1(\d+)\)$/) ?? [];
      if (!column) return formula.split('*').reduce((product, at) => product * values.get(at), 1);
      return sumOf(
        Array.from({ length: to - from + 1 }, (_, row) => values.get(column + (Number(from) + row))),
        (value) => value,
      );
    };
    return cells
      .filter((cell) => child(cell, 'f'))
      .map((cell) => ({
        formula: child(cell, 'f'),
        stored: Number(child(cell, 'v')),
        worked: workedOut(child(cell, 'f')),
      }));
  });
}

describe('the workbook', () => {
  test.each([
    ['Ankara', ankaraBlock()],
    ['Erzurum', erzurumRetrofit()],
    ['İzmir', izmirVilla()],
    ['unlike flats', unlikeFlats(4, 3)],
  ])('adds up to the design’s own totals: %s', async (_, project) => {
    const design = designOf(project);
    const { ufh, radiators } = design.emitters;
    const bytes = await documentOf('workbook', project);
    const sheets = await readXlsx(bytes);
    const total = (sheet, column) => (sheets[sheet] ? recordsOf(sheets[sheet]).total[column] : null);
    const near = (value) => (value === undefined ? null : expect.closeTo(value, 6));

    for (const rows of Object.values(sheets)) expect(rows[0][0]).toBe(project.name);
    expect(total('Loads', 'Total load (kW)')).toEqual(near(design.loads.loadKw.value));
    expect(total('Loads', 'Like flats')).toBe(project.apartments.length);
    expect(total('Rooms', 'Total loss (W)')).toEqual(near(design.loads.loadKw.value * 1000));
    expect(total('Loops', 'Total length (m)')).toEqual(near(ufh?.lengthM));
    expect(total('Loops', 'Total flow (L/h)')).toEqual(near(ufh ? ufh.flowM3h * 1000 : undefined));
    expect(total('Radiators', 'Total length (mm)')).toEqual(near(radiators ? radiators.lengthM * 1000 : undefined));
    expect(total('Pipes', 'Total length (m)')).toEqual(
      near(sumOf(design.network.totals().pipes, ({ lengthM }) => lengthM)),
    );
    expect(recordsOf(sheets.Parts).records.map((part) => part.Quantity)).toEqual(
      partsOf(project, design).map(({ quantity }) => quantity),
    );

    const formulas = formulasIn(bytes);
    expect(formulas.filter(({ formula }) => formula.startsWith('SUM')).length).toBeGreaterThanOrEqual(7);
    for (const { stored, worked } of formulas) expect(stored).toBeCloseTo(worked, 6);
  });

  test('holds numbers in the user’s units, and says what is missing', async () => {
    const start = block({ tankEnabled: true });
    const project = { ...start, apartments: updateById(start.apartments, 'u1', { occupants: null }) };
    const units = { power: 'kcalH', pressure: 'kPa', flow: 'Lmin' };
    const sheets = await readXlsx(await documentOf('workbook', project, { language: 'tr', units }));
    // 44.8 kW × 860, and × 0.86 / 7 K in litres a minute.
    expect(recordsOf(sheets.Yükler).total['Toplam yük (kcal/h)']).toBeCloseTo(38_528, 6);
    expect(recordsOf(sheets.Devreler).total['Toplam debi (L/dk)']).toBeCloseTo(91.733, 3);
    expect(sheets.Özet).toContainEqual(['Bina', 'Isı yükü', 38_528, 'kcal/h']);
    expect(sheets.Özet[2][0]).toMatch(/^Eksik bilgi: /);
  });

  test('keeps any name as text', async () => {
    const names = [
      '=1+1',
      '+SUM(A1)',
      '<b>&"\'/\\',
      'iki\nsatır',
      'Ğİış ₺ 🔥',
      'constructor',
      'NS1:x',
      '007',
      'W'.repeat(200),
    ];
    const start = block({ name: '=HYPERLINK("x")\u0000', floors: names.length, flats: 1 });
    const project = { ...start, apartments: start.apartments.map((unit, index) => ({ ...unit, label: names[index] })) };
    const bytes = await documentOf('workbook', project);
    const { Balancing } = await readXlsx(bytes);
    expect(Balancing[0][0]).toBe('=HYPERLINK("x")');
    expect(recordsOf(Balancing).records.map((row) => row['Flat or shop'])).toEqual(names);
    for (const { formula } of formulasIn(bytes)) expect(formula).toMatch(/^(SUM\([A-Z\d:]+\)|[A-Z\d*]+)$/);
  });

  test('reports its progress in rising steps up to the end', async () => {
    const shares = [];
    await documentOf('workbook', unlikeFlats(10, 6), { progress: (share) => void shares.push(share) });
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeCloseTo(1, 9);
  });
});

describe('the price request', () => {
  const { project, book } = priced(ankaraBlock());
  const parts = partsOf(project, designOf(project));
  const secrets = /Yıldız|Bayi notu|Yılmaz|1,?234\b/;

  test('lists the parts with empty prices, whose amounts work themselves out', async () => {
    const bytes = await documentOf('request', project, { book, firm: OFFICE });
    const rows = (await readXlsx(bytes))['Price request'];
    const { records } = recordsOf(rows);
    expect(records.map((row) => row.Quantity)).toEqual(parts.map(({ quantity }) => quantity));
    expect(records[0]).toMatchObject({ Part: 'Boiler', Specification: expect.stringContaining('60 kW'), Quantity: 4 });
    expect(records.filter((row) => row['Unit price'] || row.Amount)).toEqual([]);
    expect(formulasIn(bytes).map(({ formula }) => formula)).toEqual(
      expect.arrayContaining(['IF(G6="","",E6*G6)', `SUM(H6:H${5 + parts.length})`]),
    );
    expect(rows.flat()).toContain(OFFICE.name);
    expect(rows.join()).not.toMatch(secrets);
  });

  test('is also one plain line a part', async () => {
    const text = await documentOf(
      'requestText',
      { ...project, name: 'Işık\nSitesi' },
      { book, firm: OFFICE, language: 'tr' },
    );
    expect(text).toMatch(/^Fiyat talebi: Işık Sitesi\n/);
    expect(text).toMatch(/^1\. Kazan · 60 kW.* – 4 adet$/m);
    expect(text.match(/^\d+\. /gm)).toHaveLength(parts.length);
    expect(text).not.toMatch(secrets);
    expect(text).not.toContain('\u00a0');
  });
});

test('a column shows all its numbers with the same decimals, and each to within 5 %', () => {
  const english = createLocale('en');
  const columns = fc.array(fc.double({ min: 0.01, max: 1e6, noNaN: true }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(columns, fc.constantFrom('m', 'W', 'kv', 'bar', 'Lmin'), (numbers, unit) => {
      const style = numberStyle({ title: '', unit }, numbers, english);
      for (const value of numbers) {
        const text = styledNumber(value, style, english);
        expect(text.split('.')[1]?.length ?? 0).toBe(style.decimals);
        expect(Math.abs(Number(text.replaceAll(',', '')) / value - 1)).toBeLessThanOrEqual(0.0501);
      }
    }),
  );
});
