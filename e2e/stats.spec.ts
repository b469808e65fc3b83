import { aLedger, aLocation, aSession, casino, dailySessions } from '../test/builders';

import { expect, test } from './fixtures';

async function openStats(player, ledger) {
  await player.startWith(aLedger(ledger));
  await player.openTab('Stats');
  await expect(player.find('heading', 'Calendar')).toBeVisible();
}

test('the chart answers a press, the mouse and the keys, and lets the page scroll', async ({
  player,
  page,
}) => {
  await openStats(player, { sessions: dailySessions([100, -30, 50]) });
  const chart = await player.chart.boundingBox();

  const press = await player.touch({ x: chart.x + 2, y: chart.y + 50 });
  await expect(player.tooltip).toContainText('Total +$100.00');
  await press.lift();
  await page.mouse.move(chart.x + chart.width - 5, chart.y + 50);
  await expect(player.tooltip).toContainText('Total +$120.00');
  await player.chart.press('ArrowLeft');
  await expect(player.chart).toHaveAttribute('aria-valuetext', /running total \+\$70.00/);
  await player.choose('By hours');
  await expect(player.chart).toContainText('6h');

  const swipe = await player.touch({ x: chart.x + 2, y: chart.y + 150 });
  await swipe.moveTo({ y: chart.y - 100 });
  await swipe.lift();
  await expect.poll(async () => (await player.chart.boundingBox()).y).toBeLessThan(chart.y - 100);
});

test('a row filters to itself, Clear leads back, and long tables expand', async ({ player }) => {
  const locations = [...'ABCDEFGHI'].map((letter) => aLocation(`Club ${letter}`));
  await openStats(player, {
    locations,
    sessions: locations.map(({ id }, index) => aSession({ locationId: id, result: 9 - index })),
  });
  await expect(player.button(/^Club I/)).toBeHidden();
  await player.tap('Show 2 more');
  await player.tap(/^Club I/);
  await expect(player.button('Net profit, +$1.00')).toBeInViewport();
  await player.tap('Clear filters');
  await player.tap('Net profit, +$45.00');
  await expect(player.dialog).toContainText('Everything you cashed out');
});

test('a day of the calendar shows its sessions', async ({ player }) => {
  await openStats(player, { sessions: dailySessions([-40, 1, 1, 1, 1, 1, 1, 1, 1]) });
  await expect(player.text('needs 21 more cash poker sessions')).toBeVisible();
  await expect(player.text('8 days played · +$8.00')).toBeVisible();
  await player.tap('Earlier month');
  await player.tap('Thu, Dec 31, 2026, −$40.00, 1 session');
  await player.sessionRows.tap();
  await player.sees('Result, −$40.00');
});

test('thirty cash games give a likely range and bb/h', async ({ player }) => {
  await openStats(player, { sessions: dailySessions(Array(15).fill([120, -80]).flat()) });
  await player.sees(
    'Likely range, −$8.57/h to $28.57/h',
    'Hourly standard deviation, $71.92',
    /^1\/2, .*5.0 bb\/h$/,
  );
  await expect(player.text('Too early to tell')).toBeVisible();
});

test('a slots player sees no poker terms', async ({ player }) => {
  await openStats(player, { sessions: dailySessions([-20, -30], casino('slots')) });
  await player.choose('Weekday');
  await player.sees(/^Friday, −\$30.00/);
  await expect(player.text(/poker|stakes|skill|tournament|bb\/h/i)).toHaveCount(0);
});
