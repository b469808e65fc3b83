import type { TextStyle } from 'react-native';

// One family per weight and no fontWeight: Android would fall back to the system font.
export const family = {
  serif: 'DMSerifDisplay',
  heading: 'SoraSemiBold',
  body: 'Inter',
  strong: 'InterSemiBold',
} as const;

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const type = {
  hero: { fontFamily: family.serif, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: family.serif, fontSize: 28, lineHeight: 36 },
  subtitle: { fontFamily: family.serif, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: family.heading, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: family.heading, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: family.heading, fontSize: 11, lineHeight: 16 },
  capitals: {
    fontFamily: family.heading,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontFamily: family.body, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: family.body, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: family.body, fontSize: 11, lineHeight: 14 },
  figure: { fontFamily: family.strong, fontSize: 20, lineHeight: 26, ...tabular },
  amount: { fontFamily: family.strong, fontSize: 15, lineHeight: 20, ...tabular },
  smallAmount: { fontFamily: family.strong, fontSize: 13, lineHeight: 18, ...tabular },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;

/** How far the system's text size may enlarge text whose box cannot grow. */
export const CRAMPED_TEXT_SCALE = 1.2;

/** A generous guess at a line's width, for laying out in one pass with no measuring. */
export function estimateWidth(text: string, variant: TextVariant): number {
  let ems = 0;
  for (const character of text) {
    if (/[\s.,'’:/]/.test(character)) ems += 0.32;
    else ems += character >= '\u2e80' || /[MWm%]/.test(character) ? 1 : 0.66;
  }
  const serifNarrowing = type[variant].fontFamily === family.serif ? 0.85 : 1;
  return ems * serifNarrowing * type[variant].fontSize;
}
