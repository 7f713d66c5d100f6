import type { ReactElement } from 'react';

import { Overview } from '@/features/overview/Overview';
import { LiveProject, ProjectProvider } from '@/features/project/ProjectContext';

/** A project's overview beside the list, on a tablet. */
export function ProjectPreview({ id }: { id: string }): ReactElement {
  return (
    <ProjectProvider id={id}>
      <LiveProject>
        <Overview withMenu />
      </LiveProject>
    </ProjectProvider>
  );
}
