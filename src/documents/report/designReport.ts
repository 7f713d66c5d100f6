import { REPORT_SECTIONS, type ReportSection } from '@/core/documentKinds';
import type { Scene } from '@/documents/diagram/primitives';
import type { Job } from '@/documents/job';
import { reportText } from '@/i18n/text/papers';
import { regulationCaveat, regulationHeading, regulationText } from '@/i18n/text/regulations';
import { reportSectionNames } from '@/i18n/text/reportSections';

import { assumptionsChapter } from './assumptions';
import { heading, leadIn, type Block, type Paper } from './blocks';
import { calculationsChapter, type SavedCalculation } from './calculations';
import { equipmentChapter } from './equipment';
import { insulationChapter } from './insulation';
import { loadsChapter } from './loads';
import { findingNotice, missingNotices, paperOf } from './paper';
import { partsChapter } from './parts';
import { pipesChapter } from './pipes';
import { summaryPage } from './summary';

function warningsChapter(job: Job): Block[] {
  const { t } = job.locale;
  const { findings, plant } = job.design;
  const items = plant.regulations.map((code) => t(regulationText[code]));
  const reminders: Block[] = [heading(t(regulationHeading)), leadIn(t(regulationCaveat)), { kind: 'bullets', items }];
  return [
    ...missingNotices(job),
    ...findings.map((finding) => findingNotice(finding, job)),
    ...(items.length > 0 ? reminders : []),
  ];
}

/** What other parts of the app have drawn or worded for the report. */
export interface Enclosures {
  scene: Scene;
  calculations: readonly SavedCalculation[];
}

export function designReport(job: Job, { scene, calculations }: Enclosures): Paper {
  const chapters: Record<Exclude<ReportSection, 'diagram' | 'working'>, (job: Job) => Block[]> = {
    warnings: warningsChapter,
    assumptions: assumptionsChapter,
    loads: loadsChapter,
    equipment: equipmentChapter,
    pipes: pipesChapter,
    calculations: () => calculationsChapter(job, calculations),
    insulation: insulationChapter,
    parts: partsChapter,
  };
  const blocksOf = (section: ReportSection): Block[] => {
    if (section === 'working' || job.leftOut.includes(section)) return [];
    const title = job.locale.t(reportSectionNames[section]);
    if (section === 'diagram') return [{ kind: 'drawing', title, scene }];
    const blocks = chapters[section](job);
    return blocks.length > 0 ? [{ kind: 'chapter', title }, ...blocks] : [];
  };
  return paperOf(job, reportText.title, [...summaryPage(job), ...REPORT_SECTIONS.flatMap(blocksOf)]);
}
