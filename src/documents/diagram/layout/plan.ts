import { PlanBuilder, port, slot, type Plan } from '@/documents/diagram/graph';

import { addBoilers } from './boilers';
import { addCircuits, addSpare } from './circuits';
import { addMains } from './mains';
import { FLOW_Y, type PlantOutline, type Takeoff } from './outline';
import { addTanks } from './tanks';
import { addTransfer } from './transfer';

const flowTees = (takeoffs: readonly Takeoff[]) => takeoffs.map(({ flow }) => flow);
/** Return water runs from right to left. */
const returnTees = (takeoffs: readonly Takeoff[]) => takeoffs.map((takeoff) => takeoff.return).reverse();

/** Sources on the left and consumers on the right; heating above the headers and tap water below them. */
export function planOf(outline: PlantOutline): Plan {
  const sheet = new PlanBuilder();
  const boilers = addBoilers(sheet, outline);
  const { unit, fillTees, ...runs } = addTransfer(sheet, outline, boilers.last);
  const { x } = unit.at;
  const circuits = addCircuits(sheet, outline, x + 310);
  const tanks = outline.installed.includes('tank:1') ? addTanks(sheet, outline, x + 236) : null;
  if (outline.switchedOff.includes('tank:1')) sheet.switchedOff('tank:1', 'tank', x + 330, 610);
  addMains(sheet, x, fillTees, tanks?.coldTees ?? []);

  const consumers = tanks ? [tanks.takeoff, ...circuits] : circuits;
  if (consumers.length === 0) consumers.push(addSpare(sheet, x + 250));
  sheet.join('flow', ...flowTees(boilers.takeoffs), ...runs.primaryFlow, port(unit, 'priIn'));
  sheet.join('return', port(unit, 'priOut'), ...runs.primaryReturn, ...returnTees(boilers.takeoffs));
  sheet.join('flow', port(unit, 'secOut'), ...runs.secondaryFlow, ...flowTees(consumers));
  sheet.join('return', ...returnTees(consumers), ...runs.secondaryReturn, port(unit, 'secIn'));
  sheet.note('primaryHeader', slot(boilers.last.at.x + 30, FLOW_Y + 22, 'start', 72));
  sheet.note('secondaryHeader', slot(x + 128, FLOW_Y + 22, 'start', 84));
  return sheet.plan;
}
