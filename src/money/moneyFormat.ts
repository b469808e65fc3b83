import { withLatinDigits } from '@/text/digits';
import { isolated } from '@/text/direction';
import { minusIfNegative, NO_VALUE } from '@/text/numberFormat';

import { type AmountProblem, parseAmount } from './parseAmount';

export interface MoneyFormat {
  digits: number;
  symbol: string;
  symbolLeads: boolean;
  /** A balance or a stake: signed only when negative. */
  amount: (minor: number) => string;
  /** A win or a loss: signed unless it is zero. */
  result: (minor: number) => string;
  hourly: (minor: number | null) => string;
  /** Exact, but without a fraction of zero. */
  brief: (minor: number) => string;
  /** Abbreviated, for chart axes alone. */
  axis: (minor: number) => string;
  /** Text for an input, which `parse` reads back exactly. */
  editable: (minor: number) => string;
  parse: (text: string) => number | AmountProblem;
}

const ABBREVIATIONS = [
  { size: 1e12, letter: 'T' },
  { size: 1e9, letter: 'B' },
  { size: 1e6, letter: 'M' },
  { size: 1e3, letter: 'k' },
];
const UNABBREVIATED = { size: 1, letter: '' };
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

// Signs that people write after an amount, which Intl never gives.
const WRITTEN_SIGNS: Record<string, string> = { JPY: '円', CNY: '元', TWD: '元', KRW: '원' };

// Hermes lacks formatToParts, signDisplay and compact notation, so Intl sees only unsigned amounts.
export function createMoneyFormat(locale: string, currency: string, digits: number): MoneyFormat {
  function withDecimals(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): (major: number) => string {
    const intl = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
    return (major) => isolated(intl.format(major));
  }
  const full = withDecimals(digits, digits);
  const trimmed = withDecimals(0, 3);
  const unit = 10 ** digits;

  const [prefix = '', groupMark = '', , decimalMark, suffix = ''] = withLatinDigits(
    trimmed(1234567.5),
  ).split(/\d+/);
  const symbol = prefix.trim() || suffix.trim();
  // People type $ or € even where their device writes USD, US$ or EUR.
  const inEnglish = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
  const bareSymbol = /\p{Sc}/u.exec(inEnglish)?.[0];
  const currencySigns = [currency, symbol, bareSymbol, WRITTEN_SIGNS[currency]].flatMap(
    (sign) => sign || [],
  );

  const amount = (minor: number): string => minusIfNegative(minor) + full(Math.abs(minor) / unit);

  return {
    digits,
    symbol,
    symbolLeads: prefix.trim() !== '',
    amount,
    result: (minor) => (minor > 0 ? '+' : '') + amount(minor),
    hourly: (minor) => (minor === null ? NO_VALUE : `${amount(minor)}/h`),
    brief: (minor) => (minor % unit === 0 ? trimmed(minor / unit) : amount(minor)),
    axis(minor) {
      const major = Math.abs(minor) / unit;
      const { size, letter } = ABBREVIATIONS.find((step) => major >= step.size) ?? UNABBREVIATED;
      return minusIfNegative(minor) + trimmed(major / size).replace(LAST_DIGIT, `$&${letter}`);
    },
    editable(minor) {
      const fraction = minor % unit;
      const whole = String((minor - fraction) / unit);
      if (fraction === 0) return whole;
      return whole + (decimalMark === ',' ? ',' : '.') + String(fraction).padStart(digits, '0');
    },
    parse: (text) => parseAmount(text, { digits, groupMark, currencySigns }),
  };
}
