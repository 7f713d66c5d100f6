import { designOf } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { priceJob, type PricedJob } from '@/core/purchasing/job';
import { usePriceBook } from '@/features/purchasing/useBook';
import { useApp } from '@/features/shared/contexts';

/** A project, priced. For an `observer` inside a `BookGate`. */
export function useJob(project: Project): PricedJob {
  return priceJob(project, designOf(project), usePriceBook().book, useApp().settings.currency);
}
