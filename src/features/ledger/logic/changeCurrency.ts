import type { Currency } from '@/money/currencies';
import { MAX_AMOUNT_MINOR } from '@/money/parseAmount';

import type { Ledger } from './schemas';

function mapAmounts(ledger: Ledger, map: (minor: number) => number): Ledger {
  const mapOptional = (minor: number | null): number | null => (minor === null ? null : map(minor));
  const { limits, runningSession } = ledger;
  return {
    ...ledger,
    limits: {
      ...limits,
      dailyLossMinor: mapOptional(limits.dailyLossMinor),
      weeklyLossMinor: mapOptional(limits.weeklyLossMinor),
      monthlyLossMinor: mapOptional(limits.monthlyLossMinor),
      stopLossBalanceMinor: mapOptional(limits.stopLossBalanceMinor),
    },
    adjustments: ledger.adjustments.map((record) => ({
      ...record,
      amountMinor: map(record.amountMinor),
    })),
    sessions: ledger.sessions.map((record) => ({
      ...record,
      buyInMinor: map(record.buyInMinor),
      cashOutMinor: map(record.cashOutMinor),
    })),
    runningSession: runningSession && {
      ...runningSession,
      buyInMinor: map(runningSession.buyInMinor),
      firstBuyInMinor: mapOptional(runningSession.firstBuyInMinor),
    },
  };
}

/**
 * Converts nothing: every amount keeps its face value. Amounts move to the new currency's digits
 * only when all of them fit exactly, so changing there and back loses nothing.
 */
export function changeCurrency(ledger: Ledger, { code, digits }: Currency): Ledger {
  const settings = { ...ledger.settings, currency: code };
  const shift = digits - settings.currencyDigits;
  if (shift === 0) return { ...ledger, settings };

  const factor = 10 ** Math.abs(shift);
  let allFit = true;
  const rescaled = mapAmounts(ledger, (minor) => {
    const scaled = shift > 0 ? minor * factor : minor / factor;
    allFit &&= Number.isInteger(scaled) && scaled <= MAX_AMOUNT_MINOR;
    return scaled;
  });
  return allFit
    ? { ...rescaled, settings: { ...settings, currencyDigits: digits } }
    : { ...ledger, settings };
}
