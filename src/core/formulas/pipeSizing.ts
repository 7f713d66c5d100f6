import { PIPE_SERIES, type PipeSize } from '@/core/data/pipes';
import { atLeast } from '@/core/tolerance';

import type { FluidProperties } from './fluid';
import { gradientPaM, reynoldsNumber, TURBULENT_FROM_RE, velocityMs, type Bore } from './friction';

export interface PipeLimits {
  maxVelocityMs: number;
  maxGradientPaM: number;
}

const BISECTIONS = 40;

/** The flow at which a pipe reaches a gradient. */
function flowAtGradientM3h(pipe: Bore, fluid: FluidProperties, limitPaM: number): number {
  // The gradient fixes v√f, and with that Colebrook's equation gives the velocity outright.
  const { boreMm, roughnessMm } = pipe;
  const speedRootF = Math.sqrt((2 * boreMm * limitPaM) / (1000 * fluid.densityKgM3));
  const viscous = 2.51 / reynoldsNumber(speedRootF, boreMm, fluid);
  const speedMs = -2 * speedRootF * Math.log10(roughnessMm / boreMm / 3.7 + viscous);
  const m3hPerMs = 1 / velocityMs(1, boreMm);
  if (reynoldsNumber(speedMs, boreMm, fluid) >= TURBULENT_FROM_RE) return speedMs * m3hPerMs;

  let low = 0;
  let high = (TURBULENT_FROM_RE / reynoldsNumber(1, boreMm, fluid)) * m3hPerMs;
  for (let pass = 0; pass < BISECTIONS; pass++) {
    const middle = (low + high) / 2;
    if (gradientPaM(middle, pipe, fluid) > limitPaM) high = middle;
    else low = middle;
  }
  return low;
}

/** The largest flow that keeps both limits. */
export function pipeCapacityM3h(pipe: Bore, fluid: FluidProperties, limits: PipeLimits): number {
  const byVelocity = limits.maxVelocityMs / velocityMs(1, pipe.boreMm);
  return Math.min(byVelocity, flowAtGradientM3h(pipe, fluid, limits.maxGradientPaM));
}

/** The smallest size of a series that keeps both limits; null when the flow is beyond the largest. */
export function smallestPipe(
  series: readonly PipeSize[],
  flowM3h: number,
  fluid: FluidProperties,
  limits: PipeLimits,
): PipeSize | null {
  return series.find((size) => atLeast(pipeCapacityM3h(size, fluid, limits), flowM3h)) ?? null;
}

/** The smallest steel pipe with at least this bore; undefined beyond the largest. */
export function steelWithBore(boreMm: number): PipeSize | undefined {
  return PIPE_SERIES.steel.find((size) => atLeast(size.boreMm, boreMm));
}
