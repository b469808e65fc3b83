import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it closes or reloads a page with unsaved changes. */
export function useUnloadGuard(hasChanges: (() => boolean) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => {
      if (hasChanges?.()) event.preventDefault();
    };
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
