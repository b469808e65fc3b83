import { timelineOf } from '@/features/ledger/logic/timeline';
import { aSession, casino, NOW } from '@test/builders';

import { applyFilter, NO_FILTER, toggleCategory, toggleGameType } from './filter';

const idsUnder = (sessions, filter) =>
  applyFilter(timelineOf(sessions), { ...NO_FILTER, ...filter }, NOW).map(
    ({ session }) => session.id,
  );

const ENDS = [
  '2026-12-10T23:59',
  '2026-12-11T00:00',
  '2026-12-31T23:59',
  '2027-01-02T23:59',
  '2027-01-03T00:00',
  '2027-01-10T03:00',
];

test.each([
  [{ kind: 'week' }, ENDS.slice(4)],
  [{ kind: 'month' }, ENDS.slice(1)],
  [{ kind: 'year' }, ENDS.slice(3)],
  [
    {
      kind: 'custom',
      fromMs: Date.parse('2026-12-11T12:00'),
      toMs: Date.parse('2027-01-02T12:00'),
    },
    ENDS.slice(1, 4),
  ],
])('%j goes by the local day on which a session ended', (range, expected) => {
  expect(
    idsUnder(
      ENDS.map((end) => aSession({ id: end, end })),
      { range },
    ),
  ).toEqual(expected);
});

test('a game narrows its own category and adds to the other', () => {
  const sessions = [
    aSession({ id: 'cash' }),
    aSession({ id: 'roulette', ...casino('roulette') }),
    aSession({ id: 'slots', ...casino('slots') }),
  ];
  let filter = toggleCategory(NO_FILTER, 'casino');
  expect(idsUnder(sessions, filter)).toEqual(['roulette', 'slots']);
  filter = toggleGameType(filter, { key: 'roulette', category: 'casino' });
  expect(idsUnder(sessions, filter)).toEqual(['roulette']);
  expect(idsUnder(sessions, toggleCategory(filter, 'poker'))).toEqual(['cash', 'roulette']);
});

test('venue and location must both match', () => {
  const sessions = [
    aSession({ id: 'a', locationId: 'club' }),
    aSession({ id: 'b' }),
    aSession({ id: 'c', venueMode: 'online' }),
  ];
  expect(idsUnder(sessions, { venueModes: ['live'], locationIds: [null] })).toEqual(['b']);
});
