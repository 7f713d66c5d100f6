import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { FluidProperties } from './fluid';

const LAMINAR_UP_TO_RE = 2000;
export const TURBULENT_FROM_RE = 4000;

export interface Bore {
  boreMm: number;
  roughnessMm: number;
}

export function velocityMs(flowM3h: number, boreMm: number): number {
  return flowM3h / (900e-6 * Math.PI * boreMm * boreMm);
}

export function litresPerMetre(boreMm: number): number {
  return (Math.PI * boreMm * boreMm) / 4000;
}

export function reynoldsNumber(speedMs: number, boreMm: number, fluid: FluidProperties): number {
  return (fluid.densityKgM3 * speedMs * boreMm) / (1000 * fluid.viscosityPaS);
}

/** ρv²/2, which a fitting's ζ multiplies. */
export function dynamicPressurePa(speedMs: number, densityKgM3: number): number {
  return (densityKgM3 * speedMs * speedMs) / 2;
}

const TWO_OVER_LN10 = 2 / Math.LN10;

/**
 * 1/√f of Colebrook's equation, 1/√f = −2 log10(k / 3.7D + 2.51 / (Re √f)). Two of Halley's steps give seven
 * digits or better for Re from 4,000 to 10⁸ and any roughness.
 */
function colebrookRoot(reynolds: number, relativeRoughness: number): number {
  const rough = relativeRoughness / 3.7;
  const viscous = 2.51 / reynolds;
  let root = 8;
  for (let pass = 0; pass < 2; pass++) {
    const sum = rough + viscous * root;
    const miss = root + TWO_OVER_LN10 * Math.log(sum);
    const share = viscous / sum;
    const slope = 1 + TWO_OVER_LN10 * share;
    root -= (miss * slope) / (slope * slope + (miss * TWO_OVER_LN10 * share * share) / 2);
  }
  return root;
}

/** The cubic that meets both laws with their own value and slope, as EPANET's does, so that no solver meets a jump. */
function transitionFactor(reynolds: number, relativeRoughness: number): number {
  const span = TURBULENT_FROM_RE - LAMINAR_UP_TO_RE;
  const start = 64 / LAMINAR_UP_TO_RE;
  const startSlope = (-start * span) / LAMINAR_UP_TO_RE;

  const root = colebrookRoot(TURBULENT_FROM_RE, relativeRoughness);
  const viscous = 2.51 / TURBULENT_FROM_RE;
  const pull = (TWO_OVER_LN10 * viscous) / (relativeRoughness / 3.7 + viscous * root);
  const end = 1 / (root * root);
  const endSlope = (-2 * end * pull * span) / ((1 + pull) * TURBULENT_FROM_RE);

  const share = (reynolds - LAMINAR_UP_TO_RE) / span;
  const square = 3 * (end - start) - 2 * startSlope - endSlope;
  const cube = 2 * (start - end) + startSlope + endSlope;
  return start + share * (startSlope + share * (square + share * cube));
}

/** Darcy's factor: 64/Re up to Re 2,000, Colebrook from 4,000, and a smooth blend between. Re is above 0. */
export function darcyFactor(reynolds: number, relativeRoughness: number): number {
  if (reynolds <= LAMINAR_UP_TO_RE) return 64 / reynolds;
  if (reynolds < TURBULENT_FROM_RE) return transitionFactor(reynolds, relativeRoughness);
  const root = colebrookRoot(reynolds, relativeRoughness);
  return 1 / (root * root);
}

/** Darcy–Weisbach for a straight pipe: R = f / D × ρv²/2. */
export function gradientPaM(flowM3h: number, pipe: Bore, fluid: FluidProperties): number {
  if (flowM3h === 0) return 0;
  const { boreMm } = pipe;
  const speedMs = velocityMs(flowM3h, boreMm);
  const factor = darcyFactor(reynoldsNumber(speedMs, boreMm, fluid), pipe.roughnessMm / boreMm);
  return (factor * 1000 * dynamicPressurePa(speedMs, fluid.densityKgM3)) / boreMm;
}

