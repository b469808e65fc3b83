import { memo, type ReactNode } from 'react';

import { TextField } from '@/components/form/TextField';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { useAfterPaint } from '@/hooks/useAfterPaint';

import type { SheetTask } from '../../logic/sheetTask';

import { AmountFields } from './AmountFields';
import type { SessionForm } from './form';
import { GameFields } from './GameFields';
import { PlaceFields } from './PlaceFields';
import { TimeFields } from './TimeFields';
import { UsualGames } from './UsualGames';

interface Props {
  form: SessionForm;
  task: SheetTask;
  ledger: Ledger;
}

export const SessionFields = memo(function SessionFields({ form, task, ledger }: Props): ReactNode {
  // The lower fields start under the keypad, so the upper ones need not wait for them.
  const isWhole = useAfterPaint(true);
  return (
    <>
      {task.kind === 'new' && <UsualGames form={form} ledger={ledger} />}
      <AmountFields form={form} task={task} />
      <TimeFields form={form} task={task} />
      {isWhole && (
        <>
          <GameFields form={form} ledger={ledger} />
          <PlaceFields form={form} ledger={ledger} />
          <TextField form={form} name="notes" label="Notes" placeholder="Optional" multiline />
        </>
      )}
    </>
  );
});
