import { flatSegments, flatBalance, flatValve, trunkSegments, type Segment } from '@/core/design/network/detail';
import type { CircuitNetwork } from '@/core/design/network/types';
import { installedEquipment, tagRange, type FigureCode } from '@/core/design/plant/equipment';
import { velocityMs } from '@/core/formulas/friction';
import { buildingTotals } from '@/core/project/building';
import { convert, q, shownUnit, type Quantity, type Unit } from '@/core/units';
import type { Job } from '@/documents/job';
import { present } from '@/documents/report/blocks';
import { flatKinds, kindTitle, type FlatKind } from '@/documents/report/flatKinds';
import { scaledText } from '@/documents/report/loads';
import { issueText, jobFacts, SEVERITY_TITLES } from '@/documents/report/paper';
import { listedParts } from '@/documents/report/parts';
import { circuitsOf } from '@/documents/report/pipes';
import { columnsIn, type Value } from '@/documents/report/table';
import { insideOf, loopOf, radiatorOf, type Port } from '@/documents/report/terminals';
import { equipmentName } from '@/i18n/equipment';
import { findingText, missingText } from '@/i18n/findings';
import { unitName } from '@/i18n/names';
import { pipeName, segmentName } from '@/i18n/network';
import type { Phrase } from '@/i18n/phrase';
import { roomName } from '@/i18n/roomNames';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { commonText, statusText } from '@/i18n/text/common';
import { figureNames } from '@/i18n/text/equipment';
import { networkCircuitNames } from '@/i18n/text/network';
import { columnText, workbookText } from '@/i18n/text/papers';
import { lossSourceNames } from '@/i18n/text/roomNames';

import type { Sheet, SheetColumn } from './sheet';

type Contents = Omit<Sheet, 'name' | 'above'>;

/** What every sheet is made with. */
interface Kit extends Job {
  kinds: readonly FlatKind[];
  column: (title: Phrase, unit?: Unit, more?: Partial<SheetColumn>) => SheetColumn;
  /** A column of formulas, with their sum under it. */
  total: (title: Phrase, each: SheetColumn, times: SheetColumn) => SheetColumn;
}

function summary({ project, design, locale, column }: Kit): Contents {
  const { t } = locale;
  const row = (subject: string, name: string, { value, unit }: Quantity): Value[] => {
    const shown = shownUnit(unit, locale.units);
    return [subject, name, Number(convert(value, unit, shown).toPrecision(6)), locale.symbol(shown)];
  };
  const building = (name: Phrase, figure: Quantity): Value[] => row(t(workbookText.building), t(name), figure);
  const { loads, climate } = design;
  const equipment = installedEquipment(design.equipment).flatMap((item) => {
    const subject = `${tagRange(item)} ${equipmentName(item, locale)}`;
    const figures = Object.entries(item.figures) as [FigureCode, Quantity][];
    return [
      row(subject, t(columnText.count), q(item.count)),
      ...figures.map(([code, figure]) => row(subject, t(figureNames[code]) + (code === 'dn' ? ' (DN)' : ''), figure)),
    ];
  });
  return {
    columns: [
      column(columnText.equipment),
      column(columnText.item),
      column(columnText.value, undefined, { mixed: true }),
      column(columnText.unit),
    ],
    rows: present(
      building(buildingText.netArea, q(buildingTotals(project.apartments).areaM2, 'm2')),
      building(buildingText.outdoor, q(climate.outdoorC, 'C')),
      building(buildingText.indoor, q(climate.indoorC, 'C')),
      building(buildingText.heatLoad, q(loads.loadKw.value, 'kW')),
      loads.loadKw.override !== null && building(workbookText.calculatedLoad, q(loads.loadKw.calculated, 'kW')),
      ...equipment,
    ),
    below: [
      ...design.findings.map((item) => `${t(SEVERITY_TITLES[item.severity])}: ${findingText(item, locale)}`),
      t(commonText.disclaimer),
    ],
  };
}

function loads(kit: Kit): Contents {
  const { kinds, column, total } = kit;
  const count = column(columnText.likeFlats, undefined, { summed: true });
  const [area, load] = [column(columnText.area, 'm2'), column(columnText.load, 'kW')];
  return {
    columns: [
      column(columnText.units),
      column(columnText.type),
      count,
      area,
      load,
      total(columnText.totalArea, area, count),
      total(columnText.totalLoad, load, count),
    ],
    rows: kinds.map((kind) => [kind.units, kind.number, kind.count, kind.areaM2, kind.emitters.load.loadW / 1000]),
    below: present(scaledText(kit)),
  };
}

function rooms(kit: Kit): Contents {
  const { kinds, locale, column, total } = kit;
  const [count, loss] = [column(columnText.likeFlats), column(columnText.loss, 'W')];
  return {
    columns: [
      column(columnText.units),
      count,
      column(columnText.room),
      column(columnText.area, 'm2'),
      column(columnText.roomTemperature, 'C'),
      column(columnText.source),
      loss,
      column(columnText.shortfall, 'W'),
      total(columnText.totalLoss, loss, count),
    ],
    rows: kinds.flatMap((kind) =>
      kind.emitters.rooms.map(({ load, shortW }) => [
        kindTitle(kind, locale),
        kind.count,
        roomName(load, kind.emitters.load, locale),
        load.room.areaM2,
        load.tempC,
        locale.t(lossSourceNames[load.source]),
        load.lossW,
        shortW >= 1 ? shortW : null,
      ]),
    ),
    below: present(scaledText(kit)),
  };
}

