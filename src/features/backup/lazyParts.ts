import { lazy } from 'react';

// All from one chunk: Metro moves whatever two chunks share into the first load.
const load = () => import('./parts');

export const BinScreen = lazy(async () => ({ default: (await load()).BinScreen }));
export const DataSettings = lazy(async () => ({ default: (await load()).DataSettings }));
export const ExportProject = lazy(async () => ({ default: (await load()).ExportProject }));
export const FileSheet = lazy(async () => ({ default: (await load()).FileSheet }));
