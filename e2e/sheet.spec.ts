import { aLedger, aLocation, aSession, dailySessions } from '../test/builders';

import { expect, test } from './fixtures';

const regular = aLedger({ sessions: dailySessions([0]) });

test('Enter saves, and a double tap saves once', async ({ player, page }) => {
  await player.startWith(regular);
  await player.enterSession({ 'Cash-out': '212,50' });
  await page.keyboard.press('Enter');
  await player.seesNoDialog();
  await expect(player.button('New session')).toBeFocused();

  await player.enterSession({ 'Cash-out': '300' });
  await player.button('Save').dblclick();
  await player.seesNoDialog();
  await page.reload();
  await player.sees('Balance, $1,112.50');
});

test('every way out of a changed form asks first', async ({ player, page }) => {
  await player.startWith(regular);
  await player.openTab('History');
  await player.openSheet();
  await page.keyboard.press('Escape');
  await player.seesNoDialog();

  await player.enterSession({ 'Cash-out': '5' });
  for (const leave of [
    () => page.keyboard.press('Escape'),
    () => player.tap('Close'),
    () => player.goBack(),
    () => page.touchscreen.tap(195, 2),
  ]) {
    await leave();
    await player.tap('Keep editing');
    await expect(player.field('Cash-out')).toHaveValue('5');
  }
});

test("a usual game's chip brings its buy-in, unless one was typed", async ({ player }) => {
  await player.startWith(
    aLedger({ sessions: [...dailySessions([0], { stakes: '2/5', buyIn: 500 }), aSession()] }),
  );
  await player.openSheet();
  for (const [chip, buyIn] of [
    [/^2\/5/, '500'],
    [/^1\/2/, '200'],
  ]) {
    await player.tap(chip);
    await expect(player.field('Buy-in')).toHaveValue(buyIn);
  }
  await player.field('Buy-in').tap();
  await player.page.keyboard.type('350');
  await player.tap(/^2\/5/);
  await expect(player.field('Stakes')).toHaveValue('2/5');
  await expect(player.field('Buy-in')).toHaveValue('350');
});

test('rebuys add the first buy-in each time', async ({ player }) => {
  await player.startWith(regular);
  await player.openSheet();
  for (const chip of ['+$200 rebuy', '+$200 rebuy', 'Busted']) await player.tap(chip);
  await player.sees('Result, −$600.00');
});

test("the browser's date field carries the end along, by picker or by keys", async ({
  player,
  page,
}) => {
  await player.startWith(regular);
  await player.enterSession({ 'Cash-out': '1', Start: '2027-01-08T19:25' });
  await expect(player.text('Yesterday, 9:25 PM')).toBeVisible();

  await player.button('Busted').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.type('0105');
  await expect(player.field('End')).toHaveValue('2027-01-05T21:25');

  await page.keyboard.press('Backspace');
  await player.tap('Save');
  await player.seesError('Start is required');
});

test('the first error scrolls into view and takes the focus', async ({ player, page }) => {
  await page.setViewportSize({ width: 390, height: 540 });
  await player.startWith(regular);
  await player.enterSession({ choices: ['Casino', 'Other'], 'Cash-out': '0' });
  await player.tap('Save');
  await player.seesError('Game name is required');
  await expect(player.field('Game name')).toBeFocused();
});

test('a suggested location sets its venue mode', async ({ player }) => {
  await player.startWith(
    aLedger({ locations: [aLocation('Riverside'), aLocation('Café Élan', 'online')] }),
  );
  await player.enterSession({ Location: 'ELAN' });
  await expect(player.button('Riverside')).toBeHidden();
  await player.tap('Café Élan');
  await expect(player.field('Location')).toHaveValue('Café Élan');
  await expect(player.find('radio', 'Online')).toBeChecked();
});

test('limits speak while typing, in one dialog, in the toast and on the Dashboard', async ({
  player,
}) => {
  await player.startWith(
    aLedger({ limits: { daily: 100, weekly: 150, hours: 4, floor: 850 }, sessions: [aSession()] }),
  );
  await player.enterSession({ 'Cash-out': '0', length: '5h' });
  await expect(player.text('$100.00 over your daily loss limit')).toBeVisible();
  await player.tap('Save');
  await expect(player.text(/(exceeded|crossed) by/)).toHaveText([
    'Daily loss limit exceeded by $100.00',
    'Weekly loss limit exceeded by $50.00',
    'Session length limit exceeded by 1h',
    'Stop-loss floor crossed by $50.00',
  ]);
  await player.tap('Go back');
  await player.tap('1h');
  await player.fill({ 'Cash-out': '115' });
  await player.tap('Save');
  await expect(
    player.text(
      'Session saved. Near your daily loss limit: $85.00 of $100.00 · near your stop-loss limit.',
    ),
  ).toBeVisible();

  await player.enterSession({ 'Cash-out': '100' });
  await player.tap('Save');
  await player.confirm('Save anyway');
  await player.seesError('Your balance is $35.00 below your stop-loss floor of $850.00.');
});

test('a session can be deleted from its sheet', async ({ player }) => {
  await player.startWith(regular);
  await player.sessionRows.tap();
  await player.tap('Edit');
  await player.dialog.getByRole('button', { name: 'Delete' }).tap();
  await player.confirm('Delete');
  await expect(player.text('No sessions yet.')).toBeVisible();
});
