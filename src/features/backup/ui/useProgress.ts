import { useState } from 'react';

import type { Progress } from '@/features/ledger/logic/parseLedger';
import { pause } from '@/platform/pause';

const WORK_SLICE_MS = 40;

/** How far long work has come, and a function that starts following a new piece of it. */
export function useProgress(): [fraction: number, follow: () => Progress] {
  const [fraction, setFraction] = useState(0);

  function follow(): Progress {
    setFraction(0);
    let sliceStart = performance.now();
    return async (done) => {
      if (performance.now() - sliceStart < WORK_SLICE_MS) return;
      setFraction(done);
      await pause();
      sliceStart = performance.now();
    };
  }

  return [fraction, follow];
}
