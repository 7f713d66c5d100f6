import { memoByIdentity } from '@/core/memo';
import type { Project } from '@/core/project/project';

import type { BoilerFinding } from './boilers';
import { designDraft, type Draft } from './draft';
import { designEmitters } from './emitters/emitters';
import type { EmitterFinding, Emitters } from './emitters/types';
import type { LoadFinding } from './loadChecks';
import { designNetwork } from './network/network';
import type { Network, NetworkFinding } from './network/types';
import type { PlantFinding, PlantMissingCode } from './plant/codes';
import type { Equipment } from './plant/equipment';
import { designPlant, type Plant } from './plant/plant';
import { warningsFirst, type MissingInput } from './results';
import type { TankFinding, TankMissingCode } from './tank';

export type DesignFinding = LoadFinding | BoilerFinding | TankFinding | EmitterFinding | NetworkFinding | PlantFinding;
export type DesignMissing = MissingInput<TankMissingCode | PlantMissingCode>;

/** Everything that follows from a project. Screens, documents and the command line all read this one result. */
export interface Design extends Draft {
  emitters: Emitters;
  network: Network;
  plant: Plant;
  /** Every kind, the disabled ones too. */
  equipment: Equipment[];
  /** Each once, however much equipment it concerns. Warnings first. */
  findings: DesignFinding[];
  missing: DesignMissing[];
}

export const designOf = memoByIdentity((project: Project): Design => {
  const draft = designDraft(project);
  const emitters = designEmitters(project, draft.loads);
  const network = designNetwork(project, emitters);
  const { plant, equipment } = designPlant({ project, draft, emitters, network });
  const ofEquipment = equipment.flatMap((item) => item.findings);
  const findings = warningsFirst(new Set([...ofEquipment, ...emitters.findings, ...network.findings]));
  const missing = [...new Set(equipment.flatMap((item) => item.missing))];
  return { ...draft, emitters, network, plant, equipment, findings, missing };
});
