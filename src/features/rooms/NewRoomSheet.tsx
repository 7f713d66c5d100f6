import type { ReactElement } from 'react';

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
import { FormSheet } from '@/features/shared/FormSheet';
import { NumberInput } from '@/features/shared/NumberInput';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import { typedNumber } from '@/i18n/numberEntry';
import { terminalsSummary } from '@/i18n/roomSummaries';
import { dotted, NO_VALUE } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { roomKindNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

import { useFlat } from './FlatContext';
import { CoveringChoice, KindChoice, SpacingChoice, StoreyChoice } from './roomChoices';

const LABELS = { areaM2: roomsText.area, heatLossW: roomsText.heatLoss };

export function NewRoomSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { project, design } = useProject();
  const { unit, flat, scope = 'thisFlat', change } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const { layout } = flat.load;
  const form = useForm(() => ({
    ...newRoom(nextRoomId(layout), layout.rooms.length === 0 && unit.kind !== 'shop' ? 'living' : 'other', 0),
    areaM2: '',
    heatLossW: '',
  }));
  const { draft, change: choose } = form;
  const areaM2 = typedNumber(draft.areaM2, ROOM_RULES.areaM2, locale) ?? NaN;
  const heatLossW = typedNumber(draft.heatLossW, ROOM_RULES.heatLossW, locale);
  const entered: Room = { ...draft, areaM2, heatLossW };
  const faultyFields = faultyLabels(LABELS, { areaM2: !areaM2, heatLossW: Number.isNaN(heatLossW) }, locale);

  const chooseKind = (kind: Room['kind']): void =>
    choose({
      kind,
      covering: draft.covering === usualCovering(draft.kind) ? usualCovering(kind) : draft.covering,
    });
  const room = faultyFields.length === 0 ? entered : null;
  const place = placeOfFlat(unit, floorCount(project.apartments));
  const load = room && solveFlatLoad({ ...layout, rooms: [room] }, place, design.loads.basis).rooms[0]!;
  const { basis } = design.emitters;
  // Under a typed project load, the room itself moves the scale.
  const loadKw =
    room &&
    project.loadOverrideKw !== null &&
    designDraft(editLayout(unit.id, scope, addRoom(room))(project)).loads.loadKw;
  const preview = load && designRoom(load, loadKw ? { ...basis, loadScale: loadKw.value / loadKw.calculated } : basis);
  const heating = heatingOf(entered, basis);
  const leftM2 = sumOf(flat.load.rooms, (other) => (other.isRest ? other.room.areaM2 : 0));
  return (
    <FormSheet
      title={t(roomsText.newRoom)}
      form={form}
      faultyFields={faultyFields}
      onSave={() => change(addRoom(entered))}
      onClose={onClose}
      pinned={
        <Plate
          label={t(roomsText.heatLoss)}
          {...(preview ? locale.parts(q(preview.needW, 'W')) : { number: NO_VALUE })}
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
          rule={ROOM_RULES.areaM2}
          text={draft.areaM2}
          onText={(text) => choose({ areaM2: text })}
          label={t(roomsText.area)}
          hint={t(roomsText.areaLeft, { area: q(leftM2, 'm2') })}
          required
          insist={form.tried}
        />
        <KindChoice value={draft.kind} onChange={chooseKind} />
        {unit.storeys > 1 && (
          <StoreyChoice storeys={unit.storeys} value={draft.storey} onChange={(storey) => choose({ storey })} />
        )}
        {(heating === 'floor' || heating === 'both') && (
          <>
            <CoveringChoice value={draft.covering} onChange={(covering) => choose({ covering })} />
            <SpacingChoice
              value={draft.spacingCm}
              suggestedCm={preview?.floor?.suggestedSpacingCm}
              onChange={(spacingCm) => choose({ spacingCm })}
            />
          </>
        )}
        <NumberInput
          rule={ROOM_RULES.heatLossW}
          text={draft.heatLossW}
          onText={(text) => choose({ heatLossW: text })}
          label={t(roomsText.heatLoss)}
          fallback={areaM2 ? { kind: 'assumed', value: areaM2 * design.climate.effectiveWm2 } : null}
          hint={t(commonText.optional)}
        />
        <TextField
          label={t(commonText.name)}
          placeholder={t(roomKindNames[draft.kind])}
          maxLength={MAX_NAME_LENGTH}
          value={draft.name}
          onChangeText={(name) => choose({ name })}
        />
      </Section>
    </FormSheet>
  );
}
