import { isChoice, isNumber, isSizes } from '@/core/calculators/declaration';
import {
  evaluate,
  outputsIn,
  quickAssumptions,
  showsTable,
  stepsIn,
  type Calculation,
  type ResolvedInput,
} from '@/core/calculators/evaluate';
import { isFixtureCount } from '@/core/calculators/fixtures';
import type { RefusalCode } from '@/core/calculators/notices';
import type { ResultTable } from '@/core/calculators/pictures';
import { CALCULATORS } from '@/core/calculators/registry';
import { stalenessOf, type Staleness } from '@/core/calculators/saved';
import type { BorrowedStepCode, Flag, InputCure, Notice } from '@/core/calculators/worksheet';
import type { Design } from '@/core/design/design';
import { BASIS_RULES } from '@/core/project/basis';
import type { CalcMode, CalcRecord, CalculatorId, InputValue } from '@/core/project/calculations';
import type { Project } from '@/core/project/project';
import { q, shownUnit } from '@/core/units';

import { decimalsFor, type Locale } from './locale';
import { sizeListText } from './names';
import type { Phrase } from './phrase';
import { NO_VALUE, withPlainSpaces } from './strings';
import { calculationText, CALCULATOR_TEXTS } from './text/calculators/catalogue';
import { flagText, refusalText } from './text/calculators/notices';
import { commonText } from './text/common';
import { floorStepTitles, loopStepTitles, radiatorStepTitles } from './text/emitterSteps';
import { pipeStepTitles } from './text/pipes';
import { plantFormulaTitles } from './text/plantFormulas';
import { describeSteps, stepLine, type WorkedStep } from './working';

const BORROWED_TITLES: Record<BorrowedStepCode, Phrase> = {
  ...loopStepTitles,
  ...floorStepTitles,
  ...radiatorStepTitles,
  ...pipeStepTitles,
  ...plantFormulaTitles,
};

/** What was entered is shown more finely than a result, so that it reads as it was typed. */
const INPUT_DIGITS = 6;

export interface Line {
  label: string;
  value: string;
}

/** The plate's text. `number` is null where there is no answer, and `note` then says why. */
export interface Answer {
  label: string;
  number: string | null;
  unit: string;
  note: string;
  figures: Line[];
}

/** One calculator's codes and numbers as one user reads them. */
export class CalculatorWords {
  private readonly calculator;
  readonly text;

  constructor(
    id: CalculatorId,
    readonly locale: Locale,
  ) {
    this.calculator = CALCULATORS[id];
    this.text = CALCULATOR_TEXTS[id];
  }

  get title(): string {
    return this.locale.t(this.text.title);
  }

  /** Of an input, an option or an output. What a damaged file names instead is shown as it is. */
  label(name: string): string {
    return Object.hasOwn(this.text.labels, name) ? this.locale.t(this.text.labels[name]!) : name;
  }

  inputValue(name: string, value: InputValue | undefined): string {
    const { locale } = this;
    const spec = this.calculator.inputs[name]!;
    if (isChoice(spec) && typeof value === 'string') return this.label(value);
    if (isNumber(spec) && typeof value === 'number') {
      const given = q(value, spec.unit);
      const converted = shownUnit(spec.unit, locale.units) !== spec.unit;
      return converted ? locale.quantity(given) : locale.unconverted(given, decimalsFor(value, INPUT_DIGITS));
    }
    return isSizes(spec) && Array.isArray(value) ? sizeListText(value, BASIS_RULES[spec.list].unit, locale) : NO_VALUE;
  }

  inputLine({ name, value, typed, fallback }: ResolvedInput): Line {
    const spec = this.calculator.inputs[name]!;
    const calculated = !typed && fallback?.kind === 'calculated' && isNumber(spec);
    return {
      label: isFixtureCount(spec)
        ? this.locale.t(calculationText.perFlat, { label: this.label(name) })
        : this.label(name),
      value: calculated ? this.outputValue(name, value as number) : this.inputValue(name, value),
    };
  }

  outputValue(name: string, value: number | string): string {
    if (typeof value === 'string') return value;
    const { outputs, digits } = this.calculator;
    const unit = outputs[name]!;
    if (digits || unit === 'name') return this.locale.number(value, digits && decimalsFor(value, digits));
    return this.locale.quantity(q(value, unit));
  }

