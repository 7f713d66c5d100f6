import type { Quantity } from '@/core/units';

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in both languages, so that a missing translation cannot compile. `Name` lists its placeholders. */
export interface Phrase<Name extends string = never> {
  en: string;
  tr: string;
  /** English for a `{count}` of 1. Turkish nouns stay singular after any number. */
  enOne?: string;
  /** Never set: it only carries the type. */
  placeholders?: Name;
}

/** For tables from a code to its text, whose parameters arrive with the code. */
export type PhraseTable<Code extends string> = Record<Code, Phrase<string>>;

export type PhraseParam = Quantity | number | string;

type Placeholders<Text extends string> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

export function phrase<const English extends string>(
  en: English,
  tr: string,
  enOne?: string,
): Phrase<Placeholders<English>> {
  return { en, tr, enOne };
}
