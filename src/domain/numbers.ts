export const MEGABYTE = 1024 * 1024;

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
