import { object, type ObjectSchema } from 'yup';

import type { NumberRule } from '@/core/numberRule';
import { numberSchema, recordSchema } from '@/core/schemas';

import type { ProjectEdit } from './project';

/** How far a node is from its default place, in the drawing's units. It so keeps its neighbours when the plant grows. */
export interface NodeOffset {
  dx: number;
  dy: number;
}

/** Where the user has moved the diagram's nodes, by equipment key. */
export interface DiagramLayout {
  moved: Record<string, NodeOffset>;
}

export const NEW_DIAGRAM_LAYOUT: DiagramLayout = { moved: {} };

export const OFFSET_RULE = { unit: 'none', min: -3000, max: 3000 } satisfies NumberRule;

export const diagramLayoutSchema: ObjectSchema<DiagramLayout> = object({
  moved: recordSchema(object({ dx: numberSchema(OFFSET_RULE), dy: numberSchema(OFFSET_RULE) }).required()),
});

/** A node put back on its default place is forgotten. */
export function moveNode(key: string, { dx, dy }: NodeOffset): ProjectEdit {
  return (project) => {
    const { [key]: before = { dx: 0, dy: 0 }, ...others } = project.diagram.moved;
    if (before.dx === dx && before.dy === dy) return project;
    return { ...project, diagram: { moved: dx === 0 && dy === 0 ? others : { ...others, [key]: { dx, dy } } } };
  };
}

export const resetLayout: ProjectEdit = (project) => ({ ...project, diagram: NEW_DIAGRAM_LAYOUT });
