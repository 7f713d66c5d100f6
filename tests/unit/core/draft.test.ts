import fc from 'fast-check';

import { PLACES } from '@/core/data/places';
import { boilerSteps } from '@/core/design/boilers';
import { compareInsulation, designDraft } from '@/core/design/draft';
import { tankSteps } from '@/core/design/tank';
import { DEFAULT_BASIS, INSULATION_LEVELS } from '@/core/project/basis';
import { withOccupants } from '@/core/project/building';
import { projectSchema } from '@/core/project/projectSchema';

import { block } from '../../support/projects';
import { expectStepsToHold } from '../../support/steps';
import { withRooms, withSettings } from '../rooms/support';

const boilersOf = (project) => {
  const { count, unitKw } = designDraft(project).boilers;
  return [count.value, unitKw.value];
};
const findingsOf = (project) => {
  const draft = designDraft(project);
  return [...draft.boilers.findings, ...draft.tankFindings];
};
const finding = (project, code) => findingsOf(project).find((found) => found.code === code);
const withList = (boilerSizesKw) => ({ ...DEFAULT_BASIS, boilerSizesKw });
const withPeople = (people, changes = {}) => {
  const project = block({ floors: 1, flats: 1, tankEnabled: true, ...changes });
  return { ...project, apartments: withOccupants(project.apartments, people) };
};

describe('load', () => {
  test('Ankara, 6 × 100 m², current: 7.467 kW a flat, 44.8 kW, 1 × 60', () => {
    const { loads, climate } = designDraft(block());
    expect(climate).toMatchObject({ outdoorC: -12, indoorC: 20, factorWm2: 70 });
    expect(loads.flatsW).toEqual(Array(6).fill(expect.closeTo(7466.667, 2)));
    expect(loads.loadKw.value).toBeCloseTo(44.8, 9);
    expect(boilersOf(block())).toEqual([1, 60]);
  });

  test('typed temperatures and a district’s own zone change it', () => {
    expect(designDraft(block({ outdoorOverrideC: 0, indoorTempC: 24 })).loads.loadKw.value).toBeCloseTo(33.6, 9);
    const bodrum = designDraft(block({ provinceCode: '48', district: 'Bodrum', insulation: 'old' }));
    expect(bodrum.climate.factorWm2).toBe(95);
  });

  test('what if sets typed values aside', () => {
    const levels = compareInsulation(block({ loadOverrideKw: 500, boilerCountOverride: 9 }));
    expect(levels.map(({ draft }) => draft.loads.loadKw.value)).toEqual(
      [86.4, 51.2, 44.8].map((kw) => expect.closeTo(kw, 9)),
    );
    expect(levels.map(({ draft }) => draft.boilers.totalKw)).toEqual([120, 60, 60]);
  });

  test('what if takes typed room losses along with the factor', () => {
    const surveyed = withRooms(block({ insulation: 'none' }), { areaM2: 100, heatLossW: 13_500 });
    // The factors are 135, 80 and 70 W/m².
    expect(compareInsulation(surveyed).map(({ draft }) => draft.loads.flatsW[0])).toEqual(
      [13_500, 8000, 7000].map((watts) => expect.closeTo(watts, 6)),
    );
  });

  test('what if insulates a typed wall, and keeps windows that are already better', () => {
    const typed = (insulation, emitters) => withSettings(block({ insulation }), emitters);
    const uValues = (project) =>
      compareInsulation(project).map(({ draft: { loads } }) => [loads.basis.wallUWm2K, loads.basis.windowUWm2K]);
    expect(uValues(typed('none', { wallUWm2K: 1.8, windowUWm2K: 1.4 }))).toEqual([
      [1.8, 1.4],
      [0.5, 1.4],
      [0.35, 1.4],
    ]);
    expect(uValues(typed('current', { wallUWm2K: 0.2 }))).toEqual([
      [1.31, 2.7],
      [0.5, 2.6],
      [0.2, 1.8],
    ]);
  });
});

