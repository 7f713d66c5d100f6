import { lazy, Suspense, type ReactElement } from 'react';

import { Loading } from '@/ui/EmptyState';

import type * as Screens from './screens';

function routeTo(name: Extract<keyof typeof Screens, `${string}Screen`>): () => ReactElement {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function Route() {
    return (
      <Suspense fallback={<Loading />}>
        <Screen />
      </Suspense>
    );
  };
}

export const CalculatorsRoute = routeTo('CalculatorsScreen');
export const CalculatorRoute = routeTo('CalculatorScreen');
export const SavedCalculationsRoute = routeTo('SavedCalculationsScreen');
export const ProjectCalculationRoute = routeTo('ProjectCalculationScreen');
