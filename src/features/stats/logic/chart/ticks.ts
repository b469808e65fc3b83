import { pairs } from 'd3-array';
import { scaleTime } from 'd3-scale';

import type { Formats } from '@/text/formats';
import type { DateStyle } from '@/time/dateFormat';

import type { Scale } from './paths';
import type { Axis } from './trend';

export interface Tick {
  label: string;
  /** In pixels along the axis. */
  at: number;
  isYear?: boolean;
}

export type MeasureLabel = (label: string) => number;

const MOST_TICKS = 7;
const LABEL_GAP = 12;

function dateStyleFor(tick: Date, ticks: Date[]): DateStyle {
  const isWithinDay = pairs(ticks).some(([a, b]) => a.toDateString() === b.toDateString());
  if (isWithinDay && tick.getHours() + tick.getMinutes() > 0) return 'time';
  if (isWithinDay || ticks.length < 2 || ticks.some((other) => other.getDate() !== 1))
    return 'dayMonth';
  return tick.getMonth() === 0 ? 'year' : 'shortMonth';
}

function candidates(axis: Axis, x: Scale, count: number, { dates, numbers }: Formats): Tick[] {
  if (axis === 'date') {
    const ticks = scaleTime()
      .domain(x.domain())
      .ticks(count)
      .filter((tick) => tick.getSeconds() === 0);
    return ticks.map((tick) => {
      const style = dateStyleFor(tick, ticks);
      return { at: x(tick), label: dates.as(style, tick.getTime()), isYear: style === 'year' };
    });
  }
  const values =
    axis === 'hours'
      ? x.ticks(count)
      : x.ticks(count).filter((value) => value > 0 && Number.isInteger(value));
  return values.map((value) => ({
    at: x(value),
    label: numbers.plain(value) + (axis === 'hours' ? 'h' : ''),
  }));
}

/** The most round ticks whose centred labels stay apart and within the chart's width. */
export function horizontalTicks(
  axis: Axis,
  x: Scale,
  width: number,
  formats: Formats,
  measure: MeasureLabel,
): Tick[] {
  const reach = ({ label }: Tick): number => measure(label) / 2;
  const areApart = ([a, b]: [Tick, Tick]): boolean =>
    a.label !== b.label && a.at + reach(a) + LABEL_GAP <= b.at - reach(b);
  for (let count = MOST_TICKS; count > 0; count--) {
    const ticks = candidates(axis, x, count, formats).filter(
      (tick) => tick.at >= reach(tick) && tick.at + reach(tick) <= width,
    );
    // When only every other tick fits, the ones that name a year must be among them.
    const anchor = Math.max(
      0,
      ticks.findIndex(({ isYear }) => isYear),
    );
    const halved = ticks.filter((_, index) => index % 2 === anchor % 2);
    const fitting = [ticks, halved].find((option) => pairs(option).every(areApart));
    if (fitting) return fitting;
  }
  return [];
}
