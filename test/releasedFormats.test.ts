// The fixtures are what a release wrote. Never change them: add a folder for each new format.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@/features/backup/logic/readBackup';
import { bankrollOf } from '@/features/ledger/logic/bankroll';
import { findCurrency } from '@/money/currencies';

import { NOW } from './builders';
import { aFile, stateAfterRelaunch } from './services';

const fixture = (name) => readFileSync(join(__dirname, 'fixtures/format-1', name));

test('every currency that format 1 offered is still known', () => {
  const codes = String(fixture('currencies.txt')).trim().split(/\s+/);
  expect(codes.filter((code) => !findCurrency(code))).toEqual([]);
});

test.each([
  [
    'a stored ledger',
    async () =>
      (await stateAfterRelaunch({ values: Object.entries(JSON.parse(fixture('storage.json'))) }))
        .ledger,
  ],
  ['a backup', () => readBackup(aFile(fixture('backup.json')), NOW)],
])('%s of format 1 opens whole', async (_name, open) => {
  const { app, schemaVersion, exportedAt, ...records } = JSON.parse(fixture('backup.json'));
  const ledger = await open();
  expect(ledger).toEqual(records);
  expect(bankrollOf(ledger).balanceMinor).toBe(121275);
});
