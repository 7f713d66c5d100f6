import { projectSources } from '@/core/calculators/projectSources';
import { filledInputs, recordOf, stalenessOf } from '@/core/calculators/saved';
import { designOf } from '@/core/design/design';
import { findEquipment } from '@/core/design/plant/equipment';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { CALCULATOR_IDS, calcRecordSchema, deletingCalculation, savingCalculation } from '@/core/project/calculations';
import { editLayout, replaceRooms } from '@/core/project/layoutEdits';
import { newRoom } from '@/core/project/newRoom';
import { editPlant } from '@/core/project/plant';
import { CalculatorWords, describeCalculation } from '@/i18n/calculation';
import { createLocale } from '@/i18n/locale';

import { calc, expectOutputs } from '../../support/calculators';
import { block } from '../../support/projects';

const createdAt = '2027-01-06T09:00:00.000Z';
const sourcesOf = (id, project) => projectSources(id, project, designOf(project));
const filled = (id, project, key = undefined) => {
  const source = sourcesOf(id, project).find((each) => key === undefined || each.key === key);
  return calc(id, filledInputs(id, source.inputs(), {}, DEFAULT_BASIS));
};
const saveTo = (project, calcType, inputs) =>
  savingCalculation(recordOf({ calcType, mode: 'quick', name: '', createdAt, inputs }, project, designOf(project)))(
    project,
  );
const staleIn = (project) => stalenessOf(project.calculations[0], project, designOf(project));

describe('fill from project', () => {
  const job = editPlant({ fluid: 'propylene' })(block({ floors: 8, flats: 3, tankEnabled: true, coilKw: 40 }));
  const design = designOf(job);
  const figure = (key, code, from = design) => findEquipment(from.equipment, key).figures[code].value;

  test('each calculator then agrees with the project’s own design', () => {
    const { pump } = design.plant.circuits.ufh;
    expectOutputs(filled('pump', job, 'ufh'), { flowM3h: pump.flowM3h, headM: pump.headM }, 0.005);
    expectOutputs(filled('cascade', job), { count: design.boilers.count.value, unitKw: design.boilers.unitKw.value });
    expectOutputs(filled('tank', job), { volumeL: design.tank.size.totalL, reheatMin: design.tank.size.coilReheatMin });
    expectOutputs(filled('expansion', job), { nominalL: findEquipment(design.equipment, 'expansion:main').need.value });
    expectOutputs(filled('mixing', job), {
      hotFlowM3h: figure('mixer:ufh', 'hotFlow'),
      kvs: figure('mixer:ufh', 'kvs'),
    });
    expectOutputs(filled('gas', job), { gasM3h: figure('gas', 'gasFlow') });
    expectOutputs(filled('pipe', job), { size: design.network.ufh.mainSize.label });
    const [loop] = design.emitters.flats[0].rooms[0].loops;
    expectOutputs(filled('ufh', job), { circuitLengthM: loop.lengthM, circuitFlowLh: loop.flowLh }, 0.005);

    const retrofit = block({ ufhEnabled: false, radiatorsEnabled: true, exchangerEnabled: true });
    const [lmtdK, areaM2] = ['lmtd', 'area'].map((code) => figure('heatExchanger', code, designOf(retrofit)));
    expectOutputs(filled('plateHx', retrofit), { lmtdK });
    expect(filled('plateHx', retrofit).outputs.areaM2).toBeLessThanOrEqual(areaM2);
  });

  // A floor at 29 °C, or 33 °C in a bathroom, gives at most 8.92 × (surface − room)^1.1 W/m², and less between wide pipes.
  test.each([
    ['a living room at 24 °C', 'living', 24, 52.4],
    ['a bathroom at 22 °C', 'bathroom', 22, 124.7],
  ])('%s keeps its own surface limit', (_name, kind, tempC, evenFloorWm2) => {
    const project = editLayout('u1', 'likeFlats', replaceRooms([{ ...newRoom('r1', kind, 10), tempC }]))(block());
    for (const id of ['ufh', 'floorOutput']) {
      const share = filled(id, project, 'room/u1/r1').outputs.limitWm2 / evenFloorWm2;
      expect(share).toBeGreaterThan(0.9);
      expect(share).toBeLessThan(1.005);
    }
  });

  test.each([
    ['a block', job],
    ['a retrofit', block({ ufhEnabled: false, radiatorsEnabled: true, exchangerEnabled: true })],
    ['one without circuits', block({ ufhEnabled: false })],
    ['a tower', block({ floors: 40, flats: 4, loadOverrideKw: 900, tankEnabled: true, tankCountOverride: 9 })],
  ])('whatever %s offers is accepted, and can be saved', (_name, project) => {
    for (const id of CALCULATOR_IDS) {
      for (const source of sourcesOf(id, project)) {
        const inputs = filledInputs(id, source.inputs(), {}, DEFAULT_BASIS);
        expect([id, calc(id, inputs).refusal]).toEqual([id, null]);
        const saved = saveTo(project, id, inputs);
        expect(calcRecordSchema.isValidSync(JSON.parse(JSON.stringify(saved.calculations[0])), { strict: true })).toBe(
          true,
        );
        expect(staleIn(saved)).toBeNull();
      }
    }
  });

  test('like flats are offered once, assumptions stay assumptions, and layers are kept', () => {
    expect(sourcesOf('ufh', job)).toHaveLength(1);
    expect(filledInputs('pump', { loadKw: 50, deltaTK: 20, tempC: 70 }, { flowM3h: 9 }, DEFAULT_BASIS)).toEqual({
      loadKw: 50,
    });
    expect(filledInputs('uValue', { targetWm2K: 0.35 }, { layer1Cm: 20 }, DEFAULT_BASIS)).toEqual({
      layer1Cm: 20,
      targetWm2K: 0.35,
    });
  });
});

