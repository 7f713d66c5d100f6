import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

/** Slow enough for air to rise, dirt to sink and the pumps on either side not to feel each other. */
export const SEPARATOR_BODY_MS = 0.2;
export const SEPARATOR_NOZZLE_MS = 0.9;

/** The bore in which a flow has this velocity: √(4 Q / (π v)). */
export function boreForVelocityMm(flowM3h: number, velocityMs: number): number {
  return 1000 * Math.sqrt((4 * flowM3h) / (3600 * Math.PI * velocityMs));
}

export type SeparatorStepCode = 'separatorBody' | 'separatorNozzle';

export function separatorSteps(
  flowM3h: number,
  bodyMs = SEPARATOR_BODY_MS,
  nozzleMs = SEPARATOR_NOZZLE_MS,
): Step<SeparatorStepCode>[] {
  const bore = (code: SeparatorStepCode, velocityMs: number) =>
    step(
      code,
      '1000 × √(4 × {V} / (3600 × π × {v}))',
      { V: q(flowM3h, 'm3h'), v: q(velocityMs, 'ms') },
      q(boreForVelocityMm(flowM3h, velocityMs), 'mm'),
    );
  return [bore('separatorBody', bodyMs), bore('separatorNozzle', nozzleMs)];
}
