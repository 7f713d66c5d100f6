import { lazyComponent } from '@/features/shared/lazyComponent';

// The projects list offers these, and is the one screen in the first load.
export const ExportProject = lazyComponent(async () => (await import('./ExportProject')).ExportProject);
export const FileSheet = lazyComponent(async () => (await import('./FileSheet')).FileSheet, null);
