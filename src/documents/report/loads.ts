import type { RoomEmitters } from '@/core/design/emitters/types';
import { floorSteps, lossSteps, roomRadiatorSteps, type RoomStepCode } from '@/core/design/emitters/working';
import { loadSteps } from '@/core/design/loads';
import { LOSS_PARTS } from '@/core/design/roomLoads';
import { groupsOf, sumOf } from '@/core/lists';
import { buildingTotals } from '@/core/project/building';
import { tenths } from '@/core/tolerance';
import { q } from '@/core/units';
import type { Step } from '@/core/working';
import type { Job } from '@/documents/job';
import type { Locale } from '@/i18n/locale';
import { countTimes } from '@/i18n/names';
import type { Phrase } from '@/i18n/phrase';
import { roomName } from '@/i18n/roomNames';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { loadStepTitles } from '@/i18n/text/loadSteps';
import { columnText, reportText } from '@/i18n/text/papers';
import { lossPartNames, lossSourceNames } from '@/i18n/text/roomNames';
import { roomStepTitles } from '@/i18n/text/roomSteps';
import { describeSteps } from '@/i18n/working';

import { heading, leadIn, present, remark, table, type Block } from './blocks';
import { flatKinds, kindTitle, type FlatKind } from './flatKinds';
import { abreast, columnsIn, withoutEmptyColumns, type Cell, type Row, type Table } from './table';

/** About 3 and 30 pages. Past the first, flats are set three abreast; past the second, rooms are left to the workbook. */
const MAX_FULL_ROWS = 120;
const MAX_ROOM_ROWS = 1200;

function flatsTable({ project, design, locale }: Job, kinds: readonly FlatKind[]): Table[] {
  const column = columnsIn(locale);
  const { areaM2 } = buildingTotals(project.apartments);
  const totalKw = design.loads.loadKw.calculated;
  const [units, area, load] = [column(columnText.units), column(columnText.area, 'm2'), column(columnText.load, 'kW')];
  const kwOf = (kind: FlatKind): number => kind.emitters.load.loadW / 1000;
  if (kinds.length > MAX_FULL_ROWS) {
    const rows = kinds.map((kind) => {
      const title = kindTitle(kind, locale);
      return [title === kind.units ? title : `${title}: ${kind.units}`, kind.areaM2, kwOf(kind)];
    });
    const total = [locale.t(commonText.total), areaM2, totalKw];
    return [abreast([units, area, load], rows, 3), { columns: [units, area, load], rows: [], totals: [total] }];
  }
  const flats = {
    columns: [
      column(columnText.type),
      units,
      column(columnText.count),
      area,
      load,
      column(columnText.specificLoad, 'Wm2'),
      column(columnText.totalLoad, 'kW'),
    ],
    rows: kinds.map((kind) => [
      String(kind.number),
      kind.units,
      kind.count,
      kind.areaM2,
      kwOf(kind),
      (kwOf(kind) * 1000) / kind.areaM2,
      kwOf(kind) * kind.count,
    ]),
    totals: [[null, locale.t(commonText.total), project.apartments.length, null, null, null, totalKw]],
  };
  return [flats];
}

/** "3 × 85 m + 1 × 60 m" */
function sizesText(sizes: readonly number[], unit: 'm' | 'mm', locale: Locale): string {
  const alike = groupsOf(sizes, tenths);
  return [...alike].map(([size, { length }]) => countTimes(length, q(size, unit), locale)).join(' + ');
}

function roomRow({ load, needW, floor, loops, radiators, shortW }: RoomEmitters, kind: FlatKind, job: Job): Cell[] {
  const { locale } = job;
  const { room } = load;
  const typedIf = (typed: unknown, value: string | number): Cell => (typed === null ? value : { value, tone: 'typed' });
  const lengthsM = loops.map(({ lengthM }) => lengthM);
  const lengthsMm = radiators.map(({ lengthMm }) => lengthMm);
  const laid =
    floor && loops.length > 0 && dotted(sizesText(lengthsM, 'm', locale), locale.quantity(q(floor.spacingCm, 'cm')));
  return [
    roomName(load, kind.emitters.load, locale),
    room.areaM2,
    typedIf(room.tempC, load.tempC),
    typedIf(room.heatLossW, load.lossW),
    job.design.loads.loadKw.override === null ? null : needW,
    { value: locale.t(lossSourceNames[load.source]), tone: 'muted' },
    typedIf(room.spacingCm ?? room.circuits, laid || ''),
    typedIf(room.radiatorCount ?? room.radiatorLengthMm, sizesText(lengthsMm, 'mm', locale)),
    shortW >= 1 ? { value: shortW, tone: 'warning' } : null,
  ];
}

function groupOf(kind: FlatKind, locale: Locale): Row {
  const { quantity } = locale;
  const aside = dotted(quantity(q(kind.areaM2, 'm2')), quantity(q(kind.emitters.load.loadW, 'W')));
  return { group: kindTitle(kind, locale), aside };
}

