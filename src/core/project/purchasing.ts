import { array, boolean, object, type ObjectSchema } from 'yup';

import { hasRepeats } from '@/core/lists';
import type { AssumedRule } from '@/core/numberRule';
import {
  amountSchema,
  CATEGORIES,
  CHARGE_RULE,
  exchangeRateSchema,
  QUANTITY_RULE,
  STANDARD_VAT_PCT,
  VAT_RULE,
  type Category,
  type ExchangeRate,
} from '@/core/purchasing/terms';
import {
  choiceSchema,
  idSchema,
  nameSchema,
  numberSchema,
  optionalNumberSchema,
  recordSchema,
  textSchema,
} from '@/core/schemas';
import { CURRENCIES, type Currency } from '@/core/settings';

export const PART_UNITS = ['piece', 'm', 'm2', 'set', 'kg', 'L'] as const;
export type PartUnit = (typeof PART_UNITS)[number];

/** What the user has said about one line of the parts list. */
export interface LineEdit {
  quantity: number | null;
  struck: boolean;
  productId: string | null;
}

/** A line that the design knows nothing of. */
export interface OwnLine {
  id: string;
  name: string;
  category: Category;
  quantity: number;
  unit: PartUnit;
}

/** The commercial figures. A shared project file leaves them out unless the user asks. */
export interface Pricing {
  /** Of the client's price. Null follows the app's default. */
  currency: Currency | null;
  rates: ExchangeRate[];
  /** Buy from this supplier whatever it offers. Null takes the cheapest split. */
  supplier: string | null;
  /** In minor units, without VAT. */
  labour: { amount: number; currency: Currency } | null;
  /** On cost. */
  marginPct: number | null;
  vatPct: number | null;
}

/** The user's edits to the parts list, and what turns its cost into the client's price. */
export interface ProjectPurchasing {
  /** Added to pipe lengths. */
  wastePct: number | null;
  /** The building keeps its pipes and emitters, so they are neither bought nor fitted. Absent is false. */
  plantRoomOnly?: boolean;
  /** By line key. An edit whose line is gone waits here, and applies again if the line comes back. */
  edits: Record<string, LineEdit>;
  ownLines: OwnLine[];
  pricing: Pricing;
}

export const PURCHASING_RULES = {
  wastePct: { unit: 'pct', min: 0, max: 50, assumed: 5 },
  // Above 0, or an offer made without a thought for it would show the client the purchase prices.
  marginPct: { unit: 'pct', min: 0, max: 1000, assumed: 15 },
  vatPct: { ...VAT_RULE, assumed: STANDARD_VAT_PCT },
} satisfies Record<string, AssumedRule>;

export const MAX_OWN_LINES = 1000;

export const NO_LINE_EDIT: LineEdit = { quantity: null, struck: false, productId: null };

export const NEW_PRICING: Pricing = {
  currency: null,
  rates: [],
  supplier: null,
  labour: null,
  marginPct: null,
  vatPct: null,
};

export const NEW_PROJECT_PURCHASING: ProjectPurchasing = {
  wastePct: null,
  edits: {},
  ownLines: [],
  pricing: NEW_PRICING,
};

const lineEditSchema: ObjectSchema<LineEdit> = object({
  quantity: optionalNumberSchema(QUANTITY_RULE),
  struck: boolean().required(),
  productId: idSchema().nullable(),
});

export const ownLineSchema: ObjectSchema<OwnLine> = object({
  id: idSchema(),
  name: nameSchema(),
  category: choiceSchema(CATEGORIES),
  quantity: numberSchema(QUANTITY_RULE),
  unit: choiceSchema(PART_UNITS),
});

const pricingSchema: ObjectSchema<Pricing> = object({
  currency: choiceSchema(CURRENCIES).nullable(),
  rates: array(exchangeRateSchema.required())
    .required()
    .max(CURRENCIES.length ** 2),
  supplier: textSchema().nullable(),
  labour: object({ amount: amountSchema(CHARGE_RULE), currency: choiceSchema(CURRENCIES) })
    .nullable()
    .defined(),
  marginPct: optionalNumberSchema(PURCHASING_RULES.marginPct),
  vatPct: optionalNumberSchema(PURCHASING_RULES.vatPct),
});

export const projectPurchasingSchema: ObjectSchema<ProjectPurchasing> = object({
  wastePct: optionalNumberSchema(PURCHASING_RULES.wastePct),
  plantRoomOnly: boolean(),
  edits: recordSchema(lineEditSchema.required()),
  ownLines: array(ownLineSchema.required())
    .required()
    .max(MAX_OWN_LINES)
    .test({
      name: 'repeatedId',
      skipAbsent: true,
      test: (lines) => !hasRepeats(lines.map((line) => line?.id)),
    }),
  pricing: pricingSchema.required(),
});
