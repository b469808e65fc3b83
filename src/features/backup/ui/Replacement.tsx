import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/layout';
import { Aside, Caption, Text } from '@/components/Text';
import { bankrollOf } from '@/features/ledger/logic/bankroll';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { timelineOf } from '@/features/ledger/logic/timeline';
import { useLedgerState } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { createMoneyFormat } from '@/money/moneyFormat';
import { dotted } from '@/text/dotted';

function LedgerSummary({ ledger }: { ledger: Ledger }): ReactNode {
  const { numbers, dates } = useFormats();
  // A backup may be in another currency than the app is now.
  const money = createMoneyFormat(
    useServices().locale.tag,
    ledger.settings.currency,
    ledger.settings.currencyDigits,
  );
  const latest = timelineOf(ledger.sessions).at(-1);
  const details = dotted(
    latest && `Last played ${dates.as('date', latest.endMs)}`,
    ledger.runningSession && 'One session running',
  );
  return (
    <>
      <Text>
        {dotted(
          numbers.counted(ledger.sessions.length, 'session'),
          `balance ${money.amount(bankrollOf(ledger).balanceMinor)}`,
        )}
      </Text>
      {details !== '' && <Aside>{details}</Aside>}
    </>
  );
}

/** What is on the device now, beside what would replace it. */
export function Replacement({ incoming }: { incoming: Ledger }): ReactNode {
  const { status, ledger } = useLedgerState((state) => state);
  return (
    <>
      <View style={layout.tightStack}>
        <Caption>On this device now</Caption>
        {ledger ? (
          <LedgerSummary ledger={ledger} />
        ) : (
          <Text>{status === 'empty' ? 'Nothing yet' : 'Data that cannot be opened'}</Text>
        )}
      </View>
      <View style={layout.tightStack}>
        <Caption>In the backup</Caption>
        <LedgerSummary ledger={incoming} />
      </View>
      {status !== 'empty' && (
        <Aside tone="amber">
          The backup replaces everything on this device, limits and settings too. This cannot be
          undone.
        </Aside>
      )}
    </>
  );
}
