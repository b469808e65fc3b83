import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceBar } from '../ChoiceBar';

import type { FieldProps } from './Field';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'style'> {
  options: Record<string, string>;
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  ...bar
}: Props<Values>): ReactNode {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <ChoiceBar {...bar} value={value} onChange={onChange} />;
}
