import { useRef, useState } from 'react';

export interface Write {
  /** True once a task has run long enough to be noticed. */
  isBusy: boolean;
  hasFailed: boolean;
  /** Resolves to whether the task succeeded. A second tap while one runs does nothing. */
  attempt: (task: () => Promise<unknown>) => Promise<boolean>;
  /** Forgets a failure. */
  reset: () => void;
}

// Most writes finish sooner, and drawing a busy state would only delay them.
const NOTICEABLE_MS = 150;

export function useWrite(): Write {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isRunning = useRef(false);
  const reset = (): void => setStatus('idle');

  async function attempt(task: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    reset();
    const timer = setTimeout(() => setStatus('busy'), NOTICEABLE_MS);
    try {
      await task();
      reset();
      return true;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      clearTimeout(timer);
      isRunning.current = false;
    }
  }

  return { isBusy: status === 'busy', hasFailed: status === 'failed', attempt, reset };
}
