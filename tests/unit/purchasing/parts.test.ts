import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { findEquipment } from '@/core/design/plant/equipment';
import { writeProjectFile } from '@/core/files/projectFile';
import { projectSchema } from '@/core/project/projectSchema';
import { EMPTY_BOOK } from '@/core/purchasing/book';
import { addOwnLine, editLine, removeOwnLine, setPlantRoomOnly, setWaste } from '@/core/purchasing/edits';
import { allPartsOf, partsOf } from '@/core/purchasing/parts';
import { productSchema } from '@/core/purchasing/product';
import { fitOf, followProduct, tie, tieForPrice } from '@/core/purchasing/ties';
import { productLike } from '@/features/parts/productLike';
import { createLocale } from '@/i18n/locale';
import { partText } from '@/i18n/parts';

import { product } from '../../support/book';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { erzurumRetrofit } from '../../support/threeJobs';

const ankara = block({ floors: 8, flats: 3, tankEnabled: true });
const parts = (project) => partsOf(project, designOf(project));
const part = (project, key) => allPartsOf(project, designOf(project)).find((line) => line.key === key);
const equipment = (project, key) => findEquipment(designOf(project).equipment, key);
const count = (project, kind, weight = () => 1) =>
  parts(project).reduce((sum, line) => sum + (line.kind === kind ? line.quantity * weight(line) : 0), 0);
const edited = (project, ...edits) => edits.reduce((sofar, edit) => edit(sofar), project);
const en = createLocale('en');

