import type { ReactElement } from 'react';

import type { RoomLoad } from '@/core/design/loads';
import { LOSS_PARTS } from '@/core/design/roomLoads';
import { sumOf } from '@/core/lists';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { lossPartNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Bars, type Bar } from '@/ui/Bars';

/** Where the heat of these rooms goes, the largest way first. */
export function LossBars({ rooms }: { rooms: readonly RoomLoad[] }): ReactElement {
  const { t, quantity } = useLocale();
  const totalW = sumOf(rooms, ({ lossW }) => lossW);
  const bar = (label: string, value: number, colour?: Bar['colour']): Bar => {
    const share = quantity(q(Math.round((100 * value) / totalW), 'pct'));
    return { label, value, colour, text: `${quantity(q(value, 'W'))} · ${share}` };
  };
  const parts = LOSS_PARTS.map((part) =>
    bar(
      t(lossPartNames[part]),
      sumOf(rooms, ({ calculation }) => calculation?.partsW[part] ?? 0),
    ),
  ).sort((a, b) => b.value - a.value);
  const othersW = sumOf(rooms, ({ calculation, lossW }) => (calculation ? 0 : lossW));
  return <Bars bars={[...parts, bar(t(roomsText.notCalculated), othersW, 'edge')].filter(({ value }) => value > 0)} />;
}
