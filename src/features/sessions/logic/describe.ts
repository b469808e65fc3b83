import type { Session } from '@/features/ledger/logic/sessionSchemas';
import type { Totals } from '@/features/ledger/logic/totals';
import { dotted } from '@/text/dotted';
import type { NumberFormat } from '@/text/numberFormat';
import { toHours } from '@/time/duration';

/** "41st of 212", or as much of that as was entered. */
export function describeFinish(
  { finishPosition, fieldSize }: Session,
  numbers: NumberFormat,
): string | undefined {
  if (!finishPosition)
    return fieldSize ? numbers.counted(fieldSize, 'entry', 'entries') : undefined;
  return numbers.ordinal(finishPosition) + (fieldSize ? ` of ${numbers.plain(fieldSize)}` : '');
}

/** "13 sessions · 48.5 h". */
export function describeVolume({ count, durationMs }: Totals, numbers: NumberFormat): string {
  return dotted(numbers.counted(count, 'session'), `${numbers.tenths(toHours(durationMs))} h`);
}
