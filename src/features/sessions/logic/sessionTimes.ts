import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MAX_SESSION_MS } from '@/features/ledger/logic/sessionSchemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/duration';
import { floorToMinute, toIso, wallClockText } from '@/time/instants';

/** ISO instants, or '' for an empty field. */
export interface Times {
  startAt: string;
  endAt: string;
}

const DEFAULT_HOURS = 2;

function lasting(hours: number, endMs: number): Times {
  return { startAt: toIso(endMs - hours * HOUR_MS), endAt: toIso(endMs) };
}

/** Whole minutes, because that is all a picker can show. */
export function defaultTimes(nowMs: number): Times {
  return lasting(DEFAULT_HOURS, floorToMinute(nowMs));
}

/** Null while the times could not be saved. */
export function durationOf({ startAt, endAt }: Times): number | null {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  return durationMs > 0 && durationMs <= MAX_SESSION_MS ? durationMs : null;
}

/** Which of the two times is known, because the player set it or it was clocked. */
export type Anchor = 'start' | 'end' | undefined;

export function isAnotherTimeOfDay(before: string, after: string): boolean {
  const timeOfDay = (instant: string): string =>
    instant && wallClockText(Date.parse(instant)).slice(-5);
  return timeOfDay(before) !== timeOfDay(after);
}

/** A length moves the start, unless the start is what the player is sure of. */
export function withLength(
  { startAt, endAt }: Times,
  hours: number,
  nowMs: number,
  anchor?: Anchor,
): Times {
  if (startAt && (anchor === 'start' || !endAt))
    return lasting(hours, Date.parse(startAt) + hours * HOUR_MS);
  return lasting(hours, endAt ? Date.parse(endAt) : floorToMinute(nowMs));
}

/** A start on another date carries the end along. A start at another time leaves it. */
export function moveStart(times: Times, startAt: string, nowMs: number, anchor?: Anchor): Times {
  const durationMs = durationOf(times);
  const startMs = Date.parse(startAt);
  const endMs = Date.parse(times.endAt);
  const days = differenceInCalendarDays(startMs, Date.parse(times.startAt));
  const endStays = { startAt, endAt: times.endAt };
  if (durationMs === null || !days) return endStays;
  if (
    anchor === 'end' &&
    isAnotherTimeOfDay(times.startAt, startAt) &&
    startMs < endMs &&
    endMs - startMs < DAY_MS
  )
    return endStays;

  const carriedMs = addDays(endMs, days).getTime();
  // Moving an overnight start past midnight shortens the session; it does not end it tomorrow.
  if (days > 0 && carriedMs > nowMs && startMs < endMs) return endStays;
  return { startAt, endAt: toIso(carriedMs > startMs ? carriedMs : startMs + durationMs) };
}

/** Now, or '' for a session left running so long that only the player knows its end. */
export function endOfRunning(startAt: string, nowMs: number): string {
  const endAt = toIso(Math.max(floorToMinute(nowMs), Date.parse(startAt) + MINUTE_MS));
  return durationOf({ startAt, endAt }) === null ? '' : endAt;
}
