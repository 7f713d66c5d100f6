import type { EquipmentKey } from '@/core/design/plant/equipment';
import { port, slot, type CircuitName, type Part, type PlanBuilder } from '@/documents/diagram/graph';
import type { SymbolName } from '@/documents/diagram/symbols/symbols';

import { FLOW_Y, RETURN_Y, type PlantOutline, type Takeoff } from './outline';

interface Circuit {
  name: CircuitName;
  emitter: EquipmentKey;
  symbol: SymbolName;
}

const CIRCUITS: readonly Circuit[] = [
  { name: 'radiators', emitter: 'radiators', symbol: 'radiator' },
  { name: 'ufh', emitter: 'manifold:ufh', symbol: 'manifold' },
];

const PITCH = 220;
/** Between a circuit's flow and return. */
const GAUGE = 70;
const EMITTER_Y = 72;
const MIXER_Y = 346;
const THERMOMETER_Y = 216;

/** The emitters of one flat, drawn for all. Its flow and return fittings are in the direction of flow. */
function addFlat(
  sheet: PlanBuilder,
  circuit: Circuit,
  x: number,
  metered: boolean,
): Record<'flow' | 'back', Part[]> & { emitter: Part } {
  const middle = x + GAUGE / 2;
  const emitter = sheet.equipment(circuit.emitter, circuit.symbol, middle, EMITTER_Y);
  const own = sheet.with(emitter);
  own.caption(emitter, slot(middle, metered ? -6 : 18, 'middle', 190, 'up'));
  const valve = own.place('valve', x, 162, 'up');
  if (!metered) return { emitter, flow: [valve], back: [own.place('valve', x + GAUGE, 162, 'down')] };
  own.typical({ left: middle - 80, top: 4, right: middle + 80, bottom: 180 });
  own.note(`flats:${circuit.name}`, slot(middle - 72, 22, 'start', 124));
  return {
    emitter,
    flow: [valve, own.place('strainer', x, 130, 'up')],
    back: [own.place('heatMeter', x + GAUGE, 130, 'down'), own.place('balancingValve', x + GAUGE, 162, 'down')],
  };
}

function addThermometer(sheet: PlanBuilder, x: number, medium: 'flow' | 'return'): Part {
  const tee = sheet.tee(x, THERMOMETER_Y);
  const [reach, facing] = medium === 'flow' ? ([-26, 'left'] as const) : ([26, 'right'] as const);
  sheet.branch(medium, tee, sheet.place('thermometer', x + reach, THERMOMETER_Y, facing));
  return tee;
}

function addCircuit(sheet: PlanBuilder, outline: PlantOutline, circuit: Circuit, x: number): Takeoff {
  const { name } = circuit;
  const backX = x + GAUGE;
  const takeoff = { flow: sheet.tee(x, FLOW_Y), return: sheet.tee(backX, RETURN_Y) };
  const flat = addFlat(sheet, circuit, x, outline.metered);
  const pump = sheet.equipment(`pump:${name}`, 'pump', x, 300, 'up');
  const set = sheet.with(pump);
  sheet.caption(pump, slot(x - 25, 294, 'end', 90, 'around'));
  const flowTee = addThermometer(set, x, 'flow');
  const discharge = [set.place('checkValve', x, 268, 'up'), set.place('valve', x, 240, 'up'), flowTee];
  sheet.join('flow', pump, ...discharge, ...flat.flow, port(flat.emitter, 'flow'));
  sheet.note(`size:${name}`, slot(x + GAUGE / 2, 200, 'middle', 58));
  if (name === 'ufh') {
    const limit = set.place('limitThermostat', x + 28, THERMOMETER_Y);
    sheet.branch('flow', flowTee, limit);
    sheet.branch('control', port(limit, 'wire'), port(pump, 'wire'));
  }

  const inlet = sheet.place('valve', x, 382, 'up');
  const back = [
    ...flat.back,
    addThermometer(sheet, backX, 'return'),
    sheet.place('balancingValve', backX, 268, 'down'),
  ];
  if (outline.installed.includes(`mixer:${name}`)) {
    const mixer = sheet.equipment(`mixer:${name}`, 'mixer', x, MIXER_Y);
    const bypass = sheet.tee(backX, MIXER_Y);
    sheet.caption(mixer, slot(x - 38, MIXER_Y + 8, 'end', 76, 'around'));
    sheet.note(`bypass:${name}`, slot(x + GAUGE / 2 + 1, MIXER_Y + 23, 'middle', 56));
    sheet.join('flow', takeoff.flow, inlet, port(mixer, 'A'));
    sheet.join('flow', port(mixer, 'AB'), pump);
    sheet.join('return', bypass, port(mixer, 'B'));
    back.push(bypass);
  } else {
    sheet.join('flow', takeoff.flow, inlet, pump);
  }
  sheet.join('return', port(flat.emitter, 'return'), ...back, sheet.place('valve', backX, 382, 'down'), takeoff.return);
  return takeoff;
}

/** The heating circuits rise from the headers, from `x` to the right. Those that are off follow, greyed. */
export function addCircuits(sheet: PlanBuilder, outline: PlantOutline, x: number): Takeoff[] {
  const live = CIRCUITS.filter(({ emitter }) => outline.installed.includes(emitter));
  const takeoffs = live.map((circuit, index) => addCircuit(sheet, outline, circuit, x + index * PITCH));
  CIRCUITS.filter(({ emitter }) => outline.switchedOff.includes(emitter)).forEach(({ emitter, symbol }, index) => {
    sheet.switchedOff(emitter, symbol, x + live.length * PITCH - 16, EMITTER_Y + index * 140);
  });
  return takeoffs;
}

/** With nothing to heat, the headers end in shut, capped stubs. */
export function addSpare(sheet: PlanBuilder, x: number): Takeoff {
  const stub = (medium: 'flow' | 'return', y: number): Part => {
    const tee = sheet.tee(x, y);
    sheet.branch(medium, tee, sheet.place('shutValve', x + 24, y), sheet.place('cap', x + 50, y));
    return tee;
  };
  sheet.note('spare', slot(x + 24, 460, 'middle', 110));
  return { flow: stub('flow', FLOW_Y), return: stub('return', RETURN_Y) };
}
