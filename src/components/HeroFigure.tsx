import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palettes';
import { useContentWidth } from '@/theme/theme';

import { FittedFigure } from './FittedFigure';
import { insidePanel } from './Panel';

/** The one large figure of a screen's first panel. */
export function HeroFigure({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone: Tone;
}): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <FittedFigure variant="hero" tone={tone} width={insidePanel(useContentWidth())}>
        {value}
      </FittedFigure>
    </View>
  );
}
