import type { DesignFinding, DesignMissing } from '@/core/design/design';
import { plantValue } from '@/core/project/plant';
import { setting } from '@/core/project/project';
import { q } from '@/core/units';
import { step } from '@/core/working';

import type { PlantFinding } from './codes';
import type { Equipment } from './equipment';
import { addedUp, sumStep, type Addends } from './pumps';
import { disabled, installed, type PlantInputs } from './sizing';
import { checkBoilerRating, checkPartsRating, designPressure, safetyValve } from './valves';
import { heatingVessel, type Content } from './vessels';
import type { Water } from './water';

/** Behind an exchanger the boilers' water stays in the plant room. */
const PLANT_ROOM = { staticHeightM: 3, depthM: 0 };

function boilerContent({ project }: PlantInputs, boilersKw: number): Content {
  const terms = { P: q(boilersKw, 'kW'), v: q(plantValue(project.plant, 'boilerWaterLkW'), 'LkW') };
  const volumeL = boilersKw * terms.v.value;
  return { volumeL, steps: () => [step('boilerWater', '{P} × {v}', terms, q(volumeL, 'L'))] };
}

/** Pipes, emitters, headers and coils; and the boilers, where they share this water. */
function buildingContent({ project, draft, emitters, network }: PlantInputs, boilers: Content | null): Content {
  const header = { P: q(draft.boilers.totalKw, 'kW'), v: q(plantValue(project.plant, 'headerWaterLkW'), 'LkW') };
  const coil = { V: q(draft.tank?.size?.totalL ?? 0, 'L'), c: q(plantValue(project.plant, 'coilWaterPct'), 'pct') };
  const all = {
    Vp: (network.ufh?.volumeL ?? 0) + (network.radiators?.volumeL ?? 0),
    Vf: emitters.ufh?.volumeL ?? 0,
    Vr: emitters.radiators?.volumeL ?? 0,
    Vb: boilers?.volumeL ?? 0,
    Vh: header.P.value * header.v.value,
    Vc: (coil.V.value * coil.c.value) / 100,
    Vx: plantValue(project.plant, 'extraWaterL'),
  };
  const present: Addends = Object.fromEntries(Object.entries(all).filter(([, volumeL]) => volumeL > 0));
  return {
    volumeL: addedUp(present),
    steps: () =>
      [
        step('pipeWater', null, {}, q(all.Vp, 'L')),
        step('loopWater', null, {}, q(all.Vf, 'L')),
        step('radiatorWater', null, {}, q(all.Vr, 'L')),
        ...(boilers?.steps() ?? []),
        step('headerWater', '{P} × {v}', header, q(all.Vh, 'L')),
        step('coilWater', '{V} × {c} / 100', coil, q(all.Vc, 'L')),
        step('extraWater', null, {}, q(all.Vx, 'L')),
        sumStep('systemVolume', present, 'L'),
      ].filter(({ result }) => result.value > 0),
  };
}

export interface WaterBodies {
  /** What the pressure means for the boilers themselves. */
  boilerFindings: PlantFinding[];
  equipment: Equipment[];
}

/** Vessels and safety valves: for one body of water with a separator, and for two with an exchanger. */
export function designWaterBodies(
  inputs: PlantInputs,
  water: Water,
  doubts: { findings: DesignFinding[]; missing: DesignMissing[] },
): WaterBodies {
  const { project, network, emitters } = inputs;
  const { count, unitKw, totalKw } = inputs.draft.boilers;
  const apart = project.exchangerEnabled;
  const building = { staticHeightM: network.staticHeightM, depthM: network.depthBelowPlantM };
  const boilerSide = designPressure(project, 'safetyValve:boiler', apart ? PLANT_ROOM : building);
  const buildingSide = apart ? designPressure(project, 'safetyValve:secondary', building) : boilerSide;
  const boilerFindings = checkBoilerRating(inputs, boilerSide);
  const partsFindings = checkPartsRating(project, buildingSide);
  const allBoilers = boilerContent(inputs, totalKw);

  const vessel = heatingVessel.bind(null, project, water);
  const content = buildingContent(inputs, apart ? null : allBoilers);
  const equipment = [
    vessel({
      kind: 'expansion:boiler',
      pressure: boilerSide,
      content: boilerContent(inputs, unitKw.value),
      places: count.value,
    }),
    safetyValve(boilerSide, { sources: count.value, heatKw: unitKw.value }, [
      ...boilerFindings,
      ...(apart ? [] : partsFindings),
    ]),
    // Without any circuit the building's water is unknown, and a vessel for the plant room alone would mislead.
    emitters.ufh || emitters.radiators
      ? vessel({ kind: 'expansion:main', pressure: buildingSide, content, ...doubts })
      : installed('expansion:main', doubts),
  ];
  const switchOn = setting({ exchangerEnabled: true });
  equipment.push(
    apart
      ? vessel({ kind: 'expansion:primary', pressure: boilerSide, content: allBoilers })
      : disabled('expansion:primary', switchOn),
    apart
      ? safetyValve(buildingSide, { sources: 1, heatKw: totalKw }, partsFindings)
      : disabled('safetyValve:secondary', switchOn),
  );
  return { boilerFindings, equipment };
}
