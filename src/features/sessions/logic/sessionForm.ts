import * as z from 'zod';

import { checkAs, complainTo, shortName } from '@/features/ledger/logic/fieldSchemas';
import {
  clearUnusedFields,
  type FinishedDetails,
  finishedDetailsSchema,
  futureStartProblem,
  type Game,
  type StartedDetails,
  startedDetailsSchema,
  type VenueMode,
} from '@/features/ledger/logic/sessionSchemas';
import { readAmount } from '@/money/amountText';
import type { MoneyFormat } from '@/money/moneyFormat';
import { withLatinDigits } from '@/text/digits';

/** What was played and where. Every game field holds a value, so switching game loses none. */
export type TableValues = { [Field in keyof Game]: NonNullable<Game[Field]> } & {
  venueMode: VenueMode;
  location: string;
};

export type SessionValues = TableValues & {
  /** The session is still going, so it has no end or cash-out yet. */
  isRunning: boolean;
  startAt: string;
  endAt: string;
  buyIn: string;
  cashOut: string;
  finishPosition: string;
  fieldSize: string;
  notes: string;
};

export type SessionSubmission = { locationName: string } & (
  { isRunning: true; details: StartedDetails } | { isRunning: false; details: FinishedDetails }
);

const locationField = z.object({ location: shortName });

/** Anything but a whole number is passed on as text, for the record's schema to refuse. */
function readCount(text: string): number | string | null {
  const digits = withLatinDigits(text).trim();
  if (digits === '') return null;
  return /^(\d+|\d{1,3}([.,\s]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : text;
}

export function sessionFormSchema(
  money: MoneyFormat,
  nowMs: number,
): z.ZodType<SessionSubmission, SessionValues> {
  return z.custom<SessionValues>().transform((values, context): SessionSubmission => {
    checkAs(locationField, values, context);
    const locationName = values.location;
    const startProblem = futureStartProblem(values.startAt, nowMs);
    if (startProblem) complainTo(context)('startAt', startProblem);

    // Cleared first, since an error in a field that is no longer shown could never be mended.
    const started = clearUnusedFields({
      ...values,
      buyInMinor: readAmount(values.buyIn, 'buyIn', money, context),
      finishPosition: readCount(values.finishPosition),
      fieldSize: readCount(values.fieldSize),
    });
    if (values.isRunning) {
      return {
        isRunning: true,
        locationName,
        details: checkAs(startedDetailsSchema, started, context),
      };
    }
    const finished = {
      ...started,
      cashOutMinor: readAmount(values.cashOut, 'cashOut', money, context),
    };
    return {
      isRunning: false,
      locationName,
      details: checkAs(finishedDetailsSchema, finished, context),
    };
  });
}
