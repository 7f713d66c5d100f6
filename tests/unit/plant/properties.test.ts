import fc from 'fast-check';

import { designOf } from '@/core/design/design';
import { heatingFluid } from '@/core/design/heatingFluid';
import { EQUIPMENT_TYPES, installedEquipment } from '@/core/design/plant/equipment';
import { fluidProperties } from '@/core/formulas/fluid';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { projectSchema } from '@/core/project/projectSchema';
import { equipmentFigures, equipmentSteps, equipmentSummary } from '@/i18n/equipment';
import { cureText, findingText, missingText } from '@/i18n/findings';
import { createLocale } from '@/i18n/locale';
import { plantFindingText } from '@/i18n/text/plantFindings';

import { expectNear } from '../../support/numbers';
import { block } from '../../support/projects';
import { expectStepsToHold } from '../../support/steps';
import { anyProjects, figure, ordinaryProjects, piece, warningsOf } from './support';

const isOn = (project, key) => piece(project, key).status !== 'disabled';
const plantWarnings = (findings) =>
  findings.filter(({ code, severity }) => severity === 'warning' && code in plantFindingText);

/** From the fluid's real density and specific heat, so it checks the trade's 0.86 too: that is up to 3 % low in m³/h. */
function heatKw(project, flowM3h, hotC, coolC) {
  const { densityKgM3, cpJKgK } = fluidProperties(heatingFluid(project), (hotC + coolC) / 2);
  return (flowM3h * densityKgM3 * cpJKgK * (hotC - coolC)) / 3.6e6;
}

describe('any project that the schema accepts', () => {
  it('has every kind of equipment, and only finite numbers and whole sentences', () => {
    const locales = { en: createLocale('en'), tr: createLocale('tr') };
    fc.assert(
      fc.property(anyProjects, fc.constantFrom('en', 'tr'), (project, language) => {
        const locale = locales[language];
        projectSchema.pick(['plant']).validateSync({ plant: project.plant }, { strict: true });
        const { equipment, findings, missing } = designOf(project);
        expect([...new Set(equipment.map(({ kind }) => kind))]).toEqual(Object.keys(EQUIPMENT_TYPES));
        const installed = installedEquipment(equipment);
        const texts = [
          ...installed.flatMap((item) => [
            equipmentSummary(item, locale),
            ...equipmentFigures(item, locale).map(({ name, value }) => `${item.key} ${name} ${value}`),
            ...equipmentSteps(item, locale).map(({ title, numbers, result }) => `${title} ${numbers} ${result}`),
            ...item.capacities.map(({ need, value }) => `${item.key} ${need} ${value}`),
          ]),
          ...findings.flatMap((item) => [
            findingText(item, locale),
            ...item.cures.map((cure) => cureText(cure, locale)),
          ]),
          ...missing.map((item) => missingText(item, locale)),
        ];
        expect(texts.filter((text) => /NaN|∞|Infinity|undefined|[{}]/.test(text))).toEqual([]);
        for (const { params, code } of plantWarnings(findings)) {
          for (const [, name] of plantFindingText[code].en.matchAll(/\{(\w+)\}/g)) expect(params).toHaveProperty(name);
        }
      }),
      { numRuns: 300 },
    );
  });

  it('never calls a piece ok that is unsized or below its need', () => {
    fc.assert(
      fc.property(anyProjects, (project) => {
        for (const { key, status, need, capacities } of designOf(project).equipment) {
          if (status !== 'ok') continue;
          const short = capacities.some((capacity) => capacity.value < capacity.need * (1 - 1e-9));
          expect({ key, sized: need !== null, short }).toEqual({ key, sized: true, short: false });
        }
      }),
      { numRuns: 300 },
    );
  });

  it('offers only cures that remove their warning and leave valid settings', () => {
    const sameWarning = (a, b) =>
      a.code === b.code && a.params.tag === b.params.tag && a.params.need?.unit === b.params.need?.unit;
    fc.assert(
      fc.property(anyProjects, (project) => {
        for (const { key, findings } of installedEquipment(designOf(project).equipment)) {
          for (const finding of plantWarnings(findings)) {
            for (const cure of finding.cures) {
              const after = cure.apply(project);
              projectSchema.pick(['plant']).validateSync({ plant: after.plant }, { strict: true });
              const left = piece(after, key).findings.filter((other) => sameWarning(other, finding));
              expect({ cure: cure.code, left: left.map(({ code }) => code) }).toEqual({ cure: cure.code, left: [] });
            }
          }
        }
      }),
      { numRuns: 150 },
    );
  });
});

