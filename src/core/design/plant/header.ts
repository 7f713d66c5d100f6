import type { DesignFinding, DesignMissing } from '@/core/design/design';
import { warning } from '@/core/design/results';
import { RESERVE_FACTOR } from '@/core/formulas/cascade';
import { exchangerAreaM2, exchangerAreaStep, lmtdK, lmtdSteps } from '@/core/formulas/exchanger';
import { steelWithBore } from '@/core/formulas/pipeSizing';
import { boreForVelocityMm, SEPARATOR_BODY_MS, SEPARATOR_NOZZLE_MS, separatorSteps } from '@/core/formulas/separator';
import { highestBy } from '@/core/lists';
import { plantValue } from '@/core/project/plant';
import { setting } from '@/core/project/project';
import { q, type Quantity } from '@/core/units';
import { step, type Step } from '@/core/working';

import { boilerFlow } from './boilerRoom';
import type { EquipmentStepCode, PlantFinding } from './codes';
import type { Equipment } from './equipment';
import { dnFigure, plantPipeDn, sumStep, type Addends } from './pumps';
import { assign, checkCapacity, disabled, installed, roundUp, type PlantInputs, type Sizing } from './sizing';
import type { Branch, HeaderLoad, Water } from './water';

/** The two pairs of pipes that the separator or exchanger joins. A size is null where the flow is not known. */
export interface Header {
  primaryDn: number | null;
  secondaryDn: number | null;
  equipment: Equipment[];
}

/** Subscripts in the working: floor, radiators, hot water. */
const SUBSCRIPTS = { ufh: 'f', radiators: 'r', tank: 'w' };

function addendsOf({ branches }: HeaderLoad, symbol: string, valueOf: (branch: Branch) => number): Addends {
  return Object.fromEntries(branches.map((branch) => [symbol + SUBSCRIPTS[branch.key], valueOf(branch)]));
}

const secondaryFlowStep = (load: HeaderLoad) =>
  sumStep(
    'secondaryFlow',
    addendsOf(load, 'V', ({ flowM3h }) => flowM3h),
    'm3h',
  );

function mixedReturnStep(load: HeaderLoad): Step<EquipmentStepCode> {
  const result = q(load.returnC, 'C');
  if (load.branches.length === 1) return step('secondaryReturn', null, {}, result);
  const terms: Record<string, Quantity> = { V: q(load.flowM3h, 'm3h') };
  const products = load.branches.map(({ key, flowM3h, returnC }) => {
    terms[`V${SUBSCRIPTS[key]}`] = q(flowM3h, 'm3h');
    terms[`T${SUBSCRIPTS[key]}`] = q(returnC, 'C');
    return `{V${SUBSCRIPTS[key]}} × {T${SUBSCRIPTS[key]}}`;
  });
  return step('secondaryReturn', `(${products.join(' + ')}) / {V}`, terms, result);
}

/** Sized on the larger of the flows on its two sides. */
function sizeSeparator(inputs: PlantInputs, water: Water): Sizing {
  const primary = boilerFlow(inputs, water, inputs.draft.boilers.totalKw)!;
  const secondary = highestBy(water.loads, ({ flowM3h }) => flowM3h);
  const need = Math.max(primary.flowM3h, secondary.flowM3h);
  const flow = assign(inputs.project, 'separator', 'flow', { need, suggested: roundUp(need) });
  const nozzleMm = boreForVelocityMm(need, SEPARATOR_NOZZLE_MS);
  const V1 = q(primary.flowM3h, 'm3h');
  const V2 = q(secondary.flowM3h, 'm3h');
  return {
    figures: {
      flow: q(flow.value, 'm3h'),
      ...dnFigure(steelWithBore(nozzleMm)?.dn ?? null),
      bodyBore: q(roundUp(boreForVelocityMm(need, SEPARATOR_BODY_MS)), 'mm'),
      primaryFlow: V1,
      secondaryFlow: V2,
    },
    need: q(need, 'm3h'),
    capacities: [flow],
    findings: checkCapacity('separator', flow),
    steps: () => [
      { ...primary.step(), code: 'primaryFlow' },
      secondaryFlowStep(secondary),
      step('separatorFlow', 'max({V1}; {V2})', { V1, V2 }, q(need, 'm3h')),
      ...separatorSteps(need),
    ],
  };
}

/**
 * Rated for the largest load, at the temperatures of the one that needs the most plates. The two can differ: the
 * tank's coil sends back warmer water than a floor does.
 */
