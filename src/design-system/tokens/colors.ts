export const lightColors = {
  ground: '#FCF8F0',
  surface: '#FFFFFF',
  /** A quiet fill on the ground or on a surface: tracks, wells, neutral badges. */
  sunken: '#F2EDE1',
  text: '#1F2B2A',
  muted: '#53625F',
  primary: '#17614F',
  onPrimary: '#FFFFFF',
  primaryTint: '#DDF0E7',
  /** A fill under `onAccent`, never a text colour. */
  accent: '#FFB45C',
  onAccent: '#1F2B2A',
  accentTint: '#FFE6C7',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FBE4E1',
  divider: '#E9E3D5',
  outline: '#848F8C',
  scrim: 'rgba(20, 27, 26, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ground: '#131A19',
  surface: '#1E2826',
  sunken: '#2A3533',
  text: '#EEF3F0',
  muted: '#A9B8B3',
  primary: '#82D6BA',
  onPrimary: '#0B2B23',
  primaryTint: '#21433A',
  accent: '#FFB45C',
  onAccent: '#1F2B2A',
  accentTint: '#473316',
  danger: '#FFB4AB',
  onDanger: '#4B0F0A',
  dangerTint: '#48211E',
  divider: '#2F3C39',
  outline: '#74837F',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** The same in both themes, so that everyone in a lesson sees the same picture. */
export const fixedColors = {
  paper: '#FFFFFF',
  paperRule: '#D9E1E6',
  selection: '#17614F',
  laser: '#F0263C',
  chalkboard: '#17614F',
  chalk: '#FCF8F0',
  amber: '#FFB45C',
  videoGround: '#0E1413',
  videoScrim: 'rgba(0, 0, 0, 0.6)',
  onVideo: '#FFFFFF',
};
