import { type ReactNode, useRef } from 'react';

import { Button } from '@/components/Button';
import { DateField } from '@/components/date/DateField';
import { DeleteButton } from '@/components/DeleteButton';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField, TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/components/form/useCheckedForm';
import type { SheetHandle } from '@/components/Sheet';
import { deleteAdjustment, saveAdjustment } from '@/features/ledger/logic/changes';
import type { Adjustment } from '@/features/ledger/logic/schemas';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { toIso } from '@/time/instants';

import {
  adjustmentFormSchema,
  type AdjustmentValues,
  adjustmentValuesOf,
  KIND_NAMES,
  MOVEMENT_NAMES,
} from '../logic/adjustmentForm';

/** Edits the adjustment, or adds one when there is none. */
export function AdjustmentSheet({
  adjustment,
  onClosed,
}: {
  adjustment?: Adjustment;
  onClosed: () => void;
}): ReactNode {
  const store = useLedgerStore();
  const { money } = useFormats();
  const { now, newId, haptics } = useServices();
  const write = useWrite();
  const sheet = useRef<SheetHandle>(null);
  const form = useCheckedForm<AdjustmentValues, Adjustment>(
    () =>
      adjustment
        ? adjustmentValuesOf(adjustment, money)
        : { id: newId(), kind: 'deposit', amount: '', date: toIso(now()), note: '' },
    () => adjustmentFormSchema(money),
  );
  const isInitial = adjustment?.kind === 'initial';

  async function save(record: Adjustment): Promise<void> {
    if (
      !(await write.attempt(() =>
        store.apply(saveAdjustment, { edited: record, opened: adjustment }),
      ))
    )
      return;
    haptics.saved();
    sheet.current?.close({ text: `${KIND_NAMES[record.kind]} saved` });
  }
  const submit = (): void => void form.handleSubmit(save)();

  return (
    <FormSheet
      ref={sheet}
      title={isInitial ? KIND_NAMES.initial : `${adjustment ? 'Edit' : 'New'} adjustment`}
      form={form}
      write={write}
      onSubmit={submit}
      onReady={() => form.setFocus('amount')}
      onClosed={onClosed}
      footer={<Button label="Save" isBusy={write.isBusy} onPress={submit} />}
    >
      {!isInitial && <ChoiceField form={form} name="kind" label="Type" options={MOVEMENT_NAMES} />}
      <AmountField form={form} name="amount" label="Amount" next={() => 'note'} />
      <DateField form={form} name="date" label="Date" mode="date" />
      <TextField form={form} name="note" label="Note" placeholder="Optional" />
      {adjustment && !isInitial && (
        <DeleteButton
          noun={adjustment.kind}
          message={`Your balance will ${adjustment.kind === 'deposit' ? 'fall' : 'rise'} by ${money.amount(adjustment.amountMinor)}.`}
          onDelete={() => store.apply(deleteAdjustment, adjustment.id)}
          onDeleted={() => sheet.current?.close({ text: `${KIND_NAMES[adjustment.kind]} deleted` })}
        />
      )}
    </FormSheet>
  );
}
