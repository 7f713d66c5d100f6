import fc from 'fast-check';

import { positive, wholeNumber } from '@/core/numberRule';
import { DEFAULT_UNITS, q } from '@/core/units';
import { createLocale } from '@/i18n/locale';
import { entryProblem, fieldText, parseNumber, readEntry } from '@/i18n/numberEntry';

const ANY = { unit: 'none', min: -1e12, max: 1e12 };
const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['12,', 12],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1.234.567', 1234567],
  ['1,234,567.89', 1234567.89],
  ['1 234,5', 1234.5],
  ['1\u00a0000', 1000],
  ['−12', -12],
  ['+7', 7],
  ['-0', 0],
])('%j is %s', (text, value) => {
  expect(readEntry(text, ANY)).toEqual({ kind: 'value', value });
});

test.each([
  '1e3',
  '0x10',
  'Infinity',
  'NaN',
  '12abc',
  '1.25,0',
  '1..2',
  '1.2.3',
  '12 5',
  '1,234.567,8',
  '-',
  '.',
  '--1',
])('%j is refused', (text) => expect(readEntry(text, ANY)).toEqual({ kind: 'notANumber' }));

test('1.000 is a thousand in a whole-number field, and a question in a decimal one', () => {
  expect(readEntry('1.000', wholeNumber(1, 5000))).toEqual({ kind: 'value', value: 1000 });
  expect(readEntry('1,000', wholeNumber(1, 5000))).toEqual({ kind: 'value', value: 1000 });
  expect(readEntry('1.000', ANY)).toEqual({ kind: 'ambiguous', choices: ['1000', '1'] });
  expect(readEntry('7,467', ANY)).toEqual({ kind: 'ambiguous', choices: ['7467', '7,4670'] });
});

test('a refusal says what is wrong and what is allowed', () => {
  const problem = (text, rule, language = 'en') =>
    plain(entryProblem(readEntry(text, rule), rule, createLocale(language)));
  expect(problem('101', wholeNumber(1, 100))).toBe('Too large. Enter a whole number from 1 to 100.');
  expect(problem('2,5', wholeNumber(1, 100))).toBe('This is not a whole number. Enter a whole number from 1 to 100.');
  expect(problem('0', positive('m2', 10_000))).toBe('Too small. Enter more than 0 m², up to 10,000 m².');
  expect(problem('', positive('m2', 10_000), 'tr')).toMatch(/^Bu alan zorunludur\..*10\.000 m²/);
});

test('whatever Intl prints in either language reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e11, max: 1e11 }),
      fc.constantFrom('tr-TR', 'en-GB', 'fr-FR'),
      (hundredths, language) => {
        const text = new Intl.NumberFormat(language, { maximumFractionDigits: 2 }).format(hundredths / 100);
        expect(Number(parseNumber(text, 'thousands').digits)).toBe(hundredths / 100);
      },
    ),
  );
});

test('a field’s own text reads back as its value, without a question', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), fc.constantFrom('tr', 'en'), (thousandths, language) => {
      const value = thousandths / 1000;
      expect(readEntry(fieldText(value, 'none', createLocale(language)), ANY)).toEqual({ kind: 'value', value });
    }),
  );
});

test('no text gives a value that is not finite', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-+ e'), maxLength: 12 }), (text) => {
      const entry = readEntry(text, ANY);
      expect(entry.kind !== 'value' || Number.isFinite(entry.value)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('values are shown and typed in the user’s units', () => {
  const shown = (quantity, units, language = 'en') =>
    plain(createLocale(language, { ...DEFAULT_UNITS, ...units }).quantity(quantity));
  expect(shown(q(30, 'kPa'), { pressure: 'bar' })).toBe('0.3 bar');
  expect(shown(q(30, 'kPa'), { pressure: 'mWC' })).toBe('3.06 mSS');
  expect(shown(q(100, 'kW'), { power: 'kcalH' }, 'tr')).toBe('86.000 kcal/h');
  expect(shown(q(4.3, 'm3h'), { flow: 'Lmin' })).toBe('71.67 L/min');
  expect(shown(q(20, 'pct'), {}, 'tr')).toBe('%20');
  expect(shown(q(-0.01, 'C'), {})).toBe('0 °C');
  expect(readEntry('86000', positive('kW', 1000), 'kcalH').value).toBeCloseTo(100, 9);
});

test('a calendar date is shown as that very day', () => {
  expect(createLocale('tr').date('2025-12-31')).toBe('31.12.2025');
  expect(createLocale('en').date('2025-01-01')).toBe('01 Jan 2025');
});
