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

/** The first screen needs none of it; src/platform/sharedChunk.web.ts loads it for the others. */
function deferSharedChunk(pagePath) {
  const page = readFileSync(pagePath, 'utf8');
  const script = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/.exec(page);
  if (!script) throw new Error('Metro’s shared chunk is not in the page any more');
  const meta = `<meta name="shared-chunk" content="${script[1]}" />`;
  writeFileSync(pagePath, page.replace(script[0], '').replace('</head>', `${meta}</head>`));
}

const hash = createHash('sha256');
for (const file of INPUTS.filter(existsSync).flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
const stamp = hash.digest('hex');

if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  rmSync(STAMP, { force: true });
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  deferSharedChunk(join(OUTPUT, 'index.html'));
  const { writeServiceWorker } = await import('./serviceWorker.mjs');
  await writeServiceWorker(OUTPUT);
  writeFileSync(STAMP, stamp);
}
