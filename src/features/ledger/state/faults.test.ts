import * as fc from 'fast-check';

import { findCurrency } from '@/money/currencies';
import {
  aLedger,
  aLocation,
  aRunningSession,
  aSession,
  dailySessions,
  someLimits,
} from '@test/builders';
import { MemoryStorage } from '@test/memoryStorage';
import { launchStore, stateAfterRelaunch, storageHolding } from '@test/services';

import { changeCurrency } from '../logic/changeCurrency';
import {
  deleteAdjustment,
  deleteLocation,
  renameLocation,
  saveAdjustment,
  setLimits,
  setPreferences,
} from '../logic/changes';
import {
  deleteSession,
  discardRunningSession,
  rebuy,
  saveRunningSession,
  saveSession,
} from '../logic/sessionChanges';

const FAULTS = ['fail', 'failAfter', 'kill'];

const club = aLocation('Club');
const running = aRunningSession({ locationId: club.id });
// Control characters take six in JSON, so a few sessions span several pieces.
const bulky = { locationId: club.id, notes: '\u0001'.repeat(500) };
const [initial] = aLedger().adjustments;
const deposit = { ...initial, id: 'deposit', kind: 'deposit' };
const ledger = aLedger({
  locations: [club],
  adjustments: [initial, deposit],
  sessions: dailySessions(Array(45).fill(10), bulky),
  runningSession: running,
});

const entered = (details, locationName = 'Club') => ({ id: details.id, details, locationName });
const newcomer = aSession();

const CHANGES = {
  onboarding: (store) =>
    store.open({ currency: findCurrency('EUR'), startingMinor: 500, weekStartsOn: 1 }),
  'a session at a new location': (store) => store.apply(saveSession, entered(newcomer, 'Boat')),
  'editing a session': (store) =>
    store.apply(saveSession, entered({ ...ledger.sessions[3], notes: '' })),
  'deleting a session': (store) => store.apply(deleteSession, ledger.sessions[30].id),
  'correcting the running session': (store) =>
    store.apply(saveRunningSession, entered(running, 'Boat')),
  'a rebuy': (store) => store.apply(rebuy, 100),
  'cashing out': (store) => store.apply(saveSession, entered({ ...newcomer, id: running.id })),
  discarding: (store) => store.apply(discardRunningSession, running.id),
  'an adjustment': (store) =>
    store.apply(saveAdjustment, { edited: { ...deposit, amountMinor: 1 } }),
  'deleting an adjustment': (store) => store.apply(deleteAdjustment, deposit.id),
  limits: (store) => store.apply(setLimits, { edited: someLimits({ daily: 5 }) }),
  'the theme': (store) => store.apply(setPreferences, { theme: 'light' }),
  'renaming a location': (store) => store.apply(renameLocation, { id: club.id, name: 'Hall' }),
  'deleting a location': (store) => store.apply(deleteLocation, club.id),
  'changing currency': (store) => store.apply(changeCurrency, findCurrency('JPY')),
  import: (store) => store.replace(aLedger({ sessions: [newcomer] })),
  erase: (store) => store.erase(),
};

// Fresh ids differ from run to run.
const comparable = (state) => JSON.stringify(state).replace(/"id-\d+"/g, '"fresh"');

test.each(Object.entries(CHANGES))(
  '%s is all or nothing, whichever storage call goes wrong',
  async (name, change) => {
    const { values } = name === 'onboarding' ? new MemoryStorage() : await storageHolding(ledger);

    async function run(fault, call) {
      const storage = new MemoryStorage(values);
      const store = await launchStore(storage);
      const [inMemory, callsAtLaunch] = [store.state.getState().ledger, storage.calls];
      if (fault) storage.plan(fault, call);
      const isAcknowledged = await change(store).then(
        () => true,
        () => false,
      );
      if (!isAcknowledged) expect(store.state.getState().ledger).toBe(inMemory);
      return {
        isAcknowledged,
        calls: storage.calls - callsAtLaunch,
        found: comparable(await stateAfterRelaunch(storage)),
      };
    }

    const oldState = comparable(await stateAfterRelaunch({ values }));
    const { found: newState, calls } = await run();
    expect(newState).not.toBe(oldState);
    expect(newState).not.toContain('unreadable');

    for (const fault of FAULTS) {
      for (let call = 0; call < calls; call++) {
        const { isAcknowledged, found } = await run(fault, call);
        expect({ fault, call, isWhole: found === (isAcknowledged ? newState : oldState) }).toEqual({
          fault,
          call,
          isWhole: true,
        });
      }
    }
  },
);

test('any run of actions, faults and relaunches agrees with a plain model', async () => {
  const anyStep = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete', 'theme', 'import', 'erase', 'relaunch'),
    pick: fc.nat(),
    fault: fc.option(fc.tuple(fc.constantFrom(...FAULTS), fc.nat(9)), { freq: 2 }),
  });
  const summary = (state) =>
    state && {
      theme: state.settings.theme,
      sessions: state.sessions.map(({ id, cashOutMinor }) => [id, cashOutMinor]),
    };

  /** The write to make, and what the model becomes when it is acknowledged. */
  function plan({ action, pick }, store, model) {
    if (!model || action === 'import') return [() => store.replace(ledger), summary(ledger)];
    if (action === 'erase') return [() => store.erase(), undefined];
    const [id] = model.sessions[pick % model.sessions.length];
    const session = aSession({ ...bulky, cashOutMinor: pick, ...(action === 'edit' && { id }) });
    const save = () => store.apply(saveSession, entered(session));
    if (action === 'add')
      return [save, { ...model, sessions: [...model.sessions, [session.id, pick]] }];
    if (action === 'edit')
      return [
        save,
        { ...model, sessions: model.sessions.map((row) => (row[0] === id ? [id, pick] : row)) },
      ];
    if (action === 'delete')
      return [
        () => store.apply(deleteSession, id),
        { ...model, sessions: model.sessions.filter((row) => row[0] !== id) },
      ];
    const theme = pick % 2 ? 'light' : 'system';
    return [() => store.apply(setPreferences, { theme }), { ...model, theme }];
  }

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 12, maxLength: 25 }), async (steps) => {
      const storage = new MemoryStorage();
      let store = await launchStore(storage);
      let model;
      for (const step of steps) {
        const [write, next] = plan(step, store, model);
        if (step.fault) storage.plan(...step.fault);
        model = await write().then(
          () => next,
          () => model,
        );
        storage.restart();
        if (step.action === 'relaunch' || step.fault?.[0] === 'kill')
          store = await launchStore(storage);
        expect(summary(store.state.getState().ledger)).toEqual(model);
      }
      const final = (await launchStore(storage)).state.getState();
      expect([final.status, summary(final.ledger)]).toEqual([model ? 'ready' : 'empty', model]);
      if (!model) expect(storage.values.size).toBe(0);
    }),
    { numRuns: 50 },
  );
});
