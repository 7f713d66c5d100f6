import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMemo, useState, type ReactElement } from 'react';

import { isWarning } from '@/core/design/emitters/findings';
import type { Finding } from '@/core/design/results';
import { groupsOf, sumOf } from '@/core/lists';
import { likenessOf } from '@/core/project/layoutEdits';
import { dwellingsWithoutRooms, giveTypicalRooms } from '@/core/project/typicalRooms';
import { q } from '@/core/units';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { useLinkTarget } from '@/features/shared/fieldLinks';
import { floorName, unitName } from '@/i18n/names';
import { flatSummary } from '@/i18n/roomSummaries';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { emitterSettingsText } from '@/i18n/text/emitterSettings';
import { roomsText } from '@/i18n/text/rooms';
import { Segmented } from '@/ui/choices';
import { Inset, Panel } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { EmitterSettingsScreen } from './EmitterSettingsScreen';
import { EmittersPlate } from './EmittersPlate';
import { FlatScreen } from './FlatScreen';
import { openEmitterSettings, openFlat } from './routes';
import { TypicalRooms } from './TypicalRooms';
import { WarningMark } from './WarningMark';

/** One flat, or all that are alike, by their places in the project's list. */
function FlatsRow({ indexes }: { indexes: number[] }): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const unit = project.apartments[indexes[0]!]!;
  const flats = indexes.map((index) => design.emitters.flats[index]!);
  const count = indexes.length;
  const many = count > 1;
  const sameArea = indexes.every((index) => project.apartments[index]!.areaM2 === unit.areaM2);
  const sameLoad = flats.every(({ load }) => load.loadW === flats[0]!.load.loadW);
  const meanKw = (sumOf(flats, ({ load }) => load.loadW) * design.emitters.basis.loadScale) / count / 1000;
  const where = dotted(
    many
      ? t(roomsText.andAlike, { name: unitName(unit, locale) })
      : unit.kind !== 'house' && floorName(unit.floor, locale),
    sameArea && locale.quantity(q(unit.areaM2, 'm2')),
    design.emitters.basis.loadScale !== 1 && t(roomsText.scaledShort),
  );
  return (
    <ListRow
      testID="flats-row"
      title={
        many ? t(unit.kind === 'shop' ? buildingText.shops : buildingText.flats, { count }) : unitName(unit, locale)
      }
      subtitle={`${where}\n${flatSummary(flats[0]!, locale)}`}
      value={(sameLoad ? '' : '≈\u00a0') + locale.quantity(q(meanKw, 'kW'))}
      end={flats.some(({ issues }) => issues.some(isWarning)) ? <WarningMark /> : undefined}
      onPress={() => openFlat(project.id, unit.id, many ? 'likeFlats' : undefined)}
    />
  );
}

function TypicalForAll(): ReactElement | null {
  const { project, edit } = useProject();
  const { t } = useLocale();
  const bare = dwellingsWithoutRooms(project);
  if (bare.length === 0) return null;
  return (
    <Section title={t(roomsText.typicalRooms)}>
      <Inset>
        <TypicalRooms unit={bare[0]!} onChoose={(type) => edit(giveTypicalRooms(type))} />
        <Text kind="caption">
          {bare.length > 1 ? t(roomsText.typicalForAll, { count: bare.length }) : t(roomsText.typicalForOne)}
        </Text>
      </Inset>
    </Section>
  );
}

function BuildingRooms(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const [byLayout, setByLayout] = useState(true);
  const { apartments } = project;
  const { alone, alike } = useMemo(() => {
    const indexes = apartments.map((_, index) => index);
    const groups = groupsOf(indexes, (index) => likenessOf(apartments[index]!));
    return { alone: indexes.map((index) => [index]), alike: [...groups.values()] };
  }, [apartments]);
  const ofSeverity = (wanted: Finding['severity']) =>
    design.emitters.findings.filter(({ severity }) => severity === wanted);
  const header = (
    <>
      <Findings findings={ofSeverity('warning')} />
      <TypicalForAll />
      <Panel>
        <ListRow
          icon={Thermometer}
          title={t(emitterSettingsText.title)}
          subtitle={t(emitterSettingsText.summary)}
          onPress={() => openEmitterSettings(project.id)}
        />
      </Panel>
      {alike.length < alone.length && (
        <Segmented
          label={t(roomsText.show)}
          value={byLayout}
          options={[
            { value: true, label: t(roomsText.byLayout) },
            { value: false, label: t(roomsText.byFlat) },
          ]}
          onChange={setByLayout}
        />
      )}
    </>
  );
  return (
    <ProjectScreen section="rooms" pinned={<EmittersPlate />} scroll={false}>
      <List
        header={header}
        footer={<Findings findings={ofSeverity('note')} />}
        items={byLayout ? alike : alone}
        keyOf={(indexes) => apartments[indexes[0]!]!.id}
        row={(indexes) => <FlatsRow indexes={indexes} />}
      />
    </ProjectScreen>
  );
}

/** A link to a flat or to one of the settings lands straight on it. */
export function RoomsScreen(): ReactElement {
  const { field, apartmentId } = useLinkTarget();
  const { emitters } = useProject().project;
  if (apartmentId) return <FlatScreen />;
  return field && Object.hasOwn(emitters, field) ? <EmitterSettingsScreen /> : <BuildingRooms />;
}
