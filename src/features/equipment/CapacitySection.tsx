import { router } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';

import type { Capacity, Equipment } from '@/core/design/plant/equipment';
import { PART_CATEGORIES } from '@/core/purchasing/partLine';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { figureNames } from '@/i18n/text/equipment';
import { equipmentText } from '@/i18n/text/plantSettings';
import { Bars } from '@/ui/Bars';
import { Column, Inset } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

function CapacityField({ capacity }: { capacity: Capacity }): ReactElement {
  const { edit } = useProject();
  const { t, quantity } = useLocale();
  const { code, need, value, calculated, override, rule, set } = capacity;
  const bar = (label: string, amount: number) => ({ label, value: amount, text: quantity(q(amount, rule.unit)) });
  return (
    <Column testID={`capacity-${code}`}>
      <NumberField
        label={t(figureNames[code])}
        rule={rule}
        value={override}
        fallback={{ kind: 'calculated', value: calculated }}
        onChange={(typed, options) => edit(set(typed), options)}
      />
      {need !== null && (
        <Inset paddingTop={0}>
          <Bars
            bars={[
              { ...bar(t(equipmentText.need), need), colour: 'edge' },
              { ...bar(t(equipmentText.assignedBar), value), colour: exceeds(need, value) ? 'warning' : 'accent' },
            ]}
          />
        </Inset>
      )}
    </Column>
  );
}

/** What one unit is bought for, against what it needs. */
export function CapacitySection({ equipment, onLeave }: { equipment: Equipment; onLeave?: () => void }): ReactElement {
  const { kind, capacities, count } = equipment;
  const { id } = useProject().project;
  const openLine = (): void => {
    onLeave?.();
    router.push({ pathname: '/project/[id]/parts', params: { id, line: kind } });
  };
  const { t } = useLocale();
  return (
    <Section title={t(equipmentText.assigned)} footnote={count > 1 ? t(equipmentText.each, { count }) : undefined}>
      {capacities.map((capacity) => (
        <CapacityField key={capacity.code} capacity={capacity} />
      ))}
      {kind in PART_CATEGORIES && (
        <ListRow icon={PackageSearch} title={t(equipmentText.ownProduct)} onPress={openLine} />
      )}
    </Section>
  );
}
