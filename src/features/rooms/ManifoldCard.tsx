import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Loop, ManifoldGroup } from '@/core/design/emitters/types';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { floorName } from '@/i18n/names';
import { flowmeterSetting } from '@/i18n/network';
import { manifoldName, terminalRoomName } from '@/i18n/roomNames';
import { pipeLength } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { roomsText } from '@/i18n/text/rooms';
import { IconButton } from '@/ui/Button';
import { Divider, Panel } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { useFlat } from './FlatContext';
import { PortDrawing } from './PortDrawing';
import { WarningMark } from './WarningMark';

/** An overfull manifold shows this many of its circuits; the rest are reached through their rooms. */
const MAX_ROWS = 24;

export interface ManifoldCardProps {
  manifold: ManifoldGroup;
  onEdit: () => void;
  onCircuit: (loop: Loop) => void;
}

/** A manifold as the fitter will see it, with each loop's room, length and flowmeter setting. */
export function ManifoldCard({ manifold, onEdit, onCircuit }: ManifoldCardProps): ReactElement {
  const { unit, flat } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const { loops, provisional } = manifold;
  const ports = provisional ? 0 : manifold.ports;
  const name = manifoldName(manifold, locale);
  const row = (index: number): ReactElement => {
    const loop = loops[index];
    const connected = index < ports;
    const drawing = (
      <PortDrawing flowLh={loop?.flowLh ?? null} connected={connected} first={index === 0} last={index === ports - 1} />
    );
    if (!loop) {
      return (
        <View key={index} style={styles.port}>
          {drawing}
          <Text kind="caption">{t(roomsText.freePort)}</Text>
        </View>
      );
    }
    return (
      <Touchable key={index} testID="manifold-port" onPress={() => onCircuit(loop)} style={styles.port}>
        {drawing}
        <View style={styles.words}>
          <Text kind="label" numberOfLines={2}>
            {`${index + 1}. ${terminalRoomName(loop, flat.load, locale)}`}
          </Text>
          <View style={styles.figures}>
            <Text kind="caption">{pipeLength(loop.lengthM, locale)}</Text>
            <Text kind="figure">{flowmeterSetting(loop.flowLh, locale)}</Text>
          </View>
          {!connected && !provisional && (
            <Text kind="label" colour="warning">
              {t(roomsText.noPort)}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };
  return (
    <Panel testID="manifold">
      <ListRow
        title={name}
        subtitle={dotted(
          unit.storeys > 1 && floorName(manifold.storey, locale),
          !provisional && t(roomsText.portCount, { count: ports }),
          loops.length !== ports && t(roomsText.circuitCount, { count: loops.length }),
          locale.quantity(q(manifold.flowLh, 'Lh')),
        )}
        end={loops.length > ports && <WarningMark />}
        actions={
          !provisional && <IconButton label={t(roomsText.editManifold, { name })} icon={Pencil} onPress={onEdit} />
        }
      />
      <Divider />
      <View style={styles.ports}>
        {Array.from({ length: Math.min(Math.max(ports, loops.length), MAX_ROWS) }, (_, index) => row(index))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  ports: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  port: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.m },
  words: { flex: 1, maxWidth: 320, paddingVertical: SPACE.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
