import * as z from 'zod';

import { MAX_AMOUNT_MINOR } from '@/money/parseAmount';

// Each message completes a sentence that starts with a field's label or path.

/** Tells a missing value from a wrong one. */
export function must(rule: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => ((input ?? '') === '' ? 'is required' : `must ${rule}`) };
}

export function orNull<T extends string | number>(schema: z.ZodType<T>): z.ZodType<T | null> {
  return schema.nullable().default(null);
}

export function oneOf<const T extends string>(values: readonly T[]): z.ZodType<T> {
  return z.enum(values, must(`be one of ${values.join(', ')}`));
}

function textUpTo(length: number): z.ZodString {
  return z.string(must('be text')).max(length, `must be ${length} characters or fewer`);
}

export function noteUpTo(length: number): z.ZodType<string> {
  return textUpTo(length)
    .nullish()
    .transform((text) => text ?? '');
}

export const id = textUpTo(100).min(1, 'is required');

export const shortName = z.string(must('be text')).trim().max(60, 'must be 60 characters or fewer');

export const flag = z.boolean(must('be true or false'));

export const amountMinor = z
  .int(must('be a whole number of minor units'))
  .min(0, 'cannot be negative')
  .max(MAX_AMOUNT_MINOR, `must be ${MAX_AMOUNT_MINOR} or less`);

export const ABOVE_ZERO = 'must be above 0';

const CANONICAL_LENGTH = '2026-01-01T00:00:00.000Z'.length;

/** Any ISO time with a zone, kept as UTC with milliseconds so that text order is time order. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    ...must('be a date and time with a time zone, like 2026-01-31T20:00:00Z'),
  })
  .overwrite((text) =>
    text.length === CANONICAL_LENGTH ? text : (new Date(text).toJSON() ?? text),
  )
  .regex(/^(19|2\d)/, 'must be between the years 1900 and 2999');

export type Complain = (field: string, message: string) => void;

export function complainTo(context: z.RefinementCtx): Complain {
  return (field, message) => context.addIssue({ code: 'custom', path: [field], message });
}

/** Runs a record's schema inside a form's, reporting on the form's own field names. */
export function checkAs<T>(
  schema: z.ZodType<T>,
  candidate: unknown,
  context: z.RefinementCtx,
  formFields: Record<string, string> = {},
): T {
  const result = schema.safeParse(candidate);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    const field = String(path[0]);
    complainTo(context)(formFields[field] ?? field, message);
  }
  return z.NEVER;
}
