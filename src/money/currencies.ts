import countryToCurrency from 'country-to-currency';
import { data as isoTable } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** From ISO 4217. Intl's digits differ between devices, so they never scale stored money. */
  digits: number;
  countries: string[];
}

// Metals, funds and test codes, in which nobody buys chips.
const NOT_CASH = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

// Too new for the table. A code that it withdraws belongs here too, since ledgers may use it.
const NOT_IN_THE_TABLE: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
];

export const US_DOLLAR: Currency = { code: 'USD', name: 'US Dollar', digits: 2, countries: [] };

export const currencies: readonly Currency[] = isoTable
  .filter(({ code }) => !NOT_CASH.test(code))
  .map(({ code, currency, digits, countries }) => ({ code, name: currency, digits, countries }))
  .concat(NOT_IN_THE_TABLE)
  .sort((a, b) => (a.code < b.code ? -1 : 1));

export function describeCurrency({ code, name }: Currency): string {
  return `${code} · ${name}`;
}

export function findCurrency(code: string | null | undefined): Currency | undefined {
  return currencies.find((currency) => currency.code === code);
}

export function localCurrency(locale: {
  currencyCode: string | null;
  regionCode: string | null;
}): Currency {
  const byRegion: Record<string, string> = countryToCurrency;
  return (
    findCurrency(locale.currencyCode) ??
    findCurrency(byRegion[locale.regionCode ?? '']) ??
    US_DOLLAR
  );
}
