import { designOf } from '@/core/design/design';
import { addManifold, putCircuit } from '@/core/design/emitters/manifoldEdits';
import { savingCalculation } from '@/core/project/calculations';
import { moveNode } from '@/core/project/diagram';
import { editLayout, withRoom } from '@/core/project/layoutEdits';
import { editNetwork } from '@/core/project/network';
import { editPlant, setCapacity } from '@/core/project/plant';
import { calculateEstimatedRooms, giveTypicalRooms, typicalRooms } from '@/core/project/typicalRooms';
import { addOwnLine, editLine, editPricing, setWaste } from '@/core/purchasing/edits';

import { euroAt, product, quote } from './book';
import { block } from './projects';

export const BOOK = {
  products: [
    product({ id: 'boiler', name: 'Yoğuşmalı kazan', brandText: 'Örnek', nominalValue: 35, notes: 'Liste 48.750' }),
    product({ id: 'filter', category: 'other', name: 'Pislik tutucu', unit: 'none' }),
    product({ id: 'untied', category: 'pump', name: 'Sirkülasyon pompası', nominalValue: 4, unit: 'm3h', headM: 6 }),
  ],
  quotes: [
    quote({
      id: 'q1',
      productId: 'boiler',
      unitPrice: 4_875_000,
      discountsPct: [40, 5],
      vatPct: 20,
      stockQty: 3,
      stockDate: '2027-01-05',
    }),
    quote({
      id: 'q2',
      productId: 'boiler',
      supplier: 'Çağ Isı',
      unitPrice: 91_234,
      currency: 'EUR',
      validUntil: '2027-02-01',
    }),
    quote({ id: 'q3', productId: 'untied', unitPrice: 777_700, shipping: 25_000, leadDays: 4 }),
  ],
};

export const FIRM_DETAILS = { name: 'Öz Tesisat', engineer: '', address: 'Ankara', phone: '', email: '', logo: null };

const inFirstFlat = (editOf) => (project) =>
  editLayout(project.apartments[0].id, 'thisFlat', editOf(designOf(project).emitters.flats[0]))(project);

const EDITS = [
  giveTypicalRooms('2+1'),
  inFirstFlat(() => withRoom('r1', { name: 'Şömineli salon', heatLossW: 1800, spacingCm: 10 })),
  inFirstFlat(() => calculateEstimatedRooms),
  inFirstFlat(({ rooms: [room] }) => putCircuit(room, { number: 1, lengthM: 82.5, supplyLenM: 4, flowLh: 90 })),
  inFirstFlat(addManifold),
  (project) => ({ ...project, emitters: { ...project.emitters, screedMm: 50 } }),
  editNetwork({ floorHeightM: 3, sizes: { 'ufh/riser/0/main': 'steel-50' } }),
  editPlant({ fluid: 'propylene', glycolPct: 25 }),
  setCapacity('pump:ufh/head', 8),
  moveNode('boiler:1', { dx: 40, dy: -20 }),
  setWaste(7),
  editLine('boiler', { productId: 'boiler' }),
  addOwnLine({ name: 'Pislik tutucu', category: 'other', quantity: 2, unit: 'piece' }, { productId: 'filter' }),
  editPricing(
    { marginPct: 17.5, labour: { amount: 6_543_200, currency: 'TRY' }, rates: [euroAt(51.25)], supplier: 'Çağ Isı' },
    'TRY',
  ),
  savingCalculation({
    calcType: 'pump',
    mode: 'quick',
    name: 'Ana pompa',
    createdAt: '2027-01-06T08:30:00.000Z',
    inputs: { loadKw: 100 },
    results: { flowM3h: 4.3 },
    source: null,
  }),
];

/** Six flats with something of the user's in every part of a project. Its parts list is tied to `BOOK`. */
export function fullJob(changes = {}) {
  const start = block({
    client: 'Yılmaz İnşaat',
    notes: 'Kazan dairesi bodrumda.\n"Baca" ayrıca çözülecek.',
    tankEnabled: true,
    radiatorsEnabled: true,
    boilerCountOverride: 2,
    boilerKwOverride: 35,
    disclaimerSeen: true,
    ...changes,
  });
  return EDITS.reduce((project, edit) => edit(project), start);
}

/** A block in which every flat has its own area and its own rooms. */
export function unlikeFlats(floors, flats, random = () => 0.5) {
  const project = block({ floors, flats, disclaimerSeen: true });
  const apartments = project.apartments.map((unit, index) => ({
    ...unit,
    areaM2: Math.round(7000 + 6000 * random()) / 100,
    layoutId: `l${index + 1}`,
  }));
  const layouts = apartments.map((unit) => ({ id: unit.layoutId, rooms: typicalRooms('2+1', unit), manifolds: null }));
  return { ...project, apartments, layouts };
}
