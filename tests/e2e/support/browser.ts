import { createServer } from 'node:http';

import sirv from 'sirv';

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };
export const TABLET = { viewport: { width: 1180, height: 820 }, hasTouch: true };

export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM_PATH, args: ['--disable-quic'] };

/** Serves a web build on a free port of this machine. With `dev`, it follows changes to the files. */
export async function serve(folder = 'build/web', { dev = false } = {}) {
  const server = createServer(sirv(folder, { single: true, etag: true, dev }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Whether any script that the page has loaded holds this text. */
export function hasLoaded(page, marker) {
  return page.evaluate(async (wanted) => {
    const scripts = performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js'));
    const texts = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
    return texts.some((text) => text.includes(wanted));
  }, marker);
}
