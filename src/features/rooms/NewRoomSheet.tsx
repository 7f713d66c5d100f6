import { useState, type ReactElement } from 'react';

import { designDraft } from '@/core/design/draft';
import { heatingOf, designRoom } from '@/core/design/emitters/room';
import { solveFlatLoad } from '@/core/design/flatLoad';
import { placeOfFlat } from '@/core/design/loads';
import { sumOf } from '@/core/lists';
import { floorCount } from '@/core/project/building';
import { addRoom, editLayout, nextRoomId } from '@/core/project/layoutEdits';
import { newRoom, usualCovering } from '@/core/project/newRoom';
import { ROOM_RULES, type Room } from '@/core/project/rooms';
import { MAX_NAME_LENGTH } from '@/core/schemas';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { GuardedSheet } from '@/features/shared/LeaveGuard';
import { NumberInput } from '@/features/shared/NumberInput';
import { terminalsSummary } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { roomKindNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

import { useFlat } from './FlatContext';
import { CoveringChoice, KindChoice, SpacingChoice, StoreyChoice } from './roomChoices';
import { useNumberDraft } from './useNumberDraft';

export function NewRoomSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { project, design } = useProject();
  const { unit, flat, scope = 'thisFlat', change } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const { layout } = flat.load;
  const [start] = useState(() =>
    newRoom(nextRoomId(layout), layout.rooms.length === 0 && unit.kind !== 'shop' ? 'living' : 'other', 0),
  );
  const [choices, setChoices] = useState(start);
  const [tried, setTried] = useState(false);
  const area = useNumberDraft(ROOM_RULES.areaM2, null);
  const loss = useNumberDraft(ROOM_RULES.heatLossW, null);
  const choose = (changes: Partial<Room>): void => setChoices({ ...choices, ...changes });

  const chooseKind = (kind: Room['kind']): void =>
    choose({
      kind,
      covering: choices.covering === usualCovering(choices.kind) ? usualCovering(kind) : choices.covering,
    });
  const room =
    area.value && loss.value !== undefined ? { ...choices, areaM2: area.value, heatLossW: loss.value } : null;
  const place = placeOfFlat(unit, floorCount(project.apartments));
  const load = room && solveFlatLoad({ ...layout, rooms: [room] }, place, design.loads.basis).rooms[0]!;
  const { basis } = design.emitters;
  // Under a typed project load, the room itself moves the scale.
  const loadKw =
    room &&
    project.loadOverrideKw !== null &&
    designDraft(editLayout(unit.id, scope, addRoom(room))(project)).loads.loadKw;
  const preview = load && designRoom(load, loadKw ? { ...basis, loadScale: loadKw.value / loadKw.calculated } : basis);
  const heating = heatingOf(choices, basis);
  const leftM2 = sumOf(flat.load.rooms, ({ isRest, room: { areaM2 } }) => (isRest ? areaM2 : 0));
  const save = (): void => {
    setTried(true);
    if (!room) return;
    change(addRoom(room));
    onClose();
  };
  return (
    <GuardedSheet
      title={t(roomsText.newRoom)}
      unsaved={area.changed || loss.changed || choices !== start}
      footer={<Button fill kind="primary" label={t(commonText.save)} onPress={save} />}
      onClose={onClose}
      pinned={
        <Plate
          label={t(roomsText.heatLoss)}
          {...(preview ? locale.parts(q(preview.needW, 'W')) : { number: '–' })}
          note={
            preview
              ? dotted(
                  !!loadKw && t(roomsText.scaled),
                  terminalsSummary(preview, locale),
                  heating && preview.shortW > 0 && t(roomsText.shortBy, { heat: q(preview.shortW, 'W') }),
                )
              : t(roomsText.enterArea)
          }
        />
      }
    >
      <Section>
        <NumberInput
          {...area.input}
          label={t(roomsText.area)}
          hint={t(roomsText.areaLeft, { area: q(leftM2, 'm2') })}
          required
          insist={tried}
        />
        <KindChoice value={choices.kind} onChange={chooseKind} />
        {unit.storeys > 1 && (
          <StoreyChoice storeys={unit.storeys} value={choices.storey} onChange={(storey) => choose({ storey })} />
        )}
        {(heating === 'floor' || heating === 'both') && (
          <>
            <CoveringChoice value={choices.covering} onChange={(covering) => choose({ covering })} />
            <SpacingChoice
              value={choices.spacingCm}
              suggestedCm={preview?.floor?.suggestedSpacingCm}
              onChange={(spacingCm) => choose({ spacingCm })}
            />
          </>
        )}
        <NumberInput
          {...loss.input}
          label={t(roomsText.heatLoss)}
          fallback={area.value ? { kind: 'assumed', value: area.value * design.climate.effectiveWm2 } : null}
          hint={t(commonText.optional)}
        />
        <TextField
          label={t(commonText.name)}
          placeholder={t(roomKindNames[choices.kind])}
          maxLength={MAX_NAME_LENGTH}
          value={choices.name}
          onChangeText={(name) => choose({ name })}
        />
      </Section>
    </GuardedSheet>
  );
}
