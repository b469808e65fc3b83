import { oncePer } from '@/features/ledger/logic/oncePer';
import type { Timeline } from '@/features/ledger/logic/timeline';

/** Time with at least one session going, so that tables played at once count once. */
export const clockTimeOf = oncePer((plays: Timeline): number => {
  let totalMs = 0;
  let countedFromMs = Infinity;
  for (const { startMs, endMs } of plays.slice().reverse()) {
    if (startMs >= countedFromMs) continue;
    totalMs += Math.min(endMs, countedFromMs) - startMs;
    countedFromMs = startMs;
  }
  return totalMs;
});
