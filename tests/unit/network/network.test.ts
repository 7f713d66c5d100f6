import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { flatPipesOf } from '@/core/design/network/circuit';
import { criticalPath } from '@/core/design/network/criticalPath';
import { flatBalance, flatSegments, riserSegments, segmentAgain, trunkSegments } from '@/core/design/network/detail';
import { writeProjectFile } from '@/core/files/projectFile';
import { updateById } from '@/core/lists';
import { editNetwork, NETWORK_RULES, networkSettingsSchema, setPipeSizes } from '@/core/project/network';
import { cureText, findingText } from '@/i18n/findings';
import { createLocale } from '@/i18n/locale';

import { expectNear } from '../../support/numbers';
import { block } from '../../support/projects';
import { readProject } from '../../support/readProject';
import { house } from '../rooms/support';
import { anyBuilding, circuitsOf, HEATING, withRooms } from './support';

const networkOf = (project) => designOf(project).network;
const solutionOf = (project) => networkOf(project).ufh.solution;
const codesOf = (project) => networkOf(project).findings.map(({ code }) => code);

describe('a block straight after the wizard', () => {
  const project = block({ floors: 8, flats: 3 });

  test('179.2 kW at 7 K is 22 m³/h, which a riser hands out floor by floor', () => {
    const riser = riserSegments(solutionOf(project), 0);
    riser.forEach(({ flowM3h }, floor) => expectNear(flowM3h, ((179.2 * 0.86) / 7) * (1 - floor / 8), 1e-9));
    expect([riser[0].size.label, riser[7].size.label]).toEqual(['DN100', 'DN40']);
  });

  test('the critical path ends at the far end of the riser, from a basement or a roof', () => {
    expect(criticalPath(solutionOf(project)).flat.floor).toBe(7);
    expect(criticalPath(solutionOf(editNetwork({ plantRoom: 'roof' })(project))).flat.floor).toBe(0);
  });

  test('height sets the static pressure and is never added to the drop', () => {
    const [basement, roof] = [project, editNetwork({ plantRoom: 'roof' })(project)].map(networkOf);
    expectNear(basement.staticHeightM, 9 * 2.8, 1e-12);
    expect([basement.depthBelowPlantM, roof.staticHeightM, roof.depthBelowPlantM]).toEqual([0, 2.8, 8 * 2.8]);
    expectNear(roof.ufh.dropKpa, basement.ufh.dropKpa, 1e-9);
    expect(basement.ufh.dropKpa).toBeLessThan(basement.staticHeightM * 9.81 * 0.4);
    expect(basement.findings).toEqual([]);
  });

  test('the parts list has its pipes and a connection set for each flat', () => {
    const { pipes, valves } = networkOf(project).totals();
    const metres = (series) => pipes.reduce((sum, pipe) => sum + (pipe.size.series === series ? pipe.lengthM : 0), 0);
    expectNear(metres('steel'), 2 * (10 + 8 * 2.8), 1e-12);
    expectNear(metres('ppr'), 2 * 24 * 5, 1e-12);
    expect(Object.fromEntries(valves.map(({ kind, count }) => [kind, count]))).toEqual({
      riserShutOff: 2,
      flatBalancing: 24,
      flatShutOff: 48,
      strainer: 24,
      heatMeter: 24,
    });
  });
});

test('a house has no heat meter or flat valve, and its upper manifolds are a storey further away', () => {
  const network = networkOf(house(240, 2));
  const { valve, heatMeterKpa, manifolds } = flatBalance(network.ufh.solution, 0);
  expect([valve, heatMeterKpa]).toEqual([null, 0]);
  expect([manifolds[0].feed.lengthM, manifolds.at(-1).feed.lengthM]).toEqual([3, 5.8]);
  expect(network.totals().valves.map(({ kind }) => kind)).not.toContain('heatMeter');
});

test('radiators hang on manifolds of at most 12 ports', () => {
  const design = designOf(block({ floors: 1, flats: 2, areaM2: 260, ...HEATING.radiator }));
  expect(design.emitters.radiators.terminals).toBe(26);
  expect(design.network.totals().radiatorManifolds).toEqual([
    { ports: 6, count: 2 },
    { ports: 7, count: 2 },
  ]);
});

describe('typed sizes', () => {
  test('any segment takes one, and gives it up again', () => {
    const project = withRooms(block({ floors: 2, flats: 5, areaM2: 220, ...HEATING.mixed }));
    const kinds = new Set();
    for (const { key: circuit, solution, dropKpa } of circuitsOf(designOf(project))) {
      for (const segment of [...trunkSegments(solution), ...flatSegments(flatBalance(solution, 3))]) {
        kinds.add(segment.place.kind);
        const typed = setPipeSizes([segment.key], 'copper-54')(project);
        const after = networkOf(typed)[circuit].solution;
        expect(segmentAgain(after, segment)).toMatchObject({ typed: true, size: { id: 'copper-54' } });
        expect(networkOf(typed).totals().pipes.at(-1)).toEqual({
          size: segmentAgain(after, segment).size,
          lengthM: 2 * segment.lengthM,
        });
        expect(flatPipesOf(after, 4).branch.typed).toBe(false);
        expect(networkOf(setPipeSizes([segment.key], null)(typed))[circuit].dropKpa).toBe(dropKpa);
      }
    }
    expect([...kinds].sort()).toEqual(['branch', 'feed', 'lead', 'main', 'riser']);
  });

  test('a narrow branch moves the critical path to its flat', () => {
    expect(networkOf(setPipeSizes(['ufh/flat/u1/branch'], 'ppr-25')(block())).ufh.criticalFlat).toBe(0);
  });

  test('keys and sizes that name nothing are ignored', () => {
    const stale = { 'ufh/flat/gone/branch': 'ppr-20', 'ufh/riser/9/main': 'ppr-20', 'ufh/riser/0/main': 'lead-7' };
    const project = editNetwork({ sizes: { ...stale, 'constructor/riser': 'ppr-20', '': 'ppr-20' } })(block());
    expect(networkOf(project).ufh.dropKpa).toBe(networkOf(block()).ufh.dropKpa);
    expect(codesOf(project)).toEqual([]);
  });

  test('they survive a project file', () => {
    const project = setPipeSizes(['ufh/riser/0/main'], 'steel-100')(editNetwork({ plantRoom: 'roof' })(block()));
    expect(readProject(writeProjectFile(project)).network).toEqual(project.network);
  });
});

