import type { ReactNode } from 'react';

import type { CriticalPath } from '@/core/design/network/criticalPath';
import type { Segment } from '@/core/design/network/detail';
import type { CircuitNetwork } from '@/core/design/network/types';

/** What each of the circuit's views is given. */
export interface CircuitViewProps {
  circuit: CircuitNetwork;
  path: CriticalPath;
  /** Scrolls above the view's own content. */
  header: ReactNode;
  onSegment: (segment: Segment) => void;
  onFlat: (flat: number) => void;
}
