import { readFileSync } from 'node:fs';

import { readProjectFile } from '@/core/project/file';
import type { Project } from '@/core/project/project';
import { fileProblemText } from '@/i18n/text/fileProblems';

import { english, InputError } from './input';

/** `-` is standard input. */
export function loadProject(path: string): Project {
  let bytes: Buffer;
  try {
    bytes = readFileSync(path === '-' ? 0 : path);
  } catch (error) {
    throw new InputError(`cannot read ${path}: ${(error as Error).message}`);
  }
  const reading = readProjectFile(new TextDecoder().decode(bytes));
  if ('project' in reading) return reading.project;
  throw new InputError(`${path}: ${english.t(fileProblemText[reading.problem.code], reading.problem)}`);
}
