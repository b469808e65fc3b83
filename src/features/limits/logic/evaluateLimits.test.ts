import { playOf } from '@/features/ledger/logic/timeline';
import { createFormats } from '@/text/formats';
import { aLedger, aRunningSession, aSession, DAY, HOUR, NOW, someLimits } from '@test/builders';

import { breaches, evaluateBust, evaluateLimits } from './evaluateLimits';
import { limitsFormSchema, limitsValuesOf } from './limitsForm';
import { describeBreach, describeReading, resultWarning, riskWarning } from './wording';

const formats = createFormats('en-US', 'USD', 2);
const today = (results, limits = { daily: 100 }) =>
  aLedger({ limits, sessions: results.map((result) => aSession({ result })) });

function saving(ledger, fields, { editing, now = NOW } = {}) {
  const standings = evaluateLimits(ledger, now, {
    after: playOf(aSession(fields)),
    before: editing && playOf(editing),
  });
  return {
    dialog: breaches(standings).map((standing) => describeBreach(standing, formats)),
    bar: standings[0] && describeReading(standings[0], formats),
    line: resultWarning(standings, formats, now)?.text,
  };
}

test.each([
  [[-80], -50, ['Daily loss limit exceeded by $30.00'], 'Over limit · $130.00 of $100.00'],
  [[-80], -20, [], 'Limit reached · $100.00 of $100.00'],
  [[-130], 10, [], 'Over limit · $120.00 of $100.00'],
  [[-130], -10, ['Daily loss limit exceeded by $40.00'], 'Over limit · $140.00 of $100.00'],
  [[200], -250, [], 'Within limit · $50.00 of $100.00'],
  [[], -80, [], 'Near limit · $80.00 of $100.00'],
  [[], -79.99, [], 'Within limit · $79.99 of $100.00'],
  [[], 500, [], 'Within limit · $0.00 of $100.00'],
])('after %j today, saving %d', (earlier, result, dialog, bar) => {
  expect(saving(today(earlier), { result })).toMatchObject({ dialog, bar });
});

test('an edited session counts once', () => {
  const ledger = today([-80]);
  expect(saving(ledger, { result: -90 }, { editing: ledger.sessions[0] })).toEqual({
    dialog: [],
    bar: 'Near limit · $90.00 of $100.00',
    line: 'Near your daily loss limit: $90.00 of $100.00',
  });
});

test('editing only the notes asks nothing, whatever is already exceeded', () => {
  const ledger = today([-130], { daily: 100, hours: 1, floor: 900 });
  expect(
    saving(ledger, { result: -130, notes: 'Tired' }, { editing: ledger.sessions[0] }),
  ).toMatchObject({ dialog: [], bar: 'Over limit · $130.00 of $100.00' });
});

test('an overnight session counts on the day it ended', () => {
  const now = Date.parse('2027-01-09T06:05');
  expect(
    saving(today([]), { result: -130, end: '2027-01-09T06:00', hours: 8 }, { now }).dialog,
  ).toEqual(['Daily loss limit exceeded by $30.00']);
});

test.each([
  [0, { dialog: ['Weekly loss limit exceeded by $30.00'] }],
  [1, { dialog: [], bar: 'Within limit · $50.00 of $100.00' }],
])("Sunday's loss and Monday's, in a week that starts on day %d", (weekStartsOn, expected) => {
  const ledger = aLedger({
    settings: { weekStartsOn },
    limits: { weekly: 100 },
    sessions: [aSession({ result: -80, end: '2027-01-03T20:00' })],
  });
  const now = Date.parse('2027-01-04T21:00');
  expect(saving(ledger, { result: -50, end: now }, { now })).toMatchObject(expected);
});

test('a period that is over raises no dialog, but the line says how it stands', () => {
  expect(saving(today([]), { result: -130, end: NOW - DAY })).toMatchObject({
    dialog: [],
    line: 'Yesterday · $30.00 over your daily loss limit',
  });
});

test('a session that ends tomorrow is weighed against tomorrow', () => {
  expect(saving(today([-80]), { result: -110, end: NOW + 4 * HOUR }).dialog).toEqual([
    'Daily loss limit exceeded by $10.00',
  ]);
});

