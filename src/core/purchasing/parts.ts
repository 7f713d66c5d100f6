import type { Design } from '@/core/design/design';
import { memoByIdentity, memoLast } from '@/core/memo';
import type { Project } from '@/core/project/project';
import { NO_LINE_EDIT, type OwnLine } from '@/core/project/purchasing';

import { designedParts } from './designedParts';
import type { PartLine, PartNeed } from './partLine';
import { CATEGORIES } from './terms';

export function ownLineKey({ id }: Pick<OwnLine, 'id'>): string {
  return `own:${id}`;
}

function ownNeed(line: OwnLine): PartNeed {
  const { name, category, unit, quantity } = line;
  const key = ownLineKey(line);
  return {
    key,
    kind: 'own',
    category,
    tag: '',
    params: { name },
    specs: [],
    unit,
    calculated: quantity,
    equipmentKey: null,
  };
}

// An edit that leaves the lines as they were, such as a new margin, keeps their identity and so all that is cached on it.
const sameLines = memoLast((json: string): PartLine[] => JSON.parse(json));

/** Every line in the order of its category, struck ones too. */
export const allPartsOf = memoLast((project: Project, design: Design): readonly PartLine[] => {
  const { edits, ownLines } = project.purchasing;
  const needs = [...designedParts(project, design), ...ownLines.map(ownNeed)];
  needs.sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
  const lines = needs.map((need): PartLine => {
    const { quantity, struck, productId } = edits[need.key] ?? NO_LINE_EDIT;
    return { ...need, quantity: quantity ?? need.calculated, typedQuantity: quantity, struck, productId };
  });
  return sameLines(JSON.stringify(lines));
});

const unstruck = memoByIdentity((lines: readonly PartLine[]) => lines.filter(({ struck }) => !struck));

/** What is to be bought. */
export function partsOf(project: Project, design: Design): readonly PartLine[] {
  return unstruck(allPartsOf(project, design));
}
