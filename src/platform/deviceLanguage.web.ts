/** expo-localization would first work out every locale's number formats, which slows the start. */
export function useDeviceLanguage(): string | null {
  return navigator.language.split('-')[0] ?? null;
}
