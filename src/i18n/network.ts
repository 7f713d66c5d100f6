import type { PipeSize } from '@/core/data/pipes';
import type { Terminal } from '@/core/design/emitters/types';
import type { Solution } from '@/core/design/network/circuit';
import type { Segment } from '@/core/design/network/detail';
import type { ManifoldPipes } from '@/core/design/network/flatPipes';
import { gradientPaM, velocityMs } from '@/core/formulas/friction';
import type { Run } from '@/core/design/network/runs';
import { convert, q } from '@/core/units';

import type { Locale } from './locale';
import { floorName } from './names';
import { manifoldName, terminalRoomName } from './roomNames';
import { networkText, segmentText } from './text/network';
import { pipeSeriesNames } from './text/pipes';
import { roomNameText } from './text/roomNames';

/** "Living room, loop 2" */
export function terminalName(solution: Solution, flat: number, terminal: Terminal, locale: Locale): string {
  const room = terminalRoomName(terminal, solution.emitters[flat]!.load, locale);
  return locale.t(solution.key === 'ufh' ? segmentText.loop : segmentText.radiator, { room, number: terminal.number });
}

export function pipedManifoldName({ id, group }: ManifoldPipes, locale: Locale): string {
  return group ? manifoldName(group, locale) : locale.t(roomNameText.manifold, { number: id });
}

/** A segment inside a flat is named without its flat. */
export function segmentName(solution: Solution, { place }: Segment, locale: Locale): string {
  const { t } = locale;
  switch (place.kind) {
    case 'main':
      return t(segmentText.main, { number: place.riser + 1 });
    case 'riser':
      return t(segmentText.riserTo, { number: place.riser + 1, floor: floorName(place.floor, locale) });
    case 'branch':
      return t(segmentText.branch);
    case 'feed':
      return t(segmentText.feed, { manifold: pipedManifoldName(place.manifold, locale) });
    case 'lead':
      return terminalName(solution, place.flat, place.terminal, locale);
  }
}

/** "PPR Ø32" */
export function pipeName({ series, label }: PipeSize, { t }: Locale): string {
  return `${t(pipeSeriesNames[series])} ${label}`;
}

/** "0.72 m/s · 140 Pa/m", in the run's own size or another. */
export function runLoadText({ flowM3h, sizer, size: own }: Run, { quantity, unconverted }: Locale, size = own): string {
  const speed = unconverted(q(velocityMs(flowM3h, size.boreMm), 'ms'), 2);
  return `${speed} · ${quantity(q(gradientPaM(flowM3h, size, sizer.fluid), 'PaM'))}`;
}

export function kvText(kv: number, { t }: Locale): string {
  return t(networkText.kv, { kv: Number(kv.toPrecision(3)) });
}

/** Flowmeters are marked in L/min, whatever units the user prefers. */
export function flowmeterSetting(flowLh: number, { unconverted }: Locale): string {
  return unconverted(q(convert(flowLh, 'Lh', 'Lmin'), 'Lmin'));
}
