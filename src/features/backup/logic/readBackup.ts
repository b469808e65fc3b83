import {
  checkVersion,
  InvalidRecord,
  NewerFormat,
  parseLedger,
  type Progress,
  type UncheckedLedger,
} from '@/features/ledger/logic/parseLedger';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { futureStartProblem } from '@/features/ledger/logic/sessionSchemas';
import type { PickedFile } from '@/platform/services';

import { APP_NAME } from './writeBackup';

export const MAX_BACKUP_MB = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

type BackupFile = UncheckedLedger & { app?: unknown; schemaVersion: unknown };

async function orRefuse<T>(cause: string, step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    // The parser's own words say where a hand-edited file went wrong.
    throw new Error(error instanceof SyntaxError ? `${cause} (${error.message})` : cause);
  }
}

function isBackup(json: unknown): json is BackupFile {
  if (typeof json !== 'object' || json === null || !('schemaVersion' in json)) return false;
  return 'app' in json ? json.app === APP_NAME : 'sessions' in json;
}

function checkNothingIsFuture({ sessions, runningSession }: Ledger, nowMs: number): void {
  [...sessions, runningSession].forEach((record, index) => {
    const problem = record && futureStartProblem(record.startAt, nowMs);
    if (!problem) return;
    throw new InvalidRecord(
      `${record === runningSession ? 'runningSession' : `sessions[${index}]`}.startAt`,
      problem,
    );
  });
}

/** Rejects with a message for the player that names the cause. */
export async function readBackup(
  file: PickedFile,
  nowMs: number,
  progress?: Progress,
): Promise<Ledger> {
  if (file.size > MAX_BACKUP_BYTES)
    throw new Error(`This file is over ${MAX_BACKUP_MB} MB, the most that can be imported.`);
  const bytes = await orRefuse('This file could not be read.', () => file.bytes());
  const text = await orRefuse(
    'This file is not UTF-8 JSON. If you edited it, save it again as UTF-8.',
    () => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  const json: unknown = await orRefuse(
    'This file is not valid UTF-8 JSON. It may be cut short, mistyped, or another kind of file.',
    () => JSON.parse(text),
  );
  if (!isBackup(json)) throw new Error('This file is not an Antebook backup.');

  try {
    checkVersion(json.schemaVersion);
    const ledger = await parseLedger(json, progress);
    checkNothingIsFuture(ledger, nowMs);
    return { ...ledger, settings: { ...ledger.settings, onboarded: true } };
  } catch (error) {
    if (!(error instanceof NewerFormat)) throw error;
    throw new Error(
      `This backup is from a newer version of Antebook. ${error.message} Update the app to import it.`,
    );
  }
}
