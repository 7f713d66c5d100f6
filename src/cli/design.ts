import { Command } from 'commander';

import { placeName } from '@/core/data/places';
import { designOf, type Design } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { findingText, missingText } from '@/i18n/findings';
import { buildingSummary, countTimes } from '@/i18n/names';

import { english } from './input';
import { loadProject } from './projectFile';

function designJson({ loads, boilers, tank, findings, missing }: Design): object {
  return {
    loadKw: loads.loadKw.value,
    boilers: { count: boilers.count.value, unitKw: boilers.unitKw.value, reservePct: boilers.reservePct },
    tank: tank?.size ? { count: tank.size.count.value, litres: tank.size.litres.value } : null,
    findings: findings.map((item) => ({ code: item.code, severity: item.severity, text: findingText(item, english) })),
    missing: missing.map((item) => ({ code: item.code, text: missingText(item, english) })),
  };
}

function designLines(project: Project, { climate, loads, boilers, tank, findings, missing }: Design): string[] {
  const { quantity } = english;
  return [
    project.name,
    `${placeName(climate.place)} · ${quantity(q(climate.outdoorC, 'C'))} · ${buildingSummary(project.apartments, english)}`,
    `Heat load  ${quantity(q(loads.loadKw.value, 'kW'))}`,
    `Boilers    ${countTimes(boilers.count.value, q(boilers.unitKw.value, 'kW'), english)}, reserve ${quantity(q(boilers.reservePct, 'pct'))}`,
    ...(tank?.size ? [`Tanks      ${countTimes(tank.size.count.value, q(tank.size.litres.value, 'L'), english)}`] : []),
    ...missing.map((item) => `missing: ${missingText(item, english)}`),
    ...findings.map((item) => `${item.severity}: ${findingText(item, english)}`),
  ];
}

export function designCommand(): Command {
  return new Command('design')
    .description('size the plant of a project file')
    .argument('<file>', 'a project file, or - for standard input')
    .option('--json', 'print JSON, unrounded')
    .action((path: string, options: { json?: boolean }) => {
      const project = loadProject(path);
      const design = designOf(project);
      const lines = options.json ? [JSON.stringify(designJson(design))] : designLines(project, design);
      console.log(lines.join('\n').replaceAll('\u00a0', ' '));
    });
}
