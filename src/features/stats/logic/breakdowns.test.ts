import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { applyFilter, NO_FILTER } from '@/features/filters/logic/filter';
import { splitBy, timelineOf } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { createFormats } from '@/text/formats';
import { monthOf } from '@/time/periods';
import { anyLedger, AWKWARD_TEXT, ZONES } from '@test/arbitraries';
import { aLocation, aSession, casino, DAY, NOW, tournament } from '@test/builders';

import { byGame, byLocation, byMonth, byStakes, byWeekday } from './breakdowns';
import { weeksOf } from './calendar';
import { trendOf } from './chart/trend';
import { detailFigures, headlineFigures } from './figures';
import { readBlinds } from './stakes';

const formats = createFormats('en-US', 'USD', 2);
const playsOf = (...sessions) => timelineOf(sessions.map((fields) => aSession(fields)));
const namesAndCounts = (rows) => rows.map(({ name, totals }) => [name, totals.count]);

const tablesOf = (plays, { locations, settings }) => [
  byGame(plays),
  byLocation(plays, locations),
  byStakes(plays, formats),
  byMonth(plays, formats),
  byWeekday(plays, formats, settings.weekStartsOn),
];

const anyFilter = fc.record({
  range: fc.constantFrom(
    { kind: 'all' },
    { kind: 'week' },
    { kind: 'month' },
    { kind: 'year' },
    { kind: 'custom', fromMs: NOW - 400 * DAY, toMs: NOW - DAY },
  ),
  categories: fc.subarray(['poker', 'casino']),
  gameTypes: fc.subarray([{ key: 'slots' }, { key: 'holdem' }]),
  venueModes: fc.subarray(['live', 'online']),
  locationIds: fc.subarray([null]),
});

test('every table, the calendar and the chart add up to the net profit under any filter', () => {
  fc.assert(
    fc.property(anyLedger, anyFilter, fc.constantFrom(...ZONES), (ledger, filter, zone) =>
      inZone(zone, () => {
        const plays = applyFilter(timelineOf(ledger.sessions), filter, NOW);
        const net = sum(plays, ({ session }) => session.cashOutMinor - session.buyInMinor);
        const days = splitBy(plays, monthOf).flatMap((month) =>
          weeksOf(month, ledger.settings.weekStartsOn).flat(),
        );
        const calendar = days.filter(Boolean).map((day) => ({ totals: totalsOf(day.plays) }));
        for (const rows of [...tablesOf(plays, ledger), calendar]) {
          expect(sum(rows, ({ totals }) => totals.netMinor)).toBe(net);
          expect(sum(rows, ({ totals }) => totals.count)).toBe(plays.length);
        }
        expect(trendOf(plays, 'date').totals.at(-1)).toBe(net);
      }),
    ),
  );
});

test("a row's filter gives exactly that row's totals", () => {
  fc.assert(
    fc.property(anyLedger, (ledger) => {
      const plays = timelineOf(ledger.sessions);
      for (const row of tablesOf(plays, ledger)
        .flat()
        .filter(({ filter }) => filter)) {
        expect(totalsOf(applyFilter(plays, { ...NO_FILTER, ...row.filter }, NOW))).toEqual(
          row.totals,
        );
      }
    }),
    { numRuns: 40 },
  );
});

test('the order of the records changes nothing', () => {
  const shuffled = anyLedger.chain((ledger) =>
    fc.tuple(
      fc.constant(ledger),
      fc.shuffledSubarray(ledger.sessions, { minLength: ledger.sessions.length }),
    ),
  );
  fc.assert(
    fc.property(shuffled, ([ledger, sessions]) => {
      const everything = (plays) => [
        tablesOf(plays, ledger),
        headlineFigures(plays, formats),
        detailFigures(plays, formats, NOW),
        trendOf(plays, 'hours'),
      ];
      expect(everything(timelineOf(sessions))).toEqual(everything(timelineOf(ledger.sessions)));
    }),
    { numRuns: 40 },
  );
});

test('games are sorted by net, and custom names ignore case', () => {
  const plays = playsOf(
    { result: 5 },
    { ...tournament('sng'), result: 9 },
    { pokerVariant: 'other', result: -1 },
    casino('other', 'Pai Gow'),
    casino('other', 'PAI GOW'),
  );
  expect(namesAndCounts(byGame(plays))).toEqual([
    ['Sit & Go', 1],
    ["Hold'em cash", 1],
    ['Pai Gow', 2],
    ['Other poker cash', 1],
  ]);
});

test.each(AWKWARD_TEXT)('%s is just a name when grouping', (name) => {
  const location = aLocation(name);
  expect(namesAndCounts(byGame(playsOf(casino('other', name), casino('other', name))))).toEqual([
    [name, 2],
  ]);
  expect(namesAndCounts(byStakes(playsOf({ stakes: name }, { stakes: name }), formats))).toEqual([
    [name, 2],
  ]);
  expect(
    namesAndCounts(byLocation(playsOf({ locationId: location.id, result: 1 }, {}), [location])),
  ).toEqual([
    [name, 1],
    ['No location', 1],
  ]);
});

test.each([
  ['1/2', 2],
  ['$1/$2', 2],
  ['1-2', 2],
  ['0,5/1', 1],
  ['1/2/5', 2],
  ['NL .25 / .50', 0.5],
  ['1€/2€', 2],
  ['1,000/2,000', 2000],
  ['１００／２００', 200],
  ['NL50', undefined],
])('the big blind of %s is %s', (stakes, bigBlind) => {
  expect(readBlinds(stakes)?.[1]).toBe(bigBlind);
});

test('spellings of the same stakes share a row, and bb/h needs a plausible buy-in', () => {
  const rows = byStakes(
    playsOf(
      { stakes: '$1/$2', result: 100 },
      { stakes: '1-2', result: 25 },
      { stakes: '25/50', buyIn: 50 },
    ),
    formats,
  );
  expect(rows.map(({ name, bigBlindsPerHour }) => [name, bigBlindsPerHour])).toEqual([
    ['1/2', 15.6],
    ['25/50', null],
  ]);
});

test("a Friday-night game is Friday's, though it counts in the month it ended", () => {
  const plays = playsOf({ end: '2026-08-01T02:00', hours: 6 });
  expect(namesAndCounts(byWeekday(plays, formats, 0))).toEqual([['Friday', 1]]);
  expect(namesAndCounts(byMonth(plays, formats))).toEqual([['August 2026', 1]]);
});

test('the calendar follows the week start', () => {
  const [january] = splitBy(playsOf({}), monthOf);
  expect([0, 1, 5].map((weekStart) => weeksOf(january, weekStart)[0].findIndex(Boolean))).toEqual([
    5, 4, 0,
  ]);
});
