import type { Timeline } from '@/features/ledger/logic/timeline';

/** Time with at least one session going, so that tables played at once count once. */
export function clockTimeOf(plays: Timeline): number {
  let countedFromMs = Infinity;
  return plays.reduceRight((totalMs, { startMs, endMs }) => {
    const uncountedMs = Math.max(0, Math.min(endMs, countedFromMs) - startMs);
    countedFromMs = Math.min(countedFromMs, startMs);
    return totalMs + uncountedMs;
  }, 0);
}
