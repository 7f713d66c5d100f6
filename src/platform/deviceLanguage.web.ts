import { useSyncExternalStore } from 'react';

function watchLanguage(onChange: () => void): () => void {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

/** expo-localization would first work out every locale's number formats, which slows the start. */
export function useDeviceLanguage(): string | null {
  return useSyncExternalStore(watchLanguage, () => navigator.language.split('-')[0] ?? null);
}
