import * as z from 'zod';

import { DAY_MS, HOUR_MS } from '@/time/duration';

import {
  amountMinor,
  complainTo,
  id,
  instant,
  must,
  oneOf,
  orNull,
  shortName,
  noteUpTo,
} from './fieldSchemas';

export const MAX_SESSION_HOURS = 72;
export const MAX_SESSION_MS = MAX_SESSION_HOURS * HOUR_MS;

export const venueMode = oneOf(['live', 'online']);

const game = z.object(
  {
    category: oneOf(['poker', 'casino']),
    pokerType: orNull(oneOf(['cash', 'tournament'])),
    pokerVariant: orNull(oneOf(['holdem', 'omaha', 'other'])),
    tournamentFormat: orNull(oneOf(['mtt', 'sng'])),
    stakes: orNull(shortName),
    casinoGame: orNull(oneOf(['blackjack', 'slots', 'roulette', 'baccarat', 'craps', 'other'])),
    customGameName: orNull(shortName),
  },
  must('be a record'),
);

export type Game = z.output<typeof game>;
export type VenueMode = z.output<typeof venueMode>;

const place = orNull(z.int(must('be a whole number')).min(1, 'must be 1 or more'));

const started = game.extend({
  venueMode,
  startAt: instant,
  buyInMinor: amountMinor,
  notes: noteUpTo(500),
});
const finished = started.extend({
  endAt: instant,
  cashOutMinor: amountMinor,
  finishPosition: place,
  fieldSize: place,
});
const recordFields = { id, locationId: orNull(id), createdAt: instant, updatedAt: instant };

// The two functions below change their argument, so it must be a fresh copy, as zod's is. That
// saves a second copy of every session at launch.

export function clearUnusedGameFields<T extends Game>(record: T): T {
  if (record.category === 'poker') record.casinoGame = null;
  else record.pokerType = record.pokerVariant = null;
  if (record.pokerType !== 'tournament') record.tournamentFormat = null;
  if (record.pokerType !== 'cash' || record.stakes === '') record.stakes = null;
  if (record.casinoGame !== 'other') record.customGameName = null;
  return record;
}

export function clearUnusedFields<T extends Game & Record<'finishPosition' | 'fieldSize', unknown>>(
  record: T,
): T {
  if (clearUnusedGameFields(record).pokerType !== 'tournament') {
    record.finishPosition = record.fieldSize = null;
  }
  return record;
}

function missingGameField(record: Game): keyof Game | undefined {
  if (record.category === 'casino') {
    if (!record.casinoGame) return 'casinoGame';
    return record.casinoGame === 'other' && !record.customGameName ? 'customGameName' : undefined;
  }
  if (!record.pokerType) return 'pokerType';
  if (!record.pokerVariant) return 'pokerVariant';
  return record.pokerType === 'tournament' && !record.tournamentFormat
    ? 'tournamentFormat'
    : undefined;
}

function checkGame(record: Game, context: z.RefinementCtx): void {
  const missing = missingGameField(record);
  if (missing) complainTo(context)(missing, 'is required');
}

function checkFinished(record: z.output<typeof finished>, context: z.RefinementCtx): void {
  checkGame(record, context);
  const complain = complainTo(context);
  const durationMs = Date.parse(record.endAt) - Date.parse(record.startAt);
  if (durationMs <= 0) complain('endAt', 'must be after the start');
  if (durationMs > MAX_SESSION_MS)
    complain('endAt', `must be within ${MAX_SESSION_HOURS} hours of the start`);
  if (record.finishPosition && record.fieldSize && record.finishPosition > record.fieldSize) {
    complain('finishPosition', 'cannot be more than the field size');
  }
}

/** What the player enters about a session; the ledger adds its id, location and timestamps. */
export const finishedDetailsSchema = finished
  .overwrite(clearUnusedFields)
  .superRefine(checkFinished);
export const startedDetailsSchema = started.overwrite(clearUnusedGameFields).superRefine(checkGame);

// Compiled, because checking every session is the largest part of opening a long ledger.
export const sessionSchema = z.compile(
  finished.extend(recordFields).overwrite(clearUnusedFields).superRefine(checkFinished),
);

export const runningSessionSchema = started
  .extend({ ...recordFields, firstBuyInMinor: orNull(amountMinor) })
  .overwrite(clearUnusedGameFields)
  .superRefine(checkGame);

export type FinishedDetails = z.output<typeof finishedDetailsSchema>;
export type StartedDetails = z.output<typeof startedDetailsSchema>;
export type Session = z.output<typeof sessionSchema>;
export type RunningSession = z.output<typeof runningSessionSchema>;

/** For the form and import only: a wrong clock must not lock anyone out of stored data. */
export function futureStartProblem(startAt: string, nowMs: number): string | null {
  return Date.parse(startAt) > nowMs + DAY_MS ? 'cannot be more than 1 day in the future' : null;
}
