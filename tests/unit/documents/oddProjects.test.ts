import { editPlant } from '@/core/project/plant';
import { clientOffer } from '@/documents/report/clientOffer';
import { designReport } from '@/documents/report/designReport';
import { fitterSheet } from '@/documents/report/fitterSheet';
import { workbookSheets } from '@/documents/xlsx/workbook';

import { BOOK, fullJob, unlikeFlats } from '../../support/fullJob';
import { jobOf } from '../../support/papers';
import { block } from '../../support/projects';
import { ankaraBlock } from '../../support/threeJobs';

const NO_ENCLOSURES = { scene: null, calculations: [] };
const withoutLosses = (project) => ({
  ...project,
  layouts: project.layouts.map((layout) => ({
    ...layout,
    rooms: layout.rooms.map((room) => ({ ...room, heatLossW: 0 })),
  })),
});

test.each([
  ['something typed everywhere', fullJob()],
  ['no emitters', block({ ufhEnabled: false })],
  ['no load', withoutLosses(ankaraBlock())],
  ['water too cold', editPlant({ boilerSupplyC: 35, boilerReturnC: 40 })(block({ tankEnabled: true }))],
  ['too tall for any valve', block({ floors: 100, flats: 1, tankEnabled: true })],
  ['one square metre', block({ floors: 1, flats: 1, areaM2: 1 })],
  ['a hundred thousand boilers', block({ loadOverrideKw: 900_000, boilerKwOverride: 10 })],
])('no paper shows a broken number: %s', (_, project) => {
  const job = jobOf(project, { book: BOOK });
  const papers = [designReport(job, NO_ENCLOSURES), fitterSheet(job), clientOffer(job), workbookSheets(job)];
  const text = JSON.stringify(papers, (_key, value) => (typeof value === 'number' ? String(value) : value));
  expect(text).toContain('Boiler');
  expect(text).not.toMatch(/NaN|Infinity|∞|undefined/);
});

test('loops that are too many for the fitter’s sheet are all in the workbook, and the sheet says so', () => {
  const job = jobOf(unlikeFlats(50, 10));
  const loops = job.design.emitters.ufh.terminals;
  expect(fitterSheet(job).blocks).toContainEqual(
    expect.objectContaining({ text: expect.stringMatching(`${loops.toLocaleString('en')} different loops.*workbook`) }),
  );
  expect(workbookSheets(job).find(({ name }) => name === 'Loops').rows).toHaveLength(loops);
});
