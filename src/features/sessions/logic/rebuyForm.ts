import * as z from 'zod';

import { ABOVE_ZERO, complainTo } from '@/features/ledger/logic/fieldSchemas';
import { readAmount } from '@/money/amountText';
import type { MoneyFormat } from '@/money/moneyFormat';
import { MAX_AMOUNT_MINOR } from '@/money/parseAmount';

export function rebuyFormSchema(
  inForMinor: number,
  money: MoneyFormat,
): z.ZodType<{ amountMinor: number }, { amount: string }> {
  return z.custom<{ amount: string }>().transform(({ amount }, context) => {
    const amountMinor = readAmount(amount, 'amount', money, context);
    if (amountMinor === 0) complainTo(context)('amount', ABOVE_ZERO);
    if (inForMinor + amountMinor > MAX_AMOUNT_MINOR) {
      complainTo(context)(
        'amount',
        `would take the buy-in above ${money.amount(MAX_AMOUNT_MINOR)}`,
      );
    }
    return { amountMinor };
  });
}