function sizeExchanger(inputs: PlantInputs, water: Water): Sizing {
  const { project } = inputs;
  const endsOf = ({ returnC }: HeaderLoad) => ({
    hotInC: water.boilerSupplyC.value,
    hotOutC: water.boilerReturnC.value,
    coldInC: returnC,
    coldOutC: water.headerC,
  });
  const load = highestBy(water.loads, ({ heatKw }) => heatKw);
  const hardest = highestBy(water.loads, (each) => each.heatKw / lmtdK(endsOf(each))!);
  const ends = endsOf(hardest);
  const secondaryM3h = hardest.flowM3h * (load.heatKw / hardest.heatKw);
  const meanK = lmtdK(ends)!;
  const primary = boilerFlow(inputs, water, load.heatKw)!;
  const suggested = roundUp(load.heatKw * RESERVE_FACTOR);
  const power = assign(project, 'heatExchanger', 'power', { need: load.heatKw, suggested });
  const uWm2K = plantValue(project.plant, 'exchangerUWm2K');
  const Q = q(load.heatKw, 'kW');
  const scaling = { V: q(hardest.flowM3h, 'm3h'), Q, Q2: q(hardest.heatKw, 'kW') };
  return {
    figures: {
      power: q(power.value, 'kW'),
      primaryIn: q(ends.hotInC, 'C'),
      primaryOut: q(ends.hotOutC, 'C'),
      secondaryIn: q(ends.coldInC, 'C'),
      secondaryOut: q(ends.coldOutC, 'C'),
      primaryFlow: q(primary.flowM3h, 'm3h'),
      pumpedFlow: q(boilerFlow(inputs, water, inputs.draft.boilers.totalKw)!.flowM3h, 'm3h'),
      secondaryFlow: q(secondaryM3h, 'm3h'),
      lmtd: q(meanK, 'K'),
      area: q(exchangerAreaM2(power.value, uWm2K, meanK), 'm2'),
    },
    need: Q,
    capacities: [power],
    findings: checkCapacity('heatExchanger', power),
    steps: () => [
      sumStep(
        'exchangerDuty',
        addendsOf(load, 'Q', ({ heatKw }) => heatKw),
        'kW',
      ),
      step('exchangerWithMargin', `{Q} × ${RESERVE_FACTOR}`, { Q }, q(load.heatKw * RESERVE_FACTOR, 'kW')),
      { ...primary.step(), code: 'primaryFlow' },
      secondaryFlowStep(hardest),
      ...(hardest === load ? [] : [step('flowAtDuty', '{V} × {Q} / {Q2}', scaling, q(secondaryM3h, 'm3h'))]),
      mixedReturnStep(hardest),
      ...lmtdSteps(ends),
      exchangerAreaStep(power.value, uWm2K, meanK),
    ],
  };
}

/** Nothing is sized at impossible temperatures. `findings` and `missing` are what leaves the loads in doubt. */
export function designHeader(
  inputs: PlantInputs,
  water: Water,
  doubts: { faults: DesignFinding[]; findings: DesignFinding[]; missing: DesignMissing[] },
): Header {
  const { project } = inputs;
  const sized = doubts.faults.length === 0 && water.loads.length > 0;
  const sizing = sized ? (project.exchangerEnabled ? sizeExchanger : sizeSeparator)(inputs, water) : {};
  const findings = [...doubts.faults, ...doubts.findings, ...(sizing.findings ?? [])];

  const flowsM3h = [
    boilerFlow(inputs, water, inputs.draft.boilers.totalKw)?.flowM3h ?? 0,
    Math.max(0, ...water.loads.map(({ flowM3h }) => flowM3h)),
  ];
  const [primaryDn = null, secondaryDn = null] = flowsM3h.map((flowM3h) =>
    sized ? plantPipeDn(project, flowM3h, water.headerC) : null,
  );
  if (sized && (primaryDn === null || secondaryDn === null)) {
    const params = { flow: q(Math.max(...flowsM3h), 'm3h') };
    const beyond: PlantFinding = warning('headerBeyondSeries', params, [], { screen: 'building', field: 'floors' });
    findings.push(beyond);
  }

  const entryOf = (kind: 'separator' | 'heatExchanger', exchangerEnabled: boolean) =>
    exchangerEnabled === project.exchangerEnabled
      ? installed(kind, { ...sizing, findings, missing: doubts.missing })
      : disabled(kind, setting({ exchangerEnabled }));
  return { primaryDn, secondaryDn, equipment: [entryOf('separator', false), entryOf('heatExchanger', true)] };
}
