import type { LimitKind } from '@/features/ledger/logic/schemas';
import { dotted } from '@/text/dotted';
import type { Formats } from '@/text/formats';
import { formatDuration } from '@/time/duration';
import { contains, dayOf, type Period } from '@/time/periods';

import { cautions, type Level, moneyBreaches, type Standing } from './evaluateLimits';

export const LIMIT_NAMES: Record<LimitKind, string> = {
  daily: 'Daily loss limit',
  weekly: 'Weekly loss limit',
  monthly: 'Monthly loss limit',
  sessionLength: 'Session length limit',
  stopLoss: 'Stop-loss floor',
};

const SHORT_NAMES: Record<LimitKind, string> = {
  daily: 'daily',
  weekly: 'weekly',
  monthly: 'monthly',
  sessionLength: 'length',
  stopLoss: 'stop-loss',
};

const LEVEL_NAMES: Record<Level, string> = {
  under: 'Within limit',
  near: 'Near limit',
  reached: 'Limit reached',
  over: 'Over limit',
};

export interface Warning {
  text: string;
  tone: 'amber' | 'loss';
}

function listed(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

function quantity({ kind }: Standing, value: number, { money }: Formats): string {
  return kind === 'sessionLength' ? formatDuration(value) : money.amount(value);
}

function usage(standing: Standing, formats: Formats): string {
  return `${quantity(standing, standing.used, formats)} of ${quantity(standing, standing.allowed, formats)}`;
}

function yourLimit({ kind }: Standing): string {
  return `your ${LIMIT_NAMES[kind].toLowerCase()}`;
}

/** "$30.00 over your daily loss limit". */
export function describeExcess(standing: Standing, formats: Formats): string {
  const direction = standing.kind === 'stopLoss' ? 'below' : 'over';
  return `${quantity(standing, standing.excess, formats)} ${direction} ${yourLimit(standing)}`;
}

/** "Daily loss limit exceeded by $30.00". */
export function describeBreach(standing: Standing, formats: Formats): string {
  const verb = standing.kind === 'stopLoss' ? 'crossed' : 'exceeded';
  return `${LIMIT_NAMES[standing.kind]} ${verb} by ${quantity(standing, standing.excess, formats)}`;
}

/** "Near limit · $80.00 of $100.00". */
export function describeReading(standing: Standing, formats: Formats): string {
  return dotted(LEVEL_NAMES[standing.level], usage(standing, formats));
}

/** What a bar measures: "Today", "Week of Jan 3" or "Session length". */
export function describeScope(
  { kind, period }: Standing,
  { dates }: Formats,
  nowMs: number,
): string {
  if (!period) return 'Session length';
  if (kind === 'daily') return dates.day(period.startMs, nowMs);
  if (contains(period, nowMs)) return kind === 'weekly' ? 'This week' : 'This month';
  return kind === 'weekly'
    ? `Week of ${dates.shortDay(period.startMs, nowMs)}`
    : dates.as('monthYear', period.startMs);
}

export function describeReset({ endMs }: Period, { dates }: Formats, nowMs: number): string {
  return endMs === dayOf(nowMs).endMs ? 'Resets at midnight' : `Resets ${dates.day(endMs, nowMs)}`;
}

function describeCaution(standing: Standing, formats: Formats): string {
  if (standing.level === 'over') return describeExcess(standing, formats);
  const where = `${standing.level === 'near' ? 'Near' : 'At'} ${yourLimit(standing)}`;
  return standing.kind === 'stopLoss'
    ? `${where} of ${formats.money.amount(standing.allowed)}`
    : `${where}: ${usage(standing, formats)}`;
}

/** "past your weekly and length limits". */
function describeOthers(others: Standing[], level: Level, word: string): string | false {
  const names = [
    ...new Set(
      others.filter((other) => other.level === level).map(({ kind }) => SHORT_NAMES[kind]),
    ),
  ];
  return (
    names.length > 0 && `${word} your ${listed(names)} ${names.length > 1 ? 'limits' : 'limit'}`
  );
}

/** One line on where a result leaves the limits, for the form and its toast. */
export function resultWarning(
  standings: Standing[],
  formats: Formats,
  nowMs: number,
): Warning | undefined {
  const [gravest, ...others] = cautions(standings);
  if (!gravest) return undefined;
  return {
    tone: gravest.level === 'near' ? 'amber' : 'loss',
    text: dotted(
      gravest.isPast && describeScope(gravest, formats, nowMs),
      describeCaution(gravest, formats),
      describeOthers(others, 'over', 'past'),
      describeOthers(others, 'reached', 'at'),
      describeOthers(others, 'near', 'near'),
    ),
  };
}

/** What losing everything in play would do, given the standings after a bust. */
export function riskWarning(standings: Standing[], formats: Formats): Warning | undefined {
  const crossed = moneyBreaches(standings);
  if (crossed.length === 0) return undefined;
  const text = `Losing what you are in for would put you ${listed(crossed.map((standing) => describeExcess(standing, formats)))}.`;
  return crossed.some(({ wasOver }) => wasOver)
    ? { tone: 'loss', text: `You are already past a limit. ${text}` }
    : { tone: 'amber', text };
}
