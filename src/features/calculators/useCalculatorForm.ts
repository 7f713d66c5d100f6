import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { isNumber, type NumberSpec } from '@/core/calculators/declaration';
import { evaluate, refused, withInput, type Calculation } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import type { Basis } from '@/core/project/basis';
import type { CalcMode, CalculatorId, InputValue } from '@/core/project/calculations';
import { shownUnit, type Unit } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { CalculatorWords } from '@/i18n/calculation';
import { fieldText, readField } from '@/i18n/numberEntry';

import type { CalculatorDraft } from './draft';

/** Text stays in its field for as long as the value and the unit are those that it was read with. */
interface Typed {
  text: string;
  unit: Unit;
  value: number | undefined;
}

export interface CalculatorForm {
  id: CalculatorId;
  draft: CalculatorDraft;
  basis: Basis;
  words: CalculatorWords;
  /** Invalid while any field holds text that cannot be read. */
  calculation: Calculation;
  textOf: (name: string) => string;
  isUnreadable: (name: string) => boolean;
  type: (name: string, text: string) => void;
  /** Null goes back to the assumption. */
  set: (changes: Record<string, InputValue | null>) => void;
  setMode: (mode: CalcMode) => void;
  replace: (draft: CalculatorDraft) => void;
}

/** One function for good, which does what the latest one does. With it, a keystroke renders only the fields that change. */
function useSteady<Args extends unknown[]>(work: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(work);
  useLayoutEffect(() => {
    latest.current = work;
  });
  return useCallback((...args) => latest.current(...args), []);
}

export function useCalculatorForm(
  id: CalculatorId,
  draft: CalculatorDraft,
  onChange: (draft: CalculatorDraft) => void,
  basis: Basis,
): CalculatorForm {
  const locale = useLocale();
  const calculator = CALCULATORS[id];
  const [typed, setTyped] = useState<Record<string, Typed | undefined>>({});
  const words = useMemo(() => new CalculatorWords(id, locale), [id, locale]);
  const evaluated = useMemo(() => evaluate(calculator, draft.inputs, basis), [calculator, draft.inputs, basis]);

  const ruleOf = (name: string) => calculator.inputs[name] as NumberSpec;
  const typedNow = (name: string): Typed | undefined => {
    const entry = typed[name];
    const current =
      entry && entry.value === draft.inputs[name] && entry.unit === shownUnit(ruleOf(name).unit, locale.units);
    return current ? entry : undefined;
  };
  const isUnreadable = (name: string): boolean => {
    const entry = typedNow(name);
    return !!entry && entry.value === undefined && entry.text.trim() !== '';
  };
  const unreadable = evaluated.inputs.find(({ name, spec }) => isNumber(spec) && isUnreadable(name));

  const change = (changes: Record<string, InputValue | null>): void => {
    let { inputs } = draft;
    for (const [name, value] of Object.entries(changes)) {
      const { replaces } = ruleOf(name);
      if (value !== null && replaces && draft.examples.includes(replaces))
        inputs = withInput(calculator, inputs, replaces, null);
      inputs = withInput(calculator, inputs, name, value);
    }
    onChange({ ...draft, inputs, examples: draft.examples.filter((name) => name in inputs && !(name in changes)) });
  };

  const type = useSteady((name: string, text: string) => {
    const entry = readField(text, ruleOf(name), locale);
    const value = entry.kind === 'value' ? entry.value : undefined;
    setTyped({ ...typed, [name]: { text, value, unit: shownUnit(ruleOf(name).unit, locale.units) } });
    change({ [name]: value ?? null });
  });
  const set = useSteady((changes: Record<string, InputValue | null>) => {
    setTyped(Object.fromEntries(Object.entries(typed).filter(([name]) => !(name in changes))));
    change(changes);
  });
  const setMode = useSteady((mode: CalcMode) => onChange({ ...draft, mode }));

  return {
    id,
    draft,
    basis,
    words,
    calculation: unreadable ? refused(evaluated, { code: 'unreadable', params: {}, at: unreadable.name }) : evaluated,
    isUnreadable,
    textOf: (name) => {
      const value = draft.inputs[name];
      return typedNow(name)?.text ?? (typeof value === 'number' ? fieldText(value, ruleOf(name).unit, locale) : '');
    },
    type,
    set,
    setMode,
    replace: (next) => {
      setTyped({});
      onChange(next);
    },
  };
}
