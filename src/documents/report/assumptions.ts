import { typedSizesIn, type Solution } from '@/core/design/network/circuit';
import { flatBalance, flatSegments, trunkSegments } from '@/core/design/network/detail';
import { mainCountOf, riserCountOf } from '@/core/design/network/placement';
import { numbersInUse, calculatedValue } from '@/core/design/plant/assumptions';
import { installedEquipment } from '@/core/design/plant/equipment';
import type { Overridable } from '@/core/design/results';
import { lossSourceOf } from '@/core/design/roomLoads';
import { sumOf } from '@/core/lists';
import type { NumberRule } from '@/core/numberRule';
import { DEFAULT_BASIS, factorWm2 } from '@/core/project/basis';
import { NETWORK_RULES, SERIES_SETTINGS, type NetworkAssumption } from '@/core/project/network';
import { PLANT_RULES } from '@/core/project/plant';
import { PROJECT_RULES } from '@/core/project/project';
import { EMITTER_RULES, type EmitterNumber, type Room } from '@/core/project/rooms';
import { q, type Unit } from '@/core/units';
import type { Job } from '@/documents/job';
import { equipmentName, figureText } from '@/i18n/equipment';
import { sizeListText } from '@/i18n/names';
import type { Phrase } from '@/i18n/phrase';
import { floorPipeName } from '@/i18n/roomNames';
import { buildingText, insulationText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText, sectionText } from '@/i18n/text/common';
import { draftText } from '@/i18n/text/draft';
import { emitterNumberNames, emitterSettingsText } from '@/i18n/text/emitterSettings';
import { figureNames } from '@/i18n/text/equipment';
import { networkAssumptionNames, networkChoiceNames, plantRoomNames } from '@/i18n/text/network';
import { columnText, reportText } from '@/i18n/text/papers';
import { fluidNames, pipeSeriesNames } from '@/i18n/text/pipes';
import { plantNumberNames, plantText } from '@/i18n/text/plantSettings';
import { coveringNames } from '@/i18n/text/roomNames';

import { heading, leadIn, present, remark, table, type Block } from './blocks';
import { circuitsOf } from './pipes';
import type { Cell, Row } from './table';

type Origin = 'typed' | 'assumed' | 'calculated' | 'chosen' | 'fromTable';

interface Assumption {
  label: string;
  value: string;
  origin: Origin;
}

const ORIGINS: Record<Origin, Phrase> = {
  typed: commonText.typed,
  assumed: commonText.assumed,
  calculated: commonText.calculated,
  chosen: reportText.chosen,
  fromTable: reportText.fromTable,
};

/** The ways of making a line, in one user's language. */
function linesFor({ locale: { t, quantity } }: Job) {
  const figure = (label: Phrase, value: number, unit: Unit, origin: Origin): Assumption => ({
    label: t(label),
    value: quantity(q(value, unit)),
    origin,
  });
  return {
    figure,
    choice: (label: Phrase, value: string): Assumption => ({ label: t(label), value, origin: 'chosen' }),
    typedOr: (label: Phrase, typed: number | null, rule: NumberRule & { assumed: number }): Assumption =>
      figure(label, typed ?? rule.assumed, rule.unit, typed === null ? 'assumed' : 'typed'),
  };
}

function climateLines(job: Job): Assumption[] {
  const { project, design, locale } = job;
  const { climate } = design;
  const { figure, choice, typedOr } = linesFor(job);
  const usualFactor = climate.factorWm2 === factorWm2(DEFAULT_BASIS, project.insulation, climate.place.zone);
  return [
    figure(buildingText.climateZone, climate.place.zone, 'none', 'fromTable'),
    figure(buildingText.outdoor, climate.outdoorC, 'C', project.outdoorOverrideC === null ? 'fromTable' : 'typed'),
    typedOr(buildingText.indoor, project.indoorTempC, PROJECT_RULES.indoorTempC),
    choice(buildingText.insulation, locale.t(insulationText[project.insulation])),
    figure(buildingText.factor, climate.factorWm2, 'Wm2', usualFactor ? 'assumed' : 'typed'),
    figure(buildingText.effective, climate.effectiveWm2, 'Wm2', 'calculated'),
  ];
}

function boilerLines(job: Job): Assumption[] {
  const { project, locale } = job;
  const { figure, choice, typedOr } = linesFor(job);
  const boilers = choice(draftText.editBoilerList, sizeListText(project.basis.boilerSizesKw, 'kW', locale));
  if (!project.tankEnabled) return [boilers];
  return present(
    boilers,
    choice(draftText.editTankList, sizeListText(project.basis.tankSizesL, 'L', locale)),
    typedOr(draftText.litresPerPerson, project.litresPerPerson, PROJECT_RULES.litresPerPerson),
    typedOr(draftText.reheatTime, project.reheatMin, PROJECT_RULES.reheatMin),
    project.coilKw !== null && figure(draftText.coil, project.coilKw, 'kW', 'typed'),
    choice(draftText.mode, locale.t(draftText[project.hotWaterMode])),
  );
}

