import { atLeast, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { sizeUnits } from './unitSizing';

export const VALVE_SETTINGS_BAR = [3, 4, 5, 6, 8, 10, 16];

/** Above this setting a valve's margins are wider. */
const HIGH_SETTING_BAR = 5;
const isHigh = (settingBar: number): boolean => exceeds(settingBar, HIGH_SETTING_BAR);

/** The highest working pressure under a valve: 0.5 bar below its setting, or 10 % below it above 5 bar. */
export function endPressureBar(settingBar: number): number {
  return isHigh(settingBar) ? settingBar * 0.9 : settingBar - 0.5;
}

/** The least setting that leaves a vessel room to work: p0 + 1.5, or p0 + 2 where that is above 5 bar. */
export function leastSettingBar(prechargeBar: number): number {
  return prechargeBar + (isHigh(prechargeBar + 1.5) ? 2 : 1.5);
}

/** The lowest usual valve for this pre-charge; null where even 16 bar is too low. */
export function chooseSettingBar(prechargeBar: number): number | null {
  return VALVE_SETTINGS_BAR.find((settingBar) => atLeast(settingBar, leastSettingBar(prechargeBar))) ?? null;
}

/** Heat that one diaphragm valve relieves, from a table for up to 3 bar; at higher settings it relieves more. */
const RELIEF_KW = [50, 100, 200, 350, 600, 900];
const RELIEF_DN = [15, 20, 25, 32, 40, 50];

/** A guide only: the maker's certified capacity decides. */
export function reliefValves(heatKw: number): { count: number; dn: number } {
  const { count, size } = sizeUnits(heatKw, RELIEF_KW);
  return { count, dn: RELIEF_DN[RELIEF_KW.indexOf(size)]! };
}

export type SafetyValveStepCode = 'endPressure' | 'leastSetting';

export function endPressureStep(settingBar: number): Step<'endPressure'> {
  const formula = isHigh(settingBar) ? '{psv} × 0.9' : '{psv} − 0.5';
  return step('endPressure', formula, { psv: q(settingBar, 'bar') }, q(endPressureBar(settingBar), 'bar'));
}

export function leastSettingStep(prechargeBar: number): Step<'leastSetting'> {
  const leastBar = leastSettingBar(prechargeBar);
  const formula = isHigh(leastBar) ? '{p0} + 2' : '{p0} + 1.5';
  return step('leastSetting', formula, { p0: q(prechargeBar, 'bar') }, q(leastBar, 'bar'));
}
