import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { designOf, type Design } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { useApp } from '@/features/shared/contexts';
import { useWhileFocused } from '@/features/shared/useWhileFocused';
import { NotFound } from '@/features/shell/NotFound';
import { ScreenBoundary } from '@/features/shell/ScreenBoundary';
import { StartFailure } from '@/features/shell/StartFailure';
import type { OpenProject } from '@/state/openProject';
import { Loading } from '@/ui/EmptyState';

export interface ProjectView {
  project: Project;
  design: Design;
  /** Saved as it happens, and undoable. */
  edit: OpenProject['edit'];
  undo: () => void;
  redo: () => void;
  canUndo: boolean;
  canRedo: boolean;
  acceptDisclaimer: () => void;
}

const OpenProjectContext = createContext<OpenProject | null>(null);
const ProjectViewContext = createContext<ProjectView | null>(null);

/** The open project and its design. The component renders again on each edit, without needing `observer`. */
export function useProject(): ProjectView {
  const view = useContext(ProjectViewContext);
  if (!view) throw new Error('No project is open here');
  return view;
}

/** Keeps a project open for as long as it is mounted. */
export function ProjectProvider({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const { projects } = useApp();
  const [opened, setOpened] = useState<{ id: string; result: OpenProject | Error | null } | null>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const { opening, release } = projects.hold(id);
    let wanted = true;
    void opening.catch((error: Error) => error).then((result) => wanted && setOpened({ id, result }));
    return () => {
      wanted = false;
      release();
    };
  }, [projects, id, attempt]);

  if (!projects.has(id)) return <NotFound />;
  if (opened?.id !== id) return <Loading />;
  if (!opened.result) return <NotFound />;
  if (opened.result instanceof Error)
    return <StartFailure error={opened.result} onRetry={() => setAttempt(attempt + 1)} />;
  return <OpenProjectContext value={opened.result}>{children}</OpenProjectContext>;
}

function viewOf(open: OpenProject): ProjectView {
  const { project, edit, undo, redo, canUndo, canRedo, acceptDisclaimer } = open;
  return { project, design: designOf(project), edit, undo, redo, canUndo, canRedo, acceptDisclaimer };
}

const ViewProvider = observer(function ViewProvider({ open, children }: { open: OpenProject; children: ReactNode }) {
  const live = useMemo(() => computed(() => viewOf(open)), [open]);
  return <ProjectViewContext value={useWhileFocused(() => live.get())}>{children}</ProjectViewContext>;
});

/** Feeds `useProject` for one screen, and contains that screen's faults. */
export function LiveProject({ children }: { children: ReactNode }): ReactElement {
  const open = useContext(OpenProjectContext);
  if (!open) throw new Error('ProjectProvider is missing');
  return (
    <ScreenBoundary history={open}>
      <ViewProvider open={open}>{children}</ViewProvider>
    </ScreenBoundary>
  );
}
