import { range } from 'd3-array';

import { type PlayedPeriod, playsIn } from '@/features/ledger/logic/timeline';
import { dayOf, type Weekday } from '@/time/periods';

/** Rows of seven days, with gaps before the 1st and after the last. */
export function weeksOf(
  { period, plays }: PlayedPeriod,
  weekStartsOn: Weekday,
): (PlayedPeriod | undefined)[][] {
  const days: PlayedPeriod[] = [];
  for (let day = dayOf(period.startMs); day.startMs < period.endMs; day = dayOf(day.endMs)) {
    days.push({ period: day, plays: playsIn(plays, day) });
  }
  const gap = (new Date(period.startMs).getDay() - weekStartsOn + 7) % 7;
  return range(-gap, days.length, 7).map((first) =>
    range(first, first + 7).map((index) => days[index]),
  );
}