describe('boilers', () => {
  test.each([
    [54.5, [35, 45, 60], [1, 60]],
    [55, [35, 45, 60], [2, 35]],
    [70, [35, 45, 60], [2, 45]],
    [115, [35, 45, 60], [3, 45]],
    [179.2, [35, 45, 60], [4, 60]],
    [50, [35, 55, 60], [1, 55]],
    [100, [35, 55, 60], [2, 55]],
  ])('%s kW from %j is %j', (loadOverrideKw, list, expected) => {
    expect(boilersOf(block({ loadOverrideKw, basis: withList(list) }))).toEqual(expected);
  });

  test('with one half overridden, the other follows', () => {
    expect(boilersOf(block({ loadOverrideKw: 70, boilerCountOverride: 3 }))).toEqual([3, 35]);
    expect(boilersOf(block({ loadOverrideKw: 70, boilerKwOverride: 24 }))).toEqual([4, 24]);
  });

  test('1 × 35 kW on 70 kW warns by how much, and its cure ends the warning', () => {
    const project = block({ loadOverrideKw: 70, boilerCountOverride: 1, boilerKwOverride: 35 });
    const short = finding(project, 'boilersShort');
    expect(short).toMatchObject({ severity: 'warning', params: { short: { value: 35 } } });
    expect(findingsOf(short.cures[0].apply(project))).toEqual([]);
  });

  test('offers the smaller count where it still covers the load', () => {
    const project = block({ loadOverrideKw: 115 });
    const fewer = finding(project, 'fewerBoilersCover').cures[0].apply(project);
    expect(boilersOf(fewer)).toEqual([2, 60]);
    expect(finding(fewer, 'lowReserve').params.reserve.value).toBeCloseTo(4.348, 3);
  });

  test('offers that count at the size with the most reserve', () => {
    const project = block({ loadOverrideKw: 110, basis: withList([35, 55, 60]) });
    expect(boilersOf(finding(project, 'fewerBoilersCover').cures[0].apply(project))).toEqual([2, 60]);
  });

  test('offers larger sizes above four boilers, and warns above sixteen', () => {
    expect(finding(block({ loadOverrideKw: 200 }), 'largerBoilersHelp')).toBeUndefined();
    const project = block({ loadOverrideKw: 250 });
    expect(boilersOf(finding(project, 'largerBoilersHelp').cures[0].apply(project))).toEqual([2, 150]);
    expect(finding(block({ loadOverrideKw: 872 }), 'manyBoilers')).toBeUndefined();
    expect(finding(block({ loadOverrideKw: 873 }), 'manyBoilers').severity).toBe('warning');
  });

  test('notes a 31 kW boiler on 11.2 kW as 2.8 times the load', () => {
    const project = block({ floors: 1, flats: 1, areaM2: 150, boilerCountOverride: 1, boilerKwOverride: 31 });
    expect(finding(project, 'oversized')).toMatchObject({ severity: 'note', params: { ratio: 2.8 } });
  });

  test('without a cascade, one boiler carries the load even beyond the list', () => {
    const project = block({ loadOverrideKw: 179.2, cascadeEnabled: false, boilerCountOverride: 3 });
    expect(boilersOf(project)).toEqual([1, 200]);
    expect(finding(project, 'singleBoilerUnlisted').severity).toBe('warning');
  });
});

