import { oncePer } from './oncePer';
import type { Ledger } from './schemas';
import { timelineOf } from './timeline';
import { totalsOf } from './totals';

export interface Bankroll {
  startingMinor: number;
  depositedMinor: number;
  withdrawnMinor: number;
  resultsMinor: number;
  balanceMinor: number;
}

export const bankrollOf = oncePer((ledger: Ledger): Bankroll => {
  const sums = { initial: 0, deposit: 0, withdrawal: 0 };
  for (const { kind, amountMinor } of ledger.adjustments) sums[kind] += amountMinor;
  const resultsMinor = totalsOf(timelineOf(ledger.sessions)).netMinor;
  return {
    startingMinor: sums.initial,
    depositedMinor: sums.deposit,
    withdrawnMinor: sums.withdrawal,
    resultsMinor,
    balanceMinor: sums.initial + sums.deposit - sums.withdrawal + resultsMinor,
  };
});
