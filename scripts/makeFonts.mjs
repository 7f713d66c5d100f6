// Cuts the app's and the documents' fonts down to their letters. Run it after changing a list; the results are committed.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/roboto-slab';
const range = (from, to) => String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));
const LETTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ĞğİıŞş₺€–—‘’“”…−≤≥√Δ`;

await mkdir('assets/fonts', { recursive: true });
const whole = await readFile(`${SOURCE}/600SemiBold/RobotoSlab_600SemiBold.ttf`);
await writeFile('assets/fonts/RobotoSlab-SemiBold.ttf', await subsetFont(whole, LETTERS, { targetFormat: 'truetype' }));
await copyFile(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/RobotoSlab-LICENSE.txt');

// The documents' fonts, as text so that the app, the web build and the command line all load them the same way.
const PAPER_LETTERS = [
  range(0x20, 0x7e),
  range(0xa0, 0x17f),
  'ƏəƒȘșȚț',
  range(0x384, 0x3ce),
  range(0x400, 0x45f),
  'ҐґҒғҖҗҚқҢңҮүҰұҲҳҶҷҺһӘәӢӣӨөӮӯ',
  range(0x2010, 0x2027),
  range(0x2070, 0x208e),
  '‰′″‹›⁄₺€₽₼№™Ωℓ⅛⅜⅝⅞∂∆∏∑−√∞≈≠≤≥\ufffd',
].join('');
const PAPER_FACES = {
  regular: 'node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  bold: 'node_modules/@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf',
  slab: `${SOURCE}/600SemiBold/RobotoSlab_600SemiBold.ttf`,
};
const faces = {};
for (const [face, path] of Object.entries(PAPER_FACES)) {
  const options = {
    targetFormat: 'truetype',
    noLayoutClosure: true,
    noHinting: true,
    dropTables: ['GPOS', 'GSUB', 'GDEF'],
  };
  faces[face] = (await subsetFont(await readFile(path), PAPER_LETTERS, options)).toString('base64');
}
await writeFile('src/documents/pdf/fonts.json', `${JSON.stringify(faces, null, 2)}\n`);
await copyFile('node_modules/@expo-google-fonts/roboto/LICENSE_FONT', 'assets/fonts/Roboto-LICENSE.txt');