// prettier-ignore
const EMITTER_FIELDS = {
  losses: [
    'wallUWm2K', 'windowUWm2K', 'roofUWm2K', 'floorUWm2K', 'coldWallUWm2K', 'bridgeWm2K', 'roomHeightM',
    'airChangesPerH', 'unheatedFactor', 'atticFactor', 'groundFactor', 'warmUpWm2',
  ],
  floor: [
    'floorMaxSupplyC', 'floorDeltaTK', 'supplyLenM', 'screedMm', 'screedWmK', 'tileM2KW', 'parquetM2KW', 'carpetM2KW',
  ],
  radiators: [
    'radiatorSupplyC', 'radiatorReturnC', 'radiatorRatedWm', 'radiatorExponent', 'radiatorMaxLengthMm',
    'radiatorLitresPerM', 'areaPerRadiatorM2',
  ],
} satisfies Record<string, EmitterNumber[]>;

function emitterGroups(job: Job): [Phrase, Assumption[]][] {
  const { project, design, locale } = job;
  const { figure, choice } = linesFor(job);
  const settings = project.emitters;
  const followsProject: Partial<Record<EmitterNumber, number>> = design.loads.basis;
  const line = (field: EmitterNumber): Assumption => {
    const rule: NumberRule & { assumed?: number } = EMITTER_RULES[field];
    const value = settings[field] ?? rule.assumed ?? followsProject[field]!;
    return figure(emitterNumberNames[field], value, rule.unit, settings[field] === null ? 'assumed' : 'typed');
  };
  const { ufh, radiators } = design.emitters;
  const calculatesRooms = project.layouts.some(({ rooms }) =>
    rooms.some((room) => lossSourceOf(room) === 'calculated'),
  );
  const rating = settings.radiatorRatedWm === null ? '75/65' : settings.radiatorRating;
  const leakage: EmitterNumber[] = settings.n50PerH === null ? ['permeabilityM3hM2'] : ['n50PerH', 'shielding'];
  return present<[Phrase, Assumption[]]>(
    calculatesRooms && [emitterSettingsText.losses, [...EMITTER_FIELDS.losses, ...leakage].map(line)],
    ufh && [
      draftText.ufh,
      [
        figure(
          emitterNumberNames.floorSupplyC,
          ufh.supplyC,
          'C',
          ufh.supply.override === null ? 'calculated' : 'typed',
        ),
        ...EMITTER_FIELDS.floor.map(line),
        choice(emitterSettingsText.pipe, floorPipeName(settings.floorPipe)),
        choice(emitterSettingsText.restCovering, locale.t(coveringNames[settings.restCovering])),
      ],
    ],
    radiators && [
      draftText.radiators,
      present(
        ...EMITTER_FIELDS.radiators.map(line),
        choice(emitterSettingsText.rating, `${rating}/20`),
        !ufh && line('supplyLenM'),
      ),
    ],
  );
}

function networkLines(job: Job): Assumption[] {
  const { network, apartments } = job.project;
  const { t } = job.locale;
  const { figure, choice, typedOr } = linesFor(job);
  const risers = riserCountOf(apartments, network).value;
  const inUse = { ...network, mains: network.mains && mainCountOf(network, risers) };
  return [
    choice(networkChoiceNames.plantRoom, t(plantRoomNames[network.plantRoom])),
    figure(networkChoiceNames.risers, risers, 'none', network.risers === null ? 'calculated' : 'typed'),
    ...SERIES_SETTINGS.map((name) => choice(networkChoiceNames[name], t(pipeSeriesNames[network[name]]))),
    ...(Object.keys(NETWORK_RULES) as NetworkAssumption[]).map((name) =>
      typedOr(networkAssumptionNames[name], inUse[name], NETWORK_RULES[name]),
    ),
  ];
}

function plantLines(job: Job): Assumption[] {
  const { project, design, locale } = job;
  const { figure, choice } = linesFor(job);
  return [
    choice(plantText.fluid, locale.t(fluidNames[project.plant.fluid])),
    ...numbersInUse(project, design.plant).map(({ field, value, typed }) => {
      const untyped = calculatedValue(design.plant, field) === null ? 'assumed' : 'calculated';
      return figure(plantNumberNames[field], value, PLANT_RULES[field].unit, typed ? 'typed' : untyped);
    }),
  ];
}

