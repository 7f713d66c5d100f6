import type { Inconsistency } from '@/core/project/projectSchema';

export type FileProblem =
  | { code: 'emptyFile' | 'notText' | 'notJson' | 'foreignFile' | 'wrongVersion' | 'newerVersion' }
  | { code: 'damagedBackup' | 'unknownProduct' | Inconsistency }
  | { code: 'tooLarge' | 'tooManyRecords'; limit: number }
  | { code: 'badValue'; path: string };

/** Ends the reading of a file. */
export class RefusedFile extends Error {
  constructor(
    readonly problem: FileProblem,
    /** The file inside a backup that has the problem. */
    readonly entry: string | null = null,
  ) {
    super(problem.code);
  }
}
