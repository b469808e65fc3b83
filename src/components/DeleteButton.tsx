import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Confirm } from './Confirm';

interface Props {
  verb?: string;
  noun: string;
  message: string;
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

/** A button that asks before it deletes. */
export function DeleteButton({
  verb = 'Delete',
  noun,
  message,
  onDelete,
  onDeleted,
}: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        look="danger"
        label={verb}
        onPress={() => {
          Keyboard.dismiss();
          setIsAsking(true);
        }}
      />
      {isAsking && (
        <Confirm
          isDestructive
          title={`${verb} this ${noun}?`}
          message={message}
          confirmLabel={verb}
          onDismiss={() => setIsAsking(false)}
          onConfirm={async () => {
            await onDelete();
            setIsAsking(false);
            onDeleted();
          }}
        />
      )}
    </>
  );
}
