import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** A form whose schema is built at each check, so that it sees the present time and currency. */
export function useCheckedForm<Values extends FieldValues, Output>(
  initialValues: () => Values,
  buildSchema: () => z.ZodType<Output, Values>,
): UseFormReturn<Values, unknown, Output> {
  const [defaultValues] = useState(initialValues);
  const resolver: Resolver<Values, unknown, Output> = (...check) =>
    zodResolver(buildSchema())(...check);
  const form = useForm({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver,
    reValidateMode: 'onSubmit',
  });

  // One field can mend another's error, as a start does an end's, so a change rechecks them all.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          if (Object.keys(errors).length > 0) void form.trigger();
        },
      }),
    [form],
  );
  return form;
}