function assumptionRows(job: Job): Row[] {
  const { locale } = job;
  const groups = present<[Phrase, Assumption[]]>(
    [editorText.climate, climateLines(job)],
    [reportText.boilersAndTanks, boilerLines(job)],
    ...emitterGroups(job),
    circuitsOf(job).length > 0 && [sectionText.network, networkLines(job)],
    [networkChoiceNames.plantRoom, plantLines(job)],
  );
  return groups.flatMap(([title, lines]): Row[] => [
    { group: locale.t(title) },
    ...lines.map(({ label, value, origin }): Cell[] => {
      const typed = origin === 'typed';
      const source: Cell = { value: locale.t(ORIGINS[origin]), tone: typed ? 'typed' : 'muted' };
      return [label, typed ? { value, tone: 'typed' } : value, source];
    }),
  ]);
}

const hasOverride = (room: Room): boolean =>
  (room.heatLossW ?? room.spacingCm ?? room.circuits ?? room.radiatorCount ?? room.radiatorLengthMm) !== null;

/** Counted on the pipes, since a typed size may outlive its pipe. */
function typedSegmentCount(solution: Solution): number {
  const inFlats = solution.flats.flatMap((_, flat) => {
    const balance = typedSizesIn(solution, flat) && flatBalance(solution, flat);
    return balance ? flatSegments(balance) : [];
  });
  return trunkSegments(solution)
    .concat(inFlats)
    .filter(({ typed }) => typed).length;
}

function overrideRows(job: Job): Cell[][] {
  const { project, design, locale } = job;
  const { t, quantity } = locale;
  const { loads, boilers, tank, climate, emitters, plant } = design;
  const row = (label: string, calculated: string, used: string): Cell[] => [
    label,
    calculated,
    { value: used, tone: 'typed' },
  ];
  const typed = (label: Phrase, calculated: number | null, override: number | null, unit: Unit): Cell[] | null =>
    override === null
      ? null
      : row(t(label), calculated === null ? '–' : quantity(q(calculated, unit)), quantity(q(override, unit)));
  const replaced = (label: Phrase, result: Overridable | undefined, unit: Unit): Cell[] | null =>
    result ? typed(label, result.calculated, result.override, unit) : null;

  const capacities = installedEquipment(design.equipment)
    .filter(({ kind }) => kind !== 'boiler' && kind !== 'tank')
    .flatMap((item) =>
      item.capacities.map(({ code, calculated, override, rule }) => {
        const shown = (value: number): string => figureText(code, q(value, rule.unit), locale);
        const label = `${item.tag} ${equipmentName(item, locale)}: ${t(figureNames[code])}`;
        return override === null ? null : row(label, shown(calculated), shown(override));
      }),
    );
  const layoutsInUse = new Set(project.apartments.map(({ layoutId }) => layoutId));
  const rooms = sumOf(project.layouts, ({ id, rooms: all }) =>
    layoutsInUse.has(id) ? all.filter(hasOverride).length : 0,
  );
  const sizes = sumOf(circuitsOf(job), ({ solution }) => typedSegmentCount(solution));
  return present(
    typed(buildingText.outdoor, climate.place.designOutdoorC, project.outdoorOverrideC, 'C'),
    replaced(buildingText.heatLoad, loads.loadKw, 'kW'),
    replaced(draftText.boilerCount, boilers.count, 'none'),
    replaced(draftText.boilerSize, boilers.unitKw, 'kW'),
    tank && typed(draftText.tankNeed, tank.calculatedNeedL, project.tankNeedOverrideL, 'L'),
    replaced(draftText.tankCount, tank?.size?.count, 'none'),
    replaced(draftText.tankSize, tank?.size?.litres, 'L'),
    replaced(draftText.reheatPower, tank?.size?.reheatKw, 'kW'),
    replaced(emitterNumberNames.floorSupplyC, emitters.ufh?.supply, 'C'),
    replaced(plantNumberNames.boilerSupplyC, plant.water.boilerSupplyC, 'C'),
    replaced(plantNumberNames.boilerReturnC, plant.water.boilerReturnC, 'C'),
    tank && replaced(plantNumberNames.coldWaterBar, plant.coldWaterBar, 'bar'),
    ...capacities,
    rooms > 0 && row(t(reportText.typedRooms), '', t(reportText.typedRoomCount, { count: rooms })),
    sizes > 0 && row(t(reportText.typedSizes), '', t(reportText.typedSizeCount, { count: sizes })),
  );
}

export function assumptionsChapter(job: Job): Block[] {
  const { t } = job.locale;
  const overrides = overrideRows(job);
  const item = { title: t(columnText.item) };
  const figures = (title: Phrase) => ({ title: t(title), right: true });
  return [
    heading(t(reportText.overrides)),
    overrides.length > 0
      ? table({ columns: [item, figures(commonText.calculated), figures(columnText.used)], rows: overrides })
      : remark(t(reportText.noOverrides)),
    heading(t(commonText.assumptions)),
    leadIn(t(reportText.assumptionsNote)),
    table({ columns: [item, figures(columnText.value), figures(columnText.source)], rows: assumptionRows(job) }),
  ];
}
