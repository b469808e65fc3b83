export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radius = { mark: 8, control: 12, card: 16, sheet: 22, round: 999 } as const;

export const size = {
  line: 1,
  thickLine: 2,
  thinBar: 4,
  bar: 6,
  dot: 12,
  smallIcon: 14,
  icon: 20,
  largeIcon: 24,
  tile: 38,
  target: 44,
  button: 48,
  amountBox: 52,
  tabBar: 58,
  plusButton: 66,
  mark: 72,
  notesBox: 88,
  /** Two of these fit side by side on the narrowest phone; with less room they stack. */
  halfRow: 112,
  narrowContent: 300,
  column: 480,
} as const;

export const chartSize = { compact: 108, full: 186, tooltipBesideTotal: 180, axisRow: 16 } as const;

export const opacity = { wash: 0.14, band: 0.5, disabled: 0.4, pressed: 0.8 } as const;

export const motion = {
  quickMs: 150,
  calmMs: 250,
  pressedScale: 0.97,
  /** A sheet rises by only this share of the window, so its fields show in the first frame. */
  sheetTravel: 0.4,
} as const;
