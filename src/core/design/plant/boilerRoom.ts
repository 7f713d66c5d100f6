import { boilerSteps, type BoilerDesign } from '@/core/design/boilers';
import type { DesignFinding, DesignMissing } from '@/core/design/design';
import { checkLoad } from '@/core/design/loadChecks';
import { flowForLoad, flowStep } from '@/core/formulas/flow';
import { gasFlowM3h, gasFlowStep } from '@/core/formulas/gas';
import { plantValue } from '@/core/project/plant';
import { PROJECT_RULES, setting } from '@/core/project/project';
import { smallestCovering } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { EquipmentStepCode } from './codes';
import type { Equipment } from './equipment';
import { commonDrops, dnFigure, estimatedHead, plantPipeDn, pump } from './pumps';
import { assign, checkCapacity, disabled, installed, installedUnits, roundUp, type PlantInputs } from './sizing';
import { boilerDeltaTK, flowFactor, type Water } from './water';
import type { WaterFaults } from './waterChecks';

/** What a tank that cannot be sized lacks. All that counts on its reheat power or its coil lacks the same. */
export function unsizedTankInputs({ draft }: PlantInputs): DesignMissing[] {
  return draft.tank && !draft.tank.size ? draft.tank.missing : [];
}

/** What is left when one boiler fails, and how much of the heating load that covers. */
export function withOneBoilerOut({ count, unitKw, heatingKw }: BoilerDesign): { kw: number; sharePct: number } {
  const kw = (count.value - 1) * unitKw.value;
  return { kw, sharePct: (kw / heatingKw) * 100 };
}

function oneOutSteps(boilers: BoilerDesign): Step<EquipmentStepCode>[] {
  const { kw, sharePct } = withOneBoilerOut(boilers);
  const P1 = q(kw, 'kW');
  return [
    step('oneBoilerOut', '({n} − 1) × {P}', { n: q(boilers.count.value), P: q(boilers.unitKw.value, 'kW') }, P1),
    step('oneOutShare', '{P1} / {Qh} × 100', { P1, Qh: q(boilers.heatingKw, 'kW') }, q(sharePct, 'pct')),
  ];
}

export function boilerEquipment(inputs: PlantInputs, water: Water, findings: DesignFinding[]): Equipment[] {
  const { project } = inputs;
  const { boilers } = inputs.draft;
  const count = boilers.count.value;
  const oneOut = withOneBoilerOut(boilers);
  const units = installedUnits('boiler', {
    count,
    figures: {
      power: q(boilers.unitKw.value, 'kW'),
      totalPower: q(boilers.totalKw, 'kW'),
      reserve: q(boilers.reservePct, 'pct'),
      supply: q(water.boilerSupplyC.value, 'C'),
      return: q(water.boilerReturnC.value, 'C'),
      oneOutPower: q(oneOut.kw, 'kW'),
      oneOutShare: q(oneOut.sharePct, 'pct'),
    },
    need: q(boilers.needKw, 'kW'),
    capacities: [
      {
        ...boilers.unitKw,
        code: 'power',
        need: boilers.needKw / count,
        rule: PROJECT_RULES.boilerKwOverride,
        set: (boilerKwOverride) => setting({ boilerKwOverride }),
      },
    ],
    editAt: project.cascadeEnabled ? { screen: 'draft', field: 'boilerCountOverride' } : null,
    findings: [...checkLoad(project, inputs.draft, inputs.emitters), ...boilers.findings, ...findings],
    missing: unsizedTankInputs(inputs),
    steps: () => [...boilerSteps(project, boilers), ...oneOutSteps(boilers)],
  });
  return project.cascadeEnabled ? units : [...units, disabled('boiler', setting({ cascadeEnabled: true }), 2)];
}

/** The flow that carries this much of the boilers' heat. Null where their temperatures give none. */
export function boilerFlow(
  { project }: PlantInputs,
  water: Water,
  heatKw: number,
): { flowM3h: number; step: () => Step<'waterFlow'> } | null {
  const deltaTK = boilerDeltaTK(water);
  if (deltaTK === null) return null;
  const factor = flowFactor(project, water.boilerSupplyC.value, water.boilerReturnC.value);
  return { flowM3h: flowForLoad(heatKw, deltaTK, factor), step: () => flowStep(heatKw, deltaTK, factor) };
}

/** One for each boiler, sized on its full output. */
export function boilerPump(inputs: PlantInputs, water: Water, faults: WaterFaults): Equipment {
  const { project } = inputs;
  const { count, unitKw } = inputs.draft.boilers;
  const flow = boilerFlow(inputs, water, unitKw.value);
  if (!flow) return installed('pump:boiler', { count: count.value, findings: faults.boilerFlow });
  const drops = { Δpb: plantValue(project.plant, 'boilerDropKpa'), ...commonDrops(project) };
  const head = estimatedHead(plantValue(project.plant, 'plantRunM'), drops, 'boilerComponents');
  const duty = { flowM3h: flow.flowM3h, headM: head.headM };
  return pump(project, 'pump:boiler', duty, {
    count: count.value,
    figures: dnFigure(plantPipeDn(project, flow.flowM3h, water.boilerSupplyC.value)),
    steps: () => [flow.step(), ...head.steps()],
  });
}

/** The largest flows of gas meters G4 to G1600, at low pressure. */
const GAS_METERS_M3H = [6, 10, 16, 25, 40, 65, 100, 160, 250, 400, 650, 1000, 1600, 2500];

export function gasSupply({ project, draft }: PlantInputs): Equipment {
  const { totalKw } = draft.boilers;
  const efficiencyPct = plantValue(project.plant, 'gasEfficiencyPct');
  const need = gasFlowM3h(totalKw, efficiencyPct);
  const suggested = smallestCovering(GAS_METERS_M3H, need) ?? roundUp(need);
  const meter = assign(project, 'gas', 'gasMeter', { need, suggested });
  return installed('gas', {
    figures: { gasFlow: q(need, 'gasM3h'), gasMeter: q(meter.value, 'gasM3h'), totalPower: q(totalKw, 'kW') },
    need: q(need, 'gasM3h'),
    capacities: [meter],
    findings: checkCapacity('gas', meter),
    steps: () => [gasFlowStep(totalKw, efficiencyPct)],
  });
}
