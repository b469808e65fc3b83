import type { Totals } from '@/features/ledger/logic/totals';
import { parseAmount } from '@/money/parseAmount';
import { ratio } from '@/money/ratio';
import { withLatinDigits } from '@/text/digits';
import { HOUR_MS } from '@/time/duration';

const BLINDS = /[\d.,]*\d(\s*[/–-]\s*[\d.,]*\d)+/;
const PLAUSIBLE_BUY_IN = { fewestBlinds: 10, mostBlinds: 2000 };

/** The blinds in whole units of the currency: "$1/$2 NL" gives [1, 2]. */
export function readBlinds(stakes: string): number[] | undefined {
  const parts = BLINDS.exec(withLatinDigits(stakes).replace(/[\p{Sc}円]/gu, ''))?.[0].split(
    /[/–-]/,
  );
  const hundredths = parts?.map((part) =>
    parseAmount(part, { digits: 2, groupMark: part.includes(',') ? ',' : '.', currencySigns: [] }),
  );
  return hundredths?.every((blind) => typeof blind === 'number')
    ? hundredths.map((blind) => blind / 100)
    : undefined;
}

/** Null unless the buy-ins fit the blinds, since "25/50" often means cents. */
export function bigBlindsPerHour(totals: Totals, bigBlindMinor: number): number | null {
  const blindsPerBuyIn = totals.buyInMinor / totals.count / bigBlindMinor;
  const fits =
    blindsPerBuyIn >= PLAUSIBLE_BUY_IN.fewestBlinds &&
    blindsPerBuyIn <= PLAUSIBLE_BUY_IN.mostBlinds;
  return fits
    ? ratio(totals.netMinor, totals.durationMs * bigBlindMinor, { scale: HOUR_MS, places: 1 })
    : null;
}
