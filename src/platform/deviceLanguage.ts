import { useLocales } from 'expo-localization';

/** A two-letter code. */
export function useDeviceLanguage(): string | null {
  return useLocales()[0].languageCode;
}
