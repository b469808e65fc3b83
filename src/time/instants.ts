import { MINUTE_MS } from './duration';

export function toIso(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function floorToMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/** The instant at which a clock in UTC reads what the local clock reads at `instantMs`. */
export function wallClockAsUtc(instantMs: number): number {
  const local = new Date(instantMs);
  const utc = new Date(0);
  utc.setUTCFullYear(local.getFullYear(), local.getMonth(), local.getDate());
  return utc.setUTCHours(local.getHours(), local.getMinutes());
}

/** The local clock's reading, as `2026-03-07T22:00`. */
export function wallClockText(instantMs: number): string {
  return toIso(wallClockAsUtc(instantMs)).slice(0, 16);
}
