import { array, object, tuple, type ObjectSchema } from 'yup';

import type { NumberRule } from '@/core/numberRule';
import { numberSchema } from '@/core/schemas';

import { BASIS_RULES, MAX_LISTED_SIZES, type Basis } from './basis';

const sizesSchema = (rule: NumberRule) =>
  array(numberSchema(rule))
    .required()
    .min(1)
    .max(MAX_LISTED_SIZES)
    .test({
      name: 'ascending',
      skipAbsent: true,
      test: (sizes) => sizes.every((size, index) => index === 0 || size > sizes[index - 1]!),
    });
const factor = numberSchema(BASIS_RULES.factorWm2);
const factorRow = tuple([factor, factor, factor, factor]).required();

export const basisSchema: ObjectSchema<Basis> = object({
  boilerSizesKw: sizesSchema(BASIS_RULES.boilerSizesKw),
  tankSizesL: sizesSchema(BASIS_RULES.tankSizesL),
  factorsWm2: object({ none: factorRow, old: factorRow, current: factorRow }).required(),
});
