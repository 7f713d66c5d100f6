import fc from 'fast-check';

import { diagramOf } from '@/documents/diagram/scene';
import { nearestTo, onScreen, stageOf, windowMargin, windowServes, zoomed } from '@/features/diagram/lens';
import { createLocale } from '@/i18n/locale';

import { block } from '../../support/projects';
import { plantOf } from './plants';

const PHONE = { width: 360, height: 480 };
const sheetOf = (changes) => {
  const { project, design } = plantOf(block(changes));
  return diagramOf(project, design, createLocale('tr')).sheet;
};
const WIDEST = sheetOf({
  boilerCountOverride: 4,
  tankCountOverride: 2,
  tankEnabled: true,
  radiatorsEnabled: true,
  exchangerEnabled: true,
});
const MIDDLE = { x: 180, y: 240 };

test.each([
  ['upright', PHONE],
  ['on its side', { width: 740, height: 340 }],
  ['small', { width: 320, height: 330 }],
])('at 0.5× the widest plant fits a phone: %s', (_, viewport) => {
  const stage = stageOf(viewport, WIDEST);
  const { left, top, right, bottom } = onScreen(WIDEST.field, { scale: stage.unitScale / 2, x: 0, y: 0 });
  expect([right - left <= viewport.width, bottom - top <= viewport.height]).toEqual([true, true]);
  const fitted = onScreen(WIDEST.field, stage.fitted);
  expect(
    Math.min(fitted.left, fitted.top, viewport.width - fitted.right, viewport.height - fitted.bottom),
  ).toBeGreaterThan(0);
});

test('at 2× the 13-unit labels of the widest plant are 11 points on a phone', () => {
  expect(13 * 2 * stageOf(PHONE, WIDEST).unitScale).toBeGreaterThan(11);
});

test('zoom stops at 0.5× and 3×, and keeps what is under the fingers in place', () => {
  const stage = stageOf(PHONE, sheetOf({}));
  const zoomOf = (factor) => zoomed(stage, stage.fitted, factor, MIDDLE).scale / stage.unitScale;
  expect([zoomOf(0.01), zoomOf(100)]).toEqual([0.5, 3]);
  const focus = { x: 150, y: 200 };
  const under = ({ scale, x, y }) => [((focus.x - x) / scale).toFixed(6), ((focus.y - y) / scale).toFixed(6)];
  expect(under(zoomed(stage, stage.fitted, 2, focus))).toEqual(under(stage.fitted));
});

test('a tap takes the nearest node within reach, and none beyond it', () => {
  const boxes = [0, 100].map((left) => ({ left, top: 0, right: left + 20, bottom: 20 }));
  const tapped = (x) => nearestTo({ x, y: 5 }, boxes, { scale: 0.5, x: 0, y: 0 }, 48);
  expect([5, 29, 31, 100, 110].map(tapped)).toEqual([0, 0, 1, 1, -1]);
});

test('the bitmap is at most 4,096 pixels a side and 24 MB, or no larger than the screen itself', () => {
  const points = fc.integer({ min: 200, max: 1400 });
  fc.assert(
    fc.property(points, points, fc.constantFrom(1, 2, 2.625, 3, 3.5), (width, height, ratio) => {
      const { x, y } = windowMargin({ width, height }, ratio);
      const [across, down] = [(width + 2 * x) * ratio, (height + 2 * y) * ratio];
      return (x === 0 && y === 0) || (Math.max(across, down) <= 4096 && across * down * 4 <= 24e6);
    }),
  );
});

test('the window is drawn anew once a pan uses up its margin or a pinch blurs it, and not before', () => {
  const stage = stageOf(PHONE, WIDEST);
  const near = zoomed(stage, stage.fitted, 100, MIDDLE);
  const serves = (drawn, live) => windowServes(stage, { x: 100, y: 100 }, drawn, live);
  expect([99, 101].map((pan) => serves(near, { ...near, x: near.x + pan }))).toEqual([true, false]);
  expect([1.5, 1.7].map((factor) => serves(stage.fitted, zoomed(stage, stage.fitted, factor, MIDDLE)))).toEqual([
    true,
    false,
  ]);
});
