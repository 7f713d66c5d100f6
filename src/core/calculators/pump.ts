import { PIPE_SERIES_IDS } from '@/core/data/pipes';
import { flowStep, USUAL_DELTA_TK } from '@/core/formulas/flow';
import { fluidProperties } from '@/core/formulas/fluid';
import {
  COMPONENTS_KPA,
  FITTINGS_FACTOR,
  pumpHeadM,
  pumpHeadSteps,
  UNDERFLOOR_COMPONENTS_KPA,
  USUAL_GRADIENT_PA_M,
} from '@/core/formulas/pump';
import { positive } from '@/core/numberRule';
import { EMITTER_RULES } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import {
  acceptsFluid,
  DELTA_TK,
  DROP_KPA,
  FLOW_M3H,
  flowFactorOf,
  FLUID_INPUTS,
  fluidOf,
  hasGlycol,
  LOAD_KW,
  TEMPERATURE_C,
} from './commonInputs';
import { calculator, sharing, type Known, type SheetOf, type Values } from './declaration';
import type { DutyPoint } from './pictures';
import { BORE_MM, MAX_VELOCITY_INPUT, PIPE_OUTPUTS, ROUGHNESS_INPUT, workPipe } from './pipeChoice';

const underfloor = (known: Known): boolean => known.circuit === 'underfloor';
const realPipe = (known: Known): boolean => known.series !== 'flatRate';

const inputs = {
  ...sharing(
    { quick: true },
    {
      loadKw: { ...LOAD_KW, example: 60 },
      circuit: { options: ['radiators', 'underfloor'], assumed: 'radiators' },
      deltaTK: {
        ...DELTA_TK,
        assumed: (known): number => (underfloor(known) ? EMITTER_RULES.floorDeltaTK.assumed : USUAL_DELTA_TK),
        usual: [3, 40],
      },
      lengthM: { ...positive('m', 100_000), example: 30 },
    },
  ),
  flowM3h: { ...FLOW_M3H, replaces: 'loadKw' },
  ...sharing(
    { group: 'pipework' },
    {
      series: {
        options: ['flatRate', ...PIPE_SERIES_IDS],
        assumed: (known) => ((known.innerDiameterMm ?? known.roughnessMm) === undefined ? 'flatRate' : 'steel'),
      },
      frictionRatePaM: { ...positive('PaM', 100_000), assumed: USUAL_GRADIENT_PA_M, usual: [30, 500] },
      maxVelocityMs: { ...MAX_VELOCITY_INPUT, applies: realPipe },
      innerDiameterMm: { ...BORE_MM, applies: realPipe },
      roughnessMm: { ...ROUGHNESS_INPUT, applies: realPipe },
      fittingsFactor: { unit: 'none', min: 1, max: 20, assumed: FITTINGS_FACTOR, usual: [1, 2.6] },
    },
  ),
  ...sharing(
    { group: 'components' },
    {
      componentsKpa: {
        ...DROP_KPA,
        assumed: (known): number => (underfloor(known) ? UNDERFLOOR_COMPONENTS_KPA : COMPONENTS_KPA),
      },
      mixerKpa: { ...DROP_KPA, assumed: 0 },
      exchangerKpa: { ...DROP_KPA, assumed: 0 },
      meterKpa: { ...DROP_KPA, assumed: 0 },
    },
  ),
  ...FLUID_INPUTS,
  ...sharing(
    { group: 'fluid' },
    {
      tempC: {
        ...TEMPERATURE_C,
        assumed: (known): number => (underfloor(known) ? 40 : 70),
        applies: (known) => hasGlycol(known) || realPipe(known),
      },
    },
  ),
  ...sharing({ group: 'pumpCurve', detail: true }, { shutoffHeadM: positive('mWC', 1000), maxFlowM3h: FLOW_M3H }),
};

const outputs = {
  flowM3h: 'm3h',
  ...PIPE_OUTPUTS,
  allComponentsKpa: 'kPa',
  pipeHeadM: 'mWC',
  headM: 'mWC',
  operatingFlowM3h: 'm3h',
  operatingHeadM: 'mWC',
} as const;

type PumpValues = Values<typeof inputs>;
type PumpSheet = SheetOf<typeof inputs, typeof outputs>;

