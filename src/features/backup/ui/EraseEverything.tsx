import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Confirm } from '@/components/Confirm';
import { TextField } from '@/components/form/TextField';
import { Aside } from '@/components/Text';
import { useLedgerStore } from '@/features/ledger/state/useLedger';

import type { Trigger } from './BackupImport';

const CONFIRMATION = 'DELETE';

function ConfirmErase({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const form = useForm({ defaultValues: { word: '' } });
  const word = useWatch({ control: form.control, name: 'word' });
  return (
    <Confirm
      isDestructive
      title="Erase all data?"
      message="Every session, adjustment, location, limit and setting will be removed from this device. Only a backup that you exported can bring them back."
      confirmLabel="Erase"
      disabled={word.trim() !== CONFIRMATION}
      onConfirm={useLedgerStore().erase}
      onDismiss={onDismiss}
    >
      <TextField
        form={form}
        name="word"
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
      />
      {word !== word.toUpperCase() && <Aside>Use capital letters.</Aside>}
    </Confirm>
  );
}

export function EraseEverything({ trigger }: { trigger: Trigger }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {trigger({ label: 'Erase all data', onPress: () => setIsAsking(true) })}
      {isAsking && <ConfirmErase onDismiss={() => setIsAsking(false)} />}
    </>
  );
}
