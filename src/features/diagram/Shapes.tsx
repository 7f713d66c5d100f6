import { memo, useMemo, type ReactElement } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';

import { groupsOf } from '@/core/lists';
import { PIPE_COLOURS } from '@/documents/diagram/inks';
import type { Ink, Layer, Primitive, Text } from '@/documents/diagram/primitives';
import { pointList } from '@/documents/svg/writeSvg';
import { DRAWING_FONT } from '@/platform/canvas';
import { PALETTES, type Scheme } from '@/ui/palette';
import { useLook } from '@/ui/theme';

type Figure = Exclude<Primitive, Text>;

function inksOf(scheme: Scheme): Record<Ink, string> {
  const palette = PALETTES[scheme];
  return { ...palette, ...PIPE_COLOURS[scheme], paper: palette.panel, body: palette.well, faint: palette.edge };
}

const INKS = { light: inksOf('light'), dark: inksOf('dark') };

function pathOf(figure: Figure): string {
  if (figure.kind !== 'circle') return `M${pointList(figure.points)}${figure.kind === 'polygon' ? 'Z' : ''}`;
  const { centre, radius } = figure;
  const half = `a${radius},${radius} 0 1 1`;
  return `M${centre.x - radius},${centre.y}${half} ${2 * radius},0${half} ${-2 * radius},0Z`;
}

const fillOf = (figure: Figure): Ink | undefined => (figure.kind === 'line' ? undefined : figure.fill);

/** Symbols put bodies under windows, windows under solid marks, and those under lines. */
function depthOf(figure: Figure): number {
  const fill = fillOf(figure);
  return fill === 'body' ? 0 : fill === 'paper' ? 1 : fill ? 2 : 3;
}

const Lettering = memo(function Lettering(
  props: Omit<Text, 'at' | 'ink' | 'kind'> & { x: number; y: number; colour: string },
) {
  const { x, y, text, size, anchor, bold, colour } = props;
  return (
    <SvgText
      x={x}
      y={y}
      fontSize={size}
      fontFamily={DRAWING_FONT}
      fontWeight={bold ? '700' : '400'}
      textAnchor={anchor}
      fill={colour}
    >
      {text}
    </SvgText>
  );
});

/** All figures of one paint become one path, since each SVG element is a native view. */
export const Shapes = memo(function Shapes({ primitives }: { primitives: readonly Primitive[] }): ReactElement {
  const inks = INKS[useLook().scheme];
  const paths = useMemo(() => {
    const figures = primitives.filter((primitive) => primitive.kind !== 'text').sort((a, b) => depthOf(a) - depthOf(b));
    const paintOf = (figure: Figure): string =>
      `${fillOf(figure)} ${figure.stroke?.ink} ${figure.stroke?.width} ${figure.stroke?.dash}`;
    return [...groupsOf(figures, paintOf)].map(([paint, alike]) => ({
      paint,
      first: alike[0]!,
      d: alike.map(pathOf).join(''),
    }));
  }, [primitives]);
  return (
    <>
      {paths.map(({ paint, first, d }) => {
        const [fill, stroke] = [fillOf(first), first.stroke];
        return (
          <Path
            key={paint}
            d={d}
            fill={fill ? inks[fill] : 'none'}
            stroke={stroke && inks[stroke.ink]}
            strokeWidth={stroke?.width}
            strokeDasharray={stroke?.dash}
            strokeLinejoin="round"
          />
        );
      })}
      {primitives
        .filter((primitive) => primitive.kind === 'text')
        .map(({ at, ink, ...text }, index) => (
          <Lettering key={index} {...text} {...at} colour={inks[ink]} />
        ))}
    </>
  );
});

export const Layers = memo(function Layers({ layers }: { layers: readonly Layer[] }): ReactElement {
  return (
    <>
      {layers.map(({ name, primitives }) => (
        <Shapes key={name} primitives={primitives} />
      ))}
    </>
  );
});
