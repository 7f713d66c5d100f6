import {
  DxfWriter,
  HatchBoundaryPaths,
  HatchPolylineBoundary,
  HatchPredefinedPatterns,
  LWPolylineFlags,
  TextHorizontalAlignment,
  Units,
  type CommonEntityOptions,
} from '@tarikjabiri/dxf';

import {
  HALF_CAPITAL,
  type Circle,
  type Ink,
  type LayerName,
  type Point,
  type Polygon,
  type Primitive,
  type Scene,
  type Stroke,
} from '@/documents/diagram/primitives';

/** Makes the sheet about A3 and its labels 2.5 mm high. */
const MM_PER_UNIT = 0.27;
/** CAD measures text by its capitals. */
const CAPITAL_HEIGHT = 2 * HALF_CAPITAL;
/** Thinner strokes are left to the plotter's pen. */
const MIN_DRAWN_WIDTH = 1.5;
const CIRCLE_CORNERS = 32;

/** The nearest of AutoCAD's own colours. 7 is black or white, whichever the background is not. */
const COLOUR_NUMBERS: Partial<Record<Ink | LayerName, number>> = {
  flow: 1,
  return: 150,
  cold: 94,
  hot: 30,
  recirculation: 202,
  gas: 42,
  flue: 8,
  drain: 134,
  control: 8,
  muted: 8,
  faint: 9,
  warning: 32,
  missing: 200,
};
const FOREGROUND = 7;

/** On paper these hide what lies under a symbol. On a CAD screen they would be white patches. */
const MASKS: readonly Ink[] = ['paper', 'body', 'warningSoft', 'missingSoft'];

const ALIGNMENTS = {
  start: TextHorizontalAlignment.Left,
  middle: TextHorizontalAlignment.Center,
  end: TextHorizontalAlignment.Right,
};

/** A line end would break the file, and CAD reads `%%`, `^` and `\U+` as codes. */
function literal(text: string): string {
  return text
    .replace(/[\s\p{Cc}]/gu, ' ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replaceAll('^', '^ ');
}

const mm = (units: number): number => Math.round(units * MM_PER_UNIT * 1000) / 1000;

function outlineOf(shape: Polygon | Circle): readonly Point[] {
  if (shape.kind === 'polygon') return shape.points;
  return Array.from({ length: CIRCLE_CORNERS }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CIRCLE_CORNERS;
    return { x: shape.centre.x + shape.radius * Math.cos(angle), y: shape.centre.y + shape.radius * Math.sin(angle) };
  });
}

/** The scene in millimetres, with a layer for each medium, the symbols, the labels and the sheet. */
export function writeDxf(scene: Scene): string {
  const dxf = new DxfWriter();
  dxf.setUnits(Units.Millimeters);
  // The default CAD font lacks Turkish letters.
  dxf.document.styleStandard.fontFileName = 'arial.ttf';
  const placed = ({ x, y }: Point) => ({ x: mm(x), y: mm(scene.height - y), z: 0 });

  const lineTypes = new Map<string, string>();
  const lineTypeOf = (dash: Stroke['dash']): string | undefined => {
    if (!dash) return undefined;
    const key = dash.join(' ');
    if (!lineTypes.has(key)) {
      const pattern = dash.map((length, index) => (index % 2 === 0 ? mm(length) : -mm(length)));
      lineTypes.set(key, dxf.addLType(`DASHED_${lineTypes.size + 1}`, key, pattern).name);
    }
    return lineTypes.get(key);
  };

  for (const { name, primitives } of scene.layers) {
    const layerColour = COLOUR_NUMBERS[name] ?? FOREGROUND;
    const layer = dxf.addLayer(name.toUpperCase(), layerColour);
    const styled = (ink: Ink, dash?: Stroke['dash']): CommonEntityOptions => {
      const colour = COLOUR_NUMBERS[ink] ?? FOREGROUND;
      return {
        layerName: layer.name,
        colorNumber: colour === layerColour ? undefined : colour,
        lineType: lineTypeOf(dash),
      };
    };
    const draw = (shape: Primitive): void => {
      if (shape.kind === 'text') {
        const at = placed(shape.at);
        const alignment = { horizontalAlignment: ALIGNMENTS[shape.anchor], secondAlignmentPoint: at };
        dxf.addText(at, mm(shape.size * CAPITAL_HEIGHT), literal(shape.text), { ...styled(shape.ink), ...alignment });
        return;
      }
      if (shape.kind !== 'line' && shape.fill && !MASKS.includes(shape.fill)) {
        const boundary = new HatchBoundaryPaths();
        boundary.addPolylineBoundary(new HatchPolylineBoundary(outlineOf(shape).map(placed)));
        dxf.addHatch(boundary, { name: HatchPredefinedPatterns.SOLID }, styled(shape.fill));
      }
      const { stroke } = shape;
      if (!stroke || MASKS.includes(stroke.ink)) return;
      const options = styled(stroke.ink, stroke.dash);
      if (shape.kind === 'circle') dxf.addCircle(placed(shape.centre), mm(shape.radius), options);
      else {
        dxf.addLWPolyline(
          shape.points.map((point) => ({ point: placed(point) })),
          {
            ...options,
            flags: shape.kind === 'polygon' ? LWPolylineFlags.Closed : LWPolylineFlags.Plinegen,
            constantWidth: stroke.width < MIN_DRAWN_WIDTH ? 0 : mm(stroke.width),
          },
        );
      }
    };
    primitives.forEach(draw);
  }
  return dxf.stringify();
}
