import { REPORT_SECTIONS, type ReportSection } from '@/core/documentKinds';
import { sceneOf } from '@/documents/diagram/scene';
import type { Job } from '@/documents/job';
import { reportText } from '@/i18n/text/papers';
import { regulationCaveat, regulationHeading, regulationText } from '@/i18n/text/regulations';
import { reportSectionNames } from '@/i18n/text/reportSections';

import { assumptionsChapter } from './assumptions';
import { heading, leadIn, type Block, type Paper } from './blocks';
import { calculationsChapter } from './calculations';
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

export function designReport(job: Job): Paper {
  const { project, design, locale } = job;
  const chapters: Record<Exclude<ReportSection, 'diagram' | 'working'>, (job: Job) => Block[]> = {
    warnings: warningsChapter,
    assumptions: assumptionsChapter,
    loads: loadsChapter,
    equipment: equipmentChapter,
    pipes: pipesChapter,
    calculations: calculationsChapter,
    insulation: insulationChapter,
    parts: partsChapter,
  };
  const blocksOf = (section: ReportSection): Block[] => {
    if (section === 'working' || job.leftOut.includes(section)) return [];
    const title = locale.t(reportSectionNames[section]);
    if (section === 'diagram') return [{ kind: 'drawing', title, scene: sceneOf(project, design, locale) }];
    const blocks = chapters[section](job);
    return blocks.length > 0 ? [{ kind: 'chapter', title }, ...blocks] : [];
  };
  return paperOf(job, reportText.title, [...summaryPage(job), ...REPORT_SECTIONS.flatMap(blocksOf)]);
}
