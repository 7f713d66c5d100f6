/** A timer alone would often run before the frame. */
export const afterPaint = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));
