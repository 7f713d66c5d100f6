import { ArraySchema, ObjectSchema, type AnySchema, type Schema } from 'yup';

import { RefusedFile } from './problems';
import type { Steps } from './steps';

type Check = (value: unknown) => unknown;

/** Gathers its path on the way out, so that good values never pay for one. */
class BadValue extends Error {
  path = '';
}

function checkAt(key: string | number, check: Check, value: unknown): unknown {
  try {
    return check(value);
  } catch (error) {
    if (error instanceof BadValue) error.path = (typeof key === 'number' ? `[${key}]` : `.${key}`) + error.path;
    throw error;
  }
}

/** Asks yup about the value itself, and not about what is inside it. Plain values repeat, so each is asked once. */
function ownRules(schema: AnySchema, recursive = false): Check {
  const accepted = new Set<unknown>();
  const onlyTypeMatters = schema.tests.length === 0 && !recursive;
  return (value) => {
    const plain = typeof value !== 'object' || value === null;
    if (plain ? accepted.has(value) : onlyTypeMatters && schema.isType(value)) return value;
    try {
      schema.validateSync(value, { strict: true, recursive, disableStackTrace: true });
    } catch {
      // Also where a rule between fields stumbles over a field of the wrong type.
      throw new BadValue();
    }
    if (plain) accepted.add(value);
    return value;
  };
}

function contentsCheck(schema: AnySchema): ((value: never) => unknown) | null {
  if (schema instanceof ObjectSchema) {
    const fields = Object.entries(schema.fields).map(([key, field]) => ({ key, check: compile(field as AnySchema) }));
    return (value: Record<string, unknown>) => {
      const known: Record<string, unknown> = {};
      for (const { key, check } of fields) {
        const field = checkAt(key, check, value[key]);
        if (field !== undefined) known[key] = field;
      }
      return known;
    };
  }
  if (schema instanceof ArraySchema) {
    const check = compile(schema.innerType as AnySchema);
    return (items: unknown[]) => items.map((item, index) => checkAt(index, check, item));
  }
  const valueSchema: AnySchema | undefined = schema.meta()?.valueSchema;
  if (!valueSchema) return null;
  const check = compile(valueSchema);
  return (record: object) =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [key, checkAt(key, check, value)]));
}

function compile(schema: AnySchema): Check {
  const contents = contentsCheck(schema);
  const own = ownRules(schema, contents === null);
  if (!contents) return own;
  return (value) => (own(value) === null || value === undefined ? value : contents(value as never));
}

const MAX_SHOWN_PATH = 120;

function refusing<Value>(path: string, work: () => unknown): Value {
  try {
    return work() as Value;
  } catch (error) {
    if (!(error instanceof BadValue)) throw error;
    throw new RefusedFile({ code: 'badValue', path: (path + error.path).slice(0, MAX_SHOWN_PATH) });
  }
}

/**
 * The value without the keys that its schema does not know, or a `RefusedFile` that names the first bad one. The rules
 * are yup's, in strict mode; only the walk is ours, because yup's takes seconds over 30,000 rooms.
 */
export function conform<Value>(schema: Schema<Value>, value: unknown, path: string): Value {
  return refusing(path, () => compile(schema as AnySchema)(value));
}

const ITEMS_PER_STEP = 50;

/** `conform` for a list that can be long. */
export function* conformList<Item>(schema: Schema<Item[]>, list: unknown, path: string): Steps<Item[]> {
  const items = refusing<unknown[]>(path, () => ownRules(schema as AnySchema)(list));
  const check = compile((schema as ArraySchema<Item[], object>).innerType as AnySchema);
  const conformed: Item[] = [];
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    conformed.push(refusing(path, () => checkAt(index, check, item)));
  }
  return conformed;
}
