/** Linear, and level beyond the ends. */
export function along(axis: readonly number[], at: number, valueAt: (index: number) => number): number {
  const above = axis.findIndex((point) => point >= at);
  if (above <= 0) return valueAt(above === 0 ? 0 : axis.length - 1);
  const share = (at - axis[above - 1]!) / (axis[above]! - axis[above - 1]!);
  return valueAt(above - 1) * (1 - share) + valueAt(above) * share;
}
