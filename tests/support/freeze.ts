// npx tsx tests/support/freeze.ts: writes this format version's files and database, for all later versions to open.
import { mkdirSync, writeFileSync } from 'node:fs';

import { FORMAT_VERSION } from '@/core/project/version';
import { makeBackup } from '@/state/backups';
import { exportProject } from '@/state/projectFiles';

import { filledApp } from './store';

async function freeze(folder) {
  // Fails if the folder exists: a released version's files must never change.
  mkdirSync(folder);
  const { driver, app } = await filledApp();
  writeFileSync(`${folder}/project.json`, await exportProject(app, await app.projects.read('p1'), true));
  writeFileSync(`${folder}/backup.zip`, (await makeBackup(app)).bytes);
  writeFileSync(`${folder}/plumbcalc.db`, driver.database.export());
}

void freeze(`tests/frozen/v${FORMAT_VERSION}`);
