import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { MINUTE_MS } from '@/time/duration';
import { floorToMinute } from '@/time/instants';
import { dayOf } from '@/time/periods';

import { requiredContext } from './requiredContext';
import { useServices } from './useServices';

interface Reading {
  minuteMs: number;
  todayMs: number;
}

const [ClockContext, useClock] = requiredContext<StoreApi<Reading>>('Clock');

function readingAt(nowMs: number): Reading {
  return { minuteMs: floorToMinute(nowMs), todayMs: dayOf(nowMs).startMs };
}

/** Moves on at each minute, and when the app returns to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { now } = useServices();
  const [clock] = useState(() => createStore(() => readingAt(now())));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clearTimeout(timer);
      const nowMs = now();
      clock.setState(readingAt(nowMs));
      timer = setTimeout(tick, MINUTE_MS - (nowMs % MINUTE_MS));
    }
    tick();
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, now]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}

/** The start of the local day. */
export function useToday(): number {
  return useStore(useClock(), (reading) => reading.todayMs);
}

export function useMinute(): number {
  return useStore(useClock(), (reading) => reading.minuteMs);
}
