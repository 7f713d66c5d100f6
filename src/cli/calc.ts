import { once } from 'node:events';

import { Command } from 'commander';

import { isChoice, isSizes } from '@/core/calculators/declaration';
import { evaluate, numericOutputs, type Calculation } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import { CALCULATOR_IDS, type CalculatorId } from '@/core/project/calculations';
import { calculationAsText, CalculatorWords, describeCalculation } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';
import { LANGUAGES, type Language } from '@/i18n/phrase';
import { withPlainSpaces } from '@/i18n/strings';

import { calculatorId, readInputs } from './calcInputs';
import { choiceOption, english, InputError, quoted } from './input';

interface Result {
  status: Calculation['status'];
  outputs: Record<string, number>;
  /** Sizes as the trade writes them, such as DN32. */
  names?: Record<string, string>;
  error?: string;
  code?: string;
  missing?: string[];
  notices?: { code: string; severity: string; text: string }[];
}

const unusedText = (name: string): string => `${name} has no effect beside the other inputs.`;

function resultOf(id: CalculatorId, calculation: Calculation): Result {
  const { status, refusal, missing, flags, unused, outputs } = calculation;
  const words = new CalculatorWords(id, english);
  if (refusal) return { status, outputs: {}, code: refusal.code, error: withPlainSpaces(words.refusal(refusal)) };
  const result: Result = { status, outputs: numericOutputs(calculation) };
  for (const [name, value] of Object.entries(outputs))
    if (typeof value === 'string') (result.names ??= {})[name] = value;
  if (missing.length > 0) result.missing = missing;
  if (flags.length + unused.length > 0) {
    result.notices = [
      ...flags.map((flag) => ({ code: flag.code, severity: flag.severity, text: withPlainSpaces(words.flag(flag)) })),
      ...unused.map((name) => ({ code: 'unused', severity: 'note', text: unusedText(name) })),
    ];
  }
  return result;
}

/** Bad input becomes a result; any other error is a fault and goes on. */
function orInvalid(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { status: 'invalid', outputs: {}, code: 'badInput', error: withPlainSpaces(error.message) };
  }
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parsedLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw new InputError('This line is not JSON.');
  }
}

function answerLine(line: string): string {
  const result = orInvalid(() => {
    const request = parsedLine(line);
    const inputs = isObject(request) && (request.inputs ?? {});
    if (!isObject(request) || !isObject(inputs))
      throw new InputError('A line is {"id": "pump", "inputs": {"loadKw": 100}}.');
    const id = calculatorId(request.id);
    return resultOf(id, evaluate(CALCULATORS[id], readInputs(id, Object.entries(inputs))));
  });
  return `${JSON.stringify(result)}\n`;
}

/** Answers each chunk as it arrives, so that a caller can talk to it line by line. Empty lines get no answer. */
async function runBatch(): Promise<void> {
  const answer = async (lines: string[]): Promise<void> => {
    const answers = lines
      .map((line) => line.trim())
      .filter(Boolean)
      .map(answerLine);
    if (!process.stdout.write(answers.join(''))) await once(process.stdout, 'drain');
  };
  let unfinished = '';
  for await (const chunk of process.stdin.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    await answer(lines);
  }
  await answer([unfinished]);
}

function assignment(text: string): [string, string] {
  const at = text.indexOf('=');
  if (at < 1) throw new InputError(`${quoted(text)} is not of the form name=value.`);
  return [text.slice(0, at), text.slice(at + 1)];
}

interface CalcOptions {
  json?: boolean;
  batch?: boolean;
  steps?: boolean;
  inputs?: boolean;
  lang: Language;
}

function runOne(name: string, assignments: string[], options: CalcOptions): void {
  const result = orInvalid(() => {
    const id = calculatorId(name);
    const inputs = readInputs(id, assignments.map(assignment));
    const calculation = evaluate(CALCULATORS[id], inputs);
    if (!options.json && calculation.status === 'ok') {
      const locale = createLocale(options.lang);
      const report = describeCalculation({ calcType: id, mode: 'pro', name: '', inputs }, locale);
      report.notices.push(...calculation.unused.map(unusedText));
      console.log(calculationAsText(report, locale, options.steps));
    }
    return resultOf(id, calculation);
  });
  if (options.json) console.log(JSON.stringify(result));
  if (result.status !== 'ok') throw new InputError(result.error ?? `Missing input: ${result.missing?.join(', ')}.`);
}

function describeInputs(id: CalculatorId): string[] {
  const words = new CalculatorWords(id, english);
  return Object.entries(CALCULATORS[id].inputs).map(([name, spec]) => {
    const takes = isChoice(spec) ? spec.options.join(' | ') : isSizes(spec) ? 'a/b/c' : english.symbol(spec.unit);
    return `${name.padEnd(18)} ${words.label(name)}${takes && ` (${takes})`}`;
  });
}

export function calcCommand(): Command {
  return new Command('calc')
    .description('run a calculator; without an id, list them')
    .argument('[id]', CALCULATOR_IDS.join(', '))
    .argument('[name=value...]', 'inputs; those left out take their assumption')
    .option('--json', 'print JSON, unrounded')
    .option('--steps', 'print the working too')
    .option('--inputs', 'list the calculator’s inputs')
    .addOption(choiceOption('--lang <language>', 'language of the text', LANGUAGES, 'en'))
    .option('--batch', 'read a line of {"id", "inputs"} at a time, and answer each with a line of JSON')
    .action(async (id: string | undefined, assignments: string[], options: CalcOptions) => {
      if (options.batch && id !== undefined) throw new InputError('--batch reads standard input and takes no id.');
      if (options.batch) await runBatch();
      else if (id === undefined) {
        console.log(
          CALCULATOR_IDS.map((each) => `${each.padEnd(12)} ${new CalculatorWords(each, english).title}`).join('\n'),
        );
      } else if (options.inputs) console.log(describeInputs(calculatorId(id)).join('\n'));
      else runOne(id, assignments, options);
    });
}
