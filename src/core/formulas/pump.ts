import { KPA_PER_MWC, q } from '@/core/units';
import { step, type Step } from '@/core/working';

export const USUAL_GRADIENT_PA_M = 150;
/** Covers bends and tees only: valves, boiler and coils come on top. */
export const FITTINGS_FACTOR = 1.3;
export const COMPONENTS_KPA = 20;
export const UNDERFLOOR_COMPONENTS_KPA = 30;

const PA_PER_MWC = KPA_PER_MWC * 1000;

/** A closed circuit, known only by the length of its longest run. */
export interface PumpRun {
  /** One way. */
  lengthM: number;
  gradientPaM?: number;
  fittingsFactor?: number;
}

/** Head for pipework alone: L × 2 × R × 1.3 / 9810. Height is never added, since the water comes back down. */
export function pipeHeadM({
  lengthM,
  gradientPaM = USUAL_GRADIENT_PA_M,
  fittingsFactor = FITTINGS_FACTOR,
}: PumpRun): number {
  return (lengthM * 2 * gradientPaM * fittingsFactor) / PA_PER_MWC;
}

/** The head to select a pump for: pipework, and the components on its run. */
export function pumpHeadM(run: PumpRun, componentsKpa: number): number {
  return pipeHeadM(run) + componentsKpa / KPA_PER_MWC;
}

/** The trade's rule for hot-water pipes: they lose 5 % of the heater's duty, which recirculation makes up at 5 K. */
export const RECIRCULATION = { sharePct: 5, deltaTK: 5 };

export function recirculationLossKw(heaterKw: number, sharePct = RECIRCULATION.sharePct): number {
  return (heaterKw * sharePct) / 100;
}

export type PumpStepCode = 'waterFlow' | 'pipeHead' | 'pumpHead' | 'recirculationLoss';

export function recirculationLossStep(heaterKw: number, sharePct = RECIRCULATION.sharePct): Step<'recirculationLoss'> {
  const terms = { Qw: q(heaterKw, 'kW'), s: q(sharePct, 'pct') };
  return step('recirculationLoss', '{Qw} × {s} / 100', terms, q(recirculationLossKw(heaterKw, sharePct), 'kW'));
}

export function pumpHeadSteps(run: PumpRun, componentsKpa: number): Step<'pipeHead' | 'pumpHead'>[] {
  const { lengthM, gradientPaM = USUAL_GRADIENT_PA_M, fittingsFactor = FITTINGS_FACTOR } = run;
  const Hp = q(pipeHeadM(run), 'mWC');
  const pipework = { L: q(lengthM, 'm'), R: q(gradientPaM, 'PaM'), Z: q(fittingsFactor) };
  const head = q(pumpHeadM(run, componentsKpa), 'mWC');
  return [
    step('pipeHead', `{L} × 2 × {R} × {Z} / ${PA_PER_MWC}`, pipework, Hp),
    step('pumpHead', `{Hp} + {Δpc} / ${KPA_PER_MWC}`, { Hp, Δpc: q(componentsKpa, 'kPa') }, head),
  ];
}
