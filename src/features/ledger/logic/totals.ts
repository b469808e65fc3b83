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
  let [wins, losses, netMinor, buyInMinor, durationMs] = [0, 0, 0, 0, 0];
  for (const play of plays) {
    if (play.resultMinor > 0) wins++;
    if (play.resultMinor < 0) losses++;
    netMinor += play.resultMinor;
    buyInMinor += play.buyInMinor;
    durationMs += play.durationMs;
  }
  return { count: plays.length, wins, losses, netMinor, buyInMinor, durationMs };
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
