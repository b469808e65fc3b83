import { timelineOf } from '@/features/ledger/logic/timeline';
import { createFormats } from '@/text/formats';
import { aSession, casino, dailySessions, HOUR, NOW, tournament } from '@test/builders';

import { detailFigures, headlineFigures } from './figures';
import { cashPokerOf, estimateRate } from './skill';

const formats = createFormats('en-US', 'USD', 2);

function cardsOf(sessions) {
  const plays = timelineOf(sessions);
  return [...headlineFigures(plays, formats), ...detailFigures(plays, formats, NOW)];
}
const valuesOf = (sessions) =>
  Object.fromEntries(cardsOf(sessions).map(({ label, value }) => [label, value]));
const contextOf = (sessions, name) =>
  cardsOf(sessions)
    .find(({ label }) => label === name)
    .context.filter(Boolean)
    .join('; ')
    .replace(/\s/g, ' ');

test('+100 in an hour and a half', () => {
  expect(valuesOf([aSession({ result: 100, hours: 1.5 })])).toMatchObject({
    'Hourly rate': '$66.67/h',
    'Biggest loss': '—',
    'Biggest downswing': '—',
  });
});

test('a freeroll has no ROI, and no sessions have no hourly rate', () => {
  expect(valuesOf([aSession({ buyIn: 0, result: 50 })]).ROI).toBe('—');
  expect(valuesOf([])['Hourly rate']).toBe('—');
});

test('breaking even ends a streak and is not a win', () => {
  expect(valuesOf(dailySessions([10, 10, 10, 0, 500, -5]))).toMatchObject({
    'Longest streak': '3 wins',
    'Largest streak total': '+$500.00',
    'Current streak': '0',
    'Win rate': '66.7%',
    'Average result': '+$87.50',
    'Biggest win': '+$500.00',
    'Biggest loss': '−$5.00',
  });
});

test('sessions that end together are ordered by creation, then id', () => {
  const [early, late] = ['2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'];
  const sessions = [
    aSession({ id: 'a', createdAt: late }),
    aSession({ id: 'c', createdAt: early }),
    aSession({ id: 'b', createdAt: early }),
  ];
  expect(timelineOf(sessions).map(({ session }) => session.id)).toEqual(['b', 'c', 'a']);
});

test.each([
  [[-100, 30, -50], '$120.00', 'Jan 6 – Jan 8; not recovered'],
  [[50, -70, -30, 99, 1, -20], '$100.00', 'Jan 4 – Jan 5; recovered Jan 7'],
  [[-10, 10, -15, -15], '$30.00', 'Jan 7 – Jan 8; not recovered'],
])('the downswing of %j', (results, value, context) => {
  expect(valuesOf(dailySessions(results))['Biggest downswing']).toBe(value);
  expect(contextOf(dailySessions(results), 'Biggest downswing')).toBe(context);
});

test('overlapping sessions add figures by the clock', () => {
  const tables = [
    aSession({ result: 60, end: NOW, hours: 2 }),
    aSession({ end: NOW - HOUR, hours: 2 }),
    aSession({ end: NOW - HOUR / 2, hours: 1 }),
  ];
  expect(valuesOf(tables)).toMatchObject({ 'Hours played': '5.0', 'Hourly rate': '$12.00/h' });
  expect(contextOf(tables, 'Hours played')).toContain('3.0 by the clock');
  expect(contextOf(tables, 'Hourly rate')).toContain('$20.00/h by the clock');
  expect(contextOf(dailySessions([1, 2]), 'Hourly rate')).toBe('over 4.0 hours');
});

test('tournament cards count tournaments alone, and are absent without them', () => {
  const tournaments = dailySessions([-50, -50, -10, 400], { ...tournament(), buyIn: 50 });
  expect(valuesOf([...tournaments, aSession()])).toMatchObject({
    'In the money': '50.0%',
    'Average buy-in': '$50.00',
  });
  expect(JSON.stringify(cardsOf(dailySessions([5, -5], casino('slots'))))).not.toMatch(
    /poker|tournament|blind/i,
  );
});

test('the deviation weighs sessions by their length', () => {
  const sessions = [
    [100, 6],
    [-200, 4],
    [500, 5],
    [-100, 5],
  ].map(([result, hours]) => aSession({ result, hours }));
  const others = [
    aSession({ result: 9000, ...casino('slots') }),
    aSession({ result: 9000, ...tournament() }),
  ];
  expect(estimateRate(cashPokerOf(timelineOf([...sessions, ...others])))).toEqual({
    rate: 1500,
    deviation: 14044,
    low: -4780,
    high: 7780,
  });
});
