import { installedEquipment, tagRange, type Equipment } from '@/core/design/plant/equipment';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import {
  equipmentFigures,
  equipmentName,
  equipmentReason,
  equipmentSteps,
  equipmentSummary,
  figureText,
} from '@/i18n/equipment';
import type { Locale } from '@/i18n/locale';
import { dotted } from '@/i18n/strings';
import { commonText, statusText } from '@/i18n/text/common';
import { columnText, paperText, reportText } from '@/i18n/text/papers';
import { equipmentText } from '@/i18n/text/plantSettings';

import { heading, leadIn, present, table, type Block, type Fact } from './blocks';
import { columnsIn, type Tone } from './table';

/** A pump's is the duty of each; for all else it is that of the units together. */
function needText({ type, need, capacities, count }: Equipment, locale: Locale): string {
  if (need && type !== 'pump') {
    const amount =
      capacities[0]?.rule.unit === need.unit ? figureText(capacities[0].code, need, locale) : locale.quantity(need);
    return count > 1 && type !== 'safetyValve' ? locale.t(paperText.inAll, { amount }) : amount;
  }
  const needs = capacities.map(
    ({ code, need: each, rule }) => each !== null && figureText(code, q(each, rule.unit), locale),
  );
  return dotted(...needs) || '–';
}

function choiceOf(item: Equipment, locale: Locale): { value: string; tone: Tone; note?: string } {
  const value = equipmentSummary(item, locale);
  if (!value) return { value: locale.t(equipmentText.notSized), tone: 'muted' };
  const typed = item.capacities.some(({ override }) => override !== null);
  return typed ? { value, tone: 'typed', note: locale.t(commonText.typed) } : { value, tone: 'strong' };
}

const statusTone = ({ status }: Equipment): Tone => (status === 'disabled' ? 'muted' : status);

function dataSheet(item: Equipment, { locale, leftOut }: Job): Block[] {
  const { t } = locale;
  const figures = equipmentFigures(item, locale).map(({ name, value }): Fact => ({ label: name, value }));
  const steps = leftOut.includes('working') ? [] : equipmentSteps(item, locale);
  return present<Block>(
    heading(dotted(tagRange(item), equipmentName(item, locale)), t(statusText[item.status]), statusTone(item)),
    leadIn(equipmentReason(item, locale)),
    {
      kind: 'facts',
      across: 2,
      onPanel: true,
      facts: [
        { label: t(equipmentText.need), value: needText(item, locale) },
        { label: t(columnText.choice), ...choiceOf(item, locale) },
      ],
    },
    figures.length > 0 && { kind: 'facts', facts: figures, across: 4 },
    steps.length > 0 && { kind: 'working', steps },
  );
}

export function equipmentChapter(job: Job): Block[] {
  const { locale } = job;
  const column = columnsIn(locale);
  const items = installedEquipment(job.design.equipment);
  const schedule = table({
    columns: [columnText.tag, columnText.equipment, columnText.need, columnText.choice, columnText.status].map(
      (title) => column(title),
    ),
    rows: items.map((item) => [
      { value: tagRange(item), tone: 'muted' },
      equipmentName(item, locale),
      needText(item, locale),
      choiceOf(item, locale),
      { value: locale.t(statusText[item.status]), tone: statusTone(item) },
    ]),
  });
  return [heading(locale.t(reportText.schedule)), schedule, ...items.flatMap((item) => dataSheet(item, job))];
}
