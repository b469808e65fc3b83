import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { insidePanel } from '@/components/Panel';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { useFormats } from '@/hooks/useFormats';
import { useContentWidth } from '@/theme/theme';
import { estimateWidth } from '@/theme/type';

import { type ChartFrame, layoutChart } from '../../logic/chart/layoutChart';
import { type Axis, nearestPoint } from '../../logic/chart/trend';

import { Plot } from './Plot';
import { Scrubber } from './Scrubber';
import { Crosshair, describeMark, Tooltip, useTooltipSize } from './Tooltip';

interface Props extends Pick<ChartFrame, 'height' | 'fromMs'> {
  plays: Timeline;
  axis: Axis;
  /** Fills the strip above the plot, which the tooltip covers. */
  header: ReactNode;
}

const measure = (label: string): number => estimateWidth(label, 'tiny');

export function ProfitChart({ plays, axis, height, fromMs, header }: Props): ReactNode {
  const formats = useFormats();
  const { money, numbers } = formats;
  const width = insidePanel(useContentWidth());
  const chart = useMemo(
    () => layoutChart(plays, axis, { width, height, measure, fromMs }, formats),
    [plays, axis, width, height, fromMs, formats],
  );
  const { trend, x } = chart;

  // A choice holds for the sessions it was made on, so a new filter or a save clears it.
  const [choice, setChoice] = useState<{ plays: Timeline; point?: number }>();
  const point = choice?.plays === plays ? choice.point : undefined;
  const choose = (next?: number): void =>
    setChoice((last) =>
      last?.plays === plays && last.point === next ? last : { plays, point: next },
    );
  const chooseAt = (pixel: number): void => choose(nearestPoint(trend, x.invert(pixel)));

  const play = plays[(point ?? 0) - 1];
  const mark =
    point && play
      ? { play, totalMinor: trend.totals[point] ?? 0, x: x(trend.positions[point] ?? 0) }
      : undefined;
  const summary = `Profit trend: ${money.result(totalsOf(plays).netMinor)} over ${numbers.counted(plays.length, 'session')}, highest ${money.result(trend.highest)}, lowest ${money.result(trend.lowest)}`;

  return (
    <View>
      <View style={[styles.strip, { minHeight: useTooltipSize(chart).height }]}>
        <View style={mark && styles.covered}>{header}</View>
        {mark && <Tooltip mark={mark} chart={chart} />}
      </View>
      <Scrubber
        summary={summary}
        count={plays.length}
        point={point}
        reading={mark && describeMark(mark, formats)}
        onTouch={chooseAt}
        onStep={choose}
      >
        <Plot chart={chart} />
        {mark && <Crosshair mark={mark} chart={chart} />}
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center' },
  covered: { opacity: 0 },
});