function terminals({ key, solution }: CircuitNetwork, { kinds, locale, column, total }: Kit): Contents {
  const isFloor = key === 'ufh';
  const count = column(columnText.likeFlats);
  const length = column(isFloor ? columnText.length : columnText.radiatorLength, isFloor ? 'm' : 'mm');
  const flow = column(columnText.flow, 'Lh');
  const ownValues = (port: Port): Value[] =>
    isFloor
      ? [port.room.floor!.spacingCm, loopOf(port).lengthM]
      : [pipeName(port.lead!.size, locale), radiatorOf(port).lengthMm];
  const rowsOf = (kind: FlatKind): Value[][] =>
    (insideOf(kind, solution, locale)?.manifolds ?? []).flatMap(({ name, ports }) =>
      ports.map((port) => [
        kindTitle(kind, locale),
        kind.count,
        name,
        port.number,
        port.roomName,
        ...ownValues(port),
        port.terminal.heatW,
        port.terminal.flowLh,
        port.pipeKpa,
        port.valve.kv,
      ]),
    );
  return {
    columns: [
      column(columnText.units),
      count,
      column(columnText.manifold),
      column(columnText.port),
      column(columnText.room),
      isFloor ? column(columnText.spacing, 'cm') : column(columnText.pipe),
      length,
      column(columnText.heat, 'W'),
      flow,
      column(columnText.drop, 'kPa'),
      column(columnText.kv, 'kv'),
      total(columnText.totalLength, length, count),
      total(columnText.totalFlow, flow, count),
    ],
    rows: kinds.flatMap(rowsOf),
  };
}

function pipes(kit: Kit): Contents {
  const { kinds, locale, column, total } = kit;
  const [count, oneWay] = [column(columnText.pipes), column(columnText.oneWay, 'm')];
  const rowsOf = ({ key, solution }: CircuitNetwork): Value[][] => {
    const rowOf = (segment: Segment, kind?: FlatKind): Value[] => [
      locale.t(networkCircuitNames[key]),
      kind ? kindTitle(kind, locale) : null,
      segmentName(solution, segment, locale),
      pipeName(segment.size, locale),
      segment.size.boreMm,
      segment.flowM3h,
      velocityMs(segment.flowM3h, segment.size.boreMm),
      segment.dropKpa,
      segment.lengthM,
      2 * (kind?.count ?? 1),
    ];
    const inFlats = kinds.flatMap((kind) => {
      const balance = flatBalance(solution, kind.first);
      return balance ? flatSegments(balance).map((segment) => rowOf(segment, kind)) : [];
    });
    return trunkSegments(solution)
      .map((segment) => rowOf(segment))
      .concat(inFlats);
  };
  return {
    columns: [
      column(columnText.circuit),
      column(columnText.units),
      column(columnText.segment),
      column(columnText.pipe),
      column(columnText.bore, 'mm'),
      column(columnText.flow, 'm3h'),
      column(columnText.velocity, 'ms'),
      column(columnText.drop, 'kPa'),
      oneWay,
      count,
      total(columnText.totalLength, oneWay, count),
    ],
    rows: circuitsOf(kit).flatMap(rowsOf),
  };
}

function balancing(kit: Kit): Contents {
  const { project, locale, column } = kit;
  const rowsOf = ({ key, solution }: CircuitNetwork): Value[][] =>
    project.apartments.flatMap((unit, index) => {
      const valve = flatValve(solution, index);
      if (!valve) return [];
      const { flowM3h } = solution.flats[index]!;
      return [
        [locale.t(networkCircuitNames[key]), unitName(unit, locale), unit.floor, flowM3h, valve.dropKpa, valve.kv],
      ];
    });
  return {
    columns: [
      column(columnText.circuit),
      column(columnText.units),
      column(columnText.floor),
      column(columnText.flow, 'm3h', { summed: true }),
      column(columnText.drop, 'kPa'),
      column(columnText.kv, 'kv'),
    ],
    rows: circuitsOf(kit).flatMap(rowsOf),
  };
}

function parts(kit: Kit): Contents {
  const { column } = kit;
  const { number, category, tag, part, specification, make, quantity, unit } = columnText;
  return {
    columns: [
      ...[number, category, tag, part, specification, make].map((title) => column(title)),
      column(quantity, undefined, { mixed: true }),
      column(unit),
    ],
    rows: listedParts(kit).map((item) => [
      item.number,
      item.category,
      item.line.tag,
      item.name,
      item.specs,
      item.make,
      item.line.quantity,
      item.unit,
    ]),
  };
}

/** Like flats take one row and a count. A sheet that would be empty is left out. */
export function workbookSheets(job: Job): Sheet[] {
  const { project, design, locale } = job;
  const { t } = locale;
  const column: Kit['column'] = columnsIn(locale);
  const total: Kit['total'] = (title, each, times) =>
    column(title, each.unit, { productOf: [each, times], summed: true });
  const kit: Kit = { ...job, kinds: flatKinds(job), column, total };
  const above = [
    project.name,
    dotted(...jobFacts(job).map(({ value }) => value), issueText(job)),
    ...design.missing.map((item) => `${t(statusText.missing)}: ${missingText(item, locale)}`),
  ];
  const sheets: [Phrase, Contents][] = [
    [workbookText.summary, summary(kit)],
    [workbookText.loads, loads(kit)],
    [workbookText.rooms, rooms(kit)],
    ...circuitsOf(job).map((circuit): [Phrase, Contents] => [
      circuit.key === 'ufh' ? workbookText.loops : workbookText.radiators,
      terminals(circuit, kit),
    ]),
    [workbookText.pipes, pipes(kit)],
    [workbookText.balancing, balancing(kit)],
    [workbookText.parts, parts(kit)],
  ];
  return sheets
    .filter(([, { rows }]) => rows.length > 0)
    .map(([name, contents]) => ({ name: t(name), above, ...contents }));
}
