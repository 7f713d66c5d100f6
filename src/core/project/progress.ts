import { NEW_SYSTEM, SYSTEM_PARTS, type Project } from './project';

/** The main line of a job. Papers come before offers, because the price request is one of them. */
export const WORK_STEPS = ['draft', 'rooms', 'share', 'offers'] as const;
export type WorkStep = (typeof WORK_STEPS)[number];

/** The step after the furthest one that has left a trace. Sharing leaves none, and a priced job has its offer to send. */
export function nextStep(project: Project): WorkStep {
  const priced = Object.values(project.purchasing.edits).some(({ productId }) => productId !== null);
  if (priced || project.layouts.some(({ rooms }) => rooms.length > 0)) return 'share';
  return SYSTEM_PARTS.some((part) => project[`${part}Enabled`] !== NEW_SYSTEM[`${part}Enabled`]) ? 'rooms' : 'draft';
}
