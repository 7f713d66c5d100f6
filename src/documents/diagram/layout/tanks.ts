import { port, slot, type Part, type PlanBuilder } from '@/documents/diagram/graph';

import { drawnCount, FLOW_Y, RETURN_Y, type PlantOutline, type Takeoff } from './outline';

const PITCH = 236;
const TANK_Y = 720;
const HOT_Y = 520;
const RECIRCULATION_Y = 598;
const COIL_IN_Y = TANK_Y + 5;
const COIL_OUT_Y = TANK_Y + 55;
export const COLD_Y = 872;

interface Bay {
  tank: Part;
  /** The coil's own shut-off valves, which a single tank does without. */
  inlet: Part[];
  outlet: Part[];
  hot: Part;
  cold: Part;
}

function addBay(sheet: PlanBuilder, index: number, x: number, shared: boolean, last: boolean): Bay {
  const tank = sheet.equipment(`tank:${index + 1}`, index === 0 ? 'tank' : 'pairedTank', x, TANK_Y);
  const own = sheet.with(tank);
  own.caption(tank, slot(x, TANK_Y - 52, 'middle', 76));
  const hot = sheet.tee(x, HOT_Y);
  own.join('hot', port(tank, 'hot'), own.place('valve', x, 620, 'up'), hot);

  const cold = sheet.tee(x + 70, COLD_Y);
  const safetyTee = own.tee(x + 70, COIL_OUT_Y);
  const safetyValve = own.equipment('safetyValve:tank', 'safetyValve', x + 70, COIL_OUT_Y - 26);
  own.caption(safetyValve, last ? slot(x + 106, 754, 'start', 56, 'around') : slot(x + 74, 718, 'middle', 44), !last);
  own.branch('cold', safetyTee, safetyValve);
  own.join('cold', cold, own.place('valve', x + 70, 800, 'up'), safetyTee, port(tank, 'cold'));
  const inlet = shared ? [own.place('valve', x - 68, COIL_IN_Y)] : [];
  const outlet = shared ? [own.place('valve', x - 68, COIL_OUT_Y, 'left')] : [];
  return { tank, inlet, outlet, hot, cold };
}

/** The charging circuit drops from the headers. A second tank is reached under the first. */
function addCharging(sheet: PlanBuilder, [first, second]: readonly [Bay, Bay?], backX: number): Takeoff {
  const x = backX + 40;
  const takeoff = { flow: sheet.tee(x, FLOW_Y), return: sheet.tee(backX, RETURN_Y) };
  const pump = sheet.equipment('pump:tank', 'pump', x, 560, 'down');
  const set = sheet.with(pump);
  sheet.caption(pump, slot(x + 24, 566, 'start', 88, 'around'));
  sheet.note('size:tank', slot(x + 10, 664, 'start', 54));
  const discharge = [set.place('checkValve', x, 594, 'down'), set.place('valve', x, 624, 'down')];
  const [flowTee, backTee] = [sheet.tee(x, COIL_IN_Y), sheet.tee(backX, COIL_OUT_Y)];
  sheet.join('flow', takeoff.flow, sheet.place('valve', x, 520, 'down'), pump, ...discharge, flowTee);
  sheet.join('flow', flowTee, ...first.inlet, port(first.tank, 'coilIn'));
  sheet.join('return', port(first.tank, 'coilOut'), ...first.outlet, backTee);
  sheet.join('return', backTee, sheet.place('valve', backX, 520, 'up'), takeoff.return);
  if (second) {
    const riserX = second.tank.at.x - 116;
    const [flowUnder, backUnder] = [
      [sheet.tee(x, 826), sheet.tee(riserX, 826)],
      [sheet.tee(riserX + 20, 846), sheet.tee(backX, 846)],
    ];
    sheet.join('flow', flowTee, ...flowUnder, ...second.inlet, port(second.tank, 'coilIn'));
    sheet.join('return', port(second.tank, 'coilOut'), ...second.outlet, ...backUnder, backTee);
  }
  return takeoff;
}

function addRecirculation(sheet: PlanBuilder, bays: readonly Bay[], farthestTap: Part): void {
  const x = bays[0]!.tank.at.x;
  const pump = sheet.equipment('pump:recirculation', 'pump', x + 168, RECIRCULATION_Y, 'left');
  const set = sheet.with(pump);
  sheet.caption(pump, slot(x + 168, RECIRCULATION_Y - 28, 'middle', 110, 'up'));
  const inlet = set.place('valve', x + 206, RECIRCULATION_Y, 'left');
  const discharge = [
    set.place('checkValve', x + 132, RECIRCULATION_Y, 'left'),
    set.place('valve', x + 102, RECIRCULATION_Y, 'left'),
  ];
  const tee = sheet.tee(x + 76, TANK_Y - 40);
  sheet.join('recirculation', farthestTap, inlet, pump, ...discharge, tee);
  for (const { tank } of bays) sheet.join('recirculation', tee, port(tank, 'recirc'));
}

/** Hot water, under the headers and to the right of `x`. `coldTees` wait for the mains, from left to right. */
export function addTanks(sheet: PlanBuilder, outline: PlantOutline, x: number): { takeoff: Takeoff; coldTees: Part[] } {
  const count = drawnCount(outline, 'tanks');
  const firstX = x + 160;
  const bays = Array.from({ length: count }, (_, index) =>
    addBay(sheet, index, firstX + index * PITCH, outline.tanks > 1, index === count - 1),
  );
  const first = bays[0]!;
  if (outline.tanks > count) {
    sheet.with(first.tank).typical({ left: firstX - 90, top: 630, right: firstX + 170, bottom: 846 });
    sheet.with(first.tank).note('tankCount', slot(firstX - 82, 836, 'start', 140));
  }

  const endX = firstX + (count === 1 ? 240 : 280);
  const farthestTap = outline.installed.includes('pump:recirculation') ? [sheet.tee(endX, HOT_Y)] : [];
  sheet.join('hot', ...bays.map(({ hot }) => hot), ...farthestTap, sheet.place('taps', endX + 48, HOT_Y));
  sheet.note('taps', slot(endX + 50, HOT_Y + 40, 'middle', 80));
  if (farthestTap[0]) addRecirculation(sheet, bays, farthestTap[0]);
  if (outline.switchedOff.includes('pump:recirculation'))
    sheet.switchedOff('pump:recirculation', 'pump', firstX + 140, 546);
  return { takeoff: addCharging(sheet, [first, bays[1]], x), coldTees: bays.map(({ cold }) => cold) };
}
