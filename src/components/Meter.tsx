import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAfterPaint } from '@/hooks/useAfterPaint';
import { motion, radius, size } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles, usePalette } from '@/theme/theme';

interface Props {
  fraction: number;
  tone: Tone;
}

function percentOf(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

function useFill(tone: Tone): ViewStyle[] {
  return [useStyles().fill, { backgroundColor: usePalette()[tone] }];
}

function StillFill({ fraction, tone }: Props): ReactNode {
  return <View style={[useFill(tone), { width: `${percentOf(fraction)}%` }]} />;
}

/** Reanimated skips the glide under Reduce Motion. */
function GlidingFill({ fraction, tone }: Props): ReactNode {
  const percent = percentOf(fraction);
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.calmMs }),
  }));
  return <Animated.View style={[useFill(tone), width]} />;
}

/** A bar that glides to each new value. */
export function Meter({
  fraction,
  tone,
  label,
  reading,
}: Props & { label: string; reading?: string }): ReactNode {
  // The first frame has nothing to animate, so launch need not wait for Reanimated to load.
  const Fill = useAfterPaint(true) ? GlidingFill : StillFill;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentOf(fraction))}
      aria-valuetext={reading}
      style={useStyles().track}
    >
      <Fill fraction={fraction} tone={tone} />
    </View>
  );
}

/** A still bar beside a figure that is also written out. */
export function ShareBar({ fraction, tone }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, styles.thin]}>
      <StillFill fraction={fraction} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: size.bar,
    borderRadius: radius.round,
    backgroundColor: palette.raised,
    overflow: 'hidden',
  },
  thin: { height: size.thinBar },
  fill: { height: '100%', borderRadius: radius.round },
}));
