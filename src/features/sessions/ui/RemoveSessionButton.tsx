import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/DeleteButton';
import type { Toast } from '@/components/toast';
import { gameTitle } from '@/features/ledger/logic/games';
import { deleteSession, discardRunningSession } from '@/features/ledger/logic/sessionChanges';
import type { RunningSession, Session } from '@/features/ledger/logic/sessionSchemas';
import { playOf } from '@/features/ledger/logic/timeline';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  record: Session | RunningSession;
  onRemoved: (toast: Toast) => void;
}

export function RemoveSessionButton({ record, onRemoved }: Props): ReactNode {
  const store = useLedgerStore();
  const { money } = useFormats();
  return 'endAt' in record ? (
    <DeleteButton
      noun="session"
      message={`${money.result(playOf(record).resultMinor)} at ${gameTitle(record)} will leave your balance and statistics. This cannot be undone.`}
      onDelete={() => store.apply(deleteSession, record.id)}
      onDeleted={() => onRemoved({ text: 'Session deleted' })}
    />
  ) : (
    <DeleteButton
      verb="Discard"
      noun="session"
      message={`Nothing will be logged for ${gameTitle(record)}, in for ${money.amount(record.buyInMinor)}. To record it, cash out instead.`}
      onDelete={() => store.apply(discardRunningSession, record.id)}
      onDeleted={() => onRemoved({ text: 'Session discarded' })}
    />
  );
}
