import { aLedger, aLocation, dailySessions } from '../test/builders';

import { expect, test } from './fixtures';

test('adjustments are added, edited and deleted', async ({ player }) => {
  await player.onboard();
  await player.tap('Adjustments');
  await player.openSheet('Add a deposit or withdrawal');
  await player.choose('Withdrawal');
  await player.fill({ Amount: '0' });
  await player.tap('Save');
  await player.seesError('Amount must be above 0');
  await player.fill({ Amount: '1,200', Note: 'Rent' });
  await player.confirm('Save');
  await player.sees('Balance, −$200.00');

  await player.openSheet(/^Starting bankroll/);
  await expect(player.button('Delete')).toBeHidden();
  await player.fill({ Amount: '1500' });
  await player.confirm('Save');
  await player.openSheet('Withdrawal, −$1,200.00, Today · Rent');
  await player.tap('Delete');
  await player.confirm('Delete');
  await player.sees('Balance, $1,500.00');
});

test('a location is renamed, and deleted out of the filter', async ({ player }) => {
  const [club, boat] = [aLocation('Club'), aLocation('Boat')];
  await player.startWith(
    aLedger({ locations: [club, boat], sessions: dailySessions([1, 2], { locationId: club.id }) }),
  );
  await player.openTab('History');
  await player.tap('Location');
  await player.choose('Club');
  await player.confirm('Done');

  await player.openTab('Settings');
  await player.tap(/^Locations/);
  await player.tap('Club, 2 sessions');
  await player.fill({ Name: 'BOAT' });
  await player.tap('Save');
  await player.seesError('Name is already used by “Boat”');
  await player.fill({ Name: '<b>__proto__</b> 🎰 نادي' });
  await player.confirm('Save');
  await player.text('<b>__proto__</b> 🎰 نادي').tap();
  await player.tap('Delete');
  await expect(player.dialog).toContainText('2 sessions');
  await player.confirm('Delete');

  await player.tap('Back');
  await player.openTab('History');
  await expect(player.sessionRows).toHaveCount(2);
});

test('changing currency keeps face values, and the week start moves the weekly limit', async ({
  player,
}) => {
  await player.startWith(aLedger({ limits: { weekly: 100 }, sessions: dailySessions([-80]) }));
  await player.openTab('Settings');
  await player.openSheet(/^Currency/);
  await player.fill({ Search: 'japan' });
  await player.choose('JPY · Yen');
  await expect(player.dialog).toContainText('$920.00 becomes ¥920.');
  await player.confirm('Change');
  await player.tap(/^Week starts on/);
  await player.choose('Saturday');
  await player.openTab('Dashboard');
  await player.sees('Balance, ¥920');
  await expect(player.text('¥0 of ¥100')).toBeVisible();
});

test('System follows the device', async ({ player, page }) => {
  await player.startWith(aLedger({ settings: { theme: 'system' } }));
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  }
});

test("Back and reload keep one's place, and changed limits are not dropped unasked", async ({
  player,
  page,
}) => {
  await player.onboard();
  await player.openTab('Settings');
  await player.tap(/^Limits/);
  await expect(page).toHaveURL(/limits/);
  await page.reload();
  await expect(page).toHaveTitle('Limits · Antebook');
  await page.goBack();
  await expect(player.find('heading', 'Settings')).toBeVisible();

  await player.tap(/^Limits/);
  await player.find('switch', 'Stop-loss floor').tap();
  await page.goBack();
  await player.confirm('Keep editing');
  await player.tap('Back');
  await player.confirm('Discard');
  await player.sees('Limits, None set');
});

for (const { locale, timezoneId, typed, shown, weekStart } of [
  {
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    typed: '1.250,5',
    shown: '1.250,50 €',
    weekStart: 'Montag',
  },
  {
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    typed: '１００，０００円',
    shown: '￥100,000',
    weekStart: '日曜日',
  },
]) {
  test.describe(locale, () => {
    test.use({ locale, timezoneId });

    test('the currency, amounts and week follow the device', async ({ player }) => {
      await player.onboard(typed);
      await player.sees(`Balance, ${shown}`);
      await player.openTab('Settings');
      await player.sees(`Week starts on, ${weekStart}`);
    });
  });
}
