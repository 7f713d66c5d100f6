import type { ReactElement } from 'react';

import { designDraft } from '@/core/design/draft';
import { q } from '@/core/units';
import { useLatestProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { tanksText } from '@/i18n/names';
import { buildingText } from '@/i18n/text/building';
import { draftText } from '@/i18n/text/draft';
import { Plate } from '@/ui/Plate';

export function BoilerPlate(): ReactElement {
  const { boilers, tank } = designDraft(useLatestProject());
  const locale = useLocale();
  const { t, quantity } = locale;
  const size = locale.parts(q(boilers.unitKw.value, 'kW'));
  return (
    <Plate
      label={t(buildingText.boilers)}
      number={`${locale.number(boilers.count.value)} × ${size.number}`}
      unit={size.unit}
      note={tank && !tank.size ? t(draftText.heatingOnly) : undefined}
      figures={[
        { label: t(draftText.need), value: quantity(q(boilers.needKw, 'kW')) },
        { label: t(buildingText.reserve), value: quantity(q(boilers.reservePct, 'pct')) },
        ...(tank?.size ? [{ label: t(buildingText.tanks), value: tanksText(tank, locale) }] : []),
      ]}
    />
  );
}
