import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

/** Runs the built command line, which jest's global set-up has just rebuilt. */
export function plumbcalc(args, input = '') {
  const program = join(__dirname, '../../build/cli/plumbcalc.mjs');
  return spawnSync(process.execPath, [program, ...args], { input, encoding: 'utf8', maxBuffer: 256e6 });
}
