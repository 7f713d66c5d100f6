import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = 'build/cli';

// Self-contained, and split so that a command loads only the code that it uses.
const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: { plumbcalc: 'src/cli/main.ts' },
  outdir,
  metafile: true,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: ['html2canvas', 'dompurify', 'canvg'],
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});

// Chunks are named by their content, so those of earlier builds would pile up and be packed.
for (const name of readdirSync(join(root, outdir))) {
  if (!(`${outdir}/${name}` in metafile.outputs)) rmSync(join(root, outdir, name), { force: true });
}