/** Undefined where a real pipe has no flow yet, or was refused. */
function gradientOf(values: PumpValues, flowM3h: number | undefined, sheet: PumpSheet): number | undefined {
  const { series, frictionRatePaM, tempC } = values;
  if (series === 'flatRate') return frictionRatePaM;
  const fluid = fluidOf(values);
  if (flowM3h === undefined || !acceptsFluid(sheet, fluid, tempC, 'tempC')) return undefined;
  const choice = { ...values, series, maxGradientPaM: frictionRatePaM };
  return workPipe(sheet, choice, flowM3h, fluidProperties(fluid, tempC))?.gradientPaM;
}

function componentsOf({ componentsKpa, mixerKpa, exchangerKpa, meterKpa }: PumpValues, sheet: PumpSheet): number {
  const totalKpa = componentsKpa + mixerKpa + exchangerKpa + meterKpa;
  if (totalKpa === componentsKpa) return totalKpa;
  const terms = {
    Δp1: q(componentsKpa, 'kPa'),
    Δp2: q(mixerKpa, 'kPa'),
    Δp3: q(exchangerKpa, 'kPa'),
    Δp4: q(meterKpa, 'kPa'),
  };
  return sheet.work('allComponentsKpa', '{Δp1} + {Δp2} + {Δp3} + {Δp4}', terms, totalKpa).value;
}

/** Both curves are taken as parabolas: the system's H = Hd (V / Vd)², the pump's H = H0 (1 − (V / Vmax)²). */
function drawCurves({ shutoffHeadM, maxFlowM3h }: PumpValues, duty: DutyPoint, sheet: PumpSheet): void {
  sheet.picture = { kind: 'systemCurve', duty, pump: null };
  if (shutoffHeadM === undefined && maxFlowM3h === undefined) return;
  if (shutoffHeadM === undefined || maxFlowM3h === undefined) return sheet.ask({ shutoffHeadM, maxFlowM3h });

  const dutyTerms = { H: q(duty.headM, 'mWC'), V: q(duty.flowM3h, 'm3h') };
  const Vo = sheet.work(
    'operatingFlowM3h',
    '√({H0} / ({H} / {V}² + {H0} / {Vmax}²))',
    { H0: q(shutoffHeadM, 'mWC'), ...dutyTerms, Vmax: q(maxFlowM3h, 'm3h') },
    Math.sqrt(shutoffHeadM / (duty.headM / duty.flowM3h ** 2 + shutoffHeadM / maxFlowM3h ** 2)),
  );
  const operating = { flowM3h: Vo.value, headM: duty.headM * (Vo.value / duty.flowM3h) ** 2 };
  sheet.work('operatingHeadM', '{H} × ({Vo} / {V})²', { ...dutyTerms, Vo }, operating.headM);
  sheet.picture = { kind: 'systemCurve', duty, pump: { shutoffHeadM, maxFlowM3h, operating } };
  if (exceeds(duty.flowM3h, operating.flowM3h)) sheet.warn('pumpTooWeak', { flow: Vo, need: dutyTerms.V });
}

export const pump = calculator({
  inputs,
  outputs,
  answer: ['flowM3h'],
  figures: ['headM', 'pipeHeadM'],
  calculate(values, sheet) {
    const { loadKw, lengthM } = values;
    const factor = flowFactorOf(sheet, values, values.tempC, 'tempC');
    if (factor === null) return;
    const fromLoad = loadKw === undefined ? undefined : flowStep(loadKw, values.deltaTK, factor);
    const flowM3h = sheet.typedOr('flowM3h', values.flowM3h, fromLoad)?.value;
    sheet.ask({ loadKw: flowM3h, lengthM });

    const gradientPaM = gradientOf(values, flowM3h, sheet);
    if (lengthM === undefined || gradientPaM === undefined) return;
    const run = { lengthM, gradientPaM, fittingsFactor: values.fittingsFactor };
    const componentsKpa = componentsOf(values, sheet);
    sheet.borrow(pumpHeadSteps(run, componentsKpa), { pipeHead: 'pipeHeadM', pumpHead: 'headM' });
    if (flowM3h === undefined) return;

    sheet.beginDetail();
    drawCurves(values, { flowM3h, headM: pumpHeadM(run, componentsKpa) }, sheet);
  },
});