  results(calculation: Calculation, mode: CalcMode): (Line & { name: string })[] {
    const typed = new Set(calculation.inputs.filter((input) => input.typed).map(({ name }) => name));
    return outputsIn(mode, calculation)
      .filter(([name]) => !typed.has(name) || this.calculator.answer.includes(name))
      .map(([name, value]) => ({ name, label: this.label(name), value: this.outputValue(name, value) }));
  }

  answer(calculation: Calculation, mode: CalcMode): Answer {
    const { answer, times, figures, outputs: units, digits } = this.calculator;
    const shown = new Map(outputsIn(mode, calculation));
    const name = answer.find((candidate) => shown.has(candidate));
    if (name === undefined) {
      const { refusal } = calculation;
      const check = refusal?.at ? this.locale.t(commonText.check, { fields: this.label(refusal.at) }) : '';
      const note = refusal ? `${this.locale.t(calculationText.noResult)} ${check}`.trim() : this.toEnter(calculation);
      return {
        label: this.calculator.digits ? this.title : this.label(answer[0]!),
        number: null,
        unit: '',
        note,
        figures: [],
      };
    }
    const value = shown.get(name)!;
    const unit = units[name]!;
    const parts =
      typeof value === 'string' || unit === 'name' || digits
        ? { number: this.outputValue(name, value), unit: '' }
        : this.locale.parts(q(value, unit));
    const count = times && shown.get(times);
    return {
      label: this.label(name),
      number: count ? `${this.outputValue(times, count)}\u00a0×\u00a0${parts.number}` : parts.number,
      unit: parts.unit,
      note: this.note(calculation),
      figures: figures
        .filter((figure) => figure !== name && shown.has(figure))
        .map((figure) => ({ label: this.label(figure), value: this.outputValue(figure, shown.get(figure)!) })),
    };
  }

  /** "2 × 45 kW" */
  headline(calculation: Calculation): string | null {
    const { number, unit, label } = this.answer(calculation, 'pro');
    return number && `${number}\u00a0${this.calculator.digits ? label : unit}`.trim();
  }

  toEnter({ missing }: Calculation): string {
    return this.locale.t(calculationText.toEnter, { names: missing.map((name) => this.label(name)).join('; ') });
  }

  private note({ inputs, outputs }: Calculation): string {
    // The note says how the answer came about, so a typed answer has none.
    let complete = !inputs.some(({ name, typed }) => typed && name === this.calculator.answer[0]);
    const note = this.text.note?.[this.locale.language].replace(/\{(\w+)\}/g, (_, name: string) => {
      const given = inputs.find((input) => input.name === name)?.value;
      if (name in outputs) return this.outputValue(name, outputs[name]!);
      complete &&= given !== undefined;
      return given === undefined ? '' : this.inputValue(name, given);
    });
    return (complete && note) || '';
  }

  refusal({ code, params, at }: Notice<RefusalCode>): string {
    return this.locale.t(refusalText[code], { ...params, label: at ? this.label(at) : '' });
  }

  flag({ code, params, at }: Flag): string {
    return this.locale.t(flagText[code], { ...params, label: at ? this.label(at) : '' });
  }

  cure({ input, value }: InputCure): string {
    const { t } = this.locale;
    if (value === null) return t(calculationText.useSuggested);
    return t(calculationText.useValue, { label: this.label(input), value: this.inputValue(input, value) });
  }

  steps(calculation: Calculation, mode: CalcMode): WorkedStep[] {
    return describeSteps(
      stepsIn(mode, calculation),
      { ...BORROWED_TITLES, ...this.text.labels } as Record<string, Phrase>,
      this.locale,
    );
  }

  table({ first, columns, rows }: ResultTable): { header: string[]; rows: string[][]; marked: number } {
    const { parts, quantity } = this.locale;
    const headed = ({ name, unit }: ResultTable['columns'][number]) =>
      unit === 'none' ? this.label(name) : `${this.label(name)} (${parts(q(0, unit)).unit})`;
    return {
      header: [this.label(first), ...columns.map(headed)],
      rows: rows.map(({ name, cells }) => [
        typeof name === 'string' ? name : quantity(name),
        ...cells.map((cell, column) => parts(q(cell, columns[column]!.unit)).number),
      ]),
      marked: rows.findIndex(({ marked }) => marked),
    };
  }

