import { stalenessOf } from '@/core/calculators/saved';
import type { Design } from '@/core/design/design';
import type { CalcRecord } from '@/core/project/calculations';
import type { Project } from '@/core/project/project';

import { CalculatorWords, describeCalculation, type CalculationReport } from './calculation';
import type { Locale } from './locale';

export interface SavedCalculation extends CalculationReport {
  /** Says how the project has changed since; null while it is current. */
  stale: string | null;
}

export function describeSaved(record: CalcRecord, project: Project, design: Design, locale: Locale): SavedCalculation {
  const staleness = stalenessOf(record, project, design);
  const stale = staleness && new CalculatorWords(record.calcType, locale).staleness(staleness);
  return { ...describeCalculation(record, locale), stale };
}
