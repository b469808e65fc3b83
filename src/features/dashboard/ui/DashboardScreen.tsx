import type { ReactNode } from 'react';

import { PageScroll, PageTitle } from '@/components/Page';
import { Aside } from '@/components/Text';
import { useTimeline, useWholeLedger } from '@/features/ledger/state/useLedger';
import { evaluateLimits } from '@/features/limits/logic/evaluateLimits';
import { FloorBanner } from '@/features/limits/ui/FloorBanner';
import { LossLimitsPanel } from '@/features/limits/ui/LossLimitsPanel';
import { NoSessions } from '@/features/sessions/ui/NoSessions';
import { RunningPanel } from '@/features/sessions/ui/running/RunningPanel';
import { useToday } from '@/hooks/clock';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFormats } from '@/hooks/useFormats';

import { BankrollPanel } from './BankrollPanel';
import { RecentPlay } from './RecentPlay';

export function DashboardScreen(): ReactNode {
  const { dates } = useFormats();
  const today = useToday();
  const ledger = useWholeLedger();
  const timeline = useTimeline();
  const standings = evaluateLimits(ledger, today);
  // At launch the balance, the limits and + come first, and the chart's code loads after them.
  const isWhole = useAfterPaint(true);
  return (
    <PageScroll>
      <PageTitle title="Antebook" beside={<Aside>{dates.as('weekdayDayMonth', today)}</Aside>} />
      <FloorBanner standings={standings} />
      {ledger.runningSession && <RunningPanel running={ledger.runningSession} />}
      <BankrollPanel />
      <LossLimitsPanel standings={standings} />
      {timeline.length > 0 ? isWhole && <RecentPlay timeline={timeline} /> : <NoSessions />}
    </PageScroll>
  );
}
