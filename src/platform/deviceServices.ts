import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { browserFiles, phoneFiles } from './files';
import { deviceHaptics } from './haptics';
import { readDeviceLocale } from './locale';
import type { Services } from './services';
import { browserTurns, processTurns } from './storageTurns';

export function createDeviceServices(): Services {
  const inBrowser = Platform.OS === 'web';
  return {
    storage: {
      get: (key) => AsyncStorage.getItem(key),
      set: (key, value) => AsyncStorage.setItem(key, value),
      remove: (key) => AsyncStorage.removeItem(key),
      keys: () => AsyncStorage.getAllKeys(),
    },
    storageTurns: inBrowser ? browserTurns : processTurns,
    files: inBrowser ? browserFiles : phoneFiles,
    haptics: deviceHaptics,
    locale: readDeviceLocale(),
    now: () => Date.now(),
    newId: () => randomUUID(),
  };
}
