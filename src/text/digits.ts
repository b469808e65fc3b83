import { withoutDirectionMarks } from './direction';

const DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits in one unbroken run from 0 to 9.
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Rewrites any script's digits, full-width forms and the Arabic decimal mark as ASCII. */
export function withLatinDigits(text: string): string {
  return withoutDirectionMarks(text)
    .replace(/[\uff00-\uffef]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\u066b/g, '.')
    .replace(/(?!\d)\p{Nd}/gu, digitValue);
}
