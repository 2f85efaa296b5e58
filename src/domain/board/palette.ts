import { sum } from '../numbers';

/** Ink is part of the work, not of the theme. Each of these reads on white at 4.5 to 1 or better. */
export const INKS = {
  black: '#1f2b2a',
  blue: '#2457d6',
  red: '#d62f2f',
  green: '#0b8457',
  orange: '#c2570c',
  purple: '#8140c9',
  pink: '#cc2f83',
  grey: '#6b7775',
} as const;

export const HIGHLIGHTS = {
  yellow: '#ffd400',
  green: '#35d461',
  pink: '#ff5fae',
  blue: '#2cb5ff',
  orange: '#ff9022',
  purple: '#a877ff',
  red: '#ff5148',
  grey: '#7d8987',
} as const;

export type InkName = keyof typeof INKS | keyof typeof HIGHLIGHTS;

const PEOPLE = [INKS.blue, INKS.red, INKS.green, INKS.orange, INKS.purple, INKS.pink];

/** A colour that stands for one person, the same on every device. */
export function inkOf(uid: string): string {
  const total = sum([...uid].map((letter) => letter.charCodeAt(0)));
  return PEOPLE[total % PEOPLE.length] ?? INKS.blue;
}
