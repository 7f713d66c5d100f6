// Builds the production web app into build/web, unless that already holds these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './tools.mjs';

const OUTPUT = 'build/web';
const STAMP = 'build/web.stamp';
const INPUTS = [
  'src',
  'assets',
  'public',
  'scripts',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

const hash = createHash('sha256');
for (const file of INPUTS.filter(existsSync).flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
const stamp = hash.digest('hex');

if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  rmSync(STAMP, { force: true });
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  const { writeServiceWorker } = await import('./serviceWorker.mjs');
  await writeServiceWorker(OUTPUT);
  writeFileSync(STAMP, stamp);
}
