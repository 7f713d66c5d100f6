import { router, Stack, useLocalSearchParams, useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { sectionText, tabText } from '@/i18n/text/common';
import { Panel } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { usePalette } from '@/ui/theme';

import { LiveProject, ProjectProvider } from './ProjectContext';
import { sectionPath, SECTIONS } from './sections';

/** Routes that take the whole of a tablet too. */
const FULL_SCREEN_ROUTES = ['diagram-full'];
/** Routes that belong to another route's section. */
const SECTION_ABOVE: Record<string, string> = { plant: 'draft', wizard: 'building' };

function SectionMenu({ id, current }: { id: string; current: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t(tabText.projects)} onBack={() => router.dismissTo('/')}>
      <Panel role="navigation">
        {SECTIONS.map(({ name, route, icon }) => (
          <ListRow
            key={name}
            title={t(sectionText[name])}
            icon={icon}
            selected={route === (SECTION_ABOVE[current] ?? current)}
            end={false}
            onPress={() => router.dismissTo(sectionPath(id, name))}
          />
        ))}
      </Panel>
    </Screen>
  );
}

export function ProjectLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [, , current = ''] = useSegments() as string[];
  const { ground } = usePalette();
  const screens = (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}
      screenLayout={({ children }) => <LiveProject>{children}</LiveProject>}
    />
  );
  const menu = FULL_SCREEN_ROUTES.includes(current) ? null : <SectionMenu id={id} current={current} />;
  return (
    <ProjectProvider id={id}>
      <SplitView list={menu} detail={screens} onPhone="detail" listWidth={280} />
    </ProjectProvider>
  );
}
