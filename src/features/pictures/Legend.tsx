import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { Column, Row } from '@/ui/layout';
import type { Colour } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

export const CURVE_WIDTH = 2.5;
export const DASHES = '6 4';

export interface LegendItem {
  mark: 'line' | 'dashes' | 'dot' | 'ring' | 'band';
  colour: Colour;
  text: string;
  value?: string;
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  const palette = usePalette();
  const drawn = ({ mark, colour }: LegendItem): ReactElement => {
    const ink = palette[colour];
    if (mark === 'band') return <Rect x={4} y={1} width={16} height={12} rx={2} fill={ink} />;
    if (mark === 'dot' || mark === 'ring') {
      return <Circle cx={12} cy={7} r={5} fill={mark === 'dot' ? ink : palette.panel} stroke={ink} strokeWidth={2} />;
    }
    const dashes = mark === 'dashes' ? DASHES : undefined;
    return <Line x1={0} x2={24} y1={7} y2={7} stroke={ink} strokeWidth={CURVE_WIDTH} strokeDasharray={dashes} />;
  };
  return (
    <Column gap="$xs">
      {items.map((item, index) => (
        <Row key={index}>
          <Svg aria-hidden width={24} height={14}>
            {drawn(item)}
          </Svg>
          <Text kind="caption" colour="ink" fill>
            {item.text}
          </Text>
          {!!item.value && <Text kind="label">{item.value}</Text>}
        </Row>
      ))}
    </Column>
  );
}
