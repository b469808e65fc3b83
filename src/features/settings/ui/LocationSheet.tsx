import { type ReactNode, useRef } from 'react';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/components/form/useCheckedForm';
import type { SheetHandle } from '@/components/Sheet';
import { deleteLocation, renameLocation, renameProblem } from '@/features/ledger/logic/changes';
import { complainTo } from '@/features/ledger/logic/fieldSchemas';
import { type Location, locationName } from '@/features/ledger/logic/schemas';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  location: Location;
  /** "3 sessions". */
  usage: string;
  onClosed: () => void;
}

export function LocationSheet({
  location: { id, name: currentName },
  usage,
  onClosed,
}: Props): ReactNode {
  const store = useLedgerStore();
  const write = useWrite();
  const sheet = useRef<SheetHandle>(null);
  const form = useCheckedForm(
    () => ({ name: currentName }),
    () =>
      z.object({ name: locationName }).superRefine(({ name }, context) => {
        const problem = renameProblem(store.current(), id, name);
        if (problem) complainTo(context)('name', problem);
      }),
  );

  async function rename({ name }: { name: string }): Promise<void> {
    if (await write.attempt(() => store.apply(renameLocation, { id, name })))
      sheet.current?.close({ text: 'Location saved' });
  }
  const submit = (): void => void form.handleSubmit(rename)();

  return (
    <FormSheet
      ref={sheet}
      title="Edit location"
      form={form}
      write={write}
      onSubmit={submit}
      onClosed={onClosed}
      footer={<Button label="Save" isBusy={write.isBusy} onPress={submit} />}
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <DeleteButton
        noun="location"
        message={`${usage} at “${currentName}” will be kept, with no location.`}
        onDelete={() => store.apply(deleteLocation, id)}
        onDeleted={() => sheet.current?.close({ text: 'Location deleted' })}
      />
    </FormSheet>
  );
}
