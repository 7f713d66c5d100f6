import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const SLAB_NAME = 'RobotoSlab-SemiBold';

export const SLAB_FONT = Platform.select({ web: `${SLAB_NAME}, Georgia, serif`, default: SLAB_NAME });
export const BODY_FONT = Platform.select({ web: '-apple-system, Roboto, "Segoe UI", Arial, sans-serif' });

/** True once text can be drawn. A browser swaps the font in by itself, so it does not wait. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ [SLAB_NAME]: require('../../assets/fonts/RobotoSlab-SemiBold.ttf') });
  return Platform.OS === 'web' || loaded || error !== null;
}
