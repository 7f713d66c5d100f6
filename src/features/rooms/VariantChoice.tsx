import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { isWarning } from '@/core/design/emitters/findings';
import type { FlatEmitters } from '@/core/design/emitters/types';
import type { Apartment } from '@/core/project/building';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';
import { dotted } from '@/i18n/strings';
import { statusText } from '@/i18n/text/common';
import { roomsText } from '@/i18n/text/rooms';
import { Panel } from '@/ui/layout';
import { SelectRow } from '@/ui/SelectRow';

import { useFlat } from './FlatContext';

/** With more than this, flats are better found in the building's list. */
const MAX_VARIANTS = 12;

/** Flats of one layout differ by their roof, floor or size. This goes from one such result to the next. */
export function VariantChoice(): ReactElement | null {
  const { project, design } = useProject();
  const { unit, flat } = useFlat();
  const locale = useLocale();
  const { t, quantity } = locale;
  if (unit.layoutId === null) return null;
  const { flats, basis } = design.emitters;
  const variants = new Map<FlatEmitters, { shown: Apartment; others: number }>();
  project.apartments.forEach((other, index) => {
    if (other.layoutId !== unit.layoutId) return;
    const variant = variants.get(flats[index]!);
    if (variant) variant.others++;
    else variants.set(flats[index]!, { shown: flats[index] === flat ? unit : other, others: 0 });
  });
  if (variants.size < 2 || variants.size > MAX_VARIANTS) return null;
  const options = [...variants].map(([result, { shown, others }]) => ({
    value: shown.id,
    label: floorName(shown.floor, locale),
    description: dotted(
      others > 0 ? t(roomsText.andOthers, { name: unitName(shown, locale), count: others }) : unitName(shown, locale),
      quantity(q(shown.areaM2, 'm2')),
      result.issues.some(isWarning) && t(statusText.warning),
    ),
    figure: quantity(q((result.load.loadW * basis.loadScale) / 1000, 'kW')),
  }));
  const warnedElsewhere = [...variants.keys()].some((result) => result !== flat && result.issues.some(isWarning));
  return (
    <Panel>
      <SelectRow
        label={t(warnedElsewhere ? roomsText.variantWarned : roomsText.variant)}
        options={options}
        value={unit.id}
        onChange={(apartmentId) => router.setParams({ apartmentId })}
      />
    </Panel>
  );
}
