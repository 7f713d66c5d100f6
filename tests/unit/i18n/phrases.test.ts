import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../../src/i18n/text');

function phrasesIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return typeof value.en === 'string' ? [value] : Object.values(value).flatMap(phrasesIn);
}

const placeholders = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

test('every phrase has Turkish with the same placeholders as its English', () => {
  const files = readdirSync(FOLDER, { recursive: true }).filter((file) => file.endsWith('.ts'));
  const phrases = files.flatMap((file) => phrasesIn(require(join(FOLDER, file))));
  expect(phrases.length).toBeGreaterThan(200);
  const faulty = phrases.filter(
    ({ en, tr }) => !tr.trim() !== !en.trim() || String(placeholders(en)) !== String(placeholders(tr)),
  );
  expect(faulty).toEqual([]);
});
