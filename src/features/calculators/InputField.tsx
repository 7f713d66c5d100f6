import { memo, type ReactElement } from 'react';

import { isChoice, isSizes, type ChoiceSpec, type NumberSpec, type SizesSpec } from '@/core/calculators/declaration';
import type { ResolvedInput } from '@/core/calculators/evaluate';
import { q } from '@/core/units';
import { SizeListEditor } from '@/features/basis/SizeListEditor';
import { NumberInput, type Fallback, type NumberInputProps } from '@/features/shared/NumberInput';
import { dotted } from '@/i18n/strings';
import { calculatorScreenText } from '@/i18n/text/calculators/screens';
import { Button } from '@/ui/Button';
import { SegmentedField } from '@/ui/choices';
import { Column, Inset } from '@/ui/layout';
import { SelectRow } from '@/ui/SelectRow';

import type { CalculatorForm } from './useCalculatorForm';

const MAX_SEGMENTS = 3;

interface FieldProps<Spec> {
  form: CalculatorForm;
  input: ResolvedInput;
  spec: Spec;
}

type ChoiceRowProps = Pick<CalculatorForm, 'words' | 'set'> & { name: string; spec: ChoiceSpec; value: string };

const ChoiceRow = memo(function ChoiceRow({ words, set, name, spec, value }: ChoiceRowProps) {
  const choice = {
    label: words.label(name),
    options: spec.options.map((option) => ({ value: option, label: words.label(option) })),
    value,
    onChange: (chosen: string) => set({ [name]: chosen }),
  };
  return spec.options.length > MAX_SEGMENTS ? <SelectRow {...choice} /> : <SegmentedField {...choice} />;
});

interface NumberRowProps extends Pick<NumberInputProps, 'label' | 'text' | 'hint' | 'error'>, Partial<Fallback> {
  name: string;
  spec: NumberSpec;
  type: CalculatorForm['type'];
}

/** Takes plain values only, so that it renders only when one of them changes. */
const NumberRow = memo(function NumberRow({ name, spec, type, kind, value, ...input }: NumberRowProps) {
  const fallback = kind && value !== undefined ? { kind, value } : null;
  return <NumberInput {...input} rule={spec} fallback={fallback} onText={(text) => type(name, text)} />;
});

function ValueField({ form, input, spec }: FieldProps<NumberSpec>): ReactElement {
  const { words, calculation } = form;
  const { t } = words.locale;
  const { name } = input;

  // The field itself says what is wrong with text that it cannot read.
  const refusal = calculation.refusal?.at === name && !form.isUnreadable(name) ? calculation.refusal : null;
  const cure = refusal?.cure;
  const usual = calculation.flags.some(({ code, at }) => code === 'unusual' && at === name) && spec.usual;
  const hints = [form.draft.examples.includes(name) && calculatorScreenText.example, words.text.hints?.[name]];
  return (
    <Column testID={`input-${name}`}>
      <NumberRow
        name={name}
        spec={spec}
        type={form.type}
        label={words.label(name)}
        text={form.textOf(name)}
        {...(input.fallback as Fallback | null)}
        hint={
          usual
            ? t(calculatorScreenText.unusual, { min: q(usual[0], spec.unit), max: q(usual[1], spec.unit) })
            : dotted(...hints.map((hint) => hint && t(hint)))
        }
        error={refusal && words.refusal(refusal)}
      />
      {cure && (
        <Inset paddingTop={0}>
          <Button label={words.cure(cure)} onPress={() => form.set({ [cure.input]: cure.value })} />
        </Inset>
      )}
    </Column>
  );
}

/** A section of its own. The list starts as the user's, and a change here holds for this calculator only. */
function SizesField({ form, input, spec: { list } }: FieldProps<SizesSpec>): ReactElement {
  const { basis } = form;
  const onChange = (changed: typeof basis): void =>
    form.set({ [input.name]: String(changed[list]) === String(basis[list]) ? null : changed[list] });
  const sizes = Array.isArray(input.value) && input.value.length > 0 ? input.value : basis[list];
  return <SizeListEditor list={list} basis={{ ...basis, [list]: sizes }} onChange={onChange} />;
}

export function InputField({ form, input }: { form: CalculatorForm; input: ResolvedInput }): ReactElement {
  const { spec } = input;
  if (isChoice(spec))
    return <ChoiceRow words={form.words} set={form.set} name={input.name} spec={spec} value={String(input.value)} />;
  if (isSizes(spec)) return <SizesField form={form} input={input} spec={spec} />;
  return <ValueField form={form} input={input} spec={spec} />;
}
