import { chromium } from '@playwright/test';

import { block } from '../support/projects';
import { LAUNCH_OPTIONS } from './support/browser';
import { queryDatabase } from './support/database';
import { driverFor } from './support/driver';
import { importProject } from './support/files';
import { expect, PHONE, test } from './support/fixtures';

const KILLS = 20;
const FLATS = 1000;
const OCCUPANTS = `select json_extract(flat.value, '$.occupants') from project_pages, json_each(data) flat where list = 'apartments'`;

async function launch(profile, url) {
  const context = await chromium.launchPersistentContext(profile, {
    ...LAUNCH_OPTIONS,
    ...PHONE,
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  const cdp = await context.browser().newBrowserCDPSession();
  const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  const [page] = context.pages();
  await page.goto(url);
  const kill = async () => {
    const closed = new Promise((resolve) => context.once('close', resolve));
    // The whole process group, with no chance to tidy up.
    process.kill(-id, 'SIGKILL');
    await closed;
  };
  return { page, app: driverFor(page), kill };
}

/** Counts SQLite's writes to its files from now on, and freezes it for good before the one numbered `stopAt`. */
function watchWrites(page, stopAt = Infinity) {
  return page.workers()[0].evaluate((limit) => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    const write = (globalThis.realWrite ??= prototype.write);
    globalThis.writes = 0;
    prototype.write = function (...args) {
      if (++globalThis.writes < limit) return write.apply(this, args);
      console.log('frozen');
      for (;;);
    };
  }, stopAt);
}

test(`killed ${KILLS} times in mid-write, the browser leaves the old or the new state and every finished save`, async ({
  server,
}, info) => {
  test.setTimeout(360_000);
  const profile = info.outputPath('profile');
  let browser = await launch(profile, server.url);
  const path = await importProject(browser.app, block({ floors: 20, flats: FLATS / 20, disclaimerSeen: true }));
  await browser.app.section('building');
  const setOccupants = (count) => browser.app.type('Occupants of every flat', count);
  const outcomes = [];

  // Every kill but the last falls inside a save, at points spread over all its writes. The last follows one.
  for (let round = 0; round <= KILLS; round++) {
    const { page, app, kill } = browser;
    const [finished, interrupted] = [10 + 2 * round, 11 + 2 * round];
    await watchWrites(page);
    await setOccupants(finished);
    await app.saved();
    if (round < KILLS) {
      const writes = await page.workers()[0].evaluate(() => globalThis.writes);
      await watchWrites(page, Math.max(1, Math.round((writes * round) / (KILLS - 1))));
      await Promise.all([page.waitForEvent('console', (line) => line.text() === 'frozen'), setOccupants(interrupted)]);
    }
    await kill();

    browser = await launch(profile, `${server.url}${path}/building`);
    const shown = Number(await browser.app.field('Occupants of every flat').inputValue());
    expect(round < KILLS ? [finished, interrupted] : [finished]).toContain(shown);
    const [integrity, occupants] = await queryDatabase(browser.page, 'pragma integrity_check', OCCUPANTS);
    expect(integrity).toEqual(['ok']);
    expect(occupants).toEqual(Array(FLATS).fill(shown));
    outcomes.push(shown === finished ? 'old' : 'new');
  }
  await browser.page.context().close();
  info.annotations.push({ type: 'outcomes', description: outcomes.join(' ') });
});
