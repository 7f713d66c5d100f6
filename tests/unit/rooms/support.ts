import { designClimate } from '@/core/design/climate';
import { designEmitters } from '@/core/design/emitters/emitters';
import { designLoads } from '@/core/design/loads';
import { reshape } from '@/core/project/building';
import { emitterSetting } from '@/core/project/emitterSettings';
import { editLayout, replaceRooms } from '@/core/project/layoutEdits';
import { newRoom } from '@/core/project/newRoom';

import { block } from '../../support/projects';

export function solve(project) {
  const climate = designClimate(project);
  const loads = designLoads(project, climate);
  const emitters = designEmitters(project, loads);
  return { climate, loads, emitters, flat: emitters.flats[0], room: emitters.flats[0].rooms[0] };
}

/** Gives every like flat these rooms, with ids r1, r2 and so on. A room is a parquet bedroom unless it says otherwise. */
export function withRooms(project, ...rooms) {
  const made = rooms.map((room, index) => ({
    ...newRoom(`r${index + 1}`, room.kind ?? 'bedroom', room.areaM2),
    ...room,
  }));
  return editAll(project, replaceRooms(made));
}

export const editAll = (project, edit) => editLayout(project.apartments[0].id, 'likeFlats', edit)(project);

export const withSettings = (project, changes) => emitterSetting(changes)(project);

export function house(areaM2, storeys, changes = {}) {
  const apartments = reshape([], { kind: 'house', storeys }, { flat: areaM2, shop: areaM2, house: areaM2 });
  return block({ apartments, ...changes });
}

export const RADIATORS_ONLY = { ufhEnabled: false, radiatorsEnabled: true };

export const codesOf = (project) => solve(project).emitters.findings.map(({ code }) => code);

export const findingOf = (project, code) => solve(project).emitters.findings.find((finding) => finding.code === code);

export const cured = (project, code, cureCode) =>
  findingOf(project, code)
    .cures.find((cure) => cure.code === cureCode)
    .apply(project);

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
