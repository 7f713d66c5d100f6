import type { ReactElement } from 'react';

import { placeName } from '@/core/data/places';
import { BuildingStack } from '@/features/building/BuildingStack';
import { LoadAssumptions } from '@/features/building/LoadAssumptions';
import { LoadPlate } from '@/features/building/LoadPlate';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import { insulatedText } from '@/i18n/text/overview';
import { projectsText } from '@/i18n/text/projects';
import { Inset, useIsTablet } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

import { Notes, Warnings } from './Attention';
import { JobDetails } from './JobDetails';
import { NextSteps } from './NextSteps';
import { SectionTiles } from './SectionTiles';

/** `withMenu` where no menu of sections stands beside it. */
export function Overview({ withMenu }: { withMenu: boolean }): ReactElement {
  const { project, design, acceptDisclaimer } = useProject();
  const { t } = useLocale();
  return (
    <ProjectScreen
      section="overview"
      title={project.name}
      subtitle={`${placeName(design.climate.place)} · ${t(insulatedText[project.insulation])}`}
    >
      <LoadPlate draft={design} />
      <Warnings />
      <NextSteps asMenu={withMenu} />
      {!project.disclaimerSeen && (
        <Notice
          tone="note"
          message={t(commonText.disclaimer)}
          actions={[{ label: t(projectsText.understood), onPress: acceptDisclaimer }]}
        />
      )}
      <Section footnote={project.loadOverrideKw === null ? undefined : t(editorText.unscaled)}>
        <Inset>
          <BuildingStack apartments={project.apartments} flatsW={design.loads.flatsW} />
        </Inset>
      </Section>
      {withMenu && <SectionTiles projectId={project.id} />}
      <Notes />
      <LoadAssumptions project={project} draft={design} brief />
      <JobDetails />
    </ProjectScreen>
  );
}

export function OverviewScreen(): ReactElement {
  return <Overview withMenu={!useIsTablet()} />;
}
