// The demo: the real app on storage in memory, filled with sample play. A reload starts afresh.

import { App } from '@/App';
import { createLedgerStore } from '@/features/ledger/state/ledgerStore';
import { createDeviceServices } from '@/platform/deviceServices';
import { processTurns } from '@/platform/storageTurns';
import { registerRootComponent } from 'expo';
import { createElement, type ReactNode, Suspense, use } from 'react';

import { MemoryStorage } from '../test/memoryStorage';

import { sampleLedger } from './sampleLedger';

const services = {
  ...createDeviceServices(),
  storage: new MemoryStorage(),
  storageTurns: processTurns,
};
const filling = createLedgerStore(services).replace(sampleLedger({ nowMs: services.now() }));

function Demo(): ReactNode {
  use(filling);
  return createElement(App, { services });
}

registerRootComponent(() => createElement(Suspense, null, createElement(Demo)));
