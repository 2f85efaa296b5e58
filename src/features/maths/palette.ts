import { SLOT } from '@/domain/maths/latex';
import type { maths } from '@/services/i18n/en/maths';

interface PaletteKey {
  name: keyof typeof maths.keys;
  face: string;
  snippet: string;
}

const key = (name: PaletteKey['name'], face: string, snippet = `\\${name} `): PaletteKey => ({
  name,
  face,
  snippet,
});

export const PALETTE = {
  basic: [
    key('fraction', 'a/b', `\\frac{${SLOT}}{}`),
    key('square', 'x²', '^2'),
    key('power', 'xⁿ', `^{${SLOT}}`),
    key('subscript', 'x₁', `_{${SLOT}}`),
    key('squareRoot', '√', `\\sqrt{${SLOT}}`),
    key('cubeRoot', '³√', `\\sqrt[3]{${SLOT}}`),
    key('times', '×'),
    key('div', '÷'),
    key('pm', '±'),
    key('brackets', '( )', `\\left(${SLOT}\\right)`),
    key('modulus', '|x|', `\\left|${SLOT}\\right|`),
    key('degrees', '°', '^\\circ '),
  ],
  signs: [
    key('le', '≤'),
    key('ge', '≥'),
    key('ne', '≠'),
    key('approx', '≈'),
    key('equiv', '≡'),
    key('propto', '∝'),
    key('to', '→'),
    key('Rightarrow', '⇒'),
    key('in', '∈'),
    key('cup', '∪'),
    key('cap', '∩'),
    key('angle', '∠'),
  ],
  greek: [
    key('pi', 'π'),
    key('theta', 'θ'),
    key('alpha', 'α'),
    key('beta', 'β'),
    key('gamma', 'γ'),
    key('lambda', 'λ'),
    key('mu', 'μ'),
    key('rho', 'ρ'),
    key('sigma', 'σ'),
    key('phi', 'φ'),
    key('omega', 'ω'),
    key('Delta', 'Δ'),
  ],
  more: [
    key('integral', '∫', `\\int_{a}^{b} ${SLOT} \\,dx`),
    key('derivative', 'd/dx', `\\frac{d${SLOT}}{dx}`),
    key('sum', 'Σ', `\\sum_{r=1}^{n} ${SLOT}`),
    key('limit', 'lim', `\\lim_{x \\to ${SLOT}}`),
    key('infty', '∞'),
    key('vector', 'vec', `\\vec{${SLOT}}`),
    key('sin', 'sin'),
    key('cos', 'cos'),
    key('tan', 'tan'),
    key('log', 'log'),
    key('ln', 'ln'),
    key('matrix', '(∷)', `\\begin{pmatrix} a${SLOT} & b \\\\ c & d \\end{pmatrix}`),
  ],
};
