import type { Play, Timeline } from '@/features/ledger/logic/timeline';

/** Sessions in a row. */
export interface Run {
  first: Play;
  last: Play;
  count: number;
  totalMinor: number;
}

export interface Streaks {
  longest?: Run;
  largest?: Run;
  current?: Run;
  lastWin?: Play;
}

export interface Downswing extends Run {
  /** The session that brought the total back to its peak. */
  recoveredBy?: Play;
}

function extend(run: Run | undefined, play: Play): Run {
  return {
    first: run?.first ?? play,
    last: play,
    count: (run?.count ?? 0) + 1,
    totalMinor: (run?.totalMinor ?? 0) + play.resultMinor,
  };
}

/** Runs of wins. Breaking even ends one. */
export function streaksOf(plays: Timeline): Streaks {
  const streaks: Streaks = {};
  plays.forEach((play) => {
    const run = play.resultMinor > 0 ? extend(streaks.current, play) : undefined;
    streaks.current = run;
    if (!run) return;
    streaks.lastWin = play;
    if (run.count >= (streaks.longest?.count ?? 0)) streaks.longest = run;
    if (run.totalMinor >= (streaks.largest?.totalMinor ?? 0)) streaks.largest = run;
  });
  return streaks;
}

/** The largest fall of the running total from an earlier peak, the starting 0 included. */
export function downswingOf(plays: Timeline): Downswing | undefined {
  let deepest: Downswing | undefined;
  let sincePeak: Run | undefined;
  plays.forEach((play) => {
    sincePeak = extend(sincePeak, play);
    if (sincePeak.totalMinor < (deepest?.totalMinor ?? 0)) deepest = sincePeak;
    if (sincePeak.totalMinor < 0) return;
    if (deepest?.first === sincePeak.first) deepest = { ...deepest, recoveredBy: play };
    sincePeak = undefined;
  });
  return deepest;
}
