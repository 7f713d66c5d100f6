import { DEFAULT_BASIS, type Basis } from './project/basis';
import { DEFAULT_UNITS, type UnitPreferences } from './units';

export const CURRENCIES = ['TRY', 'EUR', 'USD', 'GBP'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const LANGUAGE_CHOICES = ['device', 'tr', 'en'] as const;
export const THEME_CHOICES = ['device', 'light', 'dark'] as const;

export interface Settings {
  language: (typeof LANGUAGE_CHOICES)[number];
  theme: (typeof THEME_CHOICES)[number];
  units: UnitPreferences;
  currency: Currency;
  /** What new projects start with. */
  basis: Basis;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  theme: 'device',
  units: DEFAULT_UNITS,
  currency: 'TRY',
  basis: DEFAULT_BASIS,
};
