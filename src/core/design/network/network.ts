import type { Emitters, FlatEmitters } from '@/core/design/emitters/types';
import { heatingFluid } from '@/core/design/heatingFluid';
import type { Fluid } from '@/core/formulas/fluid';
import { memoLast } from '@/core/memo';
import { floorCount, type Apartment } from '@/core/project/building';
import { networkValue, type NetworkSettings } from '@/core/project/network';
import type { Project } from '@/core/project/project';

import { checkCircuit } from './checks';
import { circuitSolver } from './circuit';
import { mainCountOf, riserCountOf } from './placement';
import { terminalsOf, totalsOf } from './totals';
import type { CircuitKey, CircuitNetwork, Network } from './types';

function circuitDesigner(key: CircuitKey) {
  const solve = circuitSolver(key);
  return memoLast(
    (
      apartments: readonly Apartment[],
      flats: readonly FlatEmitters[],
      settings: NetworkSettings,
      fluid: Fluid,
      supplyC: number,
      meanC: number,
    ): CircuitNetwork => {
      const solution = solve(apartments, flats, settings, fluid, meanC);
      const { flowM3h, dropKpa, volumeL, flatCount, criticalFlat, trunk } = solution;
      const mainSizes = trunk.mains.flatMap((run) => (run?.sizer.kind === 'mainStart' ? [run.size] : []));
      return {
        key,
        flowM3h,
        dropKpa,
        volumeL,
        mainSize: mainSizes.length === 1 ? mainSizes[0]! : trunk.mainSizer.suggest(flowM3h),
        meanC,
        fluid: solution.rules.fluid,
        flatCount,
        riserCount: trunk.riserFlowsM3h.filter((flow) => flow > 0).length,
        criticalFlat,
        findings: checkCircuit(solution, supplyC),
        solution,
      };
    },
  );
}

const designUfh = circuitDesigner('ufh');
const designRadiators = circuitDesigner('radiators');

const totalsOfBoth = memoLast((...circuits: (CircuitNetwork | null)[]) =>
  totalsOf(circuits.flatMap((circuit) => circuit?.solution ?? [])),
);

/** Generates, sizes and balances the pipes between the plant room and every loop and radiator. */
export function designNetwork(project: Project, emitters: Emitters): Network {
  const { apartments, network: settings } = project;
  const given = [apartments, emitters.flats, settings, heatingFluid(project)] as const;
  const ufh = emitters.ufh && designUfh(...given, emitters.ufh.supplyC, emitters.ufh.frictionC);
  const water = emitters.radiators;
  const radiators = water && designRadiators(...given, water.supplyC, (water.supplyC + water.returnC) / 2);
  const circuits = [ufh, radiators].filter((circuit) => circuit !== null);

  const onRoof = settings.plantRoom === 'roof';
  const floorHeightM = networkValue(settings, 'floorHeightM');
  const buildingM = floorCount(apartments) * floorHeightM;
  const risers = riserCountOf(apartments, settings).value;
  const alongMainM = (Math.ceil(risers / mainCountOf(settings, risers)) - 1) * networkValue(settings, 'riserSpacingM');
  return {
    ufh,
    radiators,
    // The plant room is a storey of its own, and risers are vented under the top floor's ceiling.
    staticHeightM: floorHeightM + (onRoof ? 0 : buildingM),
    depthBelowPlantM: onRoof ? buildingM : 0,
    onRoof,
    farthestFlatM:
      networkValue(settings, 'mainLengthM') + alongMainM + buildingM + networkValue(settings, 'branchLengthM'),
    findings: circuits.flatMap(({ findings }) => findings),
    totals: () => totalsOfBoth(ufh, radiators),
    terminals: () => circuits.flatMap(({ solution }) => terminalsOf(solution)),
  };
}
