import fc from 'fast-check';

import { NEW_PRICING } from '@/core/project/purchasing';
import { priceForClient } from '@/core/purchasing/clientOffer';
import { currencyOf, minorOf } from '@/core/purchasing/money';
import { compareOffers, planOf } from '@/core/purchasing/offers';
import { cheapestSplit } from '@/core/purchasing/split';

import { euroAt, line, quote } from '../../support/book';

/** `prices` is by product, in whole lira or euros. */
const offer = (supplier, shipping, prices, terms = {}) =>
  Object.entries(prices).map(([productId, price]) =>
    quote({ supplier, productId, unitPrice: Math.round(price * 100), shipping: shipping * 100, ...terms }),
  );
const compare = (lines, quotes, rates = []) => compareOffers(lines, { products: [], quotes }, 'TRY', rates);
const lira = (amount) => Number(minorOf(amount)) / 100;
const bought = ({ orders }) =>
  Object.fromEntries(
    orders.map(({ supplier, purchases }) => [supplier, purchases.map((one) => one.line.key).join('')]),
  );
const ABC = [line('a'), line('b'), line('c')];

describe('the cheapest split', () => {
  const costOf = (bids, shipping, supplierOfLine) =>
    [...new Set(supplierOfLine)].reduce((sum, supplier) => sum + shipping[supplier], 0n) +
    bids.reduce((sum, row, index) => sum + row.find(({ supplier }) => supplier === supplierOfLine[index]).cost, 0n);
  const least = (values) => values.reduce((a, b) => (b < a ? b : a));
  const cases = (maxSuppliers, maxLines) =>
    fc
      .record({
        count: fc.integer({ min: 1, max: maxSuppliers }),
        // Small ranges make ties; the largest passes what a float can hold.
        range: fc.constantFrom(3n, 100n, 10n ** 18n),
        dearest: fc.constantFrom(0n, 4n, 60n, 400n, 10n ** 13n),
      })
      .chain(({ count, range, dearest }) => {
        const row = fc
          .array(fc.option(fc.bigInt(10n ** 17n, 10n ** 17n + range)), { minLength: count, maxLength: count })
          .map((costs) => costs.flatMap((cost, supplier) => (cost === null ? [] : [{ supplier, cost }])))
          .filter((bids) => bids.length > 0);
        const shipping = fc.array(fc.bigInt(0n, dearest), { minLength: count, maxLength: count });
        return fc.tuple(fc.array(row, { maxLength: maxLines, size: 'max' }), shipping);
      });

  test('equals brute force over every assignment of lines', () => {
    fc.assert(
      fc.property(cases(4, 5), ([bids, shipping]) => {
        const all = bids.reduce(
          (sofar, row) => sofar.flatMap((start) => row.map((bid) => [...start, bid.supplier])),
          [[]],
        );
        const { supplierOfLine, exact } = cheapestSplit(bids, shipping);
        expect(exact).toBe(true);
        expect(costOf(bids, shipping, supplierOfLine)).toBe(least(all.map((one) => costOf(bids, shipping, one))));
      }),
      { numRuns: 400 },
    );
  });

  test('equals brute force over every set of up to nine suppliers', () => {
    fc.assert(
      fc.property(cases(9, 20), ([bids, shipping]) => {
        const totals = [];
        for (let set = 0; set < 2 ** shipping.length; set++) {
          const within = bids.map((row) => row.filter(({ supplier }) => set & (1 << supplier)).map(({ cost }) => cost));
          if (within.some((costs) => costs.length === 0)) continue;
          const charges = shipping.filter((_, supplier) => set & (1 << supplier));
          totals.push([...charges, ...within.map(least)].reduce((a, b) => a + b, 0n));
        }
        expect(costOf(bids, shipping, cheapestSplit(bids, shipping).supplierOfLine)).toBe(least(totals));
      }),
      { numRuns: 300 },
    );
  });

  test('says so when it is cut short, and still buys every line', () => {
    let seed = 7;
    const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
    const shipping = Array.from({ length: 60 }, () => 900n);
    const bids = Array.from({ length: 40 }, () =>
      shipping.map((_, supplier) => ({ supplier, cost: BigInt(random(1000)) })),
    );
    const { supplierOfLine, exact } = cheapestSplit(bids, shipping);
    expect(exact).toBe(false);
    expect(supplierOfLine.filter(Number.isInteger)).toHaveLength(40);
  });
});

