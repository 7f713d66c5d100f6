import { useMemo, useState, type ReactElement } from 'react';

import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { networkText, segmentText } from '@/i18n/text/network';
import { Column, Panel } from '@/ui/layout';
import { List } from '@/ui/List';
import { SelectRow } from '@/ui/SelectRow';
import { Text } from '@/ui/Text';

import type { CircuitViewProps } from './circuitView';
import { PipeLegend } from './pipeDrawing';
import { riserRows } from './riserRows';
import { PlantRoomRow, StretchRow } from './StretchRow';

/** One riser at a time, as it stands in the building. It opens on the one that holds the critical path. */
export function RiserView({ circuit, path, header, onSegment, onFlat }: CircuitViewProps): ReactElement {
  const { t, quantity } = useLocale();
  const { solution } = circuit;
  const flows = solution.trunk.riserFlowsM3h;
  const [chosen, setChosen] = useState<number | null>(null);
  const riser = chosen !== null && flows[chosen] ? chosen : path.flat.riser;
  const rows = useMemo(() => riserRows(solution, riser, path), [solution, riser, path]);

  const options = flows.flatMap((flowM3h, value) => {
    const description = value === path.flat.riser ? t(networkText.pathTab) : undefined;
    const label = t(segmentText.riser, { number: value + 1 });
    return flowM3h > 0 ? [{ value, label, description, figure: quantity(q(flowM3h, 'm3h')) }] : [];
  });
  return (
    <List
      items={rows}
      firstRows={3}
      keyOf={({ key }) => key}
      row={(row) =>
        row.segment ? (
          <StretchRow solution={solution} row={row} onSegment={onSegment} onFlat={onFlat} />
        ) : (
          <PlantRoomRow circuit={circuit} />
        )
      }
      footer={<Text kind="caption">{t(networkText.tapHint)}</Text>}
      header={
        <>
          {header}
          <Column gap="$s">
            {options.length > 1 && (
              <Panel>
                <SelectRow label={t(networkText.riser)} options={options} value={riser} onChange={setChosen} />
              </Panel>
            )}
            <Column paddingHorizontal="$xs">
              <PipeLegend />
            </Column>
          </Column>
        </>
      }
    />
  );
}
