const light = {
  ground: '#EBEEF2',
  panel: '#FFFFFF',
  well: '#F3F5F8',
  line: '#D3D9E2',
  /** The outline of a control. */
  edge: '#7F8A9C',
  ink: '#131C2B',
  muted: '#525E72',
  accent: '#17479E',
  accentSoft: '#E4ECFA',
  onAccent: '#FFFFFF',
  enamel: '#12306B',
  enamelRaised: '#26478A',
  onEnamel: '#FFFFFF',
  onEnamelMuted: '#C2D0EC',
  brass: '#E2BE72',
  ok: '#17693F',
  okSoft: '#E1F2E8',
  warning: '#8A4B00',
  warningSoft: '#FDF0D9',
  missing: '#6B36A8',
  missingSoft: '#F1E9FB',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
  scrim: 'rgba(8, 14, 26, 0.55)',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#0C121C',
  panel: '#171F2C',
  well: '#101722',
  line: '#2B3648',
  edge: '#6C7A92',
  ink: '#EAEFF7',
  muted: '#A0ACC0',
  accent: '#8FB6FF',
  accentSoft: '#1D2E4D',
  onAccent: '#0A1A38',
  enamel: '#16336E',
  ok: '#6FD39B',
  okSoft: '#153225',
  warning: '#F5BC62',
  warningSoft: '#382A12',
  missing: '#C9A6F7',
  missingSoft: '#2C2142',
  danger: '#FF9A90',
  dangerSoft: '#3D1C1A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** From a low load to a high one, the same in both schemes. `HEAT_INK` reads on every step. */
export const HEAT_RAMP = ['#FCE8B8', '#FAD28A', '#F7B667', '#F29856', '#EB7B52'] as const;
export const HEAT_INK = '#2A1503';
