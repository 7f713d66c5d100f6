import { router } from 'expo-router';

import type { EditScope } from '@/core/project/layoutEdits';
import type { EmitterNumber } from '@/core/project/rooms';

export function openFlat(projectId: string, apartmentId: string, scope?: EditScope): void {
  router.push({ pathname: '/project/[id]/rooms/flat', params: { id: projectId, apartmentId, scope } });
}

export function openRoom(projectId: string, apartmentId: string, roomId: string, scope?: EditScope): void {
  router.push({ pathname: '/project/[id]/rooms/room', params: { id: projectId, apartmentId, roomId, scope } });
}

export function openEmitterSettings(projectId: string, field?: EmitterNumber): void {
  router.push({ pathname: '/project/[id]/rooms/settings', params: { id: projectId, field } });
}
