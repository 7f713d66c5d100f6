import { useIsFocused } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { designOf, type Design } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { afterAnswer } from '@/features/shared/afterAnswer';
import { useApp } from '@/features/shared/contexts';
import { NotFound } from '@/features/shared/NotFound';
import { ReadFailure } from '@/features/shared/ReadFailure';
import { ScreenBoundary } from '@/features/shared/ScreenBoundary';
import type { History, OpenProject } from '@/state/openProject';
import { Loading } from '@/ui/EmptyState';
import { screenStyles } from '@/ui/Screen';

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

/** The open project and its design. It follows a tap at once, and a keystroke once `useLatestProject` has. */
export function useProject(): ProjectView {
  const view = useContext(ProjectViewContext);
  if (!view) throw new Error('No project is open here');
  return view;
}

function useOpenProject(): OpenProject {
  const open = useContext(OpenProjectContext);
  if (!open) throw new Error('ProjectProvider is missing');
  return open;
}

const watchNothing = () => () => undefined;

/** For a screen's answer, which is painted with the key that changed it. It may be ahead of the component's props. */
export function useLatestProject(): Project {
  const { watch, peek } = useOpenProject();
  return useSyncExternalStore(useIsFocused() ? watch : watchNothing, peek).present;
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
    return <ReadFailure error={opened.result} onRetry={() => setAttempt(attempt + 1)} />;
  return <OpenProjectContext value={opened.result}>{children}</OpenProjectContext>;
}

function viewOf({ edit, undo, redo, acceptDisclaimer }: OpenProject, { past, present, future }: History): ProjectView {
  const [canUndo, canRedo] = [past.length > 0, future.length > 0];
  return { project: present, design: designOf(present), edit, undo, redo, canUndo, canRedo, acceptDisclaimer };
}

function ViewProvider({ open, children }: { open: OpenProject; children: ReactNode }): ReactElement {
  const [history, setHistory] = useState(open.peek);
  // A screen under others keeps what it showed, so that an edit renders only what is seen.
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) return;
    const follow = (): void => setHistory(open.peek());
    follow();
    return open.watch(() => (open.peek().run === undefined ? follow() : afterAnswer(follow)));
  }, [open, focused]);
  const view = useMemo(() => viewOf(open, history), [open, history]);
  // Whatever the user does next must act on all that was typed.
  const catchUp = (): void => setHistory(open.peek());
  return (
    <View style={screenStyles.fill} onBlur={catchUp} onTouchStart={catchUp}>
      <ProjectViewContext value={view}>{children}</ProjectViewContext>
    </View>
  );
}

/** Feeds `useProject` for one screen, and contains that screen's faults. */
export function LiveProject({ children }: { children: ReactNode }): ReactElement {
  const open = useOpenProject();
  return (
    <ScreenBoundary history={open}>
      <ViewProvider open={open}>{children}</ViewProvider>
    </ScreenBoundary>
  );
}
