import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { aLedger, aSession } from '@test/builders';
import { press, reads, renderApp, sees, settle } from '@test/renderApp';

const choose = {
  async ios(moment) {
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props).toMatchObject({ mode: 'datetime', themeVariant: 'dark' });
    act(() => picker.props.onValueChange({}, new Date('2020-01-01T00:00')));
    act(() => picker.props.onValueChange({}, moment));
    await press('Done');
  },
  async android(moment) {
    const [datePicker] = DateTimePickerAndroid.open.mock.lastCall;
    const day = new Date(datePicker.value);
    day.setFullYear(moment.getFullYear(), moment.getMonth(), moment.getDate());
    act(() => datePicker.onValueChange({}, day));

    const [timePicker] = DateTimePickerAndroid.open.mock.lastCall;
    expect([datePicker.mode, timePicker.mode, timePicker.value]).toEqual(['date', 'time', day]);
    act(() => timePicker.onValueChange({}, moment));
    await settle();
  },
}[Platform.OS];

async function pick(field, wallClock) {
  await press(field);
  await choose(new Date(wallClock));
}

async function edit(session) {
  await renderApp(aLedger({ sessions: [aSession(session)] }));
  await press(/^1\/2 Hold'em/);
  await press('Edit');
}

test("the start's date carries the end along, and the end's time keeps its date", async () => {
  await edit({ end: '2027-01-09T01:30', hours: 5.5 });
  await pick('Start', '2027-01-05T20:00');
  reads('Jan 6, 1:30 AM');
  await pick('End', '2027-01-06T01:00');
  await press('Save');
  sees('Duration, 5h');
});

test('an end before the start is an inline error', async () => {
  await edit({ end: '2027-01-09T12:00' });
  await pick('End', '2027-01-09T09:00');
  await press('Save');
  reads('End must be after the start');
});

test('confirming a time in the repeated hour does not move it', async () => {
  await edit({ end: '2026-11-01T01:30-05:00', hours: 4 });
  await pick('End', '2026-11-01T01:30');
  await press('Save');
  sees('Duration, 4h');
});
