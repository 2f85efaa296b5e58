export const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** True when every typed word occurs in one of the texts, whatever its case or accents. */
export function matchesSearch(typed: string, ...texts: (string | null | undefined)[]): boolean {
  const haystack = folded(texts.join(' '));
  return folded(typed)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
