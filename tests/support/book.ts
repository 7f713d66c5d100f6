import { blankProduct } from '@/core/purchasing/product';

let ids = 0;

export const product = (changes = {}) => ({ ...blankProduct(`pr${++ids}`, 'boiler'), name: 'Kazan', ...changes });

/** A plain quote of 1,000.00 TRY unless told otherwise. Each is a second newer than the last. */
export const quote = (changes = {}) => ({
  id: `qu${++ids}`,
  productId: 'pr',
  supplier: 'Yıldız Tesisat',
  unitPrice: 100_000,
  currency: 'TRY',
  shipping: 0,
  discountsPct: [],
  vatPct: null,
  vatIncluded: false,
  stockQty: null,
  stockDate: null,
  validUntil: null,
  leadDays: null,
  notes: '',
  createdAt: new Date(Date.UTC(2027, 0, 1, 0, 0, ids)).toISOString(),
  ...changes,
});

/** A line of the user's own, tied to the product that has its key for an id. */
export const line = (key, quantity = 1, productId = key) => ({
  key,
  kind: 'own',
  category: 'other',
  tag: '',
  params: { name: key },
  specs: [],
  unit: 'piece',
  calculated: quantity,
  equipmentKey: null,
  quantity,
  typedQuantity: null,
  struck: false,
  productId,
});

export const euroAt = (rate) => ({ from: 'EUR', to: 'TRY', rate, date: '2027-01-06' });
