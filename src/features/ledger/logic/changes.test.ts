import * as fc from 'fast-check';

import { findCurrency } from '@/money/currencies';
import { anyLedger } from '@test/arbitraries';
import { aLedger, aLocation, aRunningSession, aSession, someLimits } from '@test/builders';

import { bankrollOf } from './bankroll';
import { changeCurrency } from './changeCurrency';
import {
  deleteAdjustment,
  deleteLocation,
  renameProblem,
  saveAdjustment,
  setLimits,
} from './changes';
import { parseLedger } from './parseLedger';
import { rebuy, saveRunningSession, saveSession } from './sessionChanges';

const stamp = { at: '2027-01-10T03:00:00.000Z', newId: () => 'fresh' };
const entered = (details, locationName = '') => ({ id: details.id, details, locationName });
const adjust = (ledger, edited) => saveAdjustment(ledger, { edited });
const cafe = aLocation('Café Straße');

test('the balance is the start, plus deposits and results, less withdrawals', () => {
  let ledger = aLedger({
    sessions: [aSession({ result: -150 })],
    runningSession: aRunningSession(),
  });
  ledger = adjust(ledger, { id: 'in', kind: 'deposit', amountMinor: 5000, date: stamp.at });
  ledger = adjust(ledger, { id: 'out', kind: 'withdrawal', amountMinor: 100000, date: stamp.at });
  expect(bankrollOf(ledger).balanceMinor).toBe(-10000);
});

test('the starting bankroll can be edited but not deleted', () => {
  const ledger = aLedger();
  expect(
    bankrollOf(adjust(ledger, { ...ledger.adjustments[0], amountMinor: 0 })).startingMinor,
  ).toBe(0);
  expect(() => deleteAdjustment(ledger, 'initial')).toThrow('exactly one');
});

test('a name that differs in case, spaces or Unicode form reuses its location', () => {
  const saved = saveSession(
    aLedger({ locations: [cafe] }),
    entered(aSession(), ' CAFE\u0301 STRASSE '),
    stamp,
  );
  expect(saved.locations).toEqual([cafe]);
  expect(saved.sessions[0].locationId).toBe(cafe.id);
});

test("renaming onto another's name is refused, naming it", () => {
  const club = aLocation('Club');
  const ledger = aLedger({ locations: [cafe, club] });
  expect(renameProblem(ledger, cafe.id, 'club')).toBe('is already used by “Club”');
  expect(renameProblem(ledger, club.id, 'CLUB')).toBeNull();
});

test('deleting a location keeps its sessions', () => {
  const there = { locationId: cafe.id };
  const ledger = aLedger({
    locations: [cafe],
    sessions: [aSession(there)],
    runningSession: aRunningSession(there),
  });
  expect(deleteLocation(ledger, cafe.id)).toMatchObject({
    locations: [],
    sessions: [{ locationId: null }],
    runningSession: { locationId: null },
  });
});

test('an edit keeps the id and the time of creation', () => {
  const session = aSession();
  const { sessions } = saveSession(
    aLedger({ sessions: [session] }),
    entered({ ...session, notes: 'Later' }),
    stamp,
  );
  expect(sessions).toEqual([{ ...session, notes: 'Later', updatedAt: stamp.at }]);
});

test('one session runs at a time, and only cashing it out ends it', () => {
  const running = aRunningSession();
  const ledger = rebuy(saveRunningSession(aLedger(), entered(running), stamp), 20000, stamp);
  expect(ledger.runningSession).toMatchObject({ buyInMinor: 40000, firstBuyInMinor: 20000 });
  expect(() => saveRunningSession(ledger, entered(aRunningSession()), stamp)).toThrow(
    'already running',
  );
  expect(saveSession(ledger, entered(aSession()), stamp).runningSession).toBe(
    ledger.runningSession,
  );
  expect(saveSession(ledger, entered(aSession({ id: running.id })), stamp)).toMatchObject({
    runningSession: null,
    sessions: [{ id: running.id }],
  });
});

describe('a form opened before another tab saved keeps that save', () => {
  test('when cashing out after a rebuy', () => {
    const opened = aRunningSession();
    const cashOut = { ...entered(aSession({ id: opened.id, result: 100 })), opened };
    const { sessions } = saveSession(
      rebuy(aLedger({ runningSession: opened }), 20000, stamp),
      cashOut,
      stamp,
    );
    expect(sessions).toMatchObject([{ buyInMinor: 40000, cashOutMinor: 30000 }]);
  });

  test('when correcting a running session, down to what Rebuy offers', () => {
    const opened = aRunningSession();
    const ledger = aLedger({
      runningSession: { ...opened, buyInMinor: 5000, firstBuyInMinor: 5000 },
    });
    const { runningSession } = saveRunningSession(
      ledger,
      { ...entered({ ...opened, notes: 'Mine' }), opened },
      stamp,
    );
    expect(runningSession).toMatchObject({
      buyInMinor: 5000,
      firstBuyInMinor: 5000,
      notes: 'Mine',
    });
  });

  test('when editing another field of a session', () => {
    const opened = aSession();
    const ledger = aLedger({ sessions: [{ ...opened, cashOutMinor: 1 }] });
    const { sessions } = saveSession(
      ledger,
      { ...entered({ ...opened, notes: 'Mine' }), opened },
      stamp,
    );
    expect(sessions).toMatchObject([{ cashOutMinor: 1, notes: 'Mine' }]);
  });

  test('when editing another field of an adjustment', () => {
    const [opened] = aLedger().adjustments;
    const { adjustments } = saveAdjustment(aLedger({ starting: 5 }), {
      edited: { ...opened, note: 'Mine' },
      opened,
    });
    expect(adjustments).toMatchObject([{ amountMinor: 500, note: 'Mine' }]);
  });

  test('when setting another limit', () => {
    const { limits } = setLimits(aLedger({ limits: { weekly: 9 } }), {
      edited: someLimits({ daily: 5 }),
      opened: someLimits(),
    });
    expect(limits).toEqual(someLimits({ daily: 5, weekly: 9 }));
  });
});

describe('changing currency', () => {
  const to = (ledger, code) => changeCurrency(ledger, findCurrency(code));

  test.each([
    [1000, 'JPY', 0, 1000],
    [12.5, 'JPY', 2, 1250],
    [12.5, 'KWD', 3, 12500],
    [100_000_000, 'KWD', 2, 10_000_000_000],
  ])('$%d in %s has %d digits', (starting, code, digits, minor) => {
    const changed = to(aLedger({ starting }), code);
    expect([
      changed.settings.currency,
      changed.settings.currencyDigits,
      bankrollOf(changed).balanceMinor,
    ]).toEqual([code, digits, minor]);
  });

  test('keeps the face value of every amount, there and back', async () => {
    const faceValues = (ledger) =>
      JSON.stringify({ ...ledger, settings: null }, (key, value) =>
        key.endsWith('Minor') && value ? value / 10 ** ledger.settings.currencyDigits : value,
      );
    await fc.assert(
      fc.asyncProperty(
        anyLedger,
        fc.nat(3),
        fc.constantFrom('USD', 'JPY', 'KWD'),
        async (whole, count, code) => {
          const ledger = { ...whole, sessions: whole.sessions.slice(0, count) };
          const there = await parseLedger(to(ledger, code));
          expect(faceValues(there)).toBe(faceValues(await parseLedger(ledger)));
          expect(faceValues(to(there, ledger.settings.currency))).toBe(faceValues(there));
        },
      ),
    );
  });
});
