import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Local time from `startMs` up to, but not including, `endMs`. */
export interface Period {
  startMs: number;
  endMs: number;
}

// Where clocks skip midnight a day starts at 01:00, which must not carry over to the period's end.
function wholeDays(first: Date | number, afterLast: Date): Period {
  return { startMs: startOfDay(first).getTime(), endMs: startOfDay(afterLast).getTime() };
}

export function dayOf(instantMs: number): Period {
  const start = startOfDay(instantMs);
  return wholeDays(start, addDays(start, 1));
}

export function weekOf(instantMs: number, weekStartsOn: Weekday): Period {
  const start = startOfWeek(startOfDay(instantMs), { weekStartsOn });
  return wholeDays(start, addDays(start, 7));
}

export function monthOf(instantMs: number): Period {
  const start = startOfMonth(instantMs);
  return wholeDays(start, addMonths(start, 1));
}

export function yearOf(instantMs: number): Period {
  const start = startOfYear(instantMs);
  return wholeDays(start, addMonths(start, 12));
}

/** Today and the days before it, with no upper bound. */
export function lastDays(count: number, nowMs: number): Period {
  return { startMs: startOfDay(addDays(startOfDay(nowMs), 1 - count)).getTime(), endMs: Infinity };
}

export function contains(period: Period, instantMs: number): boolean {
  return instantMs >= period.startMs && instantMs < period.endMs;
}

export function weekdaysFrom(weekStartsOn: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(weekStartsOn), ...WEEKDAYS.slice(0, weekStartsOn)];
}
