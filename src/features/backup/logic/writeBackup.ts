import type { Progress, UncheckedLedger } from '@/features/ledger/logic/parseLedger';
import { SCHEMA_VERSION } from '@/features/ledger/logic/schemas';
import { toIso, wallClockText } from '@/time/instants';

export const APP_NAME = 'antebook';

const RECORDS_PER_PART = 500;

export function backupFileName(nowMs: number, stem = APP_NAME): string {
  return `${stem}-${wallClockText(nowMs).slice(0, 10)}.json`;
}

/** The file's text in parts, one session to a line, so that no step holds up the screen. */
export async function writeBackup(
  { sessions, ...rest }: UncheckedLedger & { sessions: readonly unknown[] },
  nowMs: number,
  progress?: Progress,
): Promise<string[]> {
  const head = JSON.stringify({
    app: APP_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: toIso(nowMs),
    ...rest,
  });
  const parts = [`${head.slice(0, -1)},\n"sessions":[`];
  for (let from = 0; from < sessions.length; from += RECORDS_PER_PART) {
    const lines = sessions
      .slice(from, from + RECORDS_PER_PART)
      .map((session) => JSON.stringify(session));
    parts.push(`${from > 0 ? ',' : ''}\n${lines.join(',\n')}`);
    await progress?.(from / sessions.length);
  }
  return [...parts, '\n]}\n'];
}
