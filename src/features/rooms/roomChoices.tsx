/** The choices that a new room and an existing one share. */
import type { ReactElement } from 'react';

import { COVERINGS, ROOM_KINDS, SPACINGS_CM, type Covering, type RoomKind, type SpacingCm } from '@/core/project/rooms';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { floorName } from '@/i18n/names';
import { coveringNames, roomKindNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { SegmentedField } from '@/ui/choices';
import { SelectRow } from '@/ui/SelectRow';

interface Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function KindChoice(props: Choice<RoomKind>): ReactElement {
  const { t } = useLocale();
  const options = ROOM_KINDS.map((value) => ({ value, label: t(roomKindNames[value]) }));
  return <SelectRow label={t(roomsText.kind)} options={options} {...props} />;
}

export function StoreyChoice({ storeys, ...props }: Choice<number> & { storeys: number }): ReactElement {
  const locale = useLocale();
  const options = Array.from({ length: storeys }, (_, value) => ({ value, label: floorName(value, locale) }));
  return <SegmentedField label={locale.t(roomsText.storey)} options={options} {...props} />;
}

export function CoveringChoice({ label, ...props }: Choice<Covering> & { label?: string }): ReactElement {
  const { t } = useLocale();
  const options = COVERINGS.map((value) => ({ value, label: t(coveringNames[value]) }));
  return <SegmentedField label={label ?? t(roomsText.covering)} options={options} {...props} />;
}

export const SPACING_OPTIONS = SPACINGS_CM.map((value) => ({ value, label: String(value) }));

export function SpacingChoice({
  suggestedCm,
  ...props
}: Choice<SpacingCm | null> & { suggestedCm?: SpacingCm }): ReactElement {
  const { t } = useLocale();
  return (
    <SegmentedField<SpacingCm | null>
      label={t(roomsText.spacing)}
      options={[{ value: null, label: t(roomsText.automatic) }, ...SPACING_OPTIONS]}
      hint={suggestedCm && t(roomsText.suggested, { spacing: q(suggestedCm, 'cm') })}
      {...props}
    />
  );
}
