import { PRINT_INKS } from './diagram/inks';

/** The app's light palette, on white paper. */
export const COLOURS = {
  ...PRINT_INKS,
  line: '#D3D9E2',
  accent: '#17479E',
  accentSoft: '#E4ECFA',
  enamel: '#12306B',
  onEnamelMuted: '#C2D0EC',
  brass: '#E2BE72',
  okSoft: '#E1F2E8',
};

export type Colour = keyof typeof COLOURS;
