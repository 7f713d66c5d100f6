import { placeName } from '@/core/data/places';
import { missingText } from '@/i18n/findings';
import { dotted, oneLine } from '@/i18n/strings';
import { columnText, requestText } from '@/i18n/text/papers';

import type { Job } from './job';
import { present } from './report/blocks';
import { issueText } from './report/paper';
import { listedParts } from './report/parts';
import { columnsIn } from './report/table';
import type { Sheet, SheetColumn } from './xlsx/sheet';

/** A supplier learns the project and its town, and neither the client nor anyone's prices. */
function opening(job: Job): string[] {
  const { project, design, locale } = job;
  const { t } = locale;
  return [
    `${t(requestText.title)}: ${project.name}`,
    dotted(placeName(design.climate.place), issueText(job)),
    t(requestText.ask),
    ...design.missing.map((item) => t(requestText.incomplete, { reason: missingText(item, locale) })),
  ];
}

function sender({ firm }: Job): string[] {
  return present(firm.name, firm.engineer, dotted(firm.phone, firm.email));
}

export function priceRequestSheet(job: Job): Sheet {
  const { t } = job.locale;
  const column = columnsIn(job.locale);
  const quantity: SheetColumn = { ...column(columnText.quantity), mixed: true };
  const unitPrice: SheetColumn = { ...column(columnText.unitPrice), writeIn: true, money: true };
  return {
    name: t(requestText.title),
    above: opening(job),
    columns: [
      ...[columnText.number, columnText.part, columnText.specification, columnText.make].map((title) => column(title)),
      quantity,
      column(columnText.unit),
      unitPrice,
      { ...column(columnText.amount), productOf: [quantity, unitPrice], summed: true, money: true },
      { ...column(requestText.stock), writeIn: true },
    ],
    rows: listedParts(job).map(({ number, name, specs, make, line, unit }) => [
      number,
      name,
      specs,
      make,
      line.quantity,
      unit,
    ]),
    below: sender(job),
  };
}

/** For a messaging app: one line a part, numbered as in the workbook. */
export function priceRequestText(job: Job): string {
  const lines = listedParts(job).map(
    ({ number, title, make, quantity }) => `${number}. ${dotted(title, make)} – ${quantity}`,
  );
  const paragraphs = [opening(job), lines, sender(job)].map((paragraph) => paragraph.map(oneLine).join('\n'));
  return `${present(...paragraphs).join('\n\n')}\n`;
}
