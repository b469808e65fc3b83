import { descending } from 'd3-array';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { StackPage } from '@/components/Page';
import { RowPanel } from '@/components/Panel';
import { PanelList } from '@/components/PanelList';
import { RecordRow } from '@/components/RecordRow';
import { bankrollOf } from '@/features/ledger/logic/bankroll';
import type { Adjustment } from '@/features/ledger/logic/schemas';
import { useWholeLedger } from '@/features/ledger/state/useLedger';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { toneOfResult } from '@/theme/palettes';

import { KIND_NAMES } from '../logic/adjustmentForm';

import { AdjustmentSheet } from './AdjustmentSheet';

const ICONS = {
  initial: 'flag-outline',
  deposit: 'arrow-down-outline',
  withdrawal: 'arrow-up-outline',
} as const;

export function AdjustmentsScreen(): ReactNode {
  const { money, dates } = useFormats();
  const today = useToday();
  const ledger = useWholeLedger();
  const bankroll = bankrollOf(ledger);
  const [sheet, setSheet] = useState<{ adjustment?: Adjustment }>();

  function amountOf({ kind, amountMinor }: Adjustment): string {
    if (kind === 'initial') return money.amount(amountMinor);
    return money.result(kind === 'deposit' ? amountMinor : -amountMinor);
  }

  return (
    <StackPage title="Adjustments">
      <PanelList
        header={
          <>
            <RowPanel>
              <FactRow label="Started with" value={money.amount(bankroll.startingMinor)} />
              <FactRow label="Deposits" value={money.result(bankroll.depositedMinor)} />
              <FactRow label="Withdrawals" value={money.result(-bankroll.withdrawnMinor)} />
              <FactRow
                label="Session results"
                value={money.result(bankroll.resultsMinor)}
                tone={toneOfResult(bankroll.resultsMinor)}
              />
              <FactRow
                label="Balance"
                value={money.amount(bankroll.balanceMinor)}
                tone={bankroll.balanceMinor < 0 ? 'loss' : 'ink'}
              />
            </RowPanel>
            <Button label="Add a deposit or withdrawal" onPress={() => setSheet({})} />
          </>
        }
        items={[...ledger.adjustments].reverse().sort((a, b) => descending(a.date, b.date))}
        renderRow={(adjustment) => (
          <RecordRow
            icon={ICONS[adjustment.kind]}
            title={KIND_NAMES[adjustment.kind]}
            detail={dotted(dates.day(Date.parse(adjustment.date), today), adjustment.note)}
            amount={amountOf(adjustment)}
            onPress={() => setSheet({ adjustment })}
          />
        )}
      />
      {sheet && <AdjustmentSheet {...sheet} onClosed={() => setSheet(undefined)} />}
    </StackPage>
  );
}
