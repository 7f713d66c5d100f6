import { useMemo, type ReactElement } from 'react';

import { BUILDING_RULES, buildingTotals, type Apartment, type UnitKind } from '@/core/project/building';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import { floorName, unitName } from '@/i18n/names';
import { wizardText } from '@/i18n/text/wizard';
import { SegmentedField } from '@/ui/choices';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';

import { numberIn, slotsOf } from './answers';
import type { StepProps } from './useWizard';

const AREA_LABELS = { flat: wizardText.flatArea, shop: wizardText.shopArea, house: wizardText.houseArea };

export function AreaStep({ answers, change, insist, units }: StepProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const rule = BUILDING_RULES.areaM2;
  const all = units!;
  const house = answers.kind === 'house';
  const perUnit = !house && !answers.sameArea;
  const slots = useMemo(() => (perUnit ? slotsOf(all) : []), [all, perUnit]);
  const { dwellings, shops } = buildingTotals(all);

  const usualField = (kind: UnitKind): ReactElement => (
    <NumberInput
      label={t(AREA_LABELS[kind])}
      hint={house ? t(wizardText.houseAreaHint) : perUnit ? t(wizardText.usualArea) : undefined}
      rule={rule}
      required
      insist={insist}
      text={answers.areas[kind]}
      onText={(text) => change({ areas: { ...answers.areas, [kind]: text } })}
    />
  );
  const unitRow = (unit: Apartment, index: number): ReactElement => {
    const slot = slots[index]!;
    const usualM2 = numberIn(answers.areas[unit.kind], rule);
    return (
      <NumberInput
        label={unitName(unit, locale)}
        hint={floorName(unit.floor, locale)}
        inList
        rule={rule}
        fallback={usualM2 === null ? null : { kind: 'assumed', value: usualM2 }}
        text={answers.areaBySlot[slot] ?? ''}
        onText={(text) => change({ areaBySlot: { ...answers.areaBySlot, [slot]: text } })}
      />
    );
  };

  const header = (
    <Section>
      {!house && (
        <SegmentedField
          label={t(wizardText.areaMode)}
          options={[
            { value: true, label: t(wizardText.sameForAll) },
            { value: false, label: t(wizardText.perFlat) },
          ]}
          value={answers.sameArea}
          onChange={(sameArea) => change({ sameArea })}
        />
      )}
      {dwellings > 0 && usualField(house ? 'house' : 'flat')}
      {shops > 0 && usualField('shop')}
    </Section>
  );
  return <List header={header} items={perUnit ? all : []} keyOf={(_, index) => slots[index]!} row={unitRow} />;
}
