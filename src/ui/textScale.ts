import { PixelRatio, Platform } from 'react-native';

const USUAL_BROWSER_FONT_PX = 16;

/** A phone enlarges text by itself. A browser leaves sizes in pixels alone, so its setting is applied by hand. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_FONT_PX : 1;

/** How much larger than usual the user wants text. Boxes that hold text grow by it. */
export const TEXT_SCALE = PixelRatio.getFontScale() * BROWSER_TEXT_SCALE;