describe('a saved calculation', () => {
  const saved = saveTo(block({ loadOverrideKw: 100 }), 'pump', { loadKw: 100, lengthM: 55 });

  test('holds its inputs and results, and stays current through changes that do not bear on it', () => {
    expect(saved.calculations).toMatchObject([{ id: 'c1', inputs: { loadKw: 100 }, results: { flowM3h: 4.3 } }]);
    expect(staleIn({ ...saved, name: 'Renamed', tankEnabled: true })).toBeNull();
  });

  test('falls out of date when the load goes from 100 to 150 kW, and recalculates to 6.45 m³/h with its own length', () => {
    const changed = { ...saved, loadOverrideKw: 150 };
    const staleness = staleIn(changed);
    expect(new CalculatorWords('pump', createLocale('en')).staleness(staleness)).toMatch(
      /Heat load: was 100.kW, now 150.kW/,
    );
    expect(staleness.updated).toMatchObject({ inputs: { loadKw: 150, lengthM: 55 }, results: { flowM3h: 6.45 } });
    expect(staleIn(savingCalculation(staleness.updated)(changed))).toBeNull();
  });

  test('ignores a figure that it does not use, and takes up glycol with its share', () => {
    const project = block();
    const source = sourcesOf('pump', project)[0];
    const inputs = filledInputs('pump', source.inputs(), {}, DEFAULT_BASIS);
    const floor = saveTo(project, 'pump', inputs);
    const [record] = floor.calculations;
    const warmer = { ...record, source: { ...record.source, inputs: { ...record.source.inputs, tempC: 50 } } };
    expect(staleIn({ ...floor, calculations: [warmer] })).toBeNull();
    const { updated } = staleIn(editPlant({ fluid: 'ethylene', glycolPct: 40 })(floor));
    expect(updated.inputs).toMatchObject({ fluid: 'ethylene', glycolPct: 40, tempC: source.inputs().tempC });
  });

  test('keeps figures of the user’s own', () => {
    const own = { ...saveTo(block({ loadOverrideKw: 100 }), 'cascade', { loadKw: 12 }), loadOverrideKw: 150 };
    expect(staleIn(own)).toMatchObject({
      changes: [{ name: 'loadKw', followed: false }],
      updated: { inputs: { loadKw: 12 } },
    });
  });

  test('says so when its part of the project is gone, or its stored results are not what its inputs give', () => {
    expect(staleIn({ ...saveTo(block(), 'ufh', { areaM2: 100 }), ufhEnabled: false }).reason).toBe('sourceGone');
    const altered = { ...saved.calculations[0], results: { flowM3h: 43 } };
    expect(staleIn({ ...saved, calculations: [altered] }).reason).toBe('resultsDiffer');
  });

  test('is deleted alone, and the next gets a new id', () => {
    const two = saveTo(saved, 'gas', { outputKw: 60 });
    expect(saveTo(deletingCalculation('c1')(two), 'gas', { outputKw: 45 }).calculations.map(({ id }) => id)).toEqual([
      'c2',
      'c3',
    ]);
  });

  test('prints in the reader’s language and units', () => {
    const turkish = createLocale('tr', { power: 'kcalH', pressure: 'kPa', flow: 'Lh' });
    const report = describeCalculation(saved.calculations[0], turkish);
    expect(report).toMatchObject({ title: 'Sirkülasyon pompası', headline: '4.300\u00a0L/h' });
    expect(report.inputs).toContainEqual({ label: 'Isı yükü', value: '86.000\u00a0kcal/h' });
    expect(report.assumptions).toContainEqual({ label: 'Sıcaklık farkı (ΔT)', value: '20\u00a0K' });
    expect(report.steps[0].numbers).toBe('100 × 0,86 / 20');
  });

  test('from a damaged file is refused, or prints an error and no number', () => {
    const record = saved.calculations[0];
    for (const damage of [
      { calcType: 'oven' },
      { inputs: { loadKw: {} } },
      { results: { flowM3h: '4.3' } },
      { source: undefined },
    ]) {
      expect(calcRecordSchema.isValidSync({ ...record, ...damage }, { strict: true })).toBe(false);
    }
    const report = describeCalculation(
      { ...record, inputs: { loadKw: -5, circuit: 'constructor', other: 1 } },
      createLocale('en'),
    );
    expect(report).toMatchObject({ headline: null, results: [], notices: ['Heat load: this value is not possible.'] });
  });
});
