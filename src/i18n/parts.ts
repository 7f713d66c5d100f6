import type { PartLine, Spec } from '@/core/purchasing/partLine';
import { capacityOf, type Product } from '@/core/purchasing/product';
import { q } from '@/core/units';

import type { Locale } from './locale';
import { dotted } from './strings';
import { partNames, partUnitNames, specLabels } from './text/partNames';
import { pipeSeriesNames } from './text/pipes';

export interface PartText {
  /** "Underfloor pump" */
  name: string;
  /** "22 m³/h · 6.5 mSS"; may be empty. */
  specs: string;
  /** Name and specs in one. */
  title: string;
  /** The same in two other halves: "Safety valve DN25" and "3 bar". */
  sizedName: string;
  figures: string;
  unit: string;
  /** "4 pcs", "1,250.5 m" */
  quantity: string;
}

function specText(spec: Spec, locale: Locale): string {
  if (typeof spec === 'string') return spec;
  return 'label' in spec ? locale.t(specLabels[spec.label], { figure: spec.figure }) : locale.quantity(spec);
}

export function partText(line: PartLine, locale: Locale): PartText {
  const { t } = locale;
  const name = t(partNames[line.kind], line.series ? { series: t(pipeSeriesNames[line.series]) } : line.params);
  const specs = dotted(...line.specs.map((spec) => specText(spec, locale)));
  const unit = t(partUnitNames[line.unit]);
  const sizes = line.specs.filter((spec) => typeof spec === 'string');
  return {
    name,
    specs,
    title: dotted(name, specs),
    sizedName: [name, ...sizes].join(' '),
    figures: dotted(...line.specs.map((spec) => typeof spec !== 'string' && specText(spec, locale))),
    unit,
    quantity: `${locale.number(line.quantity, 6)}\u00a0${t<string>(partUnitNames[line.unit], { count: line.quantity })}`,
  };
}

/** What a product made from the line is called, and what else its supplier must know. Its capacity has its own field. */
export function productWords(line: PartLine, locale: Locale): Pick<Product, 'name' | 'notes'> {
  const remarks = line.specs.filter((spec) => typeof spec !== 'string' && 'label' in spec && spec.label !== 'kvs');
  return { name: partText(line, locale).sizedName, notes: dotted(...remarks.map((spec) => specText(spec, locale))) };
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
