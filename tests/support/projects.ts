import { evenBlock, reshape } from '@/core/project/building';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { newProject } from '@/core/project/project';

/** A block as the wizard makes it. Unless told otherwise: Ankara, 3 floors × 2 flats of 100 m², current insulation. */
export function block({ floors = 3, flats = 2, areaM2 = 100, ...changes } = {}) {
  const project = newProject(
    {
      name: 'Işık Sitesi',
      provinceCode: '06',
      district: null,
      outdoorOverrideC: null,
      insulation: 'current',
      apartments: reshape([], evenBlock(floors, flats), { flat: areaM2, shop: areaM2, house: areaM2 }),
    },
    { id: 'p1', now: '2027-01-06T08:00:00.000Z', basis: DEFAULT_BASIS },
  );
  return { ...project, ...changes };
}
