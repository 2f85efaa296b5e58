import { failsWith, optionalText } from '../fields';

/** "3", "3-5", or "3-" for all from page 3. */
const RANGE = /^(\d+)(-(\d*))?$/;

export const allPages = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function rangesIn(text: string, pageCount: number): ([number, number] | null)[] {
  const parts = text
    .toLowerCase()
    .replace(/\bpages?|\bpp?\.?/g, ' ')
    .replace(/\s*(?:[-–—]|\.\.|to)\s*/g, '-')
    .split(/[\s,;&]+|and/)
    .filter(Boolean);
  return parts.map((part) => {
    const [, first, dash, last] = RANGE.exec(part) ?? [];
    const ends = [Number(first), Number(dash ? last || pageCount : first)];
    return ends.every((end) => end >= 1) ? [Math.min(...ends), Math.max(...ends)] : null;
  });
}

/** Reads "1-3, 7" as page numbers in ascending order. Blank text names none. */
export const pageNumbers = (pageCount: number) =>
  optionalText(2000)
    .transform((text) => rangesIn(text, pageCount))
    .refine((ranges) => !ranges.includes(null), failsWith('invalidPages'))
    .refine(
      (ranges) => ranges.every((one) => !one || one[1] <= pageCount),
      failsWith('pagesBeyondEnd'),
    )
    .transform((ranges) =>
      allPages(pageCount).filter((page) =>
        ranges.some((one) => one && page >= one[0] && page <= one[1]),
      ),
    );

/** The shortest text that `pageNumbers` reads as these pages. */
export function describePages(pages: readonly number[]): string {
  const sorted = [...pages].sort((one, other) => one - other);
  const starts = sorted.filter((page) => !pages.includes(page - 1));
  const ends = sorted.filter((page) => !pages.includes(page + 1));
  return starts.map((start, i) => (start === ends[i] ? start : `${start}-${ends[i]}`)).join(', ');
}
