import { object, type ObjectSchema } from 'yup';

/** Where the user has moved the diagram's nodes. */
export type DiagramLayout = Record<never, never>;

export const NEW_DIAGRAM_LAYOUT: DiagramLayout = {};

export const diagramLayoutSchema: ObjectSchema<DiagramLayout> = object({});
