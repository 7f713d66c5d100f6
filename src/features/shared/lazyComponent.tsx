import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Loading } from '@/ui/EmptyState';

/**
 * A component whose code loads when it is first shown. A failure to load goes to the error boundary above.
 * `React.lazy` would do, but React keeps a Suspense fallback on screen for 300 ms however soon the code arrives.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: ReactElement | null = <Loading />,
): (props: Props) => ReactElement | null {
  let loaded: { Component: ComponentType<Props> } | null = null;
  return function Lazy(props) {
    const [state, setState] = useState<typeof loaded | { error: unknown }>(loaded);
    useEffect(() => {
      if (state) return;
      load().then(
        (Component) => setState((loaded = { Component })),
        (error: unknown) => setState({ error }),
      );
    }, [state]);
    if (state && 'error' in state) throw state.error;
    return state ? <state.Component {...props} /> : meanwhile;
  };
}
