import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './services';

// A device with no vibrator rejects, and the screen says the same thing anyway.
const ignore = (): void => undefined;

export const deviceHaptics: Haptics = {
  saved: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  warned: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
