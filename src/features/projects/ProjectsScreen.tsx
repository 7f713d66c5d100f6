import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { ProjectSummary } from '@/core/design/summary';
import { BackupReminder } from '@/features/backup/BackupReminder';
import { ImportButton } from '@/features/backup/ImportButton';
import { useApp, useLocale } from '@/features/shared/contexts';
import { lazyComponent } from '@/features/shared/lazyComponent';
import { useWhileFocused } from '@/features/shared/useWhileFocused';
import { commonText, tabText } from '@/i18n/text/common';
import { projectsText } from '@/i18n/text/projects';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useIsTablet } from '@/ui/layout';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';

import { ProjectActions } from './ProjectActions';
import { ProjectRow } from './ProjectRow';
import { SampleButton } from './SampleButton';
import { searchProjects } from './searchProjects';

const ProjectPreview = lazyComponent(async () => (await import('./ProjectPreview')).ProjectPreview);

const startWizard = (): void => router.push('/wizard');

export const ProjectsScreen = observer(function ProjectsScreen() {
  const { projects } = useApp();
  const { t } = useLocale();
  const tablet = useIsTablet();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [actingOn, setActingOn] = useState<ProjectSummary | null>(null);
  const all = useWhileFocused(() => projects.list);
  const actions = actingOn && <ProjectActions summary={actingOn} onClose={() => setActingOn(null)} />;

  if (all.length === 0) {
    return (
      <Screen title={t(tabText.projects)}>
        <EmptyState icon={Building2} title={t(projectsText.emptyTitle)} message={t(projectsText.empty)}>
          <Button kind="primary" icon={Plus} label={t(commonText.create)} onPress={startWizard} />
          <SampleButton />
          <ImportButton labelled />
        </EmptyState>
      </Screen>
    );
  }

  const shown = searchProjects(all, query);
  const previewId = selectedId !== null && all.some(({ id }) => id === selectedId) ? selectedId : all[0]!.id;
  const open = (id: string): void => (tablet ? setSelectedId(id) : router.push(`/project/${id}`));
  const list = (
    <Screen
      title={t(tabText.projects)}
      scroll={false}
      actions={<ImportButton />}
      pinned={<SearchField label={t(projectsText.search)} value={query} onChangeText={setQuery} />}
      footer={<Button fill kind="primary" icon={Plus} label={t(projectsText.newProject)} onPress={startWizard} />}
    >
      <List
        items={shown}
        header={<BackupReminder />}
        keyOf={({ id }) => id}
        empty={<Text colour="muted">{t(commonText.noMatches)}</Text>}
        row={(summary) => (
          <ProjectRow
            summary={summary}
            selected={tablet && summary.id === previewId}
            onOpen={() => open(summary.id)}
            onActions={() => setActingOn(summary)}
          />
        )}
      />
      {actions}
    </Screen>
  );
  return <SplitView list={list} detail={<ProjectPreview id={previewId} />} />;
});
