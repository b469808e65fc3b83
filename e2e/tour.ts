import {
  aBackup,
  aLedger,
  aLocation,
  aRunningSession,
  aSession,
  casino,
  dailySessions,
  tournament,
} from '../test/builders';

import { damageStoredSessions, fillStorage } from './faults';

const longName = aLocation('The Grand Riverside Hotel, Resort and Casino by the Old Quay');
const there = { locationId: longName.id };

/** The largest amounts and the longest texts that the app accepts. */
const extremes = {
  starting: 100_000_000,
  limits: { daily: 100, weekly: 100_000_000, monthly: 90_000_000, hours: 4, floor: 100_000_000 },
  locations: [longName, aLocation('Felt Online', 'online')],
  runningSession: aRunningSession({ ...there, hours: 3.5 }),
  sessions: [
    ...dailySessions(Array(16).fill([120, -80]).flat(), there),
    aSession({ ...tournament(), result: 9_999_999.99, finishPosition: 1, fieldSize: 10_112 }),
    aSession({
      ...casino('other', 'Three Card Poker'),
      ...there,
      result: -100_000_000,
      notes: 'A very long night. '.repeat(27).slice(0, 500),
    }),
  ],
};

/** These call `look` on each screen, sheet and dialog, apart from the crash screen and progress. */
export const TOURS = {
  async 'first launch'(player, look, theme) {
    await player.page.goto('/');
    await player.tap('Get started');
    await look('onboarding');
    await player.openSheet('Currency');
    await look('currencies');
    await player.confirm('Close');
    await player.startWith(aLedger({ settings: { theme } }));
    for (const tab of ['Dashboard', 'History', 'Stats']) {
      await player.openTab(tab);
      await look(`empty ${tab}`);
    }
    await player.enterSession({ choices: ['Casino', 'Other'], 'Buy-in': '1.234' });
    await player.tap('Save');
    await look('form errors');
  },

  async sessions(player, look, theme) {
    await player.startWith(aLedger({ ...extremes, settings: { theme } }));
    await look('Dashboard');
    await player.tap('Rebuy');
    await look('rebuy');
    await player.confirm('Go back');
    await player.enterSession({ 'Cash-out': '0', length: '5h' });
    await look('sheet');
    await player.tap('Save');
    await look('limit dialog');
    await fillStorage(player.page);
    await player.tap('Save anyway');
    await look('failed save');
    await player.tap('Close');
    await look('discard');
    await player.confirm('Discard');
    await player.tap(/^Three Card Poker/);
    await look('session');
    await player.tap('Delete');
    await look('delete');
  },

  async figures(player, look, theme) {
    await player.startWith(aLedger({ ...extremes, settings: { theme } }));
    await player.openTab('Stats');
    await player.tap(/^Sat, Jan 9/);
    await player.chart.press('End');
    await look('Stats');
    await player.tap(/^Hourly rate/);
    await look('explanation');
    await player.confirm('Done');
    await player.openTab('History');
    await player.choose('Custom');
    for (const [menu, choice] of [
      ['Game', 'Casino'],
      ['Venue', 'Live'],
      ['Location', longName.name],
    ]) {
      await player.tap(menu);
      await player.choose(choice);
      await look(`${menu} filter`);
      await player.confirm('Done');
    }
    await look('History');
  },

  async settings(player, look, theme) {
    await player.startWith(aLedger({ ...extremes, settings: { theme } }));
    await player.tap('Adjustments');
    await look('adjustments');
    await player.openSheet(/^Add a deposit/);
    await look('adjustment');
    await player.confirm('Close');
    await player.tap('Back');
    await player.openTab('Settings');
    await look('Settings');
    await player.tap(/^Limits/);
    await look('limits');
    await player.tap('Back');
    await player.tap(/^Locations/);
    await look('locations');
    await player.tap(/^The Grand/);
    await look('location');
  },

  async data(player, look, theme) {
    await player.startWith(aLedger({ ...extremes, settings: { theme } }));
    await player.openTab('Settings');
    for (const [name, open, close] of [
      ['week start', () => player.tap(/^Week starts/), 'Cancel'],
      ['erase', () => player.tap('Erase all data'), 'Cancel'],
      ['import', () => player.pickBackup(JSON.stringify(aBackup())), 'Cancel'],
      ['refused import', () => player.pickBackup('{'), 'Close'],
    ]) {
      await open();
      await player.button(close).waitFor();
      await look(name);
      await player.confirm(close);
    }
    await player.openSheet(/^Currency/);
    await player.choose('AED · UAE Dirham');
    await player.button('Change').waitFor();
    await look('currency change');
    await damageStoredSessions(player.page);
    await player.page.reload();
    await player.button('Try again').waitFor();
    await look('recovery');
  },
};