describe('offers', () => {
  test('the split is not greedy, and counts shipping once', () => {
    // Line by line, A is cheapest for a and B for b, and adding either to C saves less than C's shipping costs.
    const quotes = [
      ...offer('A', 30, { a: 100, c: 110 }),
      ...offer('B', 30, { b: 100, c: 120 }),
      ...offer('C', 40, { a: 125, b: 125, c: 100 }),
    ];
    const { offers, bestSingle, split } = compare(ABC, quotes);
    expect(offers.map((one) => [one.supplier, lira(one.order.total), one.lacking.map(({ key }) => key)])).toEqual([
      ['C', 390, []],
      ['A', 240, ['b']],
      ['B', 250, ['a']],
    ]);
    expect(bestSingle.supplier).toBe('C');
    expect([bought(split), lira(split.total)]).toEqual([{ A: 'ac', B: 'b' }, 370]);
  });

  test('a supplier who lacks a line is never the best single one, and an unpriced line is named', () => {
    const { bestSingle, split } = compare(ABC, [...offer('A', 0, { a: 1 }), ...offer('B', 0, { b: 2 })]);
    expect(bestSingle).toBeNull();
    expect([lira(split.total), split.unpriced]).toEqual([3, [ABC[2]]]);
  });

  test('euros stay out until a rate is typed', () => {
    const quotes = [...offer('A', 0, { a: 90_000 }), ...offer('E', 10, { a: 1700, b: 100 }, { currency: 'EUR' })];
    const without = compare(ABC, quotes);
    const [foreign] = without.offers[1].withoutRate;
    expect([currencyOf(foreign.total), lira(foreign.total), without.offers[1].order]).toEqual(['EUR', 1810, null]);
    expect([bought(without.split), without.split.unpriced.length]).toEqual([{ A: 'a' }, 2]);
    const { split } = compare(ABC, quotes, [euroAt(50)]);
    expect([bought(split), lira(split.total)]).toEqual([{ E: 'ab' }, 90_500]);
  });

  test('spellings of a supplier are one; its newest quote and its highest shipping count', () => {
    const quotes = [
      ...offer('IŞIK  Tesisat', 99, { a: 5 }),
      ...offer('isik tesisat', 20, { b: 1 }),
      ...offer('Işık Tesisat', 10, { a: 7 }),
    ];
    const { offers } = compare(ABC, quotes);
    expect(offers.map(({ supplier, order }) => [supplier, lira(order.total)])).toEqual([['Işık Tesisat', 28]]);
  });

  test('stock is held against all the lines that share a product', () => {
    const lines = [line('a', 2, 'pump'), line('b', 2, 'pump')];
    const stocks = (stockQty) =>
      compare(lines, offer('A', 0, { pump: 1 }, { stockQty })).split.orders[0].purchases.map(({ stock }) => stock);
    expect([stocks(3), stocks(4)]).toEqual([
      ['short', 'short'],
      ['enough', 'enough'],
    ]);
  });

  test('a favoured supplier gets all that it offers, and the rest comes from the others', () => {
    const comparison = compare(ABC, [...offer('A', 5, { a: 50, b: 50 }), ...offer('B', 5, { a: 1, b: 1, c: 1 })]);
    const plan = planOf(comparison, comparison.offers[1]);
    expect([bought(plan), lira(plan.total)]).toEqual([{ A: 'ab', B: 'c' }, 111]);
  });
});

