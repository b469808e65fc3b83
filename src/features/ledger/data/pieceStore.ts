import * as z from 'zod';

import type { KeyValueStorage } from '@/platform/services';

import { checkVersion } from '../logic/parseLedger';
import { SCHEMA_VERSION } from '../logic/schemas';

const INDEX_KEY = 'antebook/index';
const PIECE_PREFIX = 'antebook/piece/';

/** The keys of each document's pieces, in order. */
export type Contents = Record<string, string[]>;

/** Stores a new piece and gives its key. */
export type PutPiece = (text: string) => Promise<string>;

/**
 * All-or-nothing writes on storage that has none. Pieces go under fresh keys, one index key is
 * switched last, and only then is anything removed.
 */
export interface PieceStore {
  /** Null when nothing has been stored. */
  readContents: () => Promise<Contents | null>;
  readPiece: (key: string) => Promise<string>;
  /** Whether another tab has switched the index since this one read or wrote it. */
  isStale: () => Promise<boolean>;
  write: (putPieces: (put: PutPiece) => Promise<Contents>) => Promise<void>;
  erase: () => Promise<void>;
  /** Removes what the index does not name. Call it only once what it names is known to be good. */
  tidy: () => Promise<void>;
  /** Every key as it stands, with null for a value that cannot be read. */
  dump: () => Promise<Record<string, string | null>>;
}

const indexSchema = z.object({ contents: z.string().nullable() });
const contentsSchema = z.record(z.string(), z.array(z.string()));

// The index names one piece that lists the rest. That keeps it within the 1,024 characters that
// iOS replaces in a single step.
function indexNaming(contents: string | null): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, contents });
}

// Stands in while the first pieces are written and the last are removed, so that pieces with no
// index at all can only mean damage.
const EMPTY_INDEX = indexNaming(null);

// What cannot be removed now harms nothing, and the next launch or write removes it.
const leaveForLater = (): void => undefined;

export function createPieceStore(storage: KeyValueStorage, newId: () => string): PieceStore {
  let knownIndex: string | null = null;
  let namedKeys = new Set<string>();

  const pieceKeys = async (): Promise<string[]> =>
    (await storage.keys()).filter((key) => key.startsWith(PIECE_PREFIX));

  async function removeAll(keys: string[]): Promise<void> {
    for (const key of keys) await storage.remove(key);
  }

  async function removeUnnamed(): Promise<void> {
    await removeAll((await pieceKeys()).filter((key) => !namedKeys.has(key)));
    if (knownIndex === EMPTY_INDEX) {
      await storage.remove(INDEX_KEY);
      knownIndex = null;
    }
  }

  const tidy = (): Promise<void> => removeUnnamed().catch(leaveForLater);

  async function readPiece(key: string): Promise<string> {
    const text = await storage.get(key);
    if (text === null) throw new Error('A part of the ledger is missing.');
    return text;
  }

  async function switchIndex(from: string | null, to: string, keys: string[]): Promise<void> {
    try {
      await storage.set(INDEX_KEY, to);
    } catch (error) {
      // iOS keeps a value that it failed to write in memory, and would save it with the next one.
      await (from === null ? storage.remove(INDEX_KEY) : storage.set(INDEX_KEY, from));
      throw error;
    }
    knownIndex = to;
    namedKeys = new Set(keys);
    await tidy();
  }

  return {
    readPiece,
    tidy,

    async readContents() {
      knownIndex = await storage.get(INDEX_KEY);
      namedKeys = new Set();
      if (knownIndex === null) {
        if ((await pieceKeys()).length > 0) throw new Error('The index of the ledger is missing.');
        return null;
      }
      const index = JSON.parse(knownIndex);
      checkVersion(index?.schemaVersion);
      const contentsKey = indexSchema.parse(index).contents;
      if (contentsKey === null) return null;
      const contents = contentsSchema.parse(JSON.parse(await readPiece(contentsKey)));
      namedKeys = new Set([contentsKey, ...Object.values(contents).flat()]);
      return contents;
    },

    isStale: async () => (await storage.get(INDEX_KEY)) !== knownIndex,

    async write(putPieces) {
      let index = await storage.get(INDEX_KEY);
      if (index === null && (await pieceKeys()).length === 0) {
        await storage.set(INDEX_KEY, (index = EMPTY_INDEX));
      }

      const prefix = `${PIECE_PREFIX}${newId()}/`;
      const fresh: string[] = [];
      const put: PutPiece = async (text) => {
        const key = prefix + fresh.length;
        fresh.push(key);
        try {
          await storage.set(key, text);
          return key;
        } catch (error) {
          // Storage may be full, and trying again needs the room.
          await removeAll(fresh).catch(leaveForLater);
          throw error;
        }
      };
      const contents = await putPieces(put);
      const contentsKey = await put(JSON.stringify(contents));
      await switchIndex(index, indexNaming(contentsKey), [
        contentsKey,
        ...Object.values(contents).flat(),
      ]);
    },

    erase: async () => switchIndex(await storage.get(INDEX_KEY), EMPTY_INDEX, []),

    async dump() {
      const values: Record<string, string | null> = {};
      for (const key of [INDEX_KEY, ...(await pieceKeys())]) {
        values[key] = await storage.get(key).catch(() => null);
      }
      return values;
    },
  };
}
