import type { DocumentKind } from '@/core/documentKinds';
import type { describeCalculation, stalenessText } from '@/i18n/calculation';

import type { Scene } from './diagram/primitives';
import type { sceneOf } from './diagram/scene';
import { writeDxf } from './dxf/writeDxf';
import { writeInp } from './epanet/writeInp';
import type { Job } from './job';
import { writePdf } from './pdf/writePdf';
import { priceRequestSheet, priceRequestText } from './priceRequest';
import type { Progress } from './progress';
import type { SavedCalculation } from './report/calculations';
import { clientOffer } from './report/clientOffer';
import { designReport } from './report/designReport';
import { fitterSheet } from './report/fitterSheet';
import { writeSvg } from './svg/writeSvg';
import { workbookSheets } from './xlsx/workbook';
import { writeXlsx } from './xlsx/writeXlsx';

/**
 * Code that screens use too. The web export moves whatever two lazy chunks import into one that nearly every screen
 * loads, even where one of them uses `import()`. So the app hands these in from the screens' own chunks.
 */
export interface Borrowed {
  diagram: () => Promise<{ sceneOf: typeof sceneOf }>;
  calculators: () => Promise<{ describeCalculation: typeof describeCalculation; stalenessText: typeof stalenessText }>;
}

/** Null only for the EPANET file of a project without a loop or a radiator. */
export async function writeDocument(
  kind: DocumentKind,
  job: Job,
  borrowed: Borrowed,
  progress?: Progress,
): Promise<Uint8Array | string | null> {
  const { project, design, locale } = job;
  const scene = async (): Promise<Scene> => (await borrowed.diagram()).sceneOf(project, design, locale);
  const calculations = async (): Promise<SavedCalculation[]> => {
    if (project.calculations.length === 0) return [];
    const words = await borrowed.calculators();
    return project.calculations.map((record) => ({
      ...words.describeCalculation(record, locale),
      stale: words.stalenessText(record, project, design, locale),
    }));
  };
  switch (kind) {
    case 'report':
      return writePdf(
        designReport(job, { scene: await scene(), calculations: await calculations() }),
        locale,
        progress,
      );
    case 'fitter':
      return writePdf(fitterSheet(job), locale, progress);
    case 'offer':
      return writePdf(clientOffer(job), locale, progress);
    case 'workbook':
      return writeXlsx(workbookSheets(job), locale, progress);
    case 'request':
      return writeXlsx([priceRequestSheet(job)], locale, progress);
    case 'requestText':
      return priceRequestText(job);
    case 'svg':
      return writeSvg(await scene());
    case 'dxf':
      return writeDxf(await scene());
    case 'inp':
      return writeInp(project, design);
  }
}
