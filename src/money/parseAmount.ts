import { withLatinDigits } from '@/text/digits';

export const MAX_AMOUNT_MINOR = 10_000_000_000;

export type AmountProblem =
  | 'empty'
  | 'negative'
  | 'notANumber'
  | 'badGrouping'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'tooLarge';

export interface AmountNotation {
  digits: number;
  /** What the device puts between thousands. */
  groupMark: string;
  /** The currency's code and symbols, removed in this order. */
  currencySigns: readonly string[];
}

type Parts = [whole: string, fraction: string];

const GAP_BEFORE_THOUSANDS = /(\d)[\s'’\u066c](?=\d{3}(?!\d))/g;
const GAP_BETWEEN_DIGITS = /\d[\s'’\u066c]+\d/;
// Thousands, or India's lakhs and crores.
const PROPER_GROUPS = /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d\d)+_\d{3})$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

function plain(text: string): string {
  return withLatinDigits(text).toUpperCase();
}

function ungroup(whole: string, mark: string, fraction: string): Parts | AmountProblem {
  const groups = whole.split(mark);
  return PROPER_GROUPS.test(groups.join('_')) ? [groups.join(''), fraction] : 'badGrouping';
}

function splitAtDecimalMark(number: string, notation: AmountNotation): Parts | AmountProblem {
  const marks = number.replace(/\d/g, '');
  if (marks === '') return [number, ''];

  const first = marks.charAt(0);
  const last = marks.slice(-1);
  const before = number.slice(0, number.lastIndexOf(last));
  const after = number.slice(before.length + 1);
  if (first !== last) return ungroup(before, first, after);
  if (marks.length > 1) return ungroup(number, first, '');

  // Keypads offer only one of the two marks, so a lone mark is decimal unless it could be either.
  if (!THOUSANDS_OR_DECIMAL.test(number)) return [before, after];
  const fitsAsDecimal = notation.digits >= 3;
  if (last === notation.groupMark) return fitsAsDecimal ? 'ambiguous' : [before + after, ''];
  return fitsAsDecimal ? [before, after] : 'tooManyDecimals';
}

/** Reads typed text as integer minor units, with no float in between. */
export function parseAmount(text: string, notation: AmountNotation): number | AmountProblem {
  const bare = notation.currencySigns
    .reduce((rest, sign) => rest.replace(plain(sign), '  '), plain(text))
    .replace(GAP_BEFORE_THOUSANDS, '$1');
  // "12 50" and "12'50" mean twelve and a half to some people.
  if (GAP_BETWEEN_DIGITS.test(bare)) return 'badGrouping';

  const number = bare.replace(/\s/g, '');
  if (number === '') return 'empty';
  if (/^[-−–][\d.,]/.test(number)) return 'negative';
  if (/[^\d.,]/.test(number) || !/\d/.test(number)) return 'notANumber';

  const parts = splitAtDecimalMark(number, notation);
  if (typeof parts === 'string') return parts;
  const [whole, fraction] = parts;
  if (/[1-9]/.test(fraction.slice(notation.digits))) return 'tooManyDecimals';

  const minor = Number(whole + fraction.slice(0, notation.digits).padEnd(notation.digits, '0'));
  return minor > MAX_AMOUNT_MINOR ? 'tooLarge' : minor;
}
