import { createLedgerStore } from '@/features/ledger/state/ledgerStore';
import { processTurns } from '@/platform/storageTurns';

import { NOW } from './builders';
import { MemoryStorage } from './memoryStorage';

let idCount = 0;

export function aFile(contents) {
  const bytes = new Uint8Array(Buffer.from(contents));
  return { size: bytes.length, bytes: async () => bytes };
}

export function testServices(overrides = {}) {
  return {
    storage: new MemoryStorage(),
    storageTurns: processTurns,
    files: {
      pick: jest.fn(async () => null),
      share: jest.fn(async () => 0),
      clearCache: jest.fn(async () => {}),
    },
    haptics: { saved: jest.fn(), warned: jest.fn() },
    locale: { tag: 'en-US', currencyCode: 'USD', regionCode: 'US', weekStartsOn: 0 },
    now: () => NOW,
    newId: () => `id-${++idCount}`,
    ...overrides,
  };
}

/** The store as it is after a launch on this storage. */
export async function launchStore(storage, overrides = {}) {
  const store = createLedgerStore(testServices({ storage, ...overrides }));
  await store.load();
  return store;
}

export async function storageHolding(ledger) {
  const storage = new MemoryStorage();
  await (await launchStore(storage)).replace(ledger);
  return storage;
}

/** What a launch would find, leaving the storage untouched. */
export async function stateAfterRelaunch(storage) {
  return (await launchStore(new MemoryStorage(storage.values))).state.getState();
}
