import * as z from 'zod';

import { complainTo } from '@/features/ledger/logic/fieldSchemas';
import {
  LIMIT_FIELDS,
  LIMIT_KINDS,
  type LimitKind,
  type Limits,
  limitsSchema,
} from '@/features/ledger/logic/schemas';
import { describeAmountProblem } from '@/money/amountText';
import type { MoneyFormat } from '@/money/moneyFormat';
import { withLatinDigits } from '@/text/digits';
import type { Formats } from '@/text/formats';

export type LimitsValues = Record<LimitKind, string> & Record<`${LimitKind}On`, boolean>;

export function limitsValuesOf(limits: Limits, { money, numbers }: Formats): LimitsValues {
  const values = {} as LimitsValues;
  for (const kind of LIMIT_KINDS) {
    const value = limits[LIMIT_FIELDS[kind]];
    const toText = kind === 'sessionLength' ? numbers.plain : money.editable;
    values[kind] = value === null ? '' : toText(value);
    values[`${kind}On`] = limits.enabled[kind];
  }
  return values;
}

function readHours(text: string): number | string {
  const hours = withLatinDigits(text).replace(/\s*h$/i, '').trim().replace(',', '.');
  if (hours === '') return 'is required';
  return /^\d*\.?\d{0,2}$/.test(hours) ? Number(hours) : 'must be a number of hours';
}

function readMoney(text: string, money: MoneyFormat): number | string {
  const parsed = money.parse(text);
  return typeof parsed === 'number' ? parsed : describeAmountProblem(parsed, money);
}

/** The limit's value, or what is wrong with its text. */
function readLimit(kind: LimitKind, text: string, money: MoneyFormat): number | string {
  const value = kind === 'sessionLength' ? readHours(text) : readMoney(text, money);
  if (typeof value === 'string') return value;
  return limitsSchema.shape[LIMIT_FIELDS[kind]].safeParse(value).error?.issues[0]?.message ?? value;
}

export function limitsFormSchema(
  stored: Limits,
  money: MoneyFormat,
): z.ZodType<Limits, LimitsValues> {
  return z.custom<LimitsValues>().transform((values, context) => {
    const limits = { ...stored, enabled: { ...stored.enabled } };
    for (const kind of LIMIT_KINDS) {
      limits.enabled[kind] = values[`${kind}On`];
      // A limit that is off keeps its stored value, ready for when it is switched back on.
      if (!limits.enabled[kind]) continue;
      const value = readLimit(kind, values[kind], money);
      if (typeof value === 'number') limits[LIMIT_FIELDS[kind]] = value;
      else complainTo(context)(kind, value);
    }
    return limits;
  });
}
