import fc from 'fast-check';

import { updateById } from '@/core/lists';
import { DEFAULT_BASIS, withoutSize, withSizes } from '@/core/project/basis';
import { evenBlock, removedWithOwnData, reshape, shapeOf } from '@/core/project/building';
import { inconsistencyOf } from '@/core/project/projectSchema';
import { answersOf, readAreas, readShape, unitsOf } from '@/features/wizard/answers';
import { createLocale } from '@/i18n/locale';

import { block } from '../../support/projects';

const AREAS = { flat: 100, shop: 200, house: 240 };
const floor = fc.record({ flats: fc.nat(4), shops: fc.nat(2) }).filter(({ flats, shops }) => flats + shops > 0);
const shapes = fc.oneof(
  fc.array(floor, { minLength: 1, maxLength: 6 }).map((floors) => ({ kind: 'block', floors })),
  fc.integer({ min: 1, max: 6 }).map((storeys) => ({ kind: 'house', storeys })),
);

test('a flat keeps its data when floors and flats are added around it', () => {
  const before = updateById(block().apartments, 'u3', { areaM2: 150, occupants: 5 });
  const after = reshape(before, evenBlock(4, 3), AREAS);
  expect(after).toHaveLength(12);
  expect(after.find(({ id }) => id === 'u3')).toMatchObject({ floor: 1, number: 4, areaM2: 150, occupants: 5 });
  expect(removedWithOwnData(before, after)).toEqual([]);
});

test('only removed flats with data of their own are asked about', () => {
  const before = updateById(block().apartments, 'u6', { occupants: 5 });
  expect(removedWithOwnData(before, reshape(before, evenBlock(1, 2), AREAS)).map(({ id }) => id)).toEqual(['u6']);
});

test('any change of shape gives a consistent building of that shape', () => {
  fc.assert(
    fc.property(shapes, shapes, (first, second) => {
      const apartments = reshape(reshape([], first, AREAS), second, AREAS);
      expect(shapeOf(apartments)).toEqual(second);
      expect(inconsistencyOf(block({ apartments }))).toBeNull();
    }),
  );
});

test('going through the wizard again without a change keeps every unit as it was', () => {
  const areas = fc.array(fc.constantFrom(100, 100.125, 87.5, 1250), { minLength: 1 });
  fc.assert(
    fc.property(shapes, areas, fc.constantFrom('tr', 'en'), (shape, areasM2, language) => {
      const apartments = reshape([], shape, AREAS).map((unit, index) => ({
        ...unit,
        areaM2: areasM2[index % areasM2.length],
      }));
      const answers = answersOf(block({ apartments }), createLocale(language));
      expect(readAreas(answers, unitsOf(readShape(answers).value, apartments)).value).toEqual(apartments);
    }),
  );
});

test('a capacity list stays sorted, without repeats, and never empty', () => {
  expect(withSizes(DEFAULT_BASIS, 'boilerSizesKw', [24, 45, 100]).boilerSizesKw).toEqual([24, 35, 45, 60, 100]);
  const emptied = [35, 45, 60].reduce((basis, size) => withoutSize(basis, 'boilerSizesKw', size), DEFAULT_BASIS);
  expect(emptied.boilerSizesKw).toEqual([60]);
});
