import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IsPinned } from './Screen';
import { Text } from './Text';
import { TEXT_SCALE } from './textScale';
import { RADIUS, SPACE, usePalette } from './theme';

export interface PlateProps {
  label: string;
  /** Null where there is no answer; `note` then says why. */
  number: string | null;
  unit?: string;
  note?: string;
  /** Up to three further results. */
  figures?: readonly { label: string; value: string }[];
  testID?: string;
}

/** Below this height, in lines of scaled text, a pinned plate shrinks so that the inputs keep their room. */
const ROOMY_HEIGHT = 520;

const Figure = memo(function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View style={[styles.figure, { borderColor: usePalette().enamelRaised }]}>
      <Text kind="caption" colour="onEnamelMuted">
        {label}
      </Text>
      <Text kind="figure" colour="onEnamel">
        {value}
      </Text>
    </View>
  );
});

/** The screen's answer, as an enamel rating plate. */
export function Plate({ label, number, unit, note, figures = [], testID = 'plate' }: PlateProps): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const roomy = !useContext(IsPinned) || height / TEXT_SCALE >= ROOMY_HEIGHT;
  const brass = { backgroundColor: palette.brass };
  return (
    <View testID={testID} aria-live="polite" style={[styles.plate, { backgroundColor: palette.enamel }]}>
      <View style={[styles.keyline, { borderColor: palette.brass }]}>
        {RIVETS.map((corner, index) => (
          <View key={index} style={[styles.rivet, corner, brass]} />
        ))}
        <View style={styles.answer}>
          <Text kind="label" colour="brass">
            {label}
          </Text>
          {number !== null && (
            <Text kind={roomy ? 'display' : 'title'} colour="onEnamel">
              {number}
              {!!unit && <Text kind={roomy ? 'title' : 'figure'} colour="onEnamelMuted">{` ${unit}`}</Text>}
            </Text>
          )}
          {!!note && (
            <Text
              maxFontSizeMultiplier={roomy ? undefined : 1.3}
              kind={number === null ? 'strong' : 'caption'}
              colour={number === null ? 'onEnamel' : 'onEnamelMuted'}
            >
              {note}
            </Text>
          )}
        </View>
        {roomy && figures.length > 0 && (
          <View style={styles.figures}>
            {figures.map((figure) => (
              <Figure key={figure.label} {...figure} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const RIVETS = [
  { top: 5, left: 5 },
  { top: 5, right: 5 },
  { bottom: 5, left: 5 },
  { bottom: 5, right: 5 },
];

const styles = StyleSheet.create({
  plate: { borderRadius: RADIUS.l, padding: SPACE.xs },
  keyline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xl,
    rowGap: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  rivet: { position: 'absolute', width: 4, height: 4, borderRadius: 2 },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1, columnGap: SPACE.m },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', borderTopWidth: 1, paddingTop: SPACE.xs },
});
