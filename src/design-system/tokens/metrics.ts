export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, field: 14, card: 24, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  field: 48,
  icon: 22,
  smallIcon: 18,
  /** On a phone on its side, a board's banners leave this much at the right for an overlay. */
  sidePanel: 272,
  formColumn: 520,
  column: 800,
  wideColumn: 1200,
  /** From this window width the side rail replaces the tab bar. */
  wideWindow: 768,
} as const;

export const shadow = {
  card: '0px 2px 12px rgba(31, 43, 42, 0.06)',
  floating: '0px 4px 20px rgba(31, 43, 42, 0.16)',
} as const;
