import type { Currency } from '@/money/currencies';

import { findLocationNamed } from './locations';
import { type Edit, mergeEdit } from './mergeEdit';
import {
  type Adjustment,
  adjustmentSchema,
  type Ledger,
  type Limits,
  limitsSchema,
  locationSchema,
  SCHEMA_VERSION,
  type Settings,
  settingsSchema,
} from './schemas';

// Every record passes its schema on the way in, so nothing is written that launch would refuse.

/** The time and fresh ids, which a pure change cannot get by itself. */
export interface Stamp {
  at: string;
  newId: () => string;
}

export interface Opening {
  currency: Currency;
  startingMinor: number;
  weekStartsOn: Settings['weekStartsOn'];
}

export type Preferences = Partial<Pick<Settings, 'theme' | 'weekStartsOn'>>;

/** Replaces the record with the same id, or appends it. Saving twice therefore saves once. */
export function upsert<T extends { id: string }>(records: readonly T[], record: T): T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  const changed = records.slice();
  changed[index < 0 ? records.length : index] = record;
  return changed;
}

export function openLedger(
  { currency, startingMinor, weekStartsOn }: Opening,
  stamp: Stamp,
): Ledger {
  return {
    settings: settingsSchema.parse({
      currency: currency.code,
      theme: 'dark',
      weekStartsOn,
      onboarded: true,
      schemaVersion: SCHEMA_VERSION,
    }),
    limits: limitsSchema.parse({
      enabled: {
        daily: false,
        weekly: false,
        monthly: false,
        sessionLength: false,
        stopLoss: false,
      },
    }),
    locations: [],
    adjustments: [
      adjustmentSchema.parse({
        id: stamp.newId(),
        kind: 'initial',
        amountMinor: startingMinor,
        date: stamp.at,
      }),
    ],
    sessions: [],
    runningSession: null,
  };
}

export function setPreferences(ledger: Ledger, preferences: Preferences): Ledger {
  return { ...ledger, settings: settingsSchema.parse({ ...ledger.settings, ...preferences }) };
}

export function setLimits(ledger: Ledger, { edited, opened }: Edit<Limits>): Ledger {
  const enabled = mergeEdit(edited.enabled, opened?.enabled, ledger.limits.enabled);
  return {
    ...ledger,
    limits: limitsSchema.parse({ ...mergeEdit(edited, opened, ledger.limits), enabled }),
  };
}

function withAdjustments(ledger: Ledger, adjustments: Adjustment[]): Ledger {
  if (adjustments.filter(({ kind }) => kind === 'initial').length !== 1) {
    throw new Error('A ledger has exactly one starting bankroll');
  }
  return { ...ledger, adjustments };
}

export function saveAdjustment(ledger: Ledger, { edited, opened }: Edit<Adjustment>): Ledger {
  const adjustment = mergeEdit(
    edited,
    opened,
    ledger.adjustments.find(({ id }) => id === edited.id),
  );
  return withAdjustments(ledger, upsert(ledger.adjustments, adjustmentSchema.parse(adjustment)));
}

export function deleteAdjustment(ledger: Ledger, id: string): Ledger {
  return withAdjustments(
    ledger,
    ledger.adjustments.filter((adjustment) => adjustment.id !== id),
  );
}

/** Why a location cannot take this name, or null when it can. */
export function renameProblem({ locations }: Ledger, id: string, name: string): string | null {
  const holder = findLocationNamed(locations, name);
  return holder && holder.id !== id ? `is already used by “${holder.name}”` : null;
}

export function renameLocation(ledger: Ledger, { id, name }: { id: string; name: string }): Ledger {
  const problem = renameProblem(ledger, id, name);
  if (problem) throw new Error(`The name ${problem}`);
  return {
    ...ledger,
    locations: ledger.locations.map((location) =>
      location.id === id ? locationSchema.parse({ ...location, name }) : location,
    ),
  };
}

export function deleteLocation(ledger: Ledger, id: string): Ledger {
  const unlink = <T extends { locationId: string | null }>(record: T): T =>
    record.locationId === id ? { ...record, locationId: null } : record;
  return {
    ...ledger,
    locations: ledger.locations.filter((location) => location.id !== id),
    sessions: ledger.sessions.map(unlink),
    runningSession: ledger.runningSession && unlink(ledger.runningSession),
  };
}
