import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { designOf } from '@/core/design/design';
import type { Loop, RoomEmitters } from '@/core/design/emitters/types';
import { floorDuty } from '@/core/design/emitters/working';
import { allowRadiators } from '@/core/project/emitterSettings';
import { editLayout, removeRoom, withRoom } from '@/core/project/layoutEdits';
import { HEATINGS, MAX_ROOM_TERMINALS, type Heating } from '@/core/project/rooms';
import { q } from '@/core/units';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { sectionPath } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { TextEntry } from '@/features/shared/TextEntry';
import { unitName } from '@/i18n/names';
import { flowmeterSetting } from '@/i18n/network';
import { manifoldName, roomName } from '@/i18n/roomNames';
import { loopFigures, pipeLength } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { heatingNames, lossSourceNames, roomKindNames } from '@/i18n/text/roomNames';
import { roomsText } from '@/i18n/text/rooms';
import { Button } from '@/ui/Button';
import { SegmentedField } from '@/ui/choices';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Question } from '@/ui/Question';
import { ListRow } from '@/ui/rows';
import { Section, SectionTitle } from '@/ui/Section';

import { CircuitSheet } from './CircuitSheet';
import { FlatProvider, Gone, ScopeChoice, useFlat } from './FlatContext';
import { FlatFindings } from './FlatFindings';
import { FloorSection } from './FloorSection';
import { LossSection } from './LossSection';
import { RadiatorSection } from './RadiatorSection';
import { KindChoice, StoreyChoice } from './roomChoices';
import { RoomNumberField } from './RoomNumberField';

function RoomPlate({ roomId }: { roomId: string }): ReactElement | null {
  const { unit, index } = useFlat();
  const { emitters } = designOf(useLatestProject());
  const locale = useLocale();
  const { t, quantity } = locale;
  const room = emitters.flats[index]?.rooms.find(({ load }) => load.room.id === roomId);
  if (!room) return null;
  const { load, loops, radiators, shortW } = room;
  const [loop, radiator, duty] = [loops[0], radiators[0], floorDuty(room, emitters)];
  const equal = loop && loops.every(({ lengthM }) => lengthM === loop.lengthM);
  const figures = [
    loop && {
      label: t(roomsText.circuits),
      value: locale.number(loops.length) + (equal ? ` × ${pipeLength(loop.lengthM, locale)}` : ''),
    },
    radiator && {
      label: t(roomsText.radiators),
      value: `${locale.number(radiators.length)} × ${quantity(q(radiator.lengthMm, 'mm'))}`,
    },
    room.heating && shortW > 0
      ? { label: t(roomsText.shortfall), value: quantity(q(shortW, 'W')) }
      : duty && !radiator && { label: t(roomsText.surface), value: quantity(q(duty.surfaceC, 'C')) },
  ];
  return (
    <Plate
      label={t(roomsText.heatLoss)}
      {...locale.parts(q(room.needW, 'W'))}
      note={dotted(
        unitName(unit, locale),
        emitters.basis.loadScale === 1 ? t(lossSourceNames[load.source]) : t(roomsText.scaled),
        quantity(q(room.needW / load.room.areaM2, 'Wm2')),
      )}
      figures={figures.filter((figure) => !!figure)}
    />
  );
}

function RoomFacts({ room: { load, heating } }: { room: RoomEmitters }): ReactElement {
  const { project, edit } = useProject();
  const { unit, flat, change, withScope } = useFlat();
  const { t } = useLocale();
  const { room } = load;
  const heatBy = (chosen: Heating): void =>
    withScope((scope) => {
      const choose = editLayout(unit.id, scope, withRoom(room.id, { heating: chosen }));
      edit(chosen === 'floor' ? choose : (current) => allowRadiators(choose(current)));
    });
  const { excessM2 } = flat.load;
  return (
    <Section>
      <TextEntry
        label={t(commonText.name)}
        value={room.name}
        placeholder={t(roomKindNames[room.kind])}
        onChange={(name, options) => change(withRoom(room.id, { name }), options)}
      />
      <KindChoice value={room.kind} onChange={(kind) => change(withRoom(room.id, { kind }))} />
      <RoomNumberField
        room={room}
        field="areaM2"
        label={t(roomsText.area)}
        error={excessM2 > 0 ? t(roomsText.areaExcess, { excess: q(excessM2, 'm2'), area: q(unit.areaM2, 'm2') }) : null}
        required
      />
      {unit.storeys > 1 && (
        <StoreyChoice
          storeys={unit.storeys}
          value={load.storey}
          onChange={(storey) => change(withRoom(room.id, { storey }))}
        />
      )}
      {project.ufhEnabled && (
        <SegmentedField
          label={t(roomsText.heatedBy)}
          value={heating}
          options={HEATINGS.map((value) => ({ value, label: t(heatingNames[value]) }))}
          hint={heating === 'both' ? t(roomsText.bothHint) : undefined}
          onChange={heatBy}
        />
      )}
    </Section>
  );
}

