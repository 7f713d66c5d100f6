import type { EmitterCircuit, FlatEmitters, Loop, RoomEmitters } from '@/core/design/emitters/types';
import { q } from '@/core/units';
import { coveringNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';

import type { Locale } from './locale';
import { dotted } from './strings';

/** "46/39 °C" */
export function regime({ supplyC, returnC }: Pick<EmitterCircuit, 'supplyC' | 'returnC'>, locale: Locale): string {
  return `${locale.number(supplyC, 1)}/${locale.quantity(q(returnC, 'C'))}`;
}

export function pipeLength(lengthM: number, locale: Locale): string {
  return locale.unconverted(q(lengthM, 'm'), 1);
}

export function loopFigures({ lengthM, flowLh, dropKpa }: Loop, locale: Locale): string {
  return dotted(pipeLength(lengthM, locale), locale.unconverted(q(flowLh, 'Lh')), locale.quantity(q(dropKpa, 'kPa')));
}

/** "4 circuits of 85 m", "2 radiators of 1,400 mm" */
export function terminalsSummary({ loops, radiators }: RoomEmitters, locale: Locale): string {
  const { t } = locale;
  const [loop, radiator] = [loops[0], radiators[0]];
  return dotted(
    loop &&
      (loops.every(({ lengthM }) => lengthM === loop.lengthM)
        ? t(roomsText.circuitsOfLength, { count: loops.length, length: pipeLength(loop.lengthM, locale) })
        : t(roomsText.circuitCount, { count: loops.length })),
    radiator && t(roomsText.radiatorsOfLength, { count: radiators.length, length: q(radiator.lengthMm, 'mm') }),
  );
}

export function roomSummary(room: RoomEmitters, locale: Locale): string {
  const { load, floor } = room;
  const facts = dotted(
    locale.quantity(q(load.room.areaM2, 'm2')),
    floor && locale.t(coveringNames[load.room.covering]),
    floor && locale.quantity(q(floor.spacingCm, 'cm')),
  );
  return `${facts}\n${terminalsSummary(room, locale)}`.trim();
}

export function flatSummary({ load, floorTotals, radiatorTotals }: FlatEmitters, { t }: Locale): string {
  const count = load.layout.rooms.length;
  return dotted(
    count === 0 ? t(roomsText.noRooms) : t(roomsText.roomCount, { count }),
    floorTotals.count > 0 && t(roomsText.circuitCount, { count: floorTotals.count }),
    radiatorTotals.count > 0 && t(roomsText.radiatorCount, { count: radiatorTotals.count }),
  );
}
