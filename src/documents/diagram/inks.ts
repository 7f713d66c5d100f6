import type { Ink, Medium, Stroke } from './primitives';

export const PIPE_COLOURS: Record<'light' | 'dark', Record<Medium, string>> = {
  light: {
    flow: '#D32F2F',
    return: '#1565C0',
    cold: '#2E7D32',
    hot: '#E0600A',
    recirculation: '#8E24AA',
    gas: '#B58900',
    flue: '#8A94A6',
    drain: '#00838F',
    control: '#7F8A9C',
  },
  dark: {
    flow: '#FF6B6B',
    return: '#64A8FF',
    cold: '#5FCB7A',
    hot: '#FFA04D',
    recirculation: '#D58CF0',
    gas: '#EBCB3D',
    flue: '#76839A',
    drain: '#4DC9D6',
    control: '#8793A8',
  },
};

/** Colours on white paper, for the documents. */
export const PRINT_INKS: Record<Ink, string> = {
  ...PIPE_COLOURS.light,
  paper: '#FFFFFF',
  body: '#F3F5F8',
  ink: '#131C2B',
  muted: '#525E72',
  faint: '#9AA4B4',
  ok: '#17693F',
  warning: '#8A4B00',
  warningSoft: '#FDF0D9',
  missing: '#6B36A8',
  missingSoft: '#F1E9FB',
};

/** Each medium has its own pattern or weight too, so that a monochrome print still reads. */
export const PIPE_STROKES: Record<Medium, Stroke> = {
  flow: { ink: 'flow', width: 2.4 },
  return: { ink: 'return', width: 2.4, dash: [8, 3.5] },
  cold: { ink: 'cold', width: 1.6 },
  hot: { ink: 'hot', width: 2, dash: [18, 3] },
  recirculation: { ink: 'recirculation', width: 1.6, dash: [8, 2.5, 2, 2.5] },
  gas: { ink: 'gas', width: 2, dash: [14, 2.5, 2, 2.5, 2, 2.5] },
  flue: { ink: 'flue', width: 5 },
  drain: { ink: 'drain', width: 1.1, dash: [4, 2.5] },
  control: { ink: 'control', width: 1, dash: [1.5, 2.5] },
};