function RoomEditor({ room }: { room: RoomEmitters }): ReactElement {
  const { project, design } = useProject();
  const { flat, change, remove, withScope } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const [circuit, setCircuit] = useState<{ number: number | null } | null>(null);
  const [resplitting, setResplitting] = useState(false);
  const { load, floor, loops } = room;
  const { id, circuits } = load.room;
  const name = roomName(load, flat.load, locale);
  const radiatorBasis = room.heating === 'floor' ? null : design.emitters.basis.radiators;
  const openCircuit = (number: number | null): void => withScope(() => setCircuit({ number }));
  const canAdd = !load.isRest && (circuits ?? loops).length < MAX_ROOM_TERMINALS;

  const header = (
    <>
      {load.isRest ? <Notice tone="note" message={t(roomsText.restHint)} /> : <ScopeChoice />}
      {!load.isRest && <RoomFacts room={room} />}
      <LossSection room={room} />
      {floor && <FloorSection room={room} floor={floor} />}
      {floor && <FlatFindings issues={room.issues} />}
      {floor && circuits && (
        <Notice
          tone="note"
          message={t(roomsText.circuitsEdited)}
          actions={[{ label: t(roomsText.resplit), onPress: () => withScope(() => setResplitting(true)) }]}
        />
      )}
      {floor && (loops.length > 0 || circuits?.length === 0) && (
        <SectionTitle
          title={t(roomsText.circuits)}
          action={
            canAdd && (
              <Button kind="quiet" icon={Plus} label={t(roomsText.addCircuit)} onPress={() => openCircuit(null)} />
            )
          }
        />
      )}
    </>
  );
  const row = (loop: Loop): ReactElement => {
    const manifold = flat.manifolds.find((group) => group.loops.includes(loop))!;
    return (
      <ListRow
        testID="circuit-row"
        title={t(roomsText.circuit, { number: loop.number })}
        subtitle={`${loopFigures(loop, locale)}\n${manifoldName(manifold, locale)}`}
        value={flowmeterSetting(loop.flowLh, locale)}
        end={false}
        onPress={() => openCircuit(loop.number)}
      />
    );
  };
  const deleteRoom = (): void => remove(removeRoom(id), name, () => goBack(sectionPath(project.id, 'rooms')));
  const resplit = (): void => {
    setResplitting(false);
    change(withRoom(id, { circuits: null }));
  };
  return (
    <ProjectScreen section="rooms" title={name} pinned={<RoomPlate roomId={id} />} scroll={false}>
      <List
        header={header}
        items={loops}
        keyOf={(loop) => loop.id}
        row={row}
        footer={
          <>
            {radiatorBasis && <RadiatorSection room={room} basis={radiatorBasis} />}
            {!floor && <FlatFindings issues={room.issues} />}
            {!load.isRest && <Button kind="danger" icon={Trash} label={t(roomsText.deleteRoom)} onPress={deleteRoom} />}
          </>
        }
      />
      {circuit && <CircuitSheet room={room} number={circuit.number} onClose={() => setCircuit(null)} />}
      {resplitting && (
        <Question
          title={t(roomsText.resplitTitle)}
          message={t(roomsText.resplitMessage)}
          answers={[{ label: t(roomsText.resplit), onPress: resplit }]}
          onCancel={() => setResplitting(false)}
        />
      )}
    </ProjectScreen>
  );
}

function RoutedRoom(): ReactElement | null {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const focused = useIsFocused();
  const room = useFlat().flat.rooms.find(({ load }) => load.room.id === roomId);
  if (room) return <RoomEditor room={room} />;
  // A room that was just deleted says nothing while its screen slides away.
  return focused ? <Gone /> : null;
}

export function RoomScreen(): ReactElement {
  return (
    <FlatProvider>
      <RoutedRoom />
    </FlatProvider>
  );
}
