import type { Design } from '@/core/design/design';
import { memoLast } from '@/core/memo';
import type { Project } from '@/core/project/project';
import type { Currency } from '@/core/settings';

import type { Book } from './book';
import { priceForClient, type ClientOffer, type Costing } from './clientOffer';
import { compareOffers, planOf, type Comparison, type Plan, type SupplierOffer } from './offers';
import { partsOf } from './parts';
import { supplierKey } from './quote';

/** What a project costs and sells for. Screens and documents all read this one result. */
export interface PricedJob {
  comparison: Comparison;
  /** The supplier that the user chose to buy from, while it has an offer. */
  favoured: SupplierOffer | null;
  /** How it is bought, and so what the client's price rests on. */
  plan: Plan;
  costing: Costing;
  offer: ClientOffer;
}

const lastComparison = memoLast(compareOffers);
const lastPlan = memoLast(planOf);
const lastPrice = memoLast(priceForClient);

export function priceJob(project: Project, design: Design, book: Book, defaultCurrency: Currency): PricedJob {
  const { pricing } = project.purchasing;
  const lines = partsOf(project, design);
  const comparison = lastComparison(lines, book, pricing.currency ?? defaultCurrency, pricing.rates);
  const favouredKey = pricing.supplier === null ? null : supplierKey(pricing.supplier);
  const favoured = comparison.offers.find(({ key, order }) => order && key === favouredKey) ?? null;
  const plan = favoured ? lastPlan(comparison, favoured) : comparison.split;
  return { comparison, favoured, plan, ...lastPrice(lines, plan, pricing) };
}
