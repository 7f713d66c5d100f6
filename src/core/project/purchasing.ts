import { object, type ObjectSchema } from 'yup';

/** The user's edits to the parts list, and what turns its cost into the client's price. */
export type ProjectPurchasing = Record<never, never>;

export const NEW_PROJECT_PURCHASING: ProjectPurchasing = {};

export const projectPurchasingSchema: ObjectSchema<ProjectPurchasing> = object({});
