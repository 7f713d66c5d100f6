import { ValidationError } from 'yup';

import type { Project } from './project';
import { inconsistencyOf, projectSchema, type Inconsistency } from './projectSchema';
import { FORMAT_VERSION } from './version';

const PROJECT_FORMAT = 'plumbcalc-project';

export type FileProblem =
  { code: 'notJson' | 'foreignFile' | 'wrongVersion' | Inconsistency } | { code: 'badValue'; path: string };

export type ProjectReading = { project: Project } | { problem: FileProblem };

export function writeProjectFile(project: Project): string {
  return JSON.stringify({ format: PROJECT_FORMAT, version: FORMAT_VERSION, project });
}

export function readProjectFile(text: string): ProjectReading {
  let file: { format?: unknown; version?: unknown; project?: unknown } | null;
  try {
    file = JSON.parse(text);
  } catch {
    return { problem: { code: 'notJson' } };
  }
  if (file?.format !== PROJECT_FORMAT) return { problem: { code: 'foreignFile' } };
  if (file.version !== FORMAT_VERSION) return { problem: { code: 'wrongVersion' } };
  try {
    const project = projectSchema.required().validateSync(file.project, { strict: true });
    const code = inconsistencyOf(project);
    return code ? { problem: { code } } : { project };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problem: { code: 'badValue', path: error.path || 'project' } };
  }
}
