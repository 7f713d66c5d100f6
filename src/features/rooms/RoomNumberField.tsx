import type { ReactElement } from 'react';

import { withRoom } from '@/core/project/layoutEdits';
import { ROOM_RULES, type Room } from '@/core/project/rooms';
import { NumberField, type NumberFieldProps } from '@/features/shared/NumberField';

import { useFlat } from './FlatContext';

export interface RoomNumberFieldProps extends Omit<NumberFieldProps, 'rule' | 'value' | 'onChange' | 'field'> {
  room: Room;
  field: keyof typeof ROOM_RULES;
}

/** One of a room's own numbers. One that may not be null is `required`. */
export function RoomNumberField({ room, field, ...props }: RoomNumberFieldProps): ReactElement {
  const { change } = useFlat();
  return (
    <NumberField
      rule={ROOM_RULES[field]}
      value={room[field]}
      onChange={(value, options) => change(withRoom(room.id, { [field]: value }), options)}
      {...props}
    />
  );
}
