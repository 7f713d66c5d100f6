import fc from 'fast-check';

import { fileNameOf } from '@/platform/outgoingFile';

test.each([
  ['Işık Sitesi - Hesap raporu', 'Işık Sitesi - Hesap raporu.pdf'],
  ['../../a/b\\c', 'a b c.pdf'],
  ['A: "50%"\n#2?', 'A 50 2.pdf'],
  [' . ', 'plumbcalc.pdf'],
])('%j is saved as %s', (name, expected) => expect(fileNameOf({ name, type: 'pdf' })).toBe(expected));

test('any name fits a file system and a file URI', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (name) => {
      const file = fileNameOf({ name, type: 'xlsx' });
      expect(file).toMatch(/^[^./\\\s][^/\\:*?"<>|\n]*\.xlsx$/);
      expect(Buffer.byteLength(file)).toBeLessThanOrEqual(250);
      expect(() => encodeURIComponent(file)).not.toThrow();
    }),
  );
});
