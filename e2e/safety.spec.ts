import { aBackup, aLedger, dailySessions } from '../test/builders';

import { damageStoredSessions, fillStorage } from './faults';
import { expect, test } from './fixtures';
import { Player } from './Player';

const ledger = aLedger({ sessions: dailySessions([10, 20]) });
const stored = (page) => page.evaluate(() => ({ ...localStorage }));

test('full storage is reported, and the form keeps its contents', async ({ player, page }) => {
  await player.startWith(ledger);
  const makeRoom = await fillStorage(page);
  await player.enterSession({ 'Cash-out': '300', Notes: 'Keep me' });
  await player.tap('Save');
  await player.seesError("Couldn't save; try again");
  await expect(player.field('Notes')).toHaveValue('Keep me');
  await makeRoom();
  await player.confirm('Save');
  await player.sees('Balance, $1,130.00');
});

test('two tabs saving at once keep both sessions', async ({ player, context }) => {
  await player.startWith(ledger);
  const other = new Player(await context.newPage());
  await other.page.goto('/');
  await player.enterSession({ 'Cash-out': '300' });
  await other.enterSession({ 'Cash-out': '201' });
  await Promise.all([player.confirm('Save'), other.confirm('Save')]);
  await player.sees('Balance, $1,131.00');
  await other.sees('Balance, $1,131.00');
});

test('a bad backup is refused by its record, and a good one says what it replaces', async ({
  player,
  page,
}) => {
  await player.startWith(ledger);
  const before = await stored(page);
  await player.openTab('Settings');
  const backup = aBackup(
    aLedger({ settings: { currency: 'EUR' }, sessions: dailySessions([1, 2, 3]) }),
  );

  await player.pickBackup(JSON.stringify(backup).replace('20200', '-1'));
  await player.seesError('sessions[1].cashOutMinor: cannot be negative');
  await player.confirm('Close');
  await player.pickBackup(`\ufeff${JSON.stringify(backup)}`, 'copy (1).txt');
  await expect(player.dialog).toContainText(
    /2 sessions · balance \$1,030.00.*3 sessions · balance €1,006.00/,
  );
  await player.confirm('Cancel');
  expect(await stored(page)).toEqual(before);
});

test('damaged data opens the recovery screen, which exports it and takes a backup', async ({
  player,
  page,
}) => {
  await player.startWith(ledger);
  await damageStoredSessions(page);
  const damaged = await stored(page);
  await page.reload();
  await player.tap('Try again');
  const { text } = await player.exportBackup('Export what is stored');
  expect(JSON.parse(text).stored).toEqual(damaged);
  expect(await stored(page)).toEqual(damaged);

  await player.pickBackup(JSON.stringify(aBackup(ledger)));
  await player.confirm('Replace');
  await player.sees('Balance, $1,030.00');
});

test('History draws only the rows in view, and keeps its place under a session', async ({
  player,
  page,
}) => {
  await player.startWith(aLedger({ sessions: dailySessions([77, ...Array(2999).fill(1)]) }));
  await player.openTab('History');
  await player.sessionRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1e6);
    await expect(player.button(/\+\$77.00/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await player.tap(/\+\$77.00/);
  await player.sees('Result, +$77.00');
  expect(await page.locator('button').count()).toBeLessThan(100);
  await player.tap('Back');
  await expect(player.button(/\+\$77.00/)).toBeInViewport();
  expect(await page.locator('button').count()).toBeLessThan(100);
});

test('the release holds no sample data or stand-in', async ({ player, page }) => {
  await player.onboard();
  const bundle = await (
    await page.request.get(await page.locator('script[src]').getAttribute('src'))
  ).text();
  expect(
    ['Starting bankroll', 'Riverside Casino', 'failNextWrite'].map((text) => bundle.includes(text)),
  ).toEqual([true, false, false]);
});
