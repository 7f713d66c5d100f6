// Draws the app's icons and splash image. Run it after changing the drawing; the results are committed.
import { mkdir, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import { require as requireTs } from 'tsx/cjs/api';

import { ensureChromium } from './chromium.mjs';

const { enamel, brass, onEnamel } = requireTs('../src/ui/palette.ts', import.meta.url).PALETTES.light;

/** A radiator with heat rising from it, on a 1024 square. */
function radiator(body, heat) {
  const ribs = [0, 1, 2, 3].map((n) => `<rect x="${290 + n * 118}" y="430" width="90" height="350" rx="45"/>`);
  const pipes = [492, 682].map((y) => `<rect x="236" y="${y}" width="552" height="36" rx="12"/>`);
  const waves = [394, 512, 630].map((x) => `<path d="M${x} 372c-44-46 44-82 0-128"/>`);
  return `<g fill="${body}">${[...ribs, ...pipes].join('')}</g><g fill="none" stroke="${heat}" stroke-width="34" stroke-linecap="round">${waves.join('')}</g>`;
}

const rivets = [172, 852].flatMap((x) => [172, 852].map((y) => `<circle cx="${x}" cy="${y}" r="21" fill="${brass}"/>`));
const keyline = `<rect x="92" y="92" width="840" height="840" rx="140" fill="none" stroke="${brass}" stroke-width="16"/>`;
const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${enamel}"/>`;
const scaled = (factor, shapes) =>
  `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${shapes}</g>`;
const svg = (shapes) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`;

const emblem = radiator(onEnamel, brass);
const plate = keyline + rivets.join('') + emblem;

// Android crops an icon to any shape, and its splash image to a circle, so those keep to the middle.
const IMAGES = [
  ['assets/icons/icon.png', 1024, ground(0) + plate],
  ['assets/icons/adaptive.png', 1024, scaled(0.72, emblem)],
  ['assets/icons/monochrome.png', 1024, scaled(0.72, radiator(onEnamel, onEnamel))],
  ['assets/icons/splash.png', 1024, scaled(0.8, plate)],
  ['public/icons/icon-192.png', 192, ground(224) + plate],
  ['public/icons/icon-512.png', 512, ground(224) + plate],
  ['public/icons/maskable-512.png', 512, ground(0) + scaled(0.95, emblem)],
  ['public/icons/apple-touch-icon.png', 180, ground(0) + plate],
];

for (const folder of ['assets/icons', 'public/icons']) await mkdir(folder, { recursive: true });
await writeFile('public/icons/icon.svg', `${svg(ground(224) + plate)}\n`);
const browser = await chromium.launch({ executablePath: ensureChromium() });
for (const [path, size, shapes] of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; line-height: 0">${svg(shapes)}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
