import type { UseFormReturn } from 'react-hook-form';

import { useCheckedForm } from '@/components/form/useCheckedForm';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';

import {
  sessionFormSchema,
  type SessionSubmission,
  type SessionValues,
} from '../../logic/sessionForm';
import { initialValuesFor, type SheetTask } from '../../logic/sheetTask';

export type SessionForm = UseFormReturn<SessionValues, unknown, SessionSubmission>;

export function useSessionForm(task: SheetTask, ledger: Ledger): SessionForm {
  const { money } = useFormats();
  const { now } = useServices();
  return useCheckedForm(
    () => initialValuesFor(task, ledger, money, now()),
    () => sessionFormSchema(money, now()),
  );
}

export function fill(form: SessionForm, values: Partial<SessionValues>): void {
  for (const [name, value] of Object.entries(values))
    form.setValue(name as keyof SessionValues, value);
}
