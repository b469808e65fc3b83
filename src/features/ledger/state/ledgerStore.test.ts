import { findCurrency } from '@/money/currencies';
import { aLedger, aSession, dailySessions, HOUR, NOW } from '@test/builders';
import { MemoryStorage } from '@test/memoryStorage';
import { launchStore, stateAfterRelaunch, storageHolding, testServices } from '@test/services';

import { PIECE_LENGTH } from '../data/documents';
import { changeCurrency } from '../logic/changeCurrency';
import { saveSession } from '../logic/sessionChanges';

const add = (store, id) => store.apply(saveSession, { id, details: aSession(), locationName: '' });
const storedIds = async (storage) =>
  (await stateAfterRelaunch(storage)).ledger.sessions.map(({ id }) => id);
const keyHolding = ({ values }, text) =>
  [...values.keys()].find((key) => values.get(key).includes(text));
const rewrite = ({ values }, key, change) => values.set(key, change(values.get(key)));
const INDEX = 'antebook/index';
const SESSIONS = '"collection":"sessions"';

test('writes queue in order, and a failure does not stop those behind it', async () => {
  const storage = await storageHolding(aLedger());
  const store = await launchStore(storage);
  storage.failNextWrite();
  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map((id) => add(store, id)));
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(await storedIds(storage)).toEqual(['b', 'c']);
});

test('an import too large for storage gives its room back', async () => {
  const storage = await storageHolding(aLedger());
  const before = new Map(storage.values);
  const store = await launchStore(storage);
  storage.capacityBytes = 150_000;
  await expect(
    store.replace(aLedger({ sessions: dailySessions(Array(1500).fill(1)) })),
  ).rejects.toThrow('full');
  expect(storage.values).toEqual(before);
});

test("50,000 sessions with long non-Latin notes survive Android's limits", async () => {
  const notes = '昨夜は長いセッション🎴'.repeat(41);
  const sessions = Array.from({ length: 50_000 }, (_, index) =>
    aSession({ notes, result: index, end: NOW - index * HOUR }),
  );
  const storage = await storageHolding(aLedger({ sessions }));

  const store = await launchStore(storage);
  const loaded = store.current().sessions;
  expect(loaded).toHaveLength(50_000);
  expect(
    loaded.every((session, index) =>
      Object.entries(sessions[index]).every(([field, value]) => session[field] === value),
    ),
  ).toBe(true);
  expect(storage.values.get(INDEX).length).toBeLessThan(1024);

  const keysBefore = new Set(storage.values.keys());
  await add(store, 'one more');
  const written = [...storage.values].filter(
    ([key, value]) => !keysBefore.has(key) && value.includes(SESSIONS),
  );
  expect(written).toHaveLength(1);
  expect(written[0][1].length).toBeLessThan(PIECE_LENGTH + 2000);
});

test('sessions added one by one fill the last piece, and leave nothing behind', async () => {
  const storage = await storageHolding(aLedger({ sessions: [aSession()] }));
  const keyCount = storage.values.size;
  const store = await launchStore(storage);
  for (let count = 0; count < 20; count++) await add(store, `added ${count}`);
  expect(storage.values.size).toBe(keyCount);
});

test('mounting the app again during a long import harms neither ledger', async () => {
  const storage = await storageHolding(aLedger());
  const store = await launchStore(storage);
  let remounted;
  await store.replace(aLedger({ sessions: [aSession({ id: 'imported' })] }), async () => {
    remounted = launchStore(storage);
    await new Promise((resolve) => setTimeout(resolve));
  });
  expect((await remounted).current().sessions).toHaveLength(1);
  expect(await storedIds(storage)).toEqual(['imported']);
});

