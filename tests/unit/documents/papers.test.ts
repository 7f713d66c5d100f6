import { designOf } from '@/core/design/design';
import { RUN_PLACES, riserRunKey } from '@/core/design/network/typedSizes';
import { installedEquipment } from '@/core/design/plant/equipment';
import { updateById } from '@/core/lists';
import { setCapacity } from '@/core/project/plant';
import { editPricing, setPlantRoomOnly } from '@/core/purchasing/edits';
import { partsOf } from '@/core/purchasing/parts';

import { unlikeFlats } from '../../support/fullJob';
import { documentOf } from '../../support/papers';
import { block } from '../../support/projects';
import { readPdf } from '../../support/readers';
import { ankaraBlock, erzurumRetrofit, izmirVilla, OFFICE, priced, withCalculation } from '../../support/threeJobs';

const paper = async (kind, project, options = {}, reading = {}) =>
  readPdf(await documentOf(kind, project, options), reading);
const numbersIn = (line) => (line.match(/\d[\d,]*(\.\d+)?/g) ?? []).map((digits) => Number(digits.replaceAll(',', '')));

function expectNothingCutOrOverprinted({ pages }) {
  for (const { width, height, items } of pages.filter((page) => page.height > page.width)) {
    expect(
      items.filter(({ x, y, width: length }) => x < 50 || x + length > width - 40 || y < 30 || y > height - 30),
    ).toEqual([]);
    const overprinted = items.filter((a) =>
      items.some((b) => a !== b && Math.abs(a.y - b.y) < 5 && a.x <= b.x && a.x + a.width > b.x + 0.5),
    );
    expect(overprinted).toEqual([]);
  }
}