describe('the parts list', () => {
  test('of the Ankara block has its plant, with the diagram’s tags', () => {
    const shown = (key) => [part(ankara, key).tag, part(ankara, key).quantity, part(ankara, key).specs[0].value];
    // 179.2 kW takes 4 × 60; 72 people take 3,600 L.
    expect(shown('boiler')).toEqual(['K1–K4', 4, 60]);
    expect(shown('tank')).toEqual(['B1–B2', 2, 2000]);
    // 60 kW × 0.86 ÷ 20 K = 2.58 m³/h, rounded up.
    expect(shown('pump:boiler')).toEqual([equipment(ankara, 'pump:boiler').tag, 4, 2.6]);
    expect(parts(ankara).map(({ key }) => key)).toEqual(
      expect.arrayContaining(['separator', 'expansion:main', 'pump:ufh']),
    );
    expect(part(ankara, 'heatExchanger')).toBeUndefined();
    expect(['heatMeter', 'balancing', 'strainer'].map((kind) => count(ankara, kind))).toEqual([24, 24, 24]);
    expect(count(ankara, 'floorManifold', ({ params }) => params.ports)).toBe(designOf(ankara).emitters.ufh.terminals);
  });

  test('of a retrofit has an exchanger, and a valve set for each radiator', () => {
    const retrofit = block({ ufhEnabled: false, radiatorsEnabled: true, exchangerEnabled: true });
    const keys = parts(retrofit).map(({ kind }) => kind);
    expect(keys).toEqual(expect.arrayContaining(['heatExchanger', 'pump:radiators', 'radiatorManifold']));
    expect(keys.filter((kind) => ['separator', 'floorPipe', 'tank'].includes(kind))).toEqual([]);
    expect(count(retrofit, 'radiator')).toBe(designOf(retrofit).emitters.radiators.terminals);
    expect(count(retrofit, 'radiatorValves')).toBe(count(retrofit, 'radiator'));
  });

  test('of the plant room alone has its equipment and its pumps’ valves, whatever the building’s pipes become', () => {
    const flue = addOwnLine({ name: 'Baca', category: 'other', quantity: 1, unit: 'set' });
    const project = edited(erzurumRetrofit(), flue, setPlantRoomOnly(true));
    const kinds = (of) => [...new Set(parts(of).map(({ kind }) => kind))];
    expect(kinds(project)).toEqual([
      ...['boiler', 'pump:boiler', 'pump:radiators', 'expansion:boiler', 'expansion:primary', 'expansion:main'],
      ...['heatExchanger', 'safetyValve:boiler', 'safetyValve:secondary', 'shutOff', 'checkValve', 'own'],
    ]);
    // Five boiler pumps and the radiators' own.
    expect([count(project, 'shutOff'), count(project, 'checkValve')]).toEqual([12, 6]);
    expect(kinds({ ...project, insulation: 'old' })).toEqual(kinds(project));
    expect(parts(setPlantRoomOnly(false)(project))).toEqual(parts(flue(erzurumRetrofit())));
    expect(readProject(writeProjectFile(project))).toEqual(project);
  });

  test('of a tall building names the pressure that its parts must stand', () => {
    const ratings = (project, kinds) =>
      kinds.map((kind) => {
        const { specs } = parts(project).find((line) => line.kind === kind);
        return specs.find(({ label }) => label === 'standsAtLeast')?.figure.value ?? null;
      });
    const kinds = ['boiler', 'pump:boiler', 'heatExchanger', 'pump:ufh', 'floorManifold', 'floorPipe', 'heatMeter'];
    // 20 floors over a basement are 58.8 m: a pre-charge of 6.08 bar, and so a 10 bar valve behind the exchanger.
    const tower = block({ floors: 20, exchangerEnabled: true });
    expect(ratings(tower, kinds)).toEqual([3, null, 10, 10, 10, 10, 10]);
    // From the roof, the ground floor has 56 m of water on top of a 3 bar valve.
    const fromRoof = { ...tower, network: { ...tower.network, plantRoom: 'roof' } };
    expect(ratings(fromRoof, kinds)).toEqual([3, null, null, null, 10, 10, 10]);
    expect(ratings(block({ exchangerEnabled: true }), kinds)).toEqual([3, null, null, null, null, null, null]);
  });

  test('adds the waste allowance to pipe and to nothing else', () => {
    const laidM = designOf(ankara).emitters.ufh.lengthM;
    const [none, tenth] = [0, 10].map((pct) => setWaste(pct)(ankara));
    for (const [project, factor] of [
      [none, 1],
      [ankara, 1.05],
      [tenth, 1.1],
    ]) {
      const spareM = count(project, 'floorPipe') - laidM * factor;
      expect(spareM > -1e-6 && spareM < 1).toBe(true);
    }
    const others = (project) => parts(project).filter(({ category }) => category !== 'pipe');
    expect(others(tenth)).toEqual(others(none));
  });

  test('keeps a tank that cannot be sized yet, so that it is not forgotten', () => {
    const unknown = { ...ankara, apartments: ankara.apartments.map((flat) => ({ ...flat, occupants: null })) };
    expect(part(unknown, 'tank').quantity).toBe(1);
    expect(partText(part(unknown, 'tank'), en).name).toBe('Hot-water tank');
  });

  test('keeps the user’s edits through changes to the design', () => {
    const flue = { name: 'Baca seti', category: 'boiler', quantity: 1, unit: 'set' };
    const mine = edited(
      ankara,
      editLine('pump:boiler', { struck: true }),
      editLine('tank', { quantity: 3 }),
      addOwnLine(flue),
    );
    const without = { ...mine, tankEnabled: false, insulation: 'none' };
    expect(part(without, 'tank')).toBeUndefined();
    expect(parts(without).some(({ key }) => key === 'pump:boiler')).toBe(false);
    expect(
      parts(without)
        .slice(0, 2)
        .map(({ key }) => key),
    ).toEqual(['boiler', 'own:o1']);
    expect(part({ ...without, tankEnabled: true }, 'tank')).toMatchObject({ quantity: 3, calculated: 2 });
    expect(projectSchema.isValidSync(mine, { strict: true })).toBe(true);
  });

  test('a new own line inherits nothing from a deleted one', () => {
    const own = { name: 'Baca', category: 'other', quantity: 1, unit: 'piece' };
    const again = edited(ankara, addOwnLine(own, { struck: true }), removeOwnLine({ id: 'o1' }), addOwnLine(own));
    expect(again.purchasing.edits).toEqual({});
  });
});

