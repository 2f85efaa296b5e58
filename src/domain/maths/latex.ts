const DELIMITED = /^(?:\$\$?|\\\[|\\\()([^]*?)(?:\$\$?|\\\]|\\\))$/;

/** Drops the delimiters that come along when LaTeX is copied, and lets `\\` start a new line. */
export function displayLatex(typed: string): string {
  const latex = (DELIMITED.exec(typed.trim())?.[1] ?? typed)
    // Whoever types 20% means per cent, and would lose the rest of the line to a comment.
    .replace(/\\?%/g, '\\%')
    .replace(/[⁻⁰¹²³⁴-⁹]+/g, (raised) => `^{${raised.normalize('NFKC')}}`);
  if (!latex.includes('\\\\') || latex.includes('\\begin')) return latex;
  const lines = latex.includes('&') ? 'aligned' : 'gathered';
  return `\\begin{${lines}}${latex}\\end{${lines}}`;
}

export interface Caret {
  start: number;
  end: number;
}

/** Marks where the caret, or the selected text, goes in a snippet. */
export const SLOT = '‸';

/** Puts a palette's snippet in place of the selection. */
export function withSnippet(text: string, { start, end }: Caret, snippet: string) {
  const [before = '', after] = snippet.split(SLOT);
  const wrapped = after === undefined ? '' : text.slice(start, end);
  const head = text.slice(0, start) + before + wrapped;
  // Once the first slot is filled, the next thing to type is in the following one, or after it all.
  const onward = wrapped && after ? after.indexOf('{}') + 1 || after.length : 0;
  return { text: head + (after ?? '') + text.slice(end), caret: head.length + onward };
}

/** Out of the braces that the caret is in, and into any that follow at once. */
export function nextSlot(text: string, { end }: Caret): number {
  const closing = /\}\^?\{?|\\right./.exec(text.slice(end));
  return closing ? end + closing.index + closing[0].length : text.length;
}
