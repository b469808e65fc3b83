import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text as it appears on a phone. In a browser the element's role does that. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
