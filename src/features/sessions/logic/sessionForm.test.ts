import { createMoneyFormat } from '@/money/moneyFormat';
import { formatDuration } from '@/time/duration';
import { toIso, wallClockText } from '@/time/instants';
import { aLedger, aRunningSession, aSession, DAY, HOUR, NOW } from '@test/builders';

import { sessionFormSchema } from './sessionForm';
import { durationOf, moveStart, withLength } from './sessionTimes';
import { initialValuesFor } from './sheetTask';

const money = createMoneyFormat('en-US', 'USD', 2);
const opened = (task = { kind: 'new' }, now = NOW) => initialValuesFor(task, aLedger(), money, now);
const submit = (values) =>
  sessionFormSchema(money, NOW).safeParse({ ...opened(), buyIn: '200', cashOut: '350', ...values });
const errorsOf = (values) =>
  submit(values).error?.issues.map(({ path, message }) => `${path} ${message}`);
const local = (text) => toIso(Date.parse(text));
const times = (start, end) => ({ startAt: local(start), endAt: local(end) });

test.each([
  [{ cashOut: '' }, 'cashOut is required'],
  [{ buyIn: '-5' }, 'buyIn cannot be negative'],
  [{ endAt: toIso(NOW - 2 * HOUR) }, 'endAt must be after the start'],
  [{ endAt: '' }, 'endAt is required'],
  [{ startAt: toIso(NOW - 72 * HOUR - 60_000) }, 'endAt must be within 72 hours of the start'],
  [
    { startAt: toIso(NOW + DAY + 60_000), endAt: toIso(NOW + 2 * DAY) },
    'startAt cannot be more than 1 day in the future',
  ],
  [{ category: 'casino', casinoGame: 'other', customGameName: '  ' }, 'customGameName is required'],
  [
    { pokerType: 'tournament', finishPosition: '10', fieldSize: '9' },
    'finishPosition cannot be more than the field size',
  ],
  [{ pokerType: 'tournament', finishPosition: '0' }, 'finishPosition must be 1 or more'],
  [{ pokerType: 'tournament', fieldSize: '9.5' }, 'fieldSize must be a whole number'],
  [{ notes: 'x'.repeat(501) }, 'notes must be 500 characters or fewer'],
  [{ location: 'x'.repeat(61) }, 'location must be 60 characters or fewer'],
])('refuses %j', (values, error) => {
  expect(errorsOf(values)).toEqual([error]);
});

test('reports a bad amount and a bad end together', () => {
  expect(errorsOf({ cashOut: '', endAt: toIso(NOW - DAY) })).toEqual([
    'cashOut is required',
    'endAt must be after the start',
  ]);
});

test('takes a freeroll of exactly 72 hours with a grouped field size', () => {
  const { details } = submit({
    buyIn: '0',
    startAt: toIso(NOW - 72 * HOUR),
    pokerType: 'tournament',
    fieldSize: '1,200',
  }).data;
  expect(details).toMatchObject({ buyInMinor: 0, fieldSize: 1200, finishPosition: null });
});

test('fields of another game are stored as null, and cannot be in error', () => {
  const { details } = submit({
    category: 'casino',
    stakes: 'x'.repeat(99),
    customGameName: 'Keno',
    finishPosition: 'first',
    fieldSize: '0',
  }).data;
  expect(details).toMatchObject({
    casinoGame: 'blackjack',
    pokerType: null,
    pokerVariant: null,
    tournamentFormat: null,
    stakes: null,
    customGameName: null,
    finishPosition: null,
    fieldSize: null,
  });
});

test('a new session ends on this minute and lasts two hours', () => {
  expect(opened({ kind: 'new' }, NOW + 42_123)).toMatchObject({
    ...times('2027-01-09T19:25', '2027-01-09T21:25'),
    cashOut: '',
  });
});

test.each([
  ['2026-03-07T22:00', '2026-03-08T04:00', '5h'],
  ['2026-10-31T22:00', '2026-11-01T04:00', '7h'],
])('in New York, %s to %s lasts %s', (start, end, length) => {
  expect(formatDuration(durationOf(times(start, end)))).toBe(length);
});

test("editing the notes leaves a start in Helsinki's repeated hour alone", () => {
  inZone('Europe/Helsinki', () => {
    const record = aSession(times('2022-10-30T03:05+03:00', '2022-10-30T06:00'));
    const { details } = submit({ ...opened({ kind: 'edit', record }), notes: 'Late' }).data;
    expect([record, details].map(durationOf).map(formatDuration)).toEqual(['3h 55m', '3h 55m']);
  });
});

test.each([
  ['another date carries the end', '01-09T19:25', '01-09T21:25', '01-08T19:25', '01-08T21:25'],
  ['another time leaves it', '01-09T19:25', '01-09T21:25', '01-09T17:00', '01-09T21:25'],
  ['an overnight end stays overnight', '01-08T22:00', '01-09T02:00', '01-05T22:00', '01-06T02:00'],
  [
    'another date, later in the day, keeps the length',
    '01-09T13:00',
    '01-09T15:00',
    '01-08T23:00',
    '01-09T01:00',
  ],
  [
    'crossing midnight does not push the end into tomorrow',
    '01-08T23:00',
    '01-09T21:25',
    '01-09T18:00',
    '01-09T21:25',
  ],
  ['an end that was set first stays', '01-09T19:25', '01-06T02:00', '01-05T20:00', '01-06T02:00'],
])('moving the start: %s', (_name, start, end, newStart, newEnd) => {
  const { endAt } = moveStart(
    times(`2027-${start}`, `2027-${end}`),
    local(`2027-${newStart}`),
    NOW,
  );
  expect(wallClockText(Date.parse(endAt))).toBe(`2027-${newEnd}`);
});

test('a time that the player set stays where it is', () => {
  const lastNight = times('2027-01-08T20:00', '2027-01-09T01:00');
  expect(withLength(times('2027-01-08T23:00', '2027-01-09T01:00'), 5, NOW)).toEqual(lastNight);
  expect(withLength(times('2027-01-08T20:00', '2027-01-08T10:25'), 5, NOW, 'start')).toEqual(
    lastNight,
  );
  expect(
    moveStart(times('2027-01-09T00:25', '2027-01-09T01:00'), lastNight.startAt, NOW, 'end'),
  ).toEqual(lastNight);
});

test('cashing out ends now, at least a minute on, and past 72 hours has no end', () => {
  const endAfter = (hours) => opened({ kind: 'cashOut', record: aRunningSession({ hours }) }).endAt;
  expect([3, 0, 72, 72.1].map(endAfter)).toEqual([toIso(NOW), toIso(NOW + 60_000), toIso(NOW), '']);
});
