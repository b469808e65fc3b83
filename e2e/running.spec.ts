import { aLedger, aRunningSession, HOUR, NOW } from '../test/builders';

import { expect, test } from './fixtures';

const SHIELD_WIDTH = 48;

test('a running session keeps time across a relaunch, warns on length, and is cashed out', async ({
  player,
  page,
}) => {
  await player.startWith(
    aLedger({ limits: { hours: 4 }, runningSession: aRunningSession({ hours: 2 }) }),
  );
  await page.clock.fastForward('01:20:00');
  await expect(player.text(/Near limit · 3h 2\dm of 4h/)).toBeVisible();

  await player.logSession({ 'Buy-in': '10', 'Cash-out': '30' });
  await player.openTab('Stats');
  await page.reload();
  await player.sees('Net profit, +$20.00');
  await page.clock.fastForward('01:00:00');
  await player.tap(/^Playing now.*Over limit/);

  await player.openSheet('Cash out');
  await page.keyboard.type('250');
  await player.tap('Save');
  await player.confirm('Save anyway');
  await player.sees('Balance, $1,070.00');
  await expect(player.text('Playing now')).toBeHidden();
});

test('a rebuy that puts a limit at risk asks first, and never blocks', async ({ player }) => {
  await player.startWith(aLedger({ limits: { daily: 300 }, runningSession: aRunningSession() }));
  const risk = player.text(
    'Losing what you are in for would put you $100.00 over your daily loss limit.',
  );
  await player.tap('Rebuy');
  await expect(risk).toBeVisible();
  await player.confirm('Go back');
  await expect(risk).toBeHidden();
  await player.tap('Rebuy');
  await player.confirm('Rebuy anyway');
  await expect(risk).toBeVisible();
});

test('a double tap does not press what a dialog brings under the finger, or leaves there', async ({
  player,
  page,
}) => {
  await player.startWith(aLedger({ runningSession: aRunningSession() }));
  await page.clock.pauseAt(NOW + HOUR);
  for (const name of ['Rebuy', 'Add rebuy']) {
    const { x, y } = await player.button(name).boundingBox();
    const spot = [x + 30, y + 20];
    const widthUnderFinger = () =>
      page.evaluate((at) => document.elementFromPoint(...at).clientWidth, spot);
    await page.touchscreen.tap(...spot);
    await expect.poll(widthUnderFinger).toBe(SHIELD_WIDTH);
    await page.touchscreen.tap(...spot);
    await page.clock.runFor(500);
    await expect.poll(widthUnderFinger).not.toBe(SHIELD_WIDTH);
  }
  await expect(player.text(/^In for \$400.00/)).toBeVisible();
});

test('a running session can be corrected and discarded', async ({ player }) => {
  await player.startWith(aLedger({ runningSession: aRunningSession() }));
  await player.tap('Edit or discard');
  await player.fill({ 'Buy-in': '150' });
  await player.confirm('Save');
  await expect(player.text('In for $150.00')).toBeVisible();
  await player.tap('Edit or discard');
  await player.tap('Discard');
  await player.confirm('Discard');
  await expect(player.text('Playing now')).toBeHidden();
});

test('one left running past 72 hours asks for its real end', async ({ player }) => {
  await player.startWith(aLedger({ runningSession: aRunningSession({ hours: 96 }) }));
  await player.openSheet('Cash out');
  await expect(player.text('When did it really end?')).toBeVisible();
  await player.tap('Busted');
  await player.tap('Save');
  await player.seesError('End is required');
  await player.tap('4h');
  await player.confirm('Save');
  await player.sees("1/2 Hold'em, −$200.00, Jan 5 – Jan 6 · Live, 4h");
});
