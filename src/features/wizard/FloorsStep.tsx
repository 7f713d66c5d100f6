import type { ReactElement } from 'react';

import { BUILDING_RULES, MAX_UNITS_PER_FLOOR } from '@/core/project/building';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import { floorName } from '@/i18n/names';
import { buildingText } from '@/i18n/text/building';
import { wizardText } from '@/i18n/text/wizard';
import { SegmentedField, ToggleRow } from '@/ui/choices';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';

import { numberIn, readFloor } from './answers';
import type { StepProps } from './useWizard';

export function FloorsStep({ answers, change, insist }: StepProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const block = answers.kind === 'block';
  const flatsPerFloor = numberIn(answers.flatsPerFloor, BUILDING_RULES.flatsPerFloor);
  const listed =
    block && answers.uneven && flatsPerFloor !== null ? (numberIn(answers.floors, BUILDING_RULES.floors) ?? 0) : 0;
  const count = (field: 'floors' | 'flatsPerFloor' | 'storeys') => ({
    rule: BUILDING_RULES[field],
    text: answers[field],
    onText: (text: string) => change({ [field]: text }),
    required: true,
    insist,
  });

  const floorRow = (floor: number): ReactElement => {
    const typed = answers.byFloor[floor];
    const names = { floor: floorName(floor, locale) };
    const units = (field: 'flats' | 'shops', assumed: number) => ({
      rule: { ...BUILDING_RULES.unitsOfOneKind, assumed },
      inList: true,
      text: typed?.[field] ?? '',
      onText: (text: string) => change({ byFloor: { ...answers.byFloor, [floor]: { ...typed, [field]: text } } }),
    });
    const badTotal = readFloor(typed, flatsPerFloor!) === 'badTotal';
    return (
      <>
        <NumberInput label={t(wizardText.flatsOn, names)} {...units('flats', flatsPerFloor!)} />
        <NumberInput
          label={t(wizardText.shopsOn, names)}
          {...units('shops', 0)}
          error={badTotal ? t(wizardText.floorUnits, { max: MAX_UNITS_PER_FLOOR }) : null}
        />
      </>
    );
  };

  const header = (
    <Section>
      <SegmentedField
        label={t(wizardText.kind)}
        options={
          [
            { value: 'block', label: t(wizardText.block) },
            { value: 'house', label: t(buildingText.house) },
          ] as const
        }
        value={answers.kind}
        onChange={(kind) => change({ kind })}
      />
      <NumberInput
        label={t(wizardText.floors)}
        hint={t(wizardText.floorsHint)}
        {...count(block ? 'floors' : 'storeys')}
      />
      {block && <NumberInput label={t(wizardText.flatsPerFloor)} {...count('flatsPerFloor')} />}
      {block && (
        <ToggleRow
          label={t(wizardText.uneven)}
          description={t(wizardText.unevenHint)}
          value={answers.uneven}
          onChange={(uneven) => change({ uneven })}
        />
      )}
    </Section>
  );
  return (
    <List header={header} items={Array.from({ length: listed }, (_, floor) => floor)} keyOf={String} row={floorRow} />
  );
}
