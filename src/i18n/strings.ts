/** Stands where a figure cannot be given. */
export const NO_VALUE = '–';

/** Joins the texts that are there. */
export function dotted(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A number is held to its unit by a no-break space, which a search for "60 kW" would not find. */
export function withPlainSpaces(text: string): string {
  return text.replaceAll('\u00a0', ' ');
}
