import { driverFor } from './driver';

/** Opens the app, and waits until its service worker has stored the whole build. Needs `serviceWorkers: 'allow'`. */
export async function visitOnce(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  return driverFor(page);
}
