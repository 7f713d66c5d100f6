import { useMemo } from 'react';

import { designDraft, type Draft } from '@/core/design/draft';
import type { Basis } from '@/core/project/basis';
import type { Apartment } from '@/core/project/building';
import { newProject, PROJECT_RULES, type BuildingFacts, type Project } from '@/core/project/project';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';

import { readAreas, readPlace, readShape, unitsOf, type Answers } from './answers';

export interface WizardReading {
  indoorC: number;
  /** The first step that is not yet answered well; the last step once all are. */
  reachableStep: number;
  /** The floor or flat, far down a list, that holds up that step. */
  badEntry: string | null;
  /** Once the floors are known; their areas are not final. */
  units: Apartment[] | null;
  result: { facts: BuildingFacts; project: Project; draft: Draft } | null;
}

export interface StepProps extends WizardReading {
  answers: Answers;
  change: (changes: Partial<Answers>) => void;
  /** The user has tried to go on. */
  insist: boolean;
}

export const LAST_STEP = 5;
const NO_UNITS: Apartment[] = [];

/** What the answers come to so far. `existing` is the project being revisited, if any. */
export function useWizardReading(answers: Answers, existing: Project | null, basis: Basis): WizardReading {
  const locale = useLocale();
  const indoorC = existing?.indoorTempC ?? PROJECT_RULES.indoorTempC.assumed;
  const before = existing?.apartments ?? NO_UNITS;
  const { kind, floors, flatsPerFloor, storeys, uneven, byFloor, sameArea, areas, areaBySlot, insulation } = answers;

  const shape = useMemo(
    () => readShape({ kind, floors, flatsPerFloor, storeys, uneven, byFloor }),
    [kind, floors, flatsPerFloor, storeys, uneven, byFloor],
  );
  const units = useMemo(() => shape.value && unitsOf(shape.value, before), [shape, before]);
  const sized = useMemo(
    () => units && readAreas({ kind, sameArea, areas, areaBySlot }, units),
    [units, kind, sameArea, areas, areaBySlot],
  );
  const place = readPlace(answers, indoorC);

  const stuck = (reachableStep: number, badEntry: string | null = null): WizardReading => ({
    indoorC,
    reachableStep,
    badEntry,
    units,
    result: null,
  });
  if (!place) return stuck(1);
  if (!shape.value) return stuck(2, shape.where === undefined ? null : floorName(shape.where, locale));
  if (!sized?.value) return stuck(3, sized?.where ? unitName(sized.where, locale) : null);
  const facts = { ...place, insulation, apartments: sized.value };
  const project = existing ? { ...existing, ...facts } : newProject(facts, { id: '', now: '', basis });
  return { ...stuck(LAST_STEP), result: { facts, project, draft: designDraft(project) } };
}
