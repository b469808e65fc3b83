import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Svg } from 'react-native-svg';

import { aLedger, aRunningSession, aSession, casino, dailySessions } from '@test/builders';
import { fill, press, pressAndroidBack, reads, renderApp, sees, settle } from '@test/renderApp';
import { aFile, stateAfterRelaunch, storageHolding } from '@test/services';

import * as historyLogic from './features/history/logic/historyRows';

test('onboard, log, edit and delete', async () => {
  const { haptics } = await renderApp();
  await fill({ 'Starting bankroll': '1000' });
  await press('Get started');
  sees('Balance, $1,000.00');
  reads('No sessions yet. Tap + to log your first one.');

  await press('New session');
  await fill({ 'Buy-in': '200', 'Cash-out': '350' });
  await press('3h');
  await press('Save');
  sees('Balance, $1,150.00');
  reads('Session saved');
  expect(haptics.saved).toHaveBeenCalledTimes(1);

  await press(/^Hold'em cash/);
  sees('Result, +$150.00', 'Hourly rate, $50.00/h', 'ROI, 75.0%');
  await press('Edit');
  await fill({ 'Cash-out': '150' });
  await press('Save');
  sees('Result, −$50.00');

  await press('Delete');
  await press('Delete');
  sees('Balance, $1,000.00');
});

test('a limit warns with the stronger haptic, and a failed write keeps the form', async () => {
  const { haptics, storage } = await renderApp(
    aLedger({ limits: { daily: 100 }, sessions: [aSession({ result: -80 })] }),
  );
  await press('New session');
  await fill({ 'Cash-out': '150' });
  reads('$30.00 over your daily loss limit');
  await press('Save');
  reads('Daily loss limit exceeded by $30.00');
  expect(haptics.warned).toHaveBeenCalledTimes(1);

  storage.failNextWrite();
  await press('Save anyway');
  reads("Couldn't save; try again");
  expect(screen.getByLabelText('Cash-out')).toHaveDisplayValue('150');
  expect(haptics.saved).not.toHaveBeenCalled();

  await press('Save');
  await press('Save anyway');
  sees('Balance, $870.00');
  reads('Over limit · $130.00 of $100.00');
});

test('the sheet has the right keypad, announces errors, and asks before the back button discards', async () => {
  await renderApp(aLedger({ sessions: dailySessions([5]) }));
  await press('New session');
  expect(screen.getByLabelText('Cash-out').props).toMatchObject({
    keyboardType: 'decimal-pad',
    returnKeyType: 'next',
  });
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Cash-out is required');

  await fill({ 'Cash-out': '9' });
  expect(screen.queryByText('Cash-out is required')).toBeNull();
  await pressAndroidBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Cash-out')).toHaveDisplayValue('9');
  await pressAndroidBack();
  await press('Discard');
  expect(screen.queryByLabelText('Cash-out')).toBeNull();
});

test('a running session takes a rebuy and is cashed out', async () => {
  const { storage } = await renderApp(aLedger({ runningSession: aRunningSession() }));
  await press('Rebuy');
  await press('Add rebuy');
  sees('Balance, $1,000.00');
  await press('Cash out');
  await fill({ 'Cash-out': '500' });
  await press('Save');
  sees('Balance, $1,100.00');
  expect((await stateAfterRelaunch(storage)).ledger.runningSession).toBeNull();
});

test('History and Stats share one filter', async () => {
  await renderApp(
    aLedger({
      sessions: [...dailySessions([10, 20]), ...dailySessions([-5, -7], casino('roulette'))],
    }),
  );
  await press('History');
  await press('Game');
  await press('Casino');
  await press('Done');
  sees('Summary, 2 sessions · 4.0 h · −$3.00/h, −$12.00');
  await press('Stats');
  sees('Net profit, −$12.00', /^Roulette, Most profitable, −\$12.00, .*smallest loss/);
  await press('Clear filters');
  sees('Net profit, +$18.00');
});

test('the chart follows a drag and a screen reader without redrawing', async () => {
  await renderApp(aLedger({ sessions: dailySessions([100, -30, 50]) }));
  const chart = screen.getByLabelText(/^Profit trend: \+\$120.00 over 3 sessions/);
  const drawn = screen.UNSAFE_getByType(GestureHandlerRootView).findByType(Svg).props;

  act(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 300 }, { x: 300 }, { x: 0 }]),
  );
  sees("Open session: Jan 6, 2027, 1/2 Hold'em, +$100.00, running total +$100.00");
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: /running total \+\$70.00/ });
  expect(screen.UNSAFE_getByType(Svg).props).toBe(drawn);

  await press(/^Open session/);
  sees('Result, −$30.00');
});

describe('today moves on', () => {
  const lastNight = aLedger({
    limits: { daily: 100, monthly: 500 },
    sessions: [aSession({ result: -90, end: '2026-12-31T22:00' })],
  });

  test.each([
    ['at midnight', () => jest.advanceTimersByTime(60_000)],
    [
      'on returning to the foreground',
      () =>
        AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change')[1]('active'),
    ],
  ])('%s', async (_name, wake) => {
    let now = Date.parse('2026-12-31T23:59');
    await renderApp(lastNight, { now: () => now });
    reads('This month −$90.00 · 1 session');
    now = Date.parse('2027-01-01T00:00');
    act(wake);
    await settle();
    [
      'This month $0.00 · 0 sessions',
      'Within limit · $0.00 of $100.00',
      'Within limit · $0.00 of $500.00',
    ].forEach(reads);
  });
});

test('export, erase and import bring back the ledger and its theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { files, storage } = await renderApp(aLedger({ sessions: dailySessions([25, 50]) }));
  await press('Settings');
  await press('System');
  await press('Export a backup');
  const [name, parts] = files.share.mock.lastCall;
  expect(name).toBe('antebook-2027-01-09.json');

  await press('Erase all data');
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await press('Erase');
  expect(storage.values.size).toBe(0);
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  files.pick.mockResolvedValue(aFile(parts.join('')));
  await press('Import a backup');
  await press('Replace');
  sees('Balance, $1,075.00');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a failed read shows the recovery screen, and trying again opens the ledger', async () => {
  const storage = await storageHolding(aLedger());
  storage.plan('fail', 1);
  await renderApp(undefined, { storage });
  reads("Your ledger can't be opened");
  await press('Try again');
  sees('Balance, $1,000.00');
});

test('a rendering crash reaches a screen that can still export', async () => {
  const ledger = aLedger({ sessions: dailySessions([25]) });
  const { files } = await renderApp(ledger);
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest.spyOn(historyLogic, 'historyRows').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await press('History');
  [quiet, crash].forEach((spy) => spy.mockRestore());

  reads('Something went wrong');
  await press('Export a backup');
  expect(JSON.parse(files.share.mock.lastCall[1].join(''))).toMatchObject(ledger);
  await press('Try again');
  sees('Balance, $1,025.00');
});
