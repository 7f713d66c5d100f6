import type { ReactElement } from 'react';

import { freeFloorM2 } from '@/core/design/emitters/floor';
import type { FloorDesign, RoomEmitters } from '@/core/design/emitters/types';
import { floorDuty, floorSteps } from '@/core/design/emitters/working';
import { emitterSetting } from '@/core/project/emitterSettings';
import { withRoom } from '@/core/project/layoutEdits';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { Working } from '@/features/shared/Working';
import { regime } from '@/i18n/roomSummaries';
import { roomsText } from '@/i18n/text/rooms';
import { roomStepTitles } from '@/i18n/text/roomSteps';
import { describeSteps } from '@/i18n/working';
import { Inset } from '@/ui/layout';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { useFlat } from './FlatContext';
import { CoveringChoice, SpacingChoice } from './roomChoices';
import { RoomNumberField } from './RoomNumberField';

export function FloorSection({ room, floor }: { room: RoomEmitters; floor: FloorDesign }): ReactElement {
  const { design, edit } = useProject();
  const { unit, change } = useFlat();
  const locale = useLocale();
  const { t, quantity } = locale;
  const { emitters } = design;
  const { room: own, isRest } = room.load;
  const duty = floorDuty(room, emitters);
  const verdict = (availableWm2: number) => (exceeds(duty?.neededWm2 ?? 0, availableWm2) ? 'warning' : 'ok');
  return (
    <Section title={t(roomsText.underfloor)}>
      {isRest ? (
        unit.kind !== 'shop' && (
          <CoveringChoice value={own.covering} onChange={(restCovering) => edit(emitterSetting({ restCovering }))} />
        )
      ) : (
        <>
          <CoveringChoice value={own.covering} onChange={(covering) => change(withRoom(own.id, { covering }))} />
          <SpacingChoice
            value={own.spacingCm}
            suggestedCm={floor.suggestedSpacingCm}
            onChange={(spacingCm) => change(withRoom(own.id, { spacingCm }))}
          />
          <RoomNumberField
            room={own}
            field="unheatedM2"
            label={t(roomsText.unheated)}
            hint={t(roomsText.unheatedHint)}
            fallback={{ kind: 'assumed', value: 0 }}
            error={freeFloorM2(own) === 0 ? t(roomsText.unheatedTooLarge) : null}
          />
          {own.circuits === null && (
            <RoomNumberField
              room={own}
              field="supplyLenM"
              label={t(roomsText.supplyLength)}
              fallback={{ kind: 'assumed', value: emitters.basis.supplyLenM }}
            />
          )}
        </>
      )}
      {duty && emitters.ufh && (
        <>
          <Inset>
            <QuantityBars
              unit="Wm2"
              bars={[
                { label: t(roomsText.floorNeeded), value: duty.neededWm2, colour: 'accent' },
                {
                  label: t(roomsText.floorGives, { water: regime(emitters.ufh, locale) }),
                  value: duty.outputWm2,
                  colour: verdict(duty.outputWm2),
                },
                { label: t(roomsText.floorLimit), value: duty.limitWm2, colour: verdict(duty.limitWm2) },
              ]}
            />
          </Inset>
          <ValueRow
            label={t(roomsText.surfaceMean)}
            note={t(roomsText.surfaceLimit, { limit: q(duty.maxSurfaceC, 'C') })}
            value={quantity(q(duty.surfaceC, 'C'))}
          />
          {floor.neededSupplyC !== null && !exceeds(duty.neededWm2, duty.limitWm2) && (
            <ValueRow label={t(roomsText.neededSupply)} value={quantity(q(floor.neededSupplyC, 'C'))} />
          )}
          <Working steps={() => describeSteps(floorSteps(room, emitters), roomStepTitles, locale)} />
        </>
      )}
    </Section>
  );
}
