import {
  type Play,
  type PlayedPeriod,
  splitBy,
  type Timeline,
} from '@/features/ledger/logic/timeline';
import { monthOf } from '@/time/periods';

export type HistoryRow = PlayedPeriod | Play;

export function isPlay(row: HistoryRow | undefined): row is Play {
  return row !== undefined && 'session' in row;
}

/** Newest first, with each month ahead of its sessions. */
export function historyRows(plays: Timeline): HistoryRow[] {
  const oldestFirst = splitBy(plays, monthOf).flatMap((month) => [month.plays, [month]]);
  return ([] as HistoryRow[]).concat(...oldestFirst).reverse();
}
