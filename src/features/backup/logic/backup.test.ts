import * as fc from 'fast-check';

import { timelineOf } from '@/features/ledger/logic/timeline';
import { anyLedger } from '@test/arbitraries';
import {
  aBackup,
  aLedger,
  aLocation,
  aRunningSession,
  aSession,
  casino,
  dailySessions,
  DAY,
  NOW,
} from '@test/builders';
import { aFile, launchStore, stateAfterRelaunch, storageHolding } from '@test/services';

import { MAX_BACKUP_BYTES, readBackup } from './readBackup';
import { backupFileName, writeBackup } from './writeBackup';

const cafe = aLocation('Café 東京');
const ledger = aLedger({
  locations: [cafe],
  sessions: [...dailySessions([10, -20, 30], { locationId: cafe.id }), aSession(casino('slots'))],
});
const clean = JSON.stringify(aBackup(ledger));
const read = (contents) => readBackup(aFile(contents), NOW);

const mapped = (replacer) => JSON.stringify(aBackup(ledger), replacer);
const isRecord = (value) => value?.constructor === Object;
function edited(change) {
  const backup = JSON.parse(clean);
  change(backup);
  return JSON.stringify(backup);
}

test('export, erase and import restore every field of any ledger', async () => {
  await fc.assert(
    fc.asyncProperty(anyLedger, async (original) => {
      const storage = await storageHolding(original);
      const store = await launchStore(storage);
      const parts = await writeBackup(store.current(), NOW);
      await store.erase();
      expect(storage.values.size).toBe(0);
      await store.replace(await read(parts.join('')));
      expect((await stateAfterRelaunch(storage)).ledger).toEqual(original);
    }),
    { numRuns: 60 },
  );
});

test('a long backup is written and read in steps', async () => {
  const long = aLedger({ sessions: dailySessions(Array(1001).fill(1)) });
  const [writing, reading] = [jest.fn(), jest.fn()];
  const parts = await writeBackup(long, NOW, writing);
  expect(await readBackup(aFile(parts.join('')), NOW, reading)).toEqual(long);
  expect([writing.mock.calls.length, reading.mock.calls.length]).toEqual([3, 3]);
});

test('the file is named for the local day', () => {
  expect(backupFileName(NOW)).toBe('antebook-2027-01-09.json');
});

