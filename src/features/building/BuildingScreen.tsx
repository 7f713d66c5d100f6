import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';

import { designDraft } from '@/core/design/draft';
import { BUILDING_RULES, buildingTotals, withOccupants, type Apartment } from '@/core/project/building';
import { q } from '@/core/units';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { useLinkTarget } from '@/features/shared/fieldLinks';
import { NumberField } from '@/features/shared/NumberField';
import { buildingSummary, floorName, unitName } from '@/i18n/names';
import { dotted } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { ClimateSection } from './ClimateSection';
import { LoadPlate } from './LoadPlate';
import { UnitSheet } from './UnitSheet';

function BuildingPlate(): ReactElement {
  return <LoadPlate draft={designDraft(useLatestProject())} bare />;
}

function UnitsSection(): ReactElement {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const dwellings = project.apartments.filter(({ kind }) => kind !== 'shop');
  const first = dwellings[0]?.occupants ?? null;
  const alike = dwellings.every(({ occupants }) => occupants === first);
  return (
    <Section
      title={t(editorText.units)}
      footnote={project.loadOverrideKw === null ? undefined : t(editorText.unscaled)}
    >
      <ListRow
        icon={WandSparkles}
        title={t(editorText.reshape)}
        subtitle={buildingSummary(project.apartments, locale)}
        onPress={() => router.push(`/project/${project.id}/wizard?step=2`)}
      />
      {buildingTotals(project.apartments).dwellings > 1 && (
        <NumberField
          label={t(editorText.occupantsOfAll)}
          hint={t(
            !alike
              ? editorText.occupantsDiffer
              : first === null
                ? editorText.occupantsMissing
                : editorText.occupantsHint,
          )}
          rule={BUILDING_RULES.occupants}
          value={alike ? first : null}
          onChange={(occupants, options) =>
            edit((current) => ({ ...current, apartments: withOccupants(current.apartments, occupants) }), options)
          }
        />
      )}
    </Section>
  );
}

export function BuildingScreen(): ReactElement {
  const { project, design } = useProject();
  const locale = useLocale();
  const { t, quantity } = locale;
  const target = useLinkTarget();
  const [openId, setOpenId] = useState(target.apartmentId ?? null);
  const openIndex = openId === null ? -1 : project.apartments.findIndex(({ id }) => id === openId);
  const openUnit = project.apartments[openIndex];
  const facts = ({ floor, areaM2, kind, occupants }: Apartment): string =>
    dotted(
      floorName(floor, locale),
      quantity(q(areaM2, 'm2')),
      kind !== 'shop' &&
        (occupants === null ? t(editorText.occupantsMissing) : t(buildingText.people, { count: occupants })),
    );
  return (
    <ProjectScreen section="building" scroll={false} pinned={<BuildingPlate />}>
      <List
        header={
          <>
            <ClimateSection />
            <UnitsSection />
          </>
        }
        items={project.apartments}
        keyOf={({ id }) => id}
        row={(unit, index) => (
          <ListRow
            title={unitName(unit, locale)}
            subtitle={facts(unit)}
            value={quantity(q(design.loads.flatsW[index]! / 1000, 'kW'))}
            onPress={() => setOpenId(unit.id)}
          />
        )}
      />
      {openUnit && (
        <UnitSheet
          unit={openUnit}
          index={openIndex}
          focusOccupants={target.field === 'occupants' && target.apartmentId === openId}
          onClose={() => setOpenId(null)}
        />
      )}
    </ProjectScreen>
  );
}
