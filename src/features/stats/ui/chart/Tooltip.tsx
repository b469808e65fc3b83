import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Aside, Text } from '@/components/Text';
import { gameTitle } from '@/features/ledger/logic/games';
import type { Play } from '@/features/ledger/logic/timeline';
import { useFormats } from '@/hooks/useFormats';
import type { Formats } from '@/text/formats';
import { chartSize, motion, radius, size, space } from '@/theme/metrics';
import { toneOfResult } from '@/theme/palettes';
import { themedStyles, usePalette } from '@/theme/theme';
import { CRAMPED_TEXT_SCALE, estimateWidth, type } from '@/theme/type';

import type { ChartLayout } from '../../logic/chart/layoutChart';

/** The session under the finger. */
export interface Mark {
  play: Play;
  totalMinor: number;
  x: number;
}

interface Props {
  mark: Mark;
  chart: ChartLayout;
}

const CRAMPED = { maxFontSizeMultiplier: CRAMPED_TEXT_SCALE };

export function describeMark({ play, totalMinor }: Mark, { money, dates }: Formats): string {
  return `${dates.as('date', play.endMs)}, ${gameTitle(play.session)}, ${money.result(play.resultMinor)}, running total ${money.result(totalMinor)}`;
}

export function Crosshair({ mark: { x, totalMinor }, chart }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[toneOfResult(totalMinor)];
  return (
    <View style={[styles.crosshair, { height: chart.height, transform: [{ translateX: x }] }]}>
      <View
        style={[styles.dot, { backgroundColor, transform: [{ translateY: chart.y(totalMinor) }] }]}
      />
    </View>
  );
}

/** Room for the chart's widest total, with a third line when it cannot share one with the date. */
export function useTooltipSize({ trend, width }: ChartLayout): { width: number; height: number } {
  const widestTotal = useFormats().money.result(Math.max(trend.highest, -trend.lowest));
  const scale = Math.min(useWindowDimensions().fontScale, CRAMPED_TEXT_SCALE);
  const wanted = (chartSize.tooltipBesideTotal + estimateWidth(widestTotal, 'smallAmount')) * scale;
  return {
    width: Math.min(width, wanted),
    height: (size.target + (wanted > width ? type.small.lineHeight : 0)) * scale,
  };
}

/** Glides along the top of the plot, where no finger covers it. */
export function Tooltip({ mark, chart }: Props): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const formats = useFormats();
  const { money, dates } = formats;
  const { play, totalMinor } = mark;

  const { width } = useTooltipSize(chart);
  const left = Math.max(0, Math.min(chart.width - width, mark.x - width / 2));
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(left, { duration: motion.quickMs }) }],
  }));

  return (
    <Animated.View style={[styles.anchor, { width }, position]}>
      <Tappable
        aria-label={`Open session: ${describeMark(mark, formats)}`}
        style={styles.tooltip}
        onPress={() => navigation.navigate('Session', { id: play.session.id })}
      >
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Aside {...CRAMPED}>{dates.as('date', play.endMs)}</Aside>
            <Aside {...CRAMPED}>
              {'Total '}
              <Text variant="smallAmount" tone={toneOfResult(totalMinor)}>
                {money.result(totalMinor)}
              </Text>
            </Aside>
          </View>
          <View style={layout.row}>
            <Text {...CRAMPED} variant="small" numberOfLines={1} style={layout.fill}>
              {gameTitle(play.session)}
            </Text>
            <Aside {...CRAMPED} tone={toneOfResult(play.resultMinor)}>
              {money.result(play.resultMinor)}
            </Aside>
          </View>
        </View>
        <Icon name="chevron-forward" scale="smallIcon" />
      </Tappable>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  crosshair: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: size.line,
    backgroundColor: palette.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: size.dot,
    height: size.dot,
    marginTop: -size.dot / 2,
    borderRadius: radius.round,
    borderWidth: size.thickLine,
    borderColor: palette.card,
  },
  anchor: { position: 'absolute', bottom: 0, left: 0 },
  tooltip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingLeft: space.md,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.raised,
  },
}));
