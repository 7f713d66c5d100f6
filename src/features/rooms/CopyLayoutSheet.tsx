import { useMemo, useState, type ReactElement } from 'react';

import { layoutOf } from '@/core/design/loads';
import { groupsOf } from '@/core/lists';
import type { Apartment } from '@/core/project/building';
import { assignLayout } from '@/core/project/layoutEdits';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useUndoToast } from '@/features/project/useUndoToast';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { Question } from '@/ui/Question';
import { Sheet } from '@/ui/Sheet';

import { useFlat } from './FlatContext';

interface Target {
  level: 'building' | 'floor' | 'unit';
  units: Apartment[];
}

/** Ticking the building or a floor leaves its shops alone, unless the rooms are a shop's. */
function targetsFor(source: Apartment, apartments: readonly Apartment[]): Target[] {
  const others = apartments.filter(({ layoutId }) => layoutId !== source.layoutId);
  const group = (level: Target['level'], units: Apartment[]): Target[] => {
    const ofKind = units.filter(({ kind }) => kind === source.kind);
    return ofKind.length > 1 ? [{ level, units: ofKind }] : [];
  };
  const floors = [...groupsOf(others, ({ floor }) => floor).values()];
  return [
    ...(floors.length > 1 ? group('building', others) : []),
    ...floors.flatMap((units) => [
      ...group('floor', units),
      ...units.map((unit): Target => ({ level: 'unit', units: [unit] })),
    ]),
  ];
}

export function CopyLayoutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { project, edit } = useProject();
  const { unit } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const offerUndo = useUndoToast();
  const [chosen, setChosen] = useState<ReadonlySet<Apartment>>(new Set());
  const [asking, setAsking] = useState(false);
  const targets = useMemo(() => targetsFor(unit, project.apartments), [unit, project.apartments]);
  const roomsIn = (other: Apartment): number => layoutOf(project, other).rooms.length;
  const replaced = [...chosen].filter((other) => roomsIn(other) > 0).length;
  const count = chosen.size;

  const copy = (): void => {
    edit(
      assignLayout(
        unit.layoutId,
        [...chosen].map(({ id }) => id),
      ),
    );
    offerUndo(t(roomsText.copied, { count }));
    onClose();
  };
  const row = ({ level, units }: Target): ReactElement => {
    const first = units[0]!;
    const tick = (on: boolean): void => {
      const next = new Set(chosen);
      for (const other of units) next[on ? 'add' : 'delete'](other);
      setChosen(next);
    };
    const label = {
      building: t(roomsText.allOthers),
      floor: floorName(first.floor, locale),
      unit: unitName(first, locale),
    };
    const description =
      level === 'unit'
        ? dotted(
            locale.quantity(q(first.areaM2, 'm2')),
            roomsIn(first) > 0 ? t(roomsText.roomCount, { count: roomsIn(first) }) : t(roomsText.noRooms),
          )
        : t(unit.kind === 'shop' ? buildingText.shops : buildingText.flats, { count: units.length });
    return (
      <Column paddingLeft={level === 'unit' ? '$xl' : 0}>
        <CheckRow
          label={label[level]}
          description={description}
          value={units.every((other) => chosen.has(other))}
          onChange={tick}
        />
      </Column>
    );
  };
  return (
    <Sheet
      title={t(roomsText.copyLayout)}
      subtitle={t(roomsText.copyHint)}
      onClose={onClose}
      scroll={false}
      footer={
        <Button
          fill
          kind="primary"
          label={t(roomsText.copyTo, { count })}
          disabled={count === 0}
          onPress={() => (replaced > 0 ? setAsking(true) : copy())}
        />
      }
    >
      <List items={targets} keyOf={({ level, units }) => `${level} ${units[0]!.id}`} row={row} />
      {asking && (
        <Question
          title={t(roomsText.replaceRoomsTitle)}
          message={t(roomsText.copyReplaces, { count: replaced })}
          answers={[{ label: t(roomsText.replace), onPress: copy }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
