import type { DesignFinding, DesignMissing } from '@/core/design/design';
import { heatingFluid } from '@/core/design/heatingFluid';
import {
  chooseVessels,
  expansionRatioStep,
  FILL_C,
  fillSteps,
  fillWindow,
  sizeVessel,
  vesselSteps,
} from '@/core/formulas/expansionVessel';
import { expansionRatio } from '@/core/formulas/fluid';
import { plantValue } from '@/core/project/plant';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { EquipmentStepCode } from './codes';
import type { Equipment } from './equipment';
import { assign, checkCapacity, installed } from './sizing';
import { partsRatingBar, type Pressure } from './valves';
import { hottestWaterC, type Water } from './water';

/** Water that one vessel, or one bank of vessels, takes up. */
export interface Content {
  volumeL: number;
  steps: () => Step<EquipmentStepCode>[];
}

export interface VesselPlace {
  kind: 'expansion:main' | 'expansion:primary' | 'expansion:boiler';
  pressure: Pressure;
  content: Content;
  /** How many such places the plant has. */
  places?: number;
  findings?: DesignFinding[];
  missing?: DesignMissing[];
}

/** All the water counts as being at the highest temperature, which errs on the large side for a mixed circuit. */
export function heatingVessel(project: Project, water: Water, place: VesselPlace): Equipment {
  const { kind, pressure, content, places = 1, missing } = place;
  const fluid = heatingFluid(project);
  const limit = { Tl: q(plantValue(project.plant, 'maxWaterC'), 'C'), Tb: q(water.boilerSupplyC.value, 'C') };
  const hottestC = hottestWaterC(project, water);
  const findings = [...pressure.valveFindings, ...(place.findings ?? [])];
  const known = { systemVolume: q(content.volumeL, 'L'), precharge: q(pressure.prechargeBar, 'bar') };
  const input = pressure.setting && {
    ...pressure.height,
    systemVolumeL: content.volumeL,
    expansionRatio: expansionRatio(fluid, FILL_C, hottestC),
    safetyValveBar: pressure.setting.value,
  };
  const need = input && sizeVessel(input);
  if (!need) return installed(kind, { count: places, figures: known, findings, missing, steps: content.steps });

  const { count, size } = chooseVessels(need);
  const volume = assign(project, kind, 'volume', { need: need.nominalL / count, suggested: size });
  const totalL = count * volume.value;
  // A body of water is filled to one pressure, its main vessel's, and the boilers' own vessels take that too.
  const fill = kind === 'expansion:boiler' ? null : fillWindow(need, totalL);
  return installed(kind, {
    count: places * count,
    figures: {
      volume: q(volume.value, 'L'),
      ...known,
      ...(fill && { fill: q(fill.fillBar, 'bar'), highestFill: q(fill.maxBar, 'bar') }),
      endPressure: q(need.endBar, 'bar'),
      setting: q(input.safetyValveBar, 'bar'),
      rating: q(partsRatingBar(pressure)!, 'bar'),
    },
    need: q(need.nominalL * places, 'L'),
    capacities: [volume],
    findings: [...findings, ...checkCapacity(kind, volume)],
    missing,
    steps: () => [
      ...content.steps(),
      step('hottestWater', 'max({Tl}; {Tb})', limit, q(hottestC, 'C')),
      expansionRatioStep(fluid, FILL_C, hottestC),
      ...vesselSteps(input, need),
      step('chosenVessel', null, {}, q(totalL, 'L')),
      ...(fill ? fillSteps(need, totalL, fill) : []),
    ],
  });
}
