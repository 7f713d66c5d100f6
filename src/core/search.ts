/** Drops case and Turkish marks. Turkish lower-casing alone would miss "isparta" and "igdir". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

/** A test for folded text: every word of the query occurs in it. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

let collator: Intl.Collator | undefined;

export function compareTurkish(a: string, b: string): number {
  // Made on first use, since making it slows the app's start.
  collator ??= new Intl.Collator('tr', { numeric: true });
  return collator.compare(a, b);
}
