import { memo, type ReactElement } from 'react';

import { temperatureProfile, type Picture } from '@/core/calculators/pictures';
import { interner } from '@/core/design/interner';
import type { Equipment, FigureCode } from '@/core/design/plant/equipment';
import { PictureView } from '@/features/pictures/PictureView';
import { useLocale } from '@/features/shared/contexts';
import { pictureText } from '@/i18n/text/calculators/pictures';
import { Section } from '@/ui/Section';

type Drawing = Exclude<Picture, { kind: 'bars' }>;

function pictureOf({ type, capacities, figures }: Equipment): Drawing | null {
  const of = (code: FigureCode): number => figures[code]!.value;
  const [flow, head] = capacities;
  if (type === 'pump' && flow?.need && head?.need) {
    return { kind: 'systemCurve', duty: { flowM3h: flow.need, headM: head.need }, pump: null };
  }
  if (figures.fill) {
    const fill = { fillMinBar: of('fill'), fillMaxBar: of('highestFill') };
    return {
      kind: 'pressureWindow',
      prechargeBar: of('precharge'),
      ...fill,
      endBar: of('endPressure'),
      valveBar: of('setting'),
    };
  }
  if (!figures.lmtd) return null;
  const profile = temperatureProfile({
    hotInC: of('primaryIn'),
    hotOutC: of('primaryOut'),
    coldInC: of('secondaryIn'),
    coldOutC: of('secondaryOut'),
  });
  return profile.kind === 'bars' ? null : profile;
}

/** An edit that leaves the figures alone does not draw them again. */
const sameDrawing = interner<Drawing>(1);

const DrawingSection = memo(function DrawingSection({ picture }: { picture: Drawing }) {
  return (
    <Section title={useLocale().t(pictureText[picture.kind])}>
      <PictureView picture={picture} />
    </Section>
  );
});

/** A pump's system curve, a heating vessel's pressure window or the exchanger's temperatures, once it is sized. */
export function EquipmentPicture({ equipment }: { equipment: Equipment }): ReactElement | null {
  const picture = pictureOf(equipment);
  return picture && <DrawingSection picture={sameDrawing(picture)} />;
}
