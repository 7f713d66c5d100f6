import { lazy, Suspense, type ReactElement } from 'react';

import { Loading } from '@/ui/EmptyState';

// One import for both routes: the web export moves whatever two lazy chunks share into the first load.
const DiagramScreen = lazy(() => import('./DiagramScreen'));

function DiagramRoute({ fullScreen = false }: { fullScreen?: boolean }): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <DiagramScreen fullScreen={fullScreen} />
    </Suspense>
  );
}

export const DiagramSection = (): ReactElement => <DiagramRoute />;

export const FullScreenDiagram = (): ReactElement => <DiagramRoute fullScreen />;
