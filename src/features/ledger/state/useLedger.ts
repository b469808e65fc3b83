import { useStore } from 'zustand';

import { requiredContext } from '@/hooks/requiredContext';

import { locationNameOf } from '../logic/locations';
import type { Ledger } from '../logic/schemas';
import { type Timeline, timelineOf } from '../logic/timeline';

import { ledgerIn, type LedgerState, type LedgerStore } from './ledgerStore';

export const [LedgerContext, useLedgerStore] = requiredContext<LedgerStore>('Ledger');

export function useLedgerState<T>(select: (state: LedgerState) => T): T {
  return useStore(useLedgerStore().state, select);
}

/** For screens that show only while a ledger is open. */
export function useLedger<T>(select: (ledger: Ledger) => T): T {
  return useLedgerState((state) => select(ledgerIn(state)));
}

export function useWholeLedger(): Ledger {
  return useLedger((ledger) => ledger);
}

export function useLocationName(id: string | null): string | undefined {
  return useLedger(({ locations }) => locationNameOf(locations, id));
}

export function useTimeline(): Timeline {
  return timelineOf(useLedger((ledger) => ledger.sessions));
}
