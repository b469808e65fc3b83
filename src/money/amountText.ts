import type * as z from 'zod';

import type { MoneyFormat } from './moneyFormat';
import { type AmountProblem, MAX_AMOUNT_MINOR } from './parseAmount';

/** Completes a sentence that starts with the field's label. */
export function describeAmountProblem(problem: AmountProblem, money: MoneyFormat): string {
  switch (problem) {
    case 'empty':
      return 'is required';
    case 'negative':
      return 'cannot be negative';
    case 'notANumber':
      return 'must be a number, in digits only';
    case 'badGrouping':
      return 'has a separator in the wrong place';
    case 'ambiguous':
      return 'is ambiguous: that mark could mean thousands or decimals. Leave out the thousands mark';
    case 'tooManyDecimals':
      return `has too many decimals (${money.digits === 0 ? 'this currency has none' : `${money.digits} at most`})`;
    case 'tooLarge':
      return `is too large (${money.amount(MAX_AMOUNT_MINOR)} at most)`;
  }
}

/**
 * Reads one amount of a form inside a zod transform. Unreadable text is reported on its field and
 * gives 0, so that the rest of the form is still checked.
 */
export function readAmount(
  text: string,
  field: string,
  money: MoneyFormat,
  context: z.RefinementCtx,
): number {
  const parsed = money.parse(text);
  if (typeof parsed === 'number') return parsed;
  context.addIssue({
    code: 'custom',
    path: [field],
    message: describeAmountProblem(parsed, money),
  });
  return 0;
}
