import { flatValve, trunkSegments } from '@/core/design/network/detail';
import type { CircuitNetwork } from '@/core/design/network/types';
import { installedEquipment, tagRange, type Equipment, type FigureCode } from '@/core/design/plant/equipment';
import { portsFor } from '@/core/formulas/loops';
import { sumOf } from '@/core/lists';
import { convert, q } from '@/core/units';
import type { Job } from '@/documents/job';
import { equipmentName, equipmentSummary, figureText } from '@/i18n/equipment';
import type { Locale } from '@/i18n/locale';
import { floorName, unitName } from '@/i18n/names';
import { pipeName } from '@/i18n/network';
import type { Phrase } from '@/i18n/phrase';
import { floorPipeName } from '@/i18n/roomNames';
import { dotted } from '@/i18n/strings';
import { sectionText } from '@/i18n/text/common';
import { figureNames } from '@/i18n/text/equipment';
import { networkChoiceNames, networkCircuitNames, networkText } from '@/i18n/text/network';
import { columnText, fitterText, paperText, reportText } from '@/i18n/text/papers';
import { equipmentText } from '@/i18n/text/plantSettings';
import { coveringNames } from '@/i18n/text/roomNames';

import { heading, leadIn, present, remark, table, type Block, type Paper } from './blocks';
import { flatKinds, kindTitle, type FlatKind } from './flatKinds';
import { findingNotice, missingNotices, openWarnings, paperOf, signatures } from './paper';
import { circuitsOf, segmentColumns, segmentRows } from './pipes';
import { abreast, columnsIn, type Cell, type Column, type Row } from './table';
import { insideOf, loopOf, radiatorOf, type NamedManifold, type Port } from './terminals';

/** About 150 pages. Past this the loops and radiators are left to the workbook. */
const MAX_TERMINAL_ROWS = 4000;
const MAX_VALVES_IN_ONE_COLUMN = 16;

const strong = (value: string | number): Cell => ({ value, tone: 'strong' });
const blank = (title: Phrase, { t }: Locale): Column => ({ title: t(title), writeIn: true });

function plantRoom({ design, locale }: Job): Block[] {
  const { t } = locale;
  const column = columnsIn(locale);
  const items = installedEquipment(design.equipment);
  const named = (item: Equipment): Cell[] => [{ value: tagRange(item), tone: 'muted' }, equipmentName(item, locale)];
  const listed = (title: Phrase, columns: Column[], rows: Cell[][], note?: Phrase): Block[] =>
    rows.length === 0
      ? []
      : present(
          heading(t(title)),
          note && leadIn(t(note)),
          table({ columns: [column(columnText.tag), column(columnText.equipment), ...columns], rows }),
        );
  const notSized: Cell = { value: t(equipmentText.notSized), tone: 'missing' };

  const pumps = items.filter(({ type }) => type === 'pump');
  const duty = (pump: Equipment, code: FigureCode): Cell => {
    const need = pump.capacities.find((capacity) => capacity.code === code)?.need ?? null;
    return need === null ? notSized : strong(need);
  };
  const pressures = items.filter(({ type }) => type === 'expansion' || type === 'safetyValve');
  const pressureRows = pressures.flatMap((item): Cell[][] => {
    const codes: FigureCode[] = item.type === 'expansion' ? ['precharge', 'fill'] : ['setting'];
    const rows = codes.flatMap((code) => {
      const figure = item.figures[code];
      return figure ? [[t(figureNames[code]), strong(figure.value)]] : [];
    });
    const known = rows.length > 0 ? rows : [[notSized]];
    return known.map((row, index) => [...(index === 0 ? named(item) : [null, null]), ...row]);
  });
  const heated = items.filter(({ type }) => type === 'boiler' || type === 'manifold' || type === 'radiators');
  const temperature = ({ figures }: Equipment, code: FigureCode): Cell =>
    figures[code] ? strong(figures[code].value) : null;
  const size = ({ figures: { dn } }: Equipment): string => (dn ? figureText('dn', dn, locale) : '');
  const others = items.filter(({ type }) => type !== 'pump' && type !== 'manifold' && type !== 'radiators');

  return [
    ...listed(
      fitterText.pumps,
      [
        column(columnText.count),
        column(columnText.pipe),
        column(columnText.flow, 'm3h'),
        column(columnText.head, 'mWC'),
        blank(fitterText.measuredFlow, locale),
        blank(fitterText.measuredHead, locale),
      ],
      pumps.map((pump) => [...named(pump), pump.count || null, size(pump), duty(pump, 'flow'), duty(pump, 'head')]),
    ),
    ...listed(
      fitterText.pressures,
      [column(fitterText.setting), column(columnText.value, 'bar'), blank(columnText.measured, locale)],
      pressureRows,
      fitterText.pressuresNote,
    ),
    ...listed(
      fitterText.temperatures,
      [
        column(figureNames.supply, 'C'),
        column(figureNames.return, 'C'),
        blank(fitterText.measuredSupply, locale),
        blank(fitterText.measuredReturn, locale),
      ],
      heated.map((item) => [...named(item), temperature(item, 'supply'), temperature(item, 'return')]),
    ),
    ...listed(
      fitterText.otherEquipment,
      [column(columnText.choice)],
      others.map((item) => [...named(item), equipmentSummary(item, locale) || notSized]),
    ),
  ];
}

