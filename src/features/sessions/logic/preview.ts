import type { Ledger } from '@/features/ledger/logic/schemas';
import { playOf } from '@/features/ledger/logic/timeline';
import {
  evaluateBust,
  evaluateLimits,
  type Standing,
} from '@/features/limits/logic/evaluateLimits';
import { resultWarning, riskWarning, type Warning } from '@/features/limits/logic/wording';
import type { Formats } from '@/text/formats';

import type { SessionValues } from './sessionForm';
import { durationOf } from './sessionTimes';
import type { SheetTask } from './sheetTask';

export interface Preview {
  /** Null until both amounts can be read. */
  resultMinor: number | null;
  /** How the limits would stand after saving. */
  standings: Standing[];
  warning?: Warning;
}

export type PreviewValues = Pick<
  SessionValues,
  'isRunning' | 'buyIn' | 'cashOut' | 'startAt' | 'endAt'
>;

/** What saving the form would mean, as far as it is filled in. */
export function previewSave(
  values: PreviewValues,
  task: SheetTask,
  ledger: Ledger,
  formats: Formats,
  nowMs: number,
): Preview {
  const buyIn = formats.money.parse(values.buyIn);
  if (values.isRunning) {
    const buyInMinor = typeof buyIn === 'number' ? buyIn : 0;
    const afterBust = evaluateBust(ledger, nowMs, { startAt: values.startAt, buyInMinor });
    return { resultMinor: null, standings: [], warning: riskWarning(afterBust, formats) };
  }

  const cashOut = formats.money.parse(values.cashOut);
  const resultMinor =
    typeof buyIn === 'number' && typeof cashOut === 'number' ? cashOut - buyIn : null;
  const before = task.kind === 'edit' ? playOf(task.record) : undefined;
  const after = {
    endMs: values.endAt ? Date.parse(values.endAt) : nowMs,
    // Until there is a result, the length is only the form's default.
    durationMs: resultMinor === null ? 0 : (durationOf(values) ?? 0),
    resultMinor: resultMinor ?? before?.resultMinor ?? 0,
  };
  const standings = evaluateLimits(ledger, nowMs, { after, before });
  return { resultMinor, standings, warning: resultWarning(standings, formats, nowMs) };
}
