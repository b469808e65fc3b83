import { type ReactNode, useState } from 'react';

import { Button, ButtonPair } from '@/components/Button';
import { Dialog, type DialogProps } from '@/components/Dialog';
import { Meter } from '@/components/Meter';
import { Notice, WriteFailure } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useToast } from '@/components/toast';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { pause } from '@/platform/pause';

import { readBackup } from '../logic/readBackup';

import { Replacement } from './Replacement';
import { useProgress } from './useProgress';

/** Draws the button or row that starts an import or an export. */
export type Trigger = (action: { label: string; onPress: () => void }) => ReactNode;

type Step =
  { name: 'reading' } | { name: 'refused'; cause: string } | { name: 'read'; ledger: Ledger };

export function BackupImport({ trigger }: { trigger: Trigger }): ReactNode {
  const store = useLedgerStore();
  const { files, now } = useServices();
  const showToast = useToast();
  const picking = useWrite();
  const write = useWrite();
  const [fraction, followProgress] = useProgress();
  const [step, setStep] = useState<Step>();

  function close(): void {
    write.reset();
    setStep(undefined);
  }

  async function pickAndRead(): Promise<void> {
    try {
      const file = await files.pick();
      if (!file) return;
      const progress = followProgress();
      setStep({ name: 'reading' });
      await pause();
      setStep({ name: 'read', ledger: await readBackup(file, now(), progress) });
    } catch (error) {
      setStep({ name: 'refused', cause: error instanceof Error ? error.message : String(error) });
    }
  }

  async function replace(ledger: Ledger): Promise<void> {
    if (!(await write.attempt(() => store.replace(ledger, followProgress())))) return;
    close();
    showToast({ text: 'Backup imported' });
  }

  // One dialog serves every step, because iOS cannot present another while the last is leaving.
  function dialogFor(current: Step): DialogProps {
    if (current.name === 'reading' || write.isBusy) {
      const title = write.isBusy ? 'Importing' : 'Checking the backup';
      return {
        title,
        onDismiss: () => undefined,
        children: <Meter label={title} fraction={fraction} tone="accent" />,
      };
    }
    if (current.name === 'refused') {
      return {
        title: "Couldn't import this file",
        onDismiss: close,
        actions: <Button look="plain" label="Close" onPress={close} />,
        children: (
          <>
            <Notice role="alert" tone="loss" text={current.cause} />
            <Text tone="soft">Nothing on this device has changed.</Text>
          </>
        ),
      };
    }
    return {
      title: 'Import this backup?',
      onDismiss: close,
      children: <Replacement incoming={current.ledger} />,
      actions: (
        <>
          <WriteFailure write={write} />
          <ButtonPair
            lesser={{ label: 'Cancel', onPress: close }}
            main={{ label: 'Replace', onPress: () => replace(current.ledger) }}
          />
        </>
      ),
    };
  }

  return (
    <>
      {trigger({ label: 'Import a backup', onPress: () => picking.attempt(pickAndRead) })}
      {step && <Dialog {...dialogFor(step)} />}
    </>
  );
}
