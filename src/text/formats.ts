import { createMoneyFormat, type MoneyFormat } from '@/money/moneyFormat';
import { createDateFormat, type DateFormat } from '@/time/dateFormat';

import { createNumberFormat, type NumberFormat } from './numberFormat';

/** Everything that turns a figure into words for this device and currency. */
export interface Formats {
  money: MoneyFormat;
  numbers: NumberFormat;
  dates: DateFormat;
}

export function createFormats(locale: string, currency: string, digits: number): Formats {
  return {
    money: createMoneyFormat(locale, currency, digits),
    numbers: createNumberFormat(locale),
    dates: createDateFormat(locale),
  };
}
