import { type ReactNode, useState } from 'react';

import { ChoiceBar } from '@/components/ChoiceBar';
import { Section } from '@/components/Panel';
import type { Timeline } from '@/features/ledger/logic/timeline';
import { useLedger } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';

import { byMonth, byStakes, byWeekday } from '../logic/breakdowns';
import { cashPokerOf } from '../logic/skill';

import { BreakdownTable, type Narrow } from './BreakdownTable';

const BREAKDOWNS = { stakes: byStakes, month: byMonth, weekday: byWeekday };
type Kind = keyof typeof BREAKDOWNS;

const FOR_ANY_GAME = { month: 'Month', weekday: 'Weekday' };
const FOR_CASH_POKER = { stakes: 'Stakes', ...FOR_ANY_GAME };

export function SwitchingTable({
  plays,
  onNarrow,
}: {
  plays: Timeline;
  onNarrow: Narrow;
}): ReactNode {
  const formats = useFormats();
  const weekStartsOn = useLedger(({ settings }) => settings.weekStartsOn);
  const [chosen, setChosen] = useState<Kind>('stakes');
  const options = cashPokerOf(plays).length > 0 ? FOR_CASH_POKER : FOR_ANY_GAME;
  const kind = chosen in options ? chosen : 'month';
  return (
    <Section title={`By ${kind}`}>
      <ChoiceBar<Kind>
        label="Group by"
        on="canvas"
        options={options}
        value={kind}
        onChange={setChosen}
      />
      <BreakdownTable
        key={kind}
        rows={BREAKDOWNS[kind](plays, formats, weekStartsOn)}
        onNarrow={onNarrow}
      />
    </Section>
  );
}
