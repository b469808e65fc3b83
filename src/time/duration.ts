export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "3h 20m", "6h" or "45m". */
export function formatDuration(durationMs: number): string {
  const allMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Hours to one decimal place. */
export function toHours(durationMs: number): number {
  return Math.round(durationMs / (HOUR_MS / 10)) / 10;
}