describe('two browser tabs', () => {
  async function twoTabs() {
    const storage = await storageHolding(aLedger());
    return [storage, await launchStore(storage), await launchStore(storage)];
  }

  test("keep each other's changes", async () => {
    const [storage, first, second] = await twoTabs();
    await Promise.all([add(first, 'a'), add(second, 'b')]);
    await add(first, 'c');
    expect(await storedIds(storage)).toEqual(['a', 'b', 'c']);
  });

  test('never store cents as yen', async () => {
    const [storage, first, second] = await twoTabs();
    await first.apply(changeCurrency, findCurrency('JPY'));
    await expect(add(second, 'in cents')).rejects.toThrow('rescaled');
    expect(await storedIds(storage)).toEqual([]);
  });

  test('never bring back what one erased', async () => {
    const [storage, first, second] = await twoTabs();
    await first.erase();
    await expect(add(second, 'late')).rejects.toThrow('erased');
    expect(storage.values.size).toBe(0);
  });

  test('never overwrite what a newer version wrote, however often they try', async () => {
    const [storage, first] = await twoTabs();
    rewrite(storage, INDEX, (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'));
    const before = new Map(storage.values);
    await expect(add(first, 'a')).rejects.toThrow('format 2');
    await expect(add(first, 'a')).rejects.toThrow('format 2');
    expect(storage.values).toEqual(before);
  });
});

describe.each([
  [
    'a piece cut short',
    (storage) => rewrite(storage, keyHolding(storage, SESSIONS), (text) => text.slice(0, -9)),
  ],
  ['a missing piece', (storage) => storage.values.delete(keyHolding(storage, SESSIONS))],
  [
    'a piece under another name',
    (storage) =>
      rewrite(storage, keyHolding(storage, SESSIONS), (text) =>
        text.replace('sessions', 'sessionz'),
      ),
  ],
  [
    'a field under another name',
    (storage) =>
      rewrite(storage, keyHolding(storage, SESSIONS), (text) => text.replace('notes', 'notez')),
  ],
  [
    'an invalid record',
    (storage) =>
      rewrite(storage, keyHolding(storage, SESSIONS), (text) => text.replace('20000', '-1')),
  ],
  ['a missing index', (storage) => storage.values.delete(INDEX)],
  ['an emptied index', (storage) => storage.values.set(INDEX, '')],
  ['an index of another shape', (storage) => storage.values.set(INDEX, '{"schemaVersion":1}')],
  ['a newer format', (storage) => rewrite(storage, INDEX, (text) => text.replace(':1', ':2'))],
])('%s', (name, damage) => {
  let storage, before, store, files;
  beforeEach(async () => {
    storage = await storageHolding(aLedger({ sessions: dailySessions([1, 2]) }));
    damage(storage);
    before = new Map(storage.values);
    ({ files } = testServices());
    store = await launchStore(storage, { files });
  });

  test('is never shown as empty or overwritten, and can be exported', async () => {
    expect(store.state.getState()).toMatchObject({
      status: 'unreadable',
      isNewer: name === 'a newer format',
    });
    await expect(add(store, 'a')).rejects.toThrow();
    await expect(
      store.open({ currency: findCurrency('USD'), startingMinor: 0, weekStartsOn: 0 }),
    ).rejects.toThrow();
    expect(storage.values).toEqual(before);
    expect(await store.salvage()).toMatchObject({
      adjustments: aLedger().adjustments,
      stored: Object.fromEntries(before),
    });
  });

  test('can be replaced by a backup', async () => {
    await store.replace(aLedger({ starting: 5 }));
    expect((await stateAfterRelaunch(storage)).ledger).toEqual(aLedger({ starting: 5 }));
  });

  test('can be erased, down to the last key and cached file', async () => {
    await store.erase();
    expect(storage.values.size).toBe(0);
    expect(files.clearCache).toHaveBeenCalledTimes(1);
  });
});

test('a failed read is not an empty ledger, and trying again recovers', async () => {
  const { values } = await storageHolding(aLedger());
  for (const call of [0, 1, 2, 3]) {
    const storage = new MemoryStorage(values);
    storage.plan('fail', call);
    const store = await launchStore(storage);
    expect(store.state.getState().status).toBe('unreadable');
    await store.load();
    expect(store.current()).toEqual(aLedger());
  }
});
