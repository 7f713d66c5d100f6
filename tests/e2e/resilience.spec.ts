import { shellText } from '@/i18n/text/shell';

import { block } from '../support/projects';
import { databaseBytes } from './support/database';
import { driverFor } from './support/driver';
import { downloadOf, importProject } from './support/files';
import { expect, test } from './support/fixtures';

const sqliteWorker = (page) => page.workers()[0];

/** Makes the browser refuse SQLite's writes, as it does when its quota is used up. */
const setDiskFull = (page, full) =>
  sqliteWorker(page).evaluate((refuse) => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    globalThis.realWrite ??= prototype.write;
    const overQuota = function (data, options) {
      // The pool's own header, which takes no new space.
      if (options.at < 4096) return globalThis.realWrite.call(this, data, options);
      throw new DOMException('No space available', 'QuotaExceededError');
    };
    prototype.write = refuse ? overQuota : globalThis.realWrite;
  }, full);

async function openDraft(app) {
  await importProject(app, block({ disclaimerSeen: true }));
  await app.section('draft');
}

test('a failed save is shown, keeps the edit, holds the tab, and goes through on retry', async ({ app, page }) => {
  await openDraft(app);
  await setDiskFull(page, true);
  await app.type('Heat load', 70);
  await expect(page.getByRole('alert')).toContainText('Your last changes are not saved');
  await expect(app.plate()).toContainText('2 × 45 kW');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  await setDiskFull(page, false);
  await app.tap('Try again');
  await app.saved();
  await page.reload();
  await expect(app.field('Heat load')).toHaveValue('70');
});

test('a second tab waits, takes over with the first one’s edit, and hands back on closing', async ({
  app,
  page,
  context,
}) => {
  await openDraft(app);
  const second = driverFor(await context.newPage());
  await second.page.goto(page.url());
  await expect(second.text(shellText.otherTabTitle)).toBeVisible();

  await app.type('Heat load', 70);
  await second.tap(shellText.continueHere);
  await expect(second.field('Heat load')).toHaveValue('70');
  await expect(app.text(shellText.otherTabTitle)).toBeVisible();
  await second.type('Heat load', 115);
  await second.saved();
  await second.page.close();
  await expect(app.field('Heat load')).toHaveValue('115');
});

test('a reload never shows the other-tab screen, also while the last page’s worker is still busy', async ({
  app,
  page,
}) => {
  await openDraft(app);
  const seen = [];
  await page.exposeFunction('saw', (text) => seen.push(text));
  await page.addInitScript(
    (titles) => {
      const look = () => titles.filter((title) => document.body?.textContent.includes(title)).forEach(globalThis.saw);
      new MutationObserver(look).observe(document, { childList: true, subtree: true });
    },
    [shellText.otherTabTitle.en, shellText.cannotOpenTitle.en],
  );

  for (let reloads = 0; reloads < 3; reloads++) await page.reload({ waitUntil: 'load' });
  await expect(app.plate()).toContainText('1 × 60 kW');
  await sqliteWorker(page).evaluate(
    () =>
      void setTimeout(() => {
        for (;;);
      }),
  );
  await page.reload();
  await expect(app.plate()).toContainText('1 × 60 kW');
  expect(seen).toEqual([]);
});

test('the browser’s Back and Forward still work after a reload', async ({ app, page }) => {
  await openDraft(app);
  await page.reload();
  await app.type('Heat load', 70);
  await page.goBack();
  await expect(app.plate()).toContainText(/^Heat load70 kW/);
  await page.goBack();
  await expect(app.byId('project-row')).toContainText(/70.kW/);
  await page.goForward();
  await app.section('draft');
  await expect(app.field('Heat load')).toHaveValue('70');
});

test('a newer or broken database is never written to, and can be saved', async ({ app, page }) => {
  await openDraft(app);
  const USER_VERSION_AT = 60;
  const cases = [
    [{ at: USER_VERSION_AT, bytes: [0, 0, 0, 99] }, shellText.newerTitle],
    [{ at: 0, bytes: [1, 2, 3, 4] }, shellText.cannotOpenTitle],
  ];
  for (const [patch, title] of cases) {
    await page.goto('/icons/icon.svg');
    let planted;
    await expect(async () => (planted = await databaseBytes(page, patch))).toPass();
    await page.goto('/');
    await expect(app.text(title)).toBeVisible();
    await Promise.all([page.waitForEvent('load'), app.tap('Try again')]);
    const saved = await downloadOf(app, () => app.tap(shellText.saveDatabase));
    expect(saved.name).toBe('plumbcalc.db');
    expect(saved.bytes.equals(planted)).toBe(true);
  }
});

test('a screen that fails to load leaves the rest usable, and loads on another try', async ({ page }) => {
  const app = driverFor(page);
  await page.goto('/');
  await openDraft(app);
  await app.type('Heat load', 70);
  await app.section('overview');
  await page.route('**/*.js', (route) => route.abort());
  await app.section('building');
  await expect(app.text(shellText.screenFailedTitle)).toBeVisible();
  await app.back();
  await expect(app.plate()).toContainText('2 × 45 kW');

  await app.section('building');
  await page.unrouteAll();
  await app.tap('Try again');
  await expect(app.field('Occupants of every flat')).toBeVisible();
});
