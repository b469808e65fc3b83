import type { ReactNode } from 'react';

import { useWrite } from '@/hooks/useWrite';

import { ButtonPair } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { SubmitContext } from './form/submit';
import { WriteFailure } from './Notice';
import { Text } from './Text';

interface Props extends Omit<DialogProps, 'actions'> {
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** When it rejects, the dialog stays and says that it could not save. */
  onConfirm: () => Promise<unknown> | void;
}

export function Confirm({
  message,
  confirmLabel,
  dismissLabel = 'Cancel',
  isDestructive,
  disabled,
  onConfirm,
  children,
  ...dialog
}: Props): ReactNode {
  const write = useWrite();
  const confirm = (): void => {
    if (!disabled) void write.attempt(async () => onConfirm());
  };
  // Leaving now would hide a failure, and would not stop the write.
  const dismiss = (): void => {
    if (!write.isBusy) dialog.onDismiss();
  };

  return (
    <Dialog
      {...dialog}
      onDismiss={dismiss}
      actions={
        <>
          <WriteFailure write={write} />
          <ButtonPair
            lesser={{ label: dismissLabel, onPress: dismiss }}
            main={{
              label: confirmLabel,
              look: isDestructive ? 'destroy' : 'main',
              disabled,
              isBusy: write.isBusy,
              onPress: confirm,
            }}
          />
        </>
      }
    >
      {message !== undefined && <Text tone="soft">{message}</Text>}
      <SubmitContext value={confirm}>{children}</SubmitContext>
    </Dialog>
  );
}

export function ConfirmDiscard(props: Pick<Props, 'onConfirm' | 'onDismiss'>): ReactNode {
  return (
    <Confirm
      {...props}
      isDestructive
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
    />
  );
}
