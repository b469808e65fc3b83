import { gameTypeName } from '@/features/ledger/logic/games';
import { oncePer } from '@/features/ledger/logic/oncePer';
import type { Game, VenueMode } from '@/features/ledger/logic/sessionSchemas';
import { type Play, playsIn, type Timeline } from '@/features/ledger/logic/timeline';
import { dayOf, lastDays, type Period, yearOf } from '@/time/periods';

export const RANGE_NAMES = {
  all: 'All',
  week: '7d',
  month: '30d',
  year: 'This year',
  custom: 'Custom',
};
export type RangeKind = keyof typeof RANGE_NAMES;

/** A custom range includes both of its days. */
export type Range =
  { kind: Exclude<RangeKind, 'custom'> } | { kind: 'custom'; fromMs: number; toMs: number };

export interface GameType {
  key: string;
  name: string;
  category: Game['category'];
}

/** An empty list lets everything through. */
export interface Filter {
  range: Range;
  /** A session passes when its whole category is chosen, or its own game type. */
  categories: Game['category'][];
  gameTypes: GameType[];
  venueModes: VenueMode[];
  /** Null stands for sessions with no location. */
  locationIds: (string | null)[];
}

export const NO_FILTER: Filter = {
  range: { kind: 'all' },
  categories: [],
  gameTypes: [],
  venueModes: [],
  locationIds: [],
};

function narrowsBeyondDates({ categories, gameTypes, venueModes, locationIds }: Filter): boolean {
  return [categories, gameTypes, venueModes, locationIds].some((chosen) => chosen.length > 0);
}

export function isFiltering(filter: Filter): boolean {
  return filter.range.kind !== 'all' || narrowsBeyondDates(filter);
}

function periodOf(range: Range, nowMs: number): Period {
  switch (range.kind) {
    case 'all':
      return { startMs: -Infinity, endMs: Infinity };
    case 'week':
      return lastDays(7, nowMs);
    case 'month':
      return lastDays(30, nowMs);
    case 'year':
      return yearOf(nowMs);
    case 'custom':
      return { startMs: dayOf(range.fromMs).startMs, endMs: dayOf(range.toMs).endMs };
  }
}

export function applyFilter(timeline: Timeline, filter: Filter, nowMs: number): Timeline {
  const inRange = playsIn(timeline, periodOf(filter.range, nowMs));
  if (!narrowsBeyondDates(filter)) return inRange;

  const { categories, venueModes, locationIds } = filter;
  const gameKeys = filter.gameTypes.map(({ key }) => key);
  const isAnyGame = categories.length + gameKeys.length === 0;
  return inRange.filter(
    ({ session, gameType }) =>
      (isAnyGame || gameKeys.includes(gameType) || categories.includes(session.category)) &&
      (venueModes.length === 0 || venueModes.includes(session.venueMode)) &&
      (locationIds.length === 0 || locationIds.includes(session.locationId)),
  );
}

export function toggled<T>(chosen: T[], value: T): T[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}

export function toggleCategory(filter: Filter, category: Game['category']): Partial<Filter> {
  return {
    categories: toggled(filter.categories, category),
    gameTypes: filter.gameTypes.filter((type) => type.category !== category),
  };
}

/** Choosing a game narrows its category to that game. */
export function toggleGameType(filter: Filter, type: GameType): Partial<Filter> {
  const others = filter.gameTypes.filter(({ key }) => key !== type.key);
  return {
    categories: filter.categories.filter((category) => category !== type.category),
    gameTypes: others.length < filter.gameTypes.length ? others : [...others, type],
  };
}

export function gameTypeOfPlay({ gameType, session }: Play): GameType {
  return { key: gameType, name: gameTypeName(session), category: session.category };
}

export const playedGameTypes = oncePer((timeline: Timeline): GameType[] => {
  const latest = new Map<string, Play>();
  timeline.forEach((play) => latest.set(play.gameType, play));
  return [...latest.values()].map(gameTypeOfPlay);
});
