import type { CalcRecord } from '@/core/project/calculations';
import type { Job } from '@/documents/job';
import { describeCalculation, stalenessText, type Line } from '@/i18n/calculation';
import { calculationText } from '@/i18n/text/calculators/catalogue';
import { commonText } from '@/i18n/text/common';
import { columnText, reportText } from '@/i18n/text/papers';

import { heading, leadIn, present, remark, table, type Block } from './blocks';
import type { Cell, Row } from './table';

function blocksOf(record: CalcRecord, { project, design, locale, leftOut }: Job): Block[] {
  const { t } = locale;
  const saved = describeCalculation(record, locale);
  const stale = stalenessText(record, project, design, locale);
  const group = (title: string, lines: readonly Line[], tone: 'strong' | 'typed' | 'plain'): Row[] =>
    lines.length > 0 ? [{ group: title }, ...lines.map(({ label, value }): Cell[] => [label, { value, tone }])] : [];
  const rows = [
    ...group(t(calculationText.results), saved.results, 'strong'),
    ...group(t(calculationText.inputs), saved.inputs, 'typed'),
    ...group(t(commonText.assumptions), saved.assumptions, 'plain'),
  ];
  const choices = saved.table;
  const working = !leftOut.includes('working');
  return present<Block>(
    heading(saved.title, saved.headline ?? undefined, 'strong'),
    saved.title !== saved.calculator && leadIn(saved.calculator),
    stale && { kind: 'notice', tone: 'warning', title: t(reportText.outOfDate), text: stale },
    ...saved.notices.map((text): Block => ({ kind: 'notice', tone: 'note', title: '', text })),
    rows.length > 0 &&
      table({ columns: [{ title: t(columnText.item) }, { title: t(columnText.value), right: true }], rows }),
    choices &&
      table({
        columns: choices.header.map((title, index) => ({ title, right: index > 0 })),
        rows: choices.rows.map((row, index) =>
          row.map((value) => ({ value, tone: index === choices.marked ? 'strong' : 'plain' })),
        ),
      }),
    working && saved.steps.length > 0 && { kind: 'working', steps: saved.steps },
    working && remark(`${saved.method} ${saved.limits}`),
  );
}

export function calculationsChapter(job: Job): Block[] {
  return job.project.calculations.flatMap((record) => blocksOf(record, job));
}
