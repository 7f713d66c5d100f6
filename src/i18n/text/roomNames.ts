import type { LossPart, LossSource } from '@/core/design/roomLoads';
import type { Covering, Heating, RoomKind } from '@/core/project/rooms';
import { phrase, type Phrase } from '@/i18n/phrase';

export const roomNameText = {
  rest: phrase('Rest of the area', 'Kalan alan'),
  wholeArea: phrase('Whole area', 'Tüm alan'),
  manifold: phrase('Manifold {number}', 'Kolektör {number}'),
  unassigned: phrase('On no manifold', 'Kolektöre bağlı değil'),
};

export const roomKindNames: Record<RoomKind, Phrase> = {
  living: phrase('Living room', 'Salon'),
  bedroom: phrase('Bedroom', 'Yatak odası'),
  kitchen: phrase('Kitchen', 'Mutfak'),
  bathroom: phrase('Bathroom', 'Banyo'),
  hall: phrase('Hall', 'Antre'),
  other: phrase('Room', 'Oda'),
};

export const coveringNames: Record<Covering, Phrase> = {
  tile: phrase('Tile', 'Seramik'),
  parquet: phrase('Parquet', 'Parke'),
  carpet: phrase('Carpet', 'Halı'),
};

export const heatingNames: Record<Heating, Phrase> = {
  floor: phrase('Floor', 'Yerden'),
  radiator: phrase('Radiator', 'Radyatör'),
  both: phrase('Both', 'İkisi de'),
};

export const lossSourceNames: Record<LossSource, Phrase> = {
  estimated: phrase('Estimated', 'Tahmini'),
  calculated: phrase('Calculated', 'Hesaplanan'),
  typed: phrase('Typed', 'Elle girilen'),
};

export const lossPartNames: Record<LossPart, Phrase> = {
  walls: phrase('Outer walls', 'Dış duvarlar'),
  windows: phrase('Windows and doors', 'Pencere ve kapılar'),
  coldWalls: phrase('Walls to unheated spaces', 'Isıtılmayan mahal duvarları'),
  roof: phrase('Roof', 'Çatı'),
  floor: phrase('Floor slab', 'Döşeme'),
  air: phrase('Air change', 'Hava değişimi'),
  warmUp: phrase('Warm-up allowance', 'Isınma payı'),
};
