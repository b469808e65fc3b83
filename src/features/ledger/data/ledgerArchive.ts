import type { KeyValueStorage } from '@/platform/services';

import { parseLedger, type Progress, type UncheckedLedger } from '../logic/parseLedger';
import type { Ledger } from '../logic/schemas';

import {
  decodePiece,
  type Piece,
  readDocument,
  withCheckedRecords,
  writeDocument,
} from './documents';
import { createPieceStore } from './pieceStore';

const COLLECTIONS = [
  'settings',
  'limits',
  'locations',
  'adjustments',
  'sessions',
  'runningSession',
] as const satisfies (keyof Ledger)[];

type Assembled = UncheckedLedger & { sessions: object[] };

/** The records that can still be read, beside every stored value exactly as it is. */
export type Salvage = Assembled & { stored: Record<string, string | null> };

/** The ledger at rest, as one document per collection. Calls must not overlap. */
export interface LedgerArchive {
  /** Null when nothing is stored. Throws when something is, and it cannot be trusted. */
  load: () => Promise<Ledger | null>;
  save: (ledger: Ledger) => Promise<void>;
  /** Like `save`, but relies on nothing that is stored. */
  overwrite: (ledger: Ledger, progress?: Progress) => Promise<void>;
  erase: () => Promise<void>;
  isStale: () => Promise<boolean>;
  salvage: () => Promise<Salvage>;
}

function recordsOf(ledger: Ledger, collection: keyof Ledger): readonly object[] {
  const value = ledger[collection] ?? [];
  return Array.isArray(value) ? value : [value];
}

function assemble(pieces: Pick<Piece, 'collection' | 'records'>[]): Assembled {
  const all = (name: keyof Ledger): object[] =>
    ([] as object[]).concat(
      ...pieces.filter(({ collection }) => collection === name).map(({ records }) => records),
    );
  return {
    settings: all('settings')[0],
    limits: all('limits')[0],
    locations: all('locations'),
    adjustments: all('adjustments'),
    sessions: all('sessions'),
    runningSession: all('runningSession')[0],
  };
}

export function createLedgerArchive(storage: KeyValueStorage, newId: () => string): LedgerArchive {
  const store = createPieceStore(storage, newId);
  let stored = new Map<keyof Ledger, Piece[]>();

  async function write(
    ledger: Ledger,
    reusable: typeof stored,
    progress?: Progress,
  ): Promise<void> {
    const written: typeof stored = new Map();
    await store.write(async (put) => {
      for (const name of COLLECTIONS) {
        const report = name === 'sessions' ? progress : undefined;
        written.set(
          name,
          await writeDocument(name, recordsOf(ledger, name), reusable.get(name) ?? [], put, report),
        );
      }
      return Object.fromEntries(
        [...written].map(([name, pieces]) => [name, pieces.map(({ key }) => key)]),
      );
    });
    stored = written;
  }

  return {
    async load() {
      const contents = await store.readContents();
      if (!contents) {
        stored = new Map();
        await store.tidy();
        return null;
      }

      const documents = await Promise.all(
        COLLECTIONS.map(async (name) => ({
          name,
          pieces: await readDocument(name, contents[name], store.readPiece),
        })),
      );
      const ledger = await parseLedger(assemble(documents.flatMap(({ pieces }) => pieces)));
      stored = new Map(
        documents.map(({ name, pieces }) => [
          name,
          withCheckedRecords(pieces, recordsOf(ledger, name)),
        ]),
      );
      await store.tidy();
      return ledger;
    },

    save: (ledger) => write(ledger, stored),
    overwrite: (ledger, progress) => write(ledger, new Map(), progress),

    async erase() {
      await store.erase();
      stored = new Map();
    },

    isStale: store.isStale,

    async salvage() {
      const values = await store.dump();
      const readable = Object.values(values).flatMap((text) => {
        try {
          return [decodePiece(text ?? '')];
        } catch {
          return [];
        }
      });
      return { ...assemble(readable), stored: values };
    },
  };
}
