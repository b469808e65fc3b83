import * as fc from 'fast-check';

import { nameKey } from '@/text/names';

import {
  aLedger,
  aLocation,
  aRunningSession,
  aSession,
  casino,
  DAY,
  NOW,
  tournament,
} from './builders';

export const AWKWARD_TEXT = [
  '__proto__',
  'constructor',
  '<b>bold</b>',
  '🎰👨‍👩‍👧',
  'كازينو القاهرة',
  '"}],\\',
  '$&',
  '{{0}}',
];

export const ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Europe/Helsinki',
  'Asia/Kathmandu',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'binary', maxLength: 20 }),
);
const anyName = anyText.map((text) => text.trim()).filter(Boolean);
const anyAmount = fc.oneof(
  fc.integer({ min: 0, max: 50_000 }),
  fc.constantFrom(0, 20_000, 10_000_000_000),
);

const anyGame = fc.oneof(
  fc.record({
    pokerVariant: fc.constantFrom('holdem', 'omaha', 'other'),
    stakes: fc.oneof(fc.constantFrom(null, '1/2', '$1-$2', '2/5', '0/0'), anyName),
  }),
  fc.constantFrom({ ...tournament('mtt'), finishPosition: 3, fieldSize: 90 }, tournament('sng')),
  fc.constantFrom('blackjack', 'slots', 'roulette').map((game) => casino(game)),
  anyName.map((name) => casino('other', name)),
);

const anySession = fc.record({
  game: anyGame,
  // Coarse steps make sessions overlap and end together.
  end: fc.oneof(fc.nat(12), fc.nat(3000)).map((steps) => NOW - (steps * DAY) / 4),
  hours: fc.constantFrom(1 / 60, 0.5, 2, 9, 72),
  buyInMinor: anyAmount,
  cashOutMinor: anyAmount,
  venueMode: fc.constantFrom('live', 'online'),
  place: fc.nat(4),
  notes: anyText,
});

export const anyLedger = fc
  .record({
    names: fc.uniqueArray(anyName, { maxLength: 4, selector: nameKey }),
    sessions: fc.array(anySession, { maxLength: 40, size: 'max' }),
    movements: fc.array(
      fc.record({
        kind: fc.constantFrom('deposit', 'withdrawal'),
        amountMinor: fc.integer({ min: 1, max: 1e6 }),
        note: anyText,
      }),
    ),
    limits: fc.constantFrom({}, { daily: 100, weekly: 250.5, monthly: 900, hours: 4.5, floor: 0 }),
    settings: fc.record({
      theme: fc.constantFrom('dark', 'light', 'system'),
      weekStartsOn: fc.nat(6),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      currencyDigits: fc.constantFrom(0, 2, 3),
    }),
    isPlaying: fc.boolean(),
  })
  .map(({ names, sessions, movements, isPlaying, ...rest }) => {
    const locations = names.map((name) => aLocation(name));
    const [initial] = aLedger().adjustments;
    return aLedger({
      ...rest,
      locations,
      adjustments: [
        initial,
        ...movements.map((movement, index) => ({
          ...initial,
          ...movement,
          id: `movement-${index}`,
        })),
      ],
      sessions: sessions.map(({ game, place, ...fields }) =>
        aSession({ ...game, ...fields, locationId: locations[place]?.id ?? null }),
      ),
      runningSession: isPlaying ? aRunningSession({ locationId: locations[0]?.id ?? null }) : null,
    });
  });
