import { recordOf } from '@/core/calculators/saved';
import { designOf } from '@/core/design/design';
import { DEFAULT_BASIS } from '@/core/project/basis';
import { reshape } from '@/core/project/building';
import { savingCalculation } from '@/core/project/calculations';
import { editLayout } from '@/core/project/layoutEdits';
import { calculateEstimatedRooms, giveTypicalRooms } from '@/core/project/typicalRooms';
import { editLine, editPricing } from '@/core/purchasing/edits';
import { partsOf } from '@/core/purchasing/parts';

import { euroAt, product, quote } from './book';
import { block } from './projects';

/** A 48 × 16 picture with a transparent ground and a comment. */
export const LOGO = {
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAADAAAAAQCAYAAABQrvyxAAAABGdBTUEAALGPC/xhBQAAACBjSFJNAAB6JgAAgIQAAPoAAACA6AAAdTAAAOpgAAA6mAAAF3CculE8AAAABmJLR0QA/wD/AP+gvaeTAAAAT0lEQVRIx2M8oSH3n4ECYHHjESMl+ikFTANp+agHhoMHWKhtoJBBNkV5ilQw5GNg1AMDDUY9MNBg1AMDDaheD7y7MJWubaMhHwOjHhhoAAB92wgkld6cPQAAAAx0RVh0Y29tbWVudABMb2dv05O7MAAAAABJRU5ErkJggg==',
  width: 48,
  height: 16,
};

export const OFFICE = {
  name: 'Öztürk Isı Mühendislik Ltd. Şti.',
  engineer: 'Ayşe Öztürk, Makine Mühendisi',
  address: 'Çankaya, Ankara',
  phone: '0312 000 00 00',
  email: 'ofis@example.com',
  logo: LOGO,
};

export function withCalculation(project, calcType, inputs, name = '') {
  const saving = { calcType, mode: 'pro', name, createdAt: '2027-01-06T08:30:00.000Z', inputs };
  return savingCalculation(recordOf(saving, project, designOf(project)))(project);
}

export function ankaraBlock() {
  const details = { client: 'Yılmaz İnşaat A.Ş.', address: 'Çiğdem Mah. 1550. Cad. No: 12', revision: 'B' };
  const project = giveTypicalRooms('3+1')(block({ floors: 8, flats: 3, tankEnabled: true, ...details }));
  return withCalculation(project, 'booster', { loadUnits: 100, staticHeightM: 18, lossesM: 10 }, 'Hidrofor');
}

export function erzurumRetrofit() {
  const floors = [{ flats: 0, shops: 2 }, ...Array.from({ length: 5 }, () => ({ flats: 2, shops: 0 }))];
  return block({
    name: 'Palandöken Apartmanı',
    client: 'Apartman yönetimi',
    provinceCode: '25',
    insulation: 'none',
    apartments: reshape([], { kind: 'block', floors }, { flat: 100, shop: 100, house: 100 }),
    ufhEnabled: false,
    radiatorsEnabled: true,
    exchangerEnabled: true,
  });
}

export function izmirVilla() {
  const house = block({
    name: 'Urla Villası',
    provinceCode: '35',
    outdoorOverrideC: 0,
    apartments: reshape([], { kind: 'house', storeys: 2 }, { flat: 240, shop: 240, house: 240 }),
    radiatorsEnabled: true,
    basis: { ...DEFAULT_BASIS, boilerSizesKw: [14, 18, 24, 35] },
  });
  return editLayout(house.apartments[0].id, 'likeFlats', calculateEstimatedRooms)(giveTypicalRooms('4+1')(house));
}

/** Ties each of the first lines to a product, which a supplier quotes at `priceOf(line, index)` minor units. */
export function priced(
  project,
  { lines = Infinity, priceOf = (_line, index) => 123_400 + index * 1_100, ...pricing } = {},
) {
  const parts = partsOf(project, designOf(project)).slice(0, lines);
  const products = parts.map(({ category }, index) => product({ id: `part${index}`, category, notes: 'Bayi notu' }));
  const quotes = parts.map((line, index) =>
    quote({ productId: `part${index}`, supplier: 'Yıldız Tesisat', unitPrice: priceOf(line, index) }),
  );
  const tied = parts.reduce((edited, { key }, index) => editLine(key, { productId: `part${index}` })(edited), project);
  const terms = { marginPct: 25, labour: { amount: 8_000_000, currency: 'TRY' }, rates: [euroAt(50)], ...pricing };
  return { project: editPricing(terms, 'TRY')(tied), book: { products, quotes } };
}
