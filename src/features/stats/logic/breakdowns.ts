import { ascending } from 'd3-array';

import { type Filter, gameTypeOfPlay } from '@/features/filters/logic/filter';
import { locationNameOf, NO_LOCATION } from '@/features/ledger/logic/locations';
import type { Location } from '@/features/ledger/logic/schemas';
import { type Play, splitBy, type Timeline } from '@/features/ledger/logic/timeline';
import { type Totals, totalsOf } from '@/features/ledger/logic/totals';
import { round } from '@/money/ratio';
import type { Formats } from '@/text/formats';
import { nameKey } from '@/text/names';
import { monthOf, type Weekday, weekdaysFrom } from '@/time/periods';

import { bigBlindsPerHour, readBlinds } from './stakes';

/** Every session is in exactly one row of a table, so each table adds up to the net profit. */
export interface BreakdownRow {
  key: string;
  name: string;
  totals: Totals;
  bigBlindsPerHour?: number | null;
  /** Narrows the shared filter to this row. */
  filter?: Partial<Filter>;
}

type Group = [Play, ...Play[]];

// d3's `group` takes three times as long without a JIT.
function groupBy<Key>(plays: Timeline, keyOf: (play: Play) => Key): Map<Key, Group> {
  const groups = new Map<Key, Group>();
  plays.forEach((play) => {
    const key = keyOf(play);
    if (!groups.get(key)?.push(play)) groups.set(key, [play]);
  });
  return groups;
}

function bestFirst(rows: BreakdownRow[]): BreakdownRow[] {
  return rows.sort((a, b) => b.totals.netMinor - a.totals.netMinor || ascending(a.key, b.key));
}

export function byGame(plays: Timeline): BreakdownRow[] {
  return bestFirst(
    [...groupBy(plays, (play) => play.gameType)].map(([key, group]) => {
      const type = gameTypeOfPlay(group[0]);
      return {
        key,
        name: type.name,
        totals: totalsOf(group),
        filter: { categories: [], gameTypes: [type] },
      };
    }),
  );
}

export function byLocation(plays: Timeline, locations: readonly Location[]): BreakdownRow[] {
  return bestFirst(
    [...groupBy(plays, ({ session }) => session.locationId)].map(([id, group]) => ({
      key: id ?? '',
      name: locationNameOf(locations, id) ?? NO_LOCATION,
      totals: totalsOf(group),
      filter: { locationIds: [id] },
    })),
  );
}

export function byStakes(plays: Timeline, { money, numbers }: Formats): BreakdownRow[] {
  const keysByText = new Map<string, string>();
  function stakesKey({ session }: Play): string {
    if (session.pokerType !== 'cash') return 'other games';
    const text = session.stakes ?? '';
    const key = keysByText.get(text) ?? `stakes ${readBlinds(text)?.join('/') ?? nameKey(text)}`;
    keysByText.set(text, key);
    return key;
  }

  return bestFirst(
    [...groupBy(plays, stakesKey)].map(([key, group]) => {
      const { stakes, pokerType } = group[0].session;
      const blinds = readBlinds(stakes ?? '');
      const totals = totalsOf(group);
      return {
        key,
        totals,
        name:
          blinds?.map(numbers.plain).join('/') ??
          stakes ??
          (pokerType === 'cash' ? 'No stakes' : 'Other games'),
        bigBlindsPerHour: blinds?.[1]
          ? bigBlindsPerHour(totals, round(blinds[1] * 10 ** money.digits, 2))
          : null,
      };
    }),
  );
}

export function byMonth(plays: Timeline, { dates }: Formats): BreakdownRow[] {
  return splitBy(plays, monthOf)
    .reverse()
    .map(({ period, plays: group }) => ({
      key: String(period.startMs),
      name: dates.as('monthYear', period.startMs),
      totals: totalsOf(group),
      filter: { range: { kind: 'custom', fromMs: period.startMs, toMs: period.endMs - 1 } },
    }));
}

/** By the start, unlike every other figure: a Friday-night game is Friday's. */
export function byWeekday(
  plays: Timeline,
  { dates }: Formats,
  weekStartsOn: Weekday,
): BreakdownRow[] {
  const groups = groupBy(plays, ({ startMs }) => new Date(startMs).getDay());
  return weekdaysFrom(weekStartsOn).flatMap((weekday) => {
    const group = groups.get(weekday);
    return group
      ? { key: String(weekday), name: dates.weekdayName(weekday), totals: totalsOf(group) }
      : [];
  });
}
