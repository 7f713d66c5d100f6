import { groupsOf } from '@/core/lists';
import { PURCHASING_RULES } from '@/core/project/purchasing';
import { findProduct } from '@/core/purchasing/book';
import type { PartLine } from '@/core/purchasing/partLine';
import { partsOf } from '@/core/purchasing/parts';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import { partText, productMake, type PartText } from '@/i18n/parts';
import { columnText, reportText } from '@/i18n/text/papers';
import { categoryNames } from '@/i18n/text/partNames';

import { present, remark, table, type Block } from './blocks';
import { columnsIn, withoutEmptyColumns, type Cell, type Row } from './table';

export interface ListedPart extends PartText {
  /** From 1, the same on every paper. */
  number: number;
  line: PartLine;
  category: string;
  /** Of the product tied to it. Nothing else of a product is printed, since its notes may name a supplier. */
  make: string;
}

export function listedParts({ project, design, book, locale }: Job): ListedPart[] {
  return partsOf(project, design).map((line, index) => {
    const product = findProduct(book, line.productId);
    return {
      ...partText(line, locale),
      number: index + 1,
      line,
      category: locale.t(categoryNames[line.category]),
      make: product ? productMake(product) : '',
    };
  });
}

export function rowsByCategory(parts: readonly ListedPart[], cellsOf: (part: ListedPart) => Cell[]): Row[] {
  return [...groupsOf(parts, ({ category }) => category)].flatMap(([group, own]): Row[] => [
    { group },
    ...own.map((part): Cell[] => [{ value: String(part.number), tone: 'muted' }, ...cellsOf(part)]),
  ]);
}

/** As text, since pieces and metres share the column and each keeps its own decimals. */
export function quantityText({ line }: ListedPart, { locale }: Job): string {
  return locale.number(line.quantity, 6);
}

export function partsChapter(job: Job): Block[] {
  const { t } = job.locale;
  const column = columnsIn(job.locale);
  const parts = listedParts(job);
  const { plantRoomOnly, wastePct } = job.project.purchasing;
  const waste = q(wastePct ?? PURCHASING_RULES.wastePct.assumed, 'pct');
  const list = withoutEmptyColumns({
    columns: [
      column(columnText.number),
      column(columnText.tag),
      column(columnText.part),
      column(columnText.specification),
      column(columnText.quantity, 'none'),
      column(columnText.unit),
    ],
    rows: rowsByCategory(parts, (part) => [
      { value: part.line.tag, tone: 'muted' },
      { value: part.name, note: part.make },
      part.specs,
      { value: quantityText(part, job), tone: part.line.typedQuantity === null ? 'strong' : 'typed' },
      part.unit,
    ]),
  });
  const anyTyped = parts.some(({ line }) => line.typedQuantity !== null);
  const notes = present(
    plantRoomOnly ? t(reportText.plantRoomOnly) : t(reportText.waste, { waste }),
    anyTyped && t(reportText.typedQuantities),
    t(reportText.notListed),
  );
  return present(parts.length > 0 && table(list), remark(notes.join(' ')));
}
