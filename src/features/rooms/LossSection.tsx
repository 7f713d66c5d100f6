import { useState, type ReactElement } from 'react';

import { typicalWalls } from '@/core/data/typicalWalls';
import type { RoomEmitters } from '@/core/design/emitters/types';
import { lossSteps } from '@/core/design/emitters/working';
import { surroundingsOf } from '@/core/design/flatLoad';
import { placeOfFlat, type RoomLoad } from '@/core/design/loads';
import { assumedRoomC, type LossSource } from '@/core/design/roomLoads';
import { floorCount } from '@/core/project/building';
import { withRoom } from '@/core/project/layoutEdits';
import { NEW_ENVELOPE } from '@/core/project/newRoom';
import { ABOVE, BELOW, ENVELOPE_RULES, ROOM_RULES, type Envelope, type Room } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { Working } from '@/features/shared/Working';
import type { Phrase } from '@/i18n/phrase';
import { emitterSettingsText } from '@/i18n/text/emitterSettings';
import { aboveNames, belowNames, roomsText } from '@/i18n/text/rooms';
import { roomStepTitles } from '@/i18n/text/roomSteps';
import { describeSteps } from '@/i18n/working';
import type { EditOptions } from '@/state/openProject';
import { SegmentedField } from '@/ui/choices';
import { Inset } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';
import { Text } from '@/ui/Text';

import { useFlat } from './FlatContext';
import { LossBars } from './LossBars';
import { RoomNumberField } from './RoomNumberField';
import { openEmitterSettings } from './routes';

/** A hook and not a component, so that the section draws its line between each of these rows. */
function useEnvelopeRows(load: RoomLoad): ReactElement | null {
  const { project, design } = useProject();
  const { unit, change } = useFlat();
  const { t } = useLocale();
  const { room } = load;
  const { envelope } = room;
  if (!envelope || !load.calculation) return null;
  const { basis } = design.loads;
  const set = (changes: Partial<Envelope>, options?: EditOptions): void =>
    change(withRoom(room.id, { envelope: { ...envelope, ...changes } }), options);
  const assumed = { ...typicalWalls(room, unit.kind === 'house'), airChangesPerH: basis.airChangesPerH };
  const field = (name: keyof typeof ENVELOPE_RULES) => ({
    rule: ENVELOPE_RULES[name],
    value: envelope[name],
    fallback: { kind: 'assumed', value: assumed[name] } as const,
    onChange: (value: number | null, options: EditOptions) => set({ [name]: value }, options),
  });
  const around = surroundingsOf(placeOfFlat(unit, floorCount(project.apartments)), load.storey);
  const neighbours = <Value extends string>(values: readonly Value[], names: Record<Value, Phrase>, usual: Value) => [
    { value: null, label: t(roomsText.byPlace, { what: t(names[usual] as Phrase) }) },
    ...values.map((value) => ({ value, label: t(names[value] as Phrase) })),
  ];
  const wallM2 = (envelope.outerWallM ?? assumed.outerWallM) * basis.roomHeightM;
  const uValues = { wall: basis.wallUWm2K, window: basis.windowUWm2K, roof: basis.roofUWm2K, floor: basis.floorUWm2K };
  return (
    <>
      <NumberField {...field('outerWallM')} label={t(roomsText.outerWall)} hint={t(roomsText.outerWallHint)} />
      <NumberField
        {...field('windowM2')}
        label={t(roomsText.windows)}
        error={
          exceeds(envelope.windowM2 ?? assumed.windowM2, wallM2)
            ? t(roomsText.windowsTooLarge, { area: q(wallM2, 'm2') })
            : null
        }
      />
      <NumberField {...field('coldWallM')} label={t(roomsText.coldWall)} hint={t(roomsText.coldWallHint)} />
      <Disclosure title={t(roomsText.moreAboutLoss)}>
        <SelectRow
          label={t(roomsText.above)}
          value={envelope.above}
          options={neighbours(ABOVE, aboveNames, around.above)}
          onChange={(above) => set({ above })}
        />
        <SelectRow
          label={t(roomsText.below)}
          value={envelope.below}
          options={neighbours(BELOW, belowNames, around.below)}
          onChange={(below) => set({ below })}
        />
        <NumberField {...field('airChangesPerH')} label={t(roomsText.airChanges)} />
      </Disclosure>
      <ListRow
        title={t(emitterSettingsText.uValues)}
        subtitle={t(emitterSettingsText.uValuesInUse, uValues)}
        onPress={() => openEmitterSettings(project.id, 'wallUWm2K')}
      />
      <Inset gap="$s">
        <Text kind="label" colour="muted">
          {t(roomsText.heatGoes)}
        </Text>
        <LossBars rooms={[load]} />
      </Inset>
    </>
  );
}

export function LossSection({ room: emitters }: { room: RoomEmitters }): ReactElement {
  const { climate, loads } = useProject().design;
  const { change } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const { load } = emitters;
  const { room, source } = load;
  const envelopeRows = useEnvelopeRows(load);
  // A room holds only what its source needs, but comparing the sources must not lose what was entered.
  const [entered, setEntered] = useState<Pick<Room, 'envelope' | 'heatLossW'>>(room);
  const switchTo = (next: LossSource): void => {
    const envelope = room.envelope ?? entered.envelope;
    const heatLossW = room.heatLossW ?? entered.heatLossW;
    setEntered({ envelope, heatLossW });
    const changes = {
      estimated: { heatLossW: null, envelope: null },
      calculated: { heatLossW: null, envelope: envelope ?? NEW_ENVELOPE },
      typed: { heatLossW: heatLossW ?? Math.min(Math.round(load.lossW), ROOM_RULES.heatLossW.max) },
    };
    change(withRoom(room.id, changes[next]));
  };
  return (
    <Section title={t(roomsText.heatLoss)}>
      {!load.isRest && (
        <>
          <SegmentedField<LossSource>
            label={t(roomsText.lossSource)}
            value={source}
            options={[
              { value: 'estimated', label: t(roomsText.fromArea) },
              { value: 'calculated', label: t(roomsText.fromWalls) },
              { value: 'typed', label: t(roomsText.typeIt) },
            ]}
            hint={
              source === 'estimated' ? t(roomsText.estimateHint, { rate: q(climate.effectiveWm2, 'Wm2') }) : undefined
            }
            onChange={(next) => next !== source && switchTo(next)}
          />
          {source === 'typed' && (
            <RoomNumberField room={room} field="heatLossW" label={t(roomsText.heatLoss)} required />
          )}
          <RoomNumberField
            room={room}
            field="tempC"
            label={t(roomsText.roomTemperature)}
            hint={source === 'calculated' || room.tempC === null ? undefined : t(roomsText.temperatureHint)}
            fallback={{ kind: 'assumed', value: assumedRoomC(room, climate.indoorC) }}
          />
          {envelopeRows}
        </>
      )}
      <Working steps={() => describeSteps(lossSteps(emitters, loads.basis), roomStepTitles, locale)} />
    </Section>
  );
}
