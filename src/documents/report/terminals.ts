import type { Loop, Radiator, RoomEmitters } from '@/core/design/emitters/types';
import type { Solution } from '@/core/design/network/circuit';
import { flatBalance, type Segment, type TerminalBalance } from '@/core/design/network/detail';
import type { ManifoldPipes } from '@/core/design/network/flatPipes';
import type { Locale } from '@/i18n/locale';
import { pipedManifoldName } from '@/i18n/network';
import { roomName } from '@/i18n/roomNames';

import type { FlatKind } from './flatKinds';

/** A loop or a radiator, with its room and its setting. */
export interface Port extends TerminalBalance {
  /** On its manifold, from 1. */
  number: number;
  room: RoomEmitters;
  roomName: string;
}

export interface NamedManifold {
  name: string;
  pipes: ManifoldPipes;
  feed: Segment | null;
  ports: Port[];
}

export const loopOf = ({ terminal }: Port): Loop => terminal as Loop;
export const radiatorOf = ({ terminal }: Port): Radiator => terminal as Radiator;

/** One kind of flat on one circuit; null where it has nothing on it. */
export function insideOf(
  kind: FlatKind,
  solution: Solution,
  locale: Locale,
): { branch: Segment; manifolds: NamedManifold[] } | null {
  const balance = flatBalance(solution, kind.first);
  if (!balance) return null;
  const { rooms, load: flat } = kind.emitters;
  const byId = new Map(rooms.map((room) => [room.load.room.id, { room, roomName: roomName(room.load, flat, locale) }]));
  const manifolds = balance.manifolds.map(({ manifold, feed, terminals }) => ({
    name: pipedManifoldName(manifold, locale),
    pipes: manifold,
    feed,
    ports: terminals.map((port, index) => ({ ...port, ...byId.get(port.terminal.roomId)!, number: index + 1 })),
  }));
  return { branch: balance.branch, manifolds };
}
