import * as fc from 'fast-check';

import { ZONES } from '@test/arbitraries';
import { DAY, HOUR, NOW } from '@test/builders';

import { createDateFormat } from './dateFormat';
import { wallClockText } from './instants';
import { contains, dayOf, lastDays, monthOf, weekOf, yearOf } from './periods';

const anyZone = fc.constantFrom(...ZONES);
const CLOCK_CHANGES = [
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-09-06',
  '2026-10-04',
  '2026-10-25',
  '2026-11-01',
];
const anyInstant = fc.oneof(
  fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2030, 0) }),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -60, max: 60 }))
    .map(([day, halfHours]) => Date.parse(day) + (halfHours * HOUR) / 2),
);

test('periods hold their instant, and follow each other with no gap or overlap', () => {
  fc.assert(
    fc.property(
      anyZone,
      anyInstant,
      fc.nat(6),
      fc.constantFrom(dayOf, weekOf, monthOf, yearOf),
      (zone, instant, weekStart, periodOf) =>
        inZone(zone, () => {
          const period = periodOf(instant, weekStart);
          expect(contains(period, instant)).toBe(true);
          expect(periodOf(period.endMs - 1, weekStart)).toEqual(period);
          expect(periodOf(period.endMs, weekStart).startMs).toBe(period.endMs);
          expect(new Date(weekOf(instant, weekStart).startMs).getDay()).toBe(weekStart);
        }),
    ),
    { numRuns: 1200 },
  );
});

test("a label names the day that the zone's calendar gives", () => {
  const dates = createDateFormat('en-US');
  fc.assert(
    fc.property(anyZone, anyInstant, (timeZone, instant) => {
      const expected = new Intl.DateTimeFormat('en-US', { timeZone, dateStyle: 'medium' }).format(
        instant,
      );
      expect(inZone(timeZone, () => dates.as('date', instant))).toBe(expected);
    }),
  );
});

test('a day on which the clocks change is not 24 hours', () => {
  const hoursIn = (text) =>
    (dayOf(Date.parse(text)).endMs - dayOf(Date.parse(text)).startMs) / HOUR;
  expect(['2026-03-08T12:00', '2026-11-01T12:00'].map(hoursIn)).toEqual([23, 25]);
  expect(inZone('America/Santiago', () => hoursIn('2026-09-06T12:00'))).toBe(23);
});

test('7 days are today and the six before, with no upper bound', () => {
  const { startMs, endMs } = lastDays(7, NOW);
  expect([wallClockText(startMs), endMs]).toEqual(['2027-01-03T00:00', Infinity]);
});

test.each([
  [NOW - HOUR, NOW, 'Today'],
  [NOW - DAY - HOUR, NOW - DAY, 'Yesterday'],
  ['2027-01-07T18:00', '2027-01-07T22:00', 'Thu, Jan 7'],
  ['2027-01-07T22:00', '2027-01-08T02:00', 'Jan 7 – Jan 8'],
  ['2026-12-30T22:00', '2026-12-31T02:00', 'Dec 30 – Dec 31, 2026'],
  ['2026-12-31T22:00', '2027-01-01T02:00', 'Dec 31, 2026 – Jan 1, 2027'],
])('%s to %s reads "%s"', (start, end, label) => {
  const span = createDateFormat('en-US').span(+new Date(start), +new Date(end), NOW);
  expect(span.replace(/\s/g, ' ')).toBe(label);
});
