import { port, slot, type Part, type PlanBuilder } from '@/documents/diagram/graph';

import { drawnCount, FLOW_Y, RETURN_Y, type PlantOutline, type Takeoff } from './outline';

const PITCH = 150;
export const BOILER_Y = 150;
const GAS_Y = 46;
const FLUE_Y = 18;
const CONDENSATE_Y = 216;
/** The flue and the condensate leave on the left of the first boiler, which stands at 0. */
const SERVICES_X = -100;

interface Bay extends Takeoff {
  boiler: Part;
  gas: Part;
  flue: Part;
  condensate: Part;
}

/** A boiler with all that is its own. Figures that every bay shares are written once. */
function addBay(sheet: PlanBuilder, index: number, last: boolean): Bay {
  const x = index * PITCH;
  const [flowX, returnX] = [x - 20, x + 20];
  const boiler = sheet.equipment(`boiler:${index + 1}`, 'boiler', x, BOILER_Y);
  const own = sheet.with(boiler);
  own.caption(boiler, slot(x, BOILER_Y - 27, 'middle', 84));

  const flow = sheet.tee(flowX, FLOW_Y);
  const safetyTee = own.tee(flowX, 292);
  const safetyValve = own.equipment('safetyValve:boiler', 'safetyValve', x - 50, 268, 'left');
  own.caption(safetyValve, slot(x - 55, 310, 'middle', 52), index > 0);
  own.branch('flow', safetyTee, safetyValve);
  const checkValve = own.place('checkValve', flowX, 342, 'down');
  own.join('flow', port(boiler, 'flow'), safetyTee, checkValve, own.place('valve', flowX, 376, 'down'), flow);

  const back = sheet.tee(returnX, RETURN_Y);
  const vesselTee = own.tee(returnX, 300);
  const vessel = own.equipment('expansion:boiler', 'smallVessel', x + 50, 334, 'down');
  own.caption(vessel, last ? slot(x + 72, 338, 'start', 72, 'around') : slot(x + 52, 366, 'middle', 44), !last);
  own.branch('return', vesselTee, vessel);
  const pump = own.equipment('pump:boiler', 'pump', returnX, 254, 'up');
  own.caption(pump, slot(x + 44, 258, 'start', last ? 84 : 24, 'around'), !last);
  own.join('return', back, own.place('valve', returnX, 376, 'up'), vesselTee, pump, port(boiler, 'return'));

  const gas = sheet.tee(x - 30, GAS_Y);
  own.join('gas', gas, own.place('valve', x - 30, 76, 'down'), port(boiler, 'gas'));
  const flue = sheet.tee(x + 20, FLUE_Y);
  own.join('flue', port(boiler, 'flue'), flue);
  const condensate = sheet.tee(x - 40, CONDENSATE_Y);
  own.join('drain', port(boiler, 'condensate'), condensate);
  return { boiler, flow, return: back, gas, flue, condensate };
}

/** `bays` run from right to left, as gas, flue gas and condensate do. */
function addServices(sheet: PlanBuilder, bays: readonly Bay[]): void {
  const x = bays[0]!.boiler.at.x + 220;
  const meter = sheet.equipment('gas', 'gasMeter', x, GAS_Y, 'left');
  const train = sheet.with(meter);
  train.caption(meter, slot(x + 10, GAS_Y - 28, 'middle', 170, 'up'));
  const [entry, valve] = [train.place('entry', x + 90, GAS_Y, 'left'), train.place('valve', x + 48, GAS_Y, 'left')];
  const solenoid = train.place('solenoidValve', x - 52, GAS_Y, 'left');
  sheet.join('gas', entry, valve, meter, solenoid, ...bays.map(({ gas }) => gas));

  sheet.join('flue', ...bays.map(({ flue }) => flue), sheet.place('cowl', SERVICES_X, -22, 'up'));
  sheet.note('flue', slot(SERVICES_X + 22, -16, 'start', 120));

  const neutraliser = sheet.place('neutraliser', SERVICES_X, 540, 'down');
  sheet.join(
    'drain',
    ...bays.map(({ condensate }) => condensate),
    neutraliser,
    sheet.place('drain', SERVICES_X, 586, 'down'),
  );
  sheet.note('condensate', slot(SERVICES_X + 22, 540, 'start', 112));
}

/** The cascade, from left to right, and the boiler nearest to the rest of the plant. */
export function addBoilers(sheet: PlanBuilder, outline: PlantOutline): { takeoffs: Takeoff[]; last: Part } {
  const count = drawnCount(outline, 'boilers');
  const bays = Array.from({ length: count }, (_, index) => addBay(sheet, index, index === count - 1));
  const last = bays.at(-1)!.boiler;
  bays.slice(1).forEach(({ boiler }, index) => {
    sheet.branch('control', port(boiler, 'busOut'), port(bays[index]!.boiler, 'busIn'));
  });
  addServices(sheet, [...bays].reverse());
  if (outline.boilers > count) {
    sheet.with(last).typical({ left: -88, top: 58, right: 150, bottom: 396 });
    sheet.with(last).note('boilerCount', slot(142, 78, 'end', 100));
  }
  if (outline.switchedOff.includes('boiler:2')) sheet.switchedOff('boiler:2', 'boiler', SERVICES_X - 76, BOILER_Y);
  return { takeoffs: bays, last };
}
