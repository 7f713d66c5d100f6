import { cure, note, warning } from '@/core/design/results';
import { LEAST_PRECHARGE_BAR, prechargeBar, prechargeStep, type PrechargeInput } from '@/core/formulas/expansionVessel';
import {
  chooseSettingBar,
  endPressureBar,
  leastSettingBar,
  leastSettingStep,
  reliefValves,
  VALVE_SETTINGS_BAR,
} from '@/core/formulas/safetyValve';
import { editNetwork } from '@/core/project/network';
import { editPlant, plantValue, setCapacity } from '@/core/project/plant';
import { setting, type Project, type ProjectEdit } from '@/core/project/project';
import { atLeast, exceeds, smallestCovering } from '@/core/tolerance';
import { q } from '@/core/units';
import { step } from '@/core/working';

import type { PlantFinding } from './codes';
import type { Capacity, Equipment } from './equipment';
import { assign, installed, plantField, type PlantInputs } from './sizing';
import { temperatureCure } from './waterChecks';

const PRESSURE_CLASSES_BAR = [6, 10, 16, 25, 40];
/** Ordinary panel radiators and floor manifolds are rated no lower. */
export const ORDINARY_RATING_BAR = 6;
const HIGHEST_SETTING_BAR = Math.max(...VALVE_SETTINGS_BAR);

/** One body of heating water, and the safety valve that caps its pressure. */
export interface Pressure {
  valveKind: 'safetyValve:boiler' | 'safetyValve:secondary';
  height: PrechargeInput;
  prechargeBar: number;
  /** How far its lowest parts lie below the valve. */
  depthM: number;
  /** Null where no usual valve is high enough. */
  setting: Capacity | null;
  /** About the valve itself; its vessels share them. */
  valveFindings: PlantFinding[];
}

const resetBoilerValve = setCapacity('safetyValve:boiler/setting', null);
const moveToRoof = cure('moveToRoof', {}, editNetwork({ plantRoom: 'roof' }));

export const resetValve = (valve: Capacity): PlantFinding['cures'][number] =>
  cure('resetValve', { setting: q(valve.calculated, 'bar') }, valve.set(null));

export function designPressure(
  project: Project,
  valveKind: Pressure['valveKind'],
  { staticHeightM, depthM }: { staticHeightM: number; depthM: number },
): Pressure {
  const height = { staticHeightM, leastPrechargeBar: LEAST_PRECHARGE_BAR };
  const p0 = prechargeBar(height);
  const need = leastSettingBar(p0);
  const suggested = chooseSettingBar(p0);
  const body = { valveKind, height, prechargeBar: p0, depthM };
  if (suggested === null) {
    const params = { height: q(staticHeightM, 'm'), needed: q(need, 'bar'), highest: q(HIGHEST_SETTING_BAR, 'bar') };
    return { ...body, setting: null, valveFindings: [warning('noValveHighEnough', params, [moveToRoof])] };
  }
  const valve = assign(project, valveKind, 'setting', { need, suggested });
  const valveFindings: PlantFinding[] = [];
  const params = { setting: q(valve.value, 'bar'), precharge: q(p0, 'bar'), needed: q(need, 'bar') };
  if (exceeds(need, valve.value)) {
    const code = exceeds(endPressureBar(valve.value), p0) ? 'valveTooLow' : 'pressureInvalid';
    valveFindings.push(warning(code, params, [resetValve(valve)]));
  }
  return { ...body, setting: valve, valveFindings };
}

/** Switches the exchanger on, with whatever else it takes for the boilers' side to work. */
function exchangerCure(inputs: PlantInputs): PlantFinding['cures'][number] {
  const switchOn: ProjectEdit = (project) => resetBoilerValve(setting({ exchangerEnabled: true })(project));
  const temperatures = temperatureCure({ ...inputs, project: switchOn(inputs.project) });
  return cure('useExchanger', {}, (project) => temperatures?.apply(switchOn(project)) ?? switchOn(project));
}

