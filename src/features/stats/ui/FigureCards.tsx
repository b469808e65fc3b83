import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FittedFigure } from '@/components/FittedFigure';
import { layout } from '@/components/layout';
import { insidePanel, TappablePanel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { Aside, Caption, Text } from '@/components/Text';
import { size, space } from '@/theme/metrics';
import { toneOfResult } from '@/theme/palettes';
import { useContentWidth } from '@/theme/theme';

import type { Figure } from '../logic/figures';

interface Props {
  figure: Figure;
  width: number;
  /** Large, and inside a panel of its owner's. */
  isHero?: boolean;
}

/** A figure that explains itself when tapped. */
export function FigureCard({
  figure: { label, value, sign = 0, context, explanation },
  width,
  isHero,
}: Props): ReactNode {
  const [isExplaining, setIsExplaining] = useState(false);
  const close = (): void => setIsExplaining(false);
  const Surface = isHero ? Tappable : TappablePanel;
  const lines = context.filter(Boolean).join('\n');
  return (
    <>
      <Surface
        aria-label={`${label}, ${value}`}
        accessibilityHint={lines}
        style={!isHero && [styles.card, { width }]}
        onPress={() => setIsExplaining(true)}
      >
        <Caption>{label}</Caption>
        <FittedFigure
          variant={isHero ? 'hero' : 'figure'}
          tone={toneOfResult(sign)}
          width={insidePanel(width)}
        >
          {value}
        </FittedFigure>
        {lines !== '' && <Aside>{lines}</Aside>}
      </Surface>
      {isExplaining && (
        <Dialog
          title={label}
          closesOnTapOutside
          onDismiss={close}
          actions={<Button look="plain" label="Done" onPress={close} />}
        >
          <Text tone="soft">{explanation}</Text>
        </Dialog>
      )}
    </>
  );
}

/** Two to a row, or one when the text is large. */
export function FigureCards({ figures }: { figures: Figure[] }): ReactNode {
  const fullWidth = useContentWidth();
  const halfWidth = Math.floor((fullWidth - space.md) / 2);
  const width = halfWidth >= size.halfRow * useWindowDimensions().fontScale ? halfWidth : fullWidth;
  return (
    <View style={layout.pair}>
      {figures.map((figure) => (
        <FigureCard key={figure.label} figure={figure} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.hair, paddingRight: space.sm },
});
