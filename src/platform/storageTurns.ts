import { pause } from './pause';
import type { StorageTurns } from './services';

// A write to localStorage reaches other tabs a moment later than the lock would.
const SETTLE_MS = 100;

export const browserTurns: StorageTurns = {
  take: (task) =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request('antebook', async () => {
          await task().then(resolve, reject);
          await pause(SETTLE_MS);
        })
        .catch(reject);
    }),
  onOutsideWrite(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

// One queue for the whole process: Android can mount the app again while a write is under way.
let lastInQueue: Promise<unknown> = Promise.resolve();

export const processTurns: StorageTurns = {
  take(task) {
    const result = lastInQueue.then(task);
    lastInQueue = result.catch(() => undefined);
    return result;
  },
  onOutsideWrite: () => () => undefined,
};
