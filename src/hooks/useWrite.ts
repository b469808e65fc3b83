import { useCallback, useRef, useState } from 'react';

export interface Write {
  isBusy: boolean;
  hasFailed: boolean;
  /** Resolves to whether the task succeeded. A second tap while one runs does nothing. */
  attempt: (task: () => Promise<unknown>) => Promise<boolean>;
  /** Forgets a failure. */
  reset: () => void;
}

export function useWrite(): Write {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  // State would still read as idle to a tap that arrives before the next render.
  const isRunning = useRef(false);

  const attempt = useCallback<Write['attempt']>(async (task) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    setStatus('busy');
    try {
      await task();
      setStatus('idle');
      return true;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      isRunning.current = false;
    }
  }, []);

  return {
    isBusy: status === 'busy',
    hasFailed: status === 'failed',
    attempt,
    reset: () => setStatus('idle'),
  };
}
