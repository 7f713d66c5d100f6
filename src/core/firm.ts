import { object, string, type ObjectSchema } from 'yup';

import { wholeNumber } from './numberRule';
import { MAX_NOTES_LENGTH, numberSchema, textSchema } from './schemas';

/** A PNG, so that a transparent ground stays transparent. */
export interface Logo {
  base64: string;
  width: number;
  height: number;
}

/** Who the papers come from. Every field may be empty. */
export interface Firm {
  name: string;
  /** Who prepared the design, with title and chamber number. */
  engineer: string;
  address: string;
  phone: string;
  email: string;
  logo: Logo | null;
  /** Validity, payment and the like, printed under every offer. */
  offerTerms?: string;
}

/** The stored preference. */
export const FIRM: { key: string; initial: Firm } = {
  key: 'firm',
  initial: { name: '', engineer: '', address: '', phone: '', email: '', logo: null },
};

/** About 230 dpi at the size that it is printed. Every PDF unpacks it anew, so more would be slow. */
export const LOGO_BOX = { width: 480, height: 150 };
const MAX_LOGO_BASE64_LENGTH = 1_500_000;

const pixels = numberSchema(wholeNumber(1, LOGO_BOX.width));

export const firmSchema: ObjectSchema<Firm> = object({
  name: textSchema(),
  engineer: textSchema(),
  address: textSchema(),
  phone: textSchema(),
  email: textSchema(),
  offerTerms: textSchema(MAX_NOTES_LENGTH).optional(),
  logo: object({
    base64: string()
      .strict()
      .required()
      .max(MAX_LOGO_BASE64_LENGTH)
      .matches(/^iVBORw0KGgo[A-Za-z0-9+/]+={0,2}$/),
    width: pixels,
    height: pixels,
  })
    .nullable()
    .defined(),
});
