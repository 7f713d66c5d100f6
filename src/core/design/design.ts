import { memoByIdentity } from '@/core/memo';
import type { Project } from '@/core/project/project';

import type { BoilerFinding } from './boilers';
import { designDraft, type Draft } from './draft';
import type { MissingInput } from './results';
import type { TankFinding, TankMissingCode } from './tank';

export type DesignFinding = BoilerFinding | TankFinding;
export type DesignMissing = MissingInput<TankMissingCode>;

/** Everything that follows from a project. Screens, documents and the command line all read this one result. */
export interface Design extends Draft {
  /** Warnings first. */
  findings: DesignFinding[];
  missing: DesignMissing[];
}

export const designOf = memoByIdentity((project: Project): Design => {
  const draft = designDraft(project);
  const findings = [...draft.boilers.findings, ...draft.tankFindings];
  findings.sort((a, b) => Number(b.severity === 'warning') - Number(a.severity === 'warning'));
  return { ...draft, findings, missing: draft.tank?.missing ?? [] };
});
