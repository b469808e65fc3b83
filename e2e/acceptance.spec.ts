import { aLedger, aSession, casino, dailySessions } from '../test/builders';

import { expect, test } from './fixtures';

const RED = 'rgb(255, 123, 112)';
const holdemWin = aSession({ result: 150, hours: 3 });
const slotsLoss = aSession({ ...casino('slots'), result: -100, buyIn: 100 });

test('first launch', async ({ player }) => {
  await player.onboard('1000');
  await player.sees('Balance, $1,000.00');
  await expect(player.text('No sessions yet. Tap + to log your first one.')).toBeVisible();
});

test('a poker cash session', async ({ player }) => {
  await player.onboard();
  await player.logSession({
    choices: ['Poker', 'Cash', "Hold'em"],
    'Buy-in': '200',
    'Cash-out': '350',
    length: '3h',
  });
  await player.sees('Balance, $1,150.00');
  await player.sessionRows.tap();
  await player.sees('Result, +$150.00', 'Hourly rate, $50.00/h', 'ROI, 75.0%');
});

test('a casino loss', async ({ player }) => {
  await player.startWith(aLedger({ sessions: [holdemWin] }));
  await player.logSession({ choices: ['Casino', 'Slots'], 'Buy-in': '100', 'Cash-out': '0' });
  await player.sees('Balance, $1,050.00');
  await player.openTab('Stats');
  await player.sees('Current streak, 0');
});

test('time validation', async ({ player }) => {
  await player.onboard();
  await player.enterSession({ 'Buy-in': '200', 'Cash-out': '350', End: '2027-01-09T18:00' });
  await player.tap('Save');
  await player.seesError('End must be after the start');
  await player.tap('Close');
  await player.confirm('Discard');
  await player.sees('Balance, $1,000.00');
});

test('an edit recomputes', async ({ player }) => {
  await player.startWith(aLedger({ sessions: [holdemWin] }));
  await player.sessionRows.tap();
  await player.tap('Edit');
  await player.fill({ 'Cash-out': '150' });
  await player.confirm('Save');
  await player.sees('Result, −$50.00');
  await player.tap('Back');
  await player.sees('Balance, $950.00');
});

test('delete', async ({ player }) => {
  await player.startWith(aLedger({ sessions: [holdemWin, slotsLoss] }));
  await player.openTab('Stats');
  await player.sees('Net profit, +$50.00');
  await player.openTab('History');
  await player.tap(/^Slots/);
  await player.tap('Delete');
  await player.confirm('Delete');
  await expect(player.sessionRows).toHaveCount(1);
  await player.openTab('Stats');
  await player.sees('Net profit, +$150.00', 'Sessions played, 1', 'Biggest loss, —');
  await expect(player.text('Log at least 2 sessions to see trends')).toBeVisible();
});

test('a History filter', async ({ player }) => {
  await player.startWith(
    aLedger({ sessions: [holdemWin, slotsLoss, ...dailySessions([40, -15], casino('roulette'))] }),
  );
  await player.openTab('History');
  await player.tap('Game');
  await player.choose('Casino');
  await player.choose('Roulette');
  await player.confirm('Done');
  await expect(player.sessionRows).toHaveText([/Roulette/, /Roulette/]);
  await player.sees('Summary, 2 sessions · 4.0 h · $6.25/h, +$25.00');

  await player.tap('Venue');
  await player.choose('Online');
  await player.confirm('Done');
  await expect(player.text('No sessions match these filters')).toBeVisible();
  await player.tap('Clear filters');
  await expect(player.sessionRows).toHaveCount(4);
});

test('the daily limit warning', async ({ player }) => {
  await player.startWith(aLedger({ sessions: [aSession({ result: -80 })] }));
  await player.tap(/^Loss limits/);
  await player.find('switch', 'Daily loss limit').tap();
  await player.fill({ 'Daily loss limit': '100' });
  await player.tap('Save');
  await expect(player.text('Near limit · $80.00 of $100.00')).toBeVisible();

  await player.enterSession({ 'Cash-out': '150' });
  await player.tap('Save');
  await expect(player.text('Daily loss limit exceeded by $30.00')).toBeVisible();
  await player.confirm('Save anyway');
  await player.sees('Balance, $870.00');
  await expect(player.find('progressbar', 'Daily loss limit').locator('div')).toHaveCSS(
    'background-color',
    RED,
  );
});

test('a winning streak', async ({ player }) => {
  await player.startWith(aLedger({ sessions: dailySessions([10, 20, 30, -5, 40]) }));
  await player.openTab('Stats');
  await player.sees('Longest streak, 3 wins', 'Current streak, 1 win');
});

test('the chart tooltip follows a finger, stays, and opens its session', async ({ player }) => {
  await player.startWith(aLedger({ sessions: dailySessions([100, -30, 50, 20, -200]) }));
  await player.openTab('Stats');
  const chart = await player.chart.boundingBox();
  const finger = await player.touch({ x: chart.x + 80, y: chart.y + 10 });
  for (const [share, reading] of [
    [0, "Jan 4, 2027, 1/2 Hold'em, +$100.00, running total +$100.00"],
    [0.45, "Jan 6, 2027, 1/2 Hold'em, +$50.00, running total +$120.00"],
    [1, "Jan 8, 2027, 1/2 Hold'em, −$200.00, running total −$60.00"],
  ]) {
    await finger.moveTo({ x: chart.x + share * chart.width });
    await expect(player.tooltip).toHaveAccessibleName(`Open session: ${reading}`);
    await expect(player.tooltip).toBeInViewport({ ratio: 1 });
    const { y, height } = await player.tooltip.boundingBox();
    expect(y + height).toBeLessThanOrEqual(chart.y);
  }
  await finger.lift();
  await player.tooltip.tap();
  await player.sees('Result, −$200.00');
});

test('persistence', async ({ player, page, context }) => {
  await player.onboard();

  await player.logSession({ 'Buy-in': '200', 'Cash-out': '350' });
  await player.openTab('Settings');
  await player.choose('Light');
  await expect(player.find('radio', 'Light')).toBeChecked();

  // The app's own files come from disk, as they do on a phone.
  await context.setOffline(true);
  await page.route('**', (route) => {
    const file = new URL(route.request().url()).pathname.slice(1) || 'index.html';
    return route.fulfill({ path: `dist/${file}` });
  });
  await page.goto('/');
  await player.sees('Balance, $1,150.00');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});

test('an export and import round trip', async ({ player, page }) => {
  await player.startWith(
    aLedger({ settings: { theme: 'light' }, sessions: [holdemWin, slotsLoss] }),
  );
  await player.openTab('Settings');
  const { name, text } = await player.exportBackup();
  expect(name).toBe('antebook-2027-01-09.json');

  await player.erase();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await player.pickBackup(text);
  await player.confirm('Replace');
  await player.sees('Balance, $1,050.00');
  await expect(player.sessionRows).toHaveCount(2);
});