describe('the design report', () => {
  const { project, book } = priced(ankaraBlock());
  let report;
  beforeAll(async () => (report = await paper('report', project, { firm: OFFICE, book }, { art: true })));

  test('sums the job up on its first page, under the firm’s letterhead', () => {
    const [first, second] = report.pages;
    // 2,400 m² × 70 W/m² × 32 K / 30 K, and 72 people × 50 L.
    for (const text of ['179.2 kW', '4 × 60 kW', '2 × 2,000 L', 'Need 3,600 L at 60 °C', '06 Jan 2027 · Rev. B']) {
      expect(first.text).toContain(text);
    }
    for (const text of [project.name, project.client, OFFICE.name, OFFICE.engineer, OFFICE.email]) {
      expect(first.text).toContain(text);
    }
    expect(first.images).toBe(1);
    expect(second.lines).toContain('1 Warnings and notes');
    expect(report.info.Title).toBe('Işık Sitesi – Heating pre-design report');
  });

  test('numbers every page, gives each the disclaimer, and lists its chapters where they are', () => {
    report.pages.forEach(({ text }, index) => {
      expect(text).toContain(`Page ${index + 1} of ${report.pages.length}`);
      expect(text).toContain('A qualified engineer must verify');
    });
    expect(report.outline).toHaveLength(9);
    report.outline.forEach((title, index) => {
      const page = Number(report.pages[0].text.match(`${index + 1} ${title} (\\d+)`)[1]);
      expect(report.pages[page - 1].text).toContain(title);
    });
    expectNothingCutOrOverprinted(report);
  });

  test('lists like flats once, with rooms that add up to the flat', () => {
    expect(report.lines).toContain('1 Flats 1–24 24 100 7.47 74.7 179.2');
    const losses = report.lines
      .filter((line) => / Estimated \d/.test(line))
      .map((line) => numbersIn(line.split('Estimated')[0]).at(-1));
    expect(losses).toHaveLength(7);
    expect(Math.abs(losses.reduce((sum, lossW) => sum + lossW) - 7466.7)).toBeLessThan(3.5);
  });

  test('gives each piece of equipment its need, choice and working', () => {
    const design = designOf(project);
    expect(report.text.match(/Calculated need/g)).toHaveLength(installedEquipment(design.equipment).length);
    const [flow, head] = design.equipment.find(({ key }) => key === 'pump:ufh').capacities;
    const printed = numbersIn(report.lines.find((line) => line.startsWith('P2 Underfloor pump')).slice(2));
    [flow.need, head.need, flow.value, head.value].forEach((value, index) =>
      expect(printed[index]).toBeCloseTo(value, 2),
    );
    expect(report.text).toContain('Q × 1.1 = 179.2 × 1.1');
    for (const sign of 'Δρπ√²³×−') expect(report.text).toContain(sign);
    expect(report.text).not.toMatch(/\ufffd|NaN|undefined|null|\{/);
  });

  test('draws the diagram as vector art on its one landscape page', () => {
    const landscape = report.pages.filter(({ width, height }) => width > height);
    expect(landscape).toHaveLength(1);
    expect(landscape[0]).toMatchObject({ images: 0, text: expect.stringContaining('K4') });
    expect(landscape[0].paths).toBeGreaterThan(300);
  });

  test('holds the saved calculation, the insulation comparison and every part', () => {
    expect(report.lines).toContainEqual(expect.stringMatching(/^Hidrofor/));
    expect(report.text).toContain('43 mSS');
    // 135 and 80 W/m² in place of 70.
    expect(report.lines).toContainEqual(expect.stringMatching(/^None 345.6 92.9 /));
    expect(report.lines).toContainEqual(expect.stringMatching(/^Old standard 204.8 14.3 /));
    const listed = report.lines.slice(report.lines.indexOf('9 Parts list'));
    partsOf(project, designOf(project)).forEach(({ quantity }, index) => {
      expect(listed.filter((line) => line.startsWith(`${index + 1} `)).map((line) => numbersIn(line).at(-1))).toContain(
        quantity,
      );
    });
  });

  test('shows no price, supplier or margin', () => {
    expect(report.text).not.toMatch(/Yıldız|Bayi notu|1,234\.00|1,542\.50|\bTL\b|[Mm]argin on/);
  });

  test('marks what was typed, and says what is missing, open or out of date', async () => {
    const start = withCalculation(block({ tankEnabled: true }), 'pump', { loadKw: 44.8 });
    const edited = setCapacity(
      'pump:ufh/head',
      1,
    )({
      ...start,
      calculations: start.calculations.map((record) => ({ ...record, results: { flowM3h: 99 } })),
      apartments: updateById(start.apartments, 'u2', { occupants: null }),
      loadOverrideKw: 50,
      indoorTempC: 21,
      network: {
        ...start.network,
        plantRoom: 'roof',
        mains: 3,
        sizes: { [riserRunKey('ufh', 0, RUN_PLACES.main)]: 'steel-80', gone: 'steel-80' },
      },
    });
    const { pages, lines, text } = await paper('report', edited);
    expect(pages[0].text).toMatch(/Typed; calculated 46.2 kW.*Missing data.*[Oo]ccupants.*warning/);
    expect(lines).toEqual(
      expect.arrayContaining([
        'Heat load 46.2 kW 50 kW',
        'Indoor temperature 21 °C Typed',
        'Reheat time 120 min Assumed',
        'Plant room On the roof Chosen',
        'Number of risers 1 Calculated',
        'Number of mains 1 Typed',
        'Pipe sizes 1 section',
        'Out of date',
      ]),
    );
    expect(text).toMatch(/Underfloor pump: Head [\d.]+ mSS 1 mSS/);
    expect(lines).toContain('Warning');
  });

  test('leaves sections out, and says which', async () => {
    const { outline, text, pages } = await paper('report', project, {
      leftOut: ['assumptions', 'diagram', 'parts', 'working'],
    });
    expect(outline).toEqual([
      'Warnings and notes',
      'Heat loads',
      'Equipment',
      'Pipes and critical path',
      'Saved calculations',
      'Insulation comparison',
    ]);
    expect(pages[0].text).toContain('Left out of this copy: Assumptions and overrides, Principle diagram, Parts list');
    expect(text).not.toContain('179.2 × 1.1');
  });

  test('speaks Turkish in the user’s units, and keeps a plant with everything to a one-page summary', async () => {
    const units = { power: 'kcalH', pressure: 'kPa', flow: 'Lmin' };
    const everything = {
      ...ankaraBlock(),
      radiatorsEnabled: true,
      exchangerEnabled: true,
      boilerCountOverride: 2,
      boilerKwOverride: 60,
    };
    const { pages, text } = await paper('report', everything, { language: 'tr', units, firm: OFFICE });
    // 179.2 kW × 860.
    expect(pages[0].text).toMatch(/Isıtma tesisatı ön hesap raporu.*154\.112 kcal\/h.*Hazırlayan/);
    expect(pages[0].text).not.toContain('mSS');
    expect(text).toContain('Sayfa 2 / ');
  });

  test('is hardly longer for 5,000 like flats', async () => {
    const { pages, text } = await paper('report', block({ floors: 100, flats: 50 }));
    expect(pages.length).toBeLessThan(report.pages.length + 4);
    expect(text).toContain('Flats 1–5000 5,000 100');
  });

  test('names every one of many unlike flats, and says where their rooms are', async () => {
    const { text, pages } = await paper('report', unlikeFlats(20, 10), { leftOut: ['working'] });
    for (let number = 1; number <= 200; number++) expect(text).toContain(`Flat ${number} 100 7.47`);
    expect(text).toContain(
      'The 1,200 rooms of these flats are too many to print. The workbook (XLSX) lists every one.',
    );
    expect(pages.length).toBeLessThan(18);
  });

  test('says on its first page what insulating would change, in the retrofit', async () => {
    const { pages } = await paper('report', erzurumRetrofit(), { leftOut: ['working', 'assumptions', 'diagram'] });
    // 1,200 m² × 65 W/m² × 41 K / 30 K.
    expect(pages[0].text).toContain('If insulated to the current standard 106.6 kW · 2 × 60 kW');
  });

  test('breaks a calculated room’s loss down, in the villa', async () => {
    const villa = await paper('report', izmirVilla());
    const living = designOf(izmirVilla()).loads.flats[0].rooms[0];
    const { walls, windows, floor, air } = living.calculation.partsW;
    const expected = [walls, windows, floor, air, living.lossW].map(Math.round);
    expect(villa.lines.filter((line) => line.startsWith('Living room')).map(numbersIn)).toContainEqual(expected);
    expectNothingCutOrOverprinted(villa);
  });
});

describe('the fitter’s sheet', () => {
  test('gives each loop’s room, spacing, length and flow, the pumps’ duties and the pressures', async () => {
    const project = ankaraBlock();
    const { emitters, equipment, network } = designOf(project);
    const sheet = await paper('fitter', project);
    const { loops } = emitters.flats[0].manifolds[0];
    const rows = sheet.lines.filter((line) => /^\d+ .* (Parquet|Tile) /.test(line));
    expect(rows).toHaveLength(loops.length);
    // 28 m² at 15 cm in three loops, each with 2 × 5 m of supply pipe; 697 W × 0.86 / 7 K.
    expect(rows[0]).toMatch(/^1 Living room Parquet 15 72.2 [\d.]+ 1.43$/);
    loops.forEach(({ lengthM, flowLh }, index) => {
      const [length, , flow] = numbersIn(rows[index]).slice(-3);
      expect([length, flow]).toEqual([expect.closeTo(lengthM, 1), expect.closeTo(flowLh / 60, 2)]);
    });

    const { figures } = equipment.find(({ key }) => key === 'expansion:main');
    const vessel = sheet.lines.findIndex((line) => /^GT1 .* Pre-charge/.test(line));
    expect(sheet.lines.slice(vessel, vessel + 2).map((line) => numbersIn(line).at(-1))).toEqual([
      expect.closeTo(figures.precharge.value, 2),
      expect.closeTo(figures.fill.value, 2),
    ]);
    // 179.2 kW × 0.86 / 7 K.
    expect(sheet.lines).toContainEqual(expect.stringMatching(/^P2 Underfloor pump 1 DN\d+ 22.02 /));
    expect(sheet.text).toContain(`Main to riser 1 Steel ${network.ufh.mainSize.label}`);
    network.ufh.solution.flatValveKv.forEach((kv, index) =>
      expect(sheet.text).toContain(`Flat ${index + 1} 917 ${kv.toFixed(2)}`),
    );
    expectNothingCutOrOverprinted(sheet);
  });

  test('lists the radiators of shops and flats apart', async () => {
    const { lines, text } = await paper('fitter', erzurumRetrofit());
    const perUnit = designOf(erzurumRetrofit()).emitters.flats[0].radiators;
    expect(text).toMatch(/Shops 1–2.*Flats 1–10/);
    expect(lines.filter((line) => line.includes(`Ø16 ${perUnit[0].lengthMm.toLocaleString('en')} `))).toHaveLength(
      2 * perUnit.length,
    );
  });

  test('says so where there is nothing to pipe', async () => {
    const { text } = await paper('fitter', block({ ufhEnabled: false }));
    expect(text).toMatch(/Missing data.*no floor loops or radiators/);
  });
});

describe('the client’s offer', () => {
  test('sells at cost plus margin, adds VAT, and shows neither cost, supplier nor margin', async () => {
    const { project, book } = priced(block(), { priceOf: () => 123_400 });
    const parts = partsOf(project, designOf(project));
    const firm = { ...OFFICE, offerTerms: 'Valid for 15 days.\n\nHalf on order.' };
    const offer = await paper('offer', project, { book, firm });
    const money = (value) => value.toLocaleString('en', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
    // 1,234.00 and 80,000.00 of labour, each plus 25 %.
    const subtotal = parts.reduce((sum, { quantity }) => sum + quantity * 1542.5, 100_000);
    parts.forEach(({ quantity }, index) => {
      expect(offer.lines).toContainEqual(
        expect.stringMatching(`^${index + 1} .* 1,542.50 ${money(quantity * 1542.5)}$`),
      );
    });
    expect(offer.lines).toEqual(
      expect.arrayContaining([
        'Labour 100,000.00',
        `Subtotal ${money(subtotal)}`,
        `Total, with VAT ${money(subtotal * 1.2)}`,
      ]),
    );
    expect(offer.text).toContain('• Valid for 15 days. • Half on order.');
    expect(offer.text).not.toMatch(/Yıldız|Bayi notu|1,234\.00|80,000|25 ?%|[Mm]argin|Missing/);
    expectNothingCutOrOverprinted(offer);
  });

  test('never passes a part of the price off as the whole', async () => {
    const { project, book } = priced(block(), { lines: 2 });
    book.products[0].nominalValue = 35;
    const inDollars = editPricing({ labour: { amount: 100_000, currency: 'USD' } }, 'TRY')(project);
    const { text } = await paper('offer', inDollars, { book });
    const unpriced = partsOf(project, designOf(project)).length - 2;
    expect(text).toContain(`${unpriced} lines have no price and are not in the total. Labour is not in the total.`);
    expect(text).toContain('Priced lines only, with VAT');
    expect(text).toContain('Priced as 35 kW; the design has 60 kW');
    expect(text).not.toContain('Total, with VAT');
  });

  test('states no total while nothing has a price', async () => {
    const { text } = await paper('offer', block());
    expect(text).toMatch(/No line has a price yet.*Boiler/);
    expect(text).not.toMatch(/0\.00|VAT/);
  });
});

test('a job in the plant room alone is fitted, asked for and offered without the building’s pipes', async () => {
  const { project, book } = priced(setPlantRoomOnly(true)(erzurumRetrofit()));
  const [fitter, offer] = [await paper('fitter', project), await paper('offer', project, { book })];
  const request = await documentOf('requestText', project);
  for (const text of [fitter.text, offer.text, request]) {
    expect(text).toMatch(/exchanger/i);
    expect(text).not.toMatch(/Ø16|Ø32|heat meter/i);
  }
  for (const { text } of [fitter, offer]) expect(text).toContain('The work covers only the plant room.');
});

describe('any name stays text', () => {
  test.each(['report', 'fitter', 'offer'])('in the %s', async (kind) => {
    const name = '=1+1 <b>&"(\\) ĞÜŞİÖÇ ğüşıöç ₺ Ωμέγα Жилой';
    const long = 'W'.repeat(200);
    const start = ankaraBlock();
    const rooms = updateById(start.layouts[0].rooms, 'r1', { name: long });
    const project = {
      ...start,
      name,
      client: 'önce 🔥 中 sonra\nikinci\u0000 satır Việt',
      address: 'Uzun adres.\n'.repeat(100),
      apartments: updateById(start.apartments, 'u1', { label: long }),
      layouts: [{ ...start.layouts[0], rooms }],
    };
    const pdf = await paper(kind, project, {
      firm: { ...OFFICE, name: long, engineer: long },
      leftOut: ['working', 'assumptions'],
    });
    expect(pdf.text).toContain(name);
    expect(pdf.text).toContain('önce \ufffd \ufffd sonra ikinci satır Viet');
    expect(pdf.text.match(/Uzun adres\./g)).toHaveLength(100);
    expect(pdf.text.replaceAll(' ', '')).toContain(long);
    expectNothingCutOrOverprinted(pdf);
  });
});
