import { createTamagui, createTokens, TamaguiProvider } from '@tamagui/core';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { PALETTES, type Palette, type Scheme } from './palette';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { s: 6, l: 10 };
export const TOUCH_TARGET = 44;
/** The widest that a column of text and fields gets. */
export const READING_WIDTH = 760;

const config = createTamagui({
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.m },
    size: { true: TOUCH_TARGET },
    radius: RADIUS,
    zIndex: {},
    color: {},
  }),
  themes: PALETTES,
  settings: { disableSSR: true },
});

type Config = typeof config;
declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui takes its token types this way.
  interface TamaguiCustomConfig extends Config {}
}

/** The few words that the design system itself says. */
export interface UiWords {
  back: string;
  close: string;
  clear: string;
  cancel: string;
  loading: string;
}

const LookContext = createContext<{ scheme: Scheme; words: UiWords } | null>(null);

export function LookProvider(props: { look: { scheme: Scheme; words: UiWords }; children: ReactNode }): ReactElement {
  return (
    <TamaguiProvider config={config} defaultTheme={props.look.scheme}>
      <LookContext value={props.look}>{props.children}</LookContext>
    </TamaguiProvider>
  );
}

export function useLook(): { scheme: Scheme; words: UiWords } {
  const look = useContext(LookContext);
  if (!look) throw new Error('LookProvider is missing');
  return look;
}

/** Plain colours, for drawings and for React Native's own components. */
export function usePalette(): Palette {
  return PALETTES[useLook().scheme];
}
