import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { Canvas } from '@/documents/pdf/canvas';
import { TYPE } from '@/documents/pdf/style';

const canvas = new Canvas();

test.each(['Roboto', 'Roboto-SemiBold'])('%s holds every sign of the app’s texts and formulas', (font) => {
  const sources = ['i18n', 'core'].flatMap((layer) => {
    const folder = join(__dirname, '../../../src', layer);
    const files = readdirSync(folder, { recursive: true }).filter((file) => /\.(ts|json)$/.test(file));
    return files.map((file) => readFileSync(join(folder, file), 'utf8').replace(/\/\*[^]*?\*\/|\/\/ .*/g, ''));
  });
  const { metadata } = canvas.pdf.setFont(font).getFont();
  const lacking = [...new Set(`${sources.join('')}₺≤`)].filter(
    (sign) => sign > '~' && !metadata.characterToGlyph(sign.codePointAt(0)),
  );
  expect(lacking).toEqual([]);
});

test('wrapping keeps every letter and stays within its width', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'Wiğ₺Ж中 \n'), maxLength: 120 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 30, max: 300 }), (text, width) => {
      const lines = canvas.wrap(text, TYPE.cell, width);
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      for (const line of lines) expect(canvas.width(line, TYPE.cell)).toBeLessThanOrEqual(width + 0.02);
    }),
  );
});
