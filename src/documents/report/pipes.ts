import type { Solution } from '@/core/design/network/circuit';
import { criticalPath } from '@/core/design/network/criticalPath';
import type { Segment } from '@/core/design/network/detail';
import { CIRCUIT_KEYS, type CircuitNetwork } from '@/core/design/network/types';
import { velocityMs } from '@/core/formulas/friction';
import { sumOf } from '@/core/lists';
import { q } from '@/core/units';
import type { Job } from '@/documents/job';
import type { Locale } from '@/i18n/locale';
import { floorName, unitName } from '@/i18n/names';
import { pipeName, segmentName, terminalName } from '@/i18n/network';
import { commonText } from '@/i18n/text/common';
import { networkCircuitNames, networkText } from '@/i18n/text/network';
import { networkStepTitles } from '@/i18n/text/networkDesign';
import { columnText, fitterText, paperText, reportText } from '@/i18n/text/papers';

import { heading, leadIn, remark, table, type Block } from './blocks';
import { columnsIn, type Cell, type Column } from './table';

export function circuitsOf({ design }: Job): CircuitNetwork[] {
  return CIRCUIT_KEYS.flatMap((key) => design.network[key] ?? []);
}

export function segmentColumns(locale: Locale): Column[] {
  const column = columnsIn(locale);
  return [
    column(columnText.segment),
    column(columnText.pipe),
    column(columnText.oneWay, 'm'),
    column(columnText.flow, 'm3h'),
    column(columnText.velocity, 'ms'),
    column(columnText.drop, 'kPa'),
  ];
}

/** Floors of one riser that follow each other in one size make one stretch. */
function stretchesOf(segments: readonly Segment[]): Segment[][] {
  const stretches: Segment[][] = [];
  for (const segment of segments) {
    const last = stretches.at(-1)?.at(-1);
    const goesOn = last?.place.kind === 'riser' && segment.place.kind === 'riser' && last.size === segment.size;
    if (goesOn && last.typed === segment.typed) stretches.at(-1)!.push(segment);
    else stretches.push([segment]);
  }
  return stretches;
}

export function segmentRows(solution: Solution, segments: readonly Segment[], locale: Locale): Cell[][] {
  return stretchesOf(segments).map((stretch) => {
    const [first, last] = [stretch[0]!, stretch.at(-1)!];
    const name =
      first !== last && first.place.kind === 'riser' && last.place.kind === 'riser'
        ? locale.t(fitterText.stretch, {
            number: first.place.riser + 1,
            from: floorName(first.place.floor, locale),
            to: floorName(last.place.floor, locale),
          })
        : segmentName(solution, first, locale);
    return [
      name,
      { value: pipeName(first.size, locale), tone: first.typed ? 'typed' : 'strong' },
      sumOf(stretch, ({ lengthM }) => lengthM),
      first.flowM3h,
      velocityMs(first.flowM3h, first.size.boreMm),
      sumOf(stretch, ({ dropKpa }) => dropKpa),
    ];
  });
}

function criticalPathBlocks({ key, solution, flowM3h, dropKpa }: CircuitNetwork, { project, locale }: Job): Block[] {
  const { t } = locale;
  const { flat, terminal, segments, parts } = criticalPath(solution);
  const end = {
    flat: unitName(project.apartments[flat.flat]!, locale),
    terminal: terminalName(solution, flat.flat, terminal.terminal, locale),
  };
  const dropOnly = (name: string, kpa: number): Cell[] => [name, null, null, null, null, kpa];
  // A radiator's drop is in its lead, which is one of the segments.
  const inSegments = ['mains', 'riser', 'flatPipes', ...(terminal.lead ? ['terminal'] : [])];
  const others = parts
    .filter(({ part }) => !inSegments.includes(part))
    .map(({ part, dropKpa: kpa }) => dropOnly(part === 'terminal' ? end.terminal : t(networkStepTitles[part]), kpa));
  return [
    heading(t(networkText.plate, { circuit: t(networkCircuitNames[key]) }), locale.quantity(q(flowM3h, 'm3h'))),
    leadIn(t(reportText.pathEnds, end)),
    table({
      columns: segmentColumns(locale),
      rows: [...segmentRows(solution, segments, locale), ...others],
      totals: [dropOnly(t(commonText.total), dropKpa)],
    }),
  ];
}

export function pipesChapter(job: Job): Block[] {
  const { design, locale } = job;
  const { t } = locale;
  const circuits = circuitsOf(job);
  if (circuits.length === 0) return [remark(t(paperText.noTerminals))];
  const column = columnsIn(locale);
  const { pipes } = design.network.totals();
  return [
    ...circuits.flatMap((circuit) => criticalPathBlocks(circuit, job)),
    heading(t(reportText.pipeTotals)),
    leadIn(t(reportText.pipeTotalsNote)),
    table({
      columns: [column(columnText.pipe), column(columnText.bore, 'mm'), column(columnText.length, 'm')],
      rows: pipes.map(({ size, lengthM }) => [pipeName(size, locale), size.boreMm, lengthM]),
      totals: [[t(commonText.total), null, sumOf(pipes, ({ lengthM }) => lengthM)]],
    }),
  ];
}
