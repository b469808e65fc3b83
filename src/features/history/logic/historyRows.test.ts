import { bankrollOf } from '@/features/ledger/logic/bankroll';
import { timelineOf } from '@/features/ledger/logic/timeline';
import { createDateFormat } from '@/time/dateFormat';
import { aLedger, aSession } from '@test/builders';

import { historyRows, isPlay } from './historyRows';

const dates = createDateFormat('en-US');
const listed = (sessions) =>
  historyRows(timelineOf(sessions)).map((row) =>
    isPlay(row) ? row.session.id : dates.as('monthYear', row.period.startMs),
  );

test('sessions come newest first, under their month', () => {
  const sessions = [
    aSession({ id: 'b', end: '2027-01-01T01:00' }),
    aSession({ id: 'a', end: '2026-11-05T20:00' }),
    aSession({ id: 'c' }),
  ];
  expect(listed(sessions)).toEqual(['January 2027', 'c', 'b', 'November 2026', 'a']);
});

test.each([
  ['America/Los_Angeles', 'August 2026'],
  ['Europe/London', 'September 2026'],
])('an evening in Los Angeles is listed once when the device is in %s', (zone, month) => {
  const ledger = aLedger({
    sessions: [aSession({ id: 'game', result: 50, end: '2026-08-31T20:00-07:00' })],
  });
  inZone(zone, () => {
    expect(listed(ledger.sessions)).toEqual([month, 'game']);
    expect(bankrollOf(ledger).balanceMinor).toBe(105000);
  });
});
