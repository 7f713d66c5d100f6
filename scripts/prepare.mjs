// Builds the command line when npm installs or packs this package.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// `npm install -g GIT_URL` hands its -g to the install inside the clone, which then gets no packages to build with.
if (!existsSync('node_modules/esbuild')) {
  const args = ['ci', '--ignore-scripts', '--include=dev', '--no-audit', '--no-fund'];
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_config_(global|prefix|force|save)/i.test(name)),
  );
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], { env, stdio: ['ignore', 2, 2] });
}
await import('./buildCli.mjs');
