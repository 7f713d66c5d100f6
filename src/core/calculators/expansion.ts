import {
  chooseVessels,
  expansionRatioStep,
  FILL_C,
  fillSteps,
  fillWindow,
  isFillWorkable,
  isWindowNarrow,
  LEAST_PRECHARGE_BAR,
  PRECHARGE_MARGIN_BAR,
  prechargeBar,
  sizeVessel,
  VESSEL_SIZES_L,
  vesselSteps,
  type VesselInput,
  type VesselNeed,
} from '@/core/formulas/expansionVessel';
import { vapourGaugeBar } from '@/core/formulas/fluid';
import { chooseSettingBar, endPressureBar, leastSettingBar, reliefValves } from '@/core/formulas/safetyValve';
import { positive } from '@/core/numberRule';
import { PLANT_RULES } from '@/core/project/plant';
import { exceeds, smallestCovering } from '@/core/tolerance';
import { q } from '@/core/units';
import { step } from '@/core/working';

import { acceptsFluid, FLUID_INPUTS, fluidOf, HEIGHT_M, LOAD_KW, TEMPERATURE_C, WARM_C } from './commonInputs';
import { calculator, sharing, type Known, type SheetOf, type Values } from './declaration';

/** A whole system's water for each kW, from German trade textbooks. Turkish tables agree within about a quarter. */
const WATER_L_PER_KW = { panelRadiators: 9, columnRadiators: 15, convectors: 7, underfloor: 20 };
type Emitter = keyof typeof WATER_L_PER_KW;

const hasLoad = (known: Known): boolean => known.loadKw !== undefined;
const estimate = { applies: hasLoad, detail: (known: Known) => known.systemVolumeL !== undefined };

const inputs = {
  ...sharing(
    { quick: true },
    {
      systemVolumeL: { ...positive('L', 1e9), example: 1000 },
      maxTempC: { ...WARM_C, assumed: PLANT_RULES.maxWaterC.assumed, usual: [30, 100] },
      staticHeightM: { ...HEIGHT_M, example: 10 },
      safetyValveBar: { ...positive('bar', 100), assumed: 3, usual: [2.5, 16] },
    },
  ),
  ...sharing(
    { group: 'volume' },
    {
      loadKw: { ...LOAD_KW, replaces: 'systemVolumeL' },
      emitter: { options: Object.keys(WATER_L_PER_KW) as Emitter[], assumed: 'panelRadiators', ...estimate },
      waterLkW: {
        ...positive('LkW', 1000),
        assumed: (known): number => WATER_L_PER_KW[known.emitter as Emitter],
        ...estimate,
      },
      bufferL: { unit: 'L', min: 0, max: 1e9, assumed: 0, ...estimate },
    },
  ),
  ...FLUID_INPUTS,
  ...sharing(
    { group: 'fluid' },
    { fillTempC: { ...TEMPERATURE_C, assumed: FILL_C }, expansionRatio: positive('none', 1) },
  ),
  ...sharing(
    { group: 'pressures' },
    {
      marginBar: { unit: 'bar', min: 0, max: 10, assumed: PRECHARGE_MARGIN_BAR, usual: [0.2, 0.5] },
      vesselL: positive('L', 1e9),
    },
  ),
};

const outputs = {
  systemVolumeL: 'L',
  expansionRatio: 'none',
  expansionL: 'L',
  reserveL: 'L',
  prechargeBar: 'bar',
  endBar: 'bar',
  nominalL: 'L',
  nominalAt1BarL: 'L',
  setPrechargeBar: 'bar',
  nextSizeL: 'L',
  vessels: 'none',
  vesselL: 'L',
  fillMinBar: 'bar',
  fillMaxBar: 'bar',
  fillBar: 'bar',
  valveSize: 'name',
} as const;

type VesselValues = Values<typeof inputs>;
type VesselSheet = SheetOf<typeof inputs, typeof outputs>;

function volumeOf({ systemVolumeL, loadKw, waterLkW, bufferL }: VesselValues, sheet: VesselSheet): number | undefined {
  const terms = { Q: q(loadKw ?? 0, 'kW'), v: q(waterLkW, 'LkW'), Vb: q(bufferL, 'L') };
  const estimated = step('systemVolumeL', '{Q} × {v} + {Vb}', terms, q(terms.Q.value * waterLkW + bufferL, 'L'));
  return sheet.typedOr('systemVolumeL', systemVolumeL, loadKw === undefined ? undefined : estimated)?.value;
}

/** Null once refused. */
function ratioOf(values: VesselValues, sheet: VesselSheet): number | null {
  const { fillTempC, maxTempC } = values;
  const fluid = fluidOf(values);
  if (!acceptsFluid(sheet, fluid, fillTempC, 'fillTempC') || !acceptsFluid(sheet, fluid, maxTempC, 'maxTempC'))
    return null;
  const worked = expansionRatioStep(fluid, fillTempC, maxTempC);
  if (maxTempC >= fillTempC && worked.result.value >= 0)
    return sheet.typedOr('expansionRatio', values.expansionRatio, worked).value;
  sheet.refuse('noExpansion', { fill: q(fillTempC, 'C') }, { at: 'maxTempC' });
  return null;
}

