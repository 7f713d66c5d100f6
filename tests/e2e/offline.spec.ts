import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { shellText } from '@/i18n/text/shell';

import { writeServiceWorker } from '../../scripts/serviceWorker.mjs';
import { block } from '../support/projects';
import { serve } from './support/browser';
import { importProject } from './support/files';
import { expect, test } from './support/fixtures';
import { visitOnce } from './support/offline';

test.use({ serviceWorkers: 'allow' });

test('one visit keeps every file of the build, and the app can be installed', async ({ page, context }) => {
  const server = await serve();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (globalThis.askedToPersist = true);
  });
  const app = await visitOnce(page, server.url);
  const cached = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname).slice(1));
  });
  const built = readdirSync('build/web', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !['sw.js', 'metadata.json'].includes(entry.name))
    .map((entry) => relative('build/web', join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
  expect(cached.sort()).toEqual(built.sort());

  const cdp = await context.newCDPSession(page);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await importProject(app, block());
  expect(await page.evaluate(() => globalThis.askedToPersist)).toBe(true);
  await server.stop();
});

test('a new version waits until the user restarts, and no edit is lost', async ({ page }, info) => {
  const folder = info.outputPath('web');
  cpSync('build/web', folder, { recursive: true });
  const server = await serve(folder, { dev: true });
  const app = await visitOnce(page, server.url);
  await importProject(app, block({ disclaimerSeen: true }));

  const index = join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-version="next">'));
  await writeServiceWorker(folder);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.text(shellText.updateReady)).toBeVisible({ timeout: 60_000 });
  await app.section('draft');
  await expect(page.locator('body')).not.toHaveAttribute('data-version');

  await app.type('Heat load', 70);
  await app.tap(shellText.restart);
  await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
  await expect(app.field('Heat load')).toHaveValue('70');
  await expect(page.getByText(shellText.updateReady.en)).toHaveCount(0);
  await server.stop();
});
