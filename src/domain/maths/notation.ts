import { AppError } from '../errors';
import { CONSTANTS, FUNCTIONS } from './vocabulary';

/** `0 # x` is -x. As an operator of the same rank as ^, it makes -x^2 and 2^-x come out right. */
export const NEGATE = '#';

const NAMES = [...FUNCTIONS.keys(), ...CONSTANTS.keys(), 'x'].sort((a, b) => b.length - a.length);
const KNOWN_NAME = new RegExp(NAMES.join('|'), 'g');
const TOKEN = new RegExp(String.raw`\d+\.?\d*|\.\d+|(?:${NAMES.join('|')})(?:_\d)?|\S`, 'g');
const RAISED_FUNCTION = new RegExp(
  String.raw`(${[...FUNCTIONS.keys()].join('|')})\s*\^\s*(?:\((-1|\d)\)|(-1|\d))`,
  'g',
);

const SPELLINGS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/\*\*/g, '^'],
  [/[×·⋅]/g, '*'],
  [/[÷⁄]/g, '/'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/(\d),(?=\d)/g, '$1.'],
  [/π/g, ' pi '],
  [/√/g, ' sqrt '],
  [/°/g, ' deg '],
  [/arc(?=sin|cos|tan)/g, 'a'],
];

/** Text in any of the usual spellings, in plain lower-case ASCII. */
export function plainSpelling(typed: string): string {
  const flat = typed
    .replace(/[⁻⁰¹²³⁴-⁹ˣ]+/g, '^($&)')
    .replace(/(\d*)([¼-¾⅐-⅞])/g, '(0$1+$2)')
    .normalize('NFKC')
    .toLowerCase();
  return SPELLINGS.reduce((text, [other, plain]) => text.replace(other, plain), flat).trim();
}

const isNumber = (token = '') => /^\.?\d/.test(token);
const isValue = (token = '') => isNumber(token) || token === 'x' || CONSTANTS.has(token);
const isFunction = (token = '') => FUNCTIONS.has(token.replace(/_\d$/, ''));
const endsValue = (token = '') => isValue(token) || token === ')';

/** sin^2 becomes the single name sin_2, and sin^-1 becomes asin. */
function tokensOf(text: string): string[] {
  const unknown = text.match(/\p{L}+/gu)?.find((word) => word.replace(KNOWN_NAME, '') !== '');
  if (unknown) throw new AppError('formulaUnknownName', { name: unknown });
  const joined = text.replace(RAISED_FUNCTION, (_all, name, bracketed, bare) =>
    (bracketed ?? bare) === '-1' ? ` a${name} ` : `${name}_${bracketed ?? bare} `,
  );
  return joined.match(TOKEN) ?? [];
}

/** "sin 2x" is sin(2x): a function without brackets takes the values and powers that follow it. */
function withArgumentBrackets(tokens: readonly string[]): string[] {
  const result: string[] = [];
  let open = false;
  for (const [index, token] of tokens.entries()) {
    const next = tokens[index + 1];
    if (open && !isValue(token) && !(token === '^' && isValue(next))) {
      result.push(')');
      open = false;
    }
    result.push(token);
    if (isFunction(token) && isValue(next)) {
      result.push('(');
      open = true;
    }
  }
  return open ? [...result, ')'] : result;
}

/** A bar closes when one is open and a value has just ended. "ln|x|" needs a second bracket. */
function withoutBars(tokens: readonly string[]): string[] {
  const result: string[] = [];
  const closers: string[][] = [];
  for (const token of tokens) {
    const closer = token === '|' && endsValue(result.at(-1)) ? closers.pop() : undefined;
    if (token !== '|' || closer) result.push(...(closer ?? [token]));
    else {
      const isArgument = isFunction(result.at(-1));
      closers.push(isArgument ? [')', ')'] : [')']);
      result.push(...(isArgument ? ['('] : []), 'abs', '(');
    }
  }
  return result;
}

/** People read 1/2x and e^2x in two ways. */
const isAmbiguous = (tokens: readonly string[]) =>
  tokens.some((token, index) => {
    const [first, second] = tokens.slice(index + 1);
    return (
      '/^'.includes(token) &&
      isNumber(first) &&
      (second === 'x' || (token === '/' && second === 'pi'))
    );
  });

/** Writes out what handwriting leaves unsaid, so that an ordinary expression parser can read it. */
export function explicitForm(plain: string): string {
  const tokens = withoutBars(withArgumentBrackets(tokensOf(plain)));
  const unsigned = tokens.filter((token, index) => token !== '-' || endsValue(tokens[index - 1]));
  if (isAmbiguous(unsigned)) throw new AppError('formulaAmbiguous', { formula: plain });
  return tokens
    .map((token, index) => {
      const before = tokens[index - 1];
      if (!endsValue(before)) return { '-': `0 ${NEGATE}`, '+': '' }[token] ?? token;
      const startsValue = isValue(token) || isFunction(token) || token === '(';
      return startsValue && !(isNumber(token) && before !== ')') ? `* ${token}` : token;
    })
    .join(' ');
}
