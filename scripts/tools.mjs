import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs a package's command with this Node, which works without a shell on every system. Exits if it fails. */
export function runTool(script, args, env = {}, options = {}) {
  const path = createRequire(import.meta.url).resolve(script);
  const { status } = spawnSync(process.execPath, [path, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Expo's command line, without its calls home. */
export function runExpo(args, options = {}) {
  runTool('expo/bin/cli', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, options);
}
