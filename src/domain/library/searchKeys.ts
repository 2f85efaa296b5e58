import { folded } from '../search';

const LONGEST_KEY = 12;

const searchWordsOf = (text: string): string[] => folded(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
const lettersOf = (word: string) => [...word].slice(0, LONGEST_KEY);

/** Firestore cannot search text, so a board stores the beginnings of each word of its title. */
export function searchKeysOf(title: string): string[] {
  const beginnings = searchWordsOf(title)
    .map(lettersOf)
    .flatMap((letters) => letters.map((_, index) => letters.slice(0, index + 1).join('')));
  return [...new Set(beginnings)];
}

/** The stored key that narrows a search most, or null when nothing is being looked for. */
export function searchKeyFor(typed: string): string | null {
  const [longest] = searchWordsOf(typed).sort((one, other) => other.length - one.length);
  return longest ? lettersOf(longest).join('') : null;
}
