import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import type { Settings } from '@/core/settings';
import { LocaleContext } from '@/features/shared/contexts';
import { createLocale } from '@/i18n/locale';
import { commonText } from '@/i18n/text/common';
import { useDeviceLanguage } from '@/platform/deviceLanguage';
import { LookProvider } from '@/ui/theme';

/** Language, units and theme, following the device until chosen. */
export function Appearance({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  const deviceLanguage = useDeviceLanguage() === 'tr' ? 'tr' : 'en';
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = settings.language === 'device' ? deviceLanguage : settings.language;
  const scheme = settings.theme === 'device' ? deviceScheme : settings.theme;
  const locale = useMemo(() => createLocale(language, settings.units), [language, settings.units]);
  const look = useMemo(() => {
    const { t } = locale;
    const { back, close, clear, cancel, loading } = commonText;
    return {
      scheme,
      words: { back: t(back), close: t(close), clear: t(clear), cancel: t(cancel), loading: t(loading) },
    } as const;
  }, [scheme, locale]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = locale.language;
    document.documentElement.style.colorScheme = scheme;
    document.title = locale.t(commonText.appName);
  }, [locale, scheme]);

  return (
    <LocaleContext value={locale}>
      <LookProvider look={look}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </LookProvider>
    </LocaleContext>
  );
}
