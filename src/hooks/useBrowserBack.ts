import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const listeners: unknown[] = [];

/** Gives a browser's Back to the topmost sheet or dialog, as Android does with its own. */
export function useBrowserBack(handle: () => void): void {
  const onBack = useEffectEvent(handle);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function intercept(event: NavigateEvent): void {
      const isBack = event.navigationType === 'traverse' && event.userInitiated;
      if (!isBack || listeners.at(-1) !== intercept || event.defaultPrevented) return;
      event.preventDefault();
      onBack();
    }
    listeners.push(intercept);
    window.navigation?.addEventListener('navigate', intercept);
    return () => {
      listeners.splice(listeners.indexOf(intercept), 1);
      window.navigation?.removeEventListener('navigate', intercept);
    };
  }, []);
}
