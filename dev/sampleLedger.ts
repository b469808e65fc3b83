import { type Ledger, SCHEMA_VERSION } from '@/features/ledger/logic/schemas';
import { type Session, sessionSchema } from '@/features/ledger/logic/sessionSchemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/duration';
import { toIso } from '@/time/instants';
import { dayOf } from '@/time/periods';
import { randomLcg, randomNormal } from 'd3-random';

const PLACES = {
  riverside: { name: 'Riverside Casino', venueMode: 'live' },
  lantern: { name: 'Lantern Club', venueMode: 'live' },
  home: { name: 'Home game', venueMode: 'live' },
  site: { name: 'Felt Online', venueMode: 'online' },
} as const;

interface Habit {
  /** How many sessions in a hundred. */
  share: number;
  game: Partial<Session>;
  place: keyof typeof PLACES;
  buyIn: number;
  hours: number;
  /** The mean and deviation of an hour's result, or the usual size of a tournament's field. */
  odds: { hourly: number; swing: number } | { field: number };
}

const cash = (pokerVariant: Session['pokerVariant'], stakes: string): Partial<Session> => ({
  category: 'poker',
  pokerType: 'cash',
  pokerVariant,
  stakes,
});
const tournament = (tournamentFormat: Session['tournamentFormat']): Partial<Session> => ({
  category: 'poker',
  pokerType: 'tournament',
  pokerVariant: 'holdem',
  tournamentFormat,
});
const casino = (casinoGame: Session['casinoGame']): Partial<Session> => ({
  category: 'casino',
  casinoGame,
});

const USUAL: Habit = {
  share: 44,
  game: cash('holdem', '1/2'),
  place: 'riverside',
  buyIn: 200,
  hours: 4,
  odds: { hourly: 14, swing: 95 },
};

// prettier-ignore
const HABITS: Habit[] = [
  USUAL,
  { share: 8, game: cash('holdem', '1/3'), place: 'lantern', buyIn: 300, hours: 4, odds: { hourly: 10, swing: 130 } },
  { share: 11, game: cash('omaha', '0.5/1'), place: 'home', buyIn: 100, hours: 3.5, odds: { hourly: 8, swing: 70 } },
  { share: 13, game: tournament('mtt'), place: 'site', buyIn: 55, hours: 3, odds: { field: 200 } },
  { share: 7, game: tournament('sng'), place: 'site', buyIn: 30, hours: 1, odds: { field: 9 } },
  { share: 10, game: casino('blackjack'), place: 'riverside', buyIn: 100, hours: 1.25, odds: { hourly: -18, swing: 70 } },
  { share: 4, game: casino('roulette'), place: 'riverside', buyIn: 80, hours: 0.75, odds: { hourly: -30, swing: 70 } },
  { share: 3, game: casino('slots'), place: 'riverside', buyIn: 60, hours: 0.75, odds: { hourly: -35, swing: 45 } },
];
const LOTTERY = HABITS.flatMap((habit) => Array<Habit>(habit.share).fill(habit));

const NOTES = [
  'Soft table, stayed an extra hour.',
  'Tired. Should have left earlier.',
  'Lost a big pot with a set against a flush.',
  'Kept to the plan.',
];

const STEP_MS = 5 * MINUTE_MS;

function playOut({ odds, buyIn }: Habit, hours: number, random: () => number): Partial<Session> {
  if ('field' in odds) {
    const fieldSize = odds.field < 10 ? odds.field : Math.round(odds.field * (0.5 + random()));
    const finishPosition = 1 + Math.floor(random() * fieldSize);
    const isPaid = finishPosition <= Math.max(3, fieldSize * 0.15);
    const prize = (buyIn * fieldSize * (odds.field < 10 ? 0.5 : 0.16)) / finishPosition ** 0.75;
    return {
      fieldSize,
      finishPosition,
      buyInMinor: buyIn * 100,
      cashOutMinor: isPaid ? Math.round(prize) * 100 : 0,
    };
  }
  const result = Math.round(
    randomNormal.source(random)(odds.hourly * hours, odds.swing * Math.sqrt(hours))(),
  );
  const boughtIn = buyIn * Math.max(1, Math.ceil(-result / buyIn));
  return { buyInMinor: boughtIn * 100, cashOutMinor: (boughtIn + result) * 100 };
}

interface Options {
  nowMs: number;
  seed?: number;
  sessionCount?: number;
  days?: number;
}

/** Made-up but believable play up to last night. The same options give the same ledger. */
export function sampleLedger({ nowMs, seed = 7, sessionCount = 290, days = 730 }: Options): Ledger {
  const random = randomLcg(seed);
  const pick = <T>(options: T[]): T | undefined => options[Math.floor(random() * options.length)];
  const firstDayMs = dayOf(nowMs - days * DAY_MS).startMs;
  const openedAt = toIso(firstDayMs);
  const uuid = (group: number, index: number): string =>
    `0000000${group}-0000-4000-8000-${String(index).padStart(12, '0')}`;
  const placeId = (place: string): string => uuid(1, Object.keys(PLACES).indexOf(place));

  const daysApart = (days - 1) / sessionCount;
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const isLast = index === sessionCount - 1;
    const habit = (!isLast && pick(LOTTERY)) || USUAL;
    const durationMs = Math.ceil((habit.hours * (0.5 + random()) * HOUR_MS) / STEP_MS) * STEP_MS;
    const day = isLast
      ? days - 1
      : Math.floor(index * daysApart) + Math.floor(random() * Math.floor(daysApart));
    const evening = dayOf(firstDayMs + (day + 0.5) * DAY_MS).startMs + 17 * HOUR_MS;
    const startMs = evening + (isLast ? 0 : Math.floor(random() * 42) * STEP_MS);
    const endAt = toIso(startMs + durationMs);
    return sessionSchema.parse({
      ...habit.game,
      ...playOut(habit, durationMs / HOUR_MS, random),
      id: uuid(2, index),
      venueMode: PLACES[habit.place].venueMode,
      locationId: placeId(habit.place),
      startAt: toIso(startMs),
      endAt,
      notes: random() < 0.15 ? pick(NOTES) : '',
      createdAt: endAt,
      updatedAt: endAt,
    });
  });

  return {
    settings: {
      currency: 'USD',
      currencyDigits: 2,
      theme: 'dark',
      weekStartsOn: 1,
      onboarded: true,
      schemaVersion: SCHEMA_VERSION,
    },
    limits: {
      dailyLossMinor: 300_00,
      weeklyLossMinor: 600_00,
      monthlyLossMinor: 1200_00,
      maxSessionHours: 6,
      stopLossBalanceMinor: 500_00,
      enabled: { daily: true, weekly: true, monthly: true, sessionLength: true, stopLoss: true },
    },
    locations: Object.entries(PLACES).map(([place, details]) => ({
      id: placeId(place),
      ...details,
      createdAt: openedAt,
    })),
    adjustments: [
      { id: uuid(3, 0), kind: 'initial', amountMinor: 2000_00, date: openedAt, note: '' },
      {
        id: uuid(3, 1),
        kind: 'deposit',
        amountMinor: 500_00,
        date: toIso(firstDayMs + 0.2 * days * DAY_MS),
        note: 'Top-up',
      },
      {
        id: uuid(3, 2),
        kind: 'withdrawal',
        amountMinor: 1500_00,
        date: toIso(firstDayMs + 0.8 * days * DAY_MS),
        note: 'Summer holiday',
      },
    ],
    sessions,
    runningSession: null,
  };
}
