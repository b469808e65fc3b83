import { Decimal } from 'decimal.js';

// Wide enough for the largest total times the milliseconds in an hour.
const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** Rounds half away from zero, and never gives −0. */
export function round(value: Decimal.Value, places = 0): number {
  return new Exact(value).toDecimalPlaces(places).toNumber() || 0;
}

/** part × scale ÷ whole, rounded once. Null when there is nothing to divide by. */
export function ratio(
  part: number,
  whole: number,
  { scale = 1, places = 0 }: { scale?: number; places?: number } = {},
): number | null {
  return whole === 0 ? null : round(new Exact(part).times(scale).dividedBy(whole), places);
}

export function percentage(part: number, whole: number): number | null {
  return ratio(part, whole, { scale: 100, places: 1 });
}