/** The usual valve that suits a pre-charge, with the cure that sets it. */
function betterValve(p0: number) {
  const settingBar = chooseSettingBar(Math.max(p0, LEAST_PRECHARGE_BAR));
  if (settingBar === null) return null;
  return { setting: q(settingBar, 'bar'), cure: { input: 'safetyValveBar', value: settingBar } as const };
}

function checkValve(need: VesselNeed, settingBar: number, sheet: VesselSheet): void {
  const cure = betterValve(need.prechargeBar)?.cure;
  if (isWindowNarrow(need)) sheet.warn('narrowWindow', { gap: q(need.endBar - need.prechargeBar, 'bar') }, { cure });
  else if (exceeds(leastSettingBar(need.prechargeBar), settingBar)) {
    sheet.note('valveTooClose', { least: q(leastSettingBar(need.prechargeBar), 'bar') }, { cure });
  }
}

/** The need that a vessel is chosen for: at a pre-charge of 1 bar where the formula gives less and the valve allows it. */
function needToSelectFor(input: VesselInput, plain: VesselNeed, sheet: VesselSheet): VesselNeed {
  const raised =
    exceeds(LEAST_PRECHARGE_BAR, plain.prechargeBar) &&
    sizeVessel({ ...input, leastPrechargeBar: LEAST_PRECHARGE_BAR });
  if (!raised) return plain;
  const volume = sheet.take('nominalAt1BarL', vesselSteps(input, raised).at(-1)!);
  sheet.note('lowPrecharge', { precharge: q(plain.prechargeBar, 'bar'), volume });
  return raised;
}

function chooseVessel(values: VesselValues, need: VesselNeed, sheet: VesselSheet): void {
  const { count, size } = chooseVessels(need);
  const V = sheet.typedOr('vesselL', values.vesselL, step('vesselL', null, {}, q(count * size, 'L')));
  if (count > 1 && values.vesselL === undefined) sheet.state('vessels', count);
  const nextL = smallestCovering(VESSEL_SIZES_L, need.nominalL);
  if (nextL !== null) sheet.state('nextSizeL', nextL);
  if (nextL !== null && nextL < V.value && values.vesselL === undefined) {
    sheet.note('sizeRaised', { next: q(nextL, 'L'), chosen: V }, { cure: { input: 'vesselL', value: nextL } });
  }
  const fill = fillWindow(need, V.value);
  const suggested = values.vesselL === undefined ? {} : ({ cure: { input: 'vesselL', value: null } } as const);
  if (!fill) return sheet.warn('vesselTooSmall', { need: q(need.nominalL, 'L') }, suggested);
  if (!isFillWorkable(need, V.value)) sheet.note('fillTooTight', {}, suggested);

  sheet.beginDetail();
  sheet.borrow(fillSteps(need, V.value, fill), { leastFill: 'fillMinBar', greatestFill: 'fillMaxBar' });
  sheet.state('fillBar', fill.fillBar);
  const { prechargeBar, endBar } = need;
  const valveBar = values.safetyValveBar;
  sheet.picture = {
    kind: 'pressureWindow',
    prechargeBar,
    fillMinBar: fill.minBar,
    fillMaxBar: fill.maxBar,
    endBar,
    valveBar,
  };
}

export const expansion = calculator({
  inputs,
  outputs,
  answer: ['nominalL'],
  figures: ['vesselL', 'setPrechargeBar', 'expansionL'],
  calculate(values, sheet) {
    const { staticHeightM, safetyValveBar, marginBar, loadKw } = values;
    const systemVolumeL = volumeOf(values, sheet);
    const expansionRatio = ratioOf(values, sheet);
    if (expansionRatio === null) return;
    sheet.ask({ systemVolumeL, staticHeightM });
    if (staticHeightM === undefined) return;

    const vapourBar = vapourGaugeBar(values.maxTempC);
    // Pressures that cannot work are refused whether or not the volume is known yet.
    const input = {
      staticHeightM,
      marginBar,
      vapourBar,
      safetyValveBar,
      expansionRatio,
      systemVolumeL: systemVolumeL ?? 0,
    };
    const plain = sizeVessel(input);
    if (!plain) {
      const pressures = { p0: q(prechargeBar(input), 'bar'), pe: q(endPressureBar(safetyValveBar), 'bar') };
      const better = betterValve(pressures.p0.value);
      if (!better) return sheet.refuse('pressureBeyondValves', pressures, { at: 'staticHeightM' });
      return sheet.refuse(
        'pressureInvalid',
        { ...pressures, setting: better.setting },
        { at: 'safetyValveBar', cure: better.cure },
      );
    }
    if (systemVolumeL === undefined) return;

    sheet.borrow(vesselSteps(input, plain), {
      expansionVolume: 'expansionL',
      waterReserve: 'reserveL',
      precharge: 'prechargeBar',
      endPressure: 'endBar',
      vesselNeed: 'nominalL',
    });
    const need = needToSelectFor(input, plain, sheet);
    sheet.state('setPrechargeBar', need.prechargeBar);
    checkValve(need, safetyValveBar, sheet);
    chooseVessel(values, need, sheet);
    if (loadKw === undefined) return;
    const valves = reliefValves(loadKw);
    sheet.state('valveSize', `${valves.count > 1 ? `${valves.count} × ` : ''}DN${valves.dn}`);
  },
});
