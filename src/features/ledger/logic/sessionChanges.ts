import { type Stamp, upsert } from './changes';
import { findLocationNamed } from './locations';
import { mergeEdit } from './mergeEdit';
import { type Ledger, locationSchema } from './schemas';
import {
  type FinishedDetails,
  type RunningSession,
  runningSessionSchema,
  type Session,
  sessionSchema,
  type StartedDetails,
} from './sessionSchemas';

/** A session as the player entered it. An empty location name means none. */
export interface Entered<Details> {
  id: string;
  locationName: string;
  details: Details;
  /** The record as it was when the form opened. */
  opened?: Session | RunningSession;
}

function findOrAddLocation(
  { locations }: Ledger,
  { locationName: name, details: { venueMode } }: Entered<StartedDetails>,
  stamp: Stamp,
): { locations: Ledger['locations']; locationId: string | null } {
  if (name.trim() === '') return { locations, locationId: null };
  const known = findLocationNamed(locations, name);
  if (known) return { locations, locationId: known.id };
  const added = locationSchema.parse({ id: stamp.newId(), name, venueMode, createdAt: stamp.at });
  return { locations: [...locations, added], locationId: added.id };
}

/** Adds or edits a session. Saving under the running session's id cashes that one out. */
export function saveSession(
  ledger: Ledger,
  entered: Entered<FinishedDetails>,
  stamp: Stamp,
): Ledger {
  const { id, details, opened } = entered;
  const { locations, locationId } = findOrAddLocation(ledger, entered, stamp);
  const stored = ledger.sessions.find((session) => session.id === id);
  const running = ledger.runningSession?.id === id ? ledger.runningSession : undefined;
  const session = sessionSchema.parse({
    ...mergeEdit({ ...details, locationId }, opened, stored ?? running),
    id,
    createdAt: stored?.createdAt ?? stamp.at,
    updatedAt: stamp.at,
  });
  return {
    ...ledger,
    locations,
    sessions: upsert(ledger.sessions, session),
    runningSession: running ? null : ledger.runningSession,
  };
}

export function deleteSession(ledger: Ledger, id: string): Ledger {
  return { ...ledger, sessions: ledger.sessions.filter((session) => session.id !== id) };
}

/** Starts a session, or corrects the one that is running. */
export function saveRunningSession(
  ledger: Ledger,
  entered: Entered<StartedDetails>,
  stamp: Stamp,
): Ledger {
  const { id, details, opened } = entered;
  const before = ledger.runningSession;
  if (before && before.id !== id) throw new Error('Another session is already running');
  if (ledger.sessions.some((session) => session.id === id))
    throw new Error('That session is already cashed out');

  const { locations, locationId } = findOrAddLocation(ledger, entered, stamp);
  const hasRebought = before && before.firstBuyInMinor !== before.buyInMinor;
  const merged = mergeEdit({ ...details, locationId }, opened, before);
  const runningSession = runningSessionSchema.parse({
    ...merged,
    id,
    firstBuyInMinor: hasRebought ? before.firstBuyInMinor : merged.buyInMinor,
    createdAt: before?.createdAt ?? stamp.at,
    updatedAt: stamp.at,
  });
  return { ...ledger, locations, runningSession };
}

export function rebuy(ledger: Ledger, amountMinor: number, stamp: Stamp): Ledger {
  const running = ledger.runningSession;
  if (!running) throw new Error('No session is running');
  const buyInMinor = running.buyInMinor + amountMinor;
  return {
    ...ledger,
    runningSession: runningSessionSchema.parse({ ...running, buyInMinor, updatedAt: stamp.at }),
  };
}

export function discardRunningSession(ledger: Ledger, id: string): Ledger {
  return ledger.runningSession?.id === id ? { ...ledger, runningSession: null } : ledger;
}
