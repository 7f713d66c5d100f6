import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { isSizes } from '@/core/calculators/declaration';
import { quickAssumptions, type ResolvedInput } from '@/core/calculators/evaluate';
import { isFixtureCount } from '@/core/calculators/fixtures';
import { groupsOf } from '@/core/lists';
import { CALC_MODES } from '@/core/project/calculations';
import { groupNames, modeNames } from '@/i18n/text/calculators/catalogue';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { IconButton } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { Notice } from '@/ui/Notice';
import { ListRow, ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { InputField } from './InputField';
import type { CalculatorForm } from './useCalculatorForm';

/** What Quick mode does not ask for, and is not as assumed. Text that cannot be read counts too. */
function changedAssumptions(form: CalculatorForm): ResolvedInput[] {
  return form.calculation.inputs.filter(({ name, spec, typed }) => !spec.quick && (typed || form.isUnreadable(name)));
}

export function Inputs({ form }: { form: CalculatorForm }): ReactElement {
  const { draft, calculation } = form;
  const { t } = form.words.locale;
  const quick = draft.mode === 'quick';
  const shown = calculation.inputs.filter(({ spec }) => !quick || spec.quick);
  const lists = shown.filter(({ spec }) => isSizes(spec));
  const groups = groupsOf(
    shown.filter(({ spec }) => !isSizes(spec)),
    ({ spec }) => (quick ? 'main' : (spec.group ?? 'main')),
  );
  const changed = quick ? changedAssumptions(form) : [];
  const resetAll = (): void => form.set(Object.fromEntries(changed.map(({ name }) => [name, null])));
  return (
    <>
      <Segmented
        label={t(text.mode)}
        options={CALC_MODES.map((mode) => ({ value: mode, label: t(modeNames[mode]) }))}
        value={draft.mode}
        onChange={form.setMode}
      />
      {[...groups].map(([group, inputs]) => (
        <Section key={group} title={group === 'main' ? undefined : t(groupNames[group])}>
          {inputs.map((input) => (
            <InputField key={input.name} form={form} input={input} />
          ))}
        </Section>
      ))}
      {lists.map((input) => (
        <InputField key={input.name} form={form} input={input} />
      ))}
      {changed.length > 0 && (
        <Notice
          testID="changed-assumptions"
          tone="note"
          message={t(text.ownInUse, { count: changed.length })}
          actions={[{ label: t(text.resetAll), onPress: resetAll }]}
        />
      )}
    </>
  );
}

/** Quick mode's panel: everything that the result rests on beside the fields above. */
export function Assumptions({ form }: { form: CalculatorForm }): ReactElement {
  const { words, calculation } = form;
  const { t } = words.locale;
  const changed = changedAssumptions(form);
  const assumed = quickAssumptions(calculation).filter((input) => !changed.includes(input));
  const fixtures = assumed.filter(({ spec }) => isFixtureCount(spec));
  return (
    <Section title={t(commonText.assumptions)} testID="assumptions">
      {changed.map((input) => {
        const { label, value } = words.inputLine(input);
        const unreadable = form.isUnreadable(input.name);
        return (
          <ListRow
            key={input.name}
            title={label}
            subtitle={t(text.changed)}
            value={unreadable ? form.textOf(input.name) : value}
            colour={unreadable ? 'danger' : 'accent'}
            actions={
              <IconButton
                label={t(text.resetOne, { label })}
                icon={RotateCcw}
                onPress={() => form.set({ [input.name]: null })}
              />
            }
          />
        );
      })}
      {fixtures.length > 0 && (
        <ValueRow
          label={t(groupNames.fixtures)}
          note={fixtures.map(({ name, value }) => `${value}\u00a0×\u00a0${words.label(name)}`).join(', ')}
          value=""
        />
      )}
      {assumed
        .filter((input) => !fixtures.includes(input))
        .map((input) => (
          <ValueRow key={input.name} {...words.inputLine(input)} colour="muted" />
        ))}
      <ListRow icon={SlidersHorizontal} title={t(text.editInPro)} colour="accent" onPress={() => form.setMode('pro')} />
    </Section>
  );
}
