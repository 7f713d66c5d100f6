import { PIPE_SERIES, type PipeSeriesId, type PipeSize } from '@/core/data/pipes';
import type { FluidProperties } from '@/core/formulas/fluid';
import { frictionSteps, pipeFlow, type Bore } from '@/core/formulas/friction';
import { smallestPipe, type PipeLimits } from '@/core/formulas/pipeSizing';
import { positive } from '@/core/numberRule';
import { NETWORK_RULES } from '@/core/project/network';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step } from '@/core/working';

import type { Known } from './declaration';
import type { Worksheet } from './worksheet';

export const BORE_MM = { unit: 'mm', min: 0.5, max: 5000 } as const;

export const ROUGHNESS_INPUT = {
  unit: 'mm',
  min: 0,
  max: 20,
  usual: [0, 1],
  assumed: (known: Known): number => (PIPE_SERIES[known.series as PipeSeriesId] ?? PIPE_SERIES.steel)[0]!.roughnessMm,
} as const;

export const MAX_VELOCITY_INPUT = {
  ...positive('ms', 20),
  assumed: NETWORK_RULES.riserVelocityMs.assumed,
  usual: [0.3, 3],
} as const;

export const PIPE_OUTPUTS = {
  size: 'name',
  innerDiameterMm: 'mm',
  velocityMs: 'ms',
  reynolds: 'none',
  frictionFactor: 'none',
  gradientPaM: 'PaM',
} as const;

export interface PipeChoice extends PipeLimits {
  series: PipeSeriesId;
  innerDiameterMm: number | undefined;
  roughnessMm: number;
}

type PipeSheet = Worksheet<'innerDiameterMm' | 'roughnessMm', keyof typeof PIPE_OUTPUTS>;

export function sizesOf({ series, roughnessMm }: PipeChoice): PipeSize[] {
  return PIPE_SERIES[series].map((size) => ({ ...size, roughnessMm }));
}

/** Takes the typed bore, or else the smallest size within the limits, and works out its friction. Null once refused. */
export function workPipe(
  sheet: PipeSheet,
  choice: PipeChoice,
  flowM3h: number,
  fluid: FluidProperties,
): (Bore & { gradientPaM: number }) | null {
  const sizes = sizesOf(choice);
  const { innerDiameterMm, roughnessMm } = choice;
  if (2 * roughnessMm >= (innerDiameterMm ?? sizes[0]!.boreMm)) {
    sheet.refuse('roughnessFillsPipe', {}, { at: 'roughnessMm' });
    return null;
  }
  const best = smallestPipe(sizes, flowM3h, fluid, choice);
  const suggested = best ?? sizes.at(-1)!;
  if (innerDiameterMm === undefined) sheet.state('size', suggested.label);
  const chosen = step('innerDiameterMm', null, {}, q(suggested.boreMm, 'mm'));
  const pipe = { boreMm: sheet.typedOr('innerDiameterMm', innerDiameterMm, chosen).value, roughnessMm };

  const flow = pipeFlow(flowM3h, pipe, fluid);
  sheet.borrow(frictionSteps(flowM3h, pipe, fluid), { pipeVelocity: 'velocityMs', reynolds: 'reynolds' });
  sheet.state('frictionFactor', flow.darcyFactor);
  sheet.state('gradientPaM', flow.gradientPaM);

  const wider = best ? ({ cure: { input: 'innerDiameterMm', value: null } } as const) : {};
  if (!best && innerDiameterMm === undefined) sheet.warn('beyondSeries', { size: suggested.label });
  else if (exceeds(flow.velocityMs, choice.maxVelocityMs)) {
    sheet.warn('tooFast', { velocity: q(flow.velocityMs, 'ms'), limit: q(choice.maxVelocityMs, 'ms') }, wider);
  } else if (exceeds(flow.gradientPaM, choice.maxGradientPaM)) {
    sheet.warn('tooSteep', { gradient: q(flow.gradientPaM, 'PaM'), limit: q(choice.maxGradientPaM, 'PaM') }, wider);
  }
  if (flow.regime === 'transitional') sheet.note('transitional');
  return { ...pipe, gradientPaM: flow.gradientPaM };
}
