import type { ReportSection } from '@/core/documentKinds';
import type { Language } from '@/i18n/phrase';
import type { Preference } from '@/state/preferences';

export interface PaperOptions {
  /** Null follows the app's. */
  language: Language | null;
  leftOut: ReportSection[];
}

export const PAPER_OPTIONS: Preference<PaperOptions> = {
  key: 'paperOptions',
  initial: { language: null, leftOut: [] },
};