describe('tank', () => {
  test('18 occupants and a 30 kW coil: 900 L, 1 × 1000 L, 58.14 kWh, 116.3 min', () => {
    expect(designDraft(block({ tankEnabled: true, coilKw: 30 })).tank.size).toMatchObject({
      needL: 900,
      count: { value: 1 },
      litres: { value: 1000 },
      energyKwh: expect.closeTo(58.14, 2),
      coilReheatMin: expect.closeTo(116.3, 1),
    });
  });

  test('41 occupants: 2 × 1500 L, and either half follows an override of the other', () => {
    const sized = (changes) => {
      const { count, litres } = designDraft(withPeople(41, changes)).tank.size;
      return [count.value, litres.value];
    };
    expect(sized({})).toEqual([2, 1500]);
    expect(sized({ tankCountOverride: 3 })).toEqual([3, 800]);
    expect(sized({ tankLitreOverride: 500 })).toEqual([5, 500]);
    expect(finding(withPeople(41, { tankLitreOverride: 500 }), 'manyTanks').severity).toBe('warning');
    expect(finding(withPeople(41, { tankCountOverride: 1 }), 'tankShort').params.short.value).toBe(50);
  });

  test('Antalya, 7 × 60 m²: reheat, not heating, sizes the boiler', () => {
    const project = block({ floors: 7, flats: 1, areaM2: 60, provinceCode: '07', tankEnabled: true });
    expect(designDraft(project).boilers).toMatchObject({
      heatingKw: expect.closeTo(17.85, 9),
      reheatKw: expect.closeTo(43.6, 1),
    });
    expect(boilersOf(project)).toEqual([1, 60]);
  });

  test('70 kW and 1000 L in an hour: 2 × 45 with priority, 3 × 60 in parallel', () => {
    const project = block({ loadOverrideKw: 70, tankEnabled: true, reheatMin: 60 });
    expect(boilersOf(project)).toEqual([2, 45]);
    expect(designDraft({ ...project, hotWaterMode: 'parallel' }).boilers.needKw).toBeCloseTo(128.1, 1);
    expect(boilersOf({ ...project, hotWaterMode: 'parallel' })).toEqual([3, 60]);
  });

  test('one flat without occupants gives no size, and says where', () => {
    const project = block({ tankEnabled: true });
    const apartments = project.apartments.map((unit, index) => (index === 4 ? { ...unit, occupants: null } : unit));
    const { tank } = designDraft({ ...project, apartments });
    expect(tank.size).toBeNull();
    expect(tank.missing).toMatchObject([{ at: { field: 'occupants', apartmentId: apartments[4].id } }]);
  });

  test('a shop’s lack of occupants is not missing', () => {
    const project = block({ tankEnabled: true });
    const apartments = project.apartments.map((unit, index) =>
      index === 0 ? { ...unit, kind: 'shop', occupants: null } : unit,
    );
    expect(designDraft({ ...project, apartments }).tank).toMatchObject({ missing: [], size: { needL: 750 } });
  });

  test.each([
    ['coilsTooSlow', { coilKw: 20 }],
    ['coilsExceedBoilers', { coilKw: 65 }],
    ['reheatTooSlow', { reheatOverrideKw: 10 }],
  ])('%s warns, and each of its cures ends it', (code, changes) => {
    const project = block({ tankEnabled: true, ...changes });
    const { cures } = finding(project, code);
    expect(cures.length).toBeGreaterThan(0);
    for (const { apply } of cures) expect(finding(apply(project), code)).toBeUndefined();
  });
});

const buildings = fc
  .record({
    floors: fc.integer({ min: 1, max: 30 }),
    flats: fc.integer({ min: 1, max: 8 }),
    areaM2: fc.double({ min: 1, max: 10_000, noNaN: true }),
    place: fc.constantFrom(...PLACES.filter((place) => place.designOutdoorC !== null)),
    insulation: fc.constantFrom(...INSULATION_LEVELS),
    sizes: fc.uniqueArray(fc.integer({ min: 5, max: 400 }), { minLength: 1, maxLength: 6 }),
    cascadeEnabled: fc.boolean(),
    tankEnabled: fc.boolean(),
    hotWaterMode: fc.constantFrom('priority', 'parallel'),
  })
  .map(({ place: { provinceCode, district }, sizes, ...rest }) =>
    block({ ...rest, provinceCode, district, basis: withList(sizes.sort((a, b) => a - b)) }),
  );

test('no valid building gets less than its load plus 10 %', () => {
  fc.assert(
    fc.property(buildings, (project) => {
      const { climate, boilers } = designDraft(project);
      const areaM2 = project.apartments.length * project.apartments[0].areaM2;
      const loadKw = (areaM2 * climate.factorWm2 * (20 - climate.outdoorC)) / 30_000;
      expect(boilers.count.value * boilers.unitKw.value).toBeGreaterThanOrEqual(loadKw * 1.1 * (1 - 1e-8));
    }),
    { numRuns: 400 },
  );
});

test('the printed working holds, and every cure leaves a valid project', () => {
  fc.assert(
    fc.property(buildings, fc.option(fc.integer({ min: 1, max: 500 })), (building, coilKw) => {
      const project = { ...building, coilKw };
      const { boilers, tank } = designDraft(project);
      expectStepsToHold([...boilerSteps(project, boilers), ...(tank ? tankSteps(project, tank.size) : [])], 5e-3);
      for (const { apply } of findingsOf(project).flatMap(({ cures }) => cures)) {
        const cured = { ...apply(project), apartments: project.apartments.slice(0, 1) };
        expect(projectSchema.isValidSync(cured, { strict: true })).toBe(true);
      }
    }),
    { numRuns: 40 },
  );
});
