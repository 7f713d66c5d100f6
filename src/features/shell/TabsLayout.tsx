import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { guardedScreen } from '@/features/shared/ScreenBoundary';
import { tabText } from '@/i18n/text/common';
import { useIsTablet } from '@/ui/layout';
import { AboveTabBar } from '@/ui/Screen';
import { TabBar } from '@/ui/TabBar';

const TABS = [
  { route: 'index', text: tabText.projects, icon: Building2 },
  { route: 'calculators', text: tabText.calculators, icon: Calculator },
  { route: 'products', text: tabText.products, icon: Package },
  { route: 'quotes', text: tabText.quotes, icon: ReceiptText },
  { route: 'settings', text: tabText.settings, icon: Settings },
];

export function TabsLayout(): ReactElement {
  const { t } = useLocale();
  const tablet = useIsTablet();
  const tabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
    <TabBar
      rail={tablet}
      tabs={TABS.map(({ route, text, icon }) => ({
        label: t(text),
        icon,
        selected: state.routes[state.index]?.name === route,
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
  return (
    <AboveTabBar value={!tablet}>
      <Tabs
        tabBar={tabBar}
        screenLayout={guardedScreen}
        screenOptions={{ headerShown: false, tabBarPosition: tablet ? 'left' : 'bottom' }}
      />
    </AboveTabBar>
  );
}
