import { useRef, useState } from 'react';

import { afterPaint } from '@/platform/afterPaint';

export interface Task {
  busy: boolean;
  /** The last run threw. The caller shows that, and the user's input stays for another try. */
  failed: boolean;
  run: (work: () => Promise<unknown>) => void;
}

/** Work that a tap starts and the user waits for. A second tap meanwhile does nothing. */
export function useTask(): Task {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const running = useRef(false);
  const run: Task['run'] = (work) => {
    if (running.current) return;
    running.current = true;
    setState('busy');
    // In a later task, so that the progress is painted before any heavy work.
    new Promise<void>(afterPaint)
      .then(work)
      .then(
        () => setState('idle'),
        () => setState('failed'),
      )
      .finally(() => (running.current = false));
  };
  return { busy: state === 'busy', failed: state === 'failed', run };
}
