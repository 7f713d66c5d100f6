import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { placeName, placeOf } from '@/core/data/places';
import type { ProjectSummary } from '@/core/design/summary';
import { q } from '@/core/units';
import { searchProjects } from '@/features/projects/searchProjects';
import { useApp, useLocale } from '@/features/shared/contexts';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { projectsText } from '@/i18n/text/projects';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/rows';
import { SectionTitle } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SearchField } from '@/ui/TextField';

/** Fewer than these are seen at a glance. */
const SEARCH_FROM = 7;

export interface ProjectPickerProps {
  header?: ReactNode;
  onPick: (project: ProjectSummary) => void;
  /** Called before the wizard opens, for the sheet to close itself. */
  onLeave: () => void;
}

/** Fills a sheet whose `scroll` is off. */
export const ProjectPicker = observer(function ProjectPicker({ header, onPick, onLeave }: ProjectPickerProps) {
  const { t, quantity } = useLocale();
  const all = useApp().projects.list;
  const [query, setQuery] = useState('');
  if (all.length === 0) {
    const create = (): void => {
      onLeave();
      router.push('/wizard');
    };
    return (
      <EmptyState icon={Building2} title={t(text.noProjects)} message={t(text.noProjectsHint)}>
        <Button kind="primary" label={t(commonText.create)} onPress={create} />
      </EmptyState>
    );
  }
  return (
    <List
      items={searchProjects(all, query)}
      keyOf={({ id }) => id}
      empty={<Text colour="muted">{t(commonText.noMatches)}</Text>}
      header={
        <>
          {header}
          <SectionTitle title={t(text.chooseProject)} />
          {all.length >= SEARCH_FROM && (
            <SearchField label={t(projectsText.search)} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      row={(summary) => (
        <ListRow
          title={summary.name}
          subtitle={placeName(placeOf(summary))}
          value={quantity(q(summary.loadKw, 'kW'))}
          onPress={() => onPick(summary)}
        />
      )}
    />
  );
});
