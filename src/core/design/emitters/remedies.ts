import { cure, type Cure } from '@/core/design/results';
import { allowRadiators, emitterSetting, resetRadiatorWater } from '@/core/project/emitterSettings';
import { editLayoutsOf, withRoom, type LayoutEdit } from '@/core/project/layoutEdits';
import type { Project, ProjectEdit } from '@/core/project/project';
import type { Room } from '@/core/project/rooms';
import { ceilTolerant } from '@/core/tolerance';

import { assignUnassigned } from './manifoldEdits';
import type { FlatEmitters, FlatIssue, FlatIssueCode, RemedyCode, RoomEmitters } from './types';

export interface Affected {
  unitId: string;
  flat: FlatEmitters;
  issues: readonly FlatIssue[];
}

/** What a remedy changes in a room that it helps. */
const ROOM_CHANGES: Partial<Record<RemedyCode, (room: Room) => Partial<Room> | null>> = {
  closerSpacing: () => ({ spacingCm: null }),
  useTile: () => ({ covering: 'tile' }),
  radiatorsForRest: ({ heating }) => heating && { heating: 'both' },
  resetRadiators: () => ({ radiatorCount: null, radiatorLengthMm: null }),
  resplitCircuits: () => ({ circuits: null }),
  resetFlows: ({ circuits }) => ({ circuits: circuits && circuits.map((circuit) => ({ ...circuit, flowLh: null })) }),
};

function roomsOf({ flat, issues }: Affected): RoomEmitters[] {
  return flat.rooms.filter(({ load }) => issues.some(({ roomId }) => roomId === load.room.id));
}

function layoutEditFor(remedy: RemedyCode, helped: Affected): LayoutEdit {
  if (remedy === 'regroupManifolds') return (layout) => ({ ...layout, manifolds: null });
  if (remedy === 'assignCircuits') return assignUnassigned(helped.flat);
  const edits = roomsOf(helped).flatMap(({ load: { room, isRest } }) => {
    const changes = !isRest && ROOM_CHANGES[remedy]?.(room);
    return changes ? [withRoom(room.id, changes)] : [];
  });
  return (layout) => edits.reduce((edited, edit) => edit(edited), layout);
}

function projectEditFor(remedy: RemedyCode, helped: Affected[], project: Project): ProjectEdit {
  switch (remedy) {
    case 'raiseFloorSupply': {
      const neededC = helped.flatMap(roomsOf).reduce((most, { floor }) => Math.max(most, floor?.neededSupplyC ?? 0), 0);
      const field = project.emitters.floorSupplyC === null ? 'floorMaxSupplyC' : 'floorSupplyC';
      return emitterSetting({ [field]: ceilTolerant(neededC) });
    }
    case 'useTile':
      return emitterSetting(helped.flatMap(roomsOf).some(({ load }) => load.isRest) ? { restCovering: 'tile' } : {});
    case 'radiatorsForRest':
      return allowRadiators;
    case 'resetRadiatorWater':
      return resetRadiatorWater;
    default:
      return (same) => same;
  }
}

/** Applies a remedy wherever it would end an issue of this code. The flats are only gone through when it is tapped. */
export function remedyCure(remedy: RemedyCode, code: FlatIssueCode, affected: () => Affected[]): Cure<RemedyCode> {
  return cure(remedy, {}, (project) => {
    const helped = affected()
      .map((one) => ({
        ...one,
        issues: one.issues.filter((issue) => issue.code === code && issue.remedies.includes(remedy)),
      }))
      .filter(({ issues }) => issues.length > 0);
    const edits = new Map(helped.map((one) => [one.unitId, layoutEditFor(remedy, one)]));
    return projectEditFor(remedy, helped, project)(editLayoutsOf(edits)(project));
  });
}
