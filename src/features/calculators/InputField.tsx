import type { ReactElement } from 'react';

import { isChoice, isSizes, type ChoiceSpec, type NumberSpec, type SizesSpec } from '@/core/calculators/declaration';
import type { ResolvedInput } from '@/core/calculators/evaluate';
import { q } from '@/core/units';
import { SizeListEditor } from '@/features/basis/SizeListEditor';
import { NumberInput, type Fallback } from '@/features/shared/NumberInput';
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

function ChoiceField({ form, input, spec }: FieldProps<ChoiceSpec>): ReactElement {
  const { words } = form;
  const choice = {
    label: words.label(input.name),
    options: spec.options.map((value) => ({ value, label: words.label(value) })),
    value: String(input.value),
    onChange: (value: string) => form.set({ [input.name]: value }),
  };
  return spec.options.length > MAX_SEGMENTS ? <SelectRow {...choice} /> : <SegmentedField {...choice} />;
}

function ValueField({ form, input, spec }: FieldProps<NumberSpec>): ReactElement {
  const { words, calculation } = form;
  const { t } = words.locale;
  const { name } = input;
  const { assumed: _assumed, ...rule } = spec;
  // The field itself says what is wrong with text that it cannot read.
  const refusal = calculation.refusal?.at === name && !form.isUnreadable(name) ? calculation.refusal : null;
  const cure = refusal?.cure;
  const usual = calculation.flags.some(({ code, at }) => code === 'unusual' && at === name) && spec.usual;
  const hints = [form.draft.examples.includes(name) && calculatorScreenText.example, words.text.hints?.[name]];
  return (
    <Column testID={`input-${name}`}>
      <NumberInput
        label={words.label(name)}
        rule={rule}
        text={form.textOf(name)}
        onText={(text) => form.type(name, text)}
        fallback={input.fallback as Fallback | null}
        hint={
          usual
            ? t(calculatorScreenText.unusual, { min: q(usual[0], spec.unit), max: q(usual[1], spec.unit) })
            : hints.flatMap((hint) => (hint ? [t(hint)] : [])).join(' · ')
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
  if (isChoice(spec)) return <ChoiceField form={form} input={input} spec={spec} />;
  if (isSizes(spec)) return <SizesField form={form} input={input} spec={spec} />;
  return <ValueField form={form} input={input} spec={spec} />;
}
