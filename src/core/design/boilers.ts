import {
  cascadeSteps,
  fewestBoilers,
  MAX_USUAL_BOILERS,
  RESERVE_FACTOR,
  reservePct,
  sizeCascade,
  type CascadeStepCode,
} from '@/core/formulas/cascade';
import type { UnitSet } from '@/core/formulas/unitSizing';
import { LARGE_BOILER_SIZES_KW, withSizes } from '@/core/project/basis';
import { PROJECT_RULES, setting, type Project } from '@/core/project/project';
import { atLeast, ceilTolerant, exceeds, smallestCovering, tenths } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { cure, note, overridable, warning, type Finding, type Overridable } from './results';

const OFFER_LARGER_SIZES_ABOVE = 4;
const OVERSIZED_RATIO = 2;
/** A single boiler beyond the list is rounded up to this. */
const UNLISTED_STEP_KW = 5;

export type BoilerFinding = Finding<
  | 'boilersShort'
  | 'lowReserve'
  | 'fewerBoilersCover'
  | 'manyBoilers'
  | 'largerBoilersHelp'
  | 'oversized'
  | 'singleBoilerUnlisted',
  'resetBoilers' | 'useBoilers' | 'addLargeSizes' | 'enableCascade'
>;

export interface BoilerDesign {
  heatingKw: number;
  /** 0 without a sized tank. */
  reheatKw: number;
  /** What the boilers must give, before the reserve. */
  needKw: number;
  count: Overridable;
  unitKw: Overridable;
  totalKw: number;
  reservePct: number;
  findings: BoilerFinding[];
}

function chooseBoilers(project: Project, needKw: number): Pick<BoilerDesign, 'count' | 'unitKw'> {
  const sizes = project.basis.boilerSizesKw;
  if (!project.cascadeEnabled) {
    const wantedKw = needKw * RESERVE_FACTOR;
    const sizeKw = smallestCovering(sizes, wantedKw) ?? ceilTolerant(wantedKw / UNLISTED_STEP_KW) * UNLISTED_STEP_KW;
    return { count: overridable(1, null), unitKw: overridable(sizeKw, project.boilerKwOverride) };
  }
  const { boilerCountOverride: count, boilerKwOverride: size } = project;
  return {
    count: overridable(sizeCascade(needKw, sizes, { size }).count, count),
    unitKw: overridable(sizeCascade(needKw, sizes, { count }).size, size),
  };
}

const AT_SIZES = { screen: 'basis', field: 'boilerSizesKw' } as const;
const resetBoilers = cure('resetBoilers', {}, setting({ boilerCountOverride: null, boilerKwOverride: null }));

function checkCapacity(project: Project, needKw: number, boilers: UnitSet): BoilerFinding[] {
  const totalKw = boilers.count * boilers.size;
  const total = q(totalKw, 'kW');
  if (exceeds(needKw, totalKw)) {
    return [
      warning('boilersShort', { total, need: q(needKw, 'kW'), short: q(needKw - totalKw, 'kW') }, [resetBoilers]),
    ];
  }
  if (!atLeast(totalKw, needKw * RESERVE_FACTOR)) {
    return [note('lowReserve', { reserve: q(reservePct(boilers, needKw), 'pct') }, [resetBoilers])];
  }
  const overridden =
    project.boilerKwOverride !== null || (project.cascadeEnabled && project.boilerCountOverride !== null);
  if (exceeds(totalKw, needKw * OVERSIZED_RATIO)) {
    const params = { total, ratio: tenths(totalKw / needKw) };

    return [overridden ? note('oversized', params, [resetBoilers]) : note('oversized', params, [], AT_SIZES)];
  }
  const fewer = fewestBoilers(needKw, Math.max(...project.basis.boilerSizesKw));
  if (overridden || fewer.count >= boilers.count || fewer.count > PROJECT_RULES.boilerCountOverride.max) return [];
  const choice = { count: fewer.count, size: q(fewer.size, 'kW') };
  const useFewer = cure(
    'useBoilers',
    choice,
    setting({ boilerCountOverride: fewer.count, boilerKwOverride: fewer.size }),
  );
  return [note('fewerBoilersCover', { ...choice, reserve: q(reservePct(fewer, needKw), 'pct') }, [useFewer])];
}

function checkCount(project: Project, needKw: number, boilers: UnitSet): BoilerFinding[] {
  const largestKw = Math.max(...project.basis.boilerSizesKw);
  if (!project.cascadeEnabled) {
    if (project.boilerKwOverride !== null || !exceeds(boilers.size, largestKw)) return [];
    const params = { size: q(boilers.size, 'kW'), largest: q(largestKw, 'kW') };
    return [
      warning('singleBoilerUnlisted', params, [cure('enableCascade', {}, setting({ cascadeEnabled: true }))], AT_SIZES),
    ];
  }
  if (boilers.count <= OFFER_LARGER_SIZES_ABOVE) return [];
  const extend = ({ basis }: Project) => withSizes(basis, 'boilerSizesKw', LARGE_BOILER_SIZES_KW);
  const overridden = project.boilerCountOverride !== null || project.boilerKwOverride !== null;
  const larger = sizeCascade(needKw, extend(project).boilerSizesKw);
  const addSizes =
    !overridden && larger.count < boilers.count
      ? [cure('addLargeSizes', {}, (current) => ({ ...current, basis: extend(current) }))]
      : [];
  if (boilers.count > MAX_USUAL_BOILERS) {
    const params = { count: boilers.count, limit: MAX_USUAL_BOILERS };
    return [warning('manyBoilers', params, overridden ? [resetBoilers] : addSizes, AT_SIZES)];
  }
  const params = { count: larger.count, size: q(larger.size, 'kW') };
  return addSizes.length > 0 ? [note('largerBoilersHelp', params, addSizes)] : [];
}

export function designBoilers(project: Project, heatingKw: number, reheatKw: number): BoilerDesign {
  const needKw = project.hotWaterMode === 'parallel' ? heatingKw + reheatKw : Math.max(heatingKw, reheatKw);
  const { count, unitKw } = chooseBoilers(project, needKw);
  const boilers = { count: count.value, size: unitKw.value };
  return {
    heatingKw,
    reheatKw,
    needKw,
    count,
    unitKw,
    totalKw: boilers.count * boilers.size,
    reservePct: reservePct(boilers, needKw),
    findings: [...checkCapacity(project, needKw, boilers), ...checkCount(project, needKw, boilers)],
  };
}

export type BoilerStepCode = CascadeStepCode | 'needWithPriority' | 'needInParallel';

export function boilerSteps(project: Project, boilers: BoilerDesign): Step<BoilerStepCode>[] {
  const counted = project.cascadeEnabled && boilers.count.override === null;
  const countedOnKw = counted ? (boilers.unitKw.override ?? Math.max(...project.basis.boilerSizesKw)) : null;
  const steps = cascadeSteps(boilers.needKw, { count: boilers.count.value, size: boilers.unitKw.value }, countedOnKw);
  if (boilers.reheatKw === 0) return steps;
  const terms = { Qh: q(boilers.heatingKw, 'kW'), Qw: q(boilers.reheatKw, 'kW') };
  const need = q(boilers.needKw, 'kW');
  return [
    project.hotWaterMode === 'parallel'
      ? step('needInParallel', '{Qh} + {Qw}', terms, need)
      : step('needWithPriority', 'max({Qh}; {Qw})', terms, need),
    ...steps,
  ];
}
