import type { ReactElement } from 'react';

import { q, type Unit } from '@/core/units';
import { Bars, type Bar } from '@/ui/Bars';

import { useLocale } from './contexts';

/** Values of one unit on one scale, each read in the user's units. */
export function QuantityBars({ unit, bars }: { unit: Unit; bars: readonly Omit<Bar, 'text'>[] }): ReactElement {
  const { quantity } = useLocale();
  return <Bars bars={bars.map((bar) => ({ ...bar, text: quantity(q(bar.value, unit)) }))} />;
}
