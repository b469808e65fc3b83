import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useToast } from '@/components/toast';
import { useLedgerStore } from '@/features/ledger/state/useLedger';

import { BackupImport } from './BackupImport';
import { EraseEverything } from './EraseEverything';
import { TroublePage } from './TroublePage';

export function RecoveryScreen({
  isNewer,
  detail,
}: {
  isNewer: boolean;
  detail: string;
}): ReactNode {
  const store = useLedgerStore();
  const showToast = useToast();
  const cause = isNewer
    ? 'It was saved by a newer version of Antebook, so updating the app should open it.'
    : 'What is stored could not be read, or is damaged. Closing the app fully and opening it again may help.';

  async function retry(): Promise<void> {
    await store.load();
    if (store.state.getState().status === 'unreadable')
      showToast({ text: 'It still cannot be opened', tone: 'amber' });
  }

  return (
    <TroublePage
      title="Your ledger can't be opened"
      message={`${cause} Nothing has been changed. Export what is stored before you import or erase.`}
      detail={detail}
      onRetry={retry}
    >
      <BackupImport trigger={(action) => <Button look="plain" {...action} />} />
      <EraseEverything trigger={(action) => <Button look="danger" {...action} />} />
    </TroublePage>
  );
}
