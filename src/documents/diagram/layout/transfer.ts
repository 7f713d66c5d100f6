import type { EquipmentKey } from '@/core/design/plant/equipment';
import { port, slot, type Part, type PlanBuilder } from '@/documents/diagram/graph';

import { BOILER_Y } from './boilers';
import { FLOW_Y, RETURN_Y, type PlantOutline } from './outline';

const MIDDLE_Y = (FLOW_Y + RETURN_Y) / 2;
const CAPTION_Y = 626;

/** What stands between the boilers and the building. Each list is in the direction of flow. */
export interface Transfer {
  unit: Part;
  primaryFlow: Part[];
  primaryReturn: Part[];
  secondaryFlow: Part[];
  secondaryReturn: Part[];
  /** Where each body of heating water is filled, the building's first. */
  fillTees: Part[];
}

function addVessel(sheet: PlanBuilder, key: EquipmentKey, x: number): Part {
  const tee = sheet.tee(x, RETURN_Y);
  sheet.branch('return', tee, sheet.place('gauge', x, RETURN_Y - 26, 'up'));
  const vessel = sheet.equipment(key, 'vessel', x, 578, 'down');
  sheet.caption(vessel, slot(x, CAPTION_Y, 'middle', 76));
  sheet.branch('return', tee, sheet.with(vessel).place('lockedValve', x, 522, 'down'), vessel);
  return tee;
}

function addVent(sheet: PlanBuilder, x: number): Part {
  const tee = sheet.tee(x, FLOW_Y);
  sheet.branch('flow', tee, sheet.place('airVent', x, FLOW_Y - 22, 'up'));
  return tee;
}

/** The common flow sensor, and the controller that fires the boilers from it and from the weather. */
function addControls(sheet: PlanBuilder, x: number, boiler: Part): Part {
  const tee = sheet.tee(x, FLOW_Y);
  const sensor = sheet.place('sensor', x, FLOW_Y - 26, 'up');
  const controller = sheet.place('controller', x, BOILER_Y);
  sheet.branch('flow', tee, sensor);
  sheet.branch('control', port(sensor, 'wire'), port(controller, 'sensor'));
  sheet.branch('control', port(controller, 'outdoor'), sheet.place('outdoorSensor', x, BOILER_Y - 48, 'up'));
  sheet.branch('control', port(controller, 'boilers'), port(boiler, 'busIn'));
  sheet.note('controller', slot(x - 32, BOILER_Y - 8, 'end', 110));
  return tee;
}

function addSeparator(sheet: PlanBuilder, x: number): Part {
  const unit = sheet.equipment('separator', 'separator', x, MIDDLE_Y);
  const own = sheet.with(unit);
  own.branch('flow', port(unit, 'vent'), own.place('airVent', x, MIDDLE_Y - 90, 'up'));
  own.branch('drain', port(unit, 'drain'), own.place('shutValve', x, 548, 'down'), own.place('drain', x, 578, 'down'));
  own.caption(unit, slot(x, CAPTION_Y - 18, 'middle', 128));
  return unit;
}

export function addTransfer(sheet: PlanBuilder, outline: PlantOutline, boiler: Part): Transfer {
  const exchanger = outline.installed.includes('heatExchanger');
  const x = boiler.at.x + (exchanger ? 220 : 180);
  const sensorTee = addControls(sheet, x + 124, boiler);
  const fill = sheet.tee(x + 160, RETURN_Y);
  const dirtSeparator = sheet.place('dirtSeparator', x + 198, RETURN_Y, 'left');
  const secondaryReturn = [dirtSeparator, fill, addVessel(sheet, 'expansion:main', x + 104)];
  if (!exchanger) {
    if (outline.switchedOff.includes('heatExchanger')) sheet.switchedOff('heatExchanger', 'exchanger', x + 44, 222);
    const unit = addSeparator(sheet, x);
    return { unit, primaryFlow: [], primaryReturn: [], secondaryFlow: [sensorTee], secondaryReturn, fillTees: [fill] };
  }

  if (outline.switchedOff.includes('separator')) sheet.switchedOff('separator', 'separator', x + 4, 216);
  const unit = sheet.equipment('heatExchanger', 'exchanger', x, MIDDLE_Y);
  const own = sheet.with(unit);
  own.caption(unit, slot(x, 544, 'middle', 128));
  own.note('primaryIn', slot(x - 36, FLOW_Y + 25, 'end', 48));
  own.note('primaryOut', slot(x - 36, RETURN_Y - 14, 'end', 48));
  own.note('secondaryOut', slot(x + 36, FLOW_Y + 25, 'start', 48));
  own.note('secondaryIn', slot(x + 36, RETURN_Y - 14, 'start', 48));
  const safetyTee = own.tee(x + 64, FLOW_Y);
  const safetyValve = own.equipment('safetyValve:secondary', 'safetyValve', x + 64, FLOW_Y - 28);
  own.caption(safetyValve, slot(x + 72, FLOW_Y - 60, 'middle', 70, 'up'));
  own.branch('flow', safetyTee, safetyValve);
  const primaryFill = sheet.tee(x - 160, RETURN_Y);
  return {
    unit,
    primaryFlow: [addVent(sheet, x - 124), own.place('valve', x - 88, FLOW_Y), own.place('strainer', x - 54, FLOW_Y)],
    primaryReturn: [
      own.place('valve', x - 54, RETURN_Y, 'left'),
      addVessel(sheet, 'expansion:primary', x - 104),
      primaryFill,
    ],
    secondaryFlow: [safetyTee, sensorTee, addVent(sheet, x + 160)],
    secondaryReturn,
    fillTees: [fill, primaryFill],
  };
}
