import type { FlatIssue, FlatIssueCode, RemedyCode } from './types';

export function flatIssue(code: FlatIssueCode, amount: number, remedies: RemedyCode[] = []): FlatIssue {
  return { code, amount, roomId: null, manifoldId: null, remedies };
}

/** Records an issue of the room that is being designed. */
export type Report = (code: FlatIssueCode, amount: number, remedies?: RemedyCode[]) => void;
