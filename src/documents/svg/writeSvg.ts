import { PRINT_INKS } from '@/documents/diagram/inks';
import type { Ink, Point, Primitive, Scene, Stroke } from '@/documents/diagram/primitives';
import { escapedForXml } from '@/documents/xml';

const rounded = (value: number): number => Math.round(value * 100) / 100;

export function pointList(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${rounded(x)},${rounded(y)}`).join(' ');
}

function paint({ stroke, fill }: { stroke?: Stroke; fill?: Ink }): string {
  return [
    fill && ` fill="${PRINT_INKS[fill]}"`,
    stroke && ` stroke="${PRINT_INKS[stroke.ink]}" stroke-width="${stroke.width}"`,
    stroke?.dash && ` stroke-dasharray="${stroke.dash.join(' ')}"`,
  ].join('');
}

function element(primitive: Primitive): string {
  switch (primitive.kind) {
    case 'line':
      return `<polyline points="${pointList(primitive.points)}"${paint(primitive)}/>`;
    case 'polygon':
      return `<polygon points="${pointList(primitive.points)}"${paint(primitive)}/>`;
    case 'circle': {
      const { centre, radius } = primitive;
      return `<circle cx="${rounded(centre.x)}" cy="${rounded(centre.y)}" r="${radius}"${paint(primitive)}/>`;
    }
    case 'text': {
      const { at, size, anchor, bold, ink, text } = primitive;
      const font = `font-size="${rounded(size)}" text-anchor="${anchor}"${bold ? ' font-weight="700"' : ''}`;
      return `<text x="${rounded(at.x)}" y="${rounded(at.y)}" ${font}${paint({ fill: ink })}>${escapedForXml(text)}</text>`;
    }
  }
}

/** The scene as a standalone SVG file on white paper, one group a layer. */
export function writeSvg({ title, width, height, layers }: Scene): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"` +
      ' fill="none" stroke-linejoin="round" font-family="Roboto, Arial, Helvetica, sans-serif">',
    `<title>${escapedForXml(title)}</title>`,
    `<rect width="${width}" height="${height}" fill="${PRINT_INKS.paper}"/>`,
    ...layers.flatMap(({ name, primitives }) => [`<g id="${name}">`, ...primitives.map(element), '</g>']),
    '</svg>\n',
  ].join('\n');
}
