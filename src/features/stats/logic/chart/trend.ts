import { bisectCenter, bisectLeft, bisectRight } from 'd3-array';

import type { Timeline } from '@/features/ledger/logic/timeline';
import { HOUR_MS } from '@/time/duration';

export const AXIS_NAMES = { date: 'By date', session: 'By session', hours: 'By hours' };
export type Axis = keyof typeof AXIS_NAMES;

/** Point 0 is the starting total of 0, and point n is the total after the nth session. */
export interface Trend {
  /** In the axis's own unit, never decreasing. */
  positions: Float64Array;
  totals: Float64Array;
  lowest: number;
  highest: number;
}

export function trendOf(plays: Timeline, axis: Axis, fromMs?: number): Trend {
  const positions = new Float64Array(plays.length + 1);
  const totals = new Float64Array(plays.length + 1);
  let [point, total, lowest, highest, playedMs] = [0, 0, 0, 0, 0];
  let earliestMs = fromMs ?? plays[0]?.startMs ?? 0;
  for (const play of plays) {
    totals[++point] = total += play.resultMinor;
    if (total < lowest) lowest = total;
    if (total > highest) highest = total;
    if (play.startMs < earliestMs) earliestMs = play.startMs;
    if (axis === 'hours') positions[point] = (playedMs += play.durationMs) / HOUR_MS;
    else positions[point] = axis === 'date' ? play.endMs : point;
  }
  if (axis === 'date') positions[0] = earliestMs;
  return { positions, totals, lowest, highest };
}

/** The nearest point that is a session. Sessions at one position share the room around it. */
export function nearestPoint({ positions }: Trend, position: number): number {
  const at = positions[bisectCenter(positions, position, 1)] ?? position;
  const first = bisectLeft(positions, at, 1);
  const tied = bisectRight(positions, at, 1) - first;

  const before = positions[first - 1] ?? at;
  const from = first === 1 ? before : (before + at) / 2;
  const to = (at + (positions[first + tied] ?? at)) / 2;
  const share = Math.floor(((position - from) / (to - from)) * tied) || 0;
  return first + Math.max(0, Math.min(tied - 1, share));
}
