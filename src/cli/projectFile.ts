import { readFileSync, statSync } from 'node:fs';

import { checkFileSize } from '@/core/files/envelope';
import { RefusedFile } from '@/core/files/problems';
import { checkProjectFile, type ProjectFile } from '@/core/files/projectFile';
import { finish } from '@/core/files/steps';
import { fileProblemText } from '@/i18n/text/fileProblems';

import { english, InputError } from './input';

function bytesOf(path: string): Uint8Array {
  if (path === '-') return readFileSync(0);
  const stats = statSync(path);
  if (stats.isFile()) checkFileSize(stats.size);
  return readFileSync(path);
}

/** `-` is standard input. */
export function loadProjectFile(path: string): ProjectFile {
  try {
    return finish(checkProjectFile(bytesOf(path)));
  } catch (error) {
    if (error instanceof RefusedFile) {
      throw new InputError(`${path}: ${english.t(fileProblemText[error.problem.code], error.problem)}`);
    }
    throw new InputError(`cannot read ${path}: ${(error as Error).message}`);
  }
}
