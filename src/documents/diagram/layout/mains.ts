import { slot, type Part, type PlanBuilder } from '@/documents/diagram/graph';

import { COLD_Y } from './tanks';

const FILL_Y = 716;
const FILL_BRANCH_Y = 682;

function fillValves(sheet: PlanBuilder, { at }: Part): Part[] {
  return [sheet.place('checkValve', at.x, 584, 'up'), sheet.place('shutValve', at.x, 546, 'up')];
}

/** Softened water, through the backflow preventer, to each body of heating water. */
function addFill(sheet: PlanBuilder, x: number, source: Part, [building, primary]: readonly Part[]): void {
  const symbols = ['valve', 'strainer', 'backflowPreventer', 'waterMeter', 'softener'] as const;
  const train = symbols.map((symbol, index) => sheet.place(symbol, x - 120 + index * 52, FILL_Y));
  sheet.note('fill', slot(x - 130, FILL_Y + 32, 'start', 190));
  const riser = sheet.tee(building!.at.x, primary ? FILL_BRANCH_Y : FILL_Y);
  sheet.join('cold', source, ...train, ...(primary ? [sheet.tee(riser.at.x, FILL_Y)] : []), riser);
  sheet.join('cold', riser, ...fillValves(sheet, building!), building!);
  if (primary) sheet.join('cold', riser, ...fillValves(sheet, primary), primary);
}

function addTankFeed(sheet: PlanBuilder, x: number, source: Part, coldTees: readonly Part[]): void {
  const symbols = ['valve', 'reducer', 'checkValve', 'valve'] as const;
  const train = symbols.map((symbol, index) => sheet.place(symbol, x - 120 + index * 46, COLD_Y));
  const tee = sheet.tee(x + 76, COLD_Y);
  const vessel = sheet.equipment('expansion:potable', 'vessel', x + 76, COLD_Y - 80, 'up');
  sheet.caption(vessel, slot(x + 110, COLD_Y - 76, 'start', 96, 'around'));
  sheet.branch('cold', tee, sheet.with(vessel).place('lockedValve', x + 76, COLD_Y - 26, 'up'), vessel);
  sheet.join('cold', source, ...train, tee, ...coldTees);
}

/** Cold water enters under the separator or exchanger, which stands at `x`. */
export function addMains(sheet: PlanBuilder, x: number, fillTees: readonly Part[], coldTees: readonly Part[]): void {
  const entry = sheet.place('entry', x - 216, FILL_Y);
  sheet.note('mains', slot(x - 216, FILL_Y - 16, 'middle', 100));
  if (coldTees.length === 0) return addFill(sheet, x, entry, fillTees);
  const tee = sheet.tee(x - 164, FILL_Y);
  sheet.join('cold', entry, tee);
  addFill(sheet, x, tee, fillTees);
  addTankFeed(sheet, x, tee, coldTees);
}