function flatValves({ solution }: CircuitNetwork, { project, locale }: Job): Block[] {
  const column = columnsIn(locale);
  const rows = project.apartments.flatMap((unit, index): Cell[][] => {
    const valve = flatValve(solution, index);
    if (!valve) return [];
    const flowLh = solution.flats[index]!.flowM3h * 1000;
    return [[unitName(unit, locale), floorName(unit.floor, locale), flowLh, valve.dropKpa, strong(valve.kv), null]];
  });
  if (rows.length === 0) return [];
  const columns = [
    column(columnText.units),
    column(columnText.floor),
    column(columnText.flow, 'Lh'),
    column(columnText.drop, 'kPa'),
    column(columnText.kv, 'kv'),
    blank(columnText.measured, locale),
  ];
  const essential = <Item>(cells: Item[]): Item[] => cells.filter((_, index) => index !== 1 && index !== 3);
  return [
    heading(locale.t(networkText.flatValves), locale.t(networkCircuitNames[solution.key])),
    leadIn(locale.t(fitterText.valvesNote)),
    table(
      rows.length > MAX_VALVES_IN_ONE_COLUMN ? abreast(essential(columns), rows.map(essential), 2) : { columns, rows },
    ),
  ];
}

function trunk({ key, solution }: CircuitNetwork, { locale }: Job): Block[] {
  return [
    heading(locale.t(networkChoiceNames.riserSeries), locale.t(networkCircuitNames[key])),
    leadIn(locale.t(fitterText.risersNote)),
    table({ columns: segmentColumns(locale), rows: segmentRows(solution, trunkSegments(solution), locale) }),
  ];
}

function manifoldRow({ name, pipes, feed, ports }: NamedManifold, kind: FlatKind, locale: Locale): Row {
  const { t } = locale;
  const flowLh = sumOf(ports, ({ terminal }) => terminal.flowLh);
  const aside = dotted(
    kind.emitters.load.storeys > 1 && floorName(pipes.storey, locale),
    t(fitterText.ports, { count: pipes.group?.ports ?? portsFor(ports.length) }),
    locale.unconverted(q(convert(flowLh, 'Lh', 'Lmin'), 'Lmin')),
    feed && t(fitterText.fedBy, { pipe: pipeName(feed.size, locale) }),
  );
  return { group: name, aside };
}

