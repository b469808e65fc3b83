import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Write } from '@/hooks/useWrite';

import { layout } from '../layout';

import { FormFooter } from './FormFooter';
import { FormScroll } from './FormScroll';
import { SubmitContext } from './submit';

interface Props {
  write: Write;
  onSubmit: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A form that fills its screen. Its parent must start at the top of the window. */
export function FormPage({ write, onSubmit, footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    // Edge to edge, Android no longer resizes for the keyboard, so both phones need the padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      <SubmitContext value={onSubmit}>
        <FormScroll>{children}</FormScroll>
      </SubmitContext>
      <FormFooter write={write} bottomInset={bottom}>
        {footer}
      </FormFooter>
    </KeyboardAvoidingView>
  );
}
