/** A form's result, and the record as it was when the form opened. */
export interface Edit<T> {
  edited: T;
  opened?: T;
}

/** Fields that the player left alone keep whatever another browser tab has saved meanwhile. */
export function mergeEdit<T extends object>(
  edited: T,
  opened?: Partial<T>,
  latest?: Partial<T> | null,
): T {
  if (!opened || !latest) return edited;
  const untouched = (Object.keys(edited) as (keyof T)[]).filter(
    (field) => field in latest && edited[field] === opened[field],
  );
  return { ...edited, ...Object.fromEntries(untouched.map((field) => [field, latest[field]])) };
}
