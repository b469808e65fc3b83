import { checkVersion, type Progress } from '../logic/parseLedger';
import { SCHEMA_VERSION } from '../logic/schemas';

import type { PutPiece } from './pieceStore';

/**
 * The length at which a piece is closed. A character is at most 3 bytes of UTF-8, so a piece stays
 * near 200 KB, far below the size at which Android can no longer read a value back.
 */
export const PIECE_LENGTH = 64 * 1024;

/** A stored run of one collection's records. */
export interface Piece {
  key: string;
  collection: string;
  records: readonly object[];
  isFull: boolean;
}

// Naming the fields once halves what is stored, read at launch and written by a save.
function encodePiece(collection: string, fields: string[], rows: string[]): string {
  const head = JSON.stringify({ schemaVersion: SCHEMA_VERSION, collection, fields });
  return `${head.slice(0, -1)},"rows":[${rows.join(',')}]}`;
}

/** Throws when the text is not a piece. The records are not checked yet. */
export function decodePiece(text: string): { collection: string; records: object[] } {
  const piece: { schemaVersion: unknown; collection: string; fields: string[]; rows: unknown[][] } =
    JSON.parse(text);
  checkVersion(piece.schemaVersion);
  const { collection, fields, rows } = piece;
  // Copying one template gives every record the same shape, which engines read much faster.
  const template: Record<string, unknown> = Object.fromEntries(
    fields.map((field) => [field, null]),
  );
  const records = rows.map((row) => {
    if (row.length !== fields.length) throw new Error(`A record in ${collection} is incomplete.`);
    const record = { ...template };
    fields.forEach((field, column) => (record[field] = row[column]));
    return record;
  });
  return { collection, records };
}

export async function readDocument(
  collection: string,
  keys: string[] | undefined,
  readPiece: (key: string) => Promise<string>,
): Promise<Piece[]> {
  if (!keys) throw new Error(`The document of ${collection} is missing.`);
  return Promise.all(
    keys.map(async (key) => {
      const text = await readPiece(key);
      const piece = decodePiece(text);
      if (piece.collection !== collection)
        throw new Error(`A part of ${collection} is mislabelled.`);
      return { ...piece, key, isFull: text.length >= PIECE_LENGTH };
    }),
  );
}

/** Swaps in the records that the app holds, by which a save knows an unchanged piece. */
export function withCheckedRecords(pieces: Piece[], checked: readonly object[]): Piece[] {
  let end = 0;
  return pieces.map((piece) => {
    const records = checked.slice(end, (end += piece.records.length));
    // The schemas drop unknown fields. That suits a backup, but here the next save would lose them.
    const dropped = Object.keys(piece.records[0] ?? {}).find(
      (field) => !(field in (records[0] ?? {})),
    );
    if (dropped) throw new Error(`${piece.collection}: has an unknown field, ${dropped}`);
    return { ...piece, records };
  });
}

/** Sorts records into stored pieces that still hold, and runs that must be written. */
function reuseUnchanged(
  records: readonly object[],
  stored: readonly Piece[],
): (Piece | object[])[] {
  const startingWith = new Map(stored.map((piece) => [piece.records[0], piece]));
  const parts: (Piece | object[])[] = [];
  let at = 0;
  for (let record = records[0]; record; record = records[at]) {
    const piece = startingWith.get(record);
    const holds = piece?.records.every((kept, offset) => kept === records[at + offset]);
    const takesAdditions =
      piece &&
      piece === stored.at(-1) &&
      !piece.isFull &&
      at + piece.records.length < records.length;
    if (piece && holds && !takesAdditions) {
      parts.push(piece);
      at += piece.records.length;
    } else {
      const run = parts.at(-1);
      if (Array.isArray(run)) run.push(record);
      else parts.push([record]);
      at++;
    }
  }
  return parts;
}

/** The next piece's worth of a run, from `start`. */
function cutPiece(
  collection: string,
  run: object[],
  start: number,
): { records: object[]; text: string } {
  const fields = Object.keys(run[start] ?? {});
  const rows: string[] = [];
  for (let length = 0; length < PIECE_LENGTH && start + rows.length < run.length;) {
    const record = run[start + rows.length] as Record<string, unknown>;
    const row = JSON.stringify(fields.map((field) => record[field]));
    rows.push(row);
    length += row.length;
  }
  return {
    records: run.slice(start, start + rows.length),
    text: encodePiece(collection, fields, rows),
  };
}

/** Stores one collection, writing only the pieces whose records changed. */
export async function writeDocument(
  collection: string,
  records: readonly object[],
  stored: readonly Piece[],
  put: PutPiece,
  progress?: Progress,
): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const part of reuseUnchanged(records, stored)) {
    if (!Array.isArray(part)) {
      pieces.push(part);
      continue;
    }
    for (let written = 0; written < part.length;) {
      const { records: held, text } = cutPiece(collection, part, written);
      pieces.push({
        key: await put(text),
        collection,
        records: held,
        isFull: text.length >= PIECE_LENGTH,
      });
      written += held.length;
      await progress?.(written / records.length);
    }
  }
  return pieces;
}