describe('a network that cannot work as drafted', () => {
  const hotRadiators = block(HEATING.radiator);
  hotRadiators.emitters = { ...hotRadiators.emitters, radiatorSupplyC: 90, radiatorReturnC: 70 };

  test.each([
    ['trunkBeyondSeries', ['setMains'], block({ floors: 100, flats: 50 })],
    ['trunkBeyondSeries', ['setRisersAndMains'], editNetwork({ risers: 1 })(block({ floors: 60, flats: 40 }))],
    [
      'trunkBeyondSeries',
      ['useSteel', 'setRisersAndMains'],
      editNetwork({ riserSeries: 'ppr' })(block({ floors: 8, flats: 4 })),
    ],
    ['flatPipeBeyondSeries', ['useSteel'], block({ floors: 1, flats: 1, areaM2: 3000 })],
    [
      'typedPipesTooSmall',
      ['resetSizes'],
      setPipeSizes(['ufh/riser/0/main', 'ufh/flat/u2/branch'], 'steel-15')(block()),
    ],
    ['highDrop', ['lowerGradient'], editNetwork({ mainLengthM: 900 })(block())],
    ['pprTooHot', ['useSteel'], hotRadiators],
  ])('%s is a warning on its pump, and each of %j cures it', (code, cureCodes, project) => {
    const design = designOf(project);
    const finding = design.findings.find((other) => other.code === code);
    expect(finding.cures.map((cure) => cure.code)).toEqual(cureCodes);
    const pumpKey = `pump:${circuitsOf(design)[0].key}`;
    expect(design.equipment.find(({ key }) => key === pumpKey).status).toBe('warning');
    for (const cure of finding.cures) {
      expect(codesOf(cure.apply(project))).not.toContain(code);
      for (const locale of [createLocale('en'), createLocale('tr')]) {
        expect(findingText(finding, locale) + cureText(cure, locale)).not.toMatch(/[{}]|NaN| {2}/);
      }
    }
  });

  test('where no pipe can help, it still warns and offers no false cure', () => {
    const { findings } = networkOf(block({ floors: 30, flats: 1, areaM2: 10_000 }));
    expect(findings.find(({ code }) => code === 'trunkBeyondSeries').cures).toEqual([]);
  });

  test('a radiator that needs 2 L/h is noted as finer than a valve can be set', () => {
    expect(codesOf(block(HEATING.radiator))).toEqual([]);
    expect(codesOf(block({ ...HEATING.radiator, loadOverrideKw: 1.4 }))).toEqual(['presetsTooFine']);
  });

  test('a tall riser notes that its lowest valves throttle hard', () => {
    expect(codesOf(block({ floors: 60, flats: 4 }))).toContain('valvesThrottleHard');
  });
});

test('settings at the ends of their ranges give finite results', () => {
  const extremes = fc.record(
    Object.fromEntries(Object.entries(NETWORK_RULES).map(([name, { min, max }]) => [name, fc.constantFrom(min, max)])),
  );
  fc.assert(
    fc.property(anyBuilding, extremes, fc.constantFrom(null, 0.1, 1e6), (building, settings, loadOverrideKw) => {
      const project = editNetwork(settings)({ ...building, loadOverrideKw });
      expect(networkSettingsSchema.isValidSync(project.network)).toBe(true);
      for (const { solution, dropKpa, volumeL } of circuitsOf(designOf(project))) {
        const kvs = solution.flats.flatMap((flat, index) =>
          flat ? [...flatPipesOf(solution, index).valveKv, solution.flatValveKv?.[index] ?? 1] : [],
        );
        expect([dropKpa, volumeL, ...kvs].filter((value) => !(value > 0 && value < Infinity))).toEqual([]);
      }
    }),
    { numRuns: 60 },
  );
});

test('an edit solves only the flat that it changes, and gives what a fresh start gives', () => {
  const project = block({ floors: 4, flats: 3 });
  const before = solutionOf(project);
  const edited = { ...project, apartments: updateById(project.apartments, 'u5', { areaM2: 140 }) };
  const after = solutionOf(edited);
  expect(after.flats.flatMap((flat, index) => (flat === before.flats[index] ? [] : [index]))).toEqual([4]);
  expect(solutionOf({ ...edited, client: 'Işık' })).toBe(after);

  solutionOf(editNetwork({ branchLengthM: 20 })(edited));
  const fresh = solutionOf(JSON.parse(JSON.stringify(edited)));
  expect(fresh.flats[0]).not.toBe(after.flats[0]);
  expect([fresh.dropKpa, fresh.flatValveKv]).toEqual([after.dropKpa, after.flatValveKv]);
});
