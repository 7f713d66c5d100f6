import { useEffect, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

import type { WheelHandler } from './canvas';

const PIXELS_PER_LINE = 32;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 5;

export function useWheel(view: RefObject<View | null>, onWheel: WheelHandler): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const turned = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      onWheel(event.clientX - left, event.clientY - top, pixels * (event.ctrlKey ? PINCH_GAIN : 1));
    };
    // The click that a browser adds after a tap would land on the sheet that the tap has just opened.
    const lifted = (event: TouchEvent): void => {
      if (event.cancelable) event.preventDefault();
    };
    const listening = new AbortController();
    element.addEventListener('wheel', turned, { passive: false, signal: listening.signal });
    element.addEventListener('touchend', lifted, { signal: listening.signal });
    return () => listening.abort();
  }, [view, onWheel]);
}

export function groupTransform(scale: number, x: number, y: number): object {
  'worklet';
  return { transform: `matrix(${scale} 0 0 ${scale} ${x} ${y})` };
}

/** With `hidden`, a browser would still scroll the box to whatever takes the focus. */
export const CLIPPED = { overflow: 'clip' } as unknown as ViewStyle;

/** Without geometric precision, Chromium lays out every SVG text again at each step of a pinch. */
export const COMPOSITED = { willChange: 'transform', textRendering: 'geometricPrecision' } as ViewStyle;

/** A browser's system font may be far wider than the ones that the labels are measured for. */
export const DRAWING_FONT = 'Roboto, Arial, Helvetica, sans-serif';
