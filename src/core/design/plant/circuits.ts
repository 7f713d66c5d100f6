import type { DesignFinding } from '@/core/design/design';
import type { EmitterCircuit } from '@/core/design/emitters/types';
import { criticalPathSteps } from '@/core/design/network/criticalPath';
import type { CircuitKey, CircuitNetwork } from '@/core/design/network/types';
import { warning } from '@/core/design/results';
import { flowStep } from '@/core/formulas/flow';
import { mixerFlows, mixingSteps } from '@/core/formulas/mixing';
import { kvFor, KVS_SERIES, kvStep, valveDropKpa, valveDropStep } from '@/core/formulas/valve';
import { editPlant, plantValue } from '@/core/project/plant';
import { setting, type Project, type ProjectEdit } from '@/core/project/project';
import { atLeast, exceeds, sameNumber, smallestCovering } from '@/core/tolerance';
import { KPA_PER_MWC, q } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { EquipmentStepCode, PlantFinding, PlantMissing } from './codes';
import type { Equipment, Figures } from './equipment';
import { addedUp, commonDrops, pump, sumStep, type PumpDuty } from './pumps';
import { assign, checkCapacity, disabled, installed, plantField, roundUp, type PlantInputs } from './sizing';
import { radiatorsAlwaysMixed, type Water } from './water';
import type { WaterFaults } from './waterChecks';

/** The plant room's end of a heating circuit. */
export interface CircuitPlant {
  /** The calculated duty: the network's drop and `plantDropKpa` together. */
  pump: PumpDuty & { dropKpa: number };
  /** Across the plant room's valves, the mixer and the exchanger. */
  plantDropKpa: number;
}

export interface CircuitDesign {
  plant: CircuitPlant | null;
  /** Warnings that leave the circuit, or some of its rooms, without flows or volume, and so the totals too small. */
  stoppedBy: DesignFinding[];
  equipment: Equipment[];
}

const CIRCUITS = {
  ufh: { toggle: 'ufhEnabled', terminals: 'manifold:ufh', none: 'noFloorLoops' },
  radiators: { toggle: 'radiatorsEnabled', terminals: 'radiators', none: 'noRadiators' },
} as const;

interface Circuit {
  key: CircuitKey;
  emitters: EmitterCircuit;
  network: CircuitNetwork;
  glycolFactor: number;
  tooCool: DesignFinding[];
  roomsLeftOut: DesignFinding[];
}

/** The flow is a sum over the rooms. The plain formula gives it too, unless the user has typed some loops' flows. */
function flowSteps({ emitters, glycolFactor }: Circuit): Step<EquipmentStepCode>[] {
  const { heatKw, flowM3h, supplyC, returnC } = emitters;
  const plain = flowStep(heatKw, supplyC - returnC, glycolFactor);

  return [
    step('circuitHeat', null, {}, q(heatKw, 'kW')),
    sameNumber(plain.result.value, flowM3h) ? plain : step('circuitFlow', null, {}, q(flowM3h, 'm3h')),
  ];
}

/** The smallest valve that passes the circuit's whole flow within the allowed drop. */
function designMixer(project: Project, circuit: Circuit, headerC: number): { mixer: Equipment; dropKpa: number } {
  const kind = `mixer:${circuit.key}` as const;
  const { flowM3h, fluid } = circuit.network;
  const allowedKpa = plantValue(project.plant, 'mixerDropKpa');
  const need = kvFor(flowM3h, allowedKpa, fluid.densityKgM3);
  const listed = smallestCovering(KVS_SERIES, need);
  const kvs = assign(project, kind, 'kvs', { need, suggested: listed ?? roundUp(need) });
  const dropKpa = valveDropKpa(flowM3h, kvs.value, fluid.densityKgM3);
  const mixed = { flowM3h, supplyC: circuit.emitters.supplyC, returnC: circuit.emitters.returnC, headerC };
  const flows = mixerFlows(mixed);
  const findings = [...circuit.tooCool, ...checkCapacity(kind, kvs)];
  if (listed === null && kvs.override === null) {
    const beyond: PlantFinding = warning('mixerBeyondSeries', { kvs: need }, [], plantField('mixerDropKpa'));
    findings.push(beyond);
  }
  const mixer = installed(kind, {
    figures: {
      kvs: q(kvs.value, 'kv'),
      drop: q(dropKpa, 'kPa'),
      flow: q(flowM3h, 'm3h'),
      ...(flows && { hotFlow: q(flows.hotM3h, 'm3h'), bypassFlow: q(flows.bypassM3h, 'm3h') }),
      header: q(headerC, 'C'),
      supply: q(mixed.supplyC, 'C'),
      return: q(mixed.returnC, 'C'),
    },
    need: q(need, 'kv'),
    capacities: [kvs],
    findings,
    steps: () => [
      ...(flows ? mixingSteps(mixed, flows) : []),
      kvStep(flowM3h, allowedKpa, fluid.densityKgM3),
      step('chosenKvs', null, {}, q(kvs.value, 'kv')),
      valveDropStep(flowM3h, kvs.value, fluid.densityKgM3),
    ],
  });
  return { mixer, dropKpa };
}

