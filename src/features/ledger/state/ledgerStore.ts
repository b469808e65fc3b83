import { ZodError } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/platform/services';
import { toIso } from '@/time/instants';

import { createLedgerArchive, type Salvage } from '../data/ledgerArchive';
import { type Opening, openLedger, type Stamp } from '../logic/changes';
import { NewerFormat, type Progress } from '../logic/parseLedger';
import type { Ledger } from '../logic/schemas';

export type LedgerState =
  | { status: 'loading' | 'empty'; ledger?: undefined }
  | { status: 'unreadable'; ledger?: undefined; isNewer: boolean; detail: string }
  | { status: 'ready'; ledger: Ledger };

export type Change<Input> = (ledger: Ledger, input: Input, stamp: Stamp) => Ledger;

/** A write resolves once it is stored. When it rejects, storage and memory are as they were. */
export interface LedgerStore {
  state: StoreApi<LedgerState>;
  /** The open ledger at this moment, for code that should not follow its changes. */
  current: () => Ledger;
  /** Reads storage, unless memory already matches it. Never rejects. */
  load: () => Promise<void>;
  open: (opening: Opening) => Promise<void>;
  apply: <Input>(change: Change<Input>, input: Input) => Promise<void>;
  replace: (ledger: Ledger, progress?: Progress) => Promise<void>;
  erase: () => Promise<void>;
  salvage: () => Promise<Salvage>;
}

function describeDamage(error: unknown): string {
  if (error instanceof SyntaxError || error instanceof ZodError)
    return 'A part of the ledger is cut short or garbled.';
  return error instanceof Error ? error.message : String(error);
}

export function ledgerIn({ ledger }: LedgerState): Ledger {
  if (!ledger) throw new Error('No ledger is open');
  return ledger;
}

export function createLedgerStore({
  storage,
  storageTurns,
  files,
  now,
  newId,
}: Services): LedgerStore {
  const archive = createLedgerArchive(storage, newId);
  const state = createStore<LedgerState>(() => ({ status: 'loading' }));
  const stamp = (): Stamp => ({ at: toIso(now()), newId });

  const inTurn = storageTurns.take;

  function show(ledger: Ledger | null): void {
    state.setState(ledger ? { status: 'ready', ledger } : { status: 'empty' }, true);
  }

  function showUnreadable(error: unknown): void {
    const detail = describeDamage(error);
    state.setState({ status: 'unreadable', isNewer: error instanceof NewerFormat, detail }, true);
  }

  async function latest(): Promise<Ledger | undefined> {
    if (state.getState().status !== 'ready' || (await archive.isStale())) {
      try {
        show(await archive.load());
      } catch (error) {
        // The ledger in memory must go, or its next change would overwrite what could not be read.
        showUnreadable(error);
        throw error;
      }
    }
    return state.getState().ledger;
  }

  // One save in another tab is a burst of storage events, which share a single load.
  let waitingLoad: Promise<void> | undefined;

  return {
    state,
    current: () => ledgerIn(state.getState()),

    load: () =>
      (waitingLoad ??= inTurn(async () => {
        waitingLoad = undefined;
        await latest();
      }).catch(showUnreadable)),

    open: (opening) =>
      inTurn(async () => {
        // Another tab got there first, and its ledger is now showing.
        if (await latest()) return;
        const ledger = openLedger(opening, stamp());
        await archive.overwrite(ledger);
        show(ledger);
      }),

    apply(change, input) {
      const digitsOfInput = state.getState().ledger?.settings.currencyDigits;
      return inTurn(async () => {
        const ledger = await latest();
        if (!ledger || ledger.settings.currencyDigits !== digitsOfInput) {
          throw new Error('The ledger was erased or rescaled after this change was made');
        }
        const changed = change(ledger, input, stamp());
        await archive.save(changed);
        show(changed);
      });
    },

    replace: (ledger, progress) =>
      inTurn(async () => {
        await archive.overwrite(ledger, progress);
        show(ledger);
      }),

    erase: () =>
      inTurn(async () => {
        await files.clearCache();
        await archive.erase();
        show(null);
      }),

    salvage: () => inTurn(archive.salvage),
  };
}
