import { scaleLinear } from 'd3-scale';

import type { Timeline } from '@/features/ledger/logic/timeline';
import type { Formats } from '@/text/formats';

import { type Scale, type SidePaths, trendPaths } from './paths';
import { horizontalTicks, type MeasureLabel, type Tick } from './ticks';
import { type Axis, type Trend, trendOf } from './trend';

export interface ChartFrame {
  /** With the money labels on the right. */
  width: number;
  /** Of the plot alone. */
  height: number;
  measure: MeasureLabel;
  /** Where the date axis begins, when that is not with the first session. */
  fromMs?: number;
}

export interface ChartLayout extends Pick<ChartFrame, 'width' | 'height'> {
  plotWidth: number;
  trend: Trend;
  x: Scale;
  y: Scale;
  paths: Record<'gain' | 'loss', SidePaths>;
  moneyTicks: Tick[];
  axisTicks: Tick[];
}

// Room for the line's width, the dot and half a label.
const INSET = 8;
const PIXELS_PER_MONEY_TICK = 38;

export function layoutChart(
  plays: Timeline,
  axis: Axis,
  { width, height, measure, fromMs }: ChartFrame,
  formats: Formats,
): ChartLayout {
  const trend = trendOf(plays, axis, fromMs);
  const { lowest, highest, positions } = trend;

  const oneUnit = 10 ** formats.money.digits;
  const tickCount = Math.max(2, Math.round(height / PIXELS_PER_MONEY_TICK));
  const y = scaleLinear(lowest === highest ? [-oneUnit, oneUnit] : [lowest, highest], [
    height - INSET,
    INSET,
  ]).nice(tickCount);
  // A slight dip across zero does not earn a whole step of the axis.
  const [floor = 0, ceiling = 0] = y.domain();
  y.domain([
    lowest < 0 && lowest > floor / 4 ? lowest : floor,
    highest > 0 && highest < ceiling / 4 ? highest : ceiling,
  ]);
  const moneyTicks = y
    .ticks(tickCount)
    .filter(Number.isInteger)
    .map((minor) => ({ at: y(minor), label: formats.money.axis(minor) }));

  const plotWidth = Math.max(
    1,
    width - INSET - Math.max(0, ...moneyTicks.map(({ label }) => measure(label))),
  );
  const x = scaleLinear([positions[0] ?? 0, positions[plays.length] ?? 0], [0, plotWidth]);

  return {
    ...{ width, height, plotWidth, trend, x, y, moneyTicks },
    paths: trendPaths(trend, x, y),
    axisTicks: plays.length > 0 ? horizontalTicks(axis, x, width, formats, measure) : [],
  };
}