/** A pipe with its fittings: R × L + Σζ × ρv²/2. */
export function pipeDropKpa(flowM3h: number, pipe: Bore, fluid: FluidProperties, lengthM: number, zeta = 0): number {
  const fittingsPa = zeta * dynamicPressurePa(velocityMs(flowM3h, pipe.boreMm), fluid.densityKgM3);
  return (gradientPaM(flowM3h, pipe, fluid) * lengthM + fittingsPa) / 1000;
}

export type FlowRegime = 'laminar' | 'transitional' | 'turbulent';

export interface PipeFlow {
  velocityMs: number;
  reynolds: number;
  regime: FlowRegime;
  darcyFactor: number;
  gradientPaM: number;
}

/** Everything about one flow, above 0, in one pipe. */
export function pipeFlow(flowM3h: number, pipe: Bore, fluid: FluidProperties): PipeFlow {
  const speedMs = velocityMs(flowM3h, pipe.boreMm);
  const reynolds = reynoldsNumber(speedMs, pipe.boreMm, fluid);
  return {
    velocityMs: speedMs,
    reynolds,
    regime: reynolds <= LAMINAR_UP_TO_RE ? 'laminar' : reynolds < TURBULENT_FROM_RE ? 'transitional' : 'turbulent',
    darcyFactor: darcyFactor(reynolds, pipe.roughnessMm / pipe.boreMm),
    gradientPaM: gradientPaM(flowM3h, pipe, fluid),
  };
}

export type FrictionStepCode = 'pipeVelocity' | 'reynolds' | `${FlowRegime}Factor` | 'pipeGradient';

/** From a flow above 0 to Pa/m. */
export function frictionSteps(flowM3h: number, pipe: Bore, fluid: FluidProperties): Step<FrictionStepCode>[] {
  const flow = pipeFlow(flowM3h, pipe, fluid);
  const D = q(pipe.boreMm, 'mm');
  const v = q(flow.velocityMs, 'ms');
  const ρ = q(fluid.densityKgM3, 'kgM3');
  const Re = q(flow.reynolds);
  const f = q(flow.darcyFactor);
  const colebrook = '1 / (2 × log10({k} / (3.7 × {D}) + 2.51 / ({Re} × √({f}))))²';
  const factorSteps = {
    laminar: step('laminarFactor', '64 / {Re}', { Re }, f),
    transitional: step('transitionalFactor', null, {}, f),
    turbulent: step('turbulentFactor', colebrook, { k: q(pipe.roughnessMm, 'mm'), D, Re, f }, f),
  };
  return [
    step('pipeVelocity', '{V} / (900 × π × ({D} / 1000)²)', { V: q(flowM3h, 'm3h'), D }, v),
    step('reynolds', '{ρ} × {v} × {D} / {μ}', { ρ, v, D, μ: q(fluid.viscosityPaS * 1000, 'mPaS') }, Re),
    factorSteps[flow.regime],
    step('pipeGradient', '{f} / ({D} / 1000) × {ρ} × {v}² / 2', { f, D, ρ, v }, q(flow.gradientPaM, 'PaM')),
  ];
}

/** The step of `pipeDropKpa`. */
export function pipeDropStep(
  flowM3h: number,
  pipe: Bore,
  fluid: FluidProperties,
  lengthM: number,
  zeta: number,
): Step<'pipeDrop'> {
  const terms = {
    R: q(gradientPaM(flowM3h, pipe, fluid), 'PaM'),
    L: q(lengthM, 'm'),
    Σζ: q(zeta),
    ρ: q(fluid.densityKgM3, 'kgM3'),
    v: q(velocityMs(flowM3h, pipe.boreMm), 'ms'),
  };
  const dropKpa = q(pipeDropKpa(flowM3h, pipe, fluid, lengthM, zeta), 'kPa');
  return step('pipeDrop', '({R} × {L} + {Σζ} × {ρ} × {v}² / 2) / 1000', terms, dropKpa);
}
