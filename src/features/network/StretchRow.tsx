import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flatPipesOf, type Solution } from '@/core/design/network/circuit';
import { flatValve, type Segment } from '@/core/design/network/detail';
import type { CircuitNetwork } from '@/core/design/network/types';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';
import { kvText, runLoadText, segmentName } from '@/i18n/network';
import { dotted } from '@/i18n/strings';
import { networkChoiceNames, networkText, plantRoomNames } from '@/i18n/text/network';
import { Icon } from '@/ui/Icon';
import { Column, Row, useIsTablet } from '@/ui/layout';
import { TONES } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { TEXT_SCALE } from '@/ui/textScale';
import { RADIUS, SPACE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CRITICAL, DropPair, GUTTER, RiserPair, TeePair } from './pipeDrawing';
import type { RiserRow } from './riserRows';
import { SegmentMark } from './SegmentRow';

interface FlatTileProps {
  solution: Solution;
  flat: number;
  onPress: (flat: number) => void;
}

function FlatTile({ solution, flat, onPress }: FlatTileProps): ReactElement {
  const locale = useLocale();
  const palette = usePalette();
  const { branch, summary } = flatPipesOf(solution, flat)!;
  const { anyOverLimits } = summary;
  const valve = flatValve(solution, flat);
  const critical = flat === solution.criticalFlat;
  const look = critical
    ? { backgroundColor: palette[CRITICAL], borderColor: palette.warning }
    : { backgroundColor: palette.well, borderColor: palette.line };
  const name = unitName(solution.apartments[flat]!, locale);
  const setting = valve ? kvText(valve.kv, locale) : locale.quantity(q(branch.flowM3h * 1000, 'Lh'));
  const said = [
    name,
    branch.size.label,
    setting,
    critical && locale.t(networkText.critical),
    anyOverLimits && locale.t(networkText.overLimits),
  ];
  return (
    <Touchable aria-label={said.filter(Boolean).join(', ')} onPress={() => onPress(flat)} style={[styles.tile, look]}>
      <Text kind="label" numberOfLines={1}>
        {name}
      </Text>
      <Row gap={2}>
        {anyOverLimits && <Icon glyph={TONES.warning.glyph} colour="warning" size={13} />}
        {branch.typed && !anyOverLimits && <Icon glyph={Pencil} colour="accent" size={12} />}
        <Text kind="caption" colour={branch.typed ? 'accent' : 'muted'}>
          {`${branch.size.label} · ${setting}`}
        </Text>
      </Row>
    </Touchable>
  );
}

function useFlatsPerLine(): number {
  return Math.max(1, Math.round((useIsTablet() ? 4 : 2) / TEXT_SCALE));
}

export interface StretchRowProps {
  solution: Solution;
  row: Extract<RiserRow, { flats: number[] }>;
  onSegment: (segment: Segment) => void;
  onFlat: (flat: number) => void;
}

/** One stretch of main or riser, and the flats at its end. */
export function StretchRow({ solution, row, onSegment, onFlat }: StretchRowProps): ReactElement {
  const locale = useLocale();
  const perLine = useFlatsPerLine();
  const { segment, critical, onward, flats } = row;
  const { place, size } = segment;
  const downwards = solution.settings.plantRoom === 'roof';
  const name = segmentName(solution, segment, locale);
  const flow = locale.quantity(q(segment.flowM3h, 'm3h'));

  const pipe = (
    <Touchable
      testID={`segment-${segment.key}`}
      aria-label={[name, size.label, flow, critical && locale.t(networkText.critical)].filter(Boolean).join(', ')}
      onPress={() => onSegment(segment)}
      style={styles.stretch}
    >
      <RiserPair size={size} critical={critical} />
      <Row flexWrap="wrap" rowGap={0}>
        <Text kind="figure" colour={segment.typed ? 'accent' : 'ink'}>
          {size.label}
        </Text>
        <SegmentMark segment={segment} />
        <Column flexGrow={1} alignItems="flex-end">
          <Text kind="label" colour="muted">
            {place.kind === 'riser' ? floorName(place.floor, locale) : name}
          </Text>
        </Column>
      </Row>
      <Text kind="caption">{`${flow} · ${runLoadText(segment, locale)}`}</Text>
    </Touchable>
  );

  const lineCount = Math.ceil(flats.length / perLine);
  const arriving = { size, critical };
  const leaving = onward && { size: onward.segment.size, critical: onward.critical };
  const lines = Array.from({ length: lineCount }, (_, index) => {
    const onLine = flats.slice(index * perLine, (index + 1) * perLine);
    // The riser keeps its size up to the floor's last tee.
    const above = !downwards && index === 0 ? leaving : arriving;
    const below = downwards && index === lineCount - 1 ? leaving : arriving;
    return (
      <View key={index} style={[styles.line, downwards && index === lineCount - 1 && styles.lastLine]}>
        {above && <RiserPair {...above} part="above" />}
        {below && <RiserPair {...below} part="below" />}
        <TeePair />
        {onLine.map((flat, place) => (
          <View key={flat} style={{ width: `${100 / perLine}%` }}>
            <DropPair last={place === onLine.length - 1} />
            <FlatTile solution={solution} flat={flat} onPress={onFlat} />
          </View>
        ))}
      </View>
    );
  });
  return (
    <View>
      {downwards && pipe}
      {lines}
      {!downwards && pipe}
    </View>
  );
}

export function PlantRoomRow({ circuit }: { circuit: CircuitNetwork }): ReactElement {
  const { t, quantity } = useLocale();
  const facts = [t(plantRoomNames[circuit.solution.settings.plantRoom]), quantity(q(circuit.flowM3h, 'm3h'))];
  return (
    <Row backgroundColor="$well" paddingVertical="$m" paddingRight="$m" gap={0}>
      <Column width={GUTTER.width} alignItems="center">
        <Icon glyph={Flame} colour="danger" size={24} />
      </Column>
      <Column flex={1}>
        <Text kind="strong">{t(networkChoiceNames.plantRoom)}</Text>
        <Text kind="caption">{dotted(...facts)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  stretch: { paddingLeft: GUTTER.width, paddingRight: SPACE.m, paddingVertical: SPACE.s },
  line: { flexDirection: 'row', paddingLeft: GUTTER.width, paddingRight: SPACE.xs },
  lastLine: { paddingBottom: SPACE.s },
  tile: {
    flexGrow: 1,
    marginRight: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
});