test.each([
  ['a byte-order mark', `\ufeff${clean}`],
  ['CRLF and tabs', JSON.stringify(aBackup(ledger), null, '\t').replaceAll('\n', '\r\n')],
  [
    'another key order',
    mapped((_, value) =>
      isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  [
    'escaped Unicode',
    clean.replace(
      /[^ -~]/g,
      (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  ],
  ['unknown keys', clean.replaceAll('{', '{"__proto__":{"a":1},"tags":[],')],
  [
    'absent nulls and notes',
    mapped((_, value) => (value === null || value === '' ? undefined : value)),
  ],
  [
    'absent digits, app and date',
    mapped((key, value) =>
      ['currencyDigits', 'app', 'exportedAt'].includes(key) ? undefined : value,
    ),
  ],
  ['null notes', mapped((_, value) => (value === '' ? null : value))],
  ['a limit switched on with no value', clean.replace('"daily":false', '"daily":true')],
  ['a lower-case currency', clean.replace('USD', 'usd')],
  ['no milliseconds', clean.replaceAll('.000Z', 'Z')],
  [
    'offsets',
    clean.replace(/T0(\d):25:00.000Z/g, (_, hour) => `T0${Number(hour) + 5}:55:00+05:30`),
  ],
  ['records in another order', edited(({ sessions }) => sessions.reverse())],
])('%s gives the same ledger as a clean file', async (_name, text) => {
  expect(text).not.toBe(clean);
  const imported = await read(text);
  expect({
    ...imported,
    sessions: timelineOf(imported.sessions).map(({ session }) => session),
  }).toEqual(ledger);
});

test.each([
  ['not UTF-8 JSON', Buffer.from(`\ufeff${clean}`, 'utf16le')],
  ['not UTF-8 JSON', Buffer.from(clean, 'latin1')],
  ['not valid UTF-8 JSON', clean.slice(0, -40)],
  ['not valid UTF-8 JSON', ''],
  ['not an Antebook backup', '[]'],
  ['not an Antebook backup', 'null'],
  ['not an Antebook backup', clean.replace('antebook', 'other')],
  ['from a newer version', '{"app":"antebook","schemaVersion":2}'],
  [
    'sessions[3].endAt: must be after the start',
    edited(({ sessions }) => (sessions[3].endAt = sessions[3].startAt)),
  ],
  [
    'sessions[1].startAt: must be a date and time with a time zone',
    edited(({ sessions }) => (sessions[1].startAt = '2027-01-07T19:25:00')),
  ],
  [
    'sessions[1].startAt: must be a date and time',
    edited(({ sessions }) => (sessions[1].startAt = '2026-02-30T19:25:00Z')),
  ],
  [
    'sessions[2].buyInMinor: must be a whole number',
    edited(({ sessions }) => (sessions[2].buyInMinor = 1.5)),
  ],
  [
    'sessions[2].cashOutMinor: is required',
    edited(({ sessions }) => delete sessions[2].cashOutMinor),
  ],
  [
    'sessions[0].pokerVariant: is required',
    edited(({ sessions }) => (sessions[0].pokerVariant = null)),
  ],
  [
    'sessions[2].id: repeats the id of sessions[0]',
    edited(({ sessions }) => (sessions[2].id = sessions[0].id)),
  ],
  [
    'sessions[1].locationId: names no location',
    edited(({ sessions }) => (sessions[1].locationId = 'gone')),
  ],
  [
    'sessions[4].startAt: cannot be more than 1 day in the future',
    edited(({ sessions }) => sessions.push(aSession({ end: NOW + 2 * DAY }))),
  ],
  [
    'runningSession.startAt: cannot be more',
    edited((backup) => (backup.runningSession = aRunningSession({ end: NOW + 2 * DAY }))),
  ],
  ['sessions: must be a list', edited((backup) => delete backup.sessions)],
  [
    'locations[1].name: repeats the name of locations[0]',
    edited(({ locations }) => locations.push(aLocation('CAFÉ 東京'))),
  ],
  ['adjustments: must have exactly one initial', edited(({ adjustments }) => adjustments.pop())],
  [
    'adjustments[1].kind: is a second initial',
    edited(({ adjustments }) => adjustments.push({ ...adjustments[0], id: 'again' })),
  ],
  ['settings.currency: must be an ISO 4217', clean.replace('USD', 'ABC')],
])('refuses a file with "%s"', async (cause, contents) => {
  await expect(read(contents)).rejects.toThrow(cause);
});

test('a file over 50 MB is refused unread', async () => {
  const file = { size: MAX_BACKUP_BYTES + 1, bytes: jest.fn() };
  await expect(readBackup(file, NOW)).rejects.toThrow('over 50 MB');
  expect(file.bytes).not.toHaveBeenCalled();
});

test('a wrong clock does not lock stored data away', async () => {
  const store = await launchStore(await storageHolding(ledger), { now: () => 0 });
  expect(store.current()).toEqual(ledger);
});

test('a mangled backup is refused in plain words, or gives a ledger that opens again', async () => {
  const valueCount = clean.split(':').length;
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '', 0, -1, 1e21, '9999-12-31T23:59:59-12:00'),
  );
  const withValueSwapped = fc.tuple(fc.nat(valueCount), anyValue).map(([at, swapped]) => {
    let seen = -1;
    return mapped((_, value) => (seen++ === at ? swapped : value));
  });
  const withBytesSwapped = fc
    .tuple(fc.nat(clean.length), fc.uint8Array({ minLength: 1, maxLength: 3 }))
    .map(([at, bytes]) => {
      const contents = Buffer.from(clean);
      return Buffer.concat([contents.subarray(0, at), bytes, contents.subarray(at + 1)]);
    });
  await fc.assert(
    fc.asyncProperty(fc.oneof(withValueSwapped, withBytesSwapped), async (contents) => {
      const outcome = await read(contents).catch(({ message }) => message);
      if (typeof outcome === 'string')
        expect(outcome).toMatch(
          /^(This (file|backup) |[\w.[\]]+: (must|is|cannot|names|repeats) )/,
        );
      else
        expect(
          JSON.stringify((await stateAfterRelaunch(await storageHolding(outcome))).ledger),
        ).toBe(JSON.stringify(outcome));
    }),
    { numRuns: 800 },
  );
});
