import { greatest, least } from 'd3-array';

import { gameTitle } from '@/features/ledger/logic/games';
import type { Play, Timeline } from '@/features/ledger/logic/timeline';
import { hourlyRateOf, roiOf, totalsOf } from '@/features/ledger/logic/totals';
import { percentage, ratio } from '@/money/ratio';
import type { Formats } from '@/text/formats';
import { NO_VALUE } from '@/text/numberFormat';
import { formatDuration, toHours } from '@/time/duration';

import { clockTimeOf } from './clockTime';
import { downswingOf, type Run, streaksOf } from './runs';

/** One card of Stats. */
export interface Figure {
  label: string;
  value: string;
  /** Colours the value as a gain or a loss. */
  sign?: number;
  context: (string | false | undefined)[];
  explanation: string;
}

export function netProfitFigure(plays: Timeline, { money }: Formats): Figure {
  const { netMinor } = totalsOf(plays);
  return {
    label: 'Net profit',
    value: money.result(netMinor),
    sign: netMinor,
    context: [],
    explanation:
      'Everything you cashed out, less everything you bought in for; deposits and withdrawals do not count.',
  };
}

export function headlineFigures(plays: Timeline, { money, numbers }: Formats): Figure[] {
  const totals = totalsOf(plays);
  const clockMs = clockTimeOf(plays);
  const overlaps = clockMs < totals.durationMs;
  const hours = numbers.tenths(toHours(totals.durationMs));
  return [
    {
      label: 'Hourly rate',
      value: money.hourly(hourlyRateOf(totals)),
      context: [
        `over ${hours} hours`,
        overlaps &&
          `${money.hourly(hourlyRateOf({ ...totals, durationMs: clockMs }))} by the clock`,
      ],
      explanation: `Your net profit divided by the hours of all your sessions${overlaps ? '; by the clock, sessions played at the same time share their hours' : ''}.`,
    },
    {
      label: 'ROI',
      value: numbers.percent(roiOf(totals)),
      context: [`on ${money.amount(totals.buyInMinor)}`],
      explanation:
        'Return on investment: your net profit as a share of everything you bought in for.',
    },
    {
      label: 'Sessions played',
      value: numbers.plain(totals.count),
      context: [`${numbers.plain(totals.wins)} won, ${numbers.plain(totals.losses)} lost`],
      explanation:
        'The finished sessions that match the filters; one still running does not count yet.',
    },
    {
      label: 'Hours played',
      value: hours,
      context: [
        `${formatDuration(ratio(totals.durationMs, totals.count) ?? 0)} a session`,
        overlaps && `${numbers.tenths(toHours(clockMs))} by the clock`,
      ],
      explanation: `The lengths of all your sessions added up${overlaps ? '; by the clock, time in several sessions at once counts once' : ''}.`,
    },
  ];
}

function resultFigures(
  plays: Timeline,
  { money, numbers, dates }: Formats,
  nowMs: number,
): Figure[] {
  const totals = totalsOf(plays);
  const average = ratio(totals.netMinor, totals.count) ?? 0;
  const extreme = (play: Play | undefined, outcome: 'win' | 'loss'): Figure => ({
    label: `Biggest ${outcome}`,
    value: play ? money.result(play.resultMinor) : NO_VALUE,
    sign: play?.resultMinor,
    context: play
      ? [gameTitle(play.session), dates.shortDay(play.endMs, nowMs)]
      : [`no ${outcome} so far`],
    explanation: `The most you ${outcome === 'win' ? 'won' : 'lost'} in a single session.`,
  });
  const resultOf = (play: Play): number => play.resultMinor;
  return [
    {
      label: 'Win rate',
      value: numbers.percent(percentage(totals.wins, totals.count)),
      context: [`${numbers.plain(totals.wins)} of ${numbers.counted(totals.count, 'session')}`],
      explanation: 'The share of sessions that ended in profit; breaking even is not a win.',
    },
    {
      label: 'Average result',
      value: money.result(average),
      sign: average,
      context: ['per session'],
      explanation: 'Your net profit divided by the number of sessions.',
    },
    extreme(totals.wins > 0 ? greatest(plays, resultOf) : undefined, 'win'),
    extreme(totals.losses > 0 ? least(plays, resultOf) : undefined, 'loss'),
  ];
}

function runFigures(plays: Timeline, { money, numbers, dates }: Formats, nowMs: number): Figure[] {
  const { longest, largest, current, lastWin } = streaksOf(plays);
  const downswing = downswingOf(plays);
  const day = (play: Play): string => dates.shortDay(play.endMs, nowMs);
  const wins = (run?: Run): string => (run ? numbers.counted(run.count, 'win') : numbers.plain(0));
  const span = (run?: Run): string =>
    run ? dates.span(run.first.endMs, run.last.endMs, nowMs) : 'no win so far';
  const sinceLastWin = lastWin ? `last win ${day(lastWin)}` : span();
  return [
    {
      label: 'Longest streak',
      value: wins(longest),
      context: [span(longest)],
      explanation:
        'Your longest winning streak: the most sessions won in a row, ended by a loss or by breaking even.',
    },
    {
      label: 'Current streak',
      value: wins(current),
      context: [current ? `since ${day(current.first)}` : sinceLastWin],
      explanation:
        'The sessions won in a row up to your latest one, which says nothing about the next.',
    },
    {
      label: 'Largest streak total',
      value: largest ? money.result(largest.totalMinor) : NO_VALUE,
      sign: largest?.totalMinor,
      context: [span(largest), largest && `from ${wins(largest)}`],
      explanation: 'The most you won over one unbroken run of winning sessions.',
    },
    {
      label: 'Biggest downswing',
      value: downswing ? money.amount(-downswing.totalMinor) : NO_VALUE,
      sign: downswing?.totalMinor,
      context: downswing
        ? [
            span(downswing),
            downswing.recoveredBy ? `recovered ${day(downswing.recoveredBy)}` : 'not recovered',
          ]
        : ['no fall so far'],
      explanation: 'The furthest your running total has fallen from an earlier high point.',
    },
  ];
}

function tournamentFigures(plays: Timeline, { money, numbers }: Formats): Figure[] {
  const tournaments = plays.filter(({ session }) => session.pokerType === 'tournament');
  const { count, buyInMinor } = totalsOf(tournaments);
  if (count === 0) return [];
  const cashes = tournaments.filter(({ session }) => session.cashOutMinor > 0).length;
  return [
    {
      label: 'In the money',
      value: numbers.percent(percentage(cashes, count)),
      context: [`${numbers.plain(cashes)} of ${numbers.counted(count, 'tournament')}`],
      explanation: 'The share of tournaments that paid you anything, even less than the buy-in.',
    },
    {
      label: 'Average buy-in',
      value: money.amount(ratio(buyInMinor, count) ?? 0),
      context: ['per tournament'],
      explanation: 'What a tournament cost you on average, with rebuys and add-ons.',
    },
  ];
}

export function detailFigures(plays: Timeline, formats: Formats, nowMs: number): Figure[] {
  return [resultFigures, runFigures, tournamentFigures].flatMap((figures) =>
    figures(plays, formats, nowMs),
  );
}
