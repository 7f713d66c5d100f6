import { router, useLocalSearchParams } from 'expo-router';

import type { FieldRef } from '@/core/design/results';

/** Opens the field's screen on top of this one, so that Back returns here. */
export function goToField(projectId: string, { screen, field, apartmentId }: FieldRef): void {
  router.push({ pathname: `/project/[id]/${screen}`, params: { id: projectId, field, apartmentId } });
}

/** The field, and its flat, that a link to this screen is aimed at. */
export function useLinkTarget(): Partial<Pick<FieldRef, 'field' | 'apartmentId'>> {
  return useLocalSearchParams<{ field?: string; apartmentId?: string }>();
}

export function useIsLinkTarget(field: string | undefined): boolean {
  const target = useLinkTarget();
  return field !== undefined && target.field === field;
}
