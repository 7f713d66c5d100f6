import { Suspense, type ReactElement } from 'react';

import { Loading } from '@/ui/EmptyState';

import { BinScreen } from './lazyParts';

export function BinRoute(): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <BinScreen />
    </Suspense>
  );
}