/** The boilers must stand the setting of their own valve. */
export function checkBoilerRating(inputs: PlantInputs, { setting: valve, valveFindings }: Pressure): PlantFinding[] {
  if (!valve) return valveFindings;
  const ratingBar = plantValue(inputs.project.plant, 'boilerRatingBar');
  if (atLeast(ratingBar, valve.value)) return [];
  const remedy = atLeast(ratingBar, valve.calculated) ? resetValve(valve) : exchangerCure(inputs);
  const params = { setting: q(valve.value, 'bar'), rating: q(ratingBar, 'bar') };
  return [warning('boilersOverRated', params, [remedy], plantField('boilerRatingBar'))];
}

/** The lowest parts carry the valve's setting and the water above them. */
const lowestPressureBar = (settingBar: number, depthM: number): number => settingBar + depthM / 10;

/** The pressure class that every part on this water needs; beyond the highest class, the pressure itself. */
export function partsRatingBar({ setting: valve, depthM }: Pressure): number | null {
  if (!valve) return null;
  const neededBar = lowestPressureBar(valve.value, depthM);
  return smallestCovering(PRESSURE_CLASSES_BAR, neededBar) ?? neededBar;
}

export function checkPartsRating(project: Project, pressure: Pressure): PlantFinding[] {
  const valve = pressure.setting;
  if (!valve) return [];
  const neededBar = lowestPressureBar(valve.value, pressure.depthM);
  const classBar = smallestCovering(PRESSURE_CLASSES_BAR, neededBar);
  const ratingBar = plantValue(project.plant, 'partsRatingBar');
  const pressureParam = { pressure: q(neededBar, 'bar') };
  if (atLeast(ratingBar, neededBar)) {
    // A typed rating shows that the user has already thought of it.
    const worthNoting = project.plant.partsRatingBar === null && exceeds(neededBar, ORDINARY_RATING_BAR);
    return worthNoting ? [note('partsNeedRating', { ...pressureParam, rating: q(classBar!, 'bar') })] : [];
  }
  const cures: PlantFinding['cures'] = [];
  if (atLeast(ratingBar, lowestPressureBar(valve.calculated, pressure.depthM))) cures.push(resetValve(valve));
  if (classBar)
    cures.push(cure('setPartsRating', { rating: q(classBar, 'bar') }, editPlant({ partsRatingBar: classBar })));
  const params = { ...pressureParam, rating: q(ratingBar, 'bar') };
  return [warning('partsOverRated', params, cures, plantField('partsRatingBar'))];
}

/** `sources` like heat sources of `heatKw` each have their own valve, or several where one cannot relieve that much. */
export function safetyValve(
  pressure: Pressure,
  { sources, heatKw }: { sources: number; heatKw: number },
  findings: PlantFinding[],
): Equipment {
  const { valveKind, setting: valve, valveFindings, depthM } = pressure;
  const relief = reliefValves(heatKw);
  const count = sources * relief.count;
  const neededSteps = () => [prechargeStep(pressure.height), leastSettingStep(pressure.prechargeBar)];
  const need = q(leastSettingBar(pressure.prechargeBar), 'bar');
  if (!valve) return installed(valveKind, { count, need, findings: valveFindings, steps: neededSteps });
  const psv = q(valve.value, 'bar');
  const lowest = q(lowestPressureBar(valve.value, depthM), 'bar');
  return installed(valveKind, {
    count,
    figures: { setting: psv, dn: q(relief.dn), heat: q(heatKw, 'kW'), rating: q(partsRatingBar(pressure)!, 'bar') },
    need,
    capacities: [valve],
    findings: [...valveFindings, ...findings],
    steps: () => [
      ...neededSteps(),
      step('chosenSetting', null, {}, psv),
      step('lowestPressure', '{psv} + {d} / 10', { psv, d: q(depthM, 'm') }, lowest),
    ],
  });
}
