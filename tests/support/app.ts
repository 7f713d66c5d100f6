import { App } from '@/state/app';

let ids = 0;
let seconds = 0;

/** Starts the app's state on a driver, with a clock that ticks once a call. Starting twice on one driver is a restart. */
export function startApp(driver) {
  return App.start(driver, {
    afterPaint: (work) => setTimeout(work),
    newId: () => `id${++ids}`,
    now: () => new Date(Date.UTC(2027, 0, 6, 9, 0, ++seconds)).toISOString(),
  });
}
