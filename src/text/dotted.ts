import { isolated } from './direction';

/** Joins the parts that are present: "Today · Riverside". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');
}
