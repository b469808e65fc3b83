import type * as z from 'zod';

import { nameKey } from '@/text/names';

import {
  adjustmentSchema,
  type Ledger,
  limitsSchema,
  locationSchema,
  SCHEMA_VERSION,
  settingsSchema,
} from './schemas';
import { runningSessionSchema, sessionSchema } from './sessionSchemas';

/** Reports how far long work has come. The work waits for it, so the screen can draw. */
export type Progress = (fraction: number) => Promise<void>;

export type UncheckedLedger = Partial<Record<keyof Ledger, unknown>>;

export class InvalidRecord extends Error {
  constructor(path: string, reason: string) {
    super(`${path}: ${reason}`);
  }
}

export class NewerFormat extends Error {
  constructor(version: number) {
    super(`It has format ${version}, and this version reads up to format ${SCHEMA_VERSION}.`);
  }
}

const RECORDS_PER_STEP = 500;

export function checkVersion(version: unknown): void {
  if (typeof version === 'number' && version > SCHEMA_VERSION) throw new NewerFormat(version);
  if (version !== SCHEMA_VERSION)
    throw new InvalidRecord('schemaVersion', `must be ${SCHEMA_VERSION}`);
}

function refusal(path: string, { issues: [issue] }: z.ZodError): InvalidRecord {
  return new InvalidRecord(
    [path, ...(issue?.path ?? [])].join('.'),
    issue?.message ?? 'is not valid',
  );
}

function parseRecord<T>(name: keyof Ledger, schema: z.ZodType<T>, unchecked: UncheckedLedger): T {
  const result = schema.safeParse(unchecked[name]);
  if (!result.success) throw refusal(name, result.error);
  return result.data;
}

async function parseList<T extends { id: string }>(
  name: keyof Ledger,
  schema: z.ZodType<T>,
  unchecked: UncheckedLedger,
  progress?: Progress,
): Promise<T[]> {
  const list = unchecked[name];
  if (!Array.isArray(list)) throw new InvalidRecord(name, 'must be a list');

  const records: T[] = [];
  const parseNext = (record: unknown): void => {
    const result = schema.safeParse(record);
    if (!result.success) throw refusal(`${name}[${records.length}]`, result.error);
    records.push(result.data);
  };
  while (records.length < list.length) {
    list.slice(records.length, records.length + RECORDS_PER_STEP).forEach(parseNext);
    await progress?.(records.length / list.length);
  }
  checkUnique(
    name,
    'id',
    records.map((record) => record.id),
  );
  return records;
}

function checkUnique(name: keyof Ledger, field: string, keys: string[]): void {
  const seen = new Set<string>();
  keys.forEach((key, index) => {
    if (seen.add(key).size === index) {
      throw new InvalidRecord(
        `${name}[${index}].${field}`,
        `repeats the ${field} of ${name}[${keys.indexOf(key)}]`,
      );
    }
  });
}

function checkLinks({ locations, adjustments, sessions, runningSession }: Ledger): void {
  checkUnique(
    'locations',
    'name',
    locations.map(({ name }) => nameKey(name)),
  );

  const known = new Set([null, ...locations.map(({ id }) => id)]);
  const stray = sessions.findIndex(({ locationId }) => !known.has(locationId));
  if (stray >= 0) throw new InvalidRecord(`sessions[${stray}].locationId`, 'names no location');
  if (!known.has(runningSession?.locationId ?? null)) {
    throw new InvalidRecord('runningSession.locationId', 'names no location');
  }

  const [first, second] = adjustments.flatMap(({ kind }, index) =>
    kind === 'initial' ? [index] : [],
  );
  if (first === undefined)
    throw new InvalidRecord('adjustments', 'must have exactly one initial adjustment');
  if (second !== undefined) {
    throw new InvalidRecord(
      `adjustments[${second}].kind`,
      'is a second initial adjustment, and there must be exactly one',
    );
  }
}

/** Checks stored data and backups alike, and throws `InvalidRecord` for the first fault. */
export async function parseLedger(
  unchecked: UncheckedLedger,
  progress?: Progress,
): Promise<Ledger> {
  const ledger: Ledger = {
    settings: parseRecord('settings', settingsSchema, unchecked),
    limits: parseRecord('limits', limitsSchema, unchecked),
    locations: await parseList('locations', locationSchema, unchecked),
    adjustments: await parseList('adjustments', adjustmentSchema, unchecked),
    sessions: await parseList('sessions', sessionSchema, unchecked, progress),
    runningSession:
      parseRecord('runningSession', runningSessionSchema.nullish(), unchecked) ?? null,
  };
  checkLinks(ledger);
  return ledger;
}
