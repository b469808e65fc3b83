import { aLedger, aLocation, aRunningSession, aSession, casino, DAY, NOW } from '../test/builders';

import { expect, test } from './fixtures';

const riverside = aLocation('Riverside Casino');
const played = (daysAgo, fields) =>
  aSession({ locationId: riverside.id, end: NOW - daysAgo * DAY, ...fields });
const regular = aLedger({
  locations: [riverside],
  sessions: [
    played(4, { ...casino('blackjack'), buyIn: 100 }),
    played(3),
    played(2),
    played(1, { buyIn: 600 }),
  ],
});

// What is left of the screen above a keypad.
test.use({ viewport: { width: 390, height: 540 } });

/** Touches the screen where the control is, so that nothing can scroll it into view first. */
async function touch(player, name) {
  const control = player.button(name);
  let last;
  const spot = () => [last.x + 22, last.y + last.height / 2];
  const isUnderFinger = (element, at) => element.contains(document.elementFromPoint(...at));
  await expect(async () => {
    const [before, now] = [last, (last = await control.boundingBox())];
    expect(now).toEqual(before);
    await expect(control).toBeInViewport({ ratio: 0.5, timeout: 1 });
    // The guard against double taps stays up a moment after the sheet has stopped.
    expect(await control.evaluate(isUnderFinger, spot())).toBe(true);
  }).toPass({ intervals: [150], timeout: 15_000 });
  await player.page.touchscreen.tap(...spot());
}

const JOBS = [
  {
    job: 'the same game as last time',
    tab: 'Dashboard',
    typed: '350',
    taps: ['Save'],
    row: "1/2 Hold'em, +$150.00, Today · Riverside Casino, 2h",
  },
  {
    job: 'the same, of another length',
    tab: 'History',
    typed: '350',
    taps: ['5h', 'Save'],
    row: "1/2 Hold'em, +$150.00, Today · Riverside Casino, 5h",
  },
  {
    job: 'the same, busted',
    tab: 'Stats',
    typed: '',
    taps: ['Busted', 'Save'],
    row: "1/2 Hold'em, −$200.00, Today · Riverside Casino, 2h",
  },
  {
    job: 'another usual game',
    tab: 'Settings',
    typed: '60',
    taps: ['Blackjack · Riverside Casino', 'Save'],
    row: 'Blackjack, −$40.00, Today · Riverside Casino, 2h',
  },
];

for (const { job, tab, typed, taps, row } of JOBS) {
  test(`${job} takes ${taps.length + 1} taps`, async ({ player, page }) => {
    await player.startWith(regular);
    await player.openTab(tab);

    await touch(player, 'New session');
    for (const chip of taps.slice(0, -1)) await touch(player, chip);
    await expect(player.field('Cash-out')).toBeFocused();
    await page.keyboard.type(typed);
    await touch(player, taps.at(-1));

    await expect(player.text('Session saved')).toBeVisible();
    await player.openTab('Dashboard');
    await player.sees(row);
  });
}

test('starting the usual game takes 3 taps', async ({ player }) => {
  await player.startWith(regular);
  for (const name of ['New session', 'Playing now', 'Start session']) await touch(player, name);
  await expect(player.text('In for $200.00 · since 9:25 PM')).toBeVisible();
});

test('a rebuy takes 2 taps', async ({ player }) => {
  await player.startWith({ ...regular, runningSession: aRunningSession() });
  for (const name of ['Rebuy', 'Add rebuy']) await touch(player, name);
  await expect(player.text(/^In for \$400.00/)).toBeVisible();
});
