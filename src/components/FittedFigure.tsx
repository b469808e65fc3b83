import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '@/theme/palettes';
import { estimateWidth, type } from '@/theme/type';

import { Text } from './Text';

interface Props {
  children: string;
  variant: 'hero' | 'figure';
  tone?: Tone;
  width: number;
}

/** A large figure that shrinks to its width, since an amount is never cut short. */
export function FittedFigure({ children, variant, tone, width }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fit = width / (estimateWidth(children, variant) * fontScale);
  const fontSize = Math.max(type.tiny.fontSize / fontScale, type[variant].fontSize * fit);
  return (
    <Text variant={variant} tone={tone} style={fit < 1 && { fontSize }}>
      {children}
    </Text>
  );
}
