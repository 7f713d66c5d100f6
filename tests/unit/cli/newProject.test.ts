import { plumbcalc } from '../../support/cli';

const create = (changes = {}) => {
  const options = { province: '06', floors: '3', flats: '2', area: '100', insulation: 'current', ...changes };
  return plumbcalc(['new', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])]);
};
const designed = (changes) => JSON.parse(plumbcalc(['design', '-', '--json'], create(changes).stdout).stdout);

test('new, then design, gives 44.8 kW and 1 × 60', () => {
  expect(designed({})).toMatchObject({
    loadKw: expect.closeTo(44.8, 9),
    boilers: { count: 1, unitKw: 60 },
    tank: null,
  });
});

test('takes places and numbers as people type them', () => {
  expect(designed({ province: 'IZMIR', area: '100,5' }).loadKw).toBeCloseTo((603 * 75 * 20) / 30_000, 9);
  expect(designed({ province: 'antalya', district: 'korkuteli', outdoor: '-10' }).loadKw).toBeCloseTo(42, 9);
});

test.each([
  [{ province: '82' }, /no such place/],
  [{ province: 'kara' }, /several places/],
  [{ floors: '101' }, /--floors.*1 to 100/],
  [{ area: '1.000' }, /1000 or 1\?/],
  [{ insulation: 'good' }, /none, old, current/],
  [{ province: '07', district: 'Korkuteli' }, /--outdoor/],
])('%j exits with one clear line', (changes, message) => {
  const { status, stdout, stderr } = create(changes);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
});
