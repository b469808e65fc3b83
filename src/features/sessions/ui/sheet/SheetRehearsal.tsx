import { memo, type ReactNode, Suspense, use } from 'react';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';

import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useAfterPaint } from '@/hooks/useAfterPaint';

import type { SheetTask } from '../../logic/sheetTask';

import { useSessionForm } from './form';
import { SessionFields } from './SessionFields';

const TASK: SheetTask = { kind: 'new' };
const NEVER = new Promise<null>(() => undefined);

function UnseenForm(): ReactNode {
  const ledger = useLedgerStore().current();
  const form = useSessionForm(TASK, ledger);
  return (
    <ScrollView>
      <SessionFields form={form} task={TASK} ledger={ledger} />
    </ScrollView>
  );
}

function NeverReady(): ReactNode {
  return use(NEVER);
}

/**
 * Renders the sheet once in idle time, so that the first tap on + finds its code loaded. The
 * boundary never resolves, so React throws the result away and nothing is mounted.
 */
export const SheetRehearsal = memo(function SheetRehearsal(): ReactNode {
  // Two frames on, so that it also comes after the Dashboard's own second frame.
  return (
    useAfterPaint(useAfterPaint(true)) && (
      <Suspense>
        <ActionSheet />
        <UnseenForm />
        <NeverReady />
      </Suspense>
    )
  );
});
