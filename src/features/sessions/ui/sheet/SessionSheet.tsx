import { type ReactNode, useRef, useState } from 'react';

import { FormSheet } from '@/components/form/FormSheet';
import type { SheetHandle } from '@/components/Sheet';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { BreachDialog } from '@/features/limits/ui/BreachDialog';

import type { SheetTask } from '../../logic/sheetTask';
import { RemoveSessionButton } from '../RemoveSessionButton';

import { useSessionForm } from './form';
import { PlayingNowPill } from './PlayingNowPill';
import { SaveBar } from './SaveBar';
import { SessionFields } from './SessionFields';
import { useSessionSave } from './useSessionSave';

const TITLES = {
  new: 'New session',
  edit: 'Edit session',
  correct: 'Running session',
  cashOut: 'Cash out',
};

export function SessionSheet({
  task,
  onClosed,
}: {
  task: SheetTask;
  onClosed: () => void;
}): ReactNode {
  // As it was on opening, so that the chips do not reshuffle under a sheet that is closing.
  const [ledger] = useState(useLedgerStore().current);
  const sheet = useRef<SheetHandle>(null);

  const form = useSessionForm(task, ledger);
  const close: SheetHandle['close'] = (toast) => sheet.current?.close(toast);
  const { write, submit, question } = useSessionSave(form, task, close);

  function focusFirstEmptyAmount(): void {
    const { buyIn, cashOut, isRunning } = form.getValues();
    if (buyIn === '') form.setFocus('buyIn');
    else if (cashOut === '' && !isRunning) form.setFocus('cashOut');
  }

  return (
    <FormSheet
      ref={sheet}
      isTall
      title={TITLES[task.kind]}
      besideTitle={task.kind === 'new' && !ledger.runningSession && <PlayingNowPill form={form} />}
      form={form}
      write={write}
      onSubmit={submit}
      onReady={focusFirstEmptyAmount}
      onClosed={onClosed}
      footer={
        <SaveBar form={form} task={task} ledger={ledger} isBusy={write.isBusy} onSave={submit} />
      }
      dialog={question && <BreachDialog {...question} />}
    >
      <SessionFields form={form} task={task} ledger={ledger} />
      {task.record && <RemoveSessionButton record={task.record} onRemoved={close} />}
    </FormSheet>
  );
}
