import { bankrollOf } from '@/features/ledger/logic/bankroll';
import {
  type Ledger,
  LIMIT_FIELDS,
  type LimitKind,
  type Limits,
} from '@/features/ledger/logic/schemas';
import { type Play, playsIn, timelineOf } from '@/features/ledger/logic/timeline';
import { totalsOf } from '@/features/ledger/logic/totals';
import { MINUTE_MS } from '@/time/duration';
import { contains, dayOf, monthOf, type Period, type Weekday, weekOf } from '@/time/periods';

export type Level = 'under' | 'near' | 'reached' | 'over';

export interface Standing {
  kind: LimitKind;
  /** The loss, the length in milliseconds, or for the floor the balance. */
  used: number;
  allowed: number;
  /** How far past the limit; negative while inside it. */
  excess: number;
  level: Level;
  /** The change leaves this limit worse off than it was. */
  isWorsened: boolean;
  /** It was exceeded before the change. */
  wasOver?: boolean;
  /** The session counts towards this limit. */
  isInvolved: boolean;
  period?: Period;
  /** The period was already over. */
  isPast?: boolean;
}

export type Outcome = Pick<Play, 'endMs' | 'durationMs' | 'resultMinor'>;

/** A session as it would be saved, and as it is stored now when it is being edited. */
export interface Prospect {
  after: Outcome;
  before?: Outcome;
}

const NEAR_PERCENT = 80;

const LOSS_PERIODS: [LimitKind, (instantMs: number, weekStartsOn: Weekday) => Period][] = [
  ['daily', dayOf],
  ['weekly', weekOf],
  ['monthly', monthOf],
];

/** A limit's value, or null while it is off. */
function limitInForce(limits: Limits, kind: LimitKind): number | null {
  return limits.enabled[kind] ? limits[LIMIT_FIELDS[kind]] : null;
}

function levelOf(excess: number, isNear: boolean): Level {
  if (excess > 0) return 'over';
  if (excess === 0) return 'reached';
  return isNear ? 'near' : 'under';
}

function measure(
  used: number,
  allowed: number,
): Pick<Standing, 'used' | 'allowed' | 'excess' | 'level'> {
  const excess = used - allowed;
  return { used, allowed, excess, level: levelOf(excess, used * 100 >= allowed * NEAR_PERCENT) };
}

function lossStandings(ledger: Ledger, nowMs: number, prospect?: Prospect): Standing[] {
  const endMs = prospect?.after.endMs ?? nowMs;
  return LOSS_PERIODS.flatMap(([kind, periodOf]) => {
    const allowed = limitInForce(ledger.limits, kind);
    if (allowed === null) return [];

    const current = periodOf(Math.max(nowMs, endMs), ledger.settings.weekStartsOn);
    const periods = contains(current, endMs)
      ? [current]
      : [current, periodOf(endMs, ledger.settings.weekStartsOn)];
    return periods.map((period) => {
      const share = (outcome?: Outcome): number =>
        outcome && contains(period, outcome.endMs) ? outcome.resultMinor : 0;
      const change = share(prospect?.after) - share(prospect?.before);
      const net = totalsOf(playsIn(timelineOf(ledger.sessions), period)).netMinor + change;
      return {
        kind,
        period,
        ...measure(Math.max(0, -net), allowed),
        isWorsened: change < 0,
        wasOver: change - net > allowed,
        isInvolved: contains(period, endMs),
        isPast: period !== current,
      };
    });
  });
}

function lengthStanding({ limits }: Ledger, prospect?: Prospect): Standing[] {
  const hours = limitInForce(limits, 'sessionLength');
  if (hours === null || !prospect) return [];
  const { after, before } = prospect;
  return [
    {
      kind: 'sessionLength',
      ...measure(after.durationMs, Math.max(1, Math.round(hours * 60)) * MINUTE_MS),
      isWorsened: after.durationMs > (before?.durationMs ?? 0),
      isInvolved: true,
    },
  ];
}

function floorStanding(ledger: Ledger, prospect?: Prospect): Standing[] {
  const allowed = limitInForce(ledger.limits, 'stopLoss');
  if (allowed === null) return [];
  const change = (prospect?.after.resultMinor ?? 0) - (prospect?.before?.resultMinor ?? 0);
  const used = bankrollOf(ledger).balanceMinor + change;
  const excess = allowed - used;
  return [
    {
      kind: 'stopLoss',
      used,
      allowed,
      excess,
      // A floor has no 80%. It is near when one more loss of this size would cross it.
      level: levelOf(excess, excess > change),
      wasOver: excess + change > 0,
      isWorsened: change < 0,
      isInvolved: true,
    },
  ];
}

/** How every limit in force stands, or would stand once the prospect is saved. */
export function evaluateLimits(ledger: Ledger, nowMs: number, prospect?: Prospect): Standing[] {
  return [
    ...lossStandings(ledger, nowMs, prospect),
    ...lengthStanding(ledger, prospect),
    ...floorStanding(ledger, prospect),
  ];
}

export function timePlayed(startAt: string, nowMs: number): number {
  return Math.max(0, nowMs - Date.parse(startAt));
}

/** How the limits would stand if a session in play ended now with nothing left. */
export function evaluateBust(
  ledger: Ledger,
  nowMs: number,
  inPlay: { startAt: string; buyInMinor: number },
): Standing[] {
  const durationMs = timePlayed(inPlay.startAt, nowMs);
  return evaluateLimits(ledger, nowMs, {
    after: { endMs: nowMs, durationMs, resultMinor: -inPlay.buyInMinor },
  });
}

/** What the player is asked about before a save. */
export function breaches(standings: Standing[]): Standing[] {
  return standings.filter(
    ({ level, isWorsened, isPast }) => level === 'over' && isWorsened && !isPast,
  );
}

/** The limits on money that a bust would cross. */
export function moneyBreaches(standings: Standing[]): Standing[] {
  return breaches(standings).filter(({ kind }) => kind !== 'sessionLength');
}

/** What is worth a word about this session, gravest first. */
export function cautions(standings: Standing[]): Standing[] {
  const relevant = standings.filter(({ isInvolved, isWorsened }) => isInvolved || isWorsened);
  const presentFirst = relevant.sort(
    (a, b) => Number(a.isPast ?? false) - Number(b.isPast ?? false),
  );
  return ['over', 'reached', 'near'].flatMap((level) =>
    presentFirst.filter((standing) => standing.level === level),
  );
}
