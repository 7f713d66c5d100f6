import type { Design } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { q, type Quantity } from '@/core/units';

import { PART_CATEGORIES, type PartNeed } from './partLine';

function units(kind: 'boiler' | 'tank', count: number, size: Quantity): PartNeed {
  const category = PART_CATEGORIES[kind];
  const equipmentKey = `${kind}:1`;
  return {
    key: kind,
    kind,
    category,
    tag: '',
    params: {},
    specs: [size],
    unit: 'piece',
    calculated: count,
    equipmentKey,
  };
}

/** The lines that follow from the design. */
export function designedParts(_project: Project, { boilers, tank }: Design): PartNeed[] {
  return [
    units('boiler', boilers.count.value, q(boilers.unitKw.value, 'kW')),
    ...(tank?.size ? [units('tank', tank.size.count.value, q(tank.size.litres.value, 'L'))] : []),
  ];
}
