export type DocumentKind =
  'report' | 'fitter' | 'offer' | 'workbook' | 'request' | 'requestText' | 'svg' | 'dxf' | 'inp';

/** The parts of the design report that can be left out, in their order. */
export const REPORT_SECTIONS = [
  'warnings',
  'assumptions',
  'loads',
  'equipment',
  'pipes',
  'diagram',
  'calculations',
  'insulation',
  'parts',
  'working',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];
