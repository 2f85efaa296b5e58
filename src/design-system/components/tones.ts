import type { ColorName } from '../tokens/colors';

export const TONES = {
  neutral: { fill: 'sunken', ink: 'muted' },
  positive: { fill: 'primaryTint', ink: 'primary' },
  attention: { fill: 'accentTint', ink: 'text' },
  live: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} as const satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
