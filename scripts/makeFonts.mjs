// Cuts the heading font down to the letters that the app shows. Run it after changing the list; the result is committed.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/roboto-slab';
const range = (from, to) => String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));
const LETTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ĞğİıŞş₺€–—‘’“”…−≤≥√Δ`;

await mkdir('assets/fonts', { recursive: true });
const whole = await readFile(`${SOURCE}/600SemiBold/RobotoSlab_600SemiBold.ttf`);
await writeFile('assets/fonts/RobotoSlab-SemiBold.ttf', await subsetFont(whole, LETTERS, { targetFormat: 'truetype' }));
await copyFile(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/RobotoSlab-LICENSE.txt');
