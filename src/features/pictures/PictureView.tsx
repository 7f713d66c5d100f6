import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import type { DutyPoint, Picture } from '@/core/calculators/pictures';
import { convert, q, shownUnit } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { pictureText } from '@/i18n/text/calculators/pictures';
import { Inset, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { Chart, pathThrough } from './Chart';
import { CURVE_WIDTH, DASHES, Legend, type LegendItem } from './Legend';

type PictureOf<Kind> = Extract<Picture, { kind: Kind }>;

const CURVE_POINTS = 24;
/** How far past the duty point's flow the system curve is drawn. */
const OVERRUN = 1.25;

function SystemCurve({ duty, pump }: PictureOf<'systemCurve'>): ReactElement {
  const { t, units, symbol } = useLocale();
  const palette = usePalette();
  const [flowUnit, headUnit] = [shownUnit('m3h', units), shownUnit('mWC', units)];
  const shown = ({ flowM3h, headM }: DutyPoint) =>
    [convert(flowM3h, 'm3h', flowUnit), convert(headM, 'mWC', headUnit)] as const;
  const curve = (untilM3h: number, headAt: (flowM3h: number) => number) =>
    Array.from({ length: CURVE_POINTS + 1 }, (_, index) => (untilM3h * index) / CURVE_POINTS).map((flowM3h) =>
      shown({ flowM3h, headM: headAt(flowM3h) }),
    );
  const system = curve(
    OVERRUN * Math.max(duty.flowM3h, pump?.operating.flowM3h ?? 0),
    (flowM3h) => duty.headM * (flowM3h / duty.flowM3h) ** 2,
  );
  const own = pump
    ? curve(pump.maxFlowM3h, (flowM3h) => pump.shutoffHeadM * (1 - (flowM3h / pump.maxFlowM3h) ** 2))
    : [];
  const reach = (axis: 0 | 1): number => Math.max(...[...system, ...own].map((point) => point[axis]));
  const at = ({ flowM3h, headM }: DutyPoint) => ({ flow: q(flowM3h, 'm3h'), head: q(headM, 'mWC') });
  const [dutyX, dutyY] = shown(duty);

  const legend: LegendItem[] = [
    { mark: 'line', colour: 'accent', text: t(pictureText.systemCurve) },
    { mark: 'dot', colour: 'accent', text: t(pictureText.duty, at(duty)) },
  ];
  if (pump) {
    legend.push(
      { mark: 'dashes', colour: 'warning', text: t(pictureText.pumpCurve) },
      { mark: 'ring', colour: 'warning', text: t(pictureText.operating, at(pump.operating)) },
    );
  }
  return (
    <>
      <Chart
        xAxis={{ from: 0, to: reach(0), label: symbol(flowUnit) }}
        yAxis={{ from: 0, to: reach(1), label: symbol(headUnit) }}
      >
        {(scales) => (
          <>
            <Path
              d={pathThrough(
                [
                  [0, dutyY],
                  [dutyX, dutyY],
                  [dutyX, 0],
                ],
                scales,
              )}
              fill="none"
              stroke={palette.edge}
              strokeDasharray="2 3"
            />
            <Path d={pathThrough(system, scales)} fill="none" stroke={palette.accent} strokeWidth={CURVE_WIDTH} />
            <Circle cx={scales.x(dutyX)} cy={scales.y(dutyY)} r={6} fill={palette.accent} />
            {pump && (
              <>
                <Path
                  d={pathThrough(own, scales)}
                  fill="none"
                  stroke={palette.warning}
                  strokeWidth={CURVE_WIDTH}
                  strokeDasharray={DASHES}
                />
                <Circle
                  cx={scales.x(shown(pump.operating)[0])}
                  cy={scales.y(shown(pump.operating)[1])}
                  r={5}
                  fill={palette.panel}
                  stroke={palette.warning}
                  strokeWidth={2}
                />
              </>
            )}
          </>
        )}
      </Chart>
      <Legend items={legend} />
    </>
  );
}

function TemperatureProfile({ hotC, coldC }: PictureOf<'temperatureProfile'>): ReactElement {
  const { t, symbol } = useLocale();
  const palette = usePalette();
  const along = (tempsC: number[]) =>
    tempsC.map((tempC, index) => [(100 * index) / (tempsC.length - 1), tempC] as const);
  const [hot, cold] = [along(hotC), along(coldC)];
  const ends = (fromC: number, toC: number) => ({ from: q(fromC, 'C'), to: q(toC, 'C') });
  return (
    <>
      <Chart
        xAxis={{ from: 0, to: 100, label: t(pictureText.alongArea) }}
        yAxis={{ from: coldC.at(-1)! - 1, to: hotC[0]! + 1, label: symbol('C') }}
      >
        {(scales) => (
          <>
            <Path d={pathThrough([...hot, ...[...cold].reverse()], scales)} fill={palette.warning} fillOpacity={0.12} />
            <Path d={pathThrough(hot, scales)} fill="none" stroke={palette.danger} strokeWidth={CURVE_WIDTH} />
            <Path
              d={pathThrough(cold, scales)}
              fill="none"
              stroke={palette.accent}
              strokeWidth={CURVE_WIDTH}
              strokeDasharray={DASHES}
            />
            <Circle cx={scales.x(0)} cy={scales.y(hotC[0]!)} r={5} fill={palette.danger} />
            <Circle cx={scales.x(100)} cy={scales.y(coldC.at(-1)!)} r={5} fill={palette.accent} />
          </>
        )}
      </Chart>
      <Legend
        items={[
          { mark: 'line', colour: 'danger', text: t(pictureText.hotSide, ends(hotC[0]!, hotC.at(-1)!)) },
          { mark: 'dashes', colour: 'accent', text: t(pictureText.coldSide, ends(coldC.at(-1)!, coldC[0]!)) },
        ]}
      />
    </>
  );
}

/** A gauge from the pre-charge to the valve's setting, laid out straight. */
function PressureWindow(window: PictureOf<'pressureWindow'>): ReactElement {
  const { t, quantity, parts } = useLocale();
  const palette = usePalette();
  const bands = [
    { colour: 'edge', text: pictureText.belowFill, from: window.prechargeBar, to: window.fillMinBar },
    { colour: 'ok', text: pictureText.fill, from: window.fillMinBar, to: window.fillMaxBar },
    { colour: 'accent', text: pictureText.warming, from: window.fillMaxBar, to: window.endBar },
    { colour: 'danger', text: pictureText.nearValve, from: window.endBar, to: window.valveBar },
  ] as const;
  const spanBar = window.valveBar - window.prechargeBar;
  return (
    <>
      <View aria-hidden>
        <View style={styles.gauge}>
          {bands.map(({ colour, from, to }) => (
            <View
              key={colour}
              style={{ flex: Math.max(to - from, 0) / spanBar, minWidth: 2, backgroundColor: palette[colour] }}
            />
          ))}
        </View>
        <Row justifyContent="space-between" paddingTop="$xs">
          <Text kind="caption">{quantity(q(window.prechargeBar, 'bar'))}</Text>
          <Text kind="caption">{quantity(q(window.valveBar, 'bar'))}</Text>
        </Row>
      </View>
      <Legend
        items={bands.map(({ colour, text, from, to }) => ({
          mark: 'band',
          colour,
          text: t(text),
          value: `${parts(q(from, 'bar')).number}–${quantity(q(to, 'bar'))}`,
        }))}
      />
    </>
  );
}

/** A drawing with its legend, as a row of a section. Its title is `pictureText[picture.kind]`. */
export function PictureView({ picture }: { picture: Exclude<Picture, { kind: 'bars' }> }): ReactElement {
  return (
    <Inset testID={`picture-${picture.kind}`}>
      {picture.kind === 'systemCurve' && <SystemCurve {...picture} />}
      {picture.kind === 'temperatureProfile' && <TemperatureProfile {...picture} />}
      {picture.kind === 'pressureWindow' && <PressureWindow {...picture} />}
    </Inset>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 2, height: 28, borderRadius: 3, overflow: 'hidden' },
});
