import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { useLedgerState, useLedgerStore } from '@/features/ledger/state/useLedger';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/metrics';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from '../logic/readBackup';
import { APP_NAME, backupFileName, writeBackup } from '../logic/writeBackup';

import type { Trigger } from './BackupImport';
import { useProgress } from './useProgress';

/** Exports the open ledger or, when none could be opened, whatever is stored. */
export function BackupExport({ trigger }: { trigger: Trigger }): ReactNode {
  const store = useLedgerStore();
  const ledger = useLedgerState((state) => state.ledger);
  const { files, now } = useServices();
  const { attempt, isBusy, hasFailed } = useWrite();
  const [fraction, followProgress] = useProgress();
  const [isOversized, setIsOversized] = useState(false);

  // No word of success: the share sheet does not tell whether the file was kept.
  async function share(): Promise<void> {
    const parts = await writeBackup(ledger ?? (await store.salvage()), now(), followProgress());
    const name = backupFileName(now(), ledger ? APP_NAME : `${APP_NAME}-recovered`);
    setIsOversized((await files.share(name, parts)) > MAX_BACKUP_BYTES);
  }

  // Progress stays out of a dialog, which on iOS would block the share sheet.
  function status(): ReactNode {
    if (isBusy)
      return fraction > 0 && <Meter label="Exporting" fraction={fraction} tone="accent" />;
    if (hasFailed) return <Notice role="alert" tone="loss" text="Couldn't export; try again" />;
    return (
      isOversized && (
        <Notice
          role="alert"
          tone="amber"
          text={`The file is complete, but it is over the ${MAX_BACKUP_MB} MB that Antebook can import. Keep the data on this device.`}
        />
      )
    );
  }

  const shown = status();
  return (
    <View>
      {trigger({
        label: ledger ? 'Export a backup' : 'Export what is stored',
        onPress: () => attempt(share),
      })}
      {shown && <View style={styles.status}>{shown}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: space.sm } });