  staleness(staleness: Staleness): string {
    const { t } = this.locale;
    if (staleness.reason !== 'projectChanged') return t(calculationText[staleness.reason]);
    const followed = staleness.changes.filter((change) => change.followed);
    const changes = (followed.length > 0 ? followed : staleness.changes)
      .map(({ name, from, to }) => {
        return t(calculationText.change, {
          label: this.label(name),
          from: this.inputValue(name, from),
          to: this.inputValue(name, to),
        });
      })
      .join(' ');
    return t(followed.length > 0 ? calculationText.projectChanged : calculationText.ownValues, { changes });
  }
}

/** Why a saved calculation is out of date; null while it is current. */
export function stalenessText(record: CalcRecord, project: Project, design: Design, locale: Locale): string | null {
  const staleness = stalenessOf(record, project, design);
  return staleness && new CalculatorWords(record.calcType, locale).staleness(staleness);
}

/** A calculation in full, as reports and messages print it. */
export interface CalculationReport {
  /** The user's name for it, or else the calculator's. */
  title: string;
  calculator: string;
  headline: string | null;
  /** What was entered, and what was assumed. */
  inputs: Line[];
  assumptions: Line[];
  results: Line[];
  table: { header: string[]; rows: string[][]; marked: number } | null;
  /** The error, or the warnings and notes. */
  notices: string[];
  steps: WorkedStep[];
  method: string;
  limits: string;
}

export function describeCalculation(
  { calcType, mode, name, inputs }: Pick<CalcRecord, 'calcType' | 'mode' | 'name' | 'inputs'>,
  locale: Locale,
): CalculationReport {
  const words = new CalculatorWords(calcType, locale);
  const calculation = evaluate(CALCULATORS[calcType], inputs);
  const { refusal, flags, status, table } = calculation;
  const inQuickPanel = new Set(quickAssumptions(calculation));
  const assumed = (input: ResolvedInput): boolean =>
    !input.typed &&
    input.fallback?.kind === 'assumed' &&
    input.value !== 0 &&
    (mode === 'pro' || !!input.spec.quick || inQuickPanel.has(input));
  return {
    title: name.trim() || words.title,
    calculator: words.title,
    headline: words.headline(calculation),
    inputs: calculation.inputs.filter(({ typed }) => typed).map((input) => words.inputLine(input)),
    assumptions: calculation.inputs.filter(assumed).map((input) => words.inputLine(input)),
    results: words.results(calculation, mode).map(({ label, value }) => ({ label, value })),
    table: table && showsTable(mode, calculation) ? words.table(table) : null,
    notices: [
      ...(refusal ? [words.refusal(refusal)] : flags.map((flag) => words.flag(flag))),
      ...(status === 'missing' ? [words.toEnter(calculation)] : []),
    ],
    steps: words.steps(calculation, mode),
    method: locale.t(words.text.method),
    limits: locale.t(words.text.limits),
  };
}

/** For a message or a terminal. */
export function calculationAsText(report: CalculationReport, { t }: Locale, withSteps = false): string {
  const section = (title: Phrase, lines: string[]) => (lines.length > 0 ? [[t(title), ...lines].join('\n')] : []);
  const listed = (lines: Line[]) => lines.map(({ label, value }) => `• ${label}: ${value}`);
  const worked = report.steps.map((step, index) => `${index + 1}. ${stepLine(step)}`);
  const paragraphs = [
    report.headline ? `${report.title}: ${report.headline}` : report.title,
    ...section(calculationText.results, listed(report.results)),
    ...report.notices.map((notice) => `! ${notice}`),
    ...section(calculationText.inputs, listed(report.inputs)),
    ...section(commonText.assumptions, listed(report.assumptions)),
    ...section(commonText.howCalculated, withSteps ? [...worked, report.method, report.limits] : []),
    t(commonText.disclaimer),
  ];
  return withPlainSpaces(paragraphs.join('\n\n'));
}
