import type { DocumentKind } from '@/core/documentKinds';

import { sceneOf } from './diagram/scene';
import { writeDxf } from './dxf/writeDxf';
import { writeInp } from './epanet/writeInp';
import type { Job } from './job';
import { writePdf } from './pdf/writePdf';
import { priceRequestSheet, priceRequestText } from './priceRequest';
import type { Progress } from './progress';
import { clientOffer } from './report/clientOffer';
import { designReport } from './report/designReport';
import { fitterSheet } from './report/fitterSheet';
import { writeSvg } from './svg/writeSvg';
import { workbookSheets } from './xlsx/workbook';
import { writeXlsx } from './xlsx/writeXlsx';

/** Null only for the EPANET file of a project without a loop or a radiator. */
export async function writeDocument(
  kind: DocumentKind,
  job: Job,
  progress?: Progress,
): Promise<Uint8Array | string | null> {
  const { project, design, locale } = job;
  switch (kind) {
    case 'report':
      return writePdf(designReport(job), locale, progress);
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
      return writeSvg(sceneOf(project, design, locale));
    case 'dxf':
      return writeDxf(sceneOf(project, design, locale));
    case 'inp':
      return writeInp(project, design);
  }
}
