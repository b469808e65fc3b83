import { greatest, groups, rollups } from 'd3-array';

import { gameTitle, VENUE_NAMES } from '@/features/ledger/logic/games';
import { locationNameOf } from '@/features/ledger/logic/locations';
import { oncePer } from '@/features/ledger/logic/oncePer';
import type { Ledger } from '@/features/ledger/logic/schemas';
import {
  clearUnusedGameFields,
  type Game,
  type RunningSession,
  type Session,
} from '@/features/ledger/logic/sessionSchemas';
import { timelineOf } from '@/features/ledger/logic/timeline';
import { dotted } from '@/text/dotted';
import { nameKey } from '@/text/names';

import type { TableValues } from './sessionForm';

export interface UsualGame {
  key: string;
  label: string;
  table: TableValues;
  buyInMinor: number;
}

// Habits change, so what was usual years ago does not count.
const RECENT_SESSIONS = 300;
const MOST_OFFERED = 6;

export const FIRST_TABLE: TableValues = {
  category: 'poker',
  pokerType: 'cash',
  pokerVariant: 'holdem',
  tournamentFormat: 'mtt',
  stakes: '',
  casinoGame: 'blackjack',
  customGameName: '',
  venueMode: 'live',
  location: '',
};

export function tableOf(record: Session | RunningSession, { locations }: Ledger): TableValues {
  return {
    category: record.category,
    pokerType: record.pokerType ?? FIRST_TABLE.pokerType,
    pokerVariant: record.pokerVariant ?? FIRST_TABLE.pokerVariant,
    tournamentFormat: record.tournamentFormat ?? FIRST_TABLE.tournamentFormat,
    stakes: record.stakes ?? '',
    casinoGame: record.casinoGame ?? FIRST_TABLE.casinoGame,
    customGameName: record.customGameName ?? '',
    venueMode: record.venueMode,
    location: locationNameOf(locations, record.locationId) ?? '',
  };
}

/** Equal for two tables that would be saved as the same game in the same place. */
export function tableKey(table: TableValues): string {
  const title = gameTitle(clearUnusedGameFields<Game>({ ...table }));
  return nameKey([table.category, table.venueMode, title, table.location.trim()].join('\n'));
}

/** On a tie the smaller wins, since the larger is likelier to hold rebuys. */
function commonestBuyIn(sessions: Session[]): number {
  const counts = rollups(
    sessions,
    (same) => same.length,
    (session) => session.buyInMinor,
  );
  return greatest(counts, ([a, aCount], [b, bCount]) => aCount - bCount || b - a)?.[0] ?? 0;
}

/** The last game first, then the most played. */
export const usualGamesOf = oncePer((ledger: Ledger): UsualGame[] => {
  const newestFirst = timelineOf(ledger.sessions)
    .slice(-RECENT_SESSIONS)
    .map(({ session }) => session)
    .reverse();
  const games = groups(newestFirst, (session) => tableKey(tableOf(session, ledger)));
  const others = games.splice(1).sort(([, a], [, b]) => b.length - a.length);

  return [...games, ...others].slice(0, MOST_OFFERED).flatMap(([key, sessions]) =>
    sessions.slice(0, 1).map((latest) => {
      const table = tableOf(latest, ledger);
      const label = dotted(gameTitle(latest), table.location || VENUE_NAMES[table.venueMode]);
      return { key, label, table, buyInMinor: commonestBuyIn(sessions) };
    }),
  );
});
