import fc from 'fast-check';

import { exchangerAreaM2, exchangerAreaStep, exchangerFault, lmtdK, lmtdSteps } from '@/core/formulas/exchanger';
import {
  fillSteps,
  fillWindow,
  isFillWorkable,
  isWindowNarrow,
  sizeVessel,
  vesselSteps,
} from '@/core/formulas/expansionVessel';
import { flowStep } from '@/core/formulas/flow';
import { expansionRatio, WATER } from '@/core/formulas/fluid';
import { gasFlowM3h, gasFlowStep } from '@/core/formulas/gas';
import { mixerFlows, mixingSteps } from '@/core/formulas/mixing';
import { pipeHeadM, pumpHeadM, pumpHeadSteps } from '@/core/formulas/pump';
import { chooseSettingBar, endPressureBar, leastSettingStep, reliefValves } from '@/core/formulas/safetyValve';
import { boreForVelocityMm, separatorSteps } from '@/core/formulas/separator';

import { between, expectNear } from '../../support/numbers';
import { expectStepsToHold } from '../../support/steps';

describe('pump', () => {
  it('gives 4.3 m³/h and 1.193 m for 100 kW over 30 m, and 3.231 m with components', () => {
    expect(flowStep(100, 20).result.value).toBeCloseTo(4.3, 9);
    expect(pipeHeadM({ lengthM: 30 })).toBeCloseTo(1.193, 3);
    expect(pumpHeadM({ lengthM: 30 }, 20)).toBeCloseTo(3.231, 3);
    expectStepsToHold([flowStep(100, 20), flowStep(100, 7, 1.08), ...pumpHeadSteps({ lengthM: 30 }, 20)]);
  });

  it('agrees with the trade’s 0.04 mSS a metre', () => expectNear(pipeHeadM({ lengthM: 70 }), 2.8, 0.01));
});

describe('expansion vessel', () => {
  const vessel = (systemVolumeL, ratio, staticHeightM, marginBar, safetyValveBar) => ({
    systemVolumeL,
    expansionRatio: ratio,
    staticHeightM,
    marginBar,
    safetyValveBar,
  });

  it.each([
    ['German trade textbook', vessel(268, 0.0257, 7, 0.3, 3), 23.1],
    ['German trade textbook', vessel(620, 0.0142, 7, 0.3, 3), 27.8],
    ['derinmuhendislik.com.tr', vessel(600, 0.0355, 10, 0, 2.5), 72.9],
    ['IMI’s formula sheet, 5 bar', vessel(5000, 0.0287, 24, 0.2, 5), 487.76],
    ['IMI’s formula sheet, 8 bar', vessel(12000, 0.0356, 45, 0.2, 8), 1598.02],
    ['IMI’s formula sheet, least reserve', vessel(80, 0.0168, 3, 0.2, 3), 7.602],
  ])('matches %s', (_, input, nominalL) => {
    const need = sizeVessel(input);
    expectNear(need.nominalL, nominalL, 0.005);
    expectStepsToHold(vesselSteps(input, need));
  });

  it('gives 90.8 L for 1,000 L at 80 °C, 3 bar and 10 m', () => {
    expect(sizeVessel(vessel(1000, expansionRatio(WATER, 10, 80), 10, 0.2, 3)).nominalL).toBeCloseTo(90.8, 1);
  });

  it.each([
    [23, 0.2, 3],
    [15, 0.2, 2.2],
    [30, 0.2, 3],
    [41, 0.3, 4.9],
  ])('gives no size at %d m, margin %d and a %d bar valve', (heightM, marginBar, valveBar) => {
    expect(sizeVessel(vessel(1000, 0.0287, heightM, marginBar, valveBar))).toBeNull();
  });

  it('calls a window narrow below 0.5 bar only', () => {
    expect(isWindowNarrow(sizeVessel(vessel(1000, 0.0287, 18, 0.2, 3)))).toBe(false);
    expect(isWindowNarrow(sizeVessel(vessel(1000, 0.0287, 19, 0.2, 3)))).toBe(true);
  });

  it('keeps a least pre-charge, and adds vapour pressure above 100 °C', () => {
    const low = { ...vessel(1000, 0.0287, 0, 0.2, 3), leastPrechargeBar: 1 };
    expect(sizeVessel(low).prechargeBar).toBe(1);
    const hot = { ...vessel(1000, 0.05, 10, 0.2, 3), vapourBar: 0.42 };
    expect(sizeVessel(hot).prechargeBar).toBeCloseTo(1.62, 9);
    expectStepsToHold([...vesselSteps(low, sizeVessel(low)), ...vesselSteps(hot, sizeVessel(hot))]);
  });

  it.each([
    [25, 1.27, 1.36, false],
    [35, 1.19, 1.6, true],
  ])('matches the textbook’s fill window for %d L', (vesselL, minBar, maxBar, workable) => {
    const need = sizeVessel(vessel(268, 0.0257, 7, 0.3, 3));
    const fill = fillWindow(need, vesselL);
    expect(fill.minBar).toBeCloseTo(minBar, 2);
    expect(fill.maxBar).toBeCloseTo(maxBar, 2);
    expect(isFillWorkable(need, vesselL)).toBe(workable);
    expect(fillWindow(need, 18)).toBeNull();
    expectStepsToHold(fillSteps(need, vesselL, fill));
  });

  it('holds its reserve when cold and stays under the end pressure when hot, by Boyle’s law', () => {
    fc.assert(
      fc.property(between(20, 1e5), between(0.005, 0.06), between(0, 100), between(1, 3), (volumeL, e, heightM, k) => {
        const need = sizeVessel(vessel(volumeL, e, heightM, 0.2, chooseSettingBar(heightM / 10 + 0.2)));
        const vesselL = need.nominalL * k;
        const gasBarL = (need.prechargeBar + 1) * vesselL;
        const coldGasL = gasBarL / (fillWindow(need, vesselL).fillBar + 1);
        expect(vesselL - coldGasL).toBeGreaterThan(need.reserveL - 1e-6);
        expect(gasBarL / (coldGasL - volumeL * e) - 1).toBeLessThan(need.endBar + 1e-6);
      }),
    );
  });
});