describe('a tied product', () => {
  const tied = (project, lineKey, changes) => {
    const mine = product(changes);
    const result = tie({ lineKey, product: mine })(project);
    return { project: result, product: mine, fit: fitOf(part(result, lineKey), mine, designOf(result)) };
  };

  test('sets the assigned capacity, from any unit', () => {
    const { project, fit } = tied(ankara, 'boiler', { nominalValue: 86_000, unit: 'kcalH' });
    expect(designOf(project).boilers.unitKw.value).toBeCloseTo(100, 9);
    expect([part(project, 'boiler').quantity, fit]).toEqual([2, 'fits']);
    expect(tied(ankara, 'tank', { nominalValue: 1.5, unit: 'm3' }).project.tankLitreOverride).toBe(1500);
    expect(
      equipment(tied(ankara, 'mixer:ufh', { nominalValue: 160, unit: 'm3h' }).project, 'mixer:ufh').figures.kvs.value,
    ).toBe(160);
  });

  test('that is a smaller boiler raises the count, and falls short only at a typed count', () => {
    const small = { nominalValue: 24, unit: 'kW' };
    const { project, fit } = tied(ankara, 'boiler', small);
    // 179.2 kW × 1.1 ÷ 24 kW is 8.2.
    expect([part(project, 'boiler').quantity, part(project, 'pump:boiler').quantity, fit]).toEqual([9, 9, 'fits']);
    expect(tied({ ...ankara, boilerCountOverride: 4 }, 'boiler', small).fit).toBe('undersized');
  });

  test.each([
    // The floor needs 179.2 kW × 0.86 ÷ 7 K = 22 m³/h.
    ['pump:ufh', { nominalValue: 300, unit: 'Lmin', headM: 12 }],
    ['pump:ufh', { nominalValue: 25, unit: 'm3h', headM: 1 }],
    ['expansion:main', { nominalValue: 24, unit: 'L' }],
  ])('that is too small for %s is a warning in the design', (key, changes) => {
    const { project, fit } = tied(ankara, key, changes);
    expect([equipment(ankara, key).status, equipment(project, key).status, fit]).toEqual([
      'ok',
      'warning',
      'undersized',
    ]);
  });

  test.each([{ nominalValue: null }, { nominalValue: 60, unit: 'L' }, { nominalValue: 1e9, unit: 'kW' }])(
    'with %j assigns nothing, and is not called fit',
    (changes) => {
      const { project, fit } = tied(ankara, 'boiler', changes);
      expect([project.boilerKwOverride, fit]).toEqual([null, 'unchecked']);
    },
  );

  test('is followed when edited, lets go when untied, and is noticed when the design leaves it', () => {
    const first = tied(ankara, 'boiler', { nominalValue: 100 });
    const bigger = { ...first.product, nominalValue: 125 };
    expect(followProduct(first.product, bigger)(first.project).boilerKwOverride).toBe(125);
    expect(tie({ lineKey: 'boiler', product: null, previous: first.product })(first.project)).toEqual(ankara);
    const retyped = { ...first.project, boilerKwOverride: 60 };
    expect(fitOf(part(retyped, 'boiler'), first.product, designOf(retyped))).toBe('differs');
    expect(tie({ lineKey: 'boiler', product: null, previous: first.product })(retyped).boilerKwOverride).toBe(60);
  });

  test('that only carries an offer’s price pins no size, and is flagged once the building outgrows it', () => {
    const pump = productLike(part(ankara, 'pump:ufh'), designOf(ankara), EMPTY_BOOK, en, 'p1');
    const colder = { ...tieForPrice({ lineKey: 'pump:ufh', product: pump })(ankara), insulation: 'none' };
    expect(colder.plant).toBe(ankara.plant);
    expect(part(colder, 'pump:ufh').productId).toBe('p1');
    expect(fitOf(part(colder, 'pump:ufh'), pump, designOf(colder))).toBe('undersized');
  });

  test('made from its line is valid, fits, and changes no line of any building', () => {
    const buildings = fc.record({
      floors: fc.integer({ min: 1, max: 40 }),
      flats: fc.integer({ min: 1, max: 12 }),
      areaM2: fc.integer({ min: 30, max: 300 }),
      insulation: fc.constantFrom('none', 'old', 'current'),
      ...Object.fromEntries(
        ['cascade', 'ufh', 'radiators', 'tank', 'exchanger'].map((name) => [`${name}Enabled`, fc.boolean()]),
      ),
    });
    fc.assert(
      fc.property(buildings, (facts) => {
        const project = block(facts);
        const before = parts(project);
        const ties = before.map((line, index) => ({
          lineKey: line.key,
          product: productLike(line, designOf(project), EMPTY_BOOK, en, `p${index}`),
        }));
        const after = tie(...ties)(project);
        expect(new Set(before.map(({ key }) => key)).size).toBe(before.length);
        expect(before.map((line) => partText(line, en).title).join()).not.toMatch(/NaN|undefined|[{}]/);
        expect(ties.filter((one) => !productSchema.isValidSync(one.product, { strict: true }))).toEqual([]);
        expect(parts(after).map((line) => ({ ...line, productId: null }))).toEqual(before);
        expect(
          parts(after).filter((line, index) => fitOf(line, ties[index].product, designOf(after)) !== 'fits'),
        ).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });
});
