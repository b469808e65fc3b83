import { aLedger, aLocation, aSession, casino, DAY, NOW } from '@test/builders';

import { earlierTextsOf, suggest } from './suggestions';
import { tableKey, usualGamesOf } from './usualGames';

const club = aLocation('Club');
const played = (...sessions) =>
  aLedger({
    locations: [club],
    sessions: sessions.map((fields, day) => aSession({ end: NOW - (99 - day) * DAY, ...fields })),
  });

test('the last game comes first, then the most played', () => {
  const atClub = { locationId: club.id };
  const ledger = played(atClub, atClub, { venueMode: 'online' }, casino('slots'));
  expect(usualGamesOf(ledger).map(({ label }) => label)).toEqual([
    'Slots · Live',
    "1/2 Hold'em · Club",
    "1/2 Hold'em · Online",
  ]);
});

test.each([
  [[200, 200, 600], 20000],
  [[200, 600], 20000],
  [[100, 300, 300], 30000],
])('after buy-ins of %j the usual one is %d', (buyIns, usual) => {
  expect(usualGamesOf(played(...buyIns.map((buyIn) => ({ buyIn }))))[0].buyInMinor).toBe(usual);
});

test('a chip is selected only while the form would save its game', () => {
  const [{ key, table }] = usualGamesOf(played({ locationId: club.id }));
  expect(tableKey({ ...table, location: ' CLUB ', casinoGame: 'craps' })).toBe(key);
  expect(tableKey({ ...table, stakes: '2/5' })).not.toBe(key);
});

test('suggestions match any part, ignoring case and accents', () => {
  const names = ['Riverside', 'Casino Barrière', 'Café Río'];
  expect(suggest(names, 'RIE')).toEqual(['Casino Barrière']);
  expect(suggest(names, 'rí')).toEqual(names);
  expect(suggest(names, 'Riverside')).toEqual(['Casino Barrière', 'Café Río']);
});

test('earlier values come most used first, one spelling each', () => {
  const { sessions } = played(
    { stakes: '2/5' },
    {},
    {},
    casino('other', 'Keno'),
    casino('other', 'keno'),
  );
  expect(earlierTextsOf(sessions)).toEqual({ stakes: ['1/2', '2/5'], customGameName: ['Keno'] });
});
