import { isolated } from './direction';

export const MINUS = '−';
export const NO_VALUE = '—';

export interface NumberFormat {
  /** Up to two decimals, with none for a whole number. */
  plain: (value: number) => string;
  /** Takes a value that is already rounded, since devices round differently. */
  tenths: (value: number) => string;
  percent: (value: number | null) => string;
  counted: (count: number, singular: string, plural?: string) => string;
  ordinal: (place: number) => string;
}

export function minusIfNegative(value: number): string {
  return value < 0 ? MINUS : '';
}

function ordinalSuffix(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return (!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th';
}

export function createNumberFormat(locale: string): NumberFormat {
  function withDecimals(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): (value: number) => string {
    const intl = new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
    return (value) => minusIfNegative(value) + isolated(intl.format(Math.abs(value)));
  }
  const plain = withDecimals(0, 2);
  const tenths = withDecimals(1, 1);

  return {
    plain,
    tenths,
    percent: (value) => (value === null ? NO_VALUE : `${tenths(value)}%`),
    counted: (count, singular, plural = `${singular}s`) =>
      `${plain(count)} ${count === 1 ? singular : plural}`,
    ordinal: (place) => plain(place) + ordinalSuffix(place),
  };
}
