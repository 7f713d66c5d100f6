import { placeName } from '@/core/data/places';
import type { Design } from '@/core/design/design';
import { CIRCUIT_KEYS } from '@/core/design/network/types';
import { withOneBoilerOut } from '@/core/design/plant/boilerRoom';
import { installedEquipment, systemVessels, tagRange } from '@/core/design/plant/equipment';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { equipmentName, equipmentSteps, equipmentSummary } from '@/i18n/equipment';
import { cureText, findingText, missingText } from '@/i18n/findings';
import { boilersText, buildingSummary, tanksText } from '@/i18n/names';
import { statusText } from '@/i18n/text/common';
import { networkCircuitNames } from '@/i18n/text/network';
import { regulationHeading, regulationText } from '@/i18n/text/regulations';
import { stepLine } from '@/i18n/working';

import { english } from './input';

const { quantity, t } = english;

function table(rows: string[][]): string[] {
  const widths = rows[0]?.map((_, column) => Math.max(...rows.map((row) => row[column]!.length))) ?? [];
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]!))
      .join('  ')
      .trimEnd(),
  );
}

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', title, ...lines.map((line) => `  ${line}`)] : [];
}

function summary(project: Project, { climate, loads, boilers, tank }: Design): string[] {
  const oneOut = withOneBoilerOut(boilers);
  return [
    project.name,
    `${placeName(climate.place)} · ${quantity(q(climate.outdoorC, 'C'))} · ${buildingSummary(project.apartments, english)}`,
    ...table([
      ['Heat load', quantity(q(loads.loadKw.value, 'kW'))],
      ['Boilers', `${boilersText(boilers, english)}, reserve ${quantity(q(boilers.reservePct, 'pct'))}`],
      ['One out', `${quantity(q(oneOut.kw, 'kW'))}, ${quantity(q(oneOut.sharePct, 'pct'))} of the heat load`],
      ...(tank?.size ? [['Tanks', tanksText(tank, english)]] : []),
    ]),
  ];
}

function pipes({ network }: Design): string[] {
  const circuits = CIRCUIT_KEYS.flatMap((key) => {
    const circuit = network[key];
    if (!circuit) return [];
    const path = `critical path ${quantity(q(circuit.dropKpa, 'kPa'))}`;
    const line = `${quantity(q(circuit.flowM3h, 'm3h'))} · main ${circuit.mainSize.label} · ${path}`;
    return [[t(networkCircuitNames[key]), line]];
  });
  const lengths = network
    .totals()
    .pipes.map(({ size, lengthM }) => [`${size.series} ${size.label}`, quantity(q(lengthM, 'm'))]);
  return table([...circuits, ...lengths]);
}

function pressures({ equipment }: Design): string[] {
  const stated = {
    systemVolume: 'water',
    precharge: 'pre-charge',
    fill: 'cold fill',
    setting: 'valve',
    rating: 'parts rated for',
  } as const;
  return table(
    systemVessels(equipment).flatMap(({ tag, figures }) => {
      const parts = Object.entries(stated).flatMap(([code, name]) => {
        const figure = figures[code as keyof typeof stated];
        return figure ? `${name} ${quantity(figure)}` : [];
      });
      return parts.length > 0 ? [[tag, parts.join(' · ')]] : [];
    }),
  );
}

function workings({ equipment }: Design): string[] {
  return installedEquipment(equipment).flatMap((item) =>
    section(`${tagRange(item)} ${equipmentName(item, english)}`, equipmentSteps(item, english).map(stepLine)),
  );
}

export function designText(project: Project, design: Design, working: boolean): string {
  const schedule = installedEquipment(design.equipment).map((item) => [
    tagRange(item),
    equipmentName(item, english),
    equipmentSummary(item, english) || '-',
    t(statusText[item.status]),
  ]);
  const findings = design.findings.flatMap((item) => [
    `${item.severity}: ${findingText(item, english)}`,
    ...item.cures.map((cure) => `  cure: ${cureText(cure, english)}`),
  ]);
  return [
    ...summary(project, design),
    ...section('Equipment', table(schedule)),
    ...section('Pressures', pressures(design)),
    ...section('Pipes', pipes(design)),
    ...section('Findings', [...design.missing.map((item) => `missing: ${missingText(item, english)}`), ...findings]),
    ...section(
      t(regulationHeading),
      design.plant.regulations.map((code) => t(regulationText[code])),
    ),
    ...(working ? workings(design) : []),
  ].join('\n');
}
