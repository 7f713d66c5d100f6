import AxeBuilder from '@axe-core/playwright';

import { productText } from '@/i18n/text/products';

import { BOOK, fullJob } from '../support/fullJob';
import { importProject } from './support/files';
import { expect, TABLET, test } from './support/fixtures';

/** As the browser's Back and Forward do, which spares loading the app for every screen. */
function goWithoutReload(page, path) {
  return page.evaluate(async (to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, path);
}

async function settled(page) {
  await page.locator('button').filter({ visible: true }).first().waitFor();
  await expect(page.locator('[role=progressbar]').filter({ visible: true })).toHaveCount(0);
}

/** Shows every screen of a project that uses every feature, and the main sheets, and has each checked. */
async function everyScreen(app, check) {
  const { page } = app;
  const faults = [];
  const look = async (name) => {
    await settled(page);
    faults.push(...(await check()).map((fault) => `${name}: ${fault}`));
  };
  const visit = async (path) => {
    await goWithoutReload(page, path);
    await look(path.replace(/\/project\/[^/]+/, 'project'));
  };
  await look('empty');
  const job = fullJob();
  const project = await importProject(app, job, BOOK);
  const [flat] = job.apartments;
  const room = job.layouts.find(({ id }) => id === flat.layoutId).rooms[0];
  const projectRoutes = [
    ...'draft plant building rooms rooms/settings network diagram what-if parts offers offers/edit calculations share basis'.split(
      ' ',
    ),
    `building?apartmentId=${flat.id}`,
    `rooms/flat?apartmentId=${flat.id}`,
    `rooms/room?apartmentId=${flat.id}&roomId=${room.id}`,
    'diagram-full',
    ...[1, 2, 3, 4, 5].map((step) => `wizard?step=${step}`),
  ];
  await look('overview');
  for (const route of projectRoutes) await visit(`${project}/${route}`);
  const settings = ['general', 'firm', 'basis', 'data', 'disclaimer'].map((name) => `/settings/${name}`);
  for (const path of [
    '/',
    '/calculators',
    '/calculator/expansion',
    '/calculator/pipe',
    '/settings',
    ...settings,
    '/bin',
    '/quotes',
    '/products',
  ]) {
    await visit(path);
  }
  await app.tap(BOOK.products[0].name);
  await look('product');
  await app.tap(productText.editProduct);
  await app.tap(productText.category);
  await look('a sheet on a sheet');
  return faults;
}

async function seriousViolations(page, only = undefined) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (only ? axe.withRules(only) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

/** The dark theme changes colours and nothing else. */
const inBothThemes = (page) => async () => {
  const light = await seriousViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  const dark = await seriousViolations(page, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  return [...light, ...dark.map((fault) => `dark ${fault}`)];
};

/** Text that runs out of the window or out of a box that hides it, or that ends in an ellipsis. */
function clippedText() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: text } = walker.currentNode;
    if (!text.trim() || !element.checkVisibility() || element.closest('svg, textarea')) continue;
    // Word by word, because the space at the end of a line may hang outside its box.
    const words = [...text.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      return range.getBoundingClientRect();
    });
    const edges = (side) => words.map((word) => word[side]);
    const box = {
      left: Math.min(...edges('left')),
      right: Math.max(...edges('right')),
      bottom: Math.max(...edges('bottom')),
    };
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const bounds = frame.getBoundingClientRect();
      if (/auto|scroll/.test(overflowX) && frame.scrollWidth > frame.clientWidth) break;
      const cutSideways = overflowX !== 'visible' && (box.right > bounds.right + 1 || box.left < bounds.left - 1);
      const cutBelow = /hidden|clip/.test(overflowY) && box.bottom > bounds.bottom + 4;
      if (cutSideways || cutBelow) clipped.push(text.slice(0, 60));
      if (cutSideways || cutBelow || /auto|scroll/.test(overflowY)) break;
    }
  }
  return clipped;
}

test.describe.configure({ timeout: 240_000 });

test('axe finds no serious violation on any screen, light or dark', async ({ app, page }) => {
  expect(await everyScreen(app, inBothThemes(page))).toEqual([]);
});

test.describe(() => {
  test.use(TABLET);

  test('nor in a tablet’s split views', async ({ app, page }) => {
    const project = await importProject(app, fullJob(), BOOK);
    for (const path of [`${project}/diagram`, '/', '/calculators', '/products', '/quotes', '/settings']) {
      await page.goto(path);
      await settled(page);
      expect(await inBothThemes(page)(), path).toEqual([]);
    }
  });
});

test.describe(() => {
  test.use({ locale: 'tr-TR' });

  test('nothing is clipped at 200 % text size', async ({ app, page }) => {
    const cdp = await page.context().newCDPSession(page);
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    await expect(app.button('Oluştur').getByText('Oluştur')).toHaveCSS('font-size', '32px');
    expect(await everyScreen(app, () => page.evaluate(clippedText))).toEqual([]);
  });
});

test('with the keyboard up, the result and the field that is typed in both stay in view', async ({ app, page }) => {
  const project = await importProject(app, fullJob(), BOOK);
  const fields = [
    [`${project}/draft`, 'Coil power of each tank'],
    [`${project}/building`, 'Occupants of every flat'],
    [`${project}/wizard?step=2`, 'Flats per floor'],
    ['/calculator/expansion', 'Static height'],
  ];
  for (const [path, label] of fields) {
    await page.goto(path);
    // What a keyboard leaves of a 740-point phone.
    await page.setViewportSize({ width: 360, height: 430 });
    await app.field(label).click();
    await expect(app.field(label)).toBeInViewport({ ratio: 1 });
    await expect(app.plate()).toBeInViewport({ ratio: 1 });
  }
});
