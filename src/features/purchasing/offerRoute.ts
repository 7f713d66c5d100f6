import { router } from 'expo-router';

/** Opens a supplier's whole offer for the project, or without one a new offer. */
export function openOffer(projectId: string, supplier?: string): void {
  router.push({ pathname: '/project/[id]/offers/edit', params: { id: projectId, ...(supplier && { supplier }) } });
}
