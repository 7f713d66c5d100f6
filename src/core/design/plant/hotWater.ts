import type { DesignFinding } from '@/core/design/design';
import { cure, note } from '@/core/design/results';
import { tankSteps, type TankDesign, type TankSize } from '@/core/design/tank';
import { flowForLoad, flowStep } from '@/core/formulas/flow';
import { recirculationLossKw, recirculationLossStep } from '@/core/formulas/pump';
import { editPlant, plantValue } from '@/core/project/plant';
import { PROJECT_RULES, setting, type Project, type ProjectEdit } from '@/core/project/project';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import type { PlantFinding } from './codes';
import type { Equipment } from './equipment';
import { commonDrops, dnFigure, estimatedHead, plantPipeDn, pump } from './pumps';
import { disabled, installed, installedUnits, type PlantInputs } from './sizing';
import { tapPressureEquipment } from './tapPressure';
import { flowFactor, type Water } from './water';
import type { WaterFaults } from './waterChecks';

const switchOn = setting({ tankEnabled: true });
const recirculate: ProjectEdit = (project) => switchOn(editPlant({ recirculation: true })(project));

function tanks(
  { project, draft }: PlantInputs,
  tank: TankDesign,
  size: TankSize,
  findings: DesignFinding[],
): Equipment[] {
  const count = size.count.value;
  return installedUnits('tank', {
    count,
    figures: {
      volume: q(size.litres.value, 'L'),
      totalVolume: q(size.totalL, 'L'),
      coil: q(project.coilKw ?? size.reheatKw.value / count, 'kW'),
      reheatPower: q(size.reheatKw.value, 'kW'),
    },
    need: size.needL === null ? null : q(size.needL, 'L'),
    capacities: [
      {
        ...size.litres,
        code: 'volume',
        need: size.needL === null ? null : size.needL / count,
        rule: PROJECT_RULES.tankLitreOverride,
        set: (tankLitreOverride) => setting({ tankLitreOverride }),
      },
    ],
    editAt: { screen: 'draft', field: 'tankCountOverride' },
    findings: [...draft.tankFindings, ...findings],
    missing: tank.missing,
    steps: () => tankSteps(project, size),
  });
}

/** Typed coils that could take more than the reheat power get only that from this pump. */
function checkCoils({ project, draft }: PlantInputs, size: TankSize): PlantFinding[] {
  const coilsKw = (project.coilKw ?? 0) * size.count.value;
  const usable = exceeds(coilsKw, size.reheatKw.value * 1.05) && !exceeds(coilsKw, draft.boilers.totalKw);
  if (!usable || coilsKw > PROJECT_RULES.reheatOverrideKw.max) return [];
  const coils = q(coilsKw, 'kW');
  const remedy = cure('reheatAtCoils', { coils }, setting({ reheatOverrideKw: coilsKw }));
  return [note('coilsNeedMoreFlow', { coils, reheat: q(size.reheatKw.value, 'kW') }, [remedy])];
}

function tankPump(inputs: PlantInputs, size: TankSize, water: Water, tooCool: DesignFinding[]): Equipment {
  const { project } = inputs;
  if (!water.tankBranch) return installed('pump:tank', { findings: tooCool });
  const { flowM3h, heatKw, returnC } = water.tankBranch;
  const drops = { Δpw: plantValue(project.plant, 'coilDropKpa'), ...commonDrops(project) };
  const head = estimatedHead(plantValue(project.plant, 'plantRunM'), drops, 'coilComponents');
  const duty = { flowM3h, headM: head.headM };
  return pump(project, 'pump:tank', duty, {
    figures: {
      ...dnFigure(plantPipeDn(project, flowM3h, water.headerC)),
      heat: q(heatKw, 'kW'),
      supply: q(water.headerC, 'C'),
      return: q(returnC, 'C'),
    },
    findings: checkCoils(inputs, size),
    steps: () => [
      flowStep(heatKw, water.headerC - returnC, flowFactor(project, water.headerC, returnC)),
      ...head.steps(),
    ],
  });
}

/** Makes up for what the hot-water pipes lose, on the way to the farthest flat and back. */
function recirculationPump(project: Project, farthestM: number, size: TankSize): Equipment {
  const { plant } = project;
  const sharePct = plantValue(plant, 'recirculationPct');
  const lossKw = recirculationLossKw(size.reheatKw.value, sharePct);
  const deltaTK = plantValue(plant, 'recirculationDeltaTK');
  const head = estimatedHead(farthestM, { Δpr: plantValue(plant, 'recirculationDropKpa') }, 'recirculationValves');
  const duty = { flowM3h: flowForLoad(lossKw, deltaTK), headM: head.headM };
  return pump(project, 'pump:recirculation', duty, {
    figures: { heat: q(lossKw, 'kW') },
    steps: () => [recirculationLossStep(size.reheatKw.value, sharePct), flowStep(lossKw, deltaTK), ...head.steps()],
  });
}

const TANK_PARTS = ['pump:tank', 'expansion:potable', 'safetyValve:tank'] as const;

export function hotWaterEquipment(inputs: PlantInputs, water: Water, faults: WaterFaults): Equipment[] {
  const { project, draft, network } = inputs;
  const { tank } = draft;
  const noRecirculation = disabled('pump:recirculation', recirculate);
  if (!tank)
    return [disabled('tank', switchOn), ...TANK_PARTS.map((kind) => disabled(kind, switchOn)), noRecirculation];

  const tooCool = faults.tooCool.tank ? [faults.tooCool.tank] : [];
  const { size, missing } = tank;
  if (!size) {
    return [
      ...installedUnits('tank', { count: 0, missing, findings: tooCool }),
      ...TANK_PARTS.map((kind) => installed(kind, { count: 0, missing })),
      project.plant.recirculation ? installed('pump:recirculation', { count: 0, missing }) : noRecirculation,
    ];
  }
  return [
    ...tanks(inputs, tank, size, tooCool),
    tankPump(inputs, size, water, tooCool),
    project.plant.recirculation ? recirculationPump(project, network.farthestFlatM, size) : noRecirculation,
    ...tapPressureEquipment(inputs, size),
  ];
}
