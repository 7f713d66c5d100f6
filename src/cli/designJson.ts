import type { Design } from '@/core/design/design';
import { CIRCUIT_KEYS } from '@/core/design/network/types';
import { withOneBoilerOut } from '@/core/design/plant/boilerRoom';
import { findEquipment, installedEquipment, systemVessels, type Equipment } from '@/core/design/plant/equipment';
import type { Project } from '@/core/project/project';
import { partsOf } from '@/core/purchasing/parts';
import { equipmentName, equipmentSteps } from '@/i18n/equipment';
import { cureText, findingText, missingText } from '@/i18n/findings';
import { regulationText } from '@/i18n/text/regulations';

import { english } from './input';

function nodeJson(item: Equipment, working: boolean): object {
  return {
    key: item.key,
    type: item.type,
    status: item.status,
    tag: item.tag,
    name: equipmentName(item, english),
    count: item.count,
    need: item.need,
    capacities: item.capacities.map(({ code, need, calculated, value, rule }) => ({
      code,
      unit: rule.unit,
      need,
      suggested: calculated,
      assigned: value,
    })),
    figures: item.figures,
    findings: item.findings.map(({ code }) => code),
    missing: item.missing.map(({ code }) => code),
    ...(working && { working: equipmentSteps(item, english) }),
  };
}

/** The calculated duty of one pump of each kind, before it is rounded up or replaced. */
function pumpsJson(installed: Equipment[]): object[] {
  return installed.flatMap(({ key, type, count, capacities: [flow, head] }) =>
    type === 'pump' && flow && head ? { key, flowM3h: flow.need, headM: head.need, count } : [],
  );
}

/** One for each body of heating water. `nominalL` is what is installed, and null where no vessel can work. */
function vesselsJson(installed: Equipment[]): object[] {
  return systemVessels(installed).map(({ key, count, need, figures }) => ({
    key,
    systemVolumeL: figures.systemVolume?.value ?? null,
    nominalL: figures.volume ? figures.volume.value * count : null,
    prechargeBar: figures.precharge?.value ?? null,
    safetyValveBar: figures.setting?.value ?? null,
    needL: need?.value ?? null,
    fillBar: figures.fill?.value ?? null,
    count,
  }));
}

function circuitsJson({ emitters, network, plant }: Design): object[] {
  return CIRCUIT_KEYS.flatMap((key) => {
    const [water, pipes, room] = [emitters[key], network[key], plant.circuits[key]];
    if (!water || !pipes || !room) return [];
    const { heatKw, supplyC, returnC, flowM3h } = water;
    const drops = { networkDropKpa: pipes.dropKpa, plantDropKpa: room.plantDropKpa };
    return { key, heatKw, supplyC, returnC, flowM3h, main: pipes.mainSize.label, ...drops };
  });
}

export function designJson(project: Project, design: Design, working: boolean): object {
  const { loads, boilers, tank, equipment, network, plant } = design;
  const installed = installedEquipment(equipment);
  return {
    loadKw: loads.loadKw.value,
    boilers: {
      count: boilers.count.value,
      unitKw: boilers.unitKw.value,
      reservePct: boilers.reservePct,
      oneOutKw: withOneBoilerOut(boilers).kw,
      supplyC: plant.water.boilerSupplyC.value,
      returnC: plant.water.boilerReturnC.value,
    },
    tank: tank?.size ? { count: tank.size.count.value, litres: tank.size.litres.value } : null,
    gasM3h: findEquipment(equipment, 'gas')?.need?.value,
    staticHeightM: network.staticHeightM,
    nodes: equipment.map((item) => nodeJson(item, working)),
    pumps: pumpsJson(installed),
    vessels: vesselsJson(installed),
    circuits: circuitsJson(design),
    terminals: network.terminals(),
    parts: partsOf(project, design).map(({ key, quantity, unit, tag }) => ({ key, quantity, unit, tag })),
    findings: design.findings.map((item) => ({
      code: item.code,
      severity: item.severity,
      text: findingText(item, english),
      cures: item.cures.map((cure) => cureText(cure, english)),
    })),
    missing: design.missing.map((item) => ({ code: item.code, text: missingText(item, english) })),
    regulations: plant.regulations.map((code) => ({ code, text: english.t(regulationText[code]) })),
  };
}
