import { router } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';

import type { Capacity, Equipment } from '@/core/design/plant/equipment';
import { PART_CATEGORIES } from '@/core/purchasing/partLine';
import { exceeds } from '@/core/tolerance';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { figureNames } from '@/i18n/text/equipment';
import { equipmentText } from '@/i18n/text/plantSettings';
import { Column, Inset } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

function CapacityField({ capacity }: { capacity: Capacity }): ReactElement {
  const { edit } = useProject();
  const { t } = useLocale();
  const { code, need, value, calculated, override, rule, set } = capacity;
  return (
    <Column>
      <NumberField
        label={t(figureNames[code])}
        rule={rule}
        value={override}
        fallback={{ kind: 'calculated', value: calculated }}
        onChange={(typed, options) => edit(set(typed), options)}
      />
      {need !== null && (
        <Inset paddingTop={0}>
          <QuantityBars
            unit={rule.unit}
            bars={[
              { label: t(equipmentText.need), value: need, colour: 'edge' },
              {
                label: t(equipmentText.assignedBar),
                value: value,
                colour: exceeds(need, value) ? 'warning' : 'accent',
              },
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
