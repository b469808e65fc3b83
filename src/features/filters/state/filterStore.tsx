import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { locationNameOf } from '@/features/ledger/logic/locations';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { useLedgerStore, useTimeline } from '@/features/ledger/state/useLedger';
import { useToday } from '@/hooks/clock';
import { requiredContext } from '@/hooks/requiredContext';

import { applyFilter, type Filter, NO_FILTER } from '../logic/filter';

const [FilterContext, useFilterStore] = requiredContext<StoreApi<Filter>>('Filter');

/** Holds the one filter that History and Stats share. */
export function FilterProvider({ children }: { children: ReactNode }): ReactNode {
  const ledgerState = useLedgerStore().state;
  const [store] = useState(() => createStore(() => NO_FILTER));

  // A deleted location leaves the filter.
  useEffect(
    () =>
      ledgerState.subscribe(({ ledger }) => {
        const { locationIds } = store.getState();
        const remaining = locationIds.filter(
          (id) => id === null || (ledger && locationNameOf(ledger.locations, id)),
        );
        if (remaining.length < locationIds.length) store.setState({ locationIds: remaining });
      }),
    [ledgerState, store],
  );

  return <FilterContext value={store}>{children}</FilterContext>;
}

export function useFilter(): Filter {
  return useStore(useFilterStore());
}

export function useChangeFilter(): (change: Partial<Filter>) => void {
  return useFilterStore().setState;
}

export function useFilteredPlays(): Timeline {
  const timeline = useTimeline();
  const filter = useFilter();
  const today = useToday();
  return useMemo(() => applyFilter(timeline, filter, today), [timeline, filter, today]);
}
