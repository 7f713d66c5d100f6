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
import { FormSheet } from '@/features/shared/FormSheet';
import { NumberInput } from '@/features/shared/NumberInput';
import { faultyLabels, useForm } from '@/features/shared/useForm';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { manifoldName, roomName } from '@/i18n/roomNames';
import { roomNameText } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { SelectRow } from '@/ui/SelectRow';

import { useFlat } from './FlatContext';

const LABELS = { lengthM: roomsText.circuitLength, supplyLenM: roomsText.supplyLength, flowLh: roomsText.flow };
type Field = keyof typeof LABELS;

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
  const stored = {
    lengthM: circuit?.lengthM ?? null,
    supplyLenM: circuit?.supplyLenM ?? load.room.supplyLenM ?? basis.supplyLenM,
    flowLh: circuit?.flowLh ?? null,
  };
  const textOf = (field: Field): string => fieldText(stored[field], CIRCUIT_RULES[field].unit, locale);
  const form = useForm(() => ({
    lengthM: textOf('lengthM'),
    supplyLenM: textOf('supplyLenM'),
    flowLh: textOf('flowLh'),
  }));
  const read = (field: Field): number | null =>
    typedNumber(form.draft[field], CIRCUIT_RULES[field], locale, stored[field]);
  const input = (field: Field) => ({
    label: t(LABELS[field]),
    rule: CIRCUIT_RULES[field],
    text: form.draft[field],
    onText: (text: string) => form.change({ [field]: text }),
  });

  const moved = manifoldId !== (holder?.id ?? null);
  const [lengthM, supplyLenM, flowLh] = [read('lengthM') ?? NaN, read('supplyLenM') ?? NaN, read('flowLh')];
  const leadsM = 2 * (supplyLenM || 0);
  const tooShort = lengthM <= leadsM;
  const faults = {
    lengthM: Number.isNaN(lengthM) || tooShort,
    supplyLenM: Number.isNaN(supplyLenM),
    flowLh: Number.isNaN(flowLh),
  };
  const name = number === null ? t(roomsText.newCircuit) : t(roomsText.circuit, { number });
  const save = (): void => {
    const saved = { number: number ?? nextCircuitNumber(room), lengthM, supplyLenM, flowLh };
    const edits: LayoutEdit[] = form.dirty ? [putCircuit(room, saved)] : [];
    // While manifolds group themselves, a new circuit finds its own place.
    if (moved || (number === null && flat.load.layout.manifolds)) {
      edits.push(assignCircuit(flat, circuitId(load.room.id, saved.number), manifoldId));
    }
    if (edits.length > 0) change((layout) => edits.reduce((result, edit) => edit(result), layout));
  };
  const calculatedLh = loop && basis.floor && flowForLoad(loop.heatW, basis.floor.deltaTK, basis.floor.glycolFactor);
  return (
    <FormSheet
      title={name}
      subtitle={roomName(load, flat.load, locale)}
      form={{ ...form, dirty: form.dirty || moved }}
      faultyFields={faultyLabels(LABELS, faults, locale)}
      onSave={save}
      onClose={onClose}
    >
      <Section footnote={load.isRest ? t(roomsText.restCircuit) : undefined}>
        {!load.isRest && (
          <>
            <NumberInput
              {...input('lengthM')}
              hint={t(roomsText.circuitLengthHint)}
              error={tooShort ? t(roomsText.circuitTooShort, { length: q(leadsM, 'm') }) : null}
              required
              insist={form.tried}
            />
            <NumberInput {...input('supplyLenM')} required insist={form.tried} />
            <NumberInput
              {...input('flowLh')}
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
    </FormSheet>
  );
}
