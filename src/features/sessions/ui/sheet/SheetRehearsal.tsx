import { memo, type ReactNode, Suspense, use } from 'react';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';

import { useCheckedForm } from '@/components/form/useCheckedForm';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';

import { sessionFormSchema } from '../../logic/sessionForm';
import { initialValuesFor, type SheetTask } from '../../logic/sheetTask';

import { SessionFields } from './SessionFields';

const TASK: SheetTask = { kind: 'new' };
const NEVER = new Promise<null>(() => undefined);

function UnseenForm(): ReactNode {
  const ledger = useLedgerStore().current();
  const { money } = useFormats();
  const { now } = useServices();
  const form = useCheckedForm(
    () => initialValuesFor(TASK, ledger, money, now()),
    () => sessionFormSchema(money, now()),
  );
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
