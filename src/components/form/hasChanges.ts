import type { FieldValues } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import type { Form } from './Field';

/** Read on demand, since subscribing to `isDirty` would render the whole form again. */
export function hasChanges<Values extends FieldValues>(form: Form<Values>): boolean {
  return !shallow<unknown>(form.getValues(), form.formState.defaultValues);
}