function roomsTable(job: Job, kinds: readonly FlatKind[]): Table {
  const column = columnsIn(job.locale);
  return withoutEmptyColumns({
    columns: [
      column(columnText.room),
      column(columnText.area, 'm2'),
      column(columnText.roomTemperature, 'C'),
      column(columnText.loss, 'W'),
      column(columnText.designLoad, 'W'),
      column(columnText.source),
      column(columnText.floorLoops),
      column(columnText.radiators),
      column(columnText.shortfall, 'W'),
    ],
    rows: kinds.flatMap((kind) => [
      groupOf(kind, job.locale),
      ...kind.emitters.rooms.map((room) => roomRow(room, kind, job)),
    ]),
  });
}

function lossPartsTable({ locale }: Job, kinds: readonly FlatKind[]): Table {
  const column = columnsIn(locale);
  const rowsOf = ({ emitters: { load: flat } }: FlatKind): Row[] =>
    flat.rooms.flatMap((load) => {
      const parts = load.calculation?.partsW;
      if (!parts) return [];
      const total: Cell = { value: load.lossW, tone: 'strong' };
      return [[roomName(load, flat, locale), ...LOSS_PARTS.map((part) => parts[part] || null), total]];
    });
  return withoutEmptyColumns({
    columns: [
      column(columnText.room),
      ...LOSS_PARTS.map((part) => column(lossPartNames[part], 'W')),
      column(commonText.total, 'W'),
    ],
    rows: kinds.flatMap((kind) => {
      const rows = rowsOf(kind);
      return rows.length > 0 ? [groupOf(kind, locale), ...rows] : [];
    }),
  });
}

/** One room for each method: the one that asks the most of it. */
function workedExamples({ project, design, locale }: Job, kinds: readonly FlatKind[]): Block[] {
  const example = (
    title: Phrase,
    demandOf: (room: RoomEmitters) => number,
    stepsOf: (room: RoomEmitters) => Step<RoomStepCode>[],
  ): Block[] => {
    let most: { room: RoomEmitters; kind: FlatKind; demand: number } | null = null;
    for (const kind of kinds) {
      for (const room of kind.emitters.rooms) {
        const demand = demandOf(room);
        if (demand > (most?.demand ?? 0)) most = { room, kind, demand };
      }
    }
    const steps = most ? describeSteps(stepsOf(most.room), roomStepTitles, locale) : [];
    if (!most || steps.length === 0) return [];
    const where = dotted(kindTitle(most.kind, locale), roomName(most.room.load, most.kind.emitters.load, locale));
    return [heading(locale.t(title), where), { kind: 'working', steps }];
  };
  return [
    ...example(
      reportText.lossExample,
      ({ load }) => load.calculation?.lossW ?? 0,
      (room) => lossSteps(room, design.loads.basis),
    ),
    ...example(
      reportText.floorExample,
      ({ floor }) => floor?.neededSupplyC ?? 0,
      (room) => floorSteps(room, design.emitters),
    ),
    ...example(
      reportText.radiatorExample,
      ({ radiators, needW }) => (radiators.length > 0 ? needW : 0),
      (room) => roomRadiatorSteps(room, design.emitters, project.emitters),
    ),
  ];
}

function roomBlocks(job: Job, kinds: readonly FlatKind[]): Block[] {
  const { t } = job.locale;
  const count = sumOf(kinds, ({ emitters }) => emitters.rooms.length);
  if (count + kinds.length > MAX_ROOM_ROWS) {
    return [{ kind: 'notice', tone: 'note', title: '', text: t(reportText.roomsInWorkbook, { count }) }];
  }
  const parts = lossPartsTable(job, kinds);
  return [
    table(roomsTable(job, kinds)),
    remark(t(reportText.sources)),
    ...(parts.rows.length > 0 ? [heading(t(reportText.lossParts)), table(parts)] : []),
  ];
}

/** How a typed load bears on the rooms; null without one. */
export function scaledText({ design: { loads, emitters }, locale }: Job): string | null {
  const scaled = { typed: q(loads.loadKw.value, 'kW'), scale: emitters.basis.loadScale };
  return loads.loadKw.override === null ? null : locale.t(reportText.scaled, scaled);
}

export function loadsChapter(job: Job): Block[] {
  const { project, design, locale } = job;
  const { t } = locale;
  const { loads, climate } = design;
  const kinds = flatKinds(job);
  const working = !job.leftOut.includes('working');
  const scaled = scaledText(job);
  return present<Block>(
    working && { kind: 'working', steps: describeSteps(loadSteps(climate, loads), loadStepTitles, locale) },
    scaled && { kind: 'notice', tone: 'note', title: t(commonText.typed), text: scaled },
    heading(t(reportText.byFlat)),
    kinds.length < project.apartments.length && leadIn(t(reportText.likeFlats)),
    ...flatsTable(job, kinds).map(table),
    heading(t(reportText.byRoom)),
    ...roomBlocks(job, kinds),
    ...(working ? workedExamples(job, kinds) : []),
  );
}
