import { idMaker, updateById } from '@/core/lists';
import type { ProjectEdit } from '@/core/project/project';
import {
  MAX_OWN_LINES,
  NO_LINE_EDIT,
  type LineEdit,
  type OwnLine,
  type Pricing,
  type ProjectPurchasing,
} from '@/core/project/purchasing';
import type { Currency } from '@/core/settings';

import { ownLineKey } from './parts';

function editPurchasing(change: (purchasing: ProjectPurchasing) => Partial<ProjectPurchasing>): ProjectEdit {
  return (project) => ({ ...project, purchasing: { ...project.purchasing, ...change(project.purchasing) } });
}

export function setWaste(wastePct: number | null): ProjectEdit {
  return editPurchasing(() => ({ wastePct }));
}

export function setPlantRoomOnly(plantRoomOnly: boolean): ProjectEdit {
  return editPurchasing(() => ({ plantRoomOnly }));
}

/** The first commercial figure also fixes the job's currency, so that a later change of the default leaves it alone. */
export function editPricing(changes: Partial<Pricing>, currency: Currency): ProjectEdit {
  return editPurchasing(({ pricing }) => ({ pricing: { ...pricing, currency, ...changes } }));
}

export function editLine(key: string, changes: Partial<LineEdit>): ProjectEdit {
  return editPurchasing(({ edits: { [key]: before = NO_LINE_EDIT, ...others } }) => {
    const edit = { ...before, ...changes };
    const says = edit.quantity !== null || edit.struck || edit.productId !== null;
    return { edits: says ? { ...others, [key]: edit } : others };
  });
}

/** Under a fresh id. A full list stays as it is. */
export function addOwnLine(line: Omit<OwnLine, 'id'>, edit: Partial<LineEdit> = {}): ProjectEdit {
  return (project) => {
    const { ownLines } = project.purchasing;
    if (ownLines.length >= MAX_OWN_LINES) return project;
    const added = { ...line, id: idMaker('o', ownLines)() };
    const add = editPurchasing(() => ({ ownLines: [...ownLines, added] }));
    return editLine(ownLineKey(added), { ...NO_LINE_EDIT, ...edit })(add(project));
  };
}

export function updateOwnLine(line: OwnLine): ProjectEdit {
  return editPurchasing(({ ownLines }) => ({ ownLines: updateById(ownLines, line.id, line) }));
}

export function removeOwnLine(line: OwnLine): ProjectEdit {
  const remove = editPurchasing(({ ownLines }) => ({ ownLines: ownLines.filter(({ id }) => id !== line.id) }));
  return (project) => remove(editLine(ownLineKey(line), NO_LINE_EDIT)(project));
}
