import type { Design } from '@/core/design/design';
import { CIRCUIT_KEYS } from '@/core/design/network/types';
import type { FluidProperties } from '@/core/formulas/fluid';
import { gradientPaM } from '@/core/formulas/friction';
import { highestBy } from '@/core/lists';
import type { Project } from '@/core/project/project';

import { inpCircuit, type InpCircuit, type InpNode, type InpPipe } from './inpModel';

/** EPANET states viscosity as a multiple of 1.1e-5 ft²/s. */
const EPANET_VISCOSITY_M2S = 1.1e-5 * 0.3048 ** 2;
/** Above the highest node, so that the solver meets no negative pressure. */
const VESSEL_MARGIN_M = 10;
/** EPANET refuses a pipe without length. */
const SHORTEST_M = 0.001;
/** Accuracy is relative to all flows together, so by itself it stops before a tiny one has settled. */
const FLOW_CHANGE_SHARE = 0.01;
const CIRCUIT_GAP = 20;
const TITLE_LENGTH = 60;

const NOTES = [
  'Preliminary design: the balanced heating network at design flow, one closed loop for each circuit.',
  'Links L<unit>-<n> are underfloor loops and R<unit>-<n> radiators; -S- is supply and -R- return.',
  'Valves are fixed loss coefficients. A reservoir stands for the expansion vessel.',
  'Heads are metres of water column (9.81 kPa), as in the design, so lengths and loss coefficients are',
  'multiplied by density / 1000. EPANET takes one viscosity: with two circuits it is the underfloor',
  "circuit's, and the radiator pipes have the length that gives their friction at their own temperature.",
  "Each pipe's comment has its real length in m, its design flow in m3/h and its valve's Kv.",
];

const figure = (value: number): string => String(Number(value.toPrecision(7)));
const line = (...cells: (string | number)[]): string =>
  cells.map((cell) => (typeof cell === 'number' ? figure(cell) : cell)).join('\t');

/** One line that can start neither a section nor a comment. */
function titleOf({ name }: Project): string {
  return `Project: ${[...name.replace(/[\u0000-\u001f\u007f-\u009f\u2028\u2029;"[\]]+/g, ' ')].slice(0, TITLE_LENGTH).join('')}`;
}

const kinematicViscosity = ({ viscosityPaS, densityKgM3 }: FluidProperties): number => viscosityPaS / densityKgM3;

function pipeLine(pipe: InpPipe, fluid: FluidProperties, fileFluid: FluidProperties): string {
  const { id, from, to, bore, lengthM, flowM3h, kv } = pipe;
  // EPANET's loss in metres is that of a fluid with the file's viscosity and a density of 1,000.
  const solved = { ...fileFluid, densityKgM3: 1000, viscosityPaS: 1000 * kinematicViscosity(fileFluid) };
  const solvedLengthM = (lengthM * gradientPaM(flowM3h, bore, fluid)) / gradientPaM(flowM3h, bore, solved);
  const zeta = (pipe.zeta * fluid.densityKgM3) / 1000;
  const comment = `;L=${figure(lengthM)} Q=${figure(flowM3h)}${kv === undefined ? '' : ` Kv=${figure(kv)}`}`;
  return line(id, from, to, Math.max(solvedLengthM, SHORTEST_M), bore.boreMm, bore.roughnessMm, zeta, 'Open', comment);
}

function highest(nodes: readonly InpNode[], measure: 'x' | 'elevationM'): number {
  return highestBy(nodes, (node) => node[measure])[measure];
}

function smallestFlowM3h(circuits: readonly InpCircuit[]): number {
  const pipes = circuits.flatMap((circuit) => circuit.pipes);
  return highestBy(pipes, ({ flowM3h }) => -flowM3h).flowM3h;
}

function circuitsOf({ network, emitters, plant }: Design): InpCircuit[] {
  const circuits: InpCircuit[] = [];
  for (const key of CIRCUIT_KEYS) {
    const circuit = network[key];
    const pump = plant.circuits[key]?.pump;
    if (!circuit || !pump) continue;
    const leftX = circuits[0] ? highest(circuits[0].junctions, 'x') + CIRCUIT_GAP : 0;
    circuits.push(inpCircuit(circuit, pump.headM, emitters.ufh?.pipe ?? null, leftX));
  }
  return circuits;
}

/** The balanced network as an EPANET input file; null for a project without a loop or a radiator. */
export function writeInp(project: Project, design: Design): string | null {
  const circuits = circuitsOf(design);
  const fileFluid = circuits[0]?.network.fluid;
  if (!fileFluid) return null;
  const section = (name: string, columns: string[], linesOf: (circuit: InpCircuit) => string[]): string =>
    `[${name}]\n;${line(...columns)}\n${circuits.flatMap(linesOf).join('\n')}\n`;

  return [
    `[TITLE]\n${titleOf(project)}\n${NOTES.map((note) => `;${note}\n`).join('')}`,
    section('JUNCTIONS', ['ID', 'Elevation'], ({ junctions }) =>
      junctions.map(({ id, elevationM }) => line(id, elevationM)),
    ),
    section('RESERVOIRS', ['ID', 'Head'], ({ vessel, junctions }) => [
      line(vessel.id, highest(junctions, 'elevationM') + VESSEL_MARGIN_M),
    ]),
    section('PIPES', ['ID', 'From', 'To', 'Length', 'Diameter', 'Roughness', 'MinorLoss', 'Status'], (circuit) =>
      circuit.pipes.map((pipe) => pipeLine(pipe, circuit.network.fluid, fileFluid)),
    ),
    section('PUMPS', ['ID', 'From', 'To', 'Parameters'], ({ pump, vessel }) => [
      line(pump.id, vessel.id, pump.to, `HEAD ${pump.id}`),
    ]),
    section('CURVES', ['ID', 'Flow', 'Head'], ({ pump, network }) => [line(pump.id, network.flowM3h, pump.headM)]),
    [
      '[OPTIONS]',
      line('Units', 'CMH'),
      line('Headloss', 'D-W'),
      line('Viscosity', kinematicViscosity(fileFluid) / EPANET_VISCOSITY_M2S),
      line('Trials', 200),
      line('Accuracy', 0.00001),
      line('FlowChange', smallestFlowM3h(circuits) * FLOW_CHANGE_SHARE),
      '',
    ].join('\n'),
    `[TIMES]\n${line('Duration', 0)}\n`,
    section('COORDINATES', ['Node', 'X', 'Y'], ({ vessel, junctions }) =>
      [vessel, ...junctions].map(({ id, x, y }) => line(id, x, y)),
    ),
    '[END]\n',
  ].join('\n');
}
