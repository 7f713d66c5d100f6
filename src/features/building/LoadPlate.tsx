import type { ReactElement } from 'react';

import type { Draft } from '@/core/design/draft';
import { convert, q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { boilersText, tanksText } from '@/i18n/names';
import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import { Plate } from '@/ui/Plate';

/** The heat load and, unless `bare`, the plant that it leads to. */
export function LoadPlate({ draft, bare }: { draft: Draft | null; bare?: boolean }): ReactElement {
  const locale = useLocale();
  const { t, parts, unconverted, units } = locale;
  if (!draft) return <Plate label={t(buildingText.heatLoad)} number="–" note={t(editorText.noLoadYet)} />;
  const { loadKw } = draft.loads;
  // The trade thinks in both, so the other unit stands beside it.
  const other = units.power === 'kW' ? 'kcalH' : 'kW';
  const inOther = unconverted(q(convert(loadKw.value, 'kW', other), other));
  const figures = [
    { label: t(buildingText.boilers), value: boilersText(draft.boilers, locale) },
    ...(draft.tank ? [{ label: t(buildingText.tanks), value: tanksText(draft.tank, locale) }] : []),
  ];
  return (
    <Plate
      label={t(buildingText.heatLoad)}
      {...parts(q(loadKw.value, 'kW'))}
      note={loadKw.override === null ? inOther : `${inOther} · ${t(commonText.typed)}`}
      figures={bare ? undefined : figures}
    />
  );
}
