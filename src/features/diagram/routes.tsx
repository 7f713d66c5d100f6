import type { ReactElement } from 'react';

import { lazyComponent } from '@/features/shared/lazyComponent';

const DiagramScreen = lazyComponent(async () => (await import('./DiagramScreen')).DiagramScreen);

export const DiagramSection = (): ReactElement => <DiagramScreen fullScreen={false} />;

export const FullScreenDiagram = (): ReactElement => <DiagramScreen fullScreen />;
