import type { ReactElement } from 'react';

import type { RadiatorBasis } from '@/core/design/emitters/basis';
import { designRoom } from '@/core/design/emitters/room';
import type { RoomEmitters } from '@/core/design/emitters/types';
import { roomRadiatorSteps } from '@/core/design/emitters/working';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { Working } from '@/features/shared/Working';
import { regime } from '@/i18n/roomSummaries';
import { emitterNumberNames } from '@/i18n/text/emitterSettings';
import { roomsText } from '@/i18n/text/rooms';
import { roomStepTitles } from '@/i18n/text/roomSteps';
import { describeSteps } from '@/i18n/working';
import { Inset } from '@/ui/layout';
import { ListRow, ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { RoomNumberField } from './RoomNumberField';
import { openEmitterSettings } from './routes';

export function RadiatorSection({ room, basis }: { room: RoomEmitters; basis: RadiatorBasis }): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { t, quantity } = locale;
  const { room: own, isRest } = room.load;
  const count = room.radiators.length;
  const each = room.radiators[0];
  const calculated = (field: 'radiatorCount' | 'radiatorLengthMm') => {
    const { radiators } = designRoom({ ...room.load, room: { ...own, [field]: null } }, design.emitters.basis);
    const value = radiators[0] && (field === 'radiatorCount' ? radiators.length : radiators[0].lengthMm);
    return value === undefined ? null : ({ kind: 'calculated', value } as const);
  };
  const notNeeded = !each && room.floor && room.shortW === 0 && !isRest;
  return (
    <Section title={t(roomsText.radiators)} footnote={notNeeded ? t(roomsText.radiatorNotNeeded) : undefined}>
      {each && (
        <Inset>
          <QuantityBars
            unit="W"
            bars={[
              { label: t(roomsText.radiatorNeeded), value: each.heatW * count, colour: 'accent' },
              {
                label: t(roomsText.floorGives, { water: regime(basis, locale) }),
                value: each.outputW * count,
                colour: room.shortW > 0 ? 'warning' : 'ok',
              },
            ]}
          />
        </Inset>
      )}
      {!isRest && (
        <>
          <RoomNumberField
            room={own}
            field="radiatorCount"
            label={t(roomsText.radiatorNumber)}
            fallback={calculated('radiatorCount')}
          />
          <RoomNumberField
            room={own}
            field="radiatorLengthMm"
            label={t(roomsText.radiatorLength)}
            fallback={calculated('radiatorLengthMm')}
          />
          {!room.floor && (
            <RoomNumberField
              room={own}
              field="supplyLenM"
              label={t(roomsText.supplyLength)}
              fallback={{ kind: 'assumed', value: design.emitters.basis.supplyLenM }}
            />
          )}
        </>
      )}
      {each && <ValueRow label={t(roomsText.radiatorFlow)} value={quantity(q(each.flowLh, 'Lh'))} />}
      <ListRow
        title={t(emitterNumberNames.radiatorRatedWm)}
        subtitle={t(project.emitters.radiatorRatedWm === null ? roomsText.ratingAssumed : roomsText.ratingTyped, {
          rating: q(basis.ratedWm, 'Wm'),
        })}
        onPress={() => openEmitterSettings(project.id, 'radiatorRatedWm')}
      />
      {each && (
        <Working
          steps={() =>
            describeSteps(roomRadiatorSteps(room, design.emitters, project.emitters), roomStepTitles, locale)
          }
        />
      )}
    </Section>
  );
}
