import { designJson } from '@/cli/designJson';
import { designOf } from '@/core/design/design';
import { compareInsulation } from '@/core/design/draft';
import { criticalPath } from '@/core/design/network/criticalPath';
import { emitterSetting } from '@/core/project/emitterSettings';
import { editLayout, withRoom } from '@/core/project/layoutEdits';
import { editNetwork, setPipeSizes } from '@/core/project/network';
import { editPlant } from '@/core/project/plant';
import { PROJECT_RULES, setting } from '@/core/project/project';
import { DEFAULT_UNITS, q, shownUnit } from '@/core/units';
import { assumptionsChapter } from '@/documents/report/assumptions';
import { summaryPage } from '@/documents/report/summary';
import { createLocale } from '@/i18n/locale';
import { fieldText, readEntry } from '@/i18n/numberEntry';
import { emitterNumberNames } from '@/i18n/text/emitterSettings';

import { expectNear } from '../../support/numbers';
import { jobOf } from '../../support/papers';
import { block } from '../../support/projects';
import { ankaraBlock, erzurumRetrofit, izmirVilla } from '../../support/threeJobs';
import { editAll, house, RADIATORS_ONLY, withRooms } from '../rooms/support';

const plain = (text) => text.replaceAll('\u00a0', ' ');

test('parallel loops of 100, 120 and 150 L/h at 10, 15 and 20 kPa need 370 L/h at 20 kPa', () => {
  const flowsLh = [100, 120, 150];
  const noCommonLosses = editNetwork({
    mainLengthM: 0.5,
    branchLengthM: 0.5,
    fittingsPct: 0,
    riserGradientPaM: 20,
    flatGradientPaM: 20,
    loopValveKv: 10,
  });
  const withLoops = (lengthsM) => {
    const circuits = flowsLh.map((flowLh, at) => ({ number: at + 1, lengthM: lengthsM[at], supplyLenM: 5, flowLh }));
    return designOf(noCommonLosses(withRooms(house(45, 1), { areaM2: 45, spacingCm: 15, circuits })));
  };
  const { loops } = withLoops([100, 100, 100]).emitters.flats[0].rooms[0];
  const { ufh } = withLoops([10, 15, 20].map((kpa, at) => (100 * kpa) / loops[at].dropKpa)).network;

  expectNear(ufh.flowM3h, 0.37);
  expectNear(ufh.dropKpa, 20, 0.01);
  expect(criticalPath(ufh.solution).terminal.terminal.flowLh).toBe(150);
});

test('a room typed as 3,000 W reaches the load, the boilers and the report', () => {
  const project = withRooms(block({ floors: 7, flats: 1 }), { areaM2: 30 }, { areaM2: 70 });
  const headline = (of) => summaryPage(jobOf(of))[0].facts.map(({ value }) => plain(value));
  // 7 × 7,467 W, then 7 × 8,227 W.
  expect(headline(project)).toEqual(['52.27 kW', '1 × 60 kW']);
  expect(headline(editAll(project, withRoom('r1', { heatLossW: 3000 })))).toEqual(['57.59 kW', '2 × 35 kW']);
});

test('the report lists the leakage figure that the load rests on, and not the other', () => {
  const listed = (project) => {
    const text = JSON.stringify(assumptionsChapter(jobOf(project)));
    return ['permeabilityM3hM2', 'n50PerH', 'shielding'].filter((field) => text.includes(emitterNumberNames[field].en));
  };
  expect(listed(izmirVilla())).toEqual(['permeabilityM3hM2']);
  expect(listed(emitterSetting({ n50PerH: 4 })(izmirVilla()))).toEqual(['n50PerH', 'shielding']);
});

test('a load that is shown and typed again in the other unit ten times is still 100 kW and 4.3 m³/h', () => {
  let loadKw = 100;
  for (let turn = 0; turn < 20; turn++) {
    const locale = createLocale('tr', { ...DEFAULT_UNITS, power: turn % 2 ? 'kW' : 'kcalH' });
    const text = fieldText(loadKw, 'kW', locale);
    expect(text).toBe(turn % 2 ? '100' : '86000');
    loadKw = readEntry(text, PROJECT_RULES.loadOverrideKw, shownUnit('kW', locale.units)).value;
  }
  const { radiators } = designOf(block({ ...RADIATORS_ONLY, loadOverrideKw: loadKw })).network;
  expectNear(radiators.flowM3h, 4.3);
});

test('150 m² in Ankara are 11.2 kW, or about 9,630 kcal/h', () => {
  const { loadKw } = designOf(block({ floors: 1, flats: 1, areaM2: 150 })).loads;
  const { quantity } = createLocale('en', { ...DEFAULT_UNITS, power: 'kcalH' });
  expect(plain(quantity(q(loadKw.value, 'kW')))).toBe('9,632 kcal/h');
});

test('an edit that no flat depends on reuses every flat’s load, emitters and pipes', () => {
  const project = { ...ankaraBlock(), loadOverrideKw: 200 };
  const [before, after] = [designOf(project), designOf({ ...project, client: 'Işık', boilerKwOverride: 45 })];
  expect(after.loads.flatsW).toBe(before.loads.flatsW);
  expect(after.emitters).toBe(before.emitters);
  expect(after.network.ufh).toBe(before.network.ufh);
});

test('going between projects, their earlier states and "what if" never gives another state’s numbers', () => {
  const edits = [
    setting({ loadOverrideKw: 90 }),
    editPlant({ fluid: 'propylene' }),
    editLayout('u1', 'thisFlat', withRoom('r1', { heatLossW: 3000 })),
    setPipeSizes(['ufh/flat/u1/branch', 'radiators/flat/u1/branch'], 'ppr-20'),
    emitterSetting({ floorDeltaTK: 5, radiatorSupplyC: 75 }),
  ];
  let projects = [ankaraBlock(), erzurumRetrofit(), izmirVilla()];
  const states = edits.flatMap((edit) => (projects = projects.map(edit)));

  const fromFreshStart = new Map();
  for (const state of states) {
    jest.isolateModules(() => {
      const copy = JSON.parse(JSON.stringify(state));
      const design = jest.requireActual('@/core/design/design').designOf(copy);
      fromFreshStart.set(state, JSON.stringify(jest.requireActual('@/cli/designJson').designJson(copy, design, true)));
    });
  }
  for (const state of [...states, ...[...states].reverse()]) {
    // A new object with the same parts, so that only the caches under the whole design's can answer.
    const project = { ...state };
    compareInsulation(project);
    expect(JSON.stringify(designJson(project, designOf(project), true))).toBe(fromFreshStart.get(state));
  }
});
