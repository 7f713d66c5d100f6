import { designOf } from '@/core/design/design';
import { reshape } from '@/core/project/building';
import { editPlant } from '@/core/project/plant';
import { planOf } from '@/documents/diagram/layout/plan';
import { outlineOf } from '@/documents/diagram/scene';

import { block } from '../../support/projects';

const range = (last) => Array.from({ length: last }, (_, index) => index + 1);
const TOGGLES = ['cascadeEnabled', 'ufhEnabled', 'radiatorsEnabled', 'tankEnabled', 'exchangerEnabled'];

export const house = (changes = {}) =>
  block({ apartments: reshape([], { kind: 'house', storeys: 2 }, { flat: 0, shop: 0, house: 240 }), ...changes });

export function plantOf(project, name = '') {
  const design = designOf(project);
  return { name, project, design, plan: planOf(outlineOf(project, design)) };
}

/**
 * Every combination of the five switches with 1 to 16 boilers and 1 to 4 tanks, where the switch lets the count matter.
 * Each combination comes once more as a house with a mixer on its radiators and no recirculation.
 */
export function everyPlant() {
  const [flats, villa] = [block(), editPlant({ recirculation: false, radiatorMixer: true })(house())];
  return range(2 ** TOGGLES.length).flatMap((bits) => {
    const toggles = Object.fromEntries(TOGGLES.map((toggle, index) => [toggle, ((bits >> index) & 1) === 1]));
    const on = TOGGLES.filter((toggle) => toggles[toggle]).join(' ');
    const counted = range(toggles.cascadeEnabled ? 16 : 1).flatMap((boilers) =>
      range(toggles.tankEnabled ? 4 : 1).map((tanks) =>
        plantOf(
          { ...flats, ...toggles, boilerCountOverride: boilers, tankCountOverride: tanks },
          `${on}: ${boilers} boilers, ${tanks} tanks`,
        ),
      ),
    );
    return [...counted, plantOf({ ...villa, ...toggles }, `${on}: house`)];
  });
}
