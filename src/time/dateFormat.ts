import { isolated } from '@/text/direction';

import { DAY_MS } from './duration';
import { wallClockAsUtc } from './instants';
import type { Weekday } from './periods';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayMonth: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayDayMonth: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  shortMonth: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

export interface DateFormat {
  as: (style: DateStyle, instantMs: number) => string;
  weekdayName: (weekday: Weekday, style?: 'weekday' | 'shortWeekday') => string;
  /** "Jan 7", with the year unless it is this year. */
  shortDay: (instantMs: number, nowMs: number) => string;
  /** "Today", "Yesterday", "Thu, Jan 7" or "Dec 30, 2026". */
  day: (instantMs: number, nowMs: number) => string;
  /** "Today, 6:25 PM". */
  moment: (instantMs: number, nowMs: number) => string;
  /** One day, or both when they differ. */
  span: (startMs: number, endMs: number, nowMs: number) => string;
}

const A_SUNDAY_UTC = Date.UTC(2023, 0, 1);

function unbroken(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

function dayNumber(instantMs: number): number {
  return Math.floor(wallClockAsUtc(instantMs) / DAY_MS);
}

function nearbyDay(instantMs: number, nowMs: number): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][dayNumber(instantMs) - dayNumber(nowMs) + 1];
}

function sameYear(aMs: number, bMs: number): boolean {
  return new Date(aMs).getFullYear() === new Date(bMs).getFullYear();
}

/**
 * After travel, Hermes' Date and Intl can disagree about the zone. Intl is therefore fixed to UTC
 * and given Date's wall clock, so that a label always matches the period its session counts in.
 */
export function createDateFormat(locale: string): DateFormat {
  const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const formatter = (style: DateStyle): Intl.DateTimeFormat =>
    (formatters[style] ??= new Intl.DateTimeFormat(locale, {
      ...STYLES[style],
      timeZone: 'UTC',
      calendar: 'gregory',
    }));

  const as: DateFormat['as'] = (style, instantMs) => {
    const text = isolated(formatter(style).format(wallClockAsUtc(instantMs)));
    return style === 'time' ? unbroken(text) : text;
  };
  const shortDay: DateFormat['shortDay'] = (instantMs, nowMs) =>
    unbroken(as(sameYear(instantMs, nowMs) ? 'dayMonth' : 'date', instantMs));
  const day: DateFormat['day'] = (instantMs, nowMs) =>
    nearbyDay(instantMs, nowMs) ??
    as(sameYear(instantMs, nowMs) ? 'weekdayDayMonth' : 'date', instantMs);

  return {
    as,
    shortDay,
    day,
    weekdayName: (weekday, style = 'weekday') =>
      formatter(style).format(A_SUNDAY_UTC + weekday * DAY_MS),
    moment: (instantMs, nowMs) =>
      `${nearbyDay(instantMs, nowMs) ?? shortDay(instantMs, nowMs)}, ${as('time', instantMs)}`,
    span(startMs, endMs, nowMs) {
      if (dayNumber(startMs) === dayNumber(endMs)) return day(endMs, nowMs);
      return `${shortDay(startMs, endMs)} – ${shortDay(endMs, sameYear(startMs, endMs) ? nowMs : startMs)}`;
    },
  };
}
