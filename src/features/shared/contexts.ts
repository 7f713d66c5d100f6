import { createContext, useContext } from 'react';

import { createLocale, type Locale } from '@/i18n/locale';
import type { App } from '@/state/app';

export const AppContext = createContext<App | null>(null);
export const LocaleContext = createContext<Locale>(createLocale('tr'));

/** The app's stores. A component that reads their values is wrapped in `observer`. */
export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The app has not started');
  return app;
}

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
