import { percentage, ratio } from '@/money/ratio';
import { HOUR_MS } from '@/time/duration';

import { oncePer } from './oncePer';
import type { Timeline } from './timeline';

export interface Totals {
  count: number;
  wins: number;
  losses: number;
  netMinor: number;
  buyInMinor: number;
  durationMs: number;
}

export const totalsOf = oncePer((plays: Timeline): Totals => {
  const totals = {
    count: plays.length,
    wins: 0,
    losses: 0,
    netMinor: 0,
    buyInMinor: 0,
    durationMs: 0,
  };
  plays.forEach((play) => {
    if (play.resultMinor > 0) totals.wins++;
    if (play.resultMinor < 0) totals.losses++;
    totals.netMinor += play.resultMinor;
    totals.buyInMinor += play.buyInMinor;
    totals.durationMs += play.durationMs;
  });
  return totals;
});

export function hourlyRateOf({
  netMinor,
  durationMs,
}: Pick<Totals, 'netMinor' | 'durationMs'>): number | null {
  return ratio(netMinor, durationMs, { scale: HOUR_MS });
}

export function roiOf({ netMinor, buyInMinor }: Totals): number | null {
  return percentage(netMinor, buyInMinor);
}
