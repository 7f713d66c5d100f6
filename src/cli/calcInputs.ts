import { isChoice, isSizes, type InputSpec } from '@/core/calculators/declaration';
import { CALCULATORS, isCalculatorId } from '@/core/calculators/registry';
import { BASIS_RULES } from '@/core/project/basis';
import { CALCULATOR_IDS, type CalculatorId, type GivenInputs, type InputValue } from '@/core/project/calculations';

import { InputError, numberArgument, quoted } from './input';

export function calculatorId(id: unknown): CalculatorId {
  if (isCalculatorId(id)) return id;
  throw new InputError(`Unknown calculator ${quoted(id)}. Choose from: ${CALCULATOR_IDS.join(', ')}.`);
}

function readValue(name: string, value: unknown, spec: InputSpec): InputValue {
  if (isChoice(spec)) {
    if (typeof value === 'string' && spec.options.includes(value)) return value;
    throw new InputError(`${name} ${quoted(value)}: Choose from: ${spec.options.join(', ')}.`);
  }
  if (!isSizes(spec)) return numberArgument(name, value, spec);
  const sizes: unknown[] = typeof value === 'string' ? value.split('/') : [value].flat();
  return [...new Set(sizes.map((size) => numberArgument(name, size, BASIS_RULES[spec.list])))].sort((a, b) => a - b);
}

/** Null and empty text stand for an input that is left out. */
export function readInputs(id: CalculatorId, entries: [string, unknown][]): GivenInputs {
  const specs = CALCULATORS[id].inputs;
  const given: GivenInputs = {};
  for (const [name, value] of entries) {
    if (!Object.hasOwn(specs, name)) {
      throw new InputError(`${id} has no input ${quoted(name)}. Its inputs are: ${Object.keys(specs).join(', ')}.`);
    }
    if (name in given) throw new InputError(`${name} is given twice.`);
    if (value !== null && !(typeof value === 'string' && value.trim() === ''))
      given[name] = readValue(name, value, specs[name]!);
  }
  return given;
}
