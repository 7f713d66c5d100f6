import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADIUS, usePalette } from '@/ui/theme';

const WIDTH = 112;
const HEIGHT = 48;
const BAR = { width: 10, supplyX: 0, returnX: 16 };
const TUBE = { x: 34, y: 7, width: 42, height: 14 };
/** The usual flowmeter's scale, 0 to 5 L/min. */
const FULL_SCALE_LH = 300;
const TICKS = [1, 2, 3, 4].map((mark) => `M${TUBE.x + (TUBE.width * mark) / 5} ${TUBE.y}v4`).join('');

export interface PortDrawingProps {
  /** Null for a port without a circuit, which is drawn capped. */
  flowLh: number | null;
  /** False for a circuit that has no port, which is drawn loose. */
  connected: boolean;
  first: boolean;
  last: boolean;
}

/**
 * One port's slice of a manifold that stands on end: the supply and return bars, then flowmeter, loop and valve. The
 * bars are views, so that they stay joined when large text makes the rows taller.
 */
export const PortDrawing = memo(function PortDrawing({ flowLh, connected, first, last }: PortDrawingProps) {
  const { danger: supply, accent: back, edge, panel, dangerSoft } = usePalette();
  const ends = [styles.bar, first && styles.first, last && styles.last];
  const pipe = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;
  const reading = TUBE.width * Math.min((flowLh ?? 0) / FULL_SCALE_LH, 1);
  return (
    <View aria-hidden style={styles.slice}>
      {connected && <View style={[ends, { left: BAR.supplyX, backgroundColor: supply }]} />}
      {connected && <View style={[ends, { left: BAR.returnX, backgroundColor: back }]} />}
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          {connected && <Path d="M16 14h10" stroke={panel} strokeWidth={6} />}
          {connected && <Path d={`M8 14H${TUBE.x}`} stroke={supply} {...pipe} />}
          {connected && <Path d={`M24 35H${TUBE.x}`} stroke={back} {...pipe} />}
          {flowLh === null ? (
            <Path d={`M${TUBE.x} 9v10M${TUBE.x} 30v10`} stroke={edge} strokeWidth={4} strokeLinecap="round" />
          ) : (
            <>
              <Path
                d={`M${connected ? TUBE.x : 56} 14H105a3.5 3.5 0 0 1 0 7H88a3.5 3.5 0 0 0 0 7h8`}
                stroke={supply}
                {...pipe}
              />
              <Path d={`M96 28h9a3.5 3.5 0 0 1 0 7H${connected ? TUBE.x : 56}`} stroke={back} {...pipe} />
            </>
          )}
          {flowLh !== null && connected && (
            <>
              <Rect {...TUBE} rx={2} fill={panel} />
              <Rect {...TUBE} width={reading} fill={dangerSoft} />
              <Rect {...TUBE} rx={2} fill="none" stroke={edge} />
              <Path d={TICKS} stroke={edge} />
              <Path d={`M${TUBE.x + reading} ${TUBE.y - 2}v${TUBE.height + 4}`} stroke={supply} strokeWidth={3} />
              <Circle cx={42} cy={35} r={5} fill={panel} stroke={back} strokeWidth={2.5} />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: { width: WIDTH, alignSelf: 'stretch', justifyContent: 'center' },
  bar: { position: 'absolute', top: 0, bottom: 0, width: BAR.width },
  first: { borderTopLeftRadius: RADIUS.s, borderTopRightRadius: RADIUS.s },
  last: { borderBottomLeftRadius: RADIUS.s, borderBottomRightRadius: RADIUS.s },
});
