import { mixed, number, string, type MixedSchema, type NumberSchema, type Schema, type StringSchema } from 'yup';

import { ruleBreach, type NumberRule } from './numberRule';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

/** Strict, because yup otherwise reads the text "1.000" as 1. A failure carries its rule in `params.rule`. */
export function numberSchema(rule: NumberRule): NumberSchema<number> {
  return number()
    .strict()
    .required()
    .test({
      name: 'numberRule',
      params: { rule },
      skipAbsent: true,
      test: (value) => ruleBreach(value, rule) === null,
    });
}

export function optionalNumberSchema(rule: NumberRule): NumberSchema<number | null> {
  return numberSchema(rule).nullable();
}

/** Text that may be empty. */
export function textSchema(maxLength = MAX_NAME_LENGTH): StringSchema<string> {
  return string().strict().defined().max(maxLength);
}

export function nameSchema(): StringSchema<string> {
  return textSchema().matches(/\S/, { name: 'required' });
}

/** Short and plain, because ids end up in EPANET files and routes. */
export function idSchema(): StringSchema<string> {
  return textSchema().matches(/^[A-Za-z0-9_-]{1,40}$/);
}

export function timestampSchema(): StringSchema<string> {
  return textSchema()
    .datetime()
    .test('timestamp', (value) => !Number.isNaN(Date.parse(value)));
}

export function choiceSchema<const Choice extends string | number>(choices: readonly Choice[]): MixedSchema<Choice> {
  return mixed<Choice>().oneOf(choices).required();
}

/** An object with free keys, whose values all follow one schema. */
export function recordSchema<Value>(valueSchema: Schema<Value>): MixedSchema<Record<string, Value>> {
  return mixed((value): value is Record<string, Value> => typeof value === 'object' && !Array.isArray(value))
    .required()
    .meta({ valueSchema })
    .test({
      name: 'record',
      skipAbsent: true,
      test: (record) => Object.values(record).every((value) => valueSchema.isValidSync(value, { strict: true })),
    });
}
