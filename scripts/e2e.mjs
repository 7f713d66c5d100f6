// Runs the browser tests against the production web build. Arguments go to Playwright.
import { ensureChromium } from './chromium.mjs';
import { runTool } from './tools.mjs';

const CHROMIUM_PATH = ensureChromium();
await import('./buildWeb.mjs');
await import('./buildCli.mjs');
runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)], { CHROMIUM_PATH });
