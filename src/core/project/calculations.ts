import { mixed, number, object, type ObjectSchema } from 'yup';

import { idMaker } from '@/core/lists';
import { choiceSchema, idSchema, MAX_NAME_LENGTH, recordSchema, textSchema, timestampSchema } from '@/core/schemas';

import { MAX_LISTED_SIZES } from './basis';
import type { ProjectEdit } from './project';

// prettier-ignore
export const CALCULATOR_IDS = [
  'pump', 'booster', 'expansion', 'ufh', 'radiator', 'tank', 'fancoil', 'plateHx',
  'cascade', 'pipe', 'valve', 'floorOutput', 'separator', 'mixing', 'uValue', 'gas', 'coldWater', 'converter',
] as const;
export type CalculatorId = (typeof CALCULATOR_IDS)[number];

export const CALC_MODES = ['quick', 'pro'] as const;
export type CalcMode = (typeof CALC_MODES)[number];

/** A number in the unit of its name, a choice, or a list of sizes. */
export type InputValue = number | string | number[];

/** What was entered. An input that is left out takes its assumption. */
export type GivenInputs = Record<string, InputValue>;

/** A calculator's inputs and results, attached to a project. */
export interface CalcRecord {
  id: string;
  calcType: CalculatorId;
  mode: CalcMode;
  /** The user's own words for it; may be empty. */
  name: string;
  createdAt: string;
  inputs: GivenInputs;
  results: Record<string, number>;
  /** What one part of the project would have filled in at the time, by which later changes are seen. */
  source: { key: string; inputs: GivenInputs } | null;
}

/** Replaces the record with its id, or adds one that has none. */
export function savingCalculation(record: Omit<CalcRecord, 'id'> & { id?: string }): ProjectEdit {
  return (project) => {
    const { calculations } = project;
    const saved = { ...record, id: record.id ?? idMaker('c', calculations)() };
    const known = calculations.some(({ id }) => id === saved.id);
    return {
      ...project,
      calculations: known ? calculations.map((old) => (old.id === saved.id ? saved : old)) : [...calculations, saved],
    };
  };
}

export function deletingCalculation(id: string): ProjectEdit {
  return (project) => ({ ...project, calculations: project.calculations.filter((record) => record.id !== id) });
}

function isInputValue(value: unknown): value is InputValue {
  if (typeof value === 'string') return value.length <= MAX_NAME_LENGTH;
  if (Array.isArray(value)) return value.length <= MAX_LISTED_SIZES && value.every(Number.isFinite);
  return Number.isFinite(value);
}

// Names and ranges are the calculators' business, which would weigh on start-up. They check each record as they read it.
const inputsSchema = recordSchema<InputValue>(mixed(isInputValue).defined());

export const calcRecordSchema: ObjectSchema<CalcRecord> = object({
  id: idSchema(),
  calcType: choiceSchema(CALCULATOR_IDS),
  mode: choiceSchema(CALC_MODES),
  name: textSchema(),
  createdAt: timestampSchema(),
  inputs: inputsSchema,
  results: recordSchema(number().required().test('finite', Number.isFinite)),
  source: object({ key: textSchema(), inputs: inputsSchema }).nullable().defined(),
});
