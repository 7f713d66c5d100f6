import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** Called with a point in the view and how far the wheel turned, in pixels; down is positive. */
export type WheelHandler = (x: number, y: number, turn: number) => void;

/** Phones have no wheel. */
export const useWheel: (view: RefObject<View | null>, onWheel: WheelHandler) => void = () => undefined;

/**
 * The props that scale and then move an SVG group without a render. Its native view reads only the matrix. Reanimated
 * later hands settled props to React, where `G` ignores a matrix and makes its own from the other three.
 */
export function groupTransform(scale: number, x: number, y: number): object {
  'worklet';
  return { matrix: [scale, 0, 0, scale, x, y], scale, x, y };
}

export const CLIPPED: ViewStyle = { overflow: 'hidden' };

/** For a view that is drawn once and then only moved. Native views are by themselves. */
export const COMPOSITED: ViewStyle = {};

export const DRAWING_FONT: string | undefined = undefined;
