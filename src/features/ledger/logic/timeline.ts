import { ascending, bisector } from 'd3-array';

import type { Period } from '@/time/periods';

import { gameTypeOf } from './games';
import { oncePer } from './oncePer';
import type { Session } from './sessionSchemas';

/** A session with the numbers that every figure needs, worked out once. */
export interface Play {
  session: Session;
  startMs: number;
  endMs: number;
  durationMs: number;
  buyInMinor: number;
  resultMinor: number;
  gameType: string;
}

/** Plays in the order they ended. */
export type Timeline = readonly Play[];

export const playOf = oncePer((session: Session): Play => {
  const startMs = Date.parse(session.startAt);
  const endMs = Date.parse(session.endAt);
  return {
    session,
    startMs,
    endMs,
    durationMs: endMs - startMs,
    buyInMinor: session.buyInMinor,
    resultMinor: session.cashOutMinor - session.buyInMinor,
    gameType: gameTypeOf(session),
  };
});

function inOrderOfPlay(a: Play, b: Play): number {
  return (
    a.endMs - b.endMs ||
    ascending(a.session.createdAt, b.session.createdAt) ||
    ascending(a.session.id, b.session.id)
  );
}

export const timelineOf = oncePer((sessions: readonly Session[]): Timeline =>
  sessions.map(playOf).sort(inOrderOfPlay),
);

const firstEndingFrom = bisector((play: Play) => play.endMs).left;

/** A session belongs to the period in which it ended. */
export function playsIn(timeline: Timeline, period: Period): Timeline {
  const from = firstEndingFrom(timeline, period.startMs);
  const to = firstEndingFrom(timeline, period.endMs);
  return to - from === timeline.length ? timeline : timeline.slice(from, to);
}

export interface PlayedPeriod {
  period: Period;
  plays: Timeline;
}

/** The days, months or years that saw play, oldest first. */
export function splitBy(
  timeline: Timeline,
  periodOf: (instantMs: number) => Period,
): PlayedPeriod[] {
  const groups: PlayedPeriod[] = [];
  let from = 0;
  for (let first = timeline[0]; first; first = timeline[from]) {
    const period = periodOf(first.endMs);
    const to = firstEndingFrom(timeline, period.endMs, from + 1);
    groups.push({ period, plays: timeline.slice(from, to) });
    from = to;
  }
  return groups;
}
