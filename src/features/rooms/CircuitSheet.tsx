import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import {
  assignCircuit,
  circuitsOf,
  nextCircuitNumber,
  putCircuit,
  removeCircuit,
} from '@/core/design/emitters/manifoldEdits';
import type { RoomEmitters } from '@/core/design/emitters/types';
import { flowForLoad } from '@/core/formulas/flow';
import type { LayoutEdit } from '@/core/project/layoutEdits';
import { CIRCUIT_RULES, circuitId } from '@/core/project/rooms';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { GuardedSheet } from '@/features/shared/LeaveGuard';
import { NumberInput } from '@/features/shared/NumberInput';
import { manifoldName, roomName } from '@/i18n/roomNames';
import { commonText } from '@/i18n/text/common';
import { roomNameText } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';

import { useFlat } from './FlatContext';
import { useNumberDraft } from './useNumberDraft';

export interface CircuitSheetProps {
  room: RoomEmitters;
  /** Null for a new one. */
  number: number | null;
  onClose: () => void;
}

export function CircuitSheet({ room, number, onClose }: CircuitSheetProps): ReactElement {
  const { basis } = useProject().design.emitters;
  const { flat, change, remove } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const { load } = room;
  const circuit = circuitsOf(room).find((other) => other.number === number);
  const loop = room.loops.find((other) => other.number === number);
  const manifolds = flat.manifolds.filter(({ provisional }) => !provisional);
  const holder = manifolds.find(({ loops }) =>
    loops.some((other) => (loop ? other === loop : other.roomId === load.room.id)),
  );
  const [manifoldId, setManifoldId] = useState(holder?.id ?? null);
  const [tried, setTried] = useState(false);
  const length = useNumberDraft(CIRCUIT_RULES.lengthM, circuit?.lengthM ?? null);
  const supply = useNumberDraft(
    CIRCUIT_RULES.supplyLenM,
    circuit?.supplyLenM ?? load.room.supplyLenM ?? basis.supplyLenM,
  );
  const flow = useNumberDraft(CIRCUIT_RULES.flowLh, circuit?.flowLh ?? null);

  const edited = length.changed || supply.changed || flow.changed;
  const moved = manifoldId !== (holder?.id ?? null);
  const [lengthM, supplyLenM, flowLh] = [length.value, supply.value, flow.value];
  const leadsM = 2 * (supplyLenM ?? 0);
  const tooShort = !!lengthM && lengthM <= leadsM;
  const name = number === null ? t(roomsText.newCircuit) : t(roomsText.circuit, { number });
  const save = (): void => {
    setTried(true);
    if (!lengthM || typeof supplyLenM !== 'number' || flowLh === undefined || tooShort) return;
    const saved = { number: number ?? nextCircuitNumber(room), lengthM, supplyLenM, flowLh };
    const edits: LayoutEdit[] = edited ? [putCircuit(room, saved)] : [];
    // While manifolds group themselves, a new circuit finds its own place.
    if (moved || (number === null && flat.load.layout.manifolds)) {
      edits.push(assignCircuit(flat, circuitId(load.room.id, saved.number), manifoldId));
    }
    if (edits.length > 0) change((layout) => edits.reduce((result, edit) => edit(result), layout));
    onClose();
  };
  const calculatedLh = loop && basis.floor && flowForLoad(loop.heatW, basis.floor.deltaTK, basis.floor.glycolFactor);
  return (
    <GuardedSheet
      title={name}
      subtitle={roomName(load, flat.load, locale)}
      unsaved={edited || moved}
      footer={<Button fill kind="primary" label={t(commonText.save)} onPress={save} />}
      onClose={onClose}
    >
      <Section footnote={load.isRest ? t(roomsText.restCircuit) : undefined}>
        {!load.isRest && (
          <>
            <NumberInput
              {...length.input}
              label={t(roomsText.circuitLength)}
              hint={t(roomsText.circuitLengthHint)}
              error={tooShort ? t(roomsText.circuitTooShort, { length: q(leadsM, 'm') }) : null}
              required
              insist={tried}
            />
            <NumberInput {...supply.input} label={t(roomsText.supplyLength)} required insist={tried} />
            <NumberInput
              {...flow.input}
              label={t(roomsText.flow)}
              fallback={calculatedLh ? { kind: 'calculated', value: calculatedLh } : null}
            />
          </>
        )}
        <SelectRow<string | null>
          label={t(roomsText.manifold)}
          value={manifoldId}
          options={[
            ...manifolds.map((manifold) => ({
              value: manifold.id,
              label: manifoldName(manifold, locale),
              description: t(roomsText.portsUsed, { used: manifold.loops.length, ports: manifold.ports }),
            })),
            { value: null, label: t(roomNameText.unassigned) },
          ]}
          onChange={setManifoldId}
        />
      </Section>
      {number !== null && !load.isRest && (
        <Button
          kind="danger"
          icon={Trash}
          label={t(roomsText.deleteCircuit)}
          onPress={() => {
            onClose();
            remove(removeCircuit(room, number), name);
          }}
        />
      )}
    </GuardedSheet>
  );
}
