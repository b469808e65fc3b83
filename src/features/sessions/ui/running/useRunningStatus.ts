import type { RunningSession } from '@/features/ledger/logic/sessionSchemas';
import { useWholeLedger } from '@/features/ledger/state/useLedger';
import {
  evaluateBust,
  type Level,
  type Standing,
  timePlayed,
} from '@/features/limits/logic/evaluateLimits';
import { useMinute } from '@/hooks/clock';
import type { Tone } from '@/theme/palettes';

interface RunningStatus {
  elapsedMs: number;
  afterBust: Standing[];
  length?: Standing;
  tone: Tone;
}

const TONES: Record<Level, Tone> = {
  under: 'accent',
  near: 'amber',
  reached: 'loss',
  over: 'loss',
};

/** Worked out from the start each minute, so nothing has to run in the background. */
export function useRunningStatus(running: RunningSession): RunningStatus {
  const minute = useMinute();
  const afterBust = evaluateBust(useWholeLedger(), minute, running);
  const length = afterBust.find(({ kind }) => kind === 'sessionLength');
  return {
    elapsedMs: timePlayed(running.startAt, minute),
    afterBust,
    length,
    tone: TONES[length?.level ?? 'under'],
  };
}
