import { test as base, expect } from '@playwright/test';

import { serve } from './browser';
import { driverFor } from './driver';

export { expect };
export { PHONE, TABLET } from './browser';

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await serve();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  /** The app, freshly installed and open on Projects. An uncaught error in it fails the test. */
  app: async ({ page, locale }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.goto('/');
    await provide(driverFor(page, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});