describe('safety valve', () => {
  it('closes 0.5 bar under its setting up to 5 bar, and 10 % under it above', () => {
    expect([3, 5, 6, 10].map(endPressureBar)).toEqual([2.5, 4.5, 5.4, 9]);
  });

  it.each([
    [1, 3],
    [1.5, 3],
    [1.6, 4],
    [3.5, 5],
    [3.6, 6],
    [4, 6],
    [4.1, 8],
    [14, 16],
    [14.1, null],
  ])('is chosen for a pre-charge of %d bar', (prechargeBar, settingBar) => {
    expect(chooseSettingBar(prechargeBar)).toBe(settingBar);
    expectStepsToHold([leastSettingStep(prechargeBar)]);
  });

  it('takes its guide size from the heat that it relieves', () => {
    expect([50, 60, 200, 350].map((kw) => reliefValves(kw).dn)).toEqual([15, 20, 25, 32]);
    expect(reliefValves(1000)).toEqual({ count: 2, dn: 40 });
  });
});

describe('exchanger', () => {
  const ends = (hotInC, hotOutC, coldInC, coldOutC) => ({ hotInC, hotOutC, coldInC, coldOutC });

  // From the ht library, 1.2.0.
  it.each([
    [ends(80, 60, 10, 60), 32.7407],
    [ends(70, 50, 35, 45), 19.576152],
    [ends(60, 30, 10, 50), 14.42695],
    [ends(75, 40, 38, 45), 10.339542],
    [ends(100, 100, 20, 80), 43.280851],
    [ends(80, 60, 50, 70), 10],
    [ends(80, 60, 50, 70.0000001), 10],
    [ends(60, 40, 29.3, 49.3), 10.7],
  ])('has the mean difference of %j', (temperatures, meanK) => {
    expectNear(lmtdK(temperatures), meanK, 1e-5);
    expectStepsToHold(lmtdSteps(temperatures));
  });

  it.each([
    [ends(60, 40, 45, 70), 'hotEndCrosses'],
    [ends(80, 60, 65, 75), 'coldEndCrosses'],
    [ends(70, 35, 35, 50), 'coldEndCrosses'],
    [ends(60, 80, 10, 45), 'hotSideWarms'],
    [ends(80, 60, 45, 10), 'coldSideCools'],
  ])('gives no number for %j', (temperatures, fault) => {
    expect(exchangerFault(temperatures)).toBe(fault);
    expect(lmtdK(temperatures)).toBeNull();
    expect(lmtdSteps(temperatures)).toEqual([]);
  });

  it('has a mean between the geometric and the plain mean of its ends', () => {
    fc.assert(
      fc.property(between(0.1, 30), between(0.1, 30), (aK, bK) => {
        const meanK = lmtdK(ends(90, 50, 50 - bK, 90 - aK));
        expect(meanK).toBeGreaterThan(Math.sqrt(aK * bK) - 1e-9);
        expect(meanK).toBeLessThan((aK + bK) / 2 + 1e-9);
      }),
    );
  });

  it('needs 5 m² for 250 kW at 5,000 W/m²K and 10 K', () => {
    expect(exchangerAreaM2(250, 5000, 10)).toBe(5);
    expectStepsToHold([exchangerAreaStep(250, 5000, 10)]);
  });
});

describe('mixing', () => {
  it('splits 22.0 m³/h at 40/33 °C from a 70 °C header into 4.2 and 17.9', () => {
    const circuit = { flowM3h: (179.2 * 0.86) / 7, supplyC: 40, returnC: 33, headerC: 70 };
    const flows = mixerFlows(circuit);
    expect(flows.hotM3h).toBeCloseTo(4.2, 1);
    expect(flows.bypassM3h).toBeCloseTo(17.9, 1);
    expectStepsToHold(mixingSteps(circuit, flows));
  });

  it('cannot warm the water above the header', () => {
    expect(mixerFlows({ flowM3h: 2, supplyC: 70, returnC: 50, headerC: 65 })).toBeNull();
    expect(mixerFlows({ flowM3h: 2, supplyC: 70, returnC: 50, headerC: 70 })).toEqual({ hotM3h: 2, bypassM3h: 0 });
  });
});

it('gives a separator body of 87 mm for 4.3 m³/h at 0.2 m/s', () => {
  expect(boreForVelocityMm(4.3, 0.2)).toBeCloseTo(87, 0);
  expectStepsToHold(separatorSteps(4.3));
});

it('burns kcal/h ÷ (8,250 × 0.9) of gas', () => {
  expect(gasFlowM3h(100)).toBeCloseTo(86000 / (8250 * 0.9), 9);
  expectStepsToHold([gasFlowStep(100)]);
});
