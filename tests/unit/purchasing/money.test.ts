import fc from 'fast-check';

import { quoteTotal, rankQuotes, commonCurrency } from '@/core/purchasing/compare';
import { chainedDiscountPct, goodsAmount, mixesVatBases, withoutVat, withVat } from '@/core/purchasing/cost';
import { currencyOf, minorOf, money, plus, totalOf } from '@/core/purchasing/money';
import { productSchema } from '@/core/purchasing/product';
import { isExpired, quoteSchema, stockOf } from '@/core/purchasing/quote';
import { exchanged } from '@/core/purchasing/rates';
import { CHARGE_RULE, MAX_AMOUNT, PRICE_RULE } from '@/core/purchasing/terms';
import { createLocale } from '@/i18n/locale';
import { amountFieldText, discountChainText, moneyText, readAmount, readDiscountChain } from '@/i18n/money';

import { euroAt, product, quote } from '../../support/book';

const tr = createLocale('tr');
const en = createLocale('en');
const rounded = (over, under) => over / under + (over % under >= under - (over % under) ? 1n : 0n);
const prices = fc.integer({ min: 1, max: MAX_AMOUNT });

describe('typed amounts', () => {
  test.each([
    ['13.920,43', 1_392_043],
    ['85.000', 8_500_000],
    ['19,99', 1999],
    ['85,000', 8_500_000],
    ['13,920.43', 1_392_043],
    ['1.250.000', 125_000_000],
    ['1 250,5', 125_050],
    ['0,07', 7],
    ['1.10', 110],
    ['100.000.000,00', 10_000_000_000],
  ])('%s is %d kuruş', (text, minorUnits) => {
    expect(readAmount(text, PRICE_RULE)).toEqual({ kind: 'value', minorUnits });
  });

  test.each([
    ['0', 'tooSmall'],
    ['-5', 'tooSmall'],
    ['100.000.000,01', 'tooLarge'],
    ['0,125', 'tooFine'],
    ['12,3456', 'tooFine'],
    ['1250.000', 'tooFine'],
    ['1.250,000', 'tooFine'],
    ['1e3', 'notANumber'],
    ['1.25,0', 'notANumber'],
    ['12 TL', 'notANumber'],
    [' ', 'empty'],
  ])('%j is refused as %s', (text, kind) => {
    expect(readAmount(text, PRICE_RULE)).toEqual({ kind });
  });

  test('shipping may be 0, which is not empty', () => {
    expect(readAmount('0', CHARGE_RULE)).toEqual({ kind: 'value', minorUnits: 0 });
  });

  test('every amount comes back from its field unchanged, in either language', () => {
    fc.assert(
      fc.property(
        fc.oneof(prices, fc.integer({ min: 1, max: 200_000 })),
        fc.constantFrom(tr, en),
        (minorUnits, locale) => {
          expect(readAmount(amountFieldText(minorUnits, locale), PRICE_RULE)).toEqual({ kind: 'value', minorUnits });
        },
      ),
    );
  });

  test('amounts are shown to the kuruş, also past 2^53', () => {
    expect(moneyText(money(123_450, 'TRY'), tr)).toBe('1.234,50\u00a0TL');
    expect(moneyText(money(-5, 'EUR'), en)).toBe('−0.05\u00a0€');
    expect(moneyText(money(12_345_678_901_234_567_891n, 'USD'), en)).toBe('123,456,789,012,345,678.91\u00a0$');
  });

  test('discount chains', () => {
    expect(readDiscountChain('%40 + 5')).toEqual([40, 5]);
    expect(readDiscountChain('12,5')).toEqual([12.5]);
    expect(readDiscountChain('')).toEqual([]);
    for (const bad of ['40+', '40++5', 'abc', '1.000']) expect(readDiscountChain(bad)).toBeNull();
    expect(readDiscountChain(discountChainText([17.065, 2.5], tr))).toEqual([17.065, 2.5]);
    expect(chainedDiscountPct([40, 5])).toBeCloseTo(43, 9);
    expect(chainedDiscountPct([10, 5, 3])).toBeCloseTo(17.065, 9);
  });
});

describe('totals', () => {
  test('100,000.00 less 40+5 is 57,000.00, and 68,400.00 with 20 % VAT', () => {
    const listed = quote({ unitPrice: 10_000_000, discountsPct: [40, 5], vatPct: 20 });
    const amount = goodsAmount(listed, 1);
    expect([withoutVat(amount, listed), withVat(amount, listed)].map(minorOf)).toEqual([5_700_000n, 6_840_000n]);
  });

  test('a price with VAT included meets the same price with VAT on top, shipping too', () => {
    const onTop = quote({ unitPrice: 100_000, shipping: 10_000, vatPct: 20 });
    const included = quote({ unitPrice: 120_000, shipping: 12_000, vatPct: 20, vatIncluded: true });
    expect([onTop, included].map((one) => minorOf(quoteTotal(one, 3)))).toEqual([372_000n, 372_000n]);
    expect(minorOf(withoutVat(goodsAmount(included, 3), included))).toBe(300_000n);
    expect(mixesVatBases([onTop, included])).toBe(false);
    expect(mixesVatBases([onTop, quote()])).toBe(true);
  });

  test('fractional metres lose no kuruş', () => {
    expect(minorOf(goodsAmount(quote({ unitPrice: 1999 }), 71.67))).toBe(143_268n);
    // 1.005 × 100 is 100.49999999999999 in floating point.
    expect(minorOf(goodsAmount(quote({ unitPrice: 100 }), 1.005))).toBe(101n);
    expect(minorOf(quoteTotal(quote({ unitPrice: MAX_AMOUNT - 1, shipping: 1, vatPct: 1 }), 99_999.99))).toBe(
      rounded(rounded(9_999_999_999n * 9_999_999n, 100n) * 101n, 100n) + 1n,
    );
  });

  test('equal exact integer arithmetic', () => {
    const basisPoints = fc.integer({ min: 0, max: 9999 });
    const terms = fc.record({
      unitPrice: prices,
      shipping: fc.integer({ min: 0, max: MAX_AMOUNT }),
      thousandths: fc.integer({ min: 10, max: 100_000_000 }),
      discounts: fc.array(basisPoints, { maxLength: 4 }),
      vat: fc.option(basisPoints),
      vatIncluded: fc.boolean(),
    });
    fc.assert(
      fc.property(terms, ({ thousandths, discounts, vat, ...amounts }) => {
        const goods = rounded(
          discounts.reduce((over, off) => over * BigInt(10_000 - off), BigInt(amounts.unitPrice) * BigInt(thousandths)),
          1000n * 10_000n ** BigInt(discounts.length),
        );
        const gross = (net) => (vat === null || amounts.vatIncluded ? net : net + rounded(net * BigInt(vat), 10_000n));
        const given = quote({ ...amounts, discountsPct: discounts.map((off) => off / 100), vatPct: vat && vat / 100 });
        expect(minorOf(quoteTotal(given, thousandths / 1000))).toBe(gross(goods) + gross(BigInt(amounts.shipping)));
      }),
      { numRuns: 500 },
    );
  });
});