function designPump(project: Project, circuit: Circuit, mixerKpa: number | null): [CircuitPlant, Equipment] {
  const { flowM3h, dropKpa: pathKpa, mainSize, findings } = circuit.network;
  const drops = { ...commonDrops(project), ...(mixerKpa !== null && { Δpm: mixerKpa }) };
  const plantDropKpa = addedUp(drops);
  const dropKpa = pathKpa + plantDropKpa;
  const duty = { flowM3h, headM: dropKpa / KPA_PER_MWC, dropKpa };
  const terms = { Δpn: q(pathKpa, 'kPa'), Δpp: q(plantDropKpa, 'kPa') };
  const equipment = pump(project, `pump:${circuit.key}`, duty, {
    figures: { dn: q(mainSize.dn) },
    editAt: { screen: 'network', field: circuit.key },
    findings: [...circuit.tooCool, ...circuit.roomsLeftOut, ...findings],
    steps: () => [
      ...flowSteps(circuit),
      ...criticalPathSteps(circuit.network.solution),
      sumStep('plantRoomDrop', drops, 'kPa'),
      step('circuitHead', `({Δpn} + {Δpp}) / ${KPA_PER_MWC}`, terms, q(duty.headM, 'mWC')),
    ],
  });
  return [{ pump: duty, plantDropKpa }, equipment];
}

/** The manifolds with their loops, or the radiators. They are sized room by room, so here they are only summed up. */
function terminalEquipment(circuit: Circuit, counts: Figures, findings: DesignFinding[]): Equipment {
  const { key, emitters, network, tooCool } = circuit;
  const heat = q(emitters.heatKw, 'kW');
  return installed(CIRCUITS[key].terminals, {
    figures: {
      heat,
      output: q(emitters.capacityKw, 'kW'),
      supply: q(emitters.supplyC, 'C'),
      return: q(emitters.returnC, 'C'),
      flow: q(emitters.flowM3h, 'm3h'),
      dn: q(network.mainSize.dn),
      ...counts,
      length: q(emitters.lengthM, 'm'),
    },
    need: heat,
    editAt: { screen: 'rooms', field: key },
    findings: [...tooCool, ...findings],
    steps: () => flowSteps(circuit),
  });
}

const MAY_LEAVE_ROOMS_OUT: DesignFinding['code'][] = ['floorShort', 'radiatorWaterInvalid', 'roomTooManyTerminals'];

/** Why some rooms have no loop or radiator, so that the circuits carry less than the load. */
function whyRoomsAreLeftOut({ draft, emitters }: PlantInputs, findings: DesignFinding[]): DesignFinding[] {
  const carriedKw = (emitters.ufh?.heatKw ?? 0) + (emitters.radiators?.heatKw ?? 0);
  if (atLeast(carriedKw, draft.loads.loadKw.value)) return [];
  return findings.filter(({ code }) => MAY_LEAVE_ROOMS_OUT.includes(code));
}

export function designCircuit(inputs: PlantInputs, key: CircuitKey, water: Water, faults: WaterFaults): CircuitDesign {
  const { project } = inputs;
  const { toggle, terminals, none } = CIRCUITS[key];
  const switchOn = setting({ [toggle]: true });
  const fitMixer: ProjectEdit = (current) =>
    switchOn(key === 'radiators' ? editPlant({ radiatorMixer: true })(current) : current);
  const noMixer = disabled(`mixer:${key}`, fitMixer);
  if (!project[toggle]) {
    const equipment = [disabled(`pump:${key}`, switchOn), noMixer, disabled(terminals, switchOn)];
    return { plant: null, stoppedBy: [], equipment };
  }

  const findings = inputs.emitters.findings.filter(({ concerns }) => concerns === key || concerns === 'rooms');
  const roomsLeftOut = whyRoomsAreLeftOut(inputs, findings);
  const alwaysMixed = key === 'ufh' || radiatorsAlwaysMixed(project);
  const emitters = inputs.emitters[key];
  const network = inputs.network[key];
  if (!emitters || !network) {
    const stoppedBy = findings.filter(
      (finding) =>
        finding.severity === 'warning' &&
        (finding.concerns === key || finding.code === 'tooManyTerminals' || roomsLeftOut.includes(finding)),
    );
    const missing: PlantMissing[] =
      stoppedBy.length > 0 ? [] : [{ code: none, params: {}, at: { screen: 'rooms', field: key } }];
    const unsized = { count: 0, findings, missing };
    const mixer = alwaysMixed ? installed(`mixer:${key}`, unsized) : noMixer;
    const equipment = [installed(`pump:${key}`, unsized), mixer, installed(terminals, unsized)];
    return { plant: null, stoppedBy, equipment };
  }

  const tooCool = faults.tooCool[key];
  const { glycolFactor } = inputs.emitters.basis[key === 'ufh' ? 'floor' : 'radiators']!;
  const circuit = { key, emitters, network, glycolFactor, tooCool: tooCool ? [tooCool] : [], roomsLeftOut };
  const mixed = alwaysMixed || exceeds(water.headerC, emitters.supplyC);
  const { mixer, dropKpa } = mixed ? designMixer(project, circuit, water.headerC) : { mixer: noMixer, dropKpa: null };
  const [plant, circuitPump] = designPump(project, circuit, dropKpa);
  const number = q(emitters.terminals);
  const counts =
    key === 'ufh' ? { manifolds: q(inputs.emitters.ufh!.manifolds), loops: number } : { radiators: number };
  return {
    plant,
    stoppedBy: roomsLeftOut,
    equipment: [circuitPump, mixer, terminalEquipment(circuit, counts, findings)],
  };
}
