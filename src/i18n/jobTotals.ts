import type { PricedJob } from '@/core/purchasing/job';
import type { Plan } from '@/core/purchasing/offers';
import { partsText } from '@/i18n/text/parts';

import type { Locale } from './locale';
import type { Phrase } from './phrase';

/** Says how much of the list a total covers. */
export function coverageText({ plan, comparison: { lines } }: PricedJob, { t }: Locale): string {
  const count = plan.unpriced.length;
  return count > 0
    ? t(partsText.unpriced, { count, total: lines.length })
    : t(partsText.allPriced, { count: lines.length });
}

/** The label itself says that something is left out, since the note beside it is easily missed. */
export function totalLabel(label: Phrase, plan: Plan, { t }: Locale, lacksMore = false): string {
  return plan.unpriced.length > 0 || lacksMore ? t(partsText.incomplete, { label: t(label) }) : t(label);
}
