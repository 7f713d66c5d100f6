import type { ReactElement } from 'react';

import { lazyComponent } from '@/features/shared/lazyComponent';

// One import for both routes: the web export moves whatever two lazy chunks share into one that every screen loads.
const DiagramScreen = lazyComponent(async () => (await import('./DiagramScreen')).DiagramScreen);

export const DiagramSection = (): ReactElement => <DiagramScreen fullScreen={false} />;

export const FullScreenDiagram = (): ReactElement => <DiagramScreen fullScreen />;
