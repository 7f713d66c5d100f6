import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { NotFound } from '@/features/shared/NotFound';
import { tabText } from '@/i18n/text/common';
import { useIsTablet } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SplitView } from '@/ui/SplitView';

import { SETTINGS_PAGES, type SettingsPage } from './pages';

function usePage(): SettingsPage | undefined {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return SETTINGS_PAGES.find(({ name }) => name === page);
}

function PageScreen({ page: { title, Content }, onBack }: { page: SettingsPage; onBack?: () => void }): ReactElement {
  return (
    <Screen title={useLocale().t(title)} onBack={onBack}>
      <Content />
    </Screen>
  );
}

export function SettingsPageScreen(): ReactElement {
  const page = usePage();
  return page ? <PageScreen page={page} onBack={() => goBack('/settings')} /> : <NotFound />;
}

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const tablet = useIsTablet();
  const shown = usePage() ?? SETTINGS_PAGES[0]!;
  const list = (
    <Screen title={t(tabText.settings)}>
      <Section>
        {SETTINGS_PAGES.map(({ name, title, hint, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(title)}
            subtitle={t(hint)}
            selected={tablet && name === shown.name}
            onPress={() => (tablet ? router.setParams({ page: name }) : router.push(`/settings/${name}`))}
          />
        ))}
      </Section>
    </Screen>
  );
  return <SplitView list={list} detail={<PageScreen key={shown.name} page={shown} />} />;
}
