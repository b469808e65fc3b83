import { pause } from './pause';
import type { OtherTabs } from './services';

// A write to localStorage reaches other tabs a moment later than the lock would.
const SETTLE_MS = 100;

export const browserTabs: OtherTabs = {
  exclude: (task) =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request('antebook', async () => {
          await task().then(resolve, reject);
          await pause(SETTLE_MS);
        })
        .catch(reject);
    }),
  onWrite(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

export const noOtherTabs: OtherTabs = {
  exclude: (task) => task(),
  onWrite: () => () => undefined,
};
