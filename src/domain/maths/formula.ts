import jsep from 'jsep';
import { AppError } from '../errors';
import { explicitForm, NEGATE, plainSpelling } from './notation';
import { CONSTANTS, FUNCTIONS, type Curve } from './vocabulary';

const ABOVE_MULTIPLICATION = 11;
jsep.addBinaryOp('^', ABOVE_MULTIPLICATION, true);
jsep.addBinaryOp(NEGATE, ABOVE_MULTIPLICATION, true);

/** A negative number has odd roots, such as x^(1/3) and x^(2/3), which `**` does not know. */
function power(base: number, exponent: number): number {
  const odd = base < 0 && [1, 3, 5, 7, 9].find((root) => Number.isInteger(exponent * root));
  return odd ? (-1) ** (exponent * odd) * (-base) ** exponent : base ** exponent;
}

const OPERATORS = new Map<string, (left: number, right: number) => number>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => left / right],
  ['^', power],
  [NEGATE, (_zero, right) => -right],
]);

/** Only arithmetic and the listed names mean anything, so a formula is never run as code. */
function curveOf(expression: jsep.Expression): Curve | undefined {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return () => Number(node.value);
    case 'Identifier': {
      const constant = CONSTANTS.get(node.name);
      if (constant) return () => constant;
      return node.name === 'x' ? (x) => x : undefined;
    }
    case 'BinaryExpression': {
      const [left, right] = [node.left, node.right].map(curveOf);
      const operate = OPERATORS.get(node.operator);
      return left && right && operate && ((x) => operate(left(x), right(x)));
    }
    case 'CallExpression': {
      const [name = '', raisedTo = 1] = String(node.callee.name).split('_');
      const [argument, extra] = node.arguments;
      const inner = argument && !extra ? curveOf(argument) : undefined;
      const outer = FUNCTIONS.get(name);
      return inner && outer && ((x) => outer(inner(x)) ** Number(raisedTo));
    }
  }
}

function parse(plain: string): Curve | undefined {
  const explicit = explicitForm(plain);
  try {
    return /["']/.test(explicit) ? undefined : curveOf(jsep(explicit));
  } catch {
    return undefined;
  }
}

/** A curve y = f(x), or an upright line. */
export type Formula = { typed: string } & ({ y: Curve } | { x: number });

/** The value of text such as "-5" or "2pi"; NaN if it has none. */
export function readNumber(typed: string): number {
  try {
    return parse(plainSpelling(typed))?.(NaN) ?? NaN;
  } catch {
    return NaN;
  }
}

export function readFormula(typed: string): Formula {
  const plain = plainSpelling(typed);
  const upright = readNumber(/^x\s*=(.*)/.exec(plain)?.[1] ?? '');
  if (Number.isFinite(upright)) return { typed, x: upright };
  const right = plain.replace(/^(y\d?|[a-z]\s*\(\s*x\s*\))\s*=\s*|\s*=\s*y$/, '');
  const y = right.includes('=') ? undefined : parse(right);
  if (!y) throw new AppError('formulaInvalid', { formula: typed });
  return { typed, y };
}

/** A comma between digits is a decimal comma; any other separates, as a semicolon does. */
export const splitFormulas = (text: string) =>
  text
    .split(/[;\n]|,(?!\d)|(?<!\d),/)
    .map((part) => part.trim())
    .filter(Boolean);