describe('an ordinary building', () => {
  it('gets no warning from the plant room but for glycol that is too thin, and its working adds up', () => {
    fc.assert(
      fc.property(ordinaryProjects, (project) => {
        const { findings, equipment } = designOf(project);
        expect(plantWarnings(findings).filter(({ code }) => code !== 'glycolFreezes')).toEqual([]);
        for (const item of installedEquipment(equipment)) expectStepsToHold(item.steps());
      }),
    );
  });

  it('balances flow and heat across each mixing valve', () => {
    let checked = 0;
    fc.assert(
      fc.property(ordinaryProjects, (project) => {
        for (const circuit of ['ufh', 'radiators'].filter((key) => isOn(project, `mixer:${key}`))) {
          const of = (code) => figure(project, `mixer:${circuit}`, code);
          expectNear(of('hotFlow') + of('bypassFlow'), piece(project, `pump:${circuit}`).need.value, 1e-9);
          expectNear(of('hotFlow') * of('header') + of('bypassFlow') * of('return'), of('flow') * of('supply'), 1e-9);
          expectNear(
            heatKw(project, of('hotFlow'), of('header'), of('return')),
            designOf(project).emitters[circuit].heatKw,
            0.035,
          );
          checked++;
        }
      }),
    );
    expect(checked).toBeGreaterThan(50);
  });

  it('takes as much heat from one side of the exchanger as it gives to the other', () => {
    fc.assert(
      fc.property(ordinaryProjects, (drawn) => {
        const project = { ...drawn, exchangerEnabled: true };
        const of = (code) => figure(project, 'heatExchanger', code);
        const dutyKw = piece(project, 'heatExchanger').need.value;
        expectNear(heatKw(project, of('primaryFlow'), of('primaryIn'), of('primaryOut')), dutyKw, 0.035);
        expectNear(heatKw(project, of('secondaryFlow'), of('secondaryOut'), of('secondaryIn')), dutyKw, 0.035);
        expect(of('primaryIn')).toBeGreaterThan(of('secondaryOut'));
        expect(of('primaryOut')).toBeGreaterThan(of('secondaryIn'));
        for (const load of designOf(project).plant.water.loads) expect(of('power')).toBeGreaterThanOrEqual(load.heatKw);
      }),
    );
  });

  it('moves at least as much water through the boilers as through the building’s side of the separator', () => {
    fc.assert(
      fc.property(ordinaryProjects, (drawn) => {
        const project = { ...drawn, exchangerEnabled: false };
        const primaryM3h = figure(project, 'separator', 'primaryFlow');
        expectNear(piece(project, 'pump:boiler').need.value, primaryM3h, 1e-9);
        expect(primaryM3h).toBeGreaterThanOrEqual(figure(project, 'separator', 'secondaryFlow'));
      }),
    );
  });

  it('keeps each body of water between its pre-charge and its valve, by Boyle’s law', () => {
    fc.assert(
      fc.property(ordinaryProjects, (project) => {
        for (const key of ['expansion:main', 'expansion:primary', 'expansion:boiler'].filter((k) => isOn(project, k))) {
          const of = (code) => figure(project, key, code);
          const fillsBoilers = project.exchangerEnabled ? 'expansion:primary' : 'expansion:main';
          const fillBar = figure(project, key === 'expansion:boiler' ? fillsBoilers : key, 'fill');
          const vesselL = of('volume') * (key === 'expansion:boiler' ? 1 : piece(project, key).count);
          const densityAt = (tempC) => fluidProperties(heatingFluid(project), tempC).densityKgM3;
          const gasBarL = (of('precharge') + 1) * vesselL;
          const hotGasL = gasBarL / (fillBar + 1) - of('systemVolume') * (densityAt(10) / densityAt(80) - 1);
          expect(fillBar).toBeGreaterThanOrEqual(of('precharge') + 0.3 - 1e-9);
          expect(gasBarL / hotGasL - 1).toBeLessThanOrEqual(of('setting') - 0.5 + 1e-9);
        }
        expect(figure(project, 'expansion:main', 'precharge')).toBeGreaterThan(
          designOf(project).network.staticHeightM / 10,
        );
      }),
    );
  });
});

it('never gives a larger load less boiler capacity, whatever the list', () => {
  const loads = fc.double({ min: 1, max: 3000, noNaN: true });
  const lists = fc.uniqueArray(fc.integer({ min: 10, max: 300 }), { minLength: 1, maxLength: 6 });
  const small = block({ floors: 1, flats: 1 });
  fc.assert(
    fc.property(
      loads,
      fc.double({ min: 1, max: 1.3, noNaN: true }),
      lists,
      fc.boolean(),
      (loadKw, growth, list, cascadeEnabled) => {
        const basis = { ...DEFAULT_BASIS, boilerSizesKw: [...list].sort((a, b) => a - b) };
        const projectAt = (loadOverrideKw) => ({ ...small, basis, cascadeEnabled, loadOverrideKw });
        const [lighter, heavier] = [projectAt(loadKw), projectAt(loadKw * growth)];
        expect(figure(heavier, 'boiler:1', 'totalPower')).toBeGreaterThanOrEqual(
          figure(lighter, 'boiler:1', 'totalPower'),
        );
        expect(warningsOf(heavier)).not.toContain('boilersShort');
      },
    ),
    { numRuns: 300 },
  );
});
