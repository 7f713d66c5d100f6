// Redraws the README's pictures from the sample project: npm run screenshots
import { mkdirSync } from 'node:fs';

import { projectsText } from '@/i18n/text/projects';

import { withApp } from '../bench/support/browser';
import { PHONE, TABLET } from '../tests/e2e/support/browser';

const FOLDER = 'docs/screenshots';

async function capture(app, name) {
  await app.page.getByRole('progressbar').filter({ visible: true }).waitFor({ state: 'detached' });
  await app.page.evaluate('document.fonts.ready');
  await app.page.waitForTimeout(800);
  await app.page.screenshot({ path: `${FOLDER}/${name}.png` });
}

async function openSample(app) {
  await app.tap(projectsText.openSample);
  await app.tap(projectsText.understood);
}

async function main() {
  mkdirSync(FOLDER, { recursive: true });
  await withApp(
    async (app) => {
      await openSample(app);
      await capture(app, 'overview');
      for (const section of ['draft', 'network']) {
        await app.section(section);
        await capture(app, section);
      }
      await app.saved();
      await app.page.emulateMedia({ colorScheme: 'dark' });
      await app.page.goto('/calculator/expansion');
      await app.plate().waitFor();
      await capture(app, 'calculator');
    },
    { ...PHONE, deviceScaleFactor: 1.5 },
  );
  await withApp(async (app) => {
    await openSample(app);
    await app.section('diagram');
    await app.byId('diagram-drawing').waitFor();
    await capture(app, 'diagram');
  }, TABLET);
}

void main();
