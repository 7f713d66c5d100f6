// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './tools.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'build/phones', ...bytecode]);
