import BrickWall from 'lucide-react-native/icons/brick-wall';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { isWarning } from '@/core/design/emitters/findings';
import { restsOnTypicalWalls } from '@/core/design/emitters/flat';
import type { RoomEmitters } from '@/core/design/emitters/types';
import { sumOf } from '@/core/lists';
import { replaceRooms } from '@/core/project/layoutEdits';
import { MAX_ROOMS } from '@/core/project/rooms';
import { calculateEstimatedRooms, typicalRooms, type FlatType } from '@/core/project/typicalRooms';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { floorName } from '@/i18n/names';
import { roomName } from '@/i18n/roomNames';
import { roomSummary } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { lossSourceNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { CopyLayoutSheet } from './CopyLayoutSheet';
import { useFlat } from './FlatContext';
import { LossBars } from './LossBars';
import { NewRoomSheet } from './NewRoomSheet';
import { openRoom } from './routes';
import { TypicalRooms } from './TypicalRooms';
import { WarningMark } from './WarningMark';

function RoomRow({ room }: { room: RoomEmitters }): ReactElement {
  const { project, design } = useProject();
  const { unit, flat, scope, withScope } = useFlat();
  const locale = useLocale();
  const { t, quantity } = locale;
  const { load, needW, shortW } = room;
  const open = (chosen = scope): void => openRoom(project.id, unit.id, load.room.id, chosen);
  const onStorey = unit.storeys > 1 && !load.isRest && floorName(load.storey, locale);
  const scaled = design.emitters.basis.loadScale !== 1;
  const source = restsOnTypicalWalls(load) ? roomsText.typicalWalls : lossSourceNames[load.source];
  const figure = (
    <Column alignItems="flex-end">
      <Text kind="figure" colour={load.source === 'typed' && !scaled ? 'accent' : undefined}>
        {quantity(q(needW, 'W'))}
      </Text>
      {shortW > 0 && room.heating ? (
        <Text kind="label" colour="warning">
          {t(roomsText.shortBy, { heat: q(shortW, 'W') })}
        </Text>
      ) : (
        <Text kind="caption">{dotted(t(source), scaled && t(roomsText.scaledShort))}</Text>
      )}
    </Column>
  );
  return (
    <ListRow
      testID="room-row"
      title={roomName(load, flat.load, locale)}
      subtitle={dotted(onStorey, roomSummary(room, locale))}
      end={
        <>
          {figure}
          {room.issues.some(isWarning) ? <WarningMark /> : <Icon glyph={ChevronRight} size={18} />}
        </>
      }
      onPress={() => (load.isRest ? open() : withScope(open))}
    />
  );
}

/** A flat's rooms, and what can be done with all of them. */
export function RoomList({ header, notes }: { header: ReactNode; notes: ReactNode }): ReactElement {
  const { project } = useProject();
  const { unit, flat, likeCount, change, withScope } = useFlat();
  const { t } = useLocale();
  const [sheet, setSheet] = useState<'new' | 'copy' | 'typical' | null>(null);
  const close = (): void => setSheet(null);
  const count = flat.load.layout.rooms.length;
  const own = flat.load.rooms.filter(({ isRest }) => !isRest);
  const typical = (
    <TypicalRooms
      unit={unit}
      onChoose={(type: FlatType) => {
        close();
        change(replaceRooms(typicalRooms(type, unit)));
      }}
    />
  );
  // The area estimate suits a block. A house is usually reckoned from its walls, so there the offer comes first.
  const inHouse = unit.kind === 'house';
  const calculate = own.some(({ source }) => source === 'estimated') && (
    <ListRow
      icon={BrickWall}
      title={t(roomsText.calculateAll)}
      subtitle={t(roomsText.calculateAllHint)}
      end={false}
      onPress={() => change(calculateEstimatedRooms)}
    />
  );
  const footer = (
    <>
      {count < MAX_ROOMS ? (
        <Button
          kind="primary"
          icon={Plus}
          label={t(roomsText.addRoom)}
          onPress={() => withScope(() => setSheet('new'))}
        />
      ) : (
        <Text kind="caption">{t(roomsText.roomLimit, { count })}</Text>
      )}
      {notes}
      {own.some(({ calculation }) => calculation) && (
        <Section
          title={t(roomsText.heatGoes)}
          footnote={t(roomsText.airAtOnce, {
            heat: q(
              sumOf(own, ({ calculation }) => calculation?.dwellingAirW ?? 0),
              'W',
            ),
          })}
        >
          <Inset>
            <LossBars rooms={flat.load.rooms} />
          </Inset>
        </Section>
      )}
      {count === 0 && unit.kind !== 'shop' && (
        <Section title={t(roomsText.typicalRooms)} footnote={t(roomsText.typicalForOne)}>
          <Inset>{typical}</Inset>
        </Section>
      )}
      {count > 0 && (
        <Section>
          {!inHouse && calculate}
          {likeCount < project.apartments.length && (
            <ListRow icon={Copy} title={t(roomsText.copyLayout)} onPress={() => setSheet('copy')} />
          )}
          <ListRow
            icon={LayoutPanelLeft}
            title={t(roomsText.replaceWithTypical)}
            onPress={() => withScope(() => setSheet('typical'))}
          />
        </Section>
      )}
    </>
  );
  return (
    <>
      <List
        header={
          <>
            {inHouse && calculate && <Section>{calculate}</Section>}
            {header}
          </>
        }
        footer={footer}
        items={flat.rooms}
        keyOf={({ load }) => load.room.id}
        row={(room) => <RoomRow room={room} />}
      />
      {sheet === 'new' && <NewRoomSheet onClose={close} />}
      {sheet === 'copy' && <CopyLayoutSheet onClose={close} />}
      {sheet === 'typical' && (
        <Sheet title={t(roomsText.replaceRoomsTitle)} onClose={close}>
          <Text>{t(roomsText.replaceRooms)}</Text>
          {typical}
        </Sheet>
      )}
    </>
  );
}
