import type { Design } from '@/core/design/design';
import type { Firm } from '@/core/firm';
import type { Project } from '@/core/project/project';
import type { Book } from '@/core/purchasing/book';
import type { ReportSection } from '@/core/documentKinds';
import type { Currency } from '@/core/settings';
import type { Locale } from '@/i18n/locale';

/** All that the papers are made from. */
export interface Job {
  project: Project;
  design: Design;
  locale: Locale;
  firm: Firm;
  /** The user's products and quotes. */
  book: Book;
  /** Of the offer, unless the project has its own. */
  currency: Currency;
  /** An ISO timestamp. */
  issuedAt: string;
  /** Of the design report. */
  leftOut: readonly ReportSection[];
}
