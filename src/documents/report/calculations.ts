import type { Job } from '@/documents/job';
import type { CalculationReport, Line } from '@/i18n/calculation';
import { commonText } from '@/i18n/text/common';
import { columnText, reportText } from '@/i18n/text/papers';

import { heading, leadIn, present, remark, table, type Block } from './blocks';
import type { Cell, Row } from './table';

export interface SavedCalculation extends CalculationReport {
  /** Says how the project has changed since; null while it is current. */
  stale: string | null;
}

function blocksOf(saved: SavedCalculation, { locale: { t }, leftOut }: Job): Block[] {
  const group = (title: string, lines: readonly Line[], tone: 'strong' | 'typed' | 'plain'): Row[] =>
    lines.length > 0 ? [{ group: title }, ...lines.map(({ label, value }): Cell[] => [label, { value, tone }])] : [];
  const rows = [
    ...group(t(reportText.results), saved.results, 'strong'),
    ...group(t(reportText.inputs), saved.inputs, 'typed'),
    ...group(t(commonText.assumptions), saved.assumptions, 'plain'),
  ];
  const choices = saved.table;
  const working = !leftOut.includes('working');
  return present<Block>(
    heading(saved.title, saved.headline ?? undefined, 'strong'),
    saved.title !== saved.calculator && leadIn(saved.calculator),
    saved.stale && { kind: 'notice', tone: 'warning', title: t(reportText.outOfDate), text: saved.stale },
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

export function calculationsChapter(job: Job, calculations: readonly SavedCalculation[]): Block[] {
  return calculations.flatMap((saved) => blocksOf(saved, job));
}
