// The vessel and safety valve of a hot-water tank. Every pressure is gauge, in bar.
import { exceeds, smallestCovering } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { endPressureBar, endPressureStep } from './safetyValve';

const TANK_VALVE_SETTINGS_BAR = [6, 8, 10, 16];

/** Under the supply pressure, so that the vessel always holds a little water. */
const PRECHARGE_BELOW_BAR = 0.2;
/** The supply may reach this share of the valve's setting. */
const SUPPLY_SHARE = 0.8;
/** With less between supply and setting, the vessel grows out of proportion. */
const LEAST_GAP_BAR = 2;

export function leastTankSettingBar(supplyBar: number): number {
  return Math.max(supplyBar / SUPPLY_SHARE, supplyBar + LEAST_GAP_BAR);
}

/** Null where the supply is too high for any usual valve. */
export function chooseTankSettingBar(supplyBar: number): number | null {
  return smallestCovering(TANK_VALVE_SETTINGS_BAR, leastTankSettingBar(supplyBar));
}

export interface PotableInput {
  tankVolumeL: number;
  expansionRatio: number;
  supplyBar: number;
  safetyValveBar: number;
}

export interface PotableNeed {
  expansionL: number;
  prechargeBar: number;
  endBar: number;
  nominalL: number;
}

/** By Boyle's law, the gas gives way by Ve between supply and end pressure. Null where the supply is not below that. */
export function sizePotableVessel(input: PotableInput): PotableNeed | null {
  const { supplyBar } = input;
  const endBar = endPressureBar(input.safetyValveBar);
  if (!exceeds(endBar, supplyBar)) return null;
  const prechargeBar = supplyBar - PRECHARGE_BELOW_BAR;
  const expansionL = input.tankVolumeL * input.expansionRatio;
  const usableShare = (prechargeBar + 1) / (supplyBar + 1) - (prechargeBar + 1) / (endBar + 1);
  return { expansionL, prechargeBar, endBar, nominalL: expansionL / usableShare };
}

export function leastTankSettingStep(supplyBar: number): Step<'leastSetting'> {
  const formula = `max({pa} / ${SUPPLY_SHARE}; {pa} + ${LEAST_GAP_BAR})`;
  return step('leastSetting', formula, { pa: q(supplyBar, 'bar') }, q(leastTankSettingBar(supplyBar), 'bar'));
}

export function potableVesselSteps(
  input: PotableInput,
  need: PotableNeed,
): Step<'expansionVolume' | 'precharge' | 'endPressure' | 'vesselNeed'>[] {
  const Ve = q(need.expansionL, 'L');
  const pa = q(input.supplyBar, 'bar');
  const p0 = q(need.prechargeBar, 'bar');
  const terms = { Ve, p0, pa, pe: q(need.endBar, 'bar') };
  return [
    step('expansionVolume', '{V} × {e}', { V: q(input.tankVolumeL, 'L'), e: q(input.expansionRatio) }, Ve),
    step('precharge', `{pa} − ${PRECHARGE_BELOW_BAR}`, { pa }, p0),
    endPressureStep(input.safetyValveBar),
    step('vesselNeed', '{Ve} / (({p0} + 1) / ({pa} + 1) − ({p0} + 1) / ({pe} + 1))', terms, q(need.nominalL, 'L')),
  ];
}
