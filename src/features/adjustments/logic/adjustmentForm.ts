import * as z from 'zod';

import { checkAs } from '@/features/ledger/logic/fieldSchemas';
import { type Adjustment, adjustmentSchema } from '@/features/ledger/logic/schemas';
import { readAmount } from '@/money/amountText';
import type { MoneyFormat } from '@/money/moneyFormat';

export const MOVEMENT_NAMES = { deposit: 'Deposit', withdrawal: 'Withdrawal' };
export const KIND_NAMES = { ...MOVEMENT_NAMES, initial: 'Starting bankroll' };

export type AdjustmentValues = Omit<Adjustment, 'amountMinor'> & { amount: string };

export function adjustmentValuesOf(
  { amountMinor, ...rest }: Adjustment,
  money: MoneyFormat,
): AdjustmentValues {
  return { ...rest, amount: money.editable(amountMinor) };
}

export function adjustmentFormSchema(money: MoneyFormat): z.ZodType<Adjustment, AdjustmentValues> {
  return z.custom<AdjustmentValues>().transform((values, context) => {
    const amountMinor = readAmount(values.amount, 'amount', money, context);
    return checkAs(adjustmentSchema, { ...values, amountMinor }, context, {
      amountMinor: 'amount',
    });
  });
}
