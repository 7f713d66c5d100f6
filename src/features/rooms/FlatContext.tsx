import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { FlatEmitters } from '@/core/design/emitters/types';
import type { Apartment } from '@/core/project/building';
import { editLayout, likeFlats, type EditScope, type LayoutEdit } from '@/core/project/layoutEdits';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useUndoToast } from '@/features/project/useUndoToast';
import { useLocale } from '@/features/shared/contexts';
import { commonText, sectionText } from '@/i18n/text/common';
import { roomsText } from '@/i18n/text/rooms';
import type { EditOptions } from '@/state/openProject';
import { SegmentedField } from '@/ui/choices';
import { EmptyState } from '@/ui/EmptyState';
import { Panel } from '@/ui/layout';
import { Question } from '@/ui/Question';

export interface FlatView {
  unit: Apartment;
  /** Its place among the project's apartments. */
  index: number;
  flat: FlatEmitters;
  /** The flats that an edit could reach, this one included. */
  likeCount: number;
  /** Undefined until the user has said. */
  scope: EditScope | undefined;
  /** Runs an action that leads to edits, first asking "this flat or all like it?" if that is still open. */
  withScope: (action: (scope: EditScope) => void) => void;
  change: (edit: LayoutEdit, options?: EditOptions) => void;
  /** A change that deletes something, with a way back. */
  remove: (edit: LayoutEdit, name: string, onDone?: () => void) => void;
}

const FlatContext = createContext<FlatView | null>(null);

export function useFlat(): FlatView {
  const view = useContext(FlatContext);
  if (!view) throw new Error('No flat is open here');
  return view;
}

/** For a flat or room that an undo, or an old link, has left behind. */
export function Gone(): ReactElement {
  const { t } = useLocale();
  return (
    <ProjectScreen section="rooms" title={t(sectionText.rooms)}>
      <EmptyState icon={SearchX} title={t(roomsText.gone)} />
    </ProjectScreen>
  );
}

/** Opens the flat that the route names. The answer about scope is kept in the route too, so it survives a reload. */
export function FlatProvider({ children }: { children: ReactNode }): ReactElement {
  const params = useLocalSearchParams<{ apartmentId?: string; scope?: string }>();
  const { project, design, edit } = useProject();
  const { t } = useLocale();
  const offerUndo = useUndoToast();
  const [waiting, setWaiting] = useState<{ action: (scope: EditScope) => void } | null>(null);
  const { apartments } = project;
  const { index, likeCount } = useMemo(() => {
    const found = apartments.findIndex(({ id }) => id === params.apartmentId);
    return { index: found, likeCount: found < 0 ? 0 : likeFlats(apartments, apartments[found]!).length };
  }, [apartments, params.apartmentId]);
  const unit = apartments[index];
  if (!unit) return <Gone />;

  const answered = params.scope === 'thisFlat' || params.scope === 'likeFlats' ? params.scope : undefined;
  const scope = likeCount === 1 ? 'thisFlat' : answered;
  const withScope: FlatView['withScope'] = (action) => (scope ? action(scope) : setWaiting({ action }));
  const view: FlatView = {
    unit,
    index,
    flat: design.emitters.flats[index]!,
    likeCount,
    scope,
    withScope,
    change: (layoutEdit, options) => withScope((chosen) => edit(editLayout(unit.id, chosen, layoutEdit), options)),
    remove: (layoutEdit, name, onDone) =>
      withScope((chosen) => {
        edit(editLayout(unit.id, chosen, layoutEdit));
        offerUndo(t(commonText.deleted, { name }));
        onDone?.();
      }),
  };
  const answer = (chosen: EditScope) => (): void => {
    router.setParams({ scope: chosen });
    setWaiting(null);
    waiting?.action(chosen);
  };
  return (
    <FlatContext value={view}>
      {children}
      {waiting && (
        <Question
          title={t(roomsText.scopeTitle)}
          message={t(roomsText.scopeMessage, { count: likeCount })}
          answers={[
            { label: t(roomsText.likeFlats, { count: likeCount }), onPress: answer('likeFlats') },
            { label: t(roomsText.onlyThis), kind: 'secondary', onPress: answer('thisFlat') },
          ]}
          onCancel={() => setWaiting(null)}
        />
      )}
    </FlatContext>
  );
}

/** Keeps the answer in view, where there is a choice. */
export function ScopeChoice(): ReactElement | null {
  const { likeCount, scope } = useFlat();
  const { t } = useLocale();
  if (likeCount === 1) return null;
  return (
    <Panel>
      <SegmentedField<EditScope>
        label={t(roomsText.scope)}
        value={scope ?? null}
        options={[
          { value: 'likeFlats', label: t(roomsText.likeFlats, { count: likeCount }) },
          { value: 'thisFlat', label: t(roomsText.onlyThis) },
        ]}
        onChange={(chosen) => router.setParams({ scope: chosen })}
      />
    </Panel>
  );
}
