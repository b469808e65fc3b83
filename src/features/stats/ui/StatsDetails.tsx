import { memo, type ReactNode } from 'react';

import { Section } from '@/components/Panel';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { useLedger } from '@/features/ledger/state/useLedger';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';

import { byGame, byLocation } from '../logic/breakdowns';
import { detailFigures } from '../logic/figures';

import { BreakdownTable, type Narrow } from './BreakdownTable';
import { ResultCalendar } from './calendar/ResultCalendar';
import { FigureCards } from './FigureCards';
import { SkillPanel } from './SkillPanel';
import { SwitchingTable } from './SwitchingTable';

/** All of Stats that lies below its first screen. */
export const StatsDetails = memo(function StatsDetails({
  plays,
  onNarrow,
}: {
  plays: Timeline;
  onNarrow: Narrow;
}): ReactNode {
  const locations = useLedger((ledger) => ledger.locations);
  return (
    <>
      <FigureCards figures={detailFigures(plays, useFormats(), useToday())} />
      <SkillPanel plays={plays} />
      <Section title="By game">
        <BreakdownTable rows={byGame(plays)} marksBest onNarrow={onNarrow} />
      </Section>
      <Section title="By location">
        <BreakdownTable rows={byLocation(plays, locations)} onNarrow={onNarrow} />
      </Section>
      <ResultCalendar plays={plays} />
      <SwitchingTable plays={plays} onNarrow={onNarrow} />
    </>
  );
});
