import { object, type ObjectSchema } from 'yup';

import { idSchema } from '@/core/schemas';

/** A calculator's inputs and results, attached to a project. */
export interface CalcRecord {
  id: string;
}

export const calcRecordSchema: ObjectSchema<CalcRecord> = object({ id: idSchema() });
