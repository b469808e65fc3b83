import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { WEEKDAYS } from '@/time/periods';

import type { DeviceLocale } from './services';

const MONDAY = 1;

type BrowserLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag: tag, currencyCode, regionCode }] = getLocales();

  if (Platform.OS === 'web') {
    // eslint-disable-next-line no-restricted-properties -- Hermes never runs this branch.
    const locale: BrowserLocale = new Intl.Locale(tag).maximize();
    // Browsers count from Monday = 1 to Sunday = 7.
    const firstDay = locale.getWeekInfo?.().firstDay ?? MONDAY;
    return {
      tag,
      currencyCode,
      regionCode: locale.region ?? null,
      weekStartsOn: WEEKDAYS[firstDay % 7] ?? MONDAY,
    };
  }

  // Phones count from Sunday = 1.
  const [{ firstWeekday }] = getCalendars();
  return {
    tag,
    currencyCode,
    regionCode,
    weekStartsOn: WEEKDAYS[(firstWeekday ?? 0) - 1] ?? MONDAY,
  };
}
