import type { ReactElement } from 'react';

import { designOf } from '@/core/design/design';
import { findEquipment, tagRange } from '@/core/design/plant/equipment';
import { useLatestProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { equipmentRatings, figureText } from '@/i18n/equipment';
import { equipmentText } from '@/i18n/text/plantSettings';
import { Plate } from '@/ui/Plate';

/** "60 kW" as number and unit. "Kvs 25" has no unit, and stays whole. */
function splitUnit(text: string): { number: string; unit?: string } {
  const [, number = text, unit] = text.match(/^([\d.,]+)\u00a0(.+)$/) ?? [];
  return { number, unit };
}

export function RatingPlate({ equipmentKey }: { equipmentKey: string }): ReactElement | null {
  const equipment = findEquipment(designOf(useLatestProject()).equipment, equipmentKey);
  const locale = useLocale();
  const { t } = locale;
  if (!equipment) return null;
  const { count, need, status, type, capacities } = equipment;
  const [main, ...others] = equipmentRatings(equipment, locale);
  const tag = tagRange(equipment);
  if (!main) return <Plate testID="equipment-plate" label={tag} number={null} note={t(equipmentText.notSized)} />;

  const { number, unit } = splitUnit(main.value);
  // A valve's need is a setting, which does not add up. Without a capacity, or for gas, the need is the main figure.
  const summed = count > 1 && type !== 'safetyValve';
  const [capacity] = capacities;
  const needs =
    need && capacity && type !== 'gas'
      ? [
          {
            label: t(summed ? equipmentText.totalNeed : equipmentText.needShort),
            value: figureText(capacity.code, need, locale),
          },
        ]
      : [];
  return (
    <Plate
      testID="equipment-plate"
      label={`${tag} · ${main.label}`}
      number={count > 1 ? `${locale.number(count)} × ${number}` : number}
      unit={unit}
      note={status === 'missing' ? t(equipmentText.provisional) : undefined}
      figures={[...needs, ...others]}
    />
  );
}