describe('the client’s price', () => {
  const price = (lines, quotes, pricing) =>
    priceForClient(lines, compare(lines, quotes, pricing.rates).split, { ...NEW_PRICING, ...pricing });

  test('is cost without VAT, plus labour, marked up, plus VAT', () => {
    const lines = [line('a', 4), line('b', 2), line('c')];
    const quotes = [
      ...offer('A', 1200, { a: 120_000 }, { vatPct: 20, vatIncluded: true }),
      ...offer('E', 0, { b: 1000 }, { currency: 'EUR', discountsPct: [40, 5], vatPct: 20 }),
    ];
    const rates = [euroAt(50), { from: 'USD', to: 'TRY', rate: 40, date: '2027-01-06' }];
    const { offer: sold, costing } = price(lines, quotes, {
      rates,
      marginPct: 10,
      labour: { amount: 4_200_000, currency: 'TRY' },
    });
    // 400,000 + 1,000 + 57,000 of materials and 42,000 of labour.
    expect(Object.values(costing).map(lira)).toEqual([458_000, 42_000, 50_000, 0]);
    expect(sold.lines.map(({ unitPrice }) => lira(unitPrice))).toEqual([110_000, 31_350]);
    expect([sold.shipping, sold.labour, sold.subtotal, sold.vat, sold.total].map(lira)).toEqual([
      1100, 46_200, 550_000, 110_000, 660_000,
    ]);
    expect([sold.unpriced, sold.rates]).toEqual([[lines[2]], [euroAt(50)]]);
  });

  test('shows no purchase price before a margin is typed', () => {
    const { offer: sold } = price([line('a')], offer('A', 0, { a: 100 }), { rates: [] });
    expect(lira(sold.lines[0].unitPrice)).toBe(115);
  });

  test('leaves out labour in a currency that has no rate, and says so', () => {
    const { offer: sold } = price([line('a')], offer('A', 0, { a: 100 }), {
      rates: [],
      marginPct: 0,
      labour: { amount: 5000, currency: 'EUR' },
    });
    expect([sold.labour, lira(sold.subtotal)]).toEqual([null, 100]);
  });

  test('adds up to the kuruş, on the client’s paper and on the contractor’s', () => {
    const rows = fc.array(fc.tuple(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 1, max: 1e7 })), {
      minLength: 1,
    });
    fc.assert(
      fc.property(rows, fc.integer({ min: 0, max: 10_000 }), (given, margin) => {
        const lines = given.map(([hundredths], index) => line(`l${index}`, hundredths / 100));
        const quotes = given.map(([, unitPrice], index) => quote({ productId: `l${index}`, unitPrice, shipping: 333 }));
        const { offer: sold, costing } = price(lines, quotes, { rates: [], marginPct: margin / 100 });
        const sum = (amounts) => amounts.reduce((total, amount) => total + minorOf(amount), 0n);
        const checked = sold.lines.map(
          ({ unitPrice }, index) => (minorOf(unitPrice) * BigInt(given[index][0]) + 50n) / 100n,
        );
        expect(sold.lines.map(({ amount }) => minorOf(amount))).toEqual(checked);
        expect(sum([...sold.lines.map(({ amount }) => amount), sold.shipping, sold.labour])).toBe(
          minorOf(sold.subtotal),
        );
        expect(sum(Object.values(costing))).toBe(minorOf(sold.subtotal));
        expect(sum([sold.subtotal, sold.vat])).toBe(minorOf(sold.total));
      }),
    );
  });
});

test('the client’s offer names a rate that only its shipping rests on', () => {
  const lines = [line('a'), line('b')];
  const quotes = [
    ...offer('A', 0, { a: 100 }),
    ...offer('A', 1, { b: 100 }, { currency: 'EUR' }),
    ...offer('B', 0, { b: 100 }),
  ];
  const rates = [euroAt(50)];
  const { split } = compare(lines, quotes, rates);
  const { shipping, rates: named } = priceForClient(lines, split, { ...NEW_PRICING, rates, marginPct: 0 }).offer;
  expect([bought(split), lira(shipping), named]).toEqual([{ A: 'a', B: 'b' }, 50, rates]);
});