describe('currencies', () => {
  test('are never added', () => {
    expect(() => plus(money(1, 'TRY'), money(1, 'EUR'))).toThrow();
    expect(() => totalOf([money(1, 'TRY'), money(1, 'EUR')], 'TRY')).toThrow();
  });

  test('a rate serves both ways, exactly, and never through a third currency', () => {
    const rates = [euroAt(48.1234), { from: 'USD', to: 'TRY', rate: 41, date: '2027-01-06' }];
    expect(minorOf(exchanged(money(10_000, 'EUR'), 'TRY', rates))).toBe(481_234n);
    expect(minorOf(exchanged(money(481_234, 'TRY'), 'EUR', rates))).toBe(10_000n);
    expect(exchanged(money(100, 'EUR'), 'USD', rates)).toBeNull();
  });
});

describe('Compare', () => {
  const order = (rankings) =>
    rankings.map(({ currency, quotes }) => [
      currency,
      ...quotes.map((row) => `${row.rank} ${minorOf(row.comparable)}`),
    ]);

  test('acceptance 10: 1,100 with no shipping beats 1,000 + 200, until a third is needed', () => {
    const quotes = [quote({ shipping: 20_000 }), quote({ unitPrice: 110_000 })];
    const ranked = (quantity) => rankQuotes(quotes, quantity, 'TRY', []);
    expect(ranked(1)[0].quotes[0].quote).toBe(quotes[1]);
    expect(order(ranked(1))).toEqual([['TRY', '1 110000', '2 120000']]);
    expect(order(ranked(2))).toEqual([['TRY', '1 220000', '1 220000']]);
    expect(ranked(3)[0].quotes[0].quote).toBe(quotes[0]);
  });

  test('2,000 EUR and 90,000 TRY are ranked apart, and together at a typed rate of 50', () => {
    const quotes = [quote({ unitPrice: 200_000, currency: 'EUR' }), quote({ unitPrice: 9_000_000 })];
    expect(order(rankQuotes(quotes, 1, 'TRY', []))).toEqual([
      ['TRY', '1 9000000'],
      ['EUR', '1 200000'],
    ]);
    const together = rankQuotes(quotes, 1, 'TRY', [euroAt(50)]);
    expect(order(together)).toEqual([['TRY', '1 9000000', '2 10000000']]);
    expect(currencyOf(together[0].quotes[1].total)).toBe('EUR');
    expect(commonCurrency(quotes.slice(0, 1), 'TRY')).toBe('EUR');
  });

  test('stock and expiry are marked and change no order', () => {
    const risky = quote({ stockQty: 0, validUntil: '2027-01-05' });
    expect(rankQuotes([quote({ unitPrice: 100_001, stockQty: 9 }), risky], 4, 'TRY', [])[0].quotes[0].quote).toBe(
      risky,
    );
    expect([null, 0, 3, 4].map((stockQty) => stockOf(quote({ stockQty }), 4))).toEqual([
      'unknown',
      'short',
      'short',
      'enough',
    ]);
    expect(['2027-01-05', '2027-01-06'].map((today) => isExpired(risky, today))).toEqual([false, true]);
  });
});

describe('schemas', () => {
  const valid = (schema, value) => schema.isValidSync(value, { strict: true });

  test('take a plain quote and a full one', () => {
    expect(valid(quoteSchema, quote())).toBe(true);
    const full = { discountsPct: [40, 5], vatPct: 0, stockQty: 0, stockDate: '2028-02-29', unitPrice: MAX_AMOUNT };
    expect(valid(quoteSchema, quote(full))).toBe(true);
    expect(valid(productSchema, product({ nominalValue: 51_600, unit: 'kcalH' }))).toBe(true);
  });

  test.each([
    { unitPrice: '1.000' },
    { unitPrice: 19.99 },
    { unitPrice: 0 },
    { unitPrice: MAX_AMOUNT + 1 },
    { shipping: -1 },
    { shipping: Infinity },
    { supplier: ' ' },
    { currency: 'XYZ' },
    { discountsPct: [100] },
    { discountsPct: [1, 1, 1, 1, 1] },
    { stockQty: 1.5 },
    { stockDate: '2027-02-30' },
    { validUntil: '2027-13-01' },
    { validUntil: '2027-01-06T00:00:00Z' },
  ])('refuse a quote with %j', (changes) => {
    expect(valid(quoteSchema, quote(changes))).toBe(false);
  });
});
