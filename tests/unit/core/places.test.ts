import { findPlace, PLACES, searchPlaces } from '@/core/data/places';

test('holds all 81 provinces in Turkish order, and 87 districts', () => {
  const names = PLACES.filter(({ district }) => district === null).map(({ provinceName }) => provinceName);
  expect(new Set(names).size).toBe(81);
  expect(PLACES).toHaveLength(81 + 87);
  expect(names.slice(names.indexOf('Hatay'), names.indexOf('Hatay') + 5)).toEqual([
    'Hatay',
    'Iğdır',
    'Isparta',
    'İstanbul',
    'İzmir',
  ]);
});

test.each([
  ['izmir', 'İzmir'],
  ['IZMIR', 'İzmir'],
  ['İZMİR', 'İzmir'],
  ['isparta', 'Isparta'],
  ['ısparta', 'Isparta'],
  ['igdir', 'Iğdır'],
  ['sanliurfa', 'Şanlıurfa'],
  ['afyon', 'Afyonkarahisar'],
  ['mus', 'Muş'],
  [' 6 ', 'Ankara'],
])('%s finds %s first', (query, provinceName) => {
  expect(searchPlaces(query)[0]).toMatchObject({ provinceName, district: null });
});

test('a colder district never borrows its province’s temperature', () => {
  const temperature = (provinceCode, district) => findPlace({ provinceCode, district }).designOutdoorC;
  expect(temperature('07', 'Korkuteli')).toBeNull();
  // Colder on the 2024 map only.
  expect(temperature('06', 'Kızılcahamam')).toBeNull();
  expect(temperature('10', 'Bandırma')).toBe(-6);
  expect(temperature('48', 'Bodrum')).toBe(temperature('48', null));
});
