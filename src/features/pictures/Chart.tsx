import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useLocale } from '@/features/shared/contexts';
import { decimalsFor } from '@/i18n/locale';
import { BODY_FONT } from '@/ui/fonts';
import { usePalette } from '@/ui/theme';

const HEIGHT = 210;
const MARGIN = { left: 42, right: 16, top: 24, bottom: 38 };
const WANTED_TICKS = 5;

export interface Axis {
  from: number;
  to: number;
  label: string;
}

/** From values to pixels. */
export interface Scales {
  x: (value: number) => number;
  y: (value: number) => number;
}

/** Round values, in steps of 1, 2 or 5, that enclose the axis. */
function ticksOf({ from, to }: Axis): number[] {
  const rough = (to - from) / WANTED_TICKS;
  const decade = 10 ** Math.floor(Math.log10(rough));
  const gap = decade * ([1, 2, 5].find((multiple) => multiple * decade >= rough) ?? 10);
  const first = Math.floor(from / gap);
  return Array.from({ length: Math.ceil(to / gap) - first + 1 }, (_, index) => (first + index) * gap);
}

export function pathThrough(points: readonly (readonly [number, number])[], { x, y }: Scales): string {
  return points.map(([along, up], index) => `${index ? 'L' : 'M'}${x(along).toFixed(1)} ${y(up).toFixed(1)}`).join('');
}

export interface ChartProps {
  xAxis: Axis;
  yAxis: Axis;
  children: (scales: Scales) => ReactNode;
}

/** Axes and grid, as wide as its place. The legend under it says in words what it shows. */
export function Chart({ xAxis, yAxis, children }: ChartProps): ReactElement {
  const palette = usePalette();
  const { number } = useLocale();
  const [width, setWidth] = useState(0);
  const [xTicks, yTicks] = [ticksOf(xAxis), ticksOf(yAxis)];
  const [left, right, top, bottom] = [MARGIN.left, width - MARGIN.right, MARGIN.top, HEIGHT - MARGIN.bottom];
  const scale = (ticks: number[], start: number, end: number) => (value: number) =>
    start + ((value - ticks[0]!) / (ticks.at(-1)! - ticks[0]!)) * (end - start);
  const scales = { x: scale(xTicks, left, right), y: scale(yTicks, bottom, top) };
  const label = (text: string, x: number, y: number, textAnchor: 'start' | 'middle' | 'end') => (
    <SvgText x={x} y={y} textAnchor={textAnchor} fontSize={12} fontFamily={BODY_FONT} fill={palette.muted}>
      {text}
    </SvgText>
  );
  const tickText = (tick: number): string => number(tick, decimalsFor(tick, 4));

  return (
    <View
      aria-hidden
      testID="chart"
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {yTicks.map((tick, index) => (
            <G key={index}>
              <Line
                x1={left}
                x2={right}
                y1={scales.y(tick)}
                y2={scales.y(tick)}
                stroke={index ? palette.line : palette.edge}
              />
              {label(tickText(tick), left - 6, scales.y(tick) + 4, 'end')}
            </G>
          ))}
          {xTicks.map((tick, index) => (
            <G key={index}>
              <Line
                x1={scales.x(tick)}
                x2={scales.x(tick)}
                y1={top}
                y2={bottom}
                stroke={index ? palette.line : palette.edge}
              />
              {label(tickText(tick), scales.x(tick), bottom + 16, 'middle')}
            </G>
          ))}
          {label(yAxis.label, left, 13, 'start')}
          {label(xAxis.label, right, HEIGHT - 4, 'end')}
          {children(scales)}
        </Svg>
      )}
    </View>
  );
}
