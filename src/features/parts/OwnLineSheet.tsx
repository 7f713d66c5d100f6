import type { ReactElement } from 'react';

import { ownLineSchema, PART_UNITS, type OwnLine } from '@/core/project/purchasing';
import { addOwnLine, updateOwnLine } from '@/core/purchasing/edits';
import { QUANTITY_RULE } from '@/core/purchasing/terms';
import { useProject } from '@/features/project/ProjectContext';
import { problemsOf } from '@/features/purchasing/form';
import { CategoryRow } from '@/features/purchasing/ProductSheet';
import { useLocale } from '@/features/shared/contexts';
import { FormSheet } from '@/features/shared/FormSheet';
import { NumberInput } from '@/features/shared/NumberInput';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { commonText } from '@/i18n/text/common';
import { partUnitNames } from '@/i18n/text/partNames';
import { partsText } from '@/i18n/text/parts';
import { productText } from '@/i18n/text/products';
import { SegmentedField } from '@/ui/choices';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

const LABELS = { name: commonText.name, quantity: partsText.quantity };

/** Edits `line`, or without it adds one. */
export function OwnLineSheet({ line, onClose }: { line?: OwnLine; onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { edit } = useProject();
  const form = useForm(() => {
    const start: OwnLine = line ?? { id: 'new', name: '', category: 'other', quantity: 1, unit: 'piece' };
    return { ...start, quantity: fieldText(start.quantity, QUANTITY_RULE.unit, locale) };
  });
  const { draft, change, tried } = form;
  const read = {
    ...draft,
    name: draft.name.trim(),
    quantity: typedNumber(draft.quantity, QUANTITY_RULE, locale) ?? NaN,
  };
  const problems = problemsOf(ownLineSchema, read, locale);
  return (
    <FormSheet
      title={t(line ? partsText.editLine : partsText.addLine)}
      form={form}
      faultyFields={faultyLabels(LABELS, problems, locale)}
      onSave={() => edit(line ? updateOwnLine(read) : addOwnLine(read))}
      onClose={onClose}
    >
      <Section>
        <TextField
          label={t(commonText.name)}
          autoFocus={!line}
          value={draft.name}
          error={tried ? problems.name : null}
          onChangeText={(name) => change({ name })}
        />
        <NumberInput
          label={t(partsText.quantity)}
          rule={QUANTITY_RULE}
          required
          insist={tried}
          text={draft.quantity}
          onText={(quantity) => change({ quantity })}
        />
        <SegmentedField
          label={t(productText.unit)}
          options={PART_UNITS.map((value) => ({ value, label: t(partUnitNames[value]) }))}
          value={draft.unit}
          onChange={(unit) => change({ unit })}
        />
        <CategoryRow value={draft.category} onChange={(category) => change({ category })} />
      </Section>
    </FormSheet>
  );
}
