import type { ReactElement } from 'react';

import { designOf } from '@/core/design/design';
import { q } from '@/core/units';
import { useLatestProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { regime } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { roomsText } from '@/i18n/text/rooms';
import { Plate } from '@/ui/Plate';

/** The whole building: its load, and the water that carries it. */
export function EmittersPlate(): ReactElement {
  const { loads, emitters } = designOf(useLatestProject());
  const locale = useLocale();
  const { t } = locale;
  const { ufh, radiators } = emitters;
  const figures = [
    ufh && { label: t(roomsText.floorWater), value: regime(ufh, locale) },
    radiators && { label: t(roomsText.radiatorWater), value: regime(radiators, locale) },
    ufh && !radiators && { label: t(roomsText.pipe), value: locale.unconverted(q(ufh.lengthM, 'm'), 0) },
    radiators && !ufh && { label: t(roomsText.radiatorMetres), value: locale.quantity(q(radiators.lengthM, 'm')) },
  ];
  return (
    <Plate
      label={t(buildingText.heatLoad)}
      {...locale.parts(q(loads.loadKw.value, 'kW'))}
      note={dotted(
        ufh && t(roomsText.circuitCount, { count: ufh.terminals }),
        ufh && t(roomsText.manifoldCount, { count: ufh.manifolds }),
        radiators && t(roomsText.radiatorCount, { count: radiators.terminals }),
      )}
      figures={figures.filter((figure) => !!figure)}
    />
  );
}
