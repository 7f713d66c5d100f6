import { exampleInputs, withLists } from '@/core/calculators/evaluate';
import type { ProjectSource } from '@/core/calculators/projectSources';
import { CALCULATORS } from '@/core/calculators/registry';
import { filledInputs, recordOf } from '@/core/calculators/saved';
import { designOf } from '@/core/design/design';
import type { Basis } from '@/core/project/basis';
import {
  savingCalculation,
  type CalcMode,
  type CalcRecord,
  type CalculatorId,
  type GivenInputs,
} from '@/core/project/calculations';
import type { ProjectEdit } from '@/core/project/project';

/** A calculator's form as it is remembered. Values are in the declaration's units, whatever the user's are. */
export interface CalculatorDraft {
  mode: CalcMode;
  inputs: GivenInputs;
  /** The inputs that still hold their example. */
  examples: string[];
  filledFrom: { projectId: string; source: CalcRecord['source'] } | null;
}

export function exampleDraft(id: CalculatorId): CalculatorDraft {
  const inputs = exampleInputs(CALCULATORS[id]);
  return { mode: 'quick', inputs, examples: Object.keys(inputs), filledFrom: null };
}

export function filledDraft(
  id: CalculatorId,
  before: CalculatorDraft,
  from: { projectId: string; source: ProjectSource },
  basis: Basis,
): CalculatorDraft {
  const source = { key: from.source.key, inputs: from.source.inputs() };
  const inputs = filledInputs(id, source.inputs, before.inputs, basis);
  return {
    mode: before.mode,
    inputs,
    examples: before.examples.filter((name) => name in inputs && !(name in source.inputs)),
    filledFrom: { projectId: from.projectId, source },
  };
}

/** With an `id`, it replaces that record. */
export function savingForm(
  { id: calcType, draft, basis }: { id: CalculatorId; draft: CalculatorDraft; basis: Basis },
  as: { id?: string; name: string; createdAt: string },
): ProjectEdit {
  return (project) => {
    const { mode, filledFrom } = draft;
    const inputs = withLists(CALCULATORS[calcType], draft.inputs, basis);
    const source = filledFrom?.projectId === project.id ? filledFrom.source : null;
    const saving = { calcType, mode, inputs, source, name: as.name.trim(), createdAt: as.createdAt };
    return savingCalculation({ ...recordOf(saving, project, designOf(project)), id: as.id })(project);
  };
}
