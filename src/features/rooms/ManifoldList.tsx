import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { addManifold } from '@/core/design/emitters/manifoldEdits';
import type { Loop } from '@/core/design/emitters/types';
import { useLocale } from '@/features/shared/contexts';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Question } from '@/ui/Question';
import { Text } from '@/ui/Text';

import { CircuitSheet } from './CircuitSheet';
import { useFlat } from './FlatContext';
import { ManifoldCard } from './ManifoldCard';
import { ManifoldSheet } from './ManifoldSheet';

interface Opened {
  manifoldId?: string;
  loop?: Loop;
  regroup?: boolean;
}

export function ManifoldList({ header, notes }: { header: ReactNode; notes: ReactNode }): ReactElement {
  const { flat, change, withScope } = useFlat();
  const { t } = useLocale();
  const [opened, setOpened] = useState<Opened>({});
  const open = (what: Opened): void => withScope(() => setOpened(what));
  const close = (): void => setOpened({});
  const manifold = flat.manifolds.find(({ id }) => id === opened.manifoldId);
  const room = flat.rooms.find(({ load }) => load.room.id === opened.loop?.roomId);
  const regroup = (): void => {
    close();
    change((layout) => ({ ...layout, manifolds: null }));
  };
  return (
    <>
      <List
        separate
        header={header}
        items={flat.manifolds}
        keyOf={({ id }) => id}
        row={(item) => (
          <ManifoldCard
            manifold={item}
            onEdit={() => open({ manifoldId: item.id })}
            onCircuit={(loop) => open({ loop })}
          />
        )}
        footer={
          <>
            <Text kind="caption">{t(roomsText.flowmeterHint)}</Text>
            <Button icon={Plus} label={t(roomsText.addManifold)} onPress={() => change(addManifold(flat))} />
            {flat.load.layout.manifolds && (
              <Button label={t(roomsText.regroup)} onPress={() => open({ regroup: true })} />
            )}
            {notes}
          </>
        }
      />
      {manifold && <ManifoldSheet manifold={manifold} onClose={close} />}
      {room && opened.loop && <CircuitSheet room={room} number={opened.loop.number} onClose={close} />}
      {opened.regroup && (
        <Question
          title={t(roomsText.regroupTitle)}
          message={t(roomsText.regroupMessage)}
          answers={[{ label: t(roomsText.regroup), onPress: regroup }]}
          onCancel={close}
        />
      )}
    </>
  );
}
