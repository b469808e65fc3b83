import type { Ledger } from '@/features/ledger/logic/schemas';
import type { RunningSession, Session } from '@/features/ledger/logic/sessionSchemas';
import type { MoneyFormat } from '@/money/moneyFormat';

import type { SessionValues } from './sessionForm';
import { defaultTimes, endOfRunning } from './sessionTimes';
import { FIRST_TABLE, tableOf, usualGamesOf } from './usualGames';

/** What the session sheet was opened to do. */
export type SheetTask =
  | { kind: 'new'; record?: undefined }
  | { kind: 'edit'; record: Session }
  | { kind: 'correct' | 'cashOut'; record: RunningSession };

const UNFILLED = {
  isRunning: false,
  endAt: '',
  buyIn: '',
  cashOut: '',
  finishPosition: '',
  fieldSize: '',
  notes: '',
};

export function initialValuesFor(
  task: SheetTask,
  ledger: Ledger,
  money: MoneyFormat,
  nowMs: number,
): SessionValues {
  if (task.kind === 'new') {
    const [last] = usualGamesOf(ledger);
    const game = last ? { ...last.table, buyIn: money.editable(last.buyInMinor) } : FIRST_TABLE;
    return { ...UNFILLED, ...defaultTimes(nowMs), ...game };
  }

  const { startAt, notes, buyInMinor } = task.record;
  const started = {
    ...UNFILLED,
    ...tableOf(task.record, ledger),
    startAt,
    notes,
    buyIn: money.editable(buyInMinor),
  };
  switch (task.kind) {
    case 'correct':
      return { ...started, isRunning: true };
    case 'cashOut':
      return { ...started, endAt: endOfRunning(startAt, nowMs) };
    case 'edit':
      return {
        ...started,
        endAt: task.record.endAt,
        cashOut: money.editable(task.record.cashOutMinor),
        finishPosition: String(task.record.finishPosition ?? ''),
        fieldSize: String(task.record.fieldSize ?? ''),
      };
  }
}