function terminalTable({ key, solution }: CircuitNetwork, kind: FlatKind, { project, locale }: Job): Block[] {
  const inside = insideOf(kind, solution, locale);
  if (!inside) return [];
  const { t } = locale;
  const column = columnsIn(locale);
  const isFloor = key === 'ufh';
  const own = isFloor
    ? [column(columnText.covering), column(columnText.spacing, 'cm'), column(columnText.length, 'm')]
    : [column(columnText.pipe), column(columnText.radiatorLength, 'mm')];
  const ownCells = (port: Port): Cell[] =>
    isFloor
      ? [t(coveringNames[port.room.load.room.covering]), port.room.floor!.spacingCm, loopOf(port).lengthM]
      : [pipeName(port.lead!.size, locale), radiatorOf(port).lengthMm];
  const rowOf = (port: Port): Cell[] => {
    const flowLmin = convert(port.terminal.flowLh, 'Lh', 'Lmin');
    const settings = isFloor ? [port.valve.kv, strong(flowLmin)] : [strong(port.valve.kv), flowLmin];
    return [{ value: String(port.number), tone: 'muted' }, port.roomName, ...ownCells(port), ...settings];
  };
  const about = dotted(
    t(networkCircuitNames[key]),
    t(fitterText.branch, { pipe: pipeName(inside.branch.size, locale) }),
    isFloor && t(fitterText.floorPipe, { pipe: floorPipeName(project.emitters.floorPipe) }),
  );
  return [
    { kind: 'paragraph', text: about, leadsIn: true },
    table({
      columns: [
        column(columnText.port),
        column(columnText.room),
        ...own,
        column(columnText.kv, 'kv'),
        column(columnText.flow, 'Lmin'),
        blank(isFloor ? columnText.measured : fitterText.setTo, locale),
      ],
      rows: inside.manifolds.flatMap((manifold) => [manifoldRow(manifold, kind, locale), ...manifold.ports.map(rowOf)]),
    }),
  ];
}

function flats(job: Job): Block[] {
  const { t } = job.locale;
  const countOf = ({ emitters }: FlatKind): number => emitters.floorTotals.count + emitters.radiatorTotals.count;
  const kinds = flatKinds(job).filter((kind) => countOf(kind) > 0);
  const count = sumOf(kinds, countOf);
  if (count > MAX_TERMINAL_ROWS) {
    return [{ kind: 'notice', tone: 'note', title: '', text: t(fitterText.terminalsInWorkbook, { count }) }];
  }
  const notes = present(
    kinds.some((kind) => kind.count > 1) && t(fitterText.likeFlats),
    job.design.network.ufh && t(fitterText.loopLength),
    job.design.network.radiators && t(fitterText.valvesNote),
  );
  return [
    leadIn(notes.join(' ')),
    ...kinds.flatMap((kind) => {
      const title = kindTitle(kind, job.locale);
      return present(
        heading(title, job.locale.quantity(q(kind.areaM2, 'm2'))),
        title !== kind.units && leadIn(kind.units),
        ...circuitsOf(job).flatMap((circuit) => terminalTable(circuit, kind, job)),
      );
    }),
  ];
}

function chapter(title: Phrase, blocks: Block[], { locale }: Job): Block[] {
  return [{ kind: 'chapter', title: locale.t(title) }, ...blocks];
}

function beyondPlantRoom(job: Job): Block[] {
  const { t } = job.locale;
  if (job.project.purchasing.plantRoomOnly) return [remark(t(reportText.plantRoomOnly))];
  const circuits = circuitsOf(job);
  if (circuits.length === 0) return [remark(t(paperText.noTerminals))];
  const pipes = circuits.flatMap((circuit) => [...trunk(circuit, job), ...flatValves(circuit, job)]);
  return [...chapter(fitterText.flats, flats(job), job), ...chapter(sectionText.network, pipes, job)];
}

export function fitterSheet(job: Job): Paper {
  const { t } = job.locale;
  return paperOf(job, fitterText.title, [
    ...missingNotices(job),
    ...openWarnings(job).map((finding) => findingNotice(finding, job)),
    ...chapter(networkChoiceNames.plantRoom, plantRoom(job), job),
    ...beyondPlantRoom(job),
    signatures({ label: t(fitterText.commissionedBy), value: '' }, { label: t(paperText.checkedBy), value: '' }),
  ]);
}
