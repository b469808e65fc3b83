import { oncePer } from '@/features/ledger/logic/oncePer';
import type { Session } from '@/features/ledger/logic/sessionSchemas';
import { containing, nameKey } from '@/text/names';

const MOST_SUGGESTED = 6;

function mostUsedFirst(sessions: readonly Session[], field: 'stakes' | 'customGameName'): string[] {
  const counts = new Map<string, number>();
  sessions.forEach(({ [field]: text }) => text && counts.set(text, (counts.get(text) ?? 0) + 1));

  const spellings = new Map<string, string>();
  for (const [text] of [...counts].sort(([, a], [, b]) => b - a)) {
    if (!spellings.has(nameKey(text))) spellings.set(nameKey(text), text);
  }
  return [...spellings.values()];
}

export const earlierTextsOf = oncePer((sessions: readonly Session[]) => ({
  stakes: mostUsedFirst(sessions, 'stakes'),
  customGameName: mostUsedFirst(sessions, 'customGameName'),
}));

/** The names that contain the text. When the text is already one of them, the others follow. */
export function suggest(names: string[], text: string): string[] {
  const others = names.filter((name) => name !== text);
  const matches = others.filter(containing(text));
  const offered = others.length < names.length ? new Set([...matches, ...others]) : matches;
  return [...offered].slice(0, MOST_SUGGESTED);
}
