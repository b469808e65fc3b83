import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { family, type TextVariant, type } from '@/theme/type';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

// The baht and the currency block apart from the euro, which the serif and Sora lack.
const RARE_SIGN = /([\u0e3f\u20a0-\u20ab\u20ad-\u20cf])/;

function withRareSignsInInter(content: ReactNode): ReactNode {
  if (typeof content !== 'string' || !RARE_SIGN.test(content)) return content;
  return content.split(RARE_SIGN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.rareSign}>
        {part}
      </NativeText>
    ),
  );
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
  const { fontFamily } = type[variant];
  const isInter = fontFamily === family.body || fontFamily === family.strong;
  return (
    <NativeText
      {...props}
      style={[styles.wrapping, styles[variant], tones[tone], align && styles[align], style]}
    >
      {isInter ? children : withRareSignsInInter(children)}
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
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  rareSign: { fontFamily: family.strong },
});

const useTones = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      TextStyle
    >,
);
