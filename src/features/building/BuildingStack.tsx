import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import type { Apartment } from '@/core/project/building';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { buildingSummary } from '@/i18n/names';
import { projectsText } from '@/i18n/text/projects';
import { BODY_FONT } from '@/ui/fonts';
import { Column, Row } from '@/ui/layout';
import { HEAT_INK, HEAT_RAMP } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { stackOf, type StackCell } from './stackGeometry';

const MAX_WALL_HEIGHT = 176;
const MAX_FLOOR_HEIGHT = 44;
const ROOF_HEIGHT = 22;
const AWNING = 4;
const MARGIN = 26;
const MERGE_ABOVE_UNITS = 300;
const LABEL = { size: 12, minWidth: 38, minHeight: 16 };

/** The building as a stack of flats, coloured by load. */
export const BuildingStack = memo(function BuildingStack(props: {
  apartments: readonly Apartment[];
  flatsW: readonly number[];
}) {
  const locale = useLocale();
  const palette = usePalette();
  const [width, setWidth] = useState(300);
  const stack = stackOf(props.apartments, props.flatsW, HEAT_RAMP.length, MERGE_ABOVE_UNITS);
  const summary = buildingSummary(props.apartments, locale);

  const floorHeight = Math.min(MAX_FLOOR_HEIGHT, MAX_WALL_HEIGHT / stack.floors);
  const wallWidth = Math.min(width - 2 * MARGIN, 90 + stack.widestFloor * 60);
  const wallLeft = (width - wallWidth) / 2;
  const groundY = ROOF_HEIGHT + stack.floors * floorHeight;
  const boxOf = ({ unit, left, width: share }: StackCell) => ({
    x: wallLeft + left * wallWidth,
    y: groundY - (unit.floor + unit.storeys) * floorHeight,
    w: share * wallWidth,
    h: unit.storeys * floorHeight,
  });
  const outline = (cell: StackCell): string => {
    const { x, y, w, h } = boxOf(cell);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h${w.toFixed(1)}v${h.toFixed(1)}h${(-w).toFixed(1)}z`;
  };
  const topInset = stack.cells.find(({ unit }) => unit.floor + unit.storeys === stack.floors)!.left * wallWidth;
  const roof = `M${wallLeft + topInset - 8} ${ROOF_HEIGHT - 1}L${width / 2} 0L${width - wallLeft - topInset + 8} ${ROOF_HEIGHT - 1}z`;
  const load = (loadW: number) => q(loadW / 1000, 'kW');
  const roomForLabels = floorHeight >= LABEL.minHeight && props.apartments.length <= MERGE_ABOVE_UNITS;
  const withUnit = roomForLabels && stack.cells.every((cell) => boxOf(cell).w >= 2 * LABEL.minWidth);
  const awnings = stack.cells
    .filter(({ unit }) => roomForLabels && unit.kind === 'shop')
    .map(boxOf)
    .map(({ x, y, w }) => `M${(x + 1).toFixed(1)} ${(y + AWNING / 2 + 1).toFixed(1)}h${(w - 2).toFixed(1)}`)
    .join('');
  const font = { fontFamily: BODY_FONT, fontSize: LABEL.size };

  return (
    <Column gap="$s">
      <View
        accessible
        role="img"
        aria-label={locale.t(projectsText.stack, { summary })}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={groundY + 3}>
          <Path d={roof} fill={palette.edge} />
          {HEAT_RAMP.map((fill, step) => (
            <Path
              key={fill}
              d={stack.cells
                .filter(({ heatStep }) => heatStep === step)
                .map(outline)
                .join('')}
              fill={fill}
              stroke={palette.panel}
              strokeWidth={Math.min(2, floorHeight / 8)}
            />
          ))}
          <Path
            d={`M${wallLeft - MARGIN} ${groundY + 2}h${wallWidth + 2 * MARGIN}`}
            stroke={palette.edge}
            strokeWidth={2}
          />
          {!!awnings && <Path d={awnings} stroke={palette.enamel} strokeWidth={AWNING} strokeDasharray="7 5" />}
          {roomForLabels &&
            stack.cells.map((cell) => {
              const { x, y, w, h } = boxOf(cell);
              const figure = withUnit ? locale.quantity(load(cell.loadW)) : locale.parts(load(cell.loadW)).number;
              return (
                w >= LABEL.minWidth && (
                  <SvgText
                    key={cell.unit.id}
                    {...font}
                    x={x + w / 2}
                    y={y + h / 2 + 4}
                    textAnchor="middle"
                    fill={HEAT_INK}
                  >
                    {figure}
                  </SvgText>
                )
              );
            })}
        </Svg>
      </View>
      <Row justifyContent="center" flexWrap="wrap" rowGap={0} columnGap="$l">
        <Text kind="label">{summary}</Text>
        {stack.lowestW === stack.highestW ? (
          props.apartments.length > 1 && (
            <Text kind="caption">{locale.t(projectsText.eachUnit, { load: load(stack.highestW) })}</Text>
          )
        ) : (
          <Row gap="$xs">
            <Text kind="caption">{locale.quantity(load(stack.lowestW))}</Text>
            {HEAT_RAMP.map((backgroundColor) => (
              <View key={backgroundColor} style={{ width: 12, height: 12, backgroundColor }} />
            ))}
            <Text kind="caption">{locale.quantity(load(stack.highestW))}</Text>
          </Row>
        )}
      </Row>
    </Column>
  );
});
