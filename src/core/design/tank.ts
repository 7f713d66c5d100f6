import {
  reheatMinutes,
  reheatMinutesStep,
  reheatPowerKw,
  reheatPowerStep,
  storedEnergyKwh,
  storedEnergyStep,
} from '@/core/formulas/storedHeat';
import { sizeUnits } from '@/core/formulas/unitSizing';
import { buildingTotals } from '@/core/project/building';
import { PROJECT_RULES, setting, type Project } from '@/core/project/project';
import { ceilTolerant, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { cure, overridable, warning, type Finding, type MissingInput, type Overridable } from './results';

const MAX_USUAL_TANKS = 4;

export interface TankSize {
  /** Null where occupants are missing and the user has fixed both count and volume. */
  needL: number | null;
  count: Overridable;
  litres: Overridable;
  totalL: number;
  energyKwh: number;
  reheatKw: Overridable;
  /** How long the typed coils take; null without them. */
  coilReheatMin: number | null;
}

export type TankMissingCode = 'occupantsMissing' | 'tankNeedMissing';

export interface TankDesign {
  /** From the occupants; null where they do not tell. */
  calculatedNeedL: number | null;
  /** Null while an input is missing: a tank sized on some of the occupants would look right and be too small. */
  size: TankSize | null;
  missing: MissingInput<TankMissingCode>[];
}

const litresPerPerson = (project: Project): number => project.litresPerPerson ?? PROJECT_RULES.litresPerPerson.assumed;
const reheatMin = (project: Project): number => project.reheatMin ?? PROJECT_RULES.reheatMin.assumed;

function sizeTank(project: Project, needL: number | null): TankSize | null {
  const fixed = { count: project.tankCountOverride, size: project.tankLitreOverride };
  if (needL === null && (fixed.count === null || fixed.size === null)) return null;
  const sizes = project.basis.tankSizesL;
  const sized = (given: Partial<typeof fixed>) => sizeUnits(needL ?? 0, sizes, needL === null ? fixed : given);
  const count = overridable(sized({ size: fixed.size }).count, fixed.count);
  const litres = overridable(sized({ count: fixed.count }).size, fixed.size);
  const totalL = count.value * litres.value;
  const energyKwh = storedEnergyKwh(totalL);
  return {
    needL,
    count,
    litres,
    totalL,
    energyKwh,
    reheatKw: overridable(reheatPowerKw(energyKwh, reheatMin(project)), project.reheatOverrideKw),
    coilReheatMin: project.coilKw === null ? null : reheatMinutes(energyKwh, project.coilKw * count.value),
  };
}

/** Null while the tank is switched off. */
export function designTank(project: Project): TankDesign | null {
  if (!project.tankEnabled) return null;
  const { occupants, withoutOccupants } = buildingTotals(project.apartments);
  const calculatedNeedL = withoutOccupants.length === 0 && occupants > 0 ? occupants * litresPerPerson(project) : null;
  const needL = project.tankNeedOverrideL ?? calculatedNeedL;
  const missing: TankDesign['missing'] = [];
  if (needL === null && withoutOccupants[0]) {
    const at = { screen: 'building', field: 'occupants', apartmentId: withoutOccupants[0].id } as const;
    missing.push({ code: 'occupantsMissing', params: { count: withoutOccupants.length }, at });
  } else if (needL === null) {
    missing.push({ code: 'tankNeedMissing', params: {}, at: { screen: 'draft', field: 'tankNeedOverrideL' } });
  }
  return { calculatedNeedL, size: sizeTank(project, needL), missing };
}

export type TankFinding = Finding<
  'tankShort' | 'manyTanks' | 'coilsTooSlow' | 'coilsExceedBoilers' | 'reheatTooSlow',
  'resetTank' | 'setCoil' | 'setReheatTime' | 'resetReheat'
>;

export function checkTank(project: Project, tank: TankSize, boilersKw: number): TankFinding[] {
  const findings: TankFinding[] = [];
  const count = tank.count.value;
  const wanted = q(reheatMin(project), 'min');
  const acceptTime = (minutes: number) => {
    const rounded = ceilTolerant(minutes);
    if (rounded > PROJECT_RULES.reheatMin.max) return [];
    return [cure('setReheatTime', { time: q(rounded, 'min') }, setting({ reheatMin: rounded }))];
  };
  const setCoil = (coilKw: number) =>
    coilKw >= PROJECT_RULES.coilKw.min && coilKw <= PROJECT_RULES.coilKw.max
      ? [cure('setCoil', { power: q(coilKw, 'kW') }, setting({ coilKw }))]
      : [];

  if (tank.needL !== null && exceeds(tank.needL, tank.totalL)) {
    const params = { total: q(tank.totalL, 'L'), short: q(tank.needL - tank.totalL, 'L') };
    const reset = cure('resetTank', {}, setting({ tankCountOverride: null, tankLitreOverride: null }));
    findings.push(warning('tankShort', params, [reset]));
  }
  if (count > MAX_USUAL_TANKS) {
    findings.push(
      warning('manyTanks', { count, limit: MAX_USUAL_TANKS }, [], { screen: 'basis', field: 'tankSizesL' }),
    );
  }
  if (exceeds(tank.reheatKw.calculated, tank.reheatKw.value)) {
    const minutes = reheatMinutes(tank.energyKwh, tank.reheatKw.value);
    const cures = [cure('resetReheat', {}, setting({ reheatOverrideKw: null })), ...acceptTime(minutes)];
    findings.push(warning('reheatTooSlow', { time: q(minutes, 'min'), wanted }, cures));
  }
  if (project.coilKw === null || tank.coilReheatMin === null) return findings;
  if (exceeds(tank.coilReheatMin, wanted.value)) {
    const cures = [...setCoil(ceilTolerant(tank.reheatKw.calculated / count)), ...acceptTime(tank.coilReheatMin)];
    findings.push(warning('coilsTooSlow', { time: q(tank.coilReheatMin, 'min'), wanted }, cures));
  }
  if (exceeds(project.coilKw * count, boilersKw)) {
    const params = {
      coils: q(project.coilKw * count, 'kW'),
      boilers: q(boilersKw, 'kW'),
      time: q(reheatMinutes(tank.energyKwh, boilersKw), 'min'),
    };
    findings.push(warning('coilsExceedBoilers', params, setCoil(Math.floor(boilersKw / count))));
  }
  return findings;
}

export type TankStepCode = 'tankNeed' | 'tankVolume' | 'storedEnergy' | 'reheatPower' | 'reheatMinutes';

export function tankSteps(project: Project, tank: TankSize): Step<TankStepCode>[] {
  const steps: Step<TankStepCode>[] = [];
  if (tank.needL !== null) {
    const terms = { N: q(buildingTotals(project.apartments).occupants), v: q(litresPerPerson(project), 'L') };
    const typed = project.tankNeedOverrideL !== null;
    steps.push(step('tankNeed', typed ? null : '{N} × {v}', typed ? {} : terms, q(tank.needL, 'L')));
  }
  steps.push(
    step('tankVolume', '{n} × {V1}', { n: q(tank.count.value), V1: q(tank.litres.value, 'L') }, q(tank.totalL, 'L')),
    storedEnergyStep(tank.totalL),
    reheatPowerStep(tank.energyKwh, reheatMin(project)),
  );
  if (project.coilKw !== null) steps.push(reheatMinutesStep(tank.energyKwh, project.coilKw * tank.count.value));
  return steps;
}
