import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native-actions-sheet';

import type { Write } from '@/hooks/useWrite';

import { Sheet, type SheetProps } from '../Sheet';

import type { Form } from './Field';
import { FormFooter } from './FormFooter';
import { FormScroll } from './FormScroll';
import { hasChanges } from './hasChanges';
import { SubmitContext } from './submit';

interface Props<Values extends FieldValues> extends Omit<SheetProps, 'hasChanges'> {
  form: Form<Values>;
  write: Write;
  onSubmit: () => void;
  footer: ReactNode;
  dialog?: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  form,
  write,
  onSubmit,
  footer,
  dialog,
  children,
  ...sheet
}: Props<Values>): ReactNode {
  return (
    <Sheet {...sheet} isBusy={write.isBusy} hasChanges={() => hasChanges(form)}>
      <SubmitContext value={onSubmit}>
        <FormScroll Scroller={ScrollView}>{children}</FormScroll>
      </SubmitContext>
      <FormFooter write={write}>{footer}</FormFooter>
      {dialog}
    </Sheet>
  );
}
