import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PipeSize } from '@/core/data/pipes';
import { useLocale } from '@/features/shared/contexts';
import { networkText } from '@/i18n/text/network';
import { Row } from '@/ui/layout';
import type { Colour } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

const SUPPLY: Colour = 'danger';
const RETURN: Colour = 'accent';
/** Laid under the critical path, so that no pipe changes its colour. */
export const CRITICAL: Colour = 'warningSoft';

/** The column that the riser runs in, and the centres of its two pipes. */
export const GUTTER = { width: 52, supplyX: 19, returnX: 33 };
/** The strip above a row of flats, and the heights of its two pipes. */
const TEE = { height: 26, supplyY: 9, returnY: 17 };
const THIN = 2;

/** Grows with the bore, so that a riser is seen to taper. */
function strokeOf({ boreMm }: PipeSize): number {
  return Math.min(9, Math.round(Math.sqrt(boreMm) * 0.7));
}

function Stroke({ colour, ...box }: ViewStyle & { colour: Colour }): ReactElement {
  return <View style={[styles.stroke, box, { backgroundColor: usePalette()[colour] }]} />;
}

export interface RiserPairProps {
  size: PipeSize;
  critical: boolean;
  /** The whole height of its row, or the part above or below the row's tee. */
  part?: 'whole' | 'above' | 'below';
}

/** Supply and return, upright in the gutter of the view that holds them. */
export function RiserPair({ size, critical, part = 'whole' }: RiserPairProps): ReactElement {
  const width = strokeOf(size);
  const span = (teeY: number): ViewStyle =>
    part === 'above' ? { top: 0, height: teeY + THIN / 2 } : { top: part === 'below' ? teeY - THIN / 2 : 0, bottom: 0 };
  const halo = part === 'above' ? span(TEE.height - 4) : span(4);
  return (
    <>
      {critical && <Stroke colour={CRITICAL} left={8} width={GUTTER.width - 16} {...halo} />}
      <Stroke colour={SUPPLY} left={GUTTER.supplyX - width / 2} width={width} {...span(TEE.supplyY)} zIndex={1} />
      <Stroke colour={RETURN} left={GUTTER.returnX - width / 2} width={width} {...span(TEE.returnY)} zIndex={1} />
    </>
  );
}

/** From the riser's two pipes to the edge of the gutter. */
export function TeePair(): ReactElement {
  const arm = (x: number, y: number): ViewStyle => ({ left: x, width: GUTTER.width - x, top: y - 1, height: THIN });
  return (
    <>
      <Stroke colour={SUPPLY} {...arm(GUTTER.supplyX, TEE.supplyY)} zIndex={1} />
      <Stroke colour={RETURN} {...arm(GUTTER.returnX, TEE.returnY)} zIndex={1} />
    </>
  );
}

/** The strip over one flat: the floor's pair passes, or ends here, and drops into the flat. */
export function DropPair({ last }: { last: boolean }): ReactElement {
  const pipe = (colour: Colour, x: number, y: number): ReactElement => (
    <>
      <Stroke colour={colour} left={0} top={y - 1} height={THIN} width={last ? x + THIN : '100%'} />
      <Stroke colour={colour} left={x} top={y - 1} bottom={0} width={THIN} />
    </>
  );
  return (
    <View style={styles.strip}>
      {pipe(RETURN, 18, TEE.returnY)}
      {pipe(SUPPLY, 26, TEE.supplyY)}
    </View>
  );
}

export function PipeLegend(): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const entries = [
    { label: networkText.supply, swatch: [styles.line, { backgroundColor: palette[SUPPLY] }] },
    { label: networkText.return, swatch: [styles.line, { backgroundColor: palette[RETURN] }] },
    {
      label: networkText.pathTab,
      swatch: [styles.patch, { backgroundColor: palette[CRITICAL], borderColor: palette.warning }],
    },
  ];
  return (
    <Row flexWrap="wrap" columnGap="$l" rowGap={0}>
      {entries.map(({ label, swatch }) => (
        <Row key={label.en} gap="$xs">
          <View style={swatch} />
          <Text kind="label">{t(label)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stroke: { position: 'absolute', pointerEvents: 'none' },
  strip: { height: TEE.height },
  line: { width: 18, height: 3 },
  patch: { width: 18, height: 12, borderWidth: 1, borderRadius: 2 },
});
