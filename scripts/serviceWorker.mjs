import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes the worker that keeps every file of a web build, so that one visit is enough to run offline. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out SQLite's wasm, which lands under assets/node_modules.
    globIgnores: ['metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // These carry their hash in their name, so the browser's cache may serve them.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    ignoreURLParametersMatching: [/./],
    navigateFallback: 'index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(`The web build would not run offline: ${warnings.join(' ')}`);
}
