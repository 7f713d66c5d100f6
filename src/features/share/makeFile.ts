import type { DocumentKind } from '@/core/documentKinds';
import type { Job } from '@/documents/job';
import type { Progress } from '@/documents/progress';
import { documentText } from '@/i18n/text/share';
import type { FileType, OutgoingFile } from '@/platform/outgoingFile';

export const FILE_TYPE_OF: Record<DocumentKind, FileType> = {
  report: 'pdf',
  offer: 'pdf',
  fitter: 'pdf',
  request: 'xlsx',
  requestText: 'txt',
  workbook: 'xlsx',
  dxf: 'dxf',
  svg: 'svg',
  inp: 'inp',
};

/** Leaves room in a file's name for what the file is. */
const MAX_PROJECT_NAME_LENGTH = 40;

/** "Işık Sitesi - Hesap raporu - Rev B" */
function nameOf(kind: DocumentKind, { project, locale }: Job): string {
  const { title, file = title } = documentText[kind];
  const revision = project.revision.trim();
  const parts = [project.name.slice(0, MAX_PROJECT_NAME_LENGTH).trim(), locale.t(file), revision && `Rev ${revision}`];
  return parts.filter(Boolean).join(' - ');
}

export async function makeFile(kind: DocumentKind, job: Job, progress: Progress): Promise<OutgoingFile> {
  const { writeDocument } = await import('@/documents/writeDocument');
  const borrowed = {
    diagram: () => import('@/features/diagram/DiagramScreen'),
    calculators: () => import('@/features/calculators/screens'),
  };
  const content = await writeDocument(kind, job, borrowed, progress);
  if (content === null) throw new RangeError(`The project has nothing for its ${kind} file`);
  return { name: nameOf(kind, job), type: FILE_TYPE_OF[kind], content };
}
