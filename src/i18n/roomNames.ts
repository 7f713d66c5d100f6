import type { ManifoldGroup, Terminal } from '@/core/design/emitters/types';
import type { FlatLoad, RoomLoad } from '@/core/design/loads';
import type { EmitterSettings } from '@/core/project/rooms';

import type { Locale } from './locale';
import { floorName } from './names';
import { roomKindNames, roomNameText } from './text/roomNames';

/** The user's name, or else the kind, numbered where the flat has several: "Bedroom 2". */
export function roomName({ room, isRest, storey }: RoomLoad, flat: FlatLoad, locale: Locale): string {
  if (room.name.trim()) return room.name;
  if (isRest) {
    const name = locale.t(flat.layout.rooms.length > 0 ? roomNameText.rest : roomNameText.wholeArea);
    return flat.storeys > 1 ? `${name} (${floorName(storey, locale)})` : name;
  }
  const unnamed = flat.layout.rooms.filter((other) => other.kind === room.kind && !other.name.trim());
  const kind = locale.t(roomKindNames[room.kind]);
  return unnamed.length > 1 ? `${kind} ${unnamed.findIndex(({ id }) => id === room.id) + 1}` : kind;
}

/** The room that a loop or radiator is in. */
export function terminalRoomName({ roomId }: Pick<Terminal, 'roomId'>, flat: FlatLoad, locale: Locale): string {
  const load = flat.rooms.find(({ room }) => room.id === roomId);
  return load ? roomName(load, flat, locale) : '';
}

export function manifoldName({ name, number, provisional }: ManifoldGroup, { t }: Locale): string {
  if (provisional) return t(roomNameText.unassigned);
  return name.trim() ? name : t(roomNameText.manifold, { number });
}

/** "16 × 2" */
export function floorPipeName(size: EmitterSettings['floorPipe']): string {
  return size.replace('x', ' × ');
}
