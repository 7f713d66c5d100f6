import { temperatureProfile, type Picture } from '@/core/calculators/pictures';
import type { Equipment, FigureCode } from '@/core/design/plant/equipment';

/** A pump's system curve, a heating vessel's pressure window or the exchanger's temperatures, once it is sized. */
export function pictureOf({ type, capacities, figures }: Equipment): Exclude<Picture, { kind: 'bars' }> | null {
  const of = (code: FigureCode): number => figures[code]!.value;
  const [flow, head] = capacities;
  if (type === 'pump' && flow?.need && head?.need) {
    return { kind: 'systemCurve', duty: { flowM3h: flow.need, headM: head.need }, pump: null };
  }
  if (figures.fill) {
    const fill = { fillMinBar: of('fill'), fillMaxBar: of('highestFill') };
    return {
      kind: 'pressureWindow',
      prechargeBar: of('precharge'),
      ...fill,
      endBar: of('endPressure'),
      valveBar: of('setting'),
    };
  }
  if (!figures.lmtd) return null;
  const profile = temperatureProfile({
    hotInC: of('primaryIn'),
    hotOutC: of('primaryOut'),
    coldInC: of('secondaryIn'),
    coldOutC: of('secondaryOut'),
  });
  return profile.kind === 'bars' ? null : profile;
}
