import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { family, type TextVariant, type } from '@/theme/type';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center';
}

// The serif draws plus and minus as hairlines. It and Sora lack the baht and, but for the euro, the
// whole block of currency signs.
const SIGN_FOR_INTER = /([+−\u0e3f\u20a0-\u20ab\u20ad-\u20cf])/;

// A line may break between these two, and a loss would then read as a win.
const SIGN_AND_SYMBOL = /([+−]\p{Sc})/u;
const WORD_JOINER = '\u2060';
const UNBROKEN = { whiteSpace: 'nowrap' } as TextStyle;

function restyle(text: string, pattern: RegExp, style: TextStyle): ReactNode {
  if (!pattern.test(text)) return text;
  return text.split(pattern).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={style}>
        {part}
      </NativeText>
    ),
  );
}

function typeset(text: string, variant: TextVariant): ReactNode {
  const { fontFamily } = type[variant];
  if (fontFamily === family.serif || fontFamily === family.heading)
    return restyle(text, SIGN_FOR_INTER, styles.inter);
  if (Platform.OS === 'web') return restyle(text, SIGN_AND_SYMBOL, UNBROKEN);
  return text
    .split(SIGN_AND_SYMBOL)
    .map((part, index) => (index % 2 === 0 ? part : [...part].join(WORD_JOINER)))
    .join('');
}

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...props}
      style={[styles.wrapping, styles[variant], tones[tone], align && styles[align], style]}
    >
      {typeof children === 'string' ? typeset(children, variant) : children}
    </NativeText>
  );
}

/** The small capitals that name a card, a section or a field. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="capitals" tone="soft" {...props} />;
}

/** Secondary text. */
export function Aside(props: TextProps): ReactNode {
  return <Text variant="small" tone="soft" {...props} />;
}

const styles = StyleSheet.create({
  ...type,
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%', writingDirection: 'ltr' },
  center: { textAlign: 'center' },
  inter: { fontFamily: family.body },
});

const useTones = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      TextStyle
    >,
);
