import { sum } from 'd3-array';

import { oncePer } from '@/features/ledger/logic/oncePer';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { hourlyRateOf, totalsOf } from '@/features/ledger/logic/totals';
import { round } from '@/money/ratio';
import { HOUR_MS } from '@/time/duration';

export const SESSIONS_FOR_ESTIMATE = 30;

/** All in minor units an hour. */
export interface RateEstimate {
  rate: number;
  deviation: number;
  /** The likely range, of about 95%. */
  low: number;
  high: number;
}

export const cashPokerOf = oncePer((plays: Timeline): Timeline =>
  plays.filter(({ session }) => session.pokerType === 'cash'),
);

/** Weighs each session by its length: the plain deviation of hourly rates overrates short ones. */
export function estimateRate(plays: Timeline): RateEstimate {
  const totals = totalsOf(plays);
  const allHours = totals.durationMs / HOUR_MS;
  const mean = totals.netMinor / allHours;
  const weightedSquares = sum(plays, ({ resultMinor, durationMs }) => {
    const hours = durationMs / HOUR_MS;
    return (resultMinor - mean * hours) ** 2 / hours;
  });
  const deviation = Math.sqrt(weightedSquares / (plays.length - 1));
  const margin = (2 * deviation) / Math.sqrt(allHours);
  return {
    rate: hourlyRateOf(totals) ?? 0,
    deviation: round(deviation),
    low: round(mean - margin),
    high: round(mean + margin),
  };
}
