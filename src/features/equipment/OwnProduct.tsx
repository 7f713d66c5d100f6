import type { ReactElement } from 'react';

import type { EquipmentKind } from '@/core/design/plant/equipment';
import { partsOf } from '@/core/purchasing/parts';
import { LineProduct } from '@/features/parts/LineProduct';
import { useProject } from '@/features/project/ProjectContext';
import { BookGate } from '@/features/purchasing/useBook';
import { Column } from '@/ui/layout';

/** The product that is tied to this equipment's line in the parts list, and that sets its capacity. */
export function OwnProduct({ kind, onLeave }: { kind: EquipmentKind; onLeave: () => void }): ReactElement | null {
  const { project, design } = useProject();
  const line = partsOf(project, design).find(({ key }) => key === kind);
  if (!line) return null;
  return (
    <Column padding="$m" gap="$m">
      <BookGate>
        <LineProduct line={line} onLeave={onLeave} />
      </BookGate>
    </Column>
  );
}
