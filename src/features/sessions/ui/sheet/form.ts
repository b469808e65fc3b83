import type { UseFormReturn } from 'react-hook-form';

import type { SessionSubmission, SessionValues } from '../../logic/sessionForm';

export type SessionForm = UseFormReturn<SessionValues, unknown, SessionSubmission>;

export function fill(form: SessionForm, values: Partial<SessionValues>): void {
  for (const [name, value] of Object.entries(values))
    form.setValue(name as keyof SessionValues, value);
}
