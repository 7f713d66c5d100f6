import { useState, type ReactElement } from 'react';

import { isWarning } from '@/core/design/emitters/findings';
import { q } from '@/core/units';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { useLinkTarget } from '@/features/shared/fieldLinks';
import { floorName, unitName } from '@/i18n/names';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { roomsText } from '@/i18n/text/rooms';
import { Segmented } from '@/ui/choices';
import { Plate } from '@/ui/Plate';

import { FlatProvider, ScopeChoice, useFlat } from './FlatContext';
import { FlatFindings } from './FlatFindings';
import { ManifoldList } from './ManifoldList';
import { RoomList } from './RoomList';
import { VariantChoice } from './VariantChoice';

const MANIFOLD_LINKS = ['manifoldOverfull', 'circuitsUnassigned'];

function FlatPlate(): ReactElement {
  const { loadScale } = useProject().design.emitters.basis;
  const { unit, flat } = useFlat();
  const locale = useLocale();
  const { t, quantity } = locale;
  const { floorTotals, radiatorTotals } = flat;
  const figures = [
    floorTotals.count > 0 && { label: t(roomsText.circuits), value: locale.number(floorTotals.count) },
    radiatorTotals.count > 0
      ? { label: t(roomsText.radiators), value: locale.number(radiatorTotals.count) }
      : floorTotals.count > 0 && {
          label: t(roomsText.pipe),
          value: locale.unconverted(q(floorTotals.lengthM, 'm'), 0),
        },
    { label: t(roomsText.flow), value: quantity(q(floorTotals.flowLh + radiatorTotals.flowLh, 'Lh')) },
  ];
  return (
    <Plate
      label={t(buildingText.heatLoad)}
      {...locale.parts(q((flat.load.loadW * loadScale) / 1000, 'kW'))}
      note={dotted(
        unit.kind !== 'house' && floorName(unit.floor, locale),
        quantity(q(unit.areaM2, 'm2')),
        loadScale !== 1 && t(roomsText.scaled),
      )}
      figures={figures.filter((figure) => !!figure)}
    />
  );
}

function Flat(): ReactElement {
  const { unit, flat } = useFlat();
  const locale = useLocale();
  const { t } = locale;
  const [wantsManifolds, setWantsManifolds] = useState(MANIFOLD_LINKS.includes(useLinkTarget().field ?? ''));
  const hasLoops = flat.floorTotals.count > 0;
  // Under the list, which they would otherwise push off a phone's screen.
  const notes = <FlatFindings issues={flat.issues.filter((issue) => !isWarning(issue))} />;
  const header = (
    <>
      <ScopeChoice />
      <VariantChoice />
      <FlatFindings issues={flat.issues.filter(isWarning)} />
      {hasLoops && (
        <Segmented
          label={t(roomsText.show)}
          value={wantsManifolds}
          options={[
            { value: false, label: t(roomsText.rooms) },
            { value: true, label: t(roomsText.manifolds) },
          ]}
          onChange={setWantsManifolds}
        />
      )}
    </>
  );
  return (
    <ProjectScreen section="rooms" title={unitName(unit, locale)} pinned={<FlatPlate />} scroll={false}>
      {hasLoops && wantsManifolds ? (
        <ManifoldList header={header} notes={notes} />
      ) : (
        <RoomList header={header} notes={notes} />
      )}
    </ProjectScreen>
  );
}

export function FlatScreen(): ReactElement {
  return (
    <FlatProvider>
      <Flat />
    </FlatProvider>
  );
}
