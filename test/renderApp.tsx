import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { App } from '@/App';

import { storageHolding, testServices } from './services';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });
jest.useFakeTimers();

/** Renders the whole app, on a fresh install or with the ledger already stored. */
export async function renderApp(ledger, overrides = {}) {
  const services = testServices({
    ...(ledger && { storage: await storageHolding(ledger) }),
    ...overrides,
  });
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await settle();
  return services;
}

/** Lets writes finish, and sheets open or close. Jest's Modal never says that it is showing. */
export async function settle() {
  await act(async () =>
    screen.UNSAFE_queryAllByType(Modal).forEach(({ props }) => props.onShow?.()),
  );
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

/** Presses the topmost control of that name. */
export async function press(name) {
  fireEvent.press(screen.getAllByRole(/button|tab|radio|checkbox|switch/, { name }).at(-1));
  await settle();
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

export async function pressAndroidBack() {
  act(() => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());
  await settle();
}

export function sees(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

export function reads(text) {
  const normalizer = (shown) => shown.replace(/\u2060/g, '').replace(/\s/g, ' ');
  expect(screen.getAllByText(text, { normalizer })[0]).toBeOnTheScreen();
}
