import * as z from 'zod';

import { findCurrency } from '@/money/currencies';
import { WEEKDAYS } from '@/time/periods';

import {
  ABOVE_ZERO,
  amountMinor,
  complainTo,
  flag,
  id,
  instant,
  must,
  oneOf,
  orNull,
  shortName,
  noteUpTo,
} from './fieldSchemas';
import { MAX_SESSION_HOURS, type RunningSession, type Session, venueMode } from './sessionSchemas';

/** The format of stored documents and of backups. */
export const SCHEMA_VERSION = 1;

const A_RECORD = must('be a record');

export const locationName = shortName.min(1, 'is required');

export const locationSchema = z.object(
  { id, name: locationName, venueMode, createdAt: instant },
  A_RECORD,
);

export const adjustmentSchema = z
  .object(
    {
      id,
      kind: oneOf(['initial', 'deposit', 'withdrawal']),
      amountMinor,
      date: instant,
      note: noteUpTo(200),
    },
    A_RECORD,
  )
  .refine((record) => record.kind === 'initial' || record.amountMinor > 0, {
    path: ['amountMinor'],
    error: ABOVE_ZERO,
  });

/** Where each limit keeps its value. */
export const LIMIT_FIELDS = {
  daily: 'dailyLossMinor',
  weekly: 'weeklyLossMinor',
  monthly: 'monthlyLossMinor',
  sessionLength: 'maxSessionHours',
  stopLoss: 'stopLossBalanceMinor',
} as const;

export const LIMIT_KINDS = Object.keys(LIMIT_FIELDS) as LimitKind[];

const lossLimit = orNull(amountMinor.min(1, ABOVE_ZERO));

export const limitsSchema = z
  .object(
    {
      dailyLossMinor: lossLimit,
      weeklyLossMinor: lossLimit,
      monthlyLossMinor: lossLimit,
      maxSessionHours: orNull(
        z
          .number(must('be a number of hours'))
          .positive(ABOVE_ZERO)
          .max(MAX_SESSION_HOURS, `must be ${MAX_SESSION_HOURS} hours or less`),
      ),
      stopLossBalanceMinor: orNull(amountMinor),
      enabled: z.object(
        { daily: flag, weekly: flag, monthly: flag, sessionLength: flag, stopLoss: flag },
        A_RECORD,
      ),
    },
    A_RECORD,
  )
  .overwrite((limits) => {
    // A limit with no value guards nothing, so it must not look as if it were on.
    for (const kind of LIMIT_KINDS) limits.enabled[kind] &&= limits[LIMIT_FIELDS[kind]] !== null;
    return limits;
  });

export const settingsSchema = z
  .object(
    {
      currency: z.string(must('be text')).trim().toUpperCase(),
      currencyDigits: orNull(z.literal([0, 1, 2, 3], must('be from 0 to 3'))),
      theme: oneOf(['dark', 'light', 'system']),
      weekStartsOn: z.literal(WEEKDAYS, must('be from 0 to 6')),
      onboarded: flag,
      schemaVersion: z.literal(SCHEMA_VERSION, must(`be ${SCHEMA_VERSION}`)),
    },
    A_RECORD,
  )
  .transform((settings, context) => {
    const currency = findCurrency(settings.currency);
    if (currency)
      return { ...settings, currencyDigits: settings.currencyDigits ?? currency.digits };
    complainTo(context)('currency', 'must be an ISO 4217 currency code');
    return z.NEVER;
  });

export type Location = z.output<typeof locationSchema>;
export type Adjustment = z.output<typeof adjustmentSchema>;
export type Limits = z.output<typeof limitsSchema>;
export type LimitKind = keyof typeof LIMIT_FIELDS;
export type Settings = z.output<typeof settingsSchema>;

/** Everything that is stored. A change replaces the records it touches and shares the rest. */
export interface Ledger {
  settings: Settings;
  limits: Limits;
  locations: readonly Location[];
  adjustments: readonly Adjustment[];
  /** In the order they were added; `timelineOf` gives the order they were played in. */
  sessions: readonly Session[];
  runningSession: RunningSession | null;
}
