import type { ReactElement } from 'react';

import { setting } from '@/core/project/project';
import { BoilerPlate } from '@/features/draft/BoilerPlate';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';

import { BasisEditor } from './BasisEditor';
import { BasisOffer } from './BasisOffer';

export function ProjectBasisScreen(): ReactElement {
  const { project, edit } = useProject();
  return (
    <ProjectScreen section="basis" pinned={<BoilerPlate />}>
      <BasisEditor basis={project.basis} onChange={(basis, options) => edit(setting({ basis }), options)} />
      <BasisOffer />
    </ProjectScreen>
  );
}
