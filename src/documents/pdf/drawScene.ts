import type { Point, Primitive, Scene, Stroke } from '@/documents/diagram/primitives';

import type { Canvas } from './canvas';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function scaleInto(scene: Scene, frame: Frame): number {
  return Math.min(frame.width / scene.width, frame.height / scene.height);
}

/** As vector art, centred in the frame and as large as it fits. */
export function drawScene(canvas: Canvas, scene: Scene, frame: Frame): void {
  const scale = scaleInto(scene, frame);
  const left = frame.left + (frame.width - scene.width * scale) / 2;
  const top = frame.top + (frame.height - scene.height * scale) / 2;
  const placed = ({ x, y }: Point): Point => ({ x: left + x * scale, y: top + y * scale });
  const pen = (stroke?: Stroke): Stroke | undefined =>
    stroke && { ink: stroke.ink, width: stroke.width * scale, dash: stroke.dash?.map((length) => length * scale) };

  const draw = (shape: Primitive): void => {
    if (shape.kind === 'text') {
      const { x, y } = placed(shape.at);
      const face = shape.bold ? 'bold' : 'regular';
      canvas.text(shape.text, x, y, { face, size: shape.size * scale, colour: shape.ink }, shape.anchor);
      return;
    }
    const paint = { stroke: pen(shape.stroke), fill: shape.kind === 'line' ? undefined : shape.fill };
    if (!paint.stroke && !paint.fill) return;
    if (shape.kind === 'circle') canvas.circle(placed(shape.centre), shape.radius * scale, paint);
    else canvas.path(shape.points.map(placed), shape.kind === 'polygon', paint);
  };
  canvas.pdf.setLineJoin('round');
  for (const { primitives } of scene.layers) primitives.forEach(draw);
}
