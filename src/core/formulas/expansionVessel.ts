// Diaphragm vessels by the method of EN 12828. Every pressure is gauge, in bar.
import { atLeast, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { expansionRatio, fluidProperties, type Fluid } from './fluid';
import { endPressureStep, endPressureBar } from './safetyValve';
import { sizeUnits, type UnitSet } from './unitSizing';

export const FILL_C = 10;
export const PRECHARGE_MARGIN_BAR = 0.2;
export const LEAST_PRECHARGE_BAR = 1;
/** With less between pre-charge and end pressure the vessel grows out of proportion, and the valve weeps. */
const NARROW_WINDOW_BAR = 0.5;

const RESERVE_SHARE = 0.005;
const LEAST_RESERVE_L = 3;
const FILL_MARGIN_BAR = 0.3;

// prettier-ignore
export const VESSEL_SIZES_L = [
  8, 12, 18, 24, 35, 50, 80, 100, 150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000,
];

export interface PrechargeInput {
  /** From the vessel up to the highest water. */
  staticHeightM: number;
  marginBar?: number;
  vapourBar?: number;
  /** `LEAST_PRECHARGE_BAR` in a project; none in the plain formula. */
  leastPrechargeBar?: number;
}

/** p0 = height / 10 + 0.2, which keeps the highest point under pressure. */
export function prechargeBar(input: PrechargeInput): number {
  const { staticHeightM, marginBar = PRECHARGE_MARGIN_BAR, vapourBar = 0, leastPrechargeBar = 0 } = input;
  return Math.max(staticHeightM / 10 + marginBar + vapourBar, leastPrechargeBar);
}

export interface VesselInput extends PrechargeInput {
  systemVolumeL: number;
  expansionRatio: number;
  safetyValveBar: number;
}

export interface VesselNeed {
  expansionL: number;
  reserveL: number;
  prechargeBar: number;
  endBar: number;
  /** The least nominal volume. */
  nominalL: number;
}

/** Vn = (Ve + Vr) × (pe + 1) / (pe − p0). Null where pe ≤ p0: no vessel can work there. */
export function sizeVessel(input: VesselInput): VesselNeed | null {
  const p0 = prechargeBar(input);
  const pe = endPressureBar(input.safetyValveBar);
  if (!exceeds(pe, p0)) return null;
  const expansionL = input.systemVolumeL * input.expansionRatio;
  const reserveL = Math.max(input.systemVolumeL * RESERVE_SHARE, LEAST_RESERVE_L);
  const nominalL = ((expansionL + reserveL) * (pe + 1)) / (pe - p0);
  return { expansionL, reserveL, prechargeBar: p0, endBar: pe, nominalL };
}

export function isWindowNarrow({ prechargeBar, endBar }: Pick<VesselNeed, 'prechargeBar' | 'endBar'>): boolean {
  return !atLeast(endBar - prechargeBar, NARROW_WINDOW_BAR);
}

export interface FillWindow {
  /** Below it the cold vessel holds less than its reserve. */
  minBar: number;
  /** Above it the hot system passes the end pressure. */
  maxBar: number;
  /** At least the minimum and 0.3 bar over the pre-charge, as far as the maximum allows. */
  fillBar: number;
}

/** The cold fill pressures that suit a chosen vessel. Null for one that is smaller than the need. */
export function fillWindow(need: VesselNeed, vesselL: number): FillWindow | null {
  if (exceeds(need.nominalL, vesselL)) return null;
  const { expansionL, reserveL, prechargeBar: p0, endBar: pe } = need;
  const minBar = (vesselL * (p0 + 1)) / (vesselL - reserveL) - 1;
  const maxBar = (pe + 1) / (1 + (expansionL * (pe + 1)) / (vesselL * (p0 + 1))) - 1;
  return { minBar, maxBar, fillBar: Math.min(Math.max(minBar, p0 + FILL_MARGIN_BAR), maxBar) };
}

/** A window that a fitter can hit with an ordinary gauge: over 0.2 bar wide, and reaching 0.3 bar over the pre-charge. */
export function isFillWorkable(need: VesselNeed, vesselL: number): boolean {
  const fill = fillWindow(need, vesselL);
  return !!fill && exceeds(fill.maxBar - fill.minBar, 0.2) && atLeast(fill.maxBar, need.prechargeBar + FILL_MARGIN_BAR);
}

/** Past this multiple of the need, a larger vessel is the wrong answer: the valve is set too low. */
const MOST_GROWTH = 4;

/** The smallest vessels that cover the need and leave a fill pressure that a fitter can hit. */
export function chooseVessels(need: VesselNeed): UnitSet {
  for (let wantedL = need.nominalL; wantedL < need.nominalL * MOST_GROWTH;) {
    const vessels = sizeUnits(wantedL, VESSEL_SIZES_L);
    const totalL = vessels.count * vessels.size;
    if (isFillWorkable(need, totalL)) return vessels;
    wantedL = totalL * 1.02;
  }
  return sizeUnits(need.nominalL, VESSEL_SIZES_L);
}

export type VesselStepCode =
  | 'expansionRatio'
  | 'expansionVolume'
  | 'waterReserve'
  | 'precharge'
  | 'endPressure'
  | 'vesselNeed'
  | 'leastFill'
  | 'greatestFill';

export function expansionRatioStep(fluid: Fluid, fillC: number, maxC: number): Step<'expansionRatio'> {
  const densityAt = (tempC: number) => q(fluidProperties(fluid, tempC).densityKgM3, 'kgM3');
  const terms = { ρc: densityAt(fillC), ρh: densityAt(maxC) };
  return step('expansionRatio', '{ρc} / {ρh} − 1', terms, q(expansionRatio(fluid, fillC, maxC)));
}

export function prechargeStep(input: PrechargeInput): Step<'precharge'> {
  const { staticHeightM, marginBar = PRECHARGE_MARGIN_BAR, vapourBar, leastPrechargeBar } = input;
  const terms = { h: q(staticHeightM, 'm'), ...(vapourBar ? { pv: q(vapourBar, 'bar') } : {}) };
  const plain = `{h} / 10 + ${marginBar}${vapourBar ? ' + {pv}' : ''}`;
  const formula = leastPrechargeBar ? `max(${plain}; ${leastPrechargeBar})` : plain;
  return step('precharge', formula, terms, q(prechargeBar(input), 'bar'));
}

export function vesselSteps(input: VesselInput, need: VesselNeed): Step<VesselStepCode>[] {
  const Vs = q(input.systemVolumeL, 'L');
  const { Ve, Vr, p0, pe } = termsOf(need);
  return [
    step('expansionVolume', '{Vs} × {e}', { Vs, e: q(input.expansionRatio) }, Ve),
    step('waterReserve', `max({Vs} × ${RESERVE_SHARE}; ${LEAST_RESERVE_L})`, { Vs }, Vr),
    prechargeStep(input),
    endPressureStep(input.safetyValveBar),
    step('vesselNeed', '({Ve} + {Vr}) × ({pe} + 1) / ({pe} − {p0})', { Ve, Vr, pe, p0 }, q(need.nominalL, 'L')),
  ];
}

export function fillSteps(need: VesselNeed, vesselL: number, fill: FillWindow): Step<VesselStepCode>[] {
  const V = q(vesselL, 'L');
  const { Ve, Vr, p0, pe } = termsOf(need);
  const greatest = '({pe} + 1) / (1 + {Ve} × ({pe} + 1) / ({V} × ({p0} + 1))) − 1';
  return [
    step('leastFill', '{V} × ({p0} + 1) / ({V} − {Vr}) − 1', { V, p0, Vr }, q(fill.minBar, 'bar')),
    step('greatestFill', greatest, { pe, Ve, V, p0 }, q(fill.maxBar, 'bar')),
  ];
}

function termsOf({ expansionL, reserveL, prechargeBar, endBar }: VesselNeed) {
  return { Ve: q(expansionL, 'L'), Vr: q(reserveL, 'L'), p0: q(prechargeBar, 'bar'), pe: q(endBar, 'bar') };
}