test('moving a win to yesterday can put today over', () => {
  const ledger = today([-150, 100]);
  expect(
    saving(ledger, { result: 100, end: NOW - DAY }, { editing: ledger.sessions[1] }).dialog,
  ).toEqual(['Daily loss limit exceeded by $50.00']);
});

test('one dialog lists every limit crossed', () => {
  const ledger = today([], { daily: 100, weekly: 200, monthly: 300, hours: 4, floor: 700 });
  expect(saving(ledger, { result: -350, hours: 5.5 }).dialog).toEqual([
    'Daily loss limit exceeded by $250.00',
    'Weekly loss limit exceeded by $150.00',
    'Monthly loss limit exceeded by $50.00',
    'Session length limit exceeded by 1h 30m',
    'Stop-loss floor crossed by $50.00',
  ]);
});

test('a balance equal to the floor is not below it', () => {
  const levelAfter = (result) => evaluateLimits(today([result], { floor: 700 }), NOW)[0].level;
  expect([-299.99, -300, -300.01].map(levelAfter)).toEqual(['under', 'reached', 'over']);
});

test('withdrawals, the running session and limits that are off never count', () => {
  const ledger = aLedger({ limits: { daily: 100, weekly: 1 }, runningSession: aRunningSession() });
  ledger.limits.enabled.weekly = false;
  ledger.adjustments.push({
    id: 'out',
    kind: 'withdrawal',
    amountMinor: 50000,
    date: new Date(NOW).toISOString(),
    note: '',
  });
  expect(evaluateLimits(ledger, NOW)).toMatchObject([{ kind: 'daily', used: 0 }]);
});

test('during play, the risk is losing all that is bought in', () => {
  const risk = (buyIn) =>
    riskWarning(
      evaluateBust(
        today([-80], { daily: 100, floor: 800, hours: 1 }),
        NOW,
        aRunningSession({ buyIn }),
      ),
      formats,
    )?.text;
  expect(risk(20)).toBeUndefined();
  expect(risk(200)).toBe(
    'Losing what you are in for would put you $180.00 over your daily loss limit and $80.00 below your stop-loss floor.',
  );
});

test('the line names every limit, present periods before past ones', () => {
  const ledger = today([], { daily: 100, weekly: 200, monthly: 300, hours: 1 });
  expect(saving(ledger, { result: -250, end: NOW - DAY }).line).toBe(
    '$50.00 over your weekly loss limit · past your length and daily limits · near your monthly limit',
  );
});

test('the floor is near when one more such loss would cross it', () => {
  const lineAfter = (result) => saving(today([], { floor: 900 }), { result }).line;
  expect([-50, -51, 10].map(lineAfter)).toEqual([
    undefined,
    'Near your stop-loss floor of $900.00',
    undefined,
  ]);
});

test.each([{ daily: 100 }, { floor: 900 }])(
  'playing on past %j is not put as a mere risk',
  (limits) => {
    const toneAfter = (result) =>
      riskWarning(evaluateBust(today([result], limits), NOW, aRunningSession()), formats).tone;
    expect([-100, -101].map(toneAfter)).toEqual(['amber', 'loss']);
  },
);

describe('the limits form', () => {
  const submit = (values, stored = someLimits()) =>
    limitsFormSchema(stored, formats.money).safeParse({
      ...limitsValuesOf(stored, formats),
      ...values,
    });

  test('takes a floor of 0 and hours with either mark', () => {
    expect(
      submit({ stopLossOn: true, stopLoss: '0', sessionLengthOn: true, sessionLength: '4,5' }).data,
    ).toEqual(someLimits({ floor: 0, hours: 4.5 }));
  });

  test('keeps the value of a limit that is switched off', () => {
    expect(submit({ dailyOn: false }, someLimits({ daily: 100 })).data).toEqual({
      ...someLimits(),
      dailyLossMinor: 10000,
    });
  });

  test.each([
    ['daily', '', 'is required'],
    ['daily', '0', 'must be above 0'],
    ['sessionLength', '0', 'must be above 0'],
    ['sessionLength', '.', 'must be a number of hours'],
    ['sessionLength', '4:30', 'must be a number of hours'],
    ['sessionLength', '73', 'must be 72 hours or less'],
  ])('refuses %s of %j', (kind, text, message) => {
    expect(submit({ [`${kind}On`]: true, [kind]: text }).error.issues).toMatchObject([
      { path: [kind], message },
    ]);
  });
});
