import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { changeManifold, removeManifold } from '@/core/design/emitters/manifoldEdits';
import type { ManifoldGroup } from '@/core/design/emitters/types';
import { portsFor } from '@/core/formulas/loops';
import { PORTS_RULE, type Manifold } from '@/core/project/rooms';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { TextEntry } from '@/features/shared/TextEntry';
import { manifoldName } from '@/i18n/roomNames';
import { commonText } from '@/i18n/text/common';
import { roomsText } from '@/i18n/text/rooms';
import type { EditOptions } from '@/state/openProject';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { useFlat } from './FlatContext';
import { StoreyChoice } from './roomChoices';

export function ManifoldSheet({ manifold, onClose }: { manifold: ManifoldGroup; onClose: () => void }): ReactElement {
  const { unit, flat, change, remove } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const name = manifoldName(manifold, locale);
  const set = (changes: Partial<Manifold>, options?: EditOptions): void =>
    change(changeManifold(flat, manifold.id, changes), options);
  return (
    <Sheet
      title={name}
      subtitle={t(roomsText.portsUsed, { used: manifold.loops.length, ports: manifold.ports })}
      onClose={onClose}
      footer={<Button fill kind="primary" label={t(commonText.done)} onPress={onClose} />}
    >
      <Section>
        <TextEntry
          label={t(commonText.name)}
          value={manifold.name}
          placeholder={name}
          onChange={(typed, options) => set({ name: typed }, options)}
        />
        <NumberField
          label={t(roomsText.ports)}
          rule={PORTS_RULE}
          value={flat.load.layout.manifolds?.find(({ id }) => id === manifold.id)?.ports ?? null}
          fallback={{ kind: 'calculated', value: portsFor(manifold.loops.length) }}
          onChange={(ports, options) => set({ ports }, options)}
        />
        {unit.storeys > 1 && (
          <StoreyChoice storeys={unit.storeys} value={manifold.storey} onChange={(storey) => set({ storey })} />
        )}
      </Section>
      <Section>
        <ListRow
          icon={Trash}
          colour="danger"
          title={t(roomsText.deleteManifold)}
          subtitle={t(roomsText.deleteManifoldHint)}
          end={false}
          onPress={() => {
            onClose();
            remove(removeManifold(flat, manifold.id), name);
          }}
        />
      </Section>
    </Sheet>
  );
}
