import type { PartLine } from '@/core/purchasing/partLine';
import { capacityOf, type Product } from '@/core/purchasing/product';
import { q } from '@/core/units';

import type { Locale } from './locale';
import { partNames, partUnitNames } from './text/partNames';

export interface PartText {
  /** "Underfloor pump" */
  name: string;
  /** "22 m³/h · 6.5 mSS"; may be empty. */
  specs: string;
  /** Name and specs in one. */
  title: string;
  unit: string;
  /** "4 pcs", "1,250.5 m" */
  quantity: string;
}

export const SEPARATOR = ' · ';

/** Joins the texts that are there. */
export function dotted(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(SEPARATOR);
}

export function partText(line: PartLine, locale: Locale): PartText {
  const name = locale.t(partNames[line.kind], line.params);
  const specs = dotted(...line.specs.map((spec) => (typeof spec === 'string' ? spec : locale.quantity(spec))));
  const unit = locale.t(partUnitNames[line.unit]);
  return { name, specs, title: dotted(name, specs), unit, quantity: `${locale.number(line.quantity, 6)}\u00a0${unit}` };
}

/** Brand and model, where the user gave them. */
export function productMake({ brandText, modelText }: Product): string {
  return `${brandText} ${modelText}`.trim();
}

/** In the unit that it was typed in. */
export function productRating(product: Product, locale: Locale): string {
  const capacity = capacityOf(product);
  return dotted(
    capacity && locale.unconverted(capacity, 3),
    product.headM !== null && locale.quantity(q(product.headM, 'mWC')),
  );
}
