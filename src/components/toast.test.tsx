import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastHost, useToast } from './toast';

jest.useFakeTimers();

test('a toast that arrives as the last one expires gets its own time', () => {
  const showToast = renderHook(useToast, { wrapper: ToastHost }).result.current;
  act(() => showToast({ text: 'First' }));
  act(() => {
    showToast({ text: 'Second' });
    jest.runOnlyPendingTimers();
  });
  expect(screen.getByText('Second')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Second')).toBeNull();
});
