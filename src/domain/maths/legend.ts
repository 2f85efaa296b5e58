import { plainSpelling } from './notation';
import { FUNCTIONS } from './vocabulary';

const WORD = new RegExp(
  [...FUNCTIONS.keys(), 'pi', 'deg'].sort((a, b) => b.length - a.length).join('|'),
  'g',
);
const SYMBOLS: Record<string, string> = { pi: '\\pi ', deg: '{{}^\\circ}', sqrt: '\\surd ' };

/** Where the exponent or the radicand that starts the text ends. */
function operandLength(text: string): number {
  const [start = ''] = /^[\s+-]*(?:[a-z]*\(|[\d.]+|pi|[a-z])/.exec(text) ?? [];
  let length = start.length;
  for (let depth = Number(start.endsWith('(')); depth > 0 && length < text.length; length++) {
    depth += Number(text[length] === '(') - Number(text[length] === ')');
  }
  return text[length] === '^' ? length + 1 + operandLength(text.slice(length + 1)) : length;
}

function withRaisedExponents(text: string): string {
  const at = text.indexOf('^');
  if (at < 0) return text;
  const end = at + 1 + operandLength(text.slice(at + 1));
  const exponent = text.slice(at + 1, end).replace(/^\(([^()]*)\)$/, '$1');
  const [raised, rest] = [exponent, text.slice(end)].map(withRaisedExponents);
  return `${text.slice(0, at)}^{${raised}}${rest}`;
}

/** A formula that `readFormula` accepts, as LaTeX that looks the way it was typed. */
export function latexOf(typed: string): string {
  const plain = plainSpelling(typed).replace(/\s*\^\s*/g, '^');
  return withRaisedExponents(plain.includes('=') ? plain : `y=${plain}`)
    .replace(WORD, (word) => SYMBOLS[word] ?? `\\operatorname{${word}}`)
    .replaceAll('*', '\\times ');
}
