import { useState, type ReactElement } from 'react';

import { showsTable } from '@/core/calculators/evaluate';
import type { Picture } from '@/core/calculators/pictures';
import type { InputCure } from '@/core/calculators/worksheet';
import { PictureView } from '@/features/pictures/PictureView';
import { Working } from '@/features/shared/Working';
import { dotted, NO_VALUE } from '@/i18n/strings';
import { calculationText } from '@/i18n/text/calculators/catalogue';
import { pictureText } from '@/i18n/text/calculators/pictures';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { Bars } from '@/ui/Bars';
import { Column, Inset } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';

import type { CalculatorForm } from './useCalculatorForm';

/** Without a result it keeps its lines, so that the field being typed in does not jump. */
export function AnswerPlate({ form: { words, calculation, draft } }: { form: CalculatorForm }): ReactElement {
  const { t } = words.locale;
  const answer = words.answer(calculation, draft.mode);
  const labels = answer.figures.map(({ label }) => label);
  const [lastLabels, setLastLabels] = useState(labels);
  if (answer.number !== null && String(labels) !== String(lastLabels)) setLastLabels(labels);
  if (answer.number === null) {
    return <Plate {...answer} number={NO_VALUE} figures={lastLabels.map((label) => ({ label, value: NO_VALUE }))} />;
  }
  const count = calculation.flags.filter(({ severity }) => severity === 'warning').length;
  const note = dotted(answer.note, count > 0 && t(text.warnings, { count }));
  return <Plate {...answer} note={note || t(text.preliminary)} />;
}

function Notices({ form }: { form: CalculatorForm }): ReactElement | null {
  const { words, calculation, draft } = form;
  const { refusal, flags, missing, status, inputs } = calculation;
  const actions = (cure: InputCure | undefined) =>
    cure && [{ label: words.cure(cure), onPress: () => form.set({ [cure.input]: cure.value }) }];
  const hasField = (name: string | undefined): boolean =>
    inputs.some((input) => input.name === name && 'unit' in input.spec && (draft.mode === 'pro' || input.spec.quick));
  if (refusal) {
    // An error stands beside its field, where that is on screen.
    return hasField(refusal.at) ? null : (
      <Notice tone="error" message={words.refusal(refusal)} actions={actions(refusal.cure)} />
    );
  }
  const wanted = missing.filter((name) => status === 'missing' || hasField(name)).map((name) => words.label(name));
  if (flags.length + wanted.length === 0) return null;
  return (
    <Column gap="$s">
      {flags.map((flag, index) => (
        <Notice
          key={index}
          testID={`flag-${flag.code}`}
          tone={flag.severity}
          message={words.flag(flag)}
          actions={actions(flag.cure)}
        />
      ))}
      {wanted.length > 0 && (
        <Notice
          tone="missing"
          message={words.locale.t(status === 'missing' ? calculationText.toEnter : text.moreResults, {
            names: wanted.join('; '),
          })}
        />
      )}
    </Column>
  );
}

function PictureSection({ form: { words }, picture }: { form: CalculatorForm; picture: Picture }): ReactElement {
  const { t, quantity } = words.locale;
  return (
    <Section title={t(pictureText[picture.kind])}>
      {picture.kind === 'bars' ? (
        <Inset>
          <Bars
            bars={picture.bars.map((bar) => ({
              label: words.label(bar.name),
              value: bar.quantity.value,
              text: quantity(bar.quantity),
              colour: bar.chosen ? 'accent' : 'edge',
            }))}
          />
        </Inset>
      ) : (
        <PictureView picture={picture} />
      )}
    </Section>
  );
}

export function Results({ form }: { form: CalculatorForm }): ReactElement {
  const { words, calculation } = form;
  const { mode } = form.draft;
  const results = words.results(calculation, mode);
  const table = calculation.table && showsTable(mode, calculation) && words.table(calculation.table);
  return (
    <>
      <Notices form={form} />
      {mode === 'pro' && calculation.picture && <PictureSection form={form} picture={calculation.picture} />}
      {table && (
        <Section>
          <Table
            header={table.header}
            rows={table.rows}
            marked={{ row: table.marked < 0 ? Infinity : table.marked }}
            firstWidth={1}
          />
        </Section>
      )}
      {results.length > 0 && (
        <Section title={words.locale.t(calculationText.results)} testID="results">
          {results.map(({ name, label, value }) => (
            <ValueRow key={name} label={label} value={value} />
          ))}
        </Section>
      )}
    </>
  );
}

export function Explanation({ form: { words, calculation, draft } }: { form: CalculatorForm }): ReactElement {
  const { t } = words.locale;
  return (
    <Section footnote={t(commonText.disclaimer)}>
      <Working steps={() => words.steps(calculation, draft.mode)}>
        <Inset gap="$xs">
          <Text kind="label">{t(calculationText.method)}</Text>
          <Text>{t(words.text.method)}</Text>
        </Inset>
        <Inset gap="$xs">
          <Text kind="label">{t(calculationText.limits)}</Text>
          <Text>{t(words.text.limits)}</Text>
        </Inset>
      </Working>
    </Section>
  );
}
